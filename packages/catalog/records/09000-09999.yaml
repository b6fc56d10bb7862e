- id: 9253
  title: "Steins;Gate"
  format: tv
  episodes: 24
  duration: 24
  season: spring
  year: 2011
  studios: [White Fox]
  source: visual-novel
  genres: [drama, sci-fi, suspense, psychological]
  sequel: 11577
  score: 9.1
  synopsis: >-
    Rintaro Okabe se apresenta como cientista louco e inventa bugigangas num apartamento de Akihabara com os amigos
    Mayuri e Daru. Por acidente, o micro-ondas do grupo passa a mandar mensagens para o passado. Com a pesquisadora
    Kurisu Makise, eles testam a descoberta, e só Okabe se lembra do que cada envio mudou.
  cast:
    - { character: Rintaro Okabe, voice: Mamoru Miyano }
    - { character: Kurisu Makise, voice: Asami Imai }
    - { character: Mayuri Shiina, voice: Kana Hanazawa }
    - { character: Itaru Hashida, voice: Tomokazu Seki }
  soundtrack:
    - { type: opening, title: Hacking to the Gate, artist: Kanako Ito }
    - { type: ending, title: Toki Tsukasadoru Juuni no Meiyaku, artist: Yui Sakakibara }

- id: 9919
  title: Ao no Exorcist
  titlePt: Blue Exorcist
  format: tv
  episodes: 25
  duration: 24
  season: spring
  year: 2011
  studios: [A-1 Pictures]
  source: manga
  genres: [action, supernatural, school, shounen]
  sequel: 33506
  score: 7.5
  synopsis: >-
    Criado pelo padre Shiro Fujimoto junto com o gêmeo Yukio, o briguento Rin Okumura descobre da pior maneira que é
    filho de Satã. Em vez de seguir o pai para o inferno, decide virar exorcista para derrotá-lo. Na Academia Vera
    Cruz, precisa esconder dos colegas as chamas azuis que denunciam sua origem.
  cast:
    - { character: Rin Okumura, voice: Nobuhiko Okamoto }
    - { character: Yukio Okumura, voice: Jun Fukuyama }
    - { character: Shiemi Moriyama, voice: Kana Hanazawa }
    - { character: Mephisto Pheles, voice: Hiroshi Kamiya }
  soundtrack:
    - { type: opening, title: CORE PRIDE, artist: UVERworld }
    - { type: opening, title: IN MY WORLD, artist: ROOKiEZ is PUNK'D }
    - { type: ending, title: Take off, artist: "2PM" }

- id: 9969
  title: "Gintama'"
  titlePt: Gintama 2ª temporada
  aliases: [Gintama Season 2]
  format: tv
  episodes: 51
  duration: 24
  season: spring
  year: 2011
  studios: [Sunrise]
  source: manga
  genres: [action, comedy, sci-fi, historical, shounen]
  prequel: 918
  sequel: 15417
  score: 9.0
  synopsis: >-
    Shinpachi volta de uma folga e encontra Gintoki, Kagura e o resto de Edo irreconhecíveis, como se anos tivessem
    passado sem ele. Desfeita a confusão, a Yorozuya retoma os bicos absurdos de sempre. O clima pesa quando os
    quatro chefões de Kabukicho entram em disputa e a senhoria Otose fica no meio do fogo cruzado.
  cast:
    - { character: Gintoki Sakata, voice: Tomokazu Sugita }
    - { character: Shinpachi Shimura, voice: Daisuke Sakaguchi }
    - { character: Kagura, voice: Rie Kugimiya }
    - { character: Otose, voice: Kujira }
  soundtrack:
    - { type: opening, title: Tougenkyou Alien, artist: serial TV drama }
    - { type: ending, title: Samurai Heart (Some Like It Hot!!), artist: SPYAIR }
