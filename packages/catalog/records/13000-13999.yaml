- id: 13125
  title: Shinsekai yori
  aliases: [From the New World, Shin Sekai Yori, SSY]
  format: tv
  episodes: 25
  duration: 22
  season: fall
  year: 2012
  studios: [A-1 Pictures]
  source: novel
  genres: [drama, horror, mystery, sci-fi, suspense, psychological]
  score: 8.3
  synopsis: >-
    Mil anos no futuro, a humanidade domina a telecinese e vive em aldeias tranquilas, servida por colônias de
    homens-rato. Saki Watanabe desperta seu poder e nota que certos colegas somem da escola sem que ninguém comente.
    Num acampamento, ela e quatro amigos topam com a história que os adultos proíbem de conhecer.
  cast:
    - { character: Saki Watanabe, voice: Risa Taneda }
    - { character: Satoru Asahina, voice: Yuki Kaji }
    - { character: Maria Akizuki, voice: Kana Hanazawa }
    - { character: Shun Aonuma, voice: Ayumu Murase }
    - { character: Squealer, voice: Daisuke Namikawa }
  soundtrack:
    - { type: ending, title: Wareta Ringo, artist: Risa Taneda }
    - { type: ending, title: Yuki ni Saku Hana, artist: Kana Hanazawa }

- id: 13161
  title: Hagure Yuusha no Aesthetica
  aliases: [Aesthetica of a Rogue Hero]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2012
  studios: [Arms]
  source: light-novel
  genres: [action, fantasy, ecchi, isekai]
  score: 6.6
  synopsis: >-
    Akatsuki Ousawa derrota o Rei Demônio de outro mundo e volta à Terra trazendo na bagagem a filha do inimigo,
    Miu, que prometeu proteger. Apresentando-a como irmã, ele entra na Babel, escola que controla os jovens
    retornados com magia. Sua falta de modos e de obediência logo irrita o conselho estudantil.

- id: 13271
  title: "Hunter x Hunter Movie 1: Phantom Rouge"
  aliases: ["Hunter x Hunter: Phantom Rouge"]
  format: movie
  episodes: 1
  duration: 97
  season: winter
  year: 2013
  studios: [Madhouse]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  sequel: 19951
  score: 7.2
  synopsis: >-
    Kurapika segue o boato de que outro Kurta sobreviveu ao massacre, reencontra o amigo de infância Pairo e tem os
    olhos roubados. Gon e Killua vão atrás do ladrão e conhecem Retz, que se apresenta na rua com marionetes. A
    pista termina em Omokage, fabricante de bonecos que já foi o número 4 da Trupe Fantasma.

- id: 13331
  title: "Jormungand: Perfect Order"
  aliases: [Jormungand 2]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2012
  studios: [White Fox]
  source: manga
  genres: [action, adventure, military, seinen]
  prequel: 12413
  score: 8.0
  synopsis: >-
    Koko anda lançando satélites e recrutando cientistas, e a CIA quer saber por quê. O analista Bookman tenta
    manipulá-la, enquanto a agente Hex prefere atacar onde mais dói, em Jonah. À medida que o passado de cada
    guarda-costas vem à tona, o garoto precisa decidir se aceita o preço da paz que ela planeja.

- id: 13333
  title: Tari Tari
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2012
  studios: [P.A. Works]
  source: original
  genres: [music, slice-of-life, school, drama]
  score: 7.3
  synopsis: >-
    Barrada no coral da escola por causa de um vexame no palco, Konatsu funda o seu. Recruta a amiga Sawa, dois
    rapazes sem clube e Wakana, que largou a música depois da morte da mãe. No último ano de colégio, em Enoshima,
    os cinco ensaiam enquanto decidem o que fazer com sonhos que talvez não deem certo.

- id: 13357
  title: High School DxD Specials
  aliases: [DxD Specials]
  format: special
  episodes: 6
  duration: 4
  season: winter
  year: 2012
  studios: [TNK]
  source: light-novel
  genres: [comedy, ecchi, supernatural]
  score: 7.2
  synopsis: >-
    Nestes seis curtas lançados com os discos da primeira temporada, o Clube de Ocultismo tira folga das guerras
    entre anjos e demônios. Uma ida à praia, uma aula de culinária e outras ocupações banais saem do controle com
    Rias, Akeno, Asia e Koneko. A imaginação de Issei faz o resto, e costuma ser punida.

- id: 13367
  title: "Kono Naka ni Hitori, Imouto ga Iru!"
  aliases: [NAKAIMO - My Little Sister Is Among Them!, Nakaimo]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2012
  studios: [Studio Gokumi]
  source: light-novel
  genres: [comedy, mystery, romance, ecchi, school]
  score: 6.4
  synopsis: >-
    Para herdar o grupo empresarial do pai, Shogo Mikadono precisa encontrar uma noiva até a formatura. Pretendentes
    não faltam na nova escola, mas um telefonema anônimo avisa que uma delas é a irmã que ele nunca conheceu. Antes
    de se envolver com Konoe, Miyabi ou qualquer outra, ele tem de descobrir quem é quem.

- id: 13469
  title: "Hyouka: Motsubeki Mono wa"
  aliases: [Hyouka OVA, Hyouka 11.5]
  format: ova
  episodes: 1
  duration: 25
  season: summer
  year: 2012
  studios: [Kyoto Animation]
  source: novel
  genres: [mystery, slice-of-life, school]
  score: 7.4
  synopsis: >-
    Desanimado desde o caso do filme, Oreki é empurrado pela irmã para um bico de salva-vidas na piscina municipal.
    Chitanda, Satoshi e Mayaka aparecem para nadar e notam que ele anda mais apático que o normal. O sumiço do
    brinco de uma banhista vira o pretexto para fazê-lo voltar a confiar nas próprias deduções.

- id: 13535
  title: Binbougami ga!
  titlePt: Good Luck Girl!
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2012
  studios: [Sunrise]
  source: manga
  genres: [comedy, supernatural, shounen]
  score: 7.7
  synopsis: >-
    Ichiko Sakura é rica, bonita e sortuda porque suga, sem saber, a fortuna de todos ao redor. A deusa da pobreza
    Momiji desce à Terra com uma seringa gigante para corrigir o desequilíbrio. As duas passam a se estapear
    diariamente, e a guerra acaba obrigando Ichiko a admitir o quanto é sozinha.

- id: 13599
  title: "Robotics;Notes"
  aliases: [Robotics Notes]
  format: tv
  episodes: 22
  duration: 22
  season: fall
  year: 2012
  studios: [Production I.G]
  source: visual-novel
  genres: [drama, sci-fi, mecha, mystery]
  score: 7.3
  synopsis: >-
    Na ilha de Tanegashima, Akiho quer terminar o robô gigante que a irmã deixou pela metade no clube da escola.
    Kaito, o único outro membro, só ajuda quem o vencer num jogo de luta. Até que ele encontra, escondidos na
    realidade aumentada, os relatórios de um homem que denuncia uma conspiração mundial.

- id: 13601
  title: Psycho-Pass
  format: tv
  episodes: 22
  duration: 23
  season: fall
  year: 2012
  studios: [Production I.G]
  source: original
  genres: [action, sci-fi, suspense, psychological]
  sequel: 23281
  score: 8.3
  synopsis: >-
    No Japão do século XXII, o Sistema Sibyl mede a mente de cada cidadão e condena quem tem propensão ao crime
    antes que ele aconteça. A inspetora novata Akane Tsunemori comanda agentes que são, eles mesmos, criminosos
    latentes, como Shinya Kogami. Uma sequência de casos põe em dúvida a justiça que ela jurou aplicar.
  cast:
    - { character: Akane Tsunemori, voice: Kana Hanazawa }
    - { character: Shinya Kogami, voice: Tomokazu Seki }
    - { character: Nobuchika Ginoza, voice: Kenji Nojima }
    - { character: Shogo Makishima, voice: Takahiro Sakurai, villain: true }
  soundtrack:
    - { type: opening, title: abnormalize, artist: Ling tosite sigure }
    - { type: ending, title: Namae no Nai Kaibutsu, artist: EGOIST }

- id: 13655
  title: Little Busters!
  aliases: [LB]
  format: tv
  episodes: 26
  duration: 23
  season: fall
  year: 2012
  studios: [J.C.Staff]
  source: visual-novel
  genres: [comedy, drama, supernatural, school]
  sequel: 18195
  score: 7.5
  synopsis: >-
    Órfão e narcoléptico, Riki Naoe foi acolhido na infância por quatro amigos que se chamavam de Little Busters.
    Antes de se formar, o líder Kyousuke inventa de montar um time de beisebol. Ao recrutar jogadoras, Riki se
    envolve nos problemas de cada uma, e ele e Rin recebem bilhetes sobre um segredo do mundo.

- id: 13659
  title: Ore no Imouto ga Konnani Kawaii Wake ga Nai.
  titlePt: Oreimo 2ª temporada
  aliases: [Oreimo 2]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2013
  studios: [A-1 Pictures]
  source: light-novel
  genres: [comedy, romance, slice-of-life]
  prequel: 8769
  sequel: 18857
  score: 6.9
  synopsis: >-
    Kirino voltou dos Estados Unidos tratando o irmão com a frieza de sempre, mas os pedidos de conselho logo
    recomeçam. Um namoro de mentira e a franqueza de Kuroneko abalam o equilíbrio do grupo de amigos. Perto do
    vestibular, Kyosuke vai morar sozinho e percebe que terá de dar resposta a mais de uma pessoa.

- id: 13663
  title: To LOVE-Ru Darkness
  titlePt: To Love Ru Darkness
  aliases: [To Love Ru 3]
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2012
  studios: [Xebec]
  source: manga
  genres: [comedy, romance, sci-fi, ecchi, school, shounen]
  prequel: 9181
  sequel: 28979
  score: 7.4
  synopsis: >-
    Momo conclui que, se Rito virar rei da galáxia, não precisará escolher uma namorada só, e passa a manobrar para
    isso sem consultá-lo. Ao mesmo tempo chega à escola Mea Kurosaki, uma arma viva como Yami. Ela traz o recado de
    alguém que quer ver a antiga assassina largar a vida pacata e terminar o serviço.

- id: 13667
  title: "Naruto: Shippuuden Movie 6 - Road to Ninja"
  aliases: ["Road to Ninja: Naruto the Movie", "Naruto: Caminho Ninja"]
  format: movie
  episodes: 1
  duration: 109
  season: summer
  year: 2012
  studios: [Pierrot]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  prequel: 10589
  sequel: 16870
  score: 7.7
  synopsis: >-
    Sakura briga com os pais, Naruto sente falta dos seus, e o mascarado da Akatsuki lança os dois numa Vila da
    Folha ao contrário. Ali os amigos têm personalidades trocadas, o pai dela foi o herói da aldeia e Minato e
    Kushina estão vivos. Com uma família à sua espera em casa, Naruto já não tem tanta pressa de voltar.

- id: 13759
  title: Sakura-sou no Pet na Kanojo
  aliases: [The Pet Girl of Sakurasou, Sakurasou]
  format: tv
  episodes: 24
  duration: 23
  season: fall
  year: 2012
  studios: [J.C.Staff]
  source: light-novel
  genres: [comedy, drama, romance, school]
  score: 8.1
  synopsis: >-
    Por abrigar gatos de rua, Sorata Kanda vai parar no Sakurasou, o alojamento dos alunos problemáticos. Sobra para
    ele cuidar de Mashiro Shiina, pintora de fama mundial que quer fazer mangá e não dá conta da tarefa doméstica
    mais simples. Cercado de gênios, ele tenta descobrir até onde uma pessoa comum chega só com esforço.
  cast:
    - { character: Sorata Kanda, voice: Yoshitsugu Matsuoka }
    - { character: Mashiro Shiina, voice: Ai Kayano }
    - { character: Nanami Aoyama, voice: Mariko Nakatsu }
    - { character: Misaki Kamiigusa, voice: Natsumi Takamori }
    - { character: Jin Mitaka, voice: Takahiro Sakurai }
    - { character: Ryunosuke Akasaka, voice: Yui Horie }
  soundtrack:
    - { type: opening, title: Kimi ga Yume wo Tsuretekita, artist: Pet na Kanojo-tachi }
    - { type: opening, title: Yume no Tsuzuki, artist: Konomi Suzuki }
    - { type: ending, title: DAYS of DASH, artist: Konomi Suzuki }
    - { type: ending, title: "Prime number ~Kimi to Deaeru Hi~", artist: Asuka Okura }

- id: 13807
  title: "Corpse Party: Missing Footage"
  format: ova
  episodes: 1
  duration: 11
  season: summer
  year: 2012
  studios: [Asread]
  source: game
  genres: [horror, mystery, supernatural]
  sequel: 15037
  score: 6.0
  synopsis: >-
    Naomi, Seiko, Satoshi e os colegas da Academia Kisaragi vivem um dia comum, entre visitas, brincadeiras e
    pequenas paixões. Nenhum deles imagina o que os espera na escola primária Heavenly Host. Lançado como brinde de
    um dos jogos, o curta contrapõe essa calma a relances do horror que vem depois.

- id: 13851
  title: To LOVE-Ru Darkness OVA
  aliases: [To Love Ru Darkness OVA]
  format: ova
  episodes: 6
  duration: 25
  season: summer
  year: 2012
  studios: [Xebec]
  source: manga
  genres: [comedy, romance, sci-fi, ecchi, school, shounen]
  score: 7.5
  synopsis: >-
    Capítulos do mangá que ficaram fora da TV ganham vez nestes episódios, divididos em histórias curtas. Momo põe
    em marcha seus planos de cupido, as invenções de Lala mudam a forma de Rito e Yami tenta entender a vida na
    Terra. Mikan, Yui e Haruna também têm seus momentos, quase sempre interrompidos por um tombo dele.
