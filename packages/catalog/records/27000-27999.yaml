- id: 27899
  title: "Tokyo Ghoul √A"
  aliases: [Tokyo Ghoul Root A, Tokyo Ghoul 2]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2015
  studios: [Pierrot]
  source: manga
  genres: [action, horror, suspense, psychological, seinen]
  prequel: 22319
  sequel: 36511
  score: 7.0
  synopsis: >-
    Transformado pelo que passou no cativeiro, Kaneki vira as costas para o Anteiku e se junta à Aogiri, a
    organização mais violenta dos ghouls. Touka tenta seguir com os estudos sem entender a escolha. Do lado humano,
    Amon e sua nova parceira, Akira, fecham o cerco ao 20º distrito em busca da Coruja.
  cast:
    - { character: Ken Kaneki, voice: Natsuki Hanae }
    - { character: Touka Kirishima, voice: Sora Amamiya }
    - { character: Kotaro Amon, voice: Katsuyuki Konishi }
    - { character: Juuzou Suzuya, voice: Rie Kugimiya }
  soundtrack:
    - { type: opening, title: Munou, artist: österreich }
    - { type: ending, title: Kisetsu wa Tsugitsugi Shindeiku, artist: amazarashi }
