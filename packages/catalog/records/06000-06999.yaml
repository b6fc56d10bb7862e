- id: 6547
  title: Angel Beats!
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2010
  studios: [P.A. Works]
  source: original
  genres: [drama, fantasy, comedy, school]
  score: 8.1
  synopsis: >-
    Otonashi acorda sem memória no pátio de um colégio e ouve de Yuri, uma garota com um rifle, que os dois estão
    mortos. Ela lidera um grupo de estudantes revoltados com a vida que tiveram e em guerra contra Anjo, a
    presidente do grêmio. Naquele lugar ninguém morre de novo, mas quem se conforma desaparece.
  cast:
    - { character: Yuzuru Otonashi, voice: Hiroshi Kamiya }
    - { character: Yuri Nakamura, voice: Harumi Sakurai }
    - { character: Anjo, voice: Kana Hanazawa }
    - { character: Hideki Hinata, voice: Ryohei Kimura }
  soundtrack:
    - { type: opening, title: "My Soul, Your Beats!", artist: Lia }
    - { type: ending, title: Brave Song, artist: Aoi Tada }

- id: 6702
  title: Fairy Tail
  aliases: [FT]
  format: tv
  episodes: 175
  duration: 24
  season: fall
  year: 2009
  studios: [A-1 Pictures, Satelight]
  source: manga
  genres: [action, adventure, fantasy, comedy, shounen]
  sequel: 22043
  score: 7.6
  synopsis: >-
    Lucy Heartfilia sonha em entrar para a guilda de magos mais famosa e mais destrutiva de Fiore. A chance surge
    quando ela conhece Natsu, que cospe fogo e procura o dragão que o criou, e o gato voador Happy. Com Gray e Erza,
    o grupo aceita missões cuja recompensa raramente cobre o estrago.
  cast:
    - { character: Natsu Dragneel, voice: Tetsuya Kakihara }
    - { character: Lucy Heartfilia, voice: Aya Hirano }
    - { character: Erza Scarlet, voice: Sayaka Ohara }
    - { character: Gray Fullbuster, voice: Yuichi Nakamura }
    - { character: Happy, voice: Rie Kugimiya }
  soundtrack:
    - { type: opening, title: Snow fairy, artist: FUNKIST }
    - { type: ending, title: "Kanpeki gu~ no ne", artist: Watarirouka Hashiritai }
