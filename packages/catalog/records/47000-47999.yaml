- id: 47778
  title: "Kimetsu no Yaiba: Yuukaku-hen"
  titlePt: "Demon Slayer: Arco do Distrito do Entretenimento"
  aliases: [Demon Slayer 2, Entertainment District Arc]
  format: tv
  episodes: 11
  duration: 26
  season: winter
  year: 2022
  studios: [ufotable]
  source: manga
  genres: [action, supernatural, historical, shounen]
  prequel: 40456
  sequel: 51019
  score: 8.7
  synopsis: >-
    As três esposas de Tengen Uzui, o extravagante Hashira do Som, pararam de dar notícias enquanto investigavam
    Yoshiwara. Ele infiltra Tanjiro, Zenitsu e Inosuke nas casas do distrito, vestidos de garotas. Entre as cortesãs
    se esconde uma Lua Superior, categoria de oni que ninguém derrota há mais de um século.
  cast:
    - { character: Tanjiro Kamado, voice: Natsuki Hanae, voicePt: Daniel Figueira }
    - { character: Tengen Uzui, voice: Katsuyuki Konishi }
    - { character: Nezuko Kamado, voice: Akari Kito }
    - { character: Daki, voice: Miyuki Sawashiro, villain: true }
  soundtrack:
    - { type: opening, title: Zankyou Sanka, artist: Aimer }
    - { type: ending, title: Asa ga Kuru, artist: Aimer }

- id: 47917
  title: Bocchi the Rock!
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2022
  studios: [CloverWorks]
  source: manga
  genres: [comedy, music, slice-of-life]
  score: 8.7
  synopsis: >-
    Hitori Gotoh aprendeu guitarra para fazer amigos e passou três anos tocando sozinha dentro do armário. Quando a
    baterista Nijika a puxa às pressas para a Kessoku Band, ela descobre que não sabe tocar em grupo nem olhar para
    a plateia. Com Ryo e Kita, enfrenta pavores como vender ingressos e atender no balcão.
  cast:
    - { character: Hitori Gotoh, voice: Yoshino Aoyama }
    - { character: Nijika Ijichi, voice: Sayumi Suzushiro }
    - { character: Ryo Yamada, voice: Saku Mizuno }
    - { character: Ikuyo Kita, voice: Ikumi Hasegawa }
  soundtrack:
    - { type: opening, title: Seishun Complex, artist: Kessoku Band }
    - { type: ending, title: Distortion!!, artist: Kessoku Band }
