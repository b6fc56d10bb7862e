- id: 6033
  title: Dragon Ball Kai
  aliases: [Dragon Ball Z Kai, DBZ Kai]
  format: tv
  episodes: 97
  duration: 23
  season: spring
  year: 2009
  studios: [Toei Animation]
  source: manga
  genres: [action, adventure, fantasy, martial-arts, shounen]
  prequel: 223
  score: 7.8
  synopsis: >-
    A chegada de Raditz revela a Goku que ele é um Saiyajin e o força a se unir a Piccolo para salvar o filho,
    Gohan. É o começo de batalhas que levam os guerreiros da Terra até Namekusei e de volta. Esta edição remasteriza
    Dragon Ball Z até a saga de Cell e corta boa parte do que não estava no mangá.

- id: 6045
  title: Kimi ni Todoke
  titlePt: "Kimi ni Todoke: Que Chegue a Você"
  aliases: [From Me to You]
  format: tv
  episodes: 25
  duration: 23
  season: fall
  year: 2009
  studios: [Production I.G]
  source: manga
  genres: [drama, romance, school, shoujo]
  sequel: 9656
  score: 8.0
  synopsis: >-
    Os colegas fogem de Sawako Kuronuma porque ela lembra a Sadako dos filmes de terror, mas tudo o que a garota
    quer é fazer amigos. Kazehaya, o mais popular da sala, é o primeiro a tratá-la com naturalidade. Com esse
    empurrão, ela se aproxima de Ayane e Chizuru e demora a entender que sua admiração virou amor.
  cast:
    - { character: Sawako Kuronuma, voice: Mamiko Noto }
    - { character: Shouta Kazehaya, voice: Daisuke Namikawa }
    - { character: Ayane Yano, voice: Miyuki Sawashiro }
    - { character: Chizuru Yoshida, voice: Yuko Sanpei }
    - { character: Ume Kurumizawa, voice: Aya Hirano }
  soundtrack:
    - { type: opening, title: Kimi ni Todoke, artist: Tomofumi Tanizawa }
    - { type: ending, title: Kataomoi, artist: Chara }

- id: 6114
  title: "Rainbow: Nisha Rokubou no Shichinin"
  aliases: [Rainbow]
  format: tv
  episodes: 26
  duration: 23
  season: spring
  year: 2010
  studios: [Madhouse]
  source: manga
  genres: [drama, suspense, historical, seinen]
  score: 8.5
  synopsis: >-
    No Japão de 1955, seis adolescentes são trancados na mesma cela de um reformatório, onde já cumpre pena o
    boxeador Sakuragi. Ele vira o irmão mais velho de Mario e dos outros diante dos abusos de um guarda e de um
    médico. Os sete prometem aguentar firme e se reencontrar do lado de fora.

- id: 6211
  title: Tokyo Magnitude 8.0
  format: tv
  episodes: 11
  duration: 23
  season: summer
  year: 2009
  studios: [Bones, Kinema Citrus]
  source: original
  genres: [drama]
  score: 8.0
  synopsis: >-
    De má vontade, Mirai leva o irmão caçula Yuuki a uma exposição de robôs em Odaiba, e um terremoto devasta
    Tóquio. Sem notícias dos pais, os dois são amparados por Mari, entregadora aflita para rever a filha. O trio
    atravessa a pé a cidade em ruínas, entre tremores, incêndios e abrigos lotados.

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
    Capaz de disparar uma moeda como um canhão elétrico, Mikoto Misaka é uma das sete pessoas de nível 5 da Cidade
    Acadêmica. Ela vive se metendo nas patrulhas de Kuroko, sua colega de quarto, junto com Uiharu e Saten. As
    quatro investigam o Level Upper, que promete poder aos alunos fracos e os deixa em coma.
  cast:
    - { character: Mikoto Misaka, voice: Rina Sato }
    - { character: Kuroko Shirai, voice: Satomi Arai }
    - { character: Kazari Uiharu, voice: Aki Toyosaki }
    - { character: Ruiko Saten, voice: Kanae Ito }
  soundtrack:
    - { type: opening, title: Only My Railgun, artist: fripSide }
    - { type: opening, title: "Level 5 -Judgelight-", artist: fripSide }
    - { type: ending, title: "Dear My Friend: Mada Minu Mirai e", artist: Elisa }

- id: 6347
  title: Baka to Test to Shoukanjuu
  aliases: [Baka and Test, BakaTest]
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
    Na Academia Fumizuki, a nota define o conforto: a turma A tem poltronas, e a F, de Akihisa Yoshii, estuda em
    mesinhas quebradas. Inconformado por ver a brilhante Himeji ali só porque passou mal na prova, ele convence
    Yuuji a declarar guerra às outras salas. As armas são avatares tão fortes quanto o boletim do dono.
  cast:
    - { character: Akihisa Yoshii, voice: Hiro Shimono }
    - { character: Mizuki Himeji, voice: Hitomi Harada }
    - { character: Minami Shimada, voice: Kaori Mizuhashi }
    - { character: Yuuji Sakamoto, voice: Tatsuhisa Suzuki }
    - { character: Hideyoshi Kinoshita, voice: Emiri Kato }
  soundtrack:
    - { type: opening, title: Perfect-area Complete!, artist: Natsuko Aso }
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
    Togame, estrategista do xogunato, precisa reunir doze espadas lendárias e já foi traída por quem lutava por
    dinheiro e por honra. Por isso procura Shichika Yasuri, criado numa ilha e herdeiro de uma esgrima sem lâmina, e
    manda que ele se apaixone por ela. A cada mês, a dupla enfrenta o dono de uma das armas.
  cast:
    - { character: Shichika Yasuri, voice: Yoshimasa Hosoya }
    - { character: Togame, voice: Yukari Tamura }
    - { character: Nanami Yasuri, voice: Mai Nakahara }
    - { character: Princesa Hitei, voice: Haruka Tomatsu }
    - { character: Emonzaemon Souda, voice: Rikiya Koyama }
  soundtrack:
    - { type: opening, title: Meiya Kadenrou, artist: Minami Kuribayashi }
    - { type: opening, title: Katana to Saya, artist: Ali Project }

- id: 6675
  title: Redline
  format: movie
  episodes: 1
  duration: 102
  season: fall
  year: 2010
  studios: [Madhouse]
  source: original
  genres: [action, sci-fi, sports]
  score: 8.3
  synopsis: >-
    JP, piloto de topete enorme e passado de corridas arranjadas, ganha por acaso uma vaga na Redline, a prova
    clandestina mais perigosa da galáxia. Desta vez a pista fica em Roboworld, cujo governo promete abater os
    competidores. Ele quer vencer sem armas e, de quebra, impressionar a rival Sonoshee.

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
  titlePt: Black Butler 2ª temporada
  aliases: [Black Butler II]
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
    Alois Trancy, um jovem conde cruel e instável, também tem um demônio por mordomo: o gélido Claude Faustus. Numa
    noite de tempestade, um viajante com uma mala bate à porta da mansão e dá início à rixa com a casa Phantomhive.
    Na trama criada para o anime, Claude e Sebastian cobiçam a mesma alma.
  cast:
    - { character: Sebastian Michaelis, voice: Daisuke Ono }
    - { character: Ciel Phantomhive, voice: Maaya Sakamoto }
    - { character: Alois Trancy, voice: Nana Mizuki, villain: true }
    - { character: Claude Faustus, voice: Takahiro Sakurai, villain: true }
  soundtrack:
    - { type: opening, title: Shiver, artist: the GazettE }
    - { type: ending, title: Bird, artist: Yuya Matsushita }

- id: 6746
  title: Durarara!!
  aliases: [DRRR!!]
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
    Mikado Ryuugamine troca o interior por Ikebukuro e ouve do amigo Masaomi a lista de quem evitar: o fortão
    Shizuo, o informante Izaya e a gangue anônima dos Dollars. Logo na primeira noite, vê passar uma motoqueira que
    dizem não ter cabeça. Contados por vários moradores, os casos do bairro vão se encaixando.
  cast:
    - { character: Mikado Ryuugamine, voice: Toshiyuki Toyonaga }
    - { character: Masaomi Kida, voice: Mamoru Miyano }
    - { character: Anri Sonohara, voice: Kana Hanazawa }
    - { character: Celty Sturluson, voice: Miyuki Sawashiro }
    - { character: Shizuo Heiwajima, voice: Daisuke Ono }
    - { character: Izaya Orihara, voice: Hiroshi Kamiya, villain: true }
  soundtrack:
    - { type: opening, title: Uragiri no Yuuyake, artist: Theatre Brook }
    - { type: ending, title: Trust Me, artist: Yuya Matsushita }

- id: 6811
  title: "InuYasha: Kanketsu-hen"
  aliases: ["InuYasha: The Final Act"]
  format: tv
  episodes: 26
  duration: 24
  season: fall
  year: 2009
  studios: [Sunrise]
  source: manga
  genres: [action, adventure, fantasy, romance, shounen]
  prequel: 249
  score: 8.2
  synopsis: >-
    Faltam poucos fragmentos para Naraku completar a Joia de Quatro Almas, e até suas crias conspiram contra ele.
    InuYasha busca novos poderes para a Tessaiga, enquanto Sesshoumaru desvenda a herança do pai. Com a batalha
    final à vista, Kagome precisa pensar em qual lado do poço quer viver.

- id: 6880
  title: Deadman Wonderland
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2011
  studios: [Manglobe]
  source: manga
  genres: [action, horror, sci-fi, supernatural, shounen]
  score: 7.1
  synopsis: >-
    Único sobrevivente da chacina de sua turma, Ganta Igarashi é condenado no lugar do assassino, um homem de
    vermelho. Ele vai para um presídio que funciona como parque de diversões, com os detentos em provas mortais. Lá
    conhece a esquisita Shiro e descobre que pode usar o próprio sangue como arma.
  cast:
    - { character: Ganta Igarashi, voice: Romi Park }
    - { character: Shiro, voice: Kana Hanazawa }
    - { character: Kiyomasa Senji, voice: Masayuki Kato }
    - { character: Tsunenaga Tamaki, voice: Junichi Suwabe, villain: true }
  soundtrack:
    - { type: opening, title: One Reason, artist: Fade }
    - { type: ending, title: Shiny Shiny, artist: Nirgilis }

- id: 6956
  title: Working!!
  aliases: [Wagnaria!!]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2010
  studios: [A-1 Pictures]
  source: manga
  genres: [comedy, slice-of-life, romance, seinen]
  sequel: 10521
  score: 7.6
  synopsis: >-
    Louco por tudo que é pequeno e fofo, Souta Takanashi aceita o convite da baixinha Popura para trabalhar no
    restaurante Wagnaria. A gerente só come, a chefe do salão anda de katana e a garçonete Inami soca qualquer homem
    por puro medo. Sobra para ele a tarefa de ajudá-la a vencer a fobia.
