- id: 10620
  title: Mirai Nikki (TV)
  aliases: [The Future Diary, Diário do Futuro]
  format: tv
  episodes: 26
  duration: 23
  season: fall
  year: 2011
  studios: [Asread]
  source: manga
  genres: [action, suspense, supernatural, psychological, shounen]
  sequel: 16762
  score: 7.4
  synopsis: >-
    O solitário Yukiteru Amano anota tudo no celular, até o dia em que o diário passa a mostrar o futuro. Ele foi
    escolhido por Deus Ex Machina para um jogo em que doze portadores devem se matar, e o último herda o trono
    divino. Sua maior proteção é também seu maior medo: Yuno Gasai, colega obcecada por ele.
  cast:
    - { character: Yukiteru Amano, voice: Misuzu Togashi }
    - { character: Yuno Gasai, voice: Tomosa Murata }
    - { character: Minene Uryu, voice: Mai Aizawa }
    - { character: Aru Akise, voice: Akira Ishida }
  soundtrack:
    - { type: opening, title: Kuusou Mesorogiwi, artist: Yousei Teikoku }
    - { type: ending, title: Blood Teller, artist: Faylan }
