- id: 36456
  title: Boku no Hero Academia 3rd Season
  titlePt: My Hero Academia 3ª temporada
  aliases: [BNHA 3, MHA 3]
  format: tv
  episodes: 25
  duration: 23
  season: spring
  year: 2018
  studios: [Bones]
  source: manga
  genres: [action, school, shounen]
  prequel: 33486
  sequel: 38408
  score: 8.0
  synopsis: >-
    A turma 1-A vai passar o verão treinando num acampamento secreto na floresta, mas a Liga dos Vilões descobre o
    endereço e chega com um alvo definido. O ataque empurra Midoriya além do limite e põe All Might diante de seu
    inimigo mais antigo. Depois disso, os alunos ainda têm de encarar a prova da licença provisória.
  cast:
    - { character: Izuku Midoriya, voice: Daiki Yamashita, voicePt: Lipe Volpato }
    - { character: Katsuki Bakugo, voice: Nobuhiko Okamoto, voicePt: Fábio Lucindo }
    - { character: All Might, voice: Kenta Miyake, voicePt: Guilherme Briggs }
    - { character: All For One, voice: Akio Otsuka, villain: true }
  soundtrack:
    - { type: opening, title: ODD FUTURE, artist: UVERworld }
    - { type: ending, title: Update, artist: miwa }

- id: 36838
  title: Gintama. Shirogane no Tamashii-hen
  aliases: ["Gintama: Silver Soul Arc"]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2018
  studios: [Bandai Namco Pictures]
  source: manga
  genres: [action, comedy, sci-fi, historical, shounen]
  prequel: 35843
  sequel: 37491
  score: 8.8
  synopsis: >-
    As manobras de Utsuro voltam o universo contra a Terra, e o Exército de Libertação de Altana desembarca em Edo.
    Gintoki, Shinpachi e Kagura retornam a uma cidade quase vazia para defendê-la. Velhos clientes, rivais e
    vizinhos de Kabukicho pegam em armas com eles, sem abrir mão das piadas de mau gosto.
  cast:
    - { character: Gintoki Sakata, voice: Tomokazu Sugita }
    - { character: Shinpachi Shimura, voice: Daisuke Sakaguchi }
    - { character: Kagura, voice: Rie Kugimiya }
    - { character: Utsuro, voice: Koichi Yamadera, villain: true }
  soundtrack:
    - { type: opening, title: Katte ni MY SOUL, artist: "DISH//" }
    - { type: ending, title: Hana Ichi Monme, artist: BURNOUT SYNDROMES }
