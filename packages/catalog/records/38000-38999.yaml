- id: 38000
  title: Kimetsu no Yaiba
  titlePt: "Demon Slayer: Kimetsu no Yaiba"
  aliases: [Demon Slayer, KnY]
  format: tv
  episodes: 26
  duration: 23
  season: spring
  year: 2019
  studios: [ufotable]
  source: manga
  genres: [action, supernatural, historical, shounen]
  sequel: 40456
  score: 8.4
  synopsis: >-
    Tanjiro Kamado volta de vender carvão e encontra a família massacrada. Só a irmã Nezuko sobreviveu, transformada
    em oni, mas ainda capaz de protegê-lo. Para devolver a humanidade a ela, o garoto treina a Respiração da Água e
    entra para os Caçadores de Onis, ao lado do medroso Zenitsu e do selvagem Inosuke.
  cast:
    - { character: Tanjiro Kamado, voice: Natsuki Hanae, voicePt: Daniel Figueira }
    - { character: Nezuko Kamado, voice: Akari Kito }
    - { character: Zenitsu Agatsuma, voice: Hiro Shimono, voicePt: Adrian Tatini }
    - { character: Inosuke Hashibira, voice: Yoshitsugu Matsuoka }
    - { character: Muzan Kibutsuji, voice: Toshihiko Seki, villain: true }
  soundtrack:
    - { type: opening, title: Gurenge, artist: LiSA }
    - { type: ending, title: from the edge, artist: FictionJunction feat. LiSA }

- id: 38408
  title: Boku no Hero Academia 4th Season
  titlePt: My Hero Academia 4ª temporada
  aliases: [BNHA 4, MHA 4]
  format: tv
  episodes: 25
  duration: 23
  season: fall
  year: 2019
  studios: [Bones]
  source: manga
  genres: [action, school, shounen]
  prequel: 36456
  sequel: 41587
  score: 7.9
  synopsis: >-
    Midoriya consegue uma vaga na agência de Sir Nighteye, antigo parceiro de All Might, que preferia ver o veterano
    Mirio como sucessor. Na primeira patrulha, os dois esbarram em Eri, uma menina apavorada sob a guarda do mafioso
    Overhaul. Resgatá-la vira uma operação contra a yakuza inteira.
  cast:
    - { character: Izuku Midoriya, voice: Daiki Yamashita, voicePt: Lipe Volpato }
    - { character: Mirio Togata, voice: Tarusuke Shingaki }
    - { character: Sir Nighteye, voice: Shinichiro Miki }
    - { character: Eri, voice: Seiran Kobayashi }
    - { character: Overhaul, voice: Kenjiro Tsuda, villain: true }
  soundtrack:
    - { type: opening, title: Polaris, artist: BLUE ENCOUNT }
    - { type: opening, title: Starmarker, artist: KANA-BOON }
    - { type: ending, title: Koukai no Uta, artist: Sayuri }

- id: 38524
  title: Shingeki no Kyojin Season 3 Part 2
  titlePt: "Attack on Titan 3ª temporada, parte 2"
  aliases: [AoT 3 Part 2]
  format: tv
  episodes: 10
  duration: 23
  season: spring
  year: 2019
  studios: [Wit Studio]
  source: manga
  genres: [action, drama, suspense, military, shounen]
  prequel: 35760
  sequel: 40028
  score: 9.1
  synopsis: >-
    A Divisão de Reconhecimento marcha até Shiganshina para fechar a Muralha Maria e alcançar o porão da casa de
    Eren, onde estariam as respostas sobre os titãs. O inimigo já está à espera. Cercados, Erwin, Levi e Armin
    precisam decidir quantas vidas vale a verdade sobre o mundo do lado de fora.
  cast:
    - { character: Eren Yeager, voice: Yuki Kaji, voicePt: Lucas Almeida }
    - { character: Armin Arlert, voice: Marina Inoue }
    - { character: Levi, voice: Hiroshi Kamiya }
    - { character: Erwin Smith, voice: Daisuke Ono }
    - { character: Titã Bestial, voice: Takehito Koyasu, villain: true }
  soundtrack:
    - { type: opening, title: Shoukei to Shikabane no Michi, artist: Linked Horizon }
    - { type: ending, title: Name of Love, artist: cinema staff }

- id: 38691
  title: Dr. Stone
  format: tv
  episodes: 24
  duration: 24
  season: summer
  year: 2019
  studios: [TMS Entertainment]
  source: manga
  genres: [adventure, comedy, sci-fi, shounen]
  sequel: 40852
  score: 8.3
  synopsis: >-
    Um clarão transforma toda a humanidade em pedra. Cerca de 3.700 anos depois, o gênio Senku desperta e decide
    refazer a civilização do zero, do sabão à eletricidade, com a força bruta do amigo Taiju. O plano de reviver
    todo mundo esbarra em Tsukasa, lutador que prefere um mundo novo sem os adultos de antes.
  cast:
    - { character: Senku Ishigami, voice: Yusuke Kobayashi }
    - { character: Taiju Oki, voice: Makoto Furukawa }
    - { character: Kohaku, voice: Manami Numakura }
    - { character: Chrome, voice: Gen Sato }
    - { character: Tsukasa Shishio, voice: Yuichi Nakamura, villain: true }
  soundtrack:
    - { type: opening, title: Good Morning World!, artist: BURNOUT SYNDROMES }
    - { type: ending, title: LIFE, artist: Rude-α }
