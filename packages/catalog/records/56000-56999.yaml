- id: 56784
  title: "Bleach: Sennen Kessen-hen - Soukoku-tan"
  titlePt: "Bleach: Thousand-Year Blood War - The Conflict"
  aliases: [Bleach TYBW 3]
  format: tv
  episodes: 14
  duration: 24
  season: fall
  year: 2024
  studios: [Pierrot Films]
  source: manga
  genres: [action, adventure, supernatural, shounen]
  prequel: 53998
  sequel: 60636
  score: 8.7
  synopsis: >-
    A guerra sobe ao Palácio Real, onde o Esquadrão Zero é a última barreira entre Yhwach e o Rei das Almas, que
    mantém os mundos de pé. Ichigo e seus amigos correm para lá, e Shunsui reúne o que restou dos capitães para
    segui-los. No caminho está Uryu, que ainda não explicou por que mudou de lado.
  cast:
    - { character: Ichigo Kurosaki, voice: Masakazu Morita }
    - { character: Uryu Ishida, voice: Noriaki Sugiyama }
    - { character: Shunsui Kyoraku, voice: Akio Otsuka }
    - { character: Yhwach, voice: Takayuki Sugo, villain: true }
  soundtrack:
    - { type: opening, title: Kotoba ni Sezu Tomo, artist: SIX LOUNGE }
    - { type: ending, title: MONOCHROME, artist: suisoh }
