- id: 31043
  title: Boku dake ga Inai Machi
  titlePt: ERASED
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2016
  studios: [A-1 Pictures]
  source: manga
  genres: [mystery, suspense, psychological, seinen]
  score: 8.3
  synopsis: >-
    Mangaká frustrado, Satoru Fujinuma às vezes volta alguns minutos no tempo para evitar uma tragédia. Acusado de
    um crime que não cometeu, ele recua dezoito anos e acorda criança, pouco antes de uma série de sequestros em sua
    cidade. Para mudar o presente, precisa proteger a primeira vítima, a colega Kayo Hinazuki.
  cast:
    - { character: Satoru Fujinuma, voice: Shinnosuke Mitsushima }
    - { character: Kayo Hinazuki, voice: Aoi Yuki }
    - { character: Sachiko Fujinuma, voice: Minami Takayama }
    - { character: Airi Katagiri, voice: Chinatsu Akasaki }
  soundtrack:
    - { type: opening, title: "Re:Re:", artist: Asian Kung-Fu Generation }
    - { type: ending, title: Sore wa Chiisana Hikari no You na, artist: Sayuri }

- id: 31049
  title: Beyblade Burst
  format: tv
  episodes: 51
  duration: 23
  season: spring
  year: 2016
  studios: [OLM]
  source: manga
  genres: [action, sports, kids]
  sequel: 34901
  score: 6.7
  synopsis: >-
    Valt Aoi tem mais empolgação do que técnica, mas treina sem parar com seu pião, Valtryek. Ele quer enfrentar
    numa final o melhor amigo, Shu Kurenai, um dos grandes bladers do país. No caminho até o torneio nacional, funda
    um clube na escola com Rantaro e transforma adversários em companheiros de equipe.
  cast:
    - { character: Valt Aoi, voice: Marina Inoue }
    - { character: Shu Kurenai, voice: Junya Enoki }
  soundtrack:
    - { type: opening, title: Burst Finish!, artist: Tatsuyuki Kobayashi }
    - { type: ending, title: Believe, artist: Shiklamen }

- id: 31098
  title: Ushio to Tora (TV) 2nd Season
  titlePt: Ushio and Tora 2ª temporada
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2016
  studios: [MAPPA, Studio VOLN]
  source: manga
  genres: [action, adventure, supernatural, shounen]
  prequel: 29854
  score: 7.9
  synopsis: >-
    Hakumen no Mono, a fera que se alimenta do medo, está perto de deixar sua prisão no fundo do mar. Seu primeiro
    golpe é apagar Ushio e Tora da memória de amigos e aliados. Isolados, os dois precisam reunir de novo humanos e
    youkais, sem deixar que o ódio tome conta de quem empunha a Lança da Besta.

- id: 31163
  title: Dimension W
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2016
  studios: [Studio 3Hz, Orange]
  source: manga
  genres: [action, sci-fi, seinen]
  score: 7.2
  synopsis: >-
    Em 2072, bobinas que puxam energia de outra dimensão abastecem o planeta. Kyouma Mabuchi detesta a tecnologia,
    dirige carro a gasolina e vive de apreender unidades ilegais. Num serviço, esbarra em Mira, androide humana
    demais, que vira sua parceira para seguir a última instrução do inventor que a criou.

- id: 31173
  title: Akagami no Shirayuki-hime 2nd Season
  titlePt: Snow White with the Red Hair 2ª temporada
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2016
  studios: [Bones]
  source: manga
  genres: [drama, fantasy, romance, shoujo]
  prequel: 30123
  score: 8.0
  synopsis: >-
    Shirayuki é convidada para um baile em Tanbarun, o país de onde fugiu, e terá de conviver com o príncipe Raj.
    Zen não pode acompanhá-la e confia a escolta a Obi, preocupado com um garoto que anda procurando a moça de
    cabelo vermelho. A viagem põe à prova o que o casal está disposto a enfrentar para ficar junto.

- id: 31174
  title: Osomatsu-san
  titlePt: Mr. Osomatsu
  format: tv
  episodes: 25
  duration: 24
  season: fall
  year: 2015
  studios: [Pierrot]
  source: manga
  genres: [comedy]
  sequel: 35067
  score: 7.9
  synopsis: >-
    Os sêxtuplos Matsuno, astros de um desenho dos anos 1960, cresceram e não deram em nada. Com mais de vinte anos,
    Osomatsu e os irmãos moram com os pais, fogem de emprego e sabotam qualquer um dos seis que ameace melhorar de
    vida. Os esquetes vão da paródia ao absurdo, com Iyami, Chibita e Totoko de volta.

- id: 31181
  title: Owarimonogatari
  format: tv
  episodes: 12
  duration: 26
  season: fall
  year: 2015
  studios: [Shaft]
  source: light-novel
  genres: [mystery, supernatural, comedy]
  prequel: 28025
  sequel: 32268
  score: 8.4
  synopsis: >-
    A aluna nova Ougi Oshino faz perguntas demais e leva Araragi a revisitar o dia em que ele desistiu de ter
    amigos. As respostas passam por Sodachi Oikura, colega que volta à escola cheia de um ódio que ele não entende.
    Depois, ele relembra o verão em que um samurai de armadura surgiu do passado de Shinobu.

- id: 31229
  title: Servamp
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2016
  studios: [Brain's Base, Platinum Vision]
  source: manga
  genres: [action, comedy, supernatural, josei]
  sequel: 36803
  score: 6.9
  synopsis: >-
    Mahiru Shirota gosta de coisas simples, por isso recolhe um gato preto da rua e lhe dá um nome. O gesto sela um
    contrato com Kuro, vampiro que encarna a preguiça e prefere videogame a sangue. Os dois precisam encontrar os
    outros seis Servamps antes que Tsubaki, um oitavo irmão desconhecido, leve sua guerra adiante.

- id: 31240
  title: "Re:Zero kara Hajimeru Isekai Seikatsu"
  titlePt: "Re:ZERO -Starting Life in Another World-"
  aliases: ["Re:Zero"]
  format: tv
  episodes: 25
  duration: 26
  season: spring
  year: 2016
  studios: [White Fox]
  source: light-novel
  genres: [drama, fantasy, suspense, isekai, psychological]
  sequel: 39587
  score: 8.2
  synopsis: >-
    Subaru Natsuki sai de uma loja de conveniência e vai parar num reino de fantasia, onde é ajudado por uma
    meio-elfa de cabelos prateados. Horas depois os dois são assassinados, e ele acorda no ponto de partida. Voltar
    da morte é seu único poder, e só ele guarda a lembrança de cada tentativa de salvar Emilia.
  cast:
    - { character: Subaru Natsuki, voice: Yusuke Kobayashi }
    - { character: Emilia, voice: Rie Takahashi }
    - { character: Rem, voice: Inori Minase }
    - { character: Ram, voice: Rie Murakawa }
    - { character: Petelgeuse, voice: Yoshitsugu Matsuoka, villain: true }
  soundtrack:
    - { type: opening, title: Redo, artist: Konomi Suzuki }
    - { type: opening, title: Paradisus-Paradoxum, artist: "MYTH & ROID" }
    - { type: ending, title: STYX HELIX, artist: "MYTH & ROID" }

- id: 31245
  title: Zutto Mae kara Suki deshita. Kokuhaku Jikkou Iinkai
  aliases: [I've Always Liked You]
  format: movie
  episodes: 1
  duration: 63
  season: spring
  year: 2016
  studios: [Qualia Animation]
  source: other
  genres: [romance, school]
  sequel: 33036
  score: 7.2
  synopsis: >-
    Natsuki finalmente se declara a Yuu, vizinho e amigo de infância, mas entra em pânico e diz que era só um
    ensaio. Ele se dispõe a ajudar nos treinos, achando que há outro rapaz. Com a formatura perto e os amigos
    enrolados nas próprias paixões, ela precisa desfazer a mentira. O filme nasceu das canções do HoneyWorks.

- id: 31251
  title: "Kidou Senshi Gundam: Tekketsu no Orphans"
  titlePt: "Mobile Suit Gundam: Iron-Blooded Orphans"
  aliases: [Gundam IBO]
  format: tv
  episodes: 25
  duration: 24
  season: fall
  year: 2015
  studios: [Sunrise]
  source: original
  genres: [action, drama, sci-fi, mecha, military]
  sequel: 33051
  score: 8.1
  synopsis: >-
    Em Marte, órfãos usados como bucha de canhão por uma empresa de segurança tomam o comando e fundam a Tekkadan. O
    primeiro contrato do líder Orga é levar à Terra Kudelia, ativista pela independência do planeta. Contra os
    militares da Gjallarhorn, eles contam com Mikazuki e o Barbatos, um Gundam de trezentos anos.

- id: 31297
  title: "Tokyo Ghoul: \"Pinto\""
  aliases: [Tokyo Ghoul Pinto]
  format: ova
  episodes: 1
  duration: 24
  season: fall
  year: 2015
  studios: [Pierrot]
  source: light-novel
  genres: [drama, horror, supernatural]
  score: 7.2
  synopsis: >-
    Ainda no colégio, Shuu Tsukiyama é fotografado em plena refeição por Chie Hori, uma colega miúda que não
    demonstra medo algum. Em vez de matá-la, o ghoul gourmet fica curioso. Ele a convida a um hospital, onde
    preparou uma cena para descobrir o que move alguém que só se importa com uma boa foto.

- id: 31327
  title: Shokugeki no Souma OVA
  aliases: [Food Wars! OVA]
  format: ova
  episodes: 2
  duration: 25
  season: spring
  year: 2016
  studios: [J.C.Staff]
  source: manga
  genres: [gourmet, comedy, ecchi, school, shounen]
  score: 7.4
  synopsis: >-
    Os alunos da Tootsuki ganham uma pausa nos duelos, mas não largam a comida. Takumi Aldini sai com o irmão e
    Souma para conhecer os sabores de um bairro popular, sempre em clima de competição. Já Erina é arrastada pela
    prima Alice para um dia de férias como gente comum, coisa que nunca experimentou.

- id: 31338
  title: Hundred
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2016
  studios: [Production IMS]
  source: light-novel
  genres: [action, sci-fi, romance, ecchi, school]
  score: 6.3
  synopsis: >-
    Só as armas chamadas Hundred ferem os Savages, monstros que atacam a Terra, e Hayato Kisaragi tem a maior
    compatibilidade já medida. Na academia flutuante Little Garden, ele é desafiado no primeiro dia pela invicta
    Claire Harvey. Seu colega de quarto, Emile, parece conhecê-lo de longa data e esconde o motivo.

- id: 31339
  title: Drifters
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2016
  studios: [Hoods Drifters Studio]
  source: manga
  genres: [action, adventure, fantasy, isekai, historical, seinen]
  score: 7.9
  synopsis: >-
    À beira da morte em Sekigahara, o samurai Shimazu Toyohisa atravessa um corredor de portas e cai numa terra de
    elfos escravizados. Ali encontra Oda Nobunaga e o arqueiro Nasu no Yoichi, arrancados de outras épocas. O trio
    resolve tomar um império enquanto o Rei Negro reúne figuras históricas que odeiam a humanidade.
  cast:
    - { character: Shimazu Toyohisa, voice: Yuichi Nakamura }
    - { character: Oda Nobunaga, voice: Naoya Uchida }
    - { character: Nasu no Yoichi, voice: Mitsuki Saiga }
    - { character: Olminu, voice: Shiho Kokido }
    - { character: Rei Negro, voice: Taiten Kusunoki, villain: true }
  soundtrack:
    - { type: opening, title: Gospel Of The Throttle Kyouhon REMIX ver., artist: Minutes Til Midnight }
    - { type: ending, title: VERMILLION, artist: Maon Kurosaki }

- id: 31374
  title: Shingeki! Kyojin Chuugakkou
  titlePt: "Attack on Titan: Junior High"
  format: tv
  episodes: 12
  duration: 17
  season: fall
  year: 2015
  studios: [Production I.G]
  source: manga
  genres: [comedy, school, shounen]
  score: 7.2
  synopsis: >-
    Eren entra no ginásio jurando vingança contra os titãs do prédio ao lado, que cometeram o crime de comer seu
    almoço. Com Mikasa e um Armin enrolado no cobertor, ele se junta a um clube clandestino onde manda o veterano
    Levi. A paródia refaz as cenas mais trágicas da série como queimada, faxina e festival escolar.

- id: 31376
  title: Flying Witch
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2016
  studios: [J.C.Staff]
  source: manga
  genres: [slice-of-life, comedy, supernatural, shounen]
  score: 7.5
  synopsis: >-
    Aos quinze anos, a bruxa Makoto se muda com a gata Chito para a casa dos primos, no interior de Aomori. Seu
    treinamento inclui fazer horta, colher ervas e se perder no caminho da escola. A pequena Chinatsu, desconfiada
    no início, se encanta com mandrágoras, cafés escondidos e o entregador que traz a primavera.

- id: 31404
  title: "Netoge no Yome wa Onnanoko ja Nai to Omotta?"
  titlePt: "And You Thought There Is Never a Girl Online?"
  aliases: [Netoge no Yome, Netoyome]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2016
  studios: [Project No.9]
  source: light-novel
  genres: [comedy, romance, ecchi, school]
  score: 6.7
  synopsis: >-
    Desde que se declarou num RPG online a uma garota que dizia ser homem, Hideki separa jogo e realidade. No
    primeiro encontro da guilda, descobre que as três pessoas com quem joga são alunas do seu colégio. Ako, sua
    esposa virtual, acha que o casamento vale fora da tela, e o grupo funda um clube para ensinar a diferença.
  cast:
    - { character: Hideki Nishimura, voice: Toshiyuki Toyonaga }
    - { character: Ako Tamaki, voice: Rina Hidaka }
    - { character: Akane Segawa, voice: Inori Minase }
    - { character: Kyou Goshouin, voice: M.A.O }
  soundtrack:
    - { type: opening, title: "1st Love Story", artist: "Luce Twinkle Wink☆" }
    - { type: ending, title: Zero Ichi Kiseki, artist: Yoshino Nanjo }

- id: 31405
  title: Joker Game
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2016
  studios: [Production I.G]
  source: novel
  genres: [mystery, suspense, historical, military]
  score: 7.0
  synopsis: >-
    Em 1937, o tenente-coronel Yuuki cria a Agência D, escola de espiões que contraria todo o código do exército
    japonês: não matar e não morrer. Seus oito agentes, civis de nome falso, se espalham por Xangai, Londres e a
    França ocupada. Cada missão é um caso fechado, decidido na base do disfarce e do blefe.

- id: 31414
  title: Nijiiro Days
  titlePt: Rainbow Days
  format: tv
  episodes: 24
  duration: 13
  season: winter
  year: 2016
  studios: [Production Reed]
  source: manga
  genres: [comedy, romance, slice-of-life, school, shoujo]
  score: 7.3
  synopsis: >-
    Dispensado na véspera de Natal, Natsuki recebe um pacote de lenços de uma garota vestida de Papai Noel e se
    apaixona na hora. Ela é Anna, aluna do mesmo colégio. Os amigos Tomoya, Keiichi e Tsuyoshi ajudam e atrapalham
    na mesma medida, enquanto a ciumenta Mari faz de tudo para manter os rapazes longe da amiga.

- id: 31442
  title: Musaigen no Phantom World
  titlePt: Myriad Colors Phantom World
  aliases: [Phantom World]
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2016
  studios: [Kyoto Animation]
  source: light-novel
  genres: [action, comedy, fantasy, ecchi, school]
  score: 6.8
  synopsis: >-
    Um vírus alterou o cérebro humano, e agora todos enxergam fantasmas e criaturas do folclore. Haruhiko, que sela
    essas aparições desenhando-as, forma com a lutadora Mai uma das piores equipes de caça da escola. A sorte começa
    a virar com Reina, que devora espíritos, e Koito, uma solitária que ataca com a voz.
  cast:
    - { character: Haruhiko Ichijou, voice: Hiro Shimono }
    - { character: Mai Kawakami, voice: Sumire Uesaka }
    - { character: Reina Izumi, voice: Saori Hayami }
    - { character: Koito Minase, voice: Maaya Uchida }
    - { character: Ruru, voice: Azusa Tadokoro }
  soundtrack:
    - { type: opening, title: Naked Dive, artist: SCREEN mode }
    - { type: ending, title: Junshin Always, artist: Azusa Tadokoro }

- id: 31478
  title: Bungou Stray Dogs
  titlePt: Bungo Stray Dogs
  aliases: [BSD]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2016
  studios: [Bones]
  source: manga
  genres: [action, mystery, supernatural, seinen]
  sequel: 32867
  score: 7.8
  synopsis: >-
    Expulso do orfanato e faminto, Atsushi Nakajima tira de um rio o excêntrico Osamu Dazai, que investiga um tigre
    à solta em Yokohama. O caso revela o poder do garoto e lhe rende uma vaga na Agência de Detetives Armados. Só
    que há uma fortuna oferecida por sua cabeça, e a Máfia do Porto manda Akutagawa buscá-lo.
  cast:
    - { character: Atsushi Nakajima, voice: Yuto Uemura }
    - { character: Osamu Dazai, voice: Mamoru Miyano }
    - { character: Doppo Kunikida, voice: Yoshimasa Hosoya }
    - { character: Ranpo Edogawa, voice: Hiroshi Kamiya }
    - { character: Ryuunosuke Akutagawa, voice: Kensho Ono, villain: true }
  soundtrack:
    - { type: opening, title: TRASH CANDY, artist: GRANRODEO }
    - { type: ending, title: Namae wo Yobu yo, artist: Luck Life }

- id: 31490
  title: "One Piece Film: Gold"
  aliases: [One Piece Gold]
  format: movie
  episodes: 1
  duration: 120
  season: summer
  year: 2016
  studios: [Toei Animation]
  source: manga
  genres: [action, adventure, comedy, fantasy, shounen]
  score: 7.9
  synopsis: >-
    Os Chapéus de Palha chegam ao Gran Tesoro, navio-cassino do tamanho de uma cidade, e ganham uma fortuna antes de
    a sorte virar. O dono, Gild Tesoro, controla o ouro e toma Zoro como garantia da dívida. Para salvá-lo, Luffy e
    o bando planejam um assalto ao cofre com Carina, ladra que Nami conhece bem.

- id: 31537
  title: Manaria Friends
  titlePt: Mysteria Friends
  format: tv
  episodes: 10
  duration: 14
  season: winter
  year: 2019
  studios: [CygamesPictures]
  source: card-game
  genres: [fantasy, slice-of-life, school, girls-love]
  score: 6.7
  synopsis: >-
    Anne é princesa e a melhor aluna da academia de magia de Manaria. Grea, filha de dragão com humano, tem vergonha
    da cauda e das asas e vive pelos cantos. As duas encontram uma na outra a companhia que lhes faltava, e dividem
    tardes de piano, idas à biblioteca, passeios e pequenas brigas difíceis de sustentar.

- id: 31553
  title: "Charlotte: Tsuyoimono-tachi"
  aliases: ["Charlotte: The Strong Ones"]
  format: special
  episodes: 1
  duration: 24
  season: winter
  year: 2016
  studios: [P.A. Works]
  source: original
  genres: [drama, comedy, supernatural, school]
  score: 7.5
  synopsis: >-
    O grêmio da Academia Hoshinoumi localiza Iori Sekiguchi, uma garota capaz de ler pensamentos. Como qualquer
    plano seria descoberto na hora, Nao Tomori manda Yuu se aproximar dela sem explicar tudo. O passeio, ambientado
    no meio da série, mostra o que esse dom custou à menina e o que ele pensa de Nao.

- id: 31559
  title: "Prince of Stride: Alternative"
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2016
  studios: [Madhouse]
  source: visual-novel
  genres: [sports, drama, school]
  score: 6.9
  synopsis: >-
    O stride é um revezamento que mistura corrida e parkour pelas ruas. Nana Sakurai entra no colégio Hounan por
    causa dele e encontra o clube quase extinto. Com o obcecado Takeru, ela recruta o relutante Riku Yagami e assume
    o rádio que sincroniza os corredores, de olho no torneio End of Summer.

- id: 31580
  title: Ajin
  titlePt: "Ajin: Demi-Human"
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2016
  studios: [Polygon Pictures]
  source: manga
  genres: [action, horror, mystery, supernatural, seinen]
  sequel: 33253
  score: 7.4
  synopsis: >-
    Atropelado por um caminhão, o estudante Kei Nagai se levanta inteiro diante de testemunhas. Ele é um ajin, um
    dos raros imortais que o governo captura para experimentos. Só o amigo de infância Kaito o ajuda a fugir,
    enquanto Satou, um senhor de boina e modos gentis, tenta atraí-lo para sua guerra particular.
  cast:
    - { character: Kei Nagai, voice: Mamoru Miyano }
    - { character: Kaito, voice: Yoshimasa Hosoya }
    - { character: Yuu Tosaki, voice: Takahiro Sakurai }
    - { character: Izumi Shimomura, voice: Mikako Komatsu }
    - { character: Satou, voice: Hochu Otsuka, villain: true }
  soundtrack:
    - { type: opening, title: "Yoru wa Nemureru kai?", artist: flumpool }
    - { type: ending, title: HOW CLOSE YOU ARE, artist: Mamoru Miyano }

- id: 31592
  title: "Pokemon XY&Z"
  titlePt: "Pokémon, a Série: XYZ"
  aliases: [Pokémon XYZ]
  format: tv
  episodes: 47
  duration: 23
  season: fall
  year: 2015
  studios: [OLM]
  source: game
  genres: [action, adventure, comedy, fantasy, kids]
  prequel: 19291
  sequel: 34034
  score: 7.9
  synopsis: >-
    Falta uma insígnia para Ash disputar a Liga de Kalos, e seu vínculo com Greninja desperta uma força que nenhum
    dos dois controla. Serena avança nas exibições, e Bonnie adota uma criaturinha verde desconhecida. O bichinho é
    alvo da Equipe Flare, de Lysandre, para quem trabalha o treinador Alain.
  cast:
    - { character: Ash Ketchum, voice: Rica Matsumoto }
    - { character: Pikachu, voice: Ikue Otani }
    - { character: Serena, voice: Mayuki Makiguchi }
    - { character: Clemont, voice: Yuki Kaji }
    - { character: Bonnie, voice: Mariya Ise }
    - { character: Jessie, voice: Megumi Hayashibara, villain: true }
  soundtrack:
    - { type: opening, title: "XY&Z", artist: Rica Matsumoto }
    - { type: ending, title: Puni-chan no Uta, artist: Mariya Ise }

- id: 31629
  title: Granblue Fantasy The Animation
  titlePt: "Granblue Fantasy: The Animation"
  aliases: [GBF]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2017
  studios: [A-1 Pictures]
  source: game
  genres: [adventure, fantasy, action]
  sequel: 36587
  score: 6.7
  synopsis: >-
    Gran vive numa ilha flutuante com o dragãozinho Vyrn e sonha em alcançar Estalucia, de onde o pai lhe escreveu.
    Ao proteger Lyria, fugitiva do Império Erste que comanda feras primordiais, sua vida fica atada à dela. Com a
    cavaleira Katalina, eles partem pelos céus em busca de um navio e de uma tripulação.

- id: 31630
  title: "Gyakuten Saiban: Sono \"Shinjitsu\", Igi Ari!"
  titlePt: Ace Attorney
  aliases: [Phoenix Wright]
  format: tv
  episodes: 24
  duration: 24
  season: spring
  year: 2016
  studios: [A-1 Pictures]
  source: game
  genres: [mystery, comedy, drama]
  sequel: 37490
  score: 6.5
  synopsis: >-
    Os julgamentos duram no máximo três dias, e o novato Phoenix Wright só aceita clientes em quem acredita. Ajudado
    pela médium Maya Fey, ele vasculha cenas de crime e aperta testemunhas até achar a contradição. Do outro lado do
    tribunal está Miles Edgeworth, promotor invicto que foi seu amigo de infância.

- id: 31636
  title: Dagashi Kashi
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2016
  studios: [feel.]
  source: manga
  genres: [comedy, slice-of-life, gourmet, shounen]
  sequel: 36049
  score: 6.6
  synopsis: >-
    Kokonotsu quer desenhar mangá, e não herdar a lojinha de doces baratos do pai. Hotaru Shidare, herdeira de uma
    fábrica de guloseimas, chega ao vilarejo decidida a fazê-lo mudar de ideia, pois só assim o pai dele irá para
    sua empresa. O verão vira uma aula maluca sobre balas e salgadinhos, sob o olhar ciumento de Saya.

- id: 31637
  title: "Gate: Jieitai Kanochi nite, Kaku Tatakaeri Part 2"
  titlePt: GATE 2ª temporada
  aliases: [Gate 2]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2016
  studios: [A-1 Pictures]
  source: novel
  genres: [action, adventure, fantasy, isekai, military]
  prequel: 28907
  score: 7.7
  synopsis: >-
    A princesa Piña tenta convencer o senado imperial a negociar com o Japão, mas seu irmão Zorzal prefere a guerra.
    Longe da capital, a elfa negra Yao implora por ajuda contra o dragão de fogo que dizima seu povo. Sem
    autorização para levar tropas, Itami pensa em ir por conta própria, pelo bem de Tuka.
  cast:
    - { character: Youji Itami, voice: Junichi Suwabe }
    - { character: Rory Mercury, voice: Risa Taneda }
    - { character: Tuka Luna Marceau, voice: Hisako Kanemoto }
    - { character: Lelei La Lalena, voice: Nao Toyama }
    - { character: Yao Ha Ducy, voice: Yoko Hikasa }
    - { character: Zorzal El Caesar, voice: Katsuyuki Konishi, villain: true }
  soundtrack:
    - { type: opening, title: "GATE II ~Sekai wo Koete~", artist: "Kishida Kyoudan & The Akeboshi Rockets" }
    - { type: ending, title: Itsudatte Communication, artist: "Hisako Kanemoto, Nao Toyama & Risa Taneda" }

- id: 31646
  title: "3-gatsu no Lion"
  titlePt: March Comes in Like a Lion
  aliases: [Sangatsu no Lion]
  format: tv
  episodes: 22
  duration: 25
  season: fall
  year: 2016
  studios: [Shaft]
  source: manga
  genres: [drama, slice-of-life, seinen]
  sequel: 35180
  score: 8.4
  synopsis: >-
    Órfão e jogador profissional de shogi aos 17 anos, Rei Kiriyama mora sozinho num apartamento vazio e joga porque
    não sabe fazer outra coisa. Do outro lado do rio vivem Akari, Hinata e Momo, três irmãs que sempre põem mais um
    prato na mesa. Entre partidas e jantares, ele reaprende a conviver com os outros.
  cast:
    - { character: Rei Kiriyama, voice: Kengo Kawanishi }
    - { character: Akari Kawamoto, voice: Ai Kayano }
    - { character: Hinata Kawamoto, voice: Kana Hanazawa }
    - { character: Momo Kawamoto, voice: Misaki Kuno }
    - { character: Harunobu Nikaidou, voice: Nobuhiko Okamoto }
  soundtrack:
    - { type: opening, title: Answer, artist: BUMP OF CHICKEN }
    - { type: ending, title: Fighter, artist: BUMP OF CHICKEN }
    - { type: opening, title: Sayonara Bystander, artist: YUKI }
    - { type: ending, title: orion, artist: Kenshi Yonezu }

- id: 31658
  title: "Kuroko no Basket Movie 4: Last Game"
  titlePt: "Kuroko no Basket: Last Game"
  aliases: ["Kuroko's Basketball: Last Game"]
  format: movie
  episodes: 1
  duration: 90
  season: winter
  year: 2017
  studios: [Production I.G]
  source: manga
  genres: [sports, school, shounen]
  prequel: 24415
  score: 8.1
  synopsis: >-
    O Jabberwock, time americano de basquete de rua, humilha uma equipe japonesa num amistoso e insulta todos os
    jogadores do país. A revanche é marcada para dali a uma semana. Para enfrentar Nash Gold Jr. e Jason Silver,
    Kuroko e Kagami vestem a mesma camisa que os cinco da Geração dos Milagres, no Vorpal Swords.

- id: 31680
  title: Super Lovers
  format: tv
  episodes: 10
  duration: 24
  season: spring
  year: 2016
  studios: [Studio Deen]
  source: manga
  genres: [boys-love, drama, comedy]
  sequel: 33417
  score: 6.8
  synopsis: >-
    Chamado ao Canadá pela mãe, Haru Kaidou recebe a tarefa de cuidar de Ren, órfão arisco que só confia nos
    cachorros. Um acidente apaga aquele verão de sua memória. Cinco anos depois, Ren aparece em Tóquio cobrando a
    promessa de morarem juntos, e Haru tenta reconstruir uma casa com ele e os irmãos gêmeos.

- id: 31704
  title: "One Punch Man: Road to Hero"
  format: ova
  episodes: 1
  duration: 24
  season: fall
  year: 2015
  studios: [Madhouse]
  source: manga
  genres: [action, comedy]
  score: 7.7
  synopsis: >-
    Genos quer saber de onde veio o uniforme amarelo do mestre, e Saitama se lembra de quando ainda tinha cabelo e
    combatia monstros de agasalho. Quem remendava seus rasgos era um velho alfaiate do bairro. Ao ver o homem
    ameaçado por agiotas, o herói iniciante resolve retribuir, mesmo prestes a ser despejado.

- id: 31706
  title: "Fate/kaleid liner Prisma☆Illya 3rei!!"
  aliases: [Prisma Illya 4, Prisma Illya Drei]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2016
  studios: [SILVER LINK.]
  source: manga
  genres: [action, fantasy, magical-girl]
  prequel: 27525
  sequel: 34100
  score: 7.6
  synopsis: >-
    Illya acorda numa Fuyuki coberta de neve em pleno verão, separada das amigas. É o mundo de origem de Miyu, agora
    prisioneira da família Ainsworth. Com a desmemoriada Tanaka e um Gilgamesh criança, ela tenta invadir o castelo
    dos magos e ouve que o sacrifício da amiga seria a única salvação daquele lugar.

- id: 31710
  title: Divine Gate
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2016
  studios: [Pierrot]
  source: game
  genres: [action, fantasy, sci-fi]
  score: 5.6
  synopsis: >-
    A abertura do Portão Divino misturou os mundos dos humanos, das fadas e dos demônios, e hoje ele é tido como
    lenda. Aoto, rapaz que controla a água e carrega a fama de ter matado os pais, é levado por Arthur à academia do
    Conselho Mundial. Com Akane e Midori, ele procura o portão que realizaria qualquer desejo.

- id: 31716
  title: Rewrite
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2016
  studios: ["8bit"]
  source: visual-novel
  genres: [action, comedy, romance, supernatural, school]
  sequel: 34126
  score: 6.7
  synopsis: >-
    Kotarou Tennouji consegue reescrever o próprio corpo para ficar mais forte, mas o que o preocupa é a garota
    fantasma que o morde toda noite. Ele pede ajuda ao clube de ocultismo e reúne ali novas amigas. As investigações
    pela arborizada Kazamatsuri esbarram em duas organizações que disputam o futuro do planeta.

- id: 31722
  title: "Nanatsu no Taizai: Seisen no Shirushi"
  titlePt: "The Seven Deadly Sins: Sinais da Guerra Santa"
  aliases: ["The Seven Deadly Sins: Signs of Holy War"]
  format: tv
  episodes: 4
  duration: 24
  season: summer
  year: 2016
  studios: [A-1 Pictures]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  prequel: 23755
  sequel: 34577
  synopsis: >-
    Liones se reconstrói, e os Pecados Capitais aproveitam alguns dias de folga. Hawk foge para não virar prato
    principal, Meliodas e Ban acertam as contas no braço e King procura um jeito de se entender com Diane. Em meio
    aos preparativos da festa do reino, surgem indícios de que a paz não vai durar muito.
  cast:
    - { character: Meliodas, voice: Yuki Kaji }
    - { character: Elizabeth Liones, voice: Sora Amamiya }
    - { character: Ban, voice: Tatsuhisa Suzuki }
    - { character: Diane, voice: Aoi Yuki }
    - { character: King, voice: Jun Fukuyama }
    - { character: Hawk, voice: Misaki Kuno }
  soundtrack:
    - { type: opening, title: CLASSIC, artist: MUCC }
    - { type: ending, title: Iroasenai Hitomi, artist: Alisa Takigawa }

- id: 31733
  title: Bishoujo Senshi Sailor Moon Crystal Season III
  titlePt: Sailor Moon Crystal 3ª temporada
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2016
  studios: [Toei Animation]
  source: manga
  genres: [magical-girl, romance, fantasy, shoujo]
  prequel: 14751
  sequel: 40024
  score: 7.7
  synopsis: >-
    Alunos da prestigiada Academia Mugen estão virando monstros, e Usagi vai investigar com as amigas. Lá conhece
    Haruka e Michiru, ligadas a guerreiras que se recusam a lutar ao seu lado. Chibiusa, por sua vez, se aproxima da
    frágil Hotaru, filha do professor Tomoe, enquanto sonhos anunciam a ruína do mundo.
  cast:
    - { character: Usagi Tsukino, voice: Kotono Mitsuishi }
    - { character: Haruka Tenou, voice: Junko Minagawa }
    - { character: Michiru Kaiou, voice: Sayaka Ohara }
    - { character: Hotaru Tomoe, voice: Yukiyo Fujii }
    - { character: Chibiusa, voice: Misato Fukuen }
  soundtrack:
    - { type: opening, title: New Moon ni Koishite, artist: Etsuko Yakushimaru }
    - { type: ending, title: eternal eternity, artist: "Junko Minagawa & Sayaka Ohara" }

- id: 31737
  title: Gakusen Toshi Asterisk 2nd Season
  titlePt: The Asterisk War 2ª temporada
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2016
  studios: [A-1 Pictures]
  source: light-novel
  genres: [action, sci-fi, romance, ecchi, school]
  prequel: 30544
  score: 7.0
  synopsis: >-
    O torneio Phoenix chega às fases decisivas, e os adversários já sabem que a força de Ayato tem limite de tempo.
    Ele e Julis encaram gêmeos ilusionistas, enquanto Saya e Kirin desafiam os autômatos da Allekant. Fora da arena,
    um sequestro tenta obrigar o rapaz a lutar sem a espada que o levou até ali.

- id: 31741
  title: "Magi: Sinbad no Bouken (TV)"
  titlePt: "Magi: Adventure of Sinbad"
  aliases: ["Magi: As Aventuras de Sinbad"]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2016
  studios: [Lay-duce]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  score: 7.8
  synopsis: >-
    Muito antes de reinar em Sindria, Sinbad é um garoto de aldeia que viu a guerra de Partevia destruir sua
    família. Incentivado pelo andarilho Yunan, entra na masmorra de Baal, de onde milhares de soldados não voltaram.
    Ele quer poder para fundar um país, e pelo mar vai ganhando aliados como Hinahoho e Ja'far.

- id: 31757
  title: "Kizumonogatari II: Nekketsu-hen"
  aliases: ["Kizumonogatari Part 2: Hot-Blooded"]
  format: movie
  episodes: 1
  duration: 68
  season: summer
  year: 2016
  studios: [Shaft]
  source: light-novel
  genres: [action, mystery, supernatural]
  prequel: 9260
  sequel: 31758
  score: 8.6
  synopsis: >-
    Para voltar a ser humano, Koyomi Araragi precisa recuperar os membros de Kiss-Shot, levados por três caçadores
    de vampiros. Oshino negocia duelos individuais contra Dramaturgy, Episode e Guillotinecutter. O rapaz nunca
    brigou na vida, e Tsubasa Hanekawa insiste em ficar por perto, por mais que ele tente afastá-la.

- id: 31758
  title: "Kizumonogatari III: Reiketsu-hen"
  aliases: ["Kizumonogatari Part 3: Cold-Blooded"]
  format: movie
  episodes: 1
  duration: 82
  season: winter
  year: 2017
  studios: [Shaft]
  source: light-novel
  genres: [action, mystery, supernatural]
  prequel: 31757
  sequel: 5081
  score: 8.8
  synopsis: >-
    Koyomi Araragi venceu os três caçadores e recuperou os membros roubados da vampira Kiss-Shot. Pelo combinado,
    ela agora pode torná-lo humano de novo. Só que vê-la inteira o faz entender que tipo de criatura ele salvou, e é
    Tsubasa Hanekawa quem o ajuda a encarar a responsabilidade por isso.
  cast:
    - { character: Koyomi Araragi, voice: Hiroshi Kamiya }
    - { character: Kiss-Shot, voice: Maaya Sakamoto }
    - { character: Tsubasa Hanekawa, voice: Yui Horie }
    - { character: Meme Oshino, voice: Takahiro Sakurai }
  soundtrack:
    - { type: ending, title: étoile et toi, artist: Clémentine }

- id: 31764
  title: "Nejimaki Seirei Senki: Tenkyou no Alderamin"
  titlePt: Alderamin on the Sky
  format: tv
  episodes: 13
  duration: 23
  season: summer
  year: 2016
  studios: [Madhouse]
  source: light-novel
  genres: [action, adventure, fantasy, military]
  score: 7.7
  synopsis: >-
    Preguiçoso e mulherengo, Ikta Solork só presta o exame de oficiais por um acordo com a amiga Yatori. O navio
    naufraga, o grupo vai parar em território inimigo com a princesa Chamille, e sua astúcia o transforma em herói a
    contragosto. Preso ao exército de um império decadente, ele usa a ciência para poupar vidas.

- id: 31765
  title: "Sword Art Online Movie: Ordinal Scale"
  titlePt: "Sword Art Online: Ordinal Scale"
  aliases: [SAO Ordinal Scale]
  format: movie
  episodes: 1
  duration: 119
  season: winter
  year: 2017
  studios: [A-1 Pictures]
  source: light-novel
  genres: [action, adventure, sci-fi, romance]
  prequel: 21881
  sequel: 36474
  score: 7.6
  synopsis: >-
    O Augma, aparelho de realidade aumentada, leva todo mundo às ruas de Tóquio para jogar Ordinal Scale. Fora de
    forma, Kirito não se anima, até que antigos chefes de Aincrad começam a aparecer nos eventos da cantora virtual
    Yuna. Quando sobreviventes de SAO perdem lembranças, ele percebe que Asuna corre perigo.
  cast:
    - { character: Kirito, voice: Yoshitsugu Matsuoka }
    - { character: Asuna Yuuki, voice: Haruka Tomatsu }
    - { character: Yuna, voice: Sayaka Kanda }
    - { character: Yui, voice: Kanae Ito }
    - { character: Eiji, voice: Yoshio Inoue, villain: true }
  soundtrack:
    - { type: ending, title: Catch the Moment, artist: LiSA }

- id: 31772
  title: One Punch Man Specials
  format: special
  episodes: 6
  duration: 12
  season: fall
  year: 2015
  studios: [Madhouse]
  source: manga
  genres: [action, comedy]
  score: 7.7
  synopsis: >-
    O que os heróis fazem quando não há cidade desabando? Genos segue Saitama em busca do segredo de sua força,
    Sonic remói a derrota e Bang tenta atrair discípulos para o dojo. Os seis curtas se encaixam entre os episódios
    da primeira temporada e incluem um mistério numa pousada cheia de heróis de classe S.

- id: 31798
  title: Kiznaiver
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2016
  studios: [Trigger]
  source: original
  genres: [drama, romance, sci-fi]
  score: 7.4
  synopsis: >-
    Katsuhira Agata quase não sente dor, nem qualquer outra coisa. Na véspera das férias, a enigmática Noriko
    Sonozaki o sequestra com colegas que jamais seriam amigos e os liga a um sistema que reparte cada ferimento
    entre todos. As missões do experimento os obrigam a expor segredos, e logo não é só o corpo que dói.
  cast:
    - { character: Katsuhira Agata, voice: Yuki Kaji }
    - { character: Noriko Sonozaki, voice: Hibiku Yamamura }
    - { character: Chidori Takashiro, voice: Yuka Terasaki }
    - { character: Hajime Tenga, voice: Tomoaki Maeno }
    - { character: Nico Niiyama, voice: Misaki Kuno }
    - { character: Honoka Maki, voice: Rina Sato }
  soundtrack:
    - { type: opening, title: LAY YOUR HANDS ON ME, artist: BOOM BOOM SATELLITES }
    - { type: ending, title: Hajimari no Sokudo, artist: Sangatsu no Phantasia }

- id: 31812
  title: "Kuroshitsuji Movie: Book of the Atlantic"
  titlePt: "Black Butler: Book of the Atlantic"
  format: movie
  episodes: 1
  duration: 100
  season: winter
  year: 2017
  studios: [A-1 Pictures]
  source: manga
  genres: [action, mystery, supernatural, historical, shounen]
  prequel: 23317
  sequel: 55855
  score: 8.3
  synopsis: >-
    Boatos de que a Sociedade Aurora ressuscita os mortos levam Ciel e Sebastian a embarcar no transatlântico
    Campania. A demonstração sai do controle, e cadáveres famintos tomam os conveses. Com ceifadores a bordo e gelo
    no caminho, o conde ainda precisa proteger a noiva, Elizabeth, que viaja com a família.

- id: 31821
  title: "Arslan Senki (TV): Fuujin Ranbu"
  titlePt: "The Heroic Legend of Arslan: Dust Storm Dance"
  aliases: [Arslan Senki 2]
  format: tv
  episodes: 8
  duration: 24
  season: summer
  year: 2016
  studios: [LIDENFILMS]
  source: manga
  genres: [action, adventure, drama, fantasy, historical, shounen]
  prequel: 28249
  score: 7.5
  synopsis: >-
    A marcha de Arslan para libertar Ecbatana é interrompida quando os cavaleiros de Turan atacam a fortaleza de
    Peshawar. Uma reviravolta na corte o deixa sem tropas e com uma ordem quase impossível de cumprir. Seguido por
    poucos fiéis, o príncipe vai ao porto de Gilan, onde enfrenta piratas e busca recursos.

- id: 31845
  title: Masou Gakuen HxH
  titlePt: Hybrid x Heart Magias Academy Ataraxia
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2016
  studios: [Production IMS]
  source: light-novel
  genres: [action, sci-fi, ecchi, romance]
  score: 6.1
  synopsis: >-
    Kizuna Hida é chamado pela irmã à academia Ataraxia, que defende a humanidade de invasores de outro mundo. Sua
    armadura é fraca, mas ele tem uma função única: recarregar as das pilotos por meio de contato íntimo. A
    orgulhosa Aine Chidorigafuchi é a primeira a ter de aceitar o método para continuar lutando.

- id: 31859
  title: Hai to Gensou no Grimgar
  titlePt: "Grimgar: Ashes and Illusions"
  aliases: [Grimgar of Fantasy and Ash, Grimgar]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2016
  studios: [A-1 Pictures]
  source: light-novel
  genres: [action, adventure, drama, fantasy, isekai]
  score: 7.7
  synopsis: >-
    Haruhiro acorda numa terra estranha sem lembrar nada além do nome, e o único emprego disponível é o de soldado
    voluntário. Ele se junta aos que sobraram, jovens que mal conseguem vencer um goblin. Guiados por Manato, contam
    moedas para comer e descobrem quanto pesa matar, e quanto custa um descuido.
  cast:
    - { character: Haruhiro, voice: Yoshimasa Hosoya }
    - { character: Manato, voice: Nobunaga Shimazaki }
    - { character: Yume, voice: Mikako Komatsu }
    - { character: Ranta, voice: Hiroyuki Yoshino }
    - { character: Shihoru, voice: Haruka Terui }
    - { character: Mary, voice: Chika Anzai }
  soundtrack:
    - { type: opening, title: Knew day, artist: "(K)NoW_NAME" }
    - { type: ending, title: Harvest, artist: "(K)NoW_NAME" }

- id: 31904
  title: Big Order (TV)
  titlePt: Big Order
  format: tv
  episodes: 10
  duration: 23
  season: spring
  year: 2016
  studios: [Asread]
  source: manga
  genres: [action, supernatural, shounen]
  score: 5.3
  synopsis: >-
    Dez anos atrás, um desejo de Eiji Hoshimiya saiu do controle e devastou o mundo. Desde então ele esconde seu
    poder de dominação e só se dedica à irmã doente, Sena. O segredo acaba quando Rin Kurenai chega para matá-lo, a
    mando de um grupo que pretende usá-lo como fantoche numa guerra contra o planeta inteiro.

- id: 31933
  title: "JoJo no Kimyou na Bouken Part 4: Diamond wa Kudakenai"
  titlePt: "JoJo's Bizarre Adventure: Diamond Is Unbreakable"
  aliases: [JoJo Parte 4, DiU]
  format: tv
  episodes: 39
  duration: 23
  season: spring
  year: 2016
  studios: [David Production]
  source: manga
  genres: [action, adventure, mystery, supernatural, shounen]
  prequel: 26055
  sequel: 37991
  score: 8.5
  synopsis: >-
    Em 1999, Jotaro vai à pacata Morioh conhecer Josuke Higashikata, filho secreto de Joseph Joestar, capaz de
    consertar quase tudo e de surrar quem critica seu topete. Alguém anda criando usuários de Stand com um arco e
    flecha. Com Koichi e Okuyasu, o rapaz descobre que a vizinhança esconde coisa ainda pior.
  cast:
    - { character: Josuke Higashikata, voice: Yuki Ono }
    - { character: Koichi Hirose, voice: Yuki Kaji }
    - { character: Okuyasu Nijimura, voice: Wataru Takagi }
    - { character: Rohan Kishibe, voice: Takahiro Sakurai }
    - { character: Jotaro Kujo, voice: Daisuke Ono }
    - { character: Yoshikage Kira, voice: Toshiyuki Morikawa, villain: true }
  soundtrack:
    - { type: opening, title: Crazy Noisy Bizarre Town, artist: THE DU }
    - { type: ending, title: I Want You, artist: Savage Garden }
    - { type: opening, title: chase, artist: batta }
    - { type: opening, title: Great Days, artist: "Karen Aoki & Daisuke Hasegawa" }

- id: 31952
  title: Kono Bijutsu-bu ni wa Mondai ga Aru!
  titlePt: This Art Club Has a Problem!
  aliases: [Konobi]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2016
  studios: [feel.]
  source: manga
  genres: [comedy, romance, school]
  score: 7.2
  synopsis: >-
    Mizuki Usami é a única que leva a sério o clube de artes. O presidente só dorme, Colette vive no mundo da lua e
    o talentoso Subaru Uchimaki pinta apenas para criar a esposa 2D perfeita. Para azar de Mizuki, é dele que ela
    gosta, e cada frase ambígua do colega lhe dá esperanças que duram poucos segundos.

- id: 31953
  title: New Game!
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2016
  studios: [Doga Kobo]
  source: manga
  genres: [comedy, slice-of-life]
  sequel: 34914
  score: 7.6
  synopsis: >-
    Recém-formada no colégio, Aoba Suzukaze é contratada pela Eagle Jump, produtora do jogo que a fez querer
    desenhar. Sua chefe é a própria Kou Yagami, artista que ela idolatra e que costuma dormir no escritório. Entre
    modelagem 3D, crachás esquecidos e horas extras, a novata aprende como um game fica pronto.

- id: 31964
  title: Boku no Hero Academia
  titlePt: My Hero Academia
  aliases: [BNHA, MHA]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2016
  studios: [Bones]
  source: manga
  genres: [action, school, shounen]
  sequel: 33486
  score: 7.8
  synopsis: >-
    Oitenta por cento das pessoas nascem com algum superpoder, e Izuku Midoriya, que sonha em ser herói, ficou de
    fora. Ao vê-lo se arriscar para salvar o valentão Bakugo, o lendário All Might o escolhe como herdeiro de sua
    força. Izuku tem dez meses para preparar o corpo e passar no exame do colégio U.A.
  cast:
    - { character: Izuku Midoriya, voice: Daiki Yamashita, voicePt: Lipe Volpato }
    - { character: Katsuki Bakugo, voice: Nobuhiko Okamoto, voicePt: Fábio Lucindo }
    - { character: All Might, voice: Kenta Miyake, voicePt: Guilherme Briggs }
    - { character: Ochaco Uraraka, voice: Ayane Sakura }
    - { character: Tomura Shigaraki, voice: Koki Uchiyama, villain: true }
  soundtrack:
    - { type: opening, title: THE DAY, artist: Porno Graffitti }
    - { type: ending, title: HEROES, artist: Brian the Sun }

- id: 31988
  title: Hibike! Euphonium 2
  titlePt: Sound! Euphonium 2
  aliases: [Eupho 2]
  format: tv
  episodes: 13
  duration: 25
  season: fall
  year: 2016
  studios: [Kyoto Animation]
  source: novel
  genres: [drama, music, school]
  prequel: 27989
  sequel: 35678
  score: 8.3
  synopsis: >-
    A banda do Kitauji ensaia para a etapa de Kansai quando Nozomi, que saiu na crise do ano anterior, pede para
    voltar, e isso abala a oboísta Mizore. Kumiko se vê outra vez no meio de mágoas alheias. O problema que mais a
    atinge, porém, é o de Asuka, a veterana impenetrável cuja mãe exige que ela largue a música.
