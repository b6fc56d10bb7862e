- id: 11061
  title: Hunter x Hunter (2011)
  titlePt: Hunter x Hunter
  aliases: [HxH]
  format: tv
  episodes: 148
  duration: 23
  season: fall
  year: 2011
  studios: [Madhouse]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  score: 9.0
  synopsis: >-
    Gon Freecss descobre que o pai, que julgava morto, é um Hunter lendário, e resolve seguir a mesma profissão para
    encontrá-lo. No exame de admissão, que reprova ou mata quase todos os candidatos, ele faz amizade com Kurapika,
    Leorio e Killua, herdeiro de uma família de assassinos, e desperta o interesse do perigoso Hisoka.
  cast:
    - { character: Gon Freecss, voice: Megumi Han }
    - { character: Killua Zoldyck, voice: Mariya Ise }
    - { character: Kurapika, voice: Miyuki Sawashiro }
    - { character: Leorio, voice: Keiji Fujiwara }
    - { character: Hisoka, voice: Daisuke Namikawa, villain: true }
    - { character: Meruem, voice: Koki Uchiyama, villain: true }
  soundtrack:
    - { type: opening, title: departure!, artist: Masatoshi Ono }
    - { type: ending, title: Just Awake, artist: "Fear, and Loathing in Las Vegas" }
    - { type: ending, title: Hunting for Your Dream, artist: Galneryus }

- id: 11111
  title: Another
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2012
  studios: [P.A. Works]
  source: novel
  genres: [horror, mystery, school]
  score: 7.5
  synopsis: >-
    Transferido para a turma 3-3 de um colégio do interior, Koichi Sakakibara estranha o medo dos colegas e o fato
    de ninguém parecer enxergar Mei Misaki, a garota de tapa-olho. Ele ignora os avisos e se aproxima dela. Então
    começam as mortes, ligadas a algo que aconteceu naquela sala 26 anos antes.
  cast:
    - { character: Koichi Sakakibara, voice: Atsushi Abe }
    - { character: Mei Misaki, voice: Natsumi Takamori }
    - { character: Izumi Akazawa, voice: Madoka Yonezawa }
    - { character: Naoya Teshigawara, voice: Tomoaki Maeno }
  soundtrack:
    - { type: opening, title: Kyoumu Densen, artist: ALI PROJECT }
    - { type: ending, title: anamnesis, artist: Annabel }

- id: 11665
  title: Natsume Yuujinchou Shi
  aliases: [Natsume's Book of Friends Season 4]
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2012
  studios: [Brain's Base]
  source: manga
  genres: [slice-of-life, supernatural, drama, shoujo]
  prequel: 10379
  sequel: 32983
  score: 8.6
  synopsis: >-
    Takashi Natsume continua devolvendo os nomes do Livro dos Amigos, escoltado pelo guloso Nyanko-sensei. Um novo
    encontro com o clã de exorcistas Matoba mostra o quanto seu dom pode pôr os amigos em risco. Mais seguro no lar
    dos Fujiwara, ele cria coragem para revisitar as lembranças da infância e dos pais.
  cast:
    - { character: Takashi Natsume, voice: Hiroshi Kamiya }
    - { character: Nyanko-sensei, voice: Kazuhiko Inoue }
    - { character: Kaname Tanuma, voice: Kazuma Horie }
    - { character: Shuichi Natori, voice: Akira Ishida }
  soundtrack:
    - { type: opening, title: "Ima, Kono Toki.", artist: Hiiragi }
    - { type: ending, title: Takaramono, artist: Marina Kawano }

- id: 11757
  title: Sword Art Online
  aliases: [SAO]
  format: tv
  episodes: 25
  duration: 23
  season: summer
  year: 2012
  studios: [A-1 Pictures]
  source: light-novel
  genres: [action, adventure, fantasy, romance]
  sequel: 21881
  score: 7.2
  synopsis: >-
    No lançamento de um RPG de realidade virtual, dez mil jogadores descobrem que o botão de sair sumiu e que morrer
    no jogo mata de verdade. A única saída é vencer os cem andares do castelo de Aincrad. Kirito, que participou dos
    testes, tenta avançar sozinho até cruzar com a espadachim Asuna.
  cast:
    - { character: Kirito, voice: Yoshitsugu Matsuoka }
    - { character: Asuna, voice: Haruka Tomatsu }
    - { character: Klein, voice: Hiroaki Hirata }
    - { character: Leafa, voice: Ayana Taketatsu }
    - { character: Akihiko Kayaba, voice: Koichi Yamadera, villain: true }
  soundtrack:
    - { type: opening, title: crossing field, artist: LiSA }
    - { type: opening, title: INNOCENCE, artist: Eir Aoi }
    - { type: ending, title: Yume Sekai, artist: Haruka Tomatsu }
