- id: 16498
  title: Shingeki no Kyojin
  titlePt: Attack on Titan
  aliases: [AoT, SnK, Ataque dos Titãs]
  format: tv
  episodes: 25
  duration: 24
  season: spring
  year: 2013
  studios: [Wit Studio]
  source: manga
  genres: [action, drama, suspense, military, shounen]
  sequel: 25777
  score: 8.6
  synopsis: >-
    O que restou da humanidade vive há um século atrás de muralhas, a salvo dos titãs devoradores de gente. Quando
    um titã colossal abre uma brecha, Eren Yeager perde a casa e jura exterminar todos eles. Com Mikasa e Armin,
    alista-se no exército e sonha com a Divisão de Reconhecimento, a única que luta do lado de fora.
  cast:
    - { character: Eren Yeager, voice: Yuki Kaji, voicePt: Lucas Almeida }
    - { character: Mikasa Ackerman, voice: Yui Ishikawa }
    - { character: Armin Arlert, voice: Marina Inoue }
    - { character: Levi, voice: Hiroshi Kamiya }
    - { character: Erwin Smith, voice: Daisuke Ono }
  soundtrack:
    - { type: opening, title: Guren no Yumiya, artist: Linked Horizon }
    - { type: opening, title: Jiyuu no Tsubasa, artist: Linked Horizon }
    - { type: ending, title: Utsukushiki Zankoku na Sekai, artist: Yoko Hikasa }
