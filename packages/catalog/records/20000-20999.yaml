- id: 20507
  title: Noragami
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2014
  studios: [Bones]
  source: manga
  genres: [action, comedy, supernatural, shounen]
  sequel: 30503
  score: 7.9
  synopsis: >-
    Yato é um deus sem templo nem fiéis, que anda de agasalho e atende qualquer pedido por cinco ienes. Ao
    empurrá-lo da frente de um ônibus, a estudante Hiyori Iki fica com a alma escapando do corpo e o contrata para
    resolver o problema. Antes, ele precisa de uma arma, e escolhe o espírito do rebelde Yukine.
  cast:
    - { character: Yato, voice: Hiroshi Kamiya }
    - { character: Hiyori Iki, voice: Maaya Uchida }
    - { character: Yukine, voice: Yuki Kaji }
    - { character: Nora, voice: Rie Kugimiya, villain: true }
  soundtrack:
    - { type: opening, title: Goya no Machiawase, artist: Hello Sleepwalkers }
    - { type: ending, title: Heart Realize, artist: Tia }

- id: 20583
  title: Haikyuu!!
  titlePt: Haikyu!!
  format: tv
  episodes: 25
  duration: 24
  season: spring
  year: 2014
  studios: [Production I.G]
  source: manga
  genres: [sports, comedy, school, shounen]
  sequel: 28891
  score: 8.4
  synopsis: >-
    Baixinho e dono de um salto absurdo, Shoyo Hinata é atropelado em seu único jogo oficial pelo levantador Tobio
    Kageyama e promete revanche. Ao entrar no colégio Karasuno, dá de cara com o rival no mesmo ginásio. Obrigados a
    jogar juntos, os dois criam um ataque capaz de reerguer um time de vôlei decadente.
  cast:
    - { character: Shoyo Hinata, voice: Ayumu Murase }
    - { character: Tobio Kageyama, voice: Kaito Ishikawa }
    - { character: Daichi Sawamura, voice: Satoshi Hino }
    - { character: Kei Tsukishima, voice: Koki Uchiyama }
    - { character: Toru Oikawa, voice: Daisuke Namikawa }
  soundtrack:
    - { type: opening, title: Imagination, artist: SPYAIR }
    - { type: opening, title: Ah Yeah!!, artist: Sukima Switch }
    - { type: ending, title: Tenchi Gaeshi, artist: NICO Touches the Walls }
