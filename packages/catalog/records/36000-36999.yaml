- id: 36023
  title: Persona 5 the Animation
  aliases: [P5A, Persona 5]
  format: tv
  episodes: 26
  duration: 24
  season: spring
  year: 2018
  studios: [CloverWorks]
  source: game
  genres: [action, fantasy, supernatural, school]
  sequel: 38431
  score: 6.5
  synopsis: >-
    Fichado injustamente por agressão, Ren Amamiya vai cumprir a condicional em Tóquio. Um aplicativo o leva a
    palácios criados pelos desejos distorcidos de adultos poderosos, onde ele desperta sua Persona. Com Ryuji, Ann e
    o gato Morgana, funda os Phantom Thieves, que roubam corações para forçar confissões.

- id: 36027
  title: Ousama Game The Animation
  titlePt: King's Game
  aliases: [Ousama Game]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2017
  studios: [Seven]
  source: novel
  genres: [horror, mystery, supernatural, school]
  score: 5.0
  synopsis: >-
    Recém-transferido, Nobuaki Kanazawa evita fazer amigos porque já viu uma turma inteira morrer. Seu medo se
    confirma quando os novos colegas recebem mensagens de um tal Rei, com ordens a cumprir em 24 horas. Quem
    desobedece é executado, e ele tenta convencer a classe a cooperar antes que o pânico vença.

- id: 36028
  title: Golden Kamuy
  aliases: [Golden Kamui]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2018
  studios: [Geno Studio]
  source: manga
  genres: [action, adventure, historical, seinen]
  sequel: 37989
  score: 7.9
  synopsis: >-
    Veterano da Guerra Russo-Japonesa, Sugimoto, o Imortal, ouve falar de um tesouro roubado dos ainus, cujo mapa
    foi tatuado na pele de presos foragidos. Ele se associa à jovem caçadora Asirpa, que lhe ensina a sobreviver em
    Hokkaido. Também querem o ouro o tenente Tsurumi e o velho samurai Hijikata.

- id: 36038
  title: Net-juu no Susume
  titlePt: Recovery of an MMO Junkie
  aliases: [MMO Junkie]
  format: tv
  episodes: 10
  duration: 23
  season: fall
  year: 2017
  studios: [Signal.MD]
  source: manga
  genres: [comedy, romance]
  score: 7.5
  synopsis: >-
    Aos trinta anos, Moriko Morioka larga o emprego e se tranca em casa para jogar online como o bonitão Hayashi. No
    jogo, fica inseparável da doce curandeira Lily. Fora dele, um esbarrão na rua a apresenta ao gentil Yuta
    Sakurai, e as duas vidas que ela queria manter separadas começam a se cruzar.

- id: 36040
  title: "Saint Seiya: Knights of the Zodiac"
  titlePt: "Saint Seiya: Os Cavaleiros do Zodíaco"
  aliases: [CDZ Netflix, Knights of the Zodiac]
  format: ona
  episodes: 12
  duration: 23
  season: summer
  year: 2019
  studios: [Toei Animation]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  score: 5.1
  synopsis: >-
    Seiya procura a irmã, levada anos atrás por um guerreiro dourado, quando descobre que pode despertar o Cosmo.
    Treinado por Marin, conquista a armadura de Pégaso e conhece Shiryu, Hyoga e Shun. Nesta releitura em computação
    gráfica, eles protegem a reencarnação de Atena de uma profecia e do exército de Vander Graad.

- id: 36049
  title: Dagashi Kashi 2
  format: tv
  episodes: 12
  duration: 12
  season: winter
  year: 2018
  studios: [Tezuka Productions]
  source: manga
  genres: [comedy, slice-of-life, shounen]
  prequel: 31636
  score: 6.8
  synopsis: >-
    O verão termina e Kokonotsu continua atrás do balcão da loja de doces da família, ouvindo as palestras de Hotaru
    sobre guloseimas baratas. A rotina muda quando ela some e uma loja de conveniência abre do outro lado da rua.
    Para salvar o negócio, ele conta com Saya e com Hajime, uma funcionária nada confiável.

- id: 36098
  title: Kimi no Suizou wo Tabetai
  titlePt: Eu Quero Comer Seu Pâncreas
  aliases: [I Want to Eat Your Pancreas, Kimisui]
  format: movie
  episodes: 1
  duration: 108
  season: summer
  year: 2018
  studios: [Studio VOLN]
  source: novel
  genres: [drama, romance, school]
  score: 8.6
  synopsis: >-
    Um estudante que prefere livros a pessoas encontra um diário na sala de espera de um hospital. A dona é Sakura
    Yamauchi, colega popular que esconde dos amigos uma doença terminal no pâncreas. Como ele não reage com pena,
    ela o escolhe para acompanhá-la em tudo o que ainda quer fazer.
  cast:
    - { character: Narrador, voice: Mahiro Takasugi }
    - { character: Sakura Yamauchi, voice: Lynn }
    - { character: Kyoko, voice: Yukiyo Fujii }
    - { character: Takahiro, voice: Yuma Uchida }
  soundtrack:
    - { type: opening, title: Fanfare, artist: sumika }
    - { type: ending, title: Shunkashuutou, artist: sumika }

- id: 36106
  title: "Shingeki no Kyojin: Lost Girls"
  titlePt: "Attack on Titan: Lost Girls"
  format: ova
  episodes: 3
  duration: 25
  season: fall
  year: 2017
  studios: [Wit Studio]
  source: novel
  genres: [action, drama, mystery]
  score: 7.8
  synopsis: >-
    Na véspera de uma missão decisiva, Annie Leonhart aceita procurar a filha desaparecida de um comerciante e
    esbarra no tráfico de drogas de Stohess. Em outra história, Mikasa vislumbra a vida que teria levado se a
    infância tivesse sido diferente, e o que aconteceria com Eren nesse mundo.

- id: 36124
  title: "Itou Junji: Collection"
  titlePt: Junji Ito Collection
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2018
  studios: [Studio Deen]
  source: manga
  genres: [horror, mystery, supernatural, suspense]
  score: 6.5
  synopsis: >-
    Contos de Junji Ito formam esta antologia em que o cotidiano apodrece sem explicação. O menino Souichi lança
    maldições com pregos na boca, uma modelo de dentes afiados assombra uma filmagem e um paciente vive séculos a
    cada noite de sono. Também aparece Tomie, a beldade que sempre volta da morte.

- id: 36214
  title: Asagao to Kase-san.
  aliases: [Kase-san and Morning Glories]
  format: ova
  episodes: 1
  duration: 58
  season: spring
  year: 2018
  studios: [Zexcs]
  source: manga
  genres: [girls-love, romance, school]
  score: 7.7
  synopsis: >-
    A tímida Yamada, que cuida dos canteiros da escola, acaba de começar a namorar Kase, estrela do atletismo.
    Nenhuma das duas sabe muito bem como agir, e cada telefonema ou visita vira um acontecimento. Com a formatura
    por perto, os planos de faculdade ameaçam levá-las para cidades diferentes.

- id: 36220
  title: Itsudatte Bokura no Koi wa 10 cm Datta.
  titlePt: Our love has always been 10 centimeters apart.
  format: tv
  episodes: 6
  duration: 24
  season: fall
  year: 2017
  studios: [Lay-duce]
  source: other
  genres: [drama, romance, school]
  score: 7.4
  synopsis: >-
    Haruki, do clube de cinema, e Miou, do clube de artes, voltam juntos para casa todos os dias, e a escola inteira
    acha que namoram. Só que nenhum dos dois vence os dez centímetros que separam suas mãos. No último ano, o sonho
    dele de estudar fora e uma descoberta dela sobre o passado aumentam a distância.

- id: 36266
  title: Mahou Shoujo Site
  aliases: [Magical Girl Site]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2018
  studios: [production doA]
  source: manga
  genres: [drama, horror, supernatural, psychological, magical-girl]
  score: 6.5
  synopsis: >-
    Humilhada na escola e espancada pelo irmão, Aya Asagiri recebe de um site sinistro uma pistola mágica. A colega
    Tsuyuno Yatsumura, capaz de parar o tempo, explica que cada uso consome um pouco da vida. As duas se unem contra
    uma caçadora de garotas mágicas e investigam a contagem regressiva exibida na página.

- id: 36286
  title: "Re:Zero kara Hajimeru Isekai Seikatsu - Memory Snow"
  titlePt: "Re:Zero - Memory Snow"
  format: movie
  episodes: 1
  duration: 60
  season: fall
  year: 2018
  studios: [White Fox]
  source: light-novel
  genres: [comedy, fantasy, isekai]
  score: 7.6
  synopsis: >-
    Resolvido o caso das feras na floresta, Subaru só pensa em planejar o encontro prometido por Emilia. Mas a
    mansão de Roswaal esfria a cada dia, por causa do excesso de mana de Puck. Com Rem, Ram e Beatrice batendo os
    dentes, ele tem a ideia de transformar o problema num festival de neve para a aldeia.

- id: 36296
  title: Hinamatsuri
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2018
  studios: [feel.]
  source: manga
  genres: [comedy, sci-fi, slice-of-life, seinen]
  score: 8.1
  synopsis: >-
    Uma cápsula cai no apartamento do yakuza Nitta, e dela sai Hina, menina telecinética que ameaça quebrar sua
    coleção de vasos se não for bem tratada. Sem escolha, ele vira pai. Ao redor dos dois, a paranormal Anzu aprende
    a viver na rua e a estudante Hitomi, incapaz de dizer não, acaba trabalhando num bar.
  cast:
    - { character: Hina, voice: Takako Tanaka }
    - { character: Yoshifumi Nitta, voice: Yoshiki Nakajima }
    - { character: Anzu, voice: Rie Murakawa }
    - { character: Hitomi Mishima, voice: Kaede Hondo }
    - { character: Utako Sakura, voice: Yoko Hikasa }
  soundtrack:
    - { type: opening, title: Distance, artist: Rie Murakawa }
    - { type: ending, title: Sake to Ikura to 893 to Musume, artist: Yoshiki Nakajima }

- id: 36316
  title: Shichisei no Subaru
  aliases: [Seven Senses of the Re'Union]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2018
  studios: [Lerche]
  source: light-novel
  genres: [action, drama, fantasy, sci-fi]
  score: 5.9
  synopsis: >-
    O grupo Subaru era lenda no jogo Union até a pequena Asahi cair em batalha e morrer também na vida real. Seis
    anos depois, Haruto entra na nova versão do game e a encontra lá dentro, como se nada tivesse acontecido. Para
    entender o que ela é e protegê-la, precisa reunir amigos que não se falam mais.

- id: 36407
  title: Kenja no Mago
  titlePt: Wise Man's Grandchild
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2019
  studios: [Silver Link.]
  source: light-novel
  genres: [action, comedy, fantasy, isekai, school]
  score: 6.5
  synopsis: >-
    Renascido como bebê em outro mundo, Shin é criado na floresta pelo lendário sábio Merlin, que lhe ensina tudo
    sobre magia e se esquece do bom senso. Aos quinze anos, ele entra na academia da capital para aprender a
    conviver. Lá se encanta por Sicily e chama a atenção do reino quando surgem humanos demonizados.
  cast:
    - { character: Shin Wolford, voice: Yusuke Kobayashi }
    - { character: Sicily von Claude, voice: Rina Honnizumi }
    - { character: August von Earlshide, voice: Shohei Komatsu }
    - { character: Maria von Messina, voice: Yuki Wakai }
    - { character: Oliver Schtrom, voice: Toshiyuki Morikawa, villain: true }
  soundtrack:
    - { type: opening, title: "Ultimate☆MAGIC", artist: "i☆Ris" }
    - { type: ending, title: Attouteki Vivid Days, artist: Nanami Yoshi }

- id: 36432
  title: Toaru Majutsu no Index III
  titlePt: A Certain Magical Index III
  aliases: [Index 3]
  format: tv
  episodes: 26
  duration: 23
  season: fall
  year: 2018
  studios: [J.C.Staff]
  source: light-novel
  genres: [action, fantasy, sci-fi]
  prequel: 8937
  score: 6.8
  synopsis: >-
    A tensão entre a Igreja Católica Romana e a Cidade Acadêmica vira conflito aberto, e Touma Kamijou entra na mira
    do Assento à Direita de Deus. Nos becos da cidade, Accelerator e Shiage Hamazura se envolvem na guerra entre
    organizações secretas. Cada um por uma pessoa querida, os três acabam rumando para a Rússia.

- id: 36456
  title: Boku no Hero Academia 3rd Season
  titlePt: My Hero Academia 3ª temporada
  aliases: [BNHA 3, MHA 3]
  format: tv
  episodes: 25
  duration: 23
  season: spring
  year: 2018
  studios: [Bones]
  source: manga
  genres: [action, school, shounen]
  prequel: 33486
  sequel: 38408
  score: 8.0
  synopsis: >-
    A turma 1-A vai passar o verão treinando num acampamento secreto na floresta, mas a Liga dos Vilões descobre o
    endereço e chega com um alvo definido. O ataque empurra Midoriya além do limite e põe All Might diante de seu
    inimigo mais antigo. Depois disso, os alunos ainda têm de encarar a prova da licença provisória.
  cast:
    - { character: Izuku Midoriya, voice: Daiki Yamashita, voicePt: Lipe Volpato }
    - { character: Katsuki Bakugo, voice: Nobuhiko Okamoto, voicePt: Fábio Lucindo }
    - { character: All Might, voice: Kenta Miyake, voicePt: Guilherme Briggs }
    - { character: All For One, voice: Akio Otsuka, villain: true }
  soundtrack:
    - { type: opening, title: ODD FUTURE, artist: UVERworld }
    - { type: ending, title: Update, artist: miwa }

- id: 36470
  title: Tada-kun wa Koi wo Shinai
  aliases: [Tada Never Falls in Love, Tadakoi]
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2018
  studios: [Doga Kobo]
  source: original
  genres: [comedy, romance, school]
  score: 7.5
  synopsis: >-
    Fotografando cerejeiras, o reservado Mitsuyoshi Tada conhece Teresa, estrangeira perdida e fanática por seriados
    de samurai. Ela entra em sua escola e no clube de fotografia, sempre vigiada pela amiga Alec. Ele nunca se
    apaixonou, e ela esconde o motivo pelo qual sua estada no Japão tem data para acabar.

- id: 36474
  title: "Sword Art Online: Alicization"
  aliases: [SAO 3, SAO Alicization]
  format: tv
  episodes: 24
  duration: 24
  season: fall
  year: 2018
  studios: [A-1 Pictures]
  source: light-novel
  genres: [action, adventure, fantasy, sci-fi]
  prequel: 31765
  sequel: 39597
  score: 7.6
  synopsis: >-
    Depois de sofrer um ataque no mundo real, Kirito desperta em Underworld, uma simulação cujos habitantes parecem
    ter alma. Sem conseguir se desconectar, faz amizade com o lenhador Eugeo, que viu a amiga Alice ser levada por
    violar um tabu. Os dois aprendem esgrima e partem para a capital à procura dela.
  cast:
    - { character: Kirito, voice: Yoshitsugu Matsuoka }
    - { character: Eugeo, voice: Nobunaga Shimazaki }
    - { character: Alice, voice: Ai Kayano }
    - { character: Asuna, voice: Haruka Tomatsu }
    - { character: Quinella, voice: Maaya Sakamoto, villain: true }
  soundtrack:
    - { type: opening, title: ADAMAS, artist: LiSA }
    - { type: opening, title: RESISTER, artist: ASCA }
    - { type: ending, title: Iris, artist: Eir Aoi }
    - { type: ending, title: forget-me-not, artist: ReoNa }

- id: 36475
  title: "Sword Art Online Alternative: Gun Gale Online"
  aliases: [GGO, SAO Alternative]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2018
  studios: [Studio 3Hz]
  source: light-novel
  genres: [action, sci-fi, military]
  sequel: 55994
  score: 7.0
  synopsis: >-
    Complexada com seu 1,83 metro, a universitária Karen encontra no jogo de tiro Gun Gale Online o avatar dos
    sonhos: a minúscula LLENN, vestida de rosa da cabeça aos pés. Sua velocidade chama a atenção da imprevisível
    Pitohui, que a convence a disputar o torneio Squad Jam ao lado do calado M.
  cast:
    - { character: LLENN, voice: Tomori Kusunoki }
    - { character: Pitohui, voice: Yoko Hikasa }
    - { character: "M", voice: Kazuyuki Okitsu }
    - { character: Fukaziroh, voice: Chinatsu Akasaki }
  soundtrack:
    - { type: opening, title: Ryuusei, artist: Eir Aoi }
    - { type: ending, title: To see the future, artist: Tomori Kusunoki }

- id: 36511
  title: "Tokyo Ghoul:re"
  aliases: [Tokyo Ghoul 3, "TG:re"]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2018
  studios: [Pierrot]
  source: manga
  genres: [action, horror, suspense, psychological, seinen]
  prequel: 27899
  sequel: 37799
  score: 6.4
  synopsis: >-
    A CCG cria os Quinx, investigadores que recebem implantes para lutar com os poderes dos ghouls. Quem cuida do
    esquadrão é o gentil Haise Sasaki, que mal consegue a obediência de Urie, Shirazu, Mutsuki e Saiko. Sem
    lembranças do próprio passado, ele ouve uma voz que pede o corpo de volta a cada combate difícil.
  cast:
    - { character: Haise Sasaki, voice: Natsuki Hanae }
    - { character: Kuki Urie, voice: Kaito Ishikawa }
    - { character: Ginshi Shirazu, voice: Yuma Uchida }
    - { character: Toru Mutsuki, voice: Natsumi Fujiwara }
    - { character: Saiko Yonebayashi, voice: Ayane Sakura }
  soundtrack:
    - { type: opening, title: asphyxia, artist: Cö shu Nie }
    - { type: ending, title: HALF, artist: Queen Bee }

- id: 36516
  title: Beatless
  format: tv
  episodes: 20
  duration: 24
  season: winter
  year: 2018
  studios: [Diomedéa]
  source: novel
  genres: [action, drama, romance, sci-fi]
  sequel: 38020
  score: 6.2
  synopsis: >-
    Androides chamados hIE fazem quase todo o trabalho no Japão do século XXII. O estudante Arato Endo é salvo de um
    ataque por Lacia, modelo fugitivo de tecnologia superior à humana, e aceita ser seu dono. Com as irmãs dela à
    solta, ele precisa decidir até onde confia numa máquina que avisa não ter alma.

- id: 36548
  title: Kokkoku
  aliases: ["Kokkoku: Moment by Moment"]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2018
  studios: [Geno Studio]
  source: manga
  genres: [drama, mystery, supernatural, psychological, seinen]
  score: 7.0
  synopsis: >-
    Quando o irmão e o sobrinho de Juri Yukawa são sequestrados, o avô revela uma pedra de família capaz de parar o
    tempo. O resgate parece simples, até eles encontrarem outras pessoas se movendo no mundo congelado. Presos num
    único instante, os Yukawa enfrentam uma seita e as criaturas que vigiam aquele lugar.

- id: 36563
  title: Megalo Box
  titlePt: Megalobox
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2018
  studios: [TMS Entertainment]
  source: original
  genres: [sports, drama, sci-fi]
  sequel: 40729
  score: 7.9
  synopsis: >-
    Sem documentos nem nome, Junk Dog ganha a vida entregando lutas clandestinas de um boxe disputado com
    exoesqueletos. Um encontro com o campeão Yuri desperta nele a vontade de vencer de verdade. Rebatizado de Joe e
    treinado pelo endividado Nanbu, ele tem três meses para subir no ranking e entrar no torneio Megalonia.
  cast:
    - { character: Joe, voice: Yoshimasa Hosoya }
    - { character: Gansaku Nanbu, voice: Shiro Saito }
    - { character: Yuri, voice: Hiroki Yasumoto }
    - { character: Sachio, voice: Michiyo Murase }
    - { character: Yukiko Shirato, voice: Nanako Mori }
  soundtrack:
    - { type: opening, title: Bite, artist: LEO Imai }
    - { type: ending, title: Kakatte Koi yo, artist: NakamuraEmi }

- id: 36632
  title: Ore ga Suki nano wa Imouto dakedo Imouto ja Nai
  titlePt: "My Sister, My Writer"
  aliases: [ImoImo]
  format: tv
  episodes: 10
  duration: 23
  season: fall
  year: 2018
  studios: [NAZ, Magia Doraglier]
  source: light-novel
  genres: [comedy, romance, ecchi]
  score: 4.9
  synopsis: >-
    Yu Nagami vive sendo eliminado em concursos de light novel, e quem vence um deles é sua irmã Suzuka, aluna
    exemplar, com um livro sobre amor entre irmãos. Como ela não pode aparecer, ele assume o pseudônimo em público.
    A farsa o cerca de editoras, ilustradoras e rivais que esperam dele um especialista no assunto.

- id: 36633
  title: Date A Live III
  aliases: [DAL 3, Date A Live 3]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2019
  studios: [J.C.Staff]
  source: light-novel
  genres: [action, comedy, romance, sci-fi]
  prequel: 19163
  sequel: 41461
  score: 7.2
  synopsis: >-
    Shido Itsuka conhece Natsumi, Espírito que muda de forma e o desafia a descobrir qual de seus amigos ela
    substituiu. A cada rodada, alguém desaparece. Depois é Origami quem exige sua atenção: decidida a vingar os
    pais, ela vai atrás da verdade sobre o incêndio que atingiu a cidade cinco anos antes.

- id: 36649
  title: Banana Fish
  format: tv
  episodes: 24
  duration: 22
  season: summer
  year: 2018
  studios: [MAPPA]
  source: manga
  genres: [action, drama, suspense, shoujo]
  score: 8.5
  synopsis: >-
    Líder de gangue em Nova York aos dezessete anos, Ash Lynx ouve de um moribundo as mesmas palavras que o irmão
    repete desde que voltou da guerra: banana fish. A investigação o coloca contra Dino Golzine, o mafioso que o
    criou e abusou dele. No meio do confronto chega Eiji Okumura, jovem assistente de fotógrafo vindo do Japão.
  cast:
    - { character: Ash Lynx, voice: Yuma Uchida }
    - { character: Eiji Okumura, voice: Kenji Nojima }
    - { character: Max Lobo, voice: Hiroaki Hirata }
    - { character: Shorter Wong, voice: Makoto Furukawa }
    - { character: Dino Golzine, voice: Unsho Ishizuka, villain: true }
  soundtrack:
    - { type: opening, title: "found & lost", artist: Survive Said The Prophet }
    - { type: opening, title: FREEDOM, artist: BLUE ENCOUNT }
    - { type: ending, title: Prayer X, artist: King Gnu }
    - { type: ending, title: RED, artist: Survive Said The Prophet }

- id: 36652
  title: Piano no Mori (TV)
  titlePt: Forest of Piano
  aliases: [O Piano da Floresta]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2018
  studios: [Gaina]
  source: manga
  genres: [drama, music, seinen]
  sequel: 37975
  score: 7.3
  synopsis: >-
    Criado na zona de prostituição, Kai Ichinose é o único que tira som de um piano abandonado na floresta. Shuhei
    Amamiya, filho de concertista e treinado desde pequeno, fica entre a amizade e a inveja ao ouvi-lo. Sob a
    orientação do ex-pianista Ajino, Kai segue um caminho que leva os dois ao Concurso Chopin.

- id: 36653
  title: "Tsurune: Kazemai Koukou Kyuudou-bu"
  titlePt: Tsurune
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2018
  studios: [Kyoto Animation]
  source: light-novel
  genres: [sports, drama, school]
  sequel: 52826
  score: 7.6
  synopsis: >-
    Minato Narumiya largou o arco japonês depois que um bloqueio o fez soltar as flechas antes da hora. No colégio
    novo, resiste ao convite dos amigos até ver Masaki atirando sozinho, à noite, num santuário. De volta ao kyudo,
    ele integra uma equipe de cinco rapazes que ainda precisam aprender a atirar juntos.

- id: 36699
  title: Kimitachi wa Dou Ikiru ka
  titlePt: O Menino e a Garça
  aliases: [The Boy and the Heron, "How Do You Live?"]
  format: movie
  episodes: 1
  duration: 124
  season: summer
  year: 2023
  studios: [Studio Ghibli]
  source: original
  genres: [adventure, drama, fantasy]
  score: 7.5
  synopsis: >-
    Depois de perder a mãe num incêndio durante a guerra, Mahito se muda para o campo, onde o pai vive com a nova
    esposa, Natsuko. Uma garça falante o provoca dizendo que a mãe está viva. Quando a madrasta some na mata, o
    menino entra numa torre abandonada que dá para um mundo partilhado por vivos e mortos.

- id: 36704
  title: Free! Dive to the Future
  aliases: [Free! 3]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2018
  studios: [Kyoto Animation, Animation Do]
  source: original
  genres: [sports, drama]
  prequel: 22265
  sequel: 38400
  score: 7.6
  synopsis: >-
    Agora universitário em Tóquio, Haruka reencontra Asahi e Ikuya, com quem nadava no ginásio, e percebe que sua
    saída daquela equipe deixou mágoas. Makoto estuda para ser treinador, e Rin se prepara na Austrália. Diante de
    adversários de nível mundial, Haru descobre que o talento sozinho já não basta.

- id: 36726
  title: Yuragi-sou no Yuuna-san
  titlePt: Yuuna and the Haunted Hot Springs
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2018
  studios: [Xebec]
  source: manga
  genres: [comedy, romance, supernatural, ecchi, shounen]
  score: 7.0
  synopsis: >-
    Médium falido que exorciza na base do soco, Kogarashi aluga um quarto baratíssimo numa antiga pousada termal. O
    cômodo já é ocupado por Yuuna, fantasma que não lembra o que a prende a este mundo. Ele promete ajudá-la e passa
    a conviver com uma ninja, uma oni beberrona e outras inquilinas sobrenaturais.

- id: 36754
  title: Kakuriyo no Yadomeshi
  titlePt: "Kakuriyo: Bed & Breakfast for Spirits"
  aliases: [Kakuriyo]
  format: tv
  episodes: 26
  duration: 23
  season: spring
  year: 2018
  studios: [Gonzo]
  source: light-novel
  genres: [fantasy, romance, gourmet, drama]
  sequel: 58772
  score: 7.5
  synopsis: >-
    Aoi herdou do avô o dom de ver espíritos e, sem saber, uma dívida enorme. Levada ao Reino Oculto, ouve que deve
    se casar com o ogro dono da pousada Tenjin-ya para quitá-la. Ela prefere pagar trabalhando e, com a ajuda da
    raposa Ginji, abre um pequeno restaurante que amolece até os clientes mais hostis.

- id: 36793
  title: "3D Kanojo: Real Girl"
  aliases: [Real Girl]
  format: tv
  episodes: 12
  duration: 22
  season: spring
  year: 2018
  studios: [Hoods Entertainment]
  source: manga
  genres: [romance, school, shoujo]
  sequel: 37956
  score: 6.9
  synopsis: >-
    O otaku Hikari Tsutsui quer distância de garotas de verdade, ainda mais de Iroha Igarashi, bonita e mal falada.
    Depois de limparem a piscina juntos como castigo, ela o surpreende ao propor namoro. Há um porém: Iroha vai se
    mudar em seis meses, e ele não faz ideia de como cuidar dos sentimentos de alguém.

- id: 36817
  title: Sunohara-sou no Kanrinin-san
  aliases: [Miss Caretaker of Sunohara-sou]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2018
  studios: [Silver Link.]
  source: manga
  genres: [comedy, slice-of-life, ecchi]
  score: 6.7
  synopsis: >-
    Cansado de ser confundido com menina, Aki Shiina vai estudar em Tóquio para recomeçar. Na pensão Sunohara,
    porém, a zeladora Ayaka o mima sem parar, e as outras moradoras, todas do conselho estudantil, adoram
    constrangê-lo. Cada tentativa de parecer mais maduro termina em nova vergonha.

- id: 36838
  title: Gintama. Shirogane no Tamashii-hen
  aliases: ["Gintama: Silver Soul Arc"]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2018
  studios: [Bandai Namco Pictures]
  source: manga
  genres: [action, comedy, sci-fi, historical, shounen]
  prequel: 35843
  sequel: 37491
  score: 8.8
  synopsis: >-
    As manobras de Utsuro voltam o universo contra a Terra, e o Exército de Libertação de Altana desembarca em Edo.
    Gintoki, Shinpachi e Kagura retornam a uma cidade quase vazia para defendê-la. Velhos clientes, rivais e
    vizinhos de Kabukicho pegam em armas com eles, sem abrir mão das piadas de mau gosto.
  cast:
    - { character: Gintoki Sakata, voice: Tomokazu Sugita }
    - { character: Shinpachi Shimura, voice: Daisuke Sakaguchi }
    - { character: Kagura, voice: Rie Kugimiya }
    - { character: Utsuro, voice: Koichi Yamadera, villain: true }
  soundtrack:
    - { type: opening, title: Katte ni MY SOUL, artist: "DISH//" }
    - { type: ending, title: Hana Ichi Monme, artist: BURNOUT SYNDROMES }

- id: 36862
  title: "Made in Abyss Movie 3: Fukaki Tamashii no Reimei"
  aliases: ["Made in Abyss: Dawn of the Deep Soul"]
  format: movie
  episodes: 1
  duration: 105
  season: winter
  year: 2020
  studios: [Kinema Citrus]
  source: manga
  genres: [adventure, drama, fantasy, mystery, sci-fi]
  prequel: 34599
  sequel: 41084
  score: 8.6
  synopsis: >-
    Riko, Reg e Nanachi alcançam a quinta camada do Abismo, onde a única passagem para baixo fica dentro da base de
    Bondrewd. O Apito Branco que marcou o passado de Nanachi os recebe com cortesia, ao lado da filha, a alegre
    Prushka. Seguir viagem exige descobrir o que ele anda pesquisando ali.
  cast:
    - { character: Riko, voice: Miyu Tomita }
    - { character: Reg, voice: Mariya Ise }
    - { character: Nanachi, voice: Shiori Izawa }
    - { character: Prushka, voice: Inori Minase }
    - { character: Bondrewd, voice: Toshiyuki Morikawa, villain: true }
  soundtrack:
    - { type: ending, title: FOREVER LOST, artist: "MYTH & ROID" }

- id: 36864
  title: Akkun to Kanojo
  titlePt: Akkun and His Girlfriend
  format: tv
  episodes: 25
  duration: 3
  season: spring
  year: 2018
  studios: [Yumeta Company]
  source: manga
  genres: [comedy, romance, school, josei]
  score: 6.7
  synopsis: >-
    Quem ouve Akkun falar com a namorada, Nontan, jura que ele a detesta. Longe dela, o rapaz coleciona fotos, grava
    sua voz e a venera como uma santa. Ela acha tudo uma graça, e o amigo Matsuo comenta as esquisitices do casal
    enquanto tenta se aproximar de Chiho, a irmã igualmente ríspida de Akkun.

- id: 36873
  title: "Back Street Girls: Gokudolls"
  titlePt: "Back Street Girls: Gokudols"
  format: tv
  episodes: 10
  duration: 24
  season: summer
  year: 2018
  studios: [J.C.Staff]
  source: manga
  genres: [comedy, music, seinen]
  score: 6.9
  synopsis: >-
    Após um erro grave, três capangas da yakuza recebem do chefe Inugane um ultimato: morrer ou passar por cirurgias
    na Tailândia e virar idols. Como Airi, Mari e Chika, eles fazem um sucesso inesperado. No camarim, continuam
    bebendo, jogando e lamentando a honra perdida entre um ensaio e outro.

- id: 36882
  title: Arifureta Shokugyou de Sekai Saikyou
  titlePt: "Arifureta: From Commonplace to World's Strongest"
  aliases: [Arifureta]
  format: tv
  episodes: 13
  duration: 23
  season: summer
  year: 2019
  studios: [asread., White Fox]
  source: light-novel
  genres: [action, adventure, fantasy, isekai]
  sequel: 40507
  score: 6.7
  synopsis: >-
    Convocado com a turma inteira para salvar outro mundo, Hajime Nagumo recebe apenas a habilidade banal de moldar
    minerais. Traído por um colega, despenca no fundo de um labirinto e sobrevive comendo monstros e fabricando
    armas de fogo. Lá embaixo liberta a vampira Yue, com quem decide achar o caminho de casa.
  cast:
    - { character: Hajime Nagumo, voice: Toshinari Fukamachi }
    - { character: Yue, voice: Yuki Kuwahara }
    - { character: Shea Haulia, voice: Minami Takahashi }
    - { character: Tio Klarus, voice: Yoko Hikasa }
    - { character: Kaori Shirasaki, voice: Saori Onishi }
  soundtrack:
    - { type: opening, title: FLARE, artist: Void_Chords feat. LIO }
    - { type: ending, title: Hajime no Uta, artist: DracoVirgo }

- id: 36885
  title: Saenai Heroine no Sodatekata Fine
  titlePt: "Saekano the Movie: Finale"
  aliases: [Saekano Fine]
  format: movie
  episodes: 1
  duration: 114
  season: fall
  year: 2019
  studios: [CloverWorks]
  source: light-novel
  genres: [comedy, drama, romance]
  prequel: 30727
  score: 8.4
  synopsis: >-
    Com Eriri e Utaha trabalhando num grande estúdio, Tomoya toca o novo jogo da Blessing Software ao lado de
    Megumi. Escrever a rota da heroína principal aproxima os dois como nunca. Quando um imprevisto põe em risco o
    projeto das antigas parceiras, ele precisa escolher a quem dedicar seu tempo.

- id: 36896
  title: "Boku no Hero Academia the Movie 1: Futari no Hero"
  titlePt: "My Hero Academia: 2 Heróis - O Filme"
  aliases: ["My Hero Academia: Two Heroes"]
  format: movie
  episodes: 1
  duration: 96
  season: summer
  year: 2018
  studios: [Bones]
  source: manga
  genres: [action, shounen]
  score: 7.5
  synopsis: >-
    Nas férias de verão, Deku acompanha All Might à I-Island, cidade flutuante de cientistas onde vive David Shield,
    antigo parceiro do herói. Lá conhece Melissa, inventora que nasceu sem individualidade. Quando criminosos
    dominam o sistema de segurança e fazem todos de reféns, os alunos da U.A. precisam chegar ao topo da torre
    central.
  cast:
    - { character: Izuku Midoriya, voice: Daiki Yamashita }
    - { character: All Might, voice: Kenta Miyake, voicePt: Guilherme Briggs }
    - { character: Melissa Shield, voice: Mirai Shida }
    - { character: David Shield, voice: Katsuhisa Namase }
    - { character: Wolfram, voice: Rikiya Koyama, villain: true }
  soundtrack:
    - { type: ending, title: Long Hope Philia, artist: Masaki Suda }

- id: 36903
  title: Kengan Ashura
  format: ona
  episodes: 12
  duration: 24
  season: summer
  year: 2019
  studios: [Larx Entertainment]
  source: manga
  genres: [action, martial-arts]
  sequel: 40269
  score: 7.5
  synopsis: >-
    As grandes empresas japonesas resolvem suas disputas contratando lutadores para combates clandestinos. Kazuo
    Yamashita, funcionário apagado de 56 anos, é escalado para acompanhar o feroz Ohma Tokita. Os dois acabam num
    torneio que vale a presidência da Associação Kengan e reúne os piores adversários do país.

- id: 36904
  title: Aggressive Retsuko (ONA)
  titlePt: Aggretsuko
  format: ona
  episodes: 10
  duration: 15
  season: spring
  year: 2018
  studios: [Fanworks]
  source: other
  genres: [comedy, slice-of-life, music]
  sequel: 37985
  score: 7.6
  synopsis: >-
    Retsuko, uma panda-vermelha de 25 anos, engole calada os abusos do chefe Ton e as fofocas do setor de
    contabilidade. À noite, descarrega tudo berrando death metal num karaokê. Enquanto sonha em escapar por outro
    emprego ou por um casamento, ganha o apoio inesperado das executivas Washimi e Gori.

- id: 36906
  title: Jashin-chan Dropkick
  titlePt: Dropkick on My Devil!
  format: tv
  episodes: 11
  duration: 23
  season: summer
  year: 2018
  studios: [Nomad]
  source: manga
  genres: [comedy, supernatural]
  sequel: 39049
  score: 6.9
  synopsis: >-
    A universitária gótica Yurine invocou a demônia Jashin-chan e não sabe mandá-la de volta. Como a morte da
    invocadora resolveria o problema, a hóspede com cauda de cobra tenta assassiná-la todos os dias e sempre acaba
    fatiada. Nas horas vagas, torra o dinheiro da amiga Medusa e atormenta a anja faminta Pekola.

- id: 36934
  title: Captain Tsubasa (2018)
  titlePt: Captain Tsubasa
  aliases: [Super Campeões 2018, Capitão Tsubasa]
  format: tv
  episodes: 52
  duration: 23
  season: spring
  year: 2018
  studios: [David Production]
  source: manga
  genres: [sports, shounen]
  sequel: 54803
  score: 7.4
  synopsis: >-
    Tsubasa Ozora trata a bola como melhor amiga e, mal chega a Nankatsu, desafia o goleiro Genzo Wakabayashi. O
    talento do menino impressiona o ex-craque brasileiro Roberto Hongo, que passa a treiná-lo. Ao lado de Misaki e
    Ishizaki, ele disputa os campeonatos nacionais e encontra no feroz Kojiro Hyuga seu grande rival.
  cast:
    - { character: Tsubasa Ozora, voice: Yuko Sanpei }
    - { character: Genzo Wakabayashi, voice: Kenichi Suzumura }
    - { character: Taro Misaki, voice: Ayaka Fukuhara }
    - { character: Kojiro Hyuga, voice: Takuya Sato }
    - { character: Roberto Hongo, voice: Katsuyuki Konishi }
  soundtrack:
    - { type: opening, title: Start Dash!, artist: Johnny's WEST }
    - { type: ending, title: Moete Hero, artist: Yuko Sanpei }

- id: 36936
  title: Mirai no Mirai
  titlePt: Mirai
  format: movie
  episodes: 1
  duration: 98
  season: summer
  year: 2018
  studios: [Studio Chizu]
  source: original
  genres: [adventure, drama, fantasy]
  score: 7.3
  synopsis: >-
    Kun, de quatro anos, morre de ciúme desde que a irmãzinha Mirai chegou da maternidade. A cada birra, o quintal
    de casa se transforma e o leva a outro tempo. Ele conhece a mãe ainda criança, o bisavô na juventude e a própria
    Mirai adolescente, e vai entendendo seu lugar na história da família.

- id: 36946
  title: "Dragon Ball Super: Broly"
  aliases: [DBS Broly]
  format: movie
  episodes: 1
  duration: 100
  season: fall
  year: 2018
  studios: [Toei Animation]
  source: manga
  genres: [action, adventure, fantasy, martial-arts, shounen]
  prequel: 30694
  sequel: 48903
  score: 8.2
  synopsis: >-
    Exilado ainda bebê por causa de seu poder descomunal, o saiyajin Broly cresceu num planeta hostil com o pai,
    Paragus, que só pensa em vingança. Freeza recruta os dois e os traz à Terra enquanto busca as Esferas do Dragão.
    Goku e Vegeta encaram um adversário que fica mais forte a cada golpe.
  cast:
    - { character: Goku, voice: Masako Nozawa, voicePt: Wendel Bezerra }
    - { character: Vegeta, voice: Ryo Horikawa, voicePt: Alfredo Rollo }
    - { character: Broly, voice: Bin Shimada, voicePt: Dado Monteiro }
    - { character: Freeza, voice: Ryusei Nakao, voicePt: Carlos Campanile, villain: true }
    - { character: Cheelai, voice: Nana Mizuki }
  soundtrack:
    - { type: ending, title: Blizzard, artist: Daichi Miura }

- id: 36949
  title: "Shokugeki no Souma: San no Sara - Tootsuki Ressha-hen"
  titlePt: "Food Wars! The Third Plate, parte 2"
  aliases: ["Food Wars! The Third Plate: Totsuki Train Arc"]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2018
  studios: [J.C.Staff]
  source: manga
  genres: [gourmet, ecchi, school, shounen]
  prequel: 35788
  sequel: 39940
  score: 7.7
  synopsis: >-
    As provas de fim de ano levam os calouros da Totsuki a uma viagem de trem por Hokkaido, e a nova direção
    preparou cada etapa para expulsar quem a desafia. Erina assume o papel de professora dos moradores do Estrela
    Polar. Soma e os outros rebeldes terão de cozinhar com ingredientes sabotados e encarar a Elite dos Dez.
  cast:
    - { character: Soma Yukihira, voice: Yoshitsugu Matsuoka }
    - { character: Erina Nakiri, voice: Hisako Kanemoto }
    - { character: Megumi Tadokoro, voice: Minami Takahashi }
    - { character: Takumi Aldini, voice: Natsuki Hanae }
    - { character: Azami Nakiri, voice: Sho Hayami, villain: true }
  soundtrack:
    - { type: opening, title: Symbol, artist: Luck Life }
    - { type: ending, title: Atria, artist: Fo'xTails }

- id: 36999
  title: Zoku Owarimonogatari
  format: movie
  episodes: 6
  duration: 25
  season: fall
  year: 2018
  studios: [Shaft]
  source: light-novel
  genres: [comedy, mystery, supernatural]
  prequel: 35247
  score: 8.4
  synopsis: >-
    Na manhã seguinte à formatura, Koyomi Araragi nota que seu reflexo parou de se mexer e é puxado para dentro do
    espelho. Do outro lado, a cidade está invertida, e as irmãs e amigas exibem facetas que ele nunca viu. Para
    voltar, precisa entender o que deixou pendente ao encerrar a vida de colegial.
