- id: 34096
  title: Gintama.
  titlePt: Gintama 4ª temporada
  aliases: [Gintama Season 5]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2017
  studios: [Bandai Namco Pictures]
  source: manga
  genres: [action, comedy, sci-fi, historical, shounen]
  prequel: 28977
  sequel: 35843
  score: 9.0
  synopsis: >-
    Com Edo em crise, a Yorozuya deixa a Terra rumo a Rakuyo, o planeta natal de Kagura. Gintoki volta a lutar ao
    lado de Katsura, Sakamoto e outros companheiros de guerra contra a frota pirata Harusame. Para Kagura, a viagem
    é um acerto de contas em família, entre o pai, Umibozu, e o irmão, Kamui.
  cast:
    - { character: Gintoki Sakata, voice: Tomokazu Sugita }
    - { character: Kagura, voice: Rie Kugimiya }
    - { character: Shinpachi Shimura, voice: Daisuke Sakaguchi }
    - { character: Kamui, voice: Satoshi Hino, villain: true }
  soundtrack:
    - { type: opening, title: Kagerou, artist: ЯeaL }
    - { type: ending, title: SILVER, artist: RIZE }

- id: 34134
  title: One Punch Man 2nd Season
  titlePt: One Punch Man 2ª temporada
  aliases: [OPM 2]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2019
  studios: [J.C.Staff]
  source: manga
  genres: [action, comedy, seinen]
  prequel: 30276
  sequel: 52807
  score: 7.5
  synopsis: >-
    Garou, ex-discípulo do mestre Bang, se declara um monstro e começa a caçar heróis pelas ruas, bem quando as
    criaturas de verdade resolvem se organizar. Alheio a quase tudo, Saitama faz amizade com King, tido como o homem
    mais forte do mundo, e entra de peruca num torneio de artes marciais.
  cast:
    - { character: Saitama, voice: Makoto Furukawa, voicePt: Yuri Chesman }
    - { character: Genos, voice: Kaito Ishikawa }
    - { character: King, voice: Hiroki Yasumoto }
    - { character: Fubuki, voice: Saori Hayami }
    - { character: Garou, voice: Hikaru Midorikawa, villain: true }
  soundtrack:
    - { type: opening, title: Seijaku no Apostle, artist: JAM Project }
    - { type: ending, title: Chizu ga Nakutemo Modoru kara, artist: Makoto Furukawa }

- id: 34572
  title: Black Clover
  format: tv
  episodes: 170
  duration: 23
  season: fall
  year: 2017
  studios: [Pierrot]
  source: manga
  genres: [action, comedy, fantasy, shounen]
  score: 8.1
  synopsis: >-
    Deixados na mesma igreja quando bebês, Asta e Yuno disputam quem será o Rei Mago. Yuno é um prodígio, e Asta é o
    único no reino de Clover sem um pingo de magia. Um grimório de cinco folhas lhe dá uma espada que anula
    feitiços, e com ela o garoto entra nos Touros Negros, o pior esquadrão de cavaleiros.
  cast:
    - { character: Asta, voice: Gakuto Kajiwara }
    - { character: Yuno, voice: Nobunaga Shimazaki }
    - { character: Noelle Silva, voice: Kana Yuki }
    - { character: Yami Sukehiro, voice: Junichi Suwabe }
  soundtrack:
    - { type: opening, title: Haruka Mirai, artist: Kankaku Piero }
    - { type: opening, title: Black Rover, artist: Vickeblanka }
    - { type: opening, title: Black Catcher, artist: Vickeblanka }
    - { type: ending, title: Aoi Honoo, artist: ITOWOKASHI }
