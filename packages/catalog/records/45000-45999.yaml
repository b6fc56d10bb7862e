- id: 45576
  title: "Mushoku Tensei: Isekai Ittara Honki Dasu Part 2"
  titlePt: "Mushoku Tensei: Jobless Reincarnation Parte 2"
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2021
  studios: [Studio Bind]
  source: light-novel
  genres: [adventure, drama, fantasy, isekai]
  prequel: 39535
  sequel: 51179
  score: 8.6
  synopsis: >-
    Lançados no Continente Demônio pelo desastre de mana, Rudeus e Eris seguem a longa volta para casa sob a
    proteção do guerreiro Ruijerd. No porto, a fama da raça superd torna a travessia caríssima, e um conselho do
    Deus-Homem leva Rudeus a um encontro estranho. Ele ainda não sabe o que houve com a família.
  cast:
    - { character: Rudeus Greyrat, voice: Yumi Uchiyama }
    - { character: Eris Boreas Greyrat, voice: Ai Kakuma }
    - { character: Ruijerd Superdia, voice: Daisuke Namikawa }
  soundtrack:
    - { type: ending, title: Kaze to Iku Michi, artist: Yuiko Ohara }

- id: 45613
  title: Kawaii dake ja Nai Shikimori-san
  aliases: [Shikimori's Not Just a Cutie]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2022
  studios: [Doga Kobo]
  source: manga
  genres: [comedy, romance, school]
  score: 6.9
  synopsis: >-
    Izumi é tão azarado que placas despencam e bolas mudam de rumo em sua direção. Sua sorte é namorar Shikimori,
    uma garota doce que, ao menor sinal de perigo, fecha a cara e o salva com pose de galã. Com os amigos Inuzuka,
    Nekozaki e Hachimitsu, o casal atravessa festivais e passeios do colégio.
  cast:
    - { character: Shikimori, voice: Saori Onishi }
    - { character: Izumi, voice: Shuichiro Umeda }
    - { character: Inuzuka, voice: Nobuhiko Okamoto }
  soundtrack:
    - { type: opening, title: Honey Jet Coaster, artist: "Nasuo☆" }
    - { type: ending, title: Route BLUE, artist: Yuki Nakashima }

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
