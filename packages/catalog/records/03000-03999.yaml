- id: 3002
  title: "Gyakkyou Burai Kaiji: Ultimate Survivor"
  aliases: [Kaiji]
  format: tv
  episodes: 26
  duration: 23
  season: fall
  year: 2007
  studios: [Madhouse]
  source: manga
  genres: [suspense, psychological, seinen]
  sequel: 10271
  score: 8.3
  synopsis: >-
    Desempregado e fiador de um colega que sumiu, Kaiji Itou herda uma dívida impagável. O cobrador lhe oferece uma
    saída: passar a noite no navio Espoir, apostando o futuro num pedra, papel e tesoura com cartas. Cercado de
    gente tão desesperada quanto ele, descobre que raciocina melhor à beira do abismo.

- id: 3024
  title: Ribbon no Kishi
  titlePt: A Princesa e o Cavaleiro
  aliases: [Princess Knight]
  format: tv
  episodes: 52
  duration: 25
  season: spring
  year: 1967
  studios: [Mushi Production]
  source: manga
  genres: [adventure, fantasy, romance, shoujo]
  synopsis: >-
    Como só homens podem herdar o trono da Terra de Prata, a princesa Safiri é criada como príncipe. O duque
    Duralumínio, que quer a coroa para o filho, vive armando planos com o comparsa Nylon para desmascará-la. Boa de
    espada, ela defende o reino ao lado do anjinho Ching e esconde o que sente pelo príncipe Franz.

- id: 3455
  title: To LOVE-Ru
  aliases: [To Love Ru]
  format: tv
  episodes: 26
  duration: 24
  season: spring
  year: 2008
  studios: [Xebec]
  source: manga
  genres: [comedy, ecchi, romance, sci-fi, school, shounen]
  sequel: 5667
  score: 7.0
  synopsis: >-
    Rito Yuuki nunca consegue se declarar para Haruna, e tudo piora quando uma alienígena se materializa na sua
    banheira. Lala, princesa de Deviluke em fuga de casamentos arranjados, decide que ele é seu noivo. O rapaz passa
    a lidar com pretendentes do espaço, invenções defeituosas e um vexame atrás do outro.
  cast:
    - { character: Rito Yuuki, voice: Akeno Watanabe }
    - { character: Lala, voice: Haruka Tomatsu }
    - { character: Haruna Sairenji, voice: Sayuri Yahagi }
    - { character: Yami, voice: Misato Fukuen }
  soundtrack:
    - { type: opening, title: Forever We Can Make It!, artist: Thyme }
    - { type: ending, title: Lucky Tune, artist: Anna }

- id: 3457
  title: Vampire Knight
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2008
  studios: [Studio Deen]
  source: manga
  genres: [drama, mystery, romance, supernatural, shoujo]
  sequel: 4752
  score: 7.0
  synopsis: >-
    No Colégio Cross, a turma do dia nem desconfia de que os belos alunos da noite são vampiros. Os monitores Yuki e
    Zero guardam o segredo, cada um com seu motivo: ela deve a vida ao sangue-puro Kaname, e ele perdeu a família
    num ataque. A convivência balança quando Zero não consegue mais esconder o que o atormenta.
  cast:
    - { character: Yuki Cross, voice: Yui Horie }
    - { character: Zero Kiryu, voice: Mamoru Miyano }
    - { character: Kaname Kuran, voice: Daisuke Kishio }
    - { character: Hanabusa Aido, voice: Jun Fukuyama }
    - { character: Shizuka Hio, voice: Fumiko Orikasa, villain: true }
  soundtrack:
    - { type: opening, title: Futatsu no Kodou to Akai Tsumi, artist: ON/OFF }
    - { type: ending, title: Still Doll, artist: Kanon Wakeshima }

- id: 3588
  title: Soul Eater
  format: tv
  episodes: 51
  duration: 24
  season: spring
  year: 2008
  studios: [Bones]
  source: manga
  genres: [action, comedy, fantasy, shounen]
  score: 7.9
  synopsis: >-
    Na escola fundada pelo próprio Shinigami, os alunos formam duplas em que um empunha e o outro vira arma. Maka
    Albarn quer transformar o parceiro Soul numa Foice da Morte, o que exige 99 almas corrompidas e a de uma bruxa.
    Com o exibido Black Star e o obsessivo Death the Kid, ela enfrenta a loucura que ameaça se espalhar.
  cast:
    - { character: Maka Albarn, voice: Chiaki Omigawa }
    - { character: Soul Evans, voice: Koki Uchiyama }
    - { character: Black Star, voice: Yumiko Kobayashi }
    - { character: Death the Kid, voice: Mamoru Miyano }
    - { character: Medusa, voice: Houko Kuwashima, villain: true }
  soundtrack:
    - { type: opening, title: resonance, artist: T.M.Revolution }
    - { type: opening, title: PAPERMOON, artist: Tommy heavenly6 }
    - { type: ending, title: I Wanna Be, artist: Stance Punks }

- id: 3784
  title: "Evangelion Movie 2: Ha"
  titlePt: "Evangelion: 2.22 Você (Não) Pode Avançar"
  aliases: ["Evangelion: 2.0 You Can (Not) Advance"]
  format: movie
  episodes: 1
  duration: 108
  season: spring
  year: 2009
  studios: [Khara]
  source: original
  genres: [action, drama, sci-fi, mecha, psychological]
  prequel: 2759
  sequel: 3785
  score: 8.3
  synopsis: >-
    A orgulhosa Asuka desembarca no Japão com o Eva-02, enquanto outra piloto, Mari, age por conta própria. Shinji
    começa a se sentir em casa, e Rei planeja um jantar para aproximá-lo do pai. Anjos cada vez mais fortes e o
    teste de uma nova unidade ameaçam essa calma e afastam a trama do caminho da série.
  cast:
    - { character: Shinji Ikari, voice: Megumi Ogata }
    - { character: Rei Ayanami, voice: Megumi Hayashibara }
    - { character: Asuka Shikinami Langley, voice: Yuko Miyamura }
    - { character: Mari Makinami, voice: Maaya Sakamoto }
    - { character: Misato Katsuragi, voice: Kotono Mitsuishi }
  soundtrack:
    - { type: ending, title: Beautiful World (Planitb Acoustica Mix), artist: Hikaru Utada }

- id: 3785
  title: "Evangelion Movie 3: Q"
  titlePt: "Evangelion: 3.33 Você (Não) Pode Refazer"
  aliases: ["Evangelion: 3.0 You Can (Not) Redo"]
  format: movie
  episodes: 1
  duration: 96
  season: fall
  year: 2012
  studios: [Khara]
  source: original
  genres: [action, drama, sci-fi, mecha, psychological]
  prequel: 3784
  sequel: 3786
  score: 7.6
  synopsis: >-
    Shinji acorda a bordo de uma nave de guerra, cercado por antigos aliados que o tratam com frieza e o proíbem de
    pilotar. Sem explicações, ele segue a voz de Rei até o que restou da NERV. Ali encontra Kaworu, que o ensina a
    tocar piano e se dispõe a mostrar o que aconteceu com o mundo.

- id: 3786
  title: Shin Evangelion Movie
  titlePt: "Evangelion: 3.0+1.01 A Esperança"
  aliases: ["Evangelion: 3.0+1.0 Thrice Upon a Time", Shin Eva]
  format: movie
  episodes: 1
  duration: 155
  season: winter
  year: 2021
  studios: [Khara]
  source: original
  genres: [action, drama, sci-fi, mecha, psychological]
  prequel: 3785
  score: 8.6
  synopsis: >-
    Sem vontade de falar nem de comer, Shinji é levado por Asuka e Rei a uma vila de sobreviventes, onde a vida
    recomeça entre arrozais. Enquanto ele tenta se reerguer, Misato prepara a tripulação da Wunder para a última
    investida contra a NERV. O filme encerra a tetralogia pondo o garoto diante do pai.
  cast:
    - { character: Shinji Ikari, voice: Megumi Ogata }
    - { character: Rei Ayanami, voice: Megumi Hayashibara }
    - { character: Asuka Shikinami Langley, voice: Yuko Miyamura }
    - { character: Mari Makinami, voice: Maaya Sakamoto }
    - { character: Gendo Ikari, voice: Fumihiko Tachiki, villain: true }
  soundtrack:
    - { type: ending, title: One Last Kiss, artist: Hikaru Utada }
