- id: 21881
  title: Sword Art Online II
  aliases: [SAO 2]
  format: tv
  episodes: 24
  duration: 23
  season: summer
  year: 2014
  studios: [A-1 Pictures]
  source: light-novel
  genres: [action, adventure, fantasy, romance]
  prequel: 11757
  sequel: 31765
  score: 6.7
  synopsis: >-
    Um jogador que se intitula Death Gun atira em avatares de Gun Gale Online, e os donos aparecem mortos no mundo
    real. A pedido do governo, Kirito entra nesse jogo de armas de fogo para investigar. Ele se inscreve no grande
    torneio e conhece Sinon, atiradora de elite que joga para enfrentar um trauma.
  cast:
    - { character: Kirito, voice: Yoshitsugu Matsuoka }
    - { character: Sinon, voice: Miyuki Sawashiro }
    - { character: Asuna, voice: Haruka Tomatsu }
    - { character: Yuuki, voice: Aoi Yuki }
  soundtrack:
    - { type: opening, title: IGNITE, artist: Eir Aoi }
    - { type: opening, title: courage, artist: Haruka Tomatsu }
    - { type: ending, title: Startear, artist: Luna Haruna }

- id: 21939
  title: Mushishi Zoku Shou
  aliases: ["Mushi-shi: Next Passage"]
  format: tv
  episodes: 10
  duration: 24
  season: spring
  year: 2014
  studios: [Artland]
  source: manga
  genres: [adventure, mystery, slice-of-life, supernatural, seinen]
  prequel: 457
  sequel: 24701
  score: 8.7
  synopsis: >-
    Ginko volta à estrada com sua caixa de madeira nas costas, atendendo gente tocada pelos mushi. Um fabricante de
    saquê tenta repetir a bebida luminosa do pai, conchas cantam antes de uma desgraça e a neve insiste em cair
    sobre um só rapaz. Nem todo caso tem cura, e às vezes basta entender o que se perdeu.
  soundtrack:
    - { type: opening, title: Shiver, artist: Lucy Rose }
