- id: 25013
  title: Akatsuki no Yona
  titlePt: Yona of the Dawn
  aliases: [Yona]
  format: tv
  episodes: 24
  duration: 24
  season: fall
  year: 2014
  studios: [Pierrot]
  source: manga
  genres: [adventure, fantasy, romance, shoujo]
  sequel: 30370
  score: 8.0
  synopsis: >-
    Criada entre mimos no palácio de Kouka, a princesa Yona perde tudo num golpe na noite de seus dezesseis anos.
    Ela foge com o general Hak, amigo de infância, e conhece pela primeira vez a miséria do próprio reino. Para
    sobreviver e reagir, aprende a usar o arco e sai em busca dos quatro dragões da lenda.
  cast:
    - { character: Yona, voice: Chiwa Saito }
    - { character: Hak, voice: Tomoaki Maeno }
    - { character: Soo-won, voice: Yusuke Kobayashi }
    - { character: Yoon, voice: Junko Minagawa }
    - { character: Kija, voice: Masakazu Morita }
    - { character: Jae-ha, voice: Junichi Suwabe }
  soundtrack:
    - { type: opening, title: Akatsuki no Yona, artist: Kunihiko Ryo }
    - { type: ending, title: Yoru, artist: vistlip }
    - { type: opening, title: Akatsuki no Hana, artist: Cyntia }
    - { type: ending, title: Akatsuki, artist: Akiko Shikata }

- id: 25015
  title: "Kyoukai no Kanata Movie 1: I'll Be Here - Kako-hen"
  titlePt: "Beyond the Boundary: I'll Be Here - Past"
  format: movie
  episodes: 1
  duration: 86
  season: winter
  year: 2015
  studios: [Kyoto Animation]
  source: light-novel
  genres: [action, fantasy, supernatural]
  sequel: 28675
  score: 7.7
  synopsis: >-
    Mirai Kuriyama, última de um clã que luta com o próprio sangue, se apresenta a Akihito Kanbara atravessando-o
    com uma espada. Como ele é imortal, o ataque vira o começo de uma amizade entre dois rejeitados. O filme remonta
    a série de TV com foco no casal e na missão que trouxe a garota à cidade.

- id: 25099
  title: "Ore ga Ojousama Gakkou ni \"Shomin Sample\" Toshite Gets♥Sareta Ken"
  titlePt: Shomin Sample
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2015
  studios: [SILVER LINK.]
  source: light-novel
  genres: [comedy, romance, ecchi, school]
  score: 6.8
  synopsis: >-
    As herdeiras da Academia Seikain vivem tão isoladas que nunca viram um celular. Para prepará-las, a escola
    sequestra Kimito Kagurazaka como amostra de plebeu, acreditando que ele só gosta de homens musculosos. Obrigado
    a manter a farsa, ele funda um clube com a ingênua Aika e apresenta às moças o macarrão instantâneo.

- id: 25157
  title: Trinity Seven
  aliases: ["Trinity Seven: The Seven Magicians"]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2014
  studios: [Seven Arcs Pictures]
  source: manga
  genres: [action, comedy, fantasy, ecchi, school, shounen]
  sequel: 33581
  score: 7.2
  synopsis: >-
    No dia em que o sol fica negro, a cidade de Arata Kasuga desaparece e leva junto sua prima Hijiri. Em vez de
    aceitar esquecer tudo, ele decide virar mago e se matricula na Academia Real Biblia. Lá precisa ganhar a
    confiança das Trinity Seven, sete garotas que dominam a magia dos pecados capitais.
  cast:
    - { character: Arata Kasuga, voice: Yoshitsugu Matsuoka }
    - { character: Lilith Asami, voice: Yumi Hara }
    - { character: Arin Kannazuki, voice: Aya Uchida }
    - { character: Levi Kazama, voice: Ayane Sakura }
    - { character: Mira Yamana, voice: Yoko Hikasa }
  soundtrack:
    - { type: opening, title: Seven Doors, artist: ZAQ }
    - { type: ending, title: "BEAUTIFUL≒SENTENCE", artist: Magus Two }

- id: 25159
  title: Inou-Battle wa Nichijou-kei no Naka de
  titlePt: When Supernatural Battles Became Commonplace
  aliases: [Inou Battle]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2014
  studios: [Trigger]
  source: light-novel
  genres: [comedy, romance, supernatural, school]
  score: 7.1
  synopsis: >-
    Os cinco membros de um clube de literatura ganham superpoderes e, seis meses depois, nenhum inimigo apareceu. As
    garotas param o tempo e dominam os elementos; Jurai Andou, o único empolgado, produz uma chama preta que nem
    esquenta. Sem mundo para salvar, sobram as amizades, os ciúmes e as paixões para resolver.

- id: 25183
  title: Gangsta.
  aliases: [Gangsta]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2015
  studios: [Manglobe]
  source: manga
  genres: [action, drama, seinen]
  score: 7.4
  synopsis: >-
    Em Ergastulum, cidade repartida entre máfias e policiais corruptos, Worick e Nicolas fazem os serviços que
    ninguém mais aceita. Um é bom de lábia; o outro é um espadachim surdo de força sobre-humana. Os dois acolhem a
    prostituta Alex justo quando uma caçada aos chamados Twilights ameaça o equilíbrio das ruas.
  cast:
    - { character: Nicolas Brown, voice: Kenjiro Tsuda }
    - { character: Worick Arcangelo, voice: Junichi Suwabe }
    - { character: Alex Benedetto, voice: Mamiko Noto }
    - { character: Nina, voice: Aoi Yuki }
  soundtrack:
    - { type: opening, title: Renegade, artist: STEREO DIVE FOUNDATION }
    - { type: ending, title: Yoru no Kuni, artist: Annabel }

- id: 25283
  title: Kuusen Madoushi Kouhosei no Kyoukan
  titlePt: Sky Wizards Academy
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2015
  studios: [Diomedéa]
  source: light-novel
  genres: [action, fantasy, school]
  score: 6.3
  synopsis: >-
    Insetos gigantes expulsaram a humanidade para cidades flutuantes, defendidas por magos voadores. Kanata Age,
    antigo ás agora chamado de traidor, é designado instrutor do esquadrão E601, que nunca venceu. Misora, Lecty e
    Rico desconfiam de seus treinos esquisitos, mas ele enxerga talentos que elas mesmas ignoram.

- id: 25303
  title: Haikyuu!! Lev Genzan!
  aliases: [Haikyu!! Lev Appears!]
  format: ova
  episodes: 1
  duration: 24
  season: fall
  year: 2014
  studios: [Production I.G]
  source: manga
  genres: [sports, comedy, school, shounen]
  score: 7.7
  synopsis: >-
    O Nekoma ganha um calouro meio russo de quase dois metros, Lev Haiba, que se declara o novo craque sem saber o
    básico do vôlei. Sobra para o levantador Kenma, inimigo de qualquer esforço, acertar o tempo de bola com ele. Um
    jogo-treino vai mostrar se tanta altura e confiança servem para alguma coisa.

- id: 25389
  title: "Dragon Ball Z Movie 15: Fukkatsu no \"F\""
  titlePt: "Dragon Ball Z: O Renascimento de Freeza"
  aliases: ["Dragon Ball Z: Resurrection 'F'"]
  format: movie
  episodes: 1
  duration: 93
  season: spring
  year: 2015
  studios: [Toei Animation]
  source: manga
  genres: [action, adventure, fantasy, martial-arts, shounen]
  prequel: 14837
  score: 7.1
  synopsis: >-
    Sorbet, que comanda os restos do exército de Freeza, usa as Esferas do Dragão para ressuscitar o chefe. Pela
    primeira vez na vida, o tirano resolve treinar, e chega à Terra com mil soldados e uma nova forma. Gohan,
    Piccolo e Kuririn seguram a invasão enquanto Bulma tenta avisar Goku e Vegeta, que estão com Whis.

- id: 25397
  title: Absolute Duo
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2015
  studios: ["8bit"]
  source: light-novel
  genres: [action, romance, ecchi, supernatural, school]
  score: 6.4
  synopsis: >-
    Os alunos da Academia Kouryou materializam a própria alma em forma de arma, mas a de Tooru Kokonoe, que entrou
    ali atrás de vingança, é um escudo. Como todos lutam em dupla, ele passa a dividir os treinos e o quarto com
    Julie Sigtuna, uma estrangeira de cabelos prateados marcada por uma perda parecida.
  cast:
    - { character: Tooru Kokonoe, voice: Yoshitsugu Matsuoka }
    - { character: Julie Sigtuna, voice: Nozomi Yamamoto }
    - { character: Tomoe Tachibana, voice: Ayaka Suwa }
    - { character: Lilith Bristol, voice: Haruka Yamazaki }
    - { character: Miyabi Hotaka, voice: Ayaka Imamura }
  soundtrack:
    - { type: opening, title: Absolute Soul, artist: Konomi Suzuki }
    - { type: ending, title: "Believe×Believe", artist: Nozomi Yamamoto }

- id: 25429
  title: Isuca
  format: tv
  episodes: 10
  duration: 24
  season: winter
  year: 2015
  studios: [Arms]
  source: manga
  genres: [action, comedy, romance, ecchi, supernatural, seinen]
  score: 6.0
  synopsis: >-
    Precisando pagar o aluguel, Shinichirou Asano aceita ser empregado doméstico de Sakuya Shimazu, herdeira de um
    clã de exorcistas. Ele liberta um monstro sem querer e descobre que consegue ler o nome verdadeiro das
    criaturas, o que permite dominá-las. O dom também revela o nome secreto da própria patroa.

- id: 25517
  title: Magic Kaito 1412
  aliases: [Kaito Kid]
  format: tv
  episodes: 24
  duration: 24
  season: fall
  year: 2014
  studios: [A-1 Pictures]
  source: manga
  genres: [comedy, mystery, romance, shounen]
  score: 7.9
  synopsis: >-
    Uma sala secreta revela a Kaito Kuroba que seu pai, um grande mágico, era o ladrão Kaito Kid. O estudante veste
    a capa branca para atrair os responsáveis pela morte dele, que procuram uma joia ligada à imortalidade. Quem
    tenta prendê-lo a cada roubo é o inspetor Nakamori, pai de sua amiga de infância, Aoko.

- id: 25519
  title: Yuuki Yuuna wa Yuusha de Aru
  titlePt: Yuki Yuna is a Hero
  aliases: [YuYuYu]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2014
  studios: [Studio Gokumi]
  source: original
  genres: [drama, fantasy, magical-girl, slice-of-life]
  prequel: 34284
  sequel: 34445
  score: 7.3
  synopsis: >-
    O Clube de Heróis de Yuuna Yuuki faz teatro de fantoches e procura lar para gatinhos. Um dia, o tempo congela, e
    ela, Tougou e as irmãs Fuu e Itsuki são convocadas a defender a Árvore Divina de seres chamados Vertex. As
    meninas abraçam a missão sem que ninguém lhes explique direito o preço de tanto poder.

- id: 25537
  title: "Fate/stay night Movie: Heaven's Feel - I. Presage Flower"
  titlePt: "Fate/stay night: Heaven's Feel I. presage flower"
  aliases: [Heaven's Feel 1]
  format: movie
  episodes: 1
  duration: 120
  season: fall
  year: 2017
  studios: [ufotable]
  source: visual-novel
  genres: [action, fantasy, supernatural, drama]
  sequel: 33049
  score: 8.2
  synopsis: >-
    Sakura Matou aparece todo dia para cozinhar na casa de Shirou Emiya, o único lugar onde sorri. A rotina se
    quebra quando ele invoca Saber e entra na Guerra do Santo Graal. Algo está errado nessa disputa: o velho Zouken
    se move nos bastidores, e uma sombra sem dono percorre Fuyuki atacando moradores e Servos.

- id: 25681
  title: "Kamisama Hajimemashita◎"
  titlePt: Kamisama Kiss 2ª temporada
  aliases: [Kamisama Hajimemashita 2]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2015
  studios: [TMS Entertainment]
  source: manga
  genres: [comedy, romance, supernatural, shoujo]
  prequel: 14713
  sequel: 30709
  score: 8.2
  synopsis: >-
    Convidada para a assembleia dos deuses em Izumo, Nanami precisa provar que uma humana merece o posto e cria seu
    primeiro shikigami. A viagem a leva até a terra dos mortos, e uma crise de sucessão a chama à montanha dos
    tengu. Tomoe, sempre ao resgate, já mal consegue fingir que é apenas seu servo.

- id: 25687
  title: "Digimon Adventure tri. 1: Saikai"
  titlePt: Digimon Adventure tri. Reunião
  aliases: [Digimon Adventure tri. Reunion]
  format: movie
  episodes: 1
  duration: 86
  season: fall
  year: 2015
  studios: [Toei Animation]
  source: original
  genres: [action, adventure, drama]
  prequel: 1313
  sequel: 32108
  score: 7.4
  synopsis: >-
    Seis anos após a primeira viagem ao Digimundo, Tai está no ensino médio e mal consegue reunir os velhos amigos.
    Um Kuwagamon infectado aparece em Odaiba, e Agumon volta para lutar ao seu lado. Ao ver a destruição que as
    batalhas causam, o antigo líder hesita pela primeira vez, o que o põe em choque com Matt.

- id: 25731
  title: "Cross Ange: Tenshi to Ryuu no Rondo"
  titlePt: "Cross Ange: Rondo of Angel and Dragon"
  aliases: [Cross Ange]
  format: tv
  episodes: 25
  duration: 24
  season: fall
  year: 2014
  studios: [Sunrise]
  source: original
  genres: [action, sci-fi, mecha, ecchi, military]
  score: 7.4
  synopsis: >-
    A princesa Angelise despreza as Normas, mulheres incapazes de usar magia, até ser exposta em público como uma
    delas. Sem título e sem direitos, vai para a ilha-prisão de Arzenal pilotar robôs contra dragões. Agora chamada
    Ange, ela aprende a sobreviver e passa a questionar o que sustenta o paraíso onde cresceu.

- id: 25777
  title: Shingeki no Kyojin Season 2
  titlePt: Attack on Titan 2ª temporada
  aliases: [AoT 2, SnK 2]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2017
  studios: [Wit Studio]
  source: manga
  genres: [action, drama, suspense, military, shounen]
  prequel: 16498
  sequel: 35760
  score: 8.5
  synopsis: >-
    Titãs surgem dentro da Muralha Rose sem que ninguém encontre a brecha, e entre eles anda uma criatura peluda que
    parece pensar. Os recrutas da turma de Eren saem desarmados para avisar as aldeias. Enquanto Hange pressiona a
    igreja por respostas, fica claro que alguns soldados sabem mais do que dizem.
  cast:
    - { character: Eren Yeager, voice: Yuki Kaji, voicePt: Lucas Almeida }
    - { character: Mikasa Ackerman, voice: Yui Ishikawa }
    - { character: Armin Arlert, voice: Marina Inoue }
    - { character: Reiner Braun, voice: Yoshimasa Hosoya }
    - { character: Titã Bestial, voice: Takehito Koyasu, villain: true }
  soundtrack:
    - { type: opening, title: Shinzou wo Sasageyo!, artist: Linked Horizon }
    - { type: ending, title: Yuugure no Tori, artist: Shinsei Kamattechan }

- id: 25781
  title: "Shingeki no Kyojin: Kuinaki Sentaku"
  titlePt: "Attack on Titan: No Regrets"
  aliases: [ACWNR, A Choice with No Regrets]
  format: ova
  episodes: 2
  duration: 27
  season: fall
  year: 2014
  studios: [Wit Studio]
  source: visual-novel
  genres: [action, drama, military]
  score: 8.4
  synopsis: >-
    Antes de ser o soldado mais forte da humanidade, Levi vivia de roubos na cidade subterrânea com Furlan e Isabel.
    Uma oferta suspeita promete aos três o direito de morar na superfície. Para cumprir o trato, eles se deixam
    recrutar por Erwin Smith e cruzam as muralhas com a Divisão de Reconhecimento.
  cast:
    - { character: Levi, voice: Hiroshi Kamiya }
    - { character: Erwin Smith, voice: Daisuke Ono }
    - { character: Furlan Church, voice: Koji Yusa }
    - { character: Isabel Magnolia, voice: Mariya Ise }
  soundtrack:
    - { type: ending, title: So ist es immer, artist: Benjamin Anderson }

- id: 25835
  title: Shirobako
  format: tv
  episodes: 24
  duration: 24
  season: fall
  year: 2014
  studios: [P.A. Works]
  source: original
  genres: [comedy, drama, slice-of-life]
  sequel: 37804
  score: 8.3
  synopsis: >-
    Cinco amigas de colégio juraram, erguendo rosquinhas, que um dia fariam um anime juntas. Anos depois, Aoi
    Miyamori é assistente de produção na Musashino Animation e corre atrás de desenhos atrasados e de um diretor que
    não termina o storyboard. As outras penam para se firmar na animação, no 3D, no roteiro e na dublagem.

- id: 25879
  title: Working!!!
  titlePt: Wagnaria!!3
  aliases: [Working 3]
  format: tv
  episodes: 13
  duration: 23
  season: summer
  year: 2015
  studios: [A-1 Pictures]
  source: manga
  genres: [comedy, romance, slice-of-life, seinen]
  prequel: 10521
  sequel: 31715
  score: 8.0
  synopsis: >-
    No restaurante Wagnaria, os assuntos adiados há anos finalmente começam a andar. Inami já quase não soca
    Takanashi, o que o obriga a pensar no que sente por ela, e o cozinheiro Satou cria coragem diante de Yachiyo.
    Até Yamada, instalada no sótão, vai ter de encarar a família de quem fugiu.
