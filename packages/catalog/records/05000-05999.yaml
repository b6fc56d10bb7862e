- id: 5114
  title: "Fullmetal Alchemist: Brotherhood"
  aliases: [FMAB, FMA Brotherhood, Hagane no Renkinjutsushi]
  format: tv
  episodes: 64
  duration: 24
  season: spring
  year: 2009
  studios: [Bones]
  source: manga
  genres: [action, adventure, drama, fantasy, military, shounen]
  score: 9.1
  synopsis: >-
    Ao tentar ressuscitar a mãe com alquimia, Edward Elric perde um braço e uma perna, e seu irmão Alphonse fica com
    a alma presa a uma armadura. Ed entra para o exército a fim de procurar a Pedra Filosofal, que pode lhes
    devolver os corpos. A busca esbarra nos homúnculos e em segredos que envolvem o país inteiro.
  cast:
    - { character: Edward Elric, voice: Romi Park, voicePt: Marcelo Campos }
    - { character: Alphonse Elric, voice: Rie Kugimiya, voicePt: Rodrigo Andreatto }
    - { character: Roy Mustang, voice: Shinichiro Miki, voicePt: Hermes Baroli }
    - { character: Winry Rockbell, voice: Megumi Takamoto }
    - { character: Inveja, voice: Minami Takayama, villain: true }
  soundtrack:
    - { type: opening, title: again, artist: YUI }
    - { type: opening, title: Hologram, artist: NICO Touches the Walls }
    - { type: opening, title: Golden Time Lover, artist: Sukima Switch }
    - { type: ending, title: Uso, artist: SID }

- id: 5258
  title: "Hajime no Ippo: New Challenger"
  aliases: ["Fighting Spirit: New Challenger"]
  format: tv
  episodes: 26
  duration: 23
  season: winter
  year: 2009
  studios: [Madhouse]
  source: manga
  genres: [sports, comedy, drama, shounen]
  prequel: 263
  sequel: 19647
  score: 8.7
  synopsis: >-
    Agora dono de um cinturão, Ippo aprende que defender o título pesa tanto quanto conquistá-lo. Ao redor dele, os
    veteranos miram mais alto: Miyata busca espaço no Oriente, Eiji Date prepara um novo desafio mundial e Takamura
    sofre com a balança antes de encarar o campeão Bryan Hawk.
  cast:
    - { character: Ippo Makunouchi, voice: Kohei Kiyasu }
    - { character: Mamoru Takamura, voice: Rikiya Koyama }
    - { character: Ichiro Miyata, voice: Tomokazu Seki }
    - { character: Bryan Hawk, voice: Akio Otsuka, villain: true }
  soundtrack:
    - { type: opening, title: Hekireki, artist: Last Alliance }
    - { type: ending, title: "8AM", artist: coldrain }
