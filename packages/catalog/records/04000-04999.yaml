- id: 4181
  title: "Clannad: After Story"
  format: tv
  episodes: 24
  duration: 24
  season: fall
  year: 2008
  studios: [Kyoto Animation]
  source: visual-novel
  genres: [drama, romance, slice-of-life, supernatural]
  prequel: 2167
  score: 8.9
  synopsis: >-
    Tomoya Okazaki e Nagisa Furukawa começam o último semestre do colégio como namorados, cercados pelos amigos de
    sempre. Depois da formatura vêm o primeiro emprego, as contas e a ideia de formar uma família. Sem nunca ter se
    entendido com o pai, Tomoya precisa aprender na prática o que significa cuidar de alguém.
  cast:
    - { character: Tomoya Okazaki, voice: Yuichi Nakamura }
    - { character: Nagisa Furukawa, voice: Mai Nakahara }
    - { character: Akio Furukawa, voice: Ryotaro Okiayu }
    - { character: Sanae Furukawa, voice: Kikuko Inoue }
  soundtrack:
    - { type: opening, title: Toki wo Kizamu Uta, artist: Lia }
    - { type: ending, title: TORCH, artist: Lia }

- id: 4224
  title: Toradora!
  format: tv
  episodes: 25
  duration: 23
  season: fall
  year: 2008
  studios: [J.C.Staff]
  source: light-novel
  genres: [comedy, drama, romance, school]
  score: 8.0
  synopsis: >-
    Ryuji Takasu tem cara de delinquente e alma de dono de casa. Taiga Aisaka é minúscula e apavora a escola
    inteira. Quando descobrem que são vizinhos e que cada um gosta do melhor amigo do outro, os dois fecham um
    acordo de ajuda mútua. Os planos dão errado, e os colegas começam a achar que o casal são eles.
  cast:
    - { character: Ryuji Takasu, voice: Junji Majima }
    - { character: Taiga Aisaka, voice: Rie Kugimiya }
    - { character: Minori Kushieda, voice: Yui Horie }
    - { character: Ami Kawashima, voice: Eri Kitamura }
    - { character: Yusaku Kitamura, voice: Hirofumi Nojima }
  soundtrack:
    - { type: opening, title: Pre-Parade, artist: "Rie Kugimiya, Yui Horie e Eri Kitamura" }
    - { type: opening, title: silky heart, artist: Yui Horie }
    - { type: ending, title: Vanilla Salt, artist: Yui Horie }
