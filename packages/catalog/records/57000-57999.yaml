- id: 57181
  title: Ao no Hako
  titlePt: Blue Box
  format: tv
  episodes: 25
  duration: 23
  season: fall
  year: 2024
  studios: [Telecom Animation Film]
  source: manga
  genres: [romance, sports, school, shounen]
  score: 8.2
  synopsis: >-
    Taiki Inomata chega cedo ao treino de badminton só para dividir o ginásio com Chinatsu Kano, a estrela do
    basquete. Quando os pais dela se mudam para o exterior, Chinatsu vai morar justamente na casa dele. Taiki
    resolve chegar ao campeonato nacional antes de se declarar, sob o olhar da amiga Hina.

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

- id: 57524
  title: Make Heroine ga Oosugiru!
  titlePt: "Makeine: Too Many Losing Heroines!"
  aliases: [Makeine]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2024
  studios: [A-1 Pictures]
  source: light-novel
  genres: [comedy, romance, school]
  score: 8.1
  synopsis: >-
    Kazuhiko Nukumizu se orgulha de ser figurante até presenciar, numa lanchonete, a popular Anna Yanami perder o
    amigo de infância para outra. Ele ainda paga a conta. Logo se vê como confidente também da atleta Lemon e da
    tímida Komari, todas do lado derrotado de suas próprias comédias românticas.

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

- id: 57592
  title: "Dr. Stone: Science Future"
  titlePt: Dr. Stone 4
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2025
  studios: [TMS Entertainment]
  source: manga
  genres: [adventure, comedy, sci-fi, shounen]
  prequel: 55644
  score: 8.2
  synopsis: >-
    O próximo destino do Reino da Ciência é a Lua, e construir um foguete exige fundar cidades pelo mundo. A
    primeira parada do Perseus é a América, onde Senku quer milho para produzir fluido de reanimação em massa. Só
    que alguém despertou por lá também, e já tem metralhadoras e aviões.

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
