- id: 15335
  title: "Gintama Movie 2: Kanketsu-hen - Yorozuya yo Eien Nare"
  aliases: ["Gintama: The Final Chapter - Be Forever Yorozuya"]
  format: movie
  episodes: 1
  duration: 110
  season: summer
  year: 2013
  studios: [Sunrise]
  source: manga
  genres: [action, comedy, sci-fi, historical, shounen]
  score: 8.9
  synopsis: >-
    Fazendo um bico num cinema, Gintoki flagra um pirata de filmes com cabeça de câmera e é lançado cinco anos no
    futuro. A Edo que encontra foi devastada por uma praga, e ele próprio é dado como morto. Disfarçado, tenta
    reaproximar Shinpachi e Kagura, agora crescidos e brigados, e descobrir o que houve.
  cast:
    - { character: Gintoki Sakata, voice: Tomokazu Sugita }
    - { character: Shinpachi Shimura, voice: Daisuke Sakaguchi }
    - { character: Kagura, voice: Rie Kugimiya }
  soundtrack:
    - { type: ending, title: Genjou Destruction, artist: SPYAIR }

- id: 15417
  title: "Gintama': Enchousen"
  aliases: ["Gintama: Enchousen"]
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2012
  studios: [Sunrise]
  source: manga
  genres: [action, comedy, sci-fi, historical, shounen]
  prequel: 9969
  sequel: 28977
  score: 9.0
  synopsis: >-
    Gintoki chega à Yorozuya e descobre que foi substituído por Kintoki, um sujeito loiro, de cabelo liso e sem
    defeitos, de quem todos se lembram como se sempre tivesse sido o protagonista. Além de brigar pelo próprio
    lugar, ele aceita ajudar uma velha cortesã de Yoshiwara, promessa que o leva até o castelo do xogum.
  cast:
    - { character: Gintoki Sakata, voice: Tomokazu Sugita }
    - { character: Shinpachi Shimura, voice: Daisuke Sakaguchi }
    - { character: Kagura, voice: Rie Kugimiya }
    - { character: Kintoki Sakata, voice: Yuichi Nakamura, villain: true }
  soundtrack:
    - { type: opening, title: LET'S GO OUT, artist: AMOYAMO }
    - { type: opening, title: Sakura Mitsutsuki, artist: SPYAIR }
    - { type: ending, title: Moonwalk, artist: Monobright }
