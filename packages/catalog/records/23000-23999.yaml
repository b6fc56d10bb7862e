- id: 23273
  title: Shigatsu wa Kimi no Uso
  titlePt: Your Lie in April
  aliases: [Sua Mentira em Abril]
  format: tv
  episodes: 22
  duration: 22
  season: fall
  year: 2014
  studios: [A-1 Pictures]
  source: manga
  genres: [drama, romance, music, school, shounen]
  score: 8.6
  synopsis: >-
    Pianista prodígio, Kousei Arima deixou de ouvir o som do próprio piano depois da morte da mãe e abandonou os
    palcos. Numa tarde de abril ele conhece Kaori Miyazono, violinista que ignora a partitura e diz gostar de seu
    melhor amigo. Sem pedir licença, ela o nomeia seu acompanhante e o arrasta de volta à música.
  cast:
    - { character: Kousei Arima, voice: Natsuki Hanae }
    - { character: Kaori Miyazono, voice: Risa Taneda }
    - { character: Tsubaki Sawabe, voice: Ayane Sakura }
    - { character: Ryota Watari, voice: Ryota Osaka }
  soundtrack:
    - { type: opening, title: Hikaru Nara, artist: Goose house }
    - { type: ending, title: Kirameki, artist: wacci }
    - { type: ending, title: Orange, artist: "7!!" }

- id: 23755
  title: Nanatsu no Taizai
  titlePt: The Seven Deadly Sins
  aliases: [Os Sete Pecados Capitais, NNT]
  format: tv
  episodes: 24
  duration: 24
  season: fall
  year: 2014
  studios: [A-1 Pictures]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  sequel: 31722
  score: 7.6
  synopsis: >-
    Os Cavaleiros Sagrados deram um golpe em Liones, e a princesa Elizabeth foge para procurar os Sete Pecados
    Capitais, guerreiros acusados de traição dez anos antes. Ela desmaia justamente na taverna do capitão do grupo,
    Meliodas. Com o porco falante Hawk, os dois saem pelo reino para reunir os outros seis.
  cast:
    - { character: Meliodas, voice: Yuki Kaji }
    - { character: Elizabeth Liones, voice: Sora Amamiya }
    - { character: Ban, voice: Tatsuhisa Suzuki }
    - { character: Diane, voice: Aoi Yuki }
    - { character: King, voice: Jun Fukuyama }
    - { character: Hendrickson, voice: Yuya Uchida, villain: true }
  soundtrack:
    - { type: opening, title: Netsujou no Spectrum, artist: Ikimono-gakari }
    - { type: opening, title: Seven Deadly Sins, artist: MAN WITH A MISSION }
    - { type: ending, title: "7 -seven-", artist: "FLOW × GRANRODEO" }
