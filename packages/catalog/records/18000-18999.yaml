- id: 18679
  title: Kill la Kill
  aliases: [KLK]
  format: tv
  episodes: 24
  duration: 24
  season: fall
  year: 2013
  studios: [Trigger]
  source: original
  genres: [action, comedy, ecchi, school]
  score: 8.0
  synopsis: >-
    Com metade de uma tesoura gigante nas costas, Ryuko Matoi chega à Academia Honnouji atrás do assassino do pai.
    Ali quem manda é Satsuki Kiryuin, que distribui uniformes com superpoderes conforme a hierarquia. Para arrancar
    respostas dela, Ryuko veste Senketsu, um uniforme falante que se alimenta de sangue.
  cast:
    - { character: Ryuko Matoi, voice: Ami Koshimizu }
    - { character: Satsuki Kiryuin, voice: Ryoka Yuzuki }
    - { character: Mako Mankanshoku, voice: Aya Suzaki }
    - { character: Senketsu, voice: Toshihiko Seki }
    - { character: Nui Harime, voice: Yukari Tamura, villain: true }
  soundtrack:
    - { type: opening, title: Sirius, artist: Eir Aoi }
    - { type: opening, title: ambiguous, artist: GARNiDELiA }
    - { type: ending, title: "Gomen ne, Iiko ja Irarenai.", artist: Miku Sawai }
