- id: 35180
  title: "3-gatsu no Lion 2nd Season"
  aliases: [March Comes In Like a Lion 2nd Season, Sangatsu no Lion 2]
  format: tv
  episodes: 22
  duration: 25
  season: fall
  year: 2017
  studios: [Shaft]
  source: manga
  genres: [drama, slice-of-life, seinen]
  prequel: 31646
  score: 8.9
  synopsis: >-
    Rei Kiriyama começa a se sentir em casa no clube da escola e à mesa das irmãs Kawamoto. Quando Hinata passa a
    sofrer bullying por ter defendido uma amiga, ele procura um jeito de retribuir tudo o que recebeu. Nos torneios
    de shogi, enfrenta veteranos que também jogam contra a idade, a doença e a solidão.
  cast:
    - { character: Rei Kiriyama, voice: Kengo Kawanishi }
    - { character: Hinata Kawamoto, voice: Kana Hanazawa }
    - { character: Akari Kawamoto, voice: Ai Kayano }
    - { character: Harunobu Nikaido, voice: Nobuhiko Okamoto }
  soundtrack:
    - { type: opening, title: Flag wo Tatero, artist: YUKI }
    - { type: opening, title: Haru ga Kite Bokura, artist: UNISON SQUARE GARDEN }
    - { type: ending, title: Kafune, artist: Brian the Sun }

- id: 35247
  title: Owarimonogatari 2nd Season
  aliases: [Owarimonogatari Second Season]
  format: tv
  episodes: 7
  duration: 22
  season: summer
  year: 2017
  studios: [Shaft]
  source: light-novel
  genres: [comedy, mystery, supernatural]
  prequel: 31181
  sequel: 36999
  score: 8.9
  synopsis: >-
    Na manhã do vestibular, Koyomi Araragi sobe ao santuário de Kita-Shirahebi e vai parar muito mais longe do que
    imaginava. Entre um reencontro inesperado e um passeio com Hitagi, ele revê as escolhas do último ano. Antes da
    formatura, ainda precisa descobrir quem é de fato a caloura Ougi Oshino.
  cast:
    - { character: Koyomi Araragi, voice: Hiroshi Kamiya }
    - { character: Ougi Oshino, voice: Kaori Mizuhashi }
    - { character: Hitagi Senjougahara, voice: Chiwa Saito }
    - { character: Mayoi Hachikuji, voice: Emiri Kato }
  soundtrack:
    - { type: opening, title: terminal terminal, artist: Emiri Kato }
    - { type: ending, title: SHIORI, artist: ClariS }

- id: 35760
  title: Shingeki no Kyojin Season 3
  titlePt: Attack on Titan 3ª temporada
  aliases: [AoT 3, SnK 3]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2018
  studios: [Wit Studio]
  source: manga
  genres: [action, drama, suspense, military, shounen]
  prequel: 25777
  sequel: 38524
  score: 8.6
  synopsis: >-
    Escondidos com o novo esquadrão de Levi, Eren e Historia viram alvo do próprio governo. Pela primeira vez a
    Divisão de Reconhecimento precisa apontar as lâminas para seres humanos, liderados por Kenny, um matador ligado
    ao passado do capitão. Erwin aposta tudo em descobrir o que a coroa esconde.
  cast:
    - { character: Eren Yeager, voice: Yuki Kaji, voicePt: Lucas Almeida }
    - { character: Levi, voice: Hiroshi Kamiya }
    - { character: Historia, voice: Shiori Mikami }
    - { character: Erwin Smith, voice: Daisuke Ono }
    - { character: Kenny, voice: Kazuhiro Yamaji, villain: true }
  soundtrack:
    - { type: opening, title: Red Swan, artist: YOSHIKI feat. HYDE }
    - { type: ending, title: Akatsuki no Requiem, artist: Linked Horizon }

- id: 35790
  title: Tate no Yuusha no Nariagari
  titlePt: The Rising of the Shield Hero
  aliases: [Herói do Escudo]
  format: tv
  episodes: 25
  duration: 24
  season: winter
  year: 2019
  studios: [Kinema Citrus]
  source: light-novel
  genres: [action, adventure, drama, fantasy, isekai]
  sequel: 40356
  score: 7.9
  synopsis: >-
    Invocado como um dos quatro heróis de Melromarc, Naofumi Iwatani fica com o escudo, a única arma que não ataca.
    Em poucos dias é roubado e acusado de um crime que não cometeu. Odiado pelo reino que deveria salvar, ele
    recomeça do zero com a semi-humana Raphtalia, antes que chegue a próxima Onda de monstros.
  cast:
    - { character: Naofumi Iwatani, voice: Kaito Ishikawa }
    - { character: Raphtalia, voice: Asami Seto }
    - { character: Filo, voice: Rina Hidaka }
    - { character: Myne, voice: Sarah Emi Bridcutt, villain: true }
  soundtrack:
    - { type: opening, title: RISE, artist: MADKID }
    - { type: ending, title: Kimi no Namae, artist: Chiai Fujikawa }

- id: 35849
  title: Darling in the FranXX
  aliases: [DitF]
  format: tv
  episodes: 24
  duration: 24
  season: winter
  year: 2018
  studios: [A-1 Pictures, Trigger, CloverWorks]
  source: original
  genres: [action, drama, romance, sci-fi, mecha]
  score: 7.2
  synopsis: >-
    Em cidades móveis que cruzam uma Terra devastada, crianças são criadas só para pilotar, em pares, os robôs
    Franxx contra os urrossauros. Hiro, antigo prodígio, falhou nos testes e perdeu a razão de existir. Então surge
    Zero Two, garota de chifres cujos parceiros não passam da terceira missão, e o escolhe.
  cast:
    - { character: Hiro, voice: Yuto Uemura }
    - { character: Zero Two, voice: Haruka Tomatsu }
    - { character: Ichigo, voice: Kana Ichinose }
    - { character: Goro, voice: Yuichiro Umehara }
  soundtrack:
    - { type: opening, title: KISS OF DEATH, artist: Mika Nakashima }
    - { type: ending, title: Torikago, artist: "XX:me" }
