- id: 19815
  title: No Game No Life
  aliases: [NGNL]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2014
  studios: [Madhouse]
  source: light-novel
  genres: [comedy, fantasy, ecchi, isekai]
  prequel: 33674
  score: 8.0
  synopsis: >-
    Os irmãos Sora e Shiro não saem do quarto e nunca perderam uma partida na internet. Depois de vencerem o deus
    Tet no xadrez, são levados a Disboard, onde a violência é proibida e até fronteiras se decidem em jogos. A dupla
    assume a causa dos humanos, a mais fraca das dezesseis raças, e mira o próprio Tet.
  cast:
    - { character: Sora, voice: Yoshitsugu Matsuoka }
    - { character: Shiro, voice: Ai Kayano }
    - { character: Stephanie Dola, voice: Yoko Hikasa }
    - { character: Jibril, voice: Yukari Tamura }
  soundtrack:
    - { type: opening, title: This game, artist: Konomi Suzuki }
    - { type: ending, title: Oración, artist: Ai Kayano }
