- id: 13601
  title: Psycho-Pass
  format: tv
  episodes: 22
  duration: 23
  season: fall
  year: 2012
  studios: [Production I.G]
  source: original
  genres: [action, sci-fi, suspense, psychological]
  sequel: 23281
  score: 8.3
  synopsis: >-
    No Japão do século XXII, o Sistema Sibyl mede a mente de cada cidadão e condena quem tem propensão ao crime
    antes que ele aconteça. A inspetora novata Akane Tsunemori comanda agentes que são, eles mesmos, criminosos
    latentes, como Shinya Kogami. Uma sequência de casos põe em dúvida a justiça que ela jurou aplicar.
  cast:
    - { character: Akane Tsunemori, voice: Kana Hanazawa }
    - { character: Shinya Kogami, voice: Tomokazu Seki }
    - { character: Nobuchika Ginoza, voice: Kenji Nojima }
    - { character: Shogo Makishima, voice: Takahiro Sakurai, villain: true }
  soundtrack:
    - { type: opening, title: abnormalize, artist: Ling tosite sigure }
    - { type: ending, title: Namae no Nai Kaibutsu, artist: EGOIST }
