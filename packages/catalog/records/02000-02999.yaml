- id: 2001
  title: Tengen Toppa Gurren Lagann
  titlePt: Gurren Lagann
  aliases: [TTGL]
  format: tv
  episodes: 27
  duration: 24
  season: spring
  year: 2007
  studios: [Gainax]
  source: original
  genres: [action, adventure, sci-fi, mecha]
  score: 8.6
  synopsis: >-
    Simon cava túneis numa vila subterrânea onde só o fanfarrão Kamina acredita que exista uma superfície. No dia em
    que o garoto desenterra um pequeno robô, um monstro mecânico despenca do teto, seguido pela atiradora Yoko. Os
    três furam o caminho até o céu aberto e declaram guerra a quem mantém a humanidade enterrada.
  cast:
    - { character: Simon, voice: Tetsuya Kakihara }
    - { character: Kamina, voice: Katsuyuki Konishi }
    - { character: Yoko Littner, voice: Marina Inoue }
    - { character: Nia, voice: Yukari Fukui }
    - { character: Viral, voice: Nobuyuki Hiyama, villain: true }
  soundtrack:
    - { type: opening, title: Sorairo Days, artist: Shoko Nakagawa }
    - { type: ending, title: Underground, artist: High Voltage }

- id: 2904
  title: "Code Geass: Hangyaku no Lelouch R2"
  titlePt: "Code Geass: Lelouch of the Rebellion R2"
  format: tv
  episodes: 25
  duration: 24
  season: spring
  year: 2008
  studios: [Sunrise]
  source: original
  genres: [action, drama, sci-fi, mecha, military]
  prequel: 1575
  score: 8.9
  synopsis: >-
    Um ano após a Rebelião Negra, Zero é dado como morto e Lelouch leva uma vida comum de estudante ao lado de um
    irmão chamado Rolo, sem notar que algo não fecha. O reencontro com C.C. o devolve à guerra contra Britannia.
    Vigiado de perto, ele precisa reerguer os Cavaleiros Negros e enfrentar Suzaku outra vez.
  cast:
    - { character: Lelouch Lamperouge, voice: Jun Fukuyama }
    - { character: Suzaku Kururugi, voice: Takahiro Sakurai }
    - { character: C.C., voice: Yukana }
    - { character: Kallen Stadtfeld, voice: Ami Koshimizu }
    - { character: Charles zi Britannia, voice: Norio Wakamoto, villain: true }
  soundtrack:
    - { type: opening, title: O2, artist: Orange Range }
    - { type: opening, title: World End, artist: FLOW }
    - { type: ending, title: Shiawase Neiro, artist: Orange Range }

- id: 2921
  title: Ashita no Joe 2
  aliases: [Tomorrow's Joe 2]
  format: tv
  episodes: 47
  duration: 24
  season: fall
  year: 1980
  studios: [Tokyo Movie Shinsha]
  source: manga
  genres: [drama, sports, shounen]
  prequel: 2402
  score: 8.8
  synopsis: >-
    Abalado pelo desfecho de sua luta mais importante, Joe Yabuki some por meses antes de reaparecer na academia de
    Danpei Tange. O retorno aos ringues mostra que a ferida não fechou, pois ele já não consegue golpear como antes.
    Yoko Shiraki acompanha de perto essa volta, que o leva a encarar boxeadores de nível mundial.
  cast:
    - { character: Joe Yabuki, voice: Teruhiko Aoi }
    - { character: Danpei Tange, voice: Jukei Fujioka }
    - { character: Yoko Shiraki, voice: Emi Tanaka }
  soundtrack:
    - { type: opening, title: Kizudarake no Eikou, artist: Takeshi Obo }
    - { type: ending, title: Hateshinaki Yami no Kanata ni, artist: Takeshi Obo }
