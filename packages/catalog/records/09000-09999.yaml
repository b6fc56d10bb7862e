- id: 9041
  title: "IS: Infinite Stratos"
  titlePt: Infinite Stratos
  aliases: [IS]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2011
  studios: ["8bit"]
  source: light-novel
  genres: [action, comedy, sci-fi, ecchi, mecha, school]
  sequel: 18247
  score: 6.6
  synopsis: >-
    As armaduras voadoras Infinite Stratos só obedecem a mulheres, até que Ichika Orimura ativa uma por acaso. Ele é
    mandado para a academia internacional de pilotos, onde é o único rapaz e tem a própria irmã como professora. Ali
    reencontra Houki, amiga de infância, e é desafiado para um duelo pela britânica Cecilia.
  cast:
    - { character: Ichika Orimura, voice: Koki Uchiyama }
    - { character: Houki Shinonono, voice: Yoko Hikasa }
    - { character: Cecilia Alcott, voice: Yukana }
    - { character: Charlotte Dunois, voice: Kana Hanazawa }
    - { character: Laura Bodewig, voice: Marina Inoue }
    - { character: Lingyin Huang, voice: Asami Shimoda }
  soundtrack:
    - { type: opening, title: STRAIGHT JET, artist: Minami Kuribayashi }
    - { type: ending, title: "SUPER∞STREAM", artist: Yoko Hikasa }

- id: 9062
  title: Angel Beats! Specials
  aliases: [Angel Beats! Stairway to Heaven, Hell's Kitchen]
  format: special
  episodes: 2
  duration: 27
  season: fall
  year: 2010
  studios: [P.A. Works]
  source: original
  genres: [comedy, supernatural, school]
  score: 7.6
  synopsis: >-
    Yuri tem dois novos planos para a Frente de Batalha do além, ambos péssimos. No primeiro, todos devem passar o
    dia numa empolgação absurda para confundir Anjo, sob pena de uma semana de jejum. No segundo, um piquenique
    serve de fachada para uma operação em que os próprios companheiros viram as vítimas.

- id: 9074
  title: Arakawa Under the Bridge x Bridge
  aliases: [Arakawa Under the Bridge 2]
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2010
  studios: [Shaft]
  source: manga
  genres: [comedy, romance, seinen]
  prequel: 7647
  score: 7.8
  synopsis: >-
    Já acostumado ao apelido de Recruta, Kou quase não estranha mais os vizinhos da beira do rio. Aí aparecem uma
    amazona de Saitama e um autoproclamado capitão da defesa da Terra. Entre maratonas e disputas sem sentido, Nino
    fala em voltar para Vênus, e ele percebe como sabe pouco sobre a própria namorada.

- id: 9107
  title: Pokemon Best Wishes!
  titlePt: "Pokémon: Preto e Branco"
  aliases: ["Pokémon Black & White", Pokémon BW]
  format: tv
  episodes: 84
  duration: 24
  season: fall
  year: 2010
  studios: [OLM]
  source: game
  genres: [action, adventure, comedy, fantasy, kids]
  prequel: 1565
  sequel: 14093
  score: 6.3
  synopsis: >-
    Ash desembarca em Unova, onde quase ninguém viu um Pikachu, e é recebido por um raio do lendário Zekrom. Ele
    parte atrás de oito novas insígnias ao lado de Iris, que quer ser mestre de dragões, e do especialista Cilan. O
    rival da vez é Trip, e a Equipe Rocket chega à região levando suas missões mais a sério.
  cast:
    - { character: Ash Ketchum, voice: Rica Matsumoto, voicePt: Fábio Lucindo }
    - { character: Pikachu, voice: Ikue Otani }
    - { character: Iris, voice: Aoi Yuki }
    - { character: Cilan, voice: Mamoru Miyano }
    - { character: Jessie, voice: Megumi Hayashibara, voicePt: Isabel de Sá, villain: true }
    - { character: James, voice: Shinichiro Miki, voicePt: Márcio Araújo, villain: true }
  soundtrack:
    - { type: opening, title: Best Wishes!, artist: Rica Matsumoto }
    - { type: ending, title: Kokoro no Fanfare, artist: Aki Okui }

- id: 9130
  title: "Saint Seiya: The Lost Canvas - Meiou Shinwa 2"
  titlePt: "Os Cavaleiros do Zodíaco: The Lost Canvas 2ª temporada"
  aliases: [Lost Canvas 2, CDZ Lost Canvas 2]
  format: ova
  episodes: 13
  duration: 25
  season: winter
  year: 2011
  studios: [TMS Entertainment]
  source: manga
  genres: [action, adventure, fantasy, martial-arts, shounen]
  prequel: 6171
  score: 8.1
  synopsis: >-
    No século XVIII, Alone continua pintando no céu o quadro que porá fim à vida na Terra. Tenma de Pégaso parte
    para alcançar o antigo amigo, mas o caminho passa pelos deuses gêmeos Thanatos e Hypnos. Manigold de Câncer e El
    Cid de Capricórnio assumem a linha de frente de batalhas que o Santuário prepara há gerações.
  cast:
    - { character: Tenma de Pégaso, voice: Tetsuya Kakihara }
    - { character: Sasha, voice: Aya Hirano }
    - { character: Alone, voice: Hiro Shimono, villain: true }
    - { character: Manigold de Câncer, voice: Daisuke Ono }
    - { character: Pandora, voice: Nana Mizuki, villain: true }
  soundtrack:
    - { type: opening, title: The Realm of Athena, artist: EUROX }
    - { type: ending, title: Hana no Kusari, artist: Maki Ikuno }

- id: 9135
  title: "Fullmetal Alchemist: The Sacred Star of Milos"
  titlePt: "Fullmetal Alchemist: A Estrela Sagrada de Milos"
  aliases: [FMA Milos]
  format: movie
  episodes: 1
  duration: 110
  season: summer
  year: 2011
  studios: [Bones]
  source: manga
  genres: [action, adventure, drama, fantasy, military, shounen]
  score: 7.3
  synopsis: >-
    Na cola de um fugitivo que usa uma alquimia desconhecida, Edward e Alphonse chegam a Table City, na fronteira de
    Amestris. No fundo do desfiladeiro vive o povo de Milos, espremido entre duas potências. Ali conhecem Julia
    Crichton, disposta a recuperar sua terra com uma pedra cujo custo os irmãos conhecem bem.

- id: 9136
  title: Kuroshitsuji II Specials
  aliases: [Black Butler II OVA]
  format: special
  episodes: 6
  duration: 25
  season: fall
  year: 2010
  studios: [A-1 Pictures]
  source: manga
  genres: [comedy, fantasy, supernatural, shounen]
  synopsis: >-
    Seis histórias avulsas tiram Ciel e Sebastian da rotina. O conde cai num País das Maravilhas povoado por seus
    conhecidos, recebe uma convidada na mansão e aparece com o elenco num falso documentário de bastidores. Há ainda
    o exame de ceifador de William e Grell e um dia na casa de Alois Trancy.

- id: 9181
  title: Motto To LOVE-Ru
  aliases: [Motto To Love Ru, To Love Ru 2]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2010
  studios: [Xebec]
  source: manga
  genres: [comedy, romance, sci-fi, ecchi, school, shounen]
  prequel: 3455
  sequel: 13663
  score: 7.2
  synopsis: >-
    Rito Yuuki ainda não conseguiu se declarar a Haruna, e as invenções da princesa alienígena Lala continuam
    explodindo na pior hora. A casa fica mais cheia com as gêmeas Nana e Momo, e a assassina Yami vai tomando gosto
    pela Terra. Cada episódio reúne três histórias curtas de tropeços e mal-entendidos.

- id: 9253
  title: "Steins;Gate"
  format: tv
  episodes: 24
  duration: 24
  season: spring
  year: 2011
  studios: [White Fox]
  source: visual-novel
  genres: [drama, sci-fi, suspense, psychological]
  sequel: 11577
  score: 9.1
  synopsis: >-
    Rintaro Okabe se apresenta como cientista louco e inventa bugigangas num apartamento de Akihabara com os amigos
    Mayuri e Daru. Por acidente, o micro-ondas do grupo passa a mandar mensagens para o passado. Com a pesquisadora
    Kurisu Makise, eles testam a descoberta, e só Okabe se lembra do que cada envio mudou.
  cast:
    - { character: Rintaro Okabe, voice: Mamoru Miyano }
    - { character: Kurisu Makise, voice: Asami Imai }
    - { character: Mayuri Shiina, voice: Kana Hanazawa }
    - { character: Itaru Hashida, voice: Tomokazu Seki }
  soundtrack:
    - { type: opening, title: Hacking to the Gate, artist: Kanako Ito }
    - { type: ending, title: Toki Tsukasadoru Juuni no Meiyaku, artist: Yui Sakakibara }

- id: 9260
  title: "Kizumonogatari I: Tekketsu-hen"
  aliases: ["Kizumonogatari Part 1: Tekketsu", Kizu]
  format: movie
  episodes: 1
  duration: 64
  season: winter
  year: 2016
  studios: [Shaft]
  source: light-novel
  genres: [action, mystery, supernatural]
  sequel: 31757
  score: 8.4
  synopsis: >-
    Nas férias de primavera, Koyomi Araragi ouve da colega Tsubasa Hanekawa o boato de que há uma vampira na cidade.
    Na mesma noite, encontra Kiss-Shot numa estação de metrô, mutilada e implorando por sangue. A decisão de
    socorrê-la o coloca no caminho de três caçadores e de um andarilho chamado Meme Oshino.
  cast:
    - { character: Koyomi Araragi, voice: Hiroshi Kamiya }
    - { character: Kiss-Shot Acerola-Orion Heart-Under-Blade, voice: Maaya Sakamoto }
    - { character: Tsubasa Hanekawa, voice: Yui Horie }
    - { character: Meme Oshino, voice: Takahiro Sakurai }

- id: 9289
  title: Hanasaku Iroha
  aliases: ["Hanasaku Iroha: Blossoms for Tomorrow", Hanairo]
  format: tv
  episodes: 26
  duration: 24
  season: spring
  year: 2011
  studios: [P.A. Works]
  source: original
  genres: [drama, slice-of-life, comedy]
  score: 7.9
  synopsis: >-
    Quando a mãe foge com o namorado endividado, Ohana é mandada de Tóquio para a pousada de águas termais da avó.
    Em vez de colo, recebe um balde e um uniforme. Ao lado da ríspida aprendiz de cozinha Minko e da tímida Nako,
    ela erra bastante até tomar gosto pelo trabalho e pelo velho Kissuiso.

- id: 9330
  title: Dragon Crisis!
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2011
  studios: [Studio Deen]
  source: light-novel
  genres: [action, comedy, fantasy, romance]
  score: 6.6
  synopsis: >-
    Ryuji Kisaragi é arrastado pela prima Eriko para interceptar a carga de uma quadrilha de contrabandistas. Dentro
    da mala há uma jovem dragoa vermelha, que gruda nele e ganha o nome de Rose. Para protegê-la de pesquisadores e
    de um dragão negro que se diz seu noivo, Ryuji recorre ao dom de usar relíquias mágicas.

- id: 9331
  title: Yumekui Merry
  aliases: [Dream Eater Merry]
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2011
  studios: [J.C.Staff]
  source: manga
  genres: [action, supernatural, seinen]
  score: 6.9
  synopsis: >-
    Yumeji Fujiwara adivinha que tipo de sonho os outros vão ter, mas nos seus é sempre perseguido por um exército
    de gatos. Um dia cai em cima dele Merry, um demônio dos sonhos que não sabe voltar para casa. Procurando a
    passagem, os dois enfrentam criaturas que usam corpos humanos para entrar na realidade.

- id: 9366
  title: "Kaichou wa Maid-sama!: Omake da yo!"
  aliases: [Maid Sama! It's an Extra!]
  format: special
  episodes: 1
  duration: 14
  season: spring
  year: 2011
  studios: [J.C.Staff]
  source: manga
  genres: [comedy, romance, school, shoujo]
  prequel: 7054
  score: 7.5
  synopsis: >-
    Misaki Ayuzawa e Takumi Usui voltam num episódio curto, lançado como bônus das edições em vídeo de Maid Sama! O
    extra deixa a trama principal de lado e fica com o humor da turma que cerca a presidente do grêmio, sempre
    dividida entre a pose de durona no colégio Seika e o expediente no café Maid Latte.

- id: 9367
  title: Freezing
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2011
  studios: [A.C.G.T.]
  source: manga
  genres: [action, drama, sci-fi, ecchi, seinen]
  sequel: 18001
  score: 6.7
  synopsis: >-
    Contra os invasores Nova, a humanidade treina as Pandoras, guerreiras modificadas que lutam em dupla com rapazes
    capazes de paralisar o inimigo. Kazuya Aoi chega à academia e abraça por engano Satellizer, a Rainha Intocável,
    que não suporta contato físico. Contra todos os avisos, ele insiste em ser seu parceiro.

- id: 9379
  title: Denpa Onna to Seishun Otoko
  aliases: [Ground Control to Psychoelectric Girl]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2011
  studios: [Shaft]
  source: light-novel
  genres: [comedy, slice-of-life, sci-fi]
  score: 7.1
  synopsis: >-
    Makoto Niwa se muda para a casa da tia disposto a somar pontos de juventude. Ninguém o avisou de que teria uma
    prima, Erio, que vive enrolada num futon e afirma ser alienígena. Ela sumiu por seis meses e não se lembra de
    nada, e ele resolve trazê-la de volta ao chão, nem que seja de bicicleta.

- id: 9471
  title: "Baka to Test to Shoukanjuu: Matsuri"
  aliases: [Baka and Test OVA]
  format: ova
  episodes: 2
  duration: 29
  season: winter
  year: 2011
  studios: [Silver Link.]
  source: light-novel
  genres: [comedy, romance, school]
  prequel: 6347
  sequel: 8516
  score: 7.6
  synopsis: >-
    Chegou o festival da Academia Fumizuki, e a Turma F monta um café na esperança de melhorar sua sala caindo aos
    pedaços. Há pressa, pois o pai de Himeji pensa em transferi-la de escola. Akihisa e Yuuji entram também no
    torneio de invocações em dupla, onde compensam as notas baixas com todo tipo de trapaça.

- id: 9513
  title: Beelzebub
  format: tv
  episodes: 60
  duration: 24
  season: winter
  year: 2011
  studios: [Pierrot Plus]
  source: manga
  genres: [action, comedy, supernatural, school, shounen]
  score: 7.9
  synopsis: >-
    Tatsumi Oga, o brigão mais temido de um colégio só de delinquentes, é escolhido para criar o filho do Rei
    Demônio. O bebê Beel solta descargas elétricas quando chora, não pode se afastar dele e vem acompanhado da
    criada Hilda. O plano de Oga é achar alguém ainda mais forte e cruel a quem passar a criança.
  cast:
    - { character: Tatsumi Oga, voice: Katsuyuki Konishi }
    - { character: Beel, voice: Miyuki Sawashiro }
    - { character: Hilda, voice: Shizuka Ito }
    - { character: Takayuki Furuichi, voice: Takahiro Mizushima }
    - { character: Aoi Kunieda, voice: Aki Toyosaki }
  soundtrack:
    - { type: opening, title: DaDaDa, artist: Group Tamashii }
    - { type: ending, title: Answer, artist: no3b }

- id: 9515
  title: "Highschool of the Dead: Drifters of the Dead"
  aliases: [HOTD OVA]
  format: ova
  episodes: 1
  duration: 16
  season: spring
  year: 2011
  studios: [Madhouse]
  source: manga
  genres: [comedy, horror, ecchi, shounen]
  prequel: 8074
  score: 6.5
  synopsis: >-
    Takashi e os outros sobreviventes vão parar numa ilha deserta e aproveitam a trégua dos zumbis para um dia de
    praia. Depois de procurar comida, o grupo se reúne em volta de uma fogueira feita com as folhas erradas. A
    fumaça provoca alucinações, e ninguém sabe mais ao certo quem está ao seu lado.

- id: 9617
  title: K-On! Movie
  aliases: [K-On! The Movie, K-On! O Filme]
  format: movie
  episodes: 1
  duration: 110
  season: fall
  year: 2011
  studios: [Kyoto Animation]
  source: manga
  genres: [comedy, music, slice-of-life]
  prequel: 7791
  score: 8.4
  synopsis: >-
    Com a formatura chegando, Yui, Mio, Ritsu e Tsumugi decidem viajar e deixam a tartaruga do clube escolher o
    destino: Londres. Azusa vai junto e cuida do roteiro, que logo inclui hotel errado e um show imprevisto num
    restaurante de sushi. Às escondidas, as veteranas tentam compor uma música de presente para ela.

- id: 9656
  title: Kimi ni Todoke 2nd Season
  titlePt: "Que Chegue a Você: Kimi ni Todoke 2ª temporada"
  aliases: ["Kimi ni Todoke: From Me to You Season 2"]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2011
  studios: [Production I.G]
  source: manga
  genres: [drama, romance, school, shoujo]
  prequel: 6045
  sequel: 56538
  score: 8.0
  synopsis: >-
    Sawako já sabe o que sente por Kazehaya, e por isso mesmo não consegue nem entregar um chocolate a ele. No
    segundo ano, a timidez dos dois vira uma fila de mal-entendidos, agravada pelos palpites de Kento Miura, novo
    colega de classe. Ayane e Chizuru assistem aflitas, sabendo que só uma conversa franca resolve.
  cast:
    - { character: Sawako Kuronuma, voice: Mamiko Noto }
    - { character: Shota Kazehaya, voice: Daisuke Namikawa }
    - { character: Ayane Yano, voice: Miyuki Sawashiro }
    - { character: Chizuru Yoshida, voice: Yuko Sanpei }
    - { character: Kento Miura, voice: Mamoru Miyano }
  soundtrack:
    - { type: opening, title: Sawakaze, artist: Tomofumi Tanizawa }
    - { type: ending, title: Kimi ni Todoke..., artist: MAY'S }

- id: 9734
  title: "K-On!!: Keikaku!"
  aliases: [K-On!! Plan!]
  format: special
  episodes: 1
  duration: 24
  season: winter
  year: 2011
  studios: [Kyoto Animation]
  source: manga
  genres: [comedy, music, slice-of-life]
  prequel: 7791
  sequel: 9617
  score: 7.9
  synopsis: >-
    As meninas do clube de música leve cismam de viajar para o exterior, mas cada uma quer ir para um canto. Entre
    guias turísticos e ensaios de como se virar em inglês, descobrem que falta o principal, o passaporte. Tirar a
    foto e juntar os documentos acaba sendo uma excursão à parte para Yui e as amigas.

- id: 9736
  title: Astarotte no Omocha!
  aliases: [Astarotte's Toy]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2011
  studios: [Diomedéa]
  source: manga
  genres: [comedy, fantasy]
  score: 6.6
  synopsis: >-
    À procura de emprego, Naoya Tohara é levado por uma árvore mágica a um reino de criaturas fantásticas e posto a
    serviço da princesa Astarotte, que detesta homens. Ele chega acompanhado da pequena Asuha, que logo faz amizade
    com ela. A convivência vai revelando uma menina solitária, que sente falta da mãe rainha.

- id: 9750
  title: Itsuka Tenma no Kuro Usagi
  aliases: [A Dark Rabbit Has Seven Lives, Itsuten]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2011
  studios: [Zexcs]
  source: light-novel
  genres: [action, comedy, romance, supernatural, ecchi]
  score: 6.5
  synopsis: >-
    Taito Kurogane é atropelado por um caminhão e, para sua surpresa, continua vivo. Volta então a lembrança de um
    pacto de infância com a vampira Himea, graças ao qual só morre de vez se for morto sete vezes em quinze minutos.
    Ele corre para reencontrá-la e acaba a serviço de Gekkou, o arrogante presidente do grêmio.

- id: 9756
  title: "Mahou Shoujo Madoka★Magica"
  titlePt: Puella Magi Madoka Magica
  aliases: [Madoka Magica, PMMM, Madoka]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2011
  studios: [Shaft]
  source: original
  genres: [drama, suspense, magical-girl, psychological]
  sequel: 11981
  score: 8.4
  synopsis: >-
    Kyubey, uma criaturinha branca, oferece a Madoka Kaname e à amiga Sayaka qualquer desejo que quiserem. Em troca,
    elas devem virar garotas mágicas e combater bruxas. Enquanto as duas acompanham as caçadas da veterana Mami para
    se decidir, a aluna nova Homura Akemi faz de tudo para impedir que Madoka aceite o contrato.
  cast:
    - { character: Madoka Kaname, voice: Aoi Yuki }
    - { character: Homura Akemi, voice: Chiwa Saito }
    - { character: Sayaka Miki, voice: Eri Kitamura }
    - { character: Mami Tomoe, voice: Kaori Mizuhashi }
    - { character: Kyoko Sakura, voice: Ai Nonaka }
    - { character: Kyubey, voice: Emiri Kato }
  soundtrack:
    - { type: opening, title: Connect, artist: ClariS }
    - { type: ending, title: Magia, artist: Kalafina }

- id: 9760
  title: Hoshi wo Ou Kodomo
  titlePt: Viagem para Agartha
  aliases: [Children Who Chase Lost Voices, Journey to Agartha]
  format: movie
  episodes: 1
  duration: 116
  season: spring
  year: 2011
  studios: [CoMix Wave Films]
  source: original
  genres: [adventure, fantasy, romance]
  score: 7.5
  synopsis: >-
    Asuna passa as tardes na montanha ouvindo um rádio de cristal deixado pelo pai. Ali é salva de uma fera por
    Shun, rapaz que diz vir de Agartha e logo desaparece. Ela desce a esse mundo subterrâneo com o professor
    Morisaki, um viúvo convencido de que lá existe um meio de trazer os mortos de volta.

- id: 9790
  title: "Sora no Otoshimono: Tokeijikake no Angeloid"
  aliases: ["Heaven's Lost Property the Movie: The Angeloid of Clockwork"]
  format: movie
  episodes: 1
  duration: 97
  season: spring
  year: 2011
  studios: [AIC ASTA]
  source: manga
  genres: [comedy, drama, romance, sci-fi, ecchi, shounen]
  prequel: 8407
  sequel: 12783
  score: 7.5
  synopsis: >-
    Hiyori Kazane sempre observou de longe as confusões de Tomoki e enfim cria coragem para entrar no Clube de
    Descoberta do Novo Mundo. A presença dela faz Ikaros e Nymph pensarem no que sentem por ele. Os dias tranquilos
    são interrompidos quando vem à tona a ligação da garota com a Sinapse.

- id: 9863
  title: SKET Dance
  format: tv
  episodes: 77
  duration: 24
  season: spring
  year: 2011
  studios: [Tatsunoko Production]
  source: manga
  genres: [comedy, school, drama, shounen]
  score: 8.2
  synopsis: >-
    Bossun, a ex-delinquente Himeko e Switch, que só fala pelo computador, formam o Sket-dan, clube que ajuda
    qualquer aluno do colégio Kaimei. Os pedidos vão de achar um macaco a salvar uma peça de teatro, sob a
    implicância do grêmio. Por trás das palhaçadas, cada um tem um motivo sério para estender a mão aos outros.

- id: 9919
  title: Ao no Exorcist
  titlePt: Blue Exorcist
  format: tv
  episodes: 25
  duration: 24
  season: spring
  year: 2011
  studios: [A-1 Pictures]
  source: manga
  genres: [action, supernatural, school, shounen]
  sequel: 33506
  score: 7.5
  synopsis: >-
    Criado pelo padre Shiro Fujimoto junto com o gêmeo Yukio, o briguento Rin Okumura descobre da pior maneira que é
    filho de Satã. Em vez de seguir o pai para o inferno, decide virar exorcista para derrotá-lo. Na Academia Vera
    Cruz, precisa esconder dos colegas as chamas azuis que denunciam sua origem.
  cast:
    - { character: Rin Okumura, voice: Nobuhiko Okamoto }
    - { character: Yukio Okumura, voice: Jun Fukuyama }
    - { character: Shiemi Moriyama, voice: Kana Hanazawa }
    - { character: Mephisto Pheles, voice: Hiroshi Kamiya }
  soundtrack:
    - { type: opening, title: CORE PRIDE, artist: UVERworld }
    - { type: opening, title: IN MY WORLD, artist: ROOKiEZ is PUNK'D }
    - { type: ending, title: Take off, artist: "2PM" }

- id: 9926
  title: Sekaiichi Hatsukoi
  titlePt: Sekai Ichi Hatsukoi - World's Greatest First Love
  aliases: [The World's Greatest First Love]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2011
  studios: [Studio Deen]
  source: manga
  genres: [boys-love, comedy, drama, romance]
  sequel: 11123
  score: 7.7
  synopsis: >-
    Ritsu Onodera deixa a editora do pai para provar seu valor e, em vez de literatura, cai no departamento de mangá
    shoujo da Marukawa. O chefe, Masamune Takano, é um tirano com prazos. É também o primeiro amor que o fez
    desistir de romances dez anos antes, e avisa que pretende conquistá-lo de novo.

- id: 9936
  title: Maken-Ki!
  aliases: [Maken-Ki! Battling Venus]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2011
  studios: [AIC Spirits]
  source: manga
  genres: [action, ecchi, martial-arts, school]
  sequel: 15565
  score: 6.3
  synopsis: >-
    Takeru Ohyama escolhe a Academia Tenbi porque não há vestibular e sobram garotas. Só lá descobre que os alunos
    duelam com armas mágicas chamadas Maken, e que nenhuma serve para ele. No mesmo dia reencontra a amiga Haruko,
    ganha uma suposta noiva, Inaho, e é jurado de morte pela loira Kodama.

- id: 9941
  title: "Tiger & Bunny"
  aliases: [Tiger and Bunny, Taibani]
  format: tv
  episodes: 25
  duration: 24
  season: spring
  year: 2011
  studios: [Sunrise]
  source: original
  genres: [action, comedy, mystery, sci-fi]
  sequel: 12017
  score: 7.9
  synopsis: >-
    Em Stern Bild, super-heróis vestem marcas de patrocinadores e somam pontos num programa de TV. Em baixa, o
    veterano Kotetsu, o Wild Tiger, é obrigado a fazer dupla com Barnaby, novato que tem o mesmo poder e nenhuma
    paciência com ele. O rapaz só entrou no ramo para achar o assassino dos pais.

- id: 9969
  title: "Gintama'"
  titlePt: Gintama 2ª temporada
  aliases: [Gintama Season 2]
  format: tv
  episodes: 51
  duration: 24
  season: spring
  year: 2011
  studios: [Sunrise]
  source: manga
  genres: [action, comedy, sci-fi, historical, shounen]
  prequel: 918
  sequel: 15417
  score: 9.0
  synopsis: >-
    Shinpachi volta de uma folga e encontra Gintoki, Kagura e o resto de Edo irreconhecíveis, como se anos tivessem
    passado sem ele. Desfeita a confusão, a Yorozuya retoma os bicos absurdos de sempre. O clima pesa quando os
    quatro chefões de Kabukicho entram em disputa e a senhoria Otose fica no meio do fogo cruzado.
  cast:
    - { character: Gintoki Sakata, voice: Tomokazu Sugita }
    - { character: Shinpachi Shimura, voice: Daisuke Sakaguchi }
    - { character: Kagura, voice: Rie Kugimiya }
    - { character: Otose, voice: Kujira }
  soundtrack:
    - { type: opening, title: Tougenkyou Alien, artist: serial TV drama }
    - { type: ending, title: Samurai Heart (Some Like It Hot!!), artist: SPYAIR }

- id: 9982
  title: Fairy Tail OVA
  format: ova
  episodes: 5
  duration: 26
  season: spring
  year: 2011
  studios: ["A-1 Pictures,Satelight"]
  source: manga
  genres: [comedy, fantasy, ecchi, shounen]
  score: 7.6
  synopsis: >-
    Longe das grandes batalhas, os magos da Fairy Tail vivem histórias avulsas. Lucy atende um pedido misterioso no
    dormitório feminino, a guilda é reimaginada como colégio e um livro manda Natsu e os amigos ao passado. Um
    treino na praia e uma folga no parque aquático terminam com o estrago de sempre.

- id: 9989
  title: Ano Hi Mita Hana no Namae wo Bokutachi wa Mada Shiranai.
  titlePt: "Anohana: The Flower We Saw That Day"
  aliases: [AnoHana]
  format: tv
  episodes: 11
  duration: 22
  season: spring
  year: 2011
  studios: [A-1 Pictures]
  source: original
  genres: [drama, supernatural]
  sequel: 15039
  score: 8.3
  synopsis: >-
    Seis amigos de infância se afastaram depois que Menma morreu num acidente. Anos mais tarde, ela reaparece para
    Jinta, que largou a escola e quase não sai de casa, pedindo que realize um desejo do qual nem ela se lembra.
    Para descobrir qual é, ele precisa reunir a antiga turma, e cada um guarda uma culpa daquele verão.
  cast:
    - { character: Jinta Yadomi, voice: Miyu Irino }
    - { character: Menma, voice: Ai Kayano }
    - { character: Anaru, voice: Haruka Tomatsu }
    - { character: Yukiatsu, voice: Takahiro Sakurai }
    - { character: Tsuruko, voice: Saori Hayami }
    - { character: Poppo, voice: Takayuki Kondo }
  soundtrack:
    - { type: opening, title: Aoi Shiori, artist: Galileo Galilei }
    - { type: ending, title: "secret base ~Kimi ga Kureta Mono~ (10 years after Ver.)", artist: "Ai Kayano, Haruka Tomatsu & Saori Hayami" }
