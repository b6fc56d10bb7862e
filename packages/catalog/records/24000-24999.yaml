- id: 24031
  title: Denki-gai no Honya-san
  aliases: [Denki-Gai]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2014
  studios: [Shin-Ei Animation]
  source: manga
  genres: [comedy, romance, slice-of-life, ecchi, seinen]
  score: 7.2
  synopsis: >-
    Na livraria Umanohone, especializada em mangás, todo funcionário atende por apelido e tem alguma mania. Umio é o
    novato, Sensei vira noites tentando ser mangaká e a doce Hiotan morre de vergonha do estoque adulto. Entre
    lançamentos à meia-noite e bebedeiras, os colegas vão se apaixonando sem o menor jeito.

- id: 24133
  title: Taimadou Gakuen 35 Shiken Shoutai
  titlePt: "Anti-Magic Academy: The 35th Test Platoon"
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2015
  studios: [SILVER LINK.]
  source: light-novel
  genres: [action, fantasy, romance, ecchi, military]
  score: 6.8
  synopsis: >-
    Takeru Kusanagi só sabe usar espada numa academia que forma caçadores de bruxas com armas de fogo. Ele comanda o
    35º pelotão, depósito dos piores alunos. A chegada de Ouka Ootori, inquisidora rebaixada por excesso de
    violência, obriga o grupo a aprender a trabalhar junto em missões cada vez mais sérias.

- id: 24151
  title: Ao Haru Ride OVA
  aliases: [Blue Spring Ride OVA]
  format: ova
  episodes: 2
  duration: 24
  season: summer
  year: 2014
  studios: [Production I.G]
  source: manga
  genres: [romance, drama, school, shoujo]
  score: 7.6
  synopsis: >-
    Dois episódios extras cercam a história de Futaba e Kou. O primeiro volta ao ginásio, quando ele ainda se
    chamava Tanaka e os dois trocavam olhares sem coragem de dizer nada. O segundo continua de onde a série parou,
    com as férias de verão, os amigos reunidos e a esperança de retomar o que ficou pela metade.

- id: 24227
  title: Nisekoi OVA
  format: ova
  episodes: 3
  duration: 25
  season: fall
  year: 2014
  studios: [Shaft]
  source: manga
  genres: [comedy, romance, school, shounen]
  score: 7.4
  synopsis: >-
    Raku não tem descanso nem nos capítulos que ficaram fora da TV. Nestas histórias curtas, lançadas com o mangá,
    ele se mete em confusão num santuário, num emprego temporário e numa casa de banhos. Chitoge, Onodera, Marika e
    Tsugumi aproveitam cada ocasião para se aproximar dele, ou para fingir que não querem.

- id: 24231
  title: "Hitsugi no Chaika: Avenging Battle"
  titlePt: "Chaika: The Coffin Princess - Avenging Battle"
  aliases: [Chaika 2]
  format: tv
  episodes: 10
  duration: 24
  season: fall
  year: 2014
  studios: [Bones]
  source: light-novel
  genres: [action, adventure, fantasy, romance]
  prequel: 20853
  score: 7.2
  synopsis: >-
    Com o caixão nas costas, Chaika segue reunindo os restos do imperador Gaz para lhe dar um funeral, escoltada por
    Toru, Akari e Fredrica. Só que há muitas garotas com o mesmo nome e a mesma missão. A busca por uma explicação
    leva o grupo a uma ilha escondida e a um torneio de combate no principado de Hartgen.

- id: 24277
  title: "Yowamushi Pedal: Grande Road"
  aliases: [Yowapeda 2]
  format: tv
  episodes: 24
  duration: 23
  season: fall
  year: 2014
  studios: [TMS Entertainment]
  source: manga
  genres: [sports, drama, shounen]
  prequel: 18179
  sequel: 31783
  score: 8.2
  synopsis: >-
    O intercolegial chega ao fim do segundo dia com Sohoku, Hakone e o Kyoto Fushimi de Midousuji roda a roda. Para
    a última etapa, que sobe o monte Fuji, cada equipe terá de gastar seus ciclistas um a um. Sakamichi Onoda, o
    otaku que pedala cantando, recebe dos veteranos uma responsabilidade que não esperava.

- id: 24405
  title: World Trigger
  format: tv
  episodes: 73
  duration: 23
  season: fall
  year: 2014
  studios: [Toei Animation]
  source: manga
  genres: [action, sci-fi, school, shounen]
  sequel: 40907
  score: 7.6
  synopsis: >-
    A agência Border defende a cidade de Mikado dos Neighbors, invasores que surgem por portais. Osamu Mikumo,
    recruta fraco e teimoso, descobre que o novo colega Yuma Kuga veio do outro lado e decide protegê-lo. Com a
    pequena Chika, eles formam um esquadrão que depende mais de tática que de força para subir no ranking.

- id: 24415
  title: Kuroko no Basket 3rd Season
  titlePt: Kuroko no Basket 3ª temporada
  aliases: [Kuroko's Basketball 3, KnB 3]
  format: tv
  episodes: 25
  duration: 24
  season: winter
  year: 2015
  studios: [Production I.G]
  source: manga
  genres: [sports, school, shounen]
  prequel: 16894
  sequel: 31658
  score: 8.4
  synopsis: >-
    A Copa de Inverno entra na reta final, e o Seirin tem pela frente o Kaijou de Kise. Do outro lado da chave,
    Midorima desafia o Rakuzan de Akashi, o capitão que nunca perdeu. Antes dos últimos minutos em quadra, Kuroko
    conta a Kagami e aos colegas como a Geração dos Milagres deixou de ser um time.
  cast:
    - { character: Tetsuya Kuroko, voice: Kensho Ono }
    - { character: Taiga Kagami, voice: Yuki Ono }
    - { character: Seijuurou Akashi, voice: Hiroshi Kamiya }
    - { character: Ryouta Kise, voice: Ryohei Kimura }
    - { character: Shintarou Midorima, voice: Daisuke Ono }
    - { character: Daiki Aomine, voice: Junichi Suwabe }
  soundtrack:
    - { type: opening, title: Punky Funky Love, artist: GRANRODEO }
    - { type: ending, title: GLITTER DAYS, artist: Fo'xTails }
    - { type: opening, title: ZERO, artist: Kensho Ono }
    - { type: opening, title: Memories, artist: GRANRODEO }

- id: 24439
  title: Kekkai Sensen
  titlePt: Blood Blockade Battlefront
  aliases: [BBB]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2015
  studios: [Bones]
  source: manga
  genres: [action, comedy, supernatural, shounen]
  sequel: 34451
  score: 7.6
  synopsis: >-
    Nova York se fundiu a outra dimensão e virou Hellsalem's Lot, onde monstros pegam metrô com humanos. Leonardo
    Watch chega à cidade com olhos que tudo veem, recebidos ao preço da visão da irmã. Confundido com um recruta,
    entra para a Libra, grupo secreto de Klaus que impede o caos de vazar para o mundo.
  cast:
    - { character: Leonardo Watch, voice: Daisuke Sakaguchi }
    - { character: Klaus von Reinherz, voice: Rikiya Koyama }
    - { character: Zapp Renfro, voice: Kazuya Nakai }
    - { character: Chain Sumeragi, voice: Yu Kobayashi }
    - { character: White, voice: Rie Kugimiya }
    - { character: Femt, voice: Akira Ishida, villain: true }
  soundtrack:
    - { type: opening, title: "Hello, world!", artist: BUMP OF CHICKEN }
    - { type: ending, title: Sugar Song to Bitter Step, artist: UNISON SQUARE GARDEN }

- id: 24455
  title: Madan no Ou to Vanadis
  titlePt: Lord Marksman and Vanadis
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2014
  studios: [Satelight]
  source: light-novel
  genres: [action, fantasy, romance, ecchi]
  score: 7.1
  synopsis: >-
    Derrotado em batalha, o conde Tigrevurmud Vorn vira prisioneiro de Eleonora, uma das sete donzelas da guerra de
    Zhcted, que se impressiona com sua pontaria. Quando um duque do próprio país ataca as terras de Tigre, ele pede
    o exército dela emprestado. O gesto o coloca no centro da guerra civil de Brune.

- id: 24655
  title: "Date A Live Movie: Mayuri Judgment"
  aliases: ["Date A Live: Mayuri Judgement"]
  format: movie
  episodes: 1
  duration: 72
  season: summer
  year: 2015
  studios: [Production IMS]
  source: light-novel
  genres: [action, comedy, romance, sci-fi]
  prequel: 19163
  sequel: 36633
  score: 7.3
  synopsis: >-
    Uma esfera gigante que só Shido enxerga paira sobre Tenguu, alimentada pelo ciúme dos Espíritos que ele selou. A
    solução da Ratatoskr é marcar um encontro com cada uma das garotas. Em todos os passeios, ele nota de longe uma
    loira desconhecida, Mayuri, que parece estar ali para avaliá-lo em silêncio.

- id: 24701
  title: Mushishi Zoku Shou 2nd Season
  aliases: ["Mushi-shi: Next Passage Part 2"]
  format: tv
  episodes: 10
  duration: 23
  season: fall
  year: 2014
  studios: [Artland]
  source: manga
  genres: [adventure, mystery, slice-of-life, supernatural, seinen]
  prequel: 21939
  sequel: 28957
  score: 8.7
  synopsis: >-
    Na última leva de viagens da série, Ginko encontra quem revive a mesma vida sem parar, quem atrai raios e quem
    não consegue ficar longe da água. Um dos contos volta à infância do andarilho, quando ele ainda não sabia se
    havia lugar para si no mundo. Os mushi seguem indiferentes às dores que provocam.
  soundtrack:
    - { type: opening, title: Shiver, artist: Lucy Rose }

- id: 24703
  title: High School DxD BorN
  aliases: [High School DxD Season 3, DxD 3]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2015
  studios: [TNK]
  source: light-novel
  genres: [action, comedy, romance, ecchi, supernatural]
  prequel: 15451
  sequel: 34281
  score: 7.4
  synopsis: >-
    Nas férias de verão, Rias leva o Clube de Ocultismo ao submundo para conhecer sua família e treinar. Issei pena
    nas mãos de um dragão, enquanto Koneko e Akeno encaram os poderes que sempre rejeitaram. A trégua entre
    demônios, anjos e caídos atrai a fúria do deus nórdico Loki, contrário a qualquer aliança.
  cast:
    - { character: Issei Hyoudou, voice: Yuki Kaji }
    - { character: Rias Gremory, voice: Yoko Hikasa }
    - { character: Akeno Himejima, voice: Shizuka Ito }
    - { character: Asia Argento, voice: Azumi Asakura }
    - { character: Koneko Toujou, voice: Ayana Taketatsu }
  soundtrack:
    - { type: opening, title: BLESS YoUr NAME, artist: ChouCho }
    - { type: ending, title: Give Me Secret, artist: StylipS }

- id: 24705
  title: "Ore, Twintail ni Narimasu."
  titlePt: Gonna be the Twin-Tail!!
  aliases: [Ore Twi]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2014
  studios: [Production IMS]
  source: light-novel
  genres: [action, comedy, sci-fi, school]
  score: 6.7
  synopsis: >-
    Souji Mitsuka ama marias-chiquinhas acima de tudo, e monstros de outro mundo acabam de chegar para roubar da
    Terra essa paixão. A cientista Twoearle lhe entrega um bracelete de combate movido a fanatismo pelo penteado. O
    detalhe é que, ao usá-lo, ele se transforma em Tail Red, uma heroína que vira celebridade.

- id: 24765
  title: Gakkougurashi!
  titlePt: School-Live!
  aliases: [Gakkou Gurashi]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2015
  studios: [Lerche]
  source: manga
  genres: [horror, mystery, psychological, slice-of-life, school]
  score: 7.6
  synopsis: >-
    Yuki Takeya gosta tanto do colégio que entrou num clube cujas integrantes moram lá. Com Kurumi, Yuuri, Miki e o
    cachorro Taroumaru, ela cuida da horta no terraço e inventa gincanas pelos corredores. As amigas fazem de tudo
    para manter essa alegria, sem largar a pá nem descuidar das carteiras empilhadas na escada.

- id: 24833
  title: Ansatsu Kyoushitsu
  titlePt: Assassination Classroom
  format: tv
  episodes: 22
  duration: 23
  season: winter
  year: 2015
  studios: [Lerche]
  source: manga
  genres: [action, comedy, school, shounen]
  sequel: 30654
  score: 8.1
  synopsis: >-
    Uma criatura amarela cheia de tentáculos destruiu boa parte da Lua e promete fazer o mesmo com a Terra em um
    ano. Até lá, exige dar aula para a turma 3-E, a dos piores alunos do colégio. O governo oferece uma fortuna a
    quem matar Koro-sensei, mas Nagisa e os colegas nunca tiveram um professor tão bom.
  cast:
    - { character: Koro-sensei, voice: Jun Fukuyama }
    - { character: Nagisa Shiota, voice: Mai Fuchigami }
    - { character: Karma Akabane, voice: Nobuhiko Okamoto }
    - { character: Tadaomi Karasuma, voice: Tomokazu Sugita }
  soundtrack:
    - { type: opening, title: Seishun Satsubatsuron, artist: "3-nen E-gumi Utatan" }
    - { type: ending, title: "Hello, shooting-star", artist: moumoon }

- id: 24873
  title: Juuou Mujin no Fafnir
  titlePt: Unlimited Fafnir
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2015
  studios: [Diomedéa]
  source: light-novel
  genres: [action, fantasy, romance, ecchi, school]
  score: 6.2
  synopsis: >-
    Desde que os dragões surgiram, algumas meninas nascem com poderes iguais aos deles e são educadas na ilha de
    Midgard. Yuu Mononobe é o único rapaz com esse dom. Ao chegar, reencontra a irmã Mitsuki, conhece a desastrada
    Iris e descobre que as feras escolhem alunas para transformar em suas companheiras.

- id: 24991
  title: No Game No Life Specials
  aliases: [NGNL Specials]
  format: special
  episodes: 6
  duration: 3
  season: summer
  year: 2014
  studios: [Madhouse]
  source: light-novel
  genres: [comedy, fantasy, ecchi]
  score: 6.9
  synopsis: >-
    Entre uma aposta e outra pelo destino de Elkia, Sora e Shiro arrumam tempo para atormentar os aliados. Steph é a
    vítima preferida dos irmãos, e a curiosidade de Jibril só piora as coisas. São seis esquetes de poucos minutos,
    incluídos nos discos da série, feitos de piadas maliciosas e conversa fiada.

- id: 24997
  title: Love Live! The School Idol Movie
  format: movie
  episodes: 1
  duration: 99
  season: spring
  year: 2015
  studios: [Sunrise]
  source: other
  genres: [music, slice-of-life, school]
  prequel: 19111
  score: 7.9
  synopsis: >-
    As nove integrantes do μ's já tinham combinado o que fazer após a formatura das veteranas quando recebem um
    convite para cantar em Nova York. O show as torna mais famosas do que nunca. De volta a Akihabara, Honoka fica
    dividida entre a promessa feita às amigas e o pedido de todos para que o grupo continue.
