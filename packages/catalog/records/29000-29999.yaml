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
