- id: 44037
  title: "Shin no Nakama ja Nai to Yuusha no Party wo Oidasareta node, Henkyou de Slow Life suru Koto ni Shimashita"
  aliases: [Banished from the Hero's Party]
  format: tv
  episodes: 13
  duration: 23
  season: fall
  year: 2021
  studios: [Wolfsbane, Studio Flad]
  source: light-novel
  genres: [adventure, fantasy, romance]
  score: 6.9
  synopsis: >-
    Dispensado do grupo da Heroína, sua própria irmã, por já não acompanhar os outros, Gideon adota o nome Red e
    abre uma botica na distante Zoltan. A princesa aventureira Rit o reconhece e se convida para trabalhar e morar
    com ele. Num mundo em que bênçãos ditam o destino, os dois tentam escolher o seu.

- id: 44074
  title: Shiguang Dailiren
  titlePt: Link Click
  format: ona
  episodes: 11
  duration: 23
  season: spring
  year: 2021
  studios: [LAN Studio]
  source: original
  genres: [drama, mystery, suspense, supernatural]
  sequel: 49413
  score: 8.7
  synopsis: >-
    Num pequeno estúdio fotográfico, Cheng Xiaoshi e Lu Guang aceitam encomendas incomuns. Um consegue entrar numa
    foto e viver no corpo de quem a tirou; o outro enxerga as doze horas seguintes e o orienta. A regra é não mudar
    o passado, mas Cheng sente tudo o que o fotógrafo sentia e raramente se contém.
  cast:
    - { character: Cheng Xiaoshi, voice: Toshiyuki Toyonaga }
    - { character: Lu Guang, voice: Takahiro Sakurai }
    - { character: Qiao Ling, voice: Aoi Koga }
  soundtrack:
    - { type: opening, title: Dive Back in Time, artist: Bai Sha JAWS }
    - { type: ending, title: OverThink, artist: Fan Ka }

- id: 44200
  title: "Boku no Hero Academia the Movie 3: World Heroes' Mission"
  titlePt: "My Hero Academia: Missão Mundial de Heróis"
  format: movie
  episodes: 1
  duration: 104
  season: summer
  year: 2021
  studios: [Bones]
  source: manga
  genres: [action, shounen]
  score: 7.6
  synopsis: >-
    A seita Humarise, que considera as individualidades uma doença, espalha bombas pelo planeta, e heróis são
    enviados a vários países. Em Otheon, com Bakugo e Todoroki, Deku cruza com o entregador Rody Soul e uma maleta
    trocada. Acusado de um crime que não cometeu, foge com ele rumo à fronteira.

- id: 44203
  title: Seirei Gensouki
  aliases: [Spirit Chronicles]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2021
  studios: [TMS Entertainment]
  source: light-novel
  genres: [action, adventure, fantasy, romance, isekai]
  score: 7.0
  synopsis: >-
    Rio é um órfão das favelas que vive para vingar a mãe quando desperta nele a memória de Haruto Amakawa,
    universitário japonês morto num acidente. Junto vem um enorme poder mágico. Ao salvar uma princesa sequestrada,
    ganha vaga na academia real, onde só a professora Celia o trata como gente.

- id: 44511
  title: Chainsaw Man
  aliases: [CSM]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2022
  studios: [MAPPA]
  source: manga
  genres: [action, fantasy, horror, shounen]
  sequel: 57555
  score: 8.4
  synopsis: >-
    Denji caça demônios com o cãozinho-motosserra Pochita para pagar a dívida do pai com a yakuza, e seu maior sonho
    é comer pão com geleia. Traído pelos credores, renasce com serras saindo dos braços e da cabeça. Makima, da
    Segurança Pública, lhe oferece casa e comida, desde que ele obedeça como um cachorro.
  cast:
    - { character: Denji, voice: Kikunosuke Toya }
    - { character: Makima, voice: Tomori Kusunoki }
    - { character: Aki Hayakawa, voice: Shogo Sakata }
    - { character: Power, voice: Fairouz Ai }
  soundtrack:
    - { type: opening, title: KICK BACK, artist: Kenshi Yonezu }
    - { type: ending, title: CHAINSAW BLOOD, artist: Vaundy }

- id: 44942
  title: Shuumatsu no Walküre
  titlePt: Record of Ragnarok
  aliases: [Shuumatsu no Valkyrie]
  format: ona
  episodes: 12
  duration: 24
  season: spring
  year: 2021
  studios: [Graphinica]
  source: manga
  genres: [action, drama, fantasy, seinen]
  sequel: 49618
  score: 6.8
  synopsis: >-
    Os deuses votam pelo fim da humanidade, mas a valquíria Brunhilde invoca uma cláusula esquecida: o Ragnarok,
    treze duelos entre divindades e os maiores mortais da história. Quem vencer sete decide. Com suas irmãs
    transformadas em armas, ela abre o torneio mandando o general Lü Bu contra Thor.

- id: 44961
  title: Platinum End
  format: tv
  episodes: 24
  duration: 23
  season: fall
  year: 2021
  studios: [Signal.MD]
  source: manga
  genres: [drama, supernatural, suspense, psychological, shounen]
  score: 6.0
  synopsis: >-
    Mirai Kakehashi desistiu de viver quando é salvo pelo anjo Nasse, que lhe dá asas e flechas capazes de fazer
    amar ou de matar. O presente tem um motivo: ele é um dos treze candidatos a suceder Deus. Mirai só queria uma
    felicidade comum, mas um concorrente mascarado começa a eliminar os outros.
