- id: 40028
  title: "Shingeki no Kyojin: The Final Season"
  titlePt: "Attack on Titan: Temporada Final"
  aliases: [AoT 4, SnK 4]
  format: tv
  episodes: 16
  duration: 23
  season: winter
  year: 2021
  studios: [MAPPA]
  source: manga
  genres: [action, drama, suspense, military, shounen]
  prequel: 38524
  sequel: 48583
  score: 8.8
  synopsis: >-
    Quatro anos depois, a guerra é vista do outro lado do mar. Em Marley, as crianças Gabi e Falco competem pela
    honra de herdar um titã, enquanto Reiner carrega o peso do que viveu na ilha. O império prepara uma nova
    ofensiva contra Paradis, sem saber o que Eren e seus companheiros se tornaram nesse tempo.
  cast:
    - { character: Eren Yeager, voice: Yuki Kaji, voicePt: Lucas Almeida }
    - { character: Reiner Braun, voice: Yoshimasa Hosoya }
    - { character: Gabi Braun, voice: Ayane Sakura }
    - { character: Falco Grice, voice: Natsuki Hanae }
    - { character: Zeke, voice: Takehito Koyasu }
  soundtrack:
    - { type: opening, title: Boku no Sensou, artist: Shinsei Kamattechan }
    - { type: ending, title: Shougeki, artist: Yuko Ando }

- id: 40434
  title: "Mo Dao Zu Shi: Wanjie Pian"
  aliases: [The Master of Diabolism 3, Grandmaster of Demonic Cultivation 3]
  format: ona
  episodes: 12
  season: summer
  year: 2021
  studios: [B.CMAY PICTURES]
  source: web-novel
  genres: [action, adventure, drama, fantasy, mystery, historical]
  prequel: 38450
  score: 8.7
  synopsis: >-
    Wei Wuxian e Lan Wangji seguem o rastro de um cadáver esquartejado até a Cidade de Yi, tomada pela névoa e por
    mortos que andam. As pistas apontam para alguém muito respeitado entre os clãs de cultivadores. Desmascará-lo
    significa reabrir os acontecimentos que fizeram de Wei Wuxian o homem mais odiado de seu tempo.

- id: 40456
  title: "Kimetsu no Yaiba Movie: Mugen Ressha-hen"
  titlePt: "Demon Slayer: Mugen Train - O Filme"
  aliases: [Trem Infinito]
  format: movie
  episodes: 1
  duration: 117
  season: fall
  year: 2020
  studios: [ufotable]
  source: manga
  genres: [action, supernatural, historical, shounen]
  prequel: 38000
  sequel: 47778
  score: 8.5
  synopsis: >-
    Dezenas de passageiros sumiram a bordo do Trem Infinito, e Tanjiro, Nezuko, Zenitsu e Inosuke embarcam para
    ajudar Kyojuro Rengoku, o Hashira das Chamas. O oni Enmu faz todos adormecerem e lhes oferece os sonhos que mais
    desejam. Para salvar duzentas pessoas, primeiro é preciso querer acordar.
  cast:
    - { character: Tanjiro Kamado, voice: Natsuki Hanae, voicePt: Daniel Figueira }
    - { character: Kyojuro Rengoku, voice: Satoshi Hino }
    - { character: Inosuke Hashibira, voice: Yoshitsugu Matsuoka }
    - { character: Enmu, voice: Daisuke Hirakawa, villain: true }
  soundtrack:
    - { type: ending, title: Homura, artist: LiSA }

- id: 40682
  title: Kingdom 3rd Season
  titlePt: Kingdom 3ª temporada
  format: tv
  episodes: 26
  duration: 24
  season: spring
  year: 2020
  studios: [Pierrot, Studio Signpost]
  source: manga
  genres: [action, historical, military, seinen]
  prequel: 17389
  sequel: 50160
  score: 8.8
  synopsis: >-
    Articulados pelo estrategista Riboku, os outros reinos da China formam uma coalizão para varrer Qin do mapa.
    Todos os grandes generais são chamados a segurar a Passagem de Kankoku. Shin leva sua unidade Hi Shin para a
    linha de frente, enquanto o jovem rei Ei Sei vê o sonho da unificação por um fio.
  cast:
    - { character: Shin, voice: Masakazu Morita }
    - { character: Ei Sei, voice: Jun Fukuyama }
    - { character: Karyo Ten, voice: Rie Kugimiya }
    - { character: Riboku, voice: Toshiyuki Morikawa, villain: true }
  soundtrack:
    - { type: opening, title: TOMORROW, artist: BiSH }
    - { type: ending, title: Deep inside, artist: waterweed }

- id: 40748
  title: Jujutsu Kaisen
  aliases: [JJK]
  format: tv
  episodes: 24
  duration: 23
  season: fall
  year: 2020
  studios: [MAPPA]
  source: manga
  genres: [action, supernatural, school, shounen]
  prequel: 48561
  sequel: 51009
  score: 8.5
  synopsis: >-
    Para salvar os amigos de uma maldição, Yuji Itadori engole um dedo de Ryomen Sukuna e passa a dividir o corpo
    com o Rei das Maldições. O feiticeiro Satoru Gojo consegue adiar sua execução até que ele consuma os outros
    dezenove. Yuji entra na escola de jujutsu de Tóquio, na turma de Megumi e Nobara.
  cast:
    - { character: Yuji Itadori, voice: Junya Enoki, voicePt: Yuri Tupper }
    - { character: Megumi Fushiguro, voice: Yuma Uchida }
    - { character: Nobara Kugisaki, voice: Asami Seto }
    - { character: Satoru Gojo, voice: Yuichi Nakamura, voicePt: Léo Rabelo }
    - { character: Ryomen Sukuna, voice: Junichi Suwabe, villain: true }
    - { character: Mahito, voice: Nobunaga Shimazaki, villain: true }
  soundtrack:
    - { type: opening, title: Kaikai Kitan, artist: Eve }
    - { type: opening, title: VIVID VICE, artist: Who-ya Extended }
    - { type: ending, title: LOST IN PARADISE, artist: ALI feat. AKLO }
