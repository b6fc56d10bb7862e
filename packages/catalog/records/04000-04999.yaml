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
    Por enxergar youkais, o órfão Takashi Natsume cresceu tachado de mentiroso, de parente em parente. No interior,
    descobre que o caderno herdado da avó Reiko guarda os nomes dos espíritos que ela derrotou. Ele decide
    devolvê-los um a um, protegido por Nyanko-sensei, uma fera presa à forma de um gato gorducho.
  cast:
    - { character: Takashi Natsume, voice: Hiroshi Kamiya }
    - { character: Nyanko-sensei, voice: Kazuhiko Inoue }
    - { character: Reiko Natsume, voice: Sanae Kobayashi }
    - { character: Shuuichi Natori, voice: Akira Ishida }
  soundtrack:
    - { type: opening, title: Issei no Sei, artist: Shuhei Kita }
    - { type: ending, title: Natsu Yuuzora, artist: Kosuke Atari }

- id: 4155
  title: "One Piece Film: Strong World"
  aliases: [Strong World]
  format: movie
  episodes: 1
  duration: 115
  season: fall
  year: 2009
  studios: [Toei Animation]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  score: 8.0
  synopsis: >-
    Shiki, o Leão Dourado, antigo rival de Gold Roger, reaparece depois de vinte anos e sequestra Nami para ser sua
    navegadora. Os outros Chapéus de Palha são jogados em ilhas flutuantes cheias de feras gigantes. Luffy precisa
    reunir o bando e resgatá-la antes que o pirata ataque o East Blue.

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
  aliases: [The Melancholy of Haruhi Suzumiya Season 2]
  format: tv
  episodes: 14
  duration: 24
  season: spring
  year: 2009
  studios: [Kyoto Animation]
  source: light-novel
  genres: [comedy, mystery, sci-fi, school]
  prequel: 849
  sequel: 7311
  score: 7.2
  synopsis: >-
    Na noite de Tanabata, Mikuru leva Kyon três anos para o passado, onde ele cruza com uma Haruhi ainda menina. A
    Brigada SOS também encara férias de verão lotadas de programas, com uma incômoda sensação de déjà-vu, e roda um
    filme para o festival da escola sob as ordens de uma diretora sem limites.
  cast:
    - { character: Haruhi Suzumiya, voice: Aya Hirano }
    - { character: Kyon, voice: Tomokazu Sugita }
    - { character: Yuki Nagato, voice: Minori Chihara }
    - { character: Mikuru Asahina, voice: Yuko Goto }
    - { character: Itsuki Koizumi, voice: Daisuke Ono }
  soundtrack:
    - { type: opening, title: Super Driver, artist: Aya Hirano }
    - { type: ending, title: Tomare!, artist: "Aya Hirano, Minori Chihara, Yuko Goto" }

- id: 4565
  title: "Tengen Toppa Gurren Lagann Movie 2: Lagann-hen"
  aliases: ["Gurren Lagann the Movie: The Lights in the Sky Are Stars"]
  format: movie
  episodes: 1
  duration: 126
  season: spring
  year: 2009
  studios: [Gainax]
  source: original
  genres: [action, sci-fi, mecha]
  prequel: 4107
  score: 8.6
  synopsis: >-
    Sete anos depois de conquistar a superfície, Simon ajuda a governar uma cidade próspera e pensa em se casar com
    Nia. A paz acaba quando um inimigo vindo do espaço põe a Lua em rota de colisão com a Terra. O filme condensa a
    segunda metade da série e amplia a última batalha da Brigada Dai-Gurren.
  cast:
    - { character: Simon, voice: Tetsuya Kakihara }
    - { character: Nia, voice: Yukari Fukui }
    - { character: Yoko, voice: Marina Inoue }
    - { character: Viral, voice: Nobuyuki Hiyama }
    - { character: Anti-Spiral, voice: Takaya Kamikawa, villain: true }
  soundtrack:
    - { type: ending, title: "Namida no Tane, Egao no Hana", artist: Shoko Nakagawa }

- id: 4654
  title: Toaru Majutsu no Index
  aliases: [A Certain Magical Index]
  format: tv
  episodes: 24
  duration: 24
  season: fall
  year: 2008
  studios: [J.C.Staff]
  source: light-novel
  genres: [action, fantasy, sci-fi]
  sequel: 8937
  score: 7.4
  synopsis: >-
    Na Cidade Acadêmica, onde estudantes desenvolvem poderes psíquicos, o azarado Touma Kamijou é nível zero, embora
    sua mão direita anule qualquer força sobrenatural. Um dia, ele acha na varanda Index, uma freira que decorou 103
    mil grimórios. Protegê-la o coloca no meio do choque entre magia e ciência.
  cast:
    - { character: Touma Kamijou, voice: Atsushi Abe }
    - { character: Index, voice: Yuka Iguchi }
    - { character: Mikoto Misaka, voice: Rina Sato }
    - { character: Stiyl Magnus, voice: Kisho Taniyama }
    - { character: Accelerator, voice: Nobuhiko Okamoto, villain: true }
  soundtrack:
    - { type: opening, title: PSI-missing, artist: Mami Kawada }
    - { type: ending, title: "Rimless: Fuchinashi no Sekai", artist: Iku }

- id: 4722
  title: Skip Beat!
  format: tv
  episodes: 25
  duration: 24
  season: fall
  year: 2008
  studios: [Hal Film Maker]
  source: manga
  genres: [comedy, drama, romance, shoujo]
  score: 8.1
  synopsis: >-
    Kyoko largou os estudos para sustentar Sho, seu amigo de infância, até ouvi-lo dizer, já famoso, que a via como
    empregada. Ela jura vingança e decide superá-lo no mundo do espetáculo. Na agência do astro Ren Tsuruga, que
    reprova seus motivos, descobre que atuar pode ser algo só dela.

- id: 4853
  title: Tezuka Osamu no Don Dracula
  titlePt: Don Drácula
  format: tv
  episodes: 8
  duration: 24
  season: spring
  year: 1982
  studios: [Tezuka Productions]
  source: manga
  genres: [comedy, horror, supernatural]
  synopsis: >-
    O conde Drácula se muda da Transilvânia para Tóquio com castelo e tudo, levando a filha Sangria e o criado Igor.
    Suas saídas à procura de belos pescoços quase sempre acabam em vexame. Para piorar, ele precisa ser um pai
    presente e escapar do professor Van Helsing, um caçador tão atrapalhado quanto a presa.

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
  score: 7.6
  synopsis: >-
    Aos 12 anos, o conde Ciel Phantomhive resolve para a rainha Vitória os crimes que a polícia de Londres não
    explica. Seu mordomo, Sebastian, serve o chá e elimina bandidos com a mesma perfeição, porque é um demônio. O
    contrato é simples: quando o menino se vingar de quem destruiu sua família, pagará com a alma.
  cast:
    - { character: Sebastian Michaelis, voice: Daisuke Ono }
    - { character: Ciel Phantomhive, voice: Maaya Sakamoto }
    - { character: Grell Sutcliff, voice: Jun Fukuyama }
    - { character: Undertaker, voice: Junichi Suwabe }
  soundtrack:
    - { type: opening, title: Monochrome no Kiss, artist: SID }
    - { type: ending, title: I'm Alive!, artist: Becca }
    - { type: ending, title: Lacrimosa, artist: Kalafina }
