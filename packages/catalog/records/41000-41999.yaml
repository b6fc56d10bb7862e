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
