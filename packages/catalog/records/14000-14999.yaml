- id: 14075
  title: Zetsuen no Tempest
  titlePt: Blast of Tempest
  format: tv
  episodes: 24
  duration: 24
  season: fall
  year: 2012
  studios: [Bones]
  source: manga
  genres: [action, drama, fantasy, mystery, psychological, shounen]
  score: 7.9
  synopsis: >-
    Mahiro Fuwa quer vingar a morte da irmã, Aika, e faz um acordo com Hakaze, maga abandonada pelo próprio clã numa
    ilha deserta. Ela aponta o assassino se ele impedir o despertar de uma árvore que transforma gente em metal.
    Quem vai junto é Yoshino, seu melhor amigo, que nunca lhe contou que namorava Aika.
  cast:
    - { character: Yoshino Takigawa, voice: Koki Uchiyama }
    - { character: Mahiro Fuwa, voice: Toshiyuki Toyonaga }
    - { character: Hakaze Kusaribe, voice: Miyuki Sawashiro }
    - { character: Aika Fuwa, voice: Kana Hanazawa }
    - { character: Samon Kusaribe, voice: Rikiya Koyama }
  soundtrack:
    - { type: opening, title: Spirit Inspiration, artist: Nothing's Carved In Stone }
    - { type: opening, title: Daisuki na noni, artist: Kylee }
    - { type: ending, title: happy endings, artist: Kana Hanazawa }
    - { type: ending, title: Bokutachi no Uta, artist: Tomohisa Sako }

- id: 14093
  title: Pokemon Best Wishes! Season 2
  aliases: ["Pokémon Black & White: Rival Destinies", Pokémon BW 2]
  format: tv
  episodes: 24
  duration: 24
  season: summer
  year: 2012
  studios: [OLM]
  source: game
  genres: [action, adventure, comedy, fantasy, kids]
  prequel: 9107
  sequel: 17115
  score: 6.3
  synopsis: >-
    A caminho da Liga de Unova, Ash, Iris e Cilan se hospedam na casa de praia da campeã Cynthia e reencontram Dawn.
    O grupo disputa a Copa Júnior, em que Iris tenta se entender com um Dragonite teimoso. Quem também os acompanha
    é a tímida Meloetta, cuja canção interessa a Giovanni, o chefe da Equipe Rocket.
  cast:
    - { character: Ash Ketchum, voice: Rica Matsumoto, voicePt: Fábio Lucindo }
    - { character: Pikachu, voice: Ikue Otani }
    - { character: Iris, voice: Aoi Yuki }
    - { character: Cilan, voice: Mamoru Miyano }
    - { character: Dawn, voice: Megumi Toyoguchi }
    - { character: Jessie, voice: Megumi Hayashibara, voicePt: Isabel de Sá, villain: true }
  soundtrack:
    - { type: opening, title: Yajirushi ni Natte!, artist: Rica Matsumoto }
    - { type: ending, title: "Mite Mite☆Kocchicchi", artist: Momoiro Clover Z }

- id: 14131
  title: "Girls & Panzer"
  titlePt: Girls und Panzer
  aliases: [Garupan, GuP]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2012
  studios: [Actas]
  source: original
  genres: [action, sports, military, school]
  sequel: 18617
  score: 7.5
  synopsis: >-
    O combate de tanques é uma arte tradicional feminina, e Miho Nishizumi mudou de escola justamente para fugir
    dela. Só que o colégio Ooarai reativa a modalidade e a intima a comandar a equipe. Com blindados achados no mato
    e tripulações de novatas, ela entra no torneio nacional, onde a irmã lidera as favoritas.

- id: 14199
  title: Oniichan dakedo Ai sae Areba Kankeinai yo ne!
  aliases: [OniAi]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2012
  studios: [Silver Link.]
  source: light-novel
  genres: [comedy, romance, ecchi]
  score: 6.4
  synopsis: >-
    Separados por seis anos após a morte dos pais, Akito e Akiko Himenokouji voltam a morar juntos num alojamento
    caindo aos pedaços. Ele quer só uma vida tranquila em família e ignora o apego exagerado da irmã. O sossego
    acaba de vez quando as outras três integrantes do grêmio se mudam para lá.

- id: 14227
  title: Tonari no Kaibutsu-kun
  titlePt: My Little Monster
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2012
  studios: [Brain's Base]
  source: manga
  genres: [comedy, romance, school, shoujo]
  score: 7.5
  synopsis: >-
    Shizuku Mizutani só liga para as próprias notas, mas aceita levar a lição a Haru Yoshida, colega que sumiu das
    aulas depois de uma briga. Ele conclui que agora são amigos e, pouco depois, que está apaixonado. Sem nenhum
    traquejo social, os dois vão ganhando uma turma, um galo de estimação e sentimentos fora de sincronia.
  cast:
    - { character: Shizuku Mizutani, voice: Haruka Tomatsu }
    - { character: Haru Yoshida, voice: Tatsuhisa Suzuki }
    - { character: Asako Natsume, voice: Atsumi Tanezaki }
    - { character: Sohei Sasahara, voice: Ryota Osaka }
    - { character: Kenji Yamaguchi, voice: Takuma Terashima }
  soundtrack:
    - { type: opening, title: "Q&A Recital!", artist: Haruka Tomatsu }
    - { type: ending, title: White Wishes, artist: "9nine" }

- id: 14289
  title: Suki tte Ii na yo.
  aliases: ["Say \"I Love You.\"", Sukinayo]
  format: tv
  episodes: 13
  duration: 23
  season: fall
  year: 2012
  studios: [Zexcs]
  source: manga
  genres: [drama, romance, school, shoujo]
  score: 7.4
  synopsis: >-
    Traída por colegas na infância, Mei Tachibana chegou aos dezesseis anos sem amigos e sem querer nenhum. Um chute
    dado por engano no popular Yamato Kurosawa só faz o rapaz se interessar por ela. Quando um desconhecido a segue
    na saída do trabalho, é para ele que Mei liga, e aí começa o lento exercício de confiar em alguém.
  cast:
    - { character: Mei Tachibana, voice: Ai Kayano }
    - { character: Yamato Kurosawa, voice: Takahiro Sakurai }
    - { character: Asami Oikawa, voice: Risa Taneda }
    - { character: Aiko Muto, voice: Yumi Uchiyama }
    - { character: Megumi Kitagawa, voice: Minako Kotobuki }
  soundtrack:
    - { type: opening, title: "Friendship ~for Sukitte Ii na yo.~", artist: Ritsuko Okazaki }
    - { type: ending, title: slow dance, artist: Suneohair }

- id: 14345
  title: Btooom!
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2012
  studios: [Madhouse]
  source: manga
  genres: [action, sci-fi, suspense, psychological, seinen]
  score: 7.3
  synopsis: >-
    Desempregado aos 22 anos, Ryota Sakamoto só se destaca em Btooom!, jogo online em que se luta com bombas. Ele
    acorda numa ilha tropical com um cristal implantado na mão e uma bolsa de explosivos de verdade. Para voltar
    para casa, precisa tomar os cristais de outros sete participantes, entre eles a arisca Himiko.
  cast:
    - { character: Ryota Sakamoto, voice: Kanata Hongo }
    - { character: Himiko, voice: Suzuko Mimori }
    - { character: Kiyoshi Taira, voice: Toru Okawa }
    - { character: Kosuke Kira, voice: Miyuki Sawashiro, villain: true }
    - { character: Nobutaka Oda, voice: Yuichi Nakamura }
  soundtrack:
    - { type: opening, title: "No pain, No game", artist: nano }
    - { type: ending, title: Aozora, artist: May'n }

- id: 14349
  title: Little Witch Academia
  aliases: [LWA]
  format: movie
  episodes: 1
  duration: 26
  season: winter
  year: 2013
  studios: [Trigger]
  source: original
  genres: [adventure, comedy, fantasy, school]
  sequel: 19489
  score: 7.8
  synopsis: >-
    Akko entrou na escola de bruxas Luna Nova por causa de Shiny Chariot, artista que as colegas consideram uma
    charlatã. Sem saber nem montar na vassoura, ela desce com Lotte e Sucy a uma masmorra para uma prova de caça ao
    tesouro. Quando a aluna modelo Diana solta um dragão, é a pior da turma quem pode detê-lo.

- id: 14353
  title: Death Billiards
  format: movie
  episodes: 1
  duration: 25
  season: winter
  year: 2013
  studios: [Madhouse]
  source: original
  genres: [drama, mystery, psychological, suspense]
  score: 7.9
  synopsis: >-
    Um rapaz e um idoso chegam a um bar sem lembrar como foram parar ali. O barman informa que só sairão depois de
    uma partida de sinuca, com a vida como aposta e bolas que representam seus órgãos. A cada tacada voltam as
    memórias e aparece o pior de cada um, no curta que deu origem a Death Parade.

- id: 14397
  title: Chihayafuru 2
  titlePt: Chihayafuru 2ª temporada
  format: tv
  episodes: 25
  duration: 22
  season: winter
  year: 2013
  studios: [Madhouse]
  source: manga
  genres: [drama, sports, school, josei]
  prequel: 10800
  sequel: 37379
  score: 8.4
  synopsis: >-
    No segundo ano, Chihaya sai em busca de calouros para o clube de karuta e fica com dois: Sumire, interessada só
    em Taichi, e o convencido Tsukuba. O Mizusawa volta ao campeonato nacional para disputar o título por equipes.
    No torneio individual esperam a rainha Shinobu e Arata, de novo em atividade.

- id: 14407
  title: "Persona 3 the Movie 1: Spring of Birth"
  aliases: ["Persona 3 the Movie: #1 Spring of Birth"]
  format: movie
  episodes: 1
  duration: 91
  season: fall
  year: 2013
  studios: [AIC ASTA]
  source: game
  genres: [action, fantasy, supernatural]
  sequel: 21473
  score: 7.6
  synopsis: >-
    Entre um dia e outro existe uma hora oculta, em que as pessoas viram caixões e Sombras saem à caça. O
    recém-transferido Makoto Yuki continua acordado nela e desperta uma Persona. Indiferente até à própria morte,
    ele se junta a Yukari, Junpei e outros estudantes que exploram a torre erguida toda noite no lugar da escola.

- id: 14467
  title: "K"
  aliases: [K Project]
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2012
  studios: [GoHands]
  source: original
  genres: [action, mystery, supernatural]
  sequel: 16904
  score: 7.4
  synopsis: >-
    Yashiro Isana é um estudante sossegado até circular um vídeo em que alguém com o seu rosto comete um
    assassinato. O clã Homra, do Rei Vermelho, quer vingança, e a Scepter 4, do Rei Azul, quer prendê-lo. Ao lado da
    gata Neko, ele tenta provar inocência a Kuroh Yatogami, o espadachim que veio executá-lo.
  cast:
    - { character: Yashiro Isana, voice: Daisuke Namikawa }
    - { character: Kuroh Yatogami, voice: Daisuke Ono }
    - { character: Neko, voice: Mikako Komatsu }
    - { character: Mikoto Suoh, voice: Kenjiro Tsuda }
    - { character: Reisi Munakata, voice: Tomokazu Sugita }
    - { character: Saruhiko Fushimi, voice: Mamoru Miyano }
  soundtrack:
    - { type: opening, title: KINGS, artist: angela }
    - { type: ending, title: "Tsumetai Heya, Hitori", artist: Mikako Komatsu }

- id: 14513
  title: "Magi: The Labyrinth of Magic"
  aliases: [Magi, "Magi: O Labirinto da Magia"]
  format: tv
  episodes: 25
  duration: 24
  season: fall
  year: 2012
  studios: [A-1 Pictures]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  sequel: 18115
  score: 8.0
  synopsis: >-
    Aladdin viaja pelo deserto com uma flauta de onde sai um gênio sem cabeça. O carroceiro Alibaba vê nele a chance
    de conquistar uma das torres encantadas que dão riqueza e poder a quem sai vivo. Com Morgiana, escravizada desde
    pequena, os dois acabam envolvidos no destino de reinos, pois Aladdin nasceu para escolher reis.
  cast:
    - { character: Aladdin, voice: Kaori Ishihara }
    - { character: Alibaba Saluja, voice: Yuki Kaji }
    - { character: Morgiana, voice: Haruka Tomatsu }
    - { character: Sinbad, voice: Daisuke Ono }
    - { character: Judar, voice: Ryohei Kimura, villain: true }
    - { character: Hakuryuu Ren, voice: Kensho Ono }
  soundtrack:
    - { type: opening, title: V.I.P, artist: SID }
    - { type: opening, title: Matataku Hoshi no Shita de, artist: Porno Graffitti }
    - { type: ending, title: Yubi Bouenkyou, artist: Nogizaka46 }
    - { type: ending, title: The Bravery, artist: supercell }

- id: 14527
  title: Medaka Box Abnormal
  aliases: [Medaka Box 2]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2012
  studios: [Gainax]
  source: manga
  genres: [action, comedy, ecchi, school, shounen]
  prequel: 11761
  score: 7.3
  synopsis: >-
    O diretor da Academia Hakoniwa convida Medaka para o Plano Frasco, que estuda alunos anormais a fim de fabricar
    um ser humano perfeito. Ao saber que os demais estudantes serão cobaias, ela desce com o grêmio aos treze
    andares do laboratório. Lá embaixo espera Oudo Miyakonojou, a quem ninguém consegue desobedecer.

- id: 14669
  title: "Aura: Maryuuin Kouga Saigo no Tatakai"
  aliases: ["Aura: Koga Maryuin's Last War"]
  format: movie
  episodes: 1
  duration: 82
  season: spring
  year: 2013
  studios: [AIC ASTA]
  source: light-novel
  genres: [drama, romance, school, comedy]
  score: 7.4
  synopsis: >-
    Ichiro Sato sofreu muito por viver de fantasias e agora se esforça para parecer normal. Numa ida noturna à
    escola, conhece Ryoko, que anda de manto e cajado e se diz pesquisadora de outro mundo. Encarregado pelo
    professor de cuidar dela, ele vê a turma persegui-la e precisa escolher entre se proteger e ficar ao seu lado.

- id: 14713
  title: Kamisama Hajimemashita
  titlePt: Kamisama Kiss
  aliases: [Kamihaji]
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2012
  studios: [TMS Entertainment]
  source: manga
  genres: [comedy, romance, supernatural, shoujo]
  sequel: 25681
  score: 8.1
  synopsis: >-
    Despejada por causa das dívidas do pai, Nanami Momozono salva um desconhecido de um cachorro e ganha dele uma
    casa. O endereço é um santuário em ruínas, e o presente inclui o cargo de divindade local. Para dar conta das
    preces e dos youkais, ela precisa de Tomoe, espírito de raposa que se recusa a servir a uma humana.
  cast:
    - { character: Nanami Momozono, voice: Suzuko Mimori }
    - { character: Tomoe, voice: Shinnosuke Tachibana }
    - { character: Mizuki, voice: Nobuhiko Okamoto }
    - { character: Kurama, voice: Daisuke Kishio }
    - { character: Mikage, voice: Akira Ishida }
  soundtrack:
    - { type: opening, title: Kamisama Hajimemashita, artist: Hanae }
    - { type: ending, title: Kamisama Onegai, artist: Hanae }

- id: 14719
  title: JoJo no Kimyou na Bouken (TV)
  titlePt: JoJo's Bizarre Adventure
  aliases: [JoJo, JJBA, Phantom Blood, Battle Tendency]
  format: tv
  episodes: 26
  duration: 24
  season: fall
  year: 2012
  studios: [David Production]
  source: manga
  genres: [action, adventure, supernatural, shounen]
  sequel: 20899
  score: 7.9
  synopsis: >-
    Na Inglaterra vitoriana, o nobre Jonathan Joestar ganha um irmão adotivo, Dio Brando, que planeja tomar dele a
    herança e tudo o mais. Uma antiga máscara de pedra transforma a rivalidade em luta contra vampiros. Meio século
    depois, o malandro Joseph Joestar herda o sobrenome, a técnica do Hamon e a encrenca.
  cast:
    - { character: Jonathan Joestar, voice: Kazuyuki Okitsu }
    - { character: Joseph Joestar, voice: Tomokazu Sugita }
    - { character: Speedwagon, voice: Yoji Ueda }
    - { character: Dio Brando, voice: Takehito Koyasu, villain: true }
    - { character: Kars, voice: Kazuhiko Inoue, villain: true }
  soundtrack:
    - { type: opening, title: "JoJo ~Sono Chi no Sadame~", artist: Hiroaki Tommy Tominaga }
    - { type: opening, title: BLOODY STREAM, artist: Coda }
    - { type: ending, title: Roundabout, artist: "Yes" }

- id: 14741
  title: Chuunibyou demo Koi ga Shitai!
  titlePt: "Love, Chunibyo & Other Delusions"
  aliases: [Chuunibyou, Chu2Koi]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2012
  studios: [Kyoto Animation]
  source: light-novel
  genres: [comedy, romance, school]
  sequel: 18671
  score: 7.7
  synopsis: >-
    Yuuta Togashi escolheu um colégio distante para enterrar a fase em que se dizia o Mestre das Chamas Negras. O
    plano fracassa quando Rikka Takanashi, vizinha de tapa-olho que jura ter poderes, descobre seu passado.
    Arrastado para o clube dela, ele vai entendendo por que a garota se agarra tanto ao faz de conta.
  cast:
    - { character: Yuuta Togashi, voice: Jun Fukuyama }
    - { character: Rikka Takanashi, voice: Maaya Uchida }
    - { character: Shinka Nibutani, voice: Chinatsu Akasaki }
    - { character: Sanae Dekomori, voice: Sumire Uesaka }
    - { character: Kumin Tsuyuri, voice: Azumi Asakura }
  soundtrack:
    - { type: opening, title: Sparkling Daydream, artist: ZAQ }
    - { type: ending, title: INSIDE IDENTITY, artist: Black Raison d'être }

- id: 14749
  title: Ore no Kanojo to Osananajimi ga Shuraba Sugiru
  titlePt: Oreshura
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2013
  studios: [A-1 Pictures]
  source: light-novel
  genres: [comedy, romance, school]
  score: 6.9
  synopsis: >-
    Eita Kidou não acredita no amor e só pensa em passar em medicina. Masuzu Natsukawa, farta de pretendentes, põe
    as mãos num caderno vergonhoso dele e o obriga a fingir que é seu namorado. A farsa desperta o ciúme de Chiwa, a
    amiga de infância, e atrai outras garotas para um clube onde a paz nunca dura.
  cast:
    - { character: Eita Kidou, voice: Ryota Osaka }
    - { character: Masuzu Natsukawa, voice: Yukari Tamura }
    - { character: Chiwa Harusaki, voice: Chinatsu Akasaki }
    - { character: Himeka Akishino, voice: Hisako Kanemoto }
    - { character: Ai Fuyuumi, voice: Ai Kayano }
  soundtrack:
    - { type: opening, title: Girlish Lover, artist: Jien Otsu }
    - { type: ending, title: "W:Wonder tale", artist: Yukari Tamura }

- id: 14751
  title: Bishoujo Senshi Sailor Moon Crystal
  titlePt: Sailor Moon Crystal
  aliases: [Pretty Guardian Sailor Moon Crystal]
  format: ona
  episodes: 26
  duration: 24
  season: summer
  year: 2014
  studios: [Toei Animation]
  source: manga
  genres: [romance, fantasy, magical-girl, shoujo]
  sequel: 31733
  score: 7.1
  synopsis: >-
    Chorona e sempre atrasada, Usagi Tsukino recebe da gata Luna um broche que a transforma em Sailor Moon. Ela deve
    reunir as outras guardiãs e achar a princesa da Lua e o Cristal de Prata antes do Reino Sombrio. Esta versão
    segue de perto o mangá de Naoko Takeuchi e avança até o confronto com o clã Black Moon.
  cast:
    - { character: Usagi Tsukino, voice: Kotono Mitsuishi }
    - { character: Ami Mizuno, voice: Hisako Kanemoto }
    - { character: Rei Hino, voice: Rina Sato }
    - { character: Makoto Kino, voice: Ami Koshimizu }
    - { character: Minako Aino, voice: Shizuka Ito }
    - { character: Rainha Beryl, voice: Misa Watanabe, villain: true }
  soundtrack:
    - { type: opening, title: MOON PRIDE, artist: Momoiro Clover Z }
    - { type: ending, title: Gekkou, artist: Momoiro Clover Z }

- id: 14753
  title: Hori-san to Miyamura-kun
  aliases: [Horimiya OVA, Hori and Miyamura]
  format: ova
  episodes: 6
  duration: 22
  season: summer
  year: 2012
  studios: ["Hoods Entertainment,Gonzo"]
  source: manga
  genres: [comedy, romance, school]
  score: 7.4
  synopsis: >-
    Popular na escola, Kyoko Hori passa as tardes de cara lavada, cuidando da casa e do irmãozinho. Um dia o menino
    volta acompanhado de um rapaz cheio de piercings, que é ninguém menos que Miyamura, o colega apagado da sala. O
    segredo aproxima os dois, nesta adaptação da webcomic que deu origem a Horimiya.

- id: 14811
  title: GJ-bu
  titlePt: GJ Club
  aliases: [Good Job Club]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2013
  studios: [Doga Kobo]
  source: light-novel
  genres: [comedy, slice-of-life, school]
  score: 7.3
  synopsis: >-
    Kyoya Shinomiya foi capturado para um clube cuja finalidade ninguém sabe dizer. Suas tardes se passam entre as
    mordidas da presidente Mao, o chá de Megumi, os jogos da genial Shion e os lanches de Kirara, que age como gato.
    Nada de importante acontece naquela sala, e ele vai gostando cada vez mais de estar ali.

- id: 14813
  title: Yahari Ore no Seishun Love Comedy wa Machigatteiru.
  titlePt: My Teen Romantic Comedy SNAFU
  aliases: [Oregairu, Hamachi]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2013
  studios: [Brain's Base]
  source: light-novel
  genres: [comedy, romance, school]
  sequel: 23847
  score: 8.0
  synopsis: >-
    Como castigo por uma redação que chama a juventude de mentira, Hachiman Hikigaya é mandado para o Clube de
    Serviços. Sua única integrante, Yukino Yukinoshita, é tão solitária e ferina quanto ele. Com a sociável Yui, os
    dois atendem pedidos de colegas, que Hachiman costuma resolver ficando com o papel de vilão.
  cast:
    - { character: Hachiman Hikigaya, voice: Takuya Eguchi }
    - { character: Yukino Yukinoshita, voice: Saori Hayami }
    - { character: Yui Yuigahama, voice: Nao Toyama }
    - { character: Komachi Hikigaya, voice: Aoi Yuki }
    - { character: Shizuka Hiratsuka, voice: Ryoka Yuzuki }
  soundtrack:
    - { type: opening, title: Yukitoki, artist: Nagi Yanagi }
    - { type: ending, title: Hello Alone, artist: "Saori Hayami & Nao Toyama" }

- id: 14829
  title: "Fate/kaleid liner Prisma☆Illya"
  aliases: [Prisma Illya]
  format: tv
  episodes: 10
  duration: 23
  season: summer
  year: 2013
  studios: [Silver Link.]
  source: manga
  genres: [action, comedy, fantasy, magical-girl]
  sequel: 20509
  score: 7.0
  synopsis: >-
    Cansada das brigas de Rin Tohsaka, a varinha Ruby abandona a dona e engana a pequena Illya para fazer dela uma
    garota mágica. A menina herda a tarefa de recolher sete cartas com o poder de espíritos heroicos. Nessa
    realidade alternativa de Fate, ela ganha uma rival, a séria Miyu, de quem preferia ser amiga.

- id: 14833
  title: Maoyuu Maou Yuusha
  aliases: [Maoyu, "Maoyu: Archenemy & Hero"]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2013
  studios: [Arms]
  source: light-novel
  genres: [adventure, fantasy, romance]
  score: 7.2
  synopsis: >-
    O Herói invade o castelo inimigo pronto para matar o Rei Demônio e encontra uma rainha com uma aula de economia
    preparada. Ela demonstra que os dois lados dependem da guerra e que a paz repentina traria fome. Aliados em
    segredo, eles tentam encerrar o conflito com batatas, rotação de culturas, escolas e comércio.
  cast:
    - { character: Rainha Demônio, voice: Ami Koshimizu }
    - { character: Herói, voice: Jun Fukuyama }
    - { character: Cavaleira, voice: Miyuki Sawashiro }
    - { character: Governanta, voice: Chiwa Saito }
    - { character: Jovem Mercador, voice: Hiroshi Kamiya }
  soundtrack:
    - { type: opening, title: Mukaikaze, artist: YOHKO }
    - { type: ending, title: Unknown Vision, artist: Akino Arai }

- id: 14837
  title: "Dragon Ball Z Movie 14: Kami to Kami"
  titlePt: "Dragon Ball Z: A Batalha dos Deuses"
  aliases: ["Dragon Ball Z: Battle of Gods"]
  format: movie
  episodes: 1
  duration: 85
  season: winter
  year: 2013
  studios: [Toei Animation]
  source: manga
  genres: [action, adventure, comedy, fantasy, martial-arts, shounen]
  prequel: 813
  sequel: 25389
  score: 7.4
  synopsis: >-
    Bills, o Deus da Destruição, acorda de um cochilo de 39 anos atrás do Deus Super Saiyajin que viu em sonho.
    Depois de derrubar Goku sem esforço, ele aparece na festa de aniversário de Bulma. Vegeta engole o orgulho para
    manter o convidado de bom humor, pois qualquer contrariedade pode custar o planeta.
  cast:
    - { character: Goku, voice: Masako Nozawa, voicePt: Wendel Bezerra }
    - { character: Vegeta, voice: Ryo Horikawa, voicePt: Alfredo Rollo }
    - { character: Bulma, voice: Hiromi Tsuru, voicePt: Tânia Gaidarji }
    - { character: Bills, voice: Koichi Yamadera, voicePt: Marcelo Pissardini, villain: true }
    - { character: Whis, voice: Masakazu Morita }
  soundtrack:
    - { type: ending, title: CHA-LA HEAD-CHA-LA, artist: FLOW }

- id: 14967
  title: Boku wa Tomodachi ga Sukunai Next
  aliases: [Haganai Next, Haganai 2]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2013
  studios: [AIC Build]
  source: light-novel
  genres: [comedy, romance, ecchi, school]
  prequel: 10719
  score: 7.3
  synopsis: >-
    O Clube dos Vizinhos segue ensaiando para o dia em que tiver amigos, sem notar que já faz tudo o que amigos
    fazem. Entre um parque de diversões e um filme para o festival escolar, vem à tona uma antiga ligação entre as
    famílias de Kodaka e Sena. Ele finge não ouvir certas frases, e Rika começa a perder a paciência.
  cast:
    - { character: Kodaka Hasegawa, voice: Ryohei Kimura }
    - { character: Yozora Mikazuki, voice: Marina Inoue }
    - { character: Sena Kashiwazaki, voice: Kanae Ito }
    - { character: Kobato Hasegawa, voice: Kana Hanazawa }
    - { character: Rika Shiguma, voice: Misato Fukuen }
  soundtrack:
    - { type: opening, title: Be My Friend, artist: Rinjinbu }
    - { type: ending, title: Bokura no Tsubasa, artist: Rinjinbu }
