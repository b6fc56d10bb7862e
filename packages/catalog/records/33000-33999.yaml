- id: 33050
  title: "Fate/stay night Movie: Heaven's Feel - III. Spring Song"
  aliases: ["Fate/stay night: Heaven's Feel III"]
  format: movie
  episodes: 1
  duration: 122
  season: summer
  year: 2020
  studios: [ufotable]
  source: visual-novel
  genres: [action, fantasy, supernatural]
  prequel: 33049
  score: 8.6
  synopsis: >-
    A Guerra do Santo Graal saiu do controle, e a sombra que devora Fuyuki cresce ao redor de Sakura Matou. Shirou
    Emiya abriu mão de ser um herói para todos a fim de proteger só ela. Com Rin, Illya e Rider, e um braço que pode
    matá-lo se for usado, ele parte para o confronto que encerra a trilogia.
  cast:
    - { character: Shirou Emiya, voice: Noriaki Sugiyama }
    - { character: Sakura Matou, voice: Noriko Shitaya }
    - { character: Rin Tohsaka, voice: Kana Ueda }
    - { character: Kirei Kotomine, voice: Joji Nakata }
    - { character: Zouken Matou, voice: Masane Tsukayama, villain: true }
  soundtrack:
    - { type: ending, title: Haru wa Yuku, artist: Aimer }

- id: 33095
  title: "Shouwa Genroku Rakugo Shinjuu: Sukeroku Futatabi-hen"
  aliases: ["Descending Stories: Showa Genroku Rakugo Shinju"]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2017
  studios: [Studio Deen]
  source: manga
  genres: [drama, historical, josei]
  prequel: 28735
  score: 8.7
  synopsis: >-
    O ex-presidiário Yotaro chega ao posto mais alto do rakugo e assume o nome de Sukeroku, numa época em que os
    teatros se esvaziam. Ele quer formar uma família com Konatsu e achar um estilo próprio. Seu mestre, o
    envelhecido Yakumo, continua decidido a levar a arte e os segredos do passado para o túmulo.
  cast:
    - { character: Yotaro, voice: Tomokazu Seki }
    - { character: Yakumo Yurakutei, voice: Akira Ishida }
    - { character: Konatsu, voice: Yu Kobayashi }
    - { character: Sukeroku, voice: Koichi Yamadera }
  soundtrack:
    - { type: opening, title: Imawa no Shinigami, artist: Megumi Hayashibara }

- id: 33352
  title: Violet Evergarden
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2018
  studios: [Kyoto Animation]
  source: light-novel
  genres: [drama, fantasy]
  sequel: 37987
  score: 8.7
  synopsis: >-
    Criada como arma, Violet sai da guerra com braços mecânicos e sem entender as últimas palavras que ouviu do
    major Gilbert: eu te amo. Ela arruma emprego numa companhia postal, escrevendo cartas para quem não consegue pôr
    os sentimentos no papel. A cada cliente, chega um pouco mais perto do significado.
  cast:
    - { character: Violet Evergarden, voice: Yui Ishikawa }
    - { character: Gilbert Bougainvillea, voice: Daisuke Namikawa }
    - { character: Claudia Hodgins, voice: Takehito Koyasu }
    - { character: Cattleya Baudelaire, voice: Aya Endo }
  soundtrack:
    - { type: opening, title: Sincerely, artist: "TRUE" }
    - { type: ending, title: Michishirube, artist: Minori Chihara }

- id: 33486
  title: Boku no Hero Academia 2nd Season
  titlePt: My Hero Academia 2ª temporada
  aliases: [BNHA 2, MHA 2]
  format: tv
  episodes: 25
  duration: 23
  season: spring
  year: 2017
  studios: [Bones]
  source: manga
  genres: [action, school, shounen]
  prequel: 31964
  sequel: 36456
  score: 8.1
  synopsis: >-
    O Festival Esportivo da U.A. é transmitido para o país inteiro, e Midoriya precisa se destacar sem quebrar o
    próprio corpo. Seu maior obstáculo é Shoto Todoroki, que se recusa a usar metade do poder por ódio ao pai. Em
    seguida vêm os estágios, justo quando Stain, o Assassino de Heróis, ronda as ruas.
  cast:
    - { character: Izuku Midoriya, voice: Daiki Yamashita, voicePt: Lipe Volpato }
    - { character: Shoto Todoroki, voice: Yuki Kaji }
    - { character: Katsuki Bakugo, voice: Nobuhiko Okamoto, voicePt: Fábio Lucindo }
    - { character: Tenya Iida, voice: Kaito Ishikawa }
    - { character: Stain, voice: Go Inoue, villain: true }
  soundtrack:
    - { type: opening, title: Peace Sign, artist: Kenshi Yonezu }
    - { type: opening, title: Sora ni Utaeba, artist: amazarashi }
    - { type: ending, title: "Dakara, Hitori ja nai", artist: Little Glee Monster }
