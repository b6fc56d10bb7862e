- id: 1195
  title: Zero no Tsukaima
  aliases: [The Familiar of Zero]
  format: tv
  episodes: 13
  duration: 23
  season: summer
  year: 2006
  studios: [J.C.Staff]
  source: light-novel
  genres: [adventure, comedy, ecchi, fantasy, romance, isekai]
  sequel: 1840
  score: 7.2
  synopsis: >-
    Na academia de magia de Tristain, Louise é chamada de Zero porque todo feitiço seu explode. No dia de invocar um
    familiar, em vez de um dragão ou uma salamandra, ela traz Saito Hiraga, um estudante japonês. Tratado como
    cachorro, ele lava roupa e discute com a dona até notar runas estranhas em sua mão.
  cast:
    - { character: Louise, voice: Rie Kugimiya }
    - { character: Saito Hiraga, voice: Satoshi Hino }
    - { character: Siesta, voice: Yui Horie }
  soundtrack:
    - { type: opening, title: First Kiss, artist: ICHIKO }
    - { type: ending, title: Honto no Kimochi, artist: Rie Kugimiya }

- id: 1210
  title: NHK ni Youkoso!
  aliases: [Welcome to the NHK]
  format: tv
  episodes: 24
  duration: 23
  season: summer
  year: 2006
  studios: [Gonzo]
  source: novel
  genres: [comedy, drama, romance, psychological]
  score: 8.3
  synopsis: >-
    Aos 22 anos, Tatsuhiro Satou largou a faculdade, mal sai do apartamento e concluiu que a culpa é de uma
    conspiração. Misaki, uma garota que bate à sua porta, garante que pode curá-lo com aulas noturnas no parque.
    Para provar que trabalha, ele inventa que cria jogos e pede socorro ao vizinho otaku Yamazaki.
  cast:
    - { character: Tatsuhiro Satou, voice: Yutaka Koizumi }
    - { character: Misaki Nakahara, voice: Yui Makino }
    - { character: Kaoru Yamazaki, voice: Daisuke Sakaguchi }
  soundtrack:
    - { type: opening, title: Puzzle, artist: Round Table feat. Nino }
    - { type: ending, title: Odoru Akachan Ningen, artist: "Kenji Ohtsuki, Fumihiko Kitsutaka" }

- id: 1254
  title: Saint Seiya
  titlePt: Os Cavaleiros do Zodíaco
  aliases: [CDZ, Knights of the Zodiac]
  format: tv
  episodes: 114
  duration: 24
  season: fall
  year: 1986
  studios: [Toei Animation]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  sequel: 1257
  score: 7.8
  synopsis: >-
    Depois de seis anos de treino na Grécia, o órfão Seiya conquista a armadura de Pégaso e volta ao Japão à procura
    da irmã. Saori Kido o convence a disputar a Guerra Galáctica contra outros Cavaleiros de Bronze, entre eles
    Shiryu, Hyoga e Shun. O torneio logo dá lugar à verdadeira missão deles: defender a deusa Atena.
  cast:
    - { character: Seiya de Pégaso, voice: Toru Furuya, voicePt: Hermes Baroli }
    - { character: Shiryu de Dragão, voice: Hirotaka Suzuoki, voicePt: Élcio Sodré }
    - { character: Hyoga de Cisne, voice: Koichi Hashimoto, voicePt: Francisco Brêtas }
    - { character: Shun de Andrômeda, voice: Ryo Horikawa, voicePt: Ulisses Bezerra }
    - { character: Ikki de Fênix, voice: Hideyuki Hori, voicePt: Leonardo Camillo }
    - { character: Saori Kido, voice: Keiko Han, voicePt: Letícia Quinto }
  soundtrack:
    - { type: opening, title: Pegasus Fantasy, artist: MAKE-UP }
    - { type: opening, title: Soldier Dream, artist: Hironobu Kageyama }
    - { type: ending, title: Eien Blue, artist: MAKE-UP }

- id: 1482
  title: D.Gray-man
  format: tv
  episodes: 103
  duration: 23
  season: fall
  year: 2006
  studios: [TMS Entertainment]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  sequel: 32370
  score: 8.0
  synopsis: >-
    Num século XIX imaginário, o Conde do Milênio se aproveita do luto alheio para transformar almas em armas, os
    Akuma. Allen Walker, que enxerga essas almas com o olho amaldiçoado e as liberta com o braço esquerdo, entra
    para a Ordem Negra e sai com Lenalee e Kanda em busca dos fragmentos da Inocência.
  cast:
    - { character: Allen Walker, voice: Sanae Kobayashi }
    - { character: Lenalee Lee, voice: Shizuka Ito }
    - { character: Yuu Kanda, voice: Takahiro Sakurai }
    - { character: Conde do Milênio, voice: Junpei Takiguchi, villain: true }
  soundtrack:
    - { type: opening, title: Innocent Sorrow, artist: Abingdon Boys School }
    - { type: ending, title: Snow Kiss, artist: Nirgilis }

- id: 1519
  title: "Black Lagoon: The Second Barrage"
  aliases: [Black Lagoon 2]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2006
  studios: [Madhouse]
  source: manga
  genres: [action, suspense, seinen]
  prequel: 889
  sequel: 4901
  score: 8.2
  synopsis: >-
    Um par de gêmeos assassinos abala a trégua entre as máfias de Roanapur, e uma falsária em fuga atrai todos os
    caçadores de recompensa da cidade. Depois, Rock volta ao Japão como intérprete de Balalaika, escoltado por Revy.
    No meio de uma guerra da yakuza, ele precisa decidir a que mundo pertence.
  cast:
    - { character: Revy, voice: Megumi Toyoguchi }
    - { character: Rock, voice: Daisuke Namikawa }
    - { character: Dutch, voice: Tsutomu Isobe }
    - { character: Balalaika, voice: Mami Koyama }
    - { character: Yukio Washimine, voice: Hoko Kuwashima }
  soundtrack:
    - { type: opening, title: Red Fraction, artist: Mell }
    - { type: ending, title: Don't Look Behind, artist: Edison }

- id: 1535
  title: Death Note
  aliases: [DN]
  format: tv
  episodes: 37
  duration: 23
  season: fall
  year: 2006
  studios: [Madhouse]
  source: manga
  genres: [suspense, supernatural, psychological, shounen]
  score: 8.6
  synopsis: >-
    Aluno exemplar e entediado, Light Yagami acha o caderno que o shinigami Ryuk deixou cair: quem tiver o nome
    escrito nele morre. Light começa a executar criminosos e ganha do público o apelido de Kira. As mortes chamam a
    atenção de L, o melhor detetive do mundo, e vence quem descobrir primeiro a identidade do outro.
  cast:
    - { character: Light Yagami, voice: Mamoru Miyano, voicePt: José Leonardo }
    - { character: "L", voice: Kappei Yamaguchi, voicePt: Sérgio Cantú }
    - { character: Ryuk, voice: Shido Nakamura }
    - { character: Misa Amane, voice: Aya Hirano }
  soundtrack:
    - { type: opening, title: the WORLD, artist: Nightmare }
    - { type: opening, title: "What's up, people?!", artist: Maximum the Hormone }
    - { type: ending, title: Alumina, artist: Nightmare }

- id: 1575
  title: "Code Geass: Hangyaku no Lelouch"
  titlePt: "Code Geass: Lelouch of the Rebellion"
  format: tv
  episodes: 25
  duration: 24
  season: fall
  year: 2006
  studios: [Sunrise]
  source: original
  genres: [action, drama, sci-fi, mecha, military]
  sequel: 2904
  score: 8.7
  synopsis: >-
    Conquistado pelo Império de Britannia, o Japão perdeu até o nome e virou a Área 11. Ali vive escondido Lelouch,
    príncipe exilado que recebe da enigmática C.C. o Geass, poder de dar uma ordem irrecusável. Sob a máscara de
    Zero, ele inicia uma rebelião, e seu amigo de infância Suzaku luta do outro lado.
  cast:
    - { character: Lelouch Lamperouge, voice: Jun Fukuyama }
    - { character: Suzaku Kururugi, voice: Takahiro Sakurai }
    - { character: C.C., voice: Yukana }
    - { character: Kallen Stadtfeld, voice: Ami Koshimizu }
    - { character: Charles zi Britannia, voice: Norio Wakamoto, villain: true }
  soundtrack:
    - { type: opening, title: COLORS, artist: FLOW }
    - { type: ending, title: Yuukyou Seishunka, artist: ALI PROJECT }

- id: 1604
  title: Katekyou Hitman Reborn!
  aliases: [Reborn]
  format: tv
  episodes: 203
  duration: 24
  season: fall
  year: 2006
  studios: [Artland]
  source: manga
  genres: [action, comedy, shounen]
  score: 8.2
  synopsis: >-
    Tsuna vai mal nas aulas, nos esportes e no amor. O professor particular que aparece em sua casa é um bebê de
    terno, Reborn, assassino encarregado de fazer dele o décimo chefe da máfia Vongola. O método inclui balas que
    libertam sua última vontade, e logo o garoto tem uma família de aliados que nunca pediu.
  cast:
    - { character: Tsunayoshi Sawada, voice: Yukari Kokubun }
    - { character: Reborn, voice: Neeko }
    - { character: Hayato Gokudera, voice: Hidekazu Ichinose }
    - { character: Kyouya Hibari, voice: Takashi Kondo }
  soundtrack:
    - { type: opening, title: Drawing Days, artist: Splay }
    - { type: ending, title: Michishirube, artist: Keita Tachibana }

- id: 1689
  title: Byousoku 5 Centimeter
  titlePt: Cinco Centímetros por Segundo
  aliases: ["5 Centimeters per Second"]
  format: movie
  episodes: 3
  duration: 22
  season: winter
  year: 2007
  studios: [CoMix Wave Films]
  source: original
  genres: [drama, romance, slice-of-life]
  score: 7.6
  synopsis: >-
    Takaki e Akari eram inseparáveis no primário, até a família dela deixar Tóquio. Os dois trocam cartas e, antes
    que ele se mude para ainda mais longe, Takaki pega um trem numa noite de nevasca para revê-la. Em três
    capítulos, Makoto Shinkai observa o que o tempo e a distância fazem com um primeiro amor.
  cast:
    - { character: Takaki Toono, voice: Kenji Mizuhashi }
    - { character: Akari Shinohara, voice: Yoshimi Kondo }
    - { character: Kanae Sumida, voice: Satomi Hanamura }
  soundtrack:
    - { type: ending, title: "One More Time, One More Chance", artist: Masayoshi Yamazaki }

- id: 1735
  title: "Naruto: Shippuuden"
  titlePt: Naruto Shippuden
  format: tv
  episodes: 500
  duration: 23
  season: winter
  year: 2007
  studios: [Pierrot]
  source: manga
  genres: [action, adventure, fantasy, martial-arts, shounen]
  prequel: 20
  sequel: 34566
  score: 8.3
  synopsis: >-
    Após dois anos e meio treinando com Jiraiya, Naruto volta à Vila da Folha mais alto, mais forte e com a mesma
    promessa de trazer Sasuke para casa. Não há tempo para matar a saudade: a Akatsuki começou a caçar os portadores
    das Bestas de Cauda, e o primeiro alvo é Gaara, agora líder da Vila da Areia.
  cast:
    - { character: Naruto Uzumaki, voice: Junko Takeuchi, voicePt: Úrsula Bezerra }
    - { character: Sasuke Uchiha, voice: Noriaki Sugiyama, voicePt: Robson Kumode }
    - { character: Sakura Haruno, voice: Chie Nakamura, voicePt: Tatiane Keplmair }
    - { character: Kakashi Hatake, voice: Kazuhiko Inoue, voicePt: Élcio Sodré }
    - { character: Pain, voice: Kenyu Horiuchi, villain: true }
  soundtrack:
    - { type: opening, title: Hero's Come Back!!, artist: "nobodyknows+" }
    - { type: opening, title: Blue Bird, artist: Ikimono-gakari }
    - { type: opening, title: Silhouette, artist: KANA-BOON }
    - { type: ending, title: "Nagareboshi ~Shooting Star~", artist: HOME MADE Kazoku }

- id: 1818
  title: Claymore
  format: tv
  episodes: 26
  duration: 23
  season: spring
  year: 2007
  studios: [Madhouse]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  score: 7.7
  synopsis: >-
    Os youma devoram gente e tomam sua aparência, e só as guerreiras de olhos prateados, meio youma elas mesmas,
    conseguem reconhecê-los. Clare mata o monstro que dizimou a família de Raki, e o garoto, expulso da aldeia,
    passa a segui-la. A cada luta, ela corre o risco de perder o que lhe resta de humana.
  cast:
    - { character: Clare, voice: Houko Kuwashima }
    - { character: Raki, voice: Motoki Takagi }
    - { character: Teresa, voice: Romi Park }
  soundtrack:
    - { type: opening, title: Raison d'être, artist: Nightmare }
    - { type: ending, title: "Danzai no Hana ~Guilty Sky~", artist: Riyu Kosaka }

- id: 1840
  title: "Zero no Tsukaima: Futatsuki no Kishi"
  aliases: [The Familiar of Zero 2]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2007
  studios: [J.C.Staff]
  source: light-novel
  genres: [adventure, comedy, ecchi, fantasy, romance, isekai]
  prequel: 1195
  sequel: 3712
  score: 7.4
  synopsis: >-
    Saito ficou em Tristain, e o ciúme de Louise continua explosivo. Mas a guerra contra Albion chega à academia:
    Henrietta, agora rainha, precisa da magia da amiga, e os alunos são convocados. Louise vê na batalha uma questão
    de honra; Saito, criado em outro mundo, não entende por que alguém morreria por isso.
  cast:
    - { character: Louise, voice: Rie Kugimiya }
    - { character: Saito Hiraga, voice: Satoshi Hino }
    - { character: Henrietta, voice: Ayako Kawasumi }
  soundtrack:
    - { type: opening, title: I Say Yes, artist: ICHIKO }
    - { type: ending, title: "Suki!? Kirai!? Suki!!!", artist: Rie Kugimiya }

- id: 1887
  title: "Lucky☆Star"
  aliases: [Lucky Star]
  format: tv
  episodes: 24
  duration: 24
  season: spring
  year: 2007
  studios: [Kyoto Animation]
  source: manga
  genres: [comedy, school, slice-of-life]
  score: 7.8
  synopsis: >-
    Konata Izumi seria ótima aluna e atleta se isso não tomasse o tempo dos animes e dos jogos online. Com as gêmeas
    Kagami e Tsukasa e a distraída Miyuki, ela atravessa o colégio discutindo questões como o lado certo de comer um
    pão de chocolate, numa comédia de conversa fiada cheia de referências otaku.
  cast:
    - { character: Konata Izumi, voice: Aya Hirano }
    - { character: Kagami Hiiragi, voice: Emiri Kato }
    - { character: Tsukasa Hiiragi, voice: Kaori Fukuhara }
    - { character: Miyuki Takara, voice: Aya Endo }
  soundtrack:
    - { type: opening, title: Motteke! Sailor Fuku, artist: "Aya Hirano, Emiri Kato, Kaori Fukuhara, Aya Endo" }

- id: 1889
  title: Higurashi no Naku Koro ni Kai
  aliases: ["When They Cry: Kai", Higurashi Kai]
  format: tv
  episodes: 24
  duration: 24
  season: summer
  year: 2007
  studios: [Studio Deen]
  source: visual-novel
  genres: [horror, mystery, supernatural, suspense, psychological]
  prequel: 934
  sequel: 3652
  score: 8.2
  synopsis: >-
    Junho de 1983 chega outra vez a Hinamizawa, agora visto pelos olhos de Rika Furude, que sabe mais sobre as
    tragédias do vilarejo do que deixa transparecer. Quase sem esperança, ela aposta na teimosia de Keiichi e na
    união dos amigos para desafiar o destino. As perguntas sobre a maldição começam a ter resposta.
  cast:
    - { character: Rika Furude, voice: Yukari Tamura }
    - { character: Keiichi Maebara, voice: Soichiro Hoshi }
    - { character: Rena Ryugu, voice: Mai Nakahara }
    - { character: Mion Sonozaki, voice: Satsuki Yukino }
    - { character: Satoko Hojo, voice: Mika Kanai }
    - { character: Hanyu, voice: Yui Horie }
  soundtrack:
    - { type: opening, title: Naraku no Hana, artist: Eiko Shimamiya }
    - { type: ending, title: Taishou a, artist: anNina }

- id: 1943
  title: Paprika
  format: movie
  episodes: 1
  duration: 90
  season: fall
  year: 2006
  studios: [Madhouse]
  source: novel
  genres: [avant-garde, fantasy, mystery, sci-fi, psychological]
  score: 8.1
  synopsis: >-
    O DC Mini permite entrar nos sonhos dos pacientes, e a reservada doutora Atsuko Chiba o usa às escondidas na
    pele da espevitada Paprika. Quando protótipos são roubados, pessoas acordadas começam a delirar com o mesmo
    desfile de bonecos. Ela e o detetive Konakawa vão atrás do ladrão, sonho adentro.
  cast:
    - { character: Atsuko Chiba, voice: Megumi Hayashibara }
    - { character: Toshimi Konakawa, voice: Akio Otsuka }
    - { character: Kousaku Tokita, voice: Toru Furuya }
  soundtrack:
    - { type: opening, title: Baikaiya, artist: Susumu Hirasawa }
    - { type: ending, title: Byakkoya no Musume, artist: Susumu Hirasawa }
