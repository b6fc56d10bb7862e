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

- id: 50346
  title: Yofukashi no Uta
  titlePt: Call of the Night
  format: tv
  episodes: 13
  duration: 22
  season: summer
  year: 2022
  studios: [LIDENFILMS]
  source: manga
  genres: [romance, supernatural, shounen]
  sequel: 58390
  score: 8.0
  synopsis: >-
    Sem sono e sem vontade de ir à escola, Kou Yamori sai escondido de madrugada e descobre uma cidade só sua.
    Nazuna Nanakusa, a vampira que o leva para passear, parece ter a vida que ele quer. Para ser transformado,
    porém, é preciso estar apaixonado por quem morde, e Kou nem sabe o que é gostar de alguém.
  cast:
    - { character: Kou Yamori, voice: Gen Sato }
    - { character: Nazuna Nanakusa, voice: Sora Amamiya }
    - { character: Akira Asai, voice: Yumiri Hanamori }
  soundtrack:
    - { type: opening, title: Daten, artist: Creepy Nuts }
    - { type: ending, title: Yofukashi no Uta, artist: Creepy Nuts }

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

- id: 50602
  title: Spy x Family Part 2
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2022
  studios: [Wit Studio, CloverWorks]
  source: manga
  genres: [action, comedy, shounen]
  prequel: 50265
  sequel: 53887
  score: 8.2
  synopsis: >-
    Anya ganhou sua primeira estrela e quer um cachorro de prêmio. Na busca, esbarra num cão enorme que enxerga o
    futuro e está nas mãos de terroristas. Loid segue tentando chegar a Donovan Desmond, Yor se esforça para parecer
    uma esposa normal, e cada Forger continua escondendo dos outros quem é.
  cast:
    - { character: Loid Forger, voice: Takuya Eguchi }
    - { character: Anya Forger, voice: Atsumi Tanezaki }
    - { character: Yor Forger, voice: Saori Hayami }
  soundtrack:
    - { type: opening, title: Souvenir, artist: Bump of Chicken }
    - { type: ending, title: Shikisai, artist: yama }

- id: 50631
  title: "Komi-san wa, Comyushou desu. 2nd Season"
  titlePt: Komi Can't Communicate 2
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2022
  studios: [OLM]
  source: manga
  genres: [comedy, romance, school, shounen]
  prequel: 48926
  score: 8.0
  synopsis: >-
    O inverno chega e o caderno de amigos de Komi já tem algumas páginas. Tadano conhece Katai, um grandalhão com
    cara de delinquente que sofre da mesma timidez que ela. Entre o Natal, a excursão da escola e o Dia dos
    Namorados, Komi arrisca novas palavras e começa a notar o que sente por seu primeiro amigo.
  cast:
    - { character: Shouko Komi, voice: Aoi Koga }
    - { character: Hitohito Tadano, voice: Gakuto Kajiwara }
    - { character: Najimi Osana, voice: Rie Murakawa }
  soundtrack:
    - { type: opening, title: Ao 100 Iro, artist: Miku Ito }
    - { type: ending, title: Koshaberi Biyori, artist: FantasticYouth }

- id: 50709
  title: Lycoris Recoil
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2022
  studios: [A-1 Pictures]
  source: original
  genres: [action, comedy]
  score: 8.1
  synopsis: >-
    A paz do Japão é mantida em segredo pelas Lycoris, órfãs de uniforme escolar que eliminam criminosos. Punida por
    desobedecer a uma ordem, Takina Inoue é mandada para o café LycoReco, onde vira parceira de Chisato Nishikigi, a
    melhor agente de todas, que desvia de balas, ajuda a vizinhança e se recusa a matar.
  cast:
    - { character: Chisato Nishikigi, voice: Chika Anzai }
    - { character: Takina Inoue, voice: Shion Wakayama }
    - { character: Majima, voice: Yoshitsugu Matsuoka, villain: true }
  soundtrack:
    - { type: opening, title: ALIVE, artist: ClariS }
    - { type: ending, title: Hana no Tou, artist: Sayuri }
