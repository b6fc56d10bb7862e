- id: 6045
  title: Kimi ni Todoke
  titlePt: Que Chegue a Você
  format: tv
  episodes: 25
  duration: 22
  season: fall
  year: 2009
  studios: [Production I.G]
  source: manga
  genres: [drama, romance, school, shoujo]
  sequel: 9656
  score: 8.0
  synopsis: >-
    O cabelo comprido e o jeito calado renderam a Sawako Kuronuma o apelido de Sadako e a fama de ver fantasmas.
    Tudo o que ela quer é ter amigos. Quando Shouta Kazehaya, o garoto mais querido da turma, passa a tratá-la com
    naturalidade, Sawako cria coragem para desfazer os mal-entendidos, um por um.
  cast:
    - { character: Sawako Kuronuma, voice: Mamiko Noto }
    - { character: Shouta Kazehaya, voice: Daisuke Namikawa }
    - { character: Ayane Yano, voice: Miyuki Sawashiro }
    - { character: Chizuru Yoshida, voice: Yuko Sanpei }
  soundtrack:
    - { type: opening, title: Kimi ni Todoke, artist: Tomofumi Tanizawa }
    - { type: ending, title: Kataomoi, artist: Chara }

- id: 6213
  title: Toaru Kagaku no Railgun
  aliases: [A Certain Scientific Railgun]
  format: tv
  episodes: 24
  duration: 24
  season: fall
  year: 2009
  studios: [J.C.Staff]
  source: manga
  genres: [action, fantasy, sci-fi]
  sequel: 16049
  score: 7.7
  synopsis: >-
    Mikoto Misaka controla a eletricidade, dispara moedas como projéteis e é uma das sete paranormais de nível cinco
    da Cidade Acadêmica. Com a grudenta Kuroko e as novas amigas Uiharu e Saten, divide o tempo entre passeios e
    ocorrências, até surgir o boato de algo capaz de aumentar o nível de qualquer um.
  cast:
    - { character: Mikoto Misaka, voice: Rina Sato }
    - { character: Kuroko Shirai, voice: Satomi Arai }
    - { character: Kazari Uiharu, voice: Aki Toyosaki }
    - { character: Ruiko Saten, voice: Kanae Ito }
  soundtrack:
    - { type: opening, title: only my railgun, artist: fripSide }
    - { type: ending, title: "Dear My Friend -Mada Minu Mirai e-", artist: ELISA }

- id: 6347
  title: Baka to Test to Shoukanjuu
  aliases: [Baka and Test]
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2010
  studios: [Silver Link.]
  source: light-novel
  genres: [comedy, romance, school]
  sequel: 8516
  score: 7.5
  synopsis: >-
    Na Academia Fumizuki, a nota define a mobília: a turma A tem poltronas, e a F, mesinhas quebradas. Dá para tomar
    a sala alheia em guerras de avatares cuja força vem das provas. Akihisa Yoshii, o idiota oficial da escola, e o
    amigo Yuuji decidem lutar, contando com Mizuki, gênia que adoeceu no dia do exame.
  cast:
    - { character: Akihisa Yoshii, voice: Hiro Shimono }
    - { character: Mizuki Himeji, voice: Hitomi Harada }
    - { character: Yuuji Sakamoto, voice: Tatsuhisa Suzuki }
  soundtrack:
    - { type: opening, title: Perfect-area complete!, artist: Natsuko Aso }
    - { type: ending, title: Baka Go Home, artist: milktub }

- id: 6547
  title: Angel Beats!
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2010
  studios: [P.A. Works]
  source: original
  genres: [drama, fantasy, comedy, school]
  score: 8.1
  synopsis: >-
    Otonashi acorda sem memória no pátio de um colégio e ouve de Yuri, uma garota com um rifle, que os dois estão
    mortos. Ela lidera um grupo de estudantes revoltados com a vida que tiveram e em guerra contra Anjo, a
    presidente do grêmio. Naquele lugar ninguém morre de novo, mas quem se conforma desaparece.
  cast:
    - { character: Yuzuru Otonashi, voice: Hiroshi Kamiya }
    - { character: Yuri Nakamura, voice: Harumi Sakurai }
    - { character: Anjo, voice: Kana Hanazawa }
    - { character: Hideki Hinata, voice: Ryohei Kimura }
  soundtrack:
    - { type: opening, title: "My Soul, Your Beats!", artist: Lia }
    - { type: ending, title: Brave Song, artist: Aoi Tada }

- id: 6594
  title: Katanagatari
  format: tv
  episodes: 12
  duration: 50
  season: winter
  year: 2010
  studios: [White Fox]
  source: light-novel
  genres: [action, adventure, romance, historical, martial-arts]
  score: 8.3
  synopsis: >-
    Shichika Yasuri cresceu numa ilha deserta como herdeiro de uma escola de esgrima que dispensa a espada. A
    estrategista Togame vai buscá-lo para recolher, em nome do xogunato, doze lâminas lendárias. Como não confia em
    dinheiro nem em honra, ela manda que ele se apaixone por ela. Cada episódio traz uma espada.
  cast:
    - { character: Shichika Yasuri, voice: Yoshimasa Hosoya }
    - { character: Togame, voice: Yukari Tamura }
    - { character: Nanami Yasuri, voice: Mai Nakahara }
  soundtrack:
    - { type: opening, title: Meiya Kadenrou, artist: Minami Kuribayashi }

- id: 6702
  title: Fairy Tail
  aliases: [FT]
  format: tv
  episodes: 175
  duration: 24
  season: fall
  year: 2009
  studios: [A-1 Pictures, Satelight]
  source: manga
  genres: [action, adventure, fantasy, comedy, shounen]
  sequel: 22043
  score: 7.6
  synopsis: >-
    Lucy Heartfilia sonha em entrar para a guilda de magos mais famosa e mais destrutiva de Fiore. A chance surge
    quando ela conhece Natsu, que cospe fogo e procura o dragão que o criou, e o gato voador Happy. Com Gray e Erza,
    o grupo aceita missões cuja recompensa raramente cobre o estrago.
  cast:
    - { character: Natsu Dragneel, voice: Tetsuya Kakihara }
    - { character: Lucy Heartfilia, voice: Aya Hirano }
    - { character: Erza Scarlet, voice: Sayaka Ohara }
    - { character: Gray Fullbuster, voice: Yuichi Nakamura }
    - { character: Happy, voice: Rie Kugimiya }
  soundtrack:
    - { type: opening, title: Snow fairy, artist: FUNKIST }
    - { type: ending, title: "Kanpeki gu~ no ne", artist: Watarirouka Hashiritai }

- id: 6707
  title: Kuroshitsuji II
  titlePt: Black Butler II
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2010
  studios: [A-1 Pictures]
  source: manga
  genres: [action, mystery, supernatural, historical, shounen]
  prequel: 4898
  score: 7.1
  synopsis: >-
    Alois Trancy herdou um título de conde em circunstâncias suspeitas e trata os criados com crueldade de criança
    mimada. Ao seu lado está Claude Faustus, outro mordomo perfeito demais para ser humano. Numa noite de
    tempestade, um viajante com uma mala pede abrigo. A trama foi criada para o anime.
  cast:
    - { character: Alois Trancy, voice: Nana Mizuki }
    - { character: Claude Faustus, voice: Takahiro Sakurai }
    - { character: Sebastian Michaelis, voice: Daisuke Ono }
  soundtrack:
    - { type: opening, title: Shiver, artist: the GazettE }
    - { type: ending, title: Bird, artist: Yuya Matsushita }

- id: 6746
  title: Durarara!!
  aliases: [DRRR]
  format: tv
  episodes: 24
  duration: 24
  season: winter
  year: 2010
  studios: [Brain's Base]
  source: light-novel
  genres: [action, mystery, supernatural]
  sequel: 23199
  score: 8.1
  synopsis: >-
    Mikado Ryuugamine troca o interior por Ikebukuro a convite do amigo Masaomi e, logo na chegada, vê passar a
    motoqueira sem cabeça. O bairro tem ainda um barman que arremessa máquinas de bebida, um informante manipulador
    e uma gangue sem rosto, os Dollars. As histórias de todos começam a se cruzar.
  cast:
    - { character: Mikado Ryuugamine, voice: Toshiyuki Toyonaga }
    - { character: Celty Sturluson, voice: Miyuki Sawashiro }
    - { character: Izaya Orihara, voice: Hiroshi Kamiya, villain: true }
    - { character: Shizuo Heiwajima, voice: Daisuke Ono }
  soundtrack:
    - { type: opening, title: Uragiri no Yuuyake, artist: Theatre Brook }
    - { type: ending, title: Trust Me, artist: Yuya Matsushita }

- id: 6880
  title: Deadman Wonderland
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2011
  studios: [Manglobe]
  source: manga
  genres: [action, horror, supernatural, suspense, shounen]
  score: 7.1
  synopsis: >-
    Um homem de vermelho massacra a turma de Ganta Igarashi, e o garoto, único sobrevivente, é condenado pelo crime.
    Ele vai parar numa prisão que funciona como parque de diversões, onde os detentos disputam provas mortais para a
    plateia. Lá dentro, sua única aliada é Shiro, uma menina que diz conhecê-lo.
  cast:
    - { character: Ganta Igarashi, voice: Romi Park }
    - { character: Shiro, voice: Kana Hanazawa }
    - { character: Tsunenaga Tamaki, voice: Junichi Suwabe, villain: true }
  soundtrack:
    - { type: opening, title: One Reason, artist: DWB feat. fade }
    - { type: ending, title: Shiny Shiny, artist: Nirgilis }
