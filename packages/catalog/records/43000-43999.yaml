- id: 43299
  title: Wonder Egg Priority
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2021
  studios: [CloverWorks]
  source: original
  genres: [drama, fantasy, psychological]
  sequel: 48614
  score: 7.5
  synopsis: >-
    Ai Ohto parou de ir à escola depois do suicídio de Koito, sua única amiga. Uma voz a leva a um ovo que, quebrado
    em sonho, liberta uma garota perseguida pelos próprios traumas. Se proteger meninas o bastante, dizem, Koito
    voltará. Neiru, Rika e Momoe compram os mesmos ovos, cada uma por uma perda.
  cast:
    - { character: Ai Ohto, voice: Kanata Aikawa }
    - { character: Neiru Aonuma, voice: Tomori Kusunoki }
    - { character: Rika Kawai, voice: Shuka Saito }
  soundtrack:
    - { type: opening, title: Sudachi no Uta, artist: Anemoneria }
    - { type: ending, title: Life is Cider, artist: Anemoneria }

- id: 43523
  title: Tsuki ga Michibiku Isekai Douchuu
  aliases: ["Tsukimichi: Moonlit Fantasy"]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2021
  studios: [C2C]
  source: light-novel
  genres: [action, adventure, comedy, fantasy, isekai]
  sequel: 49889
  score: 7.7
  synopsis: >-
    Makoto Misumi é convocado para ser herói, mas a deusa local o acha feio e o atira num ermo no fim do mundo. Dono
    de uma força que nem imagina, ele faz pactos com uma dragoa fã de dramas de samurai e uma aranha faminta, Tomoe
    e Mio, e começa a erguer uma comunidade para os povos que os humanos desprezam.
  cast:
    - { character: Makoto Misumi, voice: Natsuki Hanae }
    - { character: Tomoe, voice: Ayane Sakura }
    - { character: Mio, voice: Akari Kito }
  soundtrack:
    - { type: opening, title: Gamble, artist: syudou }
    - { type: ending, title: Beautiful Dreamer, artist: Ezoshika Gourmet Club }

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
