- id: 51009
  title: Jujutsu Kaisen 2nd Season
  titlePt: Jujutsu Kaisen 2ª temporada
  aliases: [JJK 2]
  format: tv
  episodes: 23
  duration: 23
  season: summer
  year: 2023
  studios: [MAPPA]
  source: manga
  genres: [action, supernatural, school, shounen]
  prequel: 40748
  sequel: 57658
  score: 8.7
  synopsis: >-
    Em 2006, os estudantes Satoru Gojo e Suguru Geto se acham invencíveis quando recebem a missão de escoltar a
    jovem Riko Amanai. O que acontece ali ecoa doze anos depois, na noite de Halloween em que uma barreira prende
    uma multidão em Shibuya. Yuji e os demais feiticeiros entram sabendo que é uma armadilha.
  cast:
    - { character: Yuji Itadori, voice: Junya Enoki, voicePt: Yuri Tupper }
    - { character: Satoru Gojo, voice: Yuichi Nakamura, voicePt: Léo Rabelo }
    - { character: Suguru Geto, voice: Takahiro Sakurai }
    - { character: Toji Fushiguro, voice: Takehito Koyasu, villain: true }
    - { character: Mahito, voice: Nobunaga Shimazaki, villain: true }
  soundtrack:
    - { type: opening, title: Ao no Sumika, artist: Tatsuya Kitani }
    - { type: opening, title: SPECIALZ, artist: King Gnu }
    - { type: ending, title: Akari, artist: Soushi Sakiyama }

- id: 51535
  title: "Shingeki no Kyojin: The Final Season - Kanketsu-hen"
  titlePt: "Attack on Titan: Temporada Final, os capítulos finais"
  aliases: ["Attack on Titan: The Final Chapters"]
  format: special
  episodes: 2
  duration: 73
  season: winter
  year: 2023
  studios: [MAPPA]
  source: manga
  genres: [action, drama, suspense, military, shounen]
  prequel: 48583
  score: 8.9
  synopsis: >-
    O Estrondo avança pelo continente, e só resta uma aliança improvável entre soldados de Paradis e guerreiros de
    Marley para tentar pará-lo. Mikasa, Armin, Levi e Reiner correm contra o tempo para pôr um hidroavião no ar e
    alcançar Eren. Falta saber se ainda é possível conversar com ele.
  cast:
    - { character: Eren Yeager, voice: Yuki Kaji, voicePt: Lucas Almeida }
    - { character: Mikasa Ackerman, voice: Yui Ishikawa }
    - { character: Armin Arlert, voice: Marina Inoue }
    - { character: Levi, voice: Hiroshi Kamiya }
  soundtrack:
    - { type: opening, title: Saigo no Kyojin, artist: Linked Horizon }
    - { type: ending, title: UNDER THE TREE, artist: SiM }
