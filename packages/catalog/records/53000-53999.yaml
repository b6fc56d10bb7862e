- id: 53065
  title: Sono Bisque Doll wa Koi wo Suru Season 2
  titlePt: My Dress-Up Darling 2
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2025
  studios: [CloverWorks]
  source: manga
  genres: [comedy, romance, school, seinen]
  prequel: 48736
  score: 8.2
  synopsis: >-
    Marin já sabe que está apaixonada por Gojou, mas é mais fácil falar do próximo cosplay. Novos trajes pedem novas
    técnicas e apresentam à dupla outros praticantes do hobby. Quando chega o festival da escola, Gojou tem de
    mostrar à turma inteira a habilidade que passou a vida escondendo.

- id: 53126
  title: Yamada-kun to Lv999 no Koi wo Suru
  aliases: [My Love Story with Yamada-kun at Lv999]
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2023
  studios: [Madhouse]
  source: manga
  genres: [comedy, romance]
  score: 7.8
  synopsis: >-
    Trocada por uma garota que o namorado conheceu num jogo online, a universitária Akane Kinoshita desconta a raiva
    nos monstros do mesmo jogo. Num evento presencial, esbarra em Yamada, colega de guilda e jogador profissional,
    tão bonito quanto indiferente a romance. A convivência com a guilda vai curando a fossa.
  cast:
    - { character: Akane Kinoshita, voice: Inori Minase }
    - { character: Akito Yamada, voice: Koki Uchiyama }
    - { character: Eita Sasaki, voice: Natsuki Hanae }
  soundtrack:
    - { type: opening, title: Gradation, artist: KANA-BOON feat. Yuho Kitazawa }
    - { type: ending, title: Trick Art, artist: Ryujin Kiyoshi }

- id: 53223
  title: Kingdom 5th Season
  titlePt: Kingdom 5ª temporada
  format: tv
  episodes: 13
  duration: 24
  season: winter
  year: 2024
  studios: [Pierrot, Studio Signpost]
  source: manga
  genres: [action, historical, military, seinen]
  prequel: 50160
  sequel: 61517
  score: 8.7
  synopsis: >-
    A unidade Hi Shin é enviada às colinas de Kokuyo, uma floresta fechada na fronteira com Zhao, sob o comando de
    Kanki. O general, ex-chefe de bandidos, vence por meios que Shin e Kyokai não conseguem engolir. Além de
    enfrentar o paciente Keisha, eles terão de decidir que tipo de exército querem ser.
  cast:
    - { character: Shin, voice: Masakazu Morita }
    - { character: Kyokai, voice: Yoko Hikasa }
    - { character: Karyo Ten, voice: Rie Kugimiya }
    - { character: Kanki, voice: Kentaro Ito }
  soundtrack:
    - { type: opening, title: "Michibika, Hikari", artist: DeNeel }
    - { type: ending, title: RULERS, artist: Novel Core }

- id: 53273
  title: "JoJo no Kimyou na Bouken Part 6: Stone Ocean Part 3"
  titlePt: "JoJo's Bizarre Adventure: Stone Ocean, Parte 3"
  format: ona
  episodes: 14
  duration: 24
  season: fall
  year: 2022
  studios: [David Production]
  source: manga
  genres: [action, adventure, supernatural, shounen]
  prequel: 51367
  score: 8.5
  synopsis: >-
    O padre Pucci deixou a prisão rumo a Cabo Canaveral, onde espera a lua nova para completar o plano de DIO e
    alcançar o que chama de paraíso. Jolyne, Ermes e Emporio precisam fugir para detê-lo, seguidos por Weather
    Report e Anasui. A disputa de gerações da família Joestar caminha para o desfecho.

- id: 53393
  title: Tengoku Daimakyou
  titlePt: Ilusão Celestial
  aliases: [Heavenly Delusion]
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2023
  studios: [Production I.G]
  source: manga
  genres: [adventure, mystery, sci-fi, seinen]
  score: 8.2
  synopsis: >-
    Quinze anos depois do colapso do Japão, Kiruko escolta o garoto Maru por ruínas infestadas de devoradores de
    gente, em busca de um lugar chamado Paraíso. Em outra parte, Tokio cresce com outras crianças numa instalação
    murada e recebe uma pergunta que nunca lhe ocorrera: quer ir para fora do lado de fora?
  cast:
    - { character: Maru, voice: Gen Sato }
    - { character: Kiruko, voice: Sayaka Senbongi }
    - { character: Tokio, voice: Hibiku Yamamura }
  soundtrack:
    - { type: opening, title: innocent arrogance, artist: BiSH }
    - { type: ending, title: Daremo Karemo Dokomo Nanimo Shiranai, artist: ASOBI Doumei }

- id: 53411
  title: Buddy Daddies
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2023
  studios: [P.A. Works]
  source: original
  genres: [action, comedy]
  score: 8.0
  synopsis: >-
    Kazuki e Rei dividem o apartamento e os serviços de matador de aluguel. Numa missão de Natal, a pequena Miri, de
    quatro anos, aparece no meio do tiroteio procurando o pai, e os dois acabam levando-a para casa. Vaga na creche,
    birra e lancheira se mostram mais difíceis que qualquer contrato.

- id: 53446
  title: Tondemo Skill de Isekai Hourou Meshi
  aliases: [Campfire Cooking in Another World with My Absurd Skill]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2023
  studios: [MAPPA]
  source: light-novel
  genres: [adventure, comedy, fantasy, gourmet, isekai]
  score: 7.6
  synopsis: >-
    Invocado por engano junto com três heróis, o assalariado Mukouda só ganhou a habilidade de fazer compras num
    supermercado online. Ele escapa da corte e cai na estrada. O cheiro de sua comida atrai Fel, um lobo lendário
    que se declara seu familiar em troca de três refeições por dia, e depois o slime Sui.

- id: 53447
  title: Tu Bian Yingxiong X
  titlePt: To Be Hero X
  format: ona
  episodes: 24
  duration: 24
  season: spring
  year: 2025
  source: original
  genres: [action, drama]
  score: 8.7
  synopsis: >-
    A confiança do público é o que dá poderes aos heróis: se gente suficiente acredita que alguém voa, essa pessoa
    voa. O publicitário Lin Ling descobre o peso disso ao ser posto no lugar de Nice, o herói perfeito. Cada arco
    segue um dos dez primeiros do ranking, todos de olho no posto do misterioso X.
  cast:
    - { character: "X", voice: Mamoru Miyano }
    - { character: Nice, voice: Natsuki Hanae }
    - { character: Queen, voice: Kana Hanazawa }
    - { character: Lucky Cyan, voice: Inori Minase }
  soundtrack:
    - { type: opening, title: INERTIA, artist: "SawanoHiroyuki[nZk]:Rei" }
    - { type: ending, title: KONTINUUM, artist: SennaRin }

- id: 53580
  title: Tensei shitara Slime Datta Ken 3rd Season
  titlePt: That Time I Got Reincarnated as a Slime 3
  format: tv
  episodes: 24
  duration: 23
  season: spring
  year: 2024
  studios: ["8bit"]
  source: light-novel
  genres: [action, comedy, fantasy, isekai]
  prequel: 41487
  score: 7.7
  synopsis: >-
    Reconhecido como Lorde Demônio, Rimuru quer consolidar Tempest com estradas, comércio e uma grande festa de
    apresentação ao mundo. Antes, precisa se entender com a Santa Igreja, que vê nos monstros um inimigo, e com a
    paladina Hinata Sakaguchi. Há quem lucre se os dois voltarem a cruzar espadas.

- id: 53613
  title: Dead Mount Death Play
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2023
  studios: [Geek Toys]
  source: manga
  genres: [action, fantasy, supernatural, seinen]
  sequel: 54743
  score: 7.3
  synopsis: >-
    No instante em que seria destruído por um herói, o necromante conhecido como Deus Cadáver escapa para outro
    mundo e acorda em Shinjuku, no corpo de Polka Shinoyama, um garoto recém-assassinado. Ele só quer uma vida
    tranquila, mas a matadora Misaki ainda está por perto e o submundo logo nota seus poderes.

- id: 53887
  title: Spy x Family Season 2
  format: tv
  episodes: 12
  duration: 24
  season: fall
  year: 2023
  studios: [Wit Studio, CloverWorks]
  source: manga
  genres: [action, comedy, shounen]
  prequel: 50602
  sequel: 59027
  score: 8.0
  synopsis: >-
    A Operação Strix continua entre encontros desastrados, passeios escolares e as aventuras do cão Bond. Desta vez,
    Yor ganha destaque: ela é escalada para proteger uma fugitiva da máfia num cruzeiro de luxo, justamente o navio
    em que Loid e Anya embarcam com passagens ganhas num sorteio.
  cast:
    - { character: Loid Forger, voice: Takuya Eguchi }
    - { character: Anya Forger, voice: Atsumi Tanezaki }
    - { character: Yor Forger, voice: Saori Hayami }
  soundtrack:
    - { type: opening, title: Kura Kura, artist: Ado }
    - { type: ending, title: Todome no Ichigeki, artist: Vaundy feat. Cory Wong }

- id: 53998
  title: "Bleach: Sennen Kessen-hen - Ketsubetsu-tan"
  titlePt: "Bleach: Thousand-Year Blood War - The Separation"
  aliases: [Bleach TYBW 2]
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2023
  studios: [Pierrot]
  source: manga
  genres: [action, adventure, supernatural, shounen]
  prequel: 41467
  sequel: 56784
  score: 8.7
  synopsis: >-
    Yhwach apresenta Uryu Ishida como seu sucessor, para espanto dos próprios soldados, e lança a segunda invasão. O
    Seireitei é engolido pela cidade de gelo dos Quincy, e os capitães precisam lutar sem contar com suas bankai. No
    Palácio Real, Ichigo termina um treinamento do qual todos dependem.
  cast:
    - { character: Ichigo Kurosaki, voice: Masakazu Morita }
    - { character: Uryu Ishida, voice: Noriaki Sugiyama }
    - { character: Rukia Kuchiki, voice: Fumiko Orikasa }
    - { character: Yhwach, voice: Takayuki Sugo, villain: true }
  soundtrack:
    - { type: opening, title: STARS, artist: w.o.d. }
    - { type: ending, title: Endroll, artist: Yoh Kamiyama }
