- id: 60022
  title: One Piece Fan Letter
  format: special
  episodes: 1
  duration: 24
  season: fall
  year: 2024
  studios: [Toei Animation]
  source: novel
  genres: [action, adventure, fantasy]
  score: 9.0
  synopsis: >-
    Dois anos depois da guerra de Marineford, corre em Sabaody o boato de que os Chapéus de Palha vão se reunir. Uma
    menina que admira Nami atravessa o arquipélago para lhe entregar uma carta. No caminho, cruza com marinheiros e
    gente comum cuja vida foi tocada pelo bando sem que os piratas soubessem.

- id: 60058
  title: "[Oshi no Ko] 3rd Season"
  titlePt: Oshi no Ko 3ª temporada
  format: tv
  episodes: 11
  duration: 24
  season: winter
  year: 2026
  studios: [Doga Kobo]
  source: manga
  genres: [drama, supernatural, seinen]
  prequel: 55791
  score: 8.6
  synopsis: >-
    O B Komachi está prestes a estourar, Aqua virou presença constante na televisão e Akane se firma como atriz. Só
    Kana parece ter perdido o brilho. Agora é Ruby quem aprende a usar a mentira como arma, subindo no meio
    artístico a qualquer custo para chegar à verdade sobre as mortes que marcaram sua vida.
  cast:
    - { character: Aqua Hoshino, voice: Takeo Otsuka }
    - { character: Ruby Hoshino, voice: Yurie Igoma }
    - { character: Kana Arima, voice: Megumi Han }
    - { character: Akane Kurokawa, voice: Manaka Iwami }

- id: 60098
  title: "Boku no Hero Academia: Final Season"
  titlePt: "My Hero Academia: Temporada Final"
  aliases: [BNHA 8, MHA 8]
  format: tv
  episodes: 11
  duration: 23
  season: fall
  year: 2025
  studios: [Bones Film]
  source: manga
  genres: [action, drama, shounen]
  prequel: 54789
  score: 8.7
  synopsis: >-
    A guerra entre heróis e vilões chega aos dois últimos duelos. Sem poderes e protegido apenas por uma armadura,
    All Might tenta atrasar All For One, enquanto Midoriya enfrenta Shigaraki decidido a alcançar a criança que
    ainda existe nele. Exaustos, os colegas da U.A. juntam o que sobrou para ajudar.
  cast:
    - { character: Izuku Midoriya, voice: Daiki Yamashita }
    - { character: Katsuki Bakugo, voice: Nobuhiko Okamoto }
    - { character: All Might, voice: Kenta Miyake }
    - { character: Tomura Shigaraki, voice: Koki Uchiyama, villain: true }
  soundtrack:
    - { type: opening, title: THE REVO, artist: Porno Graffitti }
    - { type: ending, title: "I", artist: BUMP OF CHICKEN }

- id: 60489
  title: Takopii no Genzai
  titlePt: O Pecado Original de Takopi
  aliases: [Takopi's Original Sin]
  format: ona
  episodes: 6
  duration: 25
  season: summer
  year: 2025
  studios: [Enishiya]
  source: manga
  genres: [drama, sci-fi, psychological, shounen]
  score: 8.8
  synopsis: >-
    Takopi, um alienígena parecido com um polvo, vem do Planeta Happy para espalhar alegria e conhece Shizuka, uma
    menina que nunca sorri. Ele tenta animá-la com suas engenhocas, sem entender o bullying e o abandono que ela
    sofre. Suas boas intenções têm consequências graves, numa história que trata de abuso e suicídio.
  cast:
    - { character: Takopi, voice: Kurumi Mamiya }
    - { character: Shizuka Kuze, voice: Reina Ueda }
    - { character: Marina Kirarazaka, voice: Konomi Kohara }
    - { character: Naoki Azuma, voice: Anna Nagase }
  soundtrack:
    - { type: opening, title: Happy Lucky Chappy, artist: ano }
    - { type: ending, title: Glass no Sen, artist: Tele }

- id: 60543
  title: Dandadan 2nd Season
  titlePt: DAN DA DAN 2
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2025
  studios: [Science SARU]
  source: manga
  genres: [action, comedy, supernatural, shounen]
  prequel: 57334
  score: 8.4
  synopsis: >-
    Momo e Okarun estão numa cidade de águas termais para investigar a casa assombrada de Jiji, amigo de infância
    dela. A família Kito, dona do imóvel, guarda um costume sinistro ligado à lenda de uma grande serpente. Debaixo
    do assoalho espera também o Olho Maligno, um espírito com séculos de rancor.
  cast:
    - { character: Momo Ayase, voice: Shion Wakayama }
    - { character: Okarun, voice: Natsuki Hanae }
    - { character: Jiji, voice: Kaito Ishikawa }
  soundtrack:
    - { type: opening, title: Kakumei Douchuu, artist: AiNA THE END }
    - { type: ending, title: Douka Shiteru, artist: WurtS }
