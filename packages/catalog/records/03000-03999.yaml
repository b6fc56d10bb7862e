- id: 3588
  title: Soul Eater
  format: tv
  episodes: 51
  duration: 24
  season: spring
  year: 2008
  studios: [Bones]
  source: manga
  genres: [action, comedy, fantasy, shounen]
  score: 7.9
  synopsis: >-
    Na escola fundada pelo próprio Shinigami, os alunos formam duplas em que um empunha e o outro vira arma. Maka
    Albarn quer transformar o parceiro Soul numa Foice da Morte, o que exige 99 almas corrompidas e a de uma bruxa.
    Com o exibido Black Star e o obsessivo Death the Kid, ela enfrenta a loucura que ameaça se espalhar.
  cast:
    - { character: Maka Albarn, voice: Chiaki Omigawa }
    - { character: Soul Evans, voice: Koki Uchiyama }
    - { character: Black Star, voice: Yumiko Kobayashi }
    - { character: Death the Kid, voice: Mamoru Miyano }
    - { character: Medusa, voice: Houko Kuwashima, villain: true }
  soundtrack:
    - { type: opening, title: resonance, artist: T.M.Revolution }
    - { type: opening, title: PAPERMOON, artist: Tommy heavenly6 }
    - { type: ending, title: I Wanna Be, artist: Stance Punks }
