- id: 28025
  title: Tsukimonogatari
  format: tv
  episodes: 4
  duration: 24
  season: fall
  year: 2014
  studios: [Shaft]
  source: light-novel
  genres: [mystery, supernatural, comedy]
  prequel: 21855
  sequel: 31181
  score: 8.1
  synopsis: >-
    Às vésperas do vestibular, Koyomi Araragi percebe que seu reflexo sumiu do espelho. De tanto recorrer aos
    poderes de Shinobu, ele está deixando de ser humano. A especialista Kagenui e a boneca Yotsugi Ononoki lhe dão
    um único conselho, nunca mais usá-los, e um sequestro põe a promessa à prova no mesmo dia.

- id: 28121
  title: Dungeon ni Deai wo Motomeru no wa Machigatteiru Darou ka
  titlePt: "Is It Wrong to Try to Pick Up Girls in a Dungeon?"
  aliases: [DanMachi]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2015
  studios: [J.C.Staff]
  source: light-novel
  genres: [action, adventure, comedy, fantasy, romance]
  sequel: 37347
  score: 7.5
  synopsis: >-
    Na cidade de Orario, os deuses vivem entre os mortais e abençoam quem explora o labirinto sob as ruas. Bell
    Cranel é o único seguidor de Hestia, uma deusa sem um tostão. Salvo de um minotauro pela espadachim Ais
    Wallenstein, ele se apaixona, e a vontade de alcançá-la o faz evoluir num ritmo nunca visto.
  cast:
    - { character: Bell Cranel, voice: Yoshitsugu Matsuoka }
    - { character: Hestia, voice: Inori Minase }
    - { character: Ais Wallenstein, voice: Saori Onishi }
    - { character: Liliruca Arde, voice: Maaya Uchida }
    - { character: Welf Crozzo, voice: Yoshimasa Hosoya }
  soundtrack:
    - { type: opening, title: Hey World, artist: Yuka Iguchi }
    - { type: ending, title: RIGHT LIGHT RISE, artist: Kanon Wakeshima }

- id: 28171
  title: Shokugeki no Souma
  titlePt: Food Wars! Shokugeki no Soma
  format: tv
  episodes: 24
  duration: 25
  season: spring
  year: 2015
  studios: [J.C.Staff]
  source: manga
  genres: [gourmet, comedy, ecchi, school, shounen]
  sequel: 32282
  score: 8.1
  synopsis: >-
    Soma Yukihira queria apenas superar o pai no restaurante de bairro da família, mas é despachado para a Totsuki,
    escola de gastronomia em que pouquíssimos se formam. Logo no teste ele irrita Erina Nakiri, dona do paladar mais
    exigente do país. Lá dentro, qualquer desavença se resolve em duelos de cozinha.
  cast:
    - { character: Soma Yukihira, voice: Yoshitsugu Matsuoka }
    - { character: Erina Nakiri, voice: Risa Taneda }
    - { character: Megumi Tadokoro, voice: Minami Takahashi }
    - { character: Takumi Aldini, voice: Natsuki Hanae }
  soundtrack:
    - { type: opening, title: Kibou no Uta, artist: Ultra Tower }
    - { type: ending, title: Spice, artist: Tokyo Karankoron }

- id: 28215
  title: "Saint Seiya: Soul of Gold"
  titlePt: "Os Cavaleiros do Zodíaco: Alma de Ouro"
  aliases: [CDZ Alma de Ouro]
  format: ona
  episodes: 13
  duration: 24
  season: spring
  year: 2015
  studios: [Toei Animation]
  source: original
  genres: [action, adventure, fantasy, shounen]
  score: 7.0
  synopsis: >-
    Depois de dar a vida no Muro das Lamentações, Aiolia de Leão desperta nas terras geladas de Asgard sem saber por
    quê. A jovem Lyfia pede ajuda contra Andreas, novo representante de Odin, que fez renascer a árvore Yggdrasil.
    Os outros Cavaleiros de Ouro também voltaram, e nem todos escolhem o mesmo lado.
  cast:
    - { character: Aiolia de Leão, voice: Hideyuki Tanaka, voicePt: Luiz Antônio Lobue }
    - { character: Lyfia, voice: Aya Hisakawa }
    - { character: Mu de Áries, voice: Takumi Yamazaki, voicePt: Marcelo Campos }
    - { character: Saga de Gêmeos, voice: Ryotaro Okiayu, voicePt: Gilberto Baroli }
    - { character: Milo de Escorpião, voice: Toshihiko Seki }
  soundtrack:
    - { type: opening, title: Soldier Dream, artist: ROOT FIVE }
    - { type: ending, title: Yakusoku no Ashita e, artist: ROOT FIVE }

- id: 28223
  title: Death Parade
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2015
  studios: [Madhouse]
  source: original
  genres: [drama, suspense, supernatural, psychological]
  score: 8.1
  synopsis: >-
    Duas pessoas saem de um elevador no bar Quindecim sem lembrar como chegaram. O barman Decim as convida a apostar
    a vida em dardos, boliche ou fliperama, e o jogo traz à tona o pior de cada uma. Ele é um juiz de almas e nunca
    questionou o método, até ganhar uma assistente de cabelos pretos que discorda dos vereditos.
  cast:
    - { character: Decim, voice: Tomoaki Maeno }
    - { character: Mulher de cabelos pretos, voice: Asami Seto }
    - { character: Nona, voice: Rumi Okubo }
    - { character: Ginti, voice: Yoshimasa Hosoya }
  soundtrack:
    - { type: opening, title: Flyers, artist: BRADIO }
    - { type: ending, title: Last Theater, artist: NoisyCell }

- id: 28249
  title: Arslan Senki (TV)
  titlePt: The Heroic Legend of Arslan
  aliases: [Arslan Senki]
  format: tv
  episodes: 25
  duration: 24
  season: spring
  year: 2015
  studios: [LIDENFILMS, SANZIGEN]
  source: manga
  genres: [action, adventure, drama, fantasy, historical, shounen]
  sequel: 31821
  score: 7.7
  synopsis: >-
    Na primeira batalha do príncipe Arslan, uma traição entrega o poderoso reino de Pars aos fanáticos de Lusitânia.
    O garoto foge com o cavaleiro Daryun e procura o estrategista Narsus. Enquanto reúne aliados contra um inimigo
    de máscara de prata, começa a questionar a escravidão que sustentava o trono do pai.

- id: 28285
  title: "Trinity Seven: Nanatsu no Taizai to Nana Madoushi"
  aliases: [Trinity Seven OVA]
  format: ova
  episodes: 1
  duration: 24
  season: spring
  year: 2015
  studios: [Seven Arcs Pictures]
  source: manga
  genres: [comedy, fantasy, ecchi, school, shounen]
  prequel: 25157
  score: 7.3
  synopsis: >-
    Ser candidato a rei demônio não livra Arata das obrigações de aluno da Academia Biblia. Neste episódio extra,
    ele recorre a Lilith e às demais Trinity Seven para entender melhor a magia e os pecados que cada uma pesquisa.
    Como de costume, o estudo logo dá lugar a provocações e situações constrangedoras.

- id: 28297
  title: Ore Monogatari!!
  titlePt: My Love Story!!
  aliases: [Oremono]
  format: tv
  episodes: 24
  duration: 22
  season: spring
  year: 2015
  studios: [Madhouse]
  source: manga
  genres: [comedy, romance, school, shoujo]
  score: 7.9
  synopsis: >-
    Takeo Gouda tem dois metros de altura, um coração enorme e um azar constante: toda garota de quem gosta prefere
    Sunakawa, seu melhor amigo. Depois de defender Rinko Yamato de um assediador no trem, ele se prepara para bancar
    o cupido de novo. Só não lhe ocorre que os doces que ela traz são para ele.
  cast:
    - { character: Takeo Gouda, voice: Takuya Eguchi }
    - { character: Rinko Yamato, voice: Megumi Han }
    - { character: Makoto Sunakawa, voice: Nobunaga Shimazaki }
    - { character: Ai Sunakawa, voice: Kikuko Inoue }
  soundtrack:
    - { type: opening, title: Miraikei Answer, artist: TRUSTRICK }
    - { type: ending, title: Shiawase no Arika, artist: LOCAL CONNECT }

- id: 28387
  title: Joukamachi no Dandelion
  titlePt: Castle Town Dandelion
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2015
  studios: [Production IMS]
  source: manga
  genres: [comedy, slice-of-life, supernatural]
  score: 6.9
  synopsis: >-
    Os nove irmãos Sakurada moram numa casa comum, mas são filhos do rei e têm um superpoder cada. O sucessor será
    escolhido por eleição, e câmeras pela cidade transmitem tudo o que fazem. Para Akane, que controla a gravidade e
    morre de vergonha, vencer talvez seja o único jeito de acabar com a vigilância.

- id: 28391
  title: Ao no Kanata no Four Rhythm
  titlePt: "Aokana: Four Rhythm Across the Blue"
  aliases: [Aokana]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2016
  studios: [Gonzo]
  source: visual-novel
  genres: [sports, sci-fi, drama, school]
  score: 6.7
  synopsis: >-
    Num arquipélago onde se vai à escola voando com sapatos antigravidade, a novata Asuka Kurashina mal consegue
    sair do chão. Ela se apaixona pelo Flying Circus, mistura de corrida e pega-pega aéreo. Seu entusiasmo arrasta a
    talentosa Misaki para o clube e convence Masaya, ex-prodígio do esporte, a ser o técnico.

- id: 28405
  title: "Ansatsu Kyoushitsu: Deai no Jikan"
  aliases: ["Assassination Classroom: Meeting Time"]
  format: special
  episodes: 1
  duration: 10
  season: fall
  year: 2014
  studios: [Lerche]
  source: manga
  genres: [action, comedy, school, shounen]
  score: 7.2
  synopsis: >-
    Antes de pisar na sala da turma 3-E, a criatura amarela que ameaça destruir a Terra precisa se entender com o
    governo japonês. O agente Karasuma recebe a tarefa de lidar com um alvo que voa a Mach 20 e debocha de qualquer
    ataque. O curta mostra como começou a convivência entre ele e o futuro Koro-sensei.

- id: 28497
  title: Rokka no Yuusha
  titlePt: "Rokka: Braves of the Six Flowers"
  aliases: [Rokka]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2015
  studios: [Passione]
  source: light-novel
  genres: [action, adventure, fantasy, mystery]
  score: 7.2
  synopsis: >-
    Sempre que o Deus Demônio desperta, seis heróis recebem a marca de uma flor e partem para detê-lo. Adlet Mayer,
    que se diz o homem mais forte do mundo, é um deles. No ponto de encontro, porém, aparecem sete. Presos por uma
    barreira de névoa, todos caçam o impostor, e Adlet é o principal suspeito.
  cast:
    - { character: Adlet Mayer, voice: Soma Saito }
    - { character: Fremy Speeddraw, voice: Aoi Yuki }
    - { character: Nashetania, voice: Yoko Hikasa }
    - { character: Hans Humpty, voice: Kenichi Suzumura }
    - { character: Chamot Rosso, voice: Ai Kakuma }
  soundtrack:
    - { type: opening, title: Cry for the Truth, artist: MICHI }
    - { type: ending, title: Secret Sky, artist: MICHI }

- id: 28617
  title: Punch Line
  aliases: [Punchline]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2015
  studios: [MAPPA]
  source: original
  genres: [comedy, sci-fi, supernatural, ecchi]
  score: 6.9
  synopsis: >-
    Depois de um sequestro de ônibus, Yuuta Iridatsu é expulso do próprio corpo e passa a vagar pela pensão onde
    mora. Um gato fantasma explica a regra absurda: se ele vir calcinhas duas vezes seguidas, um asteroide destrói a
    Terra. Voltando no tempo para corrigir os deslizes, ele descobre os segredos das vizinhas.

- id: 28621
  title: Subete ga F ni Naru
  titlePt: The Perfect Insider
  aliases: [Everything Becomes F]
  format: tv
  episodes: 11
  duration: 22
  season: fall
  year: 2015
  studios: [A-1 Pictures]
  source: novel
  genres: [mystery, psychological, suspense]
  score: 7.2
  synopsis: >-
    A programadora Shiki Magata vive há quinze anos isolada num laboratório, desde que foi acusada de matar os pais.
    O professor Souhei Saikawa e a aluna Moe Nishinosono visitam a ilha e veem sair do quarto dela um cadáver
    vestido de noiva. Ninguém entrou ali, e a única pista é uma frase deixada no computador.

- id: 28623
  title: Koutetsujou no Kabaneri
  titlePt: Kabaneri of the Iron Fortress
  aliases: [Kabaneri]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2016
  studios: [Wit Studio]
  source: original
  genres: [action, fantasy, horror]
  sequel: 34544
  score: 7.3
  synopsis: >-
    Mortos-vivos de coração blindado, os kabane, confinaram o povo de Hinomoto a estações muradas ligadas por trens
    a vapor. Mordido durante uma invasão, o mecânico Ikoma detém a infecção antes que ela chegue ao cérebro. Meio
    homem, meio monstro, ele embarca com a guerreira Mumei entre refugiados que o temem.
  cast:
    - { character: Ikoma, voice: Tasuku Hatanaka }
    - { character: Mumei, voice: Sayaka Senbongi }
    - { character: Ayame Yomogawa, voice: Maaya Uchida }
    - { character: Kurusu, voice: Toshiki Masuda }
    - { character: Biba Amatori, voice: Mamoru Miyano }
  soundtrack:
    - { type: opening, title: KABANERI OF THE IRON FORTRESS, artist: EGOIST }
    - { type: ending, title: ninelie, artist: Aimer with chelly }

- id: 28675
  title: "Kyoukai no Kanata Movie 2: I'll Be Here - Mirai-hen"
  titlePt: "Beyond the Boundary: I'll Be Here - Future"
  format: movie
  episodes: 1
  duration: 89
  season: spring
  year: 2015
  studios: [Kyoto Animation]
  source: light-novel
  genres: [action, drama, fantasy, supernatural]
  prequel: 18153
  score: 8.2
  synopsis: >-
    Um ano se passou, e Mirai não se lembra de Akihito nem do sangue amaldiçoado que carrega. Ele decide se afastar
    para que ela tenha uma vida comum, por mais que isso machuque os dois. Quando uma figura sombria começa a atacar
    guerreiros espirituais, o passado que todos escondem da garota vem procurá-la.

- id: 28677
  title: Yamada-kun to 7-nin no Majo
  titlePt: Yamada-kun and the Seven Witches
  aliases: [Yamajo]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2015
  studios: [LIDENFILMS]
  source: manga
  genres: [comedy, romance, supernatural, school, shounen]
  score: 7.5
  synopsis: >-
    O encrenqueiro Ryuu Yamada rola escada abaixo com Urara Shiraishi, a melhor aluna do colégio, e acorda no corpo
    dela. A causa da troca foi um beijo acidental. Com o vice-presidente do grêmio, Miyamura, os dois reabrem o
    clube de estudos sobrenaturais e descobrem que há sete bruxas entre as estudantes.
  cast:
    - { character: Ryuu Yamada, voice: Ryota Osaka }
    - { character: Urara Shiraishi, voice: Saori Hayami }
    - { character: Toranosuke Miyamura, voice: Toshiki Masuda }
    - { character: Miyabi Itou, voice: Maaya Uchida }
    - { character: Nene Odagiri, voice: Eri Kitamura }
  soundtrack:
    - { type: opening, title: Kuchizuke Diamond, artist: WEAVER }
    - { type: ending, title: CANDY MAGIC, artist: Mimi Meme Mimi }

- id: 28701
  title: "Fate/stay night: Unlimited Blade Works 2nd Season"
  titlePt: "Fate/stay night: Unlimited Blade Works 2ª temporada"
  aliases: [Fate UBW 2]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2015
  studios: [ufotable]
  source: visual-novel
  genres: [action, fantasy, supernatural]
  prequel: 22297
  score: 8.3
  synopsis: >-
    Ferido e em desvantagem, Shirou Emiya se recusa a abandonar a Guerra do Santo Graal. Ele e Rin Tohsaka procuram
    um modo de enfrentar Caster, que domina a disputa em Fuyuki. O desprezo de Archer por seu sonho de salvar todo
    mundo, porém, cresce a ponto de obrigar o rapaz a defender esse ideal com a espada.
  cast:
    - { character: Shirou Emiya, voice: Noriaki Sugiyama }
    - { character: Rin Tohsaka, voice: Kana Ueda }
    - { character: Saber, voice: Ayako Kawasumi }
    - { character: Archer, voice: Junichi Suwabe }
    - { character: Gilgamesh, voice: Tomokazu Seki, villain: true }
    - { character: Caster, voice: Atsuko Tanaka, villain: true }
  soundtrack:
    - { type: opening, title: Brave Shine, artist: Aimer }
    - { type: ending, title: ring your bell, artist: Kalafina }

- id: 28725
  title: Kokoro ga Sakebitagatterunda.
  titlePt: The Anthem of the Heart
  aliases: [Kokosake]
  format: movie
  episodes: 1
  duration: 119
  season: summer
  year: 2015
  studios: [A-1 Pictures]
  source: original
  genres: [drama, romance, music, school]
  score: 7.9
  synopsis: >-
    Quando criança, Jun Naruse falou demais e viu a família se desfazer; desde então, acredita que um ovo mágico
    selou sua voz. No colégio, é escalada com três colegas para organizar um evento comunitário. Ao lado de Takumi,
    descobre que cantar não dói, e a turma resolve transformar a história dela num musical.

- id: 28735
  title: Shouwa Genroku Rakugo Shinjuu
  titlePt: Showa Genroku Rakugo Shinju
  aliases: [Descending Stories, Rakugo Shinjuu]
  format: tv
  episodes: 13
  duration: 26
  season: winter
  year: 2016
  studios: [Studio Deen]
  source: manga
  genres: [drama, historical, josei]
  sequel: 33095
  score: 8.5
  synopsis: >-
    Recém-saído da cadeia, Yotarou implora para ser aprendiz de Yakumo, mestre do rakugo que nunca aceitou
    discípulos. Na casa vive Konatsu, que culpa o velho pela morte do pai, Sukeroku. Numa longa noite, Yakumo conta
    como os dois cresceram amigos e rivais no palco, antes e depois da guerra, e como conheceram Miyokichi.

- id: 28755
  title: "Boruto: Naruto the Movie"
  titlePt: "Boruto: Naruto, o Filme"
  format: movie
  episodes: 1
  duration: 95
  season: summer
  year: 2015
  studios: [Pierrot]
  source: manga
  genres: [action, adventure, martial-arts, shounen]
  score: 7.4
  synopsis: >-
    Magoado com um pai que manda clones até para aniversário, Boruto pede a Sasuke que o treine e se inscreve no
    Exame Chunin. A pressa de impressionar Naruto o faz recorrer a um aparelho proibido. Enquanto as provas lotam a
    arena, dois inimigos do clã Otsutsuki se aproximam da vila em busca do chakra da Raposa.

- id: 28771
  title: "Yu☆Gi☆Oh! The Dark Side of Dimensions"
  titlePt: Yu-Gi-Oh! O Lado Negro das Dimensões
  aliases: [DSOD]
  format: movie
  episodes: 1
  duration: 130
  season: spring
  year: 2016
  studios: [Gallop]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  prequel: 481
  score: 7.6
  synopsis: >-
    Yugi e os amigos se preparam para a formatura, tentando seguir a vida sem o Faraó. Seto Kaiba não aceita ter
    ficado sem revanche e manda escavar os pedaços do Enigma do Milênio. A obsessão atrai Aigami, colega de classe
    de quem ninguém se lembra direito, capaz de enviar pessoas para outra dimensão.

- id: 28805
  title: Bakemono no Ko
  titlePt: O Rapaz e o Monstro
  aliases: [The Boy and the Beast]
  format: movie
  episodes: 1
  duration: 119
  season: summer
  year: 2015
  studios: [Studio Chizu]
  source: original
  genres: [action, adventure, fantasy, drama]
  score: 8.2
  synopsis: >-
    Sozinho em Shibuya após perder a mãe, Ren entra por um beco e sai numa cidade de feras. O espadachim Kumatetsu,
    grosseirão que disputa o posto de senhor do lugar, o adota como discípulo e o chama de Kyuuta. Os dois crescem
    aos berros, um aprendendo com o outro, até o mundo humano voltar a chamar o garoto.

- id: 28819
  title: Okusama ga Seitokaichou!
  titlePt: My Wife is the Student Council President
  format: tv
  episodes: 12
  duration: 8
  season: summer
  year: 2015
  studios: [Seven]
  source: manga
  genres: [comedy, romance, ecchi, school, shounen]
  sequel: 32603
  score: 6.5
  synopsis: >-
    Hayato Izumi perde a eleição do grêmio para Ui Wakana, que promete liberar o amor na escola. Como se não
    bastasse ficar de vice, ele a encontra na porta de casa: os pais dos dois combinaram o casamento numa bebedeira.
    Agora precisam dividir o apartamento sem que a fiscal de disciplina, Rin, descubra.

- id: 28825
  title: Himouto! Umaru-chan
  aliases: [Umaru]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2015
  studios: [Doga Kobo]
  source: manga
  genres: [comedy, slice-of-life, school, seinen]
  sequel: 35376
  score: 7.1
  synopsis: >-
    Na escola, Umaru é linda, educada e primeira da turma. Basta fechar a porta de casa para vestir um capuz de
    hamster e se entregar a videogame, salgadinho e refrigerante. Quem aguenta as birras é o irmão mais velho,
    Taihei, enquanto ela inventa disfarces para que as amigas não descubram sua vida dupla.
  cast:
    - { character: Umaru Doma, voice: Aimi Tanaka }
    - { character: Taihei Doma, voice: Kenji Nojima }
    - { character: Nana Ebina, voice: Akari Kageyama }
    - { character: Kirie Motoba, voice: Haruka Shiraishi }
    - { character: Sylphynford Tachibana, voice: Yurina Furukawa }
  soundtrack:
    - { type: opening, title: "Kakushinteki☆Metamaruphose!", artist: Aimi Tanaka }
    - { type: ending, title: Hidamari Days, artist: Sisters }

- id: 28833
  title: "Chain Chronicle: Haecceitas no Hikari"
  titlePt: "Chain Chronicle: The Light of Haecceitas"
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2017
  studios: [Telecom Animation Film, Graphinica]
  source: game
  genres: [action, adventure, fantasy]
  score: 6.8
  synopsis: >-
    O exército voluntário de Yuri une os povos de Yggd contra o Rei Negro e sofre uma derrota completa. Na retirada,
    perde metade do livro que guarda o destino do continente. Com os aliados dispersos e a escuridão avançando, o
    comandante conhece Aram, um jovem ladrão, e tenta convencer todos a lutar mais uma vez.

- id: 28851
  title: Koe no Katachi
  titlePt: A Voz do Silêncio
  aliases: [A Silent Voice]
  format: movie
  episodes: 1
  duration: 130
  season: summer
  year: 2016
  studios: [Kyoto Animation]
  source: manga
  genres: [drama, school, shounen]
  score: 8.9
  synopsis: >-
    Quando criança, Shoya Ishida atormentou Shoko Nishimiya, uma colega surda, até ela mudar de escola, e depois
    virou ele mesmo o alvo da turma. No ensino médio, isolado e incapaz de olhar alguém no rosto, aprende a língua
    de sinais e vai procurá-la. Pedir perdão é só a primeira das coisas difíceis.
  cast:
    - { character: Shoya Ishida, voice: Miyu Irino }
    - { character: Shoko Nishimiya, voice: Saori Hayami }
    - { character: Yuzuru Nishimiya, voice: Aoi Yuki }
    - { character: Tomohiro Nagatsuka, voice: Kensho Ono }
  soundtrack:
    - { type: opening, title: My Generation, artist: The Who }
    - { type: ending, title: Koi wo Shita no wa, artist: aiko }

- id: 28891
  title: Haikyuu!! Second Season
  titlePt: Haikyu!! 2ª temporada
  aliases: [Haikyuu 2]
  format: tv
  episodes: 25
  duration: 24
  season: fall
  year: 2015
  studios: [Production I.G]
  source: manga
  genres: [sports, school, shounen]
  prequel: 20583
  sequel: 32935
  score: 8.6
  synopsis: >-
    De olho no torneio de primavera, o Karasuno vai a Tóquio treinar com o Nekoma e o Fukurodani, desde que Hinata e
    Kageyama passem nas provas. Hinata já não quer atacar de olhos fechados, e a ideia racha a dupla. Com a tímida
    Yachi de nova assistente, o time desmonta o próprio jogo para voltar mais forte.
  cast:
    - { character: Shouyou Hinata, voice: Ayumu Murase }
    - { character: Tobio Kageyama, voice: Kaito Ishikawa }
    - { character: Kei Tsukishima, voice: Koki Uchiyama }
    - { character: Daichi Sawamura, voice: Satoshi Hino }
    - { character: Tooru Oikawa, voice: Daisuke Namikawa }
    - { character: Hitoka Yachi, voice: Sumire Morohoshi }
  soundtrack:
    - { type: opening, title: I'm a Believer, artist: SPYAIR }
    - { type: ending, title: Climber, artist: Galileo Galilei }
    - { type: opening, title: FLY HIGH!!, artist: BURNOUT SYNDROMES }
    - { type: ending, title: Hatsunetsu, artist: tacica }

- id: 28907
  title: "Gate: Jieitai Kanochi nite, Kaku Tatakaeri"
  titlePt: GATE
  aliases: ["Gate: Thus the JSDF Fought There!"]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2015
  studios: [A-1 Pictures]
  source: novel
  genres: [action, adventure, fantasy, isekai, military]
  sequel: 31637
  score: 7.7
  synopsis: >-
    Um portal se abre em Ginza e despeja em Tóquio um exército de cavaleiros e monstros. Repelido o ataque, o Japão
    manda suas tropas para o outro lado. O oficial otaku Youji Itami chefia uma patrulha de reconhecimento e acaba
    viajando com a elfa Tuka, a maga Lelei e Rory, sacerdotisa de um deus da morte.
  cast:
    - { character: Youji Itami, voice: Junichi Suwabe }
    - { character: Rory Mercury, voice: Risa Taneda }
    - { character: Tuka Luna Marceau, voice: Hisako Kanemoto }
    - { character: Lelei La Lalena, voice: Nao Toyama }
    - { character: Piña Co Lada, voice: Haruka Tomatsu }
  soundtrack:
    - { type: opening, title: "GATE ~Sore wa Akatsuki no You ni~", artist: "Kishida Kyoudan & The Akeboshi Rockets" }
    - { type: ending, title: Prism Communicate, artist: "Hisako Kanemoto, Nao Toyama & Risa Taneda" }

- id: 28927
  title: "Owari no Seraph: Nagoya Kessen-hen"
  titlePt: "Seraph of the End: Battle in Nagoya"
  aliases: [Owari no Seraph 2]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2015
  studios: [Wit Studio]
  source: manga
  genres: [action, drama, supernatural, military, shounen]
  prequel: 26243
  score: 7.6
  synopsis: >-
    Depois da batalha de Shinjuku, Yuuichirou treina para liberar mais poder do demônio de sua espada e trazer
    Mikaela de volta. O esquadrão de Shinoa segue Guren até Nagoya, com ordens de eliminar nobres vampiros antes que
    ataquem Tóquio. Aos poucos, os planos do próprio exército parecem tão sinistros quanto o inimigo.
  cast:
    - { character: Yuuichirou Hyakuya, voice: Miyu Irino }
    - { character: Mikaela Hyakuya, voice: Kensho Ono }
    - { character: Shinoa Hiiragi, voice: Saori Hayami }
    - { character: Guren Ichinose, voice: Yuichi Nakamura }
    - { character: Crowley Eusford, voice: Kenichi Suzumura, villain: true }
    - { character: Ferid Bathory, voice: Takahiro Sakurai, villain: true }
  soundtrack:
    - { type: opening, title: "Two souls -toward the truth-", artist: fripSide }
    - { type: ending, title: Orarion, artist: Nagi Yanagi }

- id: 28957
  title: "Mushishi Zoku Shou: Suzu no Shizuku"
  aliases: ["Mushishi: The Next Chapter - Drops of Bells"]
  format: movie
  episodes: 1
  duration: 47
  season: spring
  year: 2015
  studios: [Artland]
  source: manga
  genres: [adventure, mystery, slice-of-life, supernatural, seinen]
  prequel: 24701
  score: 8.6
  synopsis: >-
    Ao cruzar uma montanha onde ecoa um som de guizos, Ginko avista uma menina com folhas brotando do corpo. Ela é
    Kaya, escolhida como senhora daquele lugar, um fardo que raramente cabe a humanos. No vilarejo, o irmão Yoshiro
    nunca deixou de procurá-la, e essa saudade põe em risco a ordem da natureza.
  cast:
    - { character: Ginko, voice: Yuto Nakano }
    - { character: Narradora, voice: Mika Doi }

- id: 28977
  title: "Gintama°"
  titlePt: Gintama 3ª temporada
  aliases: [Gintama Season 4]
  format: tv
  episodes: 51
  duration: 24
  season: spring
  year: 2015
  studios: [Bandai Namco Pictures]
  source: manga
  genres: [action, comedy, sci-fi, historical, shounen]
  prequel: 15417
  sequel: 34096
  score: 9.1
  synopsis: >-
    A Yorozuya volta ao ar pedindo desculpas e logo quebra um relógio que controla o tempo do universo. Gintoki,
    Shinpachi e Kagura ainda passam por trocas de corpo e de sexo antes de a piada perder espaço. Uma conspiração
    contra o xogum Shigeshige põe ninjas, rebeldes e o Shinsengumi em rota de colisão.
  cast:
    - { character: Gintoki Sakata, voice: Tomokazu Sugita }
    - { character: Shinpachi Shimura, voice: Daisuke Sakaguchi }
    - { character: Kagura, voice: Rie Kugimiya }
    - { character: Shinsuke Takasugi, voice: Takehito Koyasu, villain: true }
  soundtrack:
    - { type: opening, title: "DAY×DAY", artist: BLUE ENCOUNT }
    - { type: ending, title: DESTINY, artist: Negoto }

- id: 28979
  title: To LOVE-Ru Darkness 2nd
  aliases: [To Love Ru Darkness 2]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2015
  studios: [Xebec]
  source: manga
  genres: [comedy, romance, sci-fi, ecchi, school, shounen]
  prequel: 13663
  sequel: 31711
  score: 7.4
  synopsis: >-
    Momo segue firme no plano de montar um harém para Rito, que continua tropeçando nas piores posições possíveis.
    Nana tenta salvar sua amizade com Mea, e a misteriosa Nemesis resolve enfim se mostrar. O que ela espera é o
    despertar de um poder escondido em Yami, justo quando a assassina começa a se sentir em paz.

- id: 28999
  title: Charlotte
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2015
  studios: [P.A. Works]
  source: original
  genres: [drama, supernatural, school]
  score: 7.8
  synopsis: >-
    Yuu Otosaka consegue tomar o corpo de outra pessoa por cinco segundos e usa o dom para colar nas provas.
    Desmascarado por Nao Tomori, é forçado a mudar de escola e a entrar para um grêmio que procura adolescentes com
    poderes igualmente defeituosos. A tarefa é achá-los antes que virem cobaias.
  cast:
    - { character: Yuu Otosaka, voice: Koki Uchiyama }
    - { character: Nao Tomori, voice: Ayane Sakura }
    - { character: Ayumi Otosaka, voice: Momo Asakura }
    - { character: Yusa Nishimori, voice: Maaya Uchida }
  soundtrack:
    - { type: opening, title: Bravely You, artist: Lia }
    - { type: ending, title: Yakeochinai Tsubasa, artist: Aoi Tada }
