- id: 50160
  title: Kingdom 4th Season
  titlePt: Kingdom 4ª temporada
  format: tv
  episodes: 26
  duration: 24
  season: spring
  year: 2022
  studios: [Pierrot, Studio Signpost]
  source: manga
  genres: [action, historical, military, seinen]
  prequel: 40682
  sequel: 53223
  score: 8.7
  synopsis: >-
    Qin mal se recuperou da guerra contra a coalizão e já enfrenta uma revolta que envolve Seikyo, irmão do rei.
    Shin disputa com Ouhon os méritos que levam ao posto de general. Na capital, aproxima-se a cerimônia de
    maioridade de Ei Sei, data em que sua longa queda de braço com o chanceler Ryofui terá de acabar.
  cast:
    - { character: Shin, voice: Masakazu Morita }
    - { character: Ei Sei, voice: Jun Fukuyama }
    - { character: Karyo Ten, voice: Rie Kugimiya }
    - { character: Kyokai, voice: Yoko Hikasa }
    - { character: Ryofui, voice: Tessho Genda, villain: true }
  soundtrack:
    - { type: opening, title: "Rei -ray-", artist: SUIREN }
    - { type: ending, title: Genyou, artist: Haku }

- id: 50172
  title: Mob Psycho 100 III
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2022
  studios: [Bones]
  source: manga
  genres: [action, comedy, supernatural]
  prequel: 37510
  score: 8.7
  synopsis: >-
    Um formulário sobre planos de carreira deixa Mob mais aflito do que qualquer assombração. Enquanto ele pensa no
    futuro, o brócolis gigante que brotou no meio da cidade vira objeto de culto e desperta a velha ambição de
    Covinhas. Falta ainda o maior desafio do garoto: dizer a Tsubomi o que sente.
  cast:
    - { character: Shigeo Kageyama, voice: Setsuo Ito }
    - { character: Arataka Reigen, voice: Takahiro Sakurai }
    - { character: Covinhas, voice: Akio Otsuka }
    - { character: Teruki Hanazawa, voice: Yoshitsugu Matsuoka }
  soundtrack:
    - { type: opening, title: "1", artist: MOB CHOIR }
    - { type: ending, title: Cobalt, artist: MOB CHOIR }

- id: 50265
  title: Spy x Family
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2022
  studios: [Wit Studio, CloverWorks]
  source: manga
  genres: [action, comedy, shounen]
  sequel: 50602
  score: 8.4
  synopsis: >-
    Para se aproximar de um político recluso, o espião Twilight precisa arranjar esposa e filha em uma semana. Sob o
    nome de Loid Forger, adota Anya e se casa com Yor, sem saber que a menina lê mentes e que a mulher é assassina
    profissional. A paz entre dois países passa a depender de uma vaga no Colégio Éden.
  cast:
    - { character: Loid Forger, voice: Takuya Eguchi }
    - { character: Anya Forger, voice: Atsumi Tanezaki }
    - { character: Yor Forger, voice: Saori Hayami }
    - { character: Damian Desmond, voice: Natsumi Fujiwara }
  soundtrack:
    - { type: opening, title: Mixed Nuts, artist: Official HIGE DANdism }
    - { type: ending, title: Kigeki, artist: Gen Hoshino }

- id: 50399
  title: Tian Guan Cifu Er
  aliases: [Heaven Official's Blessing Season 2, TGCF 2]
  format: ona
  episodes: 12
  season: fall
  year: 2023
  studios: [Red Dog Culture House]
  source: web-novel
  genres: [action, adventure, drama, fantasy, historical]
  prequel: 40730
  score: 8.6
  synopsis: >-
    Um pedido de socorro de um oficial celestial leva Xie Lian, o deus mais azarado dos céus, a se infiltrar na
    Cidade Fantasma. O lugar pertence a Hua Cheng, o temido rei dos fantasmas que ele conheceu como San Lang. A
    missão abala a confiança entre os dois e desenterra um episódio sangrento do passado de Xie Lian.
