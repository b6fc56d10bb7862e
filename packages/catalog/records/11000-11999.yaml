- id: 11013
  title: Inu x Boku SS
  aliases: [Inu x Boku Secret Service, Inuboku]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2012
  studios: [David Production]
  source: manga
  genres: [comedy, romance, supernatural, shounen]
  score: 7.4
  synopsis: >-
    Ririchiyo ofende os outros por puro nervosismo e depois escreve longas cartas de desculpas. Para ficar sozinha,
    muda-se para a Maison de Ayakashi, prédio de luxo onde vivem descendentes de youkais. Só que cada morador tem
    direito a um guarda-costas, e o dela, Soushi Miketsukami, a recebe com uma devoção inexplicável.
  cast:
    - { character: Ririchiyo Shirakiin, voice: Rina Hidaka }
    - { character: Soushi Miketsukami, voice: Yuichi Nakamura }
    - { character: Karuta Roromiya, voice: Kana Hanazawa }
    - { character: Banri Watanuki, voice: Takuya Eguchi }
    - { character: Kagerou Shoukiin, voice: Tomokazu Sugita }
  soundtrack:
    - { type: opening, title: Nirvana, artist: MUCC }
    - { type: ending, title: Rakuen no Photograph, artist: Yuichi Nakamura }

- id: 11061
  title: Hunter x Hunter (2011)
  titlePt: Hunter x Hunter
  aliases: [HxH]
  format: tv
  episodes: 148
  duration: 23
  season: fall
  year: 2011
  studios: [Madhouse]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  score: 9.0
  synopsis: >-
    Gon Freecss descobre que o pai, que julgava morto, é um Hunter lendário, e resolve seguir a mesma profissão para
    encontrá-lo. No exame de admissão, que reprova ou mata quase todos os candidatos, ele faz amizade com Kurapika,
    Leorio e Killua, herdeiro de uma família de assassinos, e desperta o interesse do perigoso Hisoka.
  cast:
    - { character: Gon Freecss, voice: Megumi Han }
    - { character: Killua Zoldyck, voice: Mariya Ise }
    - { character: Kurapika, voice: Miyuki Sawashiro }
    - { character: Leorio, voice: Keiji Fujiwara }
    - { character: Hisoka, voice: Daisuke Namikawa, villain: true }
    - { character: Meruem, voice: Koki Uchiyama, villain: true }
  soundtrack:
    - { type: opening, title: departure!, artist: Masatoshi Ono }
    - { type: ending, title: Just Awake, artist: "Fear, and Loathing in Las Vegas" }
    - { type: ending, title: Hunting for Your Dream, artist: Galneryus }

- id: 11079
  title: Kill Me Baby
  aliases: ["Baby, Please Kill Me"]
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2012
  studios: [J.C.Staff]
  source: manga
  genres: [comedy, school]
  score: 6.9
  synopsis: >-
    Sonya é uma assassina profissional que frequenta um colégio comum, e Yasuna é a colega sem instinto de
    sobrevivência que insiste em ser sua amiga. Toda brincadeira termina com um pulso torcido, e nenhuma lição é
    aprendida. De vez em quando aparece a ninja Agiri, vendendo técnicas secretas de eficácia duvidosa.

- id: 11111
  title: Another
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2012
  studios: [P.A. Works]
  source: novel
  genres: [horror, mystery, school]
  score: 7.5
  synopsis: >-
    Transferido para a turma 3-3 de um colégio do interior, Koichi Sakakibara estranha o medo dos colegas e o fato
    de ninguém parecer enxergar Mei Misaki, a garota de tapa-olho. Ele ignora os avisos e se aproxima dela. Então
    começam as mortes, ligadas a algo que aconteceu naquela sala 26 anos antes.
  cast:
    - { character: Koichi Sakakibara, voice: Atsushi Abe }
    - { character: Mei Misaki, voice: Natsumi Takamori }
    - { character: Izumi Akazawa, voice: Madoka Yonezawa }
    - { character: Naoya Teshigawara, voice: Tomoaki Maeno }
  soundtrack:
    - { type: opening, title: Kyoumu Densen, artist: ALI PROJECT }
    - { type: ending, title: anamnesis, artist: Annabel }

- id: 11123
  title: Sekaiichi Hatsukoi 2
  aliases: [Sekai Ichi Hatsukoi - World's Greatest First Love 2]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2011
  studios: [Studio Deen]
  source: manga
  genres: [boys-love, comedy, drama, romance]
  prequel: 9926
  score: 7.9
  synopsis: >-
    Ritsu já dá conta dos fechamentos da revista, mas continua jurando que não sente nada por Takano. O ciúme de
    Yokozawa e a visita de uma noiva arranjada o obrigam a rever o mal-entendido de dez anos atrás. Em paralelo, o
    editor Kisa duvida do namoro com Yukina, e o autor Chiaki tenta se acertar com Hatori.

- id: 11179
  title: Papa no Iukoto wo Kikinasai!
  aliases: ["Listen to Me, Girls. I Am Your Father!", Papakiki]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2012
  studios: [feel.]
  source: light-novel
  genres: [comedy, slice-of-life, drama]
  score: 7.2
  synopsis: >-
    Calouro na faculdade, Yuta Segawa aceita cuidar das três sobrinhas enquanto a irmã viaja, e o avião dela
    desaparece. Para que os parentes não separem Sora, Miu e a pequena Hina, ele leva todas para sua quitinete.
    Passa então a equilibrar aulas, bicos e creche, com a ajuda dos excêntricos colegas de clube.

- id: 11235
  title: "Amagami SS+ Plus"
  aliases: [Amagami SS 2]
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2012
  studios: [AIC]
  source: visual-novel
  genres: [romance, comedy, school]
  prequel: 8676
  score: 7.4
  synopsis: >-
    Cada um dos romances de Junichi Tachibana ganha dois episódios de continuação, em linhas independentes. Ayatsuji
    disputa a presidência do grêmio, Rihoko ainda tenta sair do posto de amiga de infância e Haruka se aproxima da
    formatura. Passado o Natal, o desafio é manter o namoro no dia a dia.

- id: 11241
  title: Brave 10
  aliases: [Brave10]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2012
  studios: [TMS Entertainment]
  source: manga
  genres: [action, adventure, historical, supernatural]
  score: 6.7
  synopsis: >-
    Um ano antes da batalha de Sekigahara, o ninja errante Saizo Kirigakure salva a sacerdotisa Isanami,
    sobrevivente do ataque ao templo de Izumo. Ele a escolta a contragosto até Yukimura Sanada, que está reunindo
    dez guerreiros. O enfeite que ela usa no cabelo contém um poder cobiçado por outros senhores.

- id: 11266
  title: "Ao no Exorcist: Kuro no Iede"
  aliases: ["Blue Exorcist: Runaway Kuro"]
  format: special
  episodes: 1
  duration: 23
  season: fall
  year: 2011
  studios: [A-1 Pictures]
  source: manga
  genres: [comedy, fantasy, supernatural, shounen]
  score: 7.3
  synopsis: >-
    Magoado com Rin por causa de comida, o gato demônio Kuro foge do dormitório e sai à procura de um dono melhor.
    Ele experimenta a companhia de vários conhecidos da Academia Vera Cruz, e cada candidato revela um defeito. O
    passeio traz de volta as lembranças do padre Shiro, seu primeiro amigo.

- id: 11285
  title: "Black★Rock Shooter (TV)"
  aliases: [Black Rock Shooter, BRS]
  format: tv
  episodes: 8
  duration: 23
  season: winter
  year: 2012
  studios: ["Ordet,SANZIGEN"]
  source: other
  genres: [action, drama, school, psychological]
  score: 6.8
  synopsis: >-
    Mato Kuroi quer ser amiga de Yomi, que gosta do mesmo livro ilustrado que ela, mas esbarra na possessiva Kagari.
    As mágoas das meninas ecoam em outro mundo, onde versões delas lutam para carregar essa dor. Ali, Black Rock
    Shooter avança sobre as demais, e cada vitória sua apaga algo do lado de cá.

- id: 11319
  title: Zero no Tsukaima F
  aliases: [The Familiar of Zero F, Zero no Tsukaima 4]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2012
  studios: [J.C.Staff]
  source: light-novel
  genres: [adventure, comedy, fantasy, romance, ecchi, isekai]
  prequel: 3712
  score: 7.4
  synopsis: >-
    Louise, Saito e Tiffania são chamados a Romalia, onde o papa quer reunir os magos do Vazio contra as ambições do
    rei Joseph. O casal ainda arranja tempo para brigar por ciúme e sonhar com uma casa própria. Na última
    temporada, uma ameaça muito mais antiga obriga humanos e elfos a rever sua inimizade.

- id: 11433
  title: Ano Natsu de Matteru
  titlePt: Waiting in the Summer
  aliases: [Natsumachi]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2012
  studios: [J.C.Staff]
  source: original
  genres: [comedy, drama, romance, sci-fi]
  score: 7.4
  synopsis: >-
    Testando sua câmera de 8 mm à noite, Kaito é atingido por algo que cai do céu e acorda sem um arranhão. No dia
    seguinte chega à escola a veterana Ichika, que acaba hospedada na casa dele e esconde vir de muito longe. A
    turma decide rodar um filme nas férias, e as gravações expõem quem gosta de quem.

- id: 11499
  title: Sankarea
  aliases: ["Sankarea: Undying Love"]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2012
  studios: [Studio Deen]
  source: manga
  genres: [comedy, horror, romance, supernatural, ecchi, shounen]
  score: 7.3
  synopsis: >-
    Fanático por filmes de zumbi, Chihiro Furuya tenta ressuscitar seu gato com a receita de um manuscrito antigo.
    Durante os testes conhece Rea Sanka, herdeira sufocada por um pai possessivo. Ela bebe a poção, sofre uma queda
    fatal e se levanta, livre pela primeira vez, mas com um corpo que ele terá de aprender a conservar.
  cast:
    - { character: Chihiro Furuya, voice: Ryohei Kimura }
    - { character: Rea Sanka, voice: Maaya Uchida }
    - { character: Ranko Saouji, voice: Sayuri Yahagi }
    - { character: Mero Furuya, voice: Yuka Iguchi }
    - { character: Danichiro Sanka, voice: Unsho Ishizuka, villain: true }
  soundtrack:
    - { type: opening, title: Esoragoto, artist: nano.RIPE }
    - { type: ending, title: Above your hand, artist: Annabel }

- id: 11553
  title: "Toradora!: Bentou no Gokui"
  aliases: [Toradora! OVA, Toradora! The True Meaning of Bento]
  format: special
  episodes: 1
  duration: 27
  season: fall
  year: 2011
  studios: [J.C.Staff]
  source: light-novel
  genres: [comedy, slice-of-life, school]
  score: 7.6
  synopsis: >-
    O orgulho de cozinheiro de Ryuuji leva um golpe quando Kitamura aparece com a marmita caprichada feita pela avó.
    Decidido a superá-la, ele passa a trazer almoços cada vez mais elaborados e chega a levar uma panela de arroz
    para a escola. Taiga, que só queria comer em paz, assiste à obsessão de perto.

- id: 11577
  title: "Steins;Gate Movie: Fuka Ryouiki no Déjà vu"
  aliases: ["Steins;Gate: The Movie - Load Region of Déjà Vu"]
  format: movie
  episodes: 1
  duration: 90
  season: spring
  year: 2013
  studios: [White Fox]
  source: visual-novel
  genres: [drama, sci-fi, romance]
  prequel: 9253
  score: 8.5
  synopsis: >-
    Um ano depois das experiências com o tempo, os membros do laboratório se reúnem em Akihabara. Okabe, porém,
    sofre com lampejos de outras linhas temporais, até que some sem deixar lembrança em ninguém. Só Kurisu sente que
    falta alguém ali, e agora é ela quem precisa decidir se vale a pena mexer no passado.
  cast:
    - { character: Rintaro Okabe, voice: Mamoru Miyano }
    - { character: Kurisu Makise, voice: Asami Imai }
    - { character: Mayuri Shiina, voice: Kana Hanazawa }
    - { character: Itaru Hashida, voice: Tomokazu Seki }
    - { character: Suzuha Amane, voice: Yukari Tamura }
  soundtrack:
    - { type: opening, title: Anata no Eranda Kono Toki wo, artist: Kanako Ito }
    - { type: ending, title: Itsumo Kono Basho de, artist: Ayane }

- id: 11597
  title: Nisemonogatari
  aliases: [Nise]
  format: tv
  episodes: 11
  duration: 25
  season: winter
  year: 2012
  studios: [Shaft]
  source: light-novel
  genres: [comedy, mystery, supernatural, ecchi]
  prequel: 5081
  sequel: 15689
  score: 8.1
  synopsis: >-
    Karen e Tsukihi, as irmãs mais novas de Koyomi Araragi, bancam as justiceiras do bairro sob o nome de Fire
    Sisters. Quando Karen enfrenta Deishu Kaiki, um vigarista que vende maldições a estudantes, volta para casa
    ardendo em febre. Koyomi intervém e passa o verão discutindo se o falso vale menos que o verdadeiro.
  cast:
    - { character: Koyomi Araragi, voice: Hiroshi Kamiya }
    - { character: Karen Araragi, voice: Eri Kitamura }
    - { character: Tsukihi Araragi, voice: Yuka Iguchi }
    - { character: Hitagi Senjougahara, voice: Chiwa Saito }
    - { character: Shinobu Oshino, voice: Maaya Sakamoto }
    - { character: Deishu Kaiki, voice: Shinichiro Miki, villain: true }
  soundtrack:
    - { type: opening, title: Futakotome, artist: Chiwa Saito }
    - { type: opening, title: marshmallow justice, artist: Eri Kitamura }
    - { type: opening, title: Platinum Disco, artist: Yuka Iguchi }
    - { type: ending, title: Naisho no Hanashi, artist: ClariS }

- id: 11617
  title: High School DxD
  aliases: [DxD, Highschool DxD]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2012
  studios: [TNK]
  source: light-novel
  genres: [action, comedy, romance, supernatural, ecchi, school]
  sequel: 15451
  score: 7.3
  synopsis: >-
    O primeiro encontro de Issei Hyoudou termina mal: a namorada é um anjo caído e o mata. Ele acorda transformado
    em demônio e servo de Rias Gremory, presidente do Clube de Ocultismo. Começando por baixo, com entrega de
    panfletos e pequenos pactos, Issei descobre no braço esquerdo um poder que interessa a muita gente.
  cast:
    - { character: Issei Hyoudou, voice: Yuki Kaji }
    - { character: Rias Gremory, voice: Yoko Hikasa }
    - { character: Akeno Himejima, voice: Shizuka Ito }
    - { character: Asia Argento, voice: Azumi Asakura }
    - { character: Koneko Toujou, voice: Ayana Taketatsu }
    - { character: Riser Phenex, voice: Takehito Koyasu, villain: true }
  soundtrack:
    - { type: opening, title: "Trip -innocent of D-", artist: Larval Stage Planning }
    - { type: ending, title: STUDY x STUDY, artist: StylipS }

- id: 11633
  title: Blood Lad
  format: tv
  episodes: 10
  duration: 24
  season: summer
  year: 2013
  studios: [Brain's Base]
  source: manga
  genres: [action, comedy, supernatural, seinen]
  score: 7.2
  synopsis: >-
    Staz é um vampiro que manda num território do mundo dos demônios, mas só quer saber de mangás e jogos japoneses.
    Ele mal acredita quando Fuyumi, uma japonesa de verdade, aparece por lá. Bastam minutos de descuido para ela ser
    devorada por uma planta e virar fantasma, e Staz promete achar um jeito de trazê-la de volta à vida.
  cast:
    - { character: Staz, voice: Ryota Osaka }
    - { character: Fuyumi Yanagi, voice: Iori Nomizu }
    - { character: Wolf, voice: Takuma Terashima }
    - { character: Hydra Bell, voice: Sarah Emi Bridcutt }
    - { character: Braz, voice: Ryohei Kimura }
  soundtrack:
    - { type: opening, title: ViViD, artist: May'n }
    - { type: ending, title: BLOODY HOLIC, artist: Yuuka Nanri }

- id: 11665
  title: Natsume Yuujinchou Shi
  aliases: [Natsume's Book of Friends Season 4]
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2012
  studios: [Brain's Base]
  source: manga
  genres: [slice-of-life, supernatural, drama, shoujo]
  prequel: 10379
  sequel: 32983
  score: 8.6
  synopsis: >-
    Takashi Natsume continua devolvendo os nomes do Livro dos Amigos, escoltado pelo guloso Nyanko-sensei. Um novo
    encontro com o clã de exorcistas Matoba mostra o quanto seu dom pode pôr os amigos em risco. Mais seguro no lar
    dos Fujiwara, ele cria coragem para revisitar as lembranças da infância e dos pais.
  cast:
    - { character: Takashi Natsume, voice: Hiroshi Kamiya }
    - { character: Nyanko-sensei, voice: Kazuhiko Inoue }
    - { character: Kaname Tanuma, voice: Kazuma Horie }
    - { character: Shuichi Natori, voice: Akira Ishida }
  soundtrack:
    - { type: opening, title: "Ima, Kono Toki.", artist: Hiiragi }
    - { type: ending, title: Takaramono, artist: Marina Kawano }

- id: 11701
  title: "Another: The Other - Inga"
  aliases: [Another OVA, Another Episode 0]
  format: ova
  episodes: 1
  duration: 24
  season: spring
  year: 2012
  studios: [P.A. Works]
  source: novel
  genres: [horror, mystery, drama]
  sequel: 11111
  score: 7.3
  synopsis: >-
    Pouco antes de Koichi chegar a Yomiyama, Mei Misaki passa dias despreocupados com Misaki Fujioka, uma garota
    idêntica a ela. As duas fazem compras, trocam confidências e vão a um parque de diversões. O prólogo explica o
    que Mei fazia no hospital no começo da série, e funciona melhor visto depois dela.

- id: 11703
  title: "Code:Breaker"
  aliases: [Code Breaker]
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2012
  studios: [Kinema Citrus]
  source: manga
  genres: [action, supernatural, school, shounen]
  score: 6.7
  synopsis: >-
    Da janela do ônibus, Sakura Sakurakouji vê um rapaz queimar pessoas com chamas azuis. No dia seguinte ele é seu
    novo colega de classe, o educado Rei Ogami, que executa para o governo criminosos fora do alcance da lei.
    Misteriosamente imune ao fogo dele, Sakura passa a segui-lo para impedir novas mortes.

- id: 11737
  title: Ao no Exorcist Movie
  aliases: ["Blue Exorcist: The Movie"]
  format: movie
  episodes: 1
  duration: 88
  season: fall
  year: 2012
  studios: [A-1 Pictures]
  source: manga
  genres: [action, fantasy, supernatural, shounen]
  score: 7.6
  synopsis: >-
    A cidade da Vera Cruz se prepara para um festival que só acontece a cada onze anos. Durante o exorcismo de um
    trem fantasma, Rin quebra um pequeno santuário e liberta um demônio com jeito de criança. Encarregado de
    vigiá-lo, dá a ele o nome de Usamaro e se apega, sem saber por que o haviam selado.

- id: 11741
  title: Fate/Zero 2nd Season
  titlePt: Fate/Zero 2ª temporada
  aliases: [Fate/Zero Season 2]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2012
  studios: [ufotable]
  source: light-novel
  genres: [action, fantasy, supernatural]
  prequel: 10087
  sequel: 22297
  score: 8.6
  synopsis: >-
    O monstro invocado por Caster no rio de Fuyuki obriga mestres e servos a uma trégua que ninguém pretende
    respeitar por muito tempo. Com a Guerra do Santo Graal se afunilando, Saber e Rider põem à prova suas ideias de
    realeza, Kirei dá ouvidos a Gilgamesh e o passado de Kiritsugu explica até onde ele aceita ir.
  cast:
    - { character: Kiritsugu Emiya, voice: Rikiya Koyama }
    - { character: Saber, voice: Ayako Kawasumi }
    - { character: Kirei Kotomine, voice: Joji Nakata, villain: true }
    - { character: Rider, voice: Akio Otsuka }
    - { character: Irisviel von Einzbern, voice: Sayaka Ohara }
    - { character: Gilgamesh, voice: Tomokazu Seki, villain: true }
  soundtrack:
    - { type: opening, title: to the beginning, artist: Kalafina }
    - { type: ending, title: Sora wa Takaku Kaze wa Utau, artist: Luna Haruna }

- id: 11743
  title: "Toaru Majutsu no Index Movie: Endymion no Kiseki"
  aliases: ["A Certain Magical Index: The Miracle of Endymion"]
  format: movie
  episodes: 1
  duration: 90
  season: winter
  year: 2013
  studios: [J.C.Staff]
  source: light-novel
  genres: [action, fantasy, sci-fi]
  score: 7.4
  synopsis: >-
    Às vésperas da inauguração do elevador espacial Endymion, Touma e Index ficam amigos de Arisa, cantora de rua
    escolhida para a cerimônia. Ela vira alvo de magos e de uma força de segurança privada, pois sua voz pode
    provocar uma guerra entre ciência e magia. A explicação está num acidente espacial de três anos antes.

- id: 11757
  title: Sword Art Online
  aliases: [SAO]
  format: tv
  episodes: 25
  duration: 23
  season: summer
  year: 2012
  studios: [A-1 Pictures]
  source: light-novel
  genres: [action, adventure, fantasy, romance]
  sequel: 21881
  score: 7.2
  synopsis: >-
    No lançamento de um RPG de realidade virtual, dez mil jogadores descobrem que o botão de sair sumiu e que morrer
    no jogo mata de verdade. A única saída é vencer os cem andares do castelo de Aincrad. Kirito, que participou dos
    testes, tenta avançar sozinho até cruzar com a espadachim Asuna.
  cast:
    - { character: Kirito, voice: Yoshitsugu Matsuoka }
    - { character: Asuna, voice: Haruka Tomatsu }
    - { character: Klein, voice: Hiroaki Hirata }
    - { character: Leafa, voice: Ayana Taketatsu }
    - { character: Akihiko Kayaba, voice: Koichi Yamadera, villain: true }
  soundtrack:
    - { type: opening, title: crossing field, artist: LiSA }
    - { type: opening, title: INNOCENCE, artist: Eir Aoi }
    - { type: ending, title: Yume Sekai, artist: Haruka Tomatsu }

- id: 11759
  title: Accel World
  format: tv
  episodes: 24
  duration: 24
  season: spring
  year: 2012
  studios: [Sunrise]
  source: light-novel
  genres: [action, romance, sci-fi, school]
  sequel: 31763
  score: 7.2
  synopsis: >-
    Baixinho, gordo e perseguido pelos colegas, Haruyuki só se sente bem na rede virtual da escola. Seus reflexos
    chamam a atenção de Kuroyukihime, que lhe entrega o Brain Burst, programa que acelera o pensamento mil vezes.
    Para continuar usando o recurso, ele tem de vencer duelos num jogo secreto, sob o avatar Silver Crow.
  cast:
    - { character: Haruyuki Arita, voice: Yuki Kaji }
    - { character: Kuroyukihime, voice: Sachika Misawa }
    - { character: Chiyuri Kurashima, voice: Aki Toyosaki }
    - { character: Takumu Mayuzumi, voice: Shintaro Asanuma }
    - { character: Seiji Noumi, voice: Sanae Kobayashi, villain: true }
  soundtrack:
    - { type: opening, title: Chase the world, artist: May'n }
    - { type: opening, title: Burst The Gravity, artist: ALTIMA }
    - { type: ending, title: "→unfinished→", artist: KOTOKO }
    - { type: ending, title: unite., artist: Sachika Misawa }

- id: 11761
  title: Medaka Box
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2012
  studios: [Gainax]
  source: manga
  genres: [action, comedy, ecchi, school, shounen]
  sequel: 14527
  score: 7.0
  synopsis: >-
    Eleita presidente do grêmio com 98% dos votos, Medaka Kurokami instala uma caixa de sugestões e promete atender
    a todas. Zenkichi, seu amigo de infância, é arrastado para procurar cachorros e reformar delinquentes. A fé dela
    na bondade humana é posta à prova quando o comitê disciplinar parte para a violência.

- id: 11771
  title: Kuroko no Basket
  aliases: [Kuroko's Basketball, KnB, Kuroko no Basuke]
  format: tv
  episodes: 25
  duration: 24
  season: spring
  year: 2012
  studios: [Production I.G]
  source: manga
  genres: [sports, school, shounen]
  sequel: 16894
  score: 8.0
  synopsis: >-
    Os cinco prodígios da Geração dos Milagres tinham um sexto homem em quem ninguém reparava: Tetsuya Kuroko,
    especialista em passes. No modesto colégio Seirin, ele se junta a Taiga Kagami, recém-chegado dos Estados
    Unidos. A dupla quer ser a melhor do Japão, e para isso terá de bater cada um dos antigos companheiros de
    Kuroko.
  cast:
    - { character: Tetsuya Kuroko, voice: Kensho Ono }
    - { character: Taiga Kagami, voice: Yuki Ono }
    - { character: Ryota Kise, voice: Ryohei Kimura }
    - { character: Shintaro Midorima, voice: Daisuke Ono }
    - { character: Daiki Aomine, voice: Junichi Suwabe }
    - { character: Riko Aida, voice: Chiwa Saito }
  soundtrack:
    - { type: opening, title: Can Do, artist: GRANRODEO }
    - { type: opening, title: RIMFIRE, artist: GRANRODEO }
    - { type: ending, title: Start it right away, artist: Hyadain }
    - { type: ending, title: Catal Rhythm, artist: OLDCODEX }

- id: 11785
  title: Haiyore! Nyaruko-san
  titlePt: "Nyarko-san: Another Crawling Chaos"
  aliases: ["Nyaruko: Crawling with Love!"]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2012
  studios: [Xebec]
  source: light-novel
  genres: [comedy, romance, sci-fi]
  sequel: 15699
  score: 7.0
  synopsis: >-
    Mahiro Yasaka é salvo de um monstro por Nyarlathotep, o Caos Rastejante de Lovecraft, que vem a ser uma
    alienígena sorridente e viciada em anime. Nyaruko diz estar ali para protegê-lo, mas quer mesmo é casar. Outras
    divindades cósmicas se instalam na casa, e ele mantém a ordem com um garfo.

- id: 11837
  title: Zetman
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2012
  studios: [TMS Entertainment]
  source: manga
  genres: [action, drama, horror, sci-fi, seinen]
  score: 7.1
  synopsis: >-
    Criado nas ruas por um avô adotivo, Jin tem uma marca na mão e uma força que vem do mesmo laboratório que gerou
    os monstros chamados Players. Koga, herdeiro da empresa responsável, constrói uma armadura para virar o herói de
    sua infância. Os dois combatem as mesmas criaturas com noções opostas de justiça.

- id: 11843
  title: Danshi Koukousei no Nichijou
  titlePt: Daily Lives of High School Boys
  aliases: [Nichibros]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2012
  studios: [Sunrise]
  source: manga
  genres: [comedy, slice-of-life, school, shounen]
  score: 8.2
  synopsis: >-
    Tadakuni, Hidenori e Yoshitake estudam num colégio só de meninos e têm tempo livre demais. Um graveto na calçada
    vira campanha de RPG, uma história de terror sai do controle e um fim de tarde à beira do rio exige a frase de
    efeito perfeita. São esquetes sobre as bobagens que adolescentes levam absolutamente a sério.
  cast:
    - { character: Tadakuni, voice: Miyu Irino }
    - { character: Hidenori Tabata, voice: Tomokazu Sugita }
    - { character: Yoshitake Tanaka, voice: Kenichi Suzumura }
    - { character: Motoharu, voice: Daisuke Namikawa }
    - { character: Toshiyuki Karasawa, voice: Yuki Ono }
  soundtrack:
    - { type: opening, title: Shiny tale, artist: "Mix Speaker's, Inc." }
    - { type: ending, title: Ohisama, artist: Amesaki Annainin }

- id: 11887
  title: Kokoro Connect
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2012
  studios: [Silver Link.]
  source: light-novel
  genres: [drama, romance, supernatural, school]
  sequel: 16001
  score: 7.7
  synopsis: >-
    Taichi, Iori, Inaba, Yui e Aoki formam um clube escolar sem muita finalidade. Um dia começam a trocar de corpo
    ao acaso, por obra de uma entidade entediada que só quer observá-los. A graça dura pouco: cada novo experimento
    expõe medos e segredos que os cinco nunca pretendiam dividir nem com os melhores amigos.
  cast:
    - { character: Taichi Yaegashi, voice: Takahiro Mizushima }
    - { character: Iori Nagase, voice: Aki Toyosaki }
    - { character: Himeko Inaba, voice: Miyuki Sawashiro }
    - { character: Yui Kiriyama, voice: Hisako Kanemoto }
    - { character: Yoshifumi Aoki, voice: Takuma Terashima }
  soundtrack:
    - { type: opening, title: Paradigm, artist: eufonius }
    - { type: ending, title: Kokoro no Kara, artist: Team.Nekokan feat. Junca Amaoto }

- id: 11933
  title: Oda Nobuna no Yabou
  titlePt: The Ambition of Oda Nobuna
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2012
  studios: ["Madhouse,Studio Gokumi"]
  source: light-novel
  genres: [comedy, romance, historical, isekai]
  score: 7.3
  synopsis: >-
    Yoshiharu Sagara cai num Japão feudal onde os grandes generais são garotas, e o futuro Hideyoshi morre para
    salvá-lo. Ele assume o lugar do morto a serviço de Oda Nobuna, que o apelida de Macaco. Com o que decorou em
    jogos de estratégia, tenta ajudá-la a unificar o país sem que ela vire a tirana dos livros.

- id: 11977
  title: "Mahou Shoujo Madoka★Magica Movie 1: Hajimari no Monogatari"
  aliases: ["Puella Magi Madoka Magica the Movie: Beginnings"]
  format: movie
  episodes: 1
  duration: 130
  season: fall
  year: 2012
  studios: [Shaft]
  source: original
  genres: [drama, suspense, magical-girl, psychological]
  sequel: 11979
  score: 8.2
  synopsis: >-
    Madoka e Sayaka salvam Kyubey e recebem dele a oferta de um milagre em troca de uma vida caçando bruxas. Mami
    lhes mostra o ofício, Kyoko chega disputando território e Homura insiste para que fiquem longe de tudo isso. O
    filme remonta os oito primeiros episódios da série, com cenas retocadas e vozes regravadas.

- id: 11979
  title: "Mahou Shoujo Madoka★Magica Movie 2: Eien no Monogatari"
  aliases: ["Puella Magi Madoka Magica the Movie: Eternal"]
  format: movie
  episodes: 1
  duration: 109
  season: fall
  year: 2012
  studios: [Shaft]
  source: original
  genres: [drama, suspense, magical-girl, psychological]
  prequel: 11977
  sequel: 11981
  score: 8.4
  synopsis: >-
    Já ciente do que o contrato de Kyubey realmente cobra, Madoka vê se aproximar de Mitakihara a Noite de
    Walpurgis, uma bruxa capaz de arrasar a cidade. Homura se prepara para enfrentá-la sozinha, e seus motivos enfim
    aparecem. O segundo filme reconta os quatro episódios finais da série de TV.

- id: 11981
  title: "Mahou Shoujo Madoka★Magica Movie 3: Hangyaku no Monogatari"
  aliases: ["Puella Magi Madoka Magica the Movie: Rebellion", Madoka Rebellion]
  format: movie
  episodes: 1
  duration: 116
  season: fall
  year: 2013
  studios: [Shaft]
  source: original
  genres: [drama, mystery, suspense, magical-girl, psychological]
  prequel: 11979
  sequel: 48820
  score: 8.5
  synopsis: >-
    Madoka, Sayaka, Mami, Kyoko e Homura estudam juntas e, à noite, desfazem pesadelos como uma equipe feliz. Só
    Homura estranha tanta harmonia, ainda mais depois de notar que nenhum ônibus consegue sair de Mitakihara. Na
    continuação inédita da série, ela investiga quem construiu aquela cidade e para quê.
