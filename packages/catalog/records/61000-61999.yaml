- id: 61316
  title: "Re:Zero kara Hajimeru Isekai Seikatsu 4th Season"
  titlePt: "Re:ZERO -Starting Life in Another World- 4ª temporada"
  aliases: ["Re:Zero 4"]
  format: tv
  duration: 24
  season: spring
  year: 2026
  studios: [White Fox]
  source: light-novel
  genres: [drama, fantasy, suspense, isekai, psychological]
  prequel: 54857
  synopsis: >-
    A batalha de Priestella deixou vítimas que nenhuma magia consegue curar. Em busca de uma saída, Subaru, Emilia e
    seus aliados decidem procurar o Sábio, que dizem saber de tudo, na Torre de Vigia das Plêiades. Para chegar lá é
    preciso cruzar um deserto infestado de feras que nem Reinhard conseguiu vencer.
  cast:
    - { character: Subaru Natsuki, voice: Yusuke Kobayashi }
    - { character: Emilia, voice: Rie Takahashi }
    - { character: Beatrice, voice: Satomi Arai }
    - { character: Julius Juukulius, voice: Takuya Eguchi }

- id: 61469
  title: "Steel Ball Run: JoJo no Kimyou na Bouken"
  titlePt: "Steel Ball Run: JoJo's Bizarre Adventure"
  aliases: [JoJo Parte 7, SBR]
  format: ona
  season: winter
  year: 2026
  studios: [David Production]
  source: manga
  genres: [action, adventure, supernatural, historical, seinen]
  synopsis: >-
    Em 1890, milhares de cavaleiros largam de San Diego para atravessar os Estados Unidos numa corrida que paga 50
    milhões de dólares. Johnny Joestar, ex-jóquei paraplégico, sente as pernas se mexerem ao tocar numa das esferas
    de aço de Gyro Zeppeli. Para aprender o segredo daquele giro, ele volta a montar e entra na prova.
  cast:
    - { character: Johnny Joestar, voice: Shogo Sakata }
    - { character: Gyro Zeppeli, voice: Yohei Azakami }
    - { character: Diego Brando, voice: Kaito Ishikawa }

- id: 61517
  title: Kingdom 6th Season
  titlePt: Kingdom 6ª temporada
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2025
  studios: [Pierrot, Studio Signpost]
  source: manga
  genres: [action, historical, military, seinen]
  prequel: 53223
  score: 8.7
  synopsis: >-
    Para unificar a China no prazo que se impôs, Ei Sei aprova um plano arriscado: ignorar as defesas montadas por
    Riboku e atacar Gyou, no coração de Zhao. Três exércitos marcham sob a liderança do indecifrável Ousen. Shin,
    Ouhon e Mouten vão junto, sabendo que a campanha pode fazer deles generais.
  cast:
    - { character: Shin, voice: Masakazu Morita }
    - { character: Ei Sei, voice: Jun Fukuyama }
    - { character: Ousen, voice: Kenyu Horiuchi }
    - { character: Riboku, voice: Toshiyuki Morikawa, villain: true }

- id: 61930
  title: "Uma Musume: Cinderella Gray Part 2"
  aliases: ["Umamusume: Cinderella Gray Part 2"]
  format: tv
  episodes: 10
  duration: 23
  season: fall
  year: 2025
  studios: [CygamesPictures]
  source: manga
  genres: [sports, drama, seinen]
  prequel: 59636
  score: 8.6
  synopsis: >-
    Vinda do hipódromo interiorano de Kasamatsu, Oguri Cap já é uma estrela, mas ainda não conseguiu superar Tamamo
    Cross. A Japan Cup traz corredoras do mundo inteiro e mostra o quanto falta às duas. Com o ano chegando ao fim,
    resta o Arima Kinen para decidir a rivalidade entre as garotas de cabelo cinza.
  cast:
    - { character: Oguri Cap, voice: Tomoyo Takayanagi }
    - { character: Tamamo Cross, voice: Naomi Ozora }
    - { character: Belno Light, voice: Momoko Seto }

- id: 61952
  title: Luo Xiaohei Zhanji 2
  aliases: [The Legend of Hei 2]
  format: movie
  episodes: 1
  duration: 120
  season: summer
  year: 2025
  studios: [HMCH]
  source: original
  genres: [action, adventure, fantasy]
  score: 8.6
  synopsis: >-
    O espírito-gato Xiaohei vive tranquilo com o mestre Wuxian até que um ataque a uma sede da Guilda ameaça a paz
    entre humanos e espíritos. As provas apontam para Wuxian, que fica sob vigilância. Para limpar o nome dele, o
    menino sai em investigação com Luye, uma discípula mais velha e bem menos paciente.
