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
  sequel: 9181
  score: 7.0
  synopsis: >-
    Rito Yuuki nunca consegue se declarar à colega Haruna. A situação piora quando Lala, princesa do planeta
    Deviluke, foge de casa, aparece no caminho dele e, por um mal-entendido, vira sua noiva. Agora ele lida com
    pretendentes alienígenas, invenções que dão defeito e um sogro capaz de destruir a Terra.
  cast:
    - { character: Rito Yuuki, voice: Akeno Watanabe }
    - { character: Lala Satalin Deviluke, voice: Haruka Tomatsu }
    - { character: Haruna Sairenji, voice: Sayuri Yahagi }
  soundtrack:
    - { type: opening, title: forever we can make it!, artist: THYME }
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
    Na Academia Cross, a turma do dia suspira pela turma da noite sem saber que ela é formada por vampiros. Os
    monitores Yuuki Cross e Zero Kiryuu guardam o segredo. Ela deve a vida ao sangue-puro Kaname Kuran; ele perdeu a
    família para essas criaturas e as odeia. A paz entre os dois lados está por um fio.
  cast:
    - { character: Yuuki Cross, voice: Yui Horie }
    - { character: Zero Kiryuu, voice: Mamoru Miyano }
    - { character: Kaname Kuran, voice: Daisuke Kishio }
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
  aliases: [Evangelion 2.0]
  format: movie
  episodes: 1
  duration: 108
  season: summer
  year: 2009
  studios: [Khara]
  source: original
  genres: [action, drama, sci-fi, mecha, psychological]
  prequel: 2759
  sequel: 3785
  score: 8.3
  synopsis: >-
    A NERV ganha reforços: a orgulhosa Asuka chega com a Unidade 02, e a misteriosa Mari age por conta própria.
    Entre um Anjo e outro, Shinji experimenta algo parecido com uma rotina feliz, e Rei tenta aproximá-lo do pai. É
    neste segundo filme que a tetralogia começa a se afastar da história conhecida.
  cast:
    - { character: Shinji Ikari, voice: Megumi Ogata }
    - { character: Rei Ayanami, voice: Megumi Hayashibara }
    - { character: Asuka Shikinami Langley, voice: Yuko Miyamura }
    - { character: Mari Makinami, voice: Maaya Sakamoto }
  soundtrack:
    - { type: ending, title: "Beautiful World -PLANiTb Acoustica Mix-", artist: Hikaru Utada }
