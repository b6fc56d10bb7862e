- id: 22135
  title: Ping Pong the Animation
  format: tv
  episodes: 11
  duration: 23
  season: spring
  year: 2014
  studios: [Tatsunoko Production]
  source: manga
  genres: [drama, sports, psychological, seinen]
  score: 8.6
  synopsis: >-
    Amigos desde pequenos, Peco e Smile jogam tênis de mesa no mesmo colégio. O primeiro se acha imbatível e mata os
    treinos; o segundo tem mais talento, mas se segura para não magoar ninguém. A chegada do chinês Kong Wenge e a
    sombra do campeão Kazama obrigam cada um a descobrir por que joga.
  cast:
    - { character: Smile, voice: Koki Uchiyama }
    - { character: Peco, voice: Fukujuro Katayama }
    - { character: Ryuichi Kazama, voice: Shunsuke Sakuya }
    - { character: Manabu Sakuma, voice: Subaru Kimura }
  soundtrack:
    - { type: opening, title: Tada Hitori, artist: Bakudan Johnny }
    - { type: ending, title: Bokura ni Tsuite, artist: Merengue }

- id: 22199
  title: Akame ga Kill!
  format: tv
  episodes: 24
  duration: 23
  season: summer
  year: 2014
  studios: [White Fox]
  source: manga
  genres: [action, fantasy, drama, shounen]
  score: 7.5
  synopsis: >-
    Tatsumi vai à capital do Império ganhar dinheiro para sua aldeia e descobre em poucos dias a podridão por trás
    dos palacetes. Ele acaba recrutado pela Night Raid, grupo de assassinos que elimina poderosos em nome da
    revolução. Ao lado da espadachim Akame, aprende que qualquer missão pode ser a última.
  cast:
    - { character: Tatsumi, voice: Soma Saito }
    - { character: Akame, voice: Sora Amamiya }
    - { character: Mine, voice: Yukari Tamura }
    - { character: Leone, voice: Yu Asakawa }
    - { character: Esdeath, voice: Satomi Akesaka, villain: true }
  soundtrack:
    - { type: opening, title: Skyreach, artist: Sora Amamiya }
    - { type: opening, title: Liar Mask, artist: Rika Mayama }
    - { type: ending, title: "Konna Sekai, Shiritakunakatta.", artist: Miku Sawai }

- id: 22319
  title: Tokyo Ghoul
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2014
  studios: [Pierrot]
  source: manga
  genres: [action, horror, suspense, psychological, seinen]
  sequel: 27899
  score: 7.8
  synopsis: >-
    O encontro do universitário Ken Kaneki com a bela Rize termina em ataque, acidente e um transplante de órgãos.
    Ele acorda meio ghoul, incapaz de comer outra coisa além de carne humana. Acolhido no café Anteiku, onde
    trabalha a ríspida Touka, tenta continuar sendo gente entre predadores e investigadores.
  cast:
    - { character: Ken Kaneki, voice: Natsuki Hanae }
    - { character: Touka Kirishima, voice: Sora Amamiya }
    - { character: Rize Kamishiro, voice: Kana Hanazawa }
    - { character: Shuu Tsukiyama, voice: Mamoru Miyano, villain: true }
    - { character: Jason, voice: Rintaro Nishi, villain: true }
  soundtrack:
    - { type: opening, title: unravel, artist: TK from Ling tosite sigure }
    - { type: ending, title: Seijatachi, artist: People In The Box }

- id: 22535
  title: "Kiseijuu: Sei no Kakuritsu"
  titlePt: "Parasyte: The Maxim"
  aliases: [Parasita]
  format: tv
  episodes: 24
  duration: 23
  season: fall
  year: 2014
  studios: [Madhouse]
  source: manga
  genres: [action, horror, sci-fi, psychological, seinen]
  score: 8.3
  synopsis: >-
    Parasitas invadem cérebros humanos e passam a se alimentar de gente sem levantar suspeita. O que ataca Shinichi
    Izumi erra o alvo e fica preso em sua mão direita. Batizado de Migi, ele é frio, curioso e só pensa em
    sobreviver, o que obriga os dois a lutar juntos contra os outros da espécie.
  cast:
    - { character: Shinichi Izumi, voice: Nobunaga Shimazaki }
    - { character: Migi, voice: Aya Hirano }
    - { character: Satomi Murano, voice: Kana Hanazawa }
    - { character: Ryoko Tamiya, voice: Atsuko Tanaka }
    - { character: Gotou, voice: Kazuhiko Inoue, villain: true }
  soundtrack:
    - { type: opening, title: Let Me Hear, artist: "Fear, and Loathing in Las Vegas" }
    - { type: ending, title: IT'S THE RIGHT TIME, artist: Daichi Miura }
