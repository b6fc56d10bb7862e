- id: 43299
  title: Wonder Egg Priority
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2021
  studios: [CloverWorks]
  source: original
  genres: [drama, fantasy, psychological]
  sequel: 48614
  score: 7.5
  synopsis: >-
    Ai Ohto parou de ir à escola depois do suicídio de Koito, sua única amiga. Uma voz a leva a um ovo que, quebrado
    em sonho, liberta uma garota perseguida pelos próprios traumas. Se proteger meninas o bastante, dizem, Koito
    voltará. Neiru, Rika e Momoe compram os mesmos ovos, cada uma por uma perda.
  cast:
    - { character: Ai Ohto, voice: Kanata Aikawa }
    - { character: Neiru Aonuma, voice: Tomori Kusunoki }
    - { character: Rika Kawai, voice: Shuka Saito }
  soundtrack:
    - { type: opening, title: Sudachi no Uta, artist: Anemoneria }
    - { type: ending, title: Life is Cider, artist: Anemoneria }

- id: 43325
  title: Yuukoku no Moriarty Part 2
  titlePt: "Moriarty, o Patriota, Parte 2"
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2021
  studios: [Production I.G]
  source: manga
  genres: [mystery, suspense, historical, shounen]
  prequel: 40911
  score: 8.3
  synopsis: >-
    Irene Adler rouba um documento capaz de abalar o Império Britânico e põe Sherlock Holmes e os irmãos Moriarty no
    mesmo tabuleiro. William segue encenando crimes para expor a podridão da nobreza, mas o detetive está cada vez
    mais perto, e um magnata da imprensa especialista em chantagem entra no jogo.

- id: 43439
  title: Shadows House
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2021
  studios: [CloverWorks]
  source: manga
  genres: [mystery, supernatural, seinen]
  sequel: 49782
  score: 7.8
  synopsis: >-
    Numa mansão isolada vivem nobres sem rosto, silhuetas que soltam fuligem quando se irritam. Cada um tem uma
    boneca viva para limpar seus aposentos e lhe servir de face. A alegre Emilico acaba de ser entregue à reservada
    Kate, e as duas, enquanto se preparam para a estreia, fazem perguntas proibidas.

- id: 43523
  title: Tsuki ga Michibiku Isekai Douchuu
  aliases: ["Tsukimichi: Moonlit Fantasy"]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2021
  studios: [C2C]
  source: light-novel
  genres: [action, adventure, comedy, fantasy, isekai]
  sequel: 49889
  score: 7.7
  synopsis: >-
    Makoto Misumi é convocado para ser herói, mas a deusa local o acha feio e o atira num ermo no fim do mundo. Dono
    de uma força que nem imagina, ele faz pactos com uma dragoa fã de dramas de samurai e uma aranha faminta, Tomoe
    e Mio, e começa a erguer uma comunidade para os povos que os humanos desprezam.
  cast:
    - { character: Makoto Misumi, voice: Natsuki Hanae }
    - { character: Tomoe, voice: Ayane Sakura }
    - { character: Mio, voice: Akari Kito }
  soundtrack:
    - { type: opening, title: Gamble, artist: syudou }
    - { type: ending, title: Beautiful Dreamer, artist: Ezoshika Gourmet Club }

- id: 43608
  title: "Kaguya-sama wa Kokurasetai: Ultra Romantic"
  titlePt: "Kaguya-sama: Love is War - Ultra Romantic"
  aliases: [Kaguya-sama 3]
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2022
  studios: [A-1 Pictures]
  source: manga
  genres: [comedy, romance, school, seinen]
  prequel: 40591
  sequel: 52198
  score: 9.0
  synopsis: >-
    O festival cultural da Shuchiin se aproxima, e Shirogane se dá um prazo: se Kaguya não se declarar até o fim da
    festa, ele mesmo fala. Ela, por sua vez, começa a admitir o que sente. Entre aulas de rap e os preparativos,
    Ishigami também cria coragem para se aproximar da veterana Tsubame.
  cast:
    - { character: Kaguya Shinomiya, voice: Aoi Koga }
    - { character: Miyuki Shirogane, voice: Makoto Furukawa }
    - { character: Chika Fujiwara, voice: Konomi Kohara }
    - { character: Yu Ishigami, voice: Ryota Suzuki }
    - { character: Miko Iino, voice: Miyu Tomita }
  soundtrack:
    - { type: opening, title: GIRI GIRI, artist: Masayuki Suzuki feat. Suu }
    - { type: ending, title: Heart wa Oteage, artist: Airi Suzuki }

- id: 43690
  title: Tenkuu Shinpan
  titlePt: "Tenku Shinpan: Sem Saída"
  aliases: [High-Rise Invasion]
  format: ona
  episodes: 12
  duration: 25
  season: winter
  year: 2021
  studios: [Zero-G]
  source: manga
  genres: [action, horror, mystery, shounen]
  score: 6.7
  synopsis: >-
    Yuri Honjou se vê no alto de um arranha-céu, numa cidade de prédios ligados por pontes suspensas e sem acesso ao
    chão. Mascarados armados caçam quem aparece, tentando levar as vítimas a pular. Ao descobrir pelo celular que o
    irmão também está ali, ela decide encontrá-lo e acabar com aquele mundo.

- id: 43692
  title: Gokushufudou
  titlePt: "Gokushufudou: Tatsu Imortal"
  aliases: [The Way of the Househusband]
  format: ona
  episodes: 5
  duration: 17
  season: spring
  year: 2021
  studios: [J.C.Staff]
  source: manga
  genres: [comedy, seinen]
  score: 7.3
  synopsis: >-
    Tatsu, o Imortal, era uma lenda da yakuza até se casar com Miku e virar dono de casa. Ele encara a liquidação do
    mercado, a marmita da esposa e o robô aspirador com a mesma intensidade de uma guerra de gangues. A polícia e os
    antigos rivais, ao vê-lo de avental, têm certeza de que está tramando algo.

- id: 43969
  title: Kanojo mo Kanojo
  aliases: ["Girlfriend, Girlfriend"]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2021
  studios: [Tezuka Productions]
  source: manga
  genres: [comedy, romance, school, shounen]
  score: 6.6
  synopsis: >-
    Naoya levou anos para conquistar Saki, sua amiga de infância. Quando a dedicada Nagisa se declara, ele não
    consegue recusar nem aceita trair, e escolhe a saída que lhe parece mais honesta: pedir à namorada para namorar
    as duas. Os três vão morar juntos e tentam esconder o arranjo da escola.
