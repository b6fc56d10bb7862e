- id: 59027
  title: Spy x Family Season 3
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2025
  studios: [Wit Studio, CloverWorks]
  source: manga
  genres: [action, comedy, shounen]
  prequel: 53887
  score: 8.2
  synopsis: >-
    Os Forger seguem equilibrando espionagem, assassinatos e lição de casa. Anya tenta juntar estrelas e se
    aproximar de Damian sem acumular mais advertências, e Yor cuida de seu papel de mãe. Desta vez a série também
    olha para trás, para a infância na guerra que transformou um menino no agente Twilight.

- id: 59062
  title: Gachiakuta
  format: tv
  episodes: 24
  duration: 23
  season: summer
  year: 2025
  studios: [Bones Film]
  source: manga
  genres: [action, fantasy, shounen]
  score: 8.2
  synopsis: >-
    Rudo vive na favela de uma cidade flutuante, consertando o que os ricos jogam fora. Acusado de matar o pai
    adotivo, é atirado ao Abismo junto com o lixo. Lá embaixo há monstros feitos de entulho e gente como Enjin, dos
    Zeladores, que tira poder de objetos queridos. Rudo jura voltar para se vingar.
  cast:
    - { character: Rudo, voice: Aoi Ichikawa }
    - { character: Enjin, voice: Katsuyuki Konishi }
    - { character: Zanka, voice: Yoshitsugu Matsuoka }
  soundtrack:
    - { type: opening, title: HUGs, artist: Paledusk }
    - { type: ending, title: Tomoshibi, artist: DUSTCELL }

- id: 59177
  title: Kaijuu 8-gou 2nd Season
  titlePt: Kaiju No. 8 2
  format: tv
  episodes: 11
  duration: 23
  season: summer
  year: 2025
  studios: [Production I.G]
  source: manga
  genres: [action, sci-fi, military, shounen]
  prequel: 52588
  score: 7.8
  synopsis: >-
    Com o segredo revelado, Kafka é mantido vivo como arma da Força de Defesa e transferido para a Primeira Divisão.
    Seu novo capitão é Gen Narumi, um viciado em jogos que só respeita resultados. Ao lado de Kikoru, ele precisa
    provar que controla o monstro, enquanto o Kaiju Nº 9 aprende a cada ataque.

- id: 59192
  title: "Kimetsu no Yaiba Movie 1: Mugenjou-hen - Akaza Sairai"
  titlePt: "Demon Slayer: Kimetsu no Yaiba - Castelo Infinito"
  aliases: [Infinity Castle]
  format: movie
  episodes: 1
  duration: 155
  season: summer
  year: 2025
  studios: [ufotable]
  source: manga
  genres: [action, supernatural, historical, shounen]
  prequel: 55701
  score: 8.7
  synopsis: >-
    Muzan arrasta todo o Esquadrão de Caçadores para o Castelo Infinito, um labirinto que muda de forma e abriga as
    Luas Superiores. Separados na queda, Shinobu e Zenitsu dão de cara com os inimigos que mais queriam encontrar.
    Tanjiro e Giyu avançam juntos até serem barrados por Akaza.
  cast:
    - { character: Tanjiro Kamado, voice: Natsuki Hanae, voicePt: Daniel Figueira }
    - { character: Giyu Tomioka, voice: Takahiro Sakurai }
    - { character: Shinobu Kocho, voice: Saori Hayami }
    - { character: Akaza, voice: Akira Ishida, villain: true }
    - { character: Doma, voice: Mamoru Miyano, villain: true }
  soundtrack:
    - { type: ending, title: Taiyou ga Noboranai Sekai, artist: Aimer }
    - { type: ending, title: Zankoku na Yoru ni Kagayake, artist: LiSA }

- id: 59571
  title: "Shingeki no Kyojin Movie: Kanketsu-hen - The Last Attack"
  titlePt: "Attack on Titan: O Último Ataque"
  aliases: ["Attack on Titan: The Last Attack"]
  format: movie
  episodes: 1
  duration: 145
  season: fall
  year: 2024
  studios: [MAPPA]
  source: manga
  genres: [action, drama, suspense, military, shounen]
  prequel: 48583
  score: 8.8
  synopsis: >-
    Os dois especiais que encerram a série ganham montagem única para o cinema. Com os titãs colossais marchando
    sobre o mundo, antigos inimigos se juntam a Mikasa e Armin numa última missão. O objetivo é chegar até Eren, o
    amigo de infância com quem os dois sonhavam em ver o mar, e pôr fim à guerra.
  cast:
    - { character: Eren Yeager, voice: Yuki Kaji }
    - { character: Mikasa Ackerman, voice: Yui Ishikawa }
    - { character: Armin Arlert, voice: Marina Inoue }
    - { character: Levi, voice: Hiroshi Kamiya }
  soundtrack:
    - { type: ending, title: Nisennen... Moshiku wa... Nimannen-go no Kimi e..., artist: Linked Horizon }

- id: 59845
  title: Kaoru Hana wa Rin to Saku
  aliases: [The Fragrant Flower Blooms with Dignity]
  format: tv
  episodes: 13
  duration: 23
  season: summer
  year: 2025
  studios: [CloverWorks]
  source: manga
  genres: [drama, romance, school, shounen]
  score: 8.6
  synopsis: >-
    Alto, loiro e de cara fechada, Rintaro Tsumugi está acostumado a assustar as pessoas. Kaoruko Waguri, cliente
    fiel da confeitaria de sua família, é a primeira a dizer que nunca teve medo dele. Só que ela estuda no refinado
    colégio feminino vizinho, que despreza a escola de Rintaro e mantém as cortinas fechadas.

- id: 59978
  title: Sousou no Frieren 2nd Season
  titlePt: Frieren e a Jornada para o Além 2ª temporada
  aliases: [Frieren 2]
  format: tv
  episodes: 10
  duration: 24
  season: winter
  year: 2026
  studios: [Madhouse]
  source: manga
  genres: [adventure, drama, fantasy, shounen]
  prequel: 52991
  score: 9.0
  synopsis: >-
    Encerrado o exame de magos de primeira classe, Frieren, Fern e Stark deixam Äußerst e retomam a estrada rumo a
    Aureole, onde as almas descansam. À frente está o Planalto do Norte, região de monstros fortes e aldeias
    teimosas. Cada parada traz um serviço pequeno e mais uma lembrança da viagem com Himmel.
  cast:
    - { character: Frieren, voice: Atsumi Tanezaki }
    - { character: Fern, voice: Kana Ichinose }
    - { character: Stark, voice: Chiaki Kobayashi }
    - { character: Himmel, voice: Nobuhiko Okamoto }
  soundtrack:
    - { type: opening, title: lulu., artist: Mrs. GREEN APPLE }
    - { type: ending, title: The Story of Us, artist: milet }
