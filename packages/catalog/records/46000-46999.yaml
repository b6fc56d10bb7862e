- id: 46095
  title: "Vivy: Fluorite Eye's Song"
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2021
  studios: [Wit Studio]
  source: original
  genres: [action, sci-fi, suspense, music]
  score: 8.4
  synopsis: >-
    Vivy, a primeira inteligência artificial autônoma, tem uma única missão: fazer as pessoas felizes cantando num
    parque temático. Então aparece Matsumoto, um programa vindo de cem anos no futuro, quando as máquinas massacram
    a humanidade. Ele precisa dela para alterar, ao longo de um século, os fatos que levam à guerra.
  cast:
    - { character: Vivy, voice: Atsumi Tanezaki }
    - { character: Matsumoto, voice: Jun Fukuyama }
    - { character: Estella, voice: Yoko Hikasa }
  soundtrack:
    - { type: opening, title: Sing My Pleasure, artist: Kairi Yagi }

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

- id: 46352
  title: Blue Period
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2021
  studios: [Seven Arcs]
  source: manga
  genres: [drama, school, seinen]
  score: 7.8
  synopsis: >-
    Yatora Yaguchi tira boas notas, vira a noite com os amigos e não sente nada por coisa alguma. Ao pintar o azul
    de Shibuya ao amanhecer, consegue se expressar pela primeira vez. Sem técnica e sem dinheiro para faculdade
    particular, ele mira a Universidade de Artes de Tóquio, de vestibular disputadíssimo.
  cast:
    - { character: Yatora Yaguchi, voice: Hiromu Mineta }
    - { character: Ryuuji Ayukawa, voice: Yumiri Hanamori }
    - { character: Yotasuke Takahashi, voice: Daiki Yamashita }
  soundtrack:
    - { type: opening, title: EVERBLUE, artist: Omoinotake }
    - { type: ending, title: Replica, artist: mol-74 }

- id: 46471
  title: "Tantei wa Mou, Shindeiru."
  aliases: [The Detective Is Already Dead]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2021
  studios: [ENGI]
  source: light-novel
  genres: [comedy, mystery, romance]
  score: 6.4
  synopsis: >-
    Kimihiko Kimizuka atrai encrenca, e foi num avião sequestrado que a detetive Siesta o nomeou assistente. Por
    três anos os dois combateram uma organização secreta, até ela morrer. De volta à vida de estudante, ele é
    procurado por Nagisa Natsunagi, que busca alguém sem saber quem desde um transplante de coração.

- id: 46569
  title: Jigokuraku
  titlePt: Hell's Paradise
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2023
  studios: [MAPPA]
  source: manga
  genres: [action, adventure, supernatural, historical, shounen]
  sequel: 55825
  score: 8.1
  synopsis: >-
    Nenhuma execução consegue matar o ninja Gabimaru, e a carrasca Sagiri entende por quê: ele quer rever a esposa.
    O xogum promete perdão ao condenado que trouxer o elixir da vida de uma ilha da qual as expedições voltam
    transformadas em flores. Cada criminoso desembarca vigiado por seu próprio executor.
  cast:
    - { character: Gabimaru, voice: Chiaki Kobayashi }
    - { character: Sagiri, voice: Yumiri Hanamori }
    - { character: Yuzuriha, voice: Rie Takahashi }
  soundtrack:
    - { type: opening, title: WORK, artist: "millennium parade, Sheena Ringo" }
    - { type: ending, title: Kamihitoe, artist: Uru }
