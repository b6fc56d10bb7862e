- id: 49387
  title: Vinland Saga Season 2
  titlePt: Vinland Saga 2ª temporada
  format: tv
  episodes: 24
  duration: 25
  season: winter
  year: 2023
  studios: [MAPPA]
  source: manga
  genres: [action, drama, historical, seinen]
  prequel: 37521
  score: 8.8
  synopsis: >-
    Escravizado após perder a família, o camponês Einar é comprado por um fazendeiro da Dinamarca e posto para
    derrubar uma floresta ao lado de um rapaz apático chamado Thorfinn. A colheita pode pagar a liberdade dos dois.
    No trabalho com a terra, o ex-guerreiro começa a encarar os mortos que deixou pelo caminho.
  cast:
    - { character: Thorfinn, voice: Yuto Uemura }
    - { character: Einar, voice: Shunsuke Takeuchi }
    - { character: Canute, voice: Kensho Ono }
    - { character: Arnheid, voice: Mayumi Sako }
  soundtrack:
    - { type: opening, title: River, artist: Anonymouz }
    - { type: opening, title: Paradox, artist: Survive Said The Prophet }
    - { type: ending, title: Without Love, artist: LMYK }
