- id: 16001
  title: "Kokoro Connect: Michi Random"
  aliases: [Kokoro Connect OVA]
  format: special
  episodes: 4
  duration: 24
  season: fall
  year: 2012
  studios: [Silver Link.]
  source: light-novel
  genres: [drama, romance, supernatural, school]
  prequel: 11887
  score: 8.0
  synopsis: >-
    No novo experimento imposto ao clube, pensamentos íntimos são transmitidos aos amigos sem aviso. A mais atingida
    é Iori, que deixa de sustentar a imagem de garota alegre e passa a afastar todo mundo. Taichi e Inaba tentam
    alcançá-la enquanto resolvem o que sentem e preparam a apresentação que decide o futuro do grupo.

- id: 16005
  title: "Zettai Karen Children: The Unlimited - Hyoubu Kyousuke"
  aliases: [Unlimited Psychic Squad, The Unlimited]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2013
  studios: [Manglobe]
  source: manga
  genres: [action, supernatural, shounen]
  score: 7.6
  synopsis: >-
    Kyousuke Hyoubu tem aparência de adolescente, décadas de rancor e o comando da P.A.N.D.R.A., organização
    criminosa que acolhe paranormais perseguidos. Numa fuga de prisão, ele recruta Andy Hinomiya, capaz de anular
    poderes. O novato se sente em casa pela primeira vez, o que complica sua verdadeira missão a bordo.

- id: 16009
  title: Kamisama no Inai Nichiyoubi
  titlePt: Sunday Without God
  aliases: [Kaminai]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2013
  studios: [Madhouse]
  source: light-novel
  genres: [fantasy, mystery, drama]
  score: 7.3
  synopsis: >-
    Desde que Deus abandonou o mundo, ninguém nasce e os mortos seguem andando, a menos que um coveiro os enterre.
    Ai, de doze anos, exerce o ofício em sua aldeia até a chegada de um pistoleiro imortal que usa o nome de seu
    pai. Depois do que ele revela, a menina pega a estrada decidida a salvar o que restou.

- id: 16011
  title: Tokyo Ravens
  format: tv
  episodes: 24
  duration: 24
  season: fall
  year: 2013
  studios: ["8bit"]
  source: light-novel
  genres: [action, comedy, romance, supernatural, school]
  score: 7.4
  synopsis: >-
    Nascido num ramo secundário de um clã de onmyoji, Harutora Tsuchimikado não vê espíritos e leva uma vida
    sossegada. Uma tragédia o faz cumprir a promessa de servir como familiar de Natsume, a herdeira da família. Na
    academia de Tóquio, os dois lidam com fanáticos que a julgam a reencarnação do feiticeiro Yakou.

- id: 16035
  title: Karneval (TV)
  aliases: [Karneval]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2013
  studios: [Manglobe]
  source: manga
  genres: [action, fantasy, mystery, josei]
  score: 7.1
  synopsis: >-
    O ingênuo Nai procura Karoku, que sumiu deixando só um bracelete, e cruza com Gareki, ladrão que assaltava a
    mansão onde ele estava preso. Perseguidos por monstros, os dois são recolhidos pelo Circus, força de defesa que
    faz espetáculos após cada operação. A origem de Nai interessa muito à organização Kafka.

- id: 16049
  title: Toaru Kagaku no Railgun S
  titlePt: A Certain Scientific Railgun S
  aliases: [Railgun 2]
  format: tv
  episodes: 24
  duration: 23
  season: spring
  year: 2013
  studios: [J.C.Staff]
  source: manga
  genres: [action, sci-fi, supernatural]
  prequel: 6213
  sequel: 38481
  score: 8.0
  synopsis: >-
    Correm boatos de que há uma sósia de Mikoto Misaka andando pela Cidade Acadêmica. Ela descobre que o DNA que
    doou na infância gerou milhares de clones, usados num experimento com Accelerator, o esper mais forte de todos.
    Sem contar nada a Kuroko e às amigas, passa as noites tentando destruir o projeto sozinha.

- id: 16067
  title: Nagi no Asu kara
  aliases: [A Lull in the Sea, Nagiasu]
  format: tv
  episodes: 26
  duration: 23
  season: fall
  year: 2013
  studios: [P.A. Works]
  source: original
  genres: [drama, fantasy, romance]
  score: 8.0
  synopsis: >-
    Com o fechamento da escola de sua aldeia submarina, Hikari, Manaka, Chisaki e Kaname passam a estudar em terra
    firme, onde o povo do mar é malvisto. Logo no primeiro dia, Manaka é içada pela rede do jovem pescador Tsumugu.
    O encontro desarruma os afetos do grupo, enquanto uma neve de sal anuncia mudanças no oceano.
  cast:
    - { character: Hikari Sakishima, voice: Natsuki Hanae }
    - { character: Manaka Mukaido, voice: Kana Hanazawa }
    - { character: Chisaki Hiradaira, voice: Ai Kayano }
    - { character: Kaname Isaki, voice: Ryota Osaka }
    - { character: Tsumugu Kihara, voice: Kaito Ishikawa }
    - { character: Miuna Shiodome, voice: Mikako Komatsu }
  soundtrack:
    - { type: opening, title: "lull ~Soshite Bokura wa~", artist: Ray }
    - { type: opening, title: ebb and flow, artist: Ray }
    - { type: ending, title: Aqua Terrarium, artist: Nagi Yanagi }
    - { type: ending, title: Mitsuba no Musubime, artist: Nagi Yanagi }

- id: 16157
  title: Choujigen Game Neptune The Animation
  aliases: [Hyperdimension Neptunia]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2013
  studios: [David Production]
  source: game
  genres: [action, comedy, fantasy, sci-fi]
  score: 6.9
  synopsis: >-
    As quatro deusas de Gamindustri, cada uma inspirada num videogame, assinam um tratado de paz. Neptune aproveita
    para não trabalhar e vê despencar a fé de seu povo, da qual dependem seus poderes. Ela vai pedir lições a Noire,
    Blanc e Vert, enquanto a bruxa Arfoire arma uma cilada para todas.

- id: 16201
  title: Aku no Hana
  titlePt: Flowers of Evil
  aliases: [As Flores do Mal]
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2013
  studios: [Zexcs]
  source: manga
  genres: [drama, psychological, romance, school, shounen]
  score: 7.1
  synopsis: >-
    Leitor de Baudelaire numa cidade que despreza, Takao Kasuga furta num impulso o uniforme de ginástica de Saeki,
    a colega que idealiza. A hostil Nakamura viu tudo e lhe impõe um contrato de obediência. Filmada com atores e
    redesenhada em rotoscopia, a série segue a culpa do garoto conforme as exigências pioram.

- id: 16353
  title: Love Lab
  aliases: [Renai Lab]
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2013
  studios: [Doga Kobo]
  source: manga
  genres: [comedy, romance, school]
  score: 7.4
  synopsis: >-
    Riko Kurahashi flagra Maki, a impecável presidente do grêmio, treinando beijo com um travesseiro. Por se gabar
    de uma experiência que não tem, vira sua instrutora de namoro. O grêmio do colégio feminino passa a ensaiar
    esbarrões românticos e a dar conselhos anônimos, e a mentira fica cada vez mais difícil de confessar.

- id: 16397
  title: Photokano
  aliases: [Photo Kano]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2013
  studios: [Madhouse]
  source: visual-novel
  genres: [romance, ecchi, school]
  score: 6.5
  synopsis: >-
    Kazuya Maeda ganha do pai uma câmera usada e, com ela, um motivo para puxar conversa na escola. Disputado por
    dois clubes de fotografia, ele se reaproxima de Haruka, amiga de infância que ficou popular. Depois da
    apresentação, cada episódio segue uma possibilidade de romance com uma colega diferente.

- id: 16417
  title: Tamako Market
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2013
  studios: [Kyoto Animation]
  source: original
  genres: [comedy, slice-of-life]
  sequel: 21647
  score: 7.4
  synopsis: >-
    Filha de um fabricante de mochi, Tamako conhece todos os lojistas da galeria Usagiyama. Num buquê da
    floricultura ela encontra Dera, pássaro falante e pomposo que procura uma noiva para seu príncipe. Ele se
    hospeda na casa, engorda a ponto de não voar e passa um ano assistindo à vida da vizinhança.

- id: 16498
  title: Shingeki no Kyojin
  titlePt: Attack on Titan
  aliases: [AoT, SnK, Ataque dos Titãs]
  format: tv
  episodes: 25
  duration: 24
  season: spring
  year: 2013
  studios: [Wit Studio]
  source: manga
  genres: [action, drama, suspense, military, shounen]
  sequel: 25777
  score: 8.6
  synopsis: >-
    O que restou da humanidade vive há um século atrás de muralhas, a salvo dos titãs devoradores de gente. Quando
    um titã colossal abre uma brecha, Eren Yeager perde a casa e jura exterminar todos eles. Com Mikasa e Armin,
    alista-se no exército e sonha com a Divisão de Reconhecimento, a única que luta do lado de fora.
  cast:
    - { character: Eren Yeager, voice: Yuki Kaji, voicePt: Lucas Almeida }
    - { character: Mikasa Ackerman, voice: Yui Ishikawa }
    - { character: Armin Arlert, voice: Marina Inoue }
    - { character: Levi, voice: Hiroshi Kamiya }
    - { character: Erwin Smith, voice: Daisuke Ono }
  soundtrack:
    - { type: opening, title: Guren no Yumiya, artist: Linked Horizon }
    - { type: opening, title: Jiyuu no Tsubasa, artist: Linked Horizon }
    - { type: ending, title: Utsukushiki Zankoku na Sekai, artist: Yoko Hikasa }

- id: 16512
  title: Devil Survivor 2 The Animation
  aliases: [DeSu2]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2013
  studios: [Bridge]
  source: game
  genres: [action, supernatural, fantasy]
  score: 6.8
  synopsis: >-
    Hibiki e Daichi recebem no celular um vídeo da própria morte, instantes antes de um desastre no metrô.
    Sobrevivem ao aceitar um aplicativo que invoca demônios. Recrutados pela agência secreta de Yamato Hotsuin, têm
    sete dias para deter os invasores que estão apagando o Japão e decidir que mundo virá depois.

- id: 16524
  title: Suisei no Gargantia
  titlePt: Gargantia on the Verdurous Planet
  aliases: [Gargantia]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2013
  studios: [Production I.G]
  source: original
  genres: [action, adventure, sci-fi, mecha]
  score: 7.5
  synopsis: >-
    Ledo nunca fez nada além de combater alienígenas, até que um acidente o lança, com o robô Chamber, numa Terra
    coberta de água. Recolhido pela frota Gargantia, ele não entende a língua nem a ideia de viver sem ordens. A
    mensageira Amy o ajuda a se adaptar, mas algo no fundo do mar desperta o soldado que ele foi.

- id: 16528
  title: Hal
  aliases: [Haru]
  format: movie
  episodes: 1
  duration: 60
  season: spring
  year: 2013
  studios: [Wit Studio]
  source: original
  genres: [romance, sci-fi, drama]
  score: 7.5
  synopsis: >-
    Depois de um acidente de avião, Kurumi se fecha em casa e desiste de viver. Um robô assume a aparência de Hal, o
    namorado dela, para ajudá-la a atravessar o luto. Numa Kyoto do futuro próximo, ele monta aos poucos os cubos
    mágicos em que o casal anotava desejos e descobre a briga que ficou sem conclusão.

- id: 16592
  title: "Danganronpa: Kibou no Gakuen to Zetsubou no Koukousei The Animation"
  titlePt: "Danganronpa: The Animation"
  aliases: [Danganronpa]
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2013
  studios: [Lerche]
  source: game
  genres: [mystery, suspense, psychological, school]
  sequel: 32189
  score: 7.2
  synopsis: >-
    Makoto Naegi entra por sorteio na Academia Pico da Esperança, reservada a prodígios, e acorda trancado lá dentro
    com catorze colegas. O urso Monokuma dita a regra: só sai quem matar alguém sem ser descoberto. A cada crime há
    um julgamento, e se a turma apontar o culpado errado, todos os inocentes são executados.
  cast:
    - { character: Makoto Naegi, voice: Megumi Ogata }
    - { character: Kyoko Kirigiri, voice: Yoko Hikasa }
    - { character: Byakuya Togami, voice: Akira Ishida }
    - { character: Toko Fukawa, voice: Miyuki Sawashiro }
    - { character: Aoi Asahina, voice: Chiwa Saito }
    - { character: Monokuma, voice: Nobuyo Oyama, villain: true }
  soundtrack:
    - { type: opening, title: Never Say Never, artist: TKDz2b }
    - { type: ending, title: "Zetsubousei: Hero Chiryouyaku", artist: Suzumu feat. Soraru }

- id: 16662
  title: Kaze Tachinu
  titlePt: Vidas ao Vento
  aliases: [The Wind Rises]
  format: movie
  episodes: 1
  duration: 126
  season: summer
  year: 2013
  studios: [Studio Ghibli]
  source: manga
  genres: [drama, romance, historical]
  score: 8.1
  synopsis: >-
    Míope demais para pilotar, Jiro Horikoshi decide projetar aviões, incentivado em sonhos pelo italiano Caproni.
    No terremoto de 1923 ele socorre Nahoko, que reencontrará anos depois, já doente. Entre o amor e a prancheta,
    persegue a máquina mais bela que puder criar, num Japão que vai usá-la para a guerra.

- id: 16664
  title: Kaguya-hime no Monogatari
  titlePt: O Conto da Princesa Kaguya
  aliases: [The Tale of the Princess Kaguya]
  format: movie
  episodes: 1
  duration: 137
  season: fall
  year: 2013
  studios: [Studio Ghibli]
  source: other
  genres: [fantasy, drama, historical]
  score: 8.2
  synopsis: >-
    Um cortador de bambu encontra num broto uma menina minúscula, que cresce depressa e feliz entre as crianças da
    montanha. Certo de que ela nasceu para ser princesa, ele a leva para uma mansão na capital. Cercada de etiqueta
    e de pretendentes nobres, Kaguya lhes pede tesouros impossíveis e definha de saudade do campo.

- id: 16668
  title: Kakumeiki Valvrave
  titlePt: Valvrave the Liberator
  aliases: [VVV]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2013
  studios: [Sunrise]
  source: original
  genres: [action, sci-fi, mecha, military]
  sequel: 18295
  score: 7.1
  synopsis: >-
    O exército de Dorssia invade a colônia espacial neutra onde estuda Haruto Tokishima. Ele entra num robô
    escondido sob a escola e responde sim à pergunta do painel: aceita deixar de ser humano? Com a máquina como
    trunfo e o espião L-elf como aliado incerto, os alunos declaram a própria independência.

- id: 16706
  title: "Kami nomi zo Shiru Sekai: Megami-hen"
  titlePt: "The World God Only Knows: Goddesses"
  aliases: [Kaminomi 3]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2013
  studios: [Manglobe]
  source: manga
  genres: [comedy, romance, supernatural, school, shounen]
  prequel: 15117
  score: 8.0
  synopsis: >-
    As garotas que Keima conquistou deveriam ter esquecido tudo, mas algumas se lembram, sinal de que abrigam
    deusas. Quando Kanon é atacada por demônios da facção Vintage, ele tem uma semana para achar as demais. Isso
    exige reconquistar várias colegas ao mesmo tempo, agora com sentimentos que não serão apagados.

- id: 16732
  title: Kiniro Mosaic
  aliases: [Kinmoza!, Kin-iro Mosaic]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2013
  studios: [Studio Gokumi]
  source: manga
  genres: [comedy, slice-of-life, school]
  sequel: 23269
  score: 7.2
  synopsis: >-
    Shinobu fez intercâmbio na Inglaterra sabendo dizer apenas hello e, mesmo assim, ficou amiga de Alice. Anos
    depois, a inglesinha aparece no Japão para estudar na sua turma e morar na sua casa. Com Aya, Yoko e a elétrica
    Karen, elas passam os dias entre tropeços de idioma e o fascínio de uma pelo país da outra.

- id: 16742
  title: Watashi ga Motenai no wa Dou Kangaetemo Omaera ga Warui!
  titlePt: WataMote
  aliases: ["No Matter How I Look at It, It's You Guys' Fault I'm Not Popular!"]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2013
  studios: [Silver Link.]
  source: manga
  genres: [comedy, slice-of-life, school]
  score: 7.0
  synopsis: >-
    Com dezenas de namoros virtuais no currículo, Tomoko Kuroki tinha certeza de que seria popular no ensino médio.
    Dois meses depois, ainda não conseguiu dar bom-dia a ninguém. Ela treina conversa com o irmão, copia personagens
    de anime e arma planos de transformação que terminam sempre num vexame maior que o anterior.
  cast:
    - { character: Tomoko Kuroki, voice: Izumi Kitta }
    - { character: Tomoki Kuroki, voice: Yuichi Nakamura }
    - { character: Yuu Naruse, voice: Kana Hanazawa }
    - { character: Kiko Satozaki, voice: Rie Kugimiya }
  soundtrack:
    - { type: opening, title: Watashi ga Motenai no wa Dou Kangaetemo Omaera ga Warui, artist: Konomi Suzuki n' Kiba of Akiba }
    - { type: ending, title: Dou Kangaetemo Watashi wa Warukunai, artist: Izumi Kitta }

- id: 16762
  title: "Mirai Nikki: Redial"
  aliases: ["The Future Diary: Redial"]
  format: ova
  episodes: 1
  duration: 29
  season: summer
  year: 2013
  studios: [Asread]
  source: manga
  genres: [action, supernatural, psychological, romance, shounen]
  prequel: 10620
  score: 7.4
  synopsis: >-
    Yuno Gasai passa um dia de praia com os colegas e tem tudo para se sentir feliz. Ainda assim, vive com a
    impressão de que falta alguém, uma pessoa de quem não lembra o rosto nem o nome. Ao seguir essa sensação, ela se
    aproxima de memórias proibidas, no epílogo que completa o final da série.

- id: 16782
  title: Kotonoha no Niwa
  titlePt: O Jardim das Palavras
  aliases: [The Garden of Words]
  format: movie
  episodes: 1
  duration: 46
  season: spring
  year: 2013
  studios: [CoMix Wave Films]
  source: original
  genres: [drama, romance]
  score: 7.9
  synopsis: >-
    Nas manhãs de chuva, Takao mata aula para desenhar sapatos num jardim de Tóquio. No mesmo abrigo está sempre
    Yukino, uma mulher que falta ao trabalho e toma cerveja com chocolate. Sem saber quase nada um do outro, os dois
    encontram alívio nessas conversas, mas a estação chuvosa tem data para acabar.
  cast:
    - { character: Takao Akizuki, voice: Miyu Irino }
    - { character: Yukari Yukino, voice: Kana Hanazawa }
  soundtrack:
    - { type: ending, title: Rain, artist: Motohiro Hata }

- id: 16870
  title: "The Last: Naruto the Movie"
  titlePt: "The Last: Naruto, o Filme"
  aliases: [Naruto The Last]
  format: movie
  episodes: 1
  duration: 112
  season: fall
  year: 2014
  studios: [Pierrot]
  source: manga
  genres: [action, adventure, fantasy, romance, shounen]
  prequel: 1735
  sequel: 28755
  score: 7.8
  synopsis: >-
    Dois anos após a guerra ninja, a Lua começa a cair em direção à Terra. Hinata ainda cria coragem para dar a
    Naruto o cachecol que tricotou quando sua irmã, Hanabi, é raptada por Toneri Otsutsuki. Na missão de resgate, ao
    lado de Sakura, Sai e Shikamaru, Naruto enfim presta atenção em quem sempre torceu por ele.
  cast:
    - { character: Naruto Uzumaki, voice: Junko Takeuchi, voicePt: Úrsula Bezerra }
    - { character: Hinata Hyuga, voice: Nana Mizuki }
    - { character: Sakura Haruno, voice: Chie Nakamura, voicePt: Tatiane Keplmair }
    - { character: Shikamaru Nara, voice: Showtaro Morikubo }
    - { character: Toneri Otsutsuki, voice: Jun Fukuyama, villain: true }
  soundtrack:
    - { type: ending, title: Hoshi no Utsuwa, artist: Sukima Switch }

- id: 16894
  title: Kuroko no Basket 2nd Season
  titlePt: Kuroko no Basket 2ª temporada
  aliases: [Kuroko's Basketball 2, KnB 2]
  format: tv
  episodes: 25
  duration: 24
  season: fall
  year: 2013
  studios: [Production I.G]
  source: manga
  genres: [sports, school, shounen]
  prequel: 11771
  sequel: 24415
  score: 8.2
  synopsis: >-
    O Seirin aposta tudo na Copa de Inverno e ganha o reforço de Teppei Kiyoshi, fundador do time, de volta após uma
    lesão. Kuroko desenvolve um drible próprio e Kagami reencontra Himuro, seu irmão de quadra nos Estados Unidos.
    No caminho estão o jogo sujo de Hanamiya, a revanche com Aomine e a muralha Murasakibara.
  cast:
    - { character: Tetsuya Kuroko, voice: Kensho Ono }
    - { character: Taiga Kagami, voice: Yuki Ono }
    - { character: Teppei Kiyoshi, voice: Kenji Hamada }
    - { character: Daiki Aomine, voice: Junichi Suwabe }
    - { character: Atsushi Murasakibara, voice: Kenichi Suzumura }
    - { character: Makoto Hanamiya, voice: Jun Fukuyama, villain: true }
  soundtrack:
    - { type: opening, title: The Other self, artist: GRANRODEO }
    - { type: opening, title: Hengen Jizai no Magical Star, artist: GRANRODEO }
    - { type: ending, title: WALK, artist: OLDCODEX }
    - { type: ending, title: FANTASTIC TUNE, artist: Kensho Ono }

- id: 16904
  title: "K: Missing Kings"
  format: movie
  episodes: 1
  duration: 73
  season: summer
  year: 2014
  studios: [GoHands]
  source: original
  genres: [action, supernatural]
  prequel: 14467
  sequel: 27991
  score: 7.6
  synopsis: >-
    Um ano após o incidente na ilha-escola, Kuroh e Neko ainda procuram Shiro. Em vez dele, encontram Anna Kushina,
    do disperso clã Homra, fugindo de agentes do Rei Verde, que querem usar sua clarividência. Protegê-la põe Kuroh
    diante de Yukari Mishakuji, que aprendeu a espada com o mesmo mestre que ele.

- id: 16918
  title: Gin no Saji
  titlePt: Silver Spoon
  format: tv
  episodes: 11
  duration: 22
  season: summer
  year: 2013
  studios: [A-1 Pictures]
  source: manga
  genres: [comedy, slice-of-life, school, shounen]
  sequel: 19363
  score: 8.1
  synopsis: >-
    Esgotado pela cobrança por notas, Yuugo Hachiken escolhe um colégio agrícola de Hokkaido só porque tem
    alojamento. Passa a acordar de madrugada, limpar estábulos e conviver com colegas que já sabem o que querem da
    vida. Ao se apegar a um leitão destinado ao abate, começa a pensar a sério no que põe no prato.

- id: 16934
  title: Chuunibyou demo Koi ga Shitai! Kirameki no... Slapstick Noel
  aliases: ["Love, Chunibyo & Other Delusions: Christmas Special"]
  format: special
  episodes: 1
  duration: 24
  season: spring
  year: 2013
  studios: [Kyoto Animation]
  source: light-novel
  genres: [comedy, romance, school]
  prequel: 14741
  sequel: 18671
  score: 7.5
  synopsis: >-
    O Natal está chegando e a relação de Yuuta e Rikka continua no mesmo ponto, para a impaciência dos amigos. A
    turma faz uma festa na casa de Dekomori, onde um doce com licor deixa as convidadas alteradas. Yuuta ainda tem
    um plano para terminar a noite a sós com Rikka, de um jeito que combine com as fantasias dela.
