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
