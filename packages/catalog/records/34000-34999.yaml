- id: 34012
  title: Isekai Shokudou
  titlePt: Restaurant to Another World
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2017
  studios: [SILVER LINK.]
  source: light-novel
  genres: [fantasy, gourmet, slice-of-life, isekai]
  sequel: 48804
  score: 7.4
  synopsis: >-
    Durante a semana, o Nekoya serve almoço a trabalhadores de Tóquio. Aos sábados, sua porta aparece em cavernas e
    castelos de outro mundo, e as mesas se enchem de elfos, magos e dragões, cada um fiel a um prato. O dono
    contrata como garçonete Aletta, jovem demônio sem teto, e cada freguês traz a sua história.

- id: 34019
  title: Tsugumomo
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2017
  studios: [Zero-G]
  source: manga
  genres: [action, comedy, ecchi, supernatural, school, seinen]
  sequel: 39469
  score: 7.0
  synopsis: >-
    Kazuya Kagami nunca se separa da faixa de quimono que foi da mãe. Quando uma peruca amaldiçoada o ataca na
    escola, o tecido ganha forma de gente: é Kiriha, espírito mandão que o declara seu servo. Como o garoto atrai
    essas assombrações, a deusa local o nomeia exorcista, e ele precisa aprender a lutar.

- id: 34034
  title: "Pokemon Sun & Moon"
  titlePt: "Pokémon, a Série: Sol e Lua"
  aliases: [Pokémon Sol e Lua]
  format: tv
  episodes: 146
  duration: 23
  season: fall
  year: 2016
  studios: [OLM]
  source: game
  genres: [action, adventure, comedy, fantasy, kids]
  prequel: 31592
  sequel: 40351
  score: 6.9
  synopsis: >-
    De férias em Alola, Ash recebe uma Pulseira Z do guardião Tapu Koko e decide ficar. Ele vai morar com o
    Professor Kukui e se matricula na Escola Pokémon, onde uma das colegas, Lílian, tem medo de tocar nos
    monstrinhos. Entre aulas e provas das ilhas, a turma topa com Ultracriaturas vindas de outra dimensão.
  cast:
    - { character: Ash Ketchum, voice: Rica Matsumoto }
    - { character: Pikachu, voice: Ikue Otani }
    - { character: Lílian, voice: Kei Shindo }
    - { character: Kiawe, voice: Kaito Ishikawa }
    - { character: Lulú, voice: Reina Ueda }
    - { character: Jessie, voice: Megumi Hayashibara, villain: true }
  soundtrack:
    - { type: opening, title: Alola!!, artist: Rica Matsumoto }
    - { type: ending, title: Pose, artist: Taiiku Okazaki }

- id: 34051
  title: Akiba's Trip The Animation
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2017
  studios: [Gonzo]
  source: game
  genres: [action, comedy, ecchi, supernatural]
  score: 6.5
  synopsis: >-
    Criaturas que possuem os frequentadores de Akihabara só são derrotadas quando ficam sem roupa. Ferido ao ajudar
    Mayonaka, que as caça com um taco de beisebol, o otaku Tamotsu revive com superforça. Com a cosplayer Arisa,
    eles patrulham o bairro, sempre que ele não está mergulhado num passatempo novo.

- id: 34055
  title: Berserk 2nd Season
  titlePt: Berserk (2016) 2ª temporada
  aliases: [Berserk 2017]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2017
  studios: [GEMBA, Millepensee]
  source: manga
  genres: [action, adventure, fantasy, horror, seinen]
  prequel: 32379
  score: 6.6
  synopsis: >-
    Guts põe a vingança de lado para levar Casca à terra dos elfos, e admite que não dá conta sozinho. Farnese,
    Serpico e Isidro se juntam à viagem, que passa pela casa da bruxinha Schierke e por uma aldeia atacada por
    trolls. Enquanto Griffith reúne um novo exército, o espadachim recebe uma armadura que cobra caro.

- id: 34086
  title: Tales of Zestiria the Cross 2nd Season
  titlePt: Tales of Zestiria the X 2ª temporada
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2017
  studios: [ufotable]
  source: game
  genres: [action, adventure, fantasy]
  prequel: 30911
  score: 7.3
  synopsis: >-
    Sorey viaja pelo império de Rolance com a mercadora Rose, que leva vida dupla como assassina e acredita que
    certas mortes são justas. O Pastor insiste em outro caminho e aprende a suportar a dor de quem purifica. Com
    Alisha tentando evitar a guerra, os três se preparam para encarar o Senhor da Calamidade.

- id: 34096
  title: Gintama.
  titlePt: Gintama 4ª temporada
  aliases: [Gintama Season 5]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2017
  studios: [Bandai Namco Pictures]
  source: manga
  genres: [action, comedy, sci-fi, historical, shounen]
  prequel: 28977
  sequel: 35843
  score: 9.0
  synopsis: >-
    Com Edo em crise, a Yorozuya deixa a Terra rumo a Rakuyo, o planeta natal de Kagura. Gintoki volta a lutar ao
    lado de Katsura, Sakamoto e outros companheiros de guerra contra a frota pirata Harusame. Para Kagura, a viagem
    é um acerto de contas em família, entre o pai, Umibozu, e o irmão, Kamui.
  cast:
    - { character: Gintoki Sakata, voice: Tomokazu Sugita }
    - { character: Kagura, voice: Rie Kugimiya }
    - { character: Shinpachi Shimura, voice: Daisuke Sakaguchi }
    - { character: Kamui, voice: Satoshi Hino, villain: true }
  soundtrack:
    - { type: opening, title: Kagerou, artist: ЯeaL }
    - { type: ending, title: SILVER, artist: RIZE }

- id: 34102
  title: Sakurada Reset
  titlePt: Sagrada Reset
  format: tv
  episodes: 24
  duration: 23
  season: spring
  year: 2017
  studios: [David Production]
  source: light-novel
  genres: [mystery, supernatural, school]
  synopsis: >-
    Metade dos moradores de Sakurada tem algum poder. Misora Haruki consegue voltar o mundo em até três dias, mas
    esquece que fez isso; Kei Asai nunca esquece nada. Juntos, atendem a pedidos sob a vigilância do órgão que
    controla a cidade, enquanto ele procura um meio de reparar o que um desses retornos causou a uma amiga.

- id: 34103
  title: "Danganronpa 3: The End of Kibougamine Gakuen - Kibou-hen"
  titlePt: "Danganronpa 3: The End of Hope's Peak High School - Hope Arc"
  aliases: [DR3 Hope]
  format: special
  episodes: 1
  duration: 23
  season: summer
  year: 2016
  studios: [Lerche]
  source: game
  genres: [action, mystery, psychological]
  prequel: 32189
  synopsis: >-
    O jogo mortal terminou, mas resta uma transmissão capaz de impor a esperança ao mundo inteiro à custa do
    livre-arbítrio. Naegi e os sobreviventes correm para alcançar Ryouta Mitarai antes que ela vá ao ar. O episódio
    junta os arcos do Futuro e do Desespero e encerra a história da academia e de seus ex-alunos.

- id: 34104
  title: "Knight's & Magic"
  aliases: [Knights and Magic]
  format: tv
  episodes: 13
  duration: 23
  season: summer
  year: 2017
  studios: ["8bit"]
  source: light-novel
  genres: [action, fantasy, mecha, isekai]
  score: 7.1
  synopsis: >-
    Um programador fanático por robôs morre atropelado e renasce num reino onde cavaleiros pilotam gigantes de
    metal. Como Ernesti Echevalier, ele trata a magia como código e se dedica desde criança a ter a própria máquina.
    Seus projetos, testados com os gêmeos Kid e Ady, mudam o equilíbrio militar do continente.

- id: 34134
  title: One Punch Man 2nd Season
  titlePt: One Punch Man 2ª temporada
  aliases: [OPM 2]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2019
  studios: [J.C.Staff]
  source: manga
  genres: [action, comedy, seinen]
  prequel: 30276
  sequel: 52807
  score: 7.5
  synopsis: >-
    Garou, ex-discípulo do mestre Bang, se declara um monstro e começa a caçar heróis pelas ruas, bem quando as
    criaturas de verdade resolvem se organizar. Alheio a quase tudo, Saitama faz amizade com King, tido como o homem
    mais forte do mundo, e entra de peruca num torneio de artes marciais.
  cast:
    - { character: Saitama, voice: Makoto Furukawa, voicePt: Yuri Chesman }
    - { character: Genos, voice: Kaito Ishikawa }
    - { character: King, voice: Hiroki Yasumoto }
    - { character: Fubuki, voice: Saori Hayami }
    - { character: Garou, voice: Hikaru Midorikawa, villain: true }
  soundtrack:
    - { type: opening, title: Seijaku no Apostle, artist: JAM Project }
    - { type: ending, title: Chizu ga Nakutemo Modoru kara, artist: Makoto Furukawa }

- id: 34136
  title: "Orange: Mirai"
  aliases: ["Orange: Future"]
  format: movie
  episodes: 1
  duration: 63
  season: fall
  year: 2016
  studios: [Telecom Animation Film]
  source: manga
  genres: [drama, romance, sci-fi, school, shoujo]
  prequel: 32729
  score: 7.4
  synopsis: >-
    Hiroto Suwa também recebeu uma carta de si mesmo, e segui-la significa abrir mão da garota que ama. O filme revê
    pelos olhos dele o ano em que os amigos de Matsumoto se uniram para ajudar Kakeru. Depois avança além da série,
    mostrando o que ele, Naho e os outros fizeram do futuro que tentaram mudar.

- id: 34176
  title: Zero kara Hajimeru Mahou no Sho
  titlePt: Grimoire of Zero
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2017
  studios: [White Fox]
  source: light-novel
  genres: [action, adventure, fantasy]
  score: 7.1
  synopsis: >-
    Um mercenário com corpo de tigre odeia bruxas, que cobiçam sua cabeça para rituais. Ainda assim, aceita escoltar
    Zero, que promete torná-lo humano em troca. Ela procura o grimório que escreveu e que, roubado, espalhou a magia
    pelo reino de Wenias, alimentando um ciclo de ataques, vinganças e fogueiras.

- id: 34213
  title: Getsuyoubi no Tawawa
  titlePt: Tawawa on Monday
  format: ona
  episodes: 12
  duration: 4
  season: fall
  year: 2016
  studios: [Pine Jam]
  source: other
  genres: [ecchi, slice-of-life, comedy]
  sequel: 49854
  score: 6.6
  synopsis: >-
    Segunda-feira é o pior dia para um assalariado exausto, até ele conhecer Ai, passageira a quem passa a proteger
    do aperto no trem. As conversas no trajeto viram um ritual semanal. Baseados nas ilustrações de Kiseki Himura,
    os curtas também acompanham uma funcionária atrapalhada e seu colega veterano de escritório.

- id: 34240
  title: Shelter (Music)
  titlePt: Shelter
  aliases: [Shelter the Animation]
  format: music
  episodes: 1
  duration: 6
  season: fall
  year: 2016
  studios: [A-1 Pictures]
  source: original
  genres: [music, sci-fi, drama]
  score: 8.3
  synopsis: >-
    Rin, de dezessete anos, vive sozinha numa simulação onde tudo o que desenha no tablet vira paisagem. Há anos sua
    caixa de mensagens está vazia. Ao tocar um balanço que não se lembra de ter criado, ela recupera cenas da
    infância com o pai e entende por que está ali, ao som de Porter Robinson e Madeon.

- id: 34262
  title: Oushitsu Kyoushi Heine
  titlePt: The Royal Tutor
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2017
  studios: [Bridge]
  source: manga
  genres: [comedy, historical, shounen]
  score: 7.5
  synopsis: >-
    Heine Wittgenstein tem tamanho de criança, mas é o adulto escolhido para preparar quatro príncipes de Granzreich
    para o trono. Kai, Bruno, Leonhard e Licht já puseram todos os tutores para correr. Com uma aula sob medida para
    cada um, ele conquista os irmãos, sem nunca explicar de onde conhece o rei.

- id: 34279
  title: Grancrest Senki
  titlePt: Record of Grancrest War
  format: tv
  episodes: 24
  duration: 24
  season: winter
  year: 2018
  studios: [A-1 Pictures]
  source: light-novel
  genres: [action, drama, fantasy, romance]
  score: 7.2
  synopsis: >-
    Os lordes de Atlatan deveriam usar seus brasões contra o Caos, mas preferem guerrear entre si. A maga Siluca
    Meletes, farta deles, firma contrato com Theo Cornaro, cavaleiro errante que só quer libertar sua terra natal.
    Com a estratégia dela, o rapaz ganha territórios e peso na disputa entre a União e a Aliança.

- id: 34280
  title: Gamers!
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2017
  studios: [Pine Jam]
  source: light-novel
  genres: [comedy, romance, school]
  score: 6.8
  synopsis: >-
    Karen Tendou, a garota mais admirada da escola, convida o solitário Keita Amano para o clube de games, e ele
    recusa porque só joga por diversão. O fora a deixa obcecada. Somam-se à confusão o popular Tasuku, sua namorada
    Aguri e a nerd Chiaki, até que cada um tenha uma teoria errada sobre quem gosta de quem.
  cast:
    - { character: Keita Amano, voice: Megumi Han }
    - { character: Karen Tendou, voice: Hisako Kanemoto }
    - { character: Chiaki Hoshinomori, voice: Manaka Iwami }
    - { character: Tasuku Uehara, voice: Toshiyuki Toyonaga }
    - { character: Aguri, voice: Rumi Okubo }
  soundtrack:
    - { type: opening, title: GAMERS!, artist: "Hisako Kanemoto, Manaka Iwami & Rumi Okubo" }
    - { type: ending, title: Fight on!, artist: "Luce Twinkle Wink☆" }

- id: 34281
  title: High School DxD Hero
  aliases: [High School DxD Season 4, DxD 4]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2018
  studios: [Passione]
  source: light-novel
  genres: [action, comedy, romance, ecchi, supernatural]
  prequel: 24703
  score: 7.2
  synopsis: >-
    Já famoso no submundo como herói de programa infantil, Issei parte com o segundo ano em excursão a Kyoto. O
    passeio desanda quando a líder dos youkais é raptada pela Facção dos Heróis, de Cao Cao. Na volta, o esperam um
    confronto com Sairaorg Bael e uma conversa com Rias que ele vem adiando há tempo demais.
  cast:
    - { character: Issei Hyoudou, voice: Yuki Kaji }
    - { character: Rias Gremory, voice: Yoko Hikasa }
    - { character: Asia Argento, voice: Azumi Asakura }
    - { character: Akeno Himejima, voice: Shizuka Ito }
    - { character: Sairaorg Bael, voice: Yuichi Nakamura }
    - { character: Cao Cao, voice: Kosuke Toriumi, villain: true }
  soundtrack:
    - { type: opening, title: SWITCH, artist: Minami }
    - { type: ending, title: Motenai Kuse ni, artist: Tapimiru }

- id: 34300
  title: Quanzhi Fashi
  aliases: [Full-Time Magister, Versatile Mage]
  format: ona
  episodes: 12
  duration: 17
  season: summer
  year: 2016
  source: web-novel
  genres: [action, fantasy, school]
  sequel: 36318
  score: 7.2
  synopsis: >-
    Mo Fan acorda num mundo igual ao seu, só que a escola ensina magia e feras rondam os limites da cidade. Ele
    continua pobre, mau aluno e desprezado pela poderosa família Mu. Na cerimônia de despertar, descobre ter dois
    elementos, fogo e raio, e treina em segredo para dar uma vida melhor ao pai e à irmã.

- id: 34321
  title: "Fate/Grand Order: First Order"
  aliases: [FGO First Order]
  format: special
  episodes: 1
  duration: 72
  season: fall
  year: 2016
  studios: [Lay-duce]
  source: game
  genres: [action, fantasy, supernatural]
  sequel: 38084
  score: 6.7
  synopsis: >-
    A organização Chaldea descobre que a humanidade será extinta e que a causa está na Fuyuki de 2004. Uma explosão
    tira de ação quase todos os magos, e sobra o novato Ritsuka Fujimaru. Lançado à cidade em chamas com Mash
    Kyrielight, agora meio Serva, ele enfrenta os restos de uma Guerra do Santo Graal corrompida.

- id: 34382
  title: Citrus
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2018
  studios: [Passione]
  source: manga
  genres: [drama, girls-love, romance, school]
  score: 6.4
  synopsis: >-
    Vaidosa e sem nunca ter namorado, Yuzu muda de cidade quando a mãe se casa e vai parar num colégio feminino
    cheio de regras. Logo no portão, bate de frente com Mei, a gélida presidente do grêmio. À noite descobre que as
    duas agora são irmãs de criação, e um beijo inesperado embaralha tudo o que ela sente.
  cast:
    - { character: Yuzu Aihara, voice: Ayana Taketatsu }
    - { character: Mei Aihara, voice: Minami Tsuda }
    - { character: Harumi Taniguchi, voice: Yukiyo Fujii }
    - { character: Himeko Momokino, voice: Yurika Kubo }
    - { character: Matsuri Mizusawa, voice: Shiori Izawa }
  soundtrack:
    - { type: opening, title: Azalea, artist: nano.RIPE }
    - { type: ending, title: Dear Teardrop, artist: Mia REGINA }

- id: 34383
  title: Netsuzou TRap
  titlePt: "Netsuzou Trap -NTR-"
  format: tv
  episodes: 12
  duration: 9
  season: summer
  year: 2017
  studios: [Creators in Pack]
  source: manga
  genres: [drama, girls-love, school]
  score: 5.3
  synopsis: >-
    Yuma e Hotaru são amigas desde pequenas e saem juntas com os respectivos namorados. Insegura com o primeiro
    relacionamento, Yuma aceita os conselhos da outra, que a beija a pretexto de ensinar. As mentiras se acumulam, o
    gentil Takeda fica no escuro e o namoro de Hotaru com Fujiwara dá sinais preocupantes.

- id: 34392
  title: One Room
  format: tv
  episodes: 12
  duration: 4
  season: winter
  year: 2017
  studios: [Typhoon Graphics]
  source: original
  genres: [slice-of-life, romance]
  sequel: 36431
  score: 5.5
  synopsis: >-
    A câmera faz o papel do protagonista, que nunca fala nem aparece, em três histórias passadas num pequeno
    apartamento. A vizinha Yui pede ajuda para o vestibular, a irmã caçula Natsuki chega de visita e a amiga de
    infância Moka tenta a carreira de cantora. Cada uma conversa diretamente com quem assiste.

- id: 34403
  title: Hajimete no Gal
  titlePt: My First Girlfriend is a Gal
  aliases: [Hajigal]
  format: tv
  episodes: 10
  duration: 23
  season: summer
  year: 2017
  studios: [NAZ]
  source: manga
  genres: [comedy, romance, ecchi, school, shounen]
  score: 6.3
  synopsis: >-
    Cansado de ver casais por todo lado, Junichi Hashiba cai numa armação dos amigos e se declara de joelhos para
    Yukana Yame, a gal mais chamativa da sala. Ela percebe as segundas intenções, zomba dele e aceita. O namoro
    improvável mostra uma garota bem diferente da fama e desperta o ciúme de outras colegas.
  cast:
    - { character: Junichi Hashiba, voice: Shintaro Asanuma }
    - { character: Yukana Yame, voice: Yuki Nagaku }
    - { character: Ranko Honjou, voice: Eri Kitamura }
    - { character: Yui Kashii, voice: Ayana Taketatsu }
    - { character: Nene Fujinoki, voice: Yui Ogura }
  soundtrack:
    - { type: opening, title: Hajimete no SEASON, artist: Junjou no Afilia }
    - { type: ending, title: GAL-tic Love, artist: Erabareshi }

- id: 34414
  title: Nanbaka 2
  aliases: [Nanbaka 2nd Season]
  format: ona
  episodes: 12
  duration: 24
  season: winter
  year: 2017
  studios: [Satelight]
  source: manga
  genres: [action, comedy, drama]
  prequel: 30016
  score: 7.3
  synopsis: >-
    A rotina de fugas de brincadeira em Nanba é interrompida quando Enki Gokuu, antigo supervisor preso no subsolo,
    toma o Bloco 5. Guardas passam a ser controlados por talismãs, e até Hajime cai numa armadilha. Jyugo, Uno, Rock
    e Nico descem pelos porões para libertar justamente o carcereiro que vive a persegui-los.

- id: 34437
  title: "Code Geass: Fukkatsu no Lelouch"
  titlePt: "Code Geass: Lelouch of the Re;surrection"
  format: movie
  episodes: 1
  duration: 112
  season: winter
  year: 2019
  studios: [Sunrise]
  source: original
  genres: [action, drama, sci-fi, mecha, military]
  prequel: 34440
  score: 7.9
  synopsis: >-
    A paz conquistada pelo Réquiem de Zero arruinou Zilkhstan, país que vivia de exportar soldados. Seus
    governantes, Shamna e Shalio, sequestram Nunnally e Suzaku durante uma visita a refugiados. Infiltrada para o
    resgate, Kallen encontra C.C., que atravessa o deserto com um objetivo que não contou a ninguém.

- id: 34443
  title: Baki
  titlePt: Baki - O Campeão
  aliases: [Baki 2018]
  format: ona
  episodes: 26
  duration: 24
  season: summer
  year: 2018
  studios: [TMS Entertainment]
  source: manga
  genres: [action, martial-arts, sports, shounen]
  prequel: 551
  sequel: 39555
  score: 7.3
  synopsis: >-
    Cinco condenados à morte fogem ao mesmo tempo de prisões em países diferentes e rumam a Tóquio com o mesmo
    desejo: conhecer a derrota. Baki Hanma, campeão da arena clandestina, é escalado para enfrentá-los com Doppo,
    Retsu, Shibukawa e Hanayama. Não há ringue, hora marcada nem regra contra o uso de armas.

- id: 34451
  title: "Kekkai Sensen & Beyond"
  titlePt: "Blood Blockade Battlefront & Beyond"
  aliases: [Kekkai Sensen 2]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2017
  studios: [Bones]
  source: manga
  genres: [action, comedy, supernatural, shounen]
  prequel: 24439
  score: 7.8
  synopsis: >-
    Leonardo já se acostumou a ver o mundo quase acabar antes do almoço em Hellsalem's Lot. Os novos casos abrem
    espaço para os colegas da Libra, da espiã Chain ao mordomo Gilbert e à atiradora K.K., dividida entre missão e
    reunião escolar. Em meio ao caos, ele ainda carrega a culpa pela cegueira da irmã, Michella.

- id: 34480
  title: "Shokugeki no Souma: Ni no Sara OVA"
  aliases: [Food Wars! The Second Plate OVA]
  format: ova
  episodes: 2
  duration: 25
  season: spring
  year: 2017
  studios: [J.C.Staff]
  source: manga
  genres: [gourmet, comedy, ecchi, school, shounen]
  prequel: 32282
  score: 7.5
  synopsis: >-
    Terminada a Eleição de Outono, Souma e os outros destaques do primeiro ano ganham uns dias longe das bancadas.
    Um episódio leva a turma a uma pousada de águas termais, onde o descanso acaba em trabalho na cozinha. O outro
    apresenta os calouros aos veteranos da Elite dos Dez, num encontro cheio de provocações.

- id: 34494
  title: Sakura Quest
  format: tv
  episodes: 25
  duration: 23
  season: spring
  year: 2017
  studios: [P.A. Works]
  source: original
  genres: [comedy, slice-of-life]
  score: 7.4
  synopsis: >-
    Depois de trinta entrevistas frustradas em Tóquio, Yoshino aceita ser a rainha de uma atração turística em
    Manoyama. Ela foi chamada por engano, e o contrato é de um ano, não de um dia. Com quatro colegas, tenta
    reanimar a cidadezinha envelhecida e aprende que primeiro é preciso ouvir o que os moradores querem.

- id: 34497
  title: Death March kara Hajimaru Isekai Kyousoukyoku
  titlePt: Death March to the Parallel World Rhapsody
  aliases: [Death March, Desumachi]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2018
  studios: [SILVER LINK., Connect]
  source: light-novel
  genres: [adventure, fantasy, isekai]
  score: 6.5
  synopsis: >-
    Depois de noites viradas corrigindo bugs, um programador de 29 anos cochila e acorda adolescente num cenário
    parecido com seus jogos. Uma chuva de meteoros disparada no susto o leva ao nível 310. Sob o nome Satou, ele
    esconde a força e sai a turismo, provando comidas e acolhendo garotas sem ter para onde ir.
  cast:
    - { character: Satou, voice: Shun Horie }
    - { character: Zena Marienteil, voice: Rie Takahashi }
    - { character: Arisa, voice: Aoi Yuki }
    - { character: Liza, voice: Minami Tsuda }
    - { character: Pochi, voice: Hiyori Kono }
    - { character: Tama, voice: Kaya Okuno }
  soundtrack:
    - { type: opening, title: Slide Ride, artist: "Run Girls, Run!" }
    - { type: ending, title: Suki no Skill, artist: "Wake Up, Girls!" }

- id: 34498
  title: "Uchiage Hanabi, Shita kara Miru ka? Yoko kara Miru ka?"
  titlePt: "Luzes no Céu: Fireworks"
  aliases: [Fireworks]
  format: movie
  episodes: 1
  duration: 90
  season: summer
  year: 2017
  studios: [Shaft]
  source: other
  genres: [drama, romance, sci-fi]
  score: 6.1
  synopsis: >-
    No dia do festival, Norimichi e os amigos discutem se os fogos são redondos ou achatados vistos de lado. Nazuna,
    de quem ele gosta, vai se mudar e tenta fugir de casa, mas é levada pela mãe. Com raiva, o garoto arremessa uma
    esfera que ela achou no mar, e o dia recomeça, dando-lhe a chance de agir diferente.

- id: 34537
  title: Yoru wa Mijikashi Arukeyo Otome
  aliases: ["The Night Is Short, Walk On Girl"]
  format: movie
  episodes: 1
  duration: 92
  season: spring
  year: 2017
  studios: [Science SARU]
  source: novel
  genres: [comedy, romance, adventure]
  score: 8.2
  synopsis: >-
    Uma universitária de cabelos pretos sai por Kyoto disposta a beber e a aceitar tudo o que a noite oferecer.
    Atrás dela vai um veterano apaixonado, que forja coincidências em vez de se declarar. Numa madrugada que parece
    durar um ano, os dois passam por um duelo de copos, uma feira de livros e um teatro clandestino.

- id: 34540
  title: "Pokemon Movie 20: Kimi ni Kimeta!"
  titlePt: "Pokémon, o Filme: Eu Escolho Você!"
  aliases: ["Pokémon the Movie: I Choose You!"]
  format: movie
  episodes: 1
  duration: 97
  season: summer
  year: 2017
  studios: [OLM]
  source: game
  genres: [action, adventure, fantasy, kids]
  score: 7.3
  synopsis: >-
    Ash dorme demais no dia de escolher seu primeiro Pokémon e fica com um Pikachu que se recusa a obedecer. Depois
    de enfrentarem juntos um bando de Spearow, os dois veem Ho-Oh cruzar o céu e recebem uma pena colorida. O filme
    reconta o começo da jornada, com novos amigos, como uma busca pela ave lendária.

- id: 34542
  title: Inuyashiki
  titlePt: Inuyashiki Last Hero
  format: tv
  episodes: 11
  duration: 22
  season: fall
  year: 2017
  studios: [MAPPA]
  source: manga
  genres: [action, drama, sci-fi, psychological, seinen]
  score: 7.6
  synopsis: >-
    Ignorado pela família e desenganado pelo médico, Ichirou Inuyashiki é atingido por uma luz num parque e acorda
    com um corpo de máquina. Ele descobre que se sente vivo ao salvar pessoas. O estudante Hiro Shishigami estava no
    mesmo lugar, ganhou os mesmos poderes e encontrou essa sensação em matar desconhecidos.
  cast:
    - { character: Ichirou Inuyashiki, voice: Fumiyo Kohinata }
    - { character: Hiro Shishigami, voice: Nijiro Murakami, villain: true }
    - { character: Naoyuki Andou, voice: Kanata Hongo }
    - { character: Mari Inuyashiki, voice: Sumire Uesaka }
    - { character: Shion Watanabe, voice: Sumire Morohoshi }
  soundtrack:
    - { type: opening, title: My Hero, artist: MAN WITH A MISSION }
    - { type: ending, title: Ai wo Oshiete Kureta Kimi e, artist: Qaijff }

- id: 34544
  title: "Koutetsujou no Kabaneri Movie 3: Unato Kessen"
  titlePt: "Kabaneri of the Iron Fortress: The Battle of Unato"
  format: movie
  episodes: 1
  duration: 68
  season: spring
  year: 2019
  studios: [Wit Studio]
  source: original
  genres: [action, fantasy, horror]
  prequel: 28623
  score: 7.7
  synopsis: >-
    Seis meses depois, a tripulação da Fortaleza de Ferro se junta a uma aliança para retomar Unato. Ikoma nota que
    os kabane dali agem como um exército e alerta os comandantes, que o tratam como monstro. Mumei, às voltas com
    sentimentos novos por ele, teme que os dois estejam perdendo o lado humano.

- id: 34561
  title: "Re:Creators"
  format: tv
  episodes: 22
  duration: 24
  season: spring
  year: 2017
  studios: [TROYCA]
  source: original
  genres: [action, fantasy, sci-fi]
  score: 7.5
  synopsis: >-
    Souta Mizushino assiste a um anime quando a heroína Selesia salta da tela para seu quarto. Outros personagens de
    jogos e mangás aparecem em Tóquio e vão cobrar dos autores o sofrimento que lhes foi escrito. Quem os trouxe é
    uma garota de uniforme militar que não pertence a obra alguma, mas que Souta parece conhecer.
  cast:
    - { character: Souta Mizushino, voice: Daiki Yamashita }
    - { character: Selesia Upitiria, voice: Mikako Komatsu }
    - { character: Meteora Österreich, voice: Inori Minase }
    - { character: Princesa de Uniforme Militar, voice: Aki Toyosaki, villain: true }
    - { character: Magane Chikujouin, voice: Maaya Sakamoto, villain: true }
  soundtrack:
    - { type: opening, title: gravityWall, artist: "SawanoHiroyuki[nZk]:Tielle & Gemie" }
    - { type: ending, title: NEWLOOK, artist: Mashiro Ayano }
    - { type: opening, title: sh0ut, artist: "SawanoHiroyuki[nZk]:Tielle & Gemie" }

- id: 34566
  title: "Boruto: Naruto Next Generations"
  aliases: [Boruto]
  format: tv
  episodes: 293
  duration: 23
  season: spring
  year: 2017
  studios: [Pierrot]
  source: manga
  genres: [action, adventure, fantasy, martial-arts, shounen]
  prequel: 1735
  score: 6.0
  synopsis: >-
    A Vila da Folha se modernizou, e Naruto, agora Sétimo Hokage, mal aparece em casa. Seu filho Boruto entra na
    Academia Ninja com talento de sobra e nenhuma vontade de seguir os passos do pai. Ao lado de Sarada Uchiha e do
    misterioso Mitsuki, ele começa a notar ameaças que só seu olho direito consegue enxergar.
  cast:
    - { character: Boruto Uzumaki, voice: Yuko Sanpei }
    - { character: Sarada Uchiha, voice: Kokoro Kikuchi }
    - { character: Mitsuki, voice: Ryuichi Kijima }
    - { character: Naruto Uzumaki, voice: Junko Takeuchi, voicePt: Úrsula Bezerra }
    - { character: Sasuke Uchiha, voice: Noriaki Sugiyama, voicePt: Robson Kumode }
    - { character: Momoshiki Otsutsuki, voice: Daisuke Namikawa, villain: true }
  soundtrack:
    - { type: opening, title: Baton Road, artist: KANA-BOON }
    - { type: ending, title: Dreamy Journey, artist: the peggies }
    - { type: opening, title: OVER, artist: Little Glee Monster }

- id: 34572
  title: Black Clover
  format: tv
  episodes: 170
  duration: 23
  season: fall
  year: 2017
  studios: [Pierrot]
  source: manga
  genres: [action, comedy, fantasy, shounen]
  score: 8.1
  synopsis: >-
    Deixados na mesma igreja quando bebês, Asta e Yuno disputam quem será o Rei Mago. Yuno é um prodígio, e Asta é o
    único no reino de Clover sem um pingo de magia. Um grimório de cinco folhas lhe dá uma espada que anula
    feitiços, e com ela o garoto entra nos Touros Negros, o pior esquadrão de cavaleiros.
  cast:
    - { character: Asta, voice: Gakuto Kajiwara }
    - { character: Yuno, voice: Nobunaga Shimazaki }
    - { character: Noelle Silva, voice: Kana Yuki }
    - { character: Yami Sukehiro, voice: Junichi Suwabe }
  soundtrack:
    - { type: opening, title: Haruka Mirai, artist: Kankaku Piero }
    - { type: opening, title: Black Rover, artist: Vickeblanka }
    - { type: opening, title: Black Catcher, artist: Vickeblanka }
    - { type: ending, title: Aoi Honoo, artist: ITOWOKASHI }

- id: 34577
  title: "Nanatsu no Taizai: Imashime no Fukkatsu"
  titlePt: "The Seven Deadly Sins: O Renascimento dos Mandamentos"
  aliases: ["The Seven Deadly Sins: Revival of the Commandments", Nanatsu no Taizai 2]
  format: tv
  episodes: 24
  duration: 24
  season: winter
  year: 2018
  studios: [A-1 Pictures]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  prequel: 31722
  sequel: 39701
  score: 7.6
  synopsis: >-
    Rompido um selo de três mil anos, os Dez Mandamentos, elite do clã dos demônios, voltam a andar por Britânia. Um
    só deles basta para mostrar que os Pecados Capitais não estão à altura. Meliodas precisa recuperar a força que
    lhe foi tirada, enquanto os amigos procuram Escanor, o Pecado do Orgulho.
  cast:
    - { character: Meliodas, voice: Yuki Kaji }
    - { character: Elizabeth Liones, voice: Sora Amamiya }
    - { character: Ban, voice: Tatsuhisa Suzuki }
    - { character: Escanor, voice: Tomokazu Sugita }
    - { character: Zeldris, voice: Yuki Kaji, villain: true }
    - { character: Estarossa, voice: Hiroki Tochi, villain: true }
  soundtrack:
    - { type: opening, title: Howling, artist: "FLOW × GRANRODEO" }
    - { type: ending, title: Beautiful, artist: Anly }
    - { type: opening, title: Ame ga Furu kara Niji ga Deru, artist: Sky Peace }

- id: 34591
  title: Natsume Yuujinchou Roku
  titlePt: Natsume Yujin-cho 6ª temporada
  aliases: [Natsume's Book of Friends 6]
  format: tv
  episodes: 11
  duration: 23
  season: spring
  year: 2017
  studios: [Shuka]
  source: manga
  genres: [slice-of-life, supernatural, drama, shoujo]
  prequel: 32983
  sequel: 55823
  score: 8.6
  synopsis: >-
    Um youkai agradecido transforma Natsume em criança, sem lembrança dos amigos que fez, e cabe a Nyanko-sensei,
    Tanuma e Taki cuidar dele. Entre outros nomes devolvidos, o rapaz descobre mais sobre a avó Reiko. Também fica
    cada vez mais difícil esconder o Livro dos Amigos do exorcista Natori, em quem ele quer confiar.
  cast:
    - { character: Takashi Natsume, voice: Hiroshi Kamiya }
    - { character: Nyanko-sensei, voice: Kazuhiko Inoue }
    - { character: Shuuichi Natori, voice: Akira Ishida }
    - { character: Kaname Tanuma, voice: Kazuma Horie }
    - { character: Reiko Natsume, voice: Sanae Kobayashi }
  soundtrack:
    - { type: opening, title: Floria, artist: Tomohisa Sako }
    - { type: ending, title: Kimi no Uta, artist: Rei Yasuda }

- id: 34599
  title: Made in Abyss
  aliases: [MiA]
  format: tv
  episodes: 13
  duration: 25
  season: summer
  year: 2017
  studios: [Kinema Citrus]
  source: manga
  genres: [adventure, drama, fantasy, mystery, sci-fi]
  sequel: 36862
  score: 8.6
  synopsis: >-
    A cidade de Orth cerca o Abismo, um poço cheio de relíquias e feras que amaldiçoa quem tenta subir de volta. A
    órfã Riko encontra lá dentro Reg, um menino robô sem memória. Quando chega à superfície um recado atribuído à
    mãe dela, exploradora lendária, os dois começam uma descida que sabem não ter retorno.
  cast:
    - { character: Riko, voice: Miyu Tomita }
    - { character: Reg, voice: Mariya Ise }
    - { character: Nanachi, voice: Shiori Izawa }
    - { character: Ozen, voice: Sayaka Ohara }
    - { character: Bondrewd, voice: Toshiyuki Morikawa, villain: true }
  soundtrack:
    - { type: opening, title: Deep in Abyss, artist: "Miyu Tomita & Mariya Ise" }
    - { type: ending, title: "Tabi no Hidarite, Saihate no Migite", artist: "Miyu Tomita, Mariya Ise & Shiori Izawa" }

- id: 34612
  title: Saiki Kusuo no Ψ-nan 2
  titlePt: The Disastrous Life of Saiki K. 2ª temporada
  aliases: [Saiki K 2]
  format: tv
  episodes: 24
  duration: 24
  season: winter
  year: 2018
  studios: [J.C.Staff, Egg Firm]
  source: manga
  genres: [comedy, supernatural, school, shounen]
  prequel: 33255
  sequel: 38249
  score: 8.4
  synopsis: >-
    O plano de Saiki de viver sem chamar atenção vai de mal a pior, pois o Colégio PK não para de receber alunos
    novos. Além de aturar o ricaço Saiko e o irmão inventor, o paranormal precisa despistar Mikoto Aiura, vidente à
    procura da alma gêmea, e o tagarela Akechi, que se lembra demais da infância dos dois.
  cast:
    - { character: Kusuo Saiki, voice: Hiroshi Kamiya }
    - { character: Riki Nendou, voice: Daisuke Ono }
    - { character: Shun Kaidou, voice: Nobunaga Shimazaki }
    - { character: Kokomi Teruhashi, voice: Ai Kayano }
    - { character: Mikoto Aiura, voice: Eri Kitamura }
  soundtrack:
    - { type: opening, title: Silent Prisoner, artist: "Hiroshi Kamiya, Daisuke Ono & Nobunaga Shimazaki" }
    - { type: ending, title: Saihakkenden!, artist: Denpagumi.inc }

- id: 34618
  title: Blend S
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2017
  studios: [A-1 Pictures]
  source: manga
  genres: [comedy, slice-of-life]
  score: 7.3
  synopsis: >-
    Maika Sakuranomiya é um doce, mas seu olhar assustador a reprova em toda entrevista de emprego. Para o italiano
    Dino, gerente do café Stile, é exatamente o que faltava: ali cada garçonete interpreta um tipo, e ela será a
    sádica. Quanto mais maltrata os clientes sem querer, mais eles voltam para pedir outra rodada.
  cast:
    - { character: Maika Sakuranomiya, voice: Azumi Waki }
    - { character: Kaho Hinata, voice: Akari Kito }
    - { character: Mafuyu Hoshikawa, voice: Anzu Haruno }
    - { character: Dino, voice: Tomoaki Maeno }
    - { character: Miu Amano, voice: Atsumi Tanezaki }
    - { character: Hideri Kanzaki, voice: Sora Tokui }
  soundtrack:
    - { type: opening, title: "Bon Appétit♡S", artist: Blend A }
    - { type: ending, title: Detarame na Minus to Plus ni Okeru Blend Kou, artist: Blend A }

- id: 34620
  title: Kono Yo no Hate de Koi wo Utau Shoujo YU-NO
  titlePt: "YU-NO: A Girl Who Chants Love at the Bound of This World"
  aliases: [YU-NO]
  format: tv
  episodes: 26
  duration: 23
  season: spring
  year: 2019
  studios: [feel.]
  source: visual-novel
  genres: [drama, sci-fi, mystery, romance]
  score: 6.6
  synopsis: >-
    Takuya Arima recebe um pacote do pai, historiador dado como morto, com um aparelho que permite saltar entre
    realidades paralelas. Para fazê-lo funcionar por inteiro, precisa achar as joias que faltam. Cada caminho revela
    segredos da madrasta, das colegas e do diretor Ryuuzouji, todos ligados às ruínas da cidade.

- id: 34626
  title: "Kono Subarashii Sekai ni Shukufuku wo! 2: Kono Subarashii Geijutsu ni Shukufuku wo!"
  aliases: [KonoSuba 2 OVA, God's Blessing on This Wonderful Work of Art!]
  format: ova
  episodes: 1
  duration: 23
  season: summer
  year: 2017
  studios: [Studio Deen]
  source: light-novel
  genres: [comedy, fantasy, isekai]
  prequel: 32937
  score: 8.0
  synopsis: >-
    Uma aventureira novata se declara fã de Kazuma, e o elogio sobe direto à cabeça. Para manter a pose, ele aceita
    de Luna uma missão em ruínas guardadas por golens e arrasta Aqua, Megumin e Darkness. O lugar abriga o legado de
    um japonês reencarnado, e o rapaz passa a sonhar com o tipo de robô que pode achar ali.

- id: 34636
  title: Ballroom e Youkoso
  titlePt: Welcome to the Ballroom
  format: tv
  episodes: 24
  duration: 24
  season: summer
  year: 2017
  studios: [Production I.G]
  source: manga
  genres: [sports, drama, school, shounen]
  score: 8.2
  synopsis: >-
    Tatara Fujita não tem nada de que goste até ser salvo de valentões pelo dançarino Sengoku e parar num estúdio de
    dança de salão. Lá treina Shizuku, colega de escola e par do prodígio Hyoudou. Com um olho raro para copiar
    movimentos, o garoto tímido entra nas competições e precisa aprender a conduzir alguém.

- id: 34662
  title: Fate/Apocrypha
  format: tv
  episodes: 25
  duration: 23
  season: summer
  year: 2017
  studios: [A-1 Pictures]
  source: light-novel
  genres: [action, fantasy, supernatural, drama]
  score: 7.2
  synopsis: >-
    O clã Yggdmillennia leva o Graal para a Romênia e rompe com a Associação dos Magos, iniciando uma guerra de sete
    Servos contra sete. Joana d'Arc é invocada como árbitra. Entre as facções Negra e Vermelha surge Sieg, homúnculo
    criado para servir de bateria, que foge com a ajuda de Astolfo porque quer viver.

- id: 34712
  title: Kujira no Kora wa Sajou ni Utau
  titlePt: Filhos das Baleias
  aliases: [Children of the Whales]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2017
  studios: [J.C.Staff]
  source: manga
  genres: [drama, fantasy, mystery, shoujo]
  score: 7.2
  synopsis: >-
    Chakuro registra a vida na Baleia de Lama, ilha que navega por um mar de areia e onde quem tem poderes morre
    jovem. Numa ruína à deriva, ele encontra Lykos, a primeira forasteira que seu povo já viu. Atrás dela vêm
    soldados sem emoções, e com eles a explicação de por que a comunidade vive isolada.

- id: 34798
  title: "Yuru Camp△"
  titlePt: Laid-Back Camp
  aliases: [Yuru Camp, Yurucamp]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2018
  studios: [C-Station]
  source: manga
  genres: [slice-of-life, comedy]
  sequel: 38474
  score: 8.3
  synopsis: >-
    Rin Shima gosta de acampar sozinha no inverno, com um livro e a vista do monte Fuji. Certa noite, divide um
    macarrão instantâneo com Nadeshiko, que dormiu num banco e perdeu a hora. Encantada, a novata entra no minúsculo
    clube de atividades ao ar livre da escola, e as duas passam a trocar fotos de suas viagens.
  cast:
    - { character: Rin Shima, voice: Nao Toyama }
    - { character: Nadeshiko Kagamihara, voice: Yumiri Hanamori }
    - { character: Chiaki Oogaki, voice: Sayuri Hara }
    - { character: Aoi Inuyama, voice: Aki Toyosaki }
    - { character: Ena Saitou, voice: Rie Takahashi }
  soundtrack:
    - { type: opening, title: SHINY DAYS, artist: Asaka }
    - { type: ending, title: Fuyu Biyori, artist: Eri Sasaki }

- id: 34822
  title: Tsuki ga Kirei
  titlePt: Tsukigakirei
  aliases: ["As the Moon, So Beautiful"]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2017
  studios: [feel.]
  source: original
  genres: [romance, slice-of-life, school]
  score: 8.0
  synopsis: >-
    No último ano do fundamental, em Kawagoe, o aspirante a escritor Kotarou e a corredora Akane caem na mesma
    turma. Pessoalmente mal conseguem se cumprimentar, mas por mensagem a conversa vai longe. O primeiro amor dos
    dois avança aos tropeços, entre fofocas de colegas e a escolha de onde cursar o ensino médio.
  cast:
    - { character: Kotarou Azumi, voice: Shoya Chiba }
    - { character: Akane Mizuno, voice: Konomi Kohara }
    - { character: Chinatsu Nishio, voice: Rie Murakawa }
    - { character: Takumi Hira, voice: Atsushi Tamaru }
  soundtrack:
    - { type: opening, title: Imakoko, artist: Nao Toyama }
    - { type: ending, title: Tsuki ga Kirei, artist: Nao Toyama }

- id: 34825
  title: Keppeki Danshi! Aoyama-kun
  titlePt: Clean Freak! Aoyama kun
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2017
  studios: [Studio Hibari]
  source: manga
  genres: [comedy, sports, school, seinen]
  score: 6.9
  synopsis: >-
    Aoyama é craque da seleção juvenil de futebol e tem horror a sujeira. Não cabeceia, não divide bola e só cobra
    lateral de luvas, o que enlouquece o atacante Zaizen. Enquanto ele deixa o colégio Fujimi brilhando, colegas
    cheios de manias gravitam à sua volta, como Moka, que protege seus pertences com um taco.

- id: 34881
  title: Aho Girl
  titlePt: Aho-Girl
  aliases: [Clueless Girl]
  format: tv
  episodes: 12
  duration: 12
  season: summer
  year: 2017
  studios: [Diomedéa]
  source: manga
  genres: [comedy, school, shounen]
  score: 6.7
  synopsis: >-
    Yoshiko Hanabatake consegue tirar zero em prova de múltipla escolha e só pensa em bananas e no vizinho, Akkun.
    Ele quer estudar em paz e responde às investidas com golpes de luta livre. A gentil Sayaka tenta pôr juízo na
    dupla, mas a burrice de Yoshiko contagia delinquentes, professoras e até a fiscal de disciplina.
  cast:
    - { character: Yoshiko Hanabatake, voice: Aoi Yuki }
    - { character: Akuru Akutsu, voice: Tomokazu Sugita }
    - { character: Sayaka Sumino, voice: Sayaka Harada }
    - { character: Presidente do Comitê Disciplinar, voice: Sumire Uesaka }
  soundtrack:
    - { type: opening, title: "Zenryoku☆Summer!", artist: angela }
    - { type: ending, title: Odore! Kyuukyoku Tetsugaku, artist: Sumire Uesaka }

- id: 34901
  title: Beyblade Burst God
  titlePt: Beyblade Burst Evolution
  format: tv
  episodes: 51
  duration: 23
  season: spring
  year: 2017
  studios: [OLM]
  source: manga
  genres: [action, sports, kids]
  prequel: 31049
  sequel: 37283
  synopsis: >-
    O desempenho no campeonato japonês rende a Valt um convite do BC Sol, clube tradicional da Espanha. Lá ele
    conhece Free de la Hoya, o número um do mundo, e precisa brigar por um lugar no time que disputará a liga
    europeia. Enquanto isso, estranha a falta de notícias de Shu, que foi treinar em Nova York.

- id: 34902
  title: Tsurezure Children
  titlePt: Tsuredure Children
  format: tv
  episodes: 12
  duration: 12
  season: summer
  year: 2017
  studios: [Studio Gokumi]
  source: manga
  genres: [comedy, romance, school, shounen]
  score: 7.5
  synopsis: >-
    Dizer "gosto de você" dá um trabalho enorme para os alunos deste colégio. Chiaki e Kana fazem tanta piada que
    nem sabem se namoram, Takano não entende as indiretas de Sugawara e Minagawa se diverte deixando Furuya
    vermelho. Em esquetes curtos, vários casais se revezam entre declarações, vexames e mal-entendidos.
  cast:
    - { character: Chiaki Uchimura, voice: Kentaro Kumagai }
    - { character: Kana Iijima, voice: Akari Kito }
    - { character: Chizuru Takano, voice: Inori Minase }
    - { character: Takurou Sugawara, voice: Kaito Ishikawa }
    - { character: Yuki Minagawa, voice: Kana Hanazawa }
  soundtrack:
    - { type: opening, title: Aimai Moko, artist: Inori Minase }
    - { type: ending, title: Dear, artist: Yui Ogura }

- id: 34914
  title: New Game!!
  aliases: [New Game! 2]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2017
  studios: [Doga Kobo]
  source: manga
  genres: [comedy, slice-of-life]
  prequel: 31953
  score: 7.7
  synopsis: >-
    Com um ano de Eagle Jump, Aoba entra no concurso interno que definirá os personagens do próximo jogo e passa a
    competir com a mentora, Kou. Ela aprende que talento nem sempre pesa mais que um nome famoso. Nene estuda
    programação, Hifumi assume responsabilidades e duas estagiárias chegam querendo espaço.

- id: 34933
  title: Kakegurui
  aliases: ["Kakegurui: Compulsive Gambler"]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2017
  studios: [MAPPA]
  source: manga
  genres: [drama, mystery, suspense, psychological, school, shounen]
  sequel: 37086
  score: 7.2
  synopsis: >-
    Na Academia Hyakkaou, os herdeiros da elite medem forças em apostas, e quem se endivida vira bicho de estimação.
    A recém-chegada Yumeko Jabami parece presa fácil, até desmontar a trapaça de Mary Saotome na primeira partida.
    Ela joga só pelo prazer do risco, e isso logo atrai o grêmio de Kirari Momobami.
  cast:
    - { character: Yumeko Jabami, voice: Saori Hayami }
    - { character: Mary Saotome, voice: Minami Tanaka }
    - { character: Ryouta Suzui, voice: Tatsuya Tokutake }
    - { character: Kirari Momobami, voice: Miyuki Sawashiro, villain: true }
    - { character: Midari Ikishima, voice: Mariya Ise }
  soundtrack:
    - { type: opening, title: Deal with the devil, artist: Tia }
    - { type: ending, title: LAYon-theLINE, artist: D-selections }

- id: 34934
  title: Koi to Uso
  titlePt: Love and Lies
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2017
  studios: [LIDENFILMS]
  source: manga
  genres: [drama, romance, school]
  score: 6.5
  synopsis: >-
    Aos dezesseis anos, todo japonês recebe do governo o nome da pessoa com quem deve se casar. Na véspera do aviso,
    Yukari Nejima se declara a Misaki Takasaki e descobre que é correspondido. A noiva oficial, porém, é Ririna
    Sanada, que fica fascinada pelo amor proibido dos dois e resolve ajudá-los.

- id: 34944
  title: "Bungou Stray Dogs: Dead Apple"
  titlePt: "Bungo Stray Dogs: Dead Apple"
  aliases: [BSD Dead Apple]
  format: movie
  episodes: 1
  duration: 90
  season: winter
  year: 2018
  studios: [Bones]
  source: manga
  genres: [action, mystery, supernatural, seinen]
  prequel: 32867
  sequel: 38003
  score: 7.9
  synopsis: >-
    Centenas de pessoas com poderes morrem pelo mundo, sempre depois de uma névoa, e agora ela cobre Yokohama.
    Separados das próprias habilidades, Atsushi, Kyouka e Akutagawa precisam lutar contra elas. O suspeito é o
    colecionador Tatsuhiko Shibusawa, e Dazai foi visto ao lado dele e de Fyodor Dostoiévski.

- id: 34964
  title: Killing Bites
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2018
  studios: [LIDENFILMS]
  source: manga
  genres: [action, sci-fi, ecchi, seinen]
  score: 6.6
  synopsis: >-
    Grandes conglomerados resolvem suas disputas em lutas clandestinas entre humanos com genes de animais. O
    universitário Yuuya Nomoto cai nesse meio ao conhecer Hitomi, que tem a ferocidade de um ratel. Transformado em
    patrocinador dela, ele só continua vivo enquanto a garota derrotar leões, tigres e outras feras.

- id: 34984
  title: Koi wa Ameagari no You ni
  titlePt: After the Rain
  aliases: [Depois da Chuva, Koiame]
  format: tv
  episodes: 12
  duration: 22
  season: winter
  year: 2018
  studios: [Wit Studio]
  source: manga
  genres: [drama, romance, slice-of-life, seinen]
  score: 7.5
  synopsis: >-
    Afastada do atletismo por uma lesão, Akira Tachibana trabalha num restaurante e se apaixona pelo gerente,
    Kondou, um divorciado de 45 anos. Ele não sabe como responder à declaração da estudante. A convivência faz cada
    um olhar para aquilo que abandonou: ela, as pistas; ele, o sonho de ser escritor.
