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

- id: 5
  title: "Cowboy Bebop: Tengoku no Tobira"
  titlePt: "Cowboy Bebop: O Filme"
  aliases: [Knockin' on Heaven's Door]
  format: movie
  episodes: 1
  duration: 115
  season: summer
  year: 2001
  studios: [Bones]
  source: original
  genres: [action, sci-fi]
  score: 8.4
  synopsis: >-
    Às vésperas do Halloween, um caminhão-tanque explode em Marte e espalha uma doença que ninguém identifica. A
    recompensa recorde põe Spike, Jet, Faye e Ed atrás do culpado, cada um por seu lado. As pistas levam a um
    laboratório farmacêutico e a Vincent, ex-soldado dado como morto há anos.

- id: 6
  title: Trigun
  format: tv
  episodes: 26
  duration: 24
  season: spring
  year: 1998
  studios: [Madhouse]
  source: manga
  genres: [action, adventure, sci-fi, shounen]
  score: 8.2
  synopsis: >-
    Vash, o Estouro da Boiada, tem a cabeça a prêmio por 60 bilhões de dólares duplos e a fama de arrasar cidades
    inteiras. Enviadas por uma seguradora para conter o prejuízo, Meryl e Milly cruzam um planeta desértico atrás
    dele e encontram um pistoleiro bobalhão, louco por rosquinhas, que se recusa a matar.
  cast:
    - { character: Vash, voice: Masaya Onosaka }
    - { character: Meryl Stryfe, voice: Hiromi Tsuru }
    - { character: Milly Thompson, voice: Satsuki Yukino }
    - { character: Nicholas D. Wolfwood, voice: Sho Hayami }
    - { character: Legato Bluesummers, voice: Toshihiko Seki, villain: true }
  soundtrack:
    - { type: opening, title: H.T., artist: Tsuneo Imahori }
    - { type: ending, title: Kaze wa Mirai ni Fuku, artist: "AKIMA & NEOS" }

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
    lado de Rei e Asuka, enquanto cada batalha cobra mais um pedaço de sua sanidade.
  cast:
    - { character: Shinji Ikari, voice: Megumi Ogata, voicePt: Fábio Lucindo }
    - { character: Rei Ayanami, voice: Megumi Hayashibara }
    - { character: Asuka Langley Soryu, voice: Yuko Miyamura }
    - { character: Misato Katsuragi, voice: Kotono Mitsuishi }
    - { character: Gendo Ikari, voice: Fumihiko Tachiki }
  soundtrack:
    - { type: opening, title: Zankoku na Tenshi no Thesis, artist: Yoko Takahashi }
    - { type: ending, title: Fly Me to the Moon, artist: Claire }

- id: 32
  title: "Shinseiki Evangelion Movie: Air/Magokoro wo, Kimi ni"
  titlePt: The End of Evangelion
  aliases: [EoE]
  format: movie
  episodes: 1
  duration: 87
  season: summer
  year: 1997
  studios: [Gainax, Production I.G]
  source: original
  genres: [avant-garde, drama, sci-fi, mecha, psychological]
  prequel: 30
  score: 8.6
  synopsis: >-
    Com os Anjos fora do caminho, a SEELE se volta contra a NERV para pôr em prática o Projeto de Instrumentalidade
    Humana. Misato tenta levar um Shinji apático até o Eva-01 em meio à invasão do quartel-general, enquanto Gendo
    segue o próprio plano ao lado de Rei. O filme dá outro desfecho à série de TV.
  cast:
    - { character: Shinji Ikari, voice: Megumi Ogata }
    - { character: Rei Ayanami, voice: Megumi Hayashibara }
    - { character: Asuka Langley Soryu, voice: Yuko Miyamura }
    - { character: Misato Katsuragi, voice: Kotono Mitsuishi }
    - { character: Gendo Ikari, voice: Fumihiko Tachiki }
  soundtrack:
    - { type: ending, title: "Thanatos -If I Can't Be Yours-", artist: "Loren & Mash" }

- id: 33
  title: Kenpuu Denki Berserk
  titlePt: Berserk
  aliases: [Berserk 1997]
  format: tv
  episodes: 25
  duration: 23
  season: fall
  year: 1997
  studios: [OLM]
  source: manga
  genres: [action, adventure, drama, fantasy, horror, seinen]
  score: 8.6
  synopsis: >-
    Criado em campos de batalha, o mercenário Guts só confia na própria espada até perder um duelo para Griffith,
    líder do Bando do Falcão. Obrigado a entrar no grupo, ele luta pelo reino de Midland, bate de frente com a
    comandante Casca e começa a medir o preço do sonho de um homem que quer um reino só seu.
  cast:
    - { character: Guts, voice: Nobutoshi Canna }
    - { character: Griffith, voice: Toshiyuki Morikawa }
    - { character: Casca, voice: Yuko Miyamura }
    - { character: Judeau, voice: Akira Ishida }
    - { character: Zodd, voice: Kenji Utsumi, villain: true }
  soundtrack:
    - { type: opening, title: Tell Me Why, artist: Penpals }
    - { type: ending, title: Waiting So Long, artist: Silver Fins }

- id: 43
  title: Koukaku Kidoutai
  titlePt: O Fantasma do Futuro
  aliases: [Ghost in the Shell, GitS]
  format: movie
  episodes: 1
  duration: 82
  season: fall
  year: 1995
  studios: [Production I.G]
  source: manga
  genres: [action, mystery, sci-fi, psychological, seinen]
  sequel: 468
  score: 8.3
  synopsis: >-
    Em 2029, cérebros se ligam direto à rede e podem ser invadidos como qualquer computador. A major Motoko
    Kusanagi, ciborgue da Seção 9, caça com Batou e Togusa o Mestre dos Fantoches, hacker que reescreve as
    lembranças das vítimas. Quanto mais avança no caso, mais ela duvida do que ainda tem de humano.
  cast:
    - { character: Motoko Kusanagi, voice: Atsuko Tanaka }
    - { character: Batou, voice: Akio Otsuka }
    - { character: Togusa, voice: Koichi Yamadera }
    - { character: Daisuke Aramaki, voice: Tamio Oki }
    - { character: Mestre dos Fantoches, voice: Iemasa Kayumi, villain: true }
  soundtrack:
    - { type: ending, title: Reincarnation, artist: Kenji Kawai }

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

- id: 45
  title: "Rurouni Kenshin: Meiji Kenkaku Romantan"
  titlePt: Samurai X
  aliases: [Rurouni Kenshin]
  format: tv
  episodes: 94
  duration: 25
  season: winter
  year: 1996
  studios: [Gallop, Studio Deen]
  source: manga
  genres: [action, adventure, comedy, romance, historical, shounen]
  prequel: 44
  score: 8.3
  synopsis: >-
    Temido no fim do xogunato como Battousai, o Retalhador, Kenshin Himura virou andarilho e carrega uma espada de
    lâmina invertida para nunca mais matar. Em Tóquio, ele ganha abrigo no dojo de Kaoru Kamiya e a amizade de
    Yahiko e Sanosuke, mas velhos inimigos aparecem para pôr o juramento à prova.
  cast:
    - { character: Kenshin Himura, voice: Mayo Suzukaze, voicePt: Tatá Guarnieri }
    - { character: Kaoru Kamiya, voice: Miki Fujitani, voicePt: Denise Reis }
    - { character: Sanosuke Sagara, voice: Yuji Ueda }
    - { character: Yahiko Myojin, voice: Miina Tominaga }
    - { character: Hajime Saito, voice: Hirotaka Suzuoki }
    - { character: Makoto Shishio, voice: Masanori Ikeda, villain: true }
  soundtrack:
    - { type: opening, title: Sobakasu, artist: Judy and Mary }
    - { type: opening, title: "1/2", artist: Makoto Kawamoto }
    - { type: ending, title: Tactics, artist: The Yellow Monkey }
    - { type: ending, title: "Heart of Sword: Yoake Mae", artist: T.M.Revolution }

- id: 47
  title: Akira
  format: movie
  episodes: 1
  duration: 124
  season: summer
  year: 1988
  studios: [Tokyo Movie Shinsha]
  source: manga
  genres: [action, horror, sci-fi, supernatural, seinen]
  score: 8.2
  synopsis: >-
    Neo-Tóquio, 2019: erguida sobre as ruínas da antiga capital, a cidade ferve com protestos e gangues de
    motoqueiros. Depois de um acidente com uma criança estranha, Tetsuo é levado pelo exército e desperta poderes
    que mal controla. Kaneda sai atrás do amigo e esbarra no segredo militar chamado Akira.
  cast:
    - { character: Shotaro Kaneda, voice: Mitsuo Iwata }
    - { character: Tetsuo Shima, voice: Nozomu Sasaki }
    - { character: Kei, voice: Mami Koyama }
    - { character: Coronel Shikishima, voice: Taro Ishida }
  soundtrack:
    - { type: ending, title: Kaneda, artist: Geinoh Yamashirogumi }

- id: 57
  title: Beck
  aliases: ["Beck: Mongolian Chop Squad"]
  format: tv
  episodes: 26
  duration: 24
  season: fall
  year: 2004
  studios: [Madhouse]
  source: manga
  genres: [drama, music, slice-of-life, shounen]
  score: 8.3
  synopsis: >-
    Aos 14 anos, Koyuki acha a própria vida um tédio, até salvar um cachorro esquisito e conhecer o dono, o
    guitarrista Ryusuke. Ele descobre o rock, trabalha para pagar as aulas de guitarra e acaba entrando na banda do
    amigo. Entre ensaios e shows quase vazios, é Maho quem repara na voz que ele tem.

- id: 59
  title: Chobits
  format: tv
  episodes: 26
  duration: 24
  season: spring
  year: 2002
  studios: [Madhouse]
  source: manga
  genres: [comedy, drama, romance, sci-fi, seinen]
  score: 7.4
  synopsis: >-
    Vindo da roça para fazer cursinho em Tóquio, Hideki não tem como comprar uma persocom, computador com forma
    humana. Por sorte acha uma no lixo, mas ela só sabe dizer "Chi". Enquanto lhe ensina tudo do zero, ele ouve
    falar de uma série lendária de máquinas capazes de ter sentimentos.

- id: 66
  title: Azumanga Daiou The Animation
  aliases: [Azumanga Daioh]
  format: tv
  episodes: 26
  duration: 24
  season: spring
  year: 2002
  studios: [J.C.Staff]
  source: manga
  genres: [comedy, school, slice-of-life]
  score: 8.1
  synopsis: >-
    Chiyo tem dez anos e pulou direto para o ensino médio, onde divide a sala com a avoada Osaka, a elétrica Tomo e
    Sakaki, que ama gatos e vive levando mordida. A professora Yukari consegue ser menos madura que todas. Em
    esquetes curtas, passam três anos de provas, gincanas e férias na praia.

- id: 71
  title: Full Metal Panic!
  aliases: [FMP]
  format: tv
  episodes: 24
  duration: 23
  season: winter
  year: 2002
  studios: [Gonzo]
  source: light-novel
  genres: [action, comedy, sci-fi, mecha, military]
  sequel: 72
  score: 7.6
  synopsis: >-
    Sargento da organização mercenária Mithril, Sousuke Sagara se matricula em um colégio japonês para proteger
    Kaname Chidori sem que ela saiba. Ele pilota robôs de combate como poucos, mas vê uma bomba em cada armário da
    escola. As trapalhadas perdem a graça quando terroristas vêm mesmo atrás da garota.
  cast:
    - { character: Sousuke Sagara, voice: Tomokazu Seki }
    - { character: Kaname Chidori, voice: Satsuki Yukino }
    - { character: Teletha Testarossa, voice: Yukana }
    - { character: Kurz Weber, voice: Shinichiro Miki }
    - { character: Melissa Mao, voice: Michiko Neya }
    - { character: Gauron, voice: Masahiko Tanaka, villain: true }
  soundtrack:
    - { type: opening, title: Tomorrow, artist: Mikuni Shimokawa }
    - { type: ending, title: Karenai Hana, artist: Mikuni Shimokawa }

- id: 90
  title: Shin Kidou Senki Gundam Wing
  titlePt: Gundam Wing
  aliases: [Mobile Suit Gundam Wing]
  format: tv
  episodes: 49
  duration: 24
  season: spring
  year: 1995
  studios: [Sunrise]
  source: original
  genres: [action, drama, sci-fi, mecha, military]
  score: 7.7
  synopsis: >-
    Oprimidas pela Aliança da Terra, as colônias espaciais enviam cinco adolescentes, cada um com um Gundam, para
    atacar a organização OZ. Heero Yuy cai no mar e tem o rosto visto por Relena, filha de um diplomata. Sem se
    conhecerem, os pilotos se veem usados nas manobras políticas de Treize e Zechs.

- id: 120
  title: Fruits Basket
  aliases: [Furuba, Fruits Basket 2001]
  format: tv
  episodes: 26
  duration: 24
  season: summer
  year: 2001
  studios: [Studio Deen]
  source: manga
  genres: [comedy, drama, romance, supernatural, shoujo]
  score: 7.7
  synopsis: >-
    Órfã e morando escondida numa barraca, Tohru Honda é acolhida na casa do colega Yuki Sohma em troca de ajuda nas
    tarefas. Logo descobre que ele, Kyo e Shigure viram animais do zodíaco chinês quando abraçados por alguém do
    sexo oposto. Nesta primeira adaptação, guardar o segredo a aproxima das mágoas da família.
  cast:
    - { character: Tohru Honda, voice: Yui Horie }
    - { character: Kyo Sohma, voice: Tomokazu Seki }
    - { character: Yuki Sohma, voice: Aya Hisakawa }
    - { character: Shigure Sohma, voice: Ryotaro Okiayu }
    - { character: Akito Sohma, voice: Murasaki Wakaba, villain: true }
  soundtrack:
    - { type: opening, title: For Fruits Basket, artist: Ritsuko Okazaki }
    - { type: ending, title: Chiisana Inori, artist: Ritsuko Okazaki }

- id: 121
  title: Fullmetal Alchemist
  aliases: [FMA, Hagane no Renkinjutsushi, FMA 2003]
  format: tv
  episodes: 51
  duration: 24
  season: fall
  year: 2003
  studios: [Bones]
  source: manga
  genres: [action, adventure, drama, fantasy, military, shounen]
  sequel: 430
  score: 8.1
  synopsis: >-
    Tentar trazer a mãe de volta custou a Edward Elric um braço e uma perna, e deixou a alma do caçula Alphonse
    presa a uma armadura. Ed se torna alquimista federal para procurar a Pedra Filosofal e recuperar os corpos dos
    dois. Esta primeira versão parte do mangá e depois segue uma trama própria.
  cast:
    - { character: Edward Elric, voice: Romi Park, voicePt: Marcelo Campos }
    - { character: Alphonse Elric, voice: Rie Kugimiya, voicePt: Rodrigo Andreatto }
    - { character: Roy Mustang, voice: Toru Okawa, voicePt: Hermes Baroli }
    - { character: Winry Rockbell, voice: Megumi Toyoguchi }
    - { character: Luxúria, voice: Yuko Sato, villain: true }
    - { character: Inveja, voice: Mayumi Yamaguchi, villain: true }
  soundtrack:
    - { type: opening, title: Melissa, artist: Porno Graffitti }
    - { type: opening, title: Ready Steady Go, artist: L'Arc-en-Ciel }
    - { type: opening, title: Rewrite, artist: Asian Kung-Fu Generation }
    - { type: ending, title: Kesenai Tsumi, artist: Nana Kitade }

- id: 136
  title: Hunter x Hunter
  aliases: [HxH 1999, Hunter x Hunter 1999]
  format: tv
  episodes: 62
  duration: 23
  season: fall
  year: 1999
  studios: [Nippon Animation]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  sequel: 137
  score: 8.4
  synopsis: >-
    Ao saber que o pai está vivo e é um Hunter lendário, Gon Freecss deixa a Ilha da Baleia para prestar o mesmo
    exame que ele. Entre provas que eliminam e até matam candidatos, faz amizade com Kurapika, Leorio e Killua e
    chama a atenção do perigoso Hisoka. É a primeira série de TV baseada no mangá.
  cast:
    - { character: Gon Freecss, voice: Junko Takeuchi }
    - { character: Killua Zoldyck, voice: Kanako Mitsuhashi }
    - { character: Kurapika, voice: Yuki Kaida }
    - { character: Leorio, voice: Hozumi Goda }
    - { character: Hisoka, voice: Hiroki Takahashi, villain: true }
  soundtrack:
    - { type: opening, title: Ohayou., artist: Keno }
    - { type: ending, title: Kaze no Uta, artist: Minako Honda }

- id: 154
  title: Shaman King
  format: tv
  episodes: 64
  duration: 23
  season: summer
  year: 2001
  studios: [Xebec]
  source: manga
  genres: [action, adventure, comedy, supernatural, shounen]
  score: 7.8
  synopsis: >-
    Cortando caminho pelo cemitério, Manta conhece Yoh Asakura, um garoto sossegado que conversa com fantasmas. Yoh
    é xamã e se alia ao espírito do samurai Amidamaru para disputar o torneio que, a cada 500 anos, escolhe o Rei
    Xamã. Ele só quer uma vida mansa, mas a noiva Anna não o deixa faltar a um treino.
  cast:
    - { character: Yoh Asakura, voice: Yuko Sato }
    - { character: Anna Kyoyama, voice: Megumi Hayashibara }
    - { character: Amidamaru, voice: Katsuyuki Konishi }
    - { character: Ren Tao, voice: Romi Park }
    - { character: Hao, voice: Minami Takayama, villain: true }
  soundtrack:
    - { type: opening, title: Over Soul, artist: Megumi Hayashibara }
    - { type: ending, title: Trust You, artist: Megumi Hayashibara }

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

- id: 170
  title: Slam Dunk
  format: tv
  episodes: 101
  duration: 23
  season: fall
  year: 1993
  studios: [Toei Animation]
  source: manga
  genres: [sports, comedy, school, shounen]
  score: 8.5
  synopsis: >-
    Depois de levar cinquenta foras, o encrenqueiro Hanamichi Sakuragi entra no time de basquete do Shohoku só para
    impressionar Haruko. Ele não sabe as regras, irrita o capitão Akagi e morre de ciúme do astro Rukawa. De rebote
    em rebote, o autoproclamado gênio toma gosto pelo jogo e pela briga por uma vaga no nacional.

- id: 182
  title: Tenkuu no Escaflowne
  aliases: [The Vision of Escaflowne]
  format: tv
  episodes: 26
  duration: 24
  season: spring
  year: 1996
  studios: [Sunrise]
  source: original
  genres: [adventure, fantasy, romance, mecha, isekai]
  score: 7.7
  synopsis: >-
    Hitomi, corredora que lê tarô para as amigas, vê um rapaz enfrentar um dragão na pista da escola e é levada com
    ele para Gaea. O jovem é Van, rei de um país atacado pelo império Zaibach. As visões da garota passam a guiá-lo
    na guerra, travada a bordo da armadura gigante Escaflowne.

- id: 185
  title: Initial D First Stage
  aliases: [Initial D]
  format: tv
  episodes: 26
  duration: 25
  season: spring
  year: 1998
  studios: [Gallop, Studio Comet]
  source: manga
  genres: [action, drama, sports, seinen]
  sequel: 186
  score: 8.4
  synopsis: >-
    Há cinco anos, Takumi Fujiwara desce o monte Akina de madrugada entregando o tofu do pai num velho Toyota AE86.
    Ele nem gosta de carros, mas virou um mestre do drift sem perceber. Quando ultrapassa um piloto dos RedSuns,
    corredores de toda a região aparecem para desafiá-lo.

- id: 186
  title: Initial D Second Stage
  format: tv
  episodes: 13
  duration: 25
  season: fall
  year: 1999
  studios: [Pastel]
  source: manga
  genres: [action, drama, sports, seinen]
  prequel: 185
  sequel: 187
  score: 8.1
  synopsis: >-
    A equipe Emperor chega a Gunma com seus Lancer Evolution de tração integral e vai derrubando os corredores
    locais. Takumi vira o próximo alvo justo quando anda abalado por causa de Natsuki. Diante de Kyoichi Sudo, ele
    começa a sentir que talento pode não bastar para um carro tão antigo.

- id: 189
  title: Love Hina
  format: tv
  episodes: 24
  duration: 23
  season: spring
  year: 2000
  studios: [Xebec]
  source: manga
  genres: [comedy, ecchi, romance, shounen]
  score: 7.1
  synopsis: >-
    Keitaro Urashima já levou bomba duas vezes no vestibular da Universidade de Tóquio, mas insiste por causa de uma
    promessa feita a uma menina na infância. Sem ter onde morar, vira gerente da pensão da avó, hoje um dormitório
    feminino. As moradoras o recebem mal, a começar pela estudiosa e explosiva Naru.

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

- id: 202
  title: Wolf's Rain
  format: tv
  episodes: 26
  duration: 23
  season: winter
  year: 2003
  studios: [Bones]
  source: original
  genres: [action, adventure, drama, fantasy, sci-fi]
  score: 7.8
  synopsis: >-
    Dados como extintos há duzentos anos, os lobos sobrevivem disfarçados de gente em cidades decadentes. Kiba segue
    o perfume da flor lunar e reúne Tsume, Hige e Toboe na busca pelo Paraíso. A guia é Cheza, garota criada em
    laboratório e cobiçada pelo nobre Darcia, que tem seus motivos para chegar lá.

- id: 205
  title: Samurai Champloo
  format: tv
  episodes: 26
  duration: 24
  season: spring
  year: 2004
  studios: [Manglobe]
  source: original
  genres: [action, adventure, comedy, historical]
  score: 8.5
  synopsis: >-
    A garçonete Fuu salva da execução dois espadachins que só querem matar um ao outro: o vagabundo Mugen e o ronin
    Jin. Em troca, exige que a ajudem a achar o samurai com cheiro de girassóis. Sempre com fome e sem um tostão, o
    trio atravessa um Japão do período Edo misturado com hip-hop e grafite.
  cast:
    - { character: Mugen, voice: Kazuya Nakai }
    - { character: Jin, voice: Ginpei Sato }
    - { character: Fuu, voice: Ayako Kawasumi }
    - { character: Kagetoki Kariya, voice: Takayuki Sugo, villain: true }
  soundtrack:
    - { type: opening, title: Battlecry, artist: Nujabes feat. Shing02 }
    - { type: ending, title: Shiki no Uta, artist: MINMI }

- id: 210
  title: Ranma ½
  aliases: [Ranma 1/2]
  format: tv
  episodes: 161
  duration: 23
  season: spring
  year: 1989
  studios: [Studio Deen]
  source: manga
  genres: [action, comedy, romance, martial-arts, shounen]
  score: 7.8
  synopsis: >-
    Por ter caído numa fonte amaldiçoada na China, Ranma Saotome vira garota com água fria, e seu pai vira panda. Os
    dois se hospedam no dojo dos Tendo, onde o rapaz descobre que está noivo da geniosa Akane. Nenhum deles aceita o
    arranjo, e a fila de rivais e pretendentes transforma tudo em duelo.
  cast:
    - { character: Ranma Saotome, voice: Kappei Yamaguchi }
    - { character: Akane Tendo, voice: Noriko Hidaka }
    - { character: Ryouga Hibiki, voice: Koichi Yamadera }
  soundtrack:
    - { type: opening, title: Jajauma ni Sasenaide, artist: Etsuko Nishio }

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

- id: 225
  title: Dragon Ball GT
  aliases: [DBGT]
  format: tv
  episodes: 64
  duration: 24
  season: winter
  year: 1996
  studios: [Toei Animation]
  source: original
  genres: [action, adventure, comedy, fantasy, sci-fi, shounen]
  prequel: 813
  score: 6.5
  synopsis: >-
    Um pedido desastrado de Pilaf transforma Goku em criança de novo e espalha as Esferas do Dragão de estrelas
    negras pela galáxia. Se elas não forem reunidas em um ano, a Terra vai explodir. Goku parte numa nave com Trunks
    e a neta Pan, pulando de planeta em planeta com a ajuda do robozinho Giru.
  cast:
    - { character: Goku, voice: Masako Nozawa }
    - { character: Pan, voice: Yuko Minaguchi }
    - { character: Trunks, voice: Takeshi Kusao, voicePt: Marcelo Campos }
    - { character: Vegeta, voice: Ryo Horikawa, voicePt: Alfredo Rollo }
    - { character: Baby, voice: Yusuke Numata, villain: true }
  soundtrack:
    - { type: opening, title: Dan Dan Kokoro Hikareteku, artist: Field of View }
    - { type: ending, title: Hitori ja Nai, artist: Deen }
    - { type: ending, title: Don't You See!, artist: Zard }

- id: 226
  title: Elfen Lied
  format: tv
  episodes: 13
  duration: 25
  season: summer
  year: 2004
  studios: [Arms]
  source: manga
  genres: [action, drama, horror, romance, psychological, seinen]
  score: 7.5
  synopsis: >-
    Lucy, uma mutante de chifres e braços invisíveis, foge do laboratório onde era cobaia e deixa um massacre para
    trás. Ferida na cabeça, surge numa praia de Kamakura com a mente de uma criança, capaz de dizer apenas "Nyu". Os
    primos Kouta e Yuka a levam para casa sem imaginar quem ela é nem quem a persegue.
  cast:
    - { character: Lucy, voice: Sanae Kobayashi }
    - { character: Kouta, voice: Chihiro Suzuki }
    - { character: Yuka, voice: Mamiko Noto }
    - { character: Nana, voice: Yuki Matsuoka }
    - { character: Bando, voice: Joji Nakata, villain: true }
  soundtrack:
    - { type: opening, title: Lilium, artist: Kumiko Noma }
    - { type: ending, title: Be Your Girl, artist: Chieko Kawabe }

- id: 227
  title: FLCL
  aliases: [Fooly Cooly, Furi Kuri]
  format: ova
  episodes: 6
  duration: 25
  season: spring
  year: 2000
  studios: [Gainax, Production I.G]
  source: original
  genres: [action, avant-garde, comedy, sci-fi, mecha]
  score: 8.0
  synopsis: >-
    Naota, de 12 anos, jura que nada acontece na sua cidade, até ser atropelado por uma Vespa e levar um golpe de
    baixo elétrico na testa. Do galo começam a sair robôs, e a culpada, Haruko, se instala na casa dele como
    empregada. Entre ela e Mamimi, a namorada do irmão ausente, crescer fica bem mais confuso.
  cast:
    - { character: Naota Nandaba, voice: Jun Mizuki }
    - { character: Haruko Haruhara, voice: Mayumi Shintani }
    - { character: Mamimi Samejima, voice: Izumi Kasagi }
    - { character: Eri Ninamori, voice: Mika Ito }
  soundtrack:
    - { type: ending, title: Ride on Shooting Star, artist: the pillows }

- id: 228
  title: Jigoku Shoujo
  aliases: [Hell Girl]
  format: tv
  episodes: 26
  duration: 25
  season: fall
  year: 2005
  studios: [Studio Deen]
  source: original
  genres: [horror, mystery, supernatural, psychological]
  sequel: 1594
  score: 7.6
  synopsis: >-
    Dizem que existe um site, acessível só à meia-noite, onde se pode digitar o nome de quem se odeia. Ai Enma
    aparece com um boneco de palha: basta puxar o fio para mandar a pessoa ao inferno, ao preço de ir também depois
    da morte. O jornalista Hajime e a filha Tsugumi tentam impedir os pactos.

- id: 232
  title: Cardcaptor Sakura
  titlePt: Sakura Card Captors
  aliases: [CCS]
  format: tv
  episodes: 70
  duration: 25
  season: spring
  year: 1998
  studios: [Madhouse]
  source: manga
  genres: [adventure, comedy, romance, magical-girl, shoujo]
  score: 8.2
  synopsis: >-
    Ao abrir um livro no porão de casa, Sakura Kinomoto espalha pela cidade as Cartas Clow, cada uma com poder e
    vontade próprios. O guardião Kero a encarrega de capturá-las de volta. Ela sai à caça com as roupas feitas pela
    amiga Tomoyo e ganha um rival, Shaoran Li, que veio de Hong Kong com o mesmo objetivo.
  cast:
    - { character: Sakura Kinomoto, voice: Sakura Tange, voicePt: Marli Bortoletto }
    - { character: Kero, voice: Aya Hisakawa }
    - { character: Tomoyo Daidouji, voice: Junko Iwao }
    - { character: Shaoran Li, voice: Motoko Kumai }
    - { character: Yukito Tsukishiro, voice: Megumi Ogata }
  soundtrack:
    - { type: opening, title: Catch You Catch Me, artist: Gumi }
    - { type: opening, title: Platinum, artist: Maaya Sakamoto }
    - { type: ending, title: Groovy!, artist: Kohmi Hirose }

- id: 235
  title: Meitantei Conan
  titlePt: Detetive Conan
  aliases: [Detective Conan, Case Closed]
  format: tv
  status: airing
  duration: 24
  season: winter
  year: 1996
  studios: [TMS Entertainment]
  source: manga
  genres: [adventure, comedy, mystery, shounen]
  score: 8.2
  synopsis: >-
    Envenenado por homens de preto, o detetive colegial Shinichi Kudo acorda no corpo de uma criança. Com o nome de
    Conan Edogawa, vai morar com a amiga Ran e o pai dela, o investigador fracassado Kogoro Mouri. Ele resolve os
    crimes e deixa a fama para Kogoro, à espera de uma pista da organização que o encolheu.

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

- id: 249
  title: InuYasha
  format: tv
  episodes: 167
  duration: 24
  season: fall
  year: 2000
  studios: [Sunrise]
  source: manga
  genres: [action, adventure, fantasy, romance, historical, shounen]
  sequel: 6811
  score: 7.9
  synopsis: >-
    Puxada para dentro do poço do templo da família, Kagome vai parar no Japão feudal e liberta InuYasha, um
    meio-youkai lacrado numa árvore há cinquenta anos. Quando a Joia de Quatro Almas se estilhaça, os dois têm de
    juntar os fragmentos antes de Naraku, com a ajuda de Shippou, Miroku e Sango.
  cast:
    - { character: InuYasha, voice: Kappei Yamaguchi, voicePt: Mauro Eduardo }
    - { character: Kagome Higurashi, voice: Satsuki Yukino, voicePt: Letícia Quinto }
    - { character: Miroku, voice: Koji Tsujitani }
    - { character: Sango, voice: Hoko Kuwashima }
    - { character: Sesshoumaru, voice: Ken Narita }
    - { character: Naraku, voice: Toshiyuki Morikawa, villain: true }
  soundtrack:
    - { type: opening, title: Change the World, artist: V6 }
    - { type: ending, title: My Will, artist: Dream }
    - { type: ending, title: Fukai Mori, artist: Do As Infinity }
    - { type: ending, title: Dearest, artist: Ayumi Hamasaki }

- id: 250
  title: Konjiki no Gash Bell!!
  titlePt: Zatch Bell!
  format: tv
  episodes: 150
  duration: 23
  season: spring
  year: 2003
  studios: [Toei Animation]
  source: manga
  genres: [action, adventure, comedy, supernatural, shounen]
  score: 7.6
  synopsis: >-
    Inteligente demais para ter amigos, Kiyo recebe do pai um presente estranho: Zatch, um menino sem memória que
    solta raios quando alguém lê seu livro vermelho. Ele é um dos cem mamodos enviados à Terra para disputar o trono
    de seu mundo. Ao ver a crueldade dos rivais, decide que será um rei bondoso.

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

- id: 268
  title: Golden Boy
  format: ova
  episodes: 6
  duration: 29
  season: fall
  year: 1995
  studios: [APPP]
  source: manga
  genres: [adventure, comedy, ecchi, seinen]
  score: 8.0
  synopsis: >-
    Kintaro Oe largou o curso de direito às portas da formatura e roda o Japão de bicicleta, aprendendo com cada
    bico que arruma. De programador a instrutor de natação, sempre dá com uma mulher que o toma por um tarado
    inútil. Anotando tudo no caderninho, ele acaba resolvendo o que ninguém conseguia.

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

- id: 270
  title: Hellsing
  format: tv
  episodes: 13
  duration: 23
  season: fall
  year: 2001
  studios: [Gonzo]
  source: manga
  genres: [action, horror, supernatural, seinen]
  score: 7.5
  synopsis: >-
    Sob o comando de Integra, a Organização Hellsing protege a Inglaterra dos mortos-vivos usando um deles como
    arma: o vampiro Alucard. Numa missão, ele transforma a policial Seras Victoria, que precisa aceitar a nova
    natureza enquanto o grupo investiga uma onda de vampiros fabricados com chips.
  cast:
    - { character: Alucard, voice: Joji Nakata }
    - { character: Integra Hellsing, voice: Yoshiko Sakakibara }
    - { character: Seras Victoria, voice: Fumiko Orikasa }
    - { character: Walter, voice: Motomu Kiyokawa }
    - { character: Alexander Anderson, voice: Nachi Nozawa, villain: true }
  soundtrack:
    - { type: opening, title: Logos Naki World, artist: Yasushi Ishii }
    - { type: ending, title: Shine, artist: Mr. Big }

- id: 288
  title: Bakuten Shoot Beyblade
  titlePt: Beyblade
  format: tv
  episodes: 51
  duration: 23
  season: winter
  year: 2001
  studios: [Madhouse]
  source: manga
  genres: [action, adventure, sports, kids]
  sequel: 1669
  score: 6.8
  synopsis: >-
    Tyson só pensa em batalhas de pião, e o seu ganha força quando passa a abrigar Dragoon, a fera-bit guardada pela
    família. No torneio nacional, ele mede forças com Max, Ray e o arrogante Kai. Os quatro acabam na mesma equipe
    e, com as análises de Kenny, viajam para disputar o campeonato mundial.

- id: 323
  title: Mousou Dairinin
  aliases: [Paranoia Agent]
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2004
  studios: [Madhouse]
  source: original
  genres: [avant-garde, drama, mystery, suspense, psychological]
  score: 7.7
  synopsis: >-
    Pressionada a repetir o sucesso de sua mascote, a designer Tsukiko Sagi diz ter sido atacada por um garoto de
    patins com um taco dourado. Os detetives Ikari e Maniwa duvidam, até surgirem novas vítimas. Todas estavam num
    beco sem saída, e todas parecem aliviadas depois do golpe.

- id: 329
  title: Planetes
  format: tv
  episodes: 26
  duration: 25
  season: fall
  year: 2003
  studios: [Sunrise]
  source: manga
  genres: [drama, romance, sci-fi, seinen]
  score: 8.3
  synopsis: >-
    Em 2075, um parafuso solto em órbita basta para derrubar uma nave, e alguém precisa recolher o lixo. A idealista
    Ai Tanabe é designada para o setor de detritos, o mais desprezado da empresa. Seu instrutor, Hachimaki, resmunga
    o dia todo e sonha com uma nave própria que o salário jamais pagaria.

- id: 339
  title: Serial Experiments Lain
  aliases: [Lain, SEL]
  format: tv
  episodes: 13
  duration: 23
  season: summer
  year: 1998
  studios: [Triangle Staff]
  source: original
  genres: [avant-garde, drama, mystery, sci-fi, psychological]
  score: 8.1
  synopsis: >-
    Dias depois da morte de uma aluna, as colegas recebem e-mails em que ela diz continuar viva dentro da Wired, a
    rede mundial. A tímida Lain Iwakura, que mal ligava o computador, resolve responder. À medida que enche o quarto
    de máquinas, ouve falar de outra Lain e já não sabe onde a realidade termina.
  cast:
    - { character: Lain Iwakura, voice: Kaori Shimizu }
    - { character: Alice Mizuki, voice: Yoko Asada }
    - { character: Mika Iwakura, voice: Ayako Kawasumi }
    - { character: Yasuo Iwakura, voice: Ryusuke Obayashi }
    - { character: Masami Eiri, voice: Sho Hayami }
  soundtrack:
    - { type: opening, title: Duvet, artist: Bôa }
    - { type: ending, title: Tooi Sakebi, artist: Reichi Nakaido }

- id: 355
  title: Shakugan no Shana
  aliases: [Shana]
  format: tv
  episodes: 24
  duration: 23
  season: fall
  year: 2005
  studios: [J.C.Staff]
  source: light-novel
  genres: [action, drama, fantasy, romance, school]
  sequel: 2787
  score: 7.4
  synopsis: >-
    O tempo congela na volta da escola, e Yuji Sakai fica sabendo que já morreu: ele é só uma Tocha, um resto de
    existência prestes a se apagar. Quem dá a notícia é uma guerreira de cabelos em chamas, a quem ele chama de
    Shana. Como o rapaz abriga um tesouro cobiçado por criaturas de outro mundo, ela passa a vigiá-lo.
  cast:
    - { character: Shana, voice: Rie Kugimiya }
    - { character: Yuji Sakai, voice: Satoshi Hino }
    - { character: Alastor, voice: Masashi Ebara }
    - { character: Kazumi Yoshida, voice: Ayako Kawasumi }
    - { character: Margery Daw, voice: Hitomi Nabatame }
    - { character: Friagne, voice: Junichi Suwabe, villain: true }
  soundtrack:
    - { type: opening, title: Hishoku no Sora, artist: Mami Kawada }
    - { type: opening, title: Being, artist: Kotoko }
    - { type: ending, title: Yoake Umarekuru Shoujo, artist: Yoko Takahashi }

- id: 356
  title: Fate/stay night
  aliases: [FSN, Fate 2006]
  format: tv
  episodes: 24
  duration: 24
  season: winter
  year: 2006
  studios: [Studio Deen]
  source: visual-novel
  genres: [action, fantasy, romance, supernatural]
  score: 7.3
  synopsis: >-
    Aprendiz de mago que mal sabe consertar objetos, Shirou Emiya presencia um duelo no colégio e, para não morrer,
    acaba invocando a espadachim Saber. Assim entra na Guerra do Santo Graal, em que sete mestres e seus heróis
    lendários disputam um desejo. Aliado a Rin Tohsaka, ele insiste em vencer sem sacrificar ninguém.
  cast:
    - { character: Shirou Emiya, voice: Noriaki Sugiyama }
    - { character: Saber, voice: Ayako Kawasumi }
    - { character: Rin Tohsaka, voice: Kana Ueda }
    - { character: Archer, voice: Junichi Suwabe }
    - { character: Illya, voice: Mai Kadowaki }
    - { character: Gilgamesh, voice: Tomokazu Seki, villain: true }
  soundtrack:
    - { type: opening, title: Disillusion, artist: Sachi Tainaka }
    - { type: ending, title: Anata ga Ita Mori, artist: Jyukai }

- id: 384
  title: Gantz
  format: tv
  episodes: 13
  duration: 22
  season: spring
  year: 2004
  studios: [Gonzo]
  source: manga
  genres: [action, horror, sci-fi, psychological, seinen]
  sequel: 395
  score: 7.0
  synopsis: >-
    Atropelados pelo metrô ao socorrer um mendigo, Kei Kurono e Masaru Kato reaparecem num apartamento com outros
    recém-mortos. Uma esfera negra distribui armas e trajes e manda o grupo caçar um alienígena. Ninguém explica as
    regras, e logo fica claro que ali é possível morrer de novo.

- id: 387
  title: Haibane Renmei
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2002
  studios: [Radix]
  source: manga
  genres: [drama, fantasy, mystery, psychological]
  score: 8.0
  synopsis: >-
    Uma garota sonha que está caindo e nasce de um casulo, sem lembrar quem foi. Chamada de Rakka, ganha auréola,
    asas cinzentas e um lugar entre as haibane, numa cidade cujos muros ninguém pode cruzar. Sob os cuidados de
    Reki, ela procura trabalho e tenta entender por que as duas foram parar ali.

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

- id: 395
  title: Gantz 2nd Stage
  titlePt: Gantz 2ª temporada
  format: tv
  episodes: 13
  duration: 22
  season: summer
  year: 2004
  studios: [Gonzo]
  source: manga
  genres: [action, horror, sci-fi, psychological, seinen]
  prequel: 384
  score: 7.0
  synopsis: >-
    A esfera negra convoca Kurono, Kato e Kishimoto outra vez, agora junto de novatos que não acreditam em nada do
    que ouvem. O alvo está num templo budista cujas estátuas ganham vida. Kurono anda confiante demais no traje,
    enquanto Kato só pensa em tirar todos dali e voltar para o irmão.

- id: 416
  title: Kurenai no Buta
  titlePt: "Porco Rosso: O Último Herói Romântico"
  aliases: [Porco Rosso]
  format: movie
  episodes: 1
  duration: 93
  season: summer
  year: 1992
  studios: [Studio Ghibli]
  source: manga
  genres: [adventure, comedy, drama, historical]
  score: 8.0
  synopsis: >-
    Veterano da Primeira Guerra transformado em porco, Marco ganha a vida caçando piratas do ar no Adriático.
    Abatido pelo americano Curtis, leva o hidroavião vermelho a Milão, onde a jovem Fio o reconstrói. Com a polícia
    fascista em seu encalço, ele volta para a revanche e para perto de Gina, sua velha amiga.

- id: 430
  title: "Fullmetal Alchemist: The Conqueror of Shamballa"
  titlePt: "Fullmetal Alchemist: O Conquistador de Shamballa"
  format: movie
  episodes: 1
  duration: 105
  season: summer
  year: 2005
  studios: [Bones]
  source: manga
  genres: [action, drama, fantasy, military, shounen]
  prequel: 121
  score: 7.5
  synopsis: >-
    Longe do irmão e sem poder usar alquimia, Edward Elric estuda foguetes na Munique de 1923. Ao proteger a vidente
    Noah, ele cruza com a Sociedade Thule, que quer abrir um portal para a mítica Shamballa. Alphonse também procura
    um caminho até ele, sem saber o risco que o reencontro traz.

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

- id: 435
  title: Magic Knight Rayearth
  titlePt: Guerreiras Mágicas de Rayearth
  aliases: [Rayearth]
  format: tv
  episodes: 20
  duration: 24
  season: fall
  year: 1994
  studios: [Tokyo Movie Shinsha]
  source: manga
  genres: [adventure, fantasy, isekai, magical-girl, mecha, shoujo]
  sequel: 1563
  score: 7.5
  synopsis: >-
    Numa excursão à Torre de Tóquio, Lucy, Marine e Anne são chamadas a Zefir, terra sustentada pelas orações da
    princesa Esmeralda. Ela está em poder do sacerdote Zagar, e monstros se espalham por toda parte. Para voltar
    para casa, as três desconhecidas terão de virar Guerreiras Mágicas e despertar os gênios lendários.
  cast:
    - { character: Lucy, voice: Hekiru Shiina }
    - { character: Marine, voice: Konami Yoshida }
    - { character: Anne, voice: Hiroko Kasahara }
    - { character: Esmeralda, voice: Megumi Ogata }
    - { character: Zagar, voice: Jurota Kosugi, villain: true }
  soundtrack:
    - { type: opening, title: Yuzurenai Negai, artist: Naomi Tamura }

- id: 437
  title: Perfect Blue
  format: movie
  episodes: 1
  duration: 81
  season: winter
  year: 1998
  studios: [Madhouse]
  source: novel
  genres: [avant-garde, drama, horror, suspense, psychological]
  score: 8.5
  synopsis: >-
    Mima Kirigoe larga o trio pop CHAM! para tentar a carreira de atriz, e nem todos os fãs aceitam a mudança.
    Enquanto grava cenas cada vez mais pesadas, ela descobre um site que narra sua rotina em detalhes, como se fosse
    seu diário. Crimes começam a cercá-la, e fica difícil separar o papel, o delírio e a vida.
  cast:
    - { character: Mima Kirigoe, voice: Junko Iwao }
    - { character: Rumi Hidaka, voice: Rica Matsumoto }
    - { character: Tadokoro, voice: Shinpachi Tsuji }
    - { character: Me-Mania, voice: Masaaki Okura, villain: true }
  soundtrack:
    - { type: ending, title: Season, artist: M-Voice }

- id: 442
  title: "Naruto Movie 1: Dai Katsugeki!! Yuki Hime Ninpouchou Dattebayo!"
  titlePt: "Naruto, o Filme: O Confronto Ninja no País da Neve"
  aliases: [Ninja Clash in the Land of Snow]
  format: movie
  episodes: 1
  duration: 82
  season: summer
  year: 2004
  studios: [Studio Pierrot]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  sequel: 936
  score: 7.1
  synopsis: >-
    O Time 7 é contratado para escoltar Yukie Fujikaze, a atriz favorita de Naruto, até as filmagens no País da
    Neve. Fora das telas, ela é amarga e faz de tudo para fugir da viagem. O ataque de ninjas com armaduras de
    chakra revela que a estrela tem um passado naquela terra, e Kakashi sabe qual é.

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

- id: 467
  title: "Koukaku Kidoutai: Stand Alone Complex"
  titlePt: "Ghost in the Shell: Stand Alone Complex"
  aliases: [GitS SAC]
  format: tv
  episodes: 26
  duration: 25
  season: fall
  year: 2002
  studios: [Production I.G]
  source: manga
  genres: [action, mystery, sci-fi, seinen]
  sequel: 801
  score: 8.4
  synopsis: >-
    No Japão de 2030, os crimes cibernéticos mais delicados vão para a Seção 9, equipe da major Motoko Kusanagi.
    Entre androides defeituosos e tanques descontrolados, ressurge o caso do Homem que Ri, hacker que esconde o
    rosto até dos olhos das testemunhas. A investigação mexe com empresas e políticos poderosos.

- id: 468
  title: Innocence
  aliases: ["Ghost in the Shell 2: Innocence"]
  format: movie
  episodes: 1
  duration: 99
  season: winter
  year: 2004
  studios: [Production I.G]
  source: manga
  genres: [sci-fi, mystery, psychological, seinen]
  prequel: 43
  score: 7.8
  synopsis: >-
    Androides de companhia de um mesmo modelo matam os donos e se destroem em seguida. Batou, cada vez mais
    solitário e mais máquina, assume o caso ao lado de Togusa. Da yakuza à mansão de um hacker, a investigação os
    leva à fabricante Locus Solus e à pergunta sobre o que separa gente de bonecas.

- id: 481
  title: "Yu☆Gi☆Oh! Duel Monsters"
  titlePt: Yu-Gi-Oh!
  aliases: [Yugioh]
  format: tv
  episodes: 224
  duration: 23
  season: spring
  year: 2000
  studios: [Gallop]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  sequel: 482
  score: 7.5
  synopsis: >-
    Desde que montou o Enigma do Milênio, o tímido Yugi Muto divide o corpo com o espírito de um faraó sem memória.
    Depois de vencer Seto Kaiba nas cartas, ele chama a atenção de Pegasus, criador do jogo, que rouba a alma de seu
    avô. Para resgatá-la, Yugi embarca com Joey, Téa e Tristan rumo ao Reino dos Duelistas.
  cast:
    - { character: Yugi Muto, voice: Shunsuke Kazama, voicePt: Marcelo Campos }
    - { character: Seto Kaiba, voice: Kenjiro Tsuda }
    - { character: Joey Wheeler, voice: Hiroki Takahashi }
    - { character: Téa Gardner, voice: Maki Saito }
    - { character: Maximillion Pegasus, voice: Jiro Takasugi, villain: true }
  soundtrack:
    - { type: opening, title: Voice, artist: Cloud }
    - { type: ending, title: Genki no Shower, artist: Aki Maeda }

- id: 482
  title: "Yu☆Gi☆Oh! Duel Monsters GX"
  titlePt: Yu-Gi-Oh! GX
  format: tv
  episodes: 180
  duration: 24
  season: fall
  year: 2004
  studios: [Gallop]
  source: manga
  genres: [action, comedy, fantasy, school, shounen]
  prequel: 481
  sequel: 3972
  score: 7.2
  synopsis: >-
    Atrasado para o exame da Academia de Duelos, Jaden Yuki esbarra num duelista famoso e ganha a carta do Kuriboh
    Alado. Ele derrota um professor, mas vai parar no pior dormitório da ilha. Com seus Heróis Elementares e o amigo
    Syrus, enfrenta alunos de elite e as forças escondidas sob a escola.

- id: 486
  title: "Kino no Tabi: The Beautiful World"
  aliases: [Kino's Journey]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2003
  studios: [A.C.G.T.]
  source: light-novel
  genres: [adventure, slice-of-life, psychological]
  score: 8.3
  synopsis: >-
    Kino viaja com Hermes, uma motocicleta falante, e nunca passa mais de três dias no mesmo país. Num deles, as
    pessoas se isolaram por lerem os pensamentos umas das outras; em outro, a cidadania se ganha numa arena. Kino
    observa sem julgar e só saca a arma quando a própria vida está em jogo.

- id: 508
  title: Tottoko Hamtarou
  titlePt: Hamtaro
  format: tv
  episodes: 296
  duration: 23
  season: summer
  year: 2000
  studios: [TMS Entertainment]
  source: manga
  genres: [adventure, comedy, kids]
  synopsis: >-
    Basta Laura sair para a escola que seu hamster, Hamtaro, escapa da gaiola e corre para o clube subterrâneo dos
    Ham-Hams. Com Bijou, o Chefe e o resto da turma, ele explora o bairro e dá um jeito de resolver, em segredo, os
    problemas dos donos. No fim do dia, está de volta como se nada tivesse acontecido.

- id: 512
  title: Majo no Takkyuubin
  titlePt: O Serviço de Entregas da Kiki
  aliases: [Kiki's Delivery Service]
  format: movie
  episodes: 1
  duration: 103
  season: summer
  year: 1989
  studios: [Studio Ghibli]
  source: novel
  genres: [adventure, comedy, drama, fantasy]
  score: 8.2
  synopsis: >-
    Toda bruxa deve passar um ano longe de casa ao completar 13 anos, e Kiki escolhe uma cidade à beira-mar para
    viver com o gato Jiji. Como só sabe voar, monta um serviço de entregas na padaria de Osono. Entre clientes
    difíceis e a amizade com Tombo, ela descobre o cansaço e as dúvidas de se virar sozinha.
  cast:
    - { character: Kiki, voice: Minami Takayama }
    - { character: Jiji, voice: Rei Sakuma }
    - { character: Tombo, voice: Kappei Yamaguchi }
    - { character: Osono, voice: Keiko Toda }
  soundtrack:
    - { type: opening, title: Rouge no Dengon, artist: Yumi Arai }
    - { type: ending, title: Yasashisa ni Tsutsumareta Nara, artist: Yumi Arai }

- id: 513
  title: Tenkuu no Shiro Laputa
  titlePt: O Castelo no Céu
  aliases: [Castle in the Sky, Laputa]
  format: movie
  episodes: 1
  duration: 124
  season: summer
  year: 1986
  studios: [Studio Ghibli]
  source: original
  genres: [adventure, fantasy, romance, sci-fi]
  score: 8.3
  synopsis: >-
    Uma menina desce flutuando do céu e cai nos braços de Pazu, ajudante numa mina. Ela é Sheeta, e o cristal que
    leva no pescoço aponta para Laputa, a ilha voadora que o pai do garoto jurava ter visto. Os dois correm para
    chegar lá, perseguidos pelos piratas de Dola e pelos soldados a serviço de Muska.
  cast:
    - { character: Pazu, voice: Mayumi Tanaka }
    - { character: Sheeta, voice: Keiko Yokozawa }
    - { character: Dola, voice: Kotoe Hatsui }
    - { character: Muska, voice: Minori Terada, villain: true }
  soundtrack:
    - { type: ending, title: Kimi wo Nosete, artist: Azumi Inoue }

- id: 523
  title: Tonari no Totoro
  titlePt: Meu Amigo Totoro
  aliases: [My Neighbor Totoro]
  format: movie
  episodes: 1
  duration: 86
  season: spring
  year: 1988
  studios: [Studio Ghibli]
  source: original
  genres: [adventure, fantasy, supernatural]
  score: 8.2
  synopsis: >-
    Satsuki e a pequena Mei se mudam com o pai para uma casa velha no campo, perto do hospital onde a mãe se trata.
    Explorando o quintal, a caçula topa com Totoro, um enorme espírito da floresta que os adultos não veem. Com ele
    e um ônibus em forma de gato, as irmãs atravessam um verão de descobertas e saudade.
  cast:
    - { character: Satsuki Kusakabe, voice: Noriko Hidaka }
    - { character: Mei Kusakabe, voice: Chika Sakamoto }
    - { character: Totoro, voice: Hitoshi Takagi }
    - { character: Tatsuo Kusakabe, voice: Shigesato Itoi }
  soundtrack:
    - { type: opening, title: Sanpo, artist: Azumi Inoue }
    - { type: ending, title: Tonari no Totoro, artist: Azumi Inoue }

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

- id: 528
  title: "Pokemon Movie 01: Mewtwo no Gyakushuu"
  titlePt: "Pokémon: O Filme"
  aliases: [Mewtwo Contra-Ataca, "Pokémon: The First Movie"]
  format: movie
  episodes: 1
  duration: 85
  season: summer
  year: 1998
  studios: [OLM]
  source: game
  genres: [action, adventure, fantasy, kids]
  sequel: 1117
  score: 7.6
  synopsis: >-
    Clonado a partir do lendário Mew, Mewtwo se revolta ao perceber que foi criado para servir de arma. Ele atrai
    treinadores a uma ilha cercada por tempestades, e Ash aceita o convite com Misty, Brock e Pikachu. O anfitrião
    pretende copiar os Pokémon dos visitantes e provar que os clones são superiores.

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

- id: 532
  title: Bishoujo Senshi Sailor Moon S
  titlePt: Sailor Moon S
  format: tv
  episodes: 38
  duration: 24
  year: 1994
  studios: [Toei Animation]
  source: manga
  genres: [drama, romance, magical-girl, shoujo]
  prequel: 740
  sequel: 1239
  score: 7.9
  synopsis: >-
    Rei tem visões do fim do mundo, e monstros criados pelo professor Tomoe começam a arrancar os cristais de
    coração puro das pessoas. Duas novas guerreiras, Sailor Urano e Sailor Netuno, procuram os mesmos três talismãs
    que o inimigo. Elas aceitam sacrificar inocentes pela missão, algo que Serena não admite.

- id: 552
  title: Digimon Adventure
  aliases: [Digimon]
  format: tv
  episodes: 54
  duration: 24
  year: 1999
  studios: [Toei Animation]
  source: original
  genres: [action, adventure, fantasy, isekai, kids]
  sequel: 1313
  score: 7.8
  synopsis: >-
    Sete crianças são tragadas de um acampamento de verão para o Digimundo, onde cada uma encontra um monstrinho à
    sua espera. Tai, Matt, Sora e os outros descobrem que seus parceiros digievoluem para protegê-los. Procurando o
    caminho de casa, os Digiescolhidos enfrentam Devimon e as trevas que avançam sobre os dois mundos.
  cast:
    - { character: Tai Kamiya, voice: Toshiko Fujita }
    - { character: Agumon, voice: Chika Sakamoto }
    - { character: Matt Ishida, voice: Yuto Kazama }
    - { character: Sora Takenouchi, voice: Yuko Mizutani }
    - { character: Devimon, voice: Kaneto Shiozawa, villain: true }
  soundtrack:
    - { type: opening, title: Butter-Fly, artist: Koji Wada }
    - { type: ending, title: I Wish, artist: Ai Maeda }

- id: 572
  title: Kaze no Tani no Nausicaä
  titlePt: Nausicaä do Vale do Vento
  aliases: [Nausicaä of the Valley of the Wind]
  format: movie
  episodes: 1
  duration: 117
  season: winter
  year: 1984
  studios: [Topcraft]
  source: manga
  genres: [adventure, fantasy, sci-fi]
  score: 8.4
  synopsis: >-
    Mil anos após a guerra que destruiu a civilização, uma floresta tóxica guardada por insetos gigantes avança
    sobre os últimos reinos. A princesa Nausicaä prefere estudá-la a combatê-la. Quando uma nave de Tolmekia cai em
    seu vale com uma arma antiga a bordo, ela tenta impedir que os humanos repitam o desastre.

- id: 578
  title: Hotaru no Haka
  titlePt: Túmulo dos Vagalumes
  aliases: [Grave of the Fireflies]
  format: movie
  episodes: 1
  duration: 88
  season: spring
  year: 1988
  studios: [Studio Ghibli]
  source: novel
  genres: [drama, historical]
  score: 8.5
  synopsis: >-
    Nos últimos meses da Segunda Guerra, um bombardeio sobre Kobe deixa Seita e a irmãzinha Setsuko sem casa.
    Tratados como um peso pela tia, eles vão morar sozinhos num abrigo abandonado, iluminado à noite por vagalumes.
    O garoto faz de tudo para preservar a alegria da menina enquanto a comida some.
  cast:
    - { character: Seita, voice: Tsutomu Tatsumi }
    - { character: Setsuko, voice: Ayano Shiraishi }
    - { character: Mãe, voice: Yoshiko Shinohara }
    - { character: Tia, voice: Akemi Yamaguchi }

- id: 585
  title: Mimi wo Sumaseba
  titlePt: Sussurros do Coração
  aliases: [Whisper of the Heart]
  format: movie
  episodes: 1
  duration: 111
  season: summer
  year: 1995
  studios: [Studio Ghibli]
  source: manga
  genres: [drama, romance, shoujo]
  score: 8.2
  synopsis: >-
    Shizuku repara que todos os livros que pega na biblioteca já passaram por um tal de Seiji Amasawa. Seguindo um
    gato que viu no trem, ela chega a um antiquário e conhece um garoto decidido a fabricar violinos. A certeza dele
    a leva a testar o próprio talento e escrever sua primeira história.

- id: 597
  title: Neko no Ongaeshi
  titlePt: O Reino dos Gatos
  aliases: [The Cat Returns]
  format: movie
  episodes: 1
  duration: 75
  season: summer
  year: 2002
  studios: [Studio Ghibli]
  source: manga
  genres: [adventure, fantasy]
  score: 7.9
  synopsis: >-
    Haru salva um gato de ser atropelado e se espanta quando ele fica de pé para agradecer. O bicho é um príncipe, e
    o rei decide recompensá-la com um casamento que ela não pediu. Levada à força para o reino e já ganhando
    bigodes, a estudante conta com o elegante Barão e o rabugento Muta para escapar.

- id: 740
  title: Bishoujo Senshi Sailor Moon R
  titlePt: Sailor Moon R
  format: tv
  episodes: 43
  duration: 24
  year: 1993
  studios: [Toei Animation]
  source: manga
  genres: [drama, romance, magical-girl, shoujo]
  prequel: 530
  sequel: 532
  score: 7.7
  synopsis: >-
    A vida normal de Serena dura pouco: dois alienígenas chegam à escola atrás de energia humana, e as Sailors
    voltam à ativa. Depois, cai do céu Rini, uma menina de cabelo rosa que exige o Cristal de Prata. No rastro dela
    vem o clã Black Moon, e o namoro com Darien entra em crise sem explicação.

- id: 759
  title: Tokyo Godfathers
  titlePt: Padrinhos de Tóquio
  format: movie
  episodes: 1
  duration: 92
  season: fall
  year: 2003
  studios: [Madhouse]
  source: original
  genres: [comedy, drama]
  score: 8.3
  synopsis: >-
    Na noite de Natal, três moradores de rua acham uma recém-nascida no lixo. O beberrão Gin, a ex-drag queen Hana e
    a adolescente fugida Miyuki resolvem procurar os pais da menina por conta própria. De coincidência em
    coincidência, a busca pela Tóquio nevada põe cada um diante da vida que abandonou.

- id: 777
  title: Hellsing Ultimate
  aliases: [Hellsing OVA]
  format: ova
  episodes: 10
  duration: 49
  season: winter
  year: 2006
  studios: [Satelight, Madhouse, Graphinica]
  source: manga
  genres: [action, horror, supernatural, military, seinen]
  score: 8.3
  synopsis: >-
    Ataques de vampiros se multiplicam pela Inglaterra, e Integra Hellsing solta sobre eles seu servo Alucard e a
    recém-transformada Seras Victoria. O rastro leva à Millennium, um batalhão nazista escondido desde a guerra. Com
    os matadores do Vaticano também na disputa, esta versão fiel ao mangá arma um conflito de três lados.
  cast:
    - { character: Alucard, voice: Joji Nakata }
    - { character: Integra Hellsing, voice: Yoshiko Sakakibara }
    - { character: Seras Victoria, voice: Fumiko Orikasa }
    - { character: Alexander Anderson, voice: Norio Wakamoto }
    - { character: Major, voice: Nobuo Tobita, villain: true }
  soundtrack:
    - { type: ending, title: Gradus Vita, artist: Hayato Matsuo }

- id: 790
  title: Ergo Proxy
  format: tv
  episodes: 23
  duration: 25
  season: winter
  year: 2006
  studios: [Manglobe]
  source: original
  genres: [mystery, sci-fi, suspense, psychological]
  score: 7.9
  synopsis: >-
    Sob a cúpula de Romdo, humanos e androides vivem em ordem até um vírus dar consciência às máquinas. Ao
    investigar o surto, a inspetora Re-l Mayer é atacada por um ser que o governo finge não existir. As pistas
    apontam para o imigrante Vincent Law, que foge para a terra devastada com a pequena androide Pino.
  cast:
    - { character: Re-l Mayer, voice: Rie Saito }
    - { character: Vincent Law, voice: Koji Yusa }
    - { character: Pino, voice: Akiko Yajima }
    - { character: Daedalus Yumeno, voice: Sanae Kobayashi }
    - { character: Raul Creed, voice: Hikaru Hanada }
  soundtrack:
    - { type: opening, title: Kiri, artist: Monoral }
    - { type: ending, title: Paranoid Android, artist: Radiohead }

- id: 801
  title: "Koukaku Kidoutai: Stand Alone Complex 2nd GIG"
  titlePt: "Ghost in the Shell: S.A.C. 2nd GIG"
  format: tv
  episodes: 26
  duration: 25
  season: winter
  year: 2004
  studios: [Production I.G]
  source: manga
  genres: [action, mystery, sci-fi, military, seinen]
  prequel: 467
  score: 8.5
  synopsis: >-
    A Seção 9 volta a operar sob uma nova primeira-ministra, num Japão dividido sobre o destino de milhões de
    refugiados. Atentados assinados pelos Onze Individuais acirram os ânimos. A major Kusanagi segue o rastro do
    carismático Kuze e desconfia de Goda, homem da inteligência que sempre chega antes.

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

- id: 849
  title: Suzumiya Haruhi no Yuuutsu
  aliases: [The Melancholy of Haruhi Suzumiya, Haruhi]
  format: tv
  episodes: 14
  duration: 23
  season: spring
  year: 2006
  studios: [Kyoto Animation]
  source: light-novel
  genres: [comedy, mystery, sci-fi, school]
  sequel: 4382
  score: 7.8
  synopsis: >-
    No primeiro dia de aula, Haruhi Suzumiya avisa que só se interessa por alienígenas, viajantes do tempo e
    paranormais. Kyon comete o erro de puxar conversa e é arrastado para a Brigada SOS, o clube que ela inventa. Os
    outros recrutas, Yuki, Mikuru e Koizumi, têm bons motivos para nunca deixá-la entediada.
  cast:
    - { character: Haruhi Suzumiya, voice: Aya Hirano }
    - { character: Kyon, voice: Tomokazu Sugita }
    - { character: Yuki Nagato, voice: Minori Chihara }
    - { character: Mikuru Asahina, voice: Yuko Goto }
    - { character: Itsuki Koizumi, voice: Daisuke Ono }
  soundtrack:
    - { type: opening, title: "Bouken Desho Desho?", artist: Aya Hirano }
    - { type: ending, title: Hare Hare Yukai, artist: "Aya Hirano, Minori Chihara, Yuko Goto" }

- id: 853
  title: Ouran Koukou Host Club
  titlePt: Ouran High School Host Club
  aliases: [Ouran]
  format: tv
  episodes: 26
  duration: 23
  season: spring
  year: 2006
  studios: [Bones]
  source: manga
  genres: [comedy, romance, school, shoujo]
  score: 8.2
  synopsis: >-
    Bolsista num colégio de milionários, Haruhi Fujioka procura um canto para estudar e quebra um vaso de 8 milhões
    de ienes. Para pagar a dívida, entra no clube em que Tamaki e outros cinco rapazes entretêm as alunas com chá e
    galanteios. Eles demoram a notar que o novo sucesso da casa é uma garota.
  cast:
    - { character: Haruhi Fujioka, voice: Maaya Sakamoto }
    - { character: Tamaki Suoh, voice: Mamoru Miyano }
    - { character: Kyoya Ootori, voice: Masaya Matsukaze }
    - { character: Hikaru Hitachiin, voice: Kenichi Suzumura }
    - { character: Kaoru Hitachiin, voice: Yoshinori Fujita }
    - { character: Mitsukuni Haninozuka, voice: Ayaka Saito }
  soundtrack:
    - { type: opening, title: Sakura Kiss, artist: Chieko Kawabe }
    - { type: ending, title: Shissou, artist: Last Alliance }

- id: 874
  title: Digimon Tamers
  aliases: [Digimon 3]
  format: tv
  episodes: 51
  duration: 23
  season: spring
  year: 2001
  studios: [Toei Animation]
  source: original
  genres: [action, adventure, drama, sci-fi]
  score: 7.7
  synopsis: >-
    Para Takato, Digimon era só um jogo de cartas, até uma carta azul dar vida a Guilmon, o monstro que ele mesmo
    desenhou. Tentando esconder o bicho em Shinjuku, ele conhece os domadores Henry e Rika. Os três combatem
    criaturas que invadem a cidade, vigiados por uma agência secreta disposta a apagar todas elas.

- id: 876
  title: Street Fighter II V
  titlePt: Street Fighter II Victory
  format: tv
  episodes: 29
  duration: 24
  season: spring
  year: 1995
  studios: [Group TAC]
  source: game
  genres: [action, adventure, martial-arts]
  score: 7.3
  synopsis: >-
    Ryu vai a São Francisco visitar o amigo Ken, e os dois levam uma surra do militar Guile numa briga de bar.
    Convencidos de que têm muito a aprender, viajam atrás dos maiores lutadores do mundo. Em Hong Kong conhecem
    Chun-Li e, enquanto Ryu desperta o Hadouken, entram na mira da Shadaloo de Bison.

- id: 877
  title: Nana
  format: tv
  episodes: 47
  duration: 22
  season: spring
  year: 2006
  studios: [Madhouse]
  source: manga
  genres: [drama, romance, slice-of-life, music, shoujo]
  score: 8.6
  synopsis: >-
    Duas jovens de 20 anos com o mesmo nome se conhecem no trem para Tóquio e acabam dividindo o apartamento 707.
    Nana Komatsu vai atrás do namorado; Nana Osaki quer vencer como vocalista de uma banda punk. A amizade vira o
    apoio das duas entre amores mal resolvidos, contas a pagar e as cobranças da fama.
  cast:
    - { character: Nana Osaki, voice: Romi Park }
    - { character: Nana Komatsu, voice: Kaori }
    - { character: Ren Honjo, voice: Hidenobu Kiuchi }
    - { character: Nobuo Terashima, voice: Tomokazu Seki }
    - { character: Shinichi Okazaki, voice: Akira Ishida }
    - { character: Takumi Ichinose, voice: Toshiyuki Morikawa }
  soundtrack:
    - { type: opening, title: Rose, artist: Anna Tsuchiya }
    - { type: opening, title: Wish, artist: Olivia }
    - { type: ending, title: A Little Pain, artist: Olivia }

- id: 889
  title: Black Lagoon
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2006
  studios: [Madhouse]
  source: manga
  genres: [action, suspense, seinen]
  sequel: 1519
  score: 8.0
  synopsis: >-
    Sequestrado por piratas numa viagem de negócios e descartado pela própria empresa, Rokuro Okajima decide ficar
    com os sequestradores. Agora chamado de Rock, ele faz entregas ilegais com Dutch, Benny e a pistoleira Revy. A
    base do grupo é Roanapur, porto tailandês repartido entre máfias do mundo todo.
  cast:
    - { character: Revy, voice: Megumi Toyoguchi }
    - { character: Rock, voice: Daisuke Namikawa }
    - { character: Dutch, voice: Tsutomu Isobe }
    - { character: Benny, voice: Hiroaki Hirata }
    - { character: Balalaika, voice: Mami Koyama }
  soundtrack:
    - { type: opening, title: Red Fraction, artist: Mell }
    - { type: ending, title: Don't Look Behind, artist: Edison }

- id: 901
  title: "Dragon Ball Z Movie 08: Moetsukiro!! Nessen, Ressen, Chougekisen"
  titlePt: "Dragon Ball Z: O Poder Invencível"
  aliases: ["Broly: The Legendary Super Saiyan"]
  format: movie
  episodes: 1
  duration: 70
  season: winter
  year: 1993
  studios: [Toei Animation]
  source: manga
  genres: [action, adventure, fantasy, sci-fi, shounen]
  sequel: 903
  score: 7.4
  synopsis: >-
    Paragus interrompe um piquenique para convidar Vegeta a reinar sobre um novo planeta dos Saiyajins. Ao mesmo
    tempo, o Senhor Kaioh manda Goku atrás do guerreiro que devasta a Galáxia do Sul. Os caminhos se cruzam em
    Broly, o filho calado de Paragus, que perde a calma só de ouvir o nome Kakarotto.

- id: 905
  title: "Dragon Ball Z Movie 12: Fukkatsu no Fusion!! Gokuu to Vegeta"
  titlePt: "Dragon Ball Z: Uma Nova Fusão"
  aliases: [Fusion Reborn]
  format: movie
  episodes: 1
  duration: 51
  season: winter
  year: 1995
  studios: [Toei Animation]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  score: 7.6
  synopsis: >-
    Um descuido na máquina que purifica as almas do Outro Mundo cria o monstro Janemba e derruba a fronteira entre
    vivos e mortos. Na Terra, Gohan, Goten e Trunks lidam com vilões ressuscitados. No inferno, Goku percebe que não
    vencerá sozinho e tenta convencer o orgulhoso Vegeta a fazer a fusão.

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

- id: 934
  title: Higurashi no Naku Koro ni
  aliases: [When They Cry, Higurashi]
  format: tv
  episodes: 26
  duration: 24
  season: spring
  year: 2006
  studios: [Studio Deen]
  source: visual-novel
  genres: [horror, mystery, supernatural, suspense, psychological]
  sequel: 1889
  score: 7.9
  synopsis: >-
    Recém-chegado ao vilarejo de Hinamizawa, Keiichi Maebara passa o verão de 1983 brincando com Rena, Mion, Satoko
    e Rika. Então fica sabendo que todo ano, na noite do festival, uma pessoa morre e outra desaparece. As amigas
    desconversam quando ele toca no assunto, e a desconfiança vai virando pavor.
  cast:
    - { character: Keiichi Maebara, voice: Soichiro Hoshi }
    - { character: Rena Ryugu, voice: Mai Nakahara }
    - { character: Mion Sonozaki, voice: Satsuki Yukino }
    - { character: Satoko Hojo, voice: Mika Kanai }
    - { character: Rika Furude, voice: Yukari Tamura }
  soundtrack:
    - { type: opening, title: Higurashi no Naku Koro ni, artist: Eiko Shimamiya }
    - { type: ending, title: "Why, or Why Not", artist: Rekka Katakiri }

- id: 967
  title: Hokuto no Ken
  aliases: [Fist of the North Star]
  format: tv
  episodes: 109
  duration: 24
  season: fall
  year: 1984
  studios: [Toei Animation]
  source: manga
  genres: [action, drama, sci-fi, martial-arts, shounen]
  score: 8.0
  synopsis: >-
    A guerra nuclear reduziu a Terra a um deserto onde gangues matam por água. Kenshiro, herdeiro de uma arte
    marcial que destrói o corpo por dentro, vaga com sete cicatrizes no peito à procura da noiva Yuria, raptada por
    Shin. Seguido pelas crianças Bat e Lin, ele defende as aldeias que encontra.

- id: 985
  title: "Dragon Ball Z Special 2: Zetsubou e no Hankou!! Nokosareta Chousenshi - Gohan to Trunks"
  titlePt: "Dragon Ball Z: Gohan e Trunks, Guerreiros do Futuro"
  aliases: [The History of Trunks]
  format: special
  episodes: 1
  duration: 47
  season: winter
  year: 1993
  studios: [Toei Animation]
  source: manga
  genres: [action, drama, sci-fi, shounen]
  score: 7.8
  synopsis: >-
    No futuro de onde veio Trunks, Goku morreu de uma doença no coração e os androides 17 e 18 destroem cidades por
    diversão. Gohan, último guerreiro de pé, aceita treinar o garoto, que ainda não consegue virar Super Saiyajin.
    Enquanto os dois resistem, Bulma trabalha numa máquina do tempo.
