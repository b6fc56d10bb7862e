- id: 41006
  title: Higurashi no Naku Koro ni Gou
  titlePt: "Higurashi: When They Cry - GOU"
  aliases: [Higurashi Gou]
  format: tv
  episodes: 24
  duration: 23
  season: fall
  year: 2020
  studios: [Passione]
  source: visual-novel
  genres: [horror, mystery, supernatural, suspense, psychological]
  prequel: 1889
  sequel: 48488
  score: 7.2
  synopsis: >-
    Junho de 1983. Recém-chegado a Hinamizawa, Keiichi se diverte com Rena, Mion, Satoko e Rika até ouvir falar das
    mortes que acompanham o festival da vila todo ano. A paranoia cresce e a tragédia se repete. Os acontecimentos
    parecem os de sempre, mas pequenos desvios indicam que as regras mudaram.

- id: 41025
  title: Fumetsu no Anata e
  titlePt: To Your Eternity
  aliases: [Uma Vida Imortal]
  format: tv
  episodes: 20
  duration: 25
  season: spring
  year: 2021
  studios: [Brain's Base]
  source: manga
  genres: [adventure, drama, supernatural, fantasy, shounen]
  sequel: 49709
  score: 8.3
  synopsis: >-
    Uma esfera lançada à Terra assume a forma daquilo que a marca: primeiro pedra, depois musgo, depois um lobo que
    faz companhia a um menino sozinho na neve. Imortal e sem saber nada, o ser ganha o nome de Fushi. Com gente como
    a pequena March e o mascarado Gugu, aprende a falar, a amar e a perder.
  cast:
    - { character: Fushi, voice: Reiji Kawashima }
    - { character: March, voice: Rie Hikisaka }
    - { character: Parona, voice: Aya Uchida }
    - { character: Observador, voice: Kenjiro Tsuda }
    - { character: Pioran, voice: Rikako Aikawa }
    - { character: Hayase, voice: Mitsuki Saiga, villain: true }
  soundtrack:
    - { type: opening, title: PINK BLOOD, artist: Hikaru Utada }
    - { type: ending, title: Mediator, artist: Masashi Hamauzu }

- id: 41074
  title: "Digimon Adventure:"
  titlePt: Digimon Adventure (2020)
  aliases: [Digimon 2020]
  format: tv
  episodes: 67
  duration: 23
  season: spring
  year: 2020
  studios: [Toei Animation]
  source: original
  genres: [action, adventure, fantasy, kids]
  score: 6.4
  synopsis: >-
    Ataques pela rede ameaçam Tóquio em 2020, e Taichi é sugado para o mundo digital ao tentar salvar a mãe e a
    irmã. Lá conhece Agumon e o reservado Yamato, parceiro de Gabumon. Nesta nova versão da aventura, oito crianças
    escolhidas procuram os Digimon sagrados para deter uma escuridão que atinge os dois mundos.

- id: 41084
  title: "Made in Abyss: Retsujitsu no Ougonkyou"
  aliases: ["Made in Abyss: The Golden City of the Scorching Sun", Made in Abyss 2]
  format: tv
  episodes: 12
  duration: 25
  season: summer
  year: 2022
  studios: [Kinema Citrus]
  source: manga
  genres: [adventure, drama, fantasy, mystery, sci-fi]
  prequel: 36862
  score: 8.6
  synopsis: >-
    Na sexta camada, de onde nenhum humano retorna, Riko, Reg e Nanachi encontram uma aldeia de seres deformados em
    que tudo tem preço. Lá fora ronda Faputa, princesa que parece conhecer Reg. Em paralelo, Vueko narra a antiga
    expedição dos Ganja, que desceram o Abismo à procura da Cidade Dourada.
  cast:
    - { character: Riko, voice: Miyu Tomita }
    - { character: Reg, voice: Mariya Ise }
    - { character: Nanachi, voice: Shiori Izawa }
    - { character: Faputa, voice: Misaki Kuno }
    - { character: Vueko, voice: Yuka Terasaki }
    - { character: Wazukyan, voice: Hiroaki Hirata }
  soundtrack:
    - { type: opening, title: Katachi, artist: Riko Azuna }
    - { type: ending, title: Endless Embrace, artist: "MYTH & ROID" }

- id: 41094
  title: Xian Wang de Richang Shenghuo
  titlePt: The Daily Life of the Immortal King
  aliases: [A Vida Diária do Rei Imortal]
  format: ona
  episodes: 15
  duration: 18
  season: winter
  year: 2020
  studios: [Haoliners Animation League]
  source: web-novel
  genres: [comedy, fantasy, school, action]
  sequel: 44069
  score: 7.3
  synopsis: >-
    Wang Ling derrotava demônios aos seis anos e usa um talismã no pescoço para não destruir o mundo sem querer. No
    colégio de cultivadores, só deseja passar despercebido e comer seu macarrão crocante. A atenção de Sun Rong,
    herdeira visada por assassinos, mexe com as emoções que ele precisa manter sob controle.

- id: 41103
  title: Koi to Yobu ni wa Kimochi Warui
  titlePt: Koikimo
  aliases: [It's Too Sick to Call This Love]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2021
  studios: [Nomad]
  source: manga
  genres: [comedy, romance]
  score: 7.2
  synopsis: >-
    Ryo Amakusa, executivo mulherengo, é salvo de cair da escada por Ichika, colegial otaku e amiga de sua irmã. Ela
    responde às cantadas chamando-o de nojento, e a franqueza o deixa obcecado. Entre flores e telefonemas que não
    pediu, a garota tenta impor limites e entender o que pensa daquela insistência.

- id: 41109
  title: "Log Horizon: Entaku Houkai"
  titlePt: "Log Horizon: Destruction of the Round Table"
  aliases: [Log Horizon 3]
  format: tv
  episodes: 12
  duration: 25
  season: winter
  year: 2021
  studios: [Studio Deen]
  source: light-novel
  genres: [action, adventure, fantasy, isekai]
  prequel: 23321
  score: 7.1
  synopsis: >-
    Um ano depois de ficarem presos em Elder Tale, os aventureiros de Akiba sofrem com a desigualdade e a pressão
    dos nobres do oeste. A Távola Redonda racha, e Shiroe aposta numa eleição para decidir quem governa a cidade.
    Novos monstros ainda obrigam Minori e os jogadores mais jovens a assumir a linha de frente.

- id: 41120
  title: "Fugou Keiji: Balance:Unlimited"
  titlePt: "The Millionaire Detective - Balance: Unlimited"
  aliases: [Fugou Keiji]
  format: tv
  episodes: 11
  duration: 23
  season: spring
  year: 2020
  studios: [CloverWorks]
  source: novel
  genres: [mystery, comedy, action]
  score: 7.5
  synopsis: >-
    Herdeiro de uma fortuna sem fundo, Daisuke Kambe entra para a polícia e resolve casos comprando prédios,
    subornando testemunhas e pagando os estragos em dobro. Seu parceiro, o idealista Haru Kato, não suporta o
    método. A dupla precisa se entender quando uma investigação encosta na própria família Kambe.

- id: 41168
  title: Nakitai Watashi wa Neko wo Kaburu
  titlePt: Olhos de Gato
  aliases: [A Whisker Away]
  format: movie
  episodes: 1
  duration: 104
  season: spring
  year: 2020
  studios: [Studio Colorido]
  source: original
  genres: [drama, romance, supernatural, comedy]
  score: 7.4
  synopsis: >-
    Miyo esconde a tristeza de casa atrás de um jeito espalhafatoso e vive se declarando a Hinode, que a ignora. Com
    uma máscara mágica, vira a gata Taro e recebe dele todo o carinho que queria. A vida felina parece tão mais
    fácil que o vendedor de máscaras lhe propõe ficar assim para sempre.

- id: 41226
  title: Uzaki-chan wa Asobitai!
  titlePt: Uzaki-chan Wants to Hang Out!
  aliases: [Uzaki-chan]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2020
  studios: [ENGI]
  source: manga
  genres: [comedy, ecchi, romance]
  sequel: 42962
  score: 6.9
  synopsis: >-
    Shinichi Sakurai gosta de ir ao cinema sozinho e de passar o tempo em silêncio. Hana Uzaki, sua caloura desde o
    colégio, acha isso deprimente e decide grudar nele na faculdade, em casa e até no café onde ele trabalha. O dono
    do lugar e a filha assistem de camarote, apostando que a implicância vai dar em namoro.
  cast:
    - { character: Hana Uzaki, voice: Naomi Ozora }
    - { character: Shinichi Sakurai, voice: Kenji Akabane }
    - { character: Ami Asai, voice: Ayana Taketatsu }
    - { character: Itsuhito Sakaki, voice: Tomoya Takagi }
    - { character: Tsuki Uzaki, voice: Saori Hayami }
  soundtrack:
    - { type: opening, title: Nadamesukashi Negotiation, artist: "Kano, Naomi Ozora" }
    - { type: ending, title: Kokoro Knock, artist: YuNi }

- id: 41265
  title: Mars Red
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2021
  studios: [Signal.MD]
  source: other
  genres: [action, supernatural, historical, military]
  score: 6.8
  synopsis: >-
    Tóquio, 1923. Com vampiros se multiplicando e um sangue artificial circulando pela cidade, o exército cria a
    Unidade Zero, formada por soldados que também foram transformados. Sob o comando do humano Maeda, o novato
    Kurusu caça seus semelhantes, enquanto a repórter Aoi procura o amigo de infância dado como morto.

- id: 41312
  title: Kami-tachi ni Hirowareta Otoko
  titlePt: By the Grace of the Gods
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2020
  studios: [Maho Film]
  source: light-novel
  genres: [fantasy, slice-of-life, isekai]
  sequel: 49109
  score: 6.9
  synopsis: >-
    Após uma vida de exploração no trabalho, Ryoma morre dormindo e ganha de três deuses um recomeço como criança.
    Passa anos sozinho na floresta, criando e estudando slimes. Acolhido pela família de um duque, muda-se para a
    cidade e descobre que seus bichinhos podem limpar esgotos e tocar uma lavanderia.

- id: 41345
  title: Noblesse
  format: tv
  episodes: 13
  duration: 23
  season: fall
  year: 2020
  studios: [Production I.G]
  source: webtoon
  genres: [action, supernatural, school]
  prequel: 32668
  score: 6.9
  synopsis: >-
    Depois de dormir por 820 anos, o nobre Raizel frequenta a escola dirigida por seu servo Frankenstein e se
    encanta com o lámen e com os colegas. A União, organização que fabrica humanos modificados, manda agentes à
    cidade atrás do desertor M-21. Para proteger os novos amigos, Rai usa um poder que lhe custa caro.

- id: 41353
  title: The God of High School
  aliases: [GOH]
  format: tv
  episodes: 13
  duration: 23
  season: summer
  year: 2020
  studios: [MAPPA]
  source: webtoon
  genres: [action, fantasy, martial-arts]
  score: 7.1
  synopsis: >-
    Um torneio reúne os estudantes mais fortes da Coreia e promete realizar qualquer desejo do campeão. Jin Mori, do
    taekwondo, faz amizade com o carateca Han Daewi e a espadachim Yoo Mira, mesmo sabendo que terá de enfrentá-los.
    Por trás das lutas, os organizadores e uma seita disputam poderes emprestados dos deuses.
  cast:
    - { character: Jin Mori, voice: Tatsumaru Tachibana }
    - { character: Han Daewi, voice: Kentaro Kumagai }
    - { character: Yoo Mira, voice: Ayaka Ohashi }
    - { character: Park Mujin, voice: Daisuke Namikawa }
    - { character: Jegal Taek, voice: Kenjiro Tsuda, villain: true }
  soundtrack:
    - { type: opening, title: Contradiction, artist: KSUKE feat. Tyler Carter }
    - { type: ending, title: WIN, artist: CIX }

- id: 41380
  title: "100-man no Inochi no Ue ni Ore wa Tatteiru"
  titlePt: I'm Standing on a Million Lives
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2020
  studios: [Maho Film]
  source: manga
  genres: [action, drama, fantasy, isekai, shounen]
  sequel: 44881
  score: 6.5
  synopsis: >-
    Yusuke Yotsuya, que não gosta de gente, é levado com duas colegas a um mundo onde precisam cumprir missões com
    prazo. Eles ressuscitam enquanto alguém do grupo estiver vivo, mas a roleta lhe dá a classe de fazendeiro. Seu
    raciocínio frio funciona bem, até ele começar a duvidar de que aquilo seja um jogo.

- id: 41389
  title: Tonikaku Kawaii
  titlePt: "TONIKAWA: Over The Moon For You"
  aliases: [Tonikawa, Fly Me to the Moon]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2020
  studios: [Seven Arcs]
  source: manga
  genres: [comedy, romance, shounen]
  sequel: 50307
  score: 7.9
  synopsis: >-
    Nasa Yuzaki atravessa a rua para falar com uma desconhecida, é atropelado e, ainda sangrando, pede para sair com
    ela. Tsukasa aceita, desde que se casem, e some. Quando ele faz dezoito anos, ela bate à porta com os papéis, e
    os dois começam a vida de casados num apartamento minúsculo, sem nunca terem dado as mãos.
  cast:
    - { character: Nasa Yuzaki, voice: Junya Enoki }
    - { character: Tsukasa Yuzaki, voice: Akari Kito }
    - { character: Kaname Arisugawa, voice: Yu Serizawa }
    - { character: Aya Arisugawa, voice: Sumire Uesaka }
    - { character: Chitose Kaginoji, voice: Konomi Kohara }
  soundtrack:
    - { type: opening, title: Koi no Uta, artist: Yunomi feat. Akari Kito }
    - { type: ending, title: Tsuki to Hoshizora, artist: KanoeRana }

- id: 41392
  title: Urasekai Picnic
  titlePt: Otherside Picnic
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2021
  studios: [LIDENFILMS, Felix Film]
  source: novel
  genres: [adventure, mystery, sci-fi, girls-love]
  score: 6.6
  synopsis: >-
    A universitária Sorawo acha uma porta para o Outro Lado, campo deserto habitado por lendas urbanas da internet.
    Lá é salva por Toriko, que anda armada e procura uma amiga desaparecida. Alteradas pelo contato com as
    criaturas, as duas repetem as expedições por dinheiro, por respostas e pela companhia uma da outra.

- id: 41402
  title: Mairimashita! Iruma-kun 2nd Season
  titlePt: Welcome to Demon School! Iruma-kun 2ª temporada
  aliases: [Iruma-kun 2]
  format: tv
  episodes: 21
  duration: 24
  season: spring
  year: 2021
  studios: [Bandai Namco Pictures]
  source: manga
  genres: [comedy, fantasy, school, isekai, shounen]
  prequel: 39196
  sequel: 49784
  score: 8.0
  synopsis: >-
    O anel de Iruma começa a falar, e o garoto ainda é recrutado para o rígido conselho estudantil de Ameri. Um
    empurrão mágico desperta nele um lado atrevido, que exige para a turma dos desajustados a sala do antigo Rei
    Demônio. Nas férias, o passeio ao Walter Park coincide com um plano de fuga da prisão.

- id: 41433
  title: Akudama Drive
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2020
  studios: [Pierrot]
  source: original
  genres: [action, sci-fi, suspense]
  score: 7.6
  synopsis: >-
    Numa Kansai de neon, criminosos de elite são contratados para impedir a execução de um assassino. Uma moça
    comum, que só queria devolver uma moeda, cai no meio da ação e finge ser vigarista para não morrer. Com bombas
    no pescoço e os Executores atrás, o bando recebe de um gato a missão de assaltar o Shinkansen.

- id: 41456
  title: "Sentouin, Haken shimasu!"
  titlePt: Combatants Will Be Dispatched!
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2021
  studios: [J.C.Staff]
  source: light-novel
  genres: [action, comedy, fantasy]
  score: 7.1
  synopsis: >-
    Com a Terra quase dominada, a maligna Corporação Kisaragi envia o Agente Seis e a androide Alice para espionar
    outro planeta. Eles se empregam num reino em guerra com o Rei Demônio e recebem um esquadrão de rejeitadas. Para
    pedir armas à matriz, Seis precisa juntar pontos cometendo maldades, quase todas mesquinhas.

- id: 41457
  title: "86"
  titlePt: "86 Eighty-Six"
  aliases: [Eighty-Six]
  format: tv
  episodes: 11
  duration: 23
  season: spring
  year: 2021
  studios: [A-1 Pictures]
  source: light-novel
  genres: [action, drama, sci-fi, mecha, military]
  sequel: 48569
  score: 8.3
  synopsis: >-
    A República de San Magnolia anuncia uma guerra sem baixas, travada por drones. Na verdade, as máquinas são
    pilotadas pelos Oitenta e Seis, jovens que perderam o status de gente por causa da raça. A major Lena assume a
    distância o esquadrão de Shin, o Ceifador, e descobre que boas intenções valem pouco no front.
  cast:
    - { character: Shinei Nouzen, voice: Shoya Chiba }
    - { character: Vladilena Milizé, voice: Ikumi Hasegawa }
    - { character: Raiden Shuga, voice: Seiichiro Yamashita }
    - { character: Anju Emma, voice: Saori Hayami }
    - { character: Kurena Kukumila, voice: Sayumi Suzushiro }
    - { character: Theoto Rikka, voice: Natsumi Fujiwara }
  soundtrack:
    - { type: opening, title: "3-pun 29-byou", artist: Hitorie }
    - { type: ending, title: Avid, artist: "SawanoHiroyuki[nZk]:mizuki" }
    - { type: ending, title: Hands Up to the Sky, artist: "SawanoHiroyuki[nZk]:Laco" }

- id: 41461
  title: Date A Live IV
  aliases: [DAL 4, Date A Live 4]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2022
  studios: [Geek Toys]
  source: light-novel
  genres: [action, comedy, romance, sci-fi]
  prequel: 36633
  sequel: 52196
  score: 7.7
  synopsis: >-
    Shido precisa conquistar Nia, Espírito e autora de mangá que só se apaixona por personagens de ficção. Depois
    vem Mukuro, que flutua no espaço com o próprio coração trancado. Enquanto a DEM avança, Kurumi volta à escola
    com uma aposta, e os motivos de sua longa caçada começam a aparecer.

- id: 41467
  title: "Bleach: Sennen Kessen-hen"
  titlePt: "Bleach: Thousand-Year Blood War"
  aliases: [Bleach TYBW, A Guerra Sangrenta dos Mil Anos]
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2022
  studios: [Pierrot]
  source: manga
  genres: [action, adventure, supernatural, shounen]
  prequel: 269
  sequel: 53998
  score: 9.0
  synopsis: >-
    Hollows somem em massa, e um grupo de mascarados entra na sala do comandante Yamamoto para declarar guerra à
    Soul Society. São os Quincy do Wandenreich, escondidos há mil anos sob as ordens de Yhwach. Ichigo parte para
    socorrer o Hueco Mundo, sem imaginar o que o conflito vai revelar sobre sua origem.
  cast:
    - { character: Ichigo Kurosaki, voice: Masakazu Morita }
    - { character: Rukia Kuchiki, voice: Fumiko Orikasa }
    - { character: Uryu Ishida, voice: Noriaki Sugiyama }
    - { character: Yhwach, voice: Takayuki Sugo, villain: true }
  soundtrack:
    - { type: opening, title: Scar, artist: Tatsuya Kitani }
    - { type: ending, title: Saihate, artist: SennaRin }

- id: 41468
  title: Burn the Witch
  format: movie
  episodes: 3
  duration: 21
  season: fall
  year: 2020
  studios: [Studio Colorido]
  source: manga
  genres: [action, fantasy, shounen]
  prequel: 56671
  score: 7.1
  synopsis: >-
    Dragões invisíveis estão por trás da maioria das mortes em Londres, e só os moradores do lado reverso da cidade
    conseguem vê-los. As bruxas Ninny Spangcole e Noel Niihashi trabalham na agência que controla as criaturas.
    Também vigiam Balgo, rapaz que atrai dragões e acaba na lista de eliminação dos chefes.

- id: 41487
  title: Tensei shitara Slime Datta Ken 2nd Season Part 2
  titlePt: "That Time I Got Reincarnated as a Slime 2ª temporada, parte 2"
  aliases: [Tensura 2 Part 2]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2021
  studios: ["8bit"]
  source: manga
  genres: [action, comedy, fantasy, isekai, shounen]
  prequel: 39551
  sequel: 53580
  score: 8.3
  synopsis: >-
    Mais poderoso do que nunca, Rimuru reúne os aliados para decidir o futuro de Falmuth e acertar as contas com
    Clayman. O manipulador convoca a Walpurgis, assembleia dos lordes demônios, com Milim a seu lado. Enquanto
    Benimaru lidera o exército de Tempest, o slime vai pessoalmente encarar seu acusador.
  cast:
    - { character: Rimuru Tempest, voice: Miho Okasaki }
    - { character: Veldora, voice: Tomoaki Maeno }
    - { character: Milim Nava, voice: Rina Hidaka }
    - { character: Diablo, voice: Takahiro Sakurai }
    - { character: Guy Crimson, voice: Akira Ishida }
    - { character: Clayman, voice: Takehito Koyasu, villain: true }
  soundtrack:
    - { type: opening, title: Like Flames, artist: MindaRyn }
    - { type: ending, title: Reincarnate, artist: Takuma Terashima }

- id: 41488
  title: "Tensura Nikki: Tensei shitara Slime Datta Ken"
  titlePt: The Slime Diaries
  aliases: [Tensura Nikki]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2021
  studios: ["8bit"]
  source: manga
  genres: [comedy, fantasy, slice-of-life, isekai]
  score: 7.6
  synopsis: >-
    Com papel enfim disponível, Rimuru começa um diário sobre os dias tranquilos de Tempest. Os monstros plantam,
    colhem, vão ao festival de verão e conhecem o Natal e o Ano-Novo. Shion e Shuna disputam quem carrega o chefe no
    colo, Gobta foge do treino e as visitas de Milim acabam com qualquer planejamento.

- id: 41491
  title: "Nanatsu no Taizai: Funnu no Shinpan"
  titlePt: "The Seven Deadly Sins: O Julgamento do Dragão"
  aliases: [Nanatsu no Taizai 4, Os Sete Pecados Capitais 4, Dragon's Judgement]
  format: tv
  episodes: 24
  duration: 24
  season: winter
  year: 2021
  studios: [Studio Deen]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  prequel: 39701
  sequel: 46420
  score: 6.6
  synopsis: >-
    A nova Guerra Santa toma a Britânia, e Meliodas está disposto a virar Rei dos Demônios para quebrar a maldição
    de Elizabeth. Ban atravessa o Purgatório em busca das emoções do amigo, enquanto Merlin e Escanor avançam sobre
    Camelot. Os Pecados se preparam para a última batalha, que cobrará caro de cada um.

- id: 41514
  title: Itai no wa Iya nanode Bougyoryoku ni Kyokufuri Shitai to Omoimasu. 2
  titlePt: "BOFURI: I Don't Want to Get Hurt, so I'll Max Out My Defense. 2ª temporada"
  aliases: [Bofuri 2]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2023
  studios: [Silver Link.]
  source: light-novel
  genres: [action, adventure, comedy, fantasy]
  prequel: 38790
  score: 7.2
  synopsis: >-
    A guilda Maple Tree já é famosa, e sua líder continua achando poderes que ninguém previu. Maple e Sally exploram
    os novos andares do NewWorld Online, inclusive um cheio de fantasmas, o ponto fraco da espadachim. A chegada de
    monstros domesticáveis prepara um evento em que antigos rivais jogam do mesmo lado.

- id: 41587
  title: Boku no Hero Academia 5th Season
  titlePt: My Hero Academia 5ª temporada
  aliases: [BNHA 5, MHA 5]
  format: tv
  episodes: 25
  duration: 23
  season: spring
  year: 2021
  studios: [Bones]
  source: manga
  genres: [action, school, shounen]
  prequel: 38408
  sequel: 49918
  score: 7.4
  synopsis: >-
    As turmas 1-A e 1-B se enfrentam num treino conjunto, com Shinso de convidado, e o One For All dá sinais de
    guardar algo que Deku desconhece. Depois, ele, Bakugo e Todoroki vão estagiar com Endeavor. Longe da escola,
    Shigaraki e a Liga dos Vilões são desafiados pelo Exército de Libertação de Re-Destro.
  cast:
    - { character: Izuku Midoriya, voice: Daiki Yamashita, voicePt: Lipe Volpato }
    - { character: Katsuki Bakugo, voice: Nobuhiko Okamoto, voicePt: Fábio Lucindo }
    - { character: Shoto Todoroki, voice: Yuki Kaji }
    - { character: Endeavor, voice: Tetsu Inada }
    - { character: Tomura Shigaraki, voice: Koki Uchiyama, villain: true }
    - { character: Re-Destro, voice: Hiroaki Hirata, villain: true }
  soundtrack:
    - { type: opening, title: No.1, artist: "DISH//" }
    - { type: opening, title: Merry-Go-Round, artist: MAN WITH A MISSION }
    - { type: ending, title: Ashiato, artist: the peggies }
    - { type: ending, title: Uso ja Nai, artist: Soshi Sakiyama }

- id: 41619
  title: Munou na Nana
  titlePt: Talentless Nana
  format: tv
  episodes: 13
  duration: 23
  season: fall
  year: 2020
  studios: [Bridge]
  source: manga
  genres: [suspense, psychological, supernatural, school, shounen]
  score: 7.2
  synopsis: >-
    Adolescentes com superpoderes treinam numa ilha isolada para combater os chamados inimigos da humanidade. A
    simpática Nana Hiiragi chega dizendo ler mentes e logo conquista a turma. Quando alunos começam a sumir, o
    também novato Kyoya Onodera passa a investigar, e a escola vira palco de um duelo de deduções.

- id: 41623
  title: Isekai Maou to Shoukan Shoujo no Dorei Majutsu Ω
  titlePt: How Not to Summon a Demon Lord Ω
  aliases: [Isekai Maou 2]
  format: tv
  episodes: 10
  duration: 23
  season: spring
  year: 2021
  studios: [Tezuka Productions, Okuruto Noboru]
  source: light-novel
  genres: [comedy, fantasy, ecchi, isekai]
  prequel: 37210
  score: 6.7
  synopsis: >-
    Diablo salva a suma sacerdotisa Lumachina de um paladino, e ela passa a acreditar que ele é Deus. Jurada de
    morte por denunciar a corrupção da Igreja, a moça segue viagem com ele, Rem e Shera. A busca de uma cura leva o
    grupo a uma masmorra que o falso rei demônio conhece muito bem: a sua.

- id: 41694
  title: Hataraku Saibou Black
  titlePt: Cells at Work! CODE BLACK
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2021
  studios: [LIDENFILMS]
  source: manga
  genres: [action, drama, seinen]
  score: 7.5
  synopsis: >-
    Um glóbulo vermelho novato começa a trabalhar num corpo castigado por cigarro, álcool, estresse e noites em
    claro. As artérias estão entupidas, os colegas desabam de exaustão e os glóbulos brancos já não dão conta das
    invasões. A cada crise, ele se pergunta por que se sacrificar por alguém que não se cuida.

- id: 41710
  title: Genjitsu Shugi Yuusha no Oukoku Saikenki
  titlePt: How a Realist Hero Rebuilt the Kingdom
  aliases: [Realist Hero, Genkoku]
  format: tv
  episodes: 13
  duration: 23
  season: summer
  year: 2021
  studios: [J.C.Staff]
  source: light-novel
  genres: [fantasy, romance, isekai, military]
  sequel: 49930
  score: 7.2
  synopsis: >-
    Invocado como herói, Kazuya Souma descobre que seria entregue a um império no lugar de um tributo e propõe, em
    vez disso, arrumar as contas do reino. O rei gosta tanto que lhe passa a coroa e a mão da princesa Liscia. Ele
    recruta talentos, combate a fome e enfrenta duques que não aceitam o novo governo.

- id: 41812
  title: Megami-ryou no Ryoubo-kun.
  titlePt: Mother of the Goddess' Dormitory
  format: tv
  episodes: 10
  duration: 23
  season: summer
  year: 2021
  studios: [asread.]
  source: manga
  genres: [comedy, ecchi, shounen]
  score: 6.5
  synopsis: >-
    Sem casa depois de um incêndio e abandonado pelo pai, Koushi Nagumo é recolhido da rua pela universitária
    Mineru. Ele vira zelador de um dormitório feminino famoso pelas moradoras problemáticas. Entre faxinas,
    experimentos desastrosos e o pavor que Atena tem de homens, tenta fazer daquele lugar um lar.

- id: 41899
  title: Ore dake Haireru Kakushi Dungeon
  titlePt: The Hidden Dungeon Only I Can Enter
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2021
  studios: [Okuruto Noboru]
  source: light-novel
  genres: [action, adventure, fantasy, ecchi]
  score: 6.3
  synopsis: >-
    Filho de nobres sem prestígio, Noir perde o emprego prometido e acha a entrada de uma masmorra secreta. Lá, a
    aventureira Olivia, acorrentada há duzentos anos, lhe transmite o poder de criar e editar habilidades. Cada uso
    gasta sua vida, que só se recarrega com prazeres, e a amiga Emma se dispõe a ajudar.

- id: 41911
  title: "Hanyou no Yashahime: Sengoku Otogizoushi"
  titlePt: "Yashahime: Princess Half-Demon"
  aliases: [Yashahime]
  format: tv
  episodes: 24
  duration: 24
  season: fall
  year: 2020
  studios: [Sunrise]
  source: original
  genres: [action, adventure, fantasy, historical]
  prequel: 6811
  sequel: 48505
  score: 6.7
  synopsis: >-
    Filhas de Sesshomaru, as gêmeas Towa e Setsuna se separam num incêndio, e Towa vai parar no Japão moderno,
    criada pelo irmão de Kagome. Dez anos depois, reencontra a irmã, que já não se lembra dela. Com Moroha, filha de
    Inuyasha, as duas voltam à era feudal atrás da Borboleta dos Sonhos e das Pérolas do Arco-Íris.

- id: 41930
  title: Kamisama ni Natta Hi
  titlePt: The Day I Became a God
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2020
  studios: [P.A. Works]
  source: original
  genres: [comedy, drama, fantasy]
  score: 6.8
  synopsis: >-
    No último verão do colégio, Yota Narukami é abordado por Hina, menina que se apresenta como o deus Odin e
    anuncia o fim do mundo em trinta dias. Suas previsões nunca falham, e ela se instala na casa dele. Entre planos
    malucos para ajudar os amigos, Yota começa a se perguntar de onde ela veio.

- id: 41946
  title: Shuumatsu no Harem
  titlePt: World's End Harem
  format: tv
  episodes: 11
  duration: 23
  season: winter
  year: 2022
  studios: [Studio Gokumi, AXsiZ]
  source: manga
  genres: [sci-fi, ecchi, shounen]
  score: 5.9
  synopsis: >-
    O estudante de medicina Reito Mizuhara passa cinco anos congelado à espera de uma cura e acorda num planeta em
    que um vírus matou quase todos os homens. Imune, é pressionado a ajudar no repovoamento. Ele se recusa, fiel à
    desaparecida Elisa, e passa a pesquisar a origem da doença por conta própria.
