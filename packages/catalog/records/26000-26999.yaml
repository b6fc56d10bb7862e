- id: 26055
  title: "JoJo no Kimyou na Bouken Part 3: Stardust Crusaders - Egypt-hen"
  titlePt: "JoJo's Bizarre Adventure: Stardust Crusaders - Battle in Egypt"
  aliases: [JoJo Parte 3, JJBA Stardust Crusaders 2]
  format: tv
  episodes: 24
  duration: 24
  season: winter
  year: 2015
  studios: [David Production]
  source: manga
  genres: [action, adventure, supernatural, shounen]
  prequel: 20899
  sequel: 31933
  score: 8.4
  synopsis: >-
    Jotaro e seus companheiros finalmente pisam no Egito, com poucos dias para salvar a mãe dele. O reforço enviado
    pela Fundação Speedwagon é Iggy, um cachorro mal-humorado que controla a areia. Entre o grupo e a mansão de DIO,
    no Cairo, estão nove usuários de Stands batizados com nomes de deuses egípcios.
  cast:
    - { character: Jotaro Kujo, voice: Daisuke Ono }
    - { character: Joseph Joestar, voice: Unsho Ishizuka }
    - { character: Jean Pierre Polnareff, voice: Fuminori Komatsu }
    - { character: Noriaki Kakyoin, voice: Daisuke Hirakawa }
    - { character: Muhammad Avdol, voice: Kenta Miyake }
    - { character: Dio Brando, voice: Takehito Koyasu, villain: true }
  soundtrack:
    - { type: opening, title: "JoJo Sono Chi no Kioku ~end of THE WORLD~", artist: "JO☆STARS" }
    - { type: ending, title: Last Train Home, artist: Pat Metheny Group }

- id: 26243
  title: Owari no Seraph
  titlePt: "Seraph of the End: Vampire Reign"
  aliases: [Seraph of the End]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2015
  studios: [Wit Studio]
  source: manga
  genres: [action, drama, supernatural, military, shounen]
  sequel: 28927
  score: 7.5
  synopsis: >-
    Um vírus mata os adultos, e os vampiros levam as crianças para servir de gado no subsolo. Yuuichirou escapa, mas
    a fuga planejada com Mikaela custa sua família do orfanato. Quatro anos depois, ele quer uma arma demoníaca e
    uma vaga na tropa de Guren, que só o aceita se ele aprender a fazer amigos.
  cast:
    - { character: Yuuichirou Hyakuya, voice: Miyu Irino }
    - { character: Mikaela Hyakuya, voice: Kensho Ono }
    - { character: Shinoa Hiiragi, voice: Saori Hayami }
    - { character: Guren Ichinose, voice: Yuichi Nakamura }
    - { character: Ferid Bathory, voice: Takahiro Sakurai, villain: true }
  soundtrack:
    - { type: opening, title: X.U., artist: "SawanoHiroyuki[nZk]:Gemie" }
    - { type: ending, title: scaPEGoat, artist: "SawanoHiroyuki[nZk]:Yosh" }

- id: 26349
  title: Danna ga Nani wo Itteiru ka Wakaranai Ken
  titlePt: I Can't Understand What My Husband Is Saying
  format: tv
  episodes: 13
  duration: 3
  season: fall
  year: 2014
  studios: [Seven]
  source: manga
  genres: [comedy, romance, slice-of-life]
  sequel: 29067
  score: 7.3
  synopsis: >-
    Kaoru trabalha em escritório, gosta de beber e não entende metade do que o marido fala. Hajime é um otaku
    convicto que vive de blog. Em episódios de três minutos, os recém-casados lidam com contas, parentes e amigos
    intrometidos, e vão descobrindo por que duas pessoas tão diferentes se sentem bem juntas.

- id: 26351
  title: Nagato Yuki-chan no Shoushitsu
  titlePt: The Disappearance of Nagato Yuki-chan
  format: tv
  episodes: 16
  duration: 23
  season: spring
  year: 2015
  studios: [Satelight]
  source: manga
  genres: [comedy, romance, slice-of-life, school]
  score: 6.8
  synopsis: >-
    Aqui Yuki Nagato não é alienígena, só uma garota tímida, viciada em videogame, que preside um clube de
    literatura prestes a fechar. Com o apoio de Ryouko Asakura, ela tenta se declarar a Kyon. A calma dura até
    Haruhi Suzumiya, aluna de outra escola, invadir a sala e assumir a programação do grupo.

- id: 26441
  title: Junketsu no Maria
  titlePt: Maria the Virgin Witch
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2015
  studios: [Production I.G]
  source: manga
  genres: [fantasy, historical, romance, comedy, seinen]
  score: 7.1
  synopsis: >-
    Na França da Guerra dos Cem Anos, a bruxa Maria interrompe batalhas com monstros porque detesta ver gente
    morrer. Isso irrita mercenários, a Igreja e o próprio Céu. O arcanjo Miguel decreta que ela perderá a magia
    junto com a virgindade, justo quando cresce seu afeto pelo jovem mensageiro Joseph.

- id: 26443
  title: Triage X
  format: tv
  episodes: 10
  duration: 23
  season: spring
  year: 2015
  studios: [Xebec]
  source: manga
  genres: [action, ecchi, shounen]
  score: 6.2
  synopsis: >-
    Por trás do Hospital Mochizuki funciona a Black Label, equipe de médicas, enfermeiras e estudantes que trata
    criminosos como tumores a extirpar. Arashi Mikami, salvo na infância por um transplante do melhor amigo, é um de
    seus executores. De moto e armado, ele cumpre missões ao lado da colega Mikoto Kiba.
