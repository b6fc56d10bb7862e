- id: 8074
  title: Highschool of the Dead
  aliases: [HOTD, High School of the Dead, Gakuen Mokushiroku]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2010
  studios: [Madhouse]
  source: manga
  genres: [action, horror, supernatural, ecchi, shounen]
  sequel: 9515
  score: 7.1
  synopsis: >-
    Takashi Komuro está matando aula quando vê um professor ser mordido no portão da escola. Em minutos, os
    corredores se enchem de mortos-vivos. Com a amiga de infância Rei, a espadachim Saeko e outros poucos
    sobreviventes, ele foge por uma cidade em colapso à procura das famílias, e aprende a desconfiar também dos
    vivos.
  cast:
    - { character: Takashi Komuro, voice: Junichi Suwabe }
    - { character: Rei Miyamoto, voice: Marina Inoue }
    - { character: Saeko Busujima, voice: Miyuki Sawashiro }
    - { character: Saya Takagi, voice: Eri Kitamura }
    - { character: Kohta Hirano, voice: Nobuyuki Hiyama }
    - { character: Koichi Shido, voice: Kisho Taniyama, villain: true }
  soundtrack:
    - { type: opening, title: HIGHSCHOOL OF THE DEAD, artist: "Kishida Kyoudan & The Akeboshi Rockets" }
    - { type: ending, title: Kimi to Taiyou ga Shinda Hi, artist: Maon Kurosaki }

- id: 8086
  title: Densetsu no Yuusha no Densetsu
  aliases: [The Legend of the Legendary Heroes, DenYuuDen]
  format: tv
  episodes: 24
  duration: 24
  season: summer
  year: 2010
  studios: [Zexcs]
  source: light-novel
  genres: [action, adventure, fantasy]
  score: 7.5
  synopsis: >-
    Ryner Lute só quer tirar uma soneca, mas carrega nos olhos o Alpha Stigma, poder que copia qualquer magia e o
    faz ser tratado como monstro. O amigo Sion, agora rei de Roland, manda-o buscar relíquias de heróis antigos com
    a espadachim Ferris. Enquanto a dupla viaja, Sion descobre o preço de reformar um reino corrupto.

- id: 8129
  title: Kuragehime
  aliases: [Princess Jellyfish]
  format: tv
  episodes: 11
  duration: 23
  season: fall
  year: 2010
  studios: [Brain's Base]
  source: manga
  genres: [comedy, slice-of-life, josei]
  score: 8.1
  synopsis: >-
    Apaixonada por águas-vivas, Tsukimi mora numa pensão de mulheres reclusas onde homem não entra. A moça elegante
    que a ajuda a salvar um bicho numa loja é, na verdade, Kuranosuke, filho de um político. Ele vira visita
    constante e decide usar a moda como arma quando um projeto imobiliário ameaça demolir a casa.

- id: 8142
  title: Colorful (Movie)
  aliases: [Colorful]
  format: movie
  episodes: 1
  duration: 126
  season: summer
  year: 2010
  studios: ["Sunrise,Ascension"]
  source: novel
  genres: [drama, supernatural, slice-of-life]
  score: 7.8
  synopsis: >-
    Uma alma que não queria voltar ganha uma segunda chance no corpo de Makoto, garoto de catorze anos que tentou
    tirar a própria vida. Guiada por Purapura, ela tem um prazo para lembrar o erro que cometeu na existência
    anterior. Até lá, convive com uma família cheia de mágoas e com uma escola onde Makoto não tinha amigos.

- id: 8246
  title: "Naruto: Shippuuden Movie 4 - The Lost Tower"
  titlePt: "Naruto Shippuden: A Torre Perdida"
  aliases: [The Lost Tower]
  format: movie
  episodes: 1
  duration: 85
  season: summer
  year: 2010
  studios: [Pierrot]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  prequel: 6325
  sequel: 10589
  score: 7.4
  synopsis: >-
    Ao perseguir o renegado Mukade pelas ruínas de Roran, Naruto é engolido por uma corrente de chakra e acorda
    vinte anos no passado. A cidade das mil torres está de pé, e a jovem rainha Sara não percebe que seu ministro a
    manipula. Para protegê-la, ele conta com um ninja mascarado da Folha chamado Minato.

- id: 8247
  title: "Bleach Movie 4: Jigoku-hen"
  aliases: ["Bleach: Hell Verse"]
  format: movie
  episodes: 1
  duration: 94
  season: fall
  year: 2010
  studios: [Pierrot]
  source: manga
  genres: [action, adventure, supernatural, shounen]
  prequel: 4835
  score: 7.6
  synopsis: >-
    Condenados fugidos do Inferno atacam Karakura e levam Yuzu, irmã de Ichigo, para forçá-lo a romper as correntes
    que os prendem. Guiado por Kokuto, um pecador que oferece ajuda, ele desce com Rukia, Renji e Uryu. Quanto mais
    fundo chegam, mais difícil fica conter o Hollow que vive dentro dele.

- id: 8277
  title: "Hyakka Ryouran: Samurai Girls"
  aliases: [Samurai Girls]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2010
  studios: [Arms]
  source: light-novel
  genres: [action, comedy, ecchi, school]
  score: 6.7
  synopsis: >-
    O xogunato Tokugawa nunca caiu e mantém uma academia de samurais ao pé do monte Fuji. Recém-chegado, Muneakira
    Yagyu se envolve com Yukimura Sanada, que desafia o conselho estudantil. No meio da briga, cai do céu Jubei, uma
    garota sem memória que, com um beijo dele, se torna uma guerreira devastadora.

- id: 8407
  title: Sora no Otoshimono Forte
  aliases: [Heaven's Lost Property Forte]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2010
  studios: [AIC ASTA]
  source: manga
  genres: [comedy, romance, sci-fi, ecchi, shounen]
  prequel: 5958
  sequel: 9790
  score: 7.5
  synopsis: >-
    Tomoki continua sonhando com paz e sossego, apesar de morar com as angeloides Ikaros e Nymph. A Sinapse envia
    Astraea para eliminá-lo, mas ela é tão forte quanto tapada e vive com fome. Enquanto Sugata investiga aquele
    mundo acima das nuvens, surge Chaos, um modelo novo que quer saber o que é o amor.

- id: 8408
  title: Durarara!! Specials
  aliases: [DRRR!! Specials]
  format: special
  episodes: 2
  duration: 24
  season: summer
  year: 2010
  studios: [Brain's Base]
  source: light-novel
  genres: [action, mystery, supernatural, comedy]
  prequel: 6746
  score: 7.9
  synopsis: >-
    Dois episódios extras voltam às ruas de Ikebukuro para mostrar o que ali se considera um dia comum. Celty cruza
    a cidade em mais um serviço esquisito, e histórias de desconhecidos se embaralham no caminho. Depois, a visita
    do ator Yuhei Hanejima ao bairro atrai fãs, encrenqueiros e a fúria de seu irmão, Shizuo.

- id: 8410
  title: "Metal Fight Beyblade: Baku"
  titlePt: "Beyblade: Metal Masters"
  aliases: [Metal Masters]
  format: tv
  episodes: 51
  duration: 24
  season: spring
  year: 2010
  studios: [SynergySP]
  source: manga
  genres: [action, adventure, sports, kids]
  prequel: 5962
  sequel: 10370
  score: 6.8
  synopsis: >-
    Gingka Hagane mal tem tempo de descansar: foi anunciado o primeiro campeonato mundial de Beyblade por equipes.
    Com o novo Galaxy Pegasus, ele defende o Japão ao lado de Tsubasa, Yu e do convencido Masamune. A viagem passa
    por China, Rússia e Brasil, enquanto o doutor Ziggurat usa o torneio para seus experimentos.
  cast:
    - { character: Gingka Hagane, voice: Aki Kanada }
    - { character: Kyoya Tategami, voice: Satoshi Hino }
    - { character: Tsubasa Otori, voice: Miyu Irino }
    - { character: Madoka Amano, voice: Kei Shindo }
    - { character: Ryuga, voice: Kenjiro Tsuda }

- id: 8424
  title: MM!
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2010
  studios: [Xebec]
  source: light-novel
  genres: [comedy, ecchi, school]
  score: 7.0
  synopsis: >-
    Taro Sado quer se livrar do masoquismo antes de se declarar a alguém e pede ajuda ao Segundo Clube de
    Voluntários. A presidente, Mio Isurugi, se acha uma deusa e só conhece tratamentos à base de pancada. Para
    completar, o clube abriga Arashiko, que tem pavor de homens e soca qualquer um que encoste nela.

- id: 8425
  title: Gosick
  format: tv
  episodes: 24
  duration: 24
  season: winter
  year: 2011
  studios: [Bones]
  source: light-novel
  genres: [drama, mystery, romance, historical]
  score: 8.0
  synopsis: >-
    Em 1924, o japonês Kazuya Kujo estuda num internato de Saubure, pequeno reino dos Alpes onde todos adoram
    histórias de fantasma. No topo da biblioteca ele conhece Victorique, garota com ar de boneca que resolve crimes
    para espantar o tédio. Os casos que investigam juntos vão se aproximando do motivo de ela viver confinada ali.
  cast:
    - { character: Victorique de Blois, voice: Aoi Yuki }
    - { character: Kazuya Kujo, voice: Takuya Eguchi }
    - { character: Grevil de Blois, voice: Hidenobu Kiuchi }
    - { character: Avril Bradley, voice: Noriko Shitaya }
  soundtrack:
    - { type: opening, title: Destin Histoire, artist: "yoshiki*lisa" }
    - { type: ending, title: Resuscitated Hope, artist: Lisa Komine }
    - { type: ending, title: unity, artist: Lisa Komine }

- id: 8426
  title: Hourou Musuko
  aliases: [Wandering Son]
  format: tv
  episodes: 11
  duration: 23
  season: winter
  year: 2011
  studios: [AIC Classic]
  source: manga
  genres: [drama, slice-of-life, school]
  score: 7.7
  synopsis: >-
    Shuichi Nitori quer viver como menina, e Yoshino Takatsuki, como menino. A amizade nascida desse segredo entra
    numa fase difícil com a nova escola, os uniformes obrigatórios e a puberdade. Enquanto a turma monta um Romeu e
    Julieta de papéis trocados, cada um mede quanto de si pode mostrar aos outros.

- id: 8460
  title: Mirai Nikki
  aliases: [The Future Diary OVA, Mirai Nikki Pilot]
  format: ova
  episodes: 1
  duration: 8
  season: fall
  year: 2010
  studios: [Asread]
  source: manga
  genres: [action, supernatural, suspense, shounen]
  score: 7.2
  synopsis: >-
    Yukiteru Amano anota no celular tudo o que vê, até que o aparelho passa a trazer registros do futuro. A vantagem
    vira pesadelo quando ele descobre que a colega Yuno Gasai tem um diário parecido, dedicado só a ele. Lançado
    antes da série de TV, este curta piloto condensa o começo do jogo de sobrevivência.

- id: 8476
  title: Otome Youkai Zakuro
  aliases: [Zakuro]
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2010
  studios: [J.C.Staff]
  source: manga
  genres: [romance, supernatural, historical, military, seinen]
  score: 7.4
  synopsis: >-
    Em plena ocidentalização do Japão, o governo cria um ministério para mediar conflitos entre humanos e espíritos.
    O tenente Kei Agemaki, que morre de medo de assombração, vira parceiro de Zakuro, meio-youkai de orelhas de
    raposa e pavio curto. As missões os aproximam e levantam pistas sobre o sumiço da mãe dela.

- id: 8516
  title: Baka to Test to Shoukanjuu Ni!
  aliases: [Baka and Test 2, BakaTest 2]
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2011
  studios: [Silver Link.]
  source: light-novel
  genres: [comedy, romance, school]
  prequel: 6347
  score: 7.7
  synopsis: >-
    Akihisa, Yuuji e o resto da Turma F seguem gastando em planos idiotas a energia que falta nos estudos. Uma ida à
    praia, uma chantagem no acampamento e um teste de coragem rendem novas batalhas de avatares. No meio da bagunça,
    descobre-se como Minami se aproximou de Akihisa e por que Shouko não desiste de Yuuji.

- id: 8525
  title: Kami nomi zo Shiru Sekai
  titlePt: The World God Only Knows
  aliases: [Kaminomi, TWGOK]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2010
  studios: [Manglobe]
  source: manga
  genres: [comedy, romance, supernatural, school, shounen]
  sequel: 10080
  score: 7.6
  synopsis: >-
    Keima Katsuragi conquista qualquer garota, desde que ela seja personagem de videogame. Enganada por essa fama, a
    demônia Elsie fecha com ele um contrato para capturar espíritos escondidos no coração de meninas de verdade.
    Para expulsá-los é preciso fazê-las se apaixonar, e quem descumprir o acordo perde a cabeça.
  cast:
    - { character: Keima Katsuragi, voice: Hiro Shimono }
    - { character: Elsie, voice: Kanae Ito }
    - { character: Kanon Nakagawa, voice: Nao Toyama }
    - { character: Shiori Shiomiya, voice: Kana Hanazawa }
    - { character: Ayumi Takahara, voice: Ayana Taketatsu }
  soundtrack:
    - { type: opening, title: God only knows, artist: Oratorio The World God Only Knows }
    - { type: ending, title: Koi no Shirushi, artist: Kami nomi zo Shiri-tai }

- id: 8557
  title: Shinryaku! Ika Musume
  titlePt: Squid Girl
  aliases: [Ika Musume]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2010
  studios: [Diomedéa]
  source: manga
  genres: [comedy, slice-of-life, shounen]
  sequel: 10378
  score: 7.4
  synopsis: >-
    Revoltada com a poluição dos mares, a Garota Lula sobe à superfície para conquistar a humanidade. A invasão
    acaba no primeiro quiosque de praia, onde ela quebra uma parede e vira garçonete para pagar o conserto. Sob as
    ordens das irmãs Eiko e Chizuru, descobre que tentáculos são ótimos para carregar bandejas.

- id: 8624
  title: Digimon Xros Wars
  titlePt: Digimon Fusion
  aliases: [Digimon 6]
  format: tv
  episodes: 30
  duration: 24
  season: summer
  year: 2010
  studios: [Toei Animation]
  source: original
  genres: [action, adventure, comedy, fantasy, isekai]
  sequel: 10444
  score: 6.7
  synopsis: >-
    Taiki Kudo, o Mikey da versão ocidental, não consegue ignorar um pedido de socorro. Ao atender o de Shoutmon,
    vai parar com dois amigos num Mundo Digital partido em zonas e atacado pelo Império Bagra. Com um aparelho que
    funde vários Digimon num só, ele vira general do exército Xros Heart e sai atrás das Coroas-Código.
  cast:
    - { character: Taiki Kudo, voice: Minami Takayama }
    - { character: Shoutmon, voice: Chika Sakamoto }
    - { character: Akari Hinomoto, voice: Ryoko Shiraishi }
    - { character: Kiriha Aonuma, voice: Takeshi Kusao }
    - { character: Nene Amano, voice: Houko Kuwashima }
  soundtrack:
    - { type: opening, title: Never Give Up!, artist: Sonar Pocket }

- id: 8630
  title: Hidan no Aria
  aliases: [Aria the Scarlet Ammo]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2011
  studios: [J.C.Staff]
  source: light-novel
  genres: [action, comedy, romance, school]
  score: 6.8
  synopsis: >-
    Kinji Toyama pretende largar o colégio que forma detetives armados, mas alguém instala uma bomba em sua
    bicicleta. Quem o salva é Aria Kanzaki, atiradora de elite que percebe o talento escondido do rapaz e o exige
    como parceiro. Ela caça os criminosos pelos quais sua mãe foi condenada injustamente.

- id: 8675
  title: Seitokai Yakuindomo
  aliases: [SYD, Student Council Staff Members]
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2010
  studios: [GoHands]
  source: manga
  genres: [comedy, slice-of-life, school, shounen]
  sequel: 10119
  score: 7.5
  synopsis: >-
    Takatoshi Tsuda escolhe o colégio Ousai, recém-aberto aos meninos, só porque fica perto de casa. No primeiro
    dia, é nomeado vice-presidente do grêmio. Sua verdadeira função passa a ser rebater as piadas de duplo sentido
    da presidente Shino e da secretária Aria, sem jamais comentar a altura da tesoureira Suzu.
  cast:
    - { character: Takatoshi Tsuda, voice: Shintaro Asanuma }
    - { character: Shino Amakusa, voice: Yoko Hikasa }
    - { character: Aria Shichijo, voice: Satomi Sato }
    - { character: Suzu Hagimura, voice: Sayuri Yahagi }
  soundtrack:
    - { type: opening, title: Yamato Nadeshiko Education, artist: Triple Booking }
    - { type: ending, title: Aoi Haru, artist: angela }

- id: 8676
  title: Amagami SS
  aliases: [Amagami]
  format: tv
  episodes: 25
  duration: 24
  season: summer
  year: 2010
  studios: [AIC]
  source: visual-novel
  genres: [romance, comedy, school]
  sequel: 11235
  score: 7.3
  synopsis: >-
    Desde que levou um bolo na véspera de Natal, Junichi Tachibana evita se apaixonar. Dois anos depois, resolve que
    não passará a data sozinho. A série recomeça a cada quatro episódios para mostrar como seria o romance com uma
    colega diferente, da veterana Haruka Morishima à representante de turma Tsukasa Ayatsuji.

- id: 8769
  title: Ore no Imouto ga Konnani Kawaii Wake ga Nai
  titlePt: Oreimo
  aliases: [My Little Sister Can't Be This Cute]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2010
  studios: [AIC Build]
  source: light-novel
  genres: [comedy, slice-of-life]
  sequel: 13659
  score: 6.9
  synopsis: >-
    Kyosuke Kosaka mal troca uma palavra com a irmã, Kirino, que é modelo, atleta e aluna exemplar. Um DVD caído na
    entrada de casa revela que ela esconde uma enorme coleção de animes e jogos. Promovido a conselheiro contra a
    vontade, ele a ajuda a fazer amigas otakus e a manter o passatempo longe do pai severo.
  cast:
    - { character: Kirino Kosaka, voice: Ayana Taketatsu }
    - { character: Kyosuke Kosaka, voice: Yuichi Nakamura }
    - { character: Kuroneko, voice: Kana Hanazawa }
    - { character: Ayase Aragaki, voice: Saori Hayami }
    - { character: Saori Makishima, voice: Hitomi Nabatame }
  soundtrack:
    - { type: opening, title: irony, artist: ClariS }
    - { type: ending, title: Imouto Please!, artist: Ayana Taketatsu }

- id: 8795
  title: "Panty & Stocking with Garterbelt"
  aliases: ["Panty & Stocking", PSG]
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2010
  studios: [Gainax]
  source: original
  genres: [action, comedy, supernatural, ecchi]
  sequel: 52293
  score: 7.7
  synopsis: >-
    Expulsas do Céu por mau comportamento, as irmãs Panty e Stocking caçam fantasmas em Daten City para comprar a
    passagem de volta. Uma só pensa em homens, a outra em doces, e as duas transformam a lingerie em arma. O
    reverendo Garterbelt tenta mantê-las na linha, num desenho boca-suja com traço de cartum americano.

- id: 8841
  title: "Kore wa Zombie desu ka?"
  aliases: ["Is This a Zombie?", Korezon]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2011
  studios: [Studio Deen]
  source: light-novel
  genres: [action, comedy, supernatural, ecchi, magical-girl]
  sequel: 10790
  score: 7.3
  synopsis: >-
    Morto por um assassino em série, Ayumu Aikawa volta como zumbi graças a Eucliwood, necromante que só se comunica
    por bilhetes. Enquanto procura o culpado, ele absorve sem querer os poderes da garota mágica Haruna e tem de
    lutar no lugar dela, de vestido rosa e motosserra. Uma vampira ninja logo se muda para a casa também.
  cast:
    - { character: Ayumu Aikawa, voice: Junji Majima }
    - { character: Haruna, voice: Iori Nomizu }
    - { character: Eucliwood Hellscythe, voice: Midori Tsukimiya }
    - { character: Seraphim, voice: Yoko Hikasa }
  soundtrack:
    - { type: opening, title: Ma-Ka-Se-Te Tonight, artist: Iori Nomizu }
    - { type: ending, title: "Kizuite Zombie-sama, Watashi wa Classmate desu", artist: Rie Yamaguchi with manzo }

- id: 8888
  title: "Code Geass: Boukoku no Akito 1 - Yokuryuu wa Maiorita"
  aliases: ["Code Geass: Akito the Exiled - The Wyvern Arrives"]
  format: movie
  episodes: 1
  duration: 51
  season: summer
  year: 2012
  studios: [Sunrise]
  source: original
  genres: [action, sci-fi, mecha, military]
  sequel: 15197
  score: 7.4
  synopsis: >-
    Na frente europeia da guerra contra Britannia, refugiados japoneses são mandados para missões suicidas no lugar
    dos cidadãos. Akito Hyuga é o único a voltar de uma delas. Sua comandante, Leila Malcal, rejeita essa tática e,
    para recompor a unidade W-0, aposta em três jovens criminosos saídos dos guetos.

- id: 8915
  title: Dantalian no Shoka
  aliases: [The Mystic Archives of Dantalian]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2011
  studios: [Gainax]
  source: light-novel
  genres: [mystery, supernatural, historical, action]
  score: 7.2
  synopsis: >-
    Depois da Primeira Guerra, o ex-piloto Hugh Disward herda do avô uma mansão e uma hóspede: Dalian, garota gulosa
    e malcriada que guarda em si uma biblioteca de livros proibidos. Como novo portador da chave, ele percorre a
    Inglaterra recolhendo volumes que caíram em mãos erradas e cobram caro de seus leitores.

- id: 8937
  title: Toaru Majutsu no Index II
  titlePt: A Certain Magical Index 2ª temporada
  aliases: [Index II]
  format: tv
  episodes: 24
  duration: 23
  season: fall
  year: 2010
  studios: [J.C.Staff]
  source: light-novel
  genres: [action, fantasy, sci-fi]
  prequel: 4654
  sequel: 36432
  score: 7.5
  synopsis: >-
    A mão que anula qualquer poder faz de Touma Kamijou um problema para a Igreja Católica Romana. Ele se mete no
    resgate da freira Orsola, persegue uma maga em pleno festival esportivo e não tem paz nem numa viagem à Itália.
    Com magia e ciência à beira da guerra, Accelerator luta para proteger a pequena Last Order.
