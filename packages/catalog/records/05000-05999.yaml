- id: 5040
  title: One Outs
  format: tv
  episodes: 25
  duration: 23
  season: fall
  year: 2008
  studios: [Madhouse]
  source: manga
  genres: [sports, psychological, seinen]
  score: 8.3
  synopsis: >-
    Toua Tokuchi vive de apostas de beisebol em Okinawa, vencendo rebatedores só com bolas lentas e leitura do
    adversário. Levado pelo veterano Kojima ao fraco Lycaons, propõe um contrato insólito: ganha 5 milhões de ienes
    por eliminação e paga 50 por ponto sofrido. O dono do time passa a sabotá-lo.

- id: 5081
  title: Bakemonogatari
  format: tv
  episodes: 15
  duration: 25
  season: summer
  year: 2009
  studios: [Shaft]
  source: light-novel
  genres: [mystery, romance, supernatural]
  sequel: 11597
  score: 8.3
  synopsis: >-
    Koyomi Araragi, que há pouco foi vampiro, ampara uma colega que cai da escada e nota que ela não pesa quase
    nada. Para ajudar a ríspida Hitagi Senjougahara, recorre a Meme Oshino, especialista em aparições. Outras
    garotas cruzam seu caminho, cada uma assombrada por uma criatura ligada àquilo que prefere não encarar.
  cast:
    - { character: Koyomi Araragi, voice: Hiroshi Kamiya }
    - { character: Hitagi Senjougahara, voice: Chiwa Saito }
    - { character: Tsubasa Hanekawa, voice: Yui Horie }
    - { character: Mayoi Hachikuji, voice: Emiri Kato }
    - { character: Suruga Kanbaru, voice: Miyuki Sawashiro }
    - { character: Nadeko Sengoku, voice: Kana Hanazawa }
  soundtrack:
    - { type: opening, title: Staple Stable, artist: Chiwa Saito }
    - { type: opening, title: Renai Circulation, artist: Kana Hanazawa }
    - { type: ending, title: Kimi no Shiranai Monogatari, artist: supercell }

- id: 5114
  title: "Fullmetal Alchemist: Brotherhood"
  aliases: [FMAB, FMA Brotherhood, Hagane no Renkinjutsushi]
  format: tv
  episodes: 64
  duration: 24
  season: spring
  year: 2009
  studios: [Bones]
  source: manga
  genres: [action, adventure, drama, fantasy, military, shounen]
  score: 9.1
  synopsis: >-
    Ao tentar ressuscitar a mãe com alquimia, Edward Elric perde um braço e uma perna, e seu irmão Alphonse fica com
    a alma presa a uma armadura. Ed entra para o exército a fim de procurar a Pedra Filosofal, que pode lhes
    devolver os corpos. A busca esbarra nos homúnculos e em segredos que envolvem o país inteiro.
  cast:
    - { character: Edward Elric, voice: Romi Park, voicePt: Marcelo Campos }
    - { character: Alphonse Elric, voice: Rie Kugimiya, voicePt: Rodrigo Andreatto }
    - { character: Roy Mustang, voice: Shinichiro Miki, voicePt: Hermes Baroli }
    - { character: Winry Rockbell, voice: Megumi Takamoto }
    - { character: Inveja, voice: Minami Takayama, villain: true }
  soundtrack:
    - { type: opening, title: again, artist: YUI }
    - { type: opening, title: Hologram, artist: NICO Touches the Walls }
    - { type: opening, title: Golden Time Lover, artist: Sukima Switch }
    - { type: ending, title: Uso, artist: SID }

- id: 5131
  title: Groizer X
  titlePt: Pirata do Espaço
  format: tv
  episodes: 36
  duration: 24
  season: summer
  year: 1976
  studios: [Knack Productions]
  genres: [action, sci-fi, mecha]
  synopsis: >-
    Alienígenas de Gailar escondidos no Ártico preparam a conquista da Terra. Rita, filha de um cientista obrigado a
    servi-los, foge para o Japão a bordo de uma enorme nave que se transforma em robô. Ela confia o comando ao
    piloto de acrobacias Joe, e os dois passam a interceptar as máquinas de guerra dos invasores.

- id: 5231
  title: Inazuma Eleven
  titlePt: Super Onze
  format: tv
  episodes: 127
  duration: 24
  season: fall
  year: 2008
  studios: [OLM]
  source: game
  genres: [sports, school, kids]
  score: 7.7
  synopsis: >-
    O goleiro Satoru Endo é o único que leva a sério o time do colégio Raimon, que nem tem onze jogadores. Ameaçado
    de ver o clube fechar, ele corre atrás de reforços e tenta convencer o artilheiro Goenji a voltar a jogar. Com
    as supertécnicas anotadas no caderno do avô, a equipe mira o Torneio Futebol Fronteira.
  cast:
    - { character: Satoru Endo, voice: Junko Takeuchi }
    - { character: Shuya Goenji, voice: Hirofumi Nojima }
    - { character: Yuto Kido, voice: Hiroyuki Yoshino }
    - { character: Shiro Fubuki, voice: Mamoru Miyano }
    - { character: Reiji Kageyama, voice: Seiji Sasaki, villain: true }
  soundtrack:
    - { type: opening, title: Tachiagariyo, artist: T-Pistonz }
    - { type: ending, title: Seishun Oden, artist: Twe'lv }

- id: 5258
  title: "Hajime no Ippo: New Challenger"
  aliases: ["Fighting Spirit: New Challenger"]
  format: tv
  episodes: 26
  duration: 23
  season: winter
  year: 2009
  studios: [Madhouse]
  source: manga
  genres: [sports, comedy, drama, shounen]
  prequel: 263
  sequel: 19647
  score: 8.7
  synopsis: >-
    Agora dono de um cinturão, Ippo aprende que defender o título pesa tanto quanto conquistá-lo. Ao redor dele, os
    veteranos miram mais alto: Miyata busca espaço no Oriente, Eiji Date prepara um novo desafio mundial e Takamura
    sofre com a balança antes de encarar o campeão Bryan Hawk.
  cast:
    - { character: Ippo Makunouchi, voice: Kohei Kiyasu }
    - { character: Mamoru Takamura, voice: Rikiya Koyama }
    - { character: Ichiro Miyata, voice: Tomokazu Seki }
    - { character: Bryan Hawk, voice: Akio Otsuka, villain: true }
  soundtrack:
    - { type: opening, title: Hekireki, artist: Last Alliance }
    - { type: ending, title: "8AM", artist: coldrain }

- id: 5300
  title: Zoku Natsume Yuujinchou
  aliases: [Natsume's Book of Friends Season 2]
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2009
  studios: [Brain's Base]
  source: manga
  genres: [slice-of-life, supernatural, shoujo]
  prequel: 4081
  sequel: 10379
  score: 8.5
  synopsis: >-
    O inverno chega, e Natsume continua devolvendo nomes e atendendo aos pedidos dos youkais com Nyanko-sensei. Ele
    conhece Taki, colega marcada por uma maldição, e vê de perto o trabalho do exorcista Natori. Quanto mais se
    apega ao casal Fujiwara, mais teme que seu segredo traga perigo para casa.

- id: 5341
  title: Ookami to Koushinryou II
  aliases: [Spice and Wolf II]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2009
  studios: [Brain's Base, Marvy Jack]
  source: light-novel
  genres: [adventure, drama, fantasy, romance]
  prequel: 2966
  score: 8.3
  synopsis: >-
    Ainda a caminho de Yoitsu, Lawrence e Holo param numa cidade em festa, onde o jovem Amati se encanta por ela e
    desafia o mercador a um duelo de especulação. Mais adiante, a negociante Eve propõe um lucro enorme com uma
    garantia difícil de engolir. Os dois já não conseguem evitar a conversa sobre o fim da viagem.
  cast:
    - { character: Holo, voice: Ami Koshimizu }
    - { character: Kraft Lawrence, voice: Jun Fukuyama }
    - { character: Fermi Amati, voice: Saeko Chiba }
    - { character: Eve Bolan, voice: Romi Park }
  soundtrack:
    - { type: opening, title: Mitsu no Yoake, artist: Akino Arai }
    - { type: ending, title: Perfect World, artist: Rocky Chack }

- id: 5530
  title: Pandora Hearts
  format: tv
  episodes: 25
  duration: 24
  season: spring
  year: 2009
  studios: [Xebec]
  source: manga
  genres: [adventure, fantasy, mystery, shounen]
  score: 7.7
  synopsis: >-
    Na cerimônia de seus 15 anos, o nobre Oz Vessalius é acusado de um pecado que desconhece e atirado no Abismo.
    Para sair, faz um contrato com Alice, garota que se transforma num coelho negro gigante. De volta, os dois
    procuram as memórias dela com a ajuda de Raven e da organização Pandora.

- id: 5630
  title: Higashi no Eden
  aliases: [Eden of the East]
  format: tv
  episodes: 11
  duration: 23
  season: spring
  year: 2009
  studios: [Production I.G]
  source: original
  genres: [mystery, romance, sci-fi, suspense]
  sequel: 6372
  score: 7.7
  synopsis: >-
    Em frente à Casa Branca, Saki Morimi é tirada de uma enrascada por um rapaz nu, armado e sem memória. Ele adota
    o nome de Akira Takizawa e tem um celular com mais de 8 bilhões de ienes e uma atendente que realiza qualquer
    pedido. De volta ao Japão, os dois investigam a ligação dele com um ataque de mísseis.
  cast:
    - { character: Akira Takizawa, voice: Ryohei Kimura }
    - { character: Saki Morimi, voice: Saori Hayami }
    - { character: Juiz, voice: Sakiko Tamagawa }
    - { character: Satoshi Osugi, voice: Takuya Eguchi }
  soundtrack:
    - { type: opening, title: Falling Down, artist: Oasis }
    - { type: ending, title: Futuristic Imagination, artist: School Food Punishment }

- id: 5680
  title: K-On!
  aliases: [Keion]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2009
  studios: [Kyoto Animation]
  source: manga
  genres: [comedy, slice-of-life, music, school]
  sequel: 7791
  score: 7.9
  synopsis: >-
    Yui Hirasawa entra no clube de música leve achando que vai bastar tocar castanholas. Como precisam de uma quarta
    integrante para o clube não fechar, Ritsu, Mio e Tsumugi aceitam uma guitarrista que nunca pegou numa guitarra.
    Os ensaios para o festival da escola acontecem quando sobra tempo entre o chá e o bolo.
  cast:
    - { character: Yui Hirasawa, voice: Aki Toyosaki }
    - { character: Mio Akiyama, voice: Yoko Hikasa }
    - { character: Ritsu Tainaka, voice: Satomi Sato }
    - { character: Tsumugi Kotobuki, voice: Minako Kotobuki }
    - { character: Azusa Nakano, voice: Ayana Taketatsu }
  soundtrack:
    - { type: opening, title: Cagayake! Girls, artist: Sakurakou K-On Bu }
    - { type: ending, title: "Don't Say \"Lazy\"", artist: Sakurakou K-On Bu }

- id: 5681
  title: Summer Wars
  titlePt: Guerras de Verão
  format: movie
  episodes: 1
  duration: 114
  season: summer
  year: 2009
  studios: [Madhouse]
  source: original
  genres: [comedy, sci-fi]
  score: 8.0
  synopsis: >-
    Craque em matemática, Kenji aceita viajar com Natsuki para os 90 anos da bisavó dela e só lá descobre que fará
    papel de noivo. De madrugada, resolve um código recebido no celular e acorda acusado de invadir OZ, a rede que
    controla serviços no mundo inteiro. A enorme família da moça se une a ele contra o verdadeiro invasor.
  cast:
    - { character: Kenji Koiso, voice: Ryunosuke Kamiki }
    - { character: Natsuki Shinohara, voice: Nanami Sakuraba }
    - { character: Kazuma Ikezawa, voice: Mitsuki Tanimura }
    - { character: Sakae Jinnouchi, voice: Sumiko Fuji }
  soundtrack:
    - { type: ending, title: Bokura no Natsu no Yume, artist: Tatsuro Yamashita }
