- id: 58059
  title: Tsue to Tsurugi no Wistoria
  titlePt: "Wistoria: Wand and Sword"
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2024
  studios: [Actas, Bandai Namco Pictures]
  source: manga
  genres: [action, adventure, fantasy, school, shounen]
  score: 7.9
  synopsis: >-
    Will Serfort prometeu alcançar a amiga Elfaria no topo da torre dos maiores magos, mas não consegue lançar um
    único feitiço. Motivo de piada na academia, ele junta créditos do jeito que pode: descendo à masmorra com uma
    espada e derrubando monstros que seus colegas talentosos não ousam encarar.

- id: 58426
  title: Shikanoko Nokonoko Koshitantan
  aliases: [My Deer Friend Nokotan]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2024
  studios: [Wit Studio]
  source: manga
  genres: [comedy, school, shounen]
  score: 7.0
  synopsis: >-
    Torako Koshi construiu uma imagem de aluna perfeita para enterrar o passado de delinquente. Tudo desaba quando
    ela resgata dos fios elétricos Noko Shikanoko, uma menina com chifres de cervo que fareja seu segredo. Logo é
    presidente do Clube do Cervo e a única na escola a achar que há algo de errado.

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

- id: 58572
  title: "Shangri-La Frontier: Kusoge Hunter, Kamige ni Idoman to su 2nd Season"
  titlePt: Shangri-La Frontier 2
  format: tv
  episodes: 25
  duration: 24
  season: fall
  year: 2024
  studios: [C2C]
  source: web-novel
  genres: [action, adventure, fantasy]
  prequel: 52347
  score: 8.2
  synopsis: >-
    A fama de Sunraku corre o servidor, e os grandes clãs querem saber o que ele descobriu sobre os monstros únicos.
    Com a coelha Emul no ombro, ele sai atrás de materiais para novas armas e de parceiros em outros jogos. A marca
    de Lycagon continua em seu corpo, lembrando que há uma revanche pendente.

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

- id: 58913
  title: Hikaru ga Shinda Natsu
  titlePt: O Verão em que Hikaru Morreu
  aliases: [The Summer Hikaru Died]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2025
  studios: [CygamesPictures]
  source: manga
  genres: [horror, mystery, supernatural, seinen]
  score: 8.0
  synopsis: >-
    Hikaru sumiu por uma semana na montanha e voltou com o mesmo rosto, a mesma voz e as mesmas lembranças. Só
    Yoshiki, seu melhor amigo, percebe que aquilo não é ele. Incapaz de encarar a perda, aceita manter a coisa por
    perto, enquanto acontecimentos estranhos se espalham pela aldeia no calor do verão.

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
