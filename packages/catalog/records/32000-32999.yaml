- id: 32182
  title: Mob Psycho 100
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2016
  studios: [Bones]
  source: manga
  genres: [action, comedy, supernatural]
  sequel: 37510
  score: 8.5
  synopsis: >-
    Shigeo Kageyama, o Mob, é um paranormal poderosíssimo que só queria ser popular e ganhar músculos. Ele faz
    exorcismos por uns trocados para Reigen, um charlatão que considera seu mestre. Para não machucar ninguém, o
    garoto reprime tudo o que sente, mas o contador sobe, e aos 100% algo explode.
  cast:
    - { character: Shigeo Kageyama, voice: Setsuo Ito }
    - { character: Arataka Reigen, voice: Takahiro Sakurai }
    - { character: Covinhas, voice: Akio Otsuka }
    - { character: Ritsu Kageyama, voice: Miyu Irino }
  soundtrack:
    - { type: opening, title: "99", artist: MOB CHOIR }
    - { type: ending, title: Refrain Boy, artist: ALL OFF }

- id: 32281
  title: Kimi no Na wa.
  titlePt: Your Name
  aliases: [Seu Nome]
  format: movie
  episodes: 1
  duration: 106
  season: summer
  year: 2016
  studios: [CoMix Wave Films]
  source: original
  genres: [drama, romance, supernatural]
  score: 8.8
  synopsis: >-
    Mitsuha está farta da vida na cidadezinha de Itomori; Taki estuda e trabalha como garçom em Tóquio. Sem se
    conhecerem, os dois passam a acordar no corpo um do outro e combinam regras por recados no celular. Um cometa se
    aproxima da Terra, e a vontade de se encontrarem pessoalmente só aumenta.
  cast:
    - { character: Taki Tachibana, voice: Ryunosuke Kamiki }
    - { character: Mitsuha Miyamizu, voice: Mone Kamishiraishi }
    - { character: Miki Okudera, voice: Masami Nagasawa }
    - { character: Yotsuha Miyamizu, voice: Kanon Tani }
  soundtrack:
    - { type: opening, title: Yume Tourou, artist: RADWIMPS }
    - { type: ending, title: Nandemonaiya, artist: RADWIMPS }

- id: 32935
  title: Haikyuu!! Karasuno Koukou vs. Shiratorizawa Gakuen Koukou
  titlePt: Haikyu!! 3ª temporada
  aliases: [Haikyuu!! 3rd Season]
  format: tv
  episodes: 10
  duration: 24
  season: fall
  year: 2016
  studios: [Production I.G]
  source: manga
  genres: [sports, drama, school, shounen]
  prequel: 28891
  sequel: 38883
  score: 8.8
  synopsis: >-
    Uma única partida separa o Karasuno do campeonato nacional: a final de Miyagi, em cinco sets, contra o
    Shiratorizawa. Do outro lado da rede está o canhoto Ushijima, um dos melhores atacantes do país. Hinata e
    Kageyama não bastam, e o time passa a depender do bloqueio de Tsukishima, que sempre disse que era só um clube.
  cast:
    - { character: Shoyo Hinata, voice: Ayumu Murase }
    - { character: Tobio Kageyama, voice: Kaito Ishikawa }
    - { character: Kei Tsukishima, voice: Koki Uchiyama }
    - { character: Wakatoshi Ushijima, voice: Ryota Takeuchi }
  soundtrack:
    - { type: opening, title: Hikariare, artist: BURNOUT SYNDROMES }
    - { type: ending, title: Mashi Mashi, artist: NICO Touches the Walls }
