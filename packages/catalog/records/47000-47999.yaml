- id: 47159
  title: Tensai Ouji no Akaji Kokka Saisei Jutsu
  aliases: [The Genius Prince's Guide to Raising a Nation Out of Debt]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2022
  studios: [Yokohama Animation Lab]
  source: light-novel
  genres: [comedy, fantasy]
  score: 7.4
  synopsis: >-
    Regente do pequeno e falido reino de Natra, o príncipe Wein é tido como gênio patriota. Só a assistente Ninym
    conhece seu plano verdadeiro: vender o país por um bom preço e se aposentar. O problema é que suas manobras dão
    certo demais, e cada vitória indesejada lhe traz mais território e mais trabalho.

- id: 47160
  title: Goblin Slayer II
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2023
  studios: [LIDENFILMS]
  source: light-novel
  genres: [action, adventure, fantasy]
  prequel: 37349
  score: 7.2
  synopsis: >-
    Com a primavera chegam novatos à guilda, entre eles um jovem mago arrogante que só quer matar goblins. A
    Sacerdotisa, em busca de promoção, precisa provar que sabe liderar. O Matador de Goblins ajuda a treinar os
    iniciantes do único jeito que conhece: lembrando que o monstro mais fraco mata quem o subestima.

- id: 47194
  title: Summertime Render
  titlePt: A Ilha das Sombras
  aliases: [Summer Time Rendering]
  format: tv
  episodes: 25
  duration: 23
  season: spring
  year: 2022
  studios: [OLM]
  source: manga
  genres: [mystery, supernatural, suspense, shounen]
  score: 8.5
  synopsis: >-
    Shinpei Ajiro volta à ilha de Hitogashima para o enterro de Ushio, com quem foi criado, e ouve que o afogamento
    talvez não tenha sido acidente. Os moradores falam de sombras que copiam uma pessoa antes de matá-la. Ao
    investigar com Mio, ele é assassinado e acorda de novo na balsa, no dia da chegada.
  cast:
    - { character: Shinpei Ajiro, voice: Natsuki Hanae }
    - { character: Ushio Kofune, voice: Anna Nagase }
    - { character: Mio Kofune, voice: Saho Shirasu }
    - { character: Hizuru Minakata, voice: Yoko Hikasa }
  soundtrack:
    - { type: opening, title: Hoshi ga Oyogu, artist: Macaroni Empitsu }
    - { type: ending, title: Kaika, artist: cadode }

- id: 47257
  title: Shinigami Bocchan to Kuro Maid
  aliases: [The Duke of Death and His Maid]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2021
  studios: [J.C.Staff]
  source: manga
  genres: [comedy, romance, supernatural]
  score: 7.6
  synopsis: >-
    Amaldiçoado por uma bruxa na infância, um jovem duque mata tudo o que toca e foi mandado pela mãe para uma
    mansão na floresta. Só lhe fazem companhia o mordomo Rob e a criada Alice, que adora provocá-lo chegando perto
    demais. Ele quer quebrar a maldição por um motivo simples: segurar a mão dela.

- id: 47778
  title: "Kimetsu no Yaiba: Yuukaku-hen"
  titlePt: "Demon Slayer: Arco do Distrito do Entretenimento"
  aliases: [Demon Slayer 2, Entertainment District Arc]
  format: tv
  episodes: 11
  duration: 26
  season: winter
  year: 2022
  studios: [ufotable]
  source: manga
  genres: [action, supernatural, historical, shounen]
  prequel: 40456
  sequel: 51019
  score: 8.7
  synopsis: >-
    As três esposas de Tengen Uzui, o extravagante Hashira do Som, pararam de dar notícias enquanto investigavam
    Yoshiwara. Ele infiltra Tanjiro, Zenitsu e Inosuke nas casas do distrito, vestidos de garotas. Entre as cortesãs
    se esconde uma Lua Superior, categoria de oni que ninguém derrota há mais de um século.
  cast:
    - { character: Tanjiro Kamado, voice: Natsuki Hanae, voicePt: Daniel Figueira }
    - { character: Tengen Uzui, voice: Katsuyuki Konishi }
    - { character: Nezuko Kamado, voice: Akari Kito }
    - { character: Daki, voice: Miyuki Sawashiro, villain: true }
  soundtrack:
    - { type: opening, title: Zankyou Sanka, artist: Aimer }
    - { type: ending, title: Asa ga Kuru, artist: Aimer }

- id: 47790
  title: "Sekai Saikou no Ansatsusha, Isekai Kizoku ni Tensei suru"
  aliases: [The World's Finest Assassin]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2021
  studios: [Silver Link., Studio Palette]
  source: light-novel
  genres: [action, fantasy, isekai]
  score: 7.3
  synopsis: >-
    Descartado pela organização a que serviu a vida toda, o melhor assassino do mundo recebe de uma deusa outra
    chance e um alvo: o Herói que um dia destruirá o mundo. Ele renasce como Lugh Tuatha Dé, herdeiro de nobres
    matadores, e une técnica moderna à magia que aprende com Dia, decidido a viver por si mesmo.
  cast:
    - { character: Lugh Tuatha Dé, voice: Kenji Akabane }
    - { character: Dia Viekone, voice: Reina Ueda }
    - { character: Tarte, voice: Yuki Takada }
  soundtrack:
    - { type: opening, title: Dark seeks light, artist: Yui Ninomiya }
    - { type: ending, title: A Promise, artist: Aira Yuuki }

- id: 47917
  title: Bocchi the Rock!
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2022
  studios: [CloverWorks]
  source: manga
  genres: [comedy, music, slice-of-life]
  score: 8.7
  synopsis: >-
    Hitori Gotoh aprendeu guitarra para fazer amigos e passou três anos tocando sozinha dentro do armário. Quando a
    baterista Nijika a puxa às pressas para a Kessoku Band, ela descobre que não sabe tocar em grupo nem olhar para
    a plateia. Com Ryo e Kita, enfrenta pavores como vender ingressos e atender no balcão.
  cast:
    - { character: Hitori Gotoh, voice: Yoshino Aoyama }
    - { character: Nijika Ijichi, voice: Sayumi Suzushiro }
    - { character: Ryo Yamada, voice: Saku Mizuno }
    - { character: Ikuyo Kita, voice: Ikumi Hasegawa }
  soundtrack:
    - { type: opening, title: Seishun Complex, artist: Kessoku Band }
    - { type: ending, title: Distortion!!, artist: Kessoku Band }
