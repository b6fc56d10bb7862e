- id: 39486
  title: "Gintama: The Final"
  aliases: ["Gintama: The Very Final"]
  format: movie
  episodes: 1
  duration: 104
  season: winter
  year: 2021
  studios: [Bandai Namco Pictures]
  source: manga
  genres: [action, comedy, drama, sci-fi, historical, shounen]
  prequel: 37491
  score: 9.0
  synopsis: >-
    Dois anos depois da guerra, a ameaça de Utsuro ressurge no Terminal de Edo. Gintoki, Takasugi e Katsura, colegas
    de infância que a vida pôs em lados opostos, avançam juntos pela última vez em nome do mestre que os criou.
    Shinpachi, Kagura e o Shinsengumi correm para que eles não lutem sozinhos.
  cast:
    - { character: Gintoki Sakata, voice: Tomokazu Sugita }
    - { character: Shinpachi Shimura, voice: Daisuke Sakaguchi }
    - { character: Kagura, voice: Rie Kugimiya }
    - { character: Shinsuke Takasugi, voice: Takehito Koyasu }
    - { character: Utsuro, voice: Koichi Yamadera, villain: true }
  soundtrack:
    - { type: ending, title: Wadachi, artist: SPYAIR }

- id: 39894
  title: Hibike! Euphonium 3
  aliases: [Sound! Euphonium 3]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2024
  studios: [Kyoto Animation]
  source: novel
  genres: [drama, music, school]
  score: 8.7
  synopsis: >-
    No último ano do colégio, Kumiko Oumae preside uma banda de mais de noventa integrantes e tem a chance final de
    levar o Kitauji ao ouro nacional. A transferida Mayu Kuroe toca eufônio tão bem quanto ela e ameaça seu solo ao
    lado de Reina. Em meio às audições, Kumiko ainda não sabe o que fará depois da formatura.
  cast:
    - { character: Kumiko Oumae, voice: Tomoyo Kurosawa }
    - { character: Reina Kousaka, voice: Chika Anzai }
    - { character: Mayu Kuroe, voice: Haruka Tomatsu }
    - { character: Kanade Hisaishi, voice: Sora Amamiya }
  soundtrack:
    - { type: opening, title: ReCoda, artist: "TRUE" }
    - { type: ending, title: Neiro no Kanata, artist: Kitauji Quartet }
