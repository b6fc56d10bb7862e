- id: 2001
  title: Tengen Toppa Gurren Lagann
  titlePt: Gurren Lagann
  aliases: [TTGL]
  format: tv
  episodes: 27
  duration: 24
  season: spring
  year: 2007
  studios: [Gainax]
  source: original
  genres: [action, adventure, sci-fi, mecha]
  score: 8.6
  synopsis: >-
    Simon cava túneis numa vila subterrânea onde só o fanfarrão Kamina acredita que exista uma superfície. No dia em
    que o garoto desenterra um pequeno robô, um monstro mecânico despenca do teto, seguido pela atiradora Yoko. Os
    três furam o caminho até o céu aberto e declaram guerra a quem mantém a humanidade enterrada.
  cast:
    - { character: Simon, voice: Tetsuya Kakihara }
    - { character: Kamina, voice: Katsuyuki Konishi }
    - { character: Yoko Littner, voice: Marina Inoue }
    - { character: Nia, voice: Yukari Fukui }
    - { character: Viral, voice: Nobuyuki Hiyama, villain: true }
  soundtrack:
    - { type: opening, title: Sorairo Days, artist: Shoko Nakagawa }
    - { type: ending, title: Underground, artist: High Voltage }

- id: 2025
  title: "Darker than Black: Kuro no Keiyakusha"
  aliases: [Darker than Black, DtB]
  format: tv
  episodes: 25
  duration: 24
  season: spring
  year: 2007
  studios: [Bones]
  source: original
  genres: [action, mystery, sci-fi]
  sequel: 6573
  score: 8.0
  synopsis: >-
    Desde que o Portão do Inferno surgiu em Tóquio, o céu tem estrelas falsas e existem os Contratantes, que pagam
    por seus poderes com estranhas compulsões. Hei se passa por estudante chinês enquanto mata a mando do Sindicato
    e procura a irmã. A policial Misaki Kirihara o caça sem saber que já o conhece.
  cast:
    - { character: Hei, voice: Hidenobu Kiuchi }
    - { character: Yin, voice: Misato Fukuen }
    - { character: Misaki Kirihara, voice: Nana Mizuki }
    - { character: Mao, voice: Ikuya Sawaki }
    - { character: Huang, voice: Masaru Ikeda }
  soundtrack:
    - { type: opening, title: Howling, artist: Abingdon Boys School }
    - { type: ending, title: Tsukiakari, artist: Rie fu }

- id: 2034
  title: "Lovely★Complex"
  aliases: [Lovely Complex, LoveCom]
  format: tv
  episodes: 24
  duration: 23
  season: spring
  year: 2007
  studios: [Toei Animation]
  source: manga
  genres: [comedy, romance, school, shoujo]
  score: 8.0
  synopsis: >-
    Risa Koizumi é alta demais, Atsushi Otani é baixinho, e as brigas dos dois fazem a turma de Osaka tratá-los como
    dupla de humoristas. Eles combinam de se ajudar a arranjar namoro e descobrem que gostam das mesmas coisas. O
    problema é que Risa se apaixona justo por ele, incapaz de entender uma indireta.
  cast:
    - { character: Risa Koizumi, voice: Akemi Okamura }
    - { character: Atsushi Otani, voice: Akira Nagata }
    - { character: Nobuko Ishihara, voice: Saori Higashi }
    - { character: Heikichi Nakao, voice: Yasuhiko Tokuyama }
  soundtrack:
    - { type: opening, title: "Kimi + Boku", artist: "Love?" }
    - { type: ending, title: "Kiss: Kaerimichi no Love Song", artist: Tegomass }

- id: 2113
  title: Tenkuu Senki Shurato
  titlePt: Shurato
  format: tv
  episodes: 38
  duration: 24
  season: spring
  year: 1989
  studios: [Tatsunoko Production]
  source: manga
  genres: [action, adventure, fantasy, isekai]
  sequel: 2114
  synopsis: >-
    No meio da final de um torneio de artes marciais, Shurato e seu melhor amigo, Gai, são transportados para o
    Mundo Celestial. Lá, ele descobre ser a reencarnação de um dos oito guardiões da deusa Vishnu. Antes que entenda
    como usar a armadura, já precisa se defender de Gai, agora decidido a matá-lo.
  cast:
    - { character: Shurato, voice: Toshihiko Seki, voicePt: Marcelo Campos }
    - { character: Gai, voice: Takehito Koyasu }
    - { character: Lakshu, voice: Yuko Mizutani }
    - { character: Leiga, voice: Kazuhiko Inoue }
    - { character: Hyuga, voice: Kenyu Horiuchi }
  soundtrack:
    - { type: opening, title: Shining Soul, artist: Satoko Shimizu }
    - { type: ending, title: Sajin no Meiro, artist: Satoko Shimizu }

- id: 2116
  title: Captain Tsubasa
  aliases: [Capitão Tsubasa]
  format: tv
  episodes: 128
  duration: 23
  season: fall
  year: 1983
  studios: [Tsuchida Productions]
  source: manga
  genres: [sports, shounen]
  sequel: 2117
  score: 7.3
  synopsis: >-
    Para Tsubasa Ozora, a bola é a melhor amiga. Recém-chegado a Nankatsu, o menino desafia o goleiro Genzo
    Wakabayashi e impressiona Roberto Hongo, ex-craque brasileiro que passa a treiná-lo. Sonhando em jogar no
    Brasil, ele forma dupla com Misaki e encara o atacante Kojiro Hyuga no campeonato nacional.

- id: 2167
  title: Clannad
  format: tv
  episodes: 23
  duration: 24
  season: fall
  year: 2007
  studios: [Kyoto Animation]
  source: visual-novel
  genres: [drama, romance, comedy, school]
  sequel: 4181
  score: 8.0
  synopsis: >-
    Brigado com o pai e sem planos, Tomoya Okazaki vive chegando atrasado ao colégio. Na ladeira da entrada, conhece
    Nagisa Furukawa, que repetiu o ano por doença e sonha em reabrir o clube de teatro. Ao ajudá-la a reunir
    membros, ele se envolve nos problemas de outras colegas e descobre como uma família pode ser.
  cast:
    - { character: Tomoya Okazaki, voice: Yuichi Nakamura }
    - { character: Nagisa Furukawa, voice: Mai Nakahara }
    - { character: Kyou Fujibayashi, voice: Ryo Hirohashi }
    - { character: Tomoyo Sakagami, voice: Hoko Kuwashima }
    - { character: Youhei Sunohara, voice: Daisuke Sakaguchi }
  soundtrack:
    - { type: opening, title: Megumeru, artist: eufonius }
    - { type: ending, title: Dango Daikazoku, artist: Chata }

- id: 2229
  title: "Dragon Quest: Dai no Daibouken (TV)"
  titlePt: "Fly, o Pequeno Guerreiro"
  aliases: [Fly]
  format: tv
  episodes: 46
  duration: 24
  season: fall
  year: 1991
  studios: [Toei Animation]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  score: 7.6
  synopsis: >-
    Único humano numa ilha de monstros pacíficos, Fly sonha em ser herói, apesar de não levar jeito para magia.
    Quando o rei demônio Hadler ressuscita, o mestre Avan chega com o aprendiz Pop para treiná-lo às pressas. O
    menino parte contra o exército do mal levando na testa uma marca de dragão que não sabe explicar.
  cast:
    - { character: Fly, voice: Toshiko Fujita }
    - { character: Pop, voice: Keiichi Nanba }
    - { character: Maam, voice: Miina Tominaga }
    - { character: Avan, voice: Hideyuki Tanaka }
    - { character: Hadler, voice: Takeshi Aono, villain: true }
  soundtrack:
    - { type: opening, title: Yuusha yo Isoge!!, artist: Jiro Dan }
    - { type: ending, title: Kono Michi Waga Tabi, artist: Jiro Dan }

- id: 2236
  title: Toki wo Kakeru Shoujo
  titlePt: A Garota que Conquistou o Tempo
  aliases: [The Girl Who Leapt Through Time, TokiKake]
  format: movie
  episodes: 1
  duration: 98
  season: summer
  year: 2006
  studios: [Madhouse]
  source: novel
  genres: [drama, romance, sci-fi, school]
  score: 8.1
  synopsis: >-
    Ao escapar de um acidente de bicicleta, Makoto Konno percebe que consegue saltar para o passado. Ela gasta o dom
    com bobagens, como refazer provas, esticar o karaokê e fugir de uma conversa séria com o amigo Chiaki. Aos
    poucos, nota que cada aperto evitado acaba sobrando para outra pessoa.
  cast:
    - { character: Makoto Konno, voice: Riisa Naka }
    - { character: Chiaki Mamiya, voice: Takuya Ishida }
    - { character: Kousuke Tsuda, voice: Mitsutaka Itakura }
    - { character: Kazuko Yoshiyama, voice: Sachie Hara }
  soundtrack:
    - { type: ending, title: Garnet, artist: Hanako Oku }

- id: 2246
  title: Mononoke
  format: tv
  episodes: 12
  duration: 22
  season: summer
  year: 2007
  studios: [Toei Animation]
  source: original
  genres: [avant-garde, horror, mystery, supernatural, historical]
  score: 8.4
  synopsis: >-
    Um vendedor de remédios sem nome percorre o Japão atrás de espíritos nascidos do rancor humano. Sua espada só
    sai da bainha depois que ele descobre a forma, a verdade e o motivo de cada criatura. Numa hospedaria, num navio
    ou num vagão de trem, isso exige arrancar dos presentes o que mais escondem.

- id: 2251
  title: Baccano!
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2007
  studios: [Brain's Base]
  source: light-novel
  genres: [action, mystery, supernatural, historical]
  sequel: 3901
  score: 8.3
  synopsis: >-
    Nos Estados Unidos da Lei Seca, um elixir da imortalidade passa de mão em mão entre mafiosos de Nova York, e
    três bandos resolvem atacar o mesmo trem de luxo. O jovem Firo e os ladrões trapalhões Isaac e Miria estão no
    meio da confusão, contada fora de ordem e ligada a um pacto de alquimistas feito em 1711.
  cast:
    - { character: Isaac Dian, voice: Masaya Onosaka }
    - { character: Miria Harvent, voice: Sayaka Aoki }
    - { character: Firo Prochainezo, voice: Hiroyuki Yoshino }
    - { character: Jacuzzi Splot, voice: Daisuke Sakaguchi }
    - { character: Ladd Russo, voice: Keiji Fujiwara, villain: true }
  soundtrack:
    - { type: opening, title: "Gun's & Roses", artist: Paradise Lunch }
    - { type: ending, title: Calling, artist: Kaori Oda }

- id: 2330
  title: Jibaku-kun
  titlePt: Bucky
  format: tv
  episodes: 26
  duration: 24
  season: fall
  year: 1999
  studios: [Trans Arts]
  source: manga
  genres: [adventure, comedy, fantasy, shounen]
  synopsis: >-
    Bucky tem uma ambição modesta: dominar o mundo e fazer de todos seus escravos. Escolhido por Spaak como a nova
    Grande Criança do Primeiro Mundo, ele herda Jibaki, um espírito redondo e rosado que explode ao abrir as mãos.
    Com Pinky e Kai, percorre os doze mundos enfrentando monstros fora de controle.

- id: 2472
  title: "Naruto: Shippuuden Movie 1"
  titlePt: "Naruto Shippuden: O Filme"
  format: movie
  episodes: 1
  duration: 94
  season: summer
  year: 2007
  studios: [Studio Pierrot]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  sequel: 4437
  score: 7.3
  synopsis: >-
    O demônio Moryo desperta com um exército de pedra, e só a sacerdotisa Shion pode selá-lo outra vez. Naruto,
    Sakura, Neji e Rock Lee devem levá-la em segurança ao santuário. Famosa por previsões que nunca falham, ela
    anuncia que Naruto morrerá na missão, o que não o convence a desistir.

- id: 2476
  title: School Days
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2007
  studios: [TNK]
  source: visual-novel
  genres: [drama, romance, school]
  score: 5.6
  synopsis: >-
    Makoto Itou admira Kotonoha Katsura de longe, todo dia, no trem. Sekai, sua colega de carteira, se oferece para
    juntar os dois, embora também goste dele. O namoro mal começa e o rapaz já se enrola em mentiras e traições, sem
    ligar para o estrago que vai causando nas garotas ao seu redor.
  cast:
    - { character: Makoto Itou, voice: Daisuke Hirakawa }
    - { character: Kotonoha Katsura, voice: Tae Okajima }
    - { character: Sekai Saionji, voice: Shiho Kawaragi }
    - { character: Setsuna Kiyoura, voice: Keiko Imoto }
  soundtrack:
    - { type: opening, title: Innocent Blue, artist: DeviceHigh }
    - { type: ending, title: Usotsuki, artist: CooRie }

- id: 2688
  title: Akai Koudan Zillion
  titlePt: Zillion
  format: tv
  episodes: 31
  duration: 24
  season: spring
  year: 1987
  studios: [Tatsunoko Production]
  source: original
  genres: [action, adventure, sci-fi]
  sequel: 2689
  synopsis: >-
    A colônia humana do planeta Maris está à beira do extermínio pelas mãos do Império Noza. A única esperança são
    três pistolas de origem desconhecida, as Zillion, que ninguém consegue copiar. Elas são entregues ao impulsivo
    J.J., ao atirador Champ e a Apple, que formam a equipe de elite White Knights.
  cast:
    - { character: J.J., voice: Toshihiko Seki }
    - { character: Champ, voice: Kazuhiko Inoue }
    - { character: Apple, voice: Yuko Mizutani }
    - { character: Barão Ricks, voice: Sho Hayami, villain: true }
  soundtrack:
    - { type: opening, title: Pure Stone, artist: Risa Yuki }

- id: 2759
  title: "Evangelion Movie 1: Jo"
  titlePt: "Evangelion: 1.11 Você (Não) Está Sozinho"
  aliases: ["Evangelion: 1.0 You Are (Not) Alone"]
  format: movie
  episodes: 1
  duration: 98
  season: summer
  year: 2007
  studios: [Khara]
  source: original
  genres: [action, drama, sci-fi, mecha, psychological]
  sequel: 3784
  score: 8.0
  synopsis: >-
    Shinji Ikari chega a Tóquio-3 esperando reencontrar o pai e recebe a ordem de pilotar o Eva-01 contra um Anjo.
    Morando com Misato e intrigado pela silenciosa Rei, ele se pergunta por que continua lutando. O primeiro filme
    da tetralogia reconta o início da série, até a operação que exige toda a energia do Japão.
  cast:
    - { character: Shinji Ikari, voice: Megumi Ogata }
    - { character: Rei Ayanami, voice: Megumi Hayashibara }
    - { character: Misato Katsuragi, voice: Kotono Mitsuishi }
    - { character: Gendo Ikari, voice: Fumihiko Tachiki }
  soundtrack:
    - { type: ending, title: Beautiful World, artist: Hikaru Utada }

- id: 2890
  title: Gake no Ue no Ponyo
  titlePt: "Ponyo: Uma Amizade que Veio do Mar"
  aliases: [Ponyo]
  format: movie
  episodes: 1
  duration: 100
  season: summer
  year: 2008
  studios: [Studio Ghibli]
  source: original
  genres: [adventure, fantasy]
  score: 8.0
  synopsis: >-
    Sosuke, de cinco anos, resgata uma peixinha presa num pote de vidro e lhe dá o nome de Ponyo. Filha do
    feiticeiro Fujimoto, ela gosta tanto do menino que decide virar gente e foge do fundo do mar. A magia que solta
    pelo caminho desequilibra a natureza e faz as ondas cobrirem a cidadezinha.
  cast:
    - { character: Ponyo, voice: Yuria Nara }
    - { character: Sosuke, voice: Hiroki Doi }
    - { character: Lisa, voice: Tomoko Yamaguchi }
    - { character: Fujimoto, voice: George Tokoro }
  soundtrack:
    - { type: ending, title: Gake no Ue no Ponyo, artist: "Fujioka Fujimaki, Nozomi Ohashi" }

- id: 2904
  title: "Code Geass: Hangyaku no Lelouch R2"
  titlePt: "Code Geass: Lelouch of the Rebellion R2"
  format: tv
  episodes: 25
  duration: 24
  season: spring
  year: 2008
  studios: [Sunrise]
  source: original
  genres: [action, drama, sci-fi, mecha, military]
  prequel: 1575
  score: 8.9
  synopsis: >-
    Um ano após a Rebelião Negra, Zero é dado como morto e Lelouch leva uma vida comum de estudante ao lado de um
    irmão chamado Rolo, sem notar que algo não fecha. O reencontro com C.C. o devolve à guerra contra Britannia.
    Vigiado de perto, ele precisa reerguer os Cavaleiros Negros e enfrentar Suzaku outra vez.
  cast:
    - { character: Lelouch Lamperouge, voice: Jun Fukuyama }
    - { character: Suzaku Kururugi, voice: Takahiro Sakurai }
    - { character: C.C., voice: Yukana }
    - { character: Kallen Stadtfeld, voice: Ami Koshimizu }
    - { character: Charles zi Britannia, voice: Norio Wakamoto, villain: true }
  soundtrack:
    - { type: opening, title: O2, artist: Orange Range }
    - { type: opening, title: World End, artist: FLOW }
    - { type: ending, title: Shiawase Neiro, artist: Orange Range }

- id: 2921
  title: Ashita no Joe 2
  aliases: [Tomorrow's Joe 2]
  format: tv
  episodes: 47
  duration: 24
  season: fall
  year: 1980
  studios: [Tokyo Movie Shinsha]
  source: manga
  genres: [drama, sports, shounen]
  prequel: 2402
  score: 8.8
  synopsis: >-
    Abalado pelo desfecho de sua luta mais importante, Joe Yabuki some por meses antes de reaparecer na academia de
    Danpei Tange. O retorno aos ringues mostra que a ferida não fechou, pois ele já não consegue golpear como antes.
    Yoko Shiraki acompanha de perto essa volta, que o leva a encarar boxeadores de nível mundial.
  cast:
    - { character: Joe Yabuki, voice: Teruhiko Aoi }
    - { character: Danpei Tange, voice: Jukei Fujioka }
    - { character: Yoko Shiraki, voice: Emi Tanaka }
  soundtrack:
    - { type: opening, title: Kizudarake no Eikou, artist: Takeshi Obo }
    - { type: ending, title: Hateshinaki Yami no Kanata ni, artist: Takeshi Obo }

- id: 2966
  title: Ookami to Koushinryou
  aliases: [Spice and Wolf]
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2008
  studios: [Imagin]
  source: light-novel
  genres: [adventure, drama, fantasy, romance]
  sequel: 5341
  score: 8.2
  synopsis: >-
    O mercador Kraft Lawrence acha, dormindo em sua carroça, uma moça com orelhas e cauda de loba. É Holo, deusa da
    colheita cansada de uma aldeia que já não precisa dela e com saudade do norte. Os dois seguem viagem trocando
    provocações e se arriscando em negócios com moedas, peles e ouro, longe dos olhos da Igreja.
  cast:
    - { character: Holo, voice: Ami Koshimizu }
    - { character: Kraft Lawrence, voice: Jun Fukuyama }
    - { character: Nora Arendt, voice: Mai Nakahara }
    - { character: Chloe, voice: Kaori Nazuka }
  soundtrack:
    - { type: opening, title: Tabi no Tochuu, artist: Natsumi Kiyoura }
    - { type: ending, title: "Ringo Biyori: The Wolf Whistling Song", artist: Rocky Chack }

- id: 2993
  title: Rosario to Vampire
  aliases: ["Rosario + Vampire"]
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2008
  studios: [Gonzo]
  source: manga
  genres: [comedy, ecchi, romance, supernatural, school, shounen]
  sequel: 4214
  score: 6.7
  synopsis: >-
    Reprovado em todos os colégios, Tsukune Aono vai parar por engano numa escola de monstros, onde humano
    descoberto é humano morto. Ele resolve ficar por causa de Moka, vampira doce que adora o sangue dele. Quando o
    perigo aperta, basta tirar o rosário do pescoço dela para acordar seu lado implacável.
  cast:
    - { character: Tsukune Aono, voice: Daisuke Kishio }
    - { character: Moka Akashiya, voice: Nana Mizuki }
    - { character: Kurumu Kurono, voice: Misato Fukuen }
    - { character: Mizore Shirayuki, voice: Rie Kugimiya }
  soundtrack:
    - { type: opening, title: Cosmic Love, artist: Nana Mizuki }
    - { type: ending, title: Dancing in the Velvet Moon, artist: Nana Mizuki }
