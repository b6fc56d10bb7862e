- id: 15037
  title: "Corpse Party: Tortured Souls - Bougyakusareta Tamashii no Jukyou"
  aliases: ["Corpse Party: Tortured Souls", Corpse Party]
  format: ova
  episodes: 4
  duration: 29
  season: summer
  year: 2013
  studios: [Asread]
  source: game
  genres: [horror, mystery, supernatural]
  prequel: 13807
  score: 6.4
  synopsis: >-
    Para se despedir de uma colega, um grupo de estudantes faz uma simpatia de amizade eterna com um boneco de
    papel. O chão se abre e eles acordam separados em Heavenly Host, escola demolida após uma série de assassinatos.
    Satoshi, Naomi e Ayumi buscam a saída entre cadáveres e fantasmas de crianças, com violência explícita.

- id: 15039
  title: Ano Hi Mita Hana no Namae wo Bokutachi wa Mada Shiranai. Movie
  aliases: ["Anohana: The Movie", "Anohana: The Flower We Saw That Day - The Movie"]
  format: movie
  episodes: 1
  duration: 99
  season: summer
  year: 2013
  studios: [A-1 Pictures]
  source: original
  genres: [drama, supernatural]
  prequel: 9989
  score: 7.8
  synopsis: >-
    Um ano depois do verão em que Menma reapareceu, Jinta e os amigos combinam de se encontrar na base secreta, cada
    um com uma carta para ela. Escrever obriga todos a rever o que viveram e o que ainda não disseram. O filme
    mistura cenas da série a passagens inéditas da infância, vistas pelos olhos da menina.

- id: 15051
  title: Love Live! School Idol Project
  aliases: [Love Live!, μ's]
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2013
  studios: [Sunrise]
  source: other
  genres: [music, slice-of-life, school]
  sequel: 19111
  score: 7.4
  synopsis: >-
    O colégio Otonokizaka vai fechar por falta de alunas, e Honoka Kosaka resolve atrair matrículas formando um
    grupo de idols. Ela convence Umi e Kotori, mas ainda faltam músicas, público e a autorização de Eli, presidente
    do grêmio. De recruta em recruta nasce o μ's, de olho no campeonato Love Live.

- id: 15059
  title: Initial D Fifth Stage
  aliases: [Initial D 5]
  format: tv
  episodes: 14
  duration: 26
  season: fall
  year: 2012
  studios: [SynergySP]
  source: manga
  genres: [action, drama, sports, seinen]
  prequel: 18
  sequel: 22507
  score: 8.1
  synopsis: >-
    O Project D chega a Kanagawa, onde pilotos profissionais montaram quatro linhas de defesa nas serras. Takumi
    leva o velho AE86 a um nível que os rivais não sabem explicar e conhece a golfista Mika. Enquanto Keisuke
    amadurece ao volante, Ryosuke tem contas a acertar com um corredor conhecido como Deus da Morte.

- id: 15085
  title: Amnesia
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2013
  studios: [Brain's Base]
  source: visual-novel
  genres: [mystery, romance, supernatural, josei]
  score: 5.7
  synopsis: >-
    Uma jovem acorda em 1º de agosto sem lembrar nada de si, depois que o espírito Orion trombou com sua alma. Ela
    tenta disfarçar a amnésia no café onde trabalha e descobrir quem é seu namorado. O problema é que a data se
    repete, e a cada vez o namorado é outro, enquanto o misterioso Ukyo a alerta para acidentes.

- id: 15117
  title: "Kami nomi zo Shiru Sekai: Tenri-hen"
  aliases: ["The World God Only Knows: Tenri Arc"]
  format: ova
  episodes: 2
  duration: 25
  season: fall
  year: 2012
  studios: [Manglobe]
  source: manga
  genres: [comedy, romance, supernatural, shounen]
  prequel: 10080
  sequel: 16706
  score: 7.9
  synopsis: >-
    Keima nem se lembra de Tenri Ayukawa, a vizinha tímida com quem ficou preso numa caverna dez anos atrás. Ela
    reaparece trazendo dentro de si outra personalidade, Diana, e vira alvo da demônia Nora. Para despistá-la, os
    dois encenam um namoro, e ele fica sabendo como os espíritos escaparam do Inferno.

- id: 15119
  title: Senran Kagura
  aliases: ["Senran Kagura: Ninja Flash!"]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2013
  studios: [Artland]
  source: game
  genres: [action, comedy, ecchi, martial-arts, school]
  sequel: 36037
  score: 6.3
  synopsis: >-
    Atrás de uma parede falsa da Academia Hanzo, Asuka e quatro colegas treinam para ser ninjas. Neta de um mestre
    lendário, ela ainda tropeça nas técnicas básicas quando as alunas da Hebijo, escola de shinobis do mal, vêm
    atrás de um pergaminho secreto. Entre elas está Homura, que Asuka julgava ser uma nova amiga.

- id: 15197
  title: "Code Geass: Boukoku no Akito 2 - Hikisakareshi Yokuryuu"
  aliases: ["Code Geass: Akito the Exiled - The Wyvern Divided"]
  format: movie
  episodes: 1
  duration: 59
  season: summer
  year: 2013
  studios: [Sunrise]
  source: original
  genres: [action, sci-fi, mecha, military]
  prequel: 8888
  sequel: 15199
  score: 7.5
  synopsis: >-
    A unidade W-0 é lançada de foguete atrás das linhas inimigas, numa manobra de distração da qual não se espera
    que volte. Leila vai junto para ganhar a confiança de Ryo, Yukiya e Ayano. No combate, Akito é tomado por uma
    fúria que contamina os companheiros e se vê diante de Shin, cavaleiro ligado ao seu passado.

- id: 15225
  title: Hentai Ouji to Warawanai Neko.
  aliases: ["The \"Hentai\" Prince and the Stony Cat", Henneko]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2013
  studios: [J.C.Staff]
  source: light-novel
  genres: [comedy, romance, supernatural, school]
  score: 7.1
  synopsis: >-
    Yoto Yokodera pede a uma estátua de gato que o livre de suas máscaras sociais e passa a dizer tudo o que pensa,
    para horror da escola. Na mesma noite, Tsukiko deseja esconder as emoções e perde a capacidade de sorrir.
    Arrependidos, os dois saem atrás de quem recebeu aquilo que jogaram fora.

- id: 15227
  title: Kono Sekai no Katasumi ni
  titlePt: Neste Canto do Mundo
  aliases: [In This Corner of the World]
  format: movie
  episodes: 1
  duration: 129
  season: fall
  year: 2016
  studios: [MAPPA]
  source: manga
  genres: [drama, historical, seinen]
  score: 8.2
  synopsis: >-
    Em 1944, a distraída Suzu, que adora desenhar, deixa Hiroshima para se casar com um rapaz que mal conhece no
    porto militar de Kure. Ela aprende a conviver com a nova família e a inventar refeições com um racionamento cada
    vez menor. Os bombardeios vão virando rotina, e o calendário avança para agosto de 1945.

- id: 15315
  title: "Mondaiji-tachi ga Isekai kara Kuru Sou desu yo?"
  aliases: ["Problem Children Are Coming from Another World, Aren't They?", Mondaiji]
  format: tv
  episodes: 10
  duration: 25
  season: winter
  year: 2013
  studios: [Diomedéa]
  source: light-novel
  genres: [action, comedy, fantasy, isekai]
  score: 7.4
  synopsis: >-
    Izayoi, Asuka e You têm poderes demais e paciência de menos para o mundo em que nasceram. Uma carta os leva ao
    Pequeno Jardim, onde deuses e feras apostam territórios em jogos. Quem os chamou foi a Coelha Negra, na
    esperança de reerguer uma comunidade que perdeu até o nome para um Rei Demônio.
  cast:
    - { character: Izayoi Sakamaki, voice: Shintaro Asanuma }
    - { character: Coelha Negra, voice: Iori Nomizu }
    - { character: Asuka Kudou, voice: Sarah Emi Bridcutt }
    - { character: You Kasukabe, voice: Megumi Nakajima }
    - { character: Shiroyasha, voice: Satomi Arai }
  soundtrack:
    - { type: opening, title: "Black † White", artist: Iori Nomizu }
    - { type: ending, title: "To Be Continued?", artist: Kaori Sadohara }

- id: 15335
  title: "Gintama Movie 2: Kanketsu-hen - Yorozuya yo Eien Nare"
  aliases: ["Gintama: The Final Chapter - Be Forever Yorozuya"]
  format: movie
  episodes: 1
  duration: 110
  season: summer
  year: 2013
  studios: [Sunrise]
  source: manga
  genres: [action, comedy, sci-fi, historical, shounen]
  score: 8.9
  synopsis: >-
    Fazendo um bico num cinema, Gintoki flagra um pirata de filmes com cabeça de câmera e é lançado cinco anos no
    futuro. A Edo que encontra foi devastada por uma praga, e ele próprio é dado como morto. Disfarçado, tenta
    reaproximar Shinpachi e Kagura, agora crescidos e brigados, e descobrir o que houve.
  cast:
    - { character: Gintoki Sakata, voice: Tomokazu Sugita }
    - { character: Shinpachi Shimura, voice: Daisuke Sakaguchi }
    - { character: Kagura, voice: Rie Kugimiya }
  soundtrack:
    - { type: ending, title: Genjou Destruction, artist: SPYAIR }

- id: 15379
  title: Kotoura-san
  aliases: [The Troubled Life of Miss Kotoura]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2013
  studios: [AIC Classic]
  source: manga
  genres: [comedy, drama, romance, school, supernatural]
  score: 7.2
  synopsis: >-
    Haruka Kotoura lê mentes desde pequena e, por dizer o que ouvia, perdeu os amigos e a família. Ela chega à nova
    escola decidida a não se aproximar de ninguém. Só que Manabe, o colega ao lado, não liga de ter os pensamentos
    expostos, por mais vergonhosos que sejam, e entra com ela no clube de paranormalidade.

- id: 15417
  title: "Gintama': Enchousen"
  aliases: ["Gintama: Enchousen"]
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2012
  studios: [Sunrise]
  source: manga
  genres: [action, comedy, sci-fi, historical, shounen]
  prequel: 9969
  sequel: 28977
  score: 9.0
  synopsis: >-
    Gintoki chega à Yorozuya e descobre que foi substituído por Kintoki, um sujeito loiro, de cabelo liso e sem
    defeitos, de quem todos se lembram como se sempre tivesse sido o protagonista. Além de brigar pelo próprio
    lugar, ele aceita ajudar uma velha cortesã de Yoshiwara, promessa que o leva até o castelo do xogum.
  cast:
    - { character: Gintoki Sakata, voice: Tomokazu Sugita }
    - { character: Shinpachi Shimura, voice: Daisuke Sakaguchi }
    - { character: Kagura, voice: Rie Kugimiya }
    - { character: Kintoki Sakata, voice: Yuichi Nakamura, villain: true }
  soundtrack:
    - { type: opening, title: LET'S GO OUT, artist: AMOYAMO }
    - { type: opening, title: Sakura Mitsutsuki, artist: SPYAIR }
    - { type: ending, title: Moonwalk, artist: Monobright }

- id: 15451
  title: High School DxD New
  aliases: [High School DxD 2, DxD New]
  format: tv
  episodes: 12
  duration: 26
  season: summer
  year: 2013
  studios: [TNK]
  source: light-novel
  genres: [action, comedy, romance, supernatural, ecchi, school]
  prequel: 11617
  sequel: 24703
  score: 7.5
  synopsis: >-
    Xenovia e Irina, enviadas da Igreja, chegam à cidade atrás de fragmentos da Excalibur roubados por um anjo
    caído. A notícia reabre uma velha ferida de Kiba, e Issei desobedece a Rias para ajudá-lo. O caso ameaça a
    trégua entre anjos e demônios e põe no caminho do grupo o portador do Dragão Branco.
  cast:
    - { character: Issei Hyoudou, voice: Yuki Kaji }
    - { character: Rias Gremory, voice: Yoko Hikasa }
    - { character: Akeno Himejima, voice: Shizuka Ito }
    - { character: Asia Argento, voice: Azumi Asakura }
    - { character: Xenovia, voice: Risa Taneda }
    - { character: Koneko Toujou, voice: Ayana Taketatsu }
  soundtrack:
    - { type: opening, title: Sympathy, artist: Larval Stage Planning }
    - { type: opening, title: Gekijouron, artist: ZAQ }
    - { type: ending, title: Houteishiki wa Kotaenai, artist: Occult Kenkyuubu Girls }

- id: 15565
  title: Maken-Ki! Two
  aliases: [Maken-Ki! 2]
  format: tv
  episodes: 10
  duration: 24
  season: winter
  year: 2014
  studios: [Xebec]
  source: manga
  genres: [action, comedy, ecchi, martial-arts, school]
  prequel: 9936
  score: 6.4
  synopsis: >-
    Takeru, Haruko e o comitê de segurança da Academia Tenbi agora lidam com ocorrências bem menos heroicas. Um
    ladrão de roupas íntimas, um clube de mangá com poderes e outros usos indevidos dos Maken tumultuam o campus. Os
    episódios são quase todos avulsos e trocam os grandes duelos pela comédia picante.

- id: 15583
  title: Date A Live
  aliases: [DAL]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2013
  studios: ["AIC Plus+"]
  source: light-novel
  genres: [action, fantasy, romance, sci-fi, school]
  sequel: 19163
  score: 7.2
  synopsis: >-
    Sempre que um Espírito surge na Terra, um tremor espacial arrasa quarteirões inteiros. O exército responde com
    mísseis, mas Kotori, irmã de Shido Itsuka, comanda uma organização com outro método. Como Shido pode selar esses
    poderes com um beijo, sua missão é chamar cada Espírito para sair, a começar pela desconfiada Tohka.
  cast:
    - { character: Shido Itsuka, voice: Nobunaga Shimazaki }
    - { character: Tohka Yatogami, voice: Marina Inoue }
    - { character: Kotori Itsuka, voice: Ayana Taketatsu }
    - { character: Origami Tobiichi, voice: Misuzu Togashi }
    - { character: Yoshino, voice: Iori Nomizu }
    - { character: Kurumi Tokisaki, voice: Asami Sanada, villain: true }
  soundtrack:
    - { type: opening, title: Date A Live, artist: sweet ARMS }
    - { type: ending, title: SAVE THE WORLD, artist: Iori Nomizu }

- id: 15605
  title: Brothers Conflict
  aliases: [BroCon]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2013
  studios: [Brain's Base]
  source: novel
  genres: [romance, comedy, shoujo]
  synopsis: >-
    Filha única de um aventureiro, Ema Hinata ganha treze irmãos de uma vez quando o pai se casa de novo. Ela se
    muda para o prédio dos Asahina sonhando com uma família de verdade, mas vários dos rapazes se apaixonam por ela.
    Quem tenta mantê-los à distância é Juli, o esquilo cuja fala só Ema entende.

- id: 15687
  title: Chuunibyou demo Koi ga Shitai! Lite
  aliases: ["Love, Chunibyo & Other Delusions Lite"]
  format: ona
  episodes: 6
  duration: 6
  season: fall
  year: 2012
  studios: [Kyoto Animation]
  source: light-novel
  genres: [comedy, slice-of-life, school]
  score: 7.2
  synopsis: >-
    Seis curtas publicados na internet mostram o que Rikka Takanashi e companhia fazem entre um episódio e outro. Um
    treino de vôlei vira batalha épica, preparar o jantar exige rituais e Dekomori segue em guerra com Nibutani. Há
    espaço também para a irmã de Yuuta, que tenta entender as antigas manias dele.

- id: 15689
  title: "Nekomonogatari: Kuro"
  aliases: [Nekomonogatari Black, Neko Kuro]
  format: special
  episodes: 4
  duration: 27
  season: fall
  year: 2012
  studios: [Shaft]
  source: light-novel
  genres: [comedy, romance, supernatural, ecchi]
  prequel: 11597
  sequel: 17074
  score: 7.9
  synopsis: >-
    No feriado da Golden Week, Koyomi Araragi encontra Tsubasa Hanekawa com um curativo no rosto e a ajuda a
    enterrar um gato atropelado. Horas depois, uma criatura de orelhas felinas começa a atacar gente pela cidade.
    Para salvar a colega, ele precisa enxergar o que há por trás da aluna perfeita e da casa onde ela mora.
  cast:
    - { character: Koyomi Araragi, voice: Hiroshi Kamiya }
    - { character: Tsubasa Hanekawa, voice: Yui Horie }
    - { character: Meme Oshino, voice: Takahiro Sakurai }
    - { character: Tsukihi Araragi, voice: Yuka Iguchi }
    - { character: Karen Araragi, voice: Eri Kitamura }
  soundtrack:
    - { type: opening, title: perfect slumbers, artist: Yui Horie }
    - { type: ending, title: Kieru daydream, artist: Marina Kawano }

- id: 15699
  title: Haiyore! Nyaruko-san W
  aliases: ["Nyarko-san: Another Crawling Chaos W", Nyaruko 2]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2013
  studios: [Xebec]
  source: light-novel
  genres: [comedy, romance, sci-fi]
  prequel: 11785
  score: 7.2
  synopsis: >-
    Nyaruko, Kuuko e Hasuta continuam morando de favor na casa de Mahiro e quase esqueceram que têm emprego. Uma
    inspeção de rotina, a visita de uma prima e novos criminosos espaciais ameaçam a mordomia, sempre por motivos
    ridículos. Entre uma paródia e outra, o rapaz já não rejeita a alienígena com tanta convicção.

- id: 15809
  title: Hataraku Maou-sama!
  titlePt: The Devil is a Part-Timer!
  aliases: [Hataraku Maou]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2013
  studios: [White Fox]
  source: light-novel
  genres: [comedy, fantasy, romance, isekai]
  sequel: 48413
  score: 7.7
  synopsis: >-
    Derrotado em Ente Isla, o Rei Demônio Satan foge por um portal e cai em Tóquio, quase sem magia. Sob o nome de
    Sadao Maou, divide uma quitinete com seu general e planeja dominar o mundo a partir de uma promoção na
    lanchonete MgRonald. A heroína Emilia veio atrás dele e, por ora, paga o aluguel com telemarketing.
  cast:
    - { character: Sadao Maou, voice: Ryota Osaka }
    - { character: Emi Yusa, voice: Yoko Hikasa }
    - { character: Chiho Sasaki, voice: Nao Toyama }
    - { character: Shiro Ashiya, voice: Yuki Ono }
    - { character: Hanzo Urushihara, voice: Hiro Shimono }
    - { character: Suzuno Kamazuki, voice: Kanae Ito }
  soundtrack:
    - { type: opening, title: ZERO!!, artist: Minami Kuribayashi }
    - { type: ending, title: Tsuki Hana, artist: nano.RIPE }
