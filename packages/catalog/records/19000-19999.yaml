- id: 19111
  title: Love Live! School Idol Project 2nd Season
  titlePt: Love Live! School Idol Project 2ª temporada
  aliases: [Love Live! 2]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2014
  studios: [Sunrise]
  source: other
  genres: [music, slice-of-life, school]
  prequel: 15051
  sequel: 24997
  score: 7.8
  synopsis: >-
    Honoka mal assumiu a presidência do grêmio quando é anunciada uma segunda edição do Love Live. Para chegar à
    final, o μ's precisa bater as campeãs do A-RISE já na eliminatória regional. É a última chance das nove juntas,
    pois Eli, Nozomi e Nico vão se formar, e ninguém sabe se o grupo deve continuar sem elas.

- id: 19151
  title: Walkure Romanze
  aliases: ["Walkure Romanze: Shoujo Kishi Monogatari"]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2013
  studios: ["8bit"]
  source: visual-novel
  genres: [action, romance, ecchi, sports, school]
  score: 6.5
  synopsis: >-
    Takahiro Mizuno era uma promessa da justa a cavalo até se machucar, e hoje estuda para ser auxiliar de
    cavaleiros na Academia Winford. Quando a amiga Mio é desafiada para um duelo sem nunca ter competido, ele a
    treina. Com o torneio chegando, as melhores amazonas da escola também o querem como assistente.

- id: 19157
  title: Youkai Watch
  titlePt: Yo-kai Watch
  aliases: [Yokai Watch]
  format: tv
  episodes: 214
  duration: 24
  season: winter
  year: 2014
  studios: [OLM]
  source: game
  genres: [comedy, supernatural, kids]
  sequel: 37324
  score: 6.8
  synopsis: >-
    Caçando insetos no bosque, Natham liberta de uma máquina de cápsulas o fantasma Whisper, que se declara seu
    mordomo. O menino ganha um relógio que revela os Yo-kai, espíritos culpados por esquecimentos, brigas e outros
    azares do dia a dia. Ao fazer amizade com eles, como o gato Jibanyan, pode chamá-los quando precisar.
  cast:
    - { character: Natham, voice: Haruka Tomatsu }
    - { character: Whisper, voice: Tomokazu Seki }
    - { character: Jibanyan, voice: Etsuko Kozakura }
    - { character: Komasan, voice: Aya Endo }
  soundtrack:
    - { type: opening, title: Geragerapo no Uta, artist: King Cream Soda }
    - { type: ending, title: Youkai Taisou Daiichi, artist: Dream5 }

- id: 19163
  title: Date A Live II
  titlePt: Date A Live 2ª temporada
  aliases: [DAL 2]
  format: tv
  episodes: 10
  duration: 24
  season: spring
  year: 2014
  studios: [Production IMS]
  source: light-novel
  genres: [action, fantasy, romance, sci-fi, school]
  prequel: 15583
  sequel: 36633
  score: 7.2
  synopsis: >-
    Uma excursão escolar leva Shido até Kaguya e Yuzuru, Espíritos gêmeos que o nomeiam juiz de sua última disputa.
    O desafio seguinte é a cantora Miku, que odeia homens e o obriga a se disfarçar de garota. Enquanto isso, a
    corporação DEM, de Isaac Westcott, prepara o terreno para pôr as mãos em Tohka.
  cast:
    - { character: Shido Itsuka, voice: Nobunaga Shimazaki }
    - { character: Tohka Yatogami, voice: Marina Inoue }
    - { character: Kaguya Yamai, voice: Maaya Uchida }
    - { character: Yuzuru Yamai, voice: Sarah Emi Bridcutt }
    - { character: Miku Izayoi, voice: Minori Chihara }
    - { character: Isaac Westcott, voice: Ryotaro Okiayu, villain: true }
  soundtrack:
    - { type: opening, title: Trust in you, artist: sweet ARMS }
    - { type: ending, title: Day to Story, artist: Kaori Sadohara }

- id: 19221
  title: "Ore no Nounai Sentakushi ga, Gakuen Love Comedy wo Zenryoku de Jama Shiteiru"
  aliases: [Noucome, My Mental Choices Are Completely Interfering with My School Romantic Comedy]
  format: tv
  episodes: 10
  duration: 24
  season: fall
  year: 2013
  studios: [Diomedéa]
  source: light-novel
  genres: [comedy, romance, school]
  score: 7.1
  synopsis: >-
    De repente, uma voz apresenta a Kanade Amakusa duas opções humilhantes, e a cabeça dele dói até que escolha uma.
    A maldição já arruinou sua reputação na escola. Uma dessas escolhas faz cair do céu Chocolat, ajudante comilona
    e inútil, e com ela vêm missões divinas que ele precisa cumprir para se livrar do problema.

- id: 19285
  title: "Shingeki no Kyojin: Ano Hi Kara"
  aliases: ["Attack on Titan: Since That Day", Attack on Titan 13.5]
  format: special
  episodes: 1
  duration: 24
  season: summer
  year: 2013
  studios: [Wit Studio]
  source: manga
  genres: [action, drama, military, shounen]
  score: 7.2
  synopsis: >-
    Do dia em que o Titã Colossal apareceu sobre Shiganshina até a batalha pelo distrito de Trost, este especial
    resume os treze primeiros episódios da série. Eren, Mikasa e Armin perdem a casa, passam pelo treinamento
    militar e encaram o primeiro combate. Foi exibido no meio da temporada, como recapitulação.

- id: 19291
  title: Pokemon XY
  titlePt: "Pokémon, a Série: XY"
  aliases: [Pokémon XY, "Pokémon the Series: XY"]
  format: tv
  episodes: 93
  duration: 23
  season: fall
  year: 2013
  studios: [OLM]
  source: game
  genres: [action, adventure, comedy, fantasy, kids]
  prequel: 17873
  sequel: 31592
  score: 7.3
  synopsis: >-
    Recém-chegado a Lumiose, Ash faz amizade com o inventor Clemont e sua irmãzinha Bonnie e ganha a confiança de um
    Froakie rebelde. Ao grupo se junta Serena, que o conheceu na infância e ainda procura um sonho próprio. Na
    corrida pelas insígnias de Kalos, eles dão de cara com o mistério da Megaevolução.
  cast:
    - { character: Ash Ketchum, voice: Rica Matsumoto }
    - { character: Pikachu, voice: Ikue Otani }
    - { character: Serena, voice: Mayuki Makiguchi }
    - { character: Clemont, voice: Yuki Kaji }
    - { character: Bonnie, voice: Mariya Ise }
    - { character: Jessie, voice: Megumi Hayashibara, villain: true }
  soundtrack:
    - { type: opening, title: V (Volt), artist: Yusuke }
    - { type: ending, title: X Kaikyou Y Keshiki, artist: "J☆Dee'Z" }

- id: 19315
  title: Pupa
  format: tv
  episodes: 12
  duration: 4
  season: winter
  year: 2014
  studios: [Studio Deen]
  source: manga
  genres: [horror, psychological, fantasy]
  score: 3.3
  synopsis: >-
    Vítimas de um pai violento, os irmãos Utsutsu e Yume só têm um ao outro. Depois de verem borboletas vermelhas,
    são infectados por um vírus: ela vira um monstro faminto por carne humana, e ele passa a se regenerar. Para que
    a irmã não ataque ninguém, Utsutsu se oferece como alimento, observado pela cientista Maria.

- id: 19363
  title: Gin no Saji 2nd Season
  titlePt: Silver Spoon 2ª temporada
  aliases: [Silver Spoon 2]
  format: tv
  episodes: 11
  duration: 22
  season: winter
  year: 2014
  studios: [A-1 Pictures]
  source: manga
  genres: [comedy, slice-of-life, drama, school, shounen]
  prequel: 16918
  score: 8.3
  synopsis: >-
    Hachiken vira vice-presidente do clube de hipismo, adota um cachorro e aceita tarefas demais no festival da
    escola. Ele nota que Aki e Komaba escondem alguma preocupação e insiste em saber qual é. Assim conhece as
    dívidas que rondam as fazendas de leite, e tem de encarar também o próprio pai.

- id: 19365
  title: Samurai Flamenco
  aliases: [Samumenco]
  format: tv
  episodes: 22
  duration: 22
  season: fall
  year: 2013
  studios: [Manglobe]
  source: original
  genres: [action, comedy]
  score: 6.9
  synopsis: >-
    Sem poder algum, o modelo Masayoshi Hazama veste uma fantasia de herói e sai à noite repreendendo quem fuma em
    local proibido. O policial Goto descobre e vira seu confidente a contragosto. Um vídeo viraliza, surgem
    imitadoras, e os inimigos vão ficando muito maiores do que a dupla poderia prever.

- id: 19369
  title: Outbreak Company
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2013
  studios: [feel.]
  source: light-novel
  genres: [comedy, fantasy, isekai]
  score: 7.2
  synopsis: >-
    O recluso Shinichi Kanou gabarita um teste de cultura otaku e acorda num império com dragões e elfos. O governo
    japonês achou uma passagem para lá e quer que ele popularize mangás e animes. Com a criada meio-elfa Myucel e a
    imperatriz Petralka, ele abre uma escola e acaba mexendo com a divisão de classes do lugar.

- id: 19429
  title: Akuma no Riddle
  titlePt: Riddle Story of Devil
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2014
  studios: [Diomedéa]
  source: manga
  genres: [action, girls-love, school, suspense]
  score: 6.6
  synopsis: >-
    Das treze alunas da Turma Negra, doze são assassinas, e a que matar Haru Ichinose poderá pedir o que quiser. A
    fria Tokaku Azuma chega para competir, mas se comove com a teimosia da vítima em se formar viva. Ela muda de
    lado e passa a enfrentar as colegas, uma a uma, sem nunca ter conseguido matar ninguém.

- id: 19489
  title: "Little Witch Academia: Mahoujikake no Parade"
  titlePt: "Little Witch Academia: The Enchanted Parade"
  aliases: [LWA 2]
  format: movie
  episodes: 1
  duration: 53
  season: summer
  year: 2015
  studios: [Trigger]
  source: original
  genres: [adventure, comedy, fantasy, school]
  prequel: 14349
  score: 7.8
  synopsis: >-
    Como castigo por mais uma trapalhada, Akko, Lotte e Sucy têm de organizar o desfile anual da cidade, em que
    bruxas costumam levar tomatadas. Akko quer transformá-lo num grande espetáculo, com a ajuda de outras três
    alunas problemáticas. De tão empolgada, atropela as amigas bem quando mais vai precisar delas.

- id: 19647
  title: "Hajime no Ippo: Rising"
  aliases: [Hajime no Ippo 3, "Fighting Spirit: Rising"]
  format: tv
  episodes: 25
  duration: 22
  season: fall
  year: 2013
  studios: ["Madhouse,MAPPA"]
  source: manga
  genres: [sports, drama, comedy, shounen]
  prequel: 5258
  score: 8.6
  synopsis: >-
    Os desafiantes já estudaram o Dempsey Roll, e Ippo precisa reinventar seu golpe para manter o cinturão contra o
    pescador Shimabukuro e o cruel Sawamura. Aoki tem sua chance de título e Takamura sobe ao ringue com David
    Eagle. Há espaço ainda para a juventude do treinador Kamogawa, no Japão do pós-guerra.
  cast:
    - { character: Ippo Makunouchi, voice: Kohei Kiyasu }
    - { character: Mamoru Takamura, voice: Rikiya Koyama }
    - { character: Masaru Aoki, voice: Wataru Takagi }
    - { character: Genji Kamogawa, voice: Shozo Iizuka }
    - { character: Ryuhei Sawamura, voice: Shinichiro Miki, villain: true }
  soundtrack:
    - { type: opening, title: Yakan Hikou, artist: Wasureranneyo }
    - { type: ending, title: Buchikome!!, artist: Shikuramen }

- id: 19685
  title: Kanojo ga Flag wo Oraretara
  titlePt: If Her Flag Breaks
  aliases: [Gaworare]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2014
  studios: [Hoods Entertainment]
  source: light-novel
  genres: [comedy, romance, school]
  synopsis: >-
    Sobrevivente de um naufrágio, Souta Hatate vê bandeirinhas sobre a cabeça das pessoas, indicando amizade, amor
    ou morte. Convencido de que traz azar, ele derruba todas as que o envolvem. Nanami, Akane e outras colegas
    insistem em ficar por perto e lotam seu alojamento, sem saber da bandeira que ele próprio carrega.

- id: 19703
  title: Kyousou Giga (TV)
  titlePt: Kyousougiga
  aliases: [Capital Craze]
  format: tv
  episodes: 10
  duration: 25
  season: fall
  year: 2013
  studios: [Toei Animation]
  source: original
  genres: [action, fantasy, supernatural, drama]
  score: 7.7
  synopsis: >-
    Um monge cujos desenhos ganham vida criou uma Kyoto espelhada para morar com a família e um dia partiu com a
    esposa. Os três filhos governam a cidade desde então, à espera dos pais. A rotina se quebra quando Koto cai do
    céu com um martelo gigante, procurando uma coelha preta e as próprias origens.

- id: 19769
  title: Mahou Sensou
  titlePt: Magical Warfare
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2014
  studios: [Madhouse]
  source: light-novel
  genres: [action, fantasy, school]
  score: 5.7
  synopsis: >-
    Takeshi Nanase socorre uma garota desmaiada perto do clube de kendo e, exposto à magia dela, vira mago. O mesmo
    acontece com seus amigos Kurumi e Kazumi. Levados por Mui à Academia Subaru, num mundo em ruínas, eles entram na
    guerra contra os Ghost Trailers, que também se interessam pelo irmão ressentido de Takeshi.

- id: 19775
  title: Sidonia no Kishi
  titlePt: Knights of Sidonia
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2014
  studios: [Polygon Pictures]
  source: manga
  genres: [action, sci-fi, mecha, seinen]
  sequel: 24893
  score: 7.6
  synopsis: >-
    Mil anos após a destruição do Sistema Solar pelos Gauna, a nave Sidonia carrega o que pode ser o resto da
    humanidade. Nagate Tanikaze cresceu escondido em seus porões, treinando num simulador, e é pego roubando arroz.
    A capitã o põe para pilotar um robô lendário, justo quando as criaturas reaparecem.

- id: 19815
  title: No Game No Life
  aliases: [NGNL]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2014
  studios: [Madhouse]
  source: light-novel
  genres: [comedy, fantasy, ecchi, isekai]
  prequel: 33674
  score: 8.0
  synopsis: >-
    Os irmãos Sora e Shiro não saem do quarto e nunca perderam uma partida na internet. Depois de vencerem o deus
    Tet no xadrez, são levados a Disboard, onde a violência é proibida e até fronteiras se decidem em jogos. A dupla
    assume a causa dos humanos, a mais fraca das dezesseis raças, e mira o próprio Tet.
  cast:
    - { character: Sora, voice: Yoshitsugu Matsuoka }
    - { character: Shiro, voice: Ai Kayano }
    - { character: Stephanie Dola, voice: Yoko Hikasa }
    - { character: Jibril, voice: Yukari Tamura }
  soundtrack:
    - { type: opening, title: This game, artist: Konomi Suzuki }
    - { type: ending, title: Oración, artist: Ai Kayano }

- id: 19951
  title: "Hunter x Hunter Movie 2: The Last Mission"
  aliases: ["Hunter x Hunter: The Last Mission"]
  format: movie
  episodes: 1
  duration: 97
  season: fall
  year: 2013
  studios: [Madhouse]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  prequel: 13271
  score: 7.3
  synopsis: >-
    Gon e Killua voltam à Arena Celestial para torcer por Zushi num torneio, e o prédio é tomado por invasores que
    fazem Netero refém. O líder, Jed, usa um poder nascido do rancor e quer expor um crime antigo da Associação dos
    Hunters. Com Kurapika e Leorio também presos ali, os garotos abrem caminho até o topo.
