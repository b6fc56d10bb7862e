- id: 45649
  title: The First Slam Dunk
  format: movie
  episodes: 1
  duration: 124
  season: fall
  year: 2022
  studios: [Toei Animation, DandeLion Animation Studio]
  source: manga
  genres: [sports, drama, school, shounen]
  prequel: 170
  score: 8.7
  synopsis: >-
    O azarão Shohoku entra em quadra no campeonato nacional contra o Sannoh, o melhor time colegial do Japão. A
    partida é vista pelos olhos do armador Ryota Miyagi, que cresceu em Okinawa à sombra do irmão mais velho. Entre
    um lance e outro de Sakuragi e Rukawa, voltam as lembranças que o prendem ao basquete.
  cast:
    - { character: Ryota Miyagi, voice: Shugo Nakamura }
    - { character: Hanamichi Sakuragi, voice: Subaru Kimura }
    - { character: Hisashi Mitsui, voice: Jun Kasama }
    - { character: Kaede Rukawa, voice: Shinichiro Kamio }
    - { character: Takenori Akagi, voice: Kenta Miyake }
  soundtrack:
    - { type: opening, title: LOVE ROCKETS, artist: The Birthday }
    - { type: ending, title: Dai Zero Kan, artist: "10-FEET" }
