- id: 31043
  title: Boku dake ga Inai Machi
  titlePt: ERASED
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2016
  studios: [A-1 Pictures]
  source: manga
  genres: [mystery, suspense, psychological, seinen]
  score: 8.3
  synopsis: >-
    Mangaká frustrado, Satoru Fujinuma às vezes volta alguns minutos no tempo para evitar uma tragédia. Acusado de
    um crime que não cometeu, ele recua dezoito anos e acorda criança, pouco antes de uma série de sequestros em sua
    cidade. Para mudar o presente, precisa proteger a primeira vítima, a colega Kayo Hinazuki.
  cast:
    - { character: Satoru Fujinuma, voice: Shinnosuke Mitsushima }
    - { character: Kayo Hinazuki, voice: Aoi Yuki }
    - { character: Sachiko Fujinuma, voice: Minami Takayama }
    - { character: Airi Katagiri, voice: Chinatsu Akasaki }
  soundtrack:
    - { type: opening, title: "Re:Re:", artist: Asian Kung-Fu Generation }
    - { type: ending, title: Sore wa Chiisana Hikari no You na, artist: Sayuri }

- id: 31240
  title: "Re:Zero kara Hajimeru Isekai Seikatsu"
  titlePt: "Re:ZERO -Starting Life in Another World-"
  aliases: ["Re:Zero"]
  format: tv
  episodes: 25
  duration: 26
  season: spring
  year: 2016
  studios: [White Fox]
  source: light-novel
  genres: [drama, fantasy, suspense, isekai, psychological]
  sequel: 39587
  score: 8.2
  synopsis: >-
    Subaru Natsuki sai de uma loja de conveniência e vai parar num reino de fantasia, onde é ajudado por uma
    meio-elfa de cabelos prateados. Horas depois os dois são assassinados, e ele acorda no ponto de partida. Voltar
    da morte é seu único poder, e só ele guarda a lembrança de cada tentativa de salvar Emilia.
  cast:
    - { character: Subaru Natsuki, voice: Yusuke Kobayashi }
    - { character: Emilia, voice: Rie Takahashi }
    - { character: Rem, voice: Inori Minase }
    - { character: Ram, voice: Rie Murakawa }
    - { character: Petelgeuse, voice: Yoshitsugu Matsuoka, villain: true }
  soundtrack:
    - { type: opening, title: Redo, artist: Konomi Suzuki }
    - { type: opening, title: Paradisus-Paradoxum, artist: "MYTH & ROID" }
    - { type: ending, title: STYX HELIX, artist: "MYTH & ROID" }

- id: 31758
  title: "Kizumonogatari III: Reiketsu-hen"
  aliases: ["Kizumonogatari Part 3: Cold-Blooded"]
  format: movie
  episodes: 1
  duration: 82
  season: winter
  year: 2017
  studios: [Shaft]
  source: light-novel
  genres: [action, mystery, supernatural]
  prequel: 31757
  sequel: 5081
  score: 8.8
  synopsis: >-
    Koyomi Araragi venceu os três caçadores e recuperou os membros roubados da vampira Kiss-Shot. Pelo combinado,
    ela agora pode torná-lo humano de novo. Só que vê-la inteira o faz entender que tipo de criatura ele salvou, e é
    Tsubasa Hanekawa quem o ajuda a encarar a responsabilidade por isso.
  cast:
    - { character: Koyomi Araragi, voice: Hiroshi Kamiya }
    - { character: Kiss-Shot, voice: Maaya Sakamoto }
    - { character: Tsubasa Hanekawa, voice: Yui Horie }
    - { character: Meme Oshino, voice: Takahiro Sakurai }
  soundtrack:
    - { type: ending, title: étoile et toi, artist: Clémentine }

- id: 31964
  title: Boku no Hero Academia
  titlePt: My Hero Academia
  aliases: [BNHA, MHA]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2016
  studios: [Bones]
  source: manga
  genres: [action, school, shounen]
  sequel: 33486
  score: 7.8
  synopsis: >-
    Oitenta por cento das pessoas nascem com algum superpoder, e Izuku Midoriya, que sonha em ser herói, ficou de
    fora. Ao vê-lo se arriscar para salvar o valentão Bakugo, o lendário All Might o escolhe como herdeiro de sua
    força. Izuku tem dez meses para preparar o corpo e passar no exame do colégio U.A.
  cast:
    - { character: Izuku Midoriya, voice: Daiki Yamashita, voicePt: Lipe Volpato }
    - { character: Katsuki Bakugo, voice: Nobuhiko Okamoto, voicePt: Fábio Lucindo }
    - { character: All Might, voice: Kenta Miyake, voicePt: Guilherme Briggs }
    - { character: Ochaco Uraraka, voice: Ayane Sakura }
    - { character: Tomura Shigaraki, voice: Koki Uchiyama, villain: true }
  soundtrack:
    - { type: opening, title: THE DAY, artist: Porno Graffitti }
    - { type: ending, title: HEROES, artist: Brian the Sun }
