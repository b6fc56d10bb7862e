- id: 52198
  title: "Kaguya-sama wa Kokurasetai: First Kiss wa Owaranai"
  titlePt: "Kaguya-sama: Love is War - The First Kiss That Never Ends"
  format: movie
  episodes: 1
  duration: 96
  season: fall
  year: 2022
  studios: [A-1 Pictures]
  source: manga
  genres: [comedy, drama, romance, school, seinen]
  prequel: 43608
  score: 8.7
  synopsis: >-
    Passado o festival cultural, Kaguya e Shirogane ainda não sabem dizer o que são um para o outro. Às vésperas do
    Natal, ela volta a ser a garota gelada de antigamente, e ele se esgota tentando parecer perfeito. Para seguir
    adiante, os dois terão de mostrar justamente o lado que mais se esforçaram para esconder.
  cast:
    - { character: Kaguya Shinomiya, voice: Aoi Koga }
    - { character: Miyuki Shirogane, voice: Makoto Furukawa }
    - { character: Ai Hayasaka, voice: Yumiri Hanamori }
    - { character: Chika Fujiwara, voice: Konomi Kohara }
  soundtrack:
    - { type: opening, title: Love is Show, artist: Masayuki Suzuki feat. Reni Takagi }
    - { type: ending, title: heart notes, artist: Airi Suzuki }

- id: 52215
  title: Chi. Chikyuu no Undou ni Tsuite
  titlePt: "Orbe: Sobre os Movimentos da Terra"
  aliases: ["Orb: On the Movements of the Earth"]
  format: tv
  episodes: 25
  duration: 25
  season: fall
  year: 2024
  studios: [Madhouse]
  source: manga
  genres: [drama, historical, suspense, seinen]
  score: 8.7
  synopsis: >-
    Na Europa do século XV, contrariar a Igreja leva à fogueira. Rafal, um menino prodígio a caminho da faculdade de
    teologia, conhece o herege Hubert e ouve dele que talvez seja a Terra que se move. A ideia é bonita demais para
    ser esquecida, mesmo com o inquisidor Nowak à espreita de quem ousa estudá-la.
  cast:
    - { character: Rafal, voice: Maaya Sakamoto }
    - { character: Oczy, voice: Katsuyuki Konishi }
    - { character: Badeni, voice: Yuichi Nakamura }
    - { character: Nowak, voice: Kenjiro Tsuda, villain: true }
  soundtrack:
    - { type: opening, title: Kaijuu, artist: Sakanaction }
    - { type: ending, title: Aporia, artist: Yorushika }

- id: 52742
  title: "Haikyuu!! Movie: Gomisuteba no Kessen"
  titlePt: Haikyu!! A Batalha do Lixão
  aliases: [Haikyu!! The Dumpster Battle]
  format: movie
  episodes: 1
  duration: 85
  season: winter
  year: 2024
  studios: [Production I.G]
  source: manga
  genres: [sports, drama, school, shounen]
  prequel: 40776
  score: 8.6
  synopsis: >-
    Depois de tantos amistosos, os corvos do Karasuno e os gatos do Nekoma enfim se enfrentam num jogo em que quem
    perde volta para casa. O levantador Kenma, que nunca achou muita graça no vôlei, arma um plano para cortar as
    asas do amigo Hinata. Hinata, por sua vez, quer ouvi-lo admitir que se divertiu.
  cast:
    - { character: Shoyo Hinata, voice: Ayumu Murase }
    - { character: Kenma Kozume, voice: Yuki Kaji }
    - { character: Tetsuro Kuroo, voice: Yuichi Nakamura }
    - { character: Tobio Kageyama, voice: Kaito Ishikawa }
  soundtrack:
    - { type: ending, title: Orange, artist: SPYAIR }

- id: 52991
  title: Sousou no Frieren
  titlePt: Frieren e a Jornada para o Além
  aliases: [Frieren, "Frieren: Beyond Journey's End"]
  format: tv
  episodes: 28
  duration: 24
  season: fall
  year: 2023
  studios: [Madhouse]
  source: manga
  genres: [adventure, drama, fantasy, shounen]
  sequel: 59978
  score: 9.3
  synopsis: >-
    Derrotado o Rei Demônio, a maga elfa Frieren se despede dos companheiros como quem volta logo e só reaparece
    cinquenta anos depois. No enterro do herói Himmel, percebe que mal tentou conhecê-lo. Com a aprendiz Fern e o
    guerreiro Stark, ela refaz a antiga rota para o norte, agora prestando atenção nas pessoas.
  cast:
    - { character: Frieren, voice: Atsumi Tanezaki }
    - { character: Fern, voice: Kana Ichinose }
    - { character: Stark, voice: Chiaki Kobayashi }
    - { character: Himmel, voice: Nobuhiko Okamoto }
    - { character: Aura, voice: Ayana Taketatsu, villain: true }
  soundtrack:
    - { type: opening, title: Yuusha, artist: YOASOBI }
    - { type: opening, title: Haru, artist: Yorushika }
    - { type: ending, title: Anytime Anywhere, artist: milet }
