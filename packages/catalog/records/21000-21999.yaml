- id: 21033
  title: Seikoku no Dragonar
  titlePt: Dragonar Academy
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2014
  studios: [C-Station]
  source: light-novel
  genres: [action, fantasy, comedy, ecchi, school]
  score: 6.4
  synopsis: >-
    Ash Blake consegue montar o dragão de qualquer colega, mas é motivo de piada porque o seu nunca nasceu. Quando
    ele despenca de um penhasco, a criatura enfim desperta, na forma de uma garota chamada Eco, que se declara a
    dona da relação. Os dois se juntam à princesa Silvia contra ataques de dragões mortos-vivos.

- id: 21085
  title: Witch Craft Works
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2014
  studios: [J.C.Staff]
  source: manga
  genres: [action, fantasy, comedy, supernatural, seinen]
  score: 7.0
  synopsis: >-
    Honoka Takamiya nunca trocou uma palavra com Ayaka Kagari, a estrela da escola, até ela salvá-lo de uma torre
    que desaba. Ayaka é uma bruxa do fogo e tem a missão de protegê-lo, pois há um poder selado dentro dele. Cansado
    de ser carregado no colo entre exércitos de coelhos, ele pede para virar aprendiz.

- id: 21105
  title: Love Stage!!
  format: tv
  episodes: 10
  duration: 23
  season: summer
  year: 2014
  studios: [J.C.Staff]
  source: manga
  genres: [boys-love, comedy, romance]
  score: 7.1
  synopsis: >-
    Único anônimo numa família de celebridades, o universitário Izumi Sena só quer desenhar mangá. Ele é obrigado a
    refazer um comercial em que, quando criança, apareceu vestido de menina. O astro Ryoma Ichijo passou dez anos
    apaixonado por aquela garota e, ao saber a verdade, percebe que o sentimento não foi embora.

- id: 21185
  title: Baby Steps
  format: tv
  episodes: 25
  duration: 25
  season: spring
  year: 2014
  studios: [Pierrot]
  source: manga
  genres: [sports, romance, school, shounen]
  sequel: 27663
  score: 7.8
  synopsis: >-
    Famoso pelos cadernos impecáveis, Eiichiro Maruo procura uma aula de tênis só para se exercitar. Lá encontra
    Natsu, colega que quer ser profissional, e se pega com inveja dessa paixão. Sem físico nem experiência, ele
    anota cada bola, estuda os adversários e transforma a mania de organização em estilo de jogo.

- id: 21273
  title: "Gochuumon wa Usagi desu ka?"
  titlePt: "Is the Order a Rabbit?"
  aliases: [GochiUsa]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2014
  studios: [White Fox]
  source: manga
  genres: [comedy, slice-of-life]
  sequel: 29787
  score: 7.5
  synopsis: >-
    Cocoa chega a uma cidade de ruas de pedra para estudar e paga a hospedagem trabalhando no café Rabbit House.
    Logo se nomeia irmã mais velha de Chino, a séria filha do dono, que anda com um coelho falante na cabeça. A
    militar Rize e as amigas Chiya e Syaro, de casas concorrentes, completam a turma.

- id: 21327
  title: Isshuukan Friends.
  titlePt: One Week Friends
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2014
  studios: [Brain's Base]
  source: manga
  genres: [drama, slice-of-life, romance, school, shounen]
  score: 7.5
  synopsis: >-
    Yuuki Hase quer saber por que Kaori Fujimiya almoça sempre sozinha. Ela explica que toda segunda-feira perde as
    lembranças das pessoas de quem se aproximou. Ele sugere que ela escreva um diário e, semana após semana, volta a
    se apresentar e a pedir sua amizade, mesmo sabendo que terá de começar de novo.

- id: 21329
  title: "Mushishi: Hihamukage"
  aliases: ["Mushi-Shi: The Shadow That Devours the Sun"]
  format: special
  episodes: 1
  duration: 44
  season: winter
  year: 2014
  studios: [Artland]
  source: manga
  genres: [adventure, mystery, supernatural, slice-of-life, seinen]
  prequel: 457
  sequel: 21939
  score: 8.5
  synopsis: >-
    Um eclipse termina em toda parte, menos numa aldeia, onde um mushi continua tapando o sol e matando as
    plantações. Ginko orienta os moradores a procurar a raiz da criatura. A escuridão só alegra Hiyori, menina que
    não pode se expor à luz e sempre invejou a liberdade da irmã gêmea, Hinata.

- id: 21339
  title: Psycho-Pass Movie 1
  aliases: ["Psycho-Pass: The Movie"]
  format: movie
  episodes: 1
  duration: 113
  season: winter
  year: 2015
  studios: [Production I.G]
  source: original
  genres: [action, sci-fi, suspense, military, psychological]
  prequel: 23281
  sequel: 37440
  score: 7.7
  synopsis: >-
    Em 2116, o Japão exporta o Sistema Sibyl para uma federação do Sudeste Asiático devastada pela guerra civil.
    Terroristas vindos de lá chegam a Tóquio, e a investigação aponta para Shinya Kogami. Akane Tsunemori viaja à
    cidade flutuante de Shambala para encontrá-lo e vê o que sustenta aquela paz de vitrine.

- id: 21353
  title: Tokyo ESP
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2014
  studios: [Xebec]
  source: manga
  genres: [action, sci-fi, supernatural, shounen]
  score: 6.5
  synopsis: >-
    Depois de ser tocada por um peixe luminoso que nadava no céu, Rinka Urushiba passa a atravessar o chão de casa.
    Kyotaro, capaz de se teletransportar, a convence a usar o dom para ajudar os outros. Muita gente ganhou poderes
    no mesmo dia, e um homem chamado Professor recruta esses espers para tomar Tóquio.

- id: 21405
  title: Bokura wa Minna Kawai-sou
  titlePt: The Kawai Complex Guide to Manors and Hostel Behavior
  aliases: [Kawaisou]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2014
  studios: [Brain's Base]
  source: manga
  genres: [comedy, romance, slice-of-life, seinen]
  score: 7.7
  synopsis: >-
    Kazunari Usa vai morar numa pensão e quase desiste ao conhecer os vizinhos: um masoquista, uma beberrona azarada
    no amor e uma universitária manipuladora. Fica porque ali também vive Ritsu, a veterana que nunca tira os olhos
    do livro. Cada pequeno avanço com ela é acompanhado e sabotado pelos demais.

- id: 21431
  title: Gokukoku no Brynhildr
  titlePt: Brynhildr in the Darkness
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2014
  studios: [Arms]
  source: manga
  genres: [drama, mystery, sci-fi, seinen]
  score: 6.8
  synopsis: >-
    Ryouta Murakami observa o céu em memória de uma amiga de infância que acreditava em alienígenas. A aluna nova,
    Neko Kuroha, é idêntica a ela, mas diz ser uma bruxa fugida de um laboratório. Ele a esconde no observatório com
    outras fugitivas, que morrerão se ficarem sem as pílulas, já perto do fim.

- id: 21507
  title: Soul Eater NOT!
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2014
  studios: [Bones]
  source: manga
  genres: [action, comedy, supernatural, school, shounen]
  score: 5.9
  synopsis: >-
    Ao descobrir que pode virar uma alabarda, Tsugumi Harudori se matricula na Shibusen, na turma dos que só querem
    controlar seus poderes. Ela não consegue escolher a parceira entre a esquecida Meme e a aristocrata Anya. O
    cotidiano do trio, anterior a Soul Eater, é perturbado pelos planos da bruxa Shaula.

- id: 21511
  title: "Kantai Collection: KanColle"
  titlePt: KanColle
  aliases: [Kantai Collection]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2015
  studios: [Diomedéa]
  source: game
  genres: [action, sci-fi, military, slice-of-life]
  sequel: 31418
  score: 6.9
  synopsis: >-
    Só garotas que carregam o espírito de antigos navios de guerra podem enfrentar a frota abissal que tomou os
    mares. A contratorpedeira Fubuki chega à base naval sem nunca ter combatido e mal para em pé sobre a água. Com o
    apoio de Mutsuki e Yuudachi, treina para um dia escoltar a porta-aviões Akagi.

- id: 21557
  title: Omoide no Marnie
  titlePt: As Memórias de Marnie
  aliases: [When Marnie Was There]
  format: movie
  episodes: 1
  duration: 103
  season: summer
  year: 2014
  studios: [Studio Ghibli]
  source: novel
  genres: [drama, mystery]
  score: 8.1
  synopsis: >-
    Asmática e fechada em si mesma, Anna é mandada pela mãe adotiva para passar o verão no litoral de Hokkaido. Do
    outro lado do pântano há um casarão abandonado, onde ela conhece a loira Marnie. As duas viram amigas em
    segredo, mas a casa só tem vida quando a maré sobe, e ninguém na vila sabe da menina.

- id: 21561
  title: Ryuugajou Nanana no Maizoukin
  titlePt: Nanana's Buried Treasure
  format: tv
  episodes: 11
  duration: 22
  season: spring
  year: 2014
  studios: [A-1 Pictures]
  source: light-novel
  genres: [adventure, comedy, mystery, supernatural]
  score: 7.1
  synopsis: >-
    Deserdado, Juugo Yama aluga um quarto barato numa ilha de estudantes e descobre que ele vem com fantasma. Nanana
    foi assassinada ali há dez anos e passa o tempo entre videogame e pudim. Os tesouros mágicos que ela escondeu
    podem levar ao culpado, e ele os disputa com um clube de aventureiros e a detetive Tensai.

- id: 21563
  title: Kamigami no Asobi
  aliases: [Kamiaso]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2014
  studios: [Brain's Base]
  source: visual-novel
  genres: [fantasy, romance, school, shoujo]
  score: 7.0
  synopsis: >-
    Yui Kusanagi toca numa espada do santuário da família e vai parar numa escola criada por Zeus. Sua tarefa é
    ensinar o que é o coração humano a deuses gregos, nórdicos e japoneses, como Apolo, Hades, Loki e Balder. Se
    eles não se formarem em um ano, ficarão todos presos ali, inclusive ela.

- id: 21603
  title: Mekakucity Actors
  aliases: [Kagerou Project, Kagepro]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2014
  studios: [Shaft]
  source: other
  genres: [supernatural, sci-fi, comedy, mystery]
  score: 7.0
  synopsis: >-
    Shintaro não sai do quarto há dois anos, atazanado por Ene, garota que vive em seu computador. Obrigado a
    comprar um teclado em pleno agosto, vira refém num shopping e conhece o Mekakushi Dan, jovens com poderes nos
    olhos. Contadas fora de ordem, as histórias deles convergem para o mesmo 15 de agosto.

- id: 21639
  title: "Yu☆Gi☆Oh! Arc-V"
  titlePt: Yu-Gi-Oh! Arc-V
  aliases: [Yugioh Arc V]
  format: tv
  episodes: 148
  duration: 24
  season: spring
  year: 2014
  studios: [Gallop]
  source: manga
  genres: [action, fantasy, sci-fi, shounen]
  prequel: 15489
  sequel: 34866
  score: 6.8
  synopsis: >-
    Filho de um duelista que sumiu antes da partida mais importante da carreira, Yuya Sakaki quer transformar cada
    duelo em espetáculo. Encurralado diante do campeão, ele realiza a inédita Invocação-Pêndulo. A novidade atrai o
    empresário Declan Akaba e viajantes de outras dimensões, alguns com o mesmo rosto de Yuya.
  cast:
    - { character: Yuya Sakaki, voice: Kensho Ono }
    - { character: Zuzu Boyle, voice: Yuna Inamura }
    - { character: Declan Akaba, voice: Yoshimasa Hosoya }
    - { character: Sora Perse, voice: Mie Sonozaki }
  soundtrack:
    - { type: opening, title: "Believe×Believe", artist: Bullet Train }
    - { type: ending, title: One Step, artist: "P☆Cute" }

- id: 21647
  title: Tamako Love Story
  format: movie
  episodes: 1
  duration: 83
  season: spring
  year: 2014
  studios: [Kyoto Animation]
  source: original
  genres: [romance, slice-of-life, school]
  prequel: 16417
  score: 7.9
  synopsis: >-
    No último ano do colégio, Tamako imagina que tudo seguirá igual na galeria onde cresceu. Mochizo, vizinho de
    frente e amigo da vida inteira, decidiu estudar cinema em Tóquio e precisa se declarar antes de ir. Pega de
    surpresa, ela perde o jeito até com o mochi e tem de descobrir o que responder.

- id: 21659
  title: Kill la Kill Specials
  aliases: ["Kill la Kill: Goodbye Again", Kill la Kill OVA]
  format: special
  duration: 24
  season: summer
  year: 2014
  studios: [Trigger]
  source: original
  genres: [action, comedy, ecchi, school]
  prequel: 18679
  score: 7.7
  synopsis: >-
    Duas semanas após a batalha final, a Academia Honnouji se prepara para a formatura e para fechar as portas.
    Satsuki, sem uma guerra para travar, não sabe bem o que fazer de si. A cerimônia é invadida por cópias dela e da
    Elite dos Quatro, e Ryuko, Mako e os outros têm uma última briga antes da despedida.

- id: 21743
  title: Donten ni Warau
  titlePt: Laughing Under the Clouds
  aliases: [Cloudy Laugh]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2014
  studios: [Doga Kobo]
  source: manga
  genres: [action, historical, supernatural, shoujo]
  score: 7.5
  synopsis: >-
    No começo da era Meiji, os três irmãos Kumo levam criminosos de barco até a prisão do lago Biwa. Soramaru vive
    tentando alcançar Tenka, o mais velho, que ri de tudo. O céu não abre há tempos, sinal de que a serpente Orochi
    vai renascer num corpo humano, e um esquadrão do governo procura o hospedeiro.

- id: 21843
  title: "Shingeki no Bahamut: Genesis"
  titlePt: "Rage of Bahamut: Genesis"
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2014
  studios: [MAPPA]
  source: card-game
  genres: [action, adventure, fantasy]
  sequel: 30736
  score: 7.6
  synopsis: >-
    O caçador de recompensas Favaro se gaba na taverna de conhecer o caminho para Helheim, e a misteriosa Amira
    acredita. Ela lhe põe um rabo de demônio para garantir o serviço de guia. Perseguidos pelo ex-cavaleiro Kaisar,
    os dois viram alvo do céu e do inferno, pois ela roubou metade da chave que prende Bahamut.

- id: 21855
  title: Hanamonogatari
  aliases: [Suruga Devil]
  format: special
  episodes: 5
  duration: 24
  season: summer
  year: 2014
  studios: [Shaft]
  source: light-novel
  genres: [mystery, supernatural, drama]
  prequel: 17074
  sequel: 28025
  score: 7.9
  synopsis: >-
    Com Araragi e Senjougahara formados, Suruga Kanbaru começa sozinha o último ano, ainda com o braço de macaco
    enfaixado. Corre o boato de um Senhor Diabo que resolve qualquer problema, e ela teme ser a responsável. Quem
    encontra é Rouka Numachi, antiga rival de basquete que coleciona a infelicidade alheia.

- id: 21863
  title: Mangaka-san to Assistant-san to The Animation
  titlePt: The Comic Artist and His Assistants
  aliases: [Mangaka-san to Assistant-san to]
  format: tv
  episodes: 12
  duration: 13
  season: spring
  year: 2014
  studios: [Zexcs]
  source: manga
  genres: [comedy, ecchi, slice-of-life, seinen]
  score: 7.1
  synopsis: >-
    Yuuki Aito desenha um mangá picante, não entende nada de mulheres e chama de pesquisa os pedidos mais
    descabidos. Sua assistente, Sahoto Ashisu, tenta salvar os prazos enquanto sonha com a própria estreia. A
    editora Mihari e outras duas ajudantes completam o estúdio, onde quase todo esquete acaba com ele apanhando.

- id: 21877
  title: High Score Girl
  titlePt: Hi Score Girl
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2018
  studios: [J.C.Staff]
  source: manga
  genres: [comedy, romance, school, seinen]
  sequel: 38422
  score: 7.8
  synopsis: >-
    Em 1991, Haruo Yaguchi só é bom em fliperama, até levar uma surra em Street Fighter II de Akira Ono, a menina
    rica da sala. Ela não diz uma palavra e usa os jogos para escapar de uma criação sufocante. A rivalidade cresce
    com os consoles da década e ganha uma terceira jogadora, Koharu Hidaka.

- id: 21881
  title: Sword Art Online II
  aliases: [SAO 2]
  format: tv
  episodes: 24
  duration: 23
  season: summer
  year: 2014
  studios: [A-1 Pictures]
  source: light-novel
  genres: [action, adventure, fantasy, romance]
  prequel: 11757
  sequel: 31765
  score: 6.7
  synopsis: >-
    Um jogador que se intitula Death Gun atira em avatares de Gun Gale Online, e os donos aparecem mortos no mundo
    real. A pedido do governo, Kirito entra nesse jogo de armas de fogo para investigar. Ele se inscreve no grande
    torneio e conhece Sinon, atiradora de elite que joga para enfrentar um trauma.
  cast:
    - { character: Kirito, voice: Yoshitsugu Matsuoka }
    - { character: Sinon, voice: Miyuki Sawashiro }
    - { character: Asuna, voice: Haruka Tomatsu }
    - { character: Yuuki, voice: Aoi Yuki }
  soundtrack:
    - { type: opening, title: IGNITE, artist: Eir Aoi }
    - { type: opening, title: courage, artist: Haruka Tomatsu }
    - { type: ending, title: Startear, artist: Luna Haruna }

- id: 21939
  title: Mushishi Zoku Shou
  aliases: ["Mushi-shi: Next Passage"]
  format: tv
  episodes: 10
  duration: 24
  season: spring
  year: 2014
  studios: [Artland]
  source: manga
  genres: [adventure, mystery, slice-of-life, supernatural, seinen]
  prequel: 457
  sequel: 24701
  score: 8.7
  synopsis: >-
    Ginko volta à estrada com sua caixa de madeira nas costas, atendendo gente tocada pelos mushi. Um fabricante de
    saquê tenta repetir a bebida luminosa do pai, conchas cantam antes de uma desgraça e a neve insiste em cair
    sobre um só rapaz. Nem todo caso tem cura, e às vezes basta entender o que se perdeu.
  soundtrack:
    - { type: opening, title: Shiver, artist: Lucy Rose }

- id: 21995
  title: Ao Haru Ride
  titlePt: Blue Spring Ride
  aliases: [Aoharaido]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2014
  studios: [Production I.G]
  source: manga
  genres: [romance, drama, school, shoujo]
  score: 7.6
  synopsis: >-
    Futaba Yoshioka se faz de desleixada para não ser excluída pelas colegas outra vez. No ensino médio, ela
    reencontra Kou, seu primeiro amor, que se mudou sem avisar e voltou com outro sobrenome e um jeito frio.
    Enquanto troca amizades de fachada por verdadeiras, ela tenta entender o que houve com ele nesses três anos.
  cast:
    - { character: Futaba Yoshioka, voice: Maaya Uchida }
    - { character: Kou Mabuchi, voice: Yuki Kaji }
    - { character: Yuri Makita, voice: Ai Kayano }
    - { character: Shuko Murao, voice: Mikako Komatsu }
    - { character: Aya Kominato, voice: KENN }
  soundtrack:
    - { type: opening, title: Sekai wa Koi ni Ochiteiru, artist: CHiCO with HoneyWorks }
    - { type: ending, title: Blue, artist: Fujifabric }
