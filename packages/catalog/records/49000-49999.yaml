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

- id: 49458
  title: Kono Subarashii Sekai ni Shukufuku wo! 3
  titlePt: KonoSuba 3
  format: tv
  episodes: 11
  duration: 23
  season: spring
  year: 2024
  studios: [Drive]
  source: light-novel
  genres: [adventure, comedy, fantasy, isekai]
  prequel: 38040
  score: 8.3
  synopsis: >-
    Os feitos do grupo de Kazuma chegam aos ouvidos da princesa Iris, que convida os aventureiros para jantar.
    Darkness entra em pânico, certa de que Aqua e Megumin vão desonrar sua família. Kazuma, por sua vez, cai nas
    graças da menina, prova a vida mansa do castelo e não tem a menor intenção de ir embora.
  cast:
    - { character: Kazuma Satou, voice: Jun Fukushima }
    - { character: Aqua, voice: Sora Amamiya }
    - { character: Megumin, voice: Rie Takahashi }
    - { character: Darkness, voice: Ai Kayano }
  soundtrack:
    - { type: opening, title: Growing Up, artist: Machico }
    - { type: ending, title: Ano Hi no Mama no Bokura, artist: "Sora Amamiya, Rie Takahashi, Ai Kayano" }

- id: 49596
  title: Blue Lock
  format: tv
  episodes: 24
  duration: 23
  season: fall
  year: 2022
  studios: ["8bit"]
  source: manga
  genres: [sports, shounen]
  sequel: 54865
  score: 8.1
  synopsis: >-
    Yoichi Isagi passou a bola em vez de chutar, e seu time foi eliminado. Logo depois, é convocado para o Blue
    Lock, onde o técnico Jinpachi Ego confina trezentos atacantes para fabricar o artilheiro egoísta que falta ao
    Japão. Quem cair nunca vestirá a camisa da seleção, e só um deve chegar ao fim.
  cast:
    - { character: Yoichi Isagi, voice: Kazuki Ura }
    - { character: Meguru Bachira, voice: Tasuku Kaito }
    - { character: Jinpachi Ego, voice: Hiroshi Kamiya }
  soundtrack:
    - { type: opening, title: Chaos ga Kiwamaru, artist: UNISON SQUARE GARDEN }
    - { type: ending, title: WINNER, artist: Shugo Nakamura }

- id: 49918
  title: Boku no Hero Academia 6th Season
  titlePt: My Hero Academia 6
  format: tv
  episodes: 25
  duration: 23
  season: fall
  year: 2022
  studios: [Bones]
  source: manga
  genres: [action, school, shounen]
  prequel: 41587
  sequel: 54789
  score: 8.2
  synopsis: >-
    Com as informações do infiltrado Hawks, os heróis lançam um ataque simultâneo ao hospital do doutor Garaki e ao
    esconderijo da Frente de Libertação Paranormal. Deku e os colegas ficam na retaguarda, evacuando civis. Tudo
    depende de chegar a Shigaraki antes que ele desperte com seu novo poder.
  cast:
    - { character: Izuku Midoriya, voice: Daiki Yamashita }
    - { character: Katsuki Bakugo, voice: Nobuhiko Okamoto }
    - { character: Tomura Shigaraki, voice: Koki Uchiyama, villain: true }
  soundtrack:
    - { type: opening, title: Hitamuki, artist: SUPER BEAVER }
    - { type: opening, title: Bokura no, artist: Eve }
    - { type: ending, title: SKETCH, artist: Kiro Akiyama }

- id: 49926
  title: "Kimetsu no Yaiba: Mugen Ressha-hen"
  titlePt: "Demon Slayer: Arco do Trem Infinito"
  format: tv
  episodes: 7
  duration: 25
  season: fall
  year: 2021
  studios: [ufotable]
  source: manga
  genres: [action, supernatural, historical, shounen]
  prequel: 38000
  sequel: 47778
  score: 8.4
  synopsis: >-
    A versão para TV do filme abre com um episódio inédito, em que Kyojuro Rengoku, o Hashira das Chamas, investiga
    ataques perto da ferrovia. Depois, Tanjiro, Zenitsu e Inosuke se juntam a ele no Trem Infinito, onde dezenas de
    passageiros sumiram e um oni prende suas vítimas em sonhos felizes.
  cast:
    - { character: Tanjiro Kamado, voice: Natsuki Hanae }
    - { character: Kyojuro Rengoku, voice: Satoshi Hino }
    - { character: Enmu, voice: Daisuke Hirakawa, villain: true }
  soundtrack:
    - { type: opening, title: Akeboshi, artist: LiSA }
    - { type: ending, title: Shirogane, artist: LiSA }
