- id: 20021
  title: "Sword Art Online: Extra Edition"
  aliases: [SAO Extra Edition]
  format: special
  episodes: 1
  duration: 101
  season: fall
  year: 2013
  studios: [A-1 Pictures]
  source: light-novel
  genres: [action, adventure, fantasy, romance]
  prequel: 11757
  sequel: 21881
  score: 6.5
  synopsis: >-
    Enquanto Asuna e as amigas ensinam Suguha a nadar na piscina da escola, Kirito relata ao agente Kikuoka o que
    viveu em Aincrad e Alfheim. As conversas servem de resumo da primeira temporada. Depois, todos se conectam para
    uma missão inédita no fundo do mar, porque Yui quer ver uma baleia.

- id: 20031
  title: D-Frag!
  aliases: [D-Fragments]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2014
  studios: [Brain's Base]
  source: manga
  genres: [comedy, school, seinen]
  score: 7.5
  synopsis: >-
    Kenji Kazama quer ser o delinquente mais temido da escola, mas comete o erro de entrar na sala do Clube de
    Criação de Jogos. Roka e as outras integrantes o nocauteiam com seus supostos poderes elementais e o inscrevem à
    força. Ele vira a única voz sensata em disputas absurdas, inclusive contra o clube rival de Takao.

- id: 20047
  title: Sakura Trick
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2014
  studios: [Studio Deen]
  source: manga
  genres: [comedy, girls-love, romance, school]
  score: 7.0
  synopsis: >-
    Haruka e Yuu entram num colégio que fechará as portas em três anos. Com ciúme das novas colegas, Haruka quer
    algo que seja só das duas, e elas trocam um beijo numa sala vazia. O segredo vira hábito entre provas e
    festivais, sob a desconfiança de Mitsuki, irmã de Yuu e presidente do grêmio.

- id: 20057
  title: "Space☆Dandy"
  titlePt: Space Dandy
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2014
  studios: [Bones]
  source: original
  genres: [comedy, sci-fi, adventure]
  sequel: 23327
  score: 7.9
  synopsis: >-
    De topete impecável, Dandy roda a galáxia caçando alienígenas ainda não catalogados para trocar por recompensa.
    Sua tripulação é o robô aspirador QT e o felino folgado Meow. Cada episódio tem estilo próprio e pode terminar
    com todos mortos ou zumbis, sem que ele perceba que um império inteiro o persegue.

- id: 20159
  title: "Pokemon: The Origin"
  titlePt: Pokémon Origens
  aliases: [Pokémon Origins]
  format: special
  episodes: 4
  duration: 22
  season: fall
  year: 2013
  studios: ["Production I.G,Xebec,OLM"]
  source: game
  genres: [action, adventure, fantasy, kids]
  score: 7.7
  synopsis: >-
    Red escolhe um Charmander no laboratório do Professor Carvalho e sai de Pallet com a missão de completar a
    Pokédex. No caminho por Kanto, enfrenta o rival Blue, o ginásio de Brock, o fantasma de Lavender e a Equipe
    Rocket de Giovanni. Os quatro episódios seguem os primeiros jogos de Game Boy, sem Ash.

- id: 20431
  title: Hoozuki no Reitetsu
  titlePt: Hozuki's Coolheadedness
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2014
  studios: [Wit Studio]
  source: manga
  genres: [comedy, fantasy, supernatural, seinen]
  sequel: 35075
  score: 7.8
  synopsis: >-
    O Inferno japonês tem 272 departamentos, superlotação e falta de pessoal. Quem faz tudo funcionar é Hoozuki, o
    impassível braço direito do rei Enma, que resolve crises com burocracia e uma clava de ferro. Entre visitas de
    Momotaro e brigas com o curandeiro Hakutaku, ele cultiva suas plantas de peixe-dourado.

- id: 20457
  title: "Inari, Konkon, Koi Iroha."
  titlePt: Inari Kon Kon
  format: tv
  episodes: 10
  duration: 24
  season: winter
  year: 2014
  studios: [Production IMS]
  source: manga
  genres: [comedy, romance, supernatural, school, seinen]
  score: 7.2
  synopsis: >-
    Por salvar um filhote de raposa, a tímida Inari ganha um desejo da deusa Uka e o desperdiça pedindo para virar a
    colega mais bonita da sala. Para consertar o engano, Uka lhe cede parte de seu poder de transformação. A menina
    o usa para se aproximar de Tanbabashi, sem notar quanto isso custa à nova amiga.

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

- id: 20509
  title: "Fate/kaleid liner Prisma☆Illya 2wei!"
  aliases: [Prisma Illya 2wei]
  format: tv
  episodes: 10
  duration: 23
  season: summer
  year: 2014
  studios: [Silver Link.]
  source: manga
  genres: [action, comedy, fantasy, magical-girl]
  prequel: 14829
  sequel: 27525
  score: 7.3
  synopsis: >-
    Illya e Miyu achavam que tinham se aposentado, mas um ritual para estabilizar a magia de Fuyuki dá errado e
    produz uma segunda Illya. Apelidada de Kuro, a cópia luta melhor, tumultua a escola e quer o lugar da original.
    Enquanto a família se explica, a agente Bazett chega para confiscar as cartas.

- id: 20541
  title: Mikakunin de Shinkoukei
  titlePt: Engaged to the Unidentified
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2014
  studios: [Doga Kobo]
  source: manga
  genres: [comedy, romance, school]
  score: 7.4
  synopsis: >-
    No aniversário de dezesseis anos, Kobeni descobre que o avô lhe arranjou um noivo. O caladão Hakuya vem das
    montanhas morar na casa dela e traz Mashiro, a irmãzinha que se comporta como sogra. Enquanto se acostuma com os
    dois, ela vai lembrando um acidente da infância e percebe que aquela família não é comum.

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

- id: 20689
  title: Hamatora The Animation
  aliases: [Hamatora]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2014
  studios: [NAZ]
  source: other
  genres: [action, mystery, supernatural]
  sequel: 23421
  score: 7.2
  synopsis: >-
    Nice e Murasaki tocam uma agência de detetives de uma mesa de café em Yokohama, sempre sem dinheiro. Eles têm
    Minimums, poderes ativados por pequenos gestos, como pôr os fones de ouvido. Seus casos banais começam a se
    ligar aos assassinatos que o inspetor Art investiga, todos de gente com o mesmo dom.

- id: 20709
  title: Sabage-bu!
  titlePt: Sabagebu! Survival Game Club!
  aliases: [Sabagebu]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2014
  studios: [Pierrot Plus]
  source: manga
  genres: [comedy, school, shoujo]
  score: 7.4
  synopsis: >-
    A aluna nova Momoka Sonokawa é arrastada para o clube de airsoft pela excêntrica presidente Miou. Por trás do
    jeito meigo, ela é vingativa e trai qualquer colega para vencer, o que a torna ótima no esporte. Os tiroteios
    sangrentos, avisa o narrador, acontecem apenas na imaginação das meninas.

- id: 20767
  title: Noragami OVA
  aliases: [Noragami OAD]
  format: ova
  episodes: 2
  duration: 25
  season: winter
  year: 2014
  studios: [Bones]
  source: manga
  genres: [action, comedy, supernatural, shounen]
  score: 7.7
  synopsis: >-
    No primeiro dia de Hiyori no ensino médio, Yato toma o corpo dela emprestado para divulgar seus serviços e
    destrói sua reputação em poucas horas. Na segunda história, deuses e regalias se reúnem para ver as cerejeiras.
    Com bebida à vontade e Bishamon entre os convidados, a trégua tem tudo para acabar mal.

- id: 20785
  title: Mahouka Koukou no Rettousei
  titlePt: The Irregular at Magic High School
  aliases: [Mahouka]
  format: tv
  episodes: 26
  duration: 23
  season: spring
  year: 2014
  studios: [Madhouse]
  source: light-novel
  genres: [action, fantasy, sci-fi, romance, school]
  sequel: 40497
  score: 7.4
  synopsis: >-
    Em 2095, a magia é uma tecnologia ensinada em colégios que separam os alunos por nota. Miyuki Shiba entra na
    turma de elite, e o irmão, Tatsuya, na dos reservas. As provas, porém, não medem o que ele sabe de engenharia e
    de combate, talentos difíceis de esconder depois que o escalam para o comitê disciplinar.
  cast:
    - { character: Tatsuya Shiba, voice: Yuichi Nakamura }
    - { character: Miyuki Shiba, voice: Saori Hayami }
    - { character: Erika Chiba, voice: Yumi Uchiyama }
    - { character: Mayumi Saegusa, voice: Kana Hanazawa }
    - { character: Leonhard Saijo, voice: Takuma Terashima }
  soundtrack:
    - { type: opening, title: Rising Hope, artist: LiSA }
    - { type: opening, title: grilletto, artist: GARNiDELiA }
    - { type: ending, title: Millenario, artist: ELISA }
    - { type: ending, title: Mirror, artist: Rei Yasuda }

- id: 20787
  title: Black Bullet
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2014
  studios: ["Kinema Citrus,Orange"]
  source: light-novel
  genres: [action, mystery, sci-fi]
  score: 7.1
  synopsis: >-
    Acuada pelos Gastrea, monstros gerados por um vírus, a humanidade vive atrás de monólitos de metal. Sua melhor
    defesa são crianças nascidas com a infecção, fortíssimas e odiadas pela população que protegem. Rentaro Satomi e
    a pequena Enju formam uma dupla de segurança civil e aceitam um caso que pode destruir Tóquio.
  cast:
    - { character: Rentaro Satomi, voice: Yuki Kaji }
    - { character: Enju Aihara, voice: Rina Hidaka }
    - { character: Kisara Tendo, voice: Yui Horie }
    - { character: Tina Sprout, voice: Tomoyo Kurosawa }
    - { character: Kagetane Hiruko, voice: Rikiya Koyama, villain: true }
  soundtrack:
    - { type: opening, title: black bullet, artist: fripSide }
    - { type: ending, title: Tokohana, artist: Nagi Yanagi }

- id: 20847
  title: "Seitokai Yakuindomo*"
  aliases: [Seitokai Yakuindomo 2, SYD 2]
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2014
  studios: [GoHands]
  source: manga
  genres: [comedy, slice-of-life, school, shounen]
  prequel: 10119
  sequel: 26123
  score: 7.7
  synopsis: >-
    Mais um ano letivo no Ousai, e Tsuda já corrige as indecências de Shino e Aria no automático. A irmã dele,
    Kotomi, agora é aluna e traz a amiga Toki, delinquente só na aparência. As visitas de Uomi, presidente do grêmio
    vizinho, ficam frequentes e despertam em Shino um ciúme que ela não sabe disfarçar.

- id: 20853
  title: Hitsugi no Chaika
  titlePt: Chaika - The Coffin Princess
  aliases: [Chaika]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2014
  studios: [Bones]
  source: light-novel
  genres: [action, adventure, fantasy]
  sequel: 24231
  score: 7.2
  synopsis: >-
    Sem serventia desde o fim da guerra, o sabotador Toru Acura encontra na floresta Chaika, maga que fala aos
    pedaços e carrega um caixão. Ela o contrata, junto com a irmã Akari, para reunir os restos do pai, o imperador
    Gaz, repartidos entre oito heróis. As autoridades temem que esse funeral reacenda o conflito.

- id: 20899
  title: "JoJo no Kimyou na Bouken Part 3: Stardust Crusaders"
  titlePt: "JoJo's Bizarre Adventure: Stardust Crusaders"
  aliases: [JoJo Parte 3, Stardust Crusaders]
  format: tv
  episodes: 24
  duration: 24
  season: spring
  year: 2014
  studios: [David Production]
  source: manga
  genres: [action, adventure, supernatural, shounen]
  prequel: 14719
  sequel: 26055
  score: 8.1
  synopsis: >-
    Jotaro Kujo se tranca numa cela, certo de estar possuído, até o avô Joseph explicar que aquilo é um Stand, a
    forma de sua energia vital. O poder despertou com o retorno de Dio e está matando a mãe do rapaz. Eles têm
    cinquenta dias para chegar ao Egito, com Avdol, Kakyoin e Polnareff, e um assassino à espera em cada parada.
  cast:
    - { character: Jotaro Kujo, voice: Daisuke Ono }
    - { character: Joseph Joestar, voice: Unsho Ishizuka }
    - { character: Muhammad Avdol, voice: Kenta Miyake }
    - { character: Noriaki Kakyoin, voice: Daisuke Hirakawa }
    - { character: Jean Pierre Polnareff, voice: Fuminori Komatsu }
    - { character: Dio, voice: Takehito Koyasu, villain: true }
  soundtrack:
    - { type: opening, title: STAND PROUD, artist: Jin Hashimoto }
    - { type: ending, title: Walk Like an Egyptian, artist: The Bangles }

- id: 20973
  title: "Sekai Seifuku: Bouryaku no Zvezda"
  titlePt: World Conquest Zvezda Plot
  aliases: [Zvezda]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2014
  studios: [A-1 Pictures]
  source: original
  genres: [action, comedy, fantasy]
  score: 7.0
  synopsis: >-
    Fugido de casa em noite de toque de recolher, Asuta Jimon divide um lanche com uma garotinha de bicicleta. Ela é
    Kate Hoshimiya, líder da sociedade secreta Zvezda, e pretende mesmo conquistar o mundo. Alistado como soldado
    raso e cozinheiro, ele participa de campanhas contra fumantes e contra os heróis da White Light.
