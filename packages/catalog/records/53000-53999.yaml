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
