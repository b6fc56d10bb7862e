- id: 54112
  title: "Zom 100: Zombie ni Naru made ni Shitai 100 no Koto"
  titlePt: "Zom 100: Bucket List of the Dead"
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2023
  studios: [BUG FILMS]
  source: manga
  genres: [comedy, suspense, seinen]
  score: 7.7
  synopsis: >-
    Três anos numa empresa abusiva fizeram de Akira Tendou um morto-vivo. Por isso, quando Tóquio amanhece tomada
    por zumbis de verdade, sua primeira reação é alegria: não precisa ir trabalhar. Ele abre um caderno, lista cem
    coisas para fazer antes de ser mordido e vai buscar o amigo Kencho para cumpri-las.
  cast:
    - { character: Akira Tendou, voice: Shuichiro Umeda }
    - { character: Shizuka Mikazuki, voice: Tomori Kusunoki }
    - { character: Kenichirou Ryuuzaki, voice: Makoto Furukawa }
  soundtrack:
    - { type: opening, title: Song of the Dead, artist: KANA-BOON }
    - { type: ending, title: Happiness of the Dead, artist: Shiyui }

- id: 54492
  title: Kusuriya no Hitorigoto
  titlePt: Diários de uma Apotecária
  aliases: [The Apothecary Diaries]
  format: tv
  episodes: 24
  duration: 23
  season: fall
  year: 2023
  studios: [OLM, TOHO animation STUDIO]
  source: light-novel
  genres: [drama, mystery, historical]
  sequel: 58514
  score: 8.9
  synopsis: >-
    Sequestrada e vendida como criada ao palácio imperial, a boticária Maomao pretendia cumprir o contrato sem
    chamar atenção. Mas ela não resiste a explicar por que os bebês do imperador estão adoecendo, e o belo Jinshi
    percebe. Promovida a provadora de venenos, para sua alegria, passa a resolver os mistérios da corte.
  cast:
    - { character: Maomao, voice: Aoi Yuki }
    - { character: Jinshi, voice: Takeo Otsuka }
    - { character: Gaoshun, voice: Katsuyuki Konishi }
    - { character: Gyokuyou, voice: Atsumi Tanezaki }
  soundtrack:
    - { type: opening, title: Hana ni Natte, artist: Ryokuoushoku Shakai }
    - { type: opening, title: Ambivalent, artist: Uru }
    - { type: ending, title: Aikotoba, artist: AiNA THE END }

- id: 54595
  title: Kage no Jitsuryokusha ni Naritakute! 2nd Season
  titlePt: The Eminence in Shadow 2
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2023
  studios: [Nexus]
  source: light-novel
  genres: [action, comedy, fantasy, isekai]
  prequel: 48316
  score: 8.3
  synopsis: >-
    Arrastado pela irmã Claire à Cidade Sem Lei, Cid encontra o palco dos sonhos: uma lua vermelha, três torres
    rivais e uma rainha vampira prestes a despertar. Enquanto ele colhe frases de efeito e procura moedas de ouro, o
    Shadow Garden continua vendo um plano genial em cada improviso de seu mestre.
  cast:
    - { character: Cid Kagenou, voice: Seiichiro Yamashita }
    - { character: Alpha, voice: Asami Seto }
    - { character: Delta, voice: Fairouz Ai }
  soundtrack:
    - { type: opening, title: grayscale dominator, artist: OxT }
    - { type: ending, title: Polaris in the Night, artist: Shichikage }

- id: 54714
  title: Kimi no Koto ga Daidaidaidaidaisuki na 100-nin no Kanojo
  aliases: ["100 Kanojo", The 100 Girlfriends]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2023
  studios: [Bibury Animation Studios]
  source: manga
  genres: [comedy, romance, school, seinen]
  sequel: 57616
  score: 7.7
  synopsis: >-
    Depois de cem foras, Rentarou Aijou ouve do deus do amor que, por um erro de digitação, terá cem almas gêmeas no
    colégio, e que a que não for correspondida morre. Logo no primeiro dia, Hakari e Karane se declaram. Incapaz de
    magoar alguém, ele decide namorar todas, às claras e com dedicação sobre-humana.

- id: 54744
  title: Tokidoki Bosotto Russia-go de Dereru Tonari no Alya-san
  aliases: [Roshidere, Alya Sometimes Hides Her Feelings in Russian]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2024
  studios: [Doga Kobo]
  source: light-novel
  genres: [comedy, romance, school]
  score: 7.6
  synopsis: >-
    Alya, a aluna exemplar de ascendência russa, vive dando bronca em Masachika Kuze, o vizinho de carteira que
    dorme na aula. De vez em quando, resmunga em russo o carinho que não tem coragem de admitir. Ela não sabe que
    ele entende cada palavra, e os dois ainda vão concorrer juntos ao conselho estudantil.

- id: 54789
  title: Boku no Hero Academia 7th Season
  titlePt: My Hero Academia 7
  format: tv
  episodes: 21
  duration: 23
  season: spring
  year: 2024
  studios: [Bones]
  source: manga
  genres: [action, school, shounen]
  prequel: 49918
  sequel: 60098
  score: 8.1
  synopsis: >-
    Com o Japão em ruínas, a heroína americana Star and Stripe cruza o oceano para enfrentar Shigaraki. De volta à
    U.A., Deku e a turma A treinam contra o relógio, enquanto All Might prepara um plano para separar os vilões e
    lutar com cada um em terreno escolhido. Começa a guerra final contra All For One.

- id: 54856
  title: "Horimiya: Piece"
  titlePt: "Horimiya: The Missing Pieces"
  format: tv
  episodes: 13
  duration: 23
  season: summer
  year: 2023
  studios: [CloverWorks]
  source: manga
  genres: [comedy, romance, school, shounen]
  prequel: 42897
  score: 8.2
  synopsis: >-
    A série volta aos dias de colégio de Hori e Miyamura para animar os capítulos que tinham ficado de fora. Entram
    a excursão em que ele precisa esconder as tatuagens, a gincana esportiva, as aulas de culinária e as tardes na
    casa da família Hori, com mais espaço para as confusões dos amigos do casal.

- id: 54857
  title: "Re:Zero kara Hajimeru Isekai Seikatsu 3rd Season"
  titlePt: "Re:Zero 3"
  format: tv
  episodes: 16
  duration: 24
  season: fall
  year: 2024
  studios: [White Fox]
  source: light-novel
  genres: [drama, fantasy, suspense, isekai, psychological]
  prequel: 42203
  score: 8.4
  synopsis: >-
    Um ano de paz depois do Santuário, Emilia e seu cavaleiro Subaru aceitam o convite de Anastasia para visitar
    Priestella, a cidade das comportas, onde as candidatas ao trono se reencontram. O descanso dura pouco: os
    Arcebispos do Pecado aparecem juntos e fazem da população inteira sua refém.
  cast:
    - { character: Subaru Natsuki, voice: Yusuke Kobayashi }
    - { character: Emilia, voice: Rie Takahashi }
    - { character: Regulus Corneas, voice: Akira Ishida, villain: true }
  soundtrack:
    - { type: opening, title: Reweave, artist: Konomi Suzuki }
    - { type: ending, title: NOX LUX, artist: "MYTH & ROID" }

- id: 54865
  title: Blue Lock vs. U-20 Japan
  titlePt: Blue Lock 2
  format: tv
  episodes: 14
  duration: 23
  season: fall
  year: 2024
  studios: ["8bit"]
  source: manga
  genres: [sports, shounen]
  prequel: 49596
  synopsis: >-
    A federação quer encerrar o Blue Lock, e Ego aposta o projeto numa única partida contra a seleção japonesa
    sub-20, reforçada por Sae Itoshi. Os 35 sobreviventes disputam as onze vagas em jogos de teste. Para ser
    titular, Isagi tem de mostrar que faz diferença ao lado de craques como Rin e Shidou.

- id: 54898
  title: Bungou Stray Dogs 5th Season
  titlePt: Bungo Stray Dogs 5
  format: tv
  episodes: 11
  duration: 23
  season: summer
  year: 2023
  studios: [Bones]
  source: manga
  genres: [action, mystery, supernatural, seinen]
  prequel: 50330
  score: 8.6
  synopsis: >-
    Caçados como terroristas, os detetives da Agência se reagrupam em torno de Ranpo para limpar o nome e deter a
    Decadência dos Anjos. Atsushi procura um aliado capaz de convencer o mundo, os Cães de Caça seguem no encalço e,
    numa prisão europeia, Dazai trava com Fyodor um duelo de previsões.

- id: 54900
  title: Wind Breaker
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2024
  studios: [CloverWorks]
  source: manga
  genres: [action, school, shounen]
  sequel: 59160
  score: 7.7
  synopsis: >-
    Rejeitado a vida toda pela aparência, Haruka Sakura entra no colégio Furin disposto a ser o mais forte entre os
    delinquentes. Para sua surpresa, os alunos de lá protegem o bairro e são queridos pelos moradores. Brigar ele
    sabe; o difícil é aprender a receber um agradecimento sem ficar vermelho.

- id: 54918
  title: "Tokyo Revengers: Tenjiku-hen"
  titlePt: "Tokyo Revengers: Arco Tenjiku"
  format: tv
  episodes: 13
  duration: 23
  season: fall
  year: 2023
  studios: [LIDENFILMS]
  source: manga
  genres: [action, drama, shounen]
  prequel: 50608
  score: 7.8
  synopsis: >-
    Membros da Toman são atacados por toda Tóquio pela Tenjiku, gangue de Yokohama liderada por Izana Kurokawa.
    Kisaki está com eles, e Izana tem um interesse pessoal em Mikey. Takemichi investiga essa ligação nas duas
    épocas, sabendo que o confronto que se aproxima pode ser sua última chance.
