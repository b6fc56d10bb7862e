- id: 39017
  title: Kyokou Suiri
  titlePt: In/Spectre
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2020
  studios: [Brain's Base]
  source: novel
  genres: [mystery, romance, supernatural, comedy]
  sequel: 44204
  score: 6.9
  synopsis: >-
    Kotoko Iwanaga deu um olho e uma perna para se tornar a deusa da sabedoria dos youkai. Ela se apaixona por Kuro
    Sakuragawa, universitário de quem todos os espíritos fogem. Quando o fantasma de uma idol passa a atacar pessoas
    com uma viga de aço, a dupla precisa inventar uma mentira mais convincente que a lenda.
  cast:
    - { character: Kotoko Iwanaga, voice: Akari Kito }
    - { character: Kuro Sakuragawa, voice: Mamoru Miyano }
    - { character: Saki Yumihara, voice: Misato Fukuen }
    - { character: Karin Nanase, voice: Sumire Uesaka }
  soundtrack:
    - { type: opening, title: Mononoke in the Fiction, artist: Uso to Chameleon }
    - { type: ending, title: LAST DANCE, artist: Mamoru Miyano }

- id: 39026
  title: "Dumbbell Nan Kilo Moteru?"
  titlePt: "How Heavy Are the Dumbbells You Lift?"
  aliases: [Danberu]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2019
  studios: [Doga Kobo]
  source: manga
  genres: [comedy, sports, ecchi]
  score: 7.3
  synopsis: >-
    Comilona assumida, Hibiki Sakura se matricula na academia Silverman para emagrecer e encontra a colega Akemi,
    fascinada por músculos. Só não desiste porque o instrutor Machio é uma graça, apesar do corpo descomunal sob o
    agasalho. Cada treino atrai novas amigas e ensina a execução correta de um exercício.

- id: 39030
  title: Hataage! Kemono Michi
  titlePt: "Kemono Michi: Rise Up"
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2019
  studios: [ENGI]
  source: manga
  genres: [comedy, fantasy, isekai]
  score: 6.6
  synopsis: >-
    O lutador Genzo Shibata é invocado no meio de um combate para exterminar feras mágicas. Como ama animais,
    responde aplicando um suplex na princesa e vai embora. Com a loba Shigure cuidando das contas e a dragoa Hanako
    devorando o lucro, ele junta dinheiro para abrir uma loja de monstros de estimação.

- id: 39063
  title: Fairy Gone
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2019
  studios: [P.A. Works]
  source: original
  genres: [action, fantasy, military]
  sequel: 39811
  score: 6.0
  synopsis: >-
    Nove anos após a guerra, soldados que receberam órgãos de animais possuídos por fadas vivem como mafiosos,
    terroristas ou agentes do governo. Marlya Noel procura Veronica, amiga de infância consumida pela vingança.
    Possuída por uma fada durante um leilão, ela é recrutada por Free Underbar para a agência Dorothea.

- id: 39071
  title: Machikado Mazoku
  aliases: [The Demon Girl Next Door]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2019
  studios: [J.C.Staff]
  source: manga
  genres: [comedy, slice-of-life, magical-girl, school]
  sequel: 42745
  score: 7.6
  synopsis: >-
    Yuko Yoshida acorda com chifres e rabo e descobre que precisa do sangue de uma garota mágica para livrar a
    família da maldição da pobreza. A candidata é Momo Chiyoda, colega capaz de parar um caminhão com a mão. Com
    pena de uma inimiga tão fraca, Momo passa a treiná-la e a lhe emprestar dinheiro.

- id: 39175
  title: Cider no You ni Kotoba ga Wakiagaru
  titlePt: Palavras que Borbulham como Refrigerante
  aliases: [Words Bubble Up Like Soda Pop]
  format: movie
  episodes: 1
  duration: 87
  season: summer
  year: 2021
  studios: [Signal.MD, Sublimation]
  source: original
  genres: [romance, music, slice-of-life]
  score: 7.4
  synopsis: >-
    Cherry usa fones para não ter de conversar e só se expressa em haicais. Smile faz sucesso na internet, mas
    esconde o aparelho nos dentes atrás de uma máscara. Os dois trocam de celular num esbarrão no shopping e passam
    o verão procurando o disco perdido de um senhor que teme esquecer a canção.

- id: 39195
  title: Beastars
  titlePt: Beastars - O Lobo Bom
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2019
  studios: [Orange]
  source: manga
  genres: [drama, suspense, psychological, school, shounen]
  sequel: 40935
  score: 7.8
  synopsis: >-
    Um aluno alpaca é devorado na Academia Cherryton, e a desconfiança entre herbívoros e carnívoros explode.
    Legoshi, lobo tímido do clube de teatro, quase ataca a coelha Haru numa noite e depois não consegue tirá-la da
    cabeça. Sob a pressão do orgulhoso cervo Louis, ele tenta entender se sente amor ou fome.
  cast:
    - { character: Legoshi, voice: Chikahiro Kobayashi }
    - { character: Haru, voice: Sayaka Senbongi }
    - { character: Louis, voice: Yuki Ono }
    - { character: Juno, voice: Atsumi Tanezaki }
    - { character: Gohin, voice: Akio Otsuka }
  soundtrack:
    - { type: opening, title: Wild Side, artist: ALI }
    - { type: ending, title: Le zoo, artist: YURiKA }

- id: 39196
  title: Mairimashita! Iruma-kun
  titlePt: Welcome to Demon School! Iruma-kun
  aliases: [Iruma-kun]
  format: tv
  episodes: 23
  duration: 24
  season: fall
  year: 2019
  studios: [Bandai Namco Pictures]
  source: manga
  genres: [comedy, fantasy, school, isekai, shounen]
  sequel: 41402
  score: 7.7
  synopsis: >-
    Vendido pelos próprios pais a um demônio, Iruma Suzuki descobre que o comprador, Sullivan, só queria um neto
    para mimar. O novo avô o matricula na escola Babyls, onde um humano viraria almoço se fosse descoberto. Iruma
    tenta passar despercebido, mas a amizade de Asmodeus e Clara e uma série de acidentes o tornam famoso.
  cast:
    - { character: Iruma Suzuki, voice: Ayumu Murase }
    - { character: Alice Asmodeus, voice: Ryohei Kimura }
    - { character: Clara Valac, voice: Ayaka Asai }
    - { character: Ameri Azazel, voice: Saori Hayami }
    - { character: Sullivan, voice: Takaya Kuroda }
    - { character: Kalego Naberius, voice: Daisuke Ono }
  soundtrack:
    - { type: opening, title: Magical Babyrinth, artist: DA PUMP }
    - { type: ending, title: Debikyu, artist: Yu Serizawa }

- id: 39198
  title: Kanata no Astra
  titlePt: Astra Lost in Space
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2019
  studios: [Lerche]
  source: manga
  genres: [adventure, mystery, sci-fi, shounen]
  score: 8.1
  synopsis: >-
    Nove estudantes saem para um acampamento em outro planeta e são engolidos por uma esfera que os larga a cinco
    mil anos-luz de casa. Numa nave abandonada, Kanata assume o comando e traça uma rota pulando de mundo em mundo
    atrás de água e comida. Logo fica claro que há um sabotador a bordo.

- id: 39199
  title: Katsute Kami Datta Kemono-tachi e
  titlePt: To the Abandoned Sacred Beasts
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2019
  studios: [MAPPA]
  source: manga
  genres: [action, drama, fantasy, military, shounen]
  score: 6.4
  synopsis: >-
    O Norte venceu a guerra civil transformando soldados em criaturas mitológicas, que na paz foram perdendo a
    razão. Hank, antigo capitão da tropa, cumpre a promessa de abatê-los um a um. Schaal, filha de um deles, vai
    atrás de vingança e acaba acompanhando a caçada, que leva ao traidor Cain.

- id: 39247
  title: Kobayashi-san Chi no Maid Dragon S
  titlePt: Miss Kobayashi's Dragon Maid S
  aliases: [Maid Dragon 2, Dragon Maid S]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2021
  studios: [Kyoto Animation]
  source: manga
  genres: [comedy, fantasy, slice-of-life, seinen]
  prequel: 33206
  sequel: 59897
  score: 8.2
  synopsis: >-
    A rotina da programadora Kobayashi com Tohru e a pequena Kanna é sacudida por Ilulu, dragoa do caos que não
    acredita na convivência com humanos. Aos poucos, a recém-chegada ganha um lugar no apartamento já apertado.
    Entre empregos, passeios e rixas com Elma, Tohru conta mais sobre a vida que levava antes do avental.
  cast:
    - { character: Kobayashi, voice: Mutsumi Tamura }
    - { character: Tohru, voice: Yuki Kuwahara }
    - { character: Kanna, voice: Maria Naganawa }
    - { character: Ilulu, voice: Tomomi Mineuchi }
    - { character: Elma, voice: Yuki Takada }
  soundtrack:
    - { type: opening, title: Ai no Supreme!, artist: fhána }
    - { type: ending, title: Maid with Dragons, artist: Super Chorogons }

- id: 39292
  title: "Princess Connect! Re:Dive"
  aliases: [Priconne]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2020
  studios: [CygamesPictures]
  source: game
  genres: [adventure, comedy, fantasy]
  sequel: 42670
  score: 7.1
  synopsis: >-
    Yuuki cai do céu sem memória, a ponto de tentar comer moedas, e fica aos cuidados da pequena guia Kokkoro. Em
    Landosol, eles conhecem a espadachim faminta Pecorine e a maga Karyl, que tem ordens secretas a cumprir. Os
    quatro fundam a Guilda Gourmet, dedicada a provar tudo o que o mundo oferece.

- id: 39324
  title: "Uchi no Ko no Tame naraba, Ore wa Moshikashitara Maou mo Taoseru kamo Shirenai."
  titlePt: "If It's for My Daughter, I'd Even Defeat a Demon Lord"
  aliases: [UchiMusume]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2019
  studios: [Maho Film]
  source: light-novel
  genres: [fantasy, slice-of-life]
  score: 7.0
  synopsis: >-
    O jovem aventureiro Dale acha na floresta uma menina demônio faminta, com um chifre quebrado, sinal de
    banimento. Incapaz de deixá-la ali, adota Latina e vira o pai mais coruja da cidade. Morando sobre uma taverna,
    ela aprende a língua, faz amigos e lida com o preconceito contra sua raça.

- id: 39326
  title: "Kawaikereba Hentai demo Suki ni Natte Kuremasu ka?"
  titlePt: "Hensuki: Are you willing to fall in love with a pervert, as long as she's a cutie?"
  aliases: [Hensuki]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2019
  studios: [Geek Toys]
  source: light-novel
  genres: [comedy, romance, ecchi, school]
  score: 6.5
  synopsis: >-
    Keiki Kiryu encontra no clube de caligrafia uma carta de amor anônima, acompanhada de uma calcinha. Animado,
    começa a investigar as garotas que estiveram na sala naquele dia. Sayuki, Yuika e Mao de fato escondem algo, mas
    cada segredo revelado é uma mania que o afasta do namoro normal com que sonhava.

- id: 39456
  title: "Sounan desu ka?"
  titlePt: "Are You Lost?"
  format: tv
  episodes: 12
  duration: 12
  season: summer
  year: 2019
  studios: [Ezóla]
  source: manga
  genres: [adventure, comedy, ecchi, seinen]
  score: 6.8
  synopsis: >-
    Um acidente de avião deixa quatro colegiais numa ilha deserta. Por sorte, uma delas é Homare, que passou a
    infância treinando sobrevivência com o pai. Ela ensina Asuka, Mutsu e a mimada Shion a conseguir água, montar
    abrigo e comer o que houver, por mais nojento que o cardápio pareça.

- id: 39463
  title: Gleipnir
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2020
  studios: [Pine Jam]
  source: manga
  genres: [action, mystery, supernatural, ecchi, seinen]
  score: 7.0
  synopsis: >-
    Shuichi Kagaya não sabe por que se transforma num enorme cachorro de pelúcia com zíper nas costas. Ao salvar
    Clair Aoki de um incêndio, é chantageado a ajudá-la a encontrar a irmã desaparecida. Ela descobre que pode
    entrar no corpo oco dele e pilotá-lo contra outros monstros, todos atrás de estranhas moedas.
  cast:
    - { character: Shuichi Kagaya, voice: Natsuki Hanae }
    - { character: Clair Aoki, voice: Nao Toyama }
    - { character: Elena Aoki, voice: Kana Hanazawa }
    - { character: Alienígena, voice: Takahiro Sakurai }
  soundtrack:
    - { type: opening, title: "Altern-ate-", artist: "H-el-ical//" }
    - { type: ending, title: Ame to Taieki to Nioi, artist: Mili }

- id: 39468
  title: "Honzuki no Gekokujou: Shisho ni Naru Tame ni wa Shudan wo Erandeiraremasen"
  titlePt: Ascendance of a Bookworm
  aliases: [Honzuki]
  format: tv
  episodes: 14
  duration: 23
  season: fall
  year: 2019
  studios: [Ajia-do]
  source: light-novel
  genres: [fantasy, slice-of-life, isekai]
  sequel: 40815
  score: 8.0
  synopsis: >-
    Uma leitora compulsiva morre e desperta como Myne, menina doente de família pobre numa cidade onde livros são
    luxo de nobres. Ela resolve fabricar os seus, começando pelo papel. Com o amigo Lutz e o comerciante Benno,
    transforma lembranças da outra vida em negócios, enquanto uma febre estranha a consome.

- id: 39486
  title: "Gintama: The Final"
  aliases: ["Gintama: The Very Final"]
  format: movie
  episodes: 1
  duration: 104
  season: winter
  year: 2021
  studios: [Bandai Namco Pictures]
  source: manga
  genres: [action, comedy, drama, sci-fi, historical, shounen]
  prequel: 37491
  score: 9.0
  synopsis: >-
    Dois anos depois da guerra, a ameaça de Utsuro ressurge no Terminal de Edo. Gintoki, Takasugi e Katsura, colegas
    de infância que a vida pôs em lados opostos, avançam juntos pela última vez em nome do mestre que os criou.
    Shinpachi, Kagura e o Shinsengumi correm para que eles não lutem sozinhos.
  cast:
    - { character: Gintoki Sakata, voice: Tomokazu Sugita }
    - { character: Shinpachi Shimura, voice: Daisuke Sakaguchi }
    - { character: Kagura, voice: Rie Kugimiya }
    - { character: Shinsuke Takasugi, voice: Takehito Koyasu }
    - { character: Utsuro, voice: Koichi Yamadera, villain: true }
  soundtrack:
    - { type: ending, title: Wadachi, artist: SPYAIR }

- id: 39491
  title: Psycho-Pass 3
  format: tv
  episodes: 8
  duration: 46
  season: fall
  year: 2019
  studios: [Production I.G]
  source: original
  genres: [action, mystery, sci-fi, suspense, psychological]
  prequel: 23281
  sequel: 40858
  score: 7.4
  synopsis: >-
    Em 2120, o Japão governado pelo Sistema Sibyl começa a receber imigrantes. A Divisão 1 ganha dois inspetores:
    Arata Shindo, que reconstitui a mente dos suspeitos, e o ex-militar Kei Ignatov. A queda de um drone de
    transporte os põe na trilha da Bifrost, rede que comete crimes sem turvar o psycho-pass de ninguém.

- id: 39523
  title: Choujin Koukousei-tachi wa Isekai demo Yoyuu de Ikinuku you desu!
  titlePt: High School Prodigies Have It Easy Even In Another World
  aliases: [Choyoyu]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2019
  studios: [Project No.9]
  source: light-novel
  genres: [fantasy, isekai, action]
  score: 6.3
  synopsis: >-
    Sete colegiais geniais, entre eles o primeiro-ministro Tsukasa, uma inventora e um magnata, sofrem um acidente
    aéreo e acordam em outro mundo. Para retribuir à aldeia que os socorreu, quebram o monopólio do comércio local.
    A briga com os nobres cresce até virar uma revolução com tecnologia moderna.

- id: 39533
  title: Given
  format: tv
  episodes: 11
  duration: 22
  season: summer
  year: 2019
  studios: [Lerche]
  source: manga
  genres: [boys-love, drama, romance, music, school]
  sequel: 40421
  score: 8.3
  synopsis: >-
    Ritsuka Uenoyama andava sem ânimo para tocar quando encontra Mafuyu Sato cochilando na escada da escola,
    abraçado a uma guitarra de cordas arrebentadas. Depois de ouvi-lo cantar, leva o garoto para sua banda com
    Haruki e Akihiko. Para escrever a primeira letra, Mafuyu terá de mexer num luto do qual nunca falou.
  cast:
    - { character: Mafuyu Sato, voice: Shogo Yano }
    - { character: Ritsuka Uenoyama, voice: Yuma Uchida }
    - { character: Haruki Nakayama, voice: Masatomo Nakazawa }
    - { character: Akihiko Kaji, voice: Takuya Eguchi }
  soundtrack:
    - { type: opening, title: Kizuato, artist: Centimillimental }
    - { type: ending, title: Marutsuke, artist: Given }

- id: 39534
  title: Jibaku Shounen Hanako-kun
  titlePt: Toilet-Bound Hanako-kun
  aliases: [Hanako-kun, TBHK, JSHK]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2020
  studios: [Lerche]
  source: manga
  genres: [comedy, supernatural, school, shounen]
  sequel: 53924
  score: 7.8
  synopsis: >-
    Dizem na Academia Kamome que um fantasma realiza desejos no banheiro feminino. Nene Yashiro o invoca por causa
    de uma paixão e descobre que Hanako é um menino. Presa a ele por uma maldição que a transforma em peixe, vira
    sua assistente e, com o exorcista Kou, lida com os outros Sete Mistérios da escola.
  cast:
    - { character: Hanako, voice: Megumi Ogata }
    - { character: Nene Yashiro, voice: Akari Kito }
    - { character: Kou Minamoto, voice: Shoya Chiba }
    - { character: Teru Minamoto, voice: Yuma Uchida }
    - { character: Tsukasa, voice: Megumi Ogata, villain: true }
  soundtrack:
    - { type: opening, title: No.7, artist: Jibaku Shounen Band }
    - { type: ending, title: Tiny Light, artist: Akari Kito }

- id: 39535
  title: "Mushoku Tensei: Isekai Ittara Honki Dasu"
  titlePt: "Mushoku Tensei: Jobless Reincarnation"
  aliases: [Mushoku Tensei]
  format: tv
  episodes: 11
  duration: 23
  season: winter
  year: 2021
  studios: [Studio Bind]
  source: light-novel
  genres: [adventure, drama, fantasy, ecchi, isekai]
  sequel: 45576
  score: 8.3
  synopsis: >-
    Um recluso de 34 anos morre atropelado e renasce como Rudeus Greyrat, com todas as lembranças e os vícios da
    vida que desperdiçou. Disposto a se esforçar desta vez, estuda magia com Roxy, faz amizade com Sylphie e vira
    tutor da indomável Eris. O primeiro obstáculo é o velho medo de passar do portão de casa.
  cast:
    - { character: Rudeus Greyrat, voice: Yumi Uchiyama }
    - { character: Roxy Migurdia, voice: Konomi Kohara }
    - { character: Eris Boreas Greyrat, voice: Ai Kakuma }
    - { character: Sylphiette, voice: Ai Kayano }
    - { character: Ruijerd Superdia, voice: Daisuke Namikawa }
    - { character: Paul Greyrat, voice: Toshiyuki Morikawa }
  soundtrack:
    - { type: opening, title: Tabibito no Uta, artist: Yuiko Ohara }
    - { type: ending, title: Only, artist: Yuiko Ohara }

- id: 39539
  title: No Guns Life
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2019
  studios: [Madhouse]
  source: manga
  genres: [action, sci-fi, drama, seinen]
  sequel: 40529
  score: 6.9
  synopsis: >-
    Juzo Inui saiu da guerra sem memória e com um revólver no lugar da cabeça. Ganha a vida resolvendo casos que
    envolvem Extended, gente de corpo mecanizado como ele. Ao aceitar proteger Tetsuro, menino capaz de controlar
    essas máquinas a distância, compra briga com a Berühren, empresa que manda na cidade.

- id: 39547
  title: Yahari Ore no Seishun Love Comedy wa Machigatteiru. Kan
  titlePt: My Teen Romantic Comedy SNAFU Climax!
  aliases: [Oregairu 3, Oregairu Kan]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2020
  studios: [feel.]
  source: light-novel
  genres: [comedy, drama, romance, school]
  prequel: 23847
  score: 8.4
  synopsis: >-
    Iroha pede ao Clube de Serviços ajuda para organizar um baile de formatura, e Yukino decide cuidar de tudo sem
    Hachiman, para provar que anda com as próprias pernas. Quando os pais se opõem à festa, ele procura um pretexto
    para intervir. Yui acompanha os dois sabendo que o trio não continuará igual por muito tempo.
  cast:
    - { character: Hachiman Hikigaya, voice: Takuya Eguchi }
    - { character: Yukino Yukinoshita, voice: Saori Hayami }
    - { character: Yui Yuigahama, voice: Nao Toyama }
    - { character: Iroha Isshiki, voice: Ayane Sakura }
    - { character: Shizuka Hiratsuka, voice: Ryoka Yuzuki }
  soundtrack:
    - { type: opening, title: Megumi no Ame, artist: Nagi Yanagi }
    - { type: ending, title: Diamond no Jundo, artist: "Saori Hayami, Nao Toyama" }

- id: 39551
  title: Tensei shitara Slime Datta Ken 2nd Season
  titlePt: That Time I Got Reincarnated as a Slime 2ª temporada
  aliases: [Tensura 2]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2021
  studios: ["8bit"]
  source: manga
  genres: [action, comedy, fantasy, isekai, shounen]
  prequel: 37430
  sequel: 41487
  score: 8.3
  synopsis: >-
    Tempest prospera e firma acordos com os anões e o reino das feras, mas a nova rota comercial prejudica o
    ganancioso reino de Falmuth. Enquanto Rimuru se despede de seus alunos longe de casa, um ataque é tramado com o
    apoio da Igreja. A confiança que ele sempre depositou nos humanos será posta à prova.
  cast:
    - { character: Rimuru Tempest, voice: Miho Okasaki }
    - { character: Benimaru, voice: Makoto Furukawa }
    - { character: Shion, voice: M.A.O }
    - { character: Shuna, voice: Sayaka Senbongi }
    - { character: Hinata Sakaguchi, voice: Manami Numakura }
    - { character: Clayman, voice: Takehito Koyasu, villain: true }
  soundtrack:
    - { type: opening, title: Storyteller, artist: "TRUE" }
    - { type: ending, title: STORYSEEKER, artist: STEREO DIVE FOUNDATION }

- id: 39555
  title: "Baki: Dai Raitaisai-hen"
  titlePt: "Baki: A Saga do Grande Torneio Raitai"
  aliases: [Baki 2020, "Baki: The Great Raitai Tournament Saga"]
  format: ona
  episodes: 13
  duration: 24
  season: spring
  year: 2020
  studios: [TMS Entertainment]
  source: manga
  genres: [action, sports, martial-arts, shounen]
  prequel: 34443
  sequel: 42940
  score: 7.5
  synopsis: >-
    Envenenado e à beira da morte, Baki é levado por Retsu à China, onde acontece um torneio realizado a cada cem
    anos. Seu pai, Yujiro, também se inscreve, interessado no centenário mestre Kaku Kaioh. Outro participante é o
    filho de um boxeador lendário, que pretende desafiar Baki dentro e fora do ringue.

- id: 39565
  title: "Boku no Hero Academia the Movie 2: Heroes:Rising"
  titlePt: "My Hero Academia: Ascensão dos Heróis"
  aliases: ["My Hero Academia: Heroes Rising"]
  format: movie
  episodes: 1
  duration: 104
  season: fall
  year: 2019
  studios: [Bones]
  source: manga
  genres: [action, shounen]
  score: 7.9
  synopsis: >-
    A turma 1-A é enviada à pacata ilha de Nabu para trabalhar sem a supervisão de profissionais. O sossego acaba
    com o desembarque de Nine, vilão capaz de roubar individualidades, que está atrás de um menino do lugar. Sem
    comunicação com o continente, Deku e Bakugo precisam lutar juntos para proteger os moradores.
  cast:
    - { character: Izuku Midoriya, voice: Daiki Yamashita }
    - { character: Katsuki Bakugo, voice: Nobuhiko Okamoto, voicePt: Fábio Lucindo }
    - { character: Shoto Todoroki, voice: Yuki Kaji }
    - { character: Mahoro Shimano, voice: Tomoyo Kurosawa }
    - { character: Nine, voice: Yoshio Inoue, villain: true }
  soundtrack:
    - { type: ending, title: Higher Ground, artist: sumika }

- id: 39569
  title: Sora no Aosa wo Shiru Hito yo
  aliases: [Her Blue Sky]
  format: movie
  episodes: 1
  duration: 107
  season: fall
  year: 2019
  studios: [CloverWorks]
  source: original
  genres: [drama, romance, supernatural, music]
  score: 7.5
  synopsis: >-
    Aoi toca baixo e quer sair de Chichibu para deixar de ser um peso para Akane, a irmã que abriu mão de tudo para
    criá-la. Shinnosuke, ex-namorado de Akane, volta à cidade como músico frustrado. No mesmo dia surge Shinno, a
    versão dele aos dezoito anos, e Aoi se apaixona enquanto tenta reunir o antigo casal.

- id: 39570
  title: High Score Girl II
  titlePt: Hi Score Girl 2ª temporada
  aliases: [Hi Score Girl II]
  format: tv
  episodes: 9
  duration: 24
  season: fall
  year: 2019
  studios: [J.C.Staff]
  source: manga
  genres: [comedy, romance, school, seinen]
  prequel: 38422
  score: 7.9
  synopsis: >-
    Nos fliperamas de meados dos anos 1990, Haruo Yaguchi começa a entender que o que sente pela calada Akira Ono
    vai além da rivalidade. Koharu Hidaka não pretende desistir dele sem lutar. Com a família de Akira decidindo o
    futuro da garota, ele aposta tudo num torneio de Street Fighter II em Osaka.

- id: 39575
  title: Somali to Mori no Kamisama
  titlePt: Somali and the Forest Spirit
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2020
  studios: [Satelight, HORNETS]
  source: manga
  genres: [adventure, drama, fantasy, slice-of-life]
  score: 7.8
  synopsis: >-
    Os humanos foram quase extintos pelas criaturas que hoje dominam a terra. Um golem guardião da floresta encontra
    uma menina acorrentada, que logo o chama de pai. Disfarçando Somali com um capuz de chifres, ele viaja em busca
    de gente como ela, sem contar que seu tempo de vida está perto do fim.

- id: 39576
  title: "Goblin Slayer: Goblin's Crown"
  format: movie
  episodes: 1
  duration: 85
  season: winter
  year: 2020
  studios: [White Fox]
  source: light-novel
  genres: [action, adventure, fantasy]
  prequel: 37349
  sequel: 47160
  score: 7.3
  synopsis: >-
    Uma jovem nobre desaparece ao caçar goblins nas montanhas nevadas, e o Matador de Goblins parte com seu grupo
    para encontrá-la. Os monstros da região agem com uma disciplina incomum e parecem seguir um culto. Para chegar
    ao líder, os aventureiros precisam se infiltrar numa antiga fortaleza dos anões.

- id: 39586
  title: Hataraku Saibou!!
  titlePt: Cells at Work!! 2ª temporada
  aliases: [Cells at Work 2]
  format: tv
  episodes: 8
  duration: 23
  season: winter
  year: 2021
  studios: [David Production]
  source: manga
  genres: [action, comedy, shounen]
  prequel: 37141
  score: 7.3
  synopsis: >-
    O expediente não para dentro do corpo: as plaquetas tapam o estrago de uma pancada e as defesas enfrentam
    caxumba, dengue e acne. Uma célula comum adota pequenas bactérias do ácido lático e viaja com o Glóbulo Branco
    até o intestino. Por lá, um velho inimigo do sistema imunológico prepara sua volta.

- id: 39587
  title: "Re:Zero kara Hajimeru Isekai Seikatsu 2nd Season"
  titlePt: "Re:Zero - Starting Life in Another World 2ª temporada"
  aliases: ["Re:Zero 2"]
  format: tv
  episodes: 13
  duration: 27
  season: summer
  year: 2020
  studios: [White Fox]
  source: light-novel
  genres: [drama, fantasy, suspense, psychological, isekai]
  prequel: 31240
  sequel: 42203
  score: 8.3
  synopsis: >-
    Subaru mal tem tempo de comemorar antes de seguir com Emilia para o Santuário, povoado cercado por uma barreira
    que só cai com a superação de três provas. Ali conhece Echidna, a Bruxa da Ganância. Com a mansão também em
    perigo, nenhuma de suas voltas da morte parece bastar para salvar os dois lugares.
  cast:
    - { character: Subaru Natsuki, voice: Yusuke Kobayashi }
    - { character: Emilia, voice: Rie Takahashi }
    - { character: Echidna, voice: Maaya Sakamoto }
    - { character: Beatrice, voice: Satomi Arai }
    - { character: Garfiel, voice: Nobuhiko Okamoto }
    - { character: Elsa Granhiert, voice: Mamiko Noto, villain: true }
  soundtrack:
    - { type: opening, title: Realize, artist: Konomi Suzuki }
    - { type: ending, title: Memento, artist: nonoc }

- id: 39597
  title: "Sword Art Online: Alicization - War of Underworld"
  aliases: [SAO War of Underworld, SAO WoU]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2019
  studios: [A-1 Pictures]
  source: light-novel
  genres: [action, adventure, fantasy, sci-fi]
  prequel: 36474
  sequel: 40540
  score: 7.6
  synopsis: >-
    Seis meses após a batalha na Catedral, Alice cuida de um Kirito que não fala nem reage. O portão que separa os
    humanos do Território Sombrio está prestes a ruir, e o invasor Gabriel Miller assume o comando das hordas para
    capturá-la. Ela volta a vestir a armadura, enquanto Asuna busca um meio de entrar em Underworld.
  cast:
    - { character: Alice, voice: Ai Kayano }
    - { character: Kirito, voice: Yoshitsugu Matsuoka }
    - { character: Asuna, voice: Haruka Tomatsu }
    - { character: Bercouli, voice: Junichi Suwabe }
    - { character: Gabriel Miller, voice: Akira Ishida, villain: true }
  soundtrack:
    - { type: opening, title: Resolution, artist: Haruka Tomatsu }
    - { type: ending, title: unlasting, artist: LiSA }

- id: 39607
  title: "Tensei shitara Slime Datta Ken: Kanwa - Veldora Nikki"
  aliases: ["That Time I Got Reincarnated as a Slime: Veldora's Journal"]
  format: special
  episodes: 1
  duration: 23
  season: winter
  year: 2019
  studios: ["8bit"]
  source: manga
  genres: [comedy, fantasy, isekai]
  score: 6.9
  synopsis: >-
    Guardado no estômago de Rimuru, o dragão Veldora mata o tempo jogando shogi com o espírito Ifrit. Entre uma
    jogada e outra, os dois comentam o que o slime aprontou desde que saiu da caverna. A conversa serve de resumo da
    primeira temporada, da aldeia dos goblins à fundação de Tempest.

- id: 39617
  title: Yakusoku no Neverland 2nd Season
  titlePt: The Promised Neverland 2ª temporada
  aliases: [TPN 2]
  format: tv
  episodes: 11
  duration: 22
  season: winter
  year: 2021
  studios: [CloverWorks]
  source: manga
  genres: [fantasy, mystery, suspense, psychological, shounen]
  prequel: 37779
  score: 5.3
  synopsis: >-
    Do lado de fora dos muros, Emma, Ray e as outras crianças atravessam uma floresta desconhecida com perseguidores
    no encalço. As pistas de William Minerva apontam para um abrigo, e os viajantes Mujika e Sonju explicam como
    aquele mundo funciona. Emma não abre mão de voltar para buscar quem ficou em Grace Field.
  cast:
    - { character: Emma, voice: Sumire Morohoshi }
    - { character: Ray, voice: Mariya Ise }
    - { character: Mujika, voice: Atsumi Tanezaki }
    - { character: Sonju, voice: Shinichiro Kamio }
    - { character: Gilda, voice: Lynn }
  soundtrack:
    - { type: opening, title: Identity, artist: Kiro Akiyama }
    - { type: ending, title: Mahou, artist: Myuk }

- id: 39701
  title: "Nanatsu no Taizai: Kamigami no Gekirin"
  titlePt: "The Seven Deadly Sins: Ira Imperial dos Deuses"
  aliases: [Nanatsu no Taizai 3, Os Sete Pecados Capitais 3, Imperial Wrath of the Gods]
  format: tv
  episodes: 24
  duration: 24
  season: fall
  year: 2019
  studios: [Studio Deen]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  prequel: 34577
  sequel: 41491
  score: 6.5
  synopsis: >-
    Os Sete Pecados Capitais se reúnem para libertar a Britânia do que resta dos Dez Mandamentos. King e Diane são
    submetidos a uma prova que os leva à Guerra Santa de três mil anos atrás. Conforme o passado vem à tona, fica
    mais claro o laço entre Meliodas e Elizabeth, e o tempo dos dois começa a se esgotar.
  cast:
    - { character: Meliodas, voice: Yuki Kaji }
    - { character: Elizabeth, voice: Sora Amamiya }
    - { character: Ban, voice: Tatsuhisa Suzuki }
    - { character: Diane, voice: Aoi Yuki }
    - { character: Escanor, voice: Tomokazu Sugita }
    - { character: Zeldris, voice: Yuki Kaji, villain: true }
  soundtrack:
    - { type: opening, title: ROB THE FRONTIER, artist: UVERworld }
    - { type: opening, title: delete, artist: SID }
    - { type: ending, title: Regeneration, artist: Sora Amamiya }

- id: 39705
  title: One Punch Man 2nd Season Specials
  aliases: [One-Punch Man 2 OVA, OPM 2 Specials]
  format: special
  episodes: 6
  duration: 11
  season: fall
  year: 2019
  studios: [J.C.Staff]
  source: manga
  genres: [action, comedy, seinen]
  synopsis: >-
    Longe das grandes batalhas, Saitama, Genos e os outros heróis ocupam as folgas com videogame, pescaria e
    pequenos contratempos. As seis histórias curtas correm em paralelo à segunda temporada. Figuras como King e Bang
    mostram que a elite da Associação se atrapalha bastante com a vida comum.

- id: 39710
  title: Yesterday wo Utatte
  titlePt: "Sing \"Yesterday\" for Me"
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2020
  studios: [Doga Kobo]
  source: manga
  genres: [drama, romance, slice-of-life, seinen]
  score: 6.9
  synopsis: >-
    Formado e sem rumo, Rikuo trabalha numa loja de conveniência, onde recebe visitas de Haru, garota que anda com
    um corvo no ombro. A volta de Shinako, sua paixão da faculdade, reacende esperanças, mas ela segue presa a um
    amor que morreu. Cada um espera por alguém que está olhando para outro lado.

- id: 39741
  title: "Violet Evergarden Gaiden: Eien to Jidou Shuki Ningyou"
  titlePt: "Violet Evergarden Gaiden: Eternidade e a Boneca de Automemória"
  aliases: ["Violet Evergarden: Eternity and the Auto Memory Doll"]
  format: movie
  episodes: 1
  duration: 90
  season: summer
  year: 2019
  studios: [Kyoto Animation]
  source: light-novel
  genres: [drama]
  prequel: 33352
  sequel: 37987
  score: 8.4
  synopsis: >-
    Violet é enviada a um internato para ensinar etiqueta a Isabella York, herdeira que vive ali como prisioneira. A
    moça trocou o nome e a liberdade pelo bem-estar de Taylor, a irmãzinha que criou na pobreza. Anos depois, uma
    menina chega à companhia postal com uma carta na mão, querendo ser carteira.

- id: 39783
  title: "5-toubun no Hanayome ∬"
  titlePt: The Quintessential Quintuplets 2ª temporada
  aliases: [Gotoubun no Hanayome 2, As Quíntuplas 2]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2021
  studios: [Bibury Animation Studios]
  source: manga
  genres: [comedy, romance, school, shounen]
  prequel: 38101
  sequel: 48548
  score: 8.0
  synopsis: >-
    Futaro ganhou a confiança das irmãs Nakano, mas uma briga entre Nino e Itsuki divide a casa às vésperas das
    provas. Ele ainda tenta descobrir qual delas é a menina que conheceu em Kyoto anos atrás. Com a excursão escolar
    se aproximando, as quíntuplas percebem que viraram rivais e param de ceder a vez.
  cast:
    - { character: Futaro Uesugi, voice: Yoshitsugu Matsuoka }
    - { character: Ichika Nakano, voice: Kana Hanazawa }
    - { character: Nino Nakano, voice: Ayana Taketatsu }
    - { character: Miku Nakano, voice: Miku Ito }
    - { character: Yotsuba Nakano, voice: Ayane Sakura }
    - { character: Itsuki Nakano, voice: Inori Minase }
  soundtrack:
    - { type: opening, title: Gotoubun no Katachi, artist: Nakano-ke no Itsutsugo }
    - { type: ending, title: Hatsukoi, artist: Nakano-ke no Itsutsugo }

- id: 39790
  title: Adachi to Shimamura
  titlePt: Adachi and Shimamura
  aliases: [AdaShima]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2020
  studios: [Tezuka Productions]
  source: light-novel
  genres: [girls-love, romance, slice-of-life, school]
  score: 7.1
  synopsis: >-
    Adachi e Shimamura se conhecem matando aula no mezanino do ginásio, onde jogam pingue-pongue e falam de qualquer
    coisa. A solitária Adachi percebe que quer ser mais do que amiga e transforma cada convite num drama interno.
    Shimamura, que nunca se apega muito a ninguém, vai deixando que ela se aproxime.

- id: 39792
  title: Eizouken ni wa Te wo Dasu na!
  titlePt: Keep Your Hands Off Eizouken!
  aliases: [Eizouken]
  format: tv
  episodes: 12
  duration: 25
  season: winter
  year: 2020
  studios: [Science SARU]
  source: manga
  genres: [comedy, adventure, school, seinen]
  score: 8.1
  synopsis: >-
    Asakusa enche cadernos com mundos e máquinas, Mizusaki quer animar movimentos contra a vontade dos pais e
    Kanamori fareja dinheiro. As três fundam um clube de audiovisual num galpão caindo aos pedaços para fazer anime.
    Suas ideias ganham vida ao redor delas, até esbarrarem em prazo, verba e conselho estudantil.

- id: 39808
  title: Non Non Biyori Nonstop
  aliases: [Non Non Biyori 3]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2021
  studios: [Silver Link.]
  source: manga
  genres: [comedy, slice-of-life, school, seinen]
  prequel: 23623
  score: 8.4
  synopsis: >-
    As estações passam devagar em Asahigaoka, onde a escola inteira cabe numa sala. Renge faz amizade com Shiori,
    ainda menor que ela, e experimenta o papel de irmã mais velha, enquanto a tímida Akane vem ensaiar flauta com
    Konomi. Hotaru, Natsumi e Komari aproveitam mais um ano, que termina em formatura.

- id: 39894
  title: Hibike! Euphonium 3
  aliases: [Sound! Euphonium 3]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2024
  studios: [Kyoto Animation]
  source: novel
  genres: [drama, music, school]
  score: 8.7
  synopsis: >-
    No último ano do colégio, Kumiko Oumae preside uma banda de mais de noventa integrantes e tem a chance final de
    levar o Kitauji ao ouro nacional. A transferida Mayu Kuroe toca eufônio tão bem quanto ela e ameaça seu solo ao
    lado de Reina. Em meio às audições, Kumiko ainda não sabe o que fará depois da formatura.
  cast:
    - { character: Kumiko Oumae, voice: Tomoyo Kurosawa }
    - { character: Reina Kousaka, voice: Chika Anzai }
    - { character: Mayu Kuroe, voice: Haruka Tomatsu }
    - { character: Kanade Hisaishi, voice: Sora Amamiya }
  soundtrack:
    - { type: opening, title: ReCoda, artist: "TRUE" }
    - { type: ending, title: Neiro no Kanata, artist: Kitauji Quartet }

- id: 39940
  title: "Shokugeki no Souma: Shin no Sara"
  titlePt: Food Wars! The Fourth Plate
  aliases: [Food Wars 4, Shokugeki no Soma 4]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2019
  studios: [J.C.Staff]
  source: manga
  genres: [gourmet, ecchi, school, shounen]
  prequel: 36949
  sequel: 40902
  score: 7.7
  synopsis: >-
    O duelo por equipes entre os rebeldes e a Central vai decidir quem manda na Totsuki e o destino dos alunos
    expulsos. Rodada após rodada, Soma, Megumi, Takumi e seus veteranos encaram a Elite dos Dez, liderada por
    Tsukasa e Rindo. Erina precisa criar um prato que seja só seu e servi-lo diante do pai.
  cast:
    - { character: Soma Yukihira, voice: Yoshitsugu Matsuoka }
    - { character: Erina Nakiri, voice: Hisako Kanemoto }
    - { character: Eishi Tsukasa, voice: Akira Ishida }
    - { character: Rindo Kobayashi, voice: Shizuka Ito }
    - { character: Azami Nakiri, voice: Sho Hayami, villain: true }
  soundtrack:
    - { type: opening, title: Chronos, artist: STEREO DIVE FOUNDATION }
    - { type: ending, title: Emblem, artist: nano.RIPE }

- id: 39988
  title: Isekai Quartet 2
  format: tv
  episodes: 12
  duration: 12
  season: winter
  year: 2020
  studios: [Studio Puyukai]
  source: original
  genres: [comedy, fantasy, isekai, school]
  prequel: 38472
  sequel: 41567
  score: 7.3
  synopsis: >-
    As turmas de Ainz, Kazuma, Subaru e Tanya já se acostumaram à vida escolar quando chegam alunos transferidos:
    Naofumi, Raphtalia e Filo. O calendário traz exame médico, Dia dos Namorados e festival cultural. Montar uma
    peça de teatro com tantos seres superpoderosos se revela a tarefa mais arriscada do ano.
