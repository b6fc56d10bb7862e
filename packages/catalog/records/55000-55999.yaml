- id: 55644
  title: "Dr. Stone: New World Part 2"
  titlePt: "Dr. Stone 3, Parte 2"
  format: tv
  episodes: 11
  duration: 24
  season: fall
  year: 2023
  studios: [TMS Entertainment]
  source: manga
  genres: [adventure, comedy, sci-fi, shounen]
  prequel: 48549
  sequel: 57592
  score: 8.3
  synopsis: >-
    Na Ilha do Tesouro, Senku enfrenta um reino que possui a arma da petrificação e já a usou contra sua tripulação.
    Com Kohaku infiltrada no palácio e um laboratório móvel como único trunfo, ele trabalha para reanimar os amigos
    e construir um drone capaz de tomar o artefato do ministro Ibara.

- id: 55690
  title: Boku no Kokoro no Yabai Yatsu 2nd Season
  titlePt: The Dangers in My Heart 2ª temporada
  aliases: [BokuYaba 2]
  format: tv
  episodes: 13
  duration: 23
  season: winter
  year: 2024
  studios: [Shin-Ei Animation]
  source: manga
  genres: [comedy, romance, school, shounen]
  prequel: 52578
  score: 8.7
  synopsis: >-
    Kyotaro Ichikawa já admite para si mesmo que gosta de Anna Yamada, mas custa a crer que uma modelo possa sentir
    o mesmo por ele. De braço quebrado depois das férias, aceita a ajuda dela e os dois ficam ainda mais próximos.
    Com o Dia dos Namorados e o fim do ano letivo chegando, esconder-se deixa de ser opção.
  cast:
    - { character: Kyotaro Ichikawa, voice: Shun Horie }
    - { character: Anna Yamada, voice: Hina Yomiya }
    - { character: Kana Ichikawa, voice: Yukari Tamura }
  soundtrack:
    - { type: opening, title: Boku wa..., artist: Atarayo }
    - { type: ending, title: Koishiteru Jibun sura Aiserunda, artist: Kohana Lam }

- id: 55701
  title: "Kimetsu no Yaiba: Hashira Geiko-hen"
  titlePt: "Demon Slayer: Arco do Treinamento dos Hashiras"
  format: tv
  episodes: 8
  duration: 24
  season: spring
  year: 2024
  studios: [ufotable]
  source: manga
  genres: [action, supernatural, historical, shounen]
  prequel: 51019
  sequel: 59192
  score: 8.0
  synopsis: >-
    Os onis sumiram das noites, e o Esquadrão sabe que a calmaria antecede a guerra. Para preparar a tropa, cada
    Hashira comanda uma etapa de um treinamento brutal. Tanjiro passa por todas e tenta convencer Giyu Tomioka, o
    único que se recusa a participar, enquanto Muzan procura por Nezuko.
  cast:
    - { character: Tanjiro Kamado, voice: Natsuki Hanae }
    - { character: Giyu Tomioka, voice: Takahiro Sakurai }
    - { character: Gyomei Himejima, voice: Tomokazu Sugita }
    - { character: Muzan Kibutsuji, voice: Toshihiko Seki, villain: true }
  soundtrack:
    - { type: opening, title: Mugen, artist: "MY FIRST STORY, HYDE" }
    - { type: ending, title: Tokoshie, artist: "HYDE, MY FIRST STORY" }

- id: 55791
  title: "[Oshi no Ko] 2nd Season"
  titlePt: Oshi no Ko 2
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2024
  studios: [Doga Kobo]
  source: manga
  genres: [drama, supernatural, seinen]
  prequel: 52034
  score: 8.5
  synopsis: >-
    Aqua entra no elenco da adaptação teatral do mangá Tokyo Blade para investigar a companhia Lala Lai, ligada ao
    passado de Ai. Nos ensaios, Kana Arima e Akane Kurokawa reacendem uma rivalidade de infância, e a autora da obra
    ameaça vetar o roteiro. Para convencer no palco, ele terá de mexer no próprio trauma.
  cast:
    - { character: Aqua Hoshino, voice: Takeo Otsuka }
    - { character: Kana Arima, voice: Megumi Han }
    - { character: Akane Kurokawa, voice: Manaka Iwami }
  soundtrack:
    - { type: opening, title: Fatal, artist: GEMN }
    - { type: ending, title: Burning, artist: Hitsujibungaku }

- id: 55813
  title: "Mashle: Shinkakusha Kouho Senbatsu Shiken-hen"
  titlePt: "Mashle: Magia e Músculos 2"
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2024
  studios: [A-1 Pictures]
  source: manga
  genres: [action, comedy, fantasy, school, shounen]
  prequel: 52211
  score: 7.8
  synopsis: >-
    O segredo vazou, e Mash é levado ao Departamento de Magia para ser julgado por não ter poder algum. A sentença
    fica suspensa com uma condição: ele precisa se classificar no exame de candidatos a Visionário Divino. Finn,
    Lance e Dot também competem, e a organização Innocent Zero está de olho no rapaz.
  cast:
    - { character: Mash Burnedead, voice: Chiaki Kobayashi }
    - { character: Finn Ames, voice: Reiji Kawashima }
    - { character: Lance Crown, voice: Kaito Ishikawa }
  soundtrack:
    - { type: opening, title: Bling-Bang-Bang-Born, artist: Creepy Nuts }
    - { type: ending, title: Tokyo's Way!, artist: Shiritsu Ebisu Chuugaku }

- id: 55866
  title: Yubisaki to Renren
  aliases: [A Sign of Affection]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2024
  studios: [Ajia-do]
  source: manga
  genres: [romance, shoujo]
  score: 8.2
  synopsis: >-
    Yuki é universitária, surda de nascença, e vive num círculo pequeno e seguro. No trem, recebe ajuda de Itsuomi,
    veterano poliglota que viaja o mundo de mochila e não sabe nada de língua de sinais. Curioso, ele pede para
    entrar no mundo dela, e Yuki percebe que quer conhecer o dele também.

- id: 55888
  title: "Mushoku Tensei II: Isekai Ittara Honki Dasu Part 2"
  titlePt: "Mushoku Tensei: Jobless Reincarnation 2, Parte 2"
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2024
  studios: [Studio Bind]
  source: light-novel
  genres: [adventure, drama, fantasy, isekai]
  prequel: 51179
  score: 8.4
  synopsis: >-
    Decidido a construir uma vida com Sylphiette, Rudeus procura uma casa em Sharia e se prepara para receber as
    irmãs Norn e Aisha, que mal o conhecem. Pela primeira vez em duas vidas, ele tem um lar de que cuidar. Longe
    dali, o pai continua procurando Zenith, e essa busca ainda vai cobrar dele uma escolha.
  cast:
    - { character: Rudeus Greyrat, voice: Yumi Uchiyama }
    - { character: Sylphiette, voice: Ai Kayano }
    - { character: Paul Greyrat, voice: Toshiyuki Morikawa }
  soundtrack:
    - { type: opening, title: On the Front Line, artist: hitorie }
    - { type: ending, title: Mamoritai Mono, artist: Yuiko Ohara }
