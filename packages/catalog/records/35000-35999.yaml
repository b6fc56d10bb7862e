- id: 35062
  title: Mahoutsukai no Yome
  titlePt: The Ancient Magus' Bride
  aliases: [Mahoyome]
  format: tv
  episodes: 24
  duration: 24
  season: fall
  year: 2017
  studios: [Wit Studio]
  source: manga
  genres: [drama, fantasy, romance, shounen]
  sequel: 52955
  score: 8.1
  synopsis: >-
    Sem família e sem vontade de viver, Chise Hatori aceita ser vendida num leilão. Quem dá o maior lance é Elias
    Ainsworth, um mago com cabeça de caveira animal que a leva para o interior da Inglaterra como aprendiz e futura
    noiva. Entre fadas e dragões, ela descobre que seu dom raro cobra um preço alto do corpo.
  cast:
    - { character: Chise Hatori, voice: Atsumi Tanezaki }
    - { character: Elias Ainsworth, voice: Ryota Takeuchi }
    - { character: Ruth, voice: Koki Uchiyama }
    - { character: Silky, voice: Aya Endo }
    - { character: Cartaphilus, voice: Ayumu Murase, villain: true }
  soundtrack:
    - { type: opening, title: Here, artist: JUNNA }
    - { type: opening, title: You, artist: May'n }
    - { type: ending, title: "Wa -cycle-", artist: Hana Itoki }

- id: 35073
  title: Overlord II
  aliases: [Overlord 2]
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2018
  studios: [Madhouse]
  source: light-novel
  genres: [action, adventure, fantasy, isekai]
  prequel: 29803
  sequel: 37675
  score: 7.8
  synopsis: >-
    Decidido a ampliar as forças de Nazarick, Ainz Ooal Gown manda Cocytus atacar as tribos de homens-lagarto, que o
    viajante Zaryusu tenta unir às pressas. Enquanto isso, o mordomo Sebas, em missão na capital do reino, socorre
    uma jovem abandonada na rua e cruza o caminho da organização criminosa Oito Dedos.
  cast:
    - { character: Ainz Ooal Gown, voice: Satoshi Hino }
    - { character: Albedo, voice: Yumi Hara }
    - { character: Sebas Tian, voice: Shigeru Chiba }
    - { character: Cocytus, voice: Kenta Miyake }
    - { character: Demiurge, voice: Masayuki Kato }
    - { character: Zaryusu Shasha, voice: Hiroki Tochi }
  soundtrack:
    - { type: opening, title: GO CRY GO, artist: OxT }
    - { type: ending, title: HYDRA, artist: "MYTH & ROID" }

- id: 35076
  title: Juuni Taisen
  titlePt: "Juni Taisen: Zodiac War"
  aliases: [Zodiac War]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2017
  studios: [Graphinica]
  source: novel
  genres: [action, suspense, supernatural]
  score: 6.6
  synopsis: >-
    A cada doze anos, doze mercenários com nomes dos signos chineses se enfrentam numa cidade esvaziada. Cada um
    engole uma joia venenosa, e só quem reunir todas ganha o antídoto e um desejo. A pacifista Macaco propõe uma
    trégua, o Rato mal para acordado e o sinistro Coelho começa a matar antes da largada.

- id: 35079
  title: "Kino no Tabi: The Beautiful World - The Animated Series"
  titlePt: Kino's Journey - the Beautiful World - the Animated Series
  aliases: [Kino's Journey 2017]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2017
  studios: [Lerche]
  source: light-novel
  genres: [adventure, slice-of-life, psychological]
  score: 7.6
  synopsis: >-
    Kino roda o mundo com Hermes, uma moto falante, e nunca fica mais de três dias no mesmo país. Há o lugar onde
    matar não é proibido, o que decide a cidadania num coliseu e o que se move sobre esteiras, esmagando o que
    houver pela frente. Kino observa os costumes sem dar lições, mas mantém as pistolas carregadas.

- id: 35120
  title: "Devilman: Crybaby"
  titlePt: Devilman Crybaby
  format: ona
  episodes: 10
  duration: 25
  season: winter
  year: 2018
  studios: [Science SARU]
  source: manga
  genres: [action, avant-garde, horror, supernatural]
  score: 7.7
  synopsis: >-
    Akira Fudo é um rapaz que chora pela dor dos outros. Seu amigo de infância Ryo Asuka reaparece dizendo que
    demônios ancestrais estão tomando corpos humanos e o arrasta a uma festa que termina em massacre. Akira sai de
    lá fundido ao poderoso Amon, com a força de um demônio e o coração ainda humano.
  cast:
    - { character: Akira Fudo, voice: Koki Uchiyama }
    - { character: Ryo Asuka, voice: Ayumu Murase }
    - { character: Miki Makimura, voice: Megumi Han }
    - { character: Miko, voice: Ami Koshimizu }
    - { character: Silene, voice: Atsuko Tanaka, villain: true }
  soundtrack:
    - { type: opening, title: MAN HUMAN, artist: Denki Groove }
    - { type: ending, title: Konya Dake, artist: Takkyu to Tabibito }

- id: 35180
  title: "3-gatsu no Lion 2nd Season"
  aliases: [March Comes In Like a Lion 2nd Season, Sangatsu no Lion 2]
  format: tv
  episodes: 22
  duration: 25
  season: fall
  year: 2017
  studios: [Shaft]
  source: manga
  genres: [drama, slice-of-life, seinen]
  prequel: 31646
  score: 8.9
  synopsis: >-
    Rei Kiriyama começa a se sentir em casa no clube da escola e à mesa das irmãs Kawamoto. Quando Hinata passa a
    sofrer bullying por ter defendido uma amiga, ele procura um jeito de retribuir tudo o que recebeu. Nos torneios
    de shogi, enfrenta veteranos que também jogam contra a idade, a doença e a solidão.
  cast:
    - { character: Rei Kiriyama, voice: Kengo Kawanishi }
    - { character: Hinata Kawamoto, voice: Kana Hanazawa }
    - { character: Akari Kawamoto, voice: Ai Kayano }
    - { character: Harunobu Nikaido, voice: Nobuhiko Okamoto }
  soundtrack:
    - { type: opening, title: Flag wo Tatero, artist: YUKI }
    - { type: opening, title: Haru ga Kite Bokura, artist: UNISON SQUARE GARDEN }
    - { type: ending, title: Kafune, artist: Brian the Sun }

- id: 35203
  title: Isekai wa Smartphone to Tomo ni.
  titlePt: In Another World With My Smartphone
  aliases: [Isesuma]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2017
  studios: [Production Reed]
  source: light-novel
  genres: [adventure, comedy, fantasy, romance, isekai]
  sequel: 51632
  score: 6.1
  synopsis: >-
    Deus mata Touya Mochizuki com um raio por engano e, como desculpa, o manda para um mundo de fantasia com o
    celular funcionando. De brinde vem a aptidão para todo tipo de magia. Aceitando serviços com as gêmeas Elze e
    Linze, a samurai Yae e a princesa Yumina, ele acumula favores da nobreza e pretendentes.
  cast:
    - { character: Touya Mochizuki, voice: Katsumi Fukuhara }
    - { character: Elze Silhoueska, voice: Maaya Uchida }
    - { character: Linze Silhoueska, voice: Yui Fukuo }
    - { character: Yae Kokonoe, voice: Chinatsu Akasaki }
    - { character: Yumina Urnea Belfast, voice: Marika Kono }
  soundtrack:
    - { type: opening, title: Another World, artist: AŌP }
    - { type: ending, title: Junjou Emotional, artist: "Maaya Uchida, Yui Fukuo, Chinatsu Akasaki, Marika Kono" }

- id: 35222
  title: Gakuen Babysitters
  titlePt: School Babysitters
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2018
  studios: [Brain's Base]
  source: manga
  genres: [comedy, slice-of-life, school, shoujo]
  score: 7.9
  synopsis: >-
    Órfãos após um acidente de avião, Ryuichi e o pequeno Kotaro são acolhidos pela severa diretora da Academia
    Morinomiya. A condição é que o mais velho trabalhe na creche que atende os filhos dos professores. Entre birras,
    sonecas e passeios, os irmãos vão ganhando uma família maior do que esperavam.

- id: 35240
  title: Princess Principal
  aliases: [PriPri]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2017
  studios: [Studio 3Hz, Actas]
  source: original
  genres: [action, mystery, historical]
  score: 7.7
  synopsis: >-
    Um muro divide em duas a Londres a vapor do fim do século XIX. Alunas de um colégio de prestígio, Ange, Dorothy,
    Beatrice e Chise trabalham como espiãs ao lado de uma princesa que deveria ter sido substituída por uma sósia. A
    cada missão, Ange mente para inimigos e chefes a fim de guardar uma promessa de infância.

- id: 35241
  title: Konohana Kitan
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2017
  studios: [Lerche]
  source: manga
  genres: [fantasy, slice-of-life, girls-love, seinen]
  score: 7.6
  synopsis: >-
    Yuzu, uma menina-raposa criada longe de tudo, vai trabalhar na Konohanatei, pousada de águas termais entre o
    mundo dos vivos e o dos espíritos. Desastrada, dá trabalho à exigente Satsuki. Seu jeito de ouvir, porém,
    consola deuses, bonecas esquecidas e hóspedes que ainda não entenderam por que chegaram ali.

- id: 35247
  title: Owarimonogatari 2nd Season
  aliases: [Owarimonogatari Second Season]
  format: tv
  episodes: 7
  duration: 22
  season: summer
  year: 2017
  studios: [Shaft]
  source: light-novel
  genres: [comedy, mystery, supernatural]
  prequel: 31181
  sequel: 36999
  score: 8.9
  synopsis: >-
    Na manhã do vestibular, Koyomi Araragi sobe ao santuário de Kita-Shirahebi e vai parar muito mais longe do que
    imaginava. Entre um reencontro inesperado e um passeio com Hitagi, ele revê as escolhas do último ano. Antes da
    formatura, ainda precisa descobrir quem é de fato a caloura Ougi Oshino.
  cast:
    - { character: Koyomi Araragi, voice: Hiroshi Kamiya }
    - { character: Ougi Oshino, voice: Kaori Mizuhashi }
    - { character: Hitagi Senjougahara, voice: Chiwa Saito }
    - { character: Mayoi Hachikuji, voice: Emiri Kato }
  soundtrack:
    - { type: opening, title: terminal terminal, artist: Emiri Kato }
    - { type: ending, title: SHIORI, artist: ClariS }

- id: 35249
  title: "Uma Musume: Pretty Derby"
  titlePt: "Umamusume: Pretty Derby"
  aliases: [Umamusume]
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2018
  studios: [P.A. Works]
  source: game
  genres: [sports, comedy, drama]
  sequel: 42941
  score: 7.4
  synopsis: >-
    Special Week é uma garota-cavalo do interior de Hokkaido que prometeu à mãe ser a melhor corredora do Japão. Ao
    chegar à Academia Tracen, fica fascinada por Silence Suzuka e entra na mesma equipe que ela, a Spica. Entre
    treinos, derrotas e shows de vitória, aprende a correr por um objetivo próprio.

- id: 35262
  title: "Boku no Hero Academia: Hero Note"
  aliases: ["My Hero Academia: Hero Notebook"]
  format: special
  episodes: 1
  duration: 24
  season: winter
  year: 2017
  studios: [Bones]
  source: manga
  genres: [action, school, shounen]
  score: 7.2
  synopsis: >-
    Izuku Midoriya relembra o caminho que o levou de garoto sem individualidade a aluno da U.A. O resumo da primeira
    temporada passa pelo encontro com All Might, pela herança do One For All, pela rivalidade com Bakugo e pelo
    ataque da Liga dos Vilões, preparando o terreno para o festival esportivo.

- id: 35330
  title: Poputepipikku
  titlePt: Pop Team Epic
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2018
  studios: [Kamikaze Douga]
  source: manga
  genres: [comedy, avant-garde]
  sequel: 50663
  score: 7.3
  synopsis: >-
    Popuko é baixinha e explosiva; Pipimi é alta e assustadoramente calma. As duas colegiais estrelam esquetes sem
    pé nem cabeça que zombam de animes, games, cinema e da própria editora, alternando bonecos de feltro e desenhos
    tortos. Na metade do episódio, tudo recomeça com outra dupla de vozes.

- id: 35338
  title: "Saenai Heroine no Sodatekata ♭: Koi to Junjou no Service-kai"
  aliases: [Saekano Flat Episode 0]
  format: special
  episodes: 1
  duration: 23
  season: spring
  year: 2017
  studios: [A-1 Pictures]
  source: light-novel
  genres: [comedy, romance, ecchi]
  prequel: 23277
  sequel: 30727
  score: 7.5
  synopsis: >-
    Tomoya e as garotas da Blessing Software vão à piscina de um hotel com a desculpa de reunir referências para o
    jogo do grupo. Eriri, Utaha e Michiru disputam a atenção dele e debocham dos clichês de episódios com roupa de
    banho. Megumi, como sempre, acompanha a confusão quase sem ser notada.

- id: 35363
  title: "Kobayashi-san Chi no Maid Dragon: Valentine, Soshite Onsen! - Amari Kitai Shinaide Kudasai"
  aliases: [Miss Kobayashi's Dragon Maid OVA]
  format: special
  episodes: 1
  duration: 24
  season: summer
  year: 2017
  studios: [Kyoto Animation]
  source: manga
  genres: [comedy, fantasy, slice-of-life]
  prequel: 33206
  score: 7.8
  synopsis: >-
    É Dia dos Namorados, e Tohru prepara para Kobayashi um chocolate batizado com poção do amor. Passada a confusão
    dos doces, a turma toda viaja para uma pousada de águas termais. Dragões e humanos dividem banhos e jogos, e a
    empregada aproveita a folga para ficar mais perto de sua patroa.

- id: 35376
  title: Himouto! Umaru-chan R
  aliases: [Umaru-chan 2]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2017
  studios: [Doga Kobo]
  source: manga
  genres: [comedy, slice-of-life, school, seinen]
  prequel: 28825
  score: 7.3
  synopsis: >-
    Aluna perfeita na rua, Umaru ainda encolhe assim que pisa em casa, vivendo de refrigerante e videogame à custa
    do irmão Taihei. A novidade é que Ebina, Kirie e Sylphynford começam a andar juntas, o que complica seus
    disfarces. Surge também Hikari, uma garota que parece querer Taihei como irmão.

- id: 35413
  title: Imouto sae Ireba Ii.
  titlePt: A Sister's All You Need
  aliases: [Imosae]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2017
  studios: [Silver Link.]
  source: light-novel
  genres: [comedy, romance, ecchi]
  score: 7.3
  synopsis: >-
    Itsuki Hashima só consegue escrever romances sobre irmãs mais novas, para o desespero de seu editor. Seu
    apartamento é o ponto de encontro da genial Nayuta, apaixonada por ele, do colega Haruto e da universitária
    Miyako. Entre cervejas e jogos de tabuleiro, todos lidam com prazos e com a inveja do talento alheio.

- id: 35459
  title: "Boku no Hero Academia: Training of the Dead"
  aliases: ["My Hero Academia: Training of the Dead"]
  format: ova
  episodes: 1
  duration: 25
  season: spring
  year: 2017
  studios: [Bones]
  source: manga
  genres: [action, comedy, school, shounen]
  score: 7.2
  synopsis: >-
    Quatro alunos da Academia Isamu visitam a U.A. para um exercício de sobrevivência com a turma 1-A. Um deles,
    Romero Fujimi, bate de frente com Bakugo e solta um gás que transforma os participantes em zumbis. Deku e os
    poucos que escaparam precisam resistir aos próprios colegas no meio da floresta.

- id: 35466
  title: "ReLIFE: Kanketsu-hen"
  titlePt: "ReLIFE: Final Arc"
  format: special
  episodes: 4
  duration: 23
  season: winter
  year: 2018
  studios: [TMS Entertainment]
  source: manga
  genres: [drama, romance, school]
  prequel: 30015
  score: 8.2
  synopsis: >-
    O ano de Arata Kaizaki como falso adolescente está acabando, e ele sabe que será apagado da memória dos colegas.
    Isso torna mais difícil admitir o que sente por Chizuru Hishiro. Do festival cultural à formatura, os dois
    aproveitam os dias que restam, sob o olhar preocupado dos supervisores Yoake e An.

- id: 35484
  title: Osake wa Fuufu ni Natte kara
  titlePt: Love is Like a Cocktail
  format: tv
  episodes: 13
  duration: 3
  season: fall
  year: 2017
  studios: [Creators in Pack]
  source: manga
  genres: [comedy, romance, gourmet, slice-of-life]
  score: 6.9
  synopsis: >-
    No escritório, Chisato Mizusawa é uma chefe séria e eficiente. Em casa, basta um coquetel preparado pelo marido,
    Sora, para ela virar a pessoa mais manhosa do mundo. Cada episódio curto traz um pequeno aperto da vida a dois e
    a receita do drinque que ele escolhe para fechar a noite.

- id: 35507
  title: Youkoso Jitsuryoku Shijou Shugi no Kyoushitsu e
  titlePt: Classroom of the Elite
  aliases: [Youzitsu, COTE, You-Zitsu]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2017
  studios: [Lerche]
  source: light-novel
  genres: [drama, suspense, psychological, school]
  sequel: 51096
  score: 7.9
  synopsis: >-
    Num colégio de elite mantido pelo governo, os alunos compram tudo com pontos, e a mesada depende do desempenho
    da turma. O discreto Kiyotaka Ayanokoji cai na Classe D, destino dos considerados defeituosos. Quando a fria
    Suzune Horikita resolve chegar à Classe A, ele passa a mexer as peças sem que ninguém note.
  cast:
    - { character: Kiyotaka Ayanokoji, voice: Shoya Chiba }
    - { character: Suzune Horikita, voice: Akari Kito }
    - { character: Kikyo Kushida, voice: Yurika Kubo }
    - { character: Airi Sakura, voice: M.A.O }
    - { character: Kakeru Ryuen, voice: Masaaki Mizunaka, villain: true }
  soundtrack:
    - { type: opening, title: Caste Room, artist: ZAQ }
    - { type: ending, title: Beautiful Soldier, artist: Minami }

- id: 35557
  title: Houseki no Kuni
  aliases: [Land of the Lustrous]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2017
  studios: [Orange]
  source: manga
  genres: [action, drama, fantasy, mystery, seinen]
  score: 8.4
  synopsis: >-
    Joias imortais de forma humana vivem numa ilha sob a tutela do mestre Kongo, sempre alertas aos lunarianos, que
    descem do céu para transformá-las em enfeites. Frágil demais para lutar, Phos recebe a tarefa de escrever uma
    enciclopédia. Ao conhecer Cinnabar, que vive em isolamento por causa do próprio veneno, promete lhe achar um
    trabalho melhor.
  cast:
    - { character: Phosphophyllite, voice: Tomoyo Kurosawa }
    - { character: Cinnabar, voice: Mikako Komatsu }
    - { character: Diamond, voice: Ai Kayano }
    - { character: Bort, voice: Ayane Sakura }
    - { character: Kongo, voice: Joji Nakata }
  soundtrack:
    - { type: opening, title: Kyoumen no Nami, artist: YURiKA }
    - { type: ending, title: Kirameku Hamabe, artist: Yuiko Ohara }

- id: 35608
  title: "Chuunibyou demo Koi ga Shitai! Movie: Take On Me"
  aliases: ["Love, Chunibyo & Other Delusions! Take On Me"]
  format: movie
  episodes: 1
  duration: 93
  season: winter
  year: 2018
  studios: [Kyoto Animation]
  source: light-novel
  genres: [comedy, drama, romance]
  prequel: 18671
  score: 8.1
  synopsis: >-
    Às portas do último ano do colégio, Rikka continua de tapa-olho e com notas péssimas, e sua irmã Touka decide
    levá-la para a Itália. Para não se separarem, ela e Yuuta fogem juntos pelo Japão, com Nibutani e Dekomori no
    encalço. Na estrada, Rikka se pergunta se amar alguém significa abandonar suas fantasias.

- id: 35639
  title: Just Because!
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2017
  studios: [Pine Jam]
  source: original
  genres: [drama, romance, slice-of-life, school]
  score: 7.2
  synopsis: >-
    Faltando poucos meses para a formatura, Eita Izumi volta à cidade onde cresceu. Reencontra o amigo Haruto, que
    cria coragem para se declarar a uma colega, e Mio Natsume, de quem sempre gostou. Com o vestibular chegando e a
    fotógrafa Ena entrando na história, sentimentos guardados há anos ganham prazo para sair.

- id: 35677
  title: Liz to Aoi Tori
  titlePt: Liz e o Pássaro Azul
  aliases: [Liz and the Blue Bird]
  format: movie
  episodes: 1
  duration: 90
  season: spring
  year: 2018
  studios: [Kyoto Animation]
  source: novel
  genres: [drama, music, school]
  score: 8.2
  synopsis: >-
    A retraída oboísta Mizore vive em função de Nozomi, flautista rodeada de amigas. No último ano na banda do
    Kitauji, as duas recebem o solo de uma peça inspirada no conto de uma moça que precisa libertar o pássaro que
    ama. Os instrumentos não se encaixam nos ensaios, e o motivo está no que nenhuma delas diz.

- id: 35712
  title: Boku no Kanojo ga Majimesugiru Sho-bitch na Ken
  aliases: [My Girlfriend is Shobitch, Shobitch]
  format: tv
  episodes: 10
  duration: 23
  season: fall
  year: 2017
  studios: [Diomedéa, Studio Blanc.]
  source: manga
  genres: [comedy, romance, ecchi, school]
  score: 6.2
  synopsis: >-
    Haruka Shinozaki se declara à representante de turma, Akiho Kosaka, e mal acredita quando ela aceita. Aplicada e
    sem experiência, a garota estuda o namoro como matéria de prova, mas consulta as piores fontes possíveis. Ele
    passa os dias desfazendo mal-entendidos de duplo sentido e tentando ter um encontro normal.

- id: 35737
  title: Pluto
  format: ona
  episodes: 8
  duration: 60
  season: fall
  year: 2023
  studios: [Studio M2]
  source: manga
  genres: [action, mystery, sci-fi, suspense, seinen]
  score: 8.5
  synopsis: >-
    Alguém está destruindo os sete robôs mais avançados do mundo e matando humanos ligados a eles, sempre deixando
    chifres junto às vítimas. O inspetor Gesicht, da Europol, assume o caso sabendo que também está na lista. As
    pistas o levam ao menino-robô Atom e às feridas de uma guerra recente.

- id: 35756
  title: Comic Girls
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2018
  studios: [Nexus]
  source: manga
  genres: [comedy, slice-of-life]
  score: 7.5
  synopsis: >-
    Última colocada na votação dos leitores, a chorona Kaoruko, que assina como Kaos, se muda para um dormitório de
    jovens mangakás. Lá convive com Koyume, autora de shoujo, Ruki, que desenha romances picantes, e Tsubasa,
    estrela do shounen. Virando noites com elas, tenta emplacar uma história que a editora não recuse.

- id: 35760
  title: Shingeki no Kyojin Season 3
  titlePt: Attack on Titan 3ª temporada
  aliases: [AoT 3, SnK 3]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2018
  studios: [Wit Studio]
  source: manga
  genres: [action, drama, suspense, military, shounen]
  prequel: 25777
  sequel: 38524
  score: 8.6
  synopsis: >-
    Escondidos com o novo esquadrão de Levi, Eren e Historia viram alvo do próprio governo. Pela primeira vez a
    Divisão de Reconhecimento precisa apontar as lâminas para seres humanos, liderados por Kenny, um matador ligado
    ao passado do capitão. Erwin aposta tudo em descobrir o que a coroa esconde.
  cast:
    - { character: Eren Yeager, voice: Yuki Kaji, voicePt: Lucas Almeida }
    - { character: Levi, voice: Hiroshi Kamiya }
    - { character: Historia, voice: Shiori Mikami }
    - { character: Erwin Smith, voice: Daisuke Ono }
    - { character: Kenny, voice: Kazuhiro Yamaji, villain: true }
  soundtrack:
    - { type: opening, title: Red Swan, artist: YOSHIKI feat. HYDE }
    - { type: ending, title: Akatsuki no Requiem, artist: Linked Horizon }

- id: 35788
  title: "Shokugeki no Souma: San no Sara"
  titlePt: Food Wars! The Third Plate
  aliases: [Food Wars 3, Shokugeki no Soma 3]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2017
  studios: [J.C.Staff]
  source: manga
  genres: [gourmet, ecchi, school, shounen]
  prequel: 32282
  sequel: 36949
  score: 8.0
  synopsis: >-
    Chega o Festival do Banquete da Lua, e Soma Yukihira monta sua barraca bem em frente ao restaurante de Terunori
    Kuga, especialista em cozinha de Sichuan e membro da Elite dos Dez. A briga por clientes mal esfria quando o pai
    de Erina aparece na Totsuki com ideias rígidas sobre o que merece ser chamado de comida.
  cast:
    - { character: Soma Yukihira, voice: Yoshitsugu Matsuoka }
    - { character: Erina Nakiri, voice: Hisako Kanemoto }
    - { character: Megumi Tadokoro, voice: Minami Takahashi }
    - { character: Terunori Kuga, voice: Yuki Kaji }
    - { character: Azami Nakiri, voice: Sho Hayami, villain: true }
  soundtrack:
    - { type: opening, title: BRAVER, artist: ZAQ }
    - { type: ending, title: Kyokyo Jitsujitsu, artist: nano.RIPE }

- id: 35790
  title: Tate no Yuusha no Nariagari
  titlePt: The Rising of the Shield Hero
  aliases: [Herói do Escudo]
  format: tv
  episodes: 25
  duration: 24
  season: winter
  year: 2019
  studios: [Kinema Citrus]
  source: light-novel
  genres: [action, adventure, drama, fantasy, isekai]
  sequel: 40356
  score: 7.9
  synopsis: >-
    Invocado como um dos quatro heróis de Melromarc, Naofumi Iwatani fica com o escudo, a única arma que não ataca.
    Em poucos dias é roubado e acusado de um crime que não cometeu. Odiado pelo reino que deveria salvar, ele
    recomeça do zero com a semi-humana Raphtalia, antes que chegue a próxima Onda de monstros.
  cast:
    - { character: Naofumi Iwatani, voice: Kaito Ishikawa }
    - { character: Raphtalia, voice: Asami Seto }
    - { character: Filo, voice: Rina Hidaka }
    - { character: Myne, voice: Sarah Emi Bridcutt, villain: true }
  soundtrack:
    - { type: opening, title: RISE, artist: MADKID }
    - { type: ending, title: Kimi no Namae, artist: Chiai Fujikawa }

- id: 35828
  title: Miira no Kaikata
  titlePt: How to Keep a Mummy
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2018
  studios: ["8bit"]
  source: manga
  genres: [comedy, slice-of-life, supernatural]
  score: 7.6
  synopsis: >-
    Sora Kashiwagi já aprendeu a temer as encomendas do pai aventureiro, mas do sarcófago da vez sai uma múmia que
    cabe na palma da mão. Carente e chorão, Mii-kun vira o xodó da casa. Logo os amigos de Sora também adotam
    pequenas criaturas: um oni, um dragão e um devorador de pesadelos.

- id: 35838
  title: Shoujo Shuumatsu Ryokou
  aliases: [Girls' Last Tour]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2017
  studios: [White Fox]
  source: manga
  genres: [adventure, mystery, sci-fi, slice-of-life]
  score: 8.2
  synopsis: >-
    A civilização acabou, e Chito e Yuuri atravessam as ruínas de uma cidade de muitos andares num pequeno veículo
    de esteiras. Procuram comida, combustível e o caminho para o nível seguinte. Um banho quente, uma câmera ou o
    som da chuva rendem conversas sobre guerra, deuses e o que faz valer a pena continuar.

- id: 35839
  title: Sora yori mo Tooi Basho
  titlePt: A Place Further Than the Universe
  aliases: [Yorimoi]
  format: tv
  episodes: 13
  duration: 23
  season: winter
  year: 2018
  studios: [Madhouse]
  source: original
  genres: [adventure, comedy, drama]
  score: 8.5
  synopsis: >-
    Mari Tamaki quer fazer algo marcante antes de terminar o colégio, mas sempre desiste na última hora. Então
    conhece Shirase, que juntou um milhão de ienes para ir à Antártida, onde a mãe desapareceu. Com a animada Hinata
    e a jovem atriz Yuzuki, as duas tentam embarcar numa expedição civil que ninguém leva a sério.
  cast:
    - { character: Mari Tamaki, voice: Inori Minase }
    - { character: Shirase Kobuchizawa, voice: Kana Hanazawa }
    - { character: Hinata Miyake, voice: Yuka Iguchi }
    - { character: Yuzuki Shiraishi, voice: Saori Hayami }
  soundtrack:
    - { type: opening, title: The Girls Are Alright!, artist: saya }
    - { type: ending, title: "Koko kara, Koko kara", artist: "Inori Minase, Kana Hanazawa, Yuka Iguchi, Saori Hayami" }

- id: 35843
  title: Gintama. Porori-hen
  aliases: ["Gintama: Slip Arc"]
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2017
  studios: [Bandai Namco Pictures]
  source: manga
  genres: [action, comedy, sci-fi, historical, shounen]
  prequel: 34096
  sequel: 36838
  score: 8.5
  synopsis: >-
    Antes da batalha final, a Yorozuya volta no tempo para mostrar casos cômicos que tinham ficado de fora do anime.
    Kagura arranja um pretendente e leva Gintoki e Umibozu ao desespero, enquanto Shinpachi segue tentando pôr ordem
    na casa. Shinsengumi e vizinhos de Kabukicho completam a coleção de vexames.

- id: 35847
  title: SSSS.Gridman
  aliases: [Gridman]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2018
  studios: [Trigger]
  source: other
  genres: [action, sci-fi, mecha]
  sequel: 50587
  score: 7.2
  synopsis: >-
    Yuta Hibiki acorda sem memória na casa da colega Rikka e ouve um herói chamá-lo de dentro de um computador
    velho. Quando um kaiju ataca, ele se funde a Gridman para lutar. No dia seguinte a cidade está intacta, ninguém
    se lembra das vítimas, e só Yuta, Rikka e Utsumi percebem que algo está errado.

- id: 35848
  title: Promare
  format: movie
  episodes: 1
  duration: 111
  season: spring
  year: 2019
  studios: [Trigger]
  source: original
  genres: [action, sci-fi, mecha]
  score: 7.9
  synopsis: >-
    Trinta anos depois que mutantes incendiários queimaram meio planeta, o bombeiro Galo Thymos combate chamas com
    um robô e muita pose. Ele vira herói ao prender Lio Fotia, líder dos Mad Burnish. Ao ver como os prisioneiros
    são tratados, porém, passa a duvidar da cidade que protege e do que lhe contaram sobre o fogo.

- id: 35849
  title: Darling in the FranXX
  aliases: [DitF]
  format: tv
  episodes: 24
  duration: 24
  season: winter
  year: 2018
  studios: [A-1 Pictures, Trigger, CloverWorks]
  source: original
  genres: [action, drama, romance, sci-fi, mecha]
  score: 7.2
  synopsis: >-
    Em cidades móveis que cruzam uma Terra devastada, crianças são criadas só para pilotar, em pares, os robôs
    Franxx contra os urrossauros. Hiro, antigo prodígio, falhou nos testes e perdeu a razão de existir. Então surge
    Zero Two, garota de chifres cujos parceiros não passam da terceira missão, e o escolhe.
  cast:
    - { character: Hiro, voice: Yuto Uemura }
    - { character: Zero Two, voice: Haruka Tomatsu }
    - { character: Ichigo, voice: Kana Ichinose }
    - { character: Goro, voice: Yuichiro Umehara }
  soundtrack:
    - { type: opening, title: KISS OF DEATH, artist: Mika Nakashima }
    - { type: ending, title: Torikago, artist: "XX:me" }

- id: 35851
  title: Sayonara no Asa ni Yakusoku no Hana wo Kazarou
  aliases: ["Maquia: When the Promised Flower Blooms", Sayoasa, Maquia]
  format: movie
  episodes: 1
  duration: 115
  season: winter
  year: 2018
  studios: [P.A. Works]
  source: original
  genres: [drama, fantasy]
  score: 8.4
  synopsis: >-
    Maquia pertence a um povo de tecelões que vive séculos com aparência adolescente. Ao escapar da invasão de sua
    terra, encontra um bebê humano órfão e decide criá-lo com o nome de Ariel. O menino cresce, a mãe não muda, e os
    dois precisam reinventar o vínculo enquanto o reino caminha para a guerra.

- id: 35860
  title: Karakai Jouzu no Takagi-san
  aliases: [Teasing Master Takagi-san, Takagi-san]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2018
  studios: [Shin-Ei Animation]
  source: manga
  genres: [comedy, romance, school, shounen]
  sequel: 38993
  score: 7.7
  synopsis: >-
    Todo dia Nishikata chega à escola com um plano infalível para pregar uma peça em Takagi, a colega da carteira ao
    lado. E todo dia ela adivinha tudo e o deixa vermelho de vergonha. Entre apostas, borrachas emprestadas e voltas
    para casa, só ele não percebe o motivo de receber tanta atenção.
  cast:
    - { character: Takagi, voice: Rie Takahashi }
    - { character: Nishikata, voice: Yuki Kaji }
    - { character: Mina Hibino, voice: Konomi Kohara }
    - { character: Yukari Tenkawa, voice: M.A.O }
    - { character: Sanae Tsukimoto, voice: Yui Ogura }
  soundtrack:
    - { type: opening, title: Iwanai kedo ne., artist: Yuiko Ohara }
    - { type: ending, title: Kimagure Romantic, artist: Rie Takahashi }

- id: 35889
  title: Hakata Tonkotsu Ramens
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2018
  studios: [Satelight]
  source: novel
  genres: [action, mystery]
  score: 7.3
  synopsis: >-
    Corre em Fukuoka que três por cento da população é de matadores de aluguel. O detetive Zenji Banba, fã de
    beisebol, investiga crimes ligados ao prefeito quando conhece Lin, assassino chinês que se veste de mulher e
    procura a irmã. Os dois se aliam a hackers e vingadores profissionais para acertar contas no submundo.

- id: 35905
  title: Ryuuou no Oshigoto!
  titlePt: The Ryuo's Work is Never Done!
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2018
  studios: [Project No.9]
  source: light-novel
  genres: [comedy, slice-of-life]
  score: 6.8
  synopsis: >-
    Yaichi Kuzuryu conquistou aos dezesseis anos um dos maiores títulos do shogi e, desde então, só perde. É quando
    aparece Ai Hinatsuru, de nove anos, cobrando a promessa de ser aceita como discípula. Ao preparar a menina para
    os torneios, sob as críticas da colega Ginko, ele recupera o gosto pelo tabuleiro.

- id: 35928
  title: Devils Line
  aliases: [Devils' Line]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2018
  studios: [Platinum Vision]
  source: manga
  genres: [action, drama, romance, supernatural, seinen]
  score: 6.8
  synopsis: >-
    Vampiros vivem discretamente em Tóquio, mas perdem o controle ao ver sangue. A estudante Tsukasa descobre isso
    ao ser salva por Anzai, policial mestiço que caça os de sua espécie. Os dois se apaixonam, e ele luta contra a
    própria sede enquanto um grupo extremista trama expor e exterminar todos os vampiros.

- id: 35946
  title: "Nanatsu no Taizai Movie 1: Tenkuu no Torawarebito"
  titlePt: "The Seven Deadly Sins: Prisioneiros do Céu"
  aliases: ["The Seven Deadly Sins: Prisoners of the Sky"]
  format: movie
  episodes: 1
  duration: 99
  season: summer
  year: 2018
  studios: [A-1 Pictures]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  score: 7.1
  synopsis: >-
    Procurando um peixe raro para o aniversário do rei, Meliodas e Hawk vão parar num palácio acima das nuvens. O
    povo alado de lá confunde o capitão com Solaad, rapaz idêntico a ele, e o joga na prisão. Quando os Seis
    Cavaleiros Negros chegam para romper um antigo selo, os Pecados sobem aos céus para a briga.

- id: 35968
  title: Wotaku ni Koi wa Muzukashii
  titlePt: "Wotakoi: O Amor é Difícil para Otaku"
  aliases: [Wotakoi, Love is Hard for Otaku]
  format: tv
  episodes: 11
  duration: 22
  season: spring
  year: 2018
  studios: [A-1 Pictures]
  source: manga
  genres: [comedy, romance, slice-of-life]
  sequel: 38349
  score: 7.9
  synopsis: >-
    Narumi Momose troca de emprego decidida a esconder que é fujoshi, mas logo no primeiro dia reencontra Hirotaka,
    amigo de infância viciado em videogame. Depois de umas cervejas, ele propõe o óbvio: namorar alguém que entende
    seus hobbies. O casal divide expediente e eventos com os briguentos Koyanagi e Kabakura.
  cast:
    - { character: Narumi Momose, voice: Arisa Date }
    - { character: Hirotaka Nifuji, voice: Kent Ito }
    - { character: Hanako Koyanagi, voice: Miyuki Sawashiro }
    - { character: Taro Kabakura, voice: Tomokazu Sugita }
    - { character: Naoya Nifuji, voice: Yuki Kaji }
  soundtrack:
    - { type: opening, title: Fiction, artist: sumika }
    - { type: ending, title: Kimi no Tonari, artist: halca }

- id: 35972
  title: "Fairy Tail: Final Series"
  titlePt: "Fairy Tail: Temporada Final"
  aliases: [Fairy Tail Final Season, Fairy Tail 2018]
  format: tv
  episodes: 51
  duration: 24
  season: fall
  year: 2018
  studios: [A-1 Pictures, Bridge, CloverWorks]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  prequel: 22043
  sequel: 49785
  score: 7.6
  synopsis: >-
    Com os magos da guilda espalhados por Fiore, Natsu, Lucy e Happy pegam a estrada para reunir os antigos
    companheiros. O reencontro acontece sob a ameaça do Império Alvarez, que cobiça o maior segredo da Fairy Tail. A
    guerra que se aproxima põe o grupo outra vez diante de Zeref e do dragão Acnologia.
  cast:
    - { character: Natsu Dragneel, voice: Tetsuya Kakihara }
    - { character: Lucy Heartfilia, voice: Aya Hirano }
    - { character: Erza Scarlet, voice: Sayaka Ohara }
    - { character: Gray Fullbuster, voice: Yuichi Nakamura }
    - { character: Happy, voice: Rie Kugimiya }
    - { character: Zeref, voice: Akira Ishida, villain: true }
  soundtrack:
    - { type: opening, title: power of the dream, artist: lol }
    - { type: ending, title: Endless Harmony, artist: Beverly }

- id: 35994
  title: Satsuriku no Tenshi
  titlePt: Angels of Death
  format: tv
  episodes: 16
  duration: 23
  season: summer
  year: 2018
  studios: [J.C.Staff]
  source: game
  genres: [adventure, horror, suspense, psychological]
  score: 7.0
  synopsis: >-
    Rachel Gardner acorda no subsolo de um prédio sem saber como foi parar ali, e cada andar é território de um
    assassino. Um deles é Zack, um homem enfaixado que carrega uma foice. Os dois fazem um acordo macabro: ela usa a
    inteligência para tirá-lo de lá, e ele promete matá-la quando chegarem à saída.
  cast:
    - { character: Rachel Gardner, voice: Haruka Chisuga }
    - { character: Zack, voice: Nobuhiko Okamoto }
    - { character: Danny, voice: Takahiro Sakurai, villain: true }
    - { character: Cathy, voice: Mariya Ise, villain: true }
    - { character: Eddie, voice: Natsumi Fujiwara, villain: true }
  soundtrack:
    - { type: opening, title: Vital, artist: Masaaki Endo }
    - { type: ending, title: Pray, artist: Haruka Chisuga }
