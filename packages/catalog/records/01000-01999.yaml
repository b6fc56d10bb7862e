- id: 1029
  title: Omoide Poroporo
  titlePt: Memórias de Ontem
  aliases: [Only Yesterday]
  format: movie
  episodes: 1
  duration: 118
  season: summer
  year: 1991
  studios: [Studio Ghibli]
  source: manga
  genres: [drama, romance, slice-of-life]
  score: 7.5
  synopsis: >-
    Aos 27 anos, Taeko tira férias do escritório em Tóquio para trabalhar na colheita em Yamagata. A viagem traz de
    volta a menina que foi aos dez, às voltas com frações, o primeiro amor e um pai severo. Nas conversas com o
    agricultor Toshio, ela se pergunta se leva a vida que queria.

- id: 1033
  title: Sennen Joyuu
  titlePt: Atriz Milenar
  aliases: [Millennium Actress]
  format: movie
  episodes: 1
  duration: 87
  season: summer
  year: 2002
  studios: [Madhouse]
  source: original
  genres: [drama, romance, historical]
  score: 8.2
  synopsis: >-
    Reclusa há trinta anos, a estrela Chiyoko Fujiwara recebe o documentarista Genya, que lhe devolve uma velha
    chave. O objeto a faz contar como virou atriz para reencontrar um pintor fugitivo. Lembranças e filmes se
    misturam, e os entrevistadores vão parar dentro das cenas, de uma época a outra.

- id: 1132
  title: Digimon Frontier
  aliases: [Digimon 4]
  format: tv
  episodes: 50
  duration: 23
  season: spring
  year: 2002
  studios: [Toei Animation]
  source: original
  genres: [action, adventure, fantasy, isekai]
  score: 7.2
  synopsis: >-
    Uma mensagem no celular leva Takuya e outras quatro crianças a um trem sob a estação de Shibuya, com destino ao
    Digimundo. Sem parceiros para lutar por elas, usam os espíritos de guerreiros lendários e se transformam em
    Digimon. A missão é impedir que os servos de Cherubimon devorem os dados daquela terra.

- id: 1138
  title: Medarot
  titlePt: Medabots
  format: tv
  episodes: 52
  duration: 23
  season: summer
  year: 1999
  studios: [Bee Train]
  source: game
  genres: [action, comedy, sci-fi, kids]
  sequel: 4052
  score: 7.1
  synopsis: >-
    Todo mundo na escola tem um robô de luta, menos Ikki, que não consegue juntar dinheiro. Ao achar uma medalha
    rara no rio, ele compra um modelo ultrapassado e dá vida a Metabee, forte, esquentado e nada obediente. Aos
    trancos, a dupla sobe no ranking das cyberlutas e atrapalha uma gangue de ladrões de medalhas.

- id: 1195
  title: Zero no Tsukaima
  aliases: [The Familiar of Zero]
  format: tv
  episodes: 13
  duration: 23
  season: summer
  year: 2006
  studios: [J.C.Staff]
  source: light-novel
  genres: [adventure, comedy, fantasy, romance, ecchi, isekai]
  sequel: 1840
  score: 7.2
  synopsis: >-
    Louise ganhou o apelido de Zero na Academia de Magia de Tristain porque todo feitiço seu acaba em explosão. No
    ritual de invocar um familiar, em vez de uma fera, ela traz Saito Hiraga, um adolescente japonês. Tratado como
    criado, ele descobre que as runas na sua mão o tornam capaz de manejar qualquer arma.
  cast:
    - { character: Louise, voice: Rie Kugimiya }
    - { character: Saito Hiraga, voice: Satoshi Hino }
    - { character: Siesta, voice: Yui Horie }
    - { character: Kirche, voice: Nanako Inoue }
    - { character: Tabitha, voice: Yuka Inokuchi }
  soundtrack:
    - { type: opening, title: First Kiss, artist: Ichiko }
    - { type: ending, title: Honto no Kimochi, artist: Rie Kugimiya }

- id: 1210
  title: NHK ni Youkoso!
  aliases: [Welcome to the N.H.K.]
  format: tv
  episodes: 24
  duration: 24
  season: summer
  year: 2006
  studios: [Gonzo]
  source: novel
  genres: [comedy, drama, romance, psychological]
  score: 8.3
  synopsis: >-
    Trancado no apartamento há quase quatro anos, Tatsuhiro Satou culpa uma conspiração pelo próprio fracasso.
    Misaki, uma garota que ele nunca viu, aparece com um contrato e a promessa de curá-lo do isolamento. Para fingir
    que tem emprego, ele se mete a criar um jogo com Yamazaki, o vizinho otaku.
  cast:
    - { character: Tatsuhiro Satou, voice: Yutaka Koizumi }
    - { character: Misaki Nakahara, voice: Yui Makino }
    - { character: Kaoru Yamazaki, voice: Daisuke Sakaguchi }
    - { character: Hitomi Kashiwa, voice: Sanae Kobayashi }
  soundtrack:
    - { type: opening, title: Puzzle, artist: Round Table feat. Nino }
    - { type: ending, title: Odoru Akachan Ningen, artist: "Kenji Otsuki, Fumihiko Kitsutaka" }

- id: 1254
  title: Saint Seiya
  titlePt: Os Cavaleiros do Zodíaco
  aliases: [CDZ, Knights of the Zodiac]
  format: tv
  episodes: 114
  duration: 24
  season: fall
  year: 1986
  studios: [Toei Animation]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  sequel: 1257
  score: 7.8
  synopsis: >-
    Depois de seis anos de treino na Grécia, o órfão Seiya conquista a armadura de Pégaso e volta ao Japão à procura
    da irmã. Saori Kido o convence a disputar a Guerra Galáctica contra outros Cavaleiros de Bronze, entre eles
    Shiryu, Hyoga e Shun. O torneio logo dá lugar à verdadeira missão deles: defender a deusa Atena.
  cast:
    - { character: Seiya de Pégaso, voice: Toru Furuya, voicePt: Hermes Baroli }
    - { character: Shiryu de Dragão, voice: Hirotaka Suzuoki, voicePt: Élcio Sodré }
    - { character: Hyoga de Cisne, voice: Koichi Hashimoto, voicePt: Francisco Brêtas }
    - { character: Shun de Andrômeda, voice: Ryo Horikawa, voicePt: Ulisses Bezerra }
    - { character: Ikki de Fênix, voice: Hideyuki Hori, voicePt: Leonardo Camillo }
    - { character: Saori Kido, voice: Keiko Han, voicePt: Letícia Quinto }
  soundtrack:
    - { type: opening, title: Pegasus Fantasy, artist: MAKE-UP }
    - { type: opening, title: Soldier Dream, artist: Hironobu Kageyama }
    - { type: ending, title: Eien Blue, artist: MAKE-UP }

- id: 1264
  title: Yoroiden Samurai Troopers
  titlePt: Samurai Warriors
  aliases: [Ronin Warriors]
  format: tv
  episodes: 39
  duration: 24
  season: spring
  year: 1988
  studios: [Sunrise]
  source: original
  genres: [action, adventure, fantasy]
  sequel: 1265
  synopsis: >-
    Nuvens negras cobrem Tóquio e anunciam a volta de Arago, imperador de um mundo de demônios. Cinco rapazes com
    armaduras místicas, ligadas ao fogo, à água, à terra, à luz e ao céu, são os únicos capazes de detê-lo.
    Espalhados pelo Japão após a primeira derrota, eles precisam se reencontrar e aprender a lutar juntos.

- id: 1313
  title: Digimon Adventure 02
  aliases: [Digimon 2]
  format: tv
  episodes: 50
  duration: 23
  season: spring
  year: 2000
  studios: [Toei Animation]
  source: original
  genres: [action, adventure, fantasy, kids]
  prequel: 552
  score: 7.3
  synopsis: >-
    Três anos após a primeira aventura, o Imperador Digimon escraviza o Digimundo com anéis negros e bloqueia a
    digievolução. Davis, Yolei e Cody se juntam a T.K. e Kari para enfrentá-lo com o poder dos Digiovos. O novo
    grupo entra e sai pelo computador da escola, contando com os conselhos dos veteranos.

- id: 1445
  title: Mach GoGoGo
  titlePt: Speed Racer
  format: tv
  episodes: 52
  duration: 24
  season: spring
  year: 1967
  studios: [Tatsunoko Production]
  source: manga
  genres: [action, adventure, sports]
  synopsis: >-
    Speed quer ser o melhor piloto do mundo ao volante do Mach 5, carro cheio de truques projetado por seu pai. Nas
    corridas, enfrenta sabotadores e quadrilhas com a ajuda da namorada Trixie, enquanto Gorducho e o macaco
    Zequinha viajam escondidos no porta-malas. Nas piores horas, surge o misterioso Corredor X.

- id: 1469
  title: "Monster Farm: Enbanseki no Himitsu"
  titlePt: Monster Rancher
  format: tv
  episodes: 48
  duration: 23
  season: spring
  year: 1999
  studios: [TMS Entertainment]
  source: game
  genres: [action, adventure, fantasy, isekai]
  sequel: 13201
  synopsis: >-
    Campeão de videogame, Genki é sugado para dentro do jogo e cai numa terra onde monstros nascem de discos de
    pedra. Ele se junta a Holly e Suezo, que procuram a Fênix, única criatura capaz de derrotar o tirano Moo. Com o
    pequeno Mocchi e outros aliados, o grupo segue a pé, de santuário em santuário.

- id: 1482
  title: D.Gray-man
  aliases: [DGM]
  format: tv
  episodes: 103
  duration: 23
  season: fall
  year: 2006
  studios: [TMS Entertainment]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  score: 8.0
  synopsis: >-
    O Conde do Milênio se aproveita do luto das pessoas para criar Akumas, armas movidas por almas aprisionadas.
    Allen Walker, que consegue enxergá-las com seu olho amaldiçoado, entra para a Ordem Negra como exorcista. Com
    Lenalee, Kanda e Lavi, ele roda o mundo atrás da Innocence, a única substância capaz de destruí-las.
  cast:
    - { character: Allen Walker, voice: Sanae Kobayashi }
    - { character: Lenalee Lee, voice: Shizuka Ito }
    - { character: Yu Kanda, voice: Takahiro Sakurai }
    - { character: Lavi, voice: Kenichi Suzumura }
    - { character: Conde do Milênio, voice: Junpei Takiguchi, villain: true }
  soundtrack:
    - { type: opening, title: Innocent Sorrow, artist: Abingdon Boys School }
    - { type: ending, title: Snow Kiss, artist: Nirgilis }

- id: 1519
  title: "Black Lagoon: The Second Barrage"
  aliases: [Black Lagoon 2]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2006
  studios: [Madhouse]
  source: manga
  genres: [action, suspense, seinen]
  prequel: 889
  sequel: 4901
  score: 8.2
  synopsis: >-
    Um par de gêmeos assassinos abala a trégua entre as máfias de Roanapur, e uma falsária em fuga atrai todos os
    caçadores de recompensa da cidade. Depois, Rock volta ao Japão como intérprete de Balalaika, escoltado por Revy.
    No meio de uma guerra da yakuza, ele precisa decidir a que mundo pertence.
  cast:
    - { character: Revy, voice: Megumi Toyoguchi }
    - { character: Rock, voice: Daisuke Namikawa }
    - { character: Dutch, voice: Tsutomu Isobe }
    - { character: Balalaika, voice: Mami Koyama }
    - { character: Yukio Washimine, voice: Hoko Kuwashima }
  soundtrack:
    - { type: opening, title: Red Fraction, artist: Mell }
    - { type: ending, title: Don't Look Behind, artist: Edison }

- id: 1535
  title: Death Note
  aliases: [DN]
  format: tv
  episodes: 37
  duration: 23
  season: fall
  year: 2006
  studios: [Madhouse]
  source: manga
  genres: [suspense, supernatural, psychological, shounen]
  score: 8.6
  synopsis: >-
    Aluno exemplar e entediado, Light Yagami acha o caderno que o shinigami Ryuk deixou cair: quem tiver o nome
    escrito nele morre. Light começa a executar criminosos e ganha do público o apelido de Kira. As mortes chamam a
    atenção de L, o melhor detetive do mundo, e vence quem descobrir primeiro a identidade do outro.
  cast:
    - { character: Light Yagami, voice: Mamoru Miyano, voicePt: José Leonardo }
    - { character: "L", voice: Kappei Yamaguchi, voicePt: Sérgio Cantú }
    - { character: Ryuk, voice: Shido Nakamura }
    - { character: Misa Amane, voice: Aya Hirano }
  soundtrack:
    - { type: opening, title: the WORLD, artist: Nightmare }
    - { type: opening, title: "What's up, people?!", artist: Maximum the Hormone }
    - { type: ending, title: Alumina, artist: Nightmare }

- id: 1559
  title: Shijou Saikyou no Deshi Kenichi
  aliases: ["Kenichi: The Mightiest Disciple"]
  format: tv
  episodes: 50
  duration: 24
  season: fall
  year: 2006
  studios: [TMS Entertainment]
  source: manga
  genres: [action, comedy, martial-arts, school, shounen]
  score: 8.1
  synopsis: >-
    Cansado de apanhar na escola, Kenichi Shirahama segue a nova colega Miu até o Ryouzanpaku, dojo onde moram
    mestres de várias artes marciais. Ele não tem talento algum, e o treino beira a tortura. Cada valentão que
    derrota chama outro mais forte, até o rapaz virar alvo da gangue Ragnarok.

- id: 1575
  title: "Code Geass: Hangyaku no Lelouch"
  titlePt: "Code Geass: Lelouch of the Rebellion"
  format: tv
  episodes: 25
  duration: 24
  season: fall
  year: 2006
  studios: [Sunrise]
  source: original
  genres: [action, drama, sci-fi, mecha, military]
  sequel: 2904
  score: 8.7
  synopsis: >-
    Conquistado pelo Império de Britannia, o Japão perdeu até o nome e virou a Área 11. Ali vive escondido Lelouch,
    príncipe exilado que recebe da enigmática C.C. o Geass, poder de dar uma ordem irrecusável. Sob a máscara de
    Zero, ele inicia uma rebelião, e seu amigo de infância Suzaku luta do outro lado.
  cast:
    - { character: Lelouch Lamperouge, voice: Jun Fukuyama }
    - { character: Suzaku Kururugi, voice: Takahiro Sakurai }
    - { character: C.C., voice: Yukana }
    - { character: Kallen Stadtfeld, voice: Ami Koshimizu }
    - { character: Charles zi Britannia, voice: Norio Wakamoto, villain: true }
  soundtrack:
    - { type: opening, title: COLORS, artist: FLOW }
    - { type: ending, title: Yuukyou Seishunka, artist: ALI PROJECT }

- id: 1604
  title: Katekyou Hitman Reborn!
  aliases: [Reborn!, KHR]
  format: tv
  episodes: 203
  duration: 24
  season: fall
  year: 2006
  studios: [Artland]
  source: manga
  genres: [action, comedy, shounen]
  score: 8.2
  synopsis: >-
    Ruim nas notas e pior nos esportes, Tsuna ganha um professor particular: Reborn, um bebê de terno que é matador
    profissional. A tarefa dele é transformar o garoto no décimo chefe dos Vongola, uma família da máfia italiana.
    Contra a vontade, Tsuna junta guardiões entre os colegas e passa a atrair rivais de verdade.
  cast:
    - { character: Tsunayoshi Sawada, voice: Yukari Kokubun }
    - { character: Reborn, voice: Neeko }
    - { character: Hayato Gokudera, voice: Hidekazu Ichinose }
    - { character: Takeshi Yamamoto, voice: Suguru Inoue }
    - { character: Kyoya Hibari, voice: Takashi Kondo }
    - { character: Mukuro Rokudo, voice: Toshinobu Iida, villain: true }
  soundtrack:
    - { type: opening, title: Drawing Days, artist: Splay }
    - { type: ending, title: Michishirube, artist: Keita Tachibana }

- id: 1614
  title: "Captain Tsubasa: Road to 2002"
  titlePt: Super Campeões 2002
  format: tv
  episodes: 52
  duration: 23
  season: fall
  year: 2001
  studios: [Group TAC]
  source: manga
  genres: [sports, shounen]
  score: 7.4
  synopsis: >-
    Já profissional, Oliver Tsubasa relembra o caminho que começou nos campinhos da escola, com as lições de Roberto
    e os duelos contra Benji e Kojiro Hyuga. Os antigos rivais se juntam na seleção juvenil do Japão. Depois da
    passagem pelo Brasil, o desafio do meia é conquistar uma vaga num grande clube da Espanha.

- id: 1650
  title: Uchuu Senkan Yamato
  titlePt: Patrulha Estelar
  aliases: [Space Battleship Yamato, Star Blazers]
  format: tv
  episodes: 26
  duration: 25
  season: fall
  year: 1974
  studios: [Group TAC]
  source: original
  genres: [action, adventure, drama, sci-fi, military]
  sequel: 1651
  score: 7.6
  synopsis: >-
    Bombardeada por Gamilon, a Terra de 2199 tem só um ano antes que a radiação alcance os abrigos subterrâneos. Do
    distante planeta Iscandar chega a oferta de uma cura, desde que alguém vá buscá-la. O velho encouraçado Yamato é
    reconstruído como nave e decola com uma tripulação jovem, contando os dias.

- id: 1674
  title: Captain Tsubasa J
  titlePt: Super Campeões
  format: tv
  episodes: 47
  duration: 23
  season: fall
  year: 1994
  studios: [Studio Comet]
  source: manga
  genres: [sports, shounen]
  score: 7.3
  synopsis: >-
    Oliver Tsubasa muda de cidade com a bola no pé e logo compra briga com Benji, o goleiro que ninguém consegue
    vazar. Orientado pelo brasileiro Roberto, ele leva o time da escola ao torneio nacional. A série reconta a
    infância do camisa 10 e depois avança para a juventude, quando ele tenta a sorte no futebol do Brasil.

- id: 1689
  title: Byousoku 5 Centimeter
  titlePt: Cinco Centímetros por Segundo
  aliases: ["5 Centimeters per Second"]
  format: movie
  episodes: 3
  duration: 22
  season: winter
  year: 2007
  studios: [CoMix Wave Films]
  source: original
  genres: [drama, romance, slice-of-life]
  score: 7.6
  synopsis: >-
    Inseparáveis no primário, Takaki e Akari passam a se falar só por cartas quando a família dela se muda. Antes de
    ir para ainda mais longe, ele encara uma viagem de trem no meio da nevasca para revê-la. Em três capítulos, da
    infância à vida adulta, o filme mostra o que a distância faz com um primeiro amor.
  cast:
    - { character: Takaki Tono, voice: Kenji Mizuhashi }
    - { character: Akari Shinohara, voice: Yoshimi Kondo }
    - { character: Kanae Sumida, voice: Satomi Hanamura }
    - { character: Akari adulta, voice: Ayaka Onoue }
  soundtrack:
    - { type: ending, title: "One More Time, One More Chance", artist: Masayoshi Yamazaki }

- id: 1698
  title: Nodame Cantabile
  format: tv
  episodes: 23
  duration: 22
  season: winter
  year: 2007
  studios: [J.C.Staff]
  source: manga
  genres: [comedy, romance, music, josei]
  sequel: 4477
  score: 8.3
  synopsis: >-
    Perfeccionista, Shinichi Chiaki quer ser maestro na Europa, mas o pavor de avião o prende a um conservatório
    japonês. Sua vizinha Nodame vive no meio do lixo, toca piano de ouvido e se apaixona por ele na hora. Entre
    duetos com ela e ensaios de uma orquestra de rejeitados, ele aprende a escutar os outros.

- id: 1735
  title: "Naruto: Shippuuden"
  titlePt: Naruto Shippuden
  format: tv
  episodes: 500
  duration: 23
  season: winter
  year: 2007
  studios: [Pierrot]
  source: manga
  genres: [action, adventure, fantasy, martial-arts, shounen]
  prequel: 20
  sequel: 34566
  score: 8.3
  synopsis: >-
    Após dois anos e meio treinando com Jiraiya, Naruto volta à Vila da Folha mais alto, mais forte e com a mesma
    promessa de trazer Sasuke para casa. Não há tempo para matar a saudade: a Akatsuki começou a caçar os portadores
    das Bestas de Cauda, e o primeiro alvo é Gaara, agora líder da Vila da Areia.
  cast:
    - { character: Naruto Uzumaki, voice: Junko Takeuchi, voicePt: Úrsula Bezerra }
    - { character: Sasuke Uchiha, voice: Noriaki Sugiyama, voicePt: Robson Kumode }
    - { character: Sakura Haruno, voice: Chie Nakamura, voicePt: Tatiane Keplmair }
    - { character: Kakashi Hatake, voice: Kazuhiko Inoue, voicePt: Élcio Sodré }
    - { character: Pain, voice: Kenyu Horiuchi, villain: true }
  soundtrack:
    - { type: opening, title: Hero's Come Back!!, artist: "nobodyknows+" }
    - { type: opening, title: Blue Bird, artist: Ikimono-gakari }
    - { type: opening, title: Silhouette, artist: KANA-BOON }
    - { type: ending, title: "Nagareboshi ~Shooting Star~", artist: HOME MADE Kazoku }

- id: 1818
  title: Claymore
  format: tv
  episodes: 26
  duration: 23
  season: spring
  year: 2007
  studios: [Madhouse]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  score: 7.7
  synopsis: >-
    Contra os yomas, monstros que se disfarçam de gente para devorá-la, as aldeias contratam guerreiras de olhos
    prateados que são metade monstro. Clare, uma das mais fracas, salva o menino Raki e deixa que ele a siga. Ela
    tem uma vingança a cumprir, mas cada luta a aproxima do ponto em que deixará de ser humana.
  cast:
    - { character: Clare, voice: Hoko Kuwashima }
    - { character: Raki, voice: Motoki Takagi }
    - { character: Teresa, voice: Romi Park }
    - { character: Miria, voice: Kikuko Inoue }
    - { character: Priscilla, voice: Aya Hisakawa }
  soundtrack:
    - { type: opening, title: Raison d'être, artist: Nightmare }
    - { type: ending, title: "Danzai no Hana: Guilty Sky", artist: Riyu Kosaka }

- id: 1829
  title: Ged Senki
  titlePt: Contos de Terramar
  aliases: [Tales from Earthsea]
  format: movie
  episodes: 1
  duration: 115
  season: summer
  year: 2006
  studios: [Studio Ghibli]
  source: novel
  genres: [adventure, fantasy]
  score: 6.9
  synopsis: >-
    Dragões brigam sobre o mar e as colheitas falham, sinais de que Terramar perdeu o equilíbrio. O arquimago Ged
    procura a causa e acolhe Arren, príncipe em fuga de um crime e da própria sombra. Na fazenda de Tenar, o rapaz
    conhece a arisca Therru e atrai um feiticeiro obcecado pela vida eterna.

- id: 1840
  title: "Zero no Tsukaima: Futatsuki no Kishi"
  aliases: ["The Familiar of Zero: Knight of the Twin Moons"]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2007
  studios: [J.C.Staff]
  source: light-novel
  genres: [adventure, comedy, fantasy, romance, ecchi, isekai]
  prequel: 1195
  sequel: 3712
  score: 7.4
  synopsis: >-
    A guerra contra Albion se aproxima, e Henrietta, agora no trono de Tristain, confia missões secretas a Louise e
    Saito. Até os alunos da academia passam a treinar para o combate. Entre uma crise de ciúme e outra, o casal
    discorda sobre algo mais sério: se a honra de um nobre vale a própria vida.
  cast:
    - { character: Louise, voice: Rie Kugimiya }
    - { character: Saito Hiraga, voice: Satoshi Hino }
    - { character: Siesta, voice: Yui Horie }
    - { character: Henrietta, voice: Ayako Kawasumi }
    - { character: Agnès, voice: Michiko Neya }
  soundtrack:
    - { type: opening, title: I Say Yes, artist: Ichiko }
    - { type: ending, title: "Suki!? Kirai!? Suki!!!", artist: Rie Kugimiya }

- id: 1887
  title: "Lucky☆Star"
  aliases: [Lucky Star]
  format: tv
  episodes: 24
  duration: 24
  season: spring
  year: 2007
  studios: [Kyoto Animation]
  source: manga
  genres: [comedy, slice-of-life, school]
  sequel: 4472
  score: 7.8
  synopsis: >-
    Konata Izumi iria bem na escola se não virasse as noites com animes e jogos online. Com as gêmeas Kagami e
    Tsukasa e a educadíssima Miyuki, ela gasta os intervalos debatendo coisas como o lado certo de morder um pão de
    chocolate. As esquetes são cheias de paródias e terminam nos bastidores azedos do Lucky Channel.
  cast:
    - { character: Konata Izumi, voice: Aya Hirano }
    - { character: Kagami Hiiragi, voice: Emiri Kato }
    - { character: Tsukasa Hiiragi, voice: Kaori Fukuhara }
    - { character: Miyuki Takara, voice: Aya Endo }
  soundtrack:
    - { type: opening, title: Motteke! Sailor Fuku, artist: "Aya Hirano, Emiri Kato, Kaori Fukuhara, Aya Endo" }

- id: 1889
  title: Higurashi no Naku Koro ni Kai
  aliases: ["When They Cry: Kai", Higurashi Kai]
  format: tv
  episodes: 24
  duration: 24
  season: summer
  year: 2007
  studios: [Studio Deen]
  source: visual-novel
  genres: [horror, mystery, supernatural, suspense, psychological]
  prequel: 934
  sequel: 3652
  score: 8.2
  synopsis: >-
    Junho de 1983 chega outra vez a Hinamizawa, agora visto pelos olhos de Rika Furude, que sabe mais sobre as
    tragédias do vilarejo do que deixa transparecer. Quase sem esperança, ela aposta na teimosia de Keiichi e na
    união dos amigos para desafiar o destino. As perguntas sobre a maldição começam a ter resposta.
  cast:
    - { character: Rika Furude, voice: Yukari Tamura }
    - { character: Keiichi Maebara, voice: Soichiro Hoshi }
    - { character: Rena Ryugu, voice: Mai Nakahara }
    - { character: Mion Sonozaki, voice: Satsuki Yukino }
    - { character: Satoko Hojo, voice: Mika Kanai }
    - { character: Hanyu, voice: Yui Horie }
  soundtrack:
    - { type: opening, title: Naraku no Hana, artist: Eiko Shimamiya }
    - { type: ending, title: Taishou a, artist: anNina }

- id: 1943
  title: Paprika
  format: movie
  episodes: 1
  duration: 90
  season: fall
  year: 2006
  studios: [Madhouse]
  source: novel
  genres: [avant-garde, mystery, sci-fi, suspense, psychological]
  score: 8.0
  synopsis: >-
    Alguém roubou o DC Mini, aparelho experimental que permite entrar nos sonhos alheios, e pessoas acordadas
    começam a delirar. A doutora Atsuko Chiba, que atende pacientes às escondidas como a espevitada Paprika, procura
    o ladrão com o inventor Tokita e o detetive Konakawa antes que o pesadelo tome as ruas.
  cast:
    - { character: Atsuko Chiba, voice: Megumi Hayashibara }
    - { character: Kosaku Tokita, voice: Toru Furuya }
    - { character: Toshimi Konakawa, voice: Akio Otsuka }
    - { character: Morio Osanai, voice: Koichi Yamadera }
  soundtrack:
    - { type: ending, title: Byakkoya no Musume, artist: Susumu Hirasawa }
