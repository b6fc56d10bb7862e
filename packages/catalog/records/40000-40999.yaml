- id: 40004
  title: Bokutachi wa Benkyou ga Dekinai!
  titlePt: "We Never Learn: BOKUBEN 2ª temporada"
  aliases: [Bokuben 2]
  format: tv
  episodes: 13
  duration: 23
  season: fall
  year: 2019
  studios: [Studio Silver, Arvo Animation]
  source: manga
  genres: [comedy, romance, school, shounen]
  prequel: 38186
  score: 7.4
  synopsis: >-
    Com o vestibular mais perto, Nariyuki reforça as aulas de Fumino, Rizu e Uruka e ainda socorre a veterana Asumi
    e a professora Kirisu. Fumino precisa enfrentar o pai para estudar astronomia, e Uruka recebe uma proposta do
    exterior. No festival da escola, uma lenda sobre os fogos deixa todas de olho no tutor.

- id: 40010
  title: Ishuzoku Reviewers
  aliases: [Interspecies Reviewers]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2020
  studios: [Passione]
  source: manga
  genres: [comedy, fantasy, ecchi]
  score: 7.4
  synopsis: >-
    O humano Stunk e o elfo Zel discordam sobre qual espécie é mais atraente e resolvem tirar a prova visitando
    bordéis de todas elas. As resenhas, pregadas na parede da taverna, fazem sucesso e rendem dinheiro. A comédia,
    voltada a adultos, mostra como o mesmo lugar pode levar dez de um freguês e zero de outro.

- id: 40028
  title: "Shingeki no Kyojin: The Final Season"
  titlePt: "Attack on Titan: Temporada Final"
  aliases: [AoT 4, SnK 4]
  format: tv
  episodes: 16
  duration: 23
  season: winter
  year: 2021
  studios: [MAPPA]
  source: manga
  genres: [action, drama, suspense, military, shounen]
  prequel: 38524
  sequel: 48583
  score: 8.8
  synopsis: >-
    Quatro anos depois, a guerra é vista do outro lado do mar. Em Marley, as crianças Gabi e Falco competem pela
    honra de herdar um titã, enquanto Reiner carrega o peso do que viveu na ilha. O império prepara uma nova
    ofensiva contra Paradis, sem saber o que Eren e seus companheiros se tornaram nesse tempo.
  cast:
    - { character: Eren Yeager, voice: Yuki Kaji, voicePt: Lucas Almeida }
    - { character: Reiner Braun, voice: Yoshimasa Hosoya }
    - { character: Gabi Braun, voice: Ayane Sakura }
    - { character: Falco Grice, voice: Natsuki Hanae }
    - { character: Zeke, voice: Takehito Koyasu }
  soundtrack:
    - { type: opening, title: Boku no Sensou, artist: Shinsei Kamattechan }
    - { type: ending, title: Shougeki, artist: Yuko Ando }

- id: 40046
  title: "Id:Invaded"
  titlePt: "ID: Invaded"
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2020
  studios: [NAZ]
  source: original
  genres: [mystery, sci-fi, suspense, psychological]
  score: 7.8
  synopsis: >-
    Uma unidade policial reconstrói o inconsciente de assassinos a partir de vestígios da vontade de matar. Quem
    mergulha nesses mundos é o ex-detetive Narihisago, hoje preso, que lá dentro vira o genial Sakaido e sempre
    encontra morta a mesma moça, Kaeru. Os casos apontam para John Walker, um fabricante de homicidas.

- id: 40052
  title: Great Pretender
  format: tv
  episodes: 23
  duration: 23
  season: summer
  year: 2020
  studios: [Wit Studio]
  source: original
  genres: [action, adventure, comedy, mystery]
  sequel: 57184
  score: 8.2
  synopsis: >-
    Makoto Edamura se acha o maior vigarista do Japão até tentar enganar o francês Laurent Thierry e sair no
    prejuízo. Ele segue o sujeito até Los Angeles e acaba recrutado para um bando que depena ricaços corruptos. De
    golpe em golpe, ao lado de Abby e Cynthia, nunca sabe se é cúmplice ou isca.
  cast:
    - { character: Makoto Edamura, voice: Chiaki Kobayashi }
    - { character: Laurent Thierry, voice: Junichi Suwabe }
    - { character: Abigail Jones, voice: Natsumi Fujiwara }
    - { character: Cynthia Moore, voice: Mie Sonozaki }
  soundtrack:
    - { type: opening, title: G.P., artist: Yutaka Yamada }
    - { type: ending, title: The Great Pretender, artist: Freddie Mercury }

- id: 40056
  title: Deca-Dence
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2020
  studios: [Nut]
  source: original
  genres: [action, adventure, sci-fi]
  score: 7.3
  synopsis: >-
    O que sobrou da humanidade vive na Deca-Dence, fortaleza móvel que combate os monstros Gadoll. Natsume quer ser
    soldada, mas, recusada, vai limpar a blindagem sob as ordens do desanimado Kaburagi. Ele luta bem demais para um
    faxineiro e sabe coisas sobre aquele mundo que a garota nem imagina.

- id: 40059
  title: Golden Kamuy 3rd Season
  titlePt: Golden Kamuy 3ª temporada
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2020
  studios: [Geno Studio]
  source: manga
  genres: [action, adventure, historical, seinen]
  prequel: 37989
  sequel: 50528
  score: 8.5
  synopsis: >-
    Separado de Asirpa após Abashiri, Sugimoto cruza para a ilha de Sacalina com Tanigaki, Tsukishima e Koito. A
    busca passa por lutas russas de punho e até por um circo. Mais ao norte, Kiroranke conduz a menina pelos lugares
    onde o pai dela viveu, esperando que ela se lembre da chave das tatuagens.

- id: 40060
  title: BNA
  titlePt: "BNA: Brand New Animal"
  aliases: [Brand New Animal]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2020
  studios: [Trigger]
  source: original
  genres: [action, fantasy]
  score: 7.3
  synopsis: >-
    Michiru era uma garota comum até virar uma tanuki de uma hora para outra. Perseguida, refugia-se em Anima City,
    cidade dos homens-fera, e fica sob a guarda do lobo Shirou Ogami, que detesta humanos. Procurando a cura, ela
    descobre que pode moldar o próprio corpo e esbarra nos segredos de uma farmacêutica.

- id: 40128
  title: Arte
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2020
  studios: [Seven Arcs]
  source: manga
  genres: [drama, historical, seinen]
  score: 7.2
  synopsis: >-
    Na Florença do século XVI, espera-se que uma moça nobre arranje marido, mas Arte quer viver de pintura. Enxotada
    de todos os ateliês por ser mulher, só consegue uma chance com o carrancudo mestre Leo. Ela carrega peso,
    aprende a negociar com clientes e vai abrindo espaço num ofício de homens.

- id: 40174
  title: Zombieland Saga Revenge
  titlePt: Zombie Land Saga Revenge
  aliases: [Zombie Land Saga 2]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2021
  studios: [MAPPA]
  source: original
  genres: [comedy, supernatural, music]
  prequel: 37976
  score: 8.0
  synopsis: >-
    Um show num estádio quase vazio deixa o Franchouchou afogado em dívidas e Kotaro afogado na bebida. Sakura e as
    outras zumbis arranjam empregos e recomeçam de baixo, entre programas de rádio e palcos pequenos. Enquanto
    preparam a revanche, um repórter nota a semelhança delas com celebridades mortas.

- id: 40221
  title: Kami no Tou
  titlePt: Tower of God
  aliases: [ToG, Torre de Deus]
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2020
  studios: [Telecom Animation Film]
  source: webtoon
  genres: [action, adventure, drama, fantasy, mystery]
  sequel: 52635
  score: 7.6
  synopsis: >-
    Bam cresceu no escuro e só conhece Rachel, que o deixa para subir a Torre onde qualquer desejo se realiza. Ele
    abre os portões por conta própria e vai atrás dela. Cada andar impõe uma prova mortal, e o garoto avança ao lado
    do estrategista Khun e do enorme caçador Rak, cercado de concorrentes dispostos a tudo.
  cast:
    - { character: Bam, voice: Taichi Ichikawa }
    - { character: Rachel, voice: Saori Hayami }
    - { character: Khun Aguero Agnes, voice: Nobuhiko Okamoto }
    - { character: Rak Wraithraiser, voice: Kenta Miyake }
    - { character: Endorsi Jahad, voice: Rie Suegara }
  soundtrack:
    - { type: opening, title: TOP, artist: Stray Kids }
    - { type: ending, title: SLUMP, artist: Stray Kids }

- id: 40262
  title: Haikyuu!! Riku vs. Kuu
  titlePt: Haikyu!! Land vs. Air
  aliases: [Haikyuu Terra vs. Céu]
  format: ova
  episodes: 2
  duration: 23
  season: winter
  year: 2020
  studios: [Production I.G]
  source: manga
  genres: [sports, school, shounen]
  prequel: 32935
  sequel: 38883
  score: 7.9
  synopsis: >-
    Quatro escolas de Tóquio disputam três vagas no campeonato nacional. A defesa paciente do Nekoma, de Kuroo e
    Kenma, mede forças com os ataques de Bokuto, astro temperamental do Fukurodani. No caminho também está o Nohebi,
    time que provoca os adversários e bajula a arbitragem para ganhar pontos.

- id: 40333
  title: Uzumaki
  aliases: ["Uzumaki: Spiral into Horror"]
  format: tv
  episodes: 4
  duration: 25
  season: fall
  year: 2024
  studios: [Drive, Akatsuki]
  source: manga
  genres: [horror, supernatural, avant-garde, seinen]
  score: 5.8
  synopsis: >-
    Shuichi tenta convencer a namorada, Kirie, de que a cidade de Kurouzu está contaminada por espirais. O pai dele
    passa horas olhando conchas e redemoinhos, e logo a forma toma cabelos, cicatrizes e corpos inteiros. Em preto e
    branco, a minissérie mostra os moradores se entregando à maldição, um por um.

- id: 40351
  title: Pokemon (2019)
  titlePt: Jornadas Pokémon
  aliases: [Pokémon Journeys, Pocket Monsters 2019]
  format: tv
  episodes: 136
  duration: 23
  season: fall
  year: 2019
  studios: [OLM]
  source: game
  genres: [action, adventure, comedy, fantasy, kids]
  prequel: 34034
  synopsis: >-
    Ash e Pikachu viram assistentes de pesquisa do Professor Cerejeira e passam a viajar por todas as regiões. O
    novo parceiro é Goh, que quer capturar um Pokémon de cada espécie até chegar a Mew. Ash, por sua vez, entra na
    Série Mundial de Coroação para subir no ranking e desafiar o invicto Leon.
  cast:
    - { character: Ash Ketchum, voice: Rica Matsumoto, voicePt: Matheus Perissé }
    - { character: Pikachu, voice: Ikue Otani }
    - { character: Goh, voice: Daiki Yamashita }
    - { character: Chloe, voice: Kana Hanazawa }
    - { character: Jessie, voice: Megumi Hayashibara, villain: true }
    - { character: James, voice: Shinichiro Miki, villain: true }
  soundtrack:
    - { type: opening, title: "1・2・3", artist: After the Rain }
    - { type: ending, title: Pokémon Shiritori, artist: Pokémon Music Club }

- id: 40356
  title: Tate no Yuusha no Nariagari Season 2
  titlePt: The Rising of the Shield Hero 2ª temporada
  aliases: [Herói do Escudo 2, Shield Hero 2]
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2022
  studios: [Kinema Citrus, DR Movie]
  source: light-novel
  genres: [action, adventure, drama, fantasy, isekai]
  prequel: 35790
  sequel: 40357
  score: 6.5
  synopsis: >-
    A contagem para a próxima Onda congela quando desperta a Tartaruga Espiritual, monstro do tamanho de uma
    montanha. Naofumi parte para detê-la com Raphtalia, Filo e a insegura Rishia, guiado pela misteriosa Ost. A
    busca por quem controla a criatura leva o Herói do Escudo para além do mundo que jurou defender.
  cast:
    - { character: Naofumi Iwatani, voice: Kaito Ishikawa }
    - { character: Raphtalia, voice: Asami Seto }
    - { character: Filo, voice: Rina Hidaka }
    - { character: Rishia, voice: Natsuko Hara }
    - { character: Ost Hourai, voice: Kana Hanazawa }
    - { character: Kyo Ethnina, voice: Ryohei Kimura, villain: true }
  soundtrack:
    - { type: opening, title: Bring Back, artist: MADKID }
    - { type: ending, title: Yuzurenai, artist: Chiai Fujikawa }

- id: 40357
  title: Tate no Yuusha no Nariagari Season 3
  titlePt: The Rising of the Shield Hero 3ª temporada
  aliases: [Herói do Escudo 3, Shield Hero 3]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2023
  studios: [Kinema Citrus]
  source: light-novel
  genres: [action, adventure, drama, fantasy, isekai]
  prequel: 40356
  sequel: 57907
  score: 7.1
  synopsis: >-
    Para comprar de volta os conterrâneos escravizados de Raphtalia, Naofumi entra disfarçado nas lutas clandestinas
    de Zeltoble. Ele quer reconstruir a aldeia e prepará-la para o despertar da Fênix. Falta ainda localizar os
    heróis da Espada, da Lança e do Arco, que sumiram, e convencê-los a colaborar.
  cast:
    - { character: Naofumi Iwatani, voice: Kaito Ishikawa }
    - { character: Raphtalia, voice: Asami Seto }
    - { character: Filo, voice: Rina Hidaka }
    - { character: Atla, voice: Konomi Kohara }
    - { character: Ren Amaki, voice: Yoshitsugu Matsuoka }
    - { character: Myne, voice: Sarah Emi Bridcutt, villain: true }
  soundtrack:
    - { type: opening, title: SIN, artist: MADKID }
    - { type: ending, title: Suki ni Natte wa Ikenai Riyuu, artist: Chiai Fujikawa }

- id: 40392
  title: Runway de Waratte
  titlePt: Smile Down the Runway
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2020
  studios: [Ezóla]
  source: manga
  genres: [drama, school, shounen]
  score: 7.6
  synopsis: >-
    Chiyuki quer desfilar em Paris, mas parou de crescer em 1,58 metro e foi dispensada até pela agência do pai. Seu
    colega Ikuto costura para as irmãs e acha que é pobre demais para ser estilista. Uma roupa feita por ele e
    vestida por ela abre a primeira porta para os dois no mundo da moda.

- id: 40397
  title: Maoujou de Oyasumi
  titlePt: Sleepy Princess in the Demon Castle
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2020
  studios: [Doga Kobo]
  source: manga
  genres: [comedy, fantasy, shounen]
  score: 8.0
  synopsis: >-
    Raptada pelo Rei Demônio, a princesa Syalis tem uma única queixa: dorme mal na cela. Ela sai pelo castelo
    recolhendo material para travesseiros e lençóis, mesmo que precise tosar monstros ou depredar relíquias.
    Enquanto o herói se perde pelo caminho, os sequestradores é que passam a viver com medo.

- id: 40417
  title: Fruits Basket 2nd Season
  titlePt: Fruits Basket 2ª temporada
  aliases: [Furuba 2]
  format: tv
  episodes: 25
  duration: 23
  season: spring
  year: 2020
  studios: [TMS Entertainment]
  source: manga
  genres: [drama, romance, supernatural, shoujo]
  prequel: 38680
  sequel: 42938
  score: 8.5
  synopsis: >-
    Yuki entra para o conselho estudantil e ensaia uma vida longe do controle da família, enquanto Kyo evita pensar
    no que o espera após a formatura. As férias na casa de praia dos Sohma azedam com a chegada de Akito. Ao
    entender melhor o vínculo que prende o zodíaco, Tohru decide procurar um modo de rompê-lo.
  cast:
    - { character: Tohru Honda, voice: Manaka Iwami }
    - { character: Kyo Sohma, voice: Yuma Uchida }
    - { character: Yuki Sohma, voice: Nobunaga Shimazaki }
    - { character: Shigure Sohma, voice: Yuichi Nakamura }
    - { character: Isuzu Sohma, voice: Aki Toyosaki }
    - { character: Akito Sohma, voice: Maaya Sakamoto, villain: true }
  soundtrack:
    - { type: opening, title: Prism, artist: AmPm feat. Miyuna }
    - { type: opening, title: HOME, artist: Asako Toki }
    - { type: ending, title: ad meliora, artist: THE CHARM PARK }
    - { type: ending, title: Eden, artist: MONKEY MAJIK }

- id: 40421
  title: Given Movie 1
  titlePt: "Given: O Filme"
  aliases: [Given Movie]
  format: movie
  episodes: 1
  duration: 59
  season: summer
  year: 2020
  studios: [Lerche]
  source: manga
  genres: [boys-love, drama, romance, music]
  prequel: 39533
  sequel: 54791
  score: 8.1
  synopsis: >-
    A banda se prepara para a seletiva de um festival, e Mafuyu tenta compor uma nova canção. O baixista Haruki ama
    Akihiko em silêncio há anos, mas o baterista continua morando com o ex, o violinista Ugetsu, numa relação que
    fere os dois. Quando esse arranjo desaba, os ensaios sentem o baque.

- id: 40434
  title: "Mo Dao Zu Shi: Wanjie Pian"
  aliases: [The Master of Diabolism 3, Grandmaster of Demonic Cultivation 3]
  format: ona
  episodes: 12
  season: summer
  year: 2021
  studios: [B.CMAY PICTURES]
  source: web-novel
  genres: [action, adventure, drama, fantasy, mystery, historical]
  prequel: 38450
  score: 8.7
  synopsis: >-
    Wei Wuxian e Lan Wangji seguem o rastro de um cadáver esquartejado até a Cidade de Yi, tomada pela névoa e por
    mortos que andam. As pistas apontam para alguém muito respeitado entre os clãs de cultivadores. Desmascará-lo
    significa reabrir os acontecimentos que fizeram de Wei Wuxian o homem mais odiado de seu tempo.

- id: 40436
  title: Peter Grill to Kenja no Jikan
  titlePt: Peter Grill and the Philosopher's Time
  aliases: [Peter Grill]
  format: tv
  episodes: 12
  duration: 12
  season: summer
  year: 2020
  studios: [Wolfsbane]
  source: manga
  genres: [comedy, fantasy, ecchi, seinen]
  sequel: 50348
  score: 5.5
  synopsis: >-
    Peter Grill vence o torneio que o consagra como o homem mais forte do mundo e enfim pode pedir a mão da inocente
    Luvelia. O título, porém, atrai ogras, elfas e orcs interessadas em ter um filho seu. Sem força de vontade
    nenhuma, ele vive escondendo as recaídas da noiva e do sogro furioso.

- id: 40454
  title: Dungeon ni Deai wo Motomeru no wa Machigatteiru Darou ka III
  titlePt: "Is It Wrong to Try to Pick Up Girls in a Dungeon? 3ª temporada"
  aliases: [DanMachi 3, DanMachi III]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2020
  studios: [J.C.Staff]
  source: light-novel
  genres: [action, adventure, fantasy]
  prequel: 37347
  sequel: 47164
  score: 7.5
  synopsis: >-
    Bell encontra na masmorra uma menina-monstro que fala, chora e foge tanto das feras quanto dos aventureiros. Ele
    a chama de Wiene e a esconde na casa da Família Héstia. Com caçadores atrás de criaturas como ela, protegê-la
    pode custar sua reputação em Orario e colocá-lo contra a própria Ais.
  cast:
    - { character: Bell Cranel, voice: Yoshitsugu Matsuoka }
    - { character: Héstia, voice: Inori Minase }
    - { character: Wiene, voice: Rina Hidaka }
    - { character: Ais Wallenstein, voice: Saori Onishi }
    - { character: Dix Perdix, voice: Daisuke Namikawa, villain: true }
  soundtrack:
    - { type: opening, title: over and over, artist: Yuka Iguchi }
    - { type: ending, title: Evergreen, artist: sajou no hana }

- id: 40456
  title: "Kimetsu no Yaiba Movie: Mugen Ressha-hen"
  titlePt: "Demon Slayer: Mugen Train - O Filme"
  aliases: [Trem Infinito]
  format: movie
  episodes: 1
  duration: 117
  season: fall
  year: 2020
  studios: [ufotable]
  source: manga
  genres: [action, supernatural, historical, shounen]
  prequel: 38000
  sequel: 47778
  score: 8.5
  synopsis: >-
    Dezenas de passageiros sumiram a bordo do Trem Infinito, e Tanjiro, Nezuko, Zenitsu e Inosuke embarcam para
    ajudar Kyojuro Rengoku, o Hashira das Chamas. O oni Enmu faz todos adormecerem e lhes oferece os sonhos que mais
    desejam. Para salvar duzentas pessoas, primeiro é preciso querer acordar.
  cast:
    - { character: Tanjiro Kamado, voice: Natsuki Hanae, voicePt: Daniel Figueira }
    - { character: Kyojuro Rengoku, voice: Satoshi Hino }
    - { character: Inosuke Hashibira, voice: Yoshitsugu Matsuoka }
    - { character: Enmu, voice: Daisuke Hirakawa, villain: true }
  soundtrack:
    - { type: ending, title: Homura, artist: LiSA }

- id: 40483
  title: Murenase! Seton Gakuen
  titlePt: "Seton Academy: Join the Pack!"
  aliases: [Seton Academy]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2020
  studios: [Studio Gokumi]
  source: manga
  genres: [comedy, romance, school]
  score: 7.0
  synopsis: >-
    Jin Mazama detesta animais e estuda justamente numa escola cheia deles. Só quer se aproximar de Hitomi, a outra
    humana da turma, mas a lobinha Ranka o elege para sua alcateia. O clube de culinária que eles formam atrai uma
    coala, uma preguiça e uma gata, cada qual com os hábitos reais da espécie.

- id: 40496
  title: "Maou Gakuin no Futekigousha: Shijou Saikyou no Maou no Shiso, Tensei shite Shison-tachi no Gakkou e Kayou"
  titlePt: The Misfit of Demon King Academy
  aliases: [Maou Gakuin]
  format: tv
  episodes: 13
  duration: 23
  season: summer
  year: 2020
  studios: [Silver Link.]
  source: light-novel
  genres: [action, fantasy, school]
  sequel: 48417
  score: 7.4
  synopsis: >-
    Cansado da guerra, o rei demônio Anos Voldigoad dá a vida pela paz e reencarna dois mil anos depois. Na academia
    criada para identificar seu retorno, é classificado como inapto, e os livros atribuem seus feitos a outro nome.
    Com as irmãs Misha e Sasha, ele sai atrás de quem falsificou a história.
  cast:
    - { character: Anos Voldigoad, voice: Tatsuhisa Suzuki }
    - { character: Misha Necron, voice: Tomori Kusunoki }
    - { character: Sasha Necron, voice: Yuko Natsuyoshi }
    - { character: Lay Glanzudlii, voice: Takuma Terashima }
    - { character: Misa Ilioroagu, voice: Nene Hieda }
  soundtrack:
    - { type: opening, title: Seikai Fuseikai, artist: CIVILIAN }
    - { type: ending, title: Hamidashimono, artist: Tomori Kusunoki }

- id: 40497
  title: "Mahouka Koukou no Rettousei: Raihousha-hen"
  titlePt: "The Irregular at Magic High School: Visitor Arc"
  aliases: [Mahouka 2]
  format: tv
  episodes: 13
  duration: 23
  season: fall
  year: 2020
  studios: ["8bit"]
  source: light-novel
  genres: [action, fantasy, sci-fi, school]
  prequel: 20785
  sequel: 50713
  score: 7.3
  synopsis: >-
    A intercambista Lina chega ao Primeiro Colégio e logo rivaliza com Miyuki. Na verdade, é uma oficial americana
    em busca do mago responsável por uma explosão devastadora, e Tatsuya é o principal suspeito. Ao mesmo tempo,
    vítimas sem sangue aparecem em Tóquio, e os dois acabam caçando o mesmo inimigo.

- id: 40507
  title: Arifureta Shokugyou de Sekai Saikyou 2nd Season
  titlePt: "Arifureta: From Commonplace to World's Strongest 2ª temporada"
  aliases: [Arifureta 2]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2022
  studios: [asread., studio MOTHER]
  source: light-novel
  genres: [action, adventure, fantasy, isekai]
  prequel: 36882
  sequel: 52995
  score: 7.1
  synopsis: >-
    Com Kaori agora no grupo, Hajime atravessa o deserto para devolver a pequena Myu à mãe e conquistar mais dois
    labirintos, um num vulcão e outro no fundo do mar. Na capital, a professora Aiko desaparece e a Igreja o declara
    herege. Os colegas que ficaram por lá correm um perigo que não enxergam.

- id: 40515
  title: Nihon Chinbotsu 2020
  titlePt: "2020 - Japão Submerso"
  aliases: ["Japan Sinks: 2020"]
  format: ona
  episodes: 10
  duration: 25
  season: summer
  year: 2020
  studios: [Science SARU]
  source: novel
  genres: [drama, sci-fi, suspense]
  score: 6.4
  synopsis: >-
    Um terremoto arrasa Tóquio, e o arquipélago inteiro começa a afundar. A jovem atleta Ayumu Muto, o irmão Go e os
    pais conseguem se reunir e fogem a pé em busca de terreno seguro. Pelo caminho, juntam-se a desconhecidos e
    aprendem que a morte chega sem aviso e quase não deixa tempo para o luto.

- id: 40530
  title: Jaku-Chara Tomozaki-kun
  titlePt: Bottom-Tier Character Tomozaki
  aliases: [Tomozaki]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2021
  studios: [Project No.9]
  source: light-novel
  genres: [comedy, drama, romance, school]
  sequel: 50803
  score: 7.1
  synopsis: >-
    Melhor jogador de Tackfam do Japão, Fumiya Tomozaki acha a vida um jogo mal balanceado. Ao encontrar a segunda
    colocada do ranking, descobre que é Aoi Hinami, a garota perfeita de sua sala. Irritada com o derrotismo dele,
    ela passa a lhe dar missões diárias de postura, conversa e amizade.

- id: 40532
  title: Appare-Ranman!
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2020
  studios: [P.A. Works]
  source: original
  genres: [adventure, comedy, historical, sports]
  score: 7.3
  synopsis: >-
    No fim do século XIX, o inventor Appare e o samurai Kosame ficam à deriva e vão parar em Los Angeles sem um
    tostão. Para levantar dinheiro, montam um carro a vapor e entram numa corrida até Nova York. Pelo caminho há
    montadoras poderosas, foras da lei e a piloto Xialian, que quer provar seu valor.

- id: 40540
  title: "Sword Art Online: Alicization - War of Underworld 2nd Season"
  titlePt: "Sword Art Online: Alicization - War of Underworld, parte 2"
  aliases: [SAO WoU Part 2]
  format: tv
  episodes: 11
  duration: 23
  season: summer
  year: 2020
  studios: [A-1 Pictures]
  source: light-novel
  genres: [action, adventure, fantasy, sci-fi]
  prequel: 39597
  score: 7.5
  synopsis: >-
    Milhares de jogadores estrangeiros invadem Underworld achando que tudo não passa de um jogo, e o exército humano
    fica à beira do massacre. Sinon, Leafa e os velhos amigos de Asuna entram na guerra para ganhar tempo. Alice
    precisa alcançar o Altar do Fim do Mundo antes de Gabriel, e todos esperam que Kirito desperte.
  cast:
    - { character: Kirito, voice: Yoshitsugu Matsuoka }
    - { character: Asuna, voice: Haruka Tomatsu }
    - { character: Alice, voice: Ai Kayano }
    - { character: Sinon, voice: Miyuki Sawashiro }
    - { character: Gabriel Miller, voice: Akira Ishida, villain: true }
  soundtrack:
    - { type: opening, title: ANIMA, artist: ReoNa }
    - { type: ending, title: I will..., artist: Eir Aoi }

- id: 40542
  title: "Saiki Kusuo no Ψ-nan: Ψ-shidou-hen"
  titlePt: "The Disastrous Life of Saiki K.: Reawakened"
  aliases: [Saiki K Reawakened, Saiki Kusuo Reativado]
  format: ona
  episodes: 6
  duration: 24
  season: fall
  year: 2019
  studios: [J.C.Staff, Egg Firm]
  source: manga
  genres: [comedy, supernatural, school, shounen]
  prequel: 38249
  score: 8.2
  synopsis: >-
    Kusuo Saiki segue usando seus poderes para passar despercebido, e o Colégio PK segue atrapalhando. Além de
    Nendo, Kaido e Teruhashi, ele agora atura um professor de aparência suspeita e uma aluna nova de azar
    catastrófico. Os seis episódios reúnem confusões inéditas e retomam o ponto em que sua história tinha parado.

- id: 40571
  title: Majo no Tabitabi
  titlePt: "Wandering Witch: The Journey of Elaina"
  aliases: [A Jornada de Elaina, Elaina]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2020
  studios: [C2C]
  source: light-novel
  genres: [adventure, fantasy]
  score: 7.6
  synopsis: >-
    Inspirada pelo livro favorito da infância, Elaina se torna bruxa muito jovem e sai de vassoura para conhecer o
    mundo. Vaidosa e prática, prefere observar a bancar a heroína. Suas paradas rendem tanto trapalhadas, como as da
    aprendiz Saya, quanto tragédias que ela só pode anotar no diário antes de seguir viagem.

- id: 40586
  title: "Slime Taoshite 300-nen, Shiranai Uchi ni Level Max ni Nattemashita"
  titlePt: I've Been Killing Slimes for 300 Years and Maxed Out My Level
  aliases: [Slime 300]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2021
  studios: [Revoroot]
  source: light-novel
  genres: [comedy, fantasy, slice-of-life, isekai]
  sequel: 50738
  score: 6.9
  synopsis: >-
    Depois de morrer de tanto trabalhar, Azusa renasce como bruxa imortal e jura viver sem pressa, matando uns
    poucos slimes por dia. Três séculos dessa rotina a levam ao nível máximo. A notícia atrai a dragoa Laika, duas
    meninas que se dizem suas filhas e uma elfa desastrada, e todas acabam ficando para morar.

- id: 40591
  title: "Kaguya-sama wa Kokurasetai? Tensai-tachi no Renai Zunousen"
  titlePt: "Kaguya-sama: Love is War 2ª temporada"
  aliases: [Kaguya-sama 2]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2020
  studios: [A-1 Pictures]
  source: manga
  genres: [comedy, romance, school, seinen]
  prequel: 37999
  sequel: 43608
  score: 8.6
  synopsis: >-
    Kaguya e Shirogane continuam tramando para arrancar uma declaração um do outro, mas o mandato do conselho
    estudantil está no fim, e com ele a desculpa para se verem todo dia. A nova eleição traz como adversária a
    caxias Miko Iino. Já Ishigami surpreende a todos ao entrar na equipe de torcida do festival esportivo.
  cast:
    - { character: Kaguya Shinomiya, voice: Aoi Koga }
    - { character: Miyuki Shirogane, voice: Makoto Furukawa }
    - { character: Chika Fujiwara, voice: Konomi Kohara }
    - { character: Yu Ishigami, voice: Ryota Suzuki }
    - { character: Miko Iino, voice: Miyu Tomita }
  soundtrack:
    - { type: opening, title: DADDY! DADDY! DO!, artist: Masayuki Suzuki feat. Airi Suzuki }
    - { type: ending, title: Kaze ni Fukarete, artist: Haruka Fukuhara }

- id: 40594
  title: Tatoeba Last Dungeon Mae no Mura no Shounen ga Joban no Machi de Kurasu Youna Monogatari
  titlePt: Suppose a Kid from the Last Dungeon Boonies Moved to a Starter Town
  aliases: [LasDan]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2021
  studios: [LIDENFILMS]
  source: light-novel
  genres: [adventure, comedy, fantasy]
  score: 6.3
  synopsis: >-
    Lloyd é o mais fraco de sua aldeia e vai à capital tentar ser soldado. Ninguém lhe contou que os vizinhos
    descendem de heróis e que, fora dali, sua força é absurda. Hospedado com a bruxa Marie, ele desfaz maldições ao
    fazer faxina e esmaga monstros achando que são insetos, sempre pedindo desculpas.

- id: 40595
  title: "Kimi to Boku no Saigo no Senjou, Aruiwa Sekai ga Hajimaru Seisen"
  titlePt: Our Last Crusade or the Rise of a New World
  aliases: [Kimisen]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2020
  studios: [Silver Link.]
  source: light-novel
  genres: [action, fantasy, romance, military]
  sequel: 49981
  score: 6.7
  synopsis: >-
    Um império tecnológico e uma nação de bruxas estão em guerra há cem anos. O espadachim Iska é solto da prisão
    para derrotar Alice, princesa inimiga que domina o gelo, e o duelo termina empatado. Nas folgas, os dois vivem
    se encontrando por acaso numa cidade neutra e percebem que desejam a mesma paz.

- id: 40615
  title: Umibe no Étranger
  titlePt: The Stranger by the Shore
  aliases: [L'étranger de la plage]
  format: movie
  episodes: 1
  duration: 59
  season: summer
  year: 2020
  studios: [Studio Hibari]
  source: manga
  genres: [boys-love, romance, slice-of-life]
  score: 7.8
  synopsis: >-
    Afastado da família desde que se assumiu gay, o escritor Shun vive numa ilha de Okinawa, onde puxa conversa com
    Mio, órfão que passa as noites olhando o mar. O rapaz vai embora e volta três anos depois, certo do que sente.
    Agora é Shun quem hesita, com medo de lhe impor a rejeição que conheceu.

- id: 40620
  title: Uramichi Oniisan
  titlePt: Life Lessons with Uramichi Oniisan
  format: tv
  episodes: 13
  duration: 23
  season: summer
  year: 2021
  studios: [Studio Blanc.]
  source: manga
  genres: [comedy, slice-of-life]
  score: 7.7
  synopsis: >-
    Ex-ginasta de 31 anos, Uramichi apresenta um programa infantil com um sorriso que desaba no meio da gravação. As
    crianças ouvem dele verdades sobre boletos, insônia e sonhos perdidos. Os colegas, dois cantores frustrados e
    dois sujeitos fantasiados de coelho e urso, não estão em situação melhor.

- id: 40623
  title: Dokyuu Hentai HxEros
  titlePt: Super HxEros
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2020
  studios: [Project No.9]
  source: manga
  genres: [action, comedy, ecchi, shounen]
  score: 5.6
  synopsis: >-
    Alienígenas em forma de inseto sugam a libido das pessoas para extinguir a humanidade aos poucos. Retto Enjo
    integra uma equipe de heróis que converte esse mesmo impulso em golpes, ao custo do uniforme. A nova recruta é
    Kirara, amiga de infância que se tornou fria após um ataque e esconde um poder enorme.

- id: 40682
  title: Kingdom 3rd Season
  titlePt: Kingdom 3ª temporada
  format: tv
  episodes: 26
  duration: 24
  season: spring
  year: 2020
  studios: [Pierrot, Studio Signpost]
  source: manga
  genres: [action, historical, military, seinen]
  prequel: 17389
  sequel: 50160
  score: 8.8
  synopsis: >-
    Articulados pelo estrategista Riboku, os outros reinos da China formam uma coalizão para varrer Qin do mapa.
    Todos os grandes generais são chamados a segurar a Passagem de Kankoku. Shin leva sua unidade Hi Shin para a
    linha de frente, enquanto o jovem rei Ei Sei vê o sonho da unificação por um fio.
  cast:
    - { character: Shin, voice: Masakazu Morita }
    - { character: Ei Sei, voice: Jun Fukuyama }
    - { character: Karyo Ten, voice: Rie Kugimiya }
    - { character: Riboku, voice: Toshiyuki Morikawa, villain: true }
  soundtrack:
    - { type: opening, title: TOMORROW, artist: BiSH }
    - { type: ending, title: Deep inside, artist: waterweed }

- id: 40685
  title: Super Cub
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2021
  studios: [Studio Kai]
  source: light-novel
  genres: [slice-of-life, school]
  score: 7.5
  synopsis: >-
    Koguma não tem pais, amigos nem passatempos, até comprar uma Honda Super Cub usada por uma ninharia. Aprender a
    abastecer, enfrentar a chuva e ir um pouco mais longe dá cor aos seus dias em Yamanashi. A moto também a
    aproxima de Reiko, fanática pelo modelo, e de Shii, que admira as duas.

- id: 40708
  title: Monster Musume no Oishasan
  titlePt: Monster Girl Doctor
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2020
  studios: [Arvo Animation]
  source: light-novel
  genres: [comedy, fantasy, romance, ecchi]
  score: 6.5
  synopsis: >-
    Terminada a guerra entre humanos e monstros, o médico Glenn mantém uma clínica em Lindworm com a lâmia Sapphee.
    Atende centauras com problemas nos cascos, sereias de guelras inflamadas e uma golem que vive se descosturando.
    Seus exames minuciosos rendem pretendentes e muito ciúme da assistente.

- id: 40716
  title: Kakushigoto
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2020
  studios: [Ajia-do]
  source: manga
  genres: [comedy, slice-of-life, shounen]
  score: 8.0
  synopsis: >-
    Kakushi Goto desenha um mangá de piadas indecentes e morre de medo de que a filha, Hime, descubra. Sai de terno
    toda manhã, troca de roupa no caminho e envolve assistentes e editor na farsa. Entre as trapalhadas, breves
    cenas mostram Hime aos dezoito anos abrindo o depósito onde o pai guardava tudo.

- id: 40729
  title: "Nomad: Megalo Box 2"
  titlePt: "Megalobox 2: Nomad"
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2021
  studios: [TMS Entertainment]
  source: original
  genres: [sports, drama, sci-fi]
  prequel: 36563
  score: 8.2
  synopsis: >-
    Sete anos depois do Megalonia, Joe vaga por ringues clandestinos com o nome de Nomad, viciado em analgésicos e
    longe de quem o amava. Ele conhece Chief, boxeador que luta para garantir um pedaço de terra a uma comunidade de
    imigrantes. A convivência lhe dá coragem para pensar em voltar e encarar o que abandonou.

- id: 40730
  title: Tian Guan Cifu
  titlePt: Heaven Official's Blessing
  aliases: [TGCF]
  format: ona
  episodes: 11
  duration: 25
  season: fall
  year: 2020
  studios: [Haoliners Animation League]
  source: web-novel
  genres: [action, adventure, drama, fantasy, historical]
  sequel: 50399
  score: 8.4
  synopsis: >-
    Banido duas vezes, o príncipe Xie Lian ascende aos céus pela terceira, sem devotos e já endividado. Para pagar o
    prejuízo, desce à terra e investiga o sumiço de noivas numa montanha. Seu caminho cruza o de San Lang, jovem de
    vermelho que sabe demais sobre deuses e sobre o temido rei fantasma Hua Cheng.

- id: 40748
  title: Jujutsu Kaisen
  aliases: [JJK]
  format: tv
  episodes: 24
  duration: 23
  season: fall
  year: 2020
  studios: [MAPPA]
  source: manga
  genres: [action, supernatural, school, shounen]
  prequel: 48561
  sequel: 51009
  score: 8.5
  synopsis: >-
    Para salvar os amigos de uma maldição, Yuji Itadori engole um dedo de Ryomen Sukuna e passa a dividir o corpo
    com o Rei das Maldições. O feiticeiro Satoru Gojo consegue adiar sua execução até que ele consuma os outros
    dezenove. Yuji entra na escola de jujutsu de Tóquio, na turma de Megumi e Nobara.
  cast:
    - { character: Yuji Itadori, voice: Junya Enoki, voicePt: Yuri Tupper }
    - { character: Megumi Fushiguro, voice: Yuma Uchida }
    - { character: Nobara Kugisaki, voice: Asami Seto }
    - { character: Satoru Gojo, voice: Yuichi Nakamura, voicePt: Léo Rabelo }
    - { character: Ryomen Sukuna, voice: Junichi Suwabe, villain: true }
    - { character: Mahito, voice: Nobunaga Shimazaki, villain: true }
  soundtrack:
    - { type: opening, title: Kaikai Kitan, artist: Eve }
    - { type: opening, title: VIVID VICE, artist: Who-ya Extended }
    - { type: ending, title: LOST IN PARADISE, artist: ALI feat. AKLO }

- id: 40776
  title: Haikyuu!! To the Top Part 2
  titlePt: "Haikyu!! To the Top, parte 2"
  aliases: [Haikyuu 4 Part 2]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2020
  studios: [Production I.G]
  source: manga
  genres: [sports, school, shounen]
  prequel: 38883
  sequel: 52742
  score: 8.6
  synopsis: >-
    Na segunda rodada do nacional, o Karasuno pega o Inarizaki, um dos favoritos ao título. Os gêmeos Atsumu e Osamu
    Miya copiam o ataque rápido de Hinata e Kageyama, e os saques adversários abalam até Nishinoya. Tanaka vira alvo
    em quadra, enquanto o Nekoma luta para manter vivo o sonhado duelo entre os dois times.
  cast:
    - { character: Shoyo Hinata, voice: Ayumu Murase }
    - { character: Tobio Kageyama, voice: Kaito Ishikawa }
    - { character: Ryunosuke Tanaka, voice: Yu Hayashi }
    - { character: Atsumu Miya, voice: Mamoru Miyano }
    - { character: Shinsuke Kita, voice: Kenji Nojima }
  soundtrack:
    - { type: opening, title: Toppakou, artist: SUPER BEAVER }
    - { type: ending, title: One Day, artist: SPYAIR }

- id: 40787
  title: Josee to Tora to Sakana-tachi
  aliases: ["Josee, the Tiger and the Fish"]
  format: movie
  episodes: 1
  duration: 98
  season: fall
  year: 2020
  studios: [Bones]
  source: novel
  genres: [drama, romance]
  score: 8.4
  synopsis: >-
    Tsuneo estuda biologia marinha e junta dinheiro para um intercâmbio no México. Após amparar uma jovem cuja
    cadeira de rodas desceu uma ladeira, é contratado para lhe fazer companhia. Ela exige ser chamada de Josee,
    pinta mundos que nunca pôde visitar e o trata mal, até que os dois saem para ver o mar.
  cast:
    - { character: Tsuneo Suzukawa, voice: Taishi Nakagawa }
    - { character: Josee, voice: Kaya Kiyohara }
    - { character: Mai Ninomiya, voice: Yume Miyamoto }
    - { character: Hayato Matsuura, voice: Kazuyuki Okitsu }
  soundtrack:
    - { type: ending, title: Ao no Waltz, artist: Eve }

- id: 40815
  title: "Honzuki no Gekokujou: Shisho ni Naru Tame ni wa Shudan wo Erandeiraremasen 2nd Season"
  titlePt: Ascendance of a Bookworm 2ª temporada
  aliases: [Honzuki 2]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2020
  studios: [Ajia-do]
  source: light-novel
  genres: [fantasy, slice-of-life, isekai]
  prequel: 39468
  sequel: 42429
  score: 8.1
  synopsis: >-
    Myne entra no templo como aprendiz de sacerdotisa, oferecendo sua mana em troca de acesso à biblioteca. Plebeia
    de túnica nobre, é malvista até pelos próprios criados. Sob a tutela do rigoroso Ferdinand, descobre a miséria
    do orfanato e o transforma em oficina, dando mais um passo para imprimir seu primeiro livro.

- id: 40834
  title: Ousama Ranking
  titlePt: Ranking of Kings
  format: tv
  episodes: 23
  duration: 23
  season: fall
  year: 2021
  studios: [Wit Studio]
  source: manga
  genres: [adventure, fantasy, drama]
  score: 8.5
  synopsis: >-
    Surdo e fraco demais para erguer uma espada, o príncipe Bojji é motivo de piada no reino do pai, um gigante. Seu
    primeiro amigo é Kage, sobrevivente de um clã de sombras, que entende o que ele diz. Quando a sucessão o opõe ao
    meio-irmão Daida, Bojji parte em viagem para se tornar o maior dos reis.
  cast:
    - { character: Bojji, voice: Minami Hinata }
    - { character: Kage, voice: Ayumu Murase }
    - { character: Daida, voice: Yuki Kaji }
    - { character: Hiling, voice: Rina Sato }
    - { character: Despa, voice: Takahiro Sakurai }
    - { character: Miranjo, voice: Maaya Sakamoto, villain: true }
  soundtrack:
    - { type: opening, title: BOY, artist: King Gnu }
    - { type: opening, title: Hadaka no Yuusha, artist: Vaundy }
    - { type: ending, title: Oz., artist: yama }
    - { type: ending, title: Flare, artist: milet }

- id: 40839
  title: "Kanojo, Okarishimasu"
  titlePt: Rent-a-Girlfriend
  aliases: [Kanokari, Namorada de Aluguel]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2020
  studios: [TMS Entertainment]
  source: manga
  genres: [comedy, romance, shounen]
  sequel: 42963
  score: 7.0
  synopsis: >-
    Dispensado por Mami depois de um mês de namoro, o universitário Kazuya aluga uma namorada por aplicativo. Num
    impulso, apresenta Chizuru Mizuhara à avó como se fosse de verdade. A mentira fica difícil de desfazer quando
    ele descobre que a moça estuda na mesma faculdade e mora no apartamento ao lado.
  cast:
    - { character: Kazuya Kinoshita, voice: Shun Horie }
    - { character: Chizuru Mizuhara, voice: Sora Amamiya }
    - { character: Mami Nanami, voice: Aoi Yuki }
    - { character: Ruka Sarashina, voice: Nao Toyama }
    - { character: Sumi Sakurasawa, voice: Rie Takahashi }
  soundtrack:
    - { type: opening, title: Centimeter, artist: the peggies }
    - { type: ending, title: Kokuhaku Bungee Jump, artist: halca }

- id: 40852
  title: "Dr. Stone: Stone Wars"
  aliases: [Dr. Stone 2]
  format: tv
  episodes: 11
  duration: 24
  season: winter
  year: 2021
  studios: [TMS Entertainment]
  source: manga
  genres: [adventure, comedy, sci-fi, shounen]
  prequel: 38691
  sequel: 50612
  score: 8.2
  synopsis: >-
    Com um telefone rudimentar pronto, o Reino da Ciência resolve atacar o império de Tsukasa ainda no inverno.
    Senku quer vencer sem derramar sangue e aposta em macarrão instantâneo, num veículo a vapor e na lábia de Gen.
    Infiltrados do outro lado, Taiju e Yuzuriha enfim voltam a ouvir a voz do amigo.
  cast:
    - { character: Senku Ishigami, voice: Yusuke Kobayashi }
    - { character: Gen Asagiri, voice: Kengo Kawanishi }
    - { character: Chrome, voice: Gen Sato }
    - { character: Kohaku, voice: Manami Numakura }
    - { character: Tsukasa Shishio, voice: Yuichi Nakamura, villain: true }
    - { character: Hyoga, voice: Akira Ishida, villain: true }
  soundtrack:
    - { type: opening, title: Rakuen, artist: Fujifabric }
    - { type: ending, title: "Koe?", artist: Hatena }

- id: 40870
  title: SSSS.Dynazenon
  aliases: [Dynazenon]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2021
  studios: [Trigger]
  source: original
  genres: [action, sci-fi, mecha]
  sequel: 50587
  score: 7.4
  synopsis: >-
    Yomogi dá comida a um desconhecido faminto, Gauma, que se diz domador de kaiju. Quando um monstro aparece, o
    garoto é puxado para dentro do robô Dynazenon com a colega Yume e o desempregado Koyomi. Os pilotos improvisados
    conciliam treinos e batalhas com lutos e mágoas que preferiam deixar quietos.

- id: 40902
  title: "Shokugeki no Souma: Gou no Sara"
  titlePt: Food Wars! The Fifth Plate
  aliases: [Food Wars 5, Shokugeki no Soma 5]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2020
  studios: [J.C.Staff]
  source: manga
  genres: [gourmet, ecchi, school, shounen]
  prequel: 39940
  score: 7.3
  synopsis: >-
    Já no segundo ano, Soma ganha a chance de disputar o BLUE, torneio que reúne os melhores jovens chefs do
    planeta. A competição é tomada pelos Noir, cozinheiros do submundo liderados por Asahi Saiba, que se diz
    discípulo de Joichiro e quer Erina para si. Em jogo estão o orgulho dos Yukihira e o futuro da Língua Divina.
  cast:
    - { character: Soma Yukihira, voice: Yoshitsugu Matsuoka }
    - { character: Erina Nakiri, voice: Hisako Kanemoto }
    - { character: Megumi Tadokoro, voice: Minami Takahashi }
    - { character: Takumi Aldini, voice: Natsuki Hanae }
    - { character: Asahi Saiba, voice: Jun Fukuyama, villain: true }
  soundtrack:
    - { type: opening, title: Last Chapter, artist: nano.RIPE }
    - { type: ending, title: Crossing Road, artist: Mai Fuchigami }

- id: 40904
  title: Bokutachi no Remake
  titlePt: Remake Our Life!
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2021
  studios: [feel.]
  source: light-novel
  genres: [drama, romance, comedy]
  score: 7.4
  synopsis: >-
    Desempregado aos 28 anos, Kyoya Hashiba acorda em 2006, a tempo de escolher a faculdade de artes que havia
    recusado. Vai morar com Shinoaki, Nanako e Tsurayuki, que no futuro serão criadores famosos. Sua experiência de
    produtor resolve qualquer crise do grupo, mas tanta ajuda pode mudar o destino dos três.

- id: 40906
  title: "Dragon Quest: Dai no Daibouken (2020)"
  titlePt: "Dragon Quest: The Adventure of Dai"
  aliases: ["Fly, o Pequeno Guerreiro 2020", As Aventuras de Dai]
  format: tv
  episodes: 100
  duration: 24
  season: fall
  year: 2020
  studios: [Toei Animation]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  score: 7.7
  synopsis: >-
    Único humano numa ilha de monstros pacíficos, Dai sonha em ser herói. Quando o Rei Demônio Hadlar ressuscita, o
    mestre Avan chega para treiná-lo, e um emblema de dragão brilha na testa do menino. Com o mago medroso Popp, a
    guerreira Maam e a princesa Leona, ele enfrenta as seis legiões do Exército das Trevas.
  cast:
    - { character: Dai, voice: Atsumi Tanezaki }
    - { character: Popp, voice: Toshiyuki Toyonaga }
    - { character: Maam, voice: Mikako Komatsu }
    - { character: Leona, voice: Saori Hayami }
    - { character: Hyunckel, voice: Yuki Kaji }
    - { character: Hadlar, voice: Tomokazu Seki, villain: true }
  soundtrack:
    - { type: opening, title: Ikiru wo Suru, artist: Macaroni Enpitsu }
    - { type: ending, title: mother, artist: Macaroni Enpitsu }

- id: 40907
  title: World Trigger 2nd Season
  titlePt: World Trigger 2ª temporada
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2021
  studios: [Toei Animation]
  source: manga
  genres: [action, sci-fi, shounen]
  prequel: 24405
  sequel: 44940
  score: 8.1
  synopsis: >-
    Soldados de Galopoula se infiltram na base da Border para destruir a nave de expedição, e os melhores agentes
    tentam detê-los sem alarmar a cidade. Enquanto isso, Osamu, Yuma e Chika seguem nas batalhas de ranking. Com uma
    nova tática de fios e a chance de recrutar Hyuse, a Tamakoma-2 volta à briga por uma vaga.

- id: 40908
  title: Kemono Jihen
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2021
  studios: [Ajia-do]
  source: manga
  genres: [action, mystery, supernatural, shounen]
  score: 7.4
  synopsis: >-
    Chamado a um vilarejo para investigar a morte de animais, o detetive Inugami conhece Kabane, menino desprezado
    que é meio ghoul e não pode morrer. Ele o leva para sua agência em Tóquio. Ao lado de Shiki e Akira, o garoto
    resolve casos envolvendo criaturas ocultas e procura pistas dos pais.

- id: 40911
  title: Yuukoku no Moriarty
  titlePt: Moriarty the Patriot
  format: tv
  episodes: 11
  duration: 23
  season: fall
  year: 2020
  studios: [Production I.G]
  source: manga
  genres: [mystery, suspense, psychological, historical, shounen]
  sequel: 43325
  score: 8.1
  synopsis: >-
    Na Inglaterra vitoriana, William James Moriarty é professor de matemática e consultor do crime. Com os irmãos
    Albert e Louis, arma assassinatos perfeitos para que as vítimas da nobreza se vinguem, mirando o fim do sistema
    de classes. O plano precisa de um detetive que exponha os casos, e ele escolhe Sherlock Holmes.

- id: 40935
  title: Beastars 2nd Season
  titlePt: Beastars - O Lobo Bom 2ª temporada
  aliases: [Beastars 2]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2021
  studios: [Orange]
  source: manga
  genres: [drama, mystery, suspense, psychological, shounen]
  prequel: 39195
  sequel: 49469
  score: 7.8
  synopsis: >-
    O assassino da alpaca Tem continua solto em Cherryton, e Legoshi assume a investigação. Depois de apanhar no
    escuro, procura o panda Gohin para ficar mais forte sem ceder à carne. Louis, que largou a escola, agora circula
    no mercado clandestino à frente de uma gangue de leões, cada vez mais longe dos antigos colegas.

- id: 40936
  title: "Ore wo Suki nano wa Omae dake ka yo: Oretachi no Game Set"
  aliases: [Oresuki OVA]
  format: ova
  episodes: 1
  duration: 70
  season: summer
  year: 2020
  studios: [Connect]
  source: light-novel
  genres: [comedy, romance, school]
  prequel: 38483
  score: 7.6
  synopsis: >-
    Joro apostou com Hose, um rapaz melhor que ele em tudo, o direito de continuar perto de Pansy. A disputa será
    decidida por votos, nos bastidores da final regional de beisebol. Sem chance num jogo limpo, ele recorre a toda
    trapaça que conhece e à ajuda dos amigos para encerrar a história a seu favor.

- id: 40938
  title: Hige wo Soru. Soshite Joshikousei wo Hirou.
  titlePt: "Higehiro: After Being Rejected, I Shaved and Took in a High School Runaway"
  aliases: [Higehiro]
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2021
  studios: [Project No.9]
  source: light-novel
  genres: [drama, romance]
  score: 7.3
  synopsis: >-
    Voltando bêbado para casa depois de levar um fora da chefe, Yoshida encontra sob um poste Sayu, adolescente que
    fugiu de Hokkaido. Ele lhe dá abrigo em troca apenas das tarefas domésticas. Acostumada a ser explorada por
    adultos, ela demora a confiar nessa segurança e a contar por que saiu de casa.
  cast:
    - { character: Yoshida, voice: Kazuyuki Okitsu }
    - { character: Sayu Ogiwara, voice: Kana Ichinose }
    - { character: Airi Goto, voice: Hisako Kanemoto }
    - { character: Yuzuha Mishima, voice: Kaori Ishihara }
    - { character: Asami Yuki, voice: Natsumi Kawaida }
  soundtrack:
    - { type: opening, title: Omoide Shiritori, artist: "DIALOGUE+" }
    - { type: ending, title: Plastic Smile, artist: Kaori Ishihara }

- id: 40956
  title: "Enen no Shouboutai: Ni no Shou"
  titlePt: Fire Force 2ª temporada
  aliases: [Fire Force 2]
  format: tv
  episodes: 24
  duration: 24
  season: summer
  year: 2020
  studios: [David Production]
  source: manga
  genres: [action, sci-fi, supernatural, shounen]
  prequel: 38671
  sequel: 51818
  score: 7.8
  synopsis: >-
    Os seguidores do Evangelista procuram novos portadores da Explosão Adolla, e a 8ª Companhia corre para
    encontrá-los primeiro. Shinra integra uma expedição ao continente devastado em busca da origem do Grande
    Cataclismo. O que ele vê por lá lança suspeitas sobre o Templo do Sol Sagrado e as Indústrias Haijima.
  cast:
    - { character: Shinra Kusakabe, voice: Gakuto Kajiwara }
    - { character: Arthur Boyle, voice: Yusuke Kobayashi }
    - { character: Ogun Montgomery, voice: Makoto Furukawa }
    - { character: Benimaru Shinmon, voice: Mamoru Miyano }
    - { character: Haumea, voice: Rie Kugimiya, villain: true }
    - { character: Charon, voice: Hiroki Yasumoto, villain: true }
  soundtrack:
    - { type: opening, title: SPARK-AGAIN, artist: Aimer }
    - { type: opening, title: Torch of Liberty, artist: KANA-BOON }
    - { type: ending, title: ID, artist: Cider Girl }
    - { type: ending, title: Desire, artist: PELICAN FANCLUB }

- id: 40960
  title: "Cheat Kusushi no Slow Life: Isekai ni Tsukurou Drugstore"
  titlePt: Drug Store in Another World
  aliases: [Cheat Kusushi]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2021
  studios: [EMT Squared]
  source: light-novel
  genres: [comedy, fantasy, slice-of-life, isekai]
  score: 6.4
  synopsis: >-
    Reiji troca sem querer a vida de escritório por outro mundo, onde tem o dom de criar remédios. Abre uma farmácia
    com a lobinha Noela, viciada em suas poções, e a fantasma Mina. Os moradores chegam com insônia, louça
    engordurada ou má pontaria, e ele inventa um produto para cada aperto.

- id: 40974
  title: Kuma Kuma Kuma Bear
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2020
  studios: [EMT Squared]
  source: light-novel
  genres: [adventure, comedy, fantasy, isekai]
  sequel: 45486
  score: 7.1
  synopsis: >-
    Yuna, reclusa de quinze anos que só quer saber de jogar, é mandada para outro mundo no nível um. Seu equipamento
    é invencível, mas tem a forma de um pijama de urso. Depois de salvar a menina Fina, ela vira aventureira,
    derruba monstros enormes e melhora a vida da cidade, sem que ninguém a leve a sério à primeira vista.
