- id: 52034
  title: "[Oshi no Ko]"
  titlePt: Oshi no Ko
  format: tv
  episodes: 11
  duration: 24
  season: spring
  year: 2023
  studios: [Doga Kobo]
  source: manga
  genres: [drama, supernatural, seinen]
  sequel: 55791
  score: 8.5
  synopsis: >-
    O obstetra Gorou é fã da idol Ai Hoshino, que surge em seu hospital no interior grávida de gêmeos e em segredo.
    Ele morre na noite do parto e renasce, com as memórias intactas, como Aqua, filho dela. Ao lado da irmã Ruby,
    conhece por dentro uma indústria do entretenimento em que mentir é parte do ofício.
  cast:
    - { character: Ai Hoshino, voice: Rie Takahashi }
    - { character: Aqua Hoshino, voice: Takeo Otsuka }
    - { character: Ruby Hoshino, voice: Yurie Igoma }
    - { character: Kana Arima, voice: Megumi Han }
  soundtrack:
    - { type: opening, title: Idol, artist: YOASOBI }
    - { type: ending, title: Mephisto, artist: Queen Bee }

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

- id: 52211
  title: Mashle
  titlePt: "Mashle: Magia e Músculos"
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2023
  studios: [A-1 Pictures]
  source: manga
  genres: [action, comedy, fantasy, school, shounen]
  sequel: 55813
  score: 7.6
  synopsis: >-
    Num mundo que elimina quem nasce sem magia, Mash Burnedead cresceu escondido na floresta, levantando peso e
    comendo profiteroles. Descoberto, aceita um acordo para proteger o pai adotivo: entrar na Academia Easton e
    virar Visionário Divino. Ele não lança um feitiço sequer, mas seus músculos imitam todos.
  cast:
    - { character: Mash Burnedead, voice: Chiaki Kobayashi }
    - { character: Finn Ames, voice: Reiji Kawashima }
    - { character: Lance Crown, voice: Kaito Ishikawa }
  soundtrack:
    - { type: opening, title: Knock Out, artist: Okazaki Taiiku }
    - { type: ending, title: Shu Cream Funk, artist: Philosophy no Dance }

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

- id: 52299
  title: Ore dake Level Up na Ken
  titlePt: Solo Leveling
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2024
  studios: [A-1 Pictures]
  source: webtoon
  genres: [action, adventure, fantasy]
  sequel: 58567
  score: 8.2
  synopsis: >-
    Desde que portais passaram a ligar o mundo a masmorras, caçadores vivem de matar monstros, e Sung Jinwoo é
    conhecido como o mais fraco de todos. Ele se arrisca para pagar o hospital da mãe. Deixado para morrer numa
    masmorra dupla, acorda vendo telas que só ele enxerga e com algo inédito: pode subir de nível.
  cast:
    - { character: Sung Jinwoo, voice: Taito Ban }
    - { character: Yoo Jinho, voice: Genta Nakamura }
    - { character: Cha Hae-in, voice: Reina Ueda }
  soundtrack:
    - { type: opening, title: LEveL, artist: "SawanoHiroyuki[nZk]:TOMORROW X TOGETHER" }
    - { type: ending, title: request, artist: krage }

- id: 52305
  title: Tomo-chan wa Onnanoko!
  aliases: [Tomo-chan Is a Girl!]
  format: tv
  episodes: 13
  duration: 23
  season: winter
  year: 2023
  studios: [Lay-duce]
  source: manga
  genres: [comedy, romance, school]
  score: 7.8
  synopsis: >-
    Tomo Aizawa finalmente se declara ao amigo de infância, e Jun responde que também a adora, parceiro. Criada num
    dojo de caratê e mais forte que os meninos, ela nunca foi vista por ele como garota. Com os conselhos venenosos
    de Misuzu e a ajuda avoada de Carol, tenta mudar isso sem deixar de ser quem é.
  cast:
    - { character: Tomo Aizawa, voice: Rie Takahashi }
    - { character: Junichirou Kubota, voice: Kaito Ishikawa }
    - { character: Misuzu Gundou, voice: Rina Hidaka }
    - { character: Carol Olston, voice: Sally Amaki }
  soundtrack:
    - { type: opening, title: Kurae! Telepathy, artist: Maharajan }

- id: 52347
  title: "Shangri-La Frontier: Kusoge Hunter, Kamige ni Idoman to su"
  titlePt: Shangri-La Frontier
  format: tv
  episodes: 25
  duration: 24
  season: fall
  year: 2023
  studios: [C2C]
  source: web-novel
  genres: [action, adventure, fantasy]
  sequel: 58572
  score: 8.1
  synopsis: >-
    Rakurou Hizutome só joga títulos ruins, cheios de bugs e injustiças. Para variar, experimenta o aclamado
    Shangri-La Frontier como Sunraku, um sujeito seminu com cabeça de pássaro. Os reflexos forjados no lixo fazem
    dele um fenômeno, e logo um dos sete monstros únicos do jogo o deixa marcado.

- id: 52578
  title: Boku no Kokoro no Yabai Yatsu
  aliases: [The Dangers in My Heart, BokuYaba]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2023
  studios: [Shin-Ei Animation]
  source: manga
  genres: [comedy, romance, school, shounen]
  sequel: 55690
  score: 8.2
  synopsis: >-
    Kyoutarou Ichikawa se acha sombrio e perigoso, e dedica suas fantasias macabras a Anna Yamada, a modelo da
    turma. Então a flagra devorando salgadinhos escondida na biblioteca, seu refúgio. Ela é avoada, gulosa e nada do
    que ele imaginava, e o garoto demora a entender o nome do que está sentindo.

- id: 52588
  title: Kaijuu 8-gou
  titlePt: Kaiju No. 8
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2024
  studios: [Production I.G]
  source: manga
  genres: [action, sci-fi, military, shounen]
  sequel: 59177
  score: 8.2
  synopsis: >-
    Kafka Hibino prometeu combater kaijus ao lado da amiga Mina Ashiro. Aos 32 anos, ela é capitã da Força de
    Defesa, e ele limpa as carcaças. Quando o novato Reno o convence a prestar o exame de novo, uma criaturinha
    entra por sua boca e o transforma justamente no tipo de monstro que a Força extermina.
  cast:
    - { character: Kafka Hibino, voice: Masaya Fukunishi }
    - { character: Mina Ashiro, voice: Asami Seto }
    - { character: Reno Ichikawa, voice: Wataru Kato }
    - { character: Kikoru Shinomiya, voice: Fairouz Ai }
  soundtrack:
    - { type: opening, title: Abyss, artist: YUNGBLUD }
    - { type: ending, title: Nobody, artist: OneRepublic }

- id: 52701
  title: Dungeon Meshi
  titlePt: Delicious in Dungeon
  format: tv
  episodes: 24
  duration: 25
  season: winter
  year: 2024
  studios: [Trigger]
  source: manga
  genres: [adventure, comedy, fantasy, gourmet, seinen]
  score: 8.6
  synopsis: >-
    Um dragão vermelho engoliu Falin no fundo da masmorra, e ainda dá para ressuscitá-la se chegarem antes da
    digestão. Sem dinheiro para mantimentos, seu irmão Laios propõe comer os monstros do caminho, para horror da
    maga Marcille e de Chilchuck. O anão Senshi, cozinheiro experiente, mostra como se faz.
  cast:
    - { character: Laios Touden, voice: Kentaro Kumagai }
    - { character: Marcille, voice: Sayaka Senbongi }
    - { character: Chilchuck, voice: Asuna Tomari }
    - { character: Senshi, voice: Hiroshi Naka }
  soundtrack:
    - { type: opening, title: Sleep Walking Orchestra, artist: Bump of Chicken }
    - { type: ending, title: Party!!, artist: Ryokuoushoku Shakai }

- id: 52741
  title: Undead Unluck
  format: tv
  episodes: 24
  duration: 23
  season: fall
  year: 2023
  studios: [David Production]
  source: manga
  genres: [action, comedy, supernatural, shounen]
  score: 7.8
  synopsis: >-
    Quem toca a pele de Fuuko Izumo sofre um azar catastrófico, e por isso ela vive isolada. Para Andy, um imortal
    cansado de viver, a garota é a chance de uma morte perfeita. Perseguidos por uma organização que caça gente
    capaz de negar as regras do mundo, os dois decidem que o melhor é entrar para ela.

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

- id: 52865
  title: Romantic Killer
  format: ona
  episodes: 12
  duration: 25
  season: fall
  year: 2022
  studios: [domerica]
  source: manga
  genres: [comedy, romance, school, shounen]
  score: 7.9
  synopsis: >-
    Anzu Hoshino vive feliz com seus jogos, seu chocolate e seu gato, até a criatura mágica Riri confiscar os três
    para forçá-la a namorar. De repente, rapazes bonitos como Tsukasa Kazuki tropeçam em seu caminho em todos os
    clichês possíveis. Anzu declara guerra: não vai se apaixonar de jeito nenhum.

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
