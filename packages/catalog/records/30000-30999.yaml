- id: 30276
  title: One Punch Man
  aliases: [OPM, One-Punch Man]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2015
  studios: [Madhouse]
  source: manga
  genres: [action, comedy, seinen]
  sequel: 34134
  score: 8.5
  synopsis: >-
    Saitama treinou tanto que ficou careca e passou a derrotar qualquer monstro com um único soco, o que tirou toda
    a graça de ser herói. Ninguém sabe quem ele é, fora o ciborgue Genos, que insiste em virar seu discípulo. Os
    dois se inscrevem na Associação de Heróis, onde força e reconhecimento não andam juntos.
  cast:
    - { character: Saitama, voice: Makoto Furukawa, voicePt: Yuri Chesman }
    - { character: Genos, voice: Kaito Ishikawa }
    - { character: Tatsumaki, voice: Aoi Yuki }
    - { character: Sonic, voice: Yuki Kaji, villain: true }
    - { character: Boros, voice: Toshiyuki Morikawa, villain: true }
  soundtrack:
    - { type: opening, title: "THE HERO!! ~Ikareru Kobushi ni Hi wo Tsukero~", artist: JAM Project }
    - { type: ending, title: Hoshi yori Saki ni Mitsukete Ageru, artist: Hiroko Moriguchi }

- id: 30831
  title: Kono Subarashii Sekai ni Shukufuku wo!
  titlePt: KonoSuba
  aliases: ["KonoSuba: God's Blessing on This Wonderful World!"]
  format: tv
  episodes: 10
  duration: 23
  season: winter
  year: 2016
  studios: [Studio Deen]
  source: light-novel
  genres: [adventure, comedy, fantasy, isekai]
  sequel: 32937
  score: 8.1
  synopsis: >-
    Depois de uma morte ridícula, Kazuma pode levar uma coisa para o outro mundo e escolhe, por birra, a deusa que
    zombou dele. Aqua se revela uma inútil cheia de dívidas. O grupo se completa com Megumin, maga de um feitiço só,
    e Darkness, paladina que erra todos os golpes, e o Rei Demônio fica para depois.
  cast:
    - { character: Kazuma Satou, voice: Jun Fukushima }
    - { character: Aqua, voice: Sora Amamiya }
    - { character: Megumin, voice: Rie Takahashi }
    - { character: Darkness, voice: Ai Kayano }
  soundtrack:
    - { type: opening, title: fantastic dreamer, artist: Machico }
    - { type: ending, title: Chiisana Boukensha, artist: "Sora Amamiya, Rie Takahashi e Ai Kayano" }
