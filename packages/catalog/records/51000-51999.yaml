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

- id: 51019
  title: "Kimetsu no Yaiba: Katanakaji no Sato-hen"
  titlePt: "Demon Slayer: Arco da Vila dos Ferreiros"
  format: tv
  episodes: 11
  duration: 24
  season: spring
  year: 2023
  studios: [ufotable]
  source: manga
  genres: [action, supernatural, historical, shounen]
  prequel: 47778
  sequel: 55701
  score: 8.2
  synopsis: >-
    Com a espada lascada mais uma vez e o ferreiro Haganezuka furioso, Tanjiro vai pessoalmente à vila secreta onde
    as lâminas são forjadas. Lá encontra Genya e dois Hashiras, o distraído Muichiro Tokito e a afetuosa Mitsuri
    Kanroji. Muzan, irritado com a perda de uma Lua Superior, já mandou outras para o ataque.
  cast:
    - { character: Tanjiro Kamado, voice: Natsuki Hanae }
    - { character: Muichiro Tokito, voice: Kengo Kawanishi }
    - { character: Mitsuri Kanroji, voice: Kana Hanazawa }
    - { character: Hantengu, voice: Toshio Furukawa, villain: true }
  soundtrack:
    - { type: opening, title: Kizuna no Kiseki, artist: "MAN WITH A MISSION, milet" }
    - { type: ending, title: Koi Kogare, artist: "milet, MAN WITH A MISSION" }

- id: 51096
  title: Youkoso Jitsuryoku Shijou Shugi no Kyoushitsu e 2nd Season
  titlePt: Classroom of the Elite 2
  format: tv
  episodes: 13
  duration: 23
  season: summer
  year: 2022
  studios: [Lerche]
  source: light-novel
  genres: [drama, suspense, school, psychological]
  prequel: 35507
  sequel: 51180
  score: 8.1
  synopsis: >-
    A prova da ilha mal acabou e, ainda no navio, os alunos são misturados em grupos para descobrir quem é o
    escolhido de cada um. Kiyotaka Ayanokouji segue agindo por trás de Horikita e passa a observar Kei Karuizawa. Na
    turma C, Ryuuen se convence de que há um estrategista oculto na D e começa a caçá-lo.
  cast:
    - { character: Kiyotaka Ayanokouji, voice: Shoya Chiba }
    - { character: Suzune Horikita, voice: Akari Kito }
    - { character: Kei Karuizawa, voice: Ayana Taketatsu }
  soundtrack:
    - { type: opening, title: Dance In The Game, artist: ZAQ }
    - { type: ending, title: Hito Shibai, artist: Mai Fuchigami }

- id: 51179
  title: "Mushoku Tensei II: Isekai Ittara Honki Dasu"
  titlePt: "Mushoku Tensei: Jobless Reincarnation 2"
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2023
  studios: [Studio Bind]
  source: light-novel
  genres: [adventure, drama, fantasy, isekai]
  prequel: 45576
  sequel: 55888
  score: 8.2
  synopsis: >-
    Abatido pela partida de Eris, Rudeus viaja sozinho para as terras geladas do norte, onde espera ficar famoso o
    bastante para que notícias suas cheguem à mãe desaparecida. Ele se junta ao grupo de aventureiros da arqueira
    Sara e tenta voltar a confiar em alguém, até receber um convite da Universidade de Magia de Ranoa.
  cast:
    - { character: Rudeus Greyrat, voice: Yumi Uchiyama }
    - { character: Sylphiette, voice: Ai Kayano }
    - { character: Sara, voice: Haruka Shiraishi }
  soundtrack:
    - { type: opening, title: spiral, artist: LONGMAN }
    - { type: ending, title: Musubime, artist: Yuiko Ohara }

- id: 51180
  title: Youkoso Jitsuryoku Shijou Shugi no Kyoushitsu e 3rd Season
  titlePt: Classroom of the Elite 3
  format: tv
  episodes: 13
  duration: 23
  season: winter
  year: 2024
  studios: [Lerche]
  source: light-novel
  genres: [drama, suspense, school, psychological]
  prequel: 51096
  score: 7.9
  synopsis: >-
    O último trimestre do primeiro ano começa num acampamento nas montanhas, com as três séries misturadas e a
    expulsão em jogo. Horikita tenta se firmar como líder, e Ayanokouji já não passa despercebido: Arisu Sakayanagi,
    da turma A, conhece o passado dele e quer um confronto direto.
  cast:
    - { character: Kiyotaka Ayanokouji, voice: Shoya Chiba }
    - { character: Suzune Horikita, voice: Akari Kito }
    - { character: Arisu Sakayanagi, voice: Rina Hidaka }
  soundtrack:
    - { type: opening, title: Minor Piece, artist: ZAQ }
    - { type: ending, title: Konsei Daikakumei, artist: Yui Ninomiya }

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
