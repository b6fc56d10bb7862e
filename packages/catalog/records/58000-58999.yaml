- id: 58514
  title: Kusuriya no Hitorigoto 2nd Season
  titlePt: Diários de uma Apotecária 2ª temporada
  aliases: [The Apothecary Diaries Season 2]
  format: tv
  episodes: 24
  duration: 23
  season: winter
  year: 2025
  studios: [OLM, TOHO animation STUDIO]
  source: light-novel
  genres: [drama, mystery, historical]
  prequel: 54492
  score: 8.9
  synopsis: >-
    De volta ao Pavilhão de Jade, Maomao zela pela gravidez da consorte Gyokuyou e faz amizade com Shisui, uma
    criada fascinada por insetos. Uma caravana de perfumes e outros incidentes miúdos começam a parecer partes de um
    mesmo plano. E fica cada vez mais difícil fingir que ela não desconfia de quem Jinshi é.
  cast:
    - { character: Maomao, voice: Aoi Yuki }
    - { character: Jinshi, voice: Takeo Otsuka }
    - { character: Shisui, voice: Asami Seto }
    - { character: Xiaolan, voice: Misaki Kuno }
  soundtrack:
    - { type: opening, title: Hyakka Ryouran, artist: Lilas Ikuta }
    - { type: opening, title: Kusushiki, artist: Mrs. GREEN APPLE }
    - { type: ending, title: Shiawase no Recipe, artist: Dai Hirai }

- id: 58567
  title: "Ore dake Level Up na Ken Season 2: Arise from the Shadow"
  titlePt: Solo Leveling 2
  format: tv
  episodes: 13
  duration: 23
  season: winter
  year: 2025
  studios: [A-1 Pictures]
  source: webtoon
  genres: [action, adventure, fantasy]
  prequel: 52299
  score: 8.6
  synopsis: >-
    Agora à frente de um exército de sombras, Sung Jinwoo continua registrado como caçador de rank E, mas está
    difícil esconder a força das grandes guildas. Um portal vermelho o prende com um grupo numa floresta gelada, e
    sua meta segue a mesma: vencer o Castelo do Demônio e conseguir o elixir que pode acordar a mãe.
  cast:
    - { character: Sung Jinwoo, voice: Taito Ban }
    - { character: Yoo Jinho, voice: Genta Nakamura }
    - { character: Cha Hae-in, voice: Reina Ueda }
  soundtrack:
    - { type: opening, title: ReawakeR, artist: LiSA feat. Felix }
    - { type: ending, title: UN-APEX, artist: TK from Ling tosite sigure }

- id: 58788
  title: Ikoku Nikki
  aliases: [Journal with Witch]
  format: tv
  episodes: 13
  duration: 23
  season: winter
  year: 2026
  studios: [Shuka]
  source: manga
  genres: [drama, slice-of-life, josei]
  score: 8.7
  synopsis: >-
    Makio Kodai, romancista de 35 anos que mal suporta companhia, vai ao velório da irmã que detestava e vê os
    parentes empurrando a sobrinha de um para o outro. Num impulso, leva Asa para morar com ela. A adolescente ainda
    nem sabe se está triste, e a tia sugere que ela comece escrevendo um diário.
  cast:
    - { character: Makio Kodai, voice: Miyuki Sawashiro }
    - { character: Asa Takumi, voice: Fuko Mori }
    - { character: Shingo Kasamachi, voice: Junichi Suwabe }
  soundtrack:
    - { type: opening, title: Sonare, artist: TOMOO }
    - { type: ending, title: Kotozute, artist: Bialystocks }

- id: 58939
  title: Sakamoto Days
  format: tv
  episodes: 11
  duration: 24
  season: winter
  year: 2025
  studios: [TMS Entertainment]
  source: manga
  genres: [action, comedy, shounen]
  sequel: 60285
  score: 7.6
  synopsis: >-
    Taro Sakamoto era o assassino mais temido do Japão até se apaixonar, casar, engordar e abrir um mercadinho. O
    telepata Shin, mandado para eliminá-lo, acaba virando funcionário. Com a cabeça a prêmio, Sakamoto defende a
    família usando o que houver na prateleira, sem quebrar a regra da esposa: não matar.
  cast:
    - { character: Taro Sakamoto, voice: Tomokazu Sugita }
    - { character: Shin Asakura, voice: Nobunaga Shimazaki }
    - { character: Lu Shaotang, voice: Ayane Sakura }
  soundtrack:
    - { type: opening, title: Hashire Sakamoto, artist: Vaundy }
    - { type: ending, title: Futsuu, artist: Conton Candy }
