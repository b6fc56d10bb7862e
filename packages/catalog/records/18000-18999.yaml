- id: 18001
  title: Freezing Vibration
  aliases: [Freezing 2]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2013
  studios: [A.C.G.T.]
  source: manga
  genres: [action, drama, sci-fi, ecchi, seinen]
  prequel: 9367
  score: 6.7
  synopsis: >-
    Satellizer e Kazuya são enviados a uma base no Alasca, onde Pandoras de vários países participam de um projeto
    para dar poderes a garotas comuns. As voluntárias, lideradas por Amelia Evans, pagam com a saúde pela pressa dos
    cientistas. Denunciar o que ocorre ali significa enfrentar a própria organização Chevalier.

- id: 18095
  title: Nourin
  titlePt: No-Rin
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2014
  studios: [Silver Link.]
  source: light-novel
  genres: [comedy, romance, ecchi, school]
  score: 6.8
  synopsis: >-
    Aluno de um colégio agrícola, Kousaku Hata mandava legumes de presente para sua idol favorita e desaba quando
    ela se aposenta. Dias depois, a cantora aparece em sua turma como Ringo Kinoshita, séria e calada. Ele lhe
    ensina a vida na roça, sob o ciúme da amiga Minori, e tenta descobrir por que ela parou de sorrir.

- id: 18115
  title: "Magi: The Kingdom of Magic"
  aliases: [Magi 2, "Magi: O Reino da Magia"]
  format: tv
  episodes: 25
  duration: 24
  season: fall
  year: 2013
  studios: [A-1 Pictures]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  prequel: 14513
  score: 8.2
  synopsis: >-
    Depois da temporada em Sindria, os amigos se separam para ficar mais fortes. Alibaba vai lutar no coliseu de
    Reim, Morgiana procura sua terra natal e Hakuryuu volta ao Império Kou. Aladdin esconde que é um magi e se
    matricula em Magnostadt, país governado por magos, onde quem não tem poderes vive debaixo da terra.
  cast:
    - { character: Aladdin, voice: Kaori Ishihara }
    - { character: Alibaba Saluja, voice: Yuki Kaji }
    - { character: Morgiana, voice: Haruka Tomatsu }
    - { character: Hakuryuu Ren, voice: Kensho Ono }
    - { character: Titus Alexius, voice: Yoshitsugu Matsuoka }
    - { character: Judar, voice: Ryohei Kimura, villain: true }
  soundtrack:
    - { type: opening, title: ANNIVERSARY, artist: SID }
    - { type: opening, title: Hikari, artist: ViViD }
    - { type: ending, title: Eden, artist: Aqua Timez }
    - { type: ending, title: With You/With Me, artist: "9nine" }

- id: 18119
  title: Servant x Service
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2013
  studios: [A-1 Pictures]
  source: manga
  genres: [comedy, romance, slice-of-life]
  score: 7.6
  synopsis: >-
    Lucy Yamagami virou servidora pública para achar o funcionário que aceitou registrar seu nome quilométrico.
    Lotada no setor de assistência social, divide o balcão com Hasebe, mestre em enrolar, e Miyoshi, refém das
    conversas dos idosos. O chefe da seção comparece ao expediente na forma de um coelho de pelúcia.

- id: 18139
  title: Tonari no Seki-kun
  titlePt: "Tonari no Seki-kun: The Master of Killing Time"
  aliases: [My Neighbor Seki]
  format: tv
  episodes: 21
  duration: 7
  season: winter
  year: 2014
  studios: [Shin-Ei Animation]
  source: manga
  genres: [comedy, school, seinen]
  score: 7.5
  synopsis: >-
    Rumi Yokoi bem que tenta prestar atenção na aula, mas senta ao lado de Seki. Sem dizer uma palavra, ele monta
    circuitos de dominó, encena tragédias com peças de shogi e cuida de uma família de robôs em cima da carteira.
    Ela se envolve com cada enredo e acaba sendo a única a levar bronca do professor.

- id: 18153
  title: Kyoukai no Kanata
  titlePt: Beyond the Boundary
  aliases: [KnK]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2013
  studios: [Kyoto Animation]
  source: light-novel
  genres: [action, fantasy, supernatural]
  score: 7.7
  synopsis: >-
    Akihito Kanbara sobe ao terraço da escola para impedir uma caloura de pular e leva dela uma espadada no peito.
    Por sorte ele é meio youmu e imortal. Mirai Kuriyama, última de um clã que luta com o próprio sangue, tem medo
    de caçar essas criaturas e passa a treinar nele, enquanto uma ameaça maior se aproxima da cidade.
  cast:
    - { character: Mirai Kuriyama, voice: Risa Taneda }
    - { character: Akihito Kanbara, voice: KENN }
    - { character: Mitsuki Nase, voice: Minori Chihara }
    - { character: Hiroomi Nase, voice: Tatsuhisa Suzuki }
  soundtrack:
    - { type: opening, title: Kyoukai no Kanata, artist: Minori Chihara }
    - { type: ending, title: Daisy, artist: STEREO DIVE FOUNDATION }

- id: 18179
  title: Yowamushi Pedal
  aliases: [Yowapeda]
  format: tv
  episodes: 38
  duration: 23
  season: fall
  year: 2013
  studios: [TMS Entertainment]
  source: manga
  genres: [sports, comedy, school, shounen]
  sequel: 24277
  score: 7.9
  synopsis: >-
    Para economizar a passagem, Sakamichi Onoda pedala noventa quilômetros toda semana até Akihabara numa bicicleta
    de passeio. Os ciclistas Imaizumi e Naruko o veem subir ladeiras cantando tema de anime e o levam para a equipe
    do colégio Sohoku. Ele queria só fazer amigos e vira a aposta do time para as montanhas.

- id: 18195
  title: Little Busters! Refrain
  aliases: [Little Busters! 2]
  format: tv
  episodes: 13
  duration: 23
  season: fall
  year: 2013
  studios: [J.C.Staff]
  source: visual-novel
  genres: [drama, romance, supernatural, school]
  prequel: 13655
  sequel: 20517
  score: 8.2
  synopsis: >-
    O time está completo, mas coisas estranhas cercam Riki: um dia que se repete, neve fora de época, amigos que se
    afastam. Ele e Rin se aproximam justo quando Kyousuke passa a agir com uma dureza inexplicável. Para entender o
    segredo do mundo, Riki terá de refazer os Little Busters, agora no papel de líder.

- id: 18229
  title: Gatchaman Crowds
  format: tv
  episodes: 12
  duration: 22
  season: summer
  year: 2013
  studios: [Tatsunoko Production]
  source: original
  genres: [adventure, sci-fi, action]
  sequel: 21039
  score: 7.2
  synopsis: >-
    Recrutada para um esquadrão secreto que protege Tachikawa, Hajime Ichinose ignora as regras e prefere conversar
    com os inimigos. Enquanto isso, Rui usa a rede social GALAX para provar que gente comum dispensa heróis. O
    alienígena Berg Katze vê nessa multidão conectada o jeito ideal de fazer a humanidade se destruir.

- id: 18245
  title: White Album 2
  aliases: [WA2]
  format: tv
  episodes: 13
  duration: 23
  season: fall
  year: 2013
  studios: [Satelight]
  source: visual-novel
  genres: [drama, romance, music]
  score: 7.7
  synopsis: >-
    Com a banda desfeita às vésperas do último festival escolar, o guitarrista Haruki recruta a popular Setsuna para
    cantar e a arredia Kazusa para o piano. Os ensaios fazem dos três amigos inseparáveis, que prometem continuar
    assim. O inverno chega, e o que cada um cala para cumprir a promessa começa a machucar.

- id: 18247
  title: "IS: Infinite Stratos 2"
  titlePt: Infinite Stratos 2ª temporada
  aliases: [IS 2]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2013
  studios: ["8bit"]
  source: light-novel
  genres: [action, comedy, sci-fi, ecchi, mecha, school]
  prequel: 9041
  score: 6.4
  synopsis: >-
    Na volta das férias, Ichika ganha uma treinadora provocadora, a presidente do grêmio Tatenashi Sarashiki, que
    ainda lhe pede para fazer dupla com a irmã, Kanzashi. As cinco pretendentes de sempre não gostam da
    concorrência. O treino tem motivo, pois a organização Phantom Task quer roubar a armadura dele.

- id: 18277
  title: Strike the Blood
  aliases: [STB]
  format: tv
  episodes: 24
  duration: 23
  season: fall
  year: 2013
  studios: ["Silver Link.,Connect"]
  source: light-novel
  genres: [action, fantasy, supernatural, ecchi, school]
  sequel: 33286
  score: 7.0
  synopsis: >-
    Kojou Akatsuki herdou sem querer os poderes do Quarto Progenitor, o vampiro mais forte do mundo, e preferia só
    passar de ano. A xamã Yukina Himeragi é enviada à ilha artificial de Itogami para vigiá-lo e, se preciso,
    matá-lo. Os dois acabam enfrentando juntos os terroristas e feiticeiros que ameaçam a cidade.
  cast:
    - { character: Kojou Akatsuki, voice: Yoshimasa Hosoya }
    - { character: Yukina Himeragi, voice: Risa Taneda }
    - { character: Asagi Aiba, voice: Asami Seto }
    - { character: Nagisa Akatsuki, voice: Rina Hidaka }
    - { character: Natsuki Minamiya, voice: Hisako Kanemoto }
  soundtrack:
    - { type: opening, title: Strike the Blood, artist: "Kishida Kyoudan & The Akeboshi Rockets" }
    - { type: opening, title: Fight 4 Real, artist: ALTIMA }
    - { type: ending, title: Strike my soul, artist: Yuka Iguchi }
    - { type: ending, title: signal, artist: Kanon Wakeshima }

- id: 18393
  title: Fairy Tail x Rave
  aliases: [Fairy Tail x Rave Master]
  format: ova
  episodes: 1
  duration: 27
  season: summer
  year: 2013
  studios: ["A-1 Pictures,Satelight"]
  source: manga
  genres: [action, adventure, comedy, fantasy, shounen]
  synopsis: >-
    Atrás de um encrenqueiro numa cidade de cassinos, Lucy conhece Elie, que se perdeu dos amigos. Um mal-entendido
    faz Natsu trocar golpes com Haru Glory, enquanto Gray e Erza esbarram nos outros companheiros dele. O episódio
    junta os elencos de Fairy Tail e Rave Master, ambos criados por Hiro Mashima.

- id: 18397
  title: Shingeki no Kyojin OVA
  titlePt: Attack on Titan OAD
  aliases: ["Attack on Titan: Ilse's Notebook", AoT OVA]
  format: ova
  episodes: 3
  duration: 25
  season: fall
  year: 2013
  studios: [Wit Studio]
  source: manga
  genres: [action, drama, military, shounen]
  score: 7.9
  synopsis: >-
    Numa expedição para capturar um titã, Hange e Levi encontram o caderno de Ilse Langnar, soldado que registrou um
    encontro inexplicável. As outras duas histórias voltam aos tempos de recruta: Jean enfrenta Sasha num duelo de
    culinária, e um exercício de marcha da turma de Eren é interrompido por bandidos.

- id: 18497
  title: "Yozakura Quartet: Hana no Uta"
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2013
  studios: [Tatsunoko Production]
  source: manga
  genres: [action, comedy, supernatural, shounen]
  sequel: 18499
  score: 7.5
  synopsis: >-
    Em Sakurashin, humanos e youkais são vizinhos, e a prefeita é a adolescente Hime, descendente de dragão. Ela
    mantém a ordem com a telepata Ao, a conjuradora Kotoha e o humano Akina. Os problemas de bairro ficam sérios
    quando Enjin tenta fazer florescer as sete cerejeiras que separam a cidade do outro mundo.

- id: 18507
  title: Free!
  titlePt: Free! - Iwatobi Swim Club
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2013
  studios: ["Kyoto Animation,Animation Do"]
  source: light-novel
  genres: [sports, school, drama]
  sequel: 22265
  score: 7.3
  synopsis: >-
    Haruka Nanase adora a água, mas parou de competir. Isso muda quando Rin, com quem venceu um revezamento na
    infância, volta da Austrália amargurado e decidido a derrotá-lo. Com Makoto e Nagisa, Haruka reabre o clube de
    natação do colégio Iwatobi, e a quarta vaga fica com Rei, que ainda não sabe nadar.
  cast:
    - { character: Haruka Nanase, voice: Nobunaga Shimazaki }
    - { character: Makoto Tachibana, voice: Tatsuhisa Suzuki }
    - { character: Rin Matsuoka, voice: Mamoru Miyano }
    - { character: Nagisa Hazuki, voice: Tsubasa Yonaga }
    - { character: Rei Ryugazaki, voice: Daisuke Hirakawa }
  soundtrack:
    - { type: opening, title: Rage on, artist: OLDCODEX }
    - { type: ending, title: SPLASH FREE, artist: STYLE FIVE }

- id: 18617
  title: "Girls & Panzer Movie"
  aliases: [Girls und Panzer der Film]
  format: movie
  episodes: 1
  duration: 119
  season: fall
  year: 2015
  studios: [Actas]
  source: original
  genres: [action, sports, military, school]
  prequel: 14131
  sequel: 33970
  score: 8.3
  synopsis: >-
    Depois de um amistoso pelas ruas de Ooarai, Miho e as colegas descobrem que o governo não vai honrar a promessa
    de manter a escola aberta. A última chance é vencer a seleção universitária da prodígio Alice Shimada, com oito
    tanques contra trinta. A notícia logo chega aos colégios que elas enfrentaram no torneio.

- id: 18661
  title: Kamisama Hajimemashita OVA
  aliases: [Kamisama Kiss OVA]
  format: ova
  episodes: 2
  duration: 24
  season: summer
  year: 2013
  studios: [TMS Entertainment]
  source: manga
  genres: [comedy, romance, supernatural, shoujo]
  prequel: 14713
  sequel: 25681
  score: 7.9
  synopsis: >-
    Nanami Momozono ainda está aprendendo a ser deusa e a lidar com o que sente por seu familiar, a raposa Tomoe. Em
    dois episódios extras, lançados com o mangá, os moradores do santuário Mikage passam por mais um teste de
    convivência. Uma das histórias leva o grupo às águas termais, onde descansar é o mais difícil.

- id: 18671
  title: Chuunibyou demo Koi ga Shitai! Ren
  titlePt: "Love, Chunibyo & Other Delusions - Heart Throb"
  aliases: [Chuunibyou Ren, Chuunibyou 2]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2014
  studios: [Kyoto Animation]
  source: light-novel
  genres: [comedy, romance, school]
  prequel: 14741
  sequel: 35608
  score: 7.5
  synopsis: >-
    Yuuta e Rikka estão no segundo ano e, para espanto dos amigos, mal chegaram a andar de mãos dadas. Eles tentam
    achar o próprio ritmo quando reaparece Satone Shichimiya, a garota que inspirou as fantasias dele no ginásio.
    Rikka conhece o ciúme e passa a temer que amadurecer signifique perder seus poderes.
  cast:
    - { character: Yuuta Togashi, voice: Jun Fukuyama }
    - { character: Rikka Takanashi, voice: Maaya Uchida }
    - { character: Shinka Nibutani, voice: Chinatsu Akasaki }
    - { character: Sanae Dekomori, voice: Sumire Uesaka }
    - { character: Satone Shichimiya, voice: Juri Nagatsuma }
  soundtrack:
    - { type: opening, title: VOICE, artist: ZAQ }
    - { type: ending, title: Van!shment Th!s World, artist: Black Raison d'être }

- id: 18677
  title: Yuusha ni Narenakatta Ore wa Shibushibu Shuushoku wo Ketsui Shimashita.
  aliases: [Yu-Shibu, "I Couldn't Become a Hero, So I Reluctantly Decided to Get a Job."]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2013
  studios: [Asread]
  source: light-novel
  genres: [comedy, fantasy, romance, ecchi]
  score: 6.8
  synopsis: >-
    Raul Chaser estava prestes a se formar herói quando o Rei Demônio foi derrotado e a profissão acabou. Sobrou uma
    vaga de vendedor numa loja de eletrodomésticos mágicos. Sua nova tarefa é treinar Fino, filha do falecido
    tirano, que tem muita boa vontade e cumprimenta os clientes com ameaças de aniquilação.

- id: 18679
  title: Kill la Kill
  aliases: [KLK]
  format: tv
  episodes: 24
  duration: 24
  season: fall
  year: 2013
  studios: [Trigger]
  source: original
  genres: [action, comedy, ecchi, school]
  score: 8.0
  synopsis: >-
    Com metade de uma tesoura gigante nas costas, Ryuko Matoi chega à Academia Honnouji atrás do assassino do pai.
    Ali quem manda é Satsuki Kiryuin, que distribui uniformes com superpoderes conforme a hierarquia. Para arrancar
    respostas dela, Ryuko veste Senketsu, um uniforme falante que se alimenta de sangue.
  cast:
    - { character: Ryuko Matoi, voice: Ami Koshimizu }
    - { character: Satsuki Kiryuin, voice: Ryoka Yuzuki }
    - { character: Mako Mankanshoku, voice: Aya Suzaki }
    - { character: Senketsu, voice: Toshihiko Seki }
    - { character: Nui Harime, voice: Yukari Tamura, villain: true }
  soundtrack:
    - { type: opening, title: Sirius, artist: Eir Aoi }
    - { type: opening, title: ambiguous, artist: GARNiDELiA }
    - { type: ending, title: "Gomen ne, Iiko ja Irarenai.", artist: Miku Sawai }

- id: 18689
  title: Diamond no Ace
  titlePt: Ace of the Diamond
  aliases: [Daiya no Ace, Ace of Diamond]
  format: tv
  episodes: 75
  duration: 24
  season: fall
  year: 2013
  studios: ["Madhouse,Production I.G"]
  source: manga
  genres: [sports, school, shounen]
  sequel: 30230
  score: 8.1
  synopsis: >-
    Eijun Sawamura perde o último jogo do ginásio, mas seu arremesso imprevisível rende um convite do Seidou,
    potência do beisebol de Tóquio. Ele aceita para lançar ao receptor Kazuya Miyuki. Num elenco de quase cem
    atletas, terá de sair do banco e superar Furuya, calouro de bola velocíssima, se quiser ser o ás.

- id: 18753
  title: Yahari Ore no Seishun Love Comedy wa Machigatteiru. OVA
  aliases: [My Teen Romantic Comedy SNAFU OVA, Oregairu OVA]
  format: ova
  episodes: 1
  duration: 23
  season: summer
  year: 2013
  studios: [Brain's Base]
  source: light-novel
  genres: [comedy, romance, school]
  prequel: 14813
  score: 7.6
  synopsis: >-
    A professora Hiratsuka repassa ao Clube de Serviços a tarefa de escrever sobre casamento para uma revista local,
    assunto de que nenhum deles entende. Komachi aparece para ajudar e organiza uma competição de noivas. Yukino,
    Yui e a própria professora encaram as provas, com Hachiman de jurado a contragosto.

- id: 18857
  title: Ore no Imouto ga Konnani Kawaii Wake ga Nai. Specials
  aliases: [Oreimo 2 Specials]
  format: ona
  episodes: 3
  duration: 24
  season: summer
  year: 2013
  studios: [A-1 Pictures]
  source: light-novel
  genres: [comedy, romance, drama]
  prequel: 13659
  score: 6.5
  synopsis: >-
    Com a formatura se aproximando, Kyosuke decide parar de adiar e dizer de quem gosta. Isso significa ter
    conversas dolorosas com Kuroneko, com a amiga de infância Manami e com a própria Kirino. Os três episódios, que
    começam perto do Natal, adaptam o último volume dos livros e encerram a série.

- id: 18893
  title: "Aoki Hagane no Arpeggio: Ars Nova"
  titlePt: Arpeggio of Blue Steel
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2013
  studios: [SANZIGEN]
  source: manga
  genres: [action, sci-fi, military, seinen]
  sequel: 24919
  score: 7.3
  synopsis: >-
    A Frota da Névoa, formada por navios de guerra conscientes, expulsou a humanidade dos oceanos. O cadete Gunzo
    Chihaya comanda o único que mudou de lado, o submarino I-401, personificado na garota Iona. Ele aceita levar uma
    nova arma aos Estados Unidos, e cada inimiga que enfrenta começa a descobrir emoções.

- id: 18897
  title: Nisekoi
  aliases: ["Nisekoi: False Love"]
  format: tv
  episodes: 20
  duration: 24
  season: winter
  year: 2014
  studios: [Shaft]
  source: manga
  genres: [comedy, romance, school, shounen]
  sequel: 27787
  score: 7.5
  synopsis: >-
    Para evitar uma guerra de gangues, Raku Ichijo, herdeiro da yakuza, tem de fingir namoro com Chitoge Kirisaki,
    filha do chefe rival. Os dois se detestam, e ele gosta mesmo é da colega Onodera. Raku ainda carrega o pingente
    trancado de uma promessa de infância, e mais de uma garota aparece com uma chave.
  cast:
    - { character: Raku Ichijo, voice: Koki Uchiyama }
    - { character: Chitoge Kirisaki, voice: Nao Toyama }
    - { character: Kosaki Onodera, voice: Kana Hanazawa }
    - { character: Seishiro Tsugumi, voice: Mikako Komatsu }
    - { character: Marika Tachibana, voice: Kana Asumi }
  soundtrack:
    - { type: opening, title: CLICK, artist: ClariS }
    - { type: opening, title: STEP, artist: ClariS }
    - { type: ending, title: Heart Pattern, artist: Nao Toyama }
