- id: 17074
  title: "Monogatari Series: Second Season"
  format: tv
  episodes: 26
  duration: 25
  season: summer
  year: 2013
  studios: [Shaft]
  source: light-novel
  genres: [comedy, drama, mystery, romance, supernatural]
  prequel: 15689
  sequel: 21855
  score: 8.8
  synopsis: >-
    Com Koyomi Araragi muitas vezes fora de cena, são as garotas que ele ajudou que passam a contar suas histórias.
    Tsubasa Hanekawa cruza com um tigre a caminho da escola, e Mayoi, Nadeko, Shinobu e Hitagi veem voltar problemas
    que pareciam resolvidos. Cada aparição expõe uma mentira que alguém contou a si mesmo.
  cast:
    - { character: Koyomi Araragi, voice: Hiroshi Kamiya }
    - { character: Tsubasa Hanekawa, voice: Yui Horie }
    - { character: Hitagi Senjougahara, voice: Chiwa Saito }
    - { character: Nadeko Sengoku, voice: Kana Hanazawa }
    - { character: Shinobu Oshino, voice: Maaya Sakamoto }
  soundtrack:
    - { type: opening, title: chocolate insomnia, artist: Yui Horie }
    - { type: ending, title: Ai wo Utae, artist: Luna Haruna }
