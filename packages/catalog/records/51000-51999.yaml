- id: 51009
  title: Jujutsu Kaisen 2nd Season
  titlePt: Jujutsu Kaisen 2ª temporada
  aliases: [JJK 2]
  format: tv
  episodes: 23
  duration: 23
  season: summer
  year: 2023
  studios: [MAPPA]
  source: manga
  genres: [action, supernatural, school, shounen]
  prequel: 40748
  sequel: 57658
  score: 8.7
  synopsis: >-
    Em 2006, os estudantes Satoru Gojo e Suguru Geto se acham invencíveis quando recebem a missão de escoltar a
    jovem Riko Amanai. O que acontece ali ecoa doze anos depois, na noite de Halloween em que uma barreira prende
    uma multidão em Shibuya. Yuji e os demais feiticeiros entram sabendo que é uma armadilha.
  cast:
    - { character: Yuji Itadori, voice: Junya Enoki, voicePt: Yuri Tupper }
    - { character: Satoru Gojo, voice: Yuichi Nakamura, voicePt: Léo Rabelo }
    - { character: Suguru Geto, voice: Takahiro Sakurai }
    - { character: Toji Fushiguro, voice: Takehito Koyasu, villain: true }
    - { character: Mahito, voice: Nobunaga Shimazaki, villain: true }
  soundtrack:
    - { type: opening, title: Ao no Sumika, artist: Tatsuya Kitani }
    - { type: opening, title: SPECIALZ, artist: King Gnu }
    - { type: ending, title: Akari, artist: Soushi Sakiyama }

- id: 51019
  title: "Kimetsu no Yaiba: Katanakaji no Sato-hen"
  titlePt: "Demon Slayer: Arco da Vila dos Ferreiros"
  format: tv
  episodes: 11
  duration: 24
  season: spring
  year: 2023
  studios: [ufotable]
  source: manga
  genres: [action, supernatural, historical, shounen]
  prequel: 47778
  sequel: 55701
  score: 8.2
  synopsis: >-
    Com a espada lascada mais uma vez e o ferreiro Haganezuka furioso, Tanjiro vai pessoalmente à vila secreta onde
    as lâminas são forjadas. Lá encontra Genya e dois Hashiras, o distraído Muichiro Tokito e a afetuosa Mitsuri
    Kanroji. Muzan, irritado com a perda de uma Lua Superior, já mandou outras para o ataque.
  cast:
    - { character: Tanjiro Kamado, voice: Natsuki Hanae }
    - { character: Muichiro Tokito, voice: Kengo Kawanishi }
    - { character: Mitsuri Kanroji, voice: Kana Hanazawa }
    - { character: Hantengu, voice: Toshio Furukawa, villain: true }
  soundtrack:
    - { type: opening, title: Kizuna no Kiseki, artist: "MAN WITH A MISSION, milet" }
    - { type: ending, title: Koi Kogare, artist: "milet, MAN WITH A MISSION" }

- id: 51096
  title: Youkoso Jitsuryoku Shijou Shugi no Kyoushitsu e 2nd Season
  titlePt: Classroom of the Elite 2
  format: tv
  episodes: 13
  duration: 23
  season: summer
  year: 2022
  studios: [Lerche]
  source: light-novel
  genres: [drama, suspense, school, psychological]
  prequel: 35507
  sequel: 51180
  score: 8.1
  synopsis: >-
    A prova da ilha mal acabou e, ainda no navio, os alunos são misturados em grupos para descobrir quem é o
    escolhido de cada um. Kiyotaka Ayanokouji segue agindo por trás de Horikita e passa a observar Kei Karuizawa. Na
    turma C, Ryuuen se convence de que há um estrategista oculto na D e começa a caçá-lo.
  cast:
    - { character: Kiyotaka Ayanokouji, voice: Shoya Chiba }
    - { character: Suzune Horikita, voice: Akari Kito }
    - { character: Kei Karuizawa, voice: Ayana Taketatsu }
  soundtrack:
    - { type: opening, title: Dance In The Game, artist: ZAQ }
    - { type: ending, title: Hito Shibai, artist: Mai Fuchigami }

- id: 51105
  title: "NieR:Automata Ver1.1a"
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2023
  studios: [A-1 Pictures]
  source: game
  genres: [action, sci-fi]
  score: 7.5
  synopsis: >-
    Expulsa da Terra por máquinas de origem alienígena, a humanidade manda da Lua os androides da unidade YoRHa para
    retomar o planeta. A combatente 2B e o curioso batedor 9S, proibidos de ter emoções, apoiam a resistência entre
    cidades em ruínas e encontram inimigos que começaram a imitar gente.

- id: 51122
  title: "Ookami to Koushinryou: Merchant Meets the Wise Wolf"
  aliases: [Spice and Wolf 2024]
  format: tv
  episodes: 25
  duration: 23
  season: spring
  year: 2024
  studios: [Passione]
  source: light-novel
  genres: [adventure, drama, fantasy, romance]
  score: 8.1
  synopsis: >-
    Ao deixar a aldeia de Pasloe, o caixeiro-viajante Lawrence leva sem saber, num feixe de trigo, a loba sábia
    Holo. Cansada de zelar por colheitas alheias, ela quer voltar para o norte e paga a viagem farejando mentiras
    nos negócios. A nova adaptação reconta desde o início a parceria dos dois.

- id: 51179
  title: "Mushoku Tensei II: Isekai Ittara Honki Dasu"
  titlePt: "Mushoku Tensei: Jobless Reincarnation 2"
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2023
  studios: [Studio Bind]
  source: light-novel
  genres: [adventure, drama, fantasy, isekai]
  prequel: 45576
  sequel: 55888
  score: 8.2
  synopsis: >-
    Abatido pela partida de Eris, Rudeus viaja sozinho para as terras geladas do norte, onde espera ficar famoso o
    bastante para que notícias suas cheguem à mãe desaparecida. Ele se junta ao grupo de aventureiros da arqueira
    Sara e tenta voltar a confiar em alguém, até receber um convite da Universidade de Magia de Ranoa.
  cast:
    - { character: Rudeus Greyrat, voice: Yumi Uchiyama }
    - { character: Sylphiette, voice: Ai Kayano }
    - { character: Sara, voice: Haruka Shiraishi }
  soundtrack:
    - { type: opening, title: spiral, artist: LONGMAN }
    - { type: ending, title: Musubime, artist: Yuiko Ohara }

- id: 51180
  title: Youkoso Jitsuryoku Shijou Shugi no Kyoushitsu e 3rd Season
  titlePt: Classroom of the Elite 3
  format: tv
  episodes: 13
  duration: 23
  season: winter
  year: 2024
  studios: [Lerche]
  source: light-novel
  genres: [drama, suspense, school, psychological]
  prequel: 51096
  score: 7.9
  synopsis: >-
    O último trimestre do primeiro ano começa num acampamento nas montanhas, com as três séries misturadas e a
    expulsão em jogo. Horikita tenta se firmar como líder, e Ayanokouji já não passa despercebido: Arisu Sakayanagi,
    da turma A, conhece o passado dele e quer um confronto direto.
  cast:
    - { character: Kiyotaka Ayanokouji, voice: Shoya Chiba }
    - { character: Suzune Horikita, voice: Akari Kito }
    - { character: Arisu Sakayanagi, voice: Rina Hidaka }
  soundtrack:
    - { type: opening, title: Minor Piece, artist: ZAQ }
    - { type: ending, title: Konsei Daikakumei, artist: Yui Ninomiya }

- id: 51367
  title: "JoJo no Kimyou na Bouken Part 6: Stone Ocean Part 2"
  titlePt: "JoJo's Bizarre Adventure: Stone Ocean, Parte 2"
  format: ona
  episodes: 12
  duration: 24
  season: summer
  year: 2022
  studios: [David Production]
  source: manga
  genres: [action, adventure, supernatural, shounen]
  prequel: 48661
  sequel: 53273
  score: 8.0
  synopsis: >-
    Jolyne continua presa por escolha, decidida a recuperar o disco com as memórias do pai. Ermes acerta as contas
    que a levaram à cadeia, e o rastro de um osso de DIO conduz à ala de segurança máxima. Lá, com F.F. e o
    apaixonado Anasui, Jolyne enfrenta os detentos enviados pelo dono do Whitesnake.

- id: 51462
  title: Isekai Nonbiri Nouka
  aliases: [Farming Life in Another World]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2023
  studios: [Zero-G]
  source: light-novel
  genres: [fantasy, slice-of-life, isekai]
  score: 7.5
  synopsis: >-
    Depois de anos num leito de hospital, Hiraku pede a um deus apenas saúde e uma roça. Recebe uma ferramenta que
    vira qualquer outra e é deixado no meio de uma floresta temida por todos. À horta vão chegando lobos, uma aranha
    tecelã, a vampira Ru, anjos e elfas, e quando ele vê já é chefe de uma aldeia.

- id: 51535
  title: "Shingeki no Kyojin: The Final Season - Kanketsu-hen"
  titlePt: "Attack on Titan: Temporada Final, os capítulos finais"
  aliases: ["Attack on Titan: The Final Chapters"]
  format: special
  episodes: 2
  duration: 73
  season: winter
  year: 2023
  studios: [MAPPA]
  source: manga
  genres: [action, drama, suspense, military, shounen]
  prequel: 48583
  score: 8.9
  synopsis: >-
    O Estrondo avança pelo continente, e só resta uma aliança improvável entre soldados de Paradis e guerreiros de
    Marley para tentar pará-lo. Mikasa, Armin, Levi e Reiner correm contra o tempo para pôr um hidroavião no ar e
    alcançar Eren. Falta saber se ainda é possível conversar com ele.
  cast:
    - { character: Eren Yeager, voice: Yuki Kaji, voicePt: Lucas Almeida }
    - { character: Mikasa Ackerman, voice: Yui Ishikawa }
    - { character: Armin Arlert, voice: Marina Inoue }
    - { character: Levi, voice: Hiroshi Kamiya }
  soundtrack:
    - { type: opening, title: Saigo no Kyojin, artist: Linked Horizon }
    - { type: ending, title: UNDER THE TREE, artist: SiM }

- id: 51552
  title: Watashi no Shiawase na Kekkon
  titlePt: Meu Casamento Feliz
  aliases: [My Happy Marriage]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2023
  studios: [Kinema Citrus]
  source: novel
  genres: [drama, fantasy, romance, historical]
  sequel: 56701
  score: 7.7
  synopsis: >-
    Nascida sem dons numa família de poderes sobrenaturais, Miyo Saimori é tratada como criada pela madrasta e pela
    meia-irmã. Mandam-na como noiva a Kiyoka Kudou, militar tão frio que todas as pretendentes fugiram. Sem ter para
    onde voltar, ela fica, e encontra nele o primeiro cuidado que recebe em anos.

- id: 51815
  title: Kubo-san wa Mob wo Yurusanai
  aliases: [Kubo Won't Let Me Be Invisible]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2023
  studios: [Pine Jam]
  source: manga
  genres: [comedy, romance, school, seinen]
  score: 7.6
  synopsis: >-
    Junta Shiraishi tem tão pouca presença que leva falta estando na sala e não aciona portas automáticas. A única
    que sempre o enxerga é Nagisa Kubo, da carteira ao lado, que se diverte testando os limites dessa
    invisibilidade. Com as brincadeiras dela, ele começa a viver a juventude que só via de longe.

- id: 51958
  title: Kono Subarashii Sekai ni Bakuen wo!
  titlePt: "KonoSuba: An Explosion on This Wonderful World!"
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2023
  studios: [Drive]
  source: light-novel
  genres: [comedy, fantasy]
  score: 7.5
  synopsis: >-
    Antes de conhecer Kazuma, Megumin era a melhor aluna da vila dos Demônios Carmesins e vivia de tomar o almoço de
    Yunyun, sua autoproclamada rival. Salva na infância por uma maga desconhecida, ela guarda todos os pontos de
    habilidade para aprender a Explosão, feitiço que qualquer professor chama de piada.
