- id: 53126
  title: Yamada-kun to Lv999 no Koi wo Suru
  aliases: [My Love Story with Yamada-kun at Lv999]
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2023
  studios: [Madhouse]
  source: manga
  genres: [comedy, romance]
  score: 7.8
  synopsis: >-
    Trocada por uma garota que o namorado conheceu num jogo online, a universitária Akane Kinoshita desconta a raiva
    nos monstros do mesmo jogo. Num evento presencial, esbarra em Yamada, colega de guilda e jogador profissional,
    tão bonito quanto indiferente a romance. A convivência com a guilda vai curando a fossa.
  cast:
    - { character: Akane Kinoshita, voice: Inori Minase }
    - { character: Akito Yamada, voice: Koki Uchiyama }
    - { character: Eita Sasaki, voice: Natsuki Hanae }
  soundtrack:
    - { type: opening, title: Gradation, artist: KANA-BOON feat. Yuho Kitazawa }
    - { type: ending, title: Trick Art, artist: Ryujin Kiyoshi }

- id: 53223
  title: Kingdom 5th Season
  titlePt: Kingdom 5ª temporada
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2024
  studios: [Pierrot, Studio Signpost]
  source: manga
  genres: [action, historical, military, seinen]
  prequel: 50160
  sequel: 61517
  score: 8.7
  synopsis: >-
    A unidade Hi Shin é enviada às colinas de Kokuyo, uma floresta fechada na fronteira com Zhao, sob o comando de
    Kanki. O general, ex-chefe de bandidos, vence por meios que Shin e Kyokai não conseguem engolir. Além de
    enfrentar o paciente Keisha, eles terão de decidir que tipo de exército querem ser.
  cast:
    - { character: Shin, voice: Masakazu Morita }
    - { character: Kyokai, voice: Yoko Hikasa }
    - { character: Karyo Ten, voice: Rie Kugimiya }
    - { character: Kanki, voice: Kentaro Ito }
  soundtrack:
    - { type: opening, title: "Michibika, Hikari", artist: DeNeel }
    - { type: ending, title: RULERS, artist: Novel Core }

- id: 53393
  title: Tengoku Daimakyou
  titlePt: Ilusão Celestial
  aliases: [Heavenly Delusion]
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2023
  studios: [Production I.G]
  source: manga
  genres: [adventure, mystery, sci-fi, seinen]
  score: 8.2
  synopsis: >-
    Quinze anos depois do colapso do Japão, Kiruko escolta o garoto Maru por ruínas infestadas de devoradores de
    gente, em busca de um lugar chamado Paraíso. Em outra parte, Tokio cresce com outras crianças numa instalação
    murada e recebe uma pergunta que nunca lhe ocorrera: quer ir para fora do lado de fora?
  cast:
    - { character: Maru, voice: Gen Sato }
    - { character: Kiruko, voice: Sayaka Senbongi }
    - { character: Tokio, voice: Hibiku Yamamura }
  soundtrack:
    - { type: opening, title: innocent arrogance, artist: BiSH }
    - { type: ending, title: Daremo Karemo Dokomo Nanimo Shiranai, artist: ASOBI Doumei }

- id: 53447
  title: Tu Bian Yingxiong X
  titlePt: To Be Hero X
  format: ona
  episodes: 24
  duration: 24
  season: spring
  year: 2025
  source: original
  genres: [action, drama]
  score: 8.7
  synopsis: >-
    A confiança do público é o que dá poderes aos heróis: se gente suficiente acredita que alguém voa, essa pessoa
    voa. O publicitário Lin Ling descobre o peso disso ao ser posto no lugar de Nice, o herói perfeito. Cada arco
    segue um dos dez primeiros do ranking, todos de olho no posto do misterioso X.
  cast:
    - { character: "X", voice: Mamoru Miyano }
    - { character: Nice, voice: Natsuki Hanae }
    - { character: Queen, voice: Kana Hanazawa }
    - { character: Lucky Cyan, voice: Inori Minase }
  soundtrack:
    - { type: opening, title: INERTIA, artist: "SawanoHiroyuki[nZk]:Rei" }
    - { type: ending, title: KONTINUUM, artist: SennaRin }

- id: 53887
  title: Spy x Family Season 2
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2023
  studios: [Wit Studio, CloverWorks]
  source: manga
  genres: [action, comedy, shounen]
  prequel: 50602
  sequel: 59027
  score: 8.0
  synopsis: >-
    A Operação Strix continua entre encontros desastrados, passeios escolares e as aventuras do cão Bond. Desta vez,
    Yor ganha destaque: ela é escalada para proteger uma fugitiva da máfia num cruzeiro de luxo, justamente o navio
    em que Loid e Anya embarcam com passagens ganhas num sorteio.
  cast:
    - { character: Loid Forger, voice: Takuya Eguchi }
    - { character: Anya Forger, voice: Atsumi Tanezaki }
    - { character: Yor Forger, voice: Saori Hayami }
  soundtrack:
    - { type: opening, title: Kura Kura, artist: Ado }
    - { type: ending, title: Todome no Ichigeki, artist: Vaundy feat. Cory Wong }

- id: 53998
  title: "Bleach: Sennen Kessen-hen - Ketsubetsu-tan"
  titlePt: "Bleach: Thousand-Year Blood War - The Separation"
  aliases: [Bleach TYBW 2]
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2023
  studios: [Pierrot]
  source: manga
  genres: [action, adventure, supernatural, shounen]
  prequel: 41467
  sequel: 56784
  score: 8.7
  synopsis: >-
    Yhwach apresenta Uryu Ishida como seu sucessor, para espanto dos próprios soldados, e lança a segunda invasão. O
    Seireitei é engolido pela cidade de gelo dos Quincy, e os capitães precisam lutar sem contar com suas bankai. No
    Palácio Real, Ichigo termina um treinamento do qual todos dependem.
  cast:
    - { character: Ichigo Kurosaki, voice: Masakazu Morita }
    - { character: Uryu Ishida, voice: Noriaki Sugiyama }
    - { character: Rukia Kuchiki, voice: Fumiko Orikasa }
    - { character: Yhwach, voice: Takayuki Sugo, villain: true }
  soundtrack:
    - { type: opening, title: STARS, artist: w.o.d. }
    - { type: ending, title: Endroll, artist: Yoh Kamiyama }
