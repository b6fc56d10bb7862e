- id: 48316
  title: Kage no Jitsuryokusha ni Naritakute!
  titlePt: The Eminence in Shadow
  format: tv
  episodes: 20
  duration: 23
  season: fall
  year: 2022
  studios: [Nexus]
  source: light-novel
  genres: [action, comedy, fantasy, isekai]
  sequel: 54595
  score: 8.2
  synopsis: >-
    Cid Kagenou não quer ser herói nem vilão, e sim a figura que manda em tudo das sombras. Renascido num mundo de
    magia, finge ser medíocre e inventa para Alpha e outras garotas que resgata um culto maligno a combater. Ele
    acha que todas entraram na brincadeira. O culto existe, e a organização dele também.
  cast:
    - { character: Cid Kagenou, voice: Seiichiro Yamashita }
    - { character: Alpha, voice: Asami Seto }
    - { character: Beta, voice: Inori Minase }
    - { character: Alexia Midgar, voice: Kana Hanazawa }
  soundtrack:
    - { type: opening, title: HIGHEST, artist: OxT }
    - { type: ending, title: Darling in the Night, artist: Shichikage }

- id: 48413
  title: Hataraku Maou-sama!!
  aliases: [The Devil is a Part-Timer! 2]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2022
  studios: [Studio 3Hz]
  source: light-novel
  genres: [comedy, fantasy, romance]
  prequel: 15809
  sequel: 53200
  score: 6.7
  synopsis: >-
    O Rei Demônio continua fritando hambúrgueres em Tóquio sob o nome de Sadao Maou, vigiado pela heroína Emi. A
    rotina desanda quando um portal despeja no quintal uma maçã dourada, de onde sai a pequena Alas Ramus. Ela
    aponta os dois inimigos como papai e mamãe, e alguém vai ter de cuidar da criança.
  cast:
    - { character: Sadao Maou, voice: Ryota Osaka }
    - { character: Emi Yusa, voice: Yoko Hikasa }
    - { character: Chiho Sasaki, voice: Nao Toyama }
  soundtrack:
    - { type: opening, title: WITH, artist: Minami Kuribayashi }
    - { type: ending, title: Mizukagami no Sekai, artist: Marina Horiuchi }

- id: 48414
  title: Sabikui Bisco
  aliases: [Rust-Eater Bisco]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2022
  studios: [OZ]
  source: light-novel
  genres: [action, adventure, fantasy, sci-fi]
  score: 7.2
  synopsis: >-
    Um vento de ferrugem corrói as cidades e os corpos do Japão, e todos culpam os cogumelos. O arqueiro Bisco
    Akaboshi, procurado por espalhá-los, sabe que eles são a cura. Com o jovem médico Milo, que quer salvar a irmã,
    cruza o deserto num caranguejo gigante atrás do lendário Come-Ferrugem.

- id: 48483
  title: Mieruko-chan
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2021
  studios: [Passione]
  source: manga
  genres: [comedy, horror, supernatural, school]
  score: 7.3
  synopsis: >-
    De um dia para o outro, Miko Yotsuya passa a ver espíritos medonhos no ponto de ônibus, na sala de aula e
    debaixo das cobertas. Sua estratégia é fingir, com toda a força, que não viu nada. Manter a cara de paisagem
    fica mais difícil porque a melhor amiga, a comilona Hana, atrai essas coisas sem perceber.
  cast:
    - { character: Miko Yotsuya, voice: Sora Amamiya }
    - { character: Hana Yurikawa, voice: Kaede Hondo }
    - { character: Yuria Niguredou, voice: Ayane Sakura }
  soundtrack:
    - { type: opening, title: "Mienai kara ne!?", artist: Sora Amamiya }
    - { type: ending, title: "Mita na? Mita yo ne?? Miteru yo ne???", artist: Sora Amamiya }

- id: 48548
  title: "5-toubun no Hanayome Movie"
  titlePt: "The Quintessential Quintuplets: O Filme"
  format: movie
  episodes: 1
  duration: 136
  season: spring
  year: 2022
  studios: [Bibury Animation Studios]
  source: manga
  genres: [comedy, romance, school, shounen]
  prequel: 39783
  score: 7.9
  synopsis: >-
    O último festival da escola se aproxima, e as cinco irmãs Nakano já pensam no que farão depois da formatura.
    Fuutarou, que começou como professor particular indesejado, promete dar uma resposta aos sentimentos delas ao
    fim dos três dias de festa. O filme revê esses dias pelos olhos de cada uma.

- id: 48549
  title: "Dr. Stone: New World"
  titlePt: Dr. Stone 3
  format: tv
  episodes: 11
  duration: 24
  season: spring
  year: 2023
  studios: [TMS Entertainment]
  source: manga
  genres: [adventure, comedy, sci-fi, shounen]
  prequel: 40852
  sequel: 55644
  score: 8.1
  synopsis: >-
    Terminada a guerra, Senku quer atravessar o oceano e descobrir a origem da petrificação. Para isso, o Reino da
    Ciência precisa de um navio, de petróleo e de comida para a viagem. Com o ganancioso capitão Ryusui a bordo do
    projeto, a turma mapeia o território do alto e reinventa a lavoura e o pão.
  cast:
    - { character: Senku Ishigami, voice: Yusuke Kobayashi }
    - { character: Ryusui Nanami, voice: Ryota Suzuki }
    - { character: Kohaku, voice: Manami Numakura }
  soundtrack:
    - { type: opening, title: Wasuregataki, artist: Huwie Ishizaki }
    - { type: ending, title: "Where Do We Go?", artist: OKAMOTO'S }

- id: 48556
  title: Takt Op. Destiny
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2021
  studios: [Madhouse, MAPPA]
  source: other
  genres: [action, fantasy, music]
  score: 7.4
  synopsis: >-
    Monstros chamados D2 atacam onde houver música, e os Estados Unidos de 2047 vivem em silêncio. O pianista Takt
    Asahina não aceita parar de tocar. Ele rege Destiny, uma guerreira que encarna a Quinta Sinfonia de Beethoven, e
    cruza o país de carro com ela e Anna rumo a Nova York, arrumando briga pelo caminho.
  cast:
    - { character: Takt Asahina, voice: Koki Uchiyama }
    - { character: Destiny, voice: Shion Wakayama }
    - { character: Anna Schneider, voice: Kaede Hondo }
  soundtrack:
    - { type: opening, title: takt, artist: "ryo (supercell) feat. Mafumafu, gaku" }
    - { type: ending, title: SYMPHONIA, artist: Mika Nakashima }

- id: 48561
  title: Jujutsu Kaisen 0 Movie
  titlePt: Jujutsu Kaisen 0
  aliases: [JJK 0]
  format: movie
  episodes: 1
  duration: 104
  season: fall
  year: 2021
  studios: [MAPPA]
  source: manga
  genres: [action, supernatural, school, shounen]
  sequel: 40748
  score: 8.4
  synopsis: >-
    Yuta Okkotsu vive assombrado por Rika, a amiga de infância que morreu diante dele e virou uma maldição feroz. Em
    vez de deixá-lo ser executado, Satoru Gojo o leva à escola de jujutsu, onde ele treina com Maki, Toge e Panda
    para libertá-la. O feiticeiro renegado Suguru Geto quer esse poder para si.
  cast:
    - { character: Yuta Okkotsu, voice: Megumi Ogata }
    - { character: Rika Orimoto, voice: Kana Hanazawa }
    - { character: Satoru Gojo, voice: Yuichi Nakamura }
    - { character: Suguru Geto, voice: Takahiro Sakurai, villain: true }
  soundtrack:
    - { type: ending, title: Ichizu, artist: King Gnu }
    - { type: ending, title: Sakayume, artist: King Gnu }

- id: 48569
  title: "86 Part 2"
  titlePt: "86 EIGHTY-SIX, parte 2"
  aliases: [Eighty-Six 2]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2021
  studios: [A-1 Pictures]
  source: light-novel
  genres: [action, drama, sci-fi, mecha, military]
  prequel: 41457
  score: 8.7
  synopsis: >-
    Lena continua comandando esquadrões na República, rebaixada e sem notícias de Shin e dos outros. Longe dali, os
    jovens do Spearhead são acolhidos pela Federação de Giad, que lhes oferece uma vida comum. Eles não sabem o que
    fazer com a paz, e a Legião prepara uma ofensiva contra todas as frentes.
  cast:
    - { character: Shinei Nouzen, voice: Shoya Chiba }
    - { character: Vladilena Milizé, voice: Ikumi Hasegawa }
    - { character: Frederica Rosenfort, voice: Misaki Kuno }
    - { character: Raiden Shuga, voice: Seiichiro Yamashita }
  soundtrack:
    - { type: opening, title: Kyoukaisen, artist: amazarashi }
    - { type: ending, title: Alchemilla, artist: Regal Lily }

- id: 48580
  title: Vanitas no Karte
  aliases: [The Case Study of Vanitas]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2021
  studios: [Bones]
  source: manga
  genres: [action, fantasy, mystery, historical, shounen]
  sequel: 49114
  score: 7.9
  synopsis: >-
    A caminho de uma Paris de dirigíveis e engrenagens, o vampiro Noé procura o Livro de Vanitas, grimório que teria
    o poder de amaldiçoar sua espécie. Encontra-o com um humano debochado, que se diz médico e o usa para curar
    vampiros enlouquecidos. Os dois não se suportam e passam a trabalhar juntos.
  cast:
    - { character: Vanitas, voice: Natsuki Hanae }
    - { character: Noé Archiviste, voice: Kaito Ishikawa }
    - { character: Jeanne, voice: Inori Minase }
  soundtrack:
    - { type: opening, title: Sora to Utsuro, artist: Sasanomaly }
    - { type: ending, title: "0 (zero)", artist: LMYK }

- id: 48583
  title: "Shingeki no Kyojin: The Final Season Part 2"
  titlePt: "Attack on Titan: Temporada Final, parte 2"
  aliases: [AoT 4 Part 2]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2022
  studios: [MAPPA]
  source: manga
  genres: [action, drama, suspense, military, shounen]
  prequel: 40028
  sequel: 51535
  score: 8.8
  synopsis: >-
    Marley ataca Shiganshina de surpresa, e Eren tenta atravessar o campo de batalha para chegar até Zeke. Tirados
    da prisão no meio do caos, Mikasa, Armin e os outros já não sabem se devem proteger o amigo ou detê-lo. Do
    encontro entre os dois irmãos depende o destino da ilha e do resto do mundo.
  cast:
    - { character: Eren Yeager, voice: Yuki Kaji, voicePt: Lucas Almeida }
    - { character: Mikasa Ackerman, voice: Yui Ishikawa }
    - { character: Armin Arlert, voice: Marina Inoue }
    - { character: Zeke, voice: Takehito Koyasu }
  soundtrack:
    - { type: opening, title: The Rumbling, artist: SiM }
    - { type: ending, title: Akuma no Ko, artist: Ai Higuchi }

- id: 48585
  title: "Black Clover: Mahou Tei no Ken"
  titlePt: "Black Clover: A Espada do Rei Mago"
  format: movie
  episodes: 1
  duration: 113
  season: spring
  year: 2023
  studios: [Pierrot]
  source: manga
  genres: [action, fantasy, shounen]
  prequel: 34572
  score: 8.0
  synopsis: >-
    Conrad Leto, o Rei Mago anterior a Julius, escapa do selo que o prendia e ressuscita outros três antigos
    ocupantes do cargo. De posse da Espada Imperial, quer destruir o Reino de Clover para refazê-lo sem
    desigualdade. Asta, que sonha com o mesmo título sem ter magia, lidera o contra-ataque dos cavaleiros.

- id: 48643
  title: Koi wa Sekai Seifuku no Ato de
  aliases: [Love After World Domination]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2022
  studios: [Project No.9]
  source: manga
  genres: [action, comedy, romance, shounen]
  score: 7.4
  synopsis: >-
    Fudou Aikawa é o líder vermelho do esquadrão Gelato 5. Desumi Magahara é a Princesa Ceifadora da organização
    maligna Gekko. Inimigos diante das câmeras, os dois namoram em segredo, sem experiência nenhuma, e aproveitam
    cada batalha para dar as mãos atrás dos escombros antes que algum colega apareça.

- id: 48661
  title: "JoJo no Kimyou na Bouken Part 6: Stone Ocean"
  titlePt: "JoJo's Bizarre Adventure: Stone Ocean"
  format: ona
  episodes: 12
  duration: 24
  season: fall
  year: 2021
  studios: [David Production]
  source: manga
  genres: [action, adventure, supernatural, shounen]
  prequel: 37991
  sequel: 51367
  score: 8.1
  synopsis: >-
    Flórida, 2011. Vítima de uma armação, Jolyne Cujoh é condenada a quinze anos na prisão Green Dolphin Street. Um
    pingente mandado pelo pai ausente, Jotaro, desperta nela o poder de se desfiar em linhas. Com a ajuda de Ermes,
    ela descobre que há outros usuários de Stand ali, e que sua prisão foi uma isca.
  cast:
    - { character: Jolyne Cujoh, voice: Fairouz Ai }
    - { character: Ermes Costello, voice: Mutsumi Tamura }
    - { character: Jotaro Kujo, voice: Daisuke Ono }
  soundtrack:
    - { type: opening, title: STONE OCEAN, artist: ichigo }
    - { type: ending, title: Distant Dreamer, artist: Duffy }

- id: 48675
  title: Kakkou no Iinazuke
  aliases: [A Couple of Cuckoos]
  format: tv
  episodes: 24
  duration: 23
  season: spring
  year: 2022
  studios: [Shin-Ei Animation, SynergySP]
  source: manga
  genres: [comedy, romance, shounen]
  score: 6.9
  synopsis: >-
    Nagi Umino foi trocado na maternidade com Erika Amano, hoje uma herdeira famosa nas redes. As duas famílias
    acham a solução ideal: noivar os dois e pô-los para morar juntos. Nenhum deles quer, até porque Nagi estuda dia
    e noite para superar nas provas a colega Hiro Segawa e poder se declarar a ela.

- id: 48736
  title: Sono Bisque Doll wa Koi wo Suru
  titlePt: My Dress-Up Darling
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2022
  studios: [CloverWorks]
  source: manga
  genres: [comedy, romance, school, seinen]
  sequel: 53065
  score: 8.1
  synopsis: >-
    Wakana Gojou quer ser artesão de bonecas hina como o avô e esconde isso de todos. Marin Kitagawa, a garota mais
    expansiva da turma, o flagra na máquina de costura e, em vez de rir, faz um pedido: ela ama cosplay e não sabe
    pregar um botão. De traje em traje, os dois aprendem a levar a sério o que gostam.
  cast:
    - { character: Marin Kitagawa, voice: Hina Suguta }
    - { character: Wakana Gojou, voice: Shoya Ishige }
    - { character: Sajuna Inui, voice: Atsumi Tanezaki }
  soundtrack:
    - { type: opening, title: Sansan Days, artist: Spira Spica }
    - { type: ending, title: Koi no Yukue, artist: Akari Akase }

- id: 48753
  title: Jahy-sama wa Kujikenai!
  aliases: [The Great Jahy Will Not Be Defeated!]
  format: tv
  episodes: 20
  duration: 23
  season: summer
  year: 2021
  studios: [Silver Link.]
  source: manga
  genres: [comedy, supernatural, shounen]
  score: 7.0
  synopsis: >-
    Jahy era a número dois do Reino das Trevas até uma garota mágica estilhaçar o cristal que o sustentava. Agora
    tem corpo de criança, mora num quartinho sem banheira e serve mesas num bar para pagar o aluguel. Entre uma
    humilhação e outra, cata os fragmentos que um dia lhe devolverão a glória.

- id: 48760
  title: "Gaikotsu Kishi-sama, Tadaima Isekai e Odekakechuu"
  aliases: [Skeleton Knight in Another World]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2022
  studios: [Studio Kai, HORNETS]
  source: light-novel
  genres: [action, adventure, fantasy, isekai]
  score: 7.2
  synopsis: >-
    Um jogador cochila diante da tela e acorda como Arc, seu personagem, com armadura lendária e um detalhe: por
    baixo do elmo há só um esqueleto. Ele planeja viver discretamente como mercenário, mas não sabe ignorar
    injustiças. Com o bichinho Ponta, passa a ajudar Ariane a libertar elfos escravizados.

- id: 48761
  title: Saihate no Paladin
  aliases: [The Faraway Paladin]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2021
  studios: [Children's Playground Entertainment]
  source: light-novel
  genres: [action, adventure, fantasy, isekai]
  sequel: 50664
  synopsis: >-
    Numa cidade em ruínas, o menino Will é criado por três mortos-vivos: o esqueleto Blood, a múmia Mary e o
    fantasma Gus. Deles aprende espada, fé e magia, decidido a não desperdiçar esta vida como fez com a anterior. Ao
    se aproximar da maioridade, quer saber quem foram seus pais adotivos e o que os prende ali.

- id: 48849
  title: Sonny Boy
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2021
  studios: [Madhouse]
  source: original
  genres: [avant-garde, mystery, supernatural]
  score: 7.9
  synopsis: >-
    No meio das férias, uma escola se desprende do mundo e fica à deriva no vazio com 36 alunos, alguns deles com
    poderes novos. O apático Nagara, a recém-chegada Nozomi e a arredia Mizuho atravessam dimensões de regras
    absurdas, enquanto o grupo inventa leis, culpados e razões para voltar ou não.

- id: 48895
  title: Overlord IV
  format: tv
  episodes: 13
  duration: 23
  season: summer
  year: 2022
  studios: [Madhouse]
  source: light-novel
  genres: [action, adventure, fantasy, isekai]
  prequel: 37675
  sequel: 48896
  score: 8.1
  synopsis: >-
    Ainz Ooal Gown agora governa o Reino Feiticeiro e não faz ideia de como se administra um país. Ele sonha com uma
    nação em que todas as raças prosperem e sai em busca de aventureiros e artesãos, enquanto Albedo e Demiurge leem
    em cada gesto um plano de conquista. Os vizinhos, apavorados, fazem suas apostas.
  cast:
    - { character: Ainz Ooal Gown, voice: Satoshi Hino }
    - { character: Albedo, voice: Yumi Hara }
    - { character: Demiurge, voice: Masayuki Kato }
  soundtrack:
    - { type: opening, title: HOLLOW HUNGER, artist: OxT }
    - { type: ending, title: No Man's Dawn, artist: Mayu Maeshima }

- id: 48926
  title: "Komi-san wa, Comyushou desu."
  titlePt: Komi Can't Communicate
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2021
  studios: [OLM]
  source: manga
  genres: [comedy, romance, school, shounen]
  sequel: 50631
  score: 7.8
  synopsis: >-
    A escola inteira venera Shouko Komi e toma seu silêncio por elegância. Só Hitohito Tadano, o mais comum dos
    alunos, percebe que ela trava de ansiedade ao tentar falar. Numa conversa escrita na lousa, Komi conta seu sonho
    de ter cem amigos, e ele se oferece para ser o primeiro e achar os outros noventa e nove.
  cast:
    - { character: Shouko Komi, voice: Aoi Koga }
    - { character: Hitohito Tadano, voice: Gakuto Kajiwara }
    - { character: Najimi Osana, voice: Rie Murakawa }
  soundtrack:
    - { type: opening, title: Cinderella, artist: Cider Girl }
    - { type: ending, title: Hikare Inochi, artist: Kitri }
