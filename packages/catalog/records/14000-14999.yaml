- id: 14719
  title: JoJo no Kimyou na Bouken (TV)
  titlePt: JoJo's Bizarre Adventure
  aliases: [JoJo, JJBA, Phantom Blood, Battle Tendency]
  format: tv
  episodes: 26
  duration: 24
  season: fall
  year: 2012
  studios: [David Production]
  source: manga
  genres: [action, adventure, supernatural, shounen]
  sequel: 20899
  score: 7.9
  synopsis: >-
    Na Inglaterra vitoriana, o nobre Jonathan Joestar ganha um irmão adotivo, Dio Brando, que planeja tomar dele a
    herança e tudo o mais. Uma antiga máscara de pedra transforma a rivalidade em luta contra vampiros. Meio século
    depois, o malandro Joseph Joestar herda o sobrenome, a técnica do Hamon e a encrenca.
  cast:
    - { character: Jonathan Joestar, voice: Kazuyuki Okitsu }
    - { character: Joseph Joestar, voice: Tomokazu Sugita }
    - { character: Speedwagon, voice: Yoji Ueda }
    - { character: Dio Brando, voice: Takehito Koyasu, villain: true }
    - { character: Kars, voice: Kazuhiko Inoue, villain: true }
  soundtrack:
    - { type: opening, title: "JoJo ~Sono Chi no Sadame~", artist: Hiroaki Tommy Tominaga }
    - { type: opening, title: BLOODY STREAM, artist: Coda }
    - { type: ending, title: Roundabout, artist: "Yes" }
