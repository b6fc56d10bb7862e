- id: 46102
  title: Odd Taxi
  aliases: [ODDTAXI]
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2021
  studios: [OLM, P.I.C.S.]
  source: original
  genres: [drama, mystery, suspense]
  score: 8.6
  synopsis: >-
    Odokawa é uma morsa de 41 anos, insone e de poucas palavras, que dirige um táxi em Tóquio. No banco de trás
    passam um estudante louco para viralizar, uma enfermeira, comediantes em baixa e um bandido. As conversas
    parecem soltas, mas todas levam ao sumiço de uma colegial, e a polícia acha que ele sabe de algo.
  cast:
    - { character: Odokawa, voice: Natsuki Hanae }
    - { character: Shirakawa, voice: Riho Iida }
    - { character: Goriki, voice: Ryohei Kimura }
    - { character: Kakihana, voice: Kappei Yamaguchi }
  soundtrack:
    - { type: opening, title: ODDTAXI, artist: Skirt e PUNPEE }
    - { type: ending, title: Sugarless Kiss, artist: Suzuko Mimori }
