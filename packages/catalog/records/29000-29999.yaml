- id: 29027
  title: "Shinmai Maou no Testament: Toujou Basara no Hard Sweet na Nichijou"
  aliases: [The Testament of Sister New Devil OVA]
  format: ova
  episodes: 1
  duration: 28
  season: spring
  year: 2015
  studios: [Production IMS]
  source: light-novel
  genres: [comedy, fantasy, ecchi]
  prequel: 23233
  sequel: 30363
  score: 6.8
  synopsis: >-
    Sem inimigos à porta, Basara descobre que os dias de folga em casa podem cansar mais do que uma batalha. A
    súcubo Maria segue inventando pretextos para atiçar a rivalidade entre Mio e Yuki, e a enfermeira Chisato também
    quer sua atenção. O episódio extra deixa a guerra dos demônios de lado e fica na comédia picante.

- id: 29067
  title: Danna ga Nani wo Itteiru ka Wakaranai Ken 2 Sure-me
  titlePt: I Can't Understand What My Husband Is Saying 2ª temporada
  format: tv
  episodes: 13
  duration: 3
  season: spring
  year: 2015
  studios: [Seven]
  source: manga
  genres: [comedy, romance, slice-of-life]
  prequel: 26349
  score: 7.4
  synopsis: >-
    Kaoru e Hajime continuam falando línguas diferentes, mas o casamento entra numa fase que pede mais
    responsabilidade. Ele tenta ser um adulto confiável sem largar os animes, e ela relembra como era a vida antes
    dos dois. Os episódios curtos também visitam os casais de amigos, cada um feliz de um jeito esquisito.

- id: 29093
  title: "Grisaia no Meikyuu: Caprice no Mayu 0"
  titlePt: The Labyrinth of Grisaia
  format: special
  episodes: 1
  duration: 47
  season: spring
  year: 2015
  studios: ["8bit"]
  source: visual-novel
  genres: [drama, psychological]
  prequel: 17729
  sequel: 29095
  score: 7.9
  synopsis: >-
    Para concorrer a uma promoção, Yuuji Kazami precisa entregar um relatório sobre a própria vida. As garotas da
    Academia Mihama remontam as folhas descartadas e leem o que ele nunca contou. Ali estão a infância à sombra da
    irmã genial, Kazuki, a violência em casa e os anos nas mãos do terrorista Heath Oslo.

- id: 29095
  title: Grisaia no Rakuen
  titlePt: The Eden of Grisaia
  format: tv
  episodes: 10
  duration: 24
  season: spring
  year: 2015
  studios: ["8bit"]
  source: visual-novel
  genres: [action, drama, romance]
  prequel: 29093
  score: 7.7
  synopsis: >-
    As lembranças de Yuuji chegam ao tempo em que a agente Asako o acolheu e o ensinou a atirar e a viver. No
    presente, ele é detido como suspeito de terrorismo, e a Academia Mihama fecha as portas. Yumiko, Amane, Michiru,
    Makina e Sachi juntam tudo o que têm para resgatar o rapaz que salvou cada uma delas.

- id: 29317
  title: "Saenai Heroine no Sodatekata: Ai to Seishun no Service-kai"
  aliases: [Saekano Episode 0]
  format: special
  episodes: 1
  duration: 23
  season: winter
  year: 2015
  studios: [A-1 Pictures]
  source: light-novel
  genres: [comedy, romance, ecchi]
  synopsis: >-
    O círculo Blessing Software viaja a uma pousada de águas termais com a desculpa de pesquisar cenários para seu
    jogo. Tomoya quer trabalhar, mas Utaha, Eriri e Michiru têm outros planos para a noite, e Megumi só observa.
    Exibido antes da estreia, o episódio se passa meses adiante e zomba dos próprios clichês.

- id: 29589
  title: Denpa Kyoushi
  titlePt: Ultimate Otaku Teacher
  format: tv
  episodes: 24
  duration: 24
  season: spring
  year: 2015
  studios: [A-1 Pictures]
  source: manga
  genres: [comedy, school, shounen]
  score: 6.8
  synopsis: >-
    Junichirou Kagami foi um gênio da física e hoje só cuida de seu blog de anime, alegando uma doença que o impede
    de fazer o que não quer. A irmã, Suzune, o obriga a dar aulas. Com jogos online e sabedoria de otaku, ele
    enfrenta casos de bullying e evasão e chama a atenção da dirigente de uma grande academia.

- id: 29758
  title: Taboo Tattoo
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2016
  studios: [J.C.Staff]
  source: manga
  genres: [action, supernatural, martial-arts, seinen]
  score: 5.8
  synopsis: >-
    Ao defender um desconhecido na rua, o estudante Seigi recebe uma tatuagem na palma da mão. A marca é uma arma
    antiga, capaz de abrir vazios no espaço, e a tenente americana Izzy vem recuperá-la. Recrutado por ela, o garoto
    cai na guerra secreta entre os Estados Unidos e a princesa Aryabhata, de Selinistan.

- id: 29785
  title: Jitsu wa Watashi wa
  titlePt: "Actually, I Am..."
  aliases: [My Monster Secret]
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2015
  studios: [TMS Entertainment]
  source: manga
  genres: [comedy, romance, supernatural, school, shounen]
  score: 6.9
  synopsis: >-
    Asahi Kuromine não consegue mentir nem por um segundo. Ao ir se declarar a Youko Shiragami, flagra a colega
    abrindo asas de vampira, e ela terá de deixar a escola se alguém souber. Ele jura guardar segredo, tarefa que se
    complica quando a representante de turma se revela uma alienígena e a diretora, um demônio.

- id: 29786
  title: Shimoneta to Iu Gainen ga Sonzai Shinai Taikutsu na Sekai
  titlePt: Shimoneta
  aliases: ["Shimoneta: A Boring World Where the Concept of Dirty Jokes Doesn't Exist", Shimoseka]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2015
  studios: [J.C.Staff]
  source: light-novel
  genres: [comedy, ecchi, school]
  score: 7.2
  synopsis: >-
    O Japão proibiu qualquer obscenidade e vigia a fala dos cidadãos com coleiras eletrônicas. Tanukichi entra no
    colégio mais puritano do país para ficar perto de Anna, a presidente do grêmio. Logo é chantageado pela vice,
    Ayame, que leva vida dupla como terrorista da piada suja e precisa de um cúmplice.
  cast:
    - { character: Tanukichi Okuma, voice: Yusuke Kobayashi }
    - { character: Ayame Kajou, voice: Shizuka Ishigami }
    - { character: Anna Nishikinomiya, voice: Miyu Matsuki }
    - { character: Hyouka Fuwa, voice: Saori Goto }
    - { character: Otome Saotome, voice: Satomi Arai }
  soundtrack:
    - { type: opening, title: B Chiku Sentai SOX, artist: SOX }
    - { type: ending, title: Inner Urge, artist: Sumire Uesaka }

- id: 29787
  title: "Gochuumon wa Usagi desu ka??"
  titlePt: "Is the Order a Rabbit? 2ª temporada"
  aliases: [GochiUsa 2]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2015
  studios: [White Fox, Kinema Citrus]
  source: manga
  genres: [comedy, slice-of-life]
  prequel: 21273
  sequel: 33280
  score: 7.9
  synopsis: >-
    Cocoa começa o segundo ano no café Rabbit House ainda tentando ser chamada de irmã mais velha por Chino. A
    visita de Mocha, sua irmã de verdade, que faz tudo melhor, ameaça o posto. Com Rize, Chiya e Syaro, os dias
    passam entre fotos, aulas de balé, acampamento e caças ao tesouro pelas ruas de pedra.

- id: 29803
  title: Overlord
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2015
  studios: [Madhouse]
  source: light-novel
  genres: [action, adventure, fantasy, isekai]
  sequel: 35073
  score: 7.9
  synopsis: >-
    Momonga fica on-line até o último segundo do jogo Yggdrasil, mas os servidores não desligam. Preso no corpo de
    um mago esqueleto, ele vê os personagens de sua guilda ganharem vida e devoção absoluta. Com o nome de Ainz Ooal
    Gown, sai para explorar um mundo desconhecido, fingindo ser o soberano genial que todos esperam.
  cast:
    - { character: Ainz Ooal Gown, voice: Satoshi Hino }
    - { character: Albedo, voice: Yumi Hara }
    - { character: Shalltear Bloodfallen, voice: Sumire Uesaka }
    - { character: Demiurge, voice: Masayuki Kato }
    - { character: Clementine, voice: Aoi Yuki, villain: true }
  soundtrack:
    - { type: opening, title: Clattanoia, artist: OxT }
    - { type: ending, title: L.L.L., artist: "MYTH & ROID" }

- id: 29854
  title: Ushio to Tora (TV)
  titlePt: Ushio and Tora
  format: tv
  episodes: 26
  duration: 24
  season: summer
  year: 2015
  studios: [MAPPA, Studio VOLN]
  source: manga
  genres: [action, adventure, comedy, supernatural, shounen]
  sequel: 31098
  score: 7.6
  synopsis: >-
    No porão do templo da família, Ushio encontra um monstro pregado à parede há quinhentos anos pela Lança da
    Besta. Forçado a soltá-lo para salvar as amigas, o garoto fica com a arma e o apelida de Tora. A fera jura que
    ainda vai devorá-lo, mas o acompanha numa viagem a Hokkaido atrás da verdade sobre a mãe dele.

- id: 29974
  title: "Diabolik Lovers More,Blood"
  aliases: ["Diabolik Lovers II: More, Blood"]
  format: tv
  episodes: 12
  duration: 12
  season: fall
  year: 2015
  studios: [Zexcs]
  source: visual-novel
  genres: [supernatural, romance, horror]
  prequel: 17513
  score: 5.6
  synopsis: >-
    Yui Komori mal se acostumou à mansão dos Sakamaki quando um acidente de carro a põe no caminho de outros quatro
    vampiros. Ruki, Kou, Yuma e Azusa Mukami a levam para casa e a chamam de Eva, peça de um plano que não explicam.
    Ela descobre que os irmãos já foram humanos, enquanto Ayato se recusa a perdê-la.

- id: 29976
  title: Dance with Devils
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2015
  studios: [Brain's Base]
  source: original
  genres: [supernatural, romance, music]
  score: 6.4
  synopsis: >-
    A mãe de Ritsuka Tachibana é raptada por gente que procura um grimório proibido. Quem oferece proteção é Rem,
    presidente de um grêmio formado por demônios, para desespero de Lindo, o irmão exorcista da garota. Cercada
    também por vampiros, ela tenta saber em quem confiar, numa trama contada com números musicais.
