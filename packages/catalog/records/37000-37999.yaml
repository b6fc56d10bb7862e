- id: 37007
  title: Hinomaruzumou
  titlePt: Hinomaru Sumo
  format: tv
  episodes: 24
  duration: 23
  season: fall
  year: 2018
  studios: [Gonzo]
  source: manga
  genres: [sports, martial-arts, school, shounen]
  score: 7.6
  synopsis: >-
    Hinomaru Ushio não tem a altura mínima exigida no sumô profissional, e sua única brecha é ser campeão amador.
    Ele entra no clube do Colégio Odachi, mantido apenas pelo medroso Ozeki. Recrutando um delinquente, um
    praticante de luta livre e um novato franzino, monta a equipe com que pretende chegar ao nacional.

- id: 37033
  title: Emiya-san Chi no Kyou no Gohan
  titlePt: Today's Menu for the Emiya Family
  aliases: [Emiya Gohan]
  format: ona
  episodes: 13
  duration: 13
  season: winter
  year: 2018
  studios: [ufotable]
  source: manga
  genres: [gourmet, slice-of-life, comedy]
  score: 7.8
  synopsis: >-
    Em Fuyuki, a Guerra do Santo Graal dá lugar à dúvida sobre o que fazer para o jantar. Shirou Emiya prepara
    pratos de cada estação para Saber, Rin, Sakura e quem mais aparecer, inclusive servos que costumavam querer
    matá-lo. As receitas são mostradas passo a passo, da feira até a mesa.

- id: 37055
  title: Youjo Senki Movie
  titlePt: "Saga of Tanya the Evil: O Filme"
  aliases: ["Saga of Tanya the Evil: The Movie"]
  format: movie
  episodes: 1
  duration: 101
  season: winter
  year: 2019
  studios: [Nut]
  source: light-novel
  genres: [action, fantasy, military, isekai]
  prequel: 32615
  sequel: 49233
  score: 8.2
  synopsis: >-
    De volta da campanha no sul, Tanya Degurechaff espera descanso, mas seu batalhão é despachado para a fronteira
    com a Federação. A nova frente de guerra a leva a um ataque ousado contra a capital inimiga. Entre os
    voluntários estrangeiros está Mary Sue, maga de poder imenso que quer vingar o pai.

- id: 37086
  title: "Kakegurui××"
  titlePt: Kakegurui 2ª temporada
  aliases: [Kakegurui XX, Kakegurui 2]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2019
  studios: [MAPPA]
  source: manga
  genres: [drama, mystery, suspense, psychological, school, shounen]
  prequel: 34933
  score: 7.2
  synopsis: >-
    Kirari Momobami dissolve o conselho estudantil e convoca uma eleição à moda de Hyakkaou: cada voto é uma ficha,
    e vence quem ganhar mais nas apostas. Herdeiros dos outros ramos de seu clã se transferem para disputar o cargo
    e a chefia da família. Para Yumeko Jabami, é a chance de jogar com riscos ainda maiores.
  cast:
    - { character: Yumeko Jabami, voice: Saori Hayami }
    - { character: Mary Saotome, voice: Minami Tanaka }
    - { character: Ryota Suzui, voice: Tatsuya Tokutake }
    - { character: Kirari Momobami, voice: Miyuki Sawashiro, villain: true }
    - { character: Terano Totobami, voice: Megumi Han }
  soundtrack:
    - { type: opening, title: Kono Yubi Tomare, artist: JUNNA }
    - { type: ending, title: AlegriA, artist: D-selections }

- id: 37095
  title: "Violet Evergarden: Kitto \"Ai\" wo Shiru Hi ga Kuru no Darou"
  titlePt: "Violet Evergarden: Especial"
  aliases: [Violet Evergarden Special]
  format: special
  episodes: 1
  duration: 34
  season: summer
  year: 2018
  studios: [Kyoto Animation]
  source: light-novel
  genres: [drama]
  score: 8.3
  synopsis: >-
    A cantora de ópera Irma encomenda a Violet uma carta de amor para um soldado que não voltou da guerra e rejeita
    uma versão atrás da outra. O texto deve virar a canção de seu novo espetáculo. Sem compreender o sentimento que
    lhe pedem, Violet procura respostas nas cartas que nunca chegaram ao destino.

- id: 37105
  title: Grand Blue
  titlePt: Grand Blue Dreaming
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2018
  studios: [Zero-G]
  source: manga
  genres: [comedy, slice-of-life, seinen]
  sequel: 59986
  score: 8.4
  synopsis: >-
    Iori Kitahara se muda para a loja de mergulho do tio, em Izu, sonhando com a vida universitária perfeita. Ao
    abrir a porta, dá de cara com um bando de veteranos bêbados e pelados. Arrastado para o clube com o otaku Kohei,
    ele coleciona ressacas e o desprezo da prima Chisa, embora nem saiba nadar.
  cast:
    - { character: Iori Kitahara, voice: Yuma Uchida }
    - { character: Kohei Imamura, voice: Ryohei Kimura }
    - { character: Chisa Kotegawa, voice: Chika Anzai }
    - { character: Aina Yoshiwara, voice: Kana Asumi }
    - { character: Shinji Tokita, voice: Hiroki Yasumoto }
    - { character: Ryujiro Kotobuki, voice: Katsuyuki Konishi }
  soundtrack:
    - { type: opening, title: Grand Blue, artist: Shonan no Kaze }
    - { type: ending, title: Konpeki no al Fine, artist: Izu no Kaze }

- id: 37141
  title: Hataraku Saibou
  titlePt: Cells at Work!
  format: tv
  episodes: 13
  duration: 23
  season: summer
  year: 2018
  studios: [David Production]
  source: manga
  genres: [action, comedy, shounen]
  sequel: 39586
  score: 7.6
  synopsis: >-
    O corpo humano é uma metrópole onde trilhões de células trabalham sem folga. Uma hemácia novata vive se perdendo
    nas entregas de oxigênio e sempre topa com o mesmo glóbulo branco, ocupado em retalhar invasores. Gripe, alergia
    e um simples arranhão viram catástrofes que mobilizam até as pequenas plaquetas.
  cast:
    - { character: Glóbulo Vermelho, voice: Kana Hanazawa }
    - { character: Glóbulo Branco, voice: Tomoaki Maeno }
    - { character: Célula T Assassina, voice: Daisuke Ono }
    - { character: Macrófago, voice: Kikuko Inoue }
    - { character: Plaqueta, voice: Maria Naganawa }
  soundtrack:
    - { type: opening, title: "Mission! Ken・Kou・Dai・Ichi", artist: "Kana Hanazawa, Tomoaki Maeno, Daisuke Ono, Kikuko Inoue" }
    - { type: ending, title: CheerS, artist: ClariS }

- id: 37171
  title: Asobi Asobase
  aliases: [Workshop of Fun]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2018
  studios: [Lerche]
  source: manga
  genres: [comedy, school, seinen]
  score: 8.2
  synopsis: >-
    Olivia é loira, nasceu no Japão e finge ser uma estrangeira que mal fala japonês. Kasumi, péssima em inglês,
    espera ter aulas com ela, e a rica Hanako só quer ser popular. As três fundam um clube de passatempos no qual
    qualquer brincadeira de criança descamba em trapaça, gritaria e caretas medonhas.
  cast:
    - { character: Hanako Honda, voice: Hina Kino }
    - { character: Olivia, voice: Rika Nagae }
    - { character: Kasumi Nomura, voice: Konomi Kohara }
    - { character: Maeda, voice: Ryotaro Okiayu }
  soundtrack:
    - { type: opening, title: Three Piece, artist: "Hina Kino, Rika Nagae, Konomi Kohara" }
    - { type: ending, title: Inkya Impulse, artist: "Hina Kino, Rika Nagae, Konomi Kohara" }

- id: 37202
  title: Radiant
  format: tv
  episodes: 21
  duration: 24
  season: fall
  year: 2018
  studios: [Lerche]
  source: manga
  genres: [action, adventure, fantasy]
  sequel: 39355
  score: 6.9
  synopsis: >-
    Monstros chamados Nêmesis caem do céu, e quem sobrevive ao contato vira feiticeiro, temido pelo povo e caçado
    pela Inquisição. Seth, garoto de chifres criado por Alma, decide cortar o mal pela raiz. Com a instável Mélie e
    o medroso Doc, sai à procura do Radiant, o lendário ninho das criaturas.

- id: 37208
  title: Mo Dao Zu Shi
  aliases: [Grandmaster of Demonic Cultivation, The Master of Diabolism, MDZS]
  format: ona
  episodes: 15
  duration: 24
  season: summer
  year: 2018
  studios: [B.CMAY PICTURES]
  source: web-novel
  genres: [action, adventure, drama, mystery, supernatural, historical]
  sequel: 38450
  score: 8.4
  synopsis: >-
    Treze anos após morrer odiado por todos os clãs, Wei Wuxian, criador do cultivo demoníaco, desperta no corpo de
    um rapaz tido como louco. Logo reencontra o austero Lan Wangji, antigo companheiro de estudos. O caso de um
    braço amaldiçoado reaproxima os dois e traz de volta a guerra que travaram contra o clã Wen.

- id: 37210
  title: Isekai Maou to Shoukan Shoujo no Dorei Majutsu
  titlePt: How Not to Summon a Demon Lord
  aliases: [Isekai Maou]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2018
  studios: [Ajia-do]
  source: light-novel
  genres: [comedy, fantasy, ecchi, isekai]
  sequel: 41623
  score: 6.9
  synopsis: >-
    O recluso Takuma é invocado para um mundo igual ao seu jogo favorito, no corpo do personagem Diablo. A elfa
    Shera e a pantera Rem tentam escravizá-lo, mas o feitiço ricocheteia e as coleiras aparecem nelas. Incapaz de
    manter uma conversa normal, ele encara os problemas das duas fingindo ser um rei demônio arrogante.
  cast:
    - { character: Diablo, voice: Masaaki Mizunaka }
    - { character: Shera L. Greenwood, voice: Yu Serizawa }
    - { character: Rem Galleu, voice: Azumi Waki }
    - { character: Alicia Crystella, voice: Yumi Hara }
    - { character: Sylvie, voice: Rumi Okubo }
  soundtrack:
    - { type: opening, title: DeCIDE, artist: "SUMMONERS 2+" }
    - { type: ending, title: Saiaku na Hi demo Anata ga Suki., artist: Yu Serizawa }

- id: 37259
  title: Hanebado!
  format: tv
  episodes: 13
  duration: 23
  season: summer
  year: 2018
  studios: [LIDENFILMS]
  source: manga
  genres: [sports, drama, school, seinen]
  score: 6.9
  synopsis: >-
    Nagisa Aragaki, capitã do clube de badminton, ainda remói a partida em que não marcou um ponto sequer. A
    responsável, Ayano Hanesaki, aparece como caloura e diz que não quer mais jogar. Levada de volta à quadra, a
    prodígio revela um lado cruel, alimentado pelo abandono da mãe campeã.

- id: 37345
  title: Plunderer
  format: tv
  episodes: 24
  duration: 23
  season: winter
  year: 2020
  studios: [Geek Toys]
  source: manga
  genres: [action, fantasy, ecchi, shounen]
  score: 6.6
  synopsis: >-
    Em Alcia, cada pessoa traz no corpo um número que sobe ou desce conforme seus atos, e quem chega a zero é
    tragado pelo Abismo. Hina viaja há anos à procura do Ás Lendário, último pedido da mãe. Encontra Licht, um
    mascarado inconveniente de contagem negativa, perseguido pelo exército por causa de uma guerra antiga.

- id: 37347
  title: Dungeon ni Deai wo Motomeru no wa Machigatteiru Darou ka II
  titlePt: "Is It Wrong to Try to Pick Up Girls in a Dungeon? 2ª temporada"
  aliases: [DanMachi 2, DanMachi II]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2019
  studios: [J.C.Staff]
  source: light-novel
  genres: [action, adventure, fantasy]
  prequel: 28121
  sequel: 40454
  score: 7.2
  synopsis: >-
    A fama de Bell Cranel desperta a cobiça do deus Apolo, que desafia Héstia para um Jogo de Guerra a fim de
    tomá-lo para si. Com um único membro, a pequena família precisa de aliados depressa. Mais tarde, uma visita ao
    bairro dos prazeres de Orario apresenta Bell a Haruhime, jovem presa ao domínio de Ishtar.
  cast:
    - { character: Bell Cranel, voice: Yoshitsugu Matsuoka }
    - { character: Héstia, voice: Inori Minase }
    - { character: Liliruca Arde, voice: Maaya Uchida }
    - { character: Haruhime, voice: Haruka Chisuga }
    - { character: Apolo, voice: Ryota Osaka, villain: true }
  soundtrack:
    - { type: opening, title: HELLO to DREAM, artist: Yuka Iguchi }
    - { type: ending, title: Sasayaka na Shukusai, artist: sora tob sakana }

- id: 37348
  title: "Dungeon ni Deai wo Motomeru no wa Machigatteiru Darou ka Movie: Orion no Ya"
  aliases: ["DanMachi: Arrow of the Orion", DanMachi Movie]
  format: movie
  episodes: 1
  duration: 82
  season: winter
  year: 2019
  studios: [J.C.Staff]
  source: light-novel
  genres: [action, adventure, fantasy]
  score: 7.4
  synopsis: >-
    Durante um festival em Orario, Bell arranca uma lança presa num cristal e é escolhido pela deusa Ártemis para
    uma missão distante. Héstia vai junto e estranha o comportamento da velha amiga. Nas ruínas onde despertou o
    monstro Antares, o rapaz descobrirá o que se espera de quem empunha aquela arma.

- id: 37349
  title: Goblin Slayer
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2018
  studios: [White Fox]
  source: light-novel
  genres: [action, adventure, fantasy]
  sequel: 39576
  score: 7.4
  synopsis: >-
    A primeira missão de uma jovem sacerdotisa vira pesadelo porque seu grupo subestimou um ninho de goblins. Ela é
    salva por um aventureiro de armadura surrada que não se interessa por dragões nem por glória e só aceita um tipo
    de serviço. Ao lado dele, aprende os métodos brutais que mantêm vivas as aldeias esquecidas.
  cast:
    - { character: Matador de Goblins, voice: Yuichiro Umehara }
    - { character: Sacerdotisa, voice: Yui Ogura }
    - { character: Alta Elfa Arqueira, voice: Nao Toyama }
    - { character: Anão Xamã, voice: Yuichi Nakamura }
    - { character: Lagarto Sacerdote, voice: Tomokazu Sugita }
  soundtrack:
    - { type: opening, title: Rightfully, artist: Mili }
    - { type: ending, title: Gin no Kisei, artist: Soraru }

- id: 37379
  title: Chihayafuru 3
  format: tv
  episodes: 24
  duration: 22
  season: fall
  year: 2019
  studios: [Madhouse]
  source: manga
  genres: [sports, drama, romance, school, josei]
  prequel: 14397
  score: 8.5
  synopsis: >-
    Recuperada da lesão na mão, Chihaya volta aos torneios de karuta de olho no título de Rainha, mas as
    eliminatórias coincidem com a excursão da escola. Taichi tenta provar que pode vencer Arata, e o veterano doutor
    Harada persegue sua última chance de ser Meijin. Fora do tatame, fica difícil calar o que os três sentem.

- id: 37393
  title: "Watashi, Nouryoku wa Heikinchi de tte Itta yo ne!"
  titlePt: "Didn't I Say to Make My Abilities Average in the Next Life?!"
  aliases: [Noukin]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2019
  studios: [Project No.9]
  source: light-novel
  genres: [adventure, comedy, fantasy, isekai]
  score: 6.8
  synopsis: >-
    Isolada por ser brilhante, Misato pede para renascer com habilidades medianas. Deus tira a média entre o ser
    mais fraco e o dragão mais poderoso, e ela sai milhares de vezes mais forte que qualquer mago. Com o nome de
    Mile, entra numa escola de caçadores e tenta parecer comum diante de Reina, Mavis e Pauline.

- id: 37396
  title: Shikioriori
  titlePt: Sabores da Juventude
  aliases: [Flavors of Youth]
  format: movie
  episodes: 1
  duration: 74
  season: summer
  year: 2018
  studios: [CoMix Wave Films]
  source: original
  genres: [drama, romance, slice-of-life]
  score: 7.1
  synopsis: >-
    Três histórias se passam em cidades chinesas que mudam depressa. Um rapaz em Pequim recorda o macarrão de arroz
    que comia com a avó, uma modelo de Cantão teme perder espaço e se afasta da irmã, e um arquiteto de Xangai
    encontra a fita cassete que seu primeiro amor gravou e ele nunca ouviu.

- id: 37403
  title: Ahiru no Sora
  format: tv
  episodes: 50
  duration: 24
  season: fall
  year: 2019
  studios: [Diomedéa]
  source: manga
  genres: [sports, comedy, drama, school, shounen]
  score: 7.3
  synopsis: >-
    Com menos de um metro e meio, Sora Kurumatani prometeu à mãe doente que venceria seu primeiro torneio colegial
    de basquete. O clube do Kuzuryu, porém, é só um esconderijo de delinquentes chefiados pelos gêmeos Hanazono. Com
    arremessos de três pontos e muita teimosia, ele convence os encrenqueiros a treinar.

- id: 37426
  title: Sarazanmai
  format: tv
  episodes: 11
  duration: 23
  season: spring
  year: 2019
  studios: [MAPPA, Lapin Track]
  source: original
  genres: [action, avant-garde, drama, fantasy]
  score: 7.5
  synopsis: >-
    Kazuki, Toi e Enta quebram uma estátua em Asakusa e são transformados em kappas pelo príncipe Keppi. Para voltar
    ao normal, precisam derrotar zumbis nascidos de desejos ocultos, e os prêmios são pratos que realizam pedidos. O
    problema é que cada vitória vaza para os outros o segredo mais íntimo de um dos três.

- id: 37430
  title: Tensei shitara Slime Datta Ken
  titlePt: That Time I Got Reincarnated as a Slime
  aliases: [Tensura, Slime]
  format: tv
  episodes: 24
  duration: 23
  season: fall
  year: 2018
  studios: ["8bit"]
  source: manga
  genres: [action, comedy, fantasy, isekai, shounen]
  sequel: 39551
  score: 8.1
  synopsis: >-
    Esfaqueado na rua aos 37 anos, Satoru Mikami renasce numa caverna como um slime capaz de copiar os poderes de
    tudo o que engole. A amizade com o dragão Veldora lhe rende o nome Rimuru Tempest. Ao proteger uma aldeia de
    goblins, ele começa a erguer um país onde monstros de todas as raças possam viver bem.
  cast:
    - { character: Rimuru Tempest, voice: Miho Okasaki }
    - { character: Grande Sábio, voice: Megumi Toyoguchi }
    - { character: Veldora, voice: Tomoaki Maeno }
    - { character: Shizu, voice: Yumiri Hanamori }
    - { character: Benimaru, voice: Makoto Furukawa }
    - { character: Milim Nava, voice: Rina Hidaka }
  soundtrack:
    - { type: opening, title: Nameless Story, artist: Takuma Terashima }
    - { type: opening, title: Meguru Mono, artist: Takuma Terashima }
    - { type: ending, title: Another colony, artist: "TRUE" }
    - { type: ending, title: Little Soldier, artist: Azusa Tadokoro }

- id: 37435
  title: "Carole & Tuesday"
  aliases: [Carole e Tuesday]
  format: tv
  episodes: 24
  duration: 22
  season: spring
  year: 2019
  studios: [Bones]
  source: original
  genres: [drama, music, sci-fi]
  score: 7.9
  synopsis: >-
    Em Marte, quase todo sucesso musical é composto por inteligência artificial. Tuesday foge da família rica com um
    violão e conhece Carole, órfã que vive de bicos e toca teclado na rua. Empresariadas pelo decadente Gus, as duas
    tentam vencer com canções próprias e cruzam com Angela, estrela moldada por algoritmos.

- id: 37446
  title: Hyakuren no Haou to Seiyaku no Valkyria
  titlePt: "The Master of Ragnarok & Blesser of Einherjar"
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2018
  studios: [EMT Squared]
  source: light-novel
  genres: [action, fantasy, isekai]
  score: 5.6
  synopsis: >-
    Transportado para Yggdrasil, uma terra da Idade do Bronze, Yuuto Suoh usa o celular com carregador solar para
    pesquisar táticas e técnicas modernas. Aos dezesseis anos, já chefia o Clã do Lobo, cercado de guerreiras que
    lhe juram lealdade. Entre uma conquista e outra, procura um meio de voltar para a amiga Mitsuki.

- id: 37447
  title: Karakuri Circus
  aliases: [Le Cirque de Karakuri]
  format: tv
  episodes: 36
  duration: 23
  season: fall
  year: 2018
  studios: [Studio VOLN]
  source: manga
  genres: [action, adventure, drama, mystery, shounen]
  score: 7.2
  synopsis: >-
    Herdeiro de uma fortuna, o menino Masaru Saiga é caçado pelos próprios parentes. Quem o protege é Narumi,
    lutador que sufoca se não fizer alguém rir, e Shirogane, que comanda uma marionete de combate. O encontro
    arrasta os três para uma guerra de duzentos anos contra um circo de autômatos.

- id: 37449
  title: Strike the Blood III
  format: ova
  episodes: 10
  duration: 24
  season: fall
  year: 2018
  studios: [Connect]
  source: light-novel
  genres: [action, fantasy, supernatural, ecchi]
  prequel: 33286
  sequel: 40485
  score: 7.1
  synopsis: >-
    Kojou e Yukina mal retornam à ilha de Itogami e uma sequência de acidentes com navios e aviões a isola do mundo.
    Natsuki reconhece no bloqueio a marca do Tartarus Lapse, grupo terrorista especializado em magia. Com a cidade
    sitiada, o Quarto Progenitor precisa achar os responsáveis antes do próximo ataque.

- id: 37450
  title: Seishun Buta Yarou wa Bunny Girl Senpai no Yume wo Minai
  titlePt: Rascal Does Not Dream of Bunny Girl Senpai
  aliases: [Bunny Girl Senpai, AoButa]
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2018
  studios: [CloverWorks]
  source: light-novel
  genres: [drama, romance, supernatural, school]
  sequel: 38329
  score: 8.2
  synopsis: >-
    Sakuta Azusagawa vê a atriz Mai Sakurajima passear de coelhinha pela biblioteca, e mais ninguém repara nela. Mai
    está ficando invisível, vítima da Síndrome da Puberdade, fenômeno que dá forma às angústias da adolescência.
    Como a irmã já passou por algo assim, ele decide ajudar, e outros casos aparecem.
  cast:
    - { character: Sakuta Azusagawa, voice: Kaito Ishikawa }
    - { character: Mai Sakurajima, voice: Asami Seto }
    - { character: Rio Futaba, voice: Atsumi Tanezaki }
    - { character: Tomoe Koga, voice: Nao Toyama }
  soundtrack:
    - { type: opening, title: Kimi no Sei, artist: the peggies }
    - { type: ending, title: Fukashigi no Carte, artist: Asami Seto }

- id: 37451
  title: Boogiepop wa Warawanai (2019)
  titlePt: Boogiepop and Others
  format: tv
  episodes: 18
  duration: 23
  season: winter
  year: 2019
  studios: [Madhouse]
  source: light-novel
  genres: [horror, mystery, supernatural, psychological]
  score: 7.1
  synopsis: >-
    Alunas da Academia Shinyo estão sumindo, e os boatos culpam Boogiepop, um ceifador de capa e chapéu. A entidade
    existe e emerge no corpo de Touka Miyashita sempre que o mundo corre perigo. Os casos são montados fora de
    ordem, pelos olhos de estudantes como Nagi Kirima, que só enxergam parte da verdade.

- id: 37475
  title: Kishuku Gakkou no Juliet
  aliases: [Boarding School Juliet]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2018
  studios: [LIDENFILMS]
  source: manga
  genres: [comedy, romance, school, shounen]
  score: 7.4
  synopsis: >-
    No internato Dahlia, alunos de duas nações inimigas vivem em guerra, divididos entre Cães Negros e Gatos
    Brancos. Romio Inuzuka lidera os calouros de um lado e ama Juliet Persia, líder do outro. Ele se declara no meio
    de um duelo, e os dois passam a namorar escondido, encenando brigas para despistar os colegas.

- id: 37491
  title: Gintama. Shirogane no Tamashii-hen - Kouhan-sen
  aliases: ["Gintama: Silver Soul Arc - Second Half War"]
  format: tv
  episodes: 14
  duration: 24
  season: summer
  year: 2018
  studios: [Bandai Namco Pictures]
  source: manga
  genres: [action, comedy, sci-fi, historical, shounen]
  prequel: 36838
  sequel: 39486
  score: 8.9
  synopsis: >-
    A batalha pela Terra se divide em duas frentes. No espaço, Katsura, Sakamoto e Takasugi tentam deter a arma
    apontada para o planeta; em Edo, a Yorozuya e seus aliados gastam as últimas forças contra os invasores. No fim
    do caminho está Utsuro, o inimigo imortal que Gintoki não pode mais evitar.
  cast:
    - { character: Gintoki Sakata, voice: Tomokazu Sugita }
    - { character: Shinpachi Shimura, voice: Daisuke Sakaguchi }
    - { character: Kagura, voice: Rie Kugimiya }
    - { character: Utsuro, voice: Koichi Yamadera, villain: true }
  soundtrack:
    - { type: opening, title: I Wanna Be..., artist: SPYAIR }
    - { type: ending, title: Hikari Shoumeiron, artist: CHiCO with HoneyWorks }

- id: 37497
  title: Irozuku Sekai no Ashita kara
  aliases: ["Iroduku: The World in Colors"]
  format: tv
  episodes: 13
  duration: 23
  season: fall
  year: 2018
  studios: [P.A. Works]
  source: original
  genres: [drama, romance, fantasy, school]
  score: 7.5
  synopsis: >-
    Descendente de magas, Hitomi deixou de enxergar cores na infância. Sem dar explicações, sua avó Kohaku a envia
    sessenta anos para o passado, à Nagasaki de 2018. Ela entra no clube de fotografia e artes, convive com a avó
    adolescente e descobre que os desenhos de Yuito são a única coisa que vê colorida.

- id: 37510
  title: Mob Psycho 100 II
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2019
  studios: [Bones]
  source: manga
  genres: [action, comedy, supernatural]
  prequel: 32182
  sequel: 50172
  score: 8.8
  synopsis: >-
    Mob começa a ouvir os próprios sentimentos e a tomar decisões sozinho, o que abala sua relação com Reigen. Os
    serviços ficam mais ambíguos, com espíritos inofensivos e clientes cruéis, e o levam até o rancoroso médium
    Mogami. Ao mesmo tempo, a organização Garra se prepara para agir às claras.
  cast:
    - { character: Shigeo Kageyama, voice: Setsuo Ito }
    - { character: Arataka Reigen, voice: Takahiro Sakurai }
    - { character: Covinhas, voice: Akio Otsuka }
    - { character: Toichiro Suzuki, voice: Kazuhiko Inoue, villain: true }
  soundtrack:
    - { type: opening, title: "99.9", artist: MOB CHOIR feat. sajou no hana }
    - { type: ending, title: Memosepia, artist: sajou no hana }

- id: 37514
  title: "Made in Abyss Movie 1: Tabidachi no Yoake"
  aliases: ["Made in Abyss: Journey's Dawn"]
  format: movie
  episodes: 1
  duration: 119
  season: winter
  year: 2019
  studios: [Kinema Citrus]
  source: manga
  genres: [adventure, drama, fantasy, mystery, sci-fi]
  sequel: 37515
  score: 8.2
  synopsis: >-
    A órfã Riko cresce à beira do Abismo, um poço gigantesco cheio de relíquias, sonhando em igualar a mãe
    exploradora. Depois de encontrar Reg, menino-robô sem memória, e receber um recado vindo do fundo, decide
    descer. O filme condensa a primeira parte da série, até o encontro com a temível Ozen.

- id: 37515
  title: "Made in Abyss Movie 2: Hourou Suru Tasogare"
  aliases: ["Made in Abyss: Wandering Twilight"]
  format: movie
  episodes: 1
  duration: 105
  season: winter
  year: 2019
  studios: [Kinema Citrus]
  source: manga
  genres: [adventure, drama, fantasy, mystery, sci-fi]
  prequel: 37514
  sequel: 36862
  score: 8.4
  synopsis: >-
    Terminado o treino com Ozen, Riko e Reg descem a camadas onde um único erro pode matar. Um ataque os deixa à
    mercê da maldição do Abismo, e o socorro vem de Nanachi, criatura de orelhas compridas que vive escondida com
    Mitty. Esta segunda compilação reconta os episódios finais da primeira temporada.

- id: 37517
  title: Happy Sugar Life
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2018
  studios: [Ezóla]
  source: manga
  genres: [drama, horror, suspense, psychological]
  score: 6.8
  synopsis: >-
    Satou Matsuzaka parece uma colegial exemplar, mas mantém trancada em seu apartamento a pequena Shio, por quem
    nutre uma obsessão que chama de amor. Para preservar essa vida, mente, chantageia e mata. Enquanto isso, Asahi
    espalha pela cidade cartazes com o rosto da irmã desaparecida.

- id: 37520
  title: Dororo
  aliases: [Dororo 2019, Dororo to Hyakkimaru]
  format: tv
  episodes: 24
  duration: 24
  season: winter
  year: 2019
  studios: [MAPPA, Tezuka Productions]
  source: manga
  genres: [action, adventure, supernatural, historical, shounen]
  score: 8.3
  synopsis: >-
    Em troca de prosperidade para suas terras, o senhor feudal Daigo faz um pacto com demônios, e seu filho nasce
    sem pele, membros nem sentidos. Salvo por um fabricante de próteses, Hyakkimaru cresce e sai à caça das
    criaturas, recuperando uma parte do corpo a cada vitória. Dororo, uma criança que vive de furtos, resolve
    segui-lo.
  cast:
    - { character: Hyakkimaru, voice: Hiroki Suzuki }
    - { character: Dororo, voice: Rio Suzuki }
    - { character: Tahomaru, voice: Shoya Chiba }
    - { character: Jukai, voice: Akio Otsuka }
    - { character: Kagemitsu Daigo, voice: Naoya Uchida, villain: true }
  soundtrack:
    - { type: opening, title: Kaen, artist: Queen Bee }
    - { type: opening, title: Dororo, artist: ASIAN KUNG-FU GENERATION }
    - { type: ending, title: Sayonara Gokko, artist: amazarashi }
    - { type: ending, title: Yamiyo, artist: Eve }

- id: 37521
  title: Vinland Saga
  format: tv
  episodes: 24
  duration: 24
  season: summer
  year: 2019
  studios: [Wit Studio]
  source: manga
  genres: [action, adventure, drama, historical, seinen]
  sequel: 49387
  score: 8.8
  synopsis: >-
    Na Islândia do século XI, o pequeno Thorfinn ouve histórias de uma terra fértil além do mar, sem saber que o
    pai, Thors, foi um guerreiro lendário. A guerra vem buscá-los, e o menino acaba crescendo no bando do mercenário
    Askeladd, a quem odeia. Ele luta na invasão da Inglaterra só para merecer um duelo contra o chefe.
  cast:
    - { character: Thorfinn, voice: Yuto Uemura }
    - { character: Askeladd, voice: Naoya Uchida }
    - { character: Canute, voice: Kensho Ono }
    - { character: Thorkell, voice: Akio Otsuka }
    - { character: Thors, voice: Kenichiro Matsuda }
  soundtrack:
    - { type: opening, title: MUKANJYO, artist: Survive Said The Prophet }
    - { type: opening, title: Dark Crow, artist: MAN WITH A MISSION }
    - { type: ending, title: Torches, artist: Aimer }

- id: 37525
  title: Babylon
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2019
  studios: [Revoroot]
  source: novel
  genres: [mystery, suspense, psychological]
  score: 6.8
  synopsis: >-
    Ao investigar uma farmacêutica, o promotor Zen Seizaki acha uma folha manchada de sangue e coberta pela letra F.
    A pista leva à eleição de um novo distrito de Tóquio e a uma proposta de legalizar o suicídio. No centro de tudo
    está Ai Magase, mulher que parece dobrar qualquer vontade com uma conversa.

- id: 37569
  title: Sirius
  titlePt: Sirius the Jaeger
  aliases: [Tenrou]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2018
  studios: [P.A. Works]
  source: original
  genres: [action, supernatural, historical]
  score: 7.0
  synopsis: >-
    Em 1930, um grupo de caçadores chega a Tóquio no rastro de vampiros fugidos da China. Entre eles está Yuliy,
    lobisomem que viu sua aldeia ser massacrada e vive para se vingar. Os dois lados procuram a Arca de Sirius,
    relíquia guardada por seu povo, e a caçada o põe diante de um rosto do passado.

- id: 37597
  title: Dakaretai Otoko 1-i ni Odosarete Imasu.
  titlePt: "Dakaichi: I'm Being Harassed by the Sexiest Man of the Year"
  aliases: [Dakaichi]
  format: tv
  episodes: 13
  duration: 23
  season: fall
  year: 2018
  studios: [CloverWorks]
  source: manga
  genres: [boys-love, comedy, drama, romance]
  sequel: 48780
  score: 7.5
  synopsis: >-
    Depois de cinco anos eleito o homem mais desejado do Japão, o ator Takato Saijo perde o posto para o novato
    Junta Azumaya. Escalados para o mesmo filme, saem para beber, e o veterano acorda com um vídeo comprometedor nas
    mãos do rival. Junta é obcecado por ele, e o caso dos dois precisa escapar dos paparazzi.

- id: 37614
  title: Hitoribocchi no Marumaru Seikatsu
  aliases: [Hitori Bocchi]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2019
  studios: [C2C]
  source: manga
  genres: [comedy, slice-of-life, school]
  score: 7.5
  synopsis: >-
    Bocchi Hitori é tão ansiosa que desmaia ao puxar conversa. Sua única amiga, ao mudar de escola, avisa que só
    voltará a falar com ela quando Bocchi fizer amizade com a turma inteira. Munida de planos absurdos, ela começa
    por Nako, que tem cara de brava, pela azarada Aru e por Sotoka, que a toma por mestra ninja.

- id: 37675
  title: Overlord III
  aliases: [Overlord 3]
  format: tv
  episodes: 13
  duration: 23
  season: summer
  year: 2018
  studios: [Madhouse]
  source: light-novel
  genres: [action, adventure, fantasy, isekai]
  prequel: 35073
  sequel: 48895
  score: 7.9
  synopsis: >-
    Os guardiões de Nazarick acreditam que Ainz planeja conquistar o mundo, e ele não tem coragem de admitir que
    nunca pensou nisso. Enquanto Enri assume a defesa da vila de Carne, mercenários são contratados para explorar
    uma tumba desconhecida. A expedição põe o imperador Jircniv na mira do morto-vivo.
  cast:
    - { character: Ainz Ooal Gown, voice: Satoshi Hino }
    - { character: Albedo, voice: Yumi Hara }
    - { character: Demiurge, voice: Masayuki Kato }
    - { character: Enri Emmot, voice: M.A.O }
    - { character: Jircniv, voice: Takahiro Sakurai }
  soundtrack:
    - { type: opening, title: VORACITY, artist: "MYTH & ROID" }
    - { type: ending, title: Silent Solitude, artist: OxT }

- id: 37744
  title: Isekai Cheat Magician
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2019
  studios: [Encourage Films]
  source: light-novel
  genres: [action, adventure, fantasy, isekai]
  score: 5.4
  synopsis: >-
    A caminho da escola, Taichi e Rin são engolidos por um círculo mágico e caem numa terra de monstros. Um teste
    revela que ela domina os quatro elementos e ele tem poder para comandar espíritos. Treinados pela maga Lemiya e
    pela elfa Myura, viram aventureiros e tentam descobrir quem os invocou.

- id: 37779
  title: Yakusoku no Neverland
  titlePt: The Promised Neverland
  aliases: [TPN]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2019
  studios: [CloverWorks]
  source: manga
  genres: [mystery, suspense, psychological, shounen]
  sequel: 39617
  score: 8.5
  synopsis: >-
    Emma, Norman e Ray são os mais velhos e mais espertos do orfanato Grace Field, onde não faltam comida,
    brincadeiras e o carinho da Mama Isabella. A única regra é não chegar perto do portão. Na noite em que uma das
    crianças é adotada, dois deles desobedecem, e o que veem os faz planejar a fuga de todos.
  cast:
    - { character: Emma, voice: Sumire Morohoshi }
    - { character: Norman, voice: Maaya Uchida }
    - { character: Ray, voice: Mariya Ise }
    - { character: Isabella, voice: Yuko Kaida }
  soundtrack:
    - { type: opening, title: Touch off, artist: UVERworld }
    - { type: ending, title: Zettai Zetsumei, artist: Cö shu Nie }

- id: 37786
  title: Yagate Kimi ni Naru
  aliases: [Bloom Into You, YagaKimi]
  format: tv
  episodes: 13
  duration: 23
  season: fall
  year: 2018
  studios: [TROYCA]
  source: manga
  genres: [girls-love, drama, romance, school]
  score: 7.9
  synopsis: >-
    Yuu Koito adora histórias de amor, mas não sentiu nada ao receber uma declaração. Acha que encontrou uma igual
    em Touko Nanami, veterana que recusa todo mundo, até ouvir dela que está apaixonada. Ajudando-a no conselho
    estudantil, Yuu conhece a fragilidade por trás da aluna perfeita e começa a mudar.

- id: 37799
  title: "Tokyo Ghoul:re 2nd Season"
  titlePt: "Tokyo Ghoul:re 2ª temporada"
  aliases: [Tokyo Ghoul 4]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2018
  studios: [Pierrot]
  source: manga
  genres: [action, horror, suspense, psychological, seinen]
  prequel: 36511
  score: 6.5
  synopsis: >-
    Mais frio e afastado dos Quinx, Haise Sasaki toma uma decisão que o coloca contra tudo o que vinha defendendo. A
    CCG lança sua ofensiva final contra a Árvore Aogiri, e os segredos da família que comanda a agência começam a
    vazar. Humanos e ghouls rumam para um confronto que pode arrasar Tóquio.
  cast:
    - { character: Ken Kaneki, voice: Natsuki Hanae }
    - { character: Touka Kirishima, voice: Sora Amamiya }
    - { character: Kisho Arima, voice: Daisuke Namikawa }
    - { character: Kuki Urie, voice: Kaito Ishikawa }
    - { character: Nimura Furuta, voice: Daisuke Kishio }
  soundtrack:
    - { type: opening, title: katharsis, artist: TK from Ling tosite sigure }
    - { type: ending, title: Rakuen no Kimi, artist: österreich }

- id: 37806
  title: Gunjou no Magmell
  aliases: [Ultramarine Magmell]
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2019
  studios: [Pierrot Plus]
  source: manga
  genres: [action, adventure, fantasy]
  score: 6.1
  synopsis: >-
    Um continente surge no meio do oceano e atrai multidões atrás de riquezas e espécies desconhecidas. Muitos não
    conseguem voltar de Magmell, e resgatá-los é o ganha-pão do jovem Inyou, capaz de materializar objetos. Com a
    assistente Zero, ele aprende em cada serviço que a ganância mata tanto quanto as feras.

- id: 37823
  title: Conception
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2018
  studios: [Gonzo]
  source: game
  genres: [adventure, comedy, fantasy, ecchi, isekai]
  score: 4.6
  synopsis: >-
    No dia da formatura, Itsuki e Mahiru são transportados para Granvania, reino ameaçado por monstros chamados
    Impurezas. Só as Crianças Estelares, geradas num ritual mágico com as donzelas do zodíaco, podem vencê-los. Para
    voltar para casa, ele precisa ganhar a confiança de cada uma, aturando o mascote Mana.

- id: 37920
  title: Ueno-san wa Bukiyou
  titlePt: "How clumsy you are, Miss Ueno."
  format: tv
  episodes: 12
  duration: 12
  season: winter
  year: 2019
  studios: [Lesprit]
  source: manga
  genres: [comedy, romance, school, seinen]
  score: 6.6
  synopsis: >-
    Presidente do clube de ciências, Ueno cria invenções capazes de desafiar a física, mas não consegue dizer a
    Tanaka que gosta dele. Prefere usá-lo como cobaia em experimentos constrangedores, esperando que ele entenda a
    indireta. O garoto nunca entende, e a impassível Yamashita assiste a cada fracasso.

- id: 37926
  title: "Nakanohito Genome [Jikkyouchuu]"
  aliases: [The Ones Within]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2019
  studios: [Silver Link.]
  source: manga
  genres: [comedy, mystery, fantasy]
  score: 6.9
  synopsis: >-
    Akatsuki Iride e outros sete jovens que gravam vídeos de games acordam numa ilha depois de baixar um jogo
    misterioso. O anfitrião, Paka, usa máscara de alpaca e só vai soltá-los quando a transmissão somar cem milhões
    de visualizações. Cada fase exige a especialidade de um deles e cutuca um trauma.

- id: 37956
  title: "3D Kanojo: Real Girl 2nd Season"
  aliases: [Real Girl 2]
  format: tv
  episodes: 12
  duration: 22
  season: winter
  year: 2019
  studios: [Hoods Entertainment]
  source: manga
  genres: [romance, drama, school, shoujo]
  prequel: 36793
  score: 7.4
  synopsis: >-
    Mais seguro ao lado de Iroha, Tsutsui encara a organização do festival cultural e até dá conselhos amorosos ao
    amigo Ito, apaixonado por Ayado. Os seis meses combinados para o namoro, porém, estão no fim. Enquanto ele pensa
    no futuro dos dois, ela adia a hora de contar por que realmente precisa ir embora.

- id: 37965
  title: Kaze ga Tsuyoku Fuiteiru
  titlePt: Run with the Wind
  format: tv
  episodes: 23
  duration: 23
  season: fall
  year: 2018
  studios: [Production I.G]
  source: novel
  genres: [sports, drama]
  score: 8.4
  synopsis: >-
    Haiji vê Kakeru fugir correndo de um furto e lhe oferece vaga numa república barata. Com dez moradores, revela o
    plano: inscrever todos na Hakone Ekiden, o revezamento universitário mais duro do Japão. Quase ninguém ali é
    atleta, e o próprio Kakeru, ex-promessa das pistas, acha a ideia impossível.

- id: 37972
  title: Hoshiai no Sora
  titlePt: Stars Align
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2019
  studios: ["8bit"]
  source: original
  genres: [sports, drama, school]
  score: 7.6
  synopsis: >-
    O clube masculino de soft tênis será fechado se não vencer ao menos uma partida. O capitão Toma recruta Maki
    Katsuragi, recém-transferido, que só aceita jogar se for pago. O talento do novato sacode o time, e a quadra
    vira refúgio para garotos que enfrentam violência, cobrança e rejeição dentro de casa.

- id: 37976
  title: Zombieland Saga
  titlePt: Zombie Land Saga
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2018
  studios: [MAPPA]
  source: original
  genres: [comedy, supernatural, music]
  sequel: 40174
  score: 7.5
  synopsis: >-
    Sakura Minamoto sai de casa sonhando em ser idol e é atropelada no portão. Dez anos depois, acorda como zumbi
    numa mansão, ao lado de seis garotas mortas em épocas diferentes. O escandaloso produtor Kotaro Tatsumi quer
    transformá-las no grupo que vai reerguer a província de Saga, à base de muita maquiagem.
  cast:
    - { character: Sakura Minamoto, voice: Kaede Hondo }
    - { character: Kotaro Tatsumi, voice: Mamoru Miyano }
    - { character: Saki Nikaido, voice: Asami Tano }
    - { character: Ai Mizuno, voice: Risa Taneda }
    - { character: Junko Konno, voice: Maki Kawase }
    - { character: Tae Yamada, voice: Kotono Mitsuishi }
  soundtrack:
    - { type: opening, title: Adabana Necromancy, artist: Franchouchou }
    - { type: ending, title: Hikari e, artist: Franchouchou }

- id: 37982
  title: Domestic na Kanojo
  titlePt: Domestic Girlfriend
  aliases: [Domekano]
  format: tv
  episodes: 12
  duration: 25
  season: winter
  year: 2019
  studios: [Diomedéa]
  source: manga
  genres: [drama, romance, school, shounen]
  score: 6.6
  synopsis: >-
    Aspirante a escritor, Natsuo Fujii ama em segredo a professora Hina e tenta esquecê-la se envolvendo com Rui,
    que acabou de conhecer. Pouco depois, seu pai anuncia que vai se casar com a mãe das duas. Sob o mesmo teto, os
    três tentam parecer uma família comum enquanto os sentimentos se embaralham.
  cast:
    - { character: Natsuo Fujii, voice: Taku Yashiro }
    - { character: Rui Tachibana, voice: Maaya Uchida }
    - { character: Hina Tachibana, voice: Yoko Hikasa }
    - { character: Momo Kashiwabara, voice: Haruka Yoshimura }
    - { character: Miu Ashihara, voice: Konomi Kohara }
  soundtrack:
    - { type: opening, title: Kawaki wo Ameku, artist: Minami }
    - { type: ending, title: Wagamama, artist: Alisa Takigawa }

- id: 37984
  title: "Kumo desu ga, Nani ka?"
  titlePt: "So I'm a Spider, So What?"
  aliases: [Kumoko, KumoDesu]
  format: tv
  episodes: 24
  duration: 23
  season: winter
  year: 2021
  studios: [Millepensee]
  source: light-novel
  genres: [action, adventure, comedy, fantasy, isekai]
  score: 7.4
  synopsis: >-
    Uma explosão mata uma turma inteira, que renasce em outro mundo. Enquanto Shun vira príncipe, uma das garotas
    sai do ovo como aranha no labirinto mais perigoso que existe. Falando sozinha sem parar, ela tece armadilhas,
    come o que aparece e sobe de nível para não ser o jantar de ninguém.

- id: 37987
  title: Violet Evergarden Movie
  titlePt: "Violet Evergarden: O Filme"
  aliases: ["Violet Evergarden: The Movie"]
  format: movie
  episodes: 1
  duration: 140
  season: summer
  year: 2020
  studios: [Kyoto Animation]
  source: light-novel
  genres: [drama, fantasy, romance]
  prequel: 33352
  score: 8.8
  synopsis: >-
    Anos após a guerra, o telefone começa a tomar o lugar das cartas, e Violet, já famosa, ainda pensa todos os dias
    no major Gilbert. Um menino internado a contrata para escrever à família. Nesse meio-tempo, Hodgins acha no
    depósito dos correios um envelope com uma caligrafia que lhe parece conhecida.
  cast:
    - { character: Violet Evergarden, voice: Yui Ishikawa }
    - { character: Gilbert Bougainvillea, voice: Daisuke Namikawa }
    - { character: Claudia Hodgins, voice: Takehito Koyasu }
    - { character: Dietfried Bougainvillea, voice: Hidenobu Kiuchi }
  soundtrack:
    - { type: ending, title: WILL, artist: "TRUE" }

- id: 37989
  title: Golden Kamuy 2nd Season
  titlePt: Golden Kamuy 2ª temporada
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2018
  studios: [Geno Studio]
  source: manga
  genres: [action, adventure, historical, seinen]
  prequel: 36028
  sequel: 40059
  score: 8.2
  synopsis: >-
    Tsurumi recorre a um taxidermista para espalhar peles tatuadas falsas, e Sugimoto é forçado a uma trégua com o
    bando de Hijikata. Todos os caminhos levam à prisão de Abashiri, onde está o homem sem rosto que escondeu o
    ouro. Asirpa precisa vê-lo de perto para saber se ele é mesmo quem dizem.

- id: 37991
  title: "JoJo no Kimyou na Bouken Part 5: Ougon no Kaze"
  titlePt: "JoJo's Bizarre Adventure: Golden Wind"
  aliases: [JoJo Parte 5, Vento Aureo]
  format: tv
  episodes: 39
  duration: 23
  season: fall
  year: 2018
  studios: [David Production]
  source: manga
  genres: [action, adventure, supernatural, shounen]
  prequel: 31933
  sequel: 48661
  score: 8.6
  synopsis: >-
    Nápoles, 2001. Giorno Giovanna, filho de Dio e dono de um Stand que cria vida, quer subir na máfia para acabar
    com a venda de drogas a crianças. Ele entra na equipe de Bruno Bucciarati, na organização Passione. A chance de
    chegar perto do chefe, cujo rosto ninguém conhece, surge com a missão de escoltar a filha dele, Trish.
  cast:
    - { character: Giorno Giovanna, voice: Kensho Ono }
    - { character: Bruno Bucciarati, voice: Yuichi Nakamura }
    - { character: Guido Mista, voice: Kosuke Toriumi }
    - { character: Narancia Ghirga, voice: Daiki Yamashita }
    - { character: Leone Abbacchio, voice: Junichi Suwabe }
    - { character: Diavolo, voice: Katsuyuki Konishi, villain: true }
  soundtrack:
    - { type: opening, title: Fighting Gold, artist: Coda }
    - { type: opening, title: Uragirimono no Requiem, artist: Daisuke Hasegawa }
    - { type: ending, title: Freek'n You, artist: Jodeci }
    - { type: ending, title: Modern Crusaders, artist: Enigma }

- id: 37993
  title: Watashi ni Tenshi ga Maiorita!
  titlePt: "Wataten!: an Angel Flew Down to Me"
  aliases: [Wataten]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2019
  studios: [Doga Kobo]
  source: manga
  genres: [comedy, slice-of-life]
  score: 7.2
  synopsis: >-
    Miyako Hoshino é uma universitária reclusa que costura fantasias e mal fala com estranhos. Quando a irmã caçula,
    Hinata, traz a colega Hana para casa, ela passa a oferecer doces para que a menina experimente suas criações.
    Com a chegada da vizinha Noa, a casa enche e Miyako é empurrada para fora da concha.

- id: 37999
  title: "Kaguya-sama wa Kokurasetai: Tensai-tachi no Renai Zunousen"
  titlePt: "Kaguya-sama: Love is War"
  format: tv
  episodes: 12
  duration: 25
  season: winter
  year: 2019
  studios: [A-1 Pictures]
  source: manga
  genres: [comedy, romance, school, seinen]
  sequel: 40591
  score: 8.4
  synopsis: >-
    Miyuki Shirogane, melhor aluno da Academia Shuchiin, e a herdeira Kaguya Shinomiya comandam o grêmio e estão
    apaixonados um pelo outro. Orgulhosos demais, ambos acham que quem se declara perde. Cada ida ao cinema ou
    guarda-chuva esquecido vira uma batalha de estratégia, que a secretária Chika arruína sem perceber.
  cast:
    - { character: Kaguya Shinomiya, voice: Aoi Koga }
    - { character: Miyuki Shirogane, voice: Makoto Furukawa }
    - { character: Chika Fujiwara, voice: Konomi Kohara }
    - { character: Yu Ishigami, voice: Ryota Suzuki }
  soundtrack:
    - { type: opening, title: Love Dramatic, artist: Masayuki Suzuki feat. Rikka Ihara }
    - { type: ending, title: Sentimental Crisis, artist: halca }
