- id: 37450
  title: Seishun Buta Yarou wa Bunny Girl Senpai no Yume wo Minai
  titlePt: Rascal Does Not Dream of Bunny Girl Senpai
  aliases: [Bunny Girl Senpai, AoButa]
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2018
  studios: [CloverWorks]
  source: light-novel
  genres: [drama, romance, supernatural, school]
  sequel: 38329
  score: 8.2
  synopsis: >-
    Sakuta Azusagawa vê a atriz Mai Sakurajima passear de coelhinha pela biblioteca, e mais ninguém repara nela. Mai
    está ficando invisível, vítima da Síndrome da Puberdade, fenômeno que dá forma às angústias da adolescência.
    Como a irmã já passou por algo assim, ele decide ajudar, e outros casos aparecem.
  cast:
    - { character: Sakuta Azusagawa, voice: Kaito Ishikawa }
    - { character: Mai Sakurajima, voice: Asami Seto }
    - { character: Rio Futaba, voice: Atsumi Tanezaki }
    - { character: Tomoe Koga, voice: Nao Toyama }
  soundtrack:
    - { type: opening, title: Kimi no Sei, artist: the peggies }
    - { type: ending, title: Fukashigi no Carte, artist: Asami Seto }

- id: 37491
  title: Gintama. Shirogane no Tamashii-hen - Kouhan-sen
  aliases: ["Gintama: Silver Soul Arc - Second Half War"]
  format: tv
  episodes: 14
  duration: 24
  season: summer
  year: 2018
  studios: [Bandai Namco Pictures]
  source: manga
  genres: [action, comedy, sci-fi, historical, shounen]
  prequel: 36838
  sequel: 39486
  score: 8.9
  synopsis: >-
    A batalha pela Terra se divide em duas frentes. No espaço, Katsura, Sakamoto e Takasugi tentam deter a arma
    apontada para o planeta; em Edo, a Yorozuya e seus aliados gastam as últimas forças contra os invasores. No fim
    do caminho está Utsuro, o inimigo imortal que Gintoki não pode mais evitar.
  cast:
    - { character: Gintoki Sakata, voice: Tomokazu Sugita }
    - { character: Shinpachi Shimura, voice: Daisuke Sakaguchi }
    - { character: Kagura, voice: Rie Kugimiya }
    - { character: Utsuro, voice: Koichi Yamadera, villain: true }
  soundtrack:
    - { type: opening, title: I Wanna Be..., artist: SPYAIR }
    - { type: ending, title: Hikari Shoumeiron, artist: CHiCO with HoneyWorks }

- id: 37510
  title: Mob Psycho 100 II
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2019
  studios: [Bones]
  source: manga
  genres: [action, comedy, supernatural]
  prequel: 32182
  sequel: 50172
  score: 8.8
  synopsis: >-
    Mob começa a ouvir os próprios sentimentos e a tomar decisões sozinho, o que abala sua relação com Reigen. Os
    serviços ficam mais ambíguos, com espíritos inofensivos e clientes cruéis, e o levam até o rancoroso médium
    Mogami. Ao mesmo tempo, a organização Garra se prepara para agir às claras.
  cast:
    - { character: Shigeo Kageyama, voice: Setsuo Ito }
    - { character: Arataka Reigen, voice: Takahiro Sakurai }
    - { character: Covinhas, voice: Akio Otsuka }
    - { character: Toichiro Suzuki, voice: Kazuhiko Inoue, villain: true }
  soundtrack:
    - { type: opening, title: "99.9", artist: MOB CHOIR feat. sajou no hana }
    - { type: ending, title: Memosepia, artist: sajou no hana }

- id: 37521
  title: Vinland Saga
  format: tv
  episodes: 24
  duration: 24
  season: summer
  year: 2019
  studios: [Wit Studio]
  source: manga
  genres: [action, adventure, drama, historical, seinen]
  sequel: 49387
  score: 8.8
  synopsis: >-
    Na Islândia do século XI, o pequeno Thorfinn ouve histórias de uma terra fértil além do mar, sem saber que o
    pai, Thors, foi um guerreiro lendário. A guerra vem buscá-los, e o menino acaba crescendo no bando do mercenário
    Askeladd, a quem odeia. Ele luta na invasão da Inglaterra só para merecer um duelo contra o chefe.
  cast:
    - { character: Thorfinn, voice: Yuto Uemura }
    - { character: Askeladd, voice: Naoya Uchida }
    - { character: Canute, voice: Kensho Ono }
    - { character: Thorkell, voice: Akio Otsuka }
    - { character: Thors, voice: Kenichiro Matsuda }
  soundtrack:
    - { type: opening, title: MUKANJYO, artist: Survive Said The Prophet }
    - { type: opening, title: Dark Crow, artist: MAN WITH A MISSION }
    - { type: ending, title: Torches, artist: Aimer }

- id: 37779
  title: Yakusoku no Neverland
  titlePt: The Promised Neverland
  aliases: [TPN]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2019
  studios: [CloverWorks]
  source: manga
  genres: [mystery, suspense, psychological, shounen]
  sequel: 39617
  score: 8.5
  synopsis: >-
    Emma, Norman e Ray são os mais velhos e mais espertos do orfanato Grace Field, onde não faltam comida,
    brincadeiras e o carinho da Mama Isabella. A única regra é não chegar perto do portão. Na noite em que uma das
    crianças é adotada, dois deles desobedecem, e o que veem os faz planejar a fuga de todos.
  cast:
    - { character: Emma, voice: Sumire Morohoshi }
    - { character: Norman, voice: Maaya Uchida }
    - { character: Ray, voice: Mariya Ise }
    - { character: Isabella, voice: Yuko Kaida }
  soundtrack:
    - { type: opening, title: Touch off, artist: UVERworld }
    - { type: ending, title: Zettai Zetsumei, artist: Cö shu Nie }

- id: 37987
  title: Violet Evergarden Movie
  titlePt: "Violet Evergarden: O Filme"
  aliases: ["Violet Evergarden: The Movie"]
  format: movie
  episodes: 1
  duration: 140
  season: summer
  year: 2020
  studios: [Kyoto Animation]
  source: light-novel
  genres: [drama, fantasy, romance]
  prequel: 33352
  score: 8.8
  synopsis: >-
    Anos após a guerra, o telefone começa a tomar o lugar das cartas, e Violet, já famosa, ainda pensa todos os dias
    no major Gilbert. Um menino internado a contrata para escrever à família. Nesse meio-tempo, Hodgins acha no
    depósito dos correios um envelope com uma caligrafia que lhe parece conhecida.
  cast:
    - { character: Violet Evergarden, voice: Yui Ishikawa }
    - { character: Gilbert Bougainvillea, voice: Daisuke Namikawa }
    - { character: Claudia Hodgins, voice: Takehito Koyasu }
    - { character: Dietfried Bougainvillea, voice: Hidenobu Kiuchi }
  soundtrack:
    - { type: ending, title: WILL, artist: "TRUE" }

- id: 37999
  title: "Kaguya-sama wa Kokurasetai: Tensai-tachi no Renai Zunousen"
  titlePt: "Kaguya-sama: Love is War"
  format: tv
  episodes: 12
  duration: 25
  season: winter
  year: 2019
  studios: [A-1 Pictures]
  source: manga
  genres: [comedy, romance, school, seinen]
  sequel: 40591
  score: 8.4
  synopsis: >-
    Miyuki Shirogane, melhor aluno da Academia Shuchiin, e a herdeira Kaguya Shinomiya comandam o grêmio e estão
    apaixonados um pelo outro. Orgulhosos demais, ambos acham que quem se declara perde. Cada ida ao cinema ou
    guarda-chuva esquecido vira uma batalha de estratégia, que a secretária Chika arruína sem perceber.
  cast:
    - { character: Kaguya Shinomiya, voice: Aoi Koga }
    - { character: Miyuki Shirogane, voice: Makoto Furukawa }
    - { character: Chika Fujiwara, voice: Konomi Kohara }
    - { character: Yu Ishigami, voice: Ryota Suzuki }
  soundtrack:
    - { type: opening, title: Love Dramatic, artist: Masayuki Suzuki feat. Rikka Ihara }
    - { type: ending, title: Sentimental Crisis, artist: halca }
