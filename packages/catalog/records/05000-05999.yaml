- id: 5081
  title: Bakemonogatari
  format: tv
  episodes: 15
  duration: 25
  season: summer
  year: 2009
  studios: [Shaft]
  source: light-novel
  genres: [mystery, romance, supernatural]
  sequel: 11597
  score: 8.3
  synopsis: >-
    Koyomi Araragi, que há pouco deixou de ser vampiro, ampara uma colega que cai da escada e descobre que ela não
    pesa quase nada. Hitagi Senjougahara é só a primeira de várias garotas às voltas com aberrações. Com os
    conselhos do andarilho Meme Oshino, ele se mete em cada caso, entre diálogos afiados.
  cast:
    - { character: Koyomi Araragi, voice: Hiroshi Kamiya }
    - { character: Hitagi Senjougahara, voice: Chiwa Saito }
    - { character: Tsubasa Hanekawa, voice: Yui Horie }
    - { character: Meme Oshino, voice: Takahiro Sakurai }
  soundtrack:
    - { type: opening, title: staple stable, artist: Chiwa Saito }
    - { type: opening, title: Renai Circulation, artist: Kana Hanazawa }
    - { type: ending, title: Kimi no Shiranai Monogatari, artist: supercell }

- id: 5114
  title: "Fullmetal Alchemist: Brotherhood"
  aliases: [FMAB, FMA Brotherhood, Hagane no Renkinjutsushi]
  format: tv
  episodes: 64
  duration: 24
  season: spring
  year: 2009
  studios: [Bones]
  source: manga
  genres: [action, adventure, drama, fantasy, military, shounen]
  score: 9.1
  synopsis: >-
    Ao tentar ressuscitar a mãe com alquimia, Edward Elric perde um braço e uma perna, e seu irmão Alphonse fica com
    a alma presa a uma armadura. Ed entra para o exército a fim de procurar a Pedra Filosofal, que pode lhes
    devolver os corpos. A busca esbarra nos homúnculos e em segredos que envolvem o país inteiro.
  cast:
    - { character: Edward Elric, voice: Romi Park, voicePt: Marcelo Campos }
    - { character: Alphonse Elric, voice: Rie Kugimiya, voicePt: Rodrigo Andreatto }
    - { character: Roy Mustang, voice: Shinichiro Miki, voicePt: Hermes Baroli }
    - { character: Winry Rockbell, voice: Megumi Takamoto }
    - { character: Inveja, voice: Minami Takayama, villain: true }
  soundtrack:
    - { type: opening, title: again, artist: YUI }
    - { type: opening, title: Hologram, artist: NICO Touches the Walls }
    - { type: opening, title: Golden Time Lover, artist: Sukima Switch }
    - { type: ending, title: Uso, artist: SID }

- id: 5258
  title: "Hajime no Ippo: New Challenger"
  aliases: ["Fighting Spirit: New Challenger"]
  format: tv
  episodes: 26
  duration: 23
  season: winter
  year: 2009
  studios: [Madhouse]
  source: manga
  genres: [sports, comedy, drama, shounen]
  prequel: 263
  sequel: 19647
  score: 8.7
  synopsis: >-
    Agora dono de um cinturão, Ippo aprende que defender o título pesa tanto quanto conquistá-lo. Ao redor dele, os
    veteranos miram mais alto: Miyata busca espaço no Oriente, Eiji Date prepara um novo desafio mundial e Takamura
    sofre com a balança antes de encarar o campeão Bryan Hawk.
  cast:
    - { character: Ippo Makunouchi, voice: Kohei Kiyasu }
    - { character: Mamoru Takamura, voice: Rikiya Koyama }
    - { character: Ichiro Miyata, voice: Tomokazu Seki }
    - { character: Bryan Hawk, voice: Akio Otsuka, villain: true }
  soundtrack:
    - { type: opening, title: Hekireki, artist: Last Alliance }
    - { type: ending, title: "8AM", artist: coldrain }

- id: 5341
  title: Ookami to Koushinryou II
  aliases: [Spice and Wolf II]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2009
  studios: [Brain's Base, Marvy Jack]
  source: light-novel
  genres: [adventure, drama, fantasy, romance]
  prequel: 2966
  score: 8.3
  synopsis: >-
    Lawrence e Holo seguem para o norte atrás de notícias de Yoitsu, a terra natal da loba. Numa cidade em festa, o
    jovem comerciante Amati se encanta por ela e desafia Lawrence com um contrato. Entre especulação e orgulho
    ferido, a dupla precisa encarar o que será dos dois quando a viagem acabar.
  cast:
    - { character: Holo, voice: Ami Koshimizu }
    - { character: Kraft Lawrence, voice: Jun Fukuyama }
    - { character: Fermi Amati, voice: Saeko Chiba }
  soundtrack:
    - { type: opening, title: Mitsu no Yoake, artist: Akino Arai }
    - { type: ending, title: Perfect World, artist: Rocky Chack }

- id: 5630
  title: Higashi no Eden
  aliases: [Eden of the East]
  format: tv
  episodes: 11
  duration: 23
  season: spring
  year: 2009
  studios: [Production I.G]
  source: original
  genres: [mystery, romance, sci-fi, suspense]
  sequel: 6372
  score: 7.8
  synopsis: >-
    Em frente à Casa Branca, a formanda Saki Morimi é tirada de um apuro por um rapaz sem roupa e sem memória, que
    carrega uma arma e um celular com bilhões de ienes de crédito. Ele adota o nome Akira Takizawa e volta com ela
    ao Japão, onde tenta descobrir sua ligação com um ataque de mísseis sem vítimas.
  cast:
    - { character: Akira Takizawa, voice: Ryohei Kimura }
    - { character: Saki Morimi, voice: Saori Hayami }
    - { character: Juiz, voice: Sakiko Tamagawa }
  soundtrack:
    - { type: opening, title: Falling Down, artist: Oasis }
    - { type: ending, title: futuristic imagination, artist: School Food Punishment }

- id: 5680
  title: K-On!
  aliases: [Keion]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2009
  studios: [Kyoto Animation]
  source: manga
  genres: [comedy, music, school, slice-of-life]
  sequel: 7791
  score: 7.9
  synopsis: >-
    O clube de música leve vai fechar se não tiver quatro integrantes, e a quarta que aparece, Yui Hirasawa, nunca
    pegou numa guitarra. Com a baterista Ritsu, a baixista Mio e a tecladista Tsumugi, ela aprende os primeiros
    acordes nos raros intervalos entre uma xícara de chá e uma fatia de bolo.
  cast:
    - { character: Yui Hirasawa, voice: Aki Toyosaki }
    - { character: Mio Akiyama, voice: Yoko Hikasa }
    - { character: Ritsu Tainaka, voice: Satomi Sato }
    - { character: Tsumugi Kotobuki, voice: Minako Kotobuki }
  soundtrack:
    - { type: opening, title: Cagayake! GIRLS, artist: Sakurakou K-ON Bu }
    - { type: ending, title: "Don't say \"lazy\"", artist: Sakurakou K-ON Bu }

- id: 5681
  title: Summer Wars
  titlePt: Guerras de Verão
  format: movie
  episodes: 1
  duration: 114
  season: summer
  year: 2009
  studios: [Madhouse]
  source: original
  genres: [comedy, sci-fi]
  score: 8.0
  synopsis: >-
    Kenji, um ás da matemática, aceita acompanhar a veterana Natsuki aos noventa anos da bisavó dela e só lá
    descobre que fará papel de noivo. De madrugada, resolve um enigma recebido pelo celular e acorda acusado de
    invadir OZ, o mundo virtual de que tudo depende. A enorme família Jinnouchi entra na briga.
  cast:
    - { character: Kenji Koiso, voice: Ryunosuke Kamiki }
    - { character: Natsuki Shinohara, voice: Nanami Sakuraba }
    - { character: Kazuma Ikezawa, voice: Mitsuki Tanimura }
  soundtrack:
    - { type: ending, title: Bokura no Natsu no Yume, artist: Tatsuro Yamashita }
