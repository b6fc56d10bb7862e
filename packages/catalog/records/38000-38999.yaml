- id: 38000
  title: Kimetsu no Yaiba
  titlePt: "Demon Slayer: Kimetsu no Yaiba"
  aliases: [Demon Slayer, KnY]
  format: tv
  episodes: 26
  duration: 23
  season: spring
  year: 2019
  studios: [ufotable]
  source: manga
  genres: [action, supernatural, historical, shounen]
  sequel: 40456
  score: 8.4
  synopsis: >-
    Tanjiro Kamado volta de vender carvão e encontra a família massacrada. Só a irmã Nezuko sobreviveu, transformada
    em oni, mas ainda capaz de protegê-lo. Para devolver a humanidade a ela, o garoto treina a Respiração da Água e
    entra para os Caçadores de Onis, ao lado do medroso Zenitsu e do selvagem Inosuke.
  cast:
    - { character: Tanjiro Kamado, voice: Natsuki Hanae, voicePt: Daniel Figueira }
    - { character: Nezuko Kamado, voice: Akari Kito }
    - { character: Zenitsu Agatsuma, voice: Hiro Shimono, voicePt: Adrian Tatini }
    - { character: Inosuke Hashibira, voice: Yoshitsugu Matsuoka }
    - { character: Muzan Kibutsuji, voice: Toshihiko Seki, villain: true }
  soundtrack:
    - { type: opening, title: Gurenge, artist: LiSA }
    - { type: ending, title: from the edge, artist: FictionJunction feat. LiSA }

- id: 38003
  title: Bungou Stray Dogs 3rd Season
  titlePt: Bungo Stray Dogs 3ª temporada
  aliases: [BSD 3]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2019
  studios: [Bones]
  source: manga
  genres: [action, mystery, supernatural, seinen]
  prequel: 32867
  sequel: 50330
  score: 8.2
  synopsis: >-
    Aos quinze anos, Dazai e Chuuya se conhecem investigando um boato sobre o antigo chefe da Máfia do Porto. De
    volta ao presente, Atsushi e a Agência de Detetives Armados enfrentam Fyodor Dostoyevsky, líder dos Ratos na
    Casa dos Mortos, cujo plano é fazer as duas organizações de Yokohama se destruírem.
  cast:
    - { character: Atsushi Nakajima, voice: Yuto Uemura }
    - { character: Osamu Dazai, voice: Mamoru Miyano }
    - { character: Chuuya Nakahara, voice: Kisho Taniyama }
    - { character: Ryunosuke Akutagawa, voice: Kensho Ono }
    - { character: Fyodor Dostoyevsky, voice: Akira Ishida, villain: true }
  soundtrack:
    - { type: opening, title: Setsuna no Ai, artist: GRANRODEO }
    - { type: ending, title: Lily, artist: Luck Life }

- id: 38040
  title: "Kono Subarashii Sekai ni Shukufuku wo! Movie: Kurenai Densetsu"
  titlePt: "KonoSuba: Legend of Crimson"
  aliases: [KonoSuba Movie, KonoSuba O Filme]
  format: movie
  episodes: 1
  duration: 90
  season: summer
  year: 2019
  studios: [J.C.Staff]
  source: light-novel
  genres: [adventure, comedy, fantasy, isekai]
  prequel: 32937
  sequel: 49458
  score: 8.4
  synopsis: >-
    Yunyun aparece com uma carta alarmante: a vila dos Demônios Carmesins estaria prestes a cair diante do exército
    do Rei Demônio. Kazuma, Aqua e Darkness acompanham Megumin à terra natal e encontram um povo inteiro tão teatral
    quanto ela. Entre pais interesseiros e a general Sylvia, a visita sai do controle.
  cast:
    - { character: Kazuma, voice: Jun Fukushima }
    - { character: Megumin, voice: Rie Takahashi }
    - { character: Aqua, voice: Sora Amamiya }
    - { character: Darkness, voice: Ai Kayano }
    - { character: Yunyun, voice: Aki Toyosaki }
    - { character: Sylvia, voice: Akeno Watanabe, villain: true }
  soundtrack:
    - { type: opening, title: "1 Millimeter Symphony", artist: Machico }
    - { type: ending, title: My Home Town, artist: "Sora Amamiya, Rie Takahashi, Ai Kayano" }

- id: 38080
  title: Kono Oto Tomare!
  titlePt: "Kono Oto Tomare!: Sounds of Life"
  aliases: [Sounds of Life]
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2019
  studios: [Platinum Vision]
  source: manga
  genres: [drama, music, school, shounen]
  sequel: 38889
  score: 7.9
  synopsis: >-
    Único membro que restou no clube de koto, Takezo desconfia quando o suposto delinquente Chika Kudo pede para
    entrar. O rapaz quer entender o instrumento que o avô fabricava. Com a prodígio Satowa Hozuki e três novatos,
    eles têm um mês para tocar diante da escola e evitar o fechamento do clube.

- id: 38084
  title: "Fate/Grand Order: Zettai Majuu Sensen Babylonia"
  titlePt: "Fate/Grand Order Absolute Demonic Front: Babylonia"
  aliases: [FGO Babylonia]
  format: tv
  episodes: 21
  duration: 23
  season: fall
  year: 2019
  studios: [CloverWorks]
  source: game
  genres: [action, fantasy, supernatural]
  prequel: 38086
  sequel: 41497
  score: 7.9
  synopsis: >-
    Ritsuka Fujimaru e Mash viajam à Mesopotâmia antiga para corrigir a sétima singularidade que ameaça a história
    humana. Uruk resiste atrás de uma muralha às feras enviadas por uma aliança de três deusas. Guiados por Merlin,
    os dois precisam primeiro provar seu valor ao atarefado rei Gilgamesh.

- id: 38101
  title: "5-toubun no Hanayome"
  titlePt: The Quintessential Quintuplets
  aliases: [Gotoubun no Hanayome, As Quíntuplas]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2019
  studios: [Tezuka Productions]
  source: manga
  genres: [comedy, romance, school, shounen]
  sequel: 39783
  score: 7.6
  synopsis: >-
    Melhor aluno da escola e filho de uma família endividada, Futaro Uesugi aceita um bico bem pago de professor
    particular. As alunas são Ichika, Nino, Miku, Yotsuba e Itsuki, quíntuplas à beira da reprovação que fogem dele
    e dos livros. Uma das cinco será sua noiva no futuro; resta saber qual.
  cast:
    - { character: Futaro Uesugi, voice: Yoshitsugu Matsuoka }
    - { character: Ichika Nakano, voice: Kana Hanazawa }
    - { character: Nino Nakano, voice: Ayana Taketatsu }
    - { character: Miku Nakano, voice: Miku Ito }
    - { character: Yotsuba Nakano, voice: Ayane Sakura }
    - { character: Itsuki Nakano, voice: Inori Minase }
  soundtrack:
    - { type: opening, title: Gotoubun no Kimochi, artist: Nakano-ke no Itsutsugo }
    - { type: ending, title: Sign, artist: Aya Uchida }

- id: 38145
  title: "Doukyonin wa Hiza, Tokidoki, Atama no Ue."
  titlePt: My Roommate is a Cat
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2019
  studios: [Zero-G]
  source: manga
  genres: [comedy, slice-of-life]
  score: 7.7
  synopsis: >-
    Subaru Mikazuki, escritor de mistério que evita gente, recolhe uma gata de rua junto ao túmulo dos pais porque
    ela lhe dá ideias. Cuidar de Haru o obriga a sair de casa e aceitar ajuda. Cada episódio mostra também a versão
    da gata, convencida de que é ela quem mantém vivo aquele humano que esquece de comer.

- id: 38186
  title: Bokutachi wa Benkyou ga Dekinai
  titlePt: "We Never Learn: BOKUBEN"
  aliases: [Bokuben]
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2019
  studios: [Studio Silver, Arvo Animation]
  source: manga
  genres: [comedy, romance, school, shounen]
  sequel: 40004
  score: 7.3
  synopsis: >-
    Para ganhar uma bolsa universitária, Nariyuki Yuiga aceita dar aulas às gênias da escola. Fumino brilha em
    literatura e quer cursar exatas; Rizu domina a matemática e insiste em humanas. Com a nadadora Uruka, ruim em
    tudo que envolva caderno, ele tenta ensinar sem pedir que nenhuma desista do sonho.

- id: 38234
  title: "One Piece Movie 14: Stampede"
  titlePt: "One Piece: Stampede"
  format: movie
  episodes: 1
  duration: 101
  season: summer
  year: 2019
  studios: [Toei Animation]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  score: 8.2
  synopsis: >-
    Os Chapéus de Palha chegam ao Festival Pirata, onde tripulações do mundo todo disputam um tesouro deixado por
    Gol D. Roger. A festa de Buena Festa é uma armadilha, e quem espera os convidados é Douglas Bullet,
    ex-companheiro do Rei dos Piratas. Luffy terá de lutar ao lado de rivais, marinheiros e revolucionários.

- id: 38249
  title: "Saiki Kusuo no Ψ-nan: Kanketsu-hen"
  aliases: ["The Disastrous Life of Saiki K.: Final Arc", Saiki K 3]
  format: special
  episodes: 1
  duration: 47
  season: fall
  year: 2018
  studios: [J.C.Staff, Egg Firm]
  source: manga
  genres: [comedy, supernatural, school, shounen]
  prequel: 34612
  sequel: 40542
  score: 8.2
  synopsis: >-
    Kusuo Saiki ainda só quer sossego, mas os colegas inventam de viajar juntos justamente quando ele tem um assunto
    sério a resolver. Um vulcão ameaça o Japão, e nem seus poderes bastaram até hoje para contê-lo. Com Nendo, Kaido
    e Teruhashi por perto, fica cada vez mais difícil guardar o segredo.

- id: 38256
  title: "Magia Record: Mahou Shoujo Madoka☆Magica Gaiden"
  titlePt: "Magia Record: Puella Magi Madoka Magica Side Story"
  aliases: [Magia Record, MagiReco]
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2020
  studios: [Shaft]
  source: game
  genres: [drama, suspense, psychological, magical-girl]
  sequel: 41530
  score: 6.8
  synopsis: >-
    Iroha Tamaki luta contra bruxas sem lembrar que desejo fez em troca de seus poderes. Um boato de que garotas
    mágicas podem ser salvas em Kamihama a leva à cidade, onde recorda a irmã, Ui, apagada da memória de todos. Com
    a veterana Yachiyo, investiga lendas urbanas que se tornam reais.

- id: 38297
  title: "Maou-sama, Retry!"
  titlePt: "Demon Lord, Retry!"
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2019
  studios: [Ekachi Epilka]
  source: light-novel
  genres: [adventure, comedy, fantasy, isekai]
  sequel: 56400
  score: 6.3
  synopsis: >-
    Ao desligar o jogo que administrou por quinze anos, Akira Ono acorda em outro mundo no corpo do chefão, Hakuto
    Kunai. Ele salva a menina Aku e sai viajando com ela, já com a cabeça a prêmio por causa da cara de mafioso. Em
    vez de conquistar reinos, invoca antigos subordinados e investe em hospital e águas termais.

- id: 38328
  title: Azur Lane
  aliases: [Azur Lane the Animation]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2019
  studios: [Bibury Animation Studios]
  source: game
  genres: [action, sci-fi, military]
  score: 6.3
  synopsis: >-
    Garotas que encarnam navios de guerra se uniram para expulsar as Sirens dos oceanos, mas a aliança racha quando
    o Eixo Vermelho adota a tecnologia inimiga. Akagi e Kaga atacam a base da Azur Lane, defendida por Enterprise. A
    porta-aviões só sabe lutar, e a criada Belfast resolve ensiná-la a viver.

- id: 38329
  title: Seishun Buta Yarou wa Yumemiru Shoujo no Yume wo Minai
  titlePt: Rascal Does Not Dream of a Dreaming Girl
  aliases: [Bunny Girl Senpai Movie, AoButa Movie]
  format: movie
  episodes: 1
  duration: 90
  season: spring
  year: 2019
  studios: [CloverWorks]
  source: light-novel
  genres: [drama, romance, supernatural, school]
  prequel: 37450
  sequel: 53129
  score: 8.6
  synopsis: >-
    O namoro de Sakuta e Mai vai bem até que Shoko Makinohara, primeiro amor do rapaz, aparece pedindo abrigo. O
    estranho é que existe outra Shoko, ainda menina, internada com uma doença grave no coração. Ao procurar a
    ligação entre as duas, Sakuta se aproxima da origem das cicatrizes que carrega no peito.
  cast:
    - { character: Sakuta Azusagawa, voice: Kaito Ishikawa }
    - { character: Mai Sakurajima, voice: Asami Seto }
    - { character: Shoko Makinohara, voice: Inori Minase }
    - { character: Rio Futaba, voice: Atsumi Tanezaki }
  soundtrack:
    - { type: ending, title: Fukashigi no Carte, artist: "Asami Seto, Nao Toyama, Atsumi Tanezaki, Maaya Uchida, Yurika Kubo, Inori Minase" }

- id: 38349
  title: Wotaku ni Koi wa Muzukashii OVA
  aliases: [Wotakoi OVA]
  format: ova
  episodes: 3
  duration: 24
  season: winter
  year: 2019
  studios: [A-1 Pictures, Lapin Track]
  source: manga
  genres: [comedy, romance, slice-of-life]
  prequel: 35968
  score: 8.1
  synopsis: >-
    Três histórias extras voltam aos casais otakus do escritório. Uma mostra como Kabakura e Koyanagi passaram de
    capitães rivais de vôlei a namorados; outra segue a amizade atrapalhada de Naoya com a tímida gamer Ko. Por fim,
    Narumi e Hirotaka embarcam com os colegas numa viagem da empresa.

- id: 38397
  title: "Nande Koko ni Sensei ga!?"
  aliases: ["Why the Hell are You Here, Teacher!?"]
  format: tv
  episodes: 12
  duration: 12
  season: spring
  year: 2019
  studios: [Tear Studio]
  source: manga
  genres: [comedy, ecchi, school, seinen]
  score: 6.4
  synopsis: >-
    Kana Kojima é a professora mais temida da escola, mas perde toda a pose nos acidentes em que vive se metendo com
    Ichiro Sato. Os dois acabam presos nos lugares mais impróprios, sempre por azar. A comédia de episódios curtos
    repete a sina com outras três duplas, cada qual com seus mal-entendidos.

- id: 38408
  title: Boku no Hero Academia 4th Season
  titlePt: My Hero Academia 4ª temporada
  aliases: [BNHA 4, MHA 4]
  format: tv
  episodes: 25
  duration: 23
  season: fall
  year: 2019
  studios: [Bones]
  source: manga
  genres: [action, school, shounen]
  prequel: 36456
  sequel: 41587
  score: 7.9
  synopsis: >-
    Midoriya consegue uma vaga na agência de Sir Nighteye, antigo parceiro de All Might, que preferia ver o veterano
    Mirio como sucessor. Na primeira patrulha, os dois esbarram em Eri, uma menina apavorada sob a guarda do mafioso
    Overhaul. Resgatá-la vira uma operação contra um clã inteiro da yakuza.
  cast:
    - { character: Izuku Midoriya, voice: Daiki Yamashita, voicePt: Lipe Volpato }
    - { character: Mirio Togata, voice: Tarusuke Shingaki }
    - { character: Sir Nighteye, voice: Shinichiro Miki }
    - { character: Eri, voice: Seiran Kobayashi }
    - { character: Overhaul, voice: Kenjiro Tsuda, villain: true }
  soundtrack:
    - { type: opening, title: Polaris, artist: BLUE ENCOUNT }
    - { type: opening, title: Starmarker, artist: KANA-BOON }
    - { type: ending, title: Koukai no Uta, artist: Sayuri }

- id: 38409
  title: Cike Wu Liuqi
  titlePt: Scissor Seven
  aliases: [Killer Seven]
  format: ona
  episodes: 10
  duration: 14
  season: spring
  year: 2018
  studios: [Sharefun Studio]
  source: original
  genres: [action, comedy, drama, martial-arts]
  sequel: 40784
  score: 7.9
  synopsis: >-
    Sem memória e sem dinheiro, Seven faz um curso relâmpago de assassino e usa uma barraca de cabeleireiro como
    fachada. Controla uma tesoura com a mente e se disfarça de qualquer coisa, mas costuma ficar amigo dos alvos.
    Com o galo Dai Bo, toca a vida na ilha até que matadores de verdade começam a reconhecê-lo.

- id: 38414
  title: "Re:Zero kara Hajimeru Isekai Seikatsu - Hyouketsu no Kizuna"
  titlePt: "Re:Zero - The Frozen Bond"
  aliases: [Frozen Bond]
  format: movie
  episodes: 1
  duration: 76
  season: fall
  year: 2019
  studios: [White Fox]
  source: light-novel
  genres: [drama, fantasy]
  sequel: 31240
  score: 7.6
  synopsis: >-
    Antes de conhecer Subaru, Emilia vive numa floresta congelada, cuidando de elfos transformados em estátuas de
    gelo. Os aldeões a temem pela semelhança com a Bruxa, e só o espírito Puck lhe faz companhia. Quando bandidos e
    um espírito de fogo vêm atrás dela, os dois precisam decidir o que são um para o outro.

- id: 38472
  title: Isekai Quartet
  format: tv
  episodes: 12
  duration: 12
  season: spring
  year: 2019
  studios: [Studio Puyukai]
  source: original
  genres: [comedy, fantasy, isekai, school]
  sequel: 39988
  score: 7.4
  synopsis: >-
    Um botão vermelho aparece diante de Kazuma, Ainz, Subaru e Tanya, e os quatro vão parar com seus companheiros em
    mais um mundo: uma escola comum. Em versão miniatura, os elencos de KonoSuba, Overlord, Re:Zero e Youjo Senki
    dividem a sala. Há aulas, excursão e gincana, com Aqua louca para exorcizar metade da turma.

- id: 38474
  title: "Yuru Camp△ Season 2"
  titlePt: Laid-Back Camp 2ª temporada
  aliases: [Yuru Camp 2]
  format: tv
  episodes: 13
  duration: 23
  season: winter
  year: 2021
  studios: [C-Station]
  source: manga
  genres: [slice-of-life, comedy]
  prequel: 34798
  sequel: 53410
  score: 8.5
  synopsis: >-
    Rin passa a virada do ano acampando à beira-mar, e Nadeshiko arranja um emprego para comprar equipamento e
    tentar sua primeira viagem sozinha. Chiaki, Aoi e Ena aprendem a não subestimar o frio. O inverno termina com
    todas na estrada rumo à península de Izu, entre mirantes, termas e comida de fogareiro.

- id: 38480
  title: Toaru Kagaku no Accelerator
  titlePt: A Certain Scientific Accelerator
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2019
  studios: [J.C.Staff, A.C.G.T.]
  source: manga
  genres: [action, sci-fi, fantasy]
  score: 7.2
  synopsis: >-
    Internado depois de levar um tiro para proteger Last Order, o esper mais forte da Cidade Acadêmica só queria se
    recuperar em paz. A necromante Esther Rosenthal invade seu quarto fugindo de uma milícia que usa cadáveres como
    armas. Ao saber que a menina também é alvo, Accelerator resolve o caso à sua maneira.

- id: 38481
  title: Toaru Kagaku no Railgun T
  titlePt: A Certain Scientific Railgun T
  aliases: [Railgun 3]
  format: tv
  episodes: 25
  duration: 23
  season: winter
  year: 2020
  studios: [J.C.Staff]
  source: manga
  genres: [action, sci-fi, fantasy]
  prequel: 16049
  score: 8.2
  synopsis: >-
    Durante o festival esportivo Daihasei, uma das clones de Mikoto Misaka desaparece, e Kuroko, Uiharu e Saten
    deixam de reconhecer a amiga. Tudo aponta para Misaki Shokuhou, a controladora de mentes de Tokiwadai. Mais
    tarde, vira moda na cidade um tipo de cartão que permite viver os sonhos de outras pessoas.

- id: 38483
  title: Ore wo Suki nano wa Omae dake ka yo
  titlePt: "ORESUKI: Are you the only one who loves me?"
  aliases: [Oresuki]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2019
  studios: [Connect]
  source: light-novel
  genres: [comedy, romance, school]
  sequel: 40936
  score: 7.3
  synopsis: >-
    Joro se faz de bonzinho para conquistar a amiga de infância Himawari ou a veterana Cosmos. As duas o chamam para
    conversar num banco de praça e confessam que amam o melhor amigo dele. A única interessada em Joro é Pansy, a
    garota ferina da biblioteca, que conhece sua verdadeira personalidade e o segue por toda parte.

- id: 38524
  title: Shingeki no Kyojin Season 3 Part 2
  titlePt: "Attack on Titan 3ª temporada, parte 2"
  aliases: [AoT 3 Part 2]
  format: tv
  episodes: 10
  duration: 23
  season: spring
  year: 2019
  studios: [Wit Studio]
  source: manga
  genres: [action, drama, suspense, military, shounen]
  prequel: 35760
  sequel: 40028
  score: 9.1
  synopsis: >-
    A Divisão de Reconhecimento marcha até Shiganshina para fechar a Muralha Maria e alcançar o porão da casa de
    Eren, onde estariam as respostas sobre os titãs. O inimigo já está à espera. Cercados, Erwin, Levi e Armin
    precisam decidir quantas vidas vale a verdade sobre o mundo do lado de fora.
  cast:
    - { character: Eren Yeager, voice: Yuki Kaji, voicePt: Lucas Almeida }
    - { character: Armin Arlert, voice: Marina Inoue }
    - { character: Levi, voice: Hiroshi Kamiya }
    - { character: Erwin Smith, voice: Daisuke Ono }
    - { character: Titã Bestial, voice: Takehito Koyasu, villain: true }
  soundtrack:
    - { type: opening, title: Shoukei to Shikabane no Michi, artist: Linked Horizon }
    - { type: ending, title: Name of Love, artist: cinema staff }

- id: 38555
  title: Otome Game no Hametsu Flag shika Nai Akuyaku Reijou ni Tensei shiteshimatta...
  titlePt: "My Next Life as a Villainess: All Routes Lead to Doom!"
  aliases: [Hamefura, Bakarina]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2020
  studios: [Silver Link.]
  source: light-novel
  genres: [comedy, fantasy, romance, isekai, school]
  sequel: 42282
  score: 7.4
  synopsis: >-
    Ao bater a cabeça, a pequena nobre Catarina Claes lembra que vive dentro de um jogo de romance e que é a vilã,
    condenada ao exílio ou à morte. Para se prevenir, aprende esgrima, cultiva uma horta e trata todos bem. Sem
    perceber, conquista os pretendentes, as rivais e até Maria, a heroína da história.

- id: 38572
  title: Assassins Pride
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2019
  studios: [EMT Squared]
  source: light-novel
  genres: [action, fantasy, school]
  score: 5.9
  synopsis: >-
    A humanidade sobrevive em Flandore, cidade em forma de lustre cercada pela noite, onde só os nobres têm mana.
    Kufa Vampir é enviado como tutor de Melida Angel, herdeira sem poderes, com ordem de matá-la caso seja
    ilegítima. Comovido com o esforço da aluna, ele decide enganar os mandantes e torná-la forte.

- id: 38573
  title: "Tsuujou Kougeki ga Zentai Kougeki de Ni-kai Kougeki no Okaasan wa Suki desu ka?"
  titlePt: "Do You Love Your Mom and Her Two-Hit Multi-Target Attacks?"
  aliases: [Okaasan Online, Okaa-san Online]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2019
  studios: [J.C.Staff]
  source: light-novel
  genres: [adventure, comedy, fantasy, ecchi, isekai]
  score: 5.5
  synopsis: >-
    Masato realiza o sonho de entrar num videogame, só que sua mãe, Mamako, vai junto. Com duas espadas sagradas,
    ela elimina todos os monstros antes que o filho dê um passo. O jogo é um programa do governo para reaproximar
    famílias, e as companheiras Wise e Medhi têm problemas maternos bem piores que os dele.

- id: 38594
  title: "Kimi to, Nami ni Noretara"
  aliases: [Ride Your Wave]
  format: movie
  episodes: 1
  duration: 96
  season: spring
  year: 2019
  studios: [Science SARU]
  source: original
  genres: [drama, romance, supernatural]
  score: 7.6
  synopsis: >-
    A surfista Hinako se muda para o litoral e se apaixona por Minato, o bombeiro que a resgata de um incêndio.
    Quando o mar o leva, ela não consegue mais nem olhar para as ondas. Até que, ao cantarolar a música dos dois, vê
    o namorado aparecer na água e passa a carregá-lo consigo, adiando a despedida.

- id: 38610
  title: Tejina-senpai
  titlePt: Magical Sempai
  format: tv
  episodes: 12
  duration: 12
  season: summer
  year: 2019
  studios: [LIDENFILMS]
  source: manga
  genres: [comedy, ecchi, school, seinen]
  score: 6.3
  synopsis: >-
    Obrigado a escolher um clube, um calouro abre a porta errada e vira assistente de uma veterana apaixonada por
    mágica. Ela tem tanto medo de plateia que erra todos os truques, mesmo diante de uma pessoa só. Pombas, cordas e
    caixas de espadas sempre a deixam em apuros, e sobra para ele socorrê-la.

- id: 38619
  title: Joshikousei no Mudazukai
  aliases: [Wasteful Days of High School Girls]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2019
  studios: [Passione]
  source: manga
  genres: [comedy, school, slice-of-life]
  score: 7.7
  synopsis: >-
    Tanaka entra no ensino médio querendo um namorado e só então nota que a escola é feminina. Apelidada de Baka,
    ela rebatiza as colegas conforme suas manias: Wota desenha mangá, Robo não demonstra emoção e Yamai acha que tem
    poderes. Juntas, gastam a juventude em conversas que não levam a lugar nenhum.

- id: 38656
  title: Darwin's Game
  format: tv
  episodes: 11
  duration: 26
  season: winter
  year: 2020
  studios: [Nexus]
  source: manga
  genres: [action, mystery, suspense, shounen]
  score: 7.2
  synopsis: >-
    Kaname Sudo abre no celular o convite de um amigo e, minutos depois, é perseguido por um assassino fantasiado de
    panda. O aplicativo é um jogo de vida ou morte em que cada participante ganha um poder chamado Sigil. Para
    sobreviver e achar os organizadores, ele se alia a Shuka, a rainha invicta das correntes.
  cast:
    - { character: Kaname Sudo, voice: Yusuke Kobayashi }
    - { character: Shuka Karino, voice: Reina Ueda }
    - { character: Rein Kashiwagi, voice: Nichika Omori }
    - { character: Ryuji Maesaka, voice: Taku Yashiro }
    - { character: Wang, voice: Yoshitsugu Matsuoka, villain: true }
  soundtrack:
    - { type: opening, title: CHAIN, artist: ASCA }
    - { type: ending, title: Alive, artist: Mashiro Ayano }

- id: 38659
  title: "Shinchou Yuusha: Kono Yuusha ga Ore Tueee Kuse ni Shinchou Sugiru"
  titlePt: "Cautious Hero: The Hero Is Overpowered but Overly Cautious"
  aliases: [Cautious Hero, Shinchou Yuusha]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2019
  studios: [White Fox]
  source: light-novel
  genres: [action, adventure, comedy, fantasy, isekai]
  score: 7.5
  synopsis: >-
    Encarregada de salvar um mundo de dificuldade máxima, a deusa Ristarte invoca Seiya Ryuguin, herói de atributos
    excepcionais. Só não leu o aviso de que ele é cauteloso além da conta. Seiya treina por dias antes de sair,
    compra três armaduras e incinera até os restos de um slime, para desespero dela.
  cast:
    - { character: Seiya Ryuguin, voice: Yuichiro Umehara }
    - { character: Ristarte, voice: Aki Toyosaki }
    - { character: Mash, voice: Kengo Kawanishi }
    - { character: Elulu, voice: Aoi Koga }
    - { character: Ariadoa, voice: Hibiku Yamamura }
  soundtrack:
    - { type: opening, title: TIT FOR TAT, artist: "MYTH & ROID" }
    - { type: ending, title: "be perfect, plz!", artist: Riko Azuna }

- id: 38668
  title: Dorohedoro
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2020
  studios: [MAPPA]
  source: manga
  genres: [action, comedy, fantasy, horror, seinen]
  sequel: 57779
  score: 8.1
  synopsis: >-
    No Buraco, bairro imundo onde feiticeiros testam magia nos moradores, Caiman vive com cabeça de lagarto e
    nenhuma memória. Com a amiga Nikaido, dona de um restaurante de guioza, ele caça magos para descobrir quem o
    transformou. As mortes irritam o chefão En, que põe os matadores Shin e Noi atrás da dupla.
  cast:
    - { character: Caiman, voice: Wataru Takagi }
    - { character: Nikaido, voice: Reina Kondo }
    - { character: En, voice: Kenyu Horiuchi, villain: true }
    - { character: Shin, voice: Yoshimasa Hosoya }
    - { character: Noi, voice: Yu Kobayashi }
    - { character: Ebisu, voice: Miyu Tomita }
  soundtrack:
    - { type: opening, title: Welcome to Chaos, artist: "(K)NoW_NAME" }
    - { type: ending, title: "Who am I?", artist: "(K)NoW_NAME" }

- id: 38671
  title: Enen no Shouboutai
  titlePt: Fire Force
  format: tv
  episodes: 24
  duration: 24
  season: summer
  year: 2019
  studios: [David Production]
  source: manga
  genres: [action, sci-fi, supernatural, shounen]
  sequel: 40956
  score: 7.7
  synopsis: >-
    Em Tóquio, pessoas pegam fogo sem aviso e viram monstros chamados Infernais. Shinra Kusakabe, que solta chamas
    pelos pés e sorri quando fica nervoso, entra na 8ª Companhia de bombeiros especiais querendo ser herói. Ele
    também busca a verdade sobre o incêndio que destruiu sua família, pelo qual levou a culpa.
  cast:
    - { character: Shinra Kusakabe, voice: Gakuto Kajiwara }
    - { character: Arthur Boyle, voice: Yusuke Kobayashi }
    - { character: Akitaru Obi, voice: Kazuya Nakai }
    - { character: Maki Oze, voice: Saeko Kamijo }
    - { character: Iris, voice: M.A.O }
    - { character: Tamaki Kotatsu, voice: Aoi Yuki }
  soundtrack:
    - { type: opening, title: Inferno, artist: Mrs. GREEN APPLE }
    - { type: opening, title: MAYDAY, artist: coldrain feat. Ryo }
    - { type: ending, title: veil, artist: Keina Suda }
    - { type: ending, title: Nounai, artist: Lenny code fiction }

- id: 38680
  title: Fruits Basket 1st Season
  titlePt: Fruits Basket (2019)
  aliases: [Furuba]
  format: tv
  episodes: 25
  duration: 23
  season: spring
  year: 2019
  studios: [TMS Entertainment]
  source: manga
  genres: [drama, romance, supernatural, shoujo]
  sequel: 40417
  score: 8.2
  synopsis: >-
    Órfã e morando escondida numa barraca, Tohru Honda é acolhida na casa do colega Yuki Sohma. Ela logo descobre o
    segredo da família: alguns membros viram animais do zodíaco chinês quando abraçados por alguém do sexo oposto.
    Convivendo com Yuki, Shigure e o esquentado Kyo, percebe o quanto a maldição machuca cada um.
  cast:
    - { character: Tohru Honda, voice: Manaka Iwami }
    - { character: Kyo Sohma, voice: Yuma Uchida }
    - { character: Yuki Sohma, voice: Nobunaga Shimazaki }
    - { character: Shigure Sohma, voice: Yuichi Nakamura }
    - { character: Akito Sohma, voice: Maaya Sakamoto, villain: true }
  soundtrack:
    - { type: opening, title: Again, artist: Beverly }
    - { type: opening, title: Chime, artist: Ai Otsuka }
    - { type: ending, title: Lucky Ending, artist: Vickeblanka }
    - { type: ending, title: One Step Closer, artist: INTERSECTION }

- id: 38691
  title: Dr. Stone
  format: tv
  episodes: 24
  duration: 24
  season: summer
  year: 2019
  studios: [TMS Entertainment]
  source: manga
  genres: [adventure, comedy, sci-fi, shounen]
  sequel: 40852
  score: 8.3
  synopsis: >-
    Um clarão transforma toda a humanidade em pedra. Cerca de 3.700 anos depois, o gênio Senku desperta e decide
    refazer a civilização do zero, do sabão à eletricidade, com a força bruta do amigo Taiju. O plano de reviver
    todo mundo esbarra em Tsukasa, lutador que prefere um mundo novo sem os adultos de antes.
  cast:
    - { character: Senku Ishigami, voice: Yusuke Kobayashi }
    - { character: Taiju Oki, voice: Makoto Furukawa }
    - { character: Kohaku, voice: Manami Numakura }
    - { character: Chrome, voice: Gen Sato }
    - { character: Tsukasa Shishio, voice: Yuichi Nakamura, villain: true }
  soundtrack:
    - { type: opening, title: Good Morning World!, artist: BURNOUT SYNDROMES }
    - { type: ending, title: LIFE, artist: Rude-α }

- id: 38699
  title: "Boku no Hero Academia the Movie 1: Futari no Hero Specials"
  aliases: ["All Might: Rising"]
  format: special
  season: winter
  year: 2019
  studios: [Bones]
  source: manga
  genres: [action, shounen]
  score: 7.6
  synopsis: >-
    Material extra do filme 2 Heróis, que volta à juventude de Toshinori Yagi, antes de ele ser o Símbolo da Paz. O
    confronto de sua mestra, Nana Shimura, com All For One marca o rapaz para sempre. Aconselhado por Gran Torino, o
    futuro All Might decide partir para os Estados Unidos e ficar mais forte.

- id: 38735
  title: "7 Seeds"
  aliases: [Seven Seeds]
  format: ona
  episodes: 12
  duration: 25
  season: spring
  year: 2019
  studios: [Gonzo]
  source: manga
  genres: [adventure, drama, mystery, sci-fi, suspense]
  sequel: 40602
  score: 6.6
  synopsis: >-
    A tímida Natsu acorda num barco em plena tempestade, e Hana, numa ilha infestada de insetos gigantes. Elas fazem
    parte de equipes congeladas pelo governo para repovoar a Terra depois da queda de um meteoro. Num Japão
    irreconhecível, os grupos procuram abrigos, comida e algum sinal de quem amavam.

- id: 38753
  title: Araburu Kisetsu no Otome-domo yo.
  aliases: [O Maidens in Your Savage Season, Araoto]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2019
  studios: [Lay-duce]
  source: manga
  genres: [comedy, drama, romance, school]
  score: 7.3
  synopsis: >-
    Uma frase dita sem cerimônia no clube de literatura faz cinco colegiais perceberem que não sabem nada sobre sexo
    além do que leram. Kazusa já não consegue encarar o amigo de infância Izumi, e a rígida Sonezaki se assusta ao
    ser notada. Cada uma atravessa a puberdade aos tropeços, pondo a amizade em risco.

- id: 38759
  title: Sewayaki Kitsune no Senko-san
  titlePt: The Helpful Fox Senko-san
  aliases: [Senko-san]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2019
  studios: [Doga Kobo]
  source: manga
  genres: [comedy, slice-of-life, supernatural]
  score: 7.3
  synopsis: >-
    Esgotado pelas horas extras, Nakano chega em casa e encontra uma raposa divina de oitocentos anos preparando o
    jantar. Senko foi enviada para dissipar a escuridão que o estresse acumula nele. O tratamento inclui comida
    caseira, casa arrumada e, em dias especialmente ruins, permissão para afofar sua cauda.

- id: 38778
  title: Midara na Ao-chan wa Benkyou ga Dekinai
  titlePt: Ao-chan Can't Study!
  format: tv
  episodes: 12
  duration: 12
  season: spring
  year: 2019
  studios: [Silver Link.]
  source: manga
  genres: [comedy, romance, ecchi, school, shounen]
  score: 6.6
  synopsis: >-
    Filha de um famoso autor de livros eróticos, Ao Horie estuda sem parar para ir morar bem longe do pai. O plano
    desanda quando o popular Kijima se declara. Certa de que todo homem só pensa naquilo, ela vê malícia em cada
    gesto do rapaz, sem notar que a imaginação mais fértil ali é a sua.

- id: 38787
  title: Senryuu Shoujo
  aliases: [Senryu Girl]
  format: tv
  episodes: 12
  duration: 12
  season: spring
  year: 2019
  studios: [Connect]
  source: manga
  genres: [comedy, romance, slice-of-life, school, shounen]
  score: 7.3
  synopsis: >-
    Nanako não fala: tudo o que quer dizer, escreve em poemas de dezessete sílabas. No clube de literatura, passa as
    tardes com Eiji, ex-delinquente de cara feia e versos ruins. A presidente Amane torce pelo casal e espiona cada
    passeio, enquanto os dois se entendem perfeitamente sem perceber o óbvio.

- id: 38790
  title: Itai no wa Iya nanode Bougyoryoku ni Kyokufuri Shitai to Omoimasu.
  titlePt: "BOFURI: I Don't Want to Get Hurt, so I'll Max Out My Defense."
  aliases: [Bofuri]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2020
  studios: [Silver Link.]
  source: light-novel
  genres: [action, adventure, comedy, fantasy]
  sequel: 41514
  score: 7.5
  synopsis: >-
    Novata em videogames, Kaede entra no NewWorld Online com o nome Maple e põe todos os pontos em defesa, porque
    não quer sentir dor. Fica lentíssima, mas nada a machuca, e suas ideias inocentes rendem habilidades absurdas.
    Com a amiga Sally, vira a sensação do servidor e o pesadelo dos desenvolvedores.
  cast:
    - { character: Maple, voice: Kaede Hondo }
    - { character: Sally, voice: Ruriko Noguchi }
    - { character: Kasumi, voice: Saori Hayami }
    - { character: Kanade, voice: Satomi Arai }
    - { character: Kuromu, voice: Noriaki Sugiyama }
  soundtrack:
    - { type: opening, title: Kyuukyoku Unbalance!, artist: Junjo no Afilia }
    - { type: ending, title: Play the world, artist: Rico Sasaki }

- id: 38793
  title: Tensei shitara Slime Datta Ken OVA
  titlePt: That Time I Got Reincarnated as a Slime OAD
  aliases: [Tensura OVA]
  format: ova
  episodes: 5
  duration: 23
  season: summer
  year: 2019
  studios: ["8bit"]
  source: manga
  genres: [comedy, fantasy, isekai, shounen]
  score: 7.5
  synopsis: >-
    Nas folgas do governo de Tempest, Rimuru organiza um torneio de sumô e se mete numa confusão por causa de
    almofadas feitas à sua imagem. Depois, como professor em Ingrassia, leva os cinco alunos a uma prova de campo. A
    competição entre turmas fica séria quando o grupo topa com ladrões pelo caminho.

- id: 38816
  title: Hello World
  format: movie
  episodes: 1
  duration: 97
  season: summer
  year: 2019
  studios: [Graphinica]
  source: original
  genres: [drama, romance, sci-fi]
  score: 7.5
  synopsis: >-
    Na Kyoto de 2027, o indeciso Naomi Katagaki recebe a visita de si mesmo, dez anos mais velho. O visitante revela
    que aquela cidade é um registro de computador e que Ruri Ichigyo, sua futura namorada, sofrerá um acidente. Para
    salvá-la, o garoto segue um roteiro de conquista e aprende a reescrever a realidade.

- id: 38826
  title: Tenki no Ko
  titlePt: O Tempo com Você
  aliases: [Weathering with You]
  format: movie
  episodes: 1
  duration: 112
  season: summer
  year: 2019
  studios: [CoMix Wave Films]
  source: original
  genres: [drama, romance, supernatural]
  score: 8.3
  synopsis: >-
    Hodaka foge de sua ilha e chega a uma Tóquio onde não para de chover. Trabalhando para uma revista de ocultismo,
    conhece Hina, garota que cria o irmão sozinha e consegue abrir o céu com uma prece. Os dois passam a vender
    horas de sol por encomenda, sem saber o que custa interferir no clima.
  cast:
    - { character: Hodaka Morishima, voice: Kotaro Daigo }
    - { character: Hina Amano, voice: Nana Mori }
    - { character: Keisuke Suga, voice: Shun Oguri }
    - { character: Natsumi, voice: Tsubasa Honda }
    - { character: Nagi Amano, voice: Sakura Kiryu }
  soundtrack:
    - { type: ending, title: Daijoubu, artist: RADWIMPS }
    - { type: ending, title: Ai ni Dekiru Koto wa Mada Aru Kai, artist: RADWIMPS }

- id: 38830
  title: "Hachi-nan tte, Sore wa Nai deshou!"
  titlePt: "The 8th Son? Are You Kidding Me?"
  aliases: [Hachinan]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2020
  studios: [Shin-Ei Animation]
  source: light-novel
  genres: [action, fantasy, isekai]
  score: 6.2
  synopsis: >-
    Um assalariado cochila e acorda como Wendelin, oitavo filho de nobres tão pobres que não lhe deixarão nada. A
    sorte é ter talento para a magia, lapidado pelo mestre Alfred. Ele sai de casa para ser aventureiro, mas cada
    façanha lhe rende títulos, noivas e intrigas de herança que preferia evitar.

- id: 38883
  title: Haikyuu!! To the Top
  titlePt: Haikyu!! To the Top
  aliases: [Haikyuu 4, Haikyu!! 4ª temporada]
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2020
  studios: [Production I.G]
  source: manga
  genres: [sports, school, shounen]
  prequel: 32935
  sequel: 40776
  score: 8.4
  synopsis: >-
    Às vésperas do campeonato nacional, Kageyama é chamado para treinar com a seleção juvenil, e Tsukishima, com os
    melhores calouros da província. Sem convite algum, Hinata invade o segundo treino e só consegue ficar como
    gandula. De fora da quadra, começa a enxergar o vôlei de um jeito que nunca tinha tentado.
  cast:
    - { character: Shoyo Hinata, voice: Ayumu Murase }
    - { character: Tobio Kageyama, voice: Kaito Ishikawa }
    - { character: Kei Tsukishima, voice: Koki Uchiyama }
    - { character: Daichi Sawamura, voice: Satoshi Hino }
    - { character: Atsumu Miya, voice: Mamoru Miyano }
  soundtrack:
    - { type: opening, title: PHOENIX, artist: BURNOUT SYNDROMES }
    - { type: ending, title: Kessen Spirit, artist: CHiCO with HoneyWorks }

- id: 38889
  title: Kono Oto Tomare! Part 2
  titlePt: "Kono Oto Tomare!: Sounds of Life, parte 2"
  aliases: [Sounds of Life 2]
  format: tv
  episodes: 13
  duration: 23
  season: fall
  year: 2019
  studios: [Platinum Vision]
  source: manga
  genres: [drama, music, romance, school, shounen]
  prequel: 38080
  score: 8.4
  synopsis: >-
    O clube de koto do Tokise mira a única vaga da província para o nacional, e o professor Takinami enfim leva o
    grupo a sério. Os ensaios passam a ser conduzidos por Akira Dojima, que guarda rancor de Satowa. A peça
    escolhida é a mesma que afastou a garota da mãe, e Chika quer ajudá-la a ser ouvida desta vez.

- id: 38909
  title: Infinite Dendrogram
  format: tv
  episodes: 13
  duration: 23
  season: winter
  year: 2020
  studios: [NAZ]
  source: light-novel
  genres: [action, fantasy, adventure]
  score: 6.1
  synopsis: >-
    Passado o vestibular, Reiji enfim entra no jogo de imersão total de que todos falam, recebido pelo irmão vestido
    de urso. Como Ray Starling, ganha a parceira Nemesis, garota que vira espada. Ao saber que os habitantes daquele
    mundo morrem para sempre, ele se recusa a tratá-los como simples personagens.

- id: 38924
  title: Nekopara
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2020
  studios: [Felix Film]
  source: visual-novel
  genres: [comedy, slice-of-life]
  score: 6.8
  synopsis: >-
    As garotas-gato Chocola e Vanilla trabalham na confeitaria La Soleil, de Kashou Minaduki, com a ajuda das quatro
    irmãs mais velhas. Durante uma saída, Chocola encontra uma filhote sozinha e a leva para casa. Batizada de
    Cacao, a pequena arisca vai aprendendo a fazer parte da família.

- id: 38935
  title: Miru Tights
  format: ona
  episodes: 12
  duration: 4
  season: spring
  year: 2019
  studios: [Yokohama Animation Lab]
  source: other
  genres: [ecchi, school, slice-of-life]
  score: 6.3
  synopsis: >-
    Ren, Yua e Homi são três amigas que atravessam o ano letivo entre dias de chuva, bicos e conversas depois da
    aula. Os episódios, de poucos minutos, partem das ilustrações do artista Yom. Quase não há enredo: cada situação
    cotidiana serve de pretexto para o tema fixo da série, as meias-calças.

- id: 38959
  title: "Lord El-Melloi II-sei no Jikenbo: Rail Zeppelin Grace Note"
  titlePt: "Lord El-Melloi II's Case Files: Rail Zeppelin Grace note"
  aliases: [Lord El-Melloi II]
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2019
  studios: [TROYCA]
  source: light-novel
  genres: [fantasy, mystery, supernatural]
  score: 7.4
  synopsis: >-
    Dez anos depois de sobreviver à Guerra do Santo Graal, Waver Velvet leciona na Torre do Relógio sob um título
    emprestado. Mago medíocre e ótimo observador, resolve crimes arcanos com a aprendiz Gray. O roubo da relíquia de
    seu antigo servo o leva a bordo de um trem onde se leiloam olhos místicos.

- id: 38992
  title: Rikei ga Koi ni Ochita no de Shoumei shitemita.
  titlePt: "Science Fell in Love, So I Tried to Prove It"
  aliases: [Rikekoi]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2020
  studios: [Zero-G]
  source: manga
  genres: [comedy, romance]
  sequel: 43470
  score: 7.4
  synopsis: >-
    A pós-graduanda Ayame Himuro diz ao colega Shinya Yukimura que talvez esteja apaixonada, e ele pede evidências.
    Os dois decidem definir o amor cientificamente, medindo batimentos e testando encontros com grupo de controle. O
    resto do laboratório vira cobaia de uma pesquisa cuja conclusão todos já conhecem.

- id: 38993
  title: Karakai Jouzu no Takagi-san 2
  titlePt: Teasing Master Takagi-san 2ª temporada
  aliases: [Takagi-san 2]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2019
  studios: [Shin-Ei Animation]
  source: manga
  genres: [comedy, romance, school, shounen]
  prequel: 35860
  sequel: 49721
  score: 8.1
  synopsis: >-
    No segundo ano do ginásio, Nishikata continua sentado ao lado de Takagi e continua perdendo todas as apostas. As
    provocações seguem pelo acampamento da escola e pelas trocas de mensagens à noite. Com o festival de verão
    chegando, ele encara um desafio que não estava nos planos: convidá-la para ir junto.
