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
