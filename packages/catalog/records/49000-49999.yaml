- id: 49052
  title: Ao Ashi
  aliases: [Aoashi]
  format: tv
  episodes: 24
  duration: 24
  season: spring
  year: 2022
  studios: [Production I.G]
  source: manga
  genres: [sports, seinen]
  score: 8.2
  synopsis: >-
    Ashito Aoi é o fominha de um time escolar de Ehime e perde a cabeça no jogo mais importante. O técnico Tatsuya
    Fukuda percebe nele uma visão de campo rara e o chama para a peneira da base do Tokyo Esperion. Entre garotos
    formados no clube, Ashito descobre que não sabe o básico e que futebol se joga pensando.

- id: 49114
  title: Vanitas no Karte Part 2
  aliases: [The Case Study of Vanitas Part 2]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2022
  studios: [Bones]
  source: manga
  genres: [action, fantasy, mystery, historical, shounen]
  prequel: 48580
  score: 8.1
  synopsis: >-
    A notícia de que a Besta de Gévaudan voltou a atacar leva Vanitas e Noé ao interior da França, onde suspeitam de
    um vampiro amaldiçoado. Os caçadores da Igreja também vão, assim como Jeanne, que tem uma dívida antiga com o
    lugar. Na floresta, a neve cai fora de época e o passado parece se repetir.

- id: 49220
  title: Isekai Ojisan
  titlePt: Meu Tio de Outro Mundo
  aliases: [Uncle from Another World]
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2022
  studios: [Atelier Pontdarc]
  source: manga
  genres: [comedy, fantasy, isekai]
  score: 7.8
  synopsis: >-
    O tio de Takafumi acorda de dezessete anos de coma dizendo que esteve em outro mundo, e prova com magia de
    verdade. O sobrinho o acolhe e transforma o dom em canal de vídeos. Revendo as memórias dele, descobre uma saga
    de humilhações e uma elfa apaixonada que o tio, fanático pela SEGA, nunca percebeu.

- id: 49387
  title: Vinland Saga Season 2
  titlePt: Vinland Saga 2ª temporada
  format: tv
  episodes: 24
  duration: 25
  season: winter
  year: 2023
  studios: [MAPPA]
  source: manga
  genres: [action, drama, historical, seinen]
  prequel: 37521
  score: 8.8
  synopsis: >-
    Escravizado após perder a família, o camponês Einar é comprado por um fazendeiro da Dinamarca e posto para
    derrubar uma floresta ao lado de um rapaz apático chamado Thorfinn. A colheita pode pagar a liberdade dos dois.
    No trabalho com a terra, o ex-guerreiro começa a encarar os mortos que deixou pelo caminho.
  cast:
    - { character: Thorfinn, voice: Yuto Uemura }
    - { character: Einar, voice: Shunsuke Takeuchi }
    - { character: Canute, voice: Kensho Ono }
    - { character: Arnheid, voice: Mayumi Sako }
  soundtrack:
    - { type: opening, title: River, artist: Anonymouz }
    - { type: opening, title: Paradox, artist: Survive Said The Prophet }
    - { type: ending, title: Without Love, artist: LMYK }

- id: 49438
  title: Isekai Yakkyoku
  aliases: [Parallel World Pharmacy]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2022
  studios: [Diomedéa]
  source: light-novel
  genres: [fantasy, isekai]
  score: 7.2
  synopsis: >-
    Um pesquisador de fármacos morre de tanto trabalhar e desperta como Farma, filho de dez anos de um médico da
    corte, capaz de criar substâncias e enxergar doenças. Naquele império, os remédios são superstição cara,
    reservada aos nobres. Ele decide abrir uma farmácia que trate qualquer pessoa.

- id: 49458
  title: Kono Subarashii Sekai ni Shukufuku wo! 3
  titlePt: KonoSuba 3
  format: tv
  episodes: 11
  duration: 23
  season: spring
  year: 2024
  studios: [Drive]
  source: light-novel
  genres: [adventure, comedy, fantasy, isekai]
  prequel: 38040
  score: 8.3
  synopsis: >-
    Os feitos do grupo de Kazuma chegam aos ouvidos da princesa Iris, que convida os aventureiros para jantar.
    Darkness entra em pânico, certa de que Aqua e Megumin vão desonrar sua família. Kazuma, por sua vez, cai nas
    graças da menina, prova a vida mansa do castelo e não tem a menor intenção de ir embora.
  cast:
    - { character: Kazuma Satou, voice: Jun Fukushima }
    - { character: Aqua, voice: Sora Amamiya }
    - { character: Megumin, voice: Rie Takahashi }
    - { character: Darkness, voice: Ai Kayano }
  soundtrack:
    - { type: opening, title: Growing Up, artist: Machico }
    - { type: ending, title: Ano Hi no Mama no Bokura, artist: "Sora Amamiya, Rie Takahashi, Ai Kayano" }

- id: 49470
  title: Mamahaha no Tsurego ga Motokano datta
  aliases: [My Stepmom's Daughter Is My Ex]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2022
  studios: [Project No.9]
  source: light-novel
  genres: [comedy, romance, school]
  score: 6.7
  synopsis: >-
    Mizuto e Yume, dois ratos de biblioteca, namoraram no ginásio e terminaram mal. Semanas depois, o pai dele se
    casa com a mãe dela. Para não estragar a felicidade dos adultos, escondem o passado e criam uma regra: perde
    quem agir de um jeito que não seja de irmão. Os dois perdem com frequência.

- id: 49520
  title: Aharen-san wa Hakarenai
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2022
  studios: [Felix Film]
  source: manga
  genres: [comedy, romance, school, shounen]
  score: 7.5
  synopsis: >-
    Raidou quer fazer amigos no colégio e começa pela vizinha de carteira, a miúda e quase inaudível Reina Aharen.
    Ela não tem noção de distância: ora parece a quilômetros, ora está colada nele. Sempre impassível, Raidou
    inventa teorias absurdas para cada esquisitice dela e se adapta a todas.

- id: 49596
  title: Blue Lock
  format: tv
  episodes: 24
  duration: 23
  season: fall
  year: 2022
  studios: ["8bit"]
  source: manga
  genres: [sports, shounen]
  sequel: 54865
  score: 8.1
  synopsis: >-
    Yoichi Isagi passou a bola em vez de chutar, e seu time foi eliminado. Logo depois, é convocado para o Blue
    Lock, onde o técnico Jinpachi Ego confina trezentos atacantes para fabricar o artilheiro egoísta que falta ao
    Japão. Quem cair nunca vestirá a camisa da seleção, e só um deve chegar ao fim.
  cast:
    - { character: Yoichi Isagi, voice: Kazuki Ura }
    - { character: Meguru Bachira, voice: Tasuku Kaito }
    - { character: Jinpachi Ego, voice: Hiroshi Kamiya }
  soundtrack:
    - { type: opening, title: Chaos ga Kiwamaru, artist: UNISON SQUARE GARDEN }
    - { type: ending, title: WINNER, artist: Shugo Nakamura }

- id: 49613
  title: Chiyu Mahou no Machigatta Tsukaikata
  aliases: [The Wrong Way to Use Healing Magic]
  format: tv
  episodes: 13
  duration: 23
  season: winter
  year: 2024
  studios: [Studio Add, Shin-Ei Animation]
  source: light-novel
  genres: [action, comedy, fantasy, isekai]
  score: 7.6
  synopsis: >-
    Usato é arrastado por acaso na invocação de dois colegas destinados a heróis. Ao revelar aptidão para a cura, é
    carregado por Rose, a temida capitã da equipe de resgate. O método dela consiste em treinar até o corpo quebrar,
    curar e repetir, para formar socorristas que atravessem correndo um campo de batalha.

- id: 49709
  title: Fumetsu no Anata e Season 2
  titlePt: Uma Vida Imortal 2
  aliases: [To Your Eternity 2]
  format: tv
  episodes: 20
  duration: 25
  season: fall
  year: 2022
  studios: [Drive]
  source: manga
  genres: [adventure, drama, supernatural, shounen]
  prequel: 41025
  score: 8.1
  synopsis: >-
    Cansado de perder quem ama, Fushi passou décadas sozinho numa ilha. Os Nokkers, porém, começam a atacar onde ele
    não está, e o imortal precisa voltar ao convívio humano. Encontra uma ordem que o venera, uma igreja que o
    condena e o extravagante príncipe Bon, que enxerga o que ninguém mais vê.

- id: 49776
  title: Kumichou Musume to Sewagakari
  aliases: [The Yakuza's Guide to Babysitting]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2022
  studios: [feel., Gaina]
  source: manga
  genres: [comedy, slice-of-life]
  score: 7.8
  synopsis: >-
    Tooru Kirishima resolve tudo na violência e ganhou o apelido de Demônio de Sakuragi. Para lhe ensinar
    responsabilidade, o chefe do clã o encarrega de cuidar de sua filha, Yaeka, uma menina calada de sete anos.
    Entre tranças malfeitas e reuniões de pais, os dois aprendem a dizer o que sentem.

- id: 49889
  title: Tsuki ga Michibiku Isekai Douchuu 2nd Season
  aliases: ["Tsukimichi: Moonlit Fantasy 2"]
  format: tv
  episodes: 25
  duration: 23
  season: winter
  year: 2024
  studios: [J.C.Staff]
  source: light-novel
  genres: [action, adventure, comedy, fantasy, isekai]
  prequel: 43523
  score: 7.8
  synopsis: >-
    Makoto segue com Shiki para a cidade acadêmica de Rotsgard, onde pretende estudar e abrir uma filial de sua
    companhia, e acaba contratado como professor. Enquanto isso, os dois heróis que a deusa escolheu em seu lugar
    entram na guerra contra os demônios, cada um com uma ideia bem diferente de heroísmo.

- id: 49891
  title: Tensei shitara Ken deshita
  aliases: [Reincarnated as a Sword]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2022
  studios: [C2C]
  source: light-novel
  genres: [action, fantasy, isekai]
  score: 7.5
  synopsis: >-
    Um homem renasce como espada mágica e acaba cravado num terreno que suga seu poder. Quem o arranca dali é Fran,
    menina escravizada da tribo dos gatos negros, que o batiza de Mestre. Ela quer ser a primeira de seu povo a
    evoluir, e a lâmina assume os papéis de arma, professor, cozinheiro e pai coruja.

- id: 49918
  title: Boku no Hero Academia 6th Season
  titlePt: My Hero Academia 6
  format: tv
  episodes: 25
  duration: 23
  season: fall
  year: 2022
  studios: [Bones]
  source: manga
  genres: [action, school, shounen]
  prequel: 41587
  sequel: 54789
  score: 8.2
  synopsis: >-
    Com as informações do infiltrado Hawks, os heróis lançam um ataque simultâneo ao hospital do doutor Garaki e ao
    esconderijo da Frente de Libertação Paranormal. Deku e os colegas ficam na retaguarda, evacuando civis. Tudo
    depende de chegar a Shigaraki antes que ele desperte com seu novo poder.
  cast:
    - { character: Izuku Midoriya, voice: Daiki Yamashita }
    - { character: Katsuki Bakugo, voice: Nobuhiko Okamoto }
    - { character: Tomura Shigaraki, voice: Koki Uchiyama, villain: true }
  soundtrack:
    - { type: opening, title: Hitamuki, artist: SUPER BEAVER }
    - { type: opening, title: Bokura no, artist: Eve }
    - { type: ending, title: SKETCH, artist: Kiro Akiyama }

- id: 49926
  title: "Kimetsu no Yaiba: Mugen Ressha-hen"
  titlePt: "Demon Slayer: Arco do Trem Infinito"
  format: tv
  episodes: 7
  duration: 25
  season: fall
  year: 2021
  studios: [ufotable]
  source: manga
  genres: [action, supernatural, historical, shounen]
  prequel: 38000
  sequel: 47778
  score: 8.4
  synopsis: >-
    A versão para TV do filme abre com um episódio inédito, em que Kyojuro Rengoku, o Hashira das Chamas, investiga
    ataques perto da ferrovia. Depois, Tanjiro, Zenitsu e Inosuke se juntam a ele no Trem Infinito, onde dezenas de
    passageiros sumiram e um oni prende suas vítimas em sonhos felizes.
  cast:
    - { character: Tanjiro Kamado, voice: Natsuki Hanae }
    - { character: Kyojuro Rengoku, voice: Satoshi Hino }
    - { character: Enmu, voice: Daisuke Hirakawa, villain: true }
  soundtrack:
    - { type: opening, title: Akeboshi, artist: LiSA }
    - { type: ending, title: Shirogane, artist: LiSA }
