- id: 7054
  title: Kaichou wa Maid-sama!
  titlePt: Maid Sama!
  aliases: [Kaichou wa Maid-sama]
  format: tv
  episodes: 26
  duration: 24
  season: spring
  year: 2010
  studios: [J.C.Staff]
  source: manga
  genres: [comedy, romance, school, shoujo]
  score: 8.0
  synopsis: >-
    Misaki Ayuzawa preside com mão de ferro o grêmio de um colégio que até pouco tempo atrás só aceitava meninos.
    Ninguém ali imagina que, depois da aula, ela veste avental e atende num maid café para ajudar nas contas de
    casa. Quem descobre é justamente Takumi Usui, o mais popular da escola, que guarda o segredo e vira freguês.
  cast:
    - { character: Misaki Ayuzawa, voice: Ayumi Fujimura }
    - { character: Takumi Usui, voice: Nobuhiko Okamoto }
    - { character: Sakura Hanazono, voice: Kana Hanazawa }
    - { character: Hinata Shintani, voice: Atsushi Abe }
  soundtrack:
    - { type: opening, title: My Secret, artist: Saaya Mizuno }
    - { type: ending, title: Yokan, artist: heidi. }

- id: 7059
  title: "Black★Rock Shooter (OVA)"
  aliases: [Black Rock Shooter, BRS]
  format: ova
  episodes: 1
  duration: 52
  season: summer
  year: 2010
  studios: [Ordet]
  source: other
  genres: [action, drama, slice-of-life, school]
  score: 7.0
  synopsis: >-
    No primeiro dia de aula, a agitada Mato Kuroi puxa conversa com a reservada Yomi, e as duas ficam inseparáveis.
    Uma troca de turma e uma nova colega bastam para afastá-las, até que Yomi desaparece. Em paralelo, num mundo de
    ruínas, uma garota com uma chama azul no olho trava um duelo que espelha essa amizade.

- id: 7088
  title: Ichiban Ushiro no Daimaou
  aliases: [Demon King Daimao]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2010
  studios: [Artland]
  source: light-novel
  genres: [action, comedy, fantasy, ecchi, school]
  score: 6.7
  synopsis: >-
    Akuto Sai entra na Academia de Magia Constant sonhando em virar sumo sacerdote e fazer o bem. Só que o teste
    vocacional, que nunca erra, anuncia sua futura profissão: Rei Demônio. Temido pelos colegas, caçado pela
    representante de turma Junko e vigiado pela androide Korone, ele piora a própria fama a cada boa ação.
  cast:
    - { character: Akuto Sai, voice: Takashi Kondo }
    - { character: Junko Hattori, voice: Yoko Hikasa }
    - { character: Keena Soga, voice: Aki Toyosaki }
    - { character: Korone, voice: Aoi Yuki }
    - { character: Fujiko Eto, voice: Shizuka Ito }
  soundtrack:
    - { type: opening, title: "REALOVE:REALIFE", artist: Sphere }
    - { type: ending, title: Everyday sunshine line!, artist: Natsuko Aso }

- id: 7148
  title: Ladies versus Butlers!
  aliases: [Ladies vs. Butlers!]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2010
  studios: [Xebec]
  source: light-novel
  genres: [comedy, romance, ecchi, school]
  score: 6.6
  synopsis: >-
    Akiharu Hino se matricula no curso de mordomos da Academia Hakureiryo, frequentada por herdeiras, e sua cara de
    delinquente causa pânico logo na chegada. Ele ainda reencontra Tomomi, que o atormentava na infância. Entre uma
    aula de etiqueta e outra, vira motivo de disputa entre ela e a orgulhosa Selnia.

- id: 7193
  title: Aoi Bungaku Series
  aliases: [Blue Literature]
  format: tv
  episodes: 12
  duration: 22
  season: fall
  year: 2009
  studios: [Madhouse]
  source: novel
  genres: [drama, historical, psychological, suspense]
  score: 7.7
  synopsis: >-
    Seis clássicos da literatura japonesa ganham adaptações independentes, cada qual com seu estilo. A antologia
    abre com Declínio de um Homem, de Osamu Dazai, sobre um jovem que só sabe conviver fingindo. Seguem-se textos de
    Ango Sakaguchi, Natsume Soseki e Ryunosuke Akutagawa, que tratam de culpa, lealdade e obsessão.

- id: 7311
  title: Suzumiya Haruhi no Shoushitsu
  aliases: [The Disappearance of Haruhi Suzumiya, O Desaparecimento de Haruhi Suzumiya]
  format: movie
  episodes: 1
  duration: 162
  season: winter
  year: 2010
  studios: [Kyoto Animation]
  source: light-novel
  genres: [mystery, sci-fi, supernatural, school]
  prequel: 4382
  score: 8.6
  synopsis: >-
    A uma semana do Natal, Kyon chega à escola e percebe que ninguém ouviu falar de Haruhi Suzumiya. A Brigada SOS
    nunca existiu, Mikuru não o reconhece e Yuki Nagato é apenas uma aluna tímida do clube de literatura. Diante da
    vida normal que sempre disse querer, ele sai atrás de alguma pista do mundo de que se lembra.
  cast:
    - { character: Kyon, voice: Tomokazu Sugita }
    - { character: Haruhi Suzumiya, voice: Aya Hirano }
    - { character: Yuki Nagato, voice: Minori Chihara }
    - { character: Mikuru Asahina, voice: Yuko Goto }
    - { character: Itsuki Koizumi, voice: Daisuke Ono }
  soundtrack:
    - { type: opening, title: "Bouken Desho Desho?", artist: Aya Hirano }
    - { type: ending, title: Yasashii Boukyaku, artist: Minori Chihara }

- id: 7334
  title: "Bakugan Battle Brawlers: Gundalian Invaders"
  titlePt: "Bakugan: Os Invasores Gundalianos"
  aliases: [Bakugan 3]
  format: tv
  episodes: 39
  duration: 24
  season: spring
  year: 2010
  studios: [TMS Entertainment]
  source: original
  genres: [action, adventure, fantasy, sci-fi]
  prequel: 5337
  sequel: 10330
  score: 6.4
  synopsis: >-
    Dan, Shun e Marucho passam os dias no Interespaço Bakugan, arena virtual que construíram com a ajuda do
    misterioso Ren. O lugar vira campo de recrutamento para uma guerra entre os planetas Gundalia e Neathia. Quando
    a princesa Fabia aparece pedindo socorro, os Guerreiros precisam descobrir qual dos lados diz a verdade.
  cast:
    - { character: Dan Kuso, voice: Yu Kobayashi }
    - { character: Drago, voice: Keiji Fujiwara }
    - { character: Shun Kazami, voice: Chihiro Suzuki }
    - { character: Marucho, voice: Ryo Hirohashi }

- id: 7338
  title: "Darker than Black: Kuro no Keiyakusha Gaiden"
  aliases: ["Darker than Black: Gaiden", "Darker than Black: Origins"]
  format: special
  episodes: 4
  duration: 24
  season: winter
  year: 2010
  studios: [Bones]
  source: original
  genres: [action, mystery, sci-fi]
  prequel: 2025
  sequel: 6573
  score: 7.9
  synopsis: >-
    Fugindo do Sindicato, Hei e Yin se passam por recém-casados em Okinawa, mas outros Contratantes logo acham seu
    rastro. A cada ataque fica mais claro que algo está despertando na garota, uma Doll que não deveria ter vontade
    própria. Os quatro episódios cobrem o intervalo entre as duas temporadas da série.

- id: 7465
  title: Eve no Jikan (Movie)
  aliases: [Time of Eve]
  format: movie
  episodes: 1
  duration: 106
  season: winter
  year: 2010
  studios: [Studio Rikka]
  source: original
  genres: [sci-fi, slice-of-life, drama]
  score: 8.0
  synopsis: >-
    Rikuo trata Sammy, a androide da família, como eletrodoméstico, até notar um desvio nos registros dela. Com o
    amigo Masaki, refaz o trajeto e chega a um café cuja única regra é não distinguir humanos de robôs. Conversando
    com fregueses que não sabe classificar, ele passa a olhar de outro jeito para quem lhe serve o café.

- id: 7472
  title: "Gintama Movie 1: Shinyaku Benizakura-hen"
  aliases: ["Gintama: The Movie"]
  format: movie
  episodes: 1
  duration: 95
  season: spring
  year: 2010
  studios: [Sunrise]
  source: manga
  genres: [action, comedy, sci-fi, historical, shounen]
  score: 8.5
  synopsis: >-
    Katsura some depois de cruzar com um assassino de rua, e Shinpachi e Kagura saem à sua procura. Gintoki, por sua
    vez, é contratado por dois irmãos ferreiros para recuperar a Benizakura, uma espada que parece viva. As duas
    pistas levam a Takasugi, antigo companheiro de guerra, nesta nova versão do arco exibido na TV.

- id: 7590
  title: Mayoi Neko Overrun!
  aliases: [Stray Cats Overrun!]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2010
  studios: [AIC]
  source: light-novel
  genres: [comedy, romance, ecchi, school]
  score: 6.6
  synopsis: >-
    Takumi Tsuzuki toca a confeitaria Stray Cats enquanto a irmã adotiva roda o mundo ajudando desconhecidos. Quem
    lhe dá uma mão é Fumino, amiga que sempre diz o contrário do que sente. Um dia a irmã traz da rua Nozomi, garota
    calada com jeito de gato, e a ricaça Chise resolve juntar todos num clube.

- id: 7592
  title: Nurarihyon no Mago
  titlePt: "Nura: A Ascensão do Clã das Sombras"
  aliases: ["Nura: Rise of the Yokai Clan", Nuramago]
  format: tv
  episodes: 24
  duration: 24
  season: summer
  year: 2010
  studios: [Studio Deen]
  source: manga
  genres: [action, supernatural, shounen]
  sequel: 10049
  score: 7.6
  synopsis: >-
    Rikuo Nura tem um quarto de sangue youkai e mora numa mansão cheia de criaturas que o veem como futuro chefe.
    Ele só quer ser um estudante normal, para desgosto do avô Nurarihyon. Quando facções rivais ameaçam o clã e seus
    colegas, a noite traz à tona outro Rikuo, altivo e pronto para liderar o cortejo dos cem demônios.

- id: 7593
  title: Kiss x Sis (TV)
  aliases: [Kissxsis]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2010
  studios: [feel.]
  source: manga
  genres: [comedy, romance, ecchi, school, seinen]
  score: 6.5
  synopsis: >-
    Keita Suminoe precisa estudar para o exame de admissão do colégio, mas sossego é o que menos existe em sua casa.
    As gêmeas Ako e Riko, que entraram para a família com o novo casamento do pai, disputam a atenção dele o dia
    inteiro. Entre aulas de reforço e mal-entendidos, a data da prova vai chegando.
  cast:
    - { character: Keita Suminoe, voice: Ken Takeuchi }
    - { character: Ako Suminoe, voice: Ayana Taketatsu }
    - { character: Riko Suminoe, voice: Yuiko Tatsumi }
    - { character: Yuzuki Kiryu, voice: Asami Imai }
  soundtrack:
    - { type: opening, title: Balance KISS, artist: "Ayana Taketatsu & Yuiko Tatsumi" }
    - { type: ending, title: Our Steady Boy, artist: "Yui Ogura & Kaori Ishihara" }

- id: 7647
  title: Arakawa Under the Bridge
  aliases: [Arakawa]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2010
  studios: [Shaft]
  source: manga
  genres: [comedy, romance, seinen]
  sequel: 9074
  score: 7.6
  synopsis: >-
    Kou Ichinomiya foi criado para nunca dever nada a ninguém. Ao ser salvo de um afogamento por Nino, que mora sob
    a ponte e diz ser de Vênus, aceita pagar como ela pede: sendo seu namorado. O herdeiro se muda para a margem do
    rio, onde o prefeito se veste de kappa e a freira é um ex-soldado armado.

- id: 7662
  title: Shinrei Tantei Yakumo
  aliases: [Psychic Detective Yakumo]
  format: tv
  episodes: 13
  duration: 25
  season: fall
  year: 2010
  studios: [Bee Train]
  source: novel
  genres: [mystery, horror, supernatural]
  score: 7.3
  synopsis: >-
    O universitário Yakumo Saito nasceu com um olho vermelho que enxerga os mortos e prefere distância dos vivos.
    Haruka Ozawa o procura para ajudar uma amiga possuída e não sai mais de perto. Com o detetive Goto, eles
    esclarecem crimes ouvindo as vítimas, e vários casos apontam para um homem de dois olhos vermelhos.

- id: 7674
  title: Bakuman.
  aliases: [Bakuman]
  format: tv
  episodes: 25
  duration: 24
  season: fall
  year: 2010
  studios: [J.C.Staff]
  source: manga
  genres: [comedy, drama, romance, shounen]
  sequel: 10030
  score: 8.2
  synopsis: >-
    Moritaka Mashiro desenha bem, mas desistiu dos mangás depois de ver o que a profissão fez com o tio. O colega
    Akito Takagi, que escreve, o convence a formar uma dupla e tentar a revista Shonen Jack. Há um incentivo a mais:
    Miho Azuki, aspirante a dubladora, aceita se casar com ele quando a obra dos dois virar anime.
  cast:
    - { character: Moritaka Mashiro, voice: Atsushi Abe }
    - { character: Akito Takagi, voice: Satoshi Hino }
    - { character: Miho Azuki, voice: Saori Hayami }
    - { character: Eiji Niizuma, voice: Nobuhiko Okamoto }
    - { character: Kaya Miyoshi, voice: Sayuri Yahagi }
  soundtrack:
    - { type: opening, title: Blue Bird, artist: Kobukuro }
    - { type: ending, title: "BAKUROCK ~Mirai no Rinkakusen~", artist: YA-KYIM }

- id: 7711
  title: Karigurashi no Arrietty
  titlePt: O Mundo dos Pequeninos
  aliases: [The Secret World of Arrietty, Arrietty]
  format: movie
  episodes: 1
  duration: 94
  season: summer
  year: 2010
  studios: [Studio Ghibli]
  source: novel
  genres: [fantasy, adventure]
  score: 7.9
  synopsis: >-
    Arrietty tem poucos centímetros de altura e vive com os pais sob o assoalho de uma casa de campo, pegando
    emprestado o que ninguém vai notar. Na primeira expedição atrás de açúcar, é vista por Sho, menino que repousa
    ali antes de uma cirurgia. Ele só quer ajudar, mas a amizade põe em risco o esconderijo da família.

- id: 7724
  title: Shiki
  aliases: [Corpse Demon]
  format: tv
  episodes: 22
  duration: 23
  season: summer
  year: 2010
  studios: [Daume]
  source: novel
  genres: [horror, mystery, supernatural, suspense, psychological]
  score: 7.7
  synopsis: >-
    No verão em que a família Kirishiki se muda para a mansão do alto do morro, os moradores do vilarejo de Sotoba
    começam a morrer, um após o outro, de uma espécie de anemia. O médico Toshio Ozaki suspeita de epidemia. Já
    Natsuno Yuuki, garoto vindo da cidade, sente que uma colega recém-enterrada continua rondando sua janela.
  cast:
    - { character: Toshio Ozaki, voice: Toru Okawa }
    - { character: Natsuno Yuuki, voice: Koki Uchiyama }
    - { character: Sunako Kirishiki, voice: Aoi Yuki }
    - { character: Seishin Muroi, voice: Kazuyuki Okitsu }
    - { character: Megumi Shimizu, voice: Haruka Tomatsu }
  soundtrack:
    - { type: opening, title: Kuchizuke, artist: BUCK-TICK }
    - { type: opening, title: Calendula Requiem, artist: kanon x kanon }
    - { type: ending, title: walk no Yakusoku, artist: nangi }
    - { type: ending, title: Gekka Reijin, artist: BUCK-TICK }

- id: 7769
  title: Ookami-san to Shichinin no Nakama-tachi
  aliases: [Okami-san and Her Seven Companions]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2010
  studios: [J.C.Staff]
  source: light-novel
  genres: [comedy, romance, school]
  score: 7.2
  synopsis: >-
    Ryoko Ookami resolve no soco os pedidos que chegam ao Banco Otogi, clube escolar que presta favores para cobrar
    depois. Ryoshi, rapaz que entra em pânico quando olham para ele, se declara e vira seu parceiro de missões. Cada
    caso parodia um conto de fadas, com uma narradora que não poupa ninguém.

- id: 7785
  title: Yojouhan Shinwa Taikei
  titlePt: The Tatami Galaxy
  aliases: [Tatami Galaxy]
  format: tv
  episodes: 11
  duration: 23
  season: spring
  year: 2010
  studios: [Madhouse]
  source: novel
  genres: [comedy, mystery, romance, psychological, avant-garde]
  score: 8.6
  synopsis: >-
    Um universitário de Kyoto tem certeza de que desperdiçou dois anos por ter entrado no clube errado e conhecido o
    diabólico Ozu. O relógio então volta, e ele escolhe outro: tênis, cinema, ciclismo, uma sociedade secreta. Em
    todas as versões, persegue uma vida cor-de-rosa e adia uma promessa simples feita à caloura Akashi.

- id: 7791
  title: K-On!!
  aliases: [K-On! Season 2, K-On 2]
  format: tv
  episodes: 26
  duration: 24
  season: spring
  year: 2010
  studios: [Kyoto Animation]
  source: manga
  genres: [comedy, slice-of-life, music, school]
  prequel: 5680
  sequel: 9617
  score: 8.2
  synopsis: >-
    Yui, Mio, Ritsu e Tsumugi chegam ao último ano do colégio, todas na mesma sala e ainda mais dedicadas ao chá com
    bolo do que aos ensaios. Entre a excursão a Kyoto, os vestibulares e o festival escolar, a banda Ho-kago Tea
    Time tenta recrutar calouras, já que Azusa ficará sozinha no clube depois da formatura.
  cast:
    - { character: Yui Hirasawa, voice: Aki Toyosaki }
    - { character: Mio Akiyama, voice: Yoko Hikasa }
    - { character: Ritsu Tainaka, voice: Satomi Sato }
    - { character: Tsumugi Kotobuki, voice: Minako Kotobuki }
    - { character: Azusa Nakano, voice: Ayana Taketatsu }
  soundtrack:
    - { type: opening, title: GO! GO! MANIAC, artist: Ho-kago Tea Time }
    - { type: opening, title: Utauyo!! MIRACLE, artist: Ho-kago Tea Time }
    - { type: ending, title: Listen!!, artist: Ho-kago Tea Time }
    - { type: ending, title: "NO, Thank You!", artist: Ho-kago Tea Time }

- id: 7817
  title: B-gata H-kei
  aliases: [Yamada's First Time]
  format: tv
  episodes: 12
  duration: 23
  season: spring
  year: 2010
  studios: [Hal Film Maker]
  source: manga
  genres: [comedy, romance, ecchi, school, seinen]
  score: 6.8
  synopsis: >-
    Yamada chega ao ensino médio se gabando de que fará cem conquistas, embora nunca tenha nem beijado. Para
    começar, escolhe Kosuda, o colega mais sem graça que encontra. Como ela foge sempre que ele corresponde, o rapaz
    não entende nada, e o grande plano vai virando um primeiro amor dos mais desajeitados.
