- id: 50160
  title: Kingdom 4th Season
  titlePt: Kingdom 4ª temporada
  format: tv
  episodes: 26
  duration: 24
  season: spring
  year: 2022
  studios: [Pierrot, Studio Signpost]
  source: manga
  genres: [action, historical, military, seinen]
  prequel: 40682
  sequel: 53223
  score: 8.7
  synopsis: >-
    Qin mal se recuperou da guerra contra a coalizão e já enfrenta uma revolta que envolve Seikyo, irmão do rei.
    Shin disputa com Ouhon os méritos que levam ao posto de general. Na capital, aproxima-se a cerimônia de
    maioridade de Ei Sei, data em que sua longa queda de braço com o chanceler Ryofui terá de acabar.
  cast:
    - { character: Shin, voice: Masakazu Morita }
    - { character: Ei Sei, voice: Jun Fukuyama }
    - { character: Karyo Ten, voice: Rie Kugimiya }
    - { character: Kyokai, voice: Yoko Hikasa }
    - { character: Ryofui, voice: Tessho Genda, villain: true }
  soundtrack:
    - { type: opening, title: "Rei -ray-", artist: SUIREN }
    - { type: ending, title: Genyou, artist: Haku }

- id: 50172
  title: Mob Psycho 100 III
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2022
  studios: [Bones]
  source: manga
  genres: [action, comedy, supernatural]
  prequel: 37510
  score: 8.7
  synopsis: >-
    Um formulário sobre planos de carreira deixa Mob mais aflito do que qualquer assombração. Enquanto ele pensa no
    futuro, o brócolis gigante que brotou no meio da cidade vira objeto de culto e desperta a velha ambição de
    Covinhas. Falta ainda o maior desafio do garoto: dizer a Tsubomi o que sente.
  cast:
    - { character: Shigeo Kageyama, voice: Setsuo Ito }
    - { character: Arataka Reigen, voice: Takahiro Sakurai }
    - { character: Covinhas, voice: Akio Otsuka }
    - { character: Teruki Hanazawa, voice: Yoshitsugu Matsuoka }
  soundtrack:
    - { type: opening, title: "1", artist: MOB CHOIR }
    - { type: ending, title: Cobalt, artist: MOB CHOIR }

- id: 50175
  title: "Yuusha, Yamemasu"
  aliases: [I'm Quitting Heroing]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2022
  studios: [EMT Squared]
  source: light-novel
  genres: [action, comedy, fantasy]
  score: 7.0
  synopsis: >-
    Leo salvou o mundo sozinho e, por ser forte demais, foi expulso pelos humanos. Sem emprego, candidata-se ao
    exército que ele mesmo destruiu. A rainha demônio Echidna o recusa, mas os quatro generais, atolados de
    trabalho, o contratam disfarçado para pôr ordem na logística e na gestão de pessoal.

- id: 50197
  title: "Ijiranaide, Nagatoro-san 2nd Attack"
  titlePt: "Não Mexa Comigo, Nagatoro 2"
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2023
  studios: [OLM]
  source: manga
  genres: [comedy, romance, school]
  prequel: 42361
  score: 7.4
  synopsis: >-
    As provocações de Nagatoro continuam, mas o Senpai já responde a algumas e até toma a iniciativa. Ele visita a
    casa dela, conhece sua irmã mais velha e descobre o passado da garota no judô. Com o último ano chegando, os
    dois começam a se empurrar para a frente, cada um naquilo de que tinha desistido.

- id: 50265
  title: Spy x Family
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2022
  studios: [Wit Studio, CloverWorks]
  source: manga
  genres: [action, comedy, shounen]
  sequel: 50602
  score: 8.4
  synopsis: >-
    Para se aproximar de um político recluso, o espião Twilight precisa arranjar esposa e filha em uma semana. Sob o
    nome de Loid Forger, adota Anya e se casa com Yor, sem saber que a menina lê mentes e que a mulher é assassina
    profissional. A paz entre dois países passa a depender de uma vaga no Colégio Éden.
  cast:
    - { character: Loid Forger, voice: Takuya Eguchi }
    - { character: Anya Forger, voice: Atsumi Tanezaki }
    - { character: Yor Forger, voice: Saori Hayami }
    - { character: Damian Desmond, voice: Natsumi Fujiwara }
  soundtrack:
    - { type: opening, title: Mixed Nuts, artist: Official HIGE DANdism }
    - { type: ending, title: Kigeki, artist: Gen Hoshino }

- id: 50273
  title: Tomodachi Game
  format: tv
  episodes: 12
  duration: 22
  season: spring
  year: 2022
  studios: [Okuruto Noboru]
  source: manga
  genres: [suspense, psychological, shounen]
  score: 7.7
  synopsis: >-
    Yuuichi Katagiri aprendeu que amigos valem mais que dinheiro. Depois que a verba da excursão some, ele e seus
    quatro colegas mais próximos acordam presos num jogo para quitar uma dívida milionária que um deles escondeu.
    Bastaria confiar uns nos outros, mas cada prova premia quem trai, e Yuuichi não é tão ingênuo.

- id: 50330
  title: Bungou Stray Dogs 4th Season
  titlePt: Bungo Stray Dogs 4
  format: tv
  episodes: 13
  duration: 23
  season: winter
  year: 2023
  studios: [Bones]
  source: manga
  genres: [action, mystery, supernatural, seinen]
  prequel: 38003
  sequel: 54898
  score: 8.4
  synopsis: >-
    A temporada começa anos atrás, quando o guarda-costas Fukuzawa conhece um garoto insolente e genial chamado
    Ranpo, encontro que dá origem à Agência de Detetives Armados. No presente, no auge do prestígio, Atsushi e os
    colegas aceitam investigar uma série de assassinatos que esconde uma armadilha.

- id: 50346
  title: Yofukashi no Uta
  titlePt: Call of the Night
  format: tv
  episodes: 13
  duration: 22
  season: summer
  year: 2022
  studios: [LIDENFILMS]
  source: manga
  genres: [romance, supernatural, shounen]
  sequel: 58390
  score: 8.0
  synopsis: >-
    Sem sono e sem vontade de ir à escola, Kou Yamori sai escondido de madrugada e descobre uma cidade só sua.
    Nazuna Nanakusa, a vampira que o leva para passear, parece ter a vida que ele quer. Para ser transformado,
    porém, é preciso estar apaixonado por quem morde, e Kou nem sabe o que é gostar de alguém.
  cast:
    - { character: Kou Yamori, voice: Gen Sato }
    - { character: Nazuna Nanakusa, voice: Sora Amamiya }
    - { character: Akira Asai, voice: Yumiri Hanamori }
  soundtrack:
    - { type: opening, title: Daten, artist: Creepy Nuts }
    - { type: ending, title: Yofukashi no Uta, artist: Creepy Nuts }

- id: 50380
  title: Paripi Koumei
  titlePt: Ya Boy Kongming!
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2022
  studios: [P.A. Works]
  source: manga
  genres: [comedy, music, seinen]
  score: 8.1
  synopsis: >-
    Zhuge Kongming, o grande estrategista dos Três Reinos, morre desejando um mundo em paz e acorda no Halloween de
    Shibuya. Numa boate, comove-se com a voz de Eiko Tsukimi, cantora que ninguém escuta. Ele se nomeia seu
    conselheiro e passa a usar táticas de guerra da China antiga para lotar os shows dela.

- id: 50399
  title: Tian Guan Cifu Er
  aliases: [Heaven Official's Blessing Season 2, TGCF 2]
  format: ona
  episodes: 12
  season: fall
  year: 2023
  studios: [Red Dog Culture House]
  source: web-novel
  genres: [action, adventure, drama, fantasy, historical]
  prequel: 40730
  score: 8.6
  synopsis: >-
    Um pedido de socorro de um oficial celestial leva Xie Lian, o deus mais azarado dos céus, a se infiltrar na
    Cidade Fantasma. O lugar pertence a Hua Cheng, o temido rei dos fantasmas que ele conheceu como San Lang. A
    missão abala a confiança entre os dois e desenterra um episódio sangrento do passado de Xie Lian.

- id: 50416
  title: Skip to Loafer
  aliases: [Skip and Loafer]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2023
  studios: [P.A. Works]
  source: manga
  genres: [drama, school, slice-of-life, seinen]
  score: 8.1
  synopsis: >-
    Mitsumi Iwakura sai de uma cidadezinha litorânea para estudar em Tóquio com a vida planejada até a
    aposentadoria, e se perde no metrô no primeiro dia. Quem a socorre é o tranquilo Sousuke Shima. Sem malícia
    nenhuma, ela vai desarmando colegas que não tinham nada em comum e formando sua turma.

- id: 50425
  title: "Fuufu Ijou, Koibito Miman."
  aliases: ["More Than a Married Couple, but Not Lovers"]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2022
  studios: [Studio Mother]
  source: manga
  genres: [comedy, romance, school, seinen]
  score: 7.6
  synopsis: >-
    Numa escola em que os alunos simulam a vida de casados valendo nota, o introvertido Jirou é sorteado com a gyaru
    Akari. Cada um gosta de outra pessoa, e só as melhores duplas ganham o direito de trocar de par. Eles decidem
    então fingir o casal perfeito, e a encenação vai ficando convincente demais.

- id: 50461
  title: Otome Game Sekai wa Mob ni Kibishii Sekai desu
  aliases: [Trapped in a Dating Sim, Mobseka]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2022
  studios: [ENGI]
  source: light-novel
  genres: [fantasy, romance, isekai, mecha, school]
  score: 7.3
  synopsis: >-
    Obrigado pela irmã a zerar um jogo de namoro que detesta, um rapaz morre e renasce nele como Leon, figurante de
    um reino onde homens comuns não valem nada. Ele usa o que sabe para obter uma nave poderosa e entra na academia
    querendo sossego, mas não resiste a humilhar o príncipe e seus amigos.

- id: 50593
  title: "Natsu e no Tunnel, Sayonara no Deguchi"
  aliases: ["The Tunnel to Summer, the Exit of Goodbyes"]
  format: movie
  episodes: 1
  duration: 83
  season: summer
  year: 2022
  studios: [CLAP]
  source: light-novel
  genres: [drama, mystery, romance]
  score: 7.9
  synopsis: >-
    Dizem que o Túnel de Urashima devolve qualquer coisa a quem entra, e cobra em tempo: segundos lá dentro são
    horas aqui fora. Kaoru Touno, que perdeu a irmã, encontra a passagem. A aluna nova Anzu Hanashiro, que também
    tem um desejo, propõe que a investiguem juntos durante o verão.

- id: 50594
  title: Suzume no Tojimari
  titlePt: Suzume
  format: movie
  episodes: 1
  duration: 121
  season: fall
  year: 2022
  studios: [CoMix Wave Films]
  source: original
  genres: [adventure, fantasy]
  score: 8.2
  synopsis: >-
    A caminho da escola, em Kyushu, Suzume cruza com um rapaz que procura ruínas e acaba abrindo uma porta solitária
    por onde escapam terremotos. Souta, encarregado de fechá-las, é transformado numa cadeirinha de três pernas por
    um gato falante. Os dois sobem o Japão atrás do bicho, trancando porta após porta.

- id: 50602
  title: Spy x Family Part 2
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2022
  studios: [Wit Studio, CloverWorks]
  source: manga
  genres: [action, comedy, shounen]
  prequel: 50265
  sequel: 53887
  score: 8.2
  synopsis: >-
    Anya ganhou sua primeira estrela e quer um cachorro de prêmio. Na busca, esbarra num cão enorme que enxerga o
    futuro e está nas mãos de terroristas. Loid segue tentando chegar a Donovan Desmond, Yor se esforça para parecer
    uma esposa normal, e cada Forger continua escondendo dos outros quem é.
  cast:
    - { character: Loid Forger, voice: Takuya Eguchi }
    - { character: Anya Forger, voice: Atsumi Tanezaki }
    - { character: Yor Forger, voice: Saori Hayami }
  soundtrack:
    - { type: opening, title: Souvenir, artist: Bump of Chicken }
    - { type: ending, title: Shikisai, artist: yama }

- id: 50608
  title: "Tokyo Revengers: Seiya Kessen-hen"
  titlePt: "Tokyo Revengers: Confronto de Natal"
  format: tv
  episodes: 13
  duration: 23
  season: winter
  year: 2023
  studios: [LIDENFILMS]
  source: manga
  genres: [action, drama, shounen]
  prequel: 42249
  sequel: 54918
  score: 7.6
  synopsis: >-
    O futuro continua dando errado, e desta vez a pista leva à gangue Black Dragon. De volta ao passado, Takemichi
    conhece Hakkai Shiba, que vive com a irmã Yuzuha sob a violência do irmão mais velho, Taiju. Com Chifuyu a seu
    lado, ele tenta impedir uma tragédia marcada para a noite de Natal.

- id: 50612
  title: "Dr. Stone: Ryuusui"
  titlePt: "Dr. Stone: Ryusui"
  format: special
  episodes: 1
  duration: 54
  season: summer
  year: 2022
  studios: [TMS Entertainment]
  source: manga
  genres: [adventure, comedy, sci-fi, shounen]
  prequel: 40852
  sequel: 48549
  score: 8.2
  synopsis: >-
    Para chegar ao outro lado do planeta, o Reino da Ciência precisa de um navio e de alguém que saiba comandá-lo.
    Senku reanima Ryusui Nanami, herdeiro milionário e navegador genial que deseja tudo o que vê. Mal acorda, ele
    reinventa o dinheiro e avisa que sem petróleo ninguém zarpa.

- id: 50631
  title: "Komi-san wa, Comyushou desu. 2nd Season"
  titlePt: Komi Can't Communicate 2
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2022
  studios: [OLM]
  source: manga
  genres: [comedy, romance, school, shounen]
  prequel: 48926
  score: 8.0
  synopsis: >-
    O inverno chega e o caderno de amigos de Komi já tem algumas páginas. Tadano conhece Katai, um grandalhão com
    cara de delinquente que sofre da mesma timidez que ela. Entre o Natal, a excursão da escola e o Dia dos
    Namorados, Komi arrisca novas palavras e começa a notar o que sente por seu primeiro amigo.
  cast:
    - { character: Shouko Komi, voice: Aoi Koga }
    - { character: Hitohito Tadano, voice: Gakuto Kajiwara }
    - { character: Najimi Osana, voice: Rie Murakawa }
  soundtrack:
    - { type: opening, title: Ao 100 Iro, artist: Miku Ito }
    - { type: ending, title: Koshaberi Biyori, artist: FantasticYouth }

- id: 50709
  title: Lycoris Recoil
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2022
  studios: [A-1 Pictures]
  source: original
  genres: [action, comedy]
  score: 8.1
  synopsis: >-
    A paz do Japão é mantida em segredo pelas Lycoris, órfãs de uniforme escolar que eliminam criminosos. Punida por
    desobedecer a uma ordem, Takina Inoue é mandada para o café LycoReco, onde vira parceira de Chisato Nishikigi, a
    melhor agente de todas, que desvia de balas, ajuda a vizinhança e se recusa a matar.
  cast:
    - { character: Chisato Nishikigi, voice: Chika Anzai }
    - { character: Takina Inoue, voice: Shion Wakayama }
    - { character: Majima, voice: Yoshitsugu Matsuoka, villain: true }
  soundtrack:
    - { type: opening, title: ALIVE, artist: ClariS }
    - { type: ending, title: Hana no Tou, artist: Sayuri }

- id: 50739
  title: Otonari no Tenshi-sama ni Itsunomanika Dame Ningen ni Sareteita Ken
  aliases: [The Angel Next Door Spoils Me Rotten]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2023
  studios: [Project No.9]
  source: light-novel
  genres: [romance, school]
  score: 7.8
  synopsis: >-
    Amane Fujimiya empresta o guarda-chuva a Mahiru Shiina, a aluna perfeita que todos chamam de anjo, e pega um
    resfriado. Vizinha de porta, ela vem retribuir, se espanta com a bagunça e passa a trazer o jantar. Na escola
    fingem não se conhecer; em casa, dois solitários vão baixando a guarda.

- id: 50796
  title: Kimi wa Houkago Insomnia
  aliases: [Insomniacs After School]
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2023
  studios: [LIDENFILMS]
  source: manga
  genres: [romance, school, slice-of-life, seinen]
  score: 8.1
  synopsis: >-
    Ganta Nakami não dorme à noite e passa o dia mal-humorado. No observatório abandonado da escola, encontra
    cochilando a colega Isaki Magari, que esconde o mesmo problema. Para não perder o refúgio, os dois reabrem o
    clube de astronomia e começam a usar as madrugadas em claro para fotografar o céu.
