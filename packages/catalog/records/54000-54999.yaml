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
