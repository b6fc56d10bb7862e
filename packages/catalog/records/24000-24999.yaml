- id: 24701
  title: Mushishi Zoku Shou 2nd Season
  aliases: ["Mushi-shi: Next Passage Part 2"]
  format: tv
  episodes: 10
  duration: 23
  season: fall
  year: 2014
  studios: [Artland]
  source: manga
  genres: [adventure, mystery, slice-of-life, supernatural, seinen]
  prequel: 21939
  sequel: 28957
  score: 8.7
  synopsis: >-
    Na última leva de viagens da série, Ginko encontra quem revive a mesma vida sem parar, quem atrai raios e quem
    não consegue ficar longe da água. Um dos contos volta à infância do andarilho, quando ele ainda não sabia se
    havia lugar para si no mundo. Os mushi seguem indiferentes às dores que provocam.
  soundtrack:
    - { type: opening, title: Shiver, artist: Lucy Rose }

- id: 24833
  title: Ansatsu Kyoushitsu
  titlePt: Assassination Classroom
  format: tv
  episodes: 22
  duration: 23
  season: winter
  year: 2015
  studios: [Lerche]
  source: manga
  genres: [action, comedy, school, shounen]
  sequel: 30654
  score: 8.1
  synopsis: >-
    Uma criatura amarela cheia de tentáculos destruiu boa parte da Lua e promete fazer o mesmo com a Terra em um
    ano. Até lá, exige dar aula para a turma 3-E, a dos piores alunos do colégio. O governo oferece uma fortuna a
    quem matar Koro-sensei, mas Nagisa e os colegas nunca tiveram um professor tão bom.
  cast:
    - { character: Koro-sensei, voice: Jun Fukuyama }
    - { character: Nagisa Shiota, voice: Mai Fuchigami }
    - { character: Karma Akabane, voice: Nobuhiko Okamoto }
    - { character: Tadaomi Karasuma, voice: Tomokazu Sugita }
  soundtrack:
    - { type: opening, title: Seishun Satsubatsuron, artist: "3-nen E-gumi Utatan" }
    - { type: ending, title: "Hello, shooting-star", artist: moumoon }
