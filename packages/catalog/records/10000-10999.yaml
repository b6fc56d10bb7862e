- id: 10012
  title: Carnival Phantasm
  format: ova
  episodes: 12
  duration: 14
  season: summer
  year: 2011
  studios: [Lerche]
  source: manga
  genres: [comedy, supernatural]
  score: 7.9
  synopsis: >-
    A cada dez anos, o café Ahnenerbe junta mundos que não deviam se cruzar, e os elencos de Fate/stay night e
    Tsukihime perdem toda a compostura. A Guerra do Graal vira programa de auditório, Saber trabalha de garçonete e
    Lancer morre sem parar. Shirou e Shiki ainda tentam sair com todas as heroínas no mesmo dia.

- id: 10015
  title: "Yu☆Gi☆Oh! Zexal"
  titlePt: Yu-Gi-Oh! Zexal
  aliases: [Yugioh Zexal]
  format: tv
  episodes: 73
  duration: 24
  season: spring
  year: 2011
  studios: [Gallop]
  source: manga
  genres: [action, fantasy, sci-fi, shounen]
  prequel: 3972
  sequel: 15489
  score: 6.3
  synopsis: >-
    Yuma Tsukumo quer ser campeão de duelos, embora perca quase todos. Numa partida contra o valentão Shark, ele
    liberta Astral, um ser de outra dimensão cujas memórias se espalharam em 99 cartas chamadas Números. Os dois
    precisam recuperá-las antes de Kite, caçador que leva junto a alma de quem derrota.
  cast:
    - { character: Yuma Tsukumo, voice: Tasuku Hatanaka }
    - { character: Astral, voice: Miyu Irino }
    - { character: Kite Tenjo, voice: Koki Uchiyama }
    - { character: Shark, voice: Toshiki Masuda }
    - { character: Tori, voice: Mikako Komatsu }
  soundtrack:
    - { type: opening, title: Masterpiece, artist: mihimaru GT }
    - { type: ending, title: Boku Quest, artist: Golden Bomber }

- id: 10020
  title: Ore no Imouto ga Konnani Kawaii Wake ga Nai Specials
  aliases: [Oreimo Specials, Oreimo True Route]
  format: ona
  episodes: 4
  duration: 24
  season: winter
  year: 2011
  studios: [AIC Build]
  source: light-novel
  genres: [comedy, slice-of-life]
  prequel: 8769
  sequel: 13659
  score: 7.4
  synopsis: >-
    Estes episódios trocam o final exibido na TV pelo rumo dos livros. Com Kirino longe de casa, Kyosuke passa a
    conviver mais com Kuroneko, agora sua caloura, e a ajuda a se enturmar no clube de criação de jogos. Uma
    mensagem estranha da irmã, porém, mostra que as sessões de aconselhamento não terminaram.

- id: 10029
  title: Coquelicot-zaka kara
  titlePt: Da Colina Kokuriko
  aliases: [From Up on Poppy Hill]
  format: movie
  episodes: 1
  duration: 91
  season: summer
  year: 2011
  studios: [Studio Ghibli]
  source: manga
  genres: [drama, romance, historical, school, shoujo]
  score: 7.8
  synopsis: >-
    Na Yokohama de 1963, Umi cuida da pensão da família e toda manhã hasteia bandeiras para o pai, perdido no mar.
    Na escola, junta-se a Shun na campanha contra a demolição do velho casarão dos clubes estudantis. Os dois se
    aproximam, até que uma fotografia antiga levanta dúvidas sobre o passado de suas famílias.

- id: 10030
  title: Bakuman. 2nd Season
  titlePt: Bakuman. 2ª temporada
  aliases: [Bakuman 2]
  format: tv
  episodes: 25
  duration: 24
  season: fall
  year: 2011
  studios: [J.C.Staff]
  source: manga
  genres: [comedy, drama, romance, shounen]
  prequel: 7674
  sequel: 12365
  score: 8.3
  synopsis: >-
    Mashiro e Takagi conquistaram uma série semanal e agora precisam mantê-la viva, conciliando escola, assistentes
    e a votação dos leitores. O novo editor, Miura, tem ideias bem diferentes das deles. O ritmo cobra caro da saúde
    de Mashiro, enquanto Eiji Niizuma e outros rivais disputam as mesmas páginas.

- id: 10033
  title: Toriko
  format: tv
  episodes: 147
  duration: 23
  season: spring
  year: 2011
  studios: [Toei Animation]
  source: manga
  genres: [action, adventure, comedy, fantasy, gourmet, shounen]
  score: 7.5
  synopsis: >-
    Na Era Gourmet, os melhores ingredientes pesam toneladas e revidam. Toriko ganha a vida caçando essas iguarias e
    quer montar o menu completo de seus sonhos. O franzino chef Komatsu passa a acompanhá-lo nas expedições, que os
    põem contra a Bishokukai, organização decidida a monopolizar a comida do mundo.

- id: 10049
  title: "Nurarihyon no Mago: Sennen Makyou"
  aliases: ["Nura: Rise of the Yokai Clan - Demon Capital"]
  format: tv
  episodes: 24
  duration: 24
  season: summer
  year: 2011
  studios: [Studio Deen]
  source: manga
  genres: [action, supernatural, shounen]
  prequel: 7592
  score: 8.0
  synopsis: >-
    Os selos que protegem Kyoto estão caindo diante de Hagoromo Gitsune, raposa que o avô de Rikuo enfrentou
    quatrocentos anos atrás. A onmyoji Yura volta para defender a cidade, e ele quer ir junto. Antes, é despachado
    para a aldeia de Tono, onde precisa aprender a usar o medo como um verdadeiro líder youkai.

- id: 10067
  title: Angel Beats! Another Epilogue
  format: special
  episodes: 1
  duration: 3
  season: fall
  year: 2010
  studios: [P.A. Works]
  source: original
  genres: [drama, supernatural, school]
  score: 7.5
  synopsis: >-
    Lançado com o último volume da série em vídeo, este curta imagina outro desfecho para Angel Beats! Na escola do
    além, um aluno recém-chegado se revolta no meio de uma prova, sem entender onde está, e recebe a atenção do
    presidente do grêmio. São poucos minutos, feitos para quem já viu o episódio final.

- id: 10073
  title: Seikon no Qwaser II
  aliases: [The Qwaser of Stigmata II]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2011
  studios: [Hoods Entertainment]
  source: manga
  genres: [action, supernatural, ecchi, seinen]
  prequel: 6500
  score: 6.3
  synopsis: >-
    Sasha, o Qwaser que controla o ferro, se disfarça de aluna para entrar num colégio feminino com a parceira Hana.
    A missão é localizar a Madalena do Trovão, um circuito de grande poder escondido em alguma estudante. Agentes
    inimigos têm o mesmo objetivo, e um experimento de realidade virtual vira o campo de batalha.

- id: 10079
  title: Hoshizora e Kakaru Hashi
  aliases: [A Bridge to the Starry Skies]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2011
  studios: [Doga Kobo]
  source: visual-novel
  genres: [comedy, romance, ecchi, school]
  score: 6.8
  synopsis: >-
    Pela saúde do irmão caçula, Kazuma Hoshino se muda para a cidadezinha serrana de Yamabiko. Logo na chegada se
    perde na mata, é socorrido por Ui Nakatsugawa e, num tropeço, acaba por beijá-la diante da melhor amiga dela.
    Desfeito o mal-entendido, ele se enturma entre festivais, novas colegas e lembranças de infância.

- id: 10080
  title: Kami nomi zo Shiru Sekai II
  titlePt: The World God Only Knows 2ª temporada
  aliases: [Kaminomi 2]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2011
  studios: [Manglobe]
  source: manga
  genres: [comedy, romance, supernatural, school, shounen]
  prequel: 8525
  sequel: 15117
  score: 7.9
  synopsis: >-
    Keima queria voltar aos seus jogos, mas Elsie não para de detectar espíritos fugitivos. Os alvos agora são uma
    lutadora que reprime o gosto por coisas fofas, uma colega comum demais para suas teorias e uma professora
    estagiária. Aparece também Haqua, demônia que era a primeira da classe e esconde um fracasso.

- id: 10087
  title: Fate/Zero
  aliases: [Fate Zero]
  format: tv
  episodes: 13
  duration: 27
  season: fall
  year: 2011
  studios: [ufotable]
  source: light-novel
  genres: [action, fantasy, supernatural]
  sequel: 11741
  score: 8.3
  synopsis: >-
    Sete magos invocam heróis lendários e disputam, na cidade de Fuyuki, o Santo Graal, capaz de realizar qualquer
    desejo. A família Einzbern aposta no matador Kiritsugu Emiya, cujos métodos revoltam sua própria serva, Saber.
    Entre os rivais está Kirei Kotomine, um padre que ainda não sabe o que quer e fica obcecado por ele.
  cast:
    - { character: Kiritsugu Emiya, voice: Rikiya Koyama }
    - { character: Saber, voice: Ayako Kawasumi }
    - { character: Kirei Kotomine, voice: Joji Nakata, villain: true }
    - { character: Rider, voice: Akio Otsuka }
    - { character: Waver Velvet, voice: Daisuke Namikawa }
    - { character: Gilgamesh, voice: Tomokazu Seki, villain: true }
  soundtrack:
    - { type: opening, title: oath sign, artist: LiSA }
    - { type: ending, title: MEMORIA, artist: Eir Aoi }

- id: 10110
  title: Mayo Chiki!
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2011
  studios: [feel.]
  source: light-novel
  genres: [comedy, romance, ecchi, school]
  score: 7.2
  synopsis: >-
    Kinjiro Sakamachi tem tanto medo de mulheres que seu nariz sangra ao menor toque. Por azar, ele descobre que
    Subaru Konoe, o mordomo mais admirado do colégio, é uma garota disfarçada. A patroa dela, Kanade, propõe um
    trato: ele fica calado e as duas curam sua fobia, com tratamentos que divertem sobretudo a própria Kanade.
  cast:
    - { character: Kinjiro Sakamachi, voice: Satoshi Hino }
    - { character: Subaru Konoe, voice: Yuka Iguchi }
    - { character: Kanade Suzutsuki, voice: Eri Kitamura }
    - { character: Masamune Usami, voice: Mariya Ise }
    - { character: Kureha Sakamachi, voice: Kana Hanazawa }
  soundtrack:
    - { type: opening, title: Be Starters!, artist: Eri Kitamura }
    - { type: ending, title: Kimi ni Gohoushi, artist: "Yuka Iguchi, Eri Kitamura & Mariya Ise" }

- id: 10119
  title: Seitokai Yakuindomo OVA
  aliases: [SYD OVA]
  format: ova
  episodes: 8
  duration: 25
  season: spring
  year: 2011
  studios: [GoHands]
  source: manga
  genres: [comedy, slice-of-life, school, shounen]
  prequel: 8675
  sequel: 20847
  score: 7.7
  synopsis: >-
    O grêmio do colégio Ousai segue em atividade nestes episódios lançados entre as duas temporadas. Shino e Aria
    acham duplo sentido em reuniões, passeios e datas comemorativas, agora com o reforço de Kotomi, irmã de Tsuda, e
    de Uomi, presidente de outra escola. A ele e a Suzu resta responder a cada absurdo.

- id: 10155
  title: Dog Days
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2011
  studios: [Seven Arcs]
  source: original
  genres: [action, adventure, fantasy, isekai]
  sequel: 11783
  score: 6.9
  synopsis: >-
    O jovem atleta Cinque Izumi é invocado pela princesa Millhiore para salvar Biscotti, país de gente com orelhas
    de cachorro. Por sorte, as guerras ali são gincanas com narração ao vivo, em que ninguém se machuca. Ele vira a
    estrela dos jogos contra os felinos de Galette, e só depois sabe que não há como voltar para casa.

- id: 10161
  title: No.6
  aliases: [Number Six]
  format: tv
  episodes: 11
  duration: 23
  season: summer
  year: 2011
  studios: [Bones]
  source: novel
  genres: [action, drama, mystery, sci-fi]
  score: 7.6
  synopsis: >-
    Aos doze anos, Shion abriga o fugitivo Nezumi numa noite de tufão e perde seus privilégios na cidade-modelo
    No.6. Quatro anos depois, testemunha mortes que o governo quer abafar e é preso. Nezumi reaparece e o leva para
    fora dos muros, onde os dois discordam sobre salvar a cidade ou deixá-la ruir.

- id: 10162
  title: Usagi Drop
  aliases: [Bunny Drop]
  format: tv
  episodes: 11
  duration: 22
  season: summer
  year: 2011
  studios: [Production I.G]
  source: manga
  genres: [slice-of-life, drama, josei]
  score: 8.3
  synopsis: >-
    No velório do avô, Daikichi descobre que o velho deixou uma filha de seis anos, Rin, com quem nenhum parente
    quer ficar. Solteiro, com trinta anos e sem jeito algum com crianças, ele a leva para casa num impulso. Vêm
    então a busca por creche, as febres, o fim das horas extras e uma rotina que os dois aprendem juntos.
  cast:
    - { character: Daikichi Kawachi, voice: Hiroshi Tsuchida }
    - { character: Rin Kaga, voice: Ayu Matsuura }
    - { character: Yukari Nitani, voice: Sayaka Ohara }
    - { character: Masako Yoshii, voice: Maaya Sakamoto }
  soundtrack:
    - { type: opening, title: SWEET DROPS, artist: PUFFY }
    - { type: ending, title: High High High, artist: Kasarinchu }

- id: 10163
  title: "C: The Money of Soul and Possibility Control"
  aliases: ["[C] Control", C - Control]
  format: tv
  episodes: 11
  duration: 23
  season: spring
  year: 2011
  studios: [Tatsunoko Production]
  source: original
  genres: [action, mystery, suspense, supernatural]
  score: 7.2
  synopsis: >-
    Kimimaro Yoga estuda economia e tem dois empregos, até que um estranho lhe oferece crédito tomando seu futuro
    como garantia. Ele passa a duelar toda semana no Distrito Financeiro, ao lado de Mashu, seu ativo em forma de
    garota. Cada falência ali apaga algo do mundo real, e o magnata Mikuni quer controlar esse mercado.

- id: 10165
  title: Nichijou
  titlePt: Nichijou - My Ordinary Life
  aliases: [My Ordinary Life]
  format: tv
  episodes: 26
  duration: 23
  season: spring
  year: 2011
  studios: [Kyoto Animation]
  source: manga
  genres: [comedy, slice-of-life, school, shounen]
  score: 8.5
  synopsis: >-
    Yuuko esquece o dever de casa, Mio esconde seus desenhos e Mai prega peças sem mudar de expressão. Perto dali, a
    robô Nano só queria tirar a chave de corda das costas, mas sua inventora tem oito anos e acha bonitinho. Em
    esquetes curtos, qualquer contratempo pode acabar em explosão ou em luta entre o diretor e um cervo.
  cast:
    - { character: Yuuko Aioi, voice: Mariko Honda }
    - { character: Mio Naganohara, voice: Mai Aizawa }
    - { character: Mai Minakami, voice: Misuzu Togashi }
    - { character: Nano Shinonome, voice: Shizuka Furuya }
    - { character: Hakase, voice: Hiromi Konno }
    - { character: Sakamoto, voice: Minoru Shiraishi }
  soundtrack:
    - { type: opening, title: "Hyadain no Kakakata☆Kataomoi-C", artist: Hyadain }
    - { type: opening, title: Hyadain no Joujou Yuujou, artist: Hyadain }
    - { type: ending, title: Zzz, artist: Sayaka Sasaki }

- id: 10209
  title: "Kore wa Zombie desu ka? OVA"
  aliases: ["Is This a Zombie? OVA"]
  format: ova
  season: spring
  year: 2011
  studios: [Studio Deen]
  source: light-novel
  genres: [comedy, supernatural, ecchi]
  prequel: 8841
  sequel: 10790
  score: 7.3
  synopsis: >-
    Sem nenhuma grande ameaça pela frente, Ayumu Aikawa descobre que a rotina de zumbi já dá trabalho suficiente.
    Haruna, Eu e Seraphim continuam instaladas em sua casa e o metem em novos vexames, com a participação dos
    colegas de escola. O extra reúne situações cômicas passadas depois da primeira temporada.

- id: 10213
  title: Maji de Watashi ni Koi Shinasai!
  aliases: [Majikoi, "Majikoi: Oh! Samurai Girls"]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2011
  studios: [Lerche]
  source: visual-novel
  genres: [comedy, romance, ecchi, martial-arts, school]
  score: 6.7
  synopsis: >-
    Na Academia Kawakami, cheia de descendentes de samurais, rixas entre turmas são resolvidas em batalhas campais.
    Yamato Naoe é o estrategista de um grupo de amigos de infância e ama Momoyo, a lutadora invencível que vive a
    rejeitá-lo. A busca por um cachorro perdido leva a turma a esbarrar em traficantes de armas.

- id: 10218
  title: "Berserk: Ougon Jidai-hen I - Haou no Tamago"
  titlePt: "Berserk: A Era de Ouro I - O Ovo do Rei"
  aliases: ["Berserk: The Golden Age Arc I - The Egg of the King"]
  format: movie
  episodes: 1
  duration: 76
  season: winter
  year: 2012
  studios: ["Studio 4°C"]
  source: manga
  genres: [action, adventure, drama, fantasy, horror, seinen]
  sequel: 12113
  score: 7.7
  synopsis: >-
    Guts vende sua espada enorme a quem pagar, até perder um duelo para Griffith e ser incorporado ao Bando do
    Falcão. Apesar da hostilidade de Casca, vira o braço direito do líder, um plebeu que quer ter o próprio reino.
    As vitórias abrem as portas da corte de Midland, mas um demônio faz a Guts uma profecia sombria.

- id: 10271
  title: "Gyakkyou Burai Kaiji: Hakairoku-hen"
  aliases: ["Kaiji: Against All Rules", Kaiji 2]
  format: tv
  episodes: 26
  duration: 23
  season: spring
  year: 2011
  studios: [Madhouse]
  source: manga
  genres: [suspense, psychological, seinen]
  prequel: 3002
  score: 8.2
  synopsis: >-
    Mais endividado do que nunca, Kaiji é jogado num campo de trabalho subterrâneo do grupo Teiai, onde até a
    cerveja serve para prender os operários. Sua saída passa pelos dados do capataz Otsuki, que ganha demais para
    ser sorte. Depois vem o Pântano, uma máquina de pachinko construída para nunca pagar o prêmio.

- id: 10278
  title: "The iDOLM@STER"
  aliases: [The Idolmaster, Imas]
  format: tv
  episodes: 25
  duration: 24
  season: summer
  year: 2011
  studios: [A-1 Pictures]
  source: game
  genres: [comedy, drama, music]
  sequel: 17437
  score: 7.8
  synopsis: >-
    A agência 765 funciona numa sala apertada e tem uma dúzia de aspirantes a idol com a agenda vazia. Com a chegada
    de um produtor novato, Haruka, Chihaya, Miki e as outras encaram festas de interior e programas de culinária até
    serem notadas. O sucesso traz a sabotagem de uma concorrente e menos tempo juntas.

- id: 10321
  title: "Uta no☆Prince-sama♪ Maji Love 1000%"
  titlePt: Uta no Prince Sama
  aliases: [UtaPri]
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2011
  studios: [A-1 Pictures]
  source: visual-novel
  genres: [comedy, romance, music, school]
  sequel: 12711
  score: 7.0
  synopsis: >-
    Haruka Nanami entra na Academia Saotome sonhando em compor para seu cantor favorito, embora mal saiba ler
    partitura. Ali, cada compositor forma dupla com um futuro idol, e namorar dá expulsão. Suas melodias chamam a
    atenção de seis rapazes, entre eles Tokiya, que tem o mesmo rosto do ídolo dela.

- id: 10357
  title: Jinrui wa Suitai Shimashita
  titlePt: Humanity Has Declined
  aliases: [Jintai]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2012
  studios: [AIC ASTA]
  source: light-novel
  genres: [comedy, fantasy, sci-fi]
  score: 7.7
  synopsis: >-
    A espécie humana está se aposentando, e o planeta agora pertence a fadinhas sorridentes, viciadas em doces e
    donas de uma tecnologia absurda. Uma jovem sarcástica trabalha como mediadora entre os dois povos. Seus casos
    incluem frangos depenados conspiradores, laços temporais e civilizações que nascem e caem em dias.

- id: 10370
  title: Metal Fight Beyblade 4D
  titlePt: "Beyblade: Metal Fury"
  aliases: [Metal Fury]
  format: tv
  episodes: 52
  season: spring
  year: 2011
  studios: [SynergySP]
  source: manga
  genres: [action, adventure, sports, kids]
  prequel: 8410
  sequel: 13231
  synopsis: >-
    Um fragmento de estrela cai na Terra e se divide entre os piões de dez lutadores lendários. Avisado pelo jovem
    astrônomo Yuki, Gingka descobre que alguém pretende usar essa energia para despertar Nêmesis, o deus da
    destruição. Ele e os amigos correm o mundo para achar os escolhidos, e nem todos querem colaborar.
  cast:
    - { character: Gingka Hagane, voice: Aki Kanada }
    - { character: Kyoya Tategami, voice: Satoshi Hino }
    - { character: Kenta Yumiya, voice: Emiri Kato }
    - { character: Madoka Amano, voice: Kei Shindo }
    - { character: Ryuga, voice: Kenjiro Tsuda }

- id: 10379
  title: Natsume Yuujinchou San
  titlePt: Natsume Yuujinchou 3ª temporada
  aliases: [Natsume's Book of Friends Season 3]
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2011
  studios: [Brain's Base]
  source: manga
  genres: [slice-of-life, supernatural, drama, shoujo]
  prequel: 5300
  sequel: 11665
  score: 8.6
  synopsis: >-
    Takashi Natsume continua devolvendo os nomes presos no livro da avó, escoltado pelo guloso Nyanko-sensei. Agora
    que tem um lar com os Fujiwara e amigos na escola, teme que os youkais os ponham em perigo. Lembranças da
    infância voltam à tona, e ele conhece Matoba, exorcista que trata espíritos como ferramentas.

- id: 10396
  title: Ben-To
  aliases: [Bento]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2011
  studios: [David Production]
  source: light-novel
  genres: [action, comedy, ecchi, gourmet, martial-arts]
  score: 7.2
  synopsis: >-
    You Sato estica a mão para uma marmita pela metade do preço e acorda no chão do supermercado. Ele acaba de
    conhecer os lobos, fregueses que disputam a tapa as sobras do dia segundo um rígido código de honra. Recrutado
    por Sen Yarizui, a Bruxa do Gelo, aprende que o jantar conquistado tem outro sabor.

- id: 10397
  title: "Mashiro-iro Symphony: The Color of Lovers"
  aliases: [Mashiroiro Symphony]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2011
  studios: [Manglobe]
  source: visual-novel
  genres: [drama, romance, school]
  score: 7.1
  synopsis: >-
    O colégio de Shingo Uryu vai se fundir a uma tradicional escola feminina, e ele integra a turma enviada para o
    período de teste. Airi Sena, filha da diretora, lidera a resistência aos rapazes. Com paciência, Shingo desfaz o
    mal-estar e passa a frequentar o clube da veterana Miu, que cuida de animais feridos.

- id: 10408
  title: Hotarubi no Mori e
  aliases: [Into the Forest of Fireflies' Light]
  format: movie
  episodes: 1
  duration: 45
  season: summer
  year: 2011
  studios: [Brain's Base]
  source: manga
  genres: [drama, romance, supernatural, shoujo]
  score: 8.3
  synopsis: >-
    Perdida numa floresta de espíritos aos seis anos, Hotaru é socorrida por Gin, um rapaz mascarado que
    desaparecerá para sempre se for tocado por um humano. Ela volta para visitá-lo em todas as férias de verão. A
    menina cresce, ele continua quase igual, e a distância que precisam manter pesa mais a cada ano.
  cast:
    - { character: Hotaru Takegawa, voice: Ayane Sakura }
    - { character: Gin, voice: Koki Uchiyama }
  soundtrack:
    - { type: ending, title: Natsu wo Miteita, artist: Shizuru Otaka }

- id: 10418
  title: "Deadman Wonderland: Akai Knife Tsukai"
  aliases: ["Deadman Wonderland: The Red Knife Wielder"]
  format: ova
  episodes: 1
  duration: 25
  season: fall
  year: 2011
  studios: [Manglobe]
  source: manga
  genres: [action, horror, sci-fi, shounen]
  score: 6.9
  synopsis: >-
    Antes de ser o Corvo da prisão Deadman Wonderland, Kiyomasa Senji era policial numa Tóquio arrasada pelo grande
    terremoto. Já capaz de fazer lâminas com o próprio sangue, ele tenta manter alguma ordem entre os escombros. Ao
    proteger um garoto, entra em choque com a gangue que domina a região.

- id: 10456
  title: Kyoukaisenjou no Horizon
  aliases: [Horizon in the Middle of Nowhere]
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2011
  studios: [Sunrise]
  source: light-novel
  genres: [action, fantasy, sci-fi, ecchi]
  sequel: 12487
  score: 7.0
  synopsis: >-
    Num futuro distante, as nações se espremem no Japão e reencenam a história para reencontrar o caminho das
    estrelas. Na cidade voadora Musashi, o palhaço Tori Aoi anuncia que vai se declarar a uma autômata idêntica a
    Horizon, morta dez anos antes. Quando ela é condenada, sua turma desafia as potências do mundo.

- id: 10460
  title: Kimi to Boku.
  aliases: [You and Me]
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2011
  studios: [J.C.Staff]
  source: manga
  genres: [comedy, slice-of-life, school, shounen]
  sequel: 11739
  score: 7.7
  synopsis: >-
    Os gêmeos Yuta e Yuki, o delicado Shun e o estourado Kaname andam juntos desde o jardim de infância. No ensino
    médio, ganham a companhia do barulhento Chizuru, recém-transferido. Os dias passam entre almoços no terraço,
    provocações e paixonites que nenhum deles sabe muito bem como levar adiante.

- id: 10490
  title: Blood-C
  aliases: [Blood C]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2011
  studios: [Production I.G]
  source: original
  genres: [action, horror, mystery, supernatural]
  sequel: 10681
  score: 6.5
  synopsis: >-
    De dia, Saya Kisaragi é uma estudante desastrada que canta a caminho da escola. À noite, empunha a espada do
    santuário do pai contra monstros que devoram gente. Os ataques ao vilarejo ficam mais sangrentos, as criaturas
    falam de um pacto quebrado e ela percebe que não se lembra de coisas básicas da própria vida.

- id: 10495
  title: Yuru Yuri
  titlePt: YuruYuri
  aliases: ["YuruYuri: Happy Go Lily"]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2011
  studios: [Doga Kobo]
  source: manga
  genres: [comedy, slice-of-life, girls-love, school]
  sequel: 12403
  score: 7.6
  synopsis: >-
    Na sala do extinto clube de chá funciona o Clube da Diversão, cuja atividade é não fazer nada. Kyoko inventa
    moda, Yui corta o barato, Chinatsu suspira por Yui e Akari luta para que lembrem que ela é a protagonista. A
    vice-presidente do grêmio, Ayano, vive ameaçando fechar o lugar só para ter motivo de aparecer.

- id: 10507
  title: Inazuma Eleven Go
  aliases: [Super Onze GO, Inazuma 11 GO]
  format: tv
  episodes: 47
  duration: 24
  season: spring
  year: 2011
  studios: [OLM]
  source: game
  genres: [sports, school, shounen]
  prequel: 5231
  sequel: 13261
  score: 7.0
  synopsis: >-
    Dez anos depois da geração de Endo, o futebol escolar é controlado pelo Quinto Setor, que decide os placares
    antes dos jogos. Tenma Matsukaze entra no colégio Raimon e encontra um time conformado em perder sob encomenda.
    Sua teimosia em jogar de verdade contagia o capitão Shindo e dá início a uma rebelião nos gramados.
  cast:
    - { character: Tenma Matsukaze, voice: Yuka Terasaki }
    - { character: Takuto Shindo, voice: Mitsuki Saiga }
    - { character: Kyosuke Tsurugi, voice: Takashi Ohara }
    - { character: Shinsuke Nishizono, voice: Haruka Tomatsu }
    - { character: Mamoru Endo, voice: Junko Takeuchi }
  soundtrack:
    - { type: opening, title: Ten made Todoke!, artist: "T-Pistonz+KMC" }
    - { type: ending, title: Yappa Seishun, artist: Sayaka Kitahara }

- id: 10521
  title: Working'!!
  titlePt: Wagnaria!! 2ª temporada
  aliases: [Working!! 2]
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2011
  studios: [A-1 Pictures]
  source: manga
  genres: [comedy, romance, slice-of-life, seinen]
  prequel: 6956
  sequel: 25879
  score: 7.9
  synopsis: >-
    No restaurante Wagnaria, a gerente segue comendo o estoque e Popura ainda não cresceu um centímetro. Inami se
    esforça para passar um turno sem socar Takanashi, enquanto o cozinheiro Sato sofre calado por Yachiyo. Um rapaz
    à procura da irmã fujona começa a rondar o lugar, bem onde Yamada mora escondida.

- id: 10568
  title: Kamisama no Memochou
  aliases: [Heaven's Memo Pad, Kamimemo]
  format: tv
  episodes: 12
  duration: 25
  season: summer
  year: 2011
  studios: [J.C.Staff]
  source: light-novel
  genres: [mystery, drama]
  score: 7.5
  synopsis: >-
    Narumi Fujishima vive mudando de escola e não conhece ninguém, até a colega Ayaka levá-lo a uma casa de lámen.
    No andar de cima mora Alice, hacker reclusa que se intitula detetive NEET. Como assistente dela e de um bando de
    desocupados talentosos, ele investiga sumiços, gangues e uma droga nova que circula no bairro.

- id: 10578
  title: C³
  aliases: [C3, C Cube, Cube x Cursed x Curious]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2011
  studios: [Silver Link.]
  source: light-novel
  genres: [action, comedy, supernatural, ecchi, school]
  score: 6.7
  synopsis: >-
    Haruaki Yachi recebe do pai um cubo preto e, de madrugada, flagra uma garota roubando biscoitos na cozinha. Ela
    é Fear, antigo instrumento de tortura que ganhou forma humana de tanto absorver ódio. Imune a maldições, ele a
    ajuda a se purificar com boas ações, enquanto há quem queira destruí-la ou usá-la de novo.

- id: 10588
  title: Persona 4 the Animation
  aliases: [P4A, Persona 4]
  format: tv
  episodes: 25
  duration: 24
  season: fall
  year: 2011
  studios: [AIC ASTA]
  source: game
  genres: [adventure, mystery, supernatural, school]
  sequel: 13587
  score: 7.5
  synopsis: >-
    Yu Narukami vai passar um ano com o tio em Inaba, onde corpos começam a aparecer depois de cada nevoeiro. As
    vítimas são vistas antes num canal que só pega à meia-noite. Ele e os novos amigos descobrem um mundo dentro da
    TV, no qual só ganha poder para lutar quem aceita o lado de si que mais esconde.

- id: 10589
  title: "Naruto: Shippuuden Movie 5 - Blood Prison"
  titlePt: "Naruto Shippuden: Prisão de Sangue"
  aliases: [Blood Prison]
  format: movie
  episodes: 1
  duration: 102
  season: summer
  year: 2011
  studios: [Pierrot]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  prequel: 8246
  sequel: 13667
  score: 7.5
  synopsis: >-
    Acusado de tentar assassinar o Raikage, Naruto é mandado sem julgamento para o Castelo Hozuki, uma prisão de
    ninjas cercada pelo mar. O diretor Mui sela seu chakra com uma técnica de fogo. Entre fugas frustradas e aliados
    duvidosos, ele descobre que foi levado ali por causa de uma caixa capaz de realizar desejos.

- id: 10620
  title: Mirai Nikki (TV)
  aliases: [The Future Diary, Diário do Futuro]
  format: tv
  episodes: 26
  duration: 23
  season: fall
  year: 2011
  studios: [Asread]
  source: manga
  genres: [action, suspense, supernatural, psychological, shounen]
  sequel: 16762
  score: 7.4
  synopsis: >-
    O solitário Yukiteru Amano anota tudo no celular, até o dia em que o diário passa a mostrar o futuro. Ele foi
    escolhido por Deus Ex Machina para um jogo em que doze portadores devem se matar, e o último herda o trono
    divino. Sua maior proteção é também seu maior medo: Yuno Gasai, colega obcecada por ele.
  cast:
    - { character: Yukiteru Amano, voice: Misuzu Togashi }
    - { character: Yuno Gasai, voice: Tomosa Murata }
    - { character: Minene Uryu, voice: Mai Aizawa }
    - { character: Aru Akise, voice: Akira Ishida }
  soundtrack:
    - { type: opening, title: Kuusou Mesorogiwi, artist: Yousei Teikoku }
    - { type: ending, title: Blood Teller, artist: Faylan }

- id: 10687
  title: "Saint Seiya: Legend of Sanctuary"
  titlePt: "Os Cavaleiros do Zodíaco: A Lenda do Santuário"
  aliases: [CDZ A Lenda do Santuário]
  format: movie
  episodes: 1
  duration: 93
  season: spring
  year: 2014
  studios: [Toei Animation]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  score: 6.2
  synopsis: >-
    Aos dezesseis anos, Saori Kido descobre que é a reencarnação de Atena e que o Santuário a condenou como
    impostora. Seiya, Shiryu, Hyoga e Shun se apresentam para protegê-la e decidem levá-la até o Grande Mestre. A
    travessia das Doze Casas é recontada em computação gráfica, com armaduras e cenários redesenhados.
  cast:
    - { character: Seiya de Pégaso, voice: Kaito Ishikawa, voicePt: Hermes Baroli }
    - { character: Saori Kido, voice: Ayaka Sasaki, voicePt: Letícia Quinto }
    - { character: Shiryu de Dragão, voice: Kenji Akabane, voicePt: Élcio Sodré }
    - { character: Hyoga de Cisne, voice: Kensho Ono, voicePt: Francisco Bretas }
    - { character: Shun de Andrômeda, voice: Nobuhiko Okamoto, voicePt: Ulisses Bezerra }
    - { character: Ikki de Fênix, voice: Kenji Nojima, voicePt: Leonardo Camilo }
  soundtrack:
    - { type: ending, title: Hero, artist: YOSHIKI }

- id: 10711
  title: Plastic Neesan
  aliases: [Plastic Nee-san, "+tic Elder Sister"]
  format: ona
  episodes: 12
  duration: 2
  season: spring
  year: 2011
  studios: [TYO Animations]
  source: manga
  genres: [comedy, school, seinen]
  score: 7.2
  synopsis: >-
    Iroe Genma preside um clube de plastimodelismo em que quase nunca se monta coisa alguma. Ela e as colegas
    Okamoto e Makina, que andam com miniaturas na cabeça, preferem trocar insultos e sopapos. Em episódios de dois
    minutos, as três cruzam com os alunos mais esquisitos do colégio, e a lógica passa longe.

- id: 10719
  title: Boku wa Tomodachi ga Sukunai
  aliases: [Haganai, "Haganai: I Don't Have Many Friends"]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2011
  studios: [AIC Build]
  source: light-novel
  genres: [comedy, romance, ecchi, school]
  sequel: 14967
  score: 7.2
  synopsis: >-
    Por causa do cabelo loiro e da cara fechada, Kodaka Hasegawa é tomado por delinquente na escola nova. Ao flagrar
    a ranzinza Yozora conversando com uma amiga imaginária, acaba fundando com ela o Clube dos Vizinhos, para
    treinar como se faz amizade. A primeira inscrita é Sena, herdeira com quem Yozora briga sem parar.
  cast:
    - { character: Kodaka Hasegawa, voice: Ryohei Kimura }
    - { character: Yozora Mikazuki, voice: Marina Inoue }
    - { character: Sena Kashiwazaki, voice: Kanae Ito }
    - { character: Kobato Hasegawa, voice: Kana Hanazawa }
    - { character: Rika Shiguma, voice: Misato Fukuen }
  soundtrack:
    - { type: opening, title: "Zannenkei Rinjinbu★★☆", artist: Tomodachi Tsukuri-tai }
    - { type: ending, title: Watashi no Ki-mo-chi, artist: Marina Inoue }

- id: 10721
  title: Mawaru Penguindrum
  aliases: [Penguindrum]
  format: tv
  episodes: 24
  duration: 24
  season: summer
  year: 2011
  studios: [Brain's Base]
  source: original
  genres: [drama, mystery, psychological, avant-garde]
  score: 7.9
  synopsis: >-
    A frágil Himari morre durante um passeio ao aquário e é reanimada por um chapéu de pinguim. A entidade que fala
    por ele exige dos irmãos Kanba e Shoma um tal de Penguindrum, sem explicar o que é. Com três pinguins que só
    eles veem, os dois seguem Ringo, dona de um diário onde o destino estaria escrito.

- id: 10790
  title: "Kore wa Zombie desu ka? of the Dead"
  aliases: ["Is This a Zombie? of the Dead", Korezon 2]
  format: tv
  episodes: 10
  duration: 24
  season: spring
  year: 2012
  studios: [Studio Deen]
  source: light-novel
  genres: [action, comedy, supernatural, ecchi, magical-girl]
  prequel: 8841
  score: 7.5
  synopsis: >-
    A motosserra mágica pifa justo quando Ayumu se transforma diante da escola inteira, e dessa vez não há como
    apagar a memória de ninguém. Famoso pelo vestido rosa, o zumbi tenta seguir a vida com Eu, Haruna e Sera. Para
    desabafar, conversa com Chris, uma suposta fada beberrona que aparece no colégio.

- id: 10793
  title: Guilty Crown
  format: tv
  episodes: 22
  duration: 22
  season: fall
  year: 2011
  studios: [Production I.G]
  source: original
  genres: [action, drama, sci-fi, mecha]
  score: 7.4
  synopsis: >-
    Dez anos depois de um surto viral, o Japão vive sob ocupação da força internacional GHQ. Ao ajudar a cantora
    Inori, o estudante Shu Ouma ganha o poder de extrair do peito das pessoas armas moldadas pela personalidade
    delas. Gai, líder de um grupo de resistência, quer essa habilidade na guerra de que Shu preferia fugir.
  cast:
    - { character: Shu Ouma, voice: Yuki Kaji }
    - { character: Inori Yuzuriha, voice: Ai Kayano }
    - { character: Gai Tsutsugami, voice: Yuichi Nakamura }
    - { character: Ayase Shinomiya, voice: Kana Hanazawa }
    - { character: Tsugumi, voice: Ayana Taketatsu }
    - { character: Shuichiro Keido, voice: Kazuhiko Inoue, villain: true }
  soundtrack:
    - { type: opening, title: My Dearest, artist: supercell }
    - { type: opening, title: The Everlasting Guilty Crown, artist: EGOIST }
    - { type: ending, title: "Departures ~Anata ni Okuru Ai no Uta~", artist: EGOIST }
    - { type: ending, title: Kokuhaku, artist: supercell }

- id: 10798
  title: Un-Go
  format: tv
  episodes: 11
  duration: 22
  season: fall
  year: 2011
  studios: [Bones]
  source: novel
  genres: [mystery, sci-fi, supernatural]
  score: 7.4
  synopsis: >-
    Num Japão recém-saído da guerra, Shinjuro Yuki é chamado de detetive derrotado, porque suas conclusões sempre
    perdem para a versão oficial do poderoso Rinroku Kaishou. Ele insiste na verdade por causa de um pacto com Inga,
    criatura que pode fazer a qualquer pessoa uma única pergunta impossível de responder com mentira.

- id: 10800
  title: Chihayafuru
  format: tv
  episodes: 25
  duration: 22
  season: fall
  year: 2011
  studios: [Madhouse]
  source: manga
  genres: [drama, sports, school, josei]
  sequel: 14397
  score: 8.2
  synopsis: >-
    Chihaya Ayase descobriu na infância, com o colega Arata, o karuta competitivo, jogo de cartas que exige ouvido,
    memória e reflexo. No ensino médio, ela convence o amigo Taichi a fundar um clube e sai à cata de mais três
    membros. Quer ser a melhor do Japão e reencontrar no tatame Arata, que parou de jogar.

- id: 10863
  title: "Steins;Gate: Oukoubakko no Poriomania"
  aliases: ["Steins;Gate: Egoistic Poriomania", "Steins;Gate OVA"]
  format: special
  episodes: 1
  duration: 24
  season: winter
  year: 2012
  studios: [White Fox]
  source: visual-novel
  genres: [sci-fi, comedy, romance]
  prequel: 9253
  sequel: 11577
  score: 8.3
  synopsis: >-
    Dois meses após o fim da série, Okabe e o pessoal do laboratório viajam a Los Angeles, onde são recebidos por
    Kurisu. O cientista louco arruma confusão já no aeroporto e acaba sem dinheiro no meio do deserto. É a chance de
    os dois conversarem sobre certos sonhos dela, parecidos demais com lembranças.
