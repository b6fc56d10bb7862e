- id: 42310
  title: "Cyberpunk: Edgerunners"
  titlePt: "Cyberpunk: Mercenários"
  format: ona
  episodes: 10
  duration: 25
  season: summer
  year: 2022
  studios: [Trigger]
  source: game
  genres: [action, sci-fi, drama]
  score: 8.6
  synopsis: >-
    David Martinez é o aluno pobre de uma academia de elite em Night City, até perder de uma vez o pouco que tinha.
    Ele instala na coluna um implante militar que o deixa mais rápido que as balas e, por meio da hacker Lucy, entra
    para um bando de mercenários. Cada nova peça no corpo cobra um pouco da sanidade.
  cast:
    - { character: David Martinez, voice: KENN }
    - { character: Lucy, voice: Aoi Yuki }
    - { character: Maine, voice: Hiroki Tochi }
    - { character: Rebecca, voice: Tomoyo Kurosawa }
  soundtrack:
    - { type: opening, title: This Fffire, artist: Franz Ferdinand }
    - { type: ending, title: Let You Down, artist: Dawid Podsiadło }

- id: 42938
  title: "Fruits Basket: The Final"
  titlePt: "Fruits Basket: Temporada Final"
  aliases: [Furuba 3]
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2021
  studios: [TMS Entertainment]
  source: manga
  genres: [drama, romance, supernatural, shoujo]
  prequel: 40417
  score: 9.0
  synopsis: >-
    Tohru Honda agora conhece o segredo de Akito e tem pouco tempo para quebrar a maldição do zodíaco antes que Kyo
    seja trancafiado. O laço que prende os Sohma dá sinais de desgaste, e isso torna quem chefia a família ainda
    mais instável. Para ajudar os outros, Tohru terá de admitir o que ela mesma deseja.
  cast:
    - { character: Tohru Honda, voice: Manaka Iwami }
    - { character: Kyo Sohma, voice: Yuma Uchida }
    - { character: Yuki Sohma, voice: Nobunaga Shimazaki }
    - { character: Akito Sohma, voice: Maaya Sakamoto }
  soundtrack:
    - { type: opening, title: Pleasure, artist: WARPs UP }
    - { type: ending, title: Haru Urara, artist: GENIC }
