- id: 25777
  title: Shingeki no Kyojin Season 2
  titlePt: Attack on Titan 2ª temporada
  aliases: [AoT 2, SnK 2]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2017
  studios: [Wit Studio]
  source: manga
  genres: [action, drama, suspense, military, shounen]
  prequel: 16498
  sequel: 35760
  score: 8.5
  synopsis: >-
    Titãs surgem dentro da Muralha Rose sem que ninguém encontre a brecha, e entre eles anda uma criatura peluda que
    parece pensar. Os recrutas da turma de Eren saem desarmados para avisar as aldeias. Enquanto Hange pressiona a
    igreja por respostas, fica claro que alguns soldados sabem mais do que dizem.
  cast:
    - { character: Eren Yeager, voice: Yuki Kaji, voicePt: Lucas Almeida }
    - { character: Mikasa Ackerman, voice: Yui Ishikawa }
    - { character: Armin Arlert, voice: Marina Inoue }
    - { character: Reiner Braun, voice: Yoshimasa Hosoya }
    - { character: Titã Bestial, voice: Takehito Koyasu, villain: true }
  soundtrack:
    - { type: opening, title: Shinzou wo Sasageyo!, artist: Linked Horizon }
    - { type: ending, title: Yuugure no Tori, artist: Shinsei Kamattechan }
