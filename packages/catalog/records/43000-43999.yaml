- id: 43608
  title: "Kaguya-sama wa Kokurasetai: Ultra Romantic"
  titlePt: "Kaguya-sama: Love is War - Ultra Romantic"
  aliases: [Kaguya-sama 3]
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2022
  studios: [A-1 Pictures]
  source: manga
  genres: [comedy, romance, school, seinen]
  prequel: 40591
  sequel: 52198
  score: 9.0
  synopsis: >-
    O festival cultural da Shuchiin se aproxima, e Shirogane se dá um prazo: se Kaguya não se declarar até o fim da
    festa, ele mesmo fala. Ela, por sua vez, começa a admitir o que sente. Entre aulas de rap e os preparativos,
    Ishigami também cria coragem para se aproximar da veterana Tsubame.
  cast:
    - { character: Kaguya Shinomiya, voice: Aoi Koga }
    - { character: Miyuki Shirogane, voice: Makoto Furukawa }
    - { character: Chika Fujiwara, voice: Konomi Kohara }
    - { character: Yu Ishigami, voice: Ryota Suzuki }
    - { character: Miko Iino, voice: Miyu Tomita }
  soundtrack:
    - { type: opening, title: GIRI GIRI, artist: Masayuki Suzuki feat. Suu }
    - { type: ending, title: Heart wa Oteage, artist: Airi Suzuki }
