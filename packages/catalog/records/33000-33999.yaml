- id: 33003
  title: Mahou Shoujo Ikusei Keikaku
  titlePt: Magical Girl Raising Project
  aliases: [MahoIku]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2016
  studios: [Lerche]
  source: light-novel
  genres: [action, suspense, magical-girl, fantasy]
  score: 7.0
  synopsis: >-
    Um jogo de celular realiza o sonho de Koyuki e a transforma na garota mágica Snow White. A alegria dura até o
    mascote Fav avisar que dezesseis heroínas são demais para a cidade e que, toda semana, a que fizer menos boas
    ações será cortada. Quando elas entendem o que significa sair, a gincana vira uma caçada.

- id: 33010
  title: FLCL Progressive
  aliases: [FLCL 2]
  format: movie
  episodes: 1
  duration: 136
  season: summer
  year: 2018
  studios: [Production I.G]
  source: original
  genres: [action, comedy, sci-fi, avant-garde]
  prequel: 227
  sequel: 35842
  score: 6.4
  synopsis: >-
    Hidomi atravessa os dias sem sentir nada, de fones no ouvido, e sonha toda noite com o fim do mundo. Então é
    atropelada por Jinyu, que a manda tomar cuidado com a mulher da Vespa. Robôs começam a brotar da testa do colega
    Ide, e a nova professora, Haruko, parece muito interessada no que a garota tem na cabeça.

- id: 33012
  title: Island
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2018
  studios: [feel.]
  source: visual-novel
  genres: [drama, sci-fi, romance, mystery]
  score: 6.3
  synopsis: >-
    Um homem sem memória aparece na praia de Urashima dizendo que veio do futuro e se chama Setsuna. Acolhido por
    Rinne, que só sai de casa à noite, ele conhece Karen e Sara, herdeiras das outras famílias tradicionais. As
    lendas da ilha isolada e uma doença ligada ao sol parecem ter a ver com a missão que esqueceu.

- id: 33018
  title: Katsugeki/Touken Ranbu
  aliases: [Katsugeki Touken Ranbu]
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2017
  studios: [ufotable]
  source: game
  genres: [action, fantasy, historical]
  score: 6.7
  synopsis: >-
    Espadas famosas ganham corpo humano e viajam no tempo para impedir que um exército de espectros altere a
    história. Em 1863, Izuminokami Kanesada lidera uma unidade com o novato Horikawa Kunihiro. Proteger o passado
    significa deixar tragédias acontecerem, inclusive a de Hijikata Toshizou, antigo dono dos dois.

- id: 33028
  title: "Danganronpa 3: The End of Kibougamine Gakuen - Zetsubou-hen"
  titlePt: "Danganronpa 3: The End of Hope's Peak High School - Despair Arc"
  aliases: [DR3 Despair]
  format: tv
  episodes: 11
  duration: 23
  season: summer
  year: 2016
  studios: [Lerche]
  source: game
  genres: [mystery, horror, psychological, school]
  sequel: 34103
  score: 7.4
  synopsis: >-
    Antes da tragédia que arruinou o mundo, a professora Chisa Yukizome assume a turma 77 da academia e faz daqueles
    prodígios um grupo de amigos. Hajime Hinata, aluno sem talento do curso reserva, conhece a gamer Chiaki e
    considera virar cobaia da escola. É então que Junko Enoshima chega para se matricular.

- id: 33047
  title: "Fate/Extra: Last Encore"
  format: tv
  episodes: 10
  duration: 24
  season: winter
  year: 2018
  studios: [Shaft]
  source: game
  genres: [action, fantasy, sci-fi]
  score: 6.3
  synopsis: >-
    Hakuno Kishinami desperta num mundo virtual na Lua, sem lembranças e movido por um ódio que não sabe explicar. À
    beira da morte, invoca uma Saber de vestido vermelho e entra na Guerra do Santo Graal. Os dois precisam subir
    sete andares, cada um dominado por um mestre preso a uma disputa que parou há muito tempo.

- id: 33049
  title: "Fate/stay night Movie: Heaven's Feel - II. Lost Butterfly"
  titlePt: "Fate/stay night: Heaven's Feel II. lost butterfly"
  aliases: [Heaven's Feel 2]
  format: movie
  episodes: 1
  duration: 117
  season: winter
  year: 2019
  studios: [ufotable]
  source: visual-novel
  genres: [action, fantasy, supernatural, drama]
  prequel: 25537
  sequel: 33050
  score: 8.5
  synopsis: >-
    Mesmo sem condições de lutar como mestre, Shirou permanece na Guerra do Santo Graal para proteger Sakura. A
    sombra que ronda Fuyuki faz cada vez mais vítimas, e os segredos da família Matou vêm à tona. Ele terá de
    escolher entre o ideal de ser um herói para todos e a promessa de ficar ao lado de uma só pessoa.

- id: 33050
  title: "Fate/stay night Movie: Heaven's Feel - III. Spring Song"
  aliases: ["Fate/stay night: Heaven's Feel III"]
  format: movie
  episodes: 1
  duration: 122
  season: summer
  year: 2020
  studios: [ufotable]
  source: visual-novel
  genres: [action, fantasy, supernatural]
  prequel: 33049
  score: 8.6
  synopsis: >-
    A Guerra do Santo Graal saiu do controle, e a sombra que devora Fuyuki cresce ao redor de Sakura Matou. Shirou
    Emiya abriu mão de ser um herói para todos a fim de proteger só ela. Com Rin, Illya e Rider, e um braço que pode
    matá-lo se for usado, ele parte para o confronto que encerra a trilogia.
  cast:
    - { character: Shirou Emiya, voice: Noriaki Sugiyama }
    - { character: Sakura Matou, voice: Noriko Shitaya }
    - { character: Rin Tohsaka, voice: Kana Ueda }
    - { character: Kirei Kotomine, voice: Joji Nakata }
    - { character: Zouken Matou, voice: Masane Tsukayama, villain: true }
  soundtrack:
    - { type: ending, title: Haru wa Yuku, artist: Aimer }

- id: 33051
  title: "Kidou Senshi Gundam: Tekketsu no Orphans 2nd Season"
  titlePt: "Mobile Suit Gundam: Iron-Blooded Orphans 2ª temporada"
  aliases: [Gundam IBO 2]
  format: tv
  episodes: 25
  duration: 24
  season: fall
  year: 2016
  studios: [Sunrise]
  source: original
  genres: [action, drama, sci-fi, mecha, military]
  prequel: 31251
  score: 8.2
  synopsis: >-
    A Tekkadan ficou famosa, ganhou recrutas e atraiu inimigos. Com pressa de dar aos companheiros uma vida sem
    combates, Orga se alia a McGillis Fareed, que promete Marte em troca de apoio para reformar a Gjallarhorn. A
    aposta põe Mikazuki e os outros diante da frota de Rustal Elion e de um piloto mascarado.

- id: 33071
  title: "Bungou Stray Dogs: Hitori Ayumu"
  aliases: [Bungo Stray Dogs OVA, Walking Alone]
  format: ova
  episodes: 1
  duration: 23
  season: summer
  year: 2017
  studios: [Bones]
  source: manga
  genres: [action, mystery, supernatural, seinen]
  prequel: 32867
  score: 7.7
  synopsis: >-
    Cotado para suceder o presidente da Agência, Kunikida segue à risca o caderno onde anota horários e ideais. Uma
    bomba no metrô desfaz a programação do dia e o deixa responsável por Aya, menina atrevida que se diz defensora
    da justiça. O criminoso quer forçá-lo a uma escolha em que não dá para salvar todo mundo.

- id: 33094
  title: WWW.Working!!
  titlePt: WWW.Wagnaria!!
  format: tv
  episodes: 13
  duration: 23
  season: fall
  year: 2016
  studios: [A-1 Pictures]
  source: manga
  genres: [comedy, romance, slice-of-life]
  score: 7.4
  synopsis: >-
    Com a falência do pai, Daisuke Higashida vai trabalhar numa filial do restaurante Wagnaria onde ninguém é
    normal. A chefe de salão, Hana Miyakoshi, faz chocolates que provocam visões, uma garçonete enxerga fantasmas e
    outra, milionária, atormenta um colega endividado. Contra a vontade, ele acaba se apegando.

- id: 33095
  title: "Shouwa Genroku Rakugo Shinjuu: Sukeroku Futatabi-hen"
  aliases: ["Descending Stories: Showa Genroku Rakugo Shinju"]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2017
  studios: [Studio Deen]
  source: manga
  genres: [drama, historical, josei]
  prequel: 28735
  score: 8.7
  synopsis: >-
    O ex-presidiário Yotaro chega ao posto mais alto do rakugo e assume o nome de Sukeroku, numa época em que os
    teatros se esvaziam. Ele quer formar uma família com Konatsu e achar um estilo próprio. Seu mestre, o
    envelhecido Yakumo, continua decidido a levar a arte e os segredos do passado para o túmulo.
  cast:
    - { character: Yotaro, voice: Tomokazu Seki }
    - { character: Yakumo Yurakutei, voice: Akira Ishida }
    - { character: Konatsu, voice: Yu Kobayashi }
    - { character: Sukeroku, voice: Koichi Yamadera }
  soundtrack:
    - { type: opening, title: Imawa no Shinigami, artist: Megumi Hayashibara }

- id: 33161
  title: Yahari Ore no Seishun Love Comedy wa Machigatteiru. Zoku OVA
  aliases: [Oregairu Zoku OVA]
  format: ova
  episodes: 1
  duration: 23
  season: fall
  year: 2016
  studios: [feel.]
  source: light-novel
  genres: [comedy, romance, school]
  prequel: 23847
  score: 8.0
  synopsis: >-
    Iroha Isshiki alega que precisa planejar um encontro com Hayama e convoca Hachiman para o ensaio. O passeio por
    Chiba inclui pingue-pongue, lámen e um café da moda, com a caloura dando nota a cada deslize dele. Resta saber
    como Yukino e Yui vão reagir quando souberem o que ele fez no fim de semana.

- id: 33191
  title: Kishibe Rohan wa Ugokanai
  titlePt: Assim Falava Kishibe Rohan
  aliases: [Thus Spoke Kishibe Rohan]
  format: ova
  episodes: 4
  duration: 24
  season: summer
  year: 2017
  studios: [David Production]
  source: manga
  genres: [mystery, horror, supernatural, shounen]
  score: 7.6
  synopsis: >-
    O mangaká Rohan Kishibe faz qualquer coisa por uma boa referência, e suas pesquisas rendem histórias de
    arrepiar. Ele ouve uma confissão em Veneza, visita uma vila de milionários regida pela etiqueta e aceita uma
    corrida de esteira. Nem seu Stand, que lê pessoas como livros, garante que sairá inteiro.

- id: 33203
  title: Fukumenkei Noise
  titlePt: Anonymous Noise
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2017
  studios: [Brain's Base]
  source: manga
  genres: [drama, music, romance, school, shoujo]
  score: 6.7
  synopsis: >-
    Nino canta todo dia diante do mar, esperando que sua voz alcance Momo, o vizinho que sumiu na infância. No
    colégio, reencontra Yuzu, compositor que sempre escreveu pensando nela, e vira vocalista de sua banda de
    mascarados. Momo também está por perto, fazendo música, mas não quer saber de conversa.

- id: 33206
  title: Kobayashi-san Chi no Maid Dragon
  titlePt: Miss Kobayashi's Dragon Maid
  aliases: [Maid Dragon, Dragon Maid]
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2017
  studios: [Kyoto Animation]
  source: manga
  genres: [comedy, fantasy, slice-of-life]
  sequel: 39247
  score: 7.9
  synopsis: >-
    De ressaca, a programadora Kobayashi abre a porta e dá de cara com um dragão que ela convidou, bêbada, para
    morar em sua casa. Tohru assume forma humana e vira uma empregada tão devotada quanto perdida nos costumes
    locais. Com a chegada da pequena Kanna, o apartamento de solteira ganha jeito de família.
  cast:
    - { character: Kobayashi, voice: Mutsumi Tamura }
    - { character: Tohru, voice: Yuki Kuwahara }
    - { character: Kanna Kamui, voice: Maria Naganawa }
    - { character: Lucoa, voice: Minami Takahashi }
    - { character: Elma, voice: Yuki Takada }
    - { character: Fafnir, voice: Daisuke Ono }
  soundtrack:
    - { type: opening, title: Aozora no Rhapsody, artist: fhána }
    - { type: ending, title: Ishukan Communication, artist: Chorogons }

- id: 33253
  title: Ajin Part 2
  titlePt: "Ajin: Demi-Human 2ª temporada"
  aliases: [Ajin 2]
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2016
  studios: [Polygon Pictures]
  source: manga
  genres: [action, horror, mystery, supernatural, seinen]
  prequel: 31580
  score: 7.6
  synopsis: >-
    Satou anuncia a segunda fase de seu ataque: uma lista de autoridades que serão mortas uma a uma. Sem ter onde se
    esconder, Kei Nagai e Kou Nakano propõem um acordo a Tosaki, o homem que os caçava. O rapaz precisa bolar um
    modo de conter um veterano de guerra que não morre e que está apenas se divertindo.

- id: 33255
  title: Saiki Kusuo no Ψ-nan
  titlePt: The Disastrous Life of Saiki K.
  aliases: [Saiki K, Saiki Kusuo no Psi-nan]
  format: tv
  episodes: 120
  duration: 5
  season: summer
  year: 2016
  studios: [J.C.Staff, Egg Firm]
  source: manga
  genres: [comedy, supernatural, school, shounen]
  sequel: 34612
  score: 8.4
  synopsis: >-
    Kusuo Saiki lê mentes, se teletransporta e poderia acabar com a humanidade, mas só quer comer gelatina de café
    em paz. Passar despercebido é difícil quando se atrai gente como Nendou, que não tem pensamento algum para ler,
    o fantasioso Kaidou e a perfeita Teruhashi, inconformada por ser ignorada.
  cast:
    - { character: Kusuo Saiki, voice: Hiroshi Kamiya }
    - { character: Riki Nendou, voice: Daisuke Ono }
    - { character: Shun Kaidou, voice: Nobunaga Shimazaki }
    - { character: Kokomi Teruhashi, voice: Ai Kayano }
    - { character: Kineshi Hairo, voice: Satoshi Hino }
  soundtrack:
    - { type: opening, title: Seishun wa Zankoku ja Nai, artist: Natsuki Hanae }
    - { type: ending, title: Psi desu I LIKE YOU, artist: Denpagumi.inc }

- id: 33286
  title: Strike the Blood II
  format: ova
  episodes: 8
  duration: 25
  season: fall
  year: 2016
  studios: [SILVER LINK., Connect]
  source: light-novel
  genres: [action, fantasy, supernatural, ecchi]
  prequel: 18277
  sequel: 37449
  synopsis: >-
    Kojou Akatsuki, o vampiro mais forte do mundo, é convidado com os amigos para um resort e descobre que foi lá
    para trabalhar. Ele e sua vigia, Yukina, acabam protegendo Yume, menina ligada a um monstro marinho colossal.
    Depois, o sumiço de sua irmã Nagisa o obriga a desafiar a organização que o mantém na ilha.

- id: 33337
  title: "ACCA: 13-ku Kansatsu-ka"
  titlePt: "ACCA: 13-Territory Inspection Dept."
  aliases: [ACCA]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2017
  studios: [Madhouse]
  source: manga
  genres: [drama, mystery, seinen]
  score: 7.7
  synopsis: >-
    Jean Otus viaja pelos treze distritos do pacífico reino de Dowa fazendo auditorias, fumando e provando os doces
    locais. Correm boatos de um golpe de Estado, e seus superiores acham que ele é o intermediário. Sem saber por
    que ganha um cigarro em cada parada, o inspetor nota que alguém o observa há muito tempo.

- id: 33352
  title: Violet Evergarden
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2018
  studios: [Kyoto Animation]
  source: light-novel
  genres: [drama, fantasy]
  sequel: 37987
  score: 8.7
  synopsis: >-
    Criada como arma, Violet sai da guerra com braços mecânicos e sem entender as últimas palavras que ouviu do
    major Gilbert: eu te amo. Ela arruma emprego numa companhia postal, escrevendo cartas para quem não consegue pôr
    os sentimentos no papel. A cada cliente, chega um pouco mais perto do significado.
  cast:
    - { character: Violet Evergarden, voice: Yui Ishikawa }
    - { character: Gilbert Bougainvillea, voice: Daisuke Namikawa }
    - { character: Claudia Hodgins, voice: Takehito Koyasu }
    - { character: Cattleya Baudelaire, voice: Aya Endo }
  soundtrack:
    - { type: opening, title: Sincerely, artist: "TRUE" }
    - { type: ending, title: Michishirube, artist: Minori Chihara }

- id: 33354
  title: "Cardcaptor Sakura: Clear Card-hen"
  titlePt: "Cardcaptor Sakura: Clear Card"
  aliases: ["Sakura Card Captors: Clear Card"]
  format: tv
  episodes: 22
  duration: 25
  season: winter
  year: 2018
  studios: [Madhouse]
  source: manga
  genres: [adventure, fantasy, romance, magical-girl, shoujo]
  prequel: 232
  score: 7.7
  synopsis: >-
    Sakura começa o ginásio feliz com a volta de Syaoran a Tomoeda. Depois de sonhar com uma figura encapuzada, vê
    suas cartas ficarem transparentes e recebe uma nova chave. Com Kero e a câmera de Tomoyo, ela sai capturando
    fenômenos desconhecidos, enquanto faz amizade com Akiho, aluna nova apegada a um livro.
  cast:
    - { character: Sakura Kinomoto, voice: Sakura Tange }
    - { character: Syaoran Li, voice: Motoko Kumai }
    - { character: Tomoyo Daidouji, voice: Junko Iwao }
    - { character: Kero, voice: Aya Hisakawa }
    - { character: Akiho Shinomoto, voice: Minori Suzuki }
  soundtrack:
    - { type: opening, title: CLEAR, artist: Maaya Sakamoto }
    - { type: ending, title: Jewelry, artist: Saori Hayami }
    - { type: opening, title: Rocket Beat, artist: Kiyono Yasuno }
    - { type: ending, title: Rewind, artist: Minori Suzuki }

- id: 33421
  title: Yi Ren Zhi Xia
  titlePt: "Hitori no Shita: The Outcast"
  aliases: [Under One Person]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2016
  source: manga
  genres: [action, supernatural, martial-arts]
  sequel: 35333
  score: 6.8
  synopsis: >-
    O universitário Zhang Chulan visita o túmulo violado do avô e é atacado por mortos-vivos. Quem aparece no
    cemitério é Feng Baobao, moça desgrenhada que resolve tudo com uma faca de cozinha. Ela o recruta para uma
    transportadora que vigia pessoas com poderes, muitas delas atrás da técnica secreta da família dele.

- id: 33433
  title: Shuumatsu no Izetta
  titlePt: "Izetta: The Last Witch"
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2016
  studios: [Ajia-do]
  source: original
  genres: [action, drama, fantasy, historical, military]
  score: 6.7
  synopsis: >-
    Em 1940, o império da Germânia avança sobre o pequeno país alpino de Eylstadt. Capturada, a princesa Finé
    reencontra Izetta, a última bruxa, que ela defendeu na infância. Montada num fuzil antitanque, a garota passa a
    enfrentar caças e blindados, mas sua magia tem um limite que o inimigo não pode descobrir.

- id: 33475
  title: Busou Shoujo Machiavellianism
  titlePt: Armed Girl's Machiavellism
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2017
  studios: [SILVER LINK., Connect]
  source: manga
  genres: [action, comedy, martial-arts, school, shounen]
  score: 6.8
  synopsis: >-
    Na Academia Aichi, as alunas andam armadas e os rapazes problemáticos são obrigados a se maquiar e obedecer.
    Transferido após uma briga, Fudou Nomura recusa as regras e vence Rin Onigawara de mãos vazias. Para poder sair
    do campus, precisa do carimbo de cada uma das Cinco Espadas, e nenhuma cede sem duelo.

- id: 33478
  title: UQ Holder! Mahou Sensei Negima! 2
  titlePt: UQ Holder!
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2017
  studios: [J.C.Staff]
  source: manga
  genres: [action, fantasy, sci-fi, ecchi, shounen]
  score: 7.0
  synopsis: >-
    Touta Konoe, neto do mago Negi Springfield, sonha em deixar o interior e subir a torre orbital da capital. Um
    ataque revela que sua tutora, Yukihime, é uma vampira de setecentos anos, e ele próprio se torna imortal. Com o
    espadachim Kuroumaru, entra para a UQ Holder, família de gente que não pode morrer.

- id: 33486
  title: Boku no Hero Academia 2nd Season
  titlePt: My Hero Academia 2ª temporada
  aliases: [BNHA 2, MHA 2]
  format: tv
  episodes: 25
  duration: 23
  season: spring
  year: 2017
  studios: [Bones]
  source: manga
  genres: [action, school, shounen]
  prequel: 31964
  sequel: 36456
  score: 8.1
  synopsis: >-
    O Festival Esportivo da U.A. é transmitido para o país inteiro, e Midoriya precisa se destacar sem quebrar o
    próprio corpo. Seu maior obstáculo é Shoto Todoroki, que se recusa a usar metade do poder por ódio ao pai. Em
    seguida vêm os estágios, justo quando Stain, o Assassino de Heróis, ronda as ruas.
  cast:
    - { character: Izuku Midoriya, voice: Daiki Yamashita, voicePt: Lipe Volpato }
    - { character: Shoto Todoroki, voice: Yuki Kaji }
    - { character: Katsuki Bakugo, voice: Nobuhiko Okamoto, voicePt: Fábio Lucindo }
    - { character: Tenya Iida, voice: Kaito Ishikawa }
    - { character: Stain, voice: Go Inoue, villain: true }
  soundtrack:
    - { type: opening, title: Peace Sign, artist: Kenshi Yonezu }
    - { type: opening, title: Sora ni Utaeba, artist: amazarashi }
    - { type: ending, title: "Dakara, Hitori ja nai", artist: Little Glee Monster }

- id: 33487
  title: Masamune-kun no Revenge
  titlePt: Masamune-kun's Revenge
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2017
  studios: [SILVER LINK.]
  source: manga
  genres: [comedy, romance, school, shounen]
  sequel: 51498
  score: 6.7
  synopsis: >-
    Rejeitado na infância e apelidado de Pé de Porco, Masamune passou oito anos treinando e contando calorias. Agora
    bonito e com outro sobrenome, entra no colégio de Aki Adagaki para conquistá-la e dispensá-la em seguida.
    Falta-lhe qualquer experiência amorosa, mas Yoshino, a criada da moça, oferece uma ajuda suspeita.
  cast:
    - { character: Masamune Makabe, voice: Natsuki Hanae }
    - { character: Aki Adagaki, voice: Ayaka Ohashi }
    - { character: Yoshino Koiwai, voice: Inori Minase }
    - { character: Neko Fujinomiya, voice: Suzuko Mimori }
  soundtrack:
    - { type: opening, title: Wagamama MIRROR HEART, artist: Ayaka Ohashi }
    - { type: ending, title: Elemental World, artist: ChouCho }

- id: 33489
  title: Little Witch Academia (TV)
  titlePt: Little Witch Academia
  aliases: [LWA]
  format: tv
  episodes: 25
  duration: 24
  season: winter
  year: 2017
  studios: [Trigger]
  source: original
  genres: [adventure, comedy, fantasy, school]
  score: 7.8
  synopsis: >-
    Encantada desde criança pelos shows de Shiny Chariot, Akko entra na escola de bruxas Luna Nova sem saber sequer
    voar de vassoura. No caminho, encontra o cajado perdido de sua heroína. Ao lado de Lotte e Sucy, e sempre à
    sombra da brilhante Diana, ela quer provar que a magia ainda pode fazer as pessoas sorrirem.
  cast:
    - { character: Atsuko Kagari, voice: Megumi Han }
    - { character: Lotte Jansson, voice: Fumiko Orikasa }
    - { character: Sucy Manbavaran, voice: Michiyo Murase }
    - { character: Diana Cavendish, voice: Yoko Hikasa }
    - { character: Ursula Callistis, voice: Noriko Hidaka }
  soundtrack:
    - { type: opening, title: Shiny Ray, artist: YURiKA }
    - { type: ending, title: Hoshi wo Tadoreba, artist: Yuiko Ohara }
    - { type: opening, title: MIND CONDUCTOR, artist: YURiKA }
    - { type: ending, title: Toumei na Tsubasa, artist: Yuiko Ohara }

- id: 33502
  title: "Shuumatsu Nani Shitemasu ka? Isogashii desu ka? Sukutte Moratte Ii desu ka?"
  titlePt: "WorldEnd: What do you do at the end of the world? Are you busy? Will you save us?"
  aliases: [SukaSuka, WorldEnd]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2017
  studios: [Satelight, C2C]
  source: light-novel
  genres: [drama, fantasy, romance]
  score: 7.7
  synopsis: >-
    Willem acorda após quinhentos anos petrificado e descobre que é o último humano, entre povos refugiados em ilhas
    no céu. Contratado para vigiar um depósito de armas, encontra um orfanato de fadas criadas para morrer em
    combate. Ele decide dar a Chtholly, a mais velha, um motivo para voltar da próxima batalha.

- id: 33506
  title: "Ao no Exorcist: Kyoto Fujouou-hen"
  titlePt: "Blue Exorcist: Kyoto Saga"
  aliases: [Blue Exorcist 2]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2017
  studios: [A-1 Pictures]
  source: manga
  genres: [action, fantasy, supernatural, shounen]
  prequel: 9919
  sequel: 53889
  score: 7.3
  synopsis: >-
    O olho esquerdo do Rei Impuro, demônio que já matou milhares, é roubado da Academia Vera Cruz. Rin e os
    aprendizes vão a Kyoto proteger o outro olho, mas os colegas o evitam desde que souberam de quem ele é filho. Na
    terra natal de Suguro, velhas rixas entre famílias do templo alimentam a suspeita de traição.
  cast:
    - { character: Rin Okumura, voice: Nobuhiko Okamoto }
    - { character: Yukio Okumura, voice: Jun Fukuyama }
    - { character: Ryuuji Suguro, voice: Kazuya Nakai }
    - { character: Shiemi Moriyama, voice: Kana Hanazawa }
    - { character: Shura Kirigakure, voice: Rina Sato }
    - { character: Saburouta Toudou, voice: Kazuhiro Yamaji, villain: true }
  soundtrack:
    - { type: opening, title: Itteki no Eikyou, artist: UVERworld }
    - { type: ending, title: Kono Te de, artist: Rin Akatsuki }

- id: 33513
  title: "Ansatsu Kyoushitsu: 365-nichi no Jikan"
  aliases: ["Assassination Classroom the Movie: 365 Days' Time"]
  format: movie
  episodes: 1
  duration: 92
  season: fall
  year: 2016
  studios: [Lerche]
  source: manga
  genres: [action, comedy, school, shounen]
  score: 7.4
  synopsis: >-
    Sete anos depois da formatura, Nagisa sobe até o velho prédio da turma 3-E e encontra Karma já na sala. Prestes
    a começar suas carreiras, os dois relembram o ano em que tentaram matar Koro-sensei e o que aprenderam com ele.
    O filme resume as duas temporadas, costuradas por cenas inéditas desse reencontro.

- id: 33581
  title: "Trinity Seven Movie 1: Eternity Library to Alchemic Girl"
  titlePt: "Trinity Seven: Eternity Library & Alchemic Girl"
  format: movie
  episodes: 1
  duration: 55
  season: winter
  year: 2017
  studios: [Seven Arcs Pictures]
  source: manga
  genres: [action, comedy, fantasy, ecchi, shounen]
  prequel: 25157
  sequel: 37986
  score: 7.3
  synopsis: >-
    Basta Arata tocar o grimório de Lilith para o livro virar uma menina, que ganha o nome de Lilim e trata os dois
    como pais. A brincadeira de família coincide com o despertar do Rei Demônio Branco, selado na Biblioteca Eterna.
    Ele vem atrás do rapaz, e as Trinity Seven precisam se unir para defendê-lo.

- id: 33654
  title: Hitorijime My Hero
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2017
  studios: [Encourage Films]
  source: manga
  genres: [boys-love, drama, school]
  score: 7.4
  synopsis: >-
    Masahiro Setagawa não acreditava em heróis e servia de capacho a uma gangue, até conhecer Kousuke Ooshiba,
    temido nas ruas e irmão de seu amigo Kensuke. Agora o sujeito é seu professor, e a admiração vira um sentimento
    que o confunde. Kensuke, por sua vez, reencontra Hasekura, amigo de infância que guarda uma mágoa.

- id: 33674
  title: "No Game No Life: Zero"
  aliases: [NGNL Zero]
  format: movie
  episodes: 1
  duration: 106
  season: summer
  year: 2017
  studios: [Madhouse]
  source: light-novel
  genres: [drama, fantasy, romance]
  score: 8.2
  synopsis: >-
    Seis mil anos antes de Sora e Shiro, Disboard arde numa guerra entre deuses, e os humanos mal sobrevivem sob as
    cinzas. Riku, líder de uma colônia, encontra nas ruínas Schwi, uma máquina banida por querer entender o coração.
    Juntos, eles imaginam como a raça mais fraca poderia encerrar o conflito sem matar ninguém.
  cast:
    - { character: Riku Dola, voice: Yoshitsugu Matsuoka }
    - { character: Schwi Dola, voice: Ai Kayano }
    - { character: Couronne Dola, voice: Yoko Hikasa }
    - { character: Jibril, voice: Yukari Tamura }
    - { character: Tet, voice: Rie Kugimiya }
  soundtrack:
    - { type: ending, title: THERE IS A REASON, artist: Konomi Suzuki }

- id: 33731
  title: Gabriel DropOut
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2017
  studios: [Doga Kobo]
  source: manga
  genres: [comedy, supernatural, school, shounen]
  score: 7.4
  synopsis: >-
    Melhor aluna do Céu, Gabriel desce à Terra para estudar os humanos, descobre os jogos online e nunca mais arruma
    o quarto. Quem cuida dela é Vigne, um demônio responsável até demais. Completam a turma Satania, cuja maior
    maldade é não fazer a lição, e Raphiel, anjo que se diverte atormentando a coitada.

- id: 33743
  title: Fuuka
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2017
  studios: [Diomedéa]
  source: manga
  genres: [drama, music, romance, ecchi, school, shounen]
  score: 6.5
  synopsis: >-
    Yuu Haruna não tira os olhos do celular até trombar com Fuuka Akitsuki, garota que nem tem telefone e ouve
    música em CD. Ela o arrasta para montar uma banda, embora ele nunca tenha tocado baixo. Quando os dois se
    aproximam, reaparece Koyuki Hinashi, amiga de infância dele que se tornou uma cantora famosa.

- id: 33834
  title: "Sin: Nanatsu no Taizai"
  titlePt: Seven Mortal Sins
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2017
  studios: [Artland, TNK]
  source: other
  genres: [fantasy, ecchi, supernatural]
  score: 5.6
  synopsis: >-
    Expulsa do Céu por orgulho, Lúcifer despenca até o Inferno, onde as sete senhoras dos pecados, chefiadas por
    Belial, selam seus poderes. Ela volta à Terra graças ao sangue que deixou na estudante Maria Totsuka. Com a
    garota e a devotada Leviatã a tiracolo, desafia as rivais uma por uma em busca de vingança.

- id: 33836
  title: Seiren
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2017
  studios: [Studio Gokumi, AXsiZ]
  source: original
  genres: [romance, comedy, school]
  score: 6.3
  synopsis: >-
    Shouichi Kamita está no segundo ano e não faz ideia do que quer ser. Três histórias independentes mostram aonde
    ele chegaria ao se apaixonar por garotas diferentes: a provocadora Hikari, num curso de verão; a veterana Tooru,
    craque dos fliperamas; e Kyouko, amiga de infância que quer deixar de ser vista como criança.

- id: 33926
  title: Quanzhi Gaoshou
  titlePt: The King's Avatar
  format: ona
  episodes: 12
  duration: 24
  season: spring
  year: 2017
  studios: [B.CMAY PICTURES]
  source: web-novel
  genres: [action, sports]
  sequel: 37078
  score: 7.9
  synopsis: >-
    Lenda do jogo online Glory, Ye Xiu é forçado pelo clube a se aposentar e a entregar seu personagem. Ele
    atravessa a rua e arruma emprego no turno da noite de uma lan house. Num servidor recém-aberto, recomeça do
    nível um com um guarda-chuva que vira várias armas, e logo as grandes guildas querem saber quem é o novato.

- id: 33929
  title: "Boku no Hero Academia: Sukue! Kyuujo Kunren!"
  aliases: ["My Hero Academia: Rescue! Rescue Training"]
  format: ova
  episodes: 1
  duration: 26
  season: fall
  year: 2016
  studios: [Bones]
  source: manga
  genres: [action, school, shounen]
  prequel: 31964
  score: 7.2
  synopsis: >-
    Poucos dias após o ataque da Liga dos Vilões, a turma 1-A volta à USJ para fazer o treino de resgate que ficou
    pendente. Os alunos se revezam como vítimas e socorristas, com a má vontade habitual de Bakugo. O exercício muda
    de figura quando surge um mascarado fortíssimo, e Midoriya improvisa um plano com os colegas.

- id: 33988
  title: Demi-chan wa Kataritai
  titlePt: Interviews with Monster Girls
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2017
  studios: [A-1 Pictures]
  source: manga
  genres: [comedy, slice-of-life, supernatural, school, seinen]
  score: 7.5
  synopsis: >-
    O professor de biologia Tetsuo Takahashi sempre quis conhecer um semi-humano e, de repente, há quatro na escola.
    São a vampira Hikari, a dullahan Kyouko, a mulher das neves Yuki e uma colega súcubo que vive de agasalho. Nas
    conversas com elas, ele separa lenda de realidade e ajuda com problemas bem cotidianos.
