- id: 57334
  title: Dandadan
  titlePt: DAN DA DAN
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2024
  studios: [Science SARU]
  source: manga
  genres: [action, comedy, supernatural, shounen]
  sequel: 60543
  score: 8.4
  synopsis: >-
    Momo Ayase acredita em fantasmas e ri de alienígenas; o colega que ela apelida de Okarun pensa o contrário. Para
    tirar a teima, cada um visita o lugar indicado pelo outro, e os dois têm razão. Ela volta com poderes psíquicos;
    ele, amaldiçoado pela Velha Turbo e precisando muito recuperar o que ela levou.
  cast:
    - { character: Momo Ayase, voice: Shion Wakayama }
    - { character: Okarun, voice: Natsuki Hanae }
    - { character: Seiko Ayase, voice: Nana Mizuki }
    - { character: Velha Turbo, voice: Mayumi Tanaka }
  soundtrack:
    - { type: opening, title: Otonoke, artist: Creepy Nuts }
    - { type: ending, title: TAIDADA, artist: ZUTOMAYO }

- id: 57555
  title: "Chainsaw Man Movie: Reze-hen"
  titlePt: "Chainsaw Man - O Filme: Arco da Reze"
  aliases: ["Chainsaw Man: Reze Arc"]
  format: movie
  episodes: 1
  duration: 100
  season: summer
  year: 2025
  studios: [MAPPA]
  source: manga
  genres: [action, fantasy, romance, shounen]
  prequel: 44511
  score: 9.1
  synopsis: >-
    Depois de um dia inteiro no cinema com Makima, Denji tem certeza de que seu coração já tem dona. Aí ele se
    abriga da chuva numa cabine telefônica e conhece Reze, atendente de um café que ri de suas piadas e quer lhe
    mostrar a escola que ele nunca frequentou. Só que muita gente anda atrás do coração da Motosserra.
  cast:
    - { character: Denji, voice: Kikunosuke Toya }
    - { character: Reze, voice: Reina Ueda }
    - { character: Makima, voice: Tomori Kusunoki }
    - { character: Aki Hayakawa, voice: Shogo Sakata }
  soundtrack:
    - { type: opening, title: IRIS OUT, artist: Kenshi Yonezu }
    - { type: ending, title: JANE DOE, artist: Kenshi Yonezu e Hikaru Utada }

- id: 57647
  title: "Uma Musume: Pretty Derby - Shin Jidai no Tobira"
  aliases: ["Umamusume: Pretty Derby - Beginning of a New Era"]
  format: movie
  episodes: 1
  duration: 108
  season: spring
  year: 2024
  studios: [CygamesPictures]
  source: game
  genres: [sports, drama]
  score: 8.6
  synopsis: >-
    Jungle Pocket corria só nas ruas até ver Fuji Kiseki disparar numa pista oficial. Decidida a ser a mais forte,
    ela entra na disputa da Tríplice Coroa com um treinador veterano. Sua geração tem também Manhattan Cafe, Dantsu
    Flame e a cientista Agnes Tachyon, cuja velocidade vira uma obsessão para ela.
  cast:
    - { character: Jungle Pocket, voice: Yuri Fujimoto }
    - { character: Agnes Tachyon, voice: Sumire Uesaka }
    - { character: Manhattan Cafe, voice: Yui Ogura }
    - { character: Fuji Kiseki, voice: Eriko Matsui }

- id: 57864
  title: "Monogatari Series: Off & Monster Season"
  format: ona
  episodes: 14
  duration: 25
  season: summer
  year: 2024
  studios: [Shaft]
  source: light-novel
  genres: [comedy, mystery, supernatural]
  prequel: 36999
  score: 8.7
  synopsis: >-
    Araragi se formou, mas as aparições não deixaram a cidade. A boneca Yotsugi Ononoki vigia a imprevisível
    Tsukihi, e Nadeko Sengoku, decidida a ser mangaká, arruma confusão ao criar cópias de si mesma para dar conta
    dos desenhos. Mais adiante, uma visita vinda do passado de Shinobu traz os vampiros de volta.
  cast:
    - { character: Nadeko Sengoku, voice: Kana Hanazawa }
    - { character: Yotsugi Ononoki, voice: Saori Hayami }
    - { character: Shinobu Oshino, voice: Maaya Sakamoto }
    - { character: Koyomi Araragi, voice: Hiroshi Kamiya }
  soundtrack:
    - { type: ending, title: UNDEAD, artist: YOASOBI }
