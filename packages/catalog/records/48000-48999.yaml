- id: 48569
  title: "86 Part 2"
  titlePt: "86 EIGHTY-SIX, parte 2"
  aliases: [Eighty-Six 2]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2021
  studios: [A-1 Pictures]
  source: light-novel
  genres: [action, drama, sci-fi, mecha, military]
  prequel: 41457
  score: 8.7
  synopsis: >-
    Lena continua comandando esquadrões na República, rebaixada e sem notícias de Shin e dos outros. Longe dali, os
    jovens do Spearhead são acolhidos pela Federação de Giad, que lhes oferece uma vida comum. Eles não sabem o que
    fazer com a paz, e a Legião prepara uma ofensiva contra todas as frentes.
  cast:
    - { character: Shinei Nouzen, voice: Shoya Chiba }
    - { character: Vladilena Milizé, voice: Ikumi Hasegawa }
    - { character: Frederica Rosenfort, voice: Misaki Kuno }
    - { character: Raiden Shuga, voice: Seiichiro Yamashita }
  soundtrack:
    - { type: opening, title: Kyoukaisen, artist: amazarashi }
    - { type: ending, title: Alchemilla, artist: Regal Lily }

- id: 48583
  title: "Shingeki no Kyojin: The Final Season Part 2"
  titlePt: "Attack on Titan: Temporada Final, parte 2"
  aliases: [AoT 4 Part 2]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2022
  studios: [MAPPA]
  source: manga
  genres: [action, drama, suspense, military, shounen]
  prequel: 40028
  sequel: 51535
  score: 8.8
  synopsis: >-
    Marley ataca Shiganshina de surpresa, e Eren tenta atravessar o campo de batalha para chegar até Zeke. Tirados
    da prisão no meio do caos, Mikasa, Armin e os outros já não sabem se devem proteger o amigo ou detê-lo. Do
    encontro entre os dois irmãos depende o destino da ilha e do resto do mundo.
  cast:
    - { character: Eren Yeager, voice: Yuki Kaji, voicePt: Lucas Almeida }
    - { character: Mikasa Ackerman, voice: Yui Ishikawa }
    - { character: Armin Arlert, voice: Marina Inoue }
    - { character: Zeke, voice: Takehito Koyasu }
  soundtrack:
    - { type: opening, title: The Rumbling, artist: SiM }
    - { type: ending, title: Akuma no Ko, artist: Ai Higuchi }
