- id: 22043
  title: Fairy Tail (2014)
  titlePt: Fairy Tail 2ª temporada
  aliases: [Fairy Tail Series 2]
  format: tv
  episodes: 102
  duration: 24
  season: spring
  year: 2014
  studios: ["A-1 Pictures,Bridge"]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  prequel: 6702
  sequel: 35972
  score: 7.7
  synopsis: >-
    Os Grandes Jogos Mágicos chegam ao último dia com a Fairy Tail dividida: uma equipe disputa o título, enquanto
    Natsu invade o palácio para resgatar Lucy. Sob a capital, o portal Eclipse guarda uma ameaça ligada aos dragões.
    Mais adiante, a guilda encara os demônios de Tártaros, saídos dos livros de Zeref.
  cast:
    - { character: Natsu Dragneel, voice: Tetsuya Kakihara }
    - { character: Lucy Heartfilia, voice: Aya Hirano }
    - { character: Gray Fullbuster, voice: Yuichi Nakamura }
    - { character: Erza Scarlet, voice: Sayaka Ohara }
    - { character: Happy, voice: Rie Kugimiya }
    - { character: Zeref, voice: Akira Ishida, villain: true }
  soundtrack:
    - { type: opening, title: MASAYUME CHASING, artist: BoA }
    - { type: opening, title: STRIKE BACK, artist: BACK-ON }
    - { type: ending, title: Kimi to Kare to Boku to Kanojo to, artist: BREATHE }

- id: 22097
  title: "Magi: Sinbad no Bouken"
  aliases: ["Magi: Adventure of Sinbad OVA"]
  format: ova
  episodes: 5
  duration: 24
  season: spring
  year: 2014
  studios: [Lay-duce]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  score: 7.8
  synopsis: >-
    Muito antes de reinar em Sindria, Sinbad é um garoto pobre do império de Partevia, filho de um veterano tratado
    como traidor. Incentivado pelo andarilho Yunan, ele entra na masmorra de Baal, de onde milhares de soldados não
    voltaram. Estes episódios, lançados com o mangá, mostram suas primeiras conquistas e aliados.

- id: 22101
  title: Soredemo Sekai wa Utsukushii
  titlePt: The World is Still Beautiful
  aliases: [Soreseka]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2014
  studios: [Pierrot]
  source: manga
  genres: [adventure, fantasy, romance, shoujo]
  score: 7.6
  synopsis: >-
    Nike, princesa que chama a chuva cantando, perde no jogo para as irmãs e é enviada como noiva ao temido Rei Sol.
    O conquistador do mundo, Livius, é um menino entediado que exige uma demonstração. Ela se recusa a cantar antes
    que ele lhe mostre algo de belo em seu reino, e assim começa a tirá-lo da solidão.

- id: 22135
  title: Ping Pong the Animation
  format: tv
  episodes: 11
  duration: 23
  season: spring
  year: 2014
  studios: [Tatsunoko Production]
  source: manga
  genres: [drama, sports, psychological, seinen]
  score: 8.6
  synopsis: >-
    Amigos desde pequenos, Peco e Smile jogam tênis de mesa no mesmo colégio. O primeiro se acha imbatível e mata os
    treinos; o segundo tem mais talento, mas se segura para não magoar ninguém. A chegada do chinês Kong Wenge e a
    sombra do campeão Kazama obrigam cada um a descobrir por que joga.
  cast:
    - { character: Smile, voice: Koki Uchiyama }
    - { character: Peco, voice: Fukujuro Katayama }
    - { character: Ryuichi Kazama, voice: Shunsuke Sakuya }
    - { character: Manabu Sakuma, voice: Subaru Kimura }
  soundtrack:
    - { type: opening, title: Tada Hitori, artist: Bakudan Johnny }
    - { type: ending, title: Bokura ni Tsuite, artist: Merengue }

- id: 22145
  title: "Kuroshitsuji: Book of Circus"
  titlePt: "Black Butler: Book of Circus"
  aliases: [Black Butler 3]
  format: tv
  episodes: 10
  duration: 24
  season: summer
  year: 2014
  studios: [A-1 Pictures]
  source: manga
  genres: [action, mystery, supernatural, historical, shounen]
  prequel: 4898
  sequel: 23317
  score: 8.1
  synopsis: >-
    Crianças desaparecem em cada cidade por onde passa o circo Arca de Noé, e a rainha manda Ciel Phantomhive
    investigar. Ele e Sebastian entram para a trupe como novatos e tentam chegar às tendas de Joker e dos artistas
    principais. Há um ceifador infiltrado ali também, e a pista toca no passado do próprio conde.

- id: 22147
  title: Amagi Brilliant Park
  aliases: [Amaburi]
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2014
  studios: [Kyoto Animation]
  source: light-novel
  genres: [comedy, fantasy]
  score: 7.4
  synopsis: >-
    Isuzu Sento convida o vaidoso Seiya Kanie para sair apontando-lhe um mosquete. O passeio é num parque de
    diversões decadente, cujos mascotes são seres mágicos de verdade e dependem da alegria do público. Nomeado
    gerente, ele tem três meses para atrair centenas de milhares de visitantes e impedir o fechamento.
  cast:
    - { character: Seiya Kanie, voice: Koki Uchiyama }
    - { character: Isuzu Sento, voice: Ai Kakuma }
    - { character: Latifa Fleuranza, voice: Yukiyo Fujii }
    - { character: Moffle, voice: Ayako Kawasumi }
    - { character: Macaron, voice: Ryoko Shiraishi }
  soundtrack:
    - { type: opening, title: Extra Magic Hour, artist: AKINO with bless4 }
    - { type: ending, title: Elementario de Aimashou!, artist: BRILLIANT4 }

- id: 22199
  title: Akame ga Kill!
  format: tv
  episodes: 24
  duration: 23
  season: summer
  year: 2014
  studios: [White Fox]
  source: manga
  genres: [action, fantasy, drama, shounen]
  score: 7.5
  synopsis: >-
    Tatsumi vai à capital do Império ganhar dinheiro para sua aldeia e descobre em poucos dias a podridão por trás
    dos palacetes. Ele acaba recrutado pela Night Raid, grupo de assassinos que elimina poderosos em nome da
    revolução. Ao lado da espadachim Akame, aprende que qualquer missão pode ser a última.
  cast:
    - { character: Tatsumi, voice: Soma Saito }
    - { character: Akame, voice: Sora Amamiya }
    - { character: Mine, voice: Yukari Tamura }
    - { character: Leone, voice: Yu Asakawa }
    - { character: Esdeath, voice: Satomi Akesaka, villain: true }
  soundtrack:
    - { type: opening, title: Skyreach, artist: Sora Amamiya }
    - { type: opening, title: Liar Mask, artist: Rika Mayama }
    - { type: ending, title: "Konna Sekai, Shiritakunakatta.", artist: Miku Sawai }

- id: 22265
  title: Free! Eternal Summer
  aliases: [Free! 2]
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2014
  studios: ["Kyoto Animation,Animation Do"]
  source: light-novel
  genres: [sports, school, drama]
  prequel: 18507
  sequel: 36704
  score: 7.6
  synopsis: >-
    É o último verão de Haruka e Makoto no clube do Iwatobi, e os olheiros querem saber o que farão depois. Rin,
    agora capitão do Samezuka, já tem rumo certo e ganha o reforço do velho amigo Sousuke. Para Haruka, que sempre
    nadou só por gosto, a cobrança por tempos e planos faz a água pesar pela primeira vez.

- id: 22273
  title: Selector Infected WIXOSS
  aliases: [WIXOSS]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2014
  studios: [J.C.Staff]
  source: original
  genres: [psychological, suspense, drama, fantasy]
  sequel: 24037
  score: 7.1
  synopsis: >-
    Ruko ganha um baralho de WIXOSS para ver se faz amigas, e a garota de uma das cartas, Tama, começa a falar. Isso
    a torna uma Selector, que duela com outras meninas pela realização de um desejo. Ela não tem nenhum, mas toma
    gosto pelas partidas antes de saber o que acontece com quem perde três vezes.

- id: 22297
  title: "Fate/stay night: Unlimited Blade Works"
  aliases: [UBW, Fate UBW]
  format: tv
  episodes: 12
  duration: 28
  season: fall
  year: 2014
  studios: [ufotable]
  source: visual-novel
  genres: [action, fantasy, supernatural]
  prequel: 11741
  sequel: 28701
  score: 8.2
  synopsis: >-
    Shirou Emiya, mago amador que sonha em ser um herói da justiça, presencia um duelo que não devia ver e invoca
    Saber para não morrer. Com isso entra na Quinta Guerra do Santo Graal. A colega Rin Tohsaka aceita uma aliança
    provisória, mas o servo dela, Archer, trata os ideais do rapaz com um desprezo que parece pessoal.
  cast:
    - { character: Shirou Emiya, voice: Noriaki Sugiyama }
    - { character: Rin Tohsaka, voice: Kana Ueda }
    - { character: Saber, voice: Ayako Kawasumi }
    - { character: Archer, voice: Junichi Suwabe }
    - { character: Illyasviel von Einzbern, voice: Mai Kadowaki }
    - { character: Caster, voice: Atsuko Tanaka, villain: true }
  soundtrack:
    - { type: opening, title: ideal white, artist: Mashiro Ayano }
    - { type: ending, title: believe, artist: Kalafina }

- id: 22319
  title: Tokyo Ghoul
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2014
  studios: [Pierrot]
  source: manga
  genres: [action, horror, suspense, psychological, seinen]
  sequel: 27899
  score: 7.8
  synopsis: >-
    O encontro do universitário Ken Kaneki com a bela Rize termina em ataque, acidente e um transplante de órgãos.
    Ele acorda meio ghoul, incapaz de comer outra coisa além de carne humana. Acolhido no café Anteiku, onde
    trabalha a ríspida Touka, tenta continuar sendo gente entre predadores e investigadores.
  cast:
    - { character: Ken Kaneki, voice: Natsuki Hanae }
    - { character: Touka Kirishima, voice: Sora Amamiya }
    - { character: Rize Kamishiro, voice: Kana Hanazawa }
    - { character: Shuu Tsukiyama, voice: Mamoru Miyano, villain: true }
    - { character: Jason, voice: Rintaro Nishi, villain: true }
  soundtrack:
    - { type: opening, title: unravel, artist: TK from Ling tosite sigure }
    - { type: ending, title: Seijatachi, artist: People In The Box }

- id: 22507
  title: Initial D Final Stage
  aliases: [Initial D 6]
  format: tv
  episodes: 4
  duration: 26
  season: spring
  year: 2014
  studios: [SynergySP]
  source: manga
  genres: [action, drama, sports, seinen]
  prequel: 15059
  score: 8.3
  synopsis: >-
    Falta uma descida para o Project D encerrar sua campanha invicto. O adversário de Takumi é Shinji Inui, garoto
    que dirige naquela serra desde criança e pilota outro AE86. Contra alguém tão parecido com o que ele era no
    início, Takumi leva o carro do pai ao limite, nos quatro episódios que fecham a série.

- id: 22535
  title: "Kiseijuu: Sei no Kakuritsu"
  titlePt: "Parasyte: The Maxim"
  aliases: [Parasita]
  format: tv
  episodes: 24
  duration: 23
  season: fall
  year: 2014
  studios: [Madhouse]
  source: manga
  genres: [action, horror, sci-fi, psychological, seinen]
  score: 8.3
  synopsis: >-
    Parasitas invadem cérebros humanos e passam a se alimentar de gente sem levantar suspeita. O que ataca Shinichi
    Izumi erra o alvo e fica preso em sua mão direita. Batizado de Migi, ele é frio, curioso e só pensa em
    sobreviver, o que obriga os dois a lutar juntos contra os outros da espécie.
  cast:
    - { character: Shinichi Izumi, voice: Nobunaga Shimazaki }
    - { character: Migi, voice: Aya Hirano }
    - { character: Satomi Murano, voice: Kana Hanazawa }
    - { character: Ryoko Tamiya, voice: Atsuko Tanaka }
    - { character: Gotou, voice: Kazuhiko Inoue, villain: true }
  soundtrack:
    - { type: opening, title: Let Me Hear, artist: "Fear, and Loathing in Las Vegas" }
    - { type: ending, title: IT'S THE RIGHT TIME, artist: Daichi Miura }

- id: 22663
  title: Seiken Tsukai no World Break
  titlePt: "World Break: Aria of Curse for a Holy Swordsman"
  aliases: [Warubure]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2015
  studios: [Diomedéa]
  source: light-novel
  genres: [action, fantasy, romance, ecchi, school]
  score: 6.8
  synopsis: >-
    A Academia Akane treina jovens que tiram poderes das lembranças de uma vida passada. Moroha Haimura é o primeiro
    a ter duas, uma de espadachim e outra de mago. Logo no primeiro dia reencontra Satsuki e Shizuno, cada qual
    ligada a uma delas, e entra na tropa que combate os monstros chamados Metafísicos.

- id: 22687
  title: Terra Formars
  aliases: [Terraformars]
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2014
  studios: [LIDENFILMS]
  source: manga
  genres: [action, horror, sci-fi, seinen]
  prequel: 22689
  sequel: 31430
  score: 7.0
  synopsis: >-
    Baratas enviadas para tornar Marte habitável evoluíram, em quinhentos anos, para humanoides brutais. Com um
    vírus marciano matando na Terra, cem tripulantes partem em busca de amostras, todos operados para ganhar
    habilidades de animais. Akari Hizamaru e o capitão Komachi descobrem ainda no voo que a missão foi sabotada.

- id: 22729
  title: Aldnoah.Zero
  aliases: [Aldnoah Zero]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2014
  studios: ["A-1 Pictures,TROYCA"]
  source: original
  genres: [action, sci-fi, mecha, military]
  sequel: 27655
  score: 7.4
  synopsis: >-
    Um atentado contra a princesa Asseylum, em visita de paz à Terra, dá ao império marciano de Vers o pretexto para
    invadir. Contra robôs de tecnologia alienígena, o estudante Inaho Kaizuka conta com uma máquina de treino e
    noções de física. Do outro lado, o terráqueo Slaine serve aos marcianos e começa a desconfiar deles.
  cast:
    - { character: Inaho Kaizuka, voice: Natsuki Hanae }
    - { character: Slaine Troyard, voice: Kensho Ono }
    - { character: Asseylum Vers Allusia, voice: Sora Amamiya }
    - { character: Rayet Areash, voice: Sachika Misawa }
    - { character: Saazbaum, voice: Toru Okawa, villain: true }
  soundtrack:
    - { type: opening, title: heavenly blue, artist: Kalafina }
    - { type: ending, title: A/Z, artist: "SawanoHiroyuki[nZk]:mizuki" }
    - { type: ending, title: aLIEz, artist: "SawanoHiroyuki[nZk]:mizuki" }

- id: 22777
  title: Dragon Ball Kai (2014)
  titlePt: "Dragon Ball Z Kai: The Final Chapters"
  aliases: [DBZ Kai Saga Boo, Dragon Ball Kai 2]
  format: tv
  episodes: 61
  duration: 23
  season: spring
  year: 2014
  studios: [Toei Animation]
  source: manga
  genres: [action, adventure, comedy, fantasy, martial-arts, shounen]
  prequel: 6033
  sequel: 30694
  score: 7.7
  synopsis: >-
    Sete anos após os Jogos de Cell, Gohan frequenta o colégio e combate o crime como o Grande Saiyaman. Um novo
    Torneio de Artes Marciais reúne os velhos amigos, mas é interrompido pelo mago Babidi, que junta energia para
    despertar Majin Boo. É a última saga de Dragon Ball Z, remasterizada e com montagem mais enxuta.
  cast:
    - { character: Goku, voice: Masako Nozawa, voicePt: Wendel Bezerra }
    - { character: Vegeta, voice: Ryo Horikawa, voicePt: Alfredo Rollo }
    - { character: Piccolo, voice: Toshio Furukawa }
    - { character: Trunks, voice: Takeshi Kusao }
    - { character: Majin Boo, voice: Kozo Shioya, villain: true }
  soundtrack:
    - { type: opening, title: Kuu-Zen-Zetsu-Go, artist: Takayoshi Tanimoto }
    - { type: ending, title: "Haikei, Tsuratsusutora", artist: Good Morning America }

- id: 22789
  title: Barakamon
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2014
  studios: [Kinema Citrus]
  source: manga
  genres: [comedy, slice-of-life]
  score: 8.4
  synopsis: >-
    O calígrafo Seishu Handa dá um soco no curador que chamou sua obra de sem graça e é despachado para as ilhas
    Goto. Ele esperava trabalhar em silêncio, mas a casa alugada é o esconderijo da pequena Naru e de metade da
    criançada da vila. Entre pescarias e vizinhos que entram sem bater, procura um traço que seja seu.
  cast:
    - { character: Seishu Handa, voice: Daisuke Ono }
    - { character: Naru Kotoishi, voice: Suzuko Hara }
    - { character: Miwa Yamamura, voice: Nozomi Furuki }
    - { character: Tamako Arai, voice: Rumi Okubo }
    - { character: Hiroshi Kido, voice: Koki Uchiyama }
  soundtrack:
    - { type: opening, title: Rashisa, artist: SUPER BEAVER }
    - { type: ending, title: Innocence, artist: NoisyCell }

- id: 22835
  title: Himegoto
  aliases: [Secret Princess]
  format: tv
  episodes: 13
  duration: 4
  season: summer
  year: 2014
  studios: [Asahi Production]
  source: manga
  genres: [comedy, school, ecchi]
  score: 5.9
  synopsis: >-
    Perseguido por cobradores por causa das dívidas dos pais, Hime Arikawa é salvo pelas garotas do grêmio do
    colégio Shimoshina. Elas pagam tudo, com duas condições: que ele trabalhe para o grêmio e se vista de menina até
    a formatura. Os episódios curtos mostram as enrascadas que o trato lhe rende, inclusive com o irmão.

- id: 22865
  title: "Rokujouma no Shinryakusha!?"
  titlePt: "Invaders of the Rokujyoma!?"
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2014
  studios: [Silver Link.]
  source: light-novel
  genres: [comedy, fantasy, sci-fi, supernatural, school]
  score: 7.1
  synopsis: >-
    Koutarou Satomi aluga por uma pechincha o quarto 106 e logo entende o desconto. Uma fantasma, uma garota mágica,
    uma habitante do subterrâneo e uma princesa alienígena reivindicam o mesmo cubículo. Proibidos pela senhoria de
    brigar, eles disputam cada palmo em jogos de cartas e vão virando uma família.

- id: 22877
  title: Seireitsukai no Blade Dance
  titlePt: Blade Dance of the Elementalers
  aliases: [Bladedance of Elementalers]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2014
  studios: [TNK]
  source: light-novel
  genres: [action, fantasy, romance, ecchi, school]
  score: 6.7
  synopsis: >-
    Só donzelas fazem pactos com espíritos, com exceção de Kamito Kazehaya. Convocado à Academia Areishia, ele fica
    sem querer com o espírito de espada que Claire Rouge cobiçava, e ela exige que ele a sirva em troca. Os dois
    montam uma equipe para o torneio Blade Dance, onde Kamito espera achar sua antiga parceira.

- id: 22961
  title: "Date A Live II: Kurumi Star Festival"
  aliases: [Date A Live II OVA, Date A Live Encore]
  format: ova
  episodes: 1
  duration: 24
  season: fall
  year: 2014
  studios: [Production IMS]
  source: light-novel
  genres: [romance, comedy, sci-fi]
  prequel: 19163
  score: 7.7
  synopsis: >-
    No dia do Tanabata, Shido é abordado por Kurumi, o mais perigoso dos Espíritos, que dessa vez só pede um
    encontro. Desconfiado, ele a acompanha ao planetário e a uma prova de vestido de noiva. Ela faz questão de
    pendurar seu desejo no bambu antes que a noite acabe, como se tivesse pouco tempo.
