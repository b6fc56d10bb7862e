- id: 42192
  title: Edens Zero
  format: tv
  episodes: 25
  duration: 23
  season: spring
  year: 2021
  studios: [J.C.Staff]
  source: manga
  genres: [action, adventure, fantasy, sci-fi, shounen]
  sequel: 50002
  score: 7.3
  synopsis: >-
    Criado por robôs num planeta que era parque de diversões, Shiki controla a gravidade e nunca teve um amigo
    humano. A criadora de vídeos Rebecca e o gato Happy são os primeiros visitantes em um século, e ele parte com os
    dois para o espaço, atrás de novos amigos e da Mãe, a deusa do cosmos.

- id: 42203
  title: "Re:Zero kara Hajimeru Isekai Seikatsu 2nd Season Part 2"
  titlePt: "Re:Zero 2, Parte 2"
  format: tv
  episodes: 12
  duration: 29
  season: winter
  year: 2021
  studios: [White Fox]
  source: light-novel
  genres: [drama, fantasy, suspense, isekai, psychological]
  prequel: 39587
  sequel: 54857
  score: 8.4
  synopsis: >-
    Encurralado entre o Santuário e a mansão, Subaru leva de Otto um soco e uma lição: não precisa resolver tudo
    sozinho. Ele aposta com Roswaal que salvará todos nesta tentativa, sem morrer de novo. Para isso, terá de dobrar
    Garfiel, chegar a Beatrice e confiar que Emilia pode encarar o próprio passado.
  cast:
    - { character: Subaru Natsuki, voice: Yusuke Kobayashi }
    - { character: Emilia, voice: Rie Takahashi }
    - { character: Beatrice, voice: Satomi Arai }
    - { character: Otto Suwen, voice: Kohei Amasaki }
  soundtrack:
    - { type: opening, title: Long shot, artist: Mayu Maeshima }
    - { type: ending, title: Believe in you, artist: nonoc }

- id: 42205
  title: Shaman King (2021)
  titlePt: Shaman King
  format: tv
  episodes: 52
  duration: 23
  season: spring
  year: 2021
  studios: [Bridge]
  source: manga
  genres: [action, adventure, comedy, supernatural, shounen]
  score: 6.7
  synopsis: >-
    Yoh Asakura chega a Tóquio em busca de um espírito parceiro para a Luta dos Xamãs e o encontra no samurai
    Amidamaru. Com o amigo Manta e a exigente noiva Anna, enfrenta rivais como Tao Ren pelo direito de se unir ao
    Grande Espírito. Esta nova adaptação acompanha o mangá até o final.

- id: 42249
  title: Tokyo Revengers
  format: tv
  episodes: 24
  duration: 23
  season: spring
  year: 2021
  studios: [LIDENFILMS]
  source: manga
  genres: [action, drama, shounen]
  sequel: 50608
  score: 7.8
  synopsis: >-
    Aos 26 anos e sem rumo, Takemichi Hanagaki vê na TV que Hinata, sua única namorada, morreu por causa da gangue
    Tokyo Manji. Empurrado nos trilhos do trem, ele acorda doze anos no passado. Chorão e ruim de briga, precisa se
    aproximar dos líderes Mikey e Draken para mudar o que a gangue vai se tornar.
  cast:
    - { character: Takemichi Hanagaki, voice: Yuki Shin }
    - { character: Manjirou Sano, voice: Yu Hayashi }
    - { character: Hinata Tachibana, voice: Azumi Waki }
  soundtrack:
    - { type: opening, title: Cry Baby, artist: Official HIGE DANdism }
    - { type: ending, title: Koko de Iki wo Shite, artist: eill }

- id: 42310
  title: "Cyberpunk: Edgerunners"
  titlePt: "Cyberpunk: Mercenários"
  format: ona
  episodes: 10
  duration: 25
  season: summer
  year: 2022
  studios: [Trigger]
  source: game
  genres: [action, sci-fi, drama]
  score: 8.6
  synopsis: >-
    David Martinez é o aluno pobre de uma academia de elite em Night City, até perder de uma vez o pouco que tinha.
    Ele instala na coluna um implante militar que o deixa mais rápido que as balas e, por meio da hacker Lucy, entra
    para um bando de mercenários. Cada nova peça no corpo cobra um pouco da sanidade.
  cast:
    - { character: David Martinez, voice: KENN }
    - { character: Lucy, voice: Aoi Yuki }
    - { character: Maine, voice: Hiroki Tochi }
    - { character: Rebecca, voice: Tomoyo Kurosawa }
  soundtrack:
    - { type: opening, title: This Fffire, artist: Franz Ferdinand }
    - { type: ending, title: Let You Down, artist: Dawid Podsiadło }

- id: 42340
  title: Meikyuu Black Company
  aliases: [The Dungeon of Black Company]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2021
  studios: [Silver Link.]
  source: manga
  genres: [comedy, fantasy, isekai]
  score: 7.2
  synopsis: >-
    Kinji Ninomiya investiu tão bem que nunca mais precisaria trabalhar, até um portal jogá-lo num mundo onde acaba
    endividado e minerando dezesseis horas por dia. Sem escrúpulo algum, alia-se ao lagarto Wanibe e à faminta
    dragoa Rim para derrubar a empresa que o explora e passar a explorar os outros.

- id: 42351
  title: Senpai ga Uzai Kouhai no Hanashi
  aliases: [My Senpai Is Annoying]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2021
  studios: [Doga Kobo]
  source: manga
  genres: [comedy, romance]
  score: 7.6
  synopsis: >-
    Futaba Igarashi quer ser levada a sério no setor de vendas, mas é baixinha e seu veterano, o enorme e barulhento
    Takeda, vive afagando sua cabeça. Ela jura que o acha insuportável. Os colegas Sakurai e Kazama, que têm seu
    próprio romance em banho-maria, assistem de camarote à negação.

- id: 42361
  title: "Ijiranaide, Nagatoro-san"
  titlePt: "Não Mexa Comigo, Nagatoro"
  aliases: ["Don't Toy with Me, Miss Nagatoro"]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2021
  studios: [Telecom Animation Film]
  source: manga
  genres: [comedy, romance, school]
  sequel: 50197
  score: 7.2
  synopsis: >-
    Um veterano retraído só queria desenhar em paz, mas a caloura Nagatoro vê seu mangá na biblioteca e zomba dele
    até fazê-lo chorar. Ela passa a aparecer todo dia na sala de artes com uma provocação nova. Aos poucos, o Senpai
    sai da concha e repara que ela não deixa mais ninguém implicar com ele.
  cast:
    - { character: Hayase Nagatoro, voice: Sumire Uesaka }
    - { character: Senpai, voice: Daiki Yamashita }
    - { character: Gamo, voice: Mikako Komatsu }
  soundtrack:
    - { type: opening, title: Easy Love, artist: Sumire Uesaka }

- id: 42897
  title: Horimiya
  format: tv
  episodes: 13
  duration: 23
  season: winter
  year: 2021
  studios: [CloverWorks]
  source: manga
  genres: [comedy, romance, school, shounen]
  score: 8.2
  synopsis: >-
    Na escola, Kyouko Hori é a garota popular e Izumi Miyamura, o esquisito calado. Fora dela, Hori passa as tardes
    cuidando da casa e do irmãozinho, e Miyamura anda de piercings e tatuagens. Um encontro casual expõe os dois
    lados, e o segredo dividido vira visita diária, amizade e algo mais.
  cast:
    - { character: Kyouko Hori, voice: Haruka Tomatsu }
    - { character: Izumi Miyamura, voice: Koki Uchiyama }
    - { character: Tooru Ishikawa, voice: Seiichiro Yamashita }
  soundtrack:
    - { type: opening, title: Iro Kousui, artist: Yoh Kamiyama }
    - { type: ending, title: Yakusoku, artist: Friends }

- id: 42916
  title: "Sword Art Online: Progressive Movie - Hoshi Naki Yoru no Aria"
  titlePt: "Sword Art Online Progressive: Ária de uma Noite sem Estrelas"
  format: movie
  episodes: 1
  duration: 97
  season: fall
  year: 2021
  studios: [A-1 Pictures]
  source: light-novel
  genres: [action, adventure, fantasy]
  sequel: 50275
  score: 7.9
  synopsis: >-
    Asuna Yuuki nunca tinha jogado online quando experimenta o NerveGear do irmão e fica presa em Aincrad, onde
    morrer é definitivo. A amiga Mito, jogadora experiente, promete protegê-la. O filme reconta o primeiro andar
    pelos olhos de Asuna, do pânico inicial ao encontro com um espadachim solitário.

- id: 42923
  title: "SK∞"
  titlePt: SK8 the Infinity
  aliases: [SK8]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2021
  studios: [Bones]
  source: original
  genres: [comedy, sports]
  score: 8.0
  synopsis: >-
    Em Okinawa, Reki vive para o skate e para a S, uma corrida clandestina e sem regras numa mina abandonada. Ele
    leva até lá Langa, aluno recém-chegado do Canadá que nunca subiu numa prancha com rodas, mas fez snowboard a
    vida toda. O talento do novato chama a atenção dos veteranos e do temido Adam.
  cast:
    - { character: Reki Kyan, voice: Tasuku Hatanaka }
    - { character: Langa Hasegawa, voice: Chiaki Kobayashi }
    - { character: Adam, voice: Takehito Koyasu, villain: true }
  soundtrack:
    - { type: opening, title: Paradise, artist: Rude-α }
    - { type: ending, title: Infinity, artist: Yuuri }

- id: 42938
  title: "Fruits Basket: The Final"
  titlePt: "Fruits Basket: Temporada Final"
  aliases: [Furuba 3]
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2021
  studios: [TMS Entertainment]
  source: manga
  genres: [drama, romance, supernatural, shoujo]
  prequel: 40417
  score: 9.0
  synopsis: >-
    Tohru Honda agora conhece o segredo de Akito e tem pouco tempo para quebrar a maldição do zodíaco antes que Kyo
    seja trancafiado. O laço que prende os Sohma dá sinais de desgaste, e isso torna quem chefia a família ainda
    mais instável. Para ajudar os outros, Tohru terá de admitir o que ela mesma deseja.
  cast:
    - { character: Tohru Honda, voice: Manaka Iwami }
    - { character: Kyo Sohma, voice: Yuma Uchida }
    - { character: Yuki Sohma, voice: Nobunaga Shimazaki }
    - { character: Akito Sohma, voice: Maaya Sakamoto }
  soundtrack:
    - { type: opening, title: Pleasure, artist: WARPs UP }
    - { type: ending, title: Haru Urara, artist: GENIC }

- id: 42963
  title: "Kanojo, Okarishimasu 2nd Season"
  titlePt: Rent-a-Girlfriend 2
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2022
  studios: [TMS Entertainment]
  source: manga
  genres: [comedy, romance, shounen]
  prequel: 40839
  sequel: 53050
  score: 6.7
  synopsis: >-
    Kazuya continua alugando encontros com Chizuru e sustentando para as duas avós a mentira do namoro. Ao vê-la
    atuar numa peça, decide apoiar como puder seu sonho de ser atriz. Ruka cobra o posto de namorada de verdade,
    Sumi treina para vencer a timidez, e a ex, Mami, está cada vez mais desconfiada.
