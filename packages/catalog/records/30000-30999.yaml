- id: 30015
  title: ReLIFE
  format: tv
  episodes: 13
  duration: 23
  season: summer
  year: 2016
  studios: [TMS Entertainment]
  source: webtoon
  genres: [drama, romance, comedy, school]
  sequel: 35466
  score: 8.0
  synopsis: >-
    Aos 27 anos, Arata Kaizaki está desempregado e finge para os amigos que tem carreira. O sorridente Ryou Yoake
    lhe oferece um ano de despesas pagas se ele tomar uma pílula, voltar a parecer adolescente e refazer o terceiro
    ano. Na sala, ele se aproxima de Chizuru Hishiro, aluna brilhante que não sabe fazer amigos.
  cast:
    - { character: Arata Kaizaki, voice: Kensho Ono }
    - { character: Chizuru Hishiro, voice: Ai Kayano }
    - { character: Ryou Yoake, voice: Ryohei Kimura }
    - { character: Rena Kariu, voice: Haruka Tomatsu }
    - { character: Kazuomi Ooga, voice: Yuma Uchida }
    - { character: An Onoya, voice: Reina Ueda }
  soundtrack:
    - { type: opening, title: Button, artist: PENGUIN RESEARCH }
    - { type: ending, title: "Iiju★Rider", artist: Tamio Okuda }

- id: 30016
  title: Nanbaka
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2016
  studios: [Satelight]
  source: manga
  genres: [action, comedy, drama]
  sequel: 34414
  score: 7.3
  synopsis: >-
    Ninguém jamais escapou da prisão de Nanba, e os quatro detentos da cela 13 tentam todo dia, mais por esporte.
    Jyugo abre qualquer fechadura, Uno aposta, Rock briga e Nico só quer ver anime, para desgosto do guarda Hajime.
    Por trás da farra, Jyugo procura o homem que lhe pôs as únicas algemas que não consegue tirar.

- id: 30123
  title: Akagami no Shirayuki-hime
  titlePt: Snow White with the Red Hair
  aliases: [Akagami no Shirayukihime]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2015
  studios: [Bones]
  source: manga
  genres: [drama, fantasy, romance, shoujo]
  sequel: 31173
  score: 7.8
  synopsis: >-
    Por causa de seu raro cabelo vermelho, a herborista Shirayuki recebe a ordem de virar concubina do príncipe Raj.
    Ela corta as mechas, foge do país e conhece na floresta Zen, segundo príncipe de Clarines. Decidida a ficar ao
    lado dele por mérito próprio, presta o exame para a farmácia do castelo.
  cast:
    - { character: Shirayuki, voice: Saori Hayami }
    - { character: Zen Wistaria, voice: Ryota Osaka }
    - { character: Obi, voice: Nobuhiko Okamoto }
    - { character: Mitsuhide Rouen, voice: Yuichiro Umehara }
    - { character: Kiki Seiran, voice: Kaori Nazuka }
  soundtrack:
    - { type: opening, title: Yasashii Kibou, artist: Saori Hayami }
    - { type: ending, title: Kizuna ni Nosete, artist: eyelis }

- id: 30187
  title: Sakurako-san no Ashimoto ni wa Shitai ga Umatteiru
  titlePt: "Beautiful Bones: Sakurako's Investigation"
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2015
  studios: [TROYCA]
  source: novel
  genres: [mystery, drama]
  score: 7.4
  synopsis: >-
    Sakurako Kujou monta esqueletos e prefere ossos a pessoas. Sempre que sai por Asahikawa com o estudante
    Shoutarou, os dois acabam tropeçando em restos humanos, e ela lê neles o que a polícia deixou passar. Cada caso
    expõe o luto de uma família e aproxima o rapaz da perda que a própria especialista esconde.

- id: 30205
  title: Aoharu x Kikanjuu
  titlePt: Aoharu x Machinegun
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2015
  studios: [Brain's Base]
  source: manga
  genres: [action, comedy, sports, shounen]
  score: 7.1
  synopsis: >-
    Sempre confundida com um garoto, a justiceira Hotaru Tachibana invade um clube noturno para tirar satisfação com
    o vizinho Masamune e perde um duelo de airsoft. Para pagar o estrago, entra no time dele e do mangaká Yukimura.
    Quando pega gosto pelo esporte, descobre que a equipe não aceita mulheres.

- id: 30230
  title: "Diamond no Ace: Second Season"
  titlePt: Ace of the Diamond 2ª temporada
  aliases: [Daiya no Ace 2]
  format: tv
  episodes: 51
  duration: 24
  season: spring
  year: 2015
  studios: [Madhouse, Production I.G]
  source: manga
  genres: [sports, school, shounen]
  prequel: 18689
  sequel: 38731
  score: 8.3
  synopsis: >-
    Com a saída dos veteranos, Miyuki assume como capitão de um Seidou ainda abalado pelo verão. O torneio de outono
    vale uma vaga no Koshien e pode ser o último do técnico Kataoka. Sawamura luta contra um bloqueio que o impede
    de arremessar perto do rebatedor, enquanto Furuya sente o peso da camisa de titular.

- id: 30240
  title: Prison School
  aliases: [Kangoku Gakuen]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2015
  studios: [J.C.Staff]
  source: manga
  genres: [comedy, ecchi, school, seinen]
  sequel: 32485
  score: 7.6
  synopsis: >-
    Kiyoshi e outros quatro rapazes são os primeiros homens admitidos na rígida Academia Hachimitsu. Flagrados
    espiando o banho, vão parar numa prisão dentro do campus, sob as botas do Conselho Estudantil Clandestino. Com
    um encontro marcado do lado de fora, Kiyoshi trama uma fuga ao lado do estrategista Gakuto.
  cast:
    - { character: Kiyoshi Fujino, voice: Hiroshi Kamiya }
    - { character: Takehito Morokuzu, voice: Katsuyuki Konishi }
    - { character: Hana Midorikawa, voice: Kana Hanazawa }
    - { character: Meiko Shiraki, voice: Shizuka Ito, villain: true }
    - { character: Mari Kurihara, voice: Sayaka Ohara, villain: true }
  soundtrack:
    - { type: opening, title: Ai no Prison, artist: Kangoku Danshi }
    - { type: ending, title: Tsumibukaki Oretachi no Sanka, artist: Kangoku Danshi }

- id: 30276
  title: One Punch Man
  aliases: [OPM, One-Punch Man]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2015
  studios: [Madhouse]
  source: manga
  genres: [action, comedy, seinen]
  sequel: 34134
  score: 8.5
  synopsis: >-
    Saitama treinou tanto que ficou careca e passou a derrotar qualquer monstro com um único soco, o que tirou toda
    a graça de ser herói. Ninguém sabe quem ele é, fora o ciborgue Genos, que insiste em virar seu discípulo. Os
    dois se inscrevem na Associação de Heróis, onde força e reconhecimento não andam juntos.
  cast:
    - { character: Saitama, voice: Makoto Furukawa, voicePt: Yuri Chesman }
    - { character: Genos, voice: Kaito Ishikawa }
    - { character: Tatsumaki, voice: Aoi Yuki }
    - { character: Sonic, voice: Yuki Kaji, villain: true }
    - { character: Boros, voice: Toshiyuki Morikawa, villain: true }
  soundtrack:
    - { type: opening, title: "THE HERO!! ~Ikareru Kobushi ni Hi wo Tsukero~", artist: JAM Project }
    - { type: ending, title: Hoshi yori Saki ni Mitsukete Ageru, artist: Hiroko Moriguchi }

- id: 30279
  title: "Yuru Yuri San☆Hai!"
  aliases: [YuruYuri 3]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2015
  studios: [TYO Animations]
  source: manga
  genres: [comedy, girls-love, slice-of-life, school]
  prequel: 12403
  score: 7.9
  synopsis: >-
    O Clube da Diversão segue ocupando a antiga sala de chá sem produzir coisa alguma. Kyouko inventa jogos, Yui
    corta os exageros, Chinatsu suspira por ela e Akari tenta ser notada. No grêmio, Ayano ainda procura desculpas
    para ficar perto de Kyouko, e Sakurako e Himawari brigam sem conseguir se desgrudar.

- id: 30296
  title: Rakudai Kishi no Cavalry
  titlePt: Chivalry of a Failed Knight
  aliases: [Rakudai Kishi]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2015
  studios: [SILVER LINK., Nexus]
  source: light-novel
  genres: [action, fantasy, romance, ecchi, school]
  score: 7.4
  synopsis: >-
    Quase sem magia, Ikki Kurogane é o repetente da academia de cavaleiros e a vergonha da família. Um mal-entendido
    o leva a duelar com a princesa Stella Vermillion, prodígio do fogo e sua nova colega de quarto. Contando só com
    a técnica de espada, ele disputa uma vaga no torneio nacional para poder se formar.
  cast:
    - { character: Ikki Kurogane, voice: Ryota Osaka }
    - { character: Stella Vermillion, voice: Shizuka Ishigami }
    - { character: Shizuku Kurogane, voice: Nao Toyama }
    - { character: Nagi Arisuin, voice: Shintaro Asanuma }
    - { character: Touka Toudou, voice: Hisako Kanemoto }
  soundtrack:
    - { type: opening, title: Identity, artist: Mikio Sakai }
    - { type: ending, title: Haramitsu Renka, artist: ALI PROJECT }

- id: 30300
  title: "High School DxD New: Oppai, Tsutsumimasu!"
  aliases: [High School DxD New OVA]
  format: ova
  episodes: 1
  duration: 24
  season: winter
  year: 2015
  studios: [TNK]
  source: light-novel
  genres: [comedy, ecchi, supernatural]
  prequel: 15451
  score: 7.3
  synopsis: >-
    Os demônios do Clube de Ocultismo também têm clientes a atender, e nem todo pedido envolve salvar o mundo. Neste
    episódio extra da segunda temporada, Issei acompanha Rias e as colegas num serviço que gira em torno de roupas
    íntimas. É o bastante para ele perder o foco e transformar o trabalho em vexame.

- id: 30307
  title: Monster Musume no Iru Nichijou
  titlePt: "Monster Musume: Everyday Life with Monster Girls"
  aliases: [MonMusu]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2015
  studios: [Lerche]
  source: manga
  genres: [comedy, fantasy, romance, ecchi, seinen]
  score: 6.9
  synopsis: >-
    Por um erro da agente Smith, Kimihito Kurusu vira anfitrião de um programa de intercâmbio entre espécies e passa
    a morar com Miia, uma mulher-serpente apaixonada. Logo chegam uma harpia, uma centaura e outras hóspedes. A lei
    proíbe qualquer intimidade, e um simples abraço delas já pode lhe quebrar as costelas.
  cast:
    - { character: Kimihito Kurusu, voice: Junji Majima }
    - { character: Miia, voice: Sora Amamiya }
    - { character: Papi, voice: Ari Ozawa }
    - { character: Centorea Shianus, voice: Natsuki Aikawa }
    - { character: Rachnera Arachnera, voice: Sakura Nakamura }
  soundtrack:
    - { type: opening, title: Saikousoku Fall in Love, artist: "Miia, Papi, Centorea, Suu, Mero & Rachnera" }
    - { type: ending, title: Hey! Smith!!, artist: Smith with MON }

- id: 30346
  title: Doukyuusei
  aliases: [Classmates, Doukyusei]
  format: movie
  episodes: 1
  duration: 60
  season: winter
  year: 2016
  studios: [A-1 Pictures]
  source: manga
  genres: [boys-love, romance, school]
  score: 8.3
  synopsis: >-
    Nos ensaios do coral, o guitarrista Hikaru Kusakabe repara que Rihito Sajou, o aluno nota dez, só mexe os
    lábios. Ele se oferece para ensiná-lo depois da aula, e as tardes de verão terminam num beijo. Ao longo das
    estações, os dois lidam com ciúme, insegurança e a proximidade do vestibular, que pode separá-los.

- id: 30347
  title: Nanatsu no Taizai OVA
  aliases: [The Seven Deadly Sins OVA]
  format: ova
  episodes: 2
  duration: 25
  season: spring
  year: 2015
  studios: [A-1 Pictures]
  source: manga
  genres: [adventure, comedy, fantasy, shounen]
  score: 7.5
  synopsis: >-
    Antes de ser o Pecado da Ganância, Ban era um ladrão que subiu a árvore sagrada atrás da Fonte da Juventude. O
    primeiro episódio conta os sete dias que ele passou com a guardiã Elaine. O segundo reúne esquetes de Meliodas,
    Hawk e companhia aproveitando a folga depois da batalha pelo reino de Liones.

- id: 30363
  title: Shinmai Maou no Testament Burst
  titlePt: The Testament of Sister New Devil Burst
  aliases: [Shinmai Maou 2]
  format: tv
  episodes: 10
  duration: 24
  season: fall
  year: 2015
  studios: [Production IMS]
  source: light-novel
  genres: [action, fantasy, ecchi, romance]
  prequel: 23233
  sequel: 36688
  score: 6.8
  synopsis: >-
    Nem o festival esportivo escapa dos ataques de quem cobiça o poder herdado por Mio. Convocada ao mundo dos
    demônios, ela viaja com Basara, Maria e as irmãs Nonaka e se vê entre os moderados e o rei Leohart. Para ter
    chance no confronto, o grupo reforça os pactos de mestre e servo do modo constrangedor de sempre.

- id: 30370
  title: Akatsuki no Yona OVA
  aliases: [Yona of the Dawn OVA]
  format: ova
  episodes: 3
  duration: 24
  season: summer
  year: 2015
  studios: [Pierrot]
  source: manga
  genres: [adventure, drama, fantasy, shoujo]
  prequel: 25013
  score: 8.2
  synopsis: >-
    Com os quatro dragões reunidos, Yona conhece melhor quem jurou protegê-la. Uma parada nas termas expõe as
    cicatrizes nas costas de Kija e a história delas. Depois, um ataque obriga o risonho Zeno, que parecia não ter
    poder algum, a mostrar do que é capaz e a contar o que viveu desde os tempos do rei Hiryuu.

- id: 30385
  title: "Valkyrie Drive: Mermaid"
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2015
  studios: [Arms]
  source: original
  genres: [action, ecchi, girls-love, fantasy]
  score: 6.1
  synopsis: >-
    Mulheres portadoras de um vírus que as transforma em armas são confinadas na ilha artificial de Mermaid. Mamori
    Tokonome é atacada assim que chega e escapa graças à calada Mirei, capaz de empunhá-la como espada. A dupla
    tenta achar seu lugar entre as rebeldes e o regime que governa o castelo da ilha.

- id: 30458
  title: "Tokyo Ghoul: \"Jack\""
  aliases: [Tokyo Ghoul Jack]
  format: ova
  episodes: 1
  duration: 30
  season: summer
  year: 2015
  studios: [Pierrot]
  source: manga
  genres: [action, horror, supernatural, school, seinen]
  score: 7.3
  synopsis: >-
    Anos antes de Kaneki, o delinquente Taishi Fura vê os amigos serem atacados por um ghoul com máscara de abóbora.
    Quem o salva é Kishou Arima, colega quieto que já trabalha como investigador. Os dois passam a caçar o Lanterna
    pelo 13º distrito, acompanhados de perto pela simpática estudante Uruka Minami.

- id: 30484
  title: "Steins;Gate 0"
  aliases: [Steins Gate Zero]
  format: tv
  episodes: 23
  duration: 23
  season: spring
  year: 2018
  studios: [White Fox]
  source: visual-novel
  genres: [drama, sci-fi, suspense, psychological]
  prequel: 32188
  score: 8.5
  synopsis: >-
    Numa linha do tempo em que desistiu de mudar o passado, Rintarou Okabe aposentou o jaleco e tenta ser um
    universitário comum. A pesquisadora Maho Hiyajo o convida a testar o Amadeus, inteligência artificial com as
    memórias e o rosto de Kurisu. Enquanto isso, Suzuha insiste que só ele pode evitar uma guerra mundial.
  cast:
    - { character: Rintarou Okabe, voice: Mamoru Miyano }
    - { character: Kurisu Makise, voice: Asami Imai }
    - { character: Mayuri Shiina, voice: Kana Hanazawa }
    - { character: Maho Hiyajo, voice: Sayuri Yahagi }
    - { character: Itaru Hashida, voice: Tomokazu Seki }
    - { character: Suzuha Amane, voice: Yukari Tamura }
  soundtrack:
    - { type: opening, title: Fatima, artist: Kanako Ito }
    - { type: ending, title: LAST GAME, artist: Zwei }
    - { type: ending, title: World-Line, artist: Asami Imai }

- id: 30485
  title: "ChäoS;Child"
  aliases: ["Chaos;Child", Chaos Child]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2017
  studios: [SILVER LINK.]
  source: visual-novel
  genres: [mystery, psychological, sci-fi, suspense]
  score: 6.3
  synopsis: >-
    Seis anos após o terremoto que arrasou Shibuya, mortes grotescas se repetem nas mesmas datas de uma antiga série
    de crimes. Takuru Miyashiro, do clube de jornalismo, percebe o padrão e vai investigar com a amiga Serika. Nas
    cenas há sempre o mesmo adesivo, e os alvos se aproximam de sua família adotiva.

- id: 30503
  title: Noragami Aragoto
  aliases: [Noragami 2]
  format: tv
  episodes: 13
  duration: 23
  season: fall
  year: 2015
  studios: [Bones]
  source: manga
  genres: [action, supernatural, shounen]
  prequel: 20507
  score: 8.2
  synopsis: >-
    Yato continua aceitando bicos por cinco ienes, ao lado de Yukine e Hiyori, e sonhando com um santuário só seu. A
    deusa da guerra Bishamon, que o odeia há séculos, adoece sob o peso dos muitos espíritos que acolheu. Alguém de
    dentro da casa dela se aproveita disso para empurrar os dois a um duelo final.
  cast:
    - { character: Yato, voice: Hiroshi Kamiya }
    - { character: Hiyori Iki, voice: Maaya Uchida }
    - { character: Yukine, voice: Yuki Kaji }
    - { character: Bishamon, voice: Miyuki Sawashiro }
    - { character: Kazuma, voice: Jun Fukuyama }
    - { character: Nora, voice: Rie Kugimiya, villain: true }
  soundtrack:
    - { type: opening, title: Kyouran Hey Kids!!, artist: THE ORAL CIGARETTES }
    - { type: ending, title: Nirvana, artist: Tia }

- id: 30544
  title: Gakusen Toshi Asterisk
  titlePt: The Asterisk War
  aliases: [Asterisk War]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2015
  studios: [A-1 Pictures]
  source: light-novel
  genres: [action, sci-fi, romance, ecchi, school]
  sequel: 31737
  score: 6.8
  synopsis: >-
    Seis academias disputam torneios de jovens superpoderosos na cidade aquática de Asterisk. Ayato Amagiri chega à
    Seidoukan em busca da irmã desaparecida e, ao devolver um lenço, acaba desafiado pela princesa Julis. Quando
    entende por que ela precisa tanto vencer, oferece sua espada para formarem uma dupla.
  cast:
    - { character: Ayato Amagiri, voice: Atsushi Tamaru }
    - { character: Julis-Alexia von Riessfeld, voice: Ai Kakuma }
    - { character: Claudia Enfield, voice: Nao Toyama }
    - { character: Saya Sasamiya, voice: Shiori Izawa }
    - { character: Kirin Toudou, voice: Ari Ozawa }
  soundtrack:
    - { type: opening, title: Brand-new World, artist: Shiena Nishizawa }
    - { type: ending, title: Waiting for the rain, artist: Maaya Sakamoto }

- id: 30654
  title: Ansatsu Kyoushitsu 2nd Season
  titlePt: Assassination Classroom 2ª temporada
  aliases: [AssClass 2]
  format: tv
  episodes: 25
  duration: 23
  season: winter
  year: 2016
  studios: [Lerche]
  source: manga
  genres: [action, comedy, school, shounen]
  prequel: 24833
  score: 8.5
  synopsis: >-
    As férias acabaram, e a turma 3-E tem só até a formatura para matar Koro-sensei antes que ele destrua a Terra.
    Entre assassinos profissionais e provas contra a elite do colégio, Nagisa, Karma e os colegas começam a escolher
    o próprio futuro. Conhecer o passado do professor torna a missão bem mais difícil.
  cast:
    - { character: Koro-sensei, voice: Jun Fukuyama }
    - { character: Nagisa Shiota, voice: Mai Fuchigami }
    - { character: Karma Akabane, voice: Nobuhiko Okamoto }
    - { character: Kaede Kayano, voice: Aya Suzaki }
    - { character: Tadaomi Karasuma, voice: Tomokazu Sugita }
    - { character: Gakuhou Asano, voice: Sho Hayami, villain: true }
  soundtrack:
    - { type: opening, title: QUESTION, artist: "3-nen E-gumi Utatan" }
    - { type: ending, title: Kaketa Tsuki, artist: Shion Miyawaki }
    - { type: opening, title: Bye Bye YESTERDAY, artist: "3-nen E-gumi Utatan" }

- id: 30694
  title: Dragon Ball Super
  aliases: [DBS]
  format: tv
  episodes: 131
  duration: 23
  season: summer
  year: 2015
  studios: [Toei Animation]
  source: manga
  genres: [action, adventure, comedy, fantasy, martial-arts, shounen]
  prequel: 813
  sequel: 36946
  score: 7.5
  synopsis: >-
    Com Majin Boo derrotado, Goku planta rabanetes e sente falta de uma boa luta. O sossego termina quando Bills, o
    Deus da Destruição, acorda à procura de um Deus Super Saiyajin. O encontro leva Goku e Vegeta a treinar com Whis
    e a descobrir que o universo deles é apenas um entre doze, todos com seus campeões.
  cast:
    - { character: Goku, voice: Masako Nozawa, voicePt: Wendel Bezerra }
    - { character: Vegeta, voice: Ryo Horikawa, voicePt: Alfredo Rollo }
    - { character: Bills, voice: Koichi Yamadera, voicePt: Marcelo Pissardini }
    - { character: Piccolo, voice: Toshio Furukawa, voicePt: Luiz Antônio Lobue }
    - { character: Bulma, voice: Hiromi Tsuru, voicePt: Tânia Gaidarji }
    - { character: Freeza, voice: Ryusei Nakao, voicePt: Carlos Campanile, villain: true }
  soundtrack:
    - { type: opening, title: "Chouzetsu☆Dynamic!", artist: Kazuya Yoshii }
    - { type: ending, title: Hello Hello Hello, artist: Good Morning America }
    - { type: opening, title: "Genkai Toppa × Survivor", artist: Kiyoshi Hikawa }

- id: 30709
  title: "Kamisama Hajimemashita: Kako-hen"
  aliases: ["Kamisama Kiss: Past Arc"]
  format: ova
  episodes: 4
  duration: 25
  season: summer
  year: 2015
  studios: [TMS Entertainment]
  source: manga
  genres: [romance, drama, supernatural, shoujo]
  prequel: 25681
  sequel: 33323
  score: 8.4
  synopsis: >-
    Uma maldição de quinhentos anos, nascida do amor de Tomoe por uma humana, começa a consumi-lo. Nanami viaja ao
    passado para descobrir como quebrá-la e o encontra ainda selvagem, ao lado de Akura-ou. Ali também conhece
    Yukiji, e precisa salvar quem ama sem desfazer a história que um dia os reuniu.

- id: 30727
  title: "Saenai Heroine no Sodatekata ♭"
  titlePt: "Saekano: How to Raise a Boring Girlfriend .flat"
  aliases: [Saekano 2, Saekano Flat]
  format: tv
  episodes: 11
  duration: 22
  season: spring
  year: 2017
  studios: [A-1 Pictures]
  source: light-novel
  genres: [comedy, drama, romance, ecchi, school]
  prequel: 23277
  sequel: 36885
  score: 7.8
  synopsis: >-
    A Comiket de inverno se aproxima, e o jogo da Blessing Software ainda não está pronto. Utaha entrega dois finais
    e exige que Tomoya escolha, enquanto Eriri se isola para terminar as ilustrações. As decisões dele como produtor
    testam a ambição das duas e, pela primeira vez, a paciência da inabalável Megumi.

- id: 30736
  title: "Shingeki no Bahamut: Virgin Soul"
  titlePt: "Rage of Bahamut: Virgin Soul"
  format: tv
  episodes: 24
  duration: 24
  season: spring
  year: 2017
  studios: [MAPPA]
  source: card-game
  genres: [action, adventure, fantasy, romance]
  prequel: 21843
  score: 7.4
  synopsis: >-
    Dez anos após a queda de Bahamut, o rei Charioce escravizou os demônios e desafiou os deuses. Chega à capital
    Nina Drango, caçadora de recompensas que vira um dragão vermelho quando um homem bonito a deixa nervosa. Azazel
    quer usá-la em sua revolta, e o cavaleiro Kaisar já duvida do trono a que serve.

- id: 30749
  title: Saijaku Muhai no Bahamut
  titlePt: Undefeated Bahamut Chronicle
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2016
  studios: [Lerche]
  source: light-novel
  genres: [action, fantasy, mecha, romance, ecchi, school]
  score: 6.4
  synopsis: >-
    Príncipe de um império deposto, Lux Arcadia vive de pequenos serviços até despencar no banho de uma academia
    feminina. A princesa Lisesharte o desafia a um duelo de Drag-Rides, antigas armaduras mecânicas. Famoso por
    nunca atacar nem perder, ele acaba matriculado, levando consigo uma espada negra que evita sacar.

- id: 30778
  title: "Fairy Tail Movie 2: Dragon Cry"
  titlePt: "Fairy Tail: Dragon Cry"
  format: movie
  episodes: 1
  duration: 84
  season: spring
  year: 2017
  studios: [A-1 Pictures]
  source: manga
  genres: [action, adventure, comedy, fantasy, shounen]
  score: 7.6
  synopsis: >-
    O Dragon Cry, cajado capaz de arrasar o mundo, é roubado de Fiore e entregue ao rei Animus, de Stella. Natsu,
    Lucy, Gray, Erza e Wendy se infiltram na ilha para recuperá-lo e conhecem Sonya, maga dividida entre o soberano
    e o povo. A missão leva Natsu a se perguntar quanto há de dragão dentro dele.

- id: 30831
  title: Kono Subarashii Sekai ni Shukufuku wo!
  titlePt: KonoSuba
  aliases: ["KonoSuba: God's Blessing on This Wonderful World!"]
  format: tv
  episodes: 10
  duration: 23
  season: winter
  year: 2016
  studios: [Studio Deen]
  source: light-novel
  genres: [adventure, comedy, fantasy, isekai]
  sequel: 32937
  score: 8.1
  synopsis: >-
    Depois de uma morte ridícula, Kazuma pode levar uma coisa para o outro mundo e escolhe, por birra, a deusa que
    zombou dele. Aqua se revela uma inútil cheia de dívidas. O grupo se completa com Megumin, maga de um feitiço só,
    e Darkness, paladina que erra todos os golpes, e o Rei Demônio fica para depois.
  cast:
    - { character: Kazuma Satou, voice: Jun Fukushima }
    - { character: Aqua, voice: Sora Amamiya }
    - { character: Megumin, voice: Rie Takahashi }
    - { character: Darkness, voice: Ai Kayano }
  soundtrack:
    - { type: opening, title: fantastic dreamer, artist: Machico }
    - { type: ending, title: Chiisana Boukensha, artist: "Sora Amamiya, Rie Takahashi e Ai Kayano" }

- id: 30885
  title: Noragami Aragoto OVA
  format: ova
  episodes: 2
  duration: 25
  season: fall
  year: 2015
  studios: [Bones]
  source: manga
  genres: [comedy, supernatural, shounen]
  prequel: 30503
  score: 7.9
  synopsis: >-
    Longe das batalhas, Yato continua sendo um problema para quem o cerca. Num episódio, deuses e regalias se veem
    numa paródia de mistério policial, com direito a assassinatos em série. No outro, ele leva Hiyori e Yukine ao
    parque Capyper Land, decidido a criar uma lembrança que a garota nunca esqueça.

- id: 30911
  title: Tales of Zestiria the Cross
  titlePt: Tales of Zestiria the X
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2016
  studios: [ufotable]
  source: game
  genres: [action, adventure, fantasy]
  sequel: 34086
  score: 7.2
  synopsis: >-
    Sorey cresceu entre os serafins, seres que os outros humanos já não enxergam. Explorando ruínas com Mikleo,
    encontra a princesa Alisha e fica sabendo que a malevolência espalha desastres pelo continente. Na cidade de
    Ladylake, ele puxa a espada sagrada e assume o papel de Pastor, encarregado de purificar o mundo.
