- id: 1
  title: Cowboy Bebop
  format: tv
  episodes: 26
  duration: 24
  season: spring
  year: 1998
  studios: [Sunrise]
  source: original
  genres: [action, sci-fi, drama]
  score: 8.8
  synopsis: >-
    No ano de 2071, Spike Spiegel e Jet Black cruzam o Sistema Solar na nave Bebop atrás de recompensas que mal
    pagam o jantar. A tripulação cresce a contragosto com a trapaceira Faye Valentine, a hacker Ed e o cachorro Ein.
    Entre um foragido e outro, cada um tenta ficar um passo à frente do próprio passado.
  cast:
    - { character: Spike Spiegel, voice: Koichi Yamadera, voicePt: Guilherme Briggs }
    - { character: Jet Black, voice: Unsho Ishizuka }
    - { character: Faye Valentine, voice: Megumi Hayashibara }
    - { character: Ed, voice: Aoi Tada }
    - { character: Vicious, voice: Norio Wakamoto, villain: true }
  soundtrack:
    - { type: opening, title: Tank!, artist: The Seatbelts }
    - { type: ending, title: The Real Folk Blues, artist: The Seatbelts feat. Mai Yamane }

- id: 19
  title: Monster
  format: tv
  episodes: 74
  duration: 24
  season: spring
  year: 2004
  studios: [Madhouse]
  source: manga
  genres: [drama, mystery, suspense, psychological, seinen]
  score: 8.9
  synopsis: >-
    Neurocirurgião japonês de carreira brilhante na Alemanha, Kenzo Tenma desobedece ao hospital e opera um menino
    baleado em vez do prefeito. A escolha lhe custa o cargo e o noivado. Anos depois, uma série de assassinatos o
    obriga a encarar quem era o paciente que ele salvou, e Tenma parte atrás de Johan com a polícia em seu encalço.
  cast:
    - { character: Kenzo Tenma, voice: Hidenobu Kiuchi }
    - { character: Johan Liebert, voice: Nozomu Sasaki, villain: true }
    - { character: Nina Fortner, voice: Mamiko Noto }
    - { character: Heinrich Lunge, voice: Tsutomu Isobe }
  soundtrack:
    - { type: opening, title: Grain, artist: Kuniaki Haishima }
    - { type: ending, title: For the Love of Life, artist: David Sylvian }

- id: 20
  title: Naruto
  format: tv
  episodes: 220
  duration: 23
  season: fall
  year: 2002
  studios: [Pierrot]
  source: manga
  genres: [action, adventure, fantasy, martial-arts, shounen]
  sequel: 1735
  score: 8.0
  synopsis: >-
    Naruto Uzumaki cresceu sozinho na Vila da Folha, evitado por carregar dentro de si a Raposa de Nove Caudas que
    atacou a aldeia. Barulhento e péssimo aluno, ele jura que será Hokage para que todos o reconheçam. O caminho
    começa no Time 7, ao lado do rival Sasuke e de Sakura, sob as ordens de Kakashi.
  cast:
    - { character: Naruto Uzumaki, voice: Junko Takeuchi, voicePt: Úrsula Bezerra }
    - { character: Sasuke Uchiha, voice: Noriaki Sugiyama, voicePt: Robson Kumode }
    - { character: Sakura Haruno, voice: Chie Nakamura, voicePt: Tatiane Keplmair }
    - { character: Kakashi Hatake, voice: Kazuhiko Inoue, voicePt: Élcio Sodré }
    - { character: Orochimaru, voice: Kujira, villain: true }
  soundtrack:
    - { type: opening, title: "R★O★C★K★S", artist: Hound Dog }
    - { type: opening, title: Haruka Kanata, artist: Asian Kung-Fu Generation }
    - { type: opening, title: GO!!!, artist: FLOW }
    - { type: ending, title: Wind, artist: Akeboshi }

- id: 21
  title: One Piece
  aliases: [OP]
  format: tv
  status: airing
  duration: 24
  season: fall
  year: 1999
  studios: [Toei Animation]
  source: manga
  genres: [action, adventure, fantasy, comedy, shounen]
  score: 8.7
  synopsis: >-
    Antes de ser executado, o Rei dos Piratas anunciou que seu tesouro estava à espera de quem o encontrasse. Monkey
    D. Luffy, um garoto que virou borracha ao comer uma Fruta do Diabo, sai ao mar decidido a ficar com o prêmio e
    com o título. De ilha em ilha, reúne Zoro, Nami, Usopp e Sanji para desafiar a Grand Line.
  cast:
    - { character: Monkey D. Luffy, voice: Mayumi Tanaka, voicePt: Carol Valença }
    - { character: Roronoa Zoro, voice: Kazuya Nakai, voicePt: Glauco Marques }
    - { character: Nami, voice: Akemi Okamura, voicePt: Tatiane Keplmair }
    - { character: Usopp, voice: Kappei Yamaguchi }
    - { character: Sanji, voice: Hiroaki Hirata, voicePt: Wendel Bezerra }
    - { character: Crocodile, voice: Ryuzaburo Otomo, villain: true }
  soundtrack:
    - { type: opening, title: We Are!, artist: Hiroshi Kitadani }
    - { type: opening, title: Believe, artist: Folder5 }
    - { type: ending, title: memories, artist: Maki Otsuki }

- id: 30
  title: Shinseiki Evangelion
  titlePt: Neon Genesis Evangelion
  aliases: [Eva, NGE]
  format: tv
  episodes: 26
  duration: 24
  season: fall
  year: 1995
  studios: [Gainax, Tatsunoko Production]
  source: original
  genres: [action, drama, sci-fi, mecha, psychological, avant-garde]
  sequel: 32
  score: 8.4
  synopsis: >-
    Chamado a Tóquio-3 pelo pai que o abandonou, Shinji Ikari descobre que só querem dele uma coisa: que pilote o
    Evangelion, única arma capaz de deter os Anjos. Aos 14 anos, ele passa a morar com a oficial Misato e a lutar ao
    lado de Rei e Asuka, enquanto cada batalha cobra mais um pedaço de sua cabeça.
  cast:
    - { character: Shinji Ikari, voice: Megumi Ogata, voicePt: Fábio Lucindo }
    - { character: Rei Ayanami, voice: Megumi Hayashibara }
    - { character: Asuka Langley Soryu, voice: Yuko Miyamura }
    - { character: Misato Katsuragi, voice: Kotono Mitsuishi }
    - { character: Gendo Ikari, voice: Fumihiko Tachiki }
  soundtrack:
    - { type: opening, title: Zankoku na Tenshi no Thesis, artist: Yoko Takahashi }
    - { type: ending, title: Fly Me to the Moon, artist: Claire }

- id: 44
  title: "Rurouni Kenshin: Meiji Kenkaku Romantan - Tsuioku-hen"
  aliases: ["Samurai X: Trust & Betrayal"]
  format: ova
  episodes: 4
  duration: 30
  season: winter
  year: 1999
  studios: [Studio Deen]
  source: manga
  genres: [action, drama, romance, historical, shounen]
  sequel: 45
  score: 8.7
  synopsis: >-
    Resgatado de um massacre quando criança, Kenshin aprende a espada com Hiko Seijuro e larga o mestre para lutar
    contra o xogunato. Em Kyoto, vira o assassino mais temido dos revolucionários. Numa noite de chuva e sangue ele
    conhece Tomoe, uma mulher calada que o faz duvidar de que se possa construir a paz matando.
  cast:
    - { character: Kenshin Himura, voice: Mayo Suzukaze }
    - { character: Tomoe Yukishiro, voice: Junko Iwao }
    - { character: Hiko Seijuro, voice: Shuichi Ikeda }
    - { character: Kogoro Katsura, voice: Tomokazu Seki }

- id: 164
  title: Mononoke Hime
  titlePt: Princesa Mononoke
  aliases: [Princess Mononoke]
  format: movie
  episodes: 1
  duration: 133
  season: summer
  year: 1997
  studios: [Studio Ghibli]
  source: original
  genres: [action, adventure, fantasy, historical]
  score: 8.7
  synopsis: >-
    Amaldiçoado ao defender sua aldeia de um javali transformado em demônio, o príncipe Ashitaka viaja para o oeste
    em busca de cura. Lá encontra uma guerra entre a Vila do Ferro de Lady Eboshi e os deuses da floresta,
    defendidos por San, uma jovem criada por lobos. Ele tenta enxergar os dois lados sem ódio.
  cast:
    - { character: Ashitaka, voice: Yoji Matsuda }
    - { character: San, voice: Yuriko Ishida }
    - { character: Lady Eboshi, voice: Yuko Tanaka }
    - { character: Moro, voice: Akihiro Miwa }
  soundtrack:
    - { type: ending, title: Mononoke Hime, artist: Yoshikazu Mera }

- id: 199
  title: Sen to Chihiro no Kamikakushi
  titlePt: A Viagem de Chihiro
  aliases: [Spirited Away]
  format: movie
  episodes: 1
  duration: 125
  season: summer
  year: 2001
  studios: [Studio Ghibli]
  source: original
  genres: [adventure, fantasy, supernatural]
  score: 8.8
  synopsis: >-
    A caminho da casa nova, Chihiro e os pais atravessam um túnel e vão parar numa cidade de espíritos, onde os dois
    adultos viram porcos. Para salvá-los, a menina de dez anos aceita trabalhar na casa de banhos da bruxa Yubaba,
    que lhe toma o nome. Seu único aliado é Haku, um garoto que parece conhecê-la de antes.
  cast:
    - { character: Chihiro Ogino, voice: Rumi Hiiragi }
    - { character: Haku, voice: Miyu Irino }
    - { character: Yubaba, voice: Mari Natsuki, villain: true }
    - { character: Kamaji, voice: Bunta Sugawara }
  soundtrack:
    - { type: ending, title: Itsumo Nando demo, artist: Yumi Kimura }

- id: 223
  title: Dragon Ball
  aliases: [DB]
  format: tv
  episodes: 153
  duration: 24
  season: winter
  year: 1986
  studios: [Toei Animation]
  source: manga
  genres: [action, adventure, comedy, fantasy, martial-arts, shounen]
  sequel: 813
  score: 8.0
  synopsis: >-
    Goku é um menino com rabo de macaco e força descomunal que nunca saiu das montanhas. Tudo muda quando Bulma
    aparece procurando as sete Esferas do Dragão, capazes de realizar qualquer desejo. Na estrada, ele faz amigos,
    vira discípulo do Mestre Kame ao lado de Kuririn e descobre o gosto pelos torneios de artes marciais.
  cast:
    - { character: Goku, voice: Masako Nozawa, voicePt: Úrsula Bezerra }
    - { character: Bulma, voice: Hiromi Tsuru, voicePt: Tânia Gaidarji }
    - { character: Kuririn, voice: Mayumi Tanaka, voicePt: Fábio Lucindo }
    - { character: Mestre Kame, voice: Kohei Miyauchi }
    - { character: Piccolo Daimaoh, voice: Takeshi Aono, villain: true }
  soundtrack:
    - { type: opening, title: Makafushigi Adventure!, artist: Hiroki Takahashi }
    - { type: ending, title: Romantic Ageru yo, artist: Ushio Hashimoto }

- id: 245
  title: Great Teacher Onizuka
  aliases: [GTO]
  format: tv
  episodes: 43
  duration: 25
  season: summer
  year: 1999
  studios: [Pierrot]
  source: manga
  genres: [comedy, drama, school, shounen]
  score: 8.7
  synopsis: >-
    Ex-líder de gangue de motoqueiros, Eikichi Onizuka tem 22 anos e um objetivo improvável: ser o maior professor
    do Japão. Uma escola particular lhe entrega a turma que já enlouqueceu vários docentes. Sem didática nenhuma e
    com o vice-diretor Uchiyamada torcendo contra, ele conquista os alunos um por um, do seu jeito.
  cast:
    - { character: Eikichi Onizuka, voice: Wataru Takagi }
    - { character: Azusa Fuyutsuki, voice: Fumiko Orikasa }
    - { character: Urumi Kanzaki, voice: Kotono Mitsuishi }
    - { character: Hiroshi Uchiyamada, voice: Yuichi Nagashima }
  soundtrack:
    - { type: opening, title: Driver's High, artist: "L'Arc~en~Ciel" }
    - { type: opening, title: Hitori no Yoru, artist: Porno Graffitti }
    - { type: ending, title: Last Piece, artist: Kirari }

- id: 263
  title: Hajime no Ippo
  aliases: [Fighting Spirit]
  format: tv
  episodes: 75
  duration: 23
  season: fall
  year: 2000
  studios: [Madhouse]
  source: manga
  genres: [sports, comedy, drama, shounen]
  sequel: 5258
  score: 8.8
  synopsis: >-
    Tímido e ocupado demais com o barco de pesca da mãe para ter amigos, Ippo Makunouchi vive apanhando de
    valentões. Um dia é socorrido pelo boxeador Takamura, que o leva à academia Kamogawa e nota a potência de seu
    soco. Ippo decide virar profissional para responder a uma pergunta: como é ser forte?
  cast:
    - { character: Ippo Makunouchi, voice: Kohei Kiyasu }
    - { character: Mamoru Takamura, voice: Rikiya Koyama }
    - { character: Genji Kamogawa, voice: Kenji Utsumi }
    - { character: Ichiro Miyata, voice: Tomokazu Seki }
  soundtrack:
    - { type: opening, title: Under Star, artist: Shocking Lemon }
    - { type: opening, title: Inner Light, artist: Shocking Lemon }
    - { type: ending, title: Yuuzora no Kamihikouki, artist: Naoya Mori }

- id: 269
  title: Bleach
  format: tv
  episodes: 366
  duration: 24
  season: fall
  year: 2004
  studios: [Pierrot]
  source: manga
  genres: [action, adventure, supernatural, shounen]
  sequel: 41467
  score: 8.0
  synopsis: >-
    Ichigo Kurosaki sempre enxergou fantasmas, mas nunca tinha visto um Hollow até um deles atacar sua família.
    Ferida na luta, a shinigami Rukia Kuchiki empresta seus poderes ao rapaz, que acaba absorvendo quase tudo. Agora
    ele divide o tempo entre o colégio e o trabalho de proteger as almas de Karakura.
  cast:
    - { character: Ichigo Kurosaki, voice: Masakazu Morita, voicePt: Fábio Lucindo }
    - { character: Rukia Kuchiki, voice: Fumiko Orikasa }
    - { character: Orihime Inoue, voice: Yuki Matsuoka }
    - { character: Uryu Ishida, voice: Noriaki Sugiyama }
    - { character: Grimmjow, voice: Junichi Suwabe, villain: true }
  soundtrack:
    - { type: opening, title: "*~Asterisk~", artist: Orange Range }
    - { type: opening, title: D-tecnoLife, artist: UVERworld }
    - { type: ending, title: Life is Like a Boat, artist: Rie fu }

- id: 392
  title: "Yuu☆Yuu☆Hakusho"
  titlePt: Yu Yu Hakusho
  aliases: [YYH, Ghost Files]
  format: tv
  episodes: 112
  duration: 24
  season: fall
  year: 1992
  studios: [Pierrot]
  source: manga
  genres: [action, supernatural, martial-arts, shounen]
  score: 8.5
  synopsis: >-
    Yusuke Urameshi, o maior encrenqueiro da escola, morre atropelado ao salvar uma criança, e nem o Mundo
    Espiritual esperava por essa. Guiado por Botan, ele ganha a chance de voltar à vida e vira detetive sobrenatural
    a serviço de Koenma. Os casos o aproximam do rival Kuwabara e dos demônios Kurama e Hiei.
  cast:
    - { character: Yusuke Urameshi, voice: Nozomu Sasaki, voicePt: Marco Ribeiro }
    - { character: Kazuma Kuwabara, voice: Shigeru Chiba, voicePt: José Luiz Barbeito }
    - { character: Kurama, voice: Megumi Ogata, voicePt: Duda Ribeiro }
    - { character: Hiei, voice: Nobuyuki Hiyama, voicePt: Christiano Torreão }
    - { character: Toguro, voice: Tessho Genda, villain: true }
  soundtrack:
    - { type: opening, title: Hohoemi no Bakudan, artist: Matsuko Mawatari }
    - { type: ending, title: Homework ga Owaranai, artist: Matsuko Mawatari }

- id: 431
  title: Howl no Ugoku Shiro
  titlePt: O Castelo Animado
  aliases: [Howl's Moving Castle]
  format: movie
  episodes: 1
  duration: 119
  season: fall
  year: 2004
  studios: [Studio Ghibli]
  source: novel
  genres: [adventure, drama, fantasy, romance]
  score: 8.7
  synopsis: >-
    Sophie leva uma vida apagada na chapelaria da família até que a Bruxa das Terras Abandonadas a transforma numa
    senhora de 90 anos. Sem poder contar o feitiço a ninguém, ela vira faxineira no castelo ambulante do vaidoso
    mago Howl e faz um trato com Calcifer, o demônio do fogo, enquanto o reino entra em guerra.
  cast:
    - { character: Sophie Hatter, voice: Chieko Baisho }
    - { character: Howl, voice: Takuya Kimura }
    - { character: Calcifer, voice: Tatsuya Gashuin }
    - { character: Markl, voice: Ryunosuke Kamiki }
    - { character: Bruxa das Terras Abandonadas, voice: Akihiro Miwa, villain: true }
  soundtrack:
    - { type: ending, title: Sekai no Yakusoku, artist: Chieko Baisho }

- id: 457
  title: Mushishi
  aliases: [Mushi-Shi]
  format: tv
  episodes: 26
  duration: 25
  season: fall
  year: 2005
  studios: [Artland]
  source: manga
  genres: [adventure, mystery, slice-of-life, supernatural, seinen]
  sequel: 21939
  score: 8.7
  synopsis: >-
    Os mushi são formas de vida tão primitivas que quase ninguém consegue vê-los, mas sua presença pode roubar a
    visão, trazer sonhos que se cumprem ou fazer um pântano andar. Ginko viaja a pé por um Japão rural estudando
    essas criaturas. A cada aldeia, procura um modo de as pessoas conviverem com o que não é bom nem mau.
  cast:
    - { character: Ginko, voice: Yuto Nakano }
    - { character: Adashino, voice: Yuji Ueda }
    - { character: Nui, voice: Mika Doi }
  soundtrack:
    - { type: opening, title: The Sore Feet Song, artist: Ally Kerr }

- id: 527
  title: Pokemon
  titlePt: Pokémon
  aliases: [Pocket Monsters, "Pokémon: Liga Índigo"]
  format: tv
  episodes: 276
  duration: 24
  season: spring
  year: 1997
  studios: [OLM]
  source: game
  genres: [action, adventure, comedy, fantasy, kids]
  sequel: 1564
  score: 7.4
  synopsis: >-
    Ash Ketchum dorme demais no dia de escolher seu primeiro Pokémon e acaba com um Pikachu que não obedece a
    ninguém. Mesmo assim, deixa a cidade de Pallet decidido a virar Mestre Pokémon. Com Misty e Brock, ele percorre
    ginásios atrás de insígnias, sempre seguido pela Equipe Rocket e seus planos furados.
  cast:
    - { character: Ash Ketchum, voice: Rica Matsumoto, voicePt: Fábio Lucindo }
    - { character: Pikachu, voice: Ikue Otani }
    - { character: Misty, voice: Mayumi Iizuka, voicePt: Márcia Regina }
    - { character: Brock, voice: Yuji Ueda, voicePt: Alfredo Rollo }
    - { character: Jessie, voice: Megumi Hayashibara, voicePt: Isabel de Sá, villain: true }
    - { character: James, voice: Shinichiro Miki, voicePt: Márcio Araújo, villain: true }
  soundtrack:
    - { type: opening, title: Mezase Pokemon Master, artist: Rica Matsumoto }
    - { type: ending, title: Hyakugojuuichi, artist: Unsho Ishizuka }

- id: 530
  title: Bishoujo Senshi Sailor Moon
  titlePt: Sailor Moon
  format: tv
  episodes: 46
  duration: 24
  season: spring
  year: 1992
  studios: [Toei Animation]
  source: manga
  genres: [romance, fantasy, magical-girl, shoujo]
  sequel: 740
  score: 7.7
  synopsis: >-
    Chorona, gulosa e sempre atrasada, Serena salva uma gata falante chamada Lua e recebe dela um broche que a
    transforma em Sailor Moon. Sua missão é combater os monstros do Negaverso e achar a princesa da Lua. Aos poucos
    ela encontra as outras guerreiras e se encanta pelo misterioso Tuxedo Mask.
  cast:
    - { character: Serena (Usagi Tsukino), voice: Kotono Mitsuishi }
    - { character: Ami Mizuno, voice: Aya Hisakawa }
    - { character: Rei Hino, voice: Michie Tomizawa }
    - { character: Darien (Mamoru Chiba), voice: Toru Furuya }
    - { character: Rainha Beryl, voice: Keiko Han, villain: true }
  soundtrack:
    - { type: opening, title: Moonlight Densetsu, artist: DALI }
    - { type: ending, title: Heart Moving, artist: Misae Takamatsu }

- id: 813
  title: Dragon Ball Z
  aliases: [DBZ]
  format: tv
  episodes: 291
  duration: 24
  season: spring
  year: 1989
  studios: [Toei Animation]
  source: manga
  genres: [action, adventure, fantasy, martial-arts, shounen]
  prequel: 223
  sequel: 225
  score: 8.2
  synopsis: >-
    Já adulto e pai do pequeno Gohan, Goku recebe a visita de Raditz, que se diz seu irmão e revela que os dois são
    Saiyajins, guerreiros vindos do espaço. Para proteger o filho e a Terra, ele se alia ao antigo inimigo Piccolo.
    É só o começo de uma fila de adversários capazes de destruir planetas.
  cast:
    - { character: Goku, voice: Masako Nozawa, voicePt: Wendel Bezerra }
    - { character: Vegeta, voice: Ryo Horikawa, voicePt: Alfredo Rollo }
    - { character: Piccolo, voice: Toshio Furukawa, voicePt: Luiz Antônio Lobue }
    - { character: Gohan, voice: Masako Nozawa }
    - { character: Freeza, voice: Ryusei Nakao, voicePt: Carlos Campanile, villain: true }
    - { character: Cell, voice: Norio Wakamoto, voicePt: Raul Schlosser, villain: true }
  soundtrack:
    - { type: opening, title: Cha-La Head-Cha-La, artist: Hironobu Kageyama }
    - { type: opening, title: We Gotta Power, artist: Hironobu Kageyama }
    - { type: ending, title: Detekoi Tobikiri Zenkai Power!, artist: Manna }

- id: 820
  title: Ginga Eiyuu Densetsu
  aliases: [Legend of the Galactic Heroes, LOGH]
  format: ova
  episodes: 110
  duration: 26
  season: winter
  year: 1988
  studios: [K-Factory, Kitty Film Mitaka Studio]
  source: novel
  genres: [drama, sci-fi, military]
  score: 9.0
  synopsis: >-
    Há 150 anos o Império Galáctico e a Aliança dos Planetas Livres travam uma guerra sem vencedor. O impasse se
    rompe com dois estrategistas: Reinhard von Lohengramm, nobre pobre que quer derrubar a dinastia, e Yang Wen-li,
    historiador frustrado que defende uma democracia corrupta. Cada um tem inimigos piores dentro de casa.
  cast:
    - { character: Reinhard von Lohengramm, voice: Ryo Horikawa }
    - { character: Yang Wen-li, voice: Kei Tomiyama }
    - { character: Siegfried Kircheis, voice: Masashi Hironaka }
    - { character: Julian Mintz, voice: Nozomu Sasaki }
  soundtrack:
    - { type: opening, title: Skies of Love, artist: Michiru Akiyoshi }
    - { type: ending, title: Hikari no Hashi wo Koete, artist: Kei Ogura }

- id: 918
  title: Gintama
  format: tv
  episodes: 201
  duration: 24
  season: spring
  year: 2006
  studios: [Sunrise]
  source: manga
  genres: [action, comedy, sci-fi, historical, shounen]
  sequel: 9969
  score: 8.9
  synopsis: >-
    Alienígenas tomaram Edo, proibiram as espadas e deixaram os samurais sem emprego. Gintoki Sakata, veterano da
    guerra viciado em doces, sobrevive aceitando qualquer bico com o certinho Shinpachi e a fortíssima Kagura. O
    aluguel vive atrasado e os serviços acabam em paródia, pancadaria ou lágrimas.
  cast:
    - { character: Gintoki Sakata, voice: Tomokazu Sugita }
    - { character: Shinpachi Shimura, voice: Daisuke Sakaguchi }
    - { character: Kagura, voice: Rie Kugimiya }
    - { character: Toshiro Hijikata, voice: Kazuya Nakai }
    - { character: Shinsuke Takasugi, voice: Takehito Koyasu, villain: true }
  soundtrack:
    - { type: opening, title: Pray, artist: Tommy heavenly6 }
    - { type: opening, title: Donten, artist: DOES }
    - { type: ending, title: Fuusen Gum, artist: Captain Straydum }
