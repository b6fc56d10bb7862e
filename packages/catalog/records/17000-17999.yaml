- id: 17074
  title: "Monogatari Series: Second Season"
  format: tv
  episodes: 26
  duration: 25
  season: summer
  year: 2013
  studios: [Shaft]
  source: light-novel
  genres: [comedy, drama, mystery, romance, supernatural]
  prequel: 15689
  sequel: 21855
  score: 8.8
  synopsis: >-
    Com Koyomi Araragi muitas vezes fora de cena, são as garotas que ele ajudou que passam a contar suas histórias.
    Tsubasa Hanekawa cruza com um tigre a caminho da escola, e Mayoi, Nadeko, Shinobu e Hitagi veem voltar problemas
    que pareciam resolvidos. Cada aparição expõe uma mentira que alguém contou a si mesmo.
  cast:
    - { character: Koyomi Araragi, voice: Hiroshi Kamiya }
    - { character: Tsubasa Hanekawa, voice: Yui Horie }
    - { character: Hitagi Senjougahara, voice: Chiwa Saito }
    - { character: Nadeko Sengoku, voice: Kana Hanazawa }
    - { character: Shinobu Oshino, voice: Maaya Sakamoto }
  soundtrack:
    - { type: opening, title: chocolate insomnia, artist: Yui Horie }
    - { type: ending, title: Ai wo Utae, artist: Luna Haruna }

- id: 17247
  title: Machine-Doll wa Kizutsukanai
  titlePt: Unbreakable Machine-Doll
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2013
  studios: [Lerche]
  source: light-novel
  genres: [action, fantasy, ecchi, school]
  score: 7.0
  synopsis: >-
    No início do século XX, o japonês Raishin Akabane chega a uma academia de Liverpool com Yaya, autômata que se
    considera sua esposa. Ele quer entrar no torneio de titereiros para se vingar de quem exterminou seu clã, mas
    fica em penúltimo na prova. Resta tomar a vaga de alguém, como Charlotte e seu dragão.

- id: 17265
  title: Log Horizon
  format: tv
  episodes: 25
  duration: 25
  season: fall
  year: 2013
  studios: [Satelight]
  source: light-novel
  genres: [action, adventure, fantasy, isekai]
  sequel: 23321
  score: 7.9
  synopsis: >-
    Uma atualização prende trinta mil jogadores japoneses dentro de Elder Tale, onde ninguém morre de vez, a comida
    não tem gosto e falta qualquer lei. O estrategista Shiroe, que sempre evitou guildas, resolve pôr ordem na
    cidade de Akiba. Com Naotsugu e a ninja Akatsuki, ele luta mais com contratos e diplomacia do que com feitiços.
  cast:
    - { character: Shiroe, voice: Takuma Terashima }
    - { character: Akatsuki, voice: Emiri Kato }
    - { character: Naotsugu, voice: Tomoaki Maeno }
    - { character: Nyanta, voice: Joji Nakata }
    - { character: Crusty, voice: Takahiro Sakurai }
  soundtrack:
    - { type: opening, title: database, artist: MAN WITH A MISSION feat. TAKUMA }
    - { type: ending, title: "Your song*", artist: "Yun*chi" }

- id: 17389
  title: Kingdom 2nd Season
  titlePt: Kingdom 2ª temporada
  aliases: [Kingdom 2]
  format: tv
  episodes: 39
  duration: 25
  season: summer
  year: 2013
  studios: [Pierrot]
  source: manga
  genres: [action, historical, military, seinen]
  prequel: 12031
  sequel: 40682
  score: 8.3
  synopsis: >-
    À frente de trezentos homens, Xin disputa glórias com dois jovens oficiais de berço nobre, Meng Tian e Wang Ben.
    Na corte, Ying Zheng mede forças com o chanceler Lü Buwei e com a própria mãe. A campanha para tomar Sanyang, em
    Wei, põe o exército de Qin contra o lendário general Lian Po.

- id: 17513
  title: Diabolik Lovers
  aliases: [DiaLover]
  format: tv
  episodes: 12
  duration: 15
  season: fall
  year: 2013
  studios: [Zexcs]
  source: visual-novel
  genres: [romance, supernatural, horror, shoujo]
  sequel: 29974
  score: 5.2
  synopsis: >-
    Mandada pelo pai para uma mansão isolada, Yui Komori descobre que os seis irmãos Sakamaki são vampiros e que ela
    foi entregue como noiva de sacrifício. Sem ter como fugir, vira alvo da sede e da crueldade de cada um. Aos
    poucos, percebe que seu sangue tem ligação com o passado da família.

- id: 17549
  title: Non Non Biyori
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2013
  studios: [Silver Link.]
  source: manga
  genres: [slice-of-life, comedy, school, seinen]
  sequel: 23623
  score: 7.9
  synopsis: >-
    Hotaru troca Tóquio por um vilarejo onde o ônibus demora horas e a escola tem cinco alunos, todos na mesma sala.
    Ela logo se junta à pequena Renge e às irmãs Natsumi e Komari. As estações passam entre arrozais, idas à loja de
    doces e descobertas miúdas, no ritmo de quem não tem pressa nenhuma.

- id: 17641
  title: "Date A Live: Date to Date"
  aliases: [Date A Live OVA]
  format: ova
  episodes: 1
  duration: 24
  season: fall
  year: 2013
  studios: ["AIC Plus+"]
  source: light-novel
  genres: [comedy, romance, sci-fi]
  prequel: 15583
  sequel: 19163
  score: 7.2
  synopsis: >-
    Shido tem um encontro marcado com Origami, cujo interesse por ele já passou do razoável. A equipe de Kotori
    sugere que ele se comporte da pior maneira possível para desiludi-la, mas a garota aceita tudo sem piscar. Para
    complicar o dia, Tohka também quer sua companhia e não pode saber de nada.

- id: 17729
  title: Grisaia no Kajitsu
  titlePt: The Fruit of Grisaia
  aliases: [Le Fruit de la Grisaia]
  format: tv
  episodes: 13
  duration: 23
  season: fall
  year: 2014
  studios: ["8bit"]
  source: visual-novel
  genres: [drama, romance, psychological, school]
  sequel: 29093
  score: 7.4
  synopsis: >-
    Yuuji Kazami, que faz serviços sigilosos para o governo, pede apenas uma vida de estudante comum. É matriculado
    na Academia Mihama, cercada de muros altos e frequentada por só cinco alunas. Cada uma foi parar ali por causa
    de um trauma, e ele se envolve nessas histórias usando um treinamento que não sabe explicar a elas.
  cast:
    - { character: Yuuji Kazami, voice: Takahiro Sakurai }
    - { character: Yumiko Sakaki, voice: Ryoko Tanaka }
    - { character: Amane Suou, voice: Hiroko Taguchi }
    - { character: Michiru Matsushima, voice: Kaori Mizuhashi }
    - { character: Sachi Komine, voice: Ai Shimizu }
    - { character: Makina Irisu, voice: Tomoe Tamiyasu }
  soundtrack:
    - { type: opening, title: Rakuen no Tsubasa, artist: Maon Kurosaki }
    - { type: ending, title: Eden's Song, artist: Hana }

- id: 17741
  title: Kimi no Iru Machi
  titlePt: A Town Where You Live
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2013
  studios: [Gonzo]
  source: manga
  genres: [drama, romance, shounen]
  score: 6.9
  synopsis: >-
    Haruto Kirishima deixa o interior de Hiroshima e se muda para Tóquio atrás de Yuzuki, a namorada que cortou
    contato sem explicação. Na capital, faz amizade com a vizinha Asuka e com o motoqueiro Kyousuke. Quando enfim a
    reencontra, descobre que ficar com ela significa ferir gente de quem aprendeu a gostar.

- id: 17777
  title: "Saikin, Imouto no Yousu ga Chotto Okashiinda ga."
  titlePt: "Recently, My Sister Is Unusual"
  aliases: [ImoCho]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2014
  studios: [Project No.9]
  source: manga
  genres: [comedy, romance, supernatural, ecchi]
  score: 6.2
  synopsis: >-
    Com o novo casamento da mãe, Mitsuki passa a dividir a casa com Yuuya, com quem mal conversa. Ela é então
    possuída por Hiyori, fantasma que só chegará ao céu se viver seu amor pelo rapaz. Obrigada a colaborar para não
    morrer junto, Mitsuki muda de comportamento de uma hora para outra, e ele não entende nada.

- id: 17827
  title: Daitoshokan no Hitsujikai
  aliases: [A Good Librarian Like a Good Shepherd]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2014
  studios: [Hoods Entertainment]
  source: visual-novel
  genres: [comedy, drama, romance, school]
  score: 6.7
  synopsis: >-
    Kyotaro Kakei só quer ler em paz, como único frequentador do clube da biblioteca de uma escola gigantesca. Um
    vislumbre do futuro o faz salvar Tsugumi Shirasaki, que o recruta para um projeto de alegrar a vida dos alunos.
    O grupo cresce guiado por mensagens do Pastor, figura lendária que tem planos para ele.

- id: 17831
  title: Inu to Hasami wa Tsukaiyou
  titlePt: "Dog & Scissors"
  aliases: [InuHasa]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2013
  studios: [Gonzo]
  source: light-novel
  genres: [comedy, mystery, supernatural]
  score: 6.7
  synopsis: >-
    Morto num assalto antes de ler o último livro de sua autora favorita, Kazuhito Harumi volta à vida como um
    dachshund. É adotado por Kirihime Natsuno, que ouve seus pensamentos, anda com uma tesoura afiada e vem a ser a
    própria escritora. Entre uma tosa e outra, os dois investigam casos ligados a livros.

- id: 17895
  title: Golden Time
  format: tv
  episodes: 24
  duration: 24
  season: fall
  year: 2013
  studios: [J.C.Staff]
  source: light-novel
  genres: [drama, romance, comedy]
  score: 7.7
  synopsis: >-
    Banri Tada perdeu a memória num acidente e recomeça a vida cursando direito em Tóquio. No primeiro dia, vê o
    novo amigo Mitsuo apanhar com um buquê de rosas de Koko Kaga, que se considera noiva do rapaz. Banri se aproxima
    dela, mas a veterana Linda e as lembranças que ameaçam voltar o puxam para quem ele era antes.
  cast:
    - { character: Banri Tada, voice: Makoto Furukawa }
    - { character: Koko Kaga, voice: Yui Horie }
    - { character: Linda, voice: Ai Kayano }
    - { character: Mitsuo Yanagisawa, voice: Kaito Ishikawa }
    - { character: Chinami Oka, voice: Ibuki Kido }
  soundtrack:
    - { type: opening, title: Golden Time, artist: Yui Horie }
    - { type: opening, title: "The♡World's♡End", artist: Yui Horie }
    - { type: ending, title: "Sweet & Sweet CHERRY", artist: Yui Horie }
    - { type: ending, title: Han'eikyuuteki ni Aishite yo, artist: Yui Horie }

- id: 17909
  title: Uchouten Kazoku
  titlePt: The Eccentric Family
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2013
  studios: [P.A. Works]
  source: novel
  genres: [comedy, drama, fantasy]
  sequel: 34076
  score: 7.9
  synopsis: >-
    Em Kyoto, humanos dividem as ruas com tengus e tanukis. Yasaburo, terceiro filho dos Shimogamo, vive mudando de
    forma, cuidando de um velho mestre e flertando com a perigosa Benten. Com a eleição do novo líder dos tanukis,
    ele e os irmãos voltam a perguntar como o pai foi acabar num ensopado de fim de ano.
