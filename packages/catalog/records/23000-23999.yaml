- id: 23079
  title: Glasslip
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2014
  studios: [P.A. Works]
  source: original
  genres: [romance, slice-of-life, supernatural]
  score: 5.4
  synopsis: >-
    Filha de vidreiros numa cidade litorânea, Touko Fukami vê cenas estranhas quando a luz atravessa o vidro. No
    último verão do colégio, conhece Kakeru, recém-chegado que diz ouvir fragmentos do futuro. A presença dele
    desarruma o grupo de amigos da garota, onde vários amores viviam calados por uma regra contra namoros.

- id: 23199
  title: Durarara!!x2 Shou
  aliases: [DRRR!! x2, Durarara 2]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2015
  studios: [Shuka]
  source: light-novel
  genres: [action, mystery, supernatural]
  prequel: 6746
  sequel: 27831
  score: 8.0
  synopsis: >-
    Ikebukuro teve seis meses de calma, até alguém oferecer uma recompensa milionária pela identidade da motoqueira
    sem cabeça. Enquanto Celty foge, chegam ao bairro as irmãs gêmeas de Izaya e uma dupla de assassinos russos.
    Mikado, por sua vez, é procurado por Aoba, calouro interessado demais nos Dollars.

- id: 23233
  title: Shinmai Maou no Testament
  titlePt: The Testament of Sister New Devil
  aliases: [Shinmai Maou]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2015
  studios: [Production IMS]
  source: light-novel
  genres: [action, fantasy, ecchi, romance]
  sequel: 30363
  score: 6.7
  synopsis: >-
    Basara Toujou descobre de uma hora para outra que o pai vai se casar e que ele ganhou duas irmãs. Mio é a
    herdeira do antigo rei dos demônios, e Maria, a súcubo que a serve. Expulso de um clã de heróis, o rapaz decide
    protegê-las, mas o pacto mágico que os une sai ao contrário e faz dele o mestre.
  cast:
    - { character: Basara Toujou, voice: Yuichi Nakamura }
    - { character: Mio Naruse, voice: Ayaka Asai }
    - { character: Maria Naruse, voice: Kaori Fukuhara }
    - { character: Yuki Nonaka, voice: Sarah Emi Bridcutt }
  soundtrack:
    - { type: opening, title: Blade of Hope, artist: sweet ARMS }
    - { type: ending, title: Still Sis, artist: Kaori Sadohara }

- id: 23251
  title: Gugure! Kokkuri-san
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2014
  studios: [TMS Entertainment]
  source: manga
  genres: [comedy, supernatural, shounen]
  score: 7.6
  synopsis: >-
    Kohina mora sozinha, vive de macarrão instantâneo e garante que é uma boneca. Numa brincadeira de invocação,
    chama o espírito de raposa Kokkuri, que vem assombrá-la e acaba assumindo o fogão e a faxina. A casa ainda ganha
    um espírito de cão obcecado pela menina e um tanuki beberrão que não paga as contas.

- id: 23273
  title: Shigatsu wa Kimi no Uso
  titlePt: Your Lie in April
  aliases: [Sua Mentira em Abril]
  format: tv
  episodes: 22
  duration: 22
  season: fall
  year: 2014
  studios: [A-1 Pictures]
  source: manga
  genres: [drama, romance, music, school, shounen]
  score: 8.6
  synopsis: >-
    Pianista prodígio, Kousei Arima deixou de ouvir o som do próprio piano depois da morte da mãe e abandonou os
    palcos. Numa tarde de abril ele conhece Kaori Miyazono, violinista que ignora a partitura e diz gostar de seu
    melhor amigo. Sem pedir licença, ela o nomeia seu acompanhante e o arrasta de volta à música.
  cast:
    - { character: Kousei Arima, voice: Natsuki Hanae }
    - { character: Kaori Miyazono, voice: Risa Taneda }
    - { character: Tsubaki Sawabe, voice: Ayane Sakura }
    - { character: Ryota Watari, voice: Ryota Osaka }
  soundtrack:
    - { type: opening, title: Hikaru Nara, artist: Goose house }
    - { type: ending, title: Kirameki, artist: wacci }
    - { type: ending, title: Orange, artist: "7!!" }

- id: 23277
  title: Saenai Heroine no Sodatekata
  titlePt: "Saekano: How to Raise a Boring Girlfriend"
  aliases: [Saekano]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2015
  studios: [A-1 Pictures]
  source: light-novel
  genres: [comedy, romance, ecchi, school]
  sequel: 30727
  score: 7.5
  synopsis: >-
    Um encontro sob as cerejeiras inspira o otaku Tomoya Aki a criar o jogo de romance perfeito. Sua musa, porém, é
    Megumi Katou, colega tão discreta que ele nem sabia que estudavam juntos. Sem talento para desenhar ou escrever,
    ele precisa convencer a ilustradora Eriri e a romancista Utaha, que não se suportam.
  cast:
    - { character: Tomoya Aki, voice: Yoshitsugu Matsuoka }
    - { character: Megumi Katou, voice: Kiyono Yasuno }
    - { character: Eriri Spencer Sawamura, voice: Saori Onishi }
    - { character: Utaha Kasumigaoka, voice: Ai Kayano }
    - { character: Michiru Hyoudou, voice: Sayuri Yahagi }
  soundtrack:
    - { type: opening, title: Kimiiro Signal, artist: Luna Haruna }
    - { type: ending, title: Colorful., artist: Miku Sawai }

- id: 23281
  title: Psycho-Pass 2
  aliases: [Psycho-Pass Season 2]
  format: tv
  episodes: 11
  duration: 23
  season: fall
  year: 2014
  studios: [Tatsunoko Production]
  source: original
  genres: [action, sci-fi, mystery, suspense, psychological]
  prequel: 13601
  sequel: 21339
  score: 7.4
  synopsis: >-
    Um ano e meio depois do caso Makishima, a inspetora Akane Tsunemori lidera uma Divisão 1 renovada. Uma série de
    crimes deixa sempre a mesma mensagem, "WC?", e aponta para alguém que os sensores do Sistema Sibyl nem conseguem
    enxergar. Quase ninguém além dela acredita que esse fantasma, Kamui, exista.
  cast:
    - { character: Akane Tsunemori, voice: Kana Hanazawa }
    - { character: Nobuchika Ginoza, voice: Kenji Nojima }
    - { character: Mika Shimotsuki, voice: Ayane Sakura }
    - { character: Sakuya Tougane, voice: Keiji Fujiwara }
    - { character: Kirito Kamui, voice: Ryohei Kimura, villain: true }
  soundtrack:
    - { type: opening, title: Enigmatic Feeling, artist: Ling Tosite Sigure }
    - { type: ending, title: Fallen, artist: EGOIST }

- id: 23283
  title: Zankyou no Terror
  titlePt: Terror in Resonance
  aliases: [Terror in Tokyo]
  format: tv
  episodes: 11
  duration: 22
  season: summer
  year: 2014
  studios: [MAPPA]
  source: original
  genres: [mystery, suspense, psychological]
  score: 8.1
  synopsis: >-
    Dois adolescentes que atendem por Nine e Twelve explodem parte de um prédio do governo em Tóquio e passam a
    anunciar novos atentados em vídeos com charadas. O ex-detetive Shibazaki percebe que eles querem ser decifrados.
    No meio do plano cai Lisa, uma estudante solitária que vira cúmplice para sobreviver.
  cast:
    - { character: Nine, voice: Kaito Ishikawa }
    - { character: Twelve, voice: Soma Saito }
    - { character: Lisa Mishima, voice: Atsumi Tanezaki }
    - { character: Kenjirou Shibazaki, voice: Shunsuke Sakuya }
    - { character: Five, voice: Megumi Han, villain: true }
  soundtrack:
    - { type: opening, title: Trigger, artist: Yuuki Ozaki }
    - { type: ending, title: "Dareka, Umi wo.", artist: Aimer }

- id: 23289
  title: Gekkan Shoujo Nozaki-kun
  titlePt: Monthly Girls' Nozaki-kun
  aliases: [Nozaki-kun]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2014
  studios: [Doga Kobo]
  source: manga
  genres: [comedy, romance, school]
  score: 7.8
  synopsis: >-
    Chiyo Sakura junta coragem para se declarar a Nozaki e recebe um autógrafo. O grandalhão de cara séria é, em
    segredo, autor de um mangá shoujo de sucesso, embora não entenda nada de amor. Promovida a assistente, ela
    conhece os colegas excêntricos que servem de modelo para os personagens dele.
  cast:
    - { character: Chiyo Sakura, voice: Ari Ozawa }
    - { character: Umetarou Nozaki, voice: Yuichi Nakamura }
    - { character: Mikoto Mikoshiba, voice: Nobuhiko Okamoto }
    - { character: Yuzuki Seo, voice: Miyuki Sawashiro }
    - { character: Yuu Kashima, voice: Mai Nakahara }
    - { character: Masayuki Hori, voice: Yuki Ono }
  soundtrack:
    - { type: opening, title: Kimi ja Nakya Dame Mitai, artist: Masayoshi Oishi }
    - { type: ending, title: Uraomote Fortune, artist: Ari Ozawa }

- id: 23309
  title: Rail Wars!
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2014
  studios: [Passione]
  source: light-novel
  genres: [action, ecchi]
  score: 6.3
  synopsis: >-
    Num Japão que nunca privatizou as ferrovias, Naoto Takayama sonha com a vida estável de maquinista. O estágio,
    porém, o coloca na segurança dos trens, junto da briguenta Aoi Sakurai, da estudiosa Haruka e do comilão
    Iwaizumi. A equipe lida com batedores de carteira, ameaças de bomba e sabotadores.

- id: 23311
  title: "Garo: Honoo no Kokuin"
  titlePt: "Garo: The Animation"
  aliases: ["Garo: The Carved Seal of Flames"]
  format: tv
  episodes: 24
  duration: 24
  season: fall
  year: 2014
  studios: [MAPPA]
  source: original
  genres: [action, fantasy, supernatural]
  sequel: 28539
  score: 7.4
  synopsis: >-
    Leon nasceu na fogueira em que a mãe foi queimada como bruxa, por ordem do conselheiro Mendoza. Criado na
    estrada pelo pai, Germán, ele herda a armadura dourada de Garo e caça os demônios chamados Horrors. De volta a
    Valiante, seu desejo de vingança cruza com a luta do príncipe Alfonso para retomar o reino.

- id: 23317
  title: "Kuroshitsuji: Book of Murder"
  titlePt: "Black Butler: Book of Murder"
  format: ova
  episodes: 2
  duration: 58
  season: fall
  year: 2014
  studios: [A-1 Pictures]
  source: manga
  genres: [mystery, supernatural, historical, shounen]
  prequel: 22145
  sequel: 31812
  score: 8.1
  synopsis: >-
    A pedido da rainha, Ciel Phantomhive oferece um banquete a convidados ilustres e a um jovem escritor chamado
    Arthur. Uma tempestade isola a mansão, um dos hóspedes aparece morto num quarto trancado e o anfitrião fica sem
    álibi. A noite ainda reserva outros crimes, e nem o mordomo Sebastian parece estar a salvo.

- id: 23321
  title: Log Horizon 2nd Season
  titlePt: Log Horizon 2ª temporada
  aliases: [Log Horizon 2]
  format: tv
  episodes: 25
  duration: 25
  season: fall
  year: 2014
  studios: [Studio Deen]
  source: light-novel
  genres: [action, adventure, fantasy, isekai]
  prequel: 17265
  sequel: 41109
  score: 7.6
  synopsis: >-
    Seis meses após ficarem presos em Elder Tale, os jogadores de Akihabara descobrem que manter a cidade custa uma
    fortuna. Shiroe parte em segredo com Naotsugu atrás da fonte do ouro do mundo, guardada no fundo de uma
    masmorra. Akatsuki fica para trás e enfrenta um assassino que ataca onde deveria ser seguro.
  cast:
    - { character: Shiroe, voice: Takuma Terashima }
    - { character: Akatsuki, voice: Emiri Kato }
    - { character: Naotsugu, voice: Tomoaki Maeno }
    - { character: Nyanta, voice: Joji Nakata }
    - { character: Minori, voice: Nao Tamura }
  soundtrack:
    - { type: opening, title: database, artist: MAN WITH A MISSION feat. TAKUMA }
    - { type: ending, title: "Wonderful Wonder World*", artist: "Yun*chi" }

- id: 23327
  title: "Space☆Dandy 2nd Season"
  titlePt: Space Dandy 2ª temporada
  aliases: [Space Dandy 2]
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2014
  studios: [Bones]
  source: original
  genres: [comedy, sci-fi, adventure]
  prequel: 20057
  score: 8.2
  synopsis: >-
    Dandy, o robô QT e o gato espacial Meow continuam atrás de alienígenas raros que paguem a próxima ida ao
    restaurante preferido. Desta vez, esbarram em versões de si mesmos, num colégio musical e numa banda de rock. O
    Dr. Gel segue na perseguição, convencido de que aquele topetudo guarda um segredo do universo.

- id: 23333
  title: DRAMAtical Murder
  aliases: [DMMd]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2014
  studios: [NAZ]
  source: visual-novel
  genres: [action, sci-fi, psychological]
  score: 6.1
  synopsis: >-
    Aoba trabalha numa loja de sucata na ilha de Midorijima e quer distância das gangues e do jogo virtual Rhyme.
    Arrastado à força para uma partida, descobre que sua voz consegue invadir a mente alheia. Com Ren, seu cachorro
    robô, e alguns aliados difíceis, ele investiga a corporação que transformou a ilha em resort.

- id: 23385
  title: "Kyoukai no Kanata: Shinonome"
  aliases: ["Beyond the Boundary: Daybreak"]
  format: special
  episodes: 1
  duration: 24
  season: summer
  year: 2014
  studios: [Kyoto Animation]
  source: light-novel
  genres: [action, fantasy, supernatural]
  sequel: 18153
  score: 7.7
  synopsis: >-
    Anos antes de conhecer Mirai, Akihito é só um meio-youmu sem lugar para ficar. Hiroomi Nase recebe da irmã mais
    velha a tarefa de caçá-lo, e a inexperiente Mitsuki insiste em ir junto. O encontro na mata mostra como os três
    se conheceram e por que a família Nase passou a vigiar o rapaz tão de perto.

- id: 23421
  title: "Re:␣Hamatora"
  aliases: ["Re: Hamatora", Reply Hamatora]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2014
  studios: [Lerche]
  source: other
  genres: [action, mystery, comedy, supernatural]
  prequel: 20689
  score: 7.3
  synopsis: >-
    Três meses após o caso que abalou Yokohama, os detetives da Hamatora voltam a aceitar trabalhos na mesa do café
    Nowhere. Murasaki e Hajime tentam tocar a agência enquanto alguém rouba os poderes dos portadores de Minimum. As
    pistas levam a Art, o policial em quem todos confiavam, e ao passado da Academia Facultas.

- id: 23623
  title: Non Non Biyori Repeat
  aliases: [Non Non Biyori 2]
  format: tv
  episodes: 12
  duration: 23
  season: summer
  year: 2015
  studios: [SILVER LINK.]
  source: manga
  genres: [comedy, slice-of-life, school, seinen]
  prequel: 17549
  sequel: 36990
  score: 8.2
  synopsis: >-
    O calendário volta ao dia em que a pequena Renge entra na escola de Asahigaoka, onde cinco alunos dividem a
    mesma sala. O ano em que Hotaru chegou de Tóquio é revisto por outras tardes: guerra de réguas, criação de
    bichinhos, tombos de bicicleta e as broncas de sempre nas irmãs Natsumi e Komari.

- id: 23673
  title: Ookami Shoujo to Kuro Ouji
  titlePt: "Wolf Girl & Black Prince"
  aliases: [Ookami Shoujo]
  format: tv
  episodes: 12
  duration: 23
  season: fall
  year: 2014
  studios: [TYO Animations]
  source: manga
  genres: [comedy, romance, school, shoujo]
  score: 7.1
  synopsis: >-
    Para se enturmar, Erika inventa um namorado e mostra às amigas a foto de um desconhecido. O rapaz é Kyouya Sata,
    o príncipe do seu próprio colégio. Ele aceita sustentar a mentira, desde que ela o obedeça como um cachorrinho,
    e Erika se vê gostando justamente do sujeito mais cínico que já conheceu.

- id: 23755
  title: Nanatsu no Taizai
  titlePt: The Seven Deadly Sins
  aliases: [Os Sete Pecados Capitais, NNT]
  format: tv
  episodes: 24
  duration: 24
  season: fall
  year: 2014
  studios: [A-1 Pictures]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  sequel: 31722
  score: 7.6
  synopsis: >-
    Os Cavaleiros Sagrados deram um golpe em Liones, e a princesa Elizabeth foge para procurar os Sete Pecados
    Capitais, guerreiros acusados de traição dez anos antes. Ela desmaia justamente na taverna do capitão do grupo,
    Meliodas. Com o porco falante Hawk, os dois saem pelo reino para reunir os outros seis.
  cast:
    - { character: Meliodas, voice: Yuki Kaji }
    - { character: Elizabeth Liones, voice: Sora Amamiya }
    - { character: Ban, voice: Tatsuhisa Suzuki }
    - { character: Diane, voice: Aoi Yuki }
    - { character: King, voice: Jun Fukuyama }
    - { character: Hendrickson, voice: Yuya Uchida, villain: true }
  soundtrack:
    - { type: opening, title: Netsujou no Spectrum, artist: Ikimono-gakari }
    - { type: opening, title: Seven Deadly Sins, artist: MAN WITH A MISSION }
    - { type: ending, title: "7 -seven-", artist: "FLOW × GRANRODEO" }

- id: 23775
  title: "Shingeki no Kyojin Movie 1: Guren no Yumiya"
  titlePt: "Attack on Titan: Crimson Bow and Arrow"
  format: movie
  episodes: 1
  duration: 118
  season: fall
  year: 2014
  studios: [Wit Studio]
  source: manga
  genres: [action, drama, suspense, military, shounen]
  sequel: 23777
  score: 7.8
  synopsis: >-
    Cem anos de segurança acabam quando o Titã Colossal abre um rombo na Muralha Maria. Eren jura exterminar as
    criaturas e se alista com Mikasa e Armin, sem imaginar que o batismo de fogo virá logo após a formatura. O filme
    condensa os treze primeiros episódios da série, até a batalha pelo distrito de Trost.

- id: 23777
  title: "Shingeki no Kyojin Movie 2: Jiyuu no Tsubasa"
  titlePt: "Attack on Titan: Wings of Freedom"
  format: movie
  episodes: 1
  duration: 120
  season: spring
  year: 2015
  studios: [Wit Studio]
  source: manga
  genres: [action, drama, suspense, military, shounen]
  prequel: 23775
  score: 7.8
  synopsis: >-
    Tratado como ameaça depois de Trost, Eren é levado a um tribunal militar e entregue à guarda do capitão Levi.
    Sua primeira expedição com a Divisão de Reconhecimento topa com uma titã fêmea que luta com inteligência e
    parece procurar alguém. Este segundo resumo cobre a metade final da primeira temporada.

- id: 23847
  title: Yahari Ore no Seishun Love Comedy wa Machigatteiru. Zoku
  titlePt: My Teen Romantic Comedy SNAFU TOO!
  aliases: [Oregairu Zoku, Oregairu 2]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2015
  studios: [feel.]
  source: light-novel
  genres: [comedy, drama, romance, school]
  prequel: 14813
  sequel: 39547
  score: 8.2
  synopsis: >-
    Na excursão a Kyoto, o Clube de Serviços recebe o pedido de ajudar numa declaração de amor, e Hachiman resolve o
    caso do jeito de sempre: sacrificando a própria imagem. Yukino e Yui já não aceitam esse método. Com a chegada
    da caloura Iroha, os três precisam decidir se querem mesmo viver de aparências.
  cast:
    - { character: Hachiman Hikigaya, voice: Takuya Eguchi }
    - { character: Yukino Yukinoshita, voice: Saori Hayami }
    - { character: Yui Yuigahama, voice: Nao Toyama }
    - { character: Iroha Isshiki, voice: Ayane Sakura }
    - { character: Komachi Hikigaya, voice: Aoi Yuki }
  soundtrack:
    - { type: opening, title: Harumodoki, artist: Nagi Yanagi }
    - { type: ending, title: Everyday World, artist: "Saori Hayami & Nao Toyama" }
