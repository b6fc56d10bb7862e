- id: 4081
  title: Natsume Yuujinchou
  aliases: [Natsume's Book of Friends]
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2008
  studios: [Brain's Base]
  source: manga
  genres: [slice-of-life, supernatural, shoujo]
  sequel: 5300
  score: 8.3
  synopsis: >-
    Takashi Natsume vê youkais e, por isso, passou a infância de parente em parente. Da avó Reiko herdou um caderno
    com os nomes dos espíritos que ela derrotou e pode comandar. Ele decide devolvê-los um a um, escoltado por
    Nyanko-sensei, uma fera em forma de gato gorducho que espera ficar com o que sobrar.
  cast:
    - { character: Takashi Natsume, voice: Hiroshi Kamiya }
    - { character: Nyanko-sensei, voice: Kazuhiko Inoue }
    - { character: Reiko Natsume, voice: Sanae Kobayashi }
  soundtrack:
    - { type: opening, title: Issei no Sei, artist: Shuhei Kita }
    - { type: ending, title: Natsu Yuuzora, artist: Kousuke Atari }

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

- id: 4382
  title: Suzumiya Haruhi no Yuuutsu (2009)
  titlePt: A Melancolia de Haruhi Suzumiya 2
  format: tv
  episodes: 14
  duration: 23
  season: spring
  year: 2009
  studios: [Kyoto Animation]
  source: light-novel
  genres: [comedy, mystery, sci-fi, school]
  prequel: 849
  sequel: 7311
  score: 7.2
  synopsis: >-
    Os novos episódios preenchem as lacunas do primeiro ano da Brigada SOS. Na noite de Tanabata, Mikuru pede a Kyon
    que a acompanhe ao passado; nas férias, Haruhi quer cumprir uma lista interminável de programas de verão; no
    outono, resolve dirigir um filme. Sobra sempre para Kyon conter os estragos.
  cast:
    - { character: Haruhi Suzumiya, voice: Aya Hirano }
    - { character: Kyon, voice: Tomokazu Sugita }
    - { character: Yuki Nagato, voice: Minori Chihara }
    - { character: Mikuru Asahina, voice: Yuko Goto }
  soundtrack:
    - { type: opening, title: Super Driver, artist: Aya Hirano }
    - { type: ending, title: Tomare!, artist: "Aya Hirano, Minori Chihara, Yuko Goto" }

- id: 4654
  title: Toaru Majutsu no Index
  aliases: [A Certain Magical Index]
  format: tv
  episodes: 24
  duration: 23
  season: fall
  year: 2008
  studios: [J.C.Staff]
  source: light-novel
  genres: [action, fantasy, sci-fi]
  sequel: 8937
  score: 7.4
  synopsis: >-
    Na Cidade Acadêmica, onde estudantes treinam poderes psíquicos, Touma Kamijou é nível zero e azarado, embora sua
    mão direita anule qualquer força sobrenatural. Certa manhã há uma freira pendurada em sua varanda: Index, que
    decorou 103 mil grimórios e foge de magos. Ciência e magia passam a cair sobre ele.
  cast:
    - { character: Touma Kamijou, voice: Atsushi Abe }
    - { character: Index, voice: Yuka Iguchi }
    - { character: Mikoto Misaka, voice: Rina Sato }
  soundtrack:
    - { type: opening, title: PSI-missing, artist: Mami Kawada }
    - { type: ending, title: "Rimless ~Fuchinashi no Sekai~", artist: IKU }

- id: 4898
  title: Kuroshitsuji
  titlePt: Black Butler
  format: tv
  episodes: 24
  duration: 24
  season: fall
  year: 2008
  studios: [A-1 Pictures]
  source: manga
  genres: [action, mystery, supernatural, historical, shounen]
  sequel: 6707
  score: 7.7
  synopsis: >-
    Na Inglaterra vitoriana, o conde Ciel Phantomhive tem doze anos e resolve para a rainha os crimes que a polícia
    não alcança. Seu mordomo, Sebastian, serve o chá e elimina inimigos com a mesma perfeição. Não é lealdade: ele é
    um demônio, e ficará com a alma do menino quando a vingança deste terminar.
  cast:
    - { character: Sebastian Michaelis, voice: Daisuke Ono }
    - { character: Ciel Phantomhive, voice: Maaya Sakamoto }
    - { character: Grell Sutcliff, voice: Jun Fukuyama }
  soundtrack:
    - { type: opening, title: Monochrome no Kiss, artist: SID }
    - { type: ending, title: I'm Alive!, artist: Becca }
    - { type: ending, title: Lacrimosa, artist: Kalafina }
