- id: 32013
  title: Oshiete! Galko-chan
  titlePt: Please tell me! Galko-chan
  format: tv
  episodes: 12
  duration: 7
  season: winter
  year: 2016
  studios: [feel.]
  source: manga
  genres: [comedy, slice-of-life, school]
  score: 7.1
  synopsis: >-
    Galko tem visual chamativo e língua afiada, mas é uma garota gentil, fã de cinema, que cora por qualquer coisa.
    A amiga Otako adora provocá-la com curiosidades sobre o corpo humano, e a rica Ojou acompanha sem entender. Cada
    episódio parte de uma pergunta indiscreta e desmonta os rótulos da sala de aula.

- id: 32093
  title: Tanaka-kun wa Itsumo Kedaruge
  titlePt: Tanaka-kun is Always Listless
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2016
  studios: [SILVER LINK.]
  source: manga
  genres: [comedy, slice-of-life, school]
  score: 7.8
  synopsis: >-
    Tanaka leva a preguiça tão a sério que até se esforça para não fazer esforço. Por sorte tem Oota, amigo
    grandalhão que o carrega de uma aula para outra. O sossego é ameaçado por colegas como Miyano, elétrica demais
    para ser sua aprendiz de moleza, a delinquente Echizen e a representante de turma Shiraishi.

- id: 32105
  title: Sousei no Onmyouji
  titlePt: Twin Star Exorcists
  format: tv
  episodes: 50
  duration: 24
  season: spring
  year: 2016
  studios: [Pierrot]
  source: manga
  genres: [action, fantasy, romance, supernatural, shounen]
  score: 7.3
  synopsis: >-
    Rokuro Enmadou largou o exorcismo depois de uma tragédia em seu dormitório. A chegada de Benio Adashino,
    prodígio de Kyoto, o arrasta de volta a Magano, o reino dos monstros Kegare. Os dois mal se toleram, mas um
    oráculo anuncia que são as Estrelas Gêmeas, destinadas a se casar e gerar quem acabará com a guerra.
  cast:
    - { character: Rokuro Enmadou, voice: Natsuki Hanae }
    - { character: Benio Adashino, voice: Megumi Han }
    - { character: Mayura Otomi, voice: Yu Serizawa }
    - { character: Seigen Amawaka, voice: Junichi Suwabe }
    - { character: Arima Tsuchimikado, voice: Daisuke Namikawa }
  soundtrack:
    - { type: opening, title: "Valkyrie -Ikusa Otome-", artist: Wagakki Band }
    - { type: ending, title: Eyes, artist: Hitomi Kaji }

- id: 32182
  title: Mob Psycho 100
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2016
  studios: [Bones]
  source: manga
  genres: [action, comedy, supernatural]
  sequel: 37510
  score: 8.5
  synopsis: >-
    Shigeo Kageyama, o Mob, é um paranormal poderosíssimo que só queria ser popular e ganhar músculos. Ele faz
    exorcismos por uns trocados para Reigen, um charlatão que considera seu mestre. Para não machucar ninguém, o
    garoto reprime tudo o que sente, mas o contador sobe, e aos 100% algo explode.
  cast:
    - { character: Shigeo Kageyama, voice: Setsuo Ito }
    - { character: Arataka Reigen, voice: Takahiro Sakurai }
    - { character: Covinhas, voice: Akio Otsuka }
    - { character: Ritsu Kageyama, voice: Miyu Irino }
  soundtrack:
    - { type: opening, title: "99", artist: MOB CHOIR }
    - { type: ending, title: Refrain Boy, artist: ALL OFF }

- id: 32188
  title: "Steins;Gate: Kyoukaimenjou no Missing Link - Divide By Zero"
  aliases: ["Steins;Gate 23β", Open the Missing Link]
  format: special
  episodes: 1
  duration: 23
  season: fall
  year: 2015
  studios: [White Fox]
  source: visual-novel
  genres: [drama, sci-fi, suspense]
  sequel: 30484
  score: 8.3
  synopsis: >-
    Suzuha chega do futuro pedindo que Okabe viaje no tempo mais uma vez, por Kurisu e pelo mundo. Ele volta da
    tentativa arrasado, e agora ninguém o empurra a insistir. Esta versão alternativa do episódio 23 muda os minutos
    finais da história original e abre a linha do tempo em que se passa Steins;Gate 0.

- id: 32189
  title: "Danganronpa 3: The End of Kibougamine Gakuen - Mirai-hen"
  titlePt: "Danganronpa 3: The End of Hope's Peak High School - Future Arc"
  aliases: [DR3 Future]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2016
  studios: [Lerche]
  source: game
  genres: [action, mystery, horror, psychological]
  prequel: 16592
  sequel: 34103
  score: 7.2
  synopsis: >-
    Acusado de proteger inimigos, Makoto Naegi comparece diante dos chefes da Fundação do Futuro. O prédio é
    lacrado, e Monokuma anuncia outro jogo mortal: todos dormem a intervalos, e um traidor acorda para matar. Cada
    pulseira impõe uma ação proibida, e Kyouko Kirigiri investiga enquanto Munakata prefere executar suspeitos.

- id: 32215
  title: "High School DxD BorN: Yomigaeranai Fushichou"
  aliases: [High School DxD BorN OVA]
  format: ova
  episodes: 1
  duration: 24
  season: fall
  year: 2015
  studios: [TNK]
  source: light-novel
  genres: [comedy, ecchi, supernatural]
  prequel: 24703
  score: 7.4
  synopsis: >-
    Desde que perdeu Rias para Issei, Riser Phenex não sai do quarto e treme só de ouvir falar em dragões. Sua irmã,
    Ravel, pede socorro ao Clube de Ocultismo. O tratamento escolhido é um treino pesado nas montanhas, mas o que de
    fato reanima o nobre é saber que as garotas estão numa fonte termal ali perto.

- id: 32245
  title: Kuromukuro
  format: tv
  episodes: 26
  duration: 24
  season: spring
  year: 2016
  studios: [P.A. Works]
  source: original
  genres: [action, sci-fi, mecha]
  score: 7.1
  synopsis: >-
    Robôs alienígenas atacam o centro de pesquisas da represa de Kurobe, e a estudante Yukina ativa sem querer um
    artefato antigo. Dele sai Kennosuke, samurai adormecido há 450 anos, que a confunde com sua princesa. Os dois
    passam a pilotar juntos contra o que ele chama de demônios, enquanto ele se adapta à escola e ao curry.

- id: 32262
  title: Renai Boukun
  titlePt: Love Tyrant
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2017
  studios: [EMT Squared]
  source: manga
  genres: [comedy, romance, supernatural, school]
  score: 6.6
  synopsis: >-
    Guri, cupido vestida de ceifadora, tem um caderno que força qualquer dupla a se beijar e virar casal, e anotou
    por engano o nome de Seiji. Ao tentar resolver o caso, ele acaba ligado a ela, à possessiva Akane, que anda
    armada de facas, e a Yuzu, que só quer Akane. Pelo menos o arranjo o torna imortal.

- id: 32268
  title: Koyomimonogatari
  format: ona
  episodes: 12
  duration: 12
  season: winter
  year: 2016
  studios: [Shaft]
  source: light-novel
  genres: [mystery, comedy, supernatural]
  prequel: 31181
  sequel: 35247
  score: 7.6
  synopsis: >-
    Uma pedra venerada no pátio, flores deixadas no telhado, um rosto que surge na areia. Mês a mês, Koyomi Araragi
    leva pequenos enigmas a Hanekawa, Senjougahara e às outras, e quase sempre a explicação nada tem de
    sobrenatural. Os doze curtas percorrem seu último ano de colégio até a manhã do vestibular.

- id: 32271
  title: Dies Irae
  format: tv
  episodes: 11
  duration: 24
  season: fall
  year: 2017
  studios: [A.C.G.T.]
  source: visual-novel
  genres: [action, supernatural, military]
  prequel: 36524
  sequel: 36515
  score: 5.4
  synopsis: >-
    Depois de uma briga feia com o melhor amigo, Ren Fujii só quer a rotina de volta, mas passa a sonhar com uma
    guilhotina e uma moça loira. Assassinatos assustam a cidade de Suwahara. Por trás deles se move uma ordem de
    oficiais sobre-humanos, sumida desde 1945, que prepara o retorno de seu líder, Reinhard.

- id: 32281
  title: Kimi no Na wa.
  titlePt: Your Name
  aliases: [Seu Nome]
  format: movie
  episodes: 1
  duration: 106
  season: summer
  year: 2016
  studios: [CoMix Wave Films]
  source: original
  genres: [drama, romance, supernatural]
  score: 8.8
  synopsis: >-
    Mitsuha está farta da vida na cidadezinha de Itomori; Taki estuda e trabalha como garçom em Tóquio. Sem se
    conhecerem, os dois passam a acordar no corpo um do outro e combinam regras por recados no celular. Um cometa se
    aproxima da Terra, e a vontade de se encontrarem pessoalmente só aumenta.
  cast:
    - { character: Taki Tachibana, voice: Ryunosuke Kamiki }
    - { character: Mitsuha Miyamizu, voice: Mone Kamishiraishi }
    - { character: Miki Okudera, voice: Masami Nagasawa }
    - { character: Yotsuha Miyamizu, voice: Kanon Tani }
  soundtrack:
    - { type: opening, title: Yume Tourou, artist: RADWIMPS }
    - { type: ending, title: Nandemonaiya, artist: RADWIMPS }

- id: 32282
  title: "Shokugeki no Souma: Ni no Sara"
  titlePt: Food Wars! The Second Plate
  aliases: [Food Wars 2, Shokugeki no Soma 2]
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2016
  studios: [J.C.Staff]
  source: manga
  genres: [gourmet, comedy, ecchi, school, shounen]
  prequel: 28171
  sequel: 35788
  score: 8.1
  synopsis: >-
    Restam oito cozinheiros na Eleição de Outono da Academia Tootsuki, agora em duelos eliminatórios. Souma estreia
    contra a gastronomia molecular de Alice Nakiri, com marmita como tema, e Megumi encara o feroz Kurokiba. Na
    chave ainda esperam Hayama, mestre das especiarias, e Mimasaka, que copia cada adversário.
  cast:
    - { character: Souma Yukihira, voice: Yoshitsugu Matsuoka }
    - { character: Erina Nakiri, voice: Risa Taneda }
    - { character: Megumi Tadokoro, voice: Minami Takahashi }
    - { character: Akira Hayama, voice: Junichi Suwabe }
    - { character: Ryou Kurokiba, voice: Nobuhiko Okamoto }
    - { character: Subaru Mimasaka, voice: Hiroki Yasumoto, villain: true }
  soundtrack:
    - { type: opening, title: ROUGH DIAMONDS, artist: SCREEN mode }
    - { type: ending, title: snowdrop, artist: nano.RIPE }

- id: 32360
  title: Qualidea Code
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2016
  studios: [A-1 Pictures]
  source: original
  genres: [action, sci-fi, supernatural]
  score: 6.4
  synopsis: >-
    Crianças postas em sono criogênico durante uma invasão acordam com superpoderes e passam a defender Tóquio,
    Kanagawa e Chiba dos Unknown. O arrogante Ichiya, a forte Maihime e os irmãos Chigusa competem por pontos em vez
    de cooperar. Um incidente na zona proibida os faz duvidar da guerra que enxergam.

- id: 32370
  title: D.Gray-man Hallow
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2016
  studios: [TMS Entertainment]
  source: manga
  genres: [action, adventure, supernatural, shounen]
  prequel: 1482
  score: 7.7
  synopsis: >-
    A Ordem Negra mudou de sede e agora vigia Allen Walker como um possível inimigo, por sua ligação com o Décimo
    Quarto Noah. Ele segue caçando Akumas com o inspetor Link no encalço. Uma ofensiva do Conde do Milênio traz à
    tona os experimentos secretos da instituição e o passado que une Yuu Kanda a Alma Karma.

- id: 32379
  title: Berserk
  titlePt: Berserk (2016)
  aliases: [Berserk 2016]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2016
  studios: [GEMBA, Millepensee]
  source: manga
  genres: [action, adventure, fantasy, horror, seinen]
  prequel: 12115
  sequel: 34055
  score: 6.4
  synopsis: >-
    Marcado por um símbolo que atrai demônios toda noite, Guts vaga com sua espada enorme e o elfo Puck. Os
    cavaleiros de Farnese o perseguem como herege. Ao saber que Casca desapareceu, ele corre para a Torre da
    Condenação, onde refugiados famintos vivem sob o terror do inquisidor Mozgus e de suas fogueiras.

- id: 32380
  title: "Kono Subarashii Sekai ni Shukufuku wo!: Kono Subarashii Choker ni Shukufuku wo!"
  aliases: [KonoSuba OVA, God's Blessing on This Wonderful Choker!]
  format: ova
  episodes: 1
  duration: 23
  season: spring
  year: 2016
  studios: [Studio Deen]
  source: light-novel
  genres: [comedy, fantasy, isekai]
  prequel: 30831
  sequel: 32937
  score: 7.8
  synopsis: >-
    Na loja de Wiz, Kazuma experimenta uma gargantilha que vai estrangulá-lo em quatro dias se seu desejo não for
    realizado. O problema é que ele nem sabe o que desejou. Sentindo-se culpadas, Aqua, Megumin, Darkness e Yunyun
    aceitam atender a todos os caprichos dele, e o condenado abusa da situação sem o menor pudor.

- id: 32407
  title: Clockwork Planet
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2017
  studios: [Xebec]
  source: light-novel
  genres: [action, sci-fi, fantasy]
  score: 6.3
  synopsis: >-
    A Terra morreu e foi reconstruída inteira com engrenagens. Mil anos depois, Naoto Miura, estudante de audição
    prodigiosa, conserta RyuZU, uma autômata que caiu em seu apartamento. Com a relojoeira Marie Breguet, ele tenta
    reparar o mecanismo de Kyoto antes que os militares descartem a cidade com todos os moradores.

- id: 32438
  title: Mayoiga
  titlePt: The Lost Village
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2016
  studios: [Diomedéa]
  source: original
  genres: [mystery, horror, psychological]
  score: 5.5
  synopsis: >-
    Trinta desconhecidos embarcam num ônibus para recomeçar a vida em Nanaki, vila que não consta nos mapas.
    Encontram casas vazias, hortas cuidadas e nenhuma saída. Quando passageiros somem e cada um passa a ver um
    monstro diferente na mata, Mitsumune tenta proteger Masaki da paranoia que toma conta do grupo.

- id: 32485
  title: "Prison School: Mad Wax"
  aliases: [Prison School OVA]
  format: ova
  episodes: 1
  duration: 25
  season: winter
  year: 2016
  studios: [J.C.Staff]
  source: manga
  genres: [comedy, ecchi, school, seinen]
  prequel: 30240
  score: 7.4
  synopsis: >-
    Fora das grades, Kiyoshi e os amigos enfim experimentam a vida de estudantes comuns, e alguns até conversam com
    garotas. Gakuto se encanta pela desastrada Mitsuko, fã dos Três Reinos como ele. Já Joe, sentindo-se abandonado,
    conclui que era mais feliz na prisão e bola um plano absurdo para voltar para lá.

- id: 32491
  title: "Kanojo to Kanojo no Neko: Everything Flows"
  titlePt: "She and Her Cat: Everything Flows"
  format: tv
  episodes: 4
  duration: 7
  season: winter
  year: 2016
  studios: [LIDENFILMS]
  source: original
  genres: [drama, slice-of-life]
  score: 7.7
  synopsis: >-
    Daru, um gato preto já idoso, observa a dona sair toda manhã para entrevistas de emprego e voltar um pouco mais
    cansada. A amiga com quem ela dividia o aluguel foi embora, e as ligações da mãe ficam sem resposta. Sem
    entender as palavras, ele recorda a infância dos dois e oferece o que pode: estar ali.

- id: 32494
  title: Days
  format: tv
  episodes: 24
  duration: 23
  season: summer
  year: 2016
  studios: [MAPPA]
  source: manga
  genres: [sports, school, shounen]
  score: 7.4
  synopsis: >-
    Tsukushi Tsukamoto nunca praticou esporte, até Jin Kazama chamá-lo para completar um time de futsal. Empolgado,
    ele entra no forte clube de futebol do colégio Seiseki, onde é o pior em tudo. O que sabe fazer é correr até
    cair, e essa teimosia começa a contagiar os calouros e o capitão Mizuki.

- id: 32526
  title: Love Live! Sunshine!!
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2016
  studios: [Sunrise]
  source: other
  genres: [music, slice-of-life, school]
  sequel: 34973
  score: 7.4
  synopsis: >-
    Chika Takami se acha comum demais até ver um vídeo do μ's e decidir criar um grupo de idols em sua escola à
    beira-mar, em Uchiura. A amiga You topa, mas a pianista Riko reluta e a presidente do grêmio proíbe. Aos poucos
    nasce o Aqours, que quer brilhar e atrair alunas para um colégio ameaçado de fechar.

- id: 32542
  title: "Sakamoto desu ga?"
  titlePt: "Haven't You Heard? I'm Sakamoto"
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2016
  studios: [Studio Deen]
  source: manga
  genres: [comedy, school, seinen]
  score: 7.5
  synopsis: >-
    Nada tira a elegância de Sakamoto, calouro que limpa janelas, enfrenta vespas e cumpre castigo como quem
    desfila. Os valentões do colégio armam de tudo para humilhá-lo, e cada armadilha só o deixa mais admirável. Sem
    perder a pose, ele vai mudando a vida de colegas como o inseguro Kubota e até a dos rivais.
  cast:
    - { character: Sakamoto, voice: Hikaru Midorikawa }
    - { character: Yoshinobu Kubota, voice: Akira Ishida }
    - { character: Atsushi Maeda, voice: Tomokazu Sugita }
    - { character: Aina Kuronuma, voice: Yui Horie }
  soundtrack:
    - { type: opening, title: COOLEST, artist: CustomiZ }
    - { type: ending, title: Nakushita Hibi ni Sayonara, artist: Suneohair }

- id: 32603
  title: "Okusama ga Seitokaichou!+!"
  titlePt: "My Wife is the Student Council President+"
  format: tv
  episodes: 12
  duration: 8
  season: fall
  year: 2016
  studios: [Seven]
  source: manga
  genres: [comedy, romance, ecchi, school, shounen]
  prequel: 28819
  score: 6.6
  synopsis: >-
    Hayato e Ui continuam vivendo como casados em casa e como simples colegas de grêmio na escola. Ela está cada vez
    mais empenhada no papel de esposa, e ele, com mais dificuldade de bancar o sensato. O segredo corre perigo com a
    vizinha Rin, que já não disfarça o que sente, e as intromissões da irmã dela.

- id: 32615
  title: Youjo Senki
  titlePt: Saga of Tanya the Evil
  aliases: [Tanya the Evil]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2017
  studios: [Nut]
  source: light-novel
  genres: [action, fantasy, isekai, military]
  sequel: 37055
  score: 8.0
  synopsis: >-
    Um executivo frio discute com Deus na hora da morte e, de castigo, renasce como órfã num império à beira da
    guerra mundial. Tanya Degurechaff se alista como maga, calculando chegar logo a um posto seguro na retaguarda.
    Sua eficiência brutal tem o efeito oposto, e a Existência X não desiste de fazê-la rezar.
  cast:
    - { character: Tanya Degurechaff, voice: Aoi Yuki }
    - { character: Viktoriya Serebryakov, voice: Saori Hayami }
    - { character: Erich von Rerugen, voice: Shinichiro Miki }
    - { character: Hans von Zettour, voice: Hochu Otsuka }
    - { character: Kurt von Rudersdorf, voice: Tessho Genda }
  soundtrack:
    - { type: opening, title: JINGO JUNGLE, artist: "MYTH & ROID" }
    - { type: ending, title: Los! Los! Los!, artist: Aoi Yuki }

- id: 32648
  title: Handa-kun
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2016
  studios: [Diomedéa]
  source: manga
  genres: [comedy, slice-of-life, school, shounen]
  score: 7.3
  synopsis: >-
    Seis anos antes de Barakamon, o calígrafo Sei Handa é o aluno mais admirado do colégio e tem certeza de que
    todos o odeiam. Ele toma cartas de amor por ameaças e foge de qualquer conversa. Cada gesto de pânico é
    entendido como sabedoria, e em volta dele se forma um fã-clube que o coitado julga ser uma gangue.

- id: 32673
  title: Udon no Kuni no Kiniro Kemari
  titlePt: Poco's Udon World
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2016
  studios: [LIDENFILMS]
  source: manga
  genres: [slice-of-life, fantasy, seinen]
  score: 7.7
  synopsis: >-
    O web designer Souta volta de Tóquio a Kagawa para esvaziar o restaurante de udon do pai falecido e acha um
    menino dormindo numa panela. A criança, que ele chama de Poco, é um tanuki disfarçado. Cuidar dela o faz adiar a
    partida, rever a irmã e os amigos e pensar no que deixou de dizer ao pai.

- id: 32681
  title: Uchuu Patrol Luluco
  titlePt: Space Patrol Luluco
  format: tv
  episodes: 13
  duration: 7
  season: spring
  year: 2016
  studios: [Trigger]
  source: original
  genres: [action, comedy, sci-fi, romance]
  score: 7.5
  synopsis: >-
    Luluco só quer ser uma garota normal em Ogikubo, bairro lotado de alienígenas. Quando o pai se congela por
    acidente no café da manhã, ela assume a vaga dele na Patrulha Espacial, com um traje que a transforma em
    pistola. O serviço melhora com a chegada de Nova, parceiro lindo e indiferente, seu primeiro amor.

- id: 32686
  title: Keijo!!!!!!!!
  aliases: [Keijo, Hip Whip Girl]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2016
  studios: [Xebec]
  source: manga
  genres: [sports, comedy, ecchi, shounen]
  score: 7.0
  synopsis: >-
    No keijo, atletas sobre uma plataforma flutuante tentam derrubar as rivais na água usando apenas o busto e o
    quadril. A ginasta Nozomi Kaminashi escolhe o esporte para tirar a família da pobreza. Na escola de Setouchi,
    ela e a ex-judoca Sayaka começam por baixo e treinam golpes especiais com seriedade absoluta.

- id: 32696
  title: Fukigen na Mononokean
  titlePt: The Morose Mononokean
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2016
  studios: [Pierrot Plus]
  source: manga
  genres: [comedy, supernatural]
  sequel: 37958
  score: 7.4
  synopsis: >-
    Hanae Ashiya passa a primeira semana de aula na enfermaria, com um youkai felpudo grudado nas costas. Quem o
    socorre é Abeno, colega rabugento que comanda uma sala de chá ligada ao outro mundo. Sem dinheiro para pagar o
    exorcismo, ele vira ajudante e revela talento para entender o que prende cada criatura aqui.

- id: 32729
  title: Orange
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2016
  studios: [Telecom Animation Film]
  source: manga
  genres: [drama, romance, sci-fi, school, shoujo]
  sequel: 34136
  score: 7.6
  synopsis: >-
    Naho Takamiya recebe uma carta assinada por ela mesma, dez anos mais velha, que acerta cada detalhe do dia em
    que Kakeru chega à turma. O texto lista arrependimentos e avisa que, no futuro, o rapaz não está mais entre os
    amigos. Tímida, ela terá de agir diferente para alcançar a tristeza que ele esconde.
  cast:
    - { character: Naho Takamiya, voice: Kana Hanazawa }
    - { character: Kakeru Naruse, voice: Seiichiro Yamashita }
    - { character: Hiroto Suwa, voice: Makoto Furukawa }
    - { character: Azusa Murasaka, voice: Natsumi Takamori }
    - { character: Takako Chino, voice: Rika Kinugawa }
    - { character: Saku Hagita, voice: Kazuyuki Okitsu }
  soundtrack:
    - { type: opening, title: Hikari no Hahen, artist: Yu Takahashi }
    - { type: ending, title: Mirai, artist: Kobukuro }

- id: 32801
  title: Dungeon ni Deai wo Motomeru no wa Machigatteiru Darou ka OVA
  aliases: [DanMachi OVA, "Is It Wrong to Expect a Hot Spring in a Dungeon?"]
  format: ova
  episodes: 1
  duration: 26
  season: fall
  year: 2016
  studios: [J.C.Staff]
  source: light-novel
  genres: [adventure, comedy, fantasy, ecchi]
  prequel: 28121
  score: 7.0
  synopsis: >-
    Na volta do 18º andar, Bell, Hestia e os companheiros acham uma fonte termal escondida numa área inexplorada do
    labirinto. Mikoto, apaixonada por banhos, convence todos a parar, e a deusa vê ali a chance de ficar a sós com o
    rapaz. Só que nada na masmorra é tão acolhedor sem ter uma armadilha por trás.

- id: 32827
  title: "B: The Beginning"
  format: ona
  episodes: 12
  duration: 25
  season: winter
  year: 2018
  studios: [Production I.G]
  source: original
  genres: [action, mystery, suspense, supernatural]
  sequel: 37994
  score: 7.2
  synopsis: >-
    No reino de Cremona, um assassino de criminosos assina suas cenas com algo parecido com a letra B. O excêntrico
    Keith Flick volta à polícia real para investigar, ao lado da impulsiva Lily Hoshina. As pistas envolvem Koku,
    rapaz quieto que conserta violinos, e um experimento que o governo preferia esquecer.

- id: 32828
  title: Amaama to Inazuma
  titlePt: "Sweetness & Lightning"
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2016
  studios: [TMS Entertainment]
  source: manga
  genres: [slice-of-life, gourmet, seinen]
  score: 7.5
  synopsis: >-
    Viúvo há seis meses, o professor Kouhei Inuzuka cria a pequena Tsumugi à base de comida pronta. Uma tigela de
    arroz feita por Kotori, sua aluna, mostra o quanto a filha sentia falta de uma refeição de verdade. Os três
    passam a cozinhar juntos no restaurante da mãe da garota, aprendendo uma receita de cada vez.

- id: 32867
  title: Bungou Stray Dogs 2nd Season
  titlePt: Bungo Stray Dogs 2ª temporada
  aliases: [BSD 2]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2016
  studios: [Bones]
  source: manga
  genres: [action, mystery, supernatural, seinen]
  prequel: 31478
  sequel: 38003
  score: 8.2
  synopsis: >-
    Quatro anos antes de virar detetive, Dazai bebia com Oda Sakunosuke, um mafioso que se recusava a matar, e com o
    informante Ango. O sumiço de um deles mudou seu caminho. No presente, a Guilda do milionário Fitzgerald
    desembarca em Yokohama e força a Agência e a Máfia do Porto a uma guerra de três lados.
  cast:
    - { character: Atsushi Nakajima, voice: Yuto Uemura }
    - { character: Osamu Dazai, voice: Mamoru Miyano }
    - { character: Sakunosuke Oda, voice: Junichi Suwabe }
    - { character: Kyouka Izumi, voice: Sumire Morohoshi }
    - { character: Ryuunosuke Akutagawa, voice: Kensho Ono }
    - { character: Francis Scott Fitzgerald, voice: Takahiro Sakurai, villain: true }
  soundtrack:
    - { type: opening, title: Reason Living, artist: SCREEN mode }
    - { type: ending, title: Kaze ga Fuku Machi, artist: Luck Life }

- id: 32887
  title: "Dungeon ni Deai wo Motomeru no wa Machigatteiru Darou ka Gaiden: Sword Oratoria"
  titlePt: Sword Oratoria
  aliases: ["DanMachi: Sword Oratoria"]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2017
  studios: [J.C.Staff]
  source: light-novel
  genres: [action, adventure, fantasy]
  score: 7.0
  synopsis: >-
    Enquanto Bell dá os primeiros passos em Orario, a Família Loki explora os andares mais fundos do labirinto. Ais
    Wallenstein sente que parou de evoluir, e a elfa Lefiya, que a idolatra, teme ser um peso para o grupo. Monstros
    de uma espécie desconhecida põem as duas na trilha de alguém que sabe sobre a origem de Ais.

- id: 32899
  title: Watashi ga Motete Dousunda
  titlePt: "Kiss Him, Not Me"
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2016
  studios: [Brain's Base]
  source: manga
  genres: [comedy, romance, school, shoujo]
  score: 7.1
  synopsis: >-
    A morte de seu personagem favorito deixa Kae Serinuma uma semana de cama, e ela volta à escola irreconhecível de
    tão magra. De repente, quatro dos rapazes mais bonitos querem sair com ela. O impasse é que Kae é uma fujoshi
    convicta e, em vez de escolher um deles, preferia mil vezes vê-los namorando entre si.

- id: 32900
  title: "Mahouka Koukou no Rettousei Movie: Hoshi wo Yobu Shoujo"
  titlePt: "The Irregular at Magic High School: The Girl Who Summons the Stars"
  aliases: [Mahouka Movie]
  format: movie
  episodes: 1
  duration: 90
  season: spring
  year: 2017
  studios: ["8bit"]
  source: light-novel
  genres: [action, sci-fi, fantasy]
  prequel: 40497
  score: 7.4
  synopsis: >-
    Tatsuya e Miyuki passam as férias de primavera com os amigos nas ilhas Ogasawara, até ele ser convocado para
    destruir um asteroide. Na mesma hora, uma menina chamada Kokoa foge de uma base naval e se esconde no avião do
    grupo. O pedido de socorro dela expõe um experimento militar que também atrai a americana Lina.

- id: 32901
  title: Eromanga-sensei
  titlePt: Eromanga Sensei
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2017
  studios: [A-1 Pictures]
  source: light-novel
  genres: [comedy, romance, ecchi]
  score: 6.3
  synopsis: >-
    Masamune Izumi sustenta a casa escrevendo light novels e há um ano não vê Sagiri, a irmã de criação trancada no
    quarto. Uma transmissão ao vivo revela que ela é a pessoa misteriosa que ilustra seus livros. Os dois decidem
    criar uma obra nova, enquanto autoras rivais como Elf Yamada invadem a rotina da família.
  cast:
    - { character: Masamune Izumi, voice: Yoshitsugu Matsuoka }
    - { character: Sagiri Izumi, voice: Akane Fujita }
    - { character: Elf Yamada, voice: Minami Takahashi }
    - { character: Muramasa Senju, voice: Saori Onishi }
  soundtrack:
    - { type: opening, title: Hitorigoto, artist: ClariS }
    - { type: ending, title: adrenaline!!!, artist: TrySail }

- id: 32902
  title: "Mahoutsukai no Yome: Hoshi Matsu Hito"
  titlePt: "The Ancient Magus' Bride: Those Awaiting a Star"
  format: ova
  episodes: 3
  duration: 23
  season: summer
  year: 2016
  studios: [Wit Studio]
  source: manga
  genres: [drama, fantasy, slice-of-life, shounen]
  score: 8.1
  synopsis: >-
    Um livro ilustrado chega à casa de Elias e faz Chise contar um pedaço da infância no Japão. Passada de parente
    em parente e perseguida por criaturas que só ela via, a menina achou refúgio numa biblioteca no meio da mata. O
    guardião, Riichi Miura, pedia apenas que ela nunca se esquecesse de trancar as portas.

- id: 32924
  title: Urara Meirochou
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2017
  studios: [J.C.Staff]
  source: manga
  genres: [comedy, fantasy, slice-of-life]
  score: 7.1
  synopsis: >-
    Criada entre os bichos da montanha, Chiya chega a Meirochou, cidade de adivinhas, para procurar a mãe. Só as
    melhores podem entrar nos distritos centrais, então ela vira aprendiz na casa de chá de Nina. Com Kon, Koume e
    Nono, estuda folhas, cartas e presságios, e tenta perder o hábito de mostrar a barriga ao se desculpar.

- id: 32935
  title: Haikyuu!! Karasuno Koukou vs. Shiratorizawa Gakuen Koukou
  titlePt: Haikyu!! 3ª temporada
  aliases: [Haikyuu!! 3rd Season]
  format: tv
  episodes: 10
  duration: 24
  season: fall
  year: 2016
  studios: [Production I.G]
  source: manga
  genres: [sports, drama, school, shounen]
  prequel: 28891
  sequel: 38883
  score: 8.8
  synopsis: >-
    Uma única partida separa o Karasuno do campeonato nacional: a final de Miyagi, em cinco sets, contra o
    Shiratorizawa. Do outro lado da rede está o canhoto Ushijima, um dos melhores atacantes do país. Hinata e
    Kageyama não bastam, e o time passa a depender do bloqueio de Tsukishima, que sempre disse que era só um clube.
  cast:
    - { character: Shoyo Hinata, voice: Ayumu Murase }
    - { character: Tobio Kageyama, voice: Kaito Ishikawa }
    - { character: Kei Tsukishima, voice: Koki Uchiyama }
    - { character: Wakatoshi Ushijima, voice: Ryota Takeuchi }
  soundtrack:
    - { type: opening, title: Hikariare, artist: BURNOUT SYNDROMES }
    - { type: ending, title: Mashi Mashi, artist: NICO Touches the Walls }

- id: 32937
  title: Kono Subarashii Sekai ni Shukufuku wo! 2
  titlePt: KonoSuba 2ª temporada
  aliases: [KonoSuba 2, "KonoSuba: God's Blessing on This Wonderful World! 2"]
  format: tv
  episodes: 10
  duration: 23
  season: winter
  year: 2017
  studios: [Studio Deen]
  source: light-novel
  genres: [adventure, comedy, fantasy, isekai]
  prequel: 30831
  sequel: 38040
  score: 8.3
  synopsis: >-
    Em vez de recompensa por salvar Axel, Kazuma ganha um processo por ter explodido a mansão de um nobre. Com Aqua,
    Megumin e Darkness na defesa, sair vivo do tribunal já é lucro. Endividado, o grupo topa qualquer serviço e
    tenta descansar nas termas de Alcanretia, reduto dos insuportáveis devotos de Aqua.
  cast:
    - { character: Kazuma Satou, voice: Jun Fukushima }
    - { character: Aqua, voice: Sora Amamiya }
    - { character: Megumin, voice: Rie Takahashi }
    - { character: Darkness, voice: Ai Kayano }
    - { character: Yunyun, voice: Aki Toyosaki }
    - { character: Wiz, voice: Yui Horie }
  soundtrack:
    - { type: opening, title: TOMORROW, artist: Machico }
    - { type: ending, title: Ouchi ni Kaeritai, artist: "Sora Amamiya, Rie Takahashi & Ai Kayano" }

- id: 32948
  title: Fune wo Amu
  titlePt: The Great Passage
  format: tv
  episodes: 11
  duration: 22
  season: fall
  year: 2016
  studios: [Zexcs]
  source: novel
  genres: [drama, romance, slice-of-life]
  score: 7.6
  synopsis: >-
    Mitsuya Majime é um péssimo vendedor, mas pensa nas palavras como ninguém, e por isso é transferido para o setor
    de dicionários da editora. Ao lado do extrovertido Nishioka, assume uma obra que levará mais de dez anos. Quando
    conhece a cozinheira Kaguya, descobre como é difícil definir, e dizer, o que é amor.

- id: 32949
  title: Kuzu no Honkai
  titlePt: Scum's Wish
  format: tv
  episodes: 12
  duration: 22
  season: winter
  year: 2017
  studios: [Lerche]
  source: manga
  genres: [drama, romance, psychological, school, seinen]
  score: 7.1
  synopsis: >-
    Hanabi e Mugi parecem o casal perfeito do colégio, mas cada um ama outra pessoa: ela, o professor Kanai, amigo
    de infância; ele, a professora Akane. O namoro é um acordo para enganar a solidão, com a regra de nunca se
    apaixonarem. O arranjo vai ferindo os dois e todos que se aproximam querendo algo de verdade.
  cast:
    - { character: Hanabi Yasuraoka, voice: Chika Anzai }
    - { character: Mugi Awaya, voice: Nobunaga Shimazaki }
    - { character: Akane Minagawa, voice: Aki Toyosaki }
    - { character: Narumi Kanai, voice: Kenji Nojima }
    - { character: Sanae Ebato, voice: Haruka Tomatsu }
  soundtrack:
    - { type: opening, title: Uso no Hibana, artist: "96Neko" }
    - { type: ending, title: Heikousen, artist: Sayuri }

- id: 32951
  title: Rokudenashi Majutsu Koushi to Akashic Records
  titlePt: Akashic Records of Bastard Magic Instructor
  aliases: [Rokuaka]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2017
  studios: [LIDENFILMS]
  source: light-novel
  genres: [action, comedy, fantasy, school]
  score: 7.1
  synopsis: >-
    Obrigado a arrumar emprego, o folgado Glenn Radars vira professor substituto na academia de magia de Alzano e
    passa as aulas dormindo. A aplicada Sistine quer vê-lo na rua. Quando terroristas invadem a escola atrás de
    Rumia, melhor amiga dela, fica claro que o sujeito que diz odiar magia a conhece bem demais.
  cast:
    - { character: Glenn Radars, voice: Soma Saito }
    - { character: Sistine Fibel, voice: Akane Fujita }
    - { character: Rumia Tingel, voice: Yume Miyamoto }
    - { character: "Re=L Rayford", voice: Ari Ozawa }
    - { character: Celica Arfonia, voice: Eri Kitamura }
  soundtrack:
    - { type: opening, title: Blow out, artist: Konomi Suzuki }
    - { type: ending, title: "Precious You☆", artist: "Akane Fujita, Yume Miyamoto & Ari Ozawa" }

- id: 32962
  title: "Occultic;Nine"
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2016
  studios: [A-1 Pictures]
  source: light-novel
  genres: [mystery, sci-fi, supernatural]
  score: 6.9
  synopsis: >-
    Yuuta Gamon mantém um blog de ocultismo em Kichijoji na esperança de viver de cliques. Atrás de uma entrevista,
    encontra um professor assassinado, e logo 256 corpos aparecem no lago de um parque. Uma vidente, um detetive
    otaku e outros desconhecidos veem seus casos convergirem para a mesma conspiração.

- id: 32979
  title: Flip Flappers
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2016
  studios: [Studio 3Hz]
  source: original
  genres: [adventure, comedy, sci-fi, magical-girl]
  score: 7.6
  synopsis: >-
    A certinha Cocona não consegue decidir nada sobre o futuro quando Papika surge numa prancha voadora e a puxa
    para Pure Illusion. Em cada um desses mundos de sonho, as duas procuram fragmentos que realizam desejos. Sua
    amiga Yayaka disputa as mesmas peças, e as viagens começam a alterar pessoas do lado de cá.

- id: 32983
  title: Natsume Yuujinchou Go
  titlePt: Natsume Yujin-cho 5ª temporada
  aliases: [Natsume's Book of Friends 5]
  format: tv
  episodes: 11
  duration: 23
  season: fall
  year: 2016
  studios: [Shuka]
  source: manga
  genres: [slice-of-life, supernatural, drama, shoujo]
  prequel: 11665
  sequel: 34591
  score: 8.6
  synopsis: >-
    Um youkai dentro de um pote acusa Reiko de ter roubado seu tesouro, e Natsume percebe como sabe pouco sobre a
    avó. Entre visitas assim e um pedido incômodo do clã Matoba, ele protege a casa que ganhou. Também vêm à tona a
    juventude de Natori e os dias em que o casal Fujiwara decidiu acolher o garoto.

- id: 32995
  title: Yuri!!! on Ice
  aliases: [YOI]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2016
  studios: [MAPPA]
  source: original
  genres: [sports, drama, comedy]
  score: 7.9
  synopsis: >-
    Último colocado na final do Grand Prix, o patinador Yuri Katsuki volta à pousada da família pensando em parar.
    Um vídeo em que imita seu ídolo viraliza, e o próprio Victor Nikiforov aparece nas termas dizendo que será seu
    técnico. Atrás dele vem o russo Yuri Plisetsky, furioso, cobrando uma promessa antiga.
  cast:
    - { character: Yuri Katsuki, voice: Toshiyuki Toyonaga }
    - { character: Victor Nikiforov, voice: Junichi Suwabe }
    - { character: Yuri Plisetsky, voice: Koki Uchiyama }
    - { character: Phichit Chulanont, voice: Kensho Ono }
    - { character: Jean-Jacques Leroy, voice: Mamoru Miyano }
  soundtrack:
    - { type: opening, title: History Maker, artist: DEAN FUJIOKA }
    - { type: ending, title: You Only Live Once, artist: YURI!!! on ICE feat. w.hatano }

- id: 32998
  title: "91 Days"
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2016
  studios: [Shuka]
  source: original
  genres: [action, drama, historical]
  score: 7.8
  synopsis: >-
    Durante a Lei Seca, Angelo Lagusa recebe uma carta anônima com os nomes dos mafiosos que mataram sua família
    sete anos antes. Ele volta a Lawless como Avilio e usa a bebida clandestina do amigo Corteo para se infiltrar
    entre os Vanetti. Seu primeiro passo é ganhar a confiança de Nero, o filho do chefão.
  cast:
    - { character: Angelo Lagusa, voice: Takashi Kondo }
    - { character: Nero Vanetti, voice: Takuya Eguchi }
    - { character: Corteo, voice: Soma Saito }
    - { character: Fango, voice: Kenjiro Tsuda, villain: true }
    - { character: Vincent Vanetti, voice: Kazuhiro Yamaji, villain: true }
  soundtrack:
    - { type: opening, title: Signal, artist: TK from Ling Tosite Sigure }
    - { type: ending, title: Rain or Shine, artist: ELISA }
