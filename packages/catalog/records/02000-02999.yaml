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

- id: 2025
  title: "Darker than Black: Kuro no Keiyakusha"
  titlePt: Darker than Black
  format: tv
  episodes: 25
  duration: 24
  season: spring
  year: 2007
  studios: [Bones]
  source: original
  genres: [action, mystery, sci-fi]
  sequel: 6573
  score: 8.1
  synopsis: >-
    Há dez anos surgiu em Tóquio o Portão do Inferno, o céu foi trocado por estrelas falsas e apareceram os
    Contratantes, gente que paga cada uso de seus poderes com um ritual compulsivo. Hei, que de dia posa de
    estudante chinês, executa missões para um sindicato enquanto a policial Misaki Kirihara segue seu rastro.
  cast:
    - { character: Hei, voice: Hidenobu Kiuchi }
    - { character: Yin, voice: Misato Fukuen }
    - { character: Misaki Kirihara, voice: Nana Mizuki }
  soundtrack:
    - { type: opening, title: Howling, artist: Abingdon Boys School }
    - { type: ending, title: Tsukiakari, artist: Rie fu }

- id: 2034
  title: "Lovely★Complex"
  aliases: [Lovely Complex, Love Com]
  format: tv
  episodes: 24
  duration: 24
  season: spring
  year: 2007
  studios: [Toei Animation]
  source: manga
  genres: [comedy, romance, school, shoujo]
  score: 8.0
  synopsis: >-
    Risa Koizumi é alta demais para uma garota, Atsushi Ootani é baixo demais para um rapaz, e a escola em Osaka
    trata as brigas dos dois como número de humor. Eles combinam se ajudar a arranjar namoro e descobrem que gostam
    das mesmas coisas. O plano complica quando Risa percebe por quem está caindo.
  cast:
    - { character: Risa Koizumi, voice: Akemi Okamura }
    - { character: Atsushi Ootani, voice: Akira Nagata }
    - { character: Nobuko Ishihara, voice: Saori Higashi }
  soundtrack:
    - { type: opening, title: "Kimi + Boku", artist: "Love?" }
    - { type: ending, title: "Kiss ~Kaerimichi no Love Song~", artist: Tegomass }

- id: 2116
  title: Captain Tsubasa
  titlePt: Super Campeões
  format: tv
  episodes: 128
  duration: 23
  season: fall
  year: 1983
  studios: [Tsuchida Productions]
  source: manga
  genres: [sports, shounen]
  score: 7.4
  synopsis: >-
    Tsubasa Oozora, o Oliver da dublagem brasileira, trata a bola como melhor amiga. Recém-chegado a Nankatsu,
    desafia o goleiro invicto Genzo Wakabayashi e chama a atenção do ex-craque brasileiro Roberto, que passa a
    treiná-lo. O sonho de jogar no Brasil começa pelo campeonato nacional infantil.

- id: 2167
  title: Clannad
  format: tv
  episodes: 23
  duration: 24
  season: fall
  year: 2007
  studios: [Kyoto Animation]
  source: visual-novel
  genres: [drama, romance, school]
  sequel: 4181
  score: 8.0
  synopsis: >-
    Tomoya Okazaki chega atrasado todo dia e detesta a cidade onde vive. Na ladeira da escola ele encontra Nagisa
    Furukawa, uma garota frágil que repete o ano e sonha em reabrir o clube de teatro. Ajudá-la o aproxima de outros
    colegas, cada um com uma história de família mal resolvida.
  cast:
    - { character: Tomoya Okazaki, voice: Yuichi Nakamura }
    - { character: Nagisa Furukawa, voice: Mai Nakahara }
    - { character: Kyou Fujibayashi, voice: Ryo Hirohashi }
    - { character: Youhei Sunohara, voice: Daisuke Sakaguchi }
  soundtrack:
    - { type: opening, title: "Megumeru ~cuckool mix 2007~", artist: eufonius }
    - { type: ending, title: Dango Daikazoku, artist: Chata }

- id: 2236
  title: Toki wo Kakeru Shoujo
  titlePt: A Garota que Conquistou o Tempo
  aliases: [The Girl Who Leapt Through Time]
  format: movie
  episodes: 1
  duration: 98
  season: summer
  year: 2006
  studios: [Madhouse]
  source: novel
  genres: [drama, romance, sci-fi]
  score: 8.1
  synopsis: >-
    Depois de escapar de um acidente que deveria ter sido fatal, Makoto Konno descobre que consegue saltar para o
    passado. Ela gasta o dom com bobagens: refazer provas, esticar o karaokê, fugir de conversas constrangedoras com
    os amigos Chiaki e Kousuke. Só que cada conserto empurra o problema para outra pessoa.
  cast:
    - { character: Makoto Konno, voice: Riisa Naka }
    - { character: Chiaki Mamiya, voice: Takuya Ishida }
    - { character: Kousuke Tsuda, voice: Mitsutaka Itakura }
  soundtrack:
    - { type: ending, title: Garnet, artist: Hanako Oku }

- id: 2251
  title: Baccano!
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2007
  studios: [Brain's Base]
  source: light-novel
  genres: [action, mystery, supernatural, historical]
  sequel: 3901
  score: 8.3
  synopsis: >-
    Nos Estados Unidos da Lei Seca, um elixir da imortalidade se perde entre mafiosos de Nova York, e o trem Flying
    Pussyfoot parte com mais de um bando disposto a tomá-lo. O jovem camorrista Firo e o casal de ladrões Isaac e
    Miria são peças de uma história contada fora de ordem, sem protagonista fixo.
  cast:
    - { character: Isaac Dian, voice: Masaya Onosaka }
    - { character: Miria Harvent, voice: Sayaka Aoki }
    - { character: Firo Prochainezo, voice: Hiroyuki Yoshino }
    - { character: Ladd Russo, voice: Keiji Fujiwara, villain: true }
  soundtrack:
    - { type: opening, title: "Gun's & Roses", artist: Paradise Lunch }
    - { type: ending, title: Calling, artist: Kaori Oda }

- id: 2476
  title: School Days
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2007
  studios: [TNK]
  source: visual-novel
  genres: [drama, romance, school]
  score: 5.6
  synopsis: >-
    Makoto Itou admira de longe Kotonoha Katsura, que pega o mesmo trem que ele. Sekai Saionji, sua vizinha de
    carteira, descobre a paixão e se oferece para aproximar os dois, escondendo que também gosta dele. O que começa
    como romance de colégio vai azedando à medida que Makoto se recusa a ser honesto.
  cast:
    - { character: Makoto Itou, voice: Daisuke Hirakawa }
    - { character: Kotonoha Katsura, voice: Tae Okajima }
    - { character: Sekai Saionji, voice: Shiho Kawaragi }
  soundtrack:
    - { type: opening, title: Innocent Blue, artist: DeviceHigh }

- id: 2759
  title: "Evangelion Movie 1: Jo"
  titlePt: "Evangelion: 1.11 Você (Não) Está Sozinho"
  aliases: [Evangelion 1.0]
  format: movie
  episodes: 1
  duration: 98
  season: summer
  year: 2007
  studios: [Khara]
  source: original
  genres: [action, drama, sci-fi, mecha, psychological]
  sequel: 3784
  score: 8.0
  synopsis: >-
    Chamado a Tóquio-3 pelo pai que não vê há anos, Shinji Ikari recebe a ordem de entrar num gigante chamado
    Evangelion e enfrentar um Anjo. Ele passa a morar com Misato e tenta decifrar a silenciosa Rei. O primeiro filme
    da tetralogia Rebuild refaz o começo da série, com animação inteiramente nova.
  cast:
    - { character: Shinji Ikari, voice: Megumi Ogata }
    - { character: Rei Ayanami, voice: Megumi Hayashibara }
    - { character: Misato Katsuragi, voice: Kotono Mitsuishi }
  soundtrack:
    - { type: ending, title: Beautiful World, artist: Hikaru Utada }

- id: 2890
  title: Gake no Ue no Ponyo
  titlePt: "Ponyo: Uma Amizade que Veio do Mar"
  aliases: [Ponyo]
  format: movie
  episodes: 1
  duration: 100
  season: summer
  year: 2008
  studios: [Studio Ghibli]
  source: original
  genres: [adventure, fantasy]
  score: 8.0
  synopsis: >-
    Sousuke, de cinco anos, solta uma peixinha presa num pote de vidro, dá a ela o nome de Ponyo e promete
    protegê-la. Filha do feiticeiro Fujimoto, ela é levada de volta ao fundo do mar, mas já decidiu que quer ser
    menina. A magia que libera para reencontrar o amigo tira o oceano inteiro do lugar.
  cast:
    - { character: Ponyo, voice: Yuria Nara }
    - { character: Sousuke, voice: Hiroki Doi }
    - { character: Lisa, voice: Tomoko Yamaguchi }
    - { character: Fujimoto, voice: George Tokoro }
  soundtrack:
    - { type: ending, title: Gake no Ue no Ponyo, artist: "Fujioka Fujimaki, Nozomi Ohashi" }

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

- id: 2966
  title: Ookami to Koushinryou
  aliases: [Spice and Wolf]
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2008
  studios: [Imagin]
  source: light-novel
  genres: [adventure, drama, fantasy, romance]
  sequel: 5341
  score: 8.2
  synopsis: >-
    O mercador Kraft Lawrence encontra em sua carroça uma moça com orelhas e cauda de lobo. É Holo, a divindade das
    colheitas de uma aldeia que já não precisa dela, e quer carona até sua terra no norte. Na estrada, os dois
    negociam peles e moedas e travam um duelo de provocações que nenhum quer perder.
  cast:
    - { character: Holo, voice: Ami Koshimizu }
    - { character: Kraft Lawrence, voice: Jun Fukuyama }
    - { character: Nora Arendt, voice: Mai Nakahara }
  soundtrack:
    - { type: opening, title: Tabi no Tochuu, artist: Natsumi Kiyoura }
    - { type: ending, title: Ringo Biyori, artist: Rocky Chack }

- id: 2993
  title: Rosario to Vampire
  aliases: ["Rosario + Vampire"]
  format: tv
  episodes: 13
  duration: 23
  season: winter
  year: 2008
  studios: [Gonzo]
  source: manga
  genres: [comedy, ecchi, fantasy, romance, school, shounen]
  sequel: 4214
  score: 6.7
  synopsis: >-
    Reprovado em todo colégio, Tsukune Aono é matriculado sem querer numa escola de monstros, onde humano descoberto
    é humano morto. Ele só fica por causa de Moka Akashiya, uma vampira meiga que adora seu sangue. Quando Tsukune
    tira o rosário do pescoço dela, desperta outra Moka, altiva e muito mais forte.
  cast:
    - { character: Tsukune Aono, voice: Daisuke Kishio }
    - { character: Moka Akashiya, voice: Nana Mizuki }
    - { character: Kurumu Kurono, voice: Misato Fukuen }
  soundtrack:
    - { type: opening, title: Cosmic Love, artist: Nana Mizuki }
    - { type: ending, title: Dancing in the Velvet Moon, artist: Nana Mizuki }
