- id: 55690
  title: Boku no Kokoro no Yabai Yatsu 2nd Season
  titlePt: The Dangers in My Heart 2ª temporada
  aliases: [BokuYaba 2]
  format: tv
  episodes: 13
  duration: 23
  season: winter
  year: 2024
  studios: [Shin-Ei Animation]
  source: manga
  genres: [comedy, romance, school, shounen]
  prequel: 52578
  score: 8.7
  synopsis: >-
    Kyotaro Ichikawa já admite para si mesmo que gosta de Anna Yamada, mas custa a crer que uma modelo possa sentir
    o mesmo por ele. De braço quebrado depois das férias, aceita a ajuda dela e os dois ficam ainda mais próximos.
    Com o Dia dos Namorados e o fim do ano letivo chegando, esconder-se deixa de ser opção.
  cast:
    - { character: Kyotaro Ichikawa, voice: Shun Horie }
    - { character: Anna Yamada, voice: Hina Yomiya }
    - { character: Kana Ichikawa, voice: Yukari Tamura }
  soundtrack:
    - { type: opening, title: Boku wa..., artist: Atarayo }
    - { type: ending, title: Koishiteru Jibun sura Aiserunda, artist: Kohana Lam }
