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
