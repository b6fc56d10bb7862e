- id: 28171
  title: Shokugeki no Souma
  titlePt: Food Wars! Shokugeki no Soma
  format: tv
  episodes: 24
  duration: 25
  season: spring
  year: 2015
  studios: [J.C.Staff]
  source: manga
  genres: [gourmet, comedy, ecchi, school, shounen]
  sequel: 32282
  score: 8.1
  synopsis: >-
    Soma Yukihira queria apenas superar o pai no restaurante de bairro da família, mas é despachado para a Totsuki,
    escola de gastronomia em que pouquíssimos se formam. Logo no teste ele irrita Erina Nakiri, dona do paladar mais
    exigente do país. Lá dentro, qualquer desavença se resolve em duelos de cozinha.
  cast:
    - { character: Soma Yukihira, voice: Yoshitsugu Matsuoka }
    - { character: Erina Nakiri, voice: Risa Taneda }
    - { character: Megumi Tadokoro, voice: Minami Takahashi }
    - { character: Takumi Aldini, voice: Natsuki Hanae }
  soundtrack:
    - { type: opening, title: Kibou no Uta, artist: Ultra Tower }
    - { type: ending, title: Spice, artist: Tokyo Karankoron }

- id: 28223
  title: Death Parade
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2015
  studios: [Madhouse]
  source: original
  genres: [drama, suspense, supernatural, psychological]
  score: 8.1
  synopsis: >-
    Duas pessoas saem de um elevador no bar Quindecim sem lembrar como chegaram. O barman Decim as convida a apostar
    a vida em dardos, boliche ou fliperama, e o jogo traz à tona o pior de cada uma. Ele é um juiz de almas e nunca
    questionou o método, até ganhar uma assistente de cabelos pretos que discorda dos vereditos.
  cast:
    - { character: Decim, voice: Tomoaki Maeno }
    - { character: Mulher de cabelos pretos, voice: Asami Seto }
    - { character: Nona, voice: Rumi Okubo }
    - { character: Ginti, voice: Yoshimasa Hosoya }
  soundtrack:
    - { type: opening, title: Flyers, artist: BRADIO }
    - { type: ending, title: Last Theater, artist: NoisyCell }

- id: 28851
  title: Koe no Katachi
  titlePt: A Voz do Silêncio
  aliases: [A Silent Voice]
  format: movie
  episodes: 1
  duration: 130
  season: summer
  year: 2016
  studios: [Kyoto Animation]
  source: manga
  genres: [drama, school, shounen]
  score: 8.9
  synopsis: >-
    Quando criança, Shoya Ishida atormentou Shoko Nishimiya, uma colega surda, até ela mudar de escola, e depois
    virou ele mesmo o alvo da turma. No ensino médio, isolado e incapaz de olhar alguém no rosto, aprende a língua
    de sinais e vai procurá-la. Pedir perdão é só a primeira das coisas difíceis.
  cast:
    - { character: Shoya Ishida, voice: Miyu Irino }
    - { character: Shoko Nishimiya, voice: Saori Hayami }
    - { character: Yuzuru Nishimiya, voice: Aoi Yuki }
    - { character: Tomohiro Nagatsuka, voice: Kensho Ono }
  soundtrack:
    - { type: opening, title: My Generation, artist: The Who }
    - { type: ending, title: Koi wo Shita no wa, artist: aiko }

- id: 28977
  title: "Gintama°"
  titlePt: Gintama 3ª temporada
  aliases: [Gintama Season 4]
  format: tv
  episodes: 51
  duration: 24
  season: spring
  year: 2015
  studios: [Bandai Namco Pictures]
  source: manga
  genres: [action, comedy, sci-fi, historical, shounen]
  prequel: 15417
  sequel: 34096
  score: 9.1
  synopsis: >-
    A Yorozuya volta ao ar pedindo desculpas e logo quebra um relógio que controla o tempo do universo. Gintoki,
    Shinpachi e Kagura ainda passam por trocas de corpo e de sexo antes de a piada perder espaço. Uma conspiração
    contra o xogum Shigeshige põe ninjas, rebeldes e o Shinsengumi em rota de colisão.
  cast:
    - { character: Gintoki Sakata, voice: Tomokazu Sugita }
    - { character: Shinpachi Shimura, voice: Daisuke Sakaguchi }
    - { character: Kagura, voice: Rie Kugimiya }
    - { character: Shinsuke Takasugi, voice: Takehito Koyasu, villain: true }
  soundtrack:
    - { type: opening, title: "DAY×DAY", artist: BLUE ENCOUNT }
    - { type: ending, title: DESTINY, artist: Negoto }

- id: 28999
  title: Charlotte
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2015
  studios: [P.A. Works]
  source: original
  genres: [drama, supernatural, school]
  score: 7.8
  synopsis: >-
    Yuu Otosaka consegue tomar o corpo de outra pessoa por cinco segundos e usa o dom para colar nas provas.
    Desmascarado por Nao Tomori, é forçado a mudar de escola e a entrar para um grêmio que procura adolescentes com
    poderes igualmente defeituosos. A tarefa é achá-los antes que virem cobaias.
  cast:
    - { character: Yuu Otosaka, voice: Koki Uchiyama }
    - { character: Nao Tomori, voice: Ayane Sakura }
    - { character: Ayumi Otosaka, voice: Momo Asakura }
    - { character: Yusa Nishimori, voice: Maaya Uchida }
  soundtrack:
    - { type: opening, title: Bravely You, artist: Lia }
    - { type: ending, title: Yakeochinai Tsubasa, artist: Aoi Tada }
