- id: 12029
  title: Uchuu Senkan Yamato 2199
  titlePt: "Star Blazers: Space Battleship Yamato 2199"
  aliases: [Patrulha Estelar 2199, Yamato 2199]
  format: ova
  episodes: 26
  duration: 25
  season: spring
  year: 2012
  studios: ["Xebec,AIC"]
  source: original
  genres: [action, drama, sci-fi, military]
  sequel: 33064
  score: 8.3
  synopsis: >-
    Bombardeada pelo império de Gamilas, a Terra tem apenas mais um ano de vida. O distante planeta Iscandar oferece
    a cura e o projeto de um motor capaz de ir buscá-la. Na refilmagem de Patrulha Estelar, o capitão Okita, Susumu
    Kodai e Yuki Mori partem no encouraçado Yamato para uma viagem de 168 mil anos-luz.
  cast:
    - { character: Susumu Kodai, voice: Daisuke Ono }
    - { character: Yuki Mori, voice: Houko Kuwashima }
    - { character: Juzo Okita, voice: Takayuki Sugo }
    - { character: Daisuke Shima, voice: Kenichi Suzumura }
    - { character: Abelt Dessler, voice: Koichi Yamadera, villain: true }
  soundtrack:
    - { type: opening, title: Uchuu Senkan Yamato, artist: Isao Sasaki }
    - { type: ending, title: Hoshi ga Towa wo Terashiteru, artist: Aira Yuki }

- id: 12031
  title: Kingdom
  format: tv
  episodes: 38
  duration: 25
  season: summer
  year: 2012
  studios: [Pierrot]
  source: manga
  genres: [action, historical, military, seinen]
  sequel: 17389
  score: 7.9
  synopsis: >-
    Na China dos Reinos Combatentes, os órfãos Xin e Piao treinam todo dia para virar grandes generais. Piao é
    levado ao palácio e volta ferido, com um mapa que conduz o amigo a Ying Zheng, jovem rei de Qin derrubado por um
    golpe. Ajudá-lo a retomar o trono é o primeiro passo de Xin rumo aos campos de batalha.

- id: 12049
  title: "Fairy Tail Movie 1: Houou no Miko"
  aliases: ["Fairy Tail the Movie: Phoenix Priestess"]
  format: movie
  episodes: 1
  duration: 86
  season: summer
  year: 2012
  studios: [A-1 Pictures]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  sequel: 30778
  score: 7.3
  synopsis: >-
    Lucy leva para a guilda Éclair, uma viajante sem memória que detesta magia e carrega metade da Pedra da Fênix. O
    príncipe de Veronica tem a outra metade e contrata magos das trevas para completar a joia, atrás da
    imortalidade. Natsu e os amigos a defendem enquanto ela recorda qual era sua missão.

- id: 12113
  title: "Berserk: Ougon Jidai-hen II - Doldrey Kouryaku"
  titlePt: "Berserk: A Era de Ouro II - A Batalha de Doldrey"
  aliases: ["Berserk: The Golden Age Arc II - The Battle for Doldrey"]
  format: movie
  episodes: 1
  duration: 91
  season: spring
  year: 2012
  studios: ["Studio 4°C"]
  source: manga
  genres: [action, adventure, drama, fantasy, military, seinen]
  prequel: 10218
  sequel: 12115
  score: 7.9
  synopsis: >-
    Griffith se oferece para tomar Doldrey, fortaleza que nenhum exército de Midland conseguiu vencer, com apenas
    cinco mil homens. Isolados depois de uma queda, Guts e Casca começam a se entender. O Bando do Falcão nunca
    esteve tão perto da nobreza, mas Guts já se pergunta se quer viver à sombra do sonho de outro.

- id: 12115
  title: "Berserk: Ougon Jidai-hen III - Kourin"
  aliases: ["Berserk: The Golden Age Arc III - The Advent"]
  format: movie
  episodes: 1
  duration: 107
  season: winter
  year: 2013
  studios: ["Studio 4°C"]
  source: manga
  genres: [action, drama, fantasy, horror, seinen]
  prequel: 12113
  score: 8.2
  synopsis: >-
    Um ano depois de partir, Guts reencontra o Bando do Falcão reduzido a um grupo de foragidos sob o comando de
    Casca. Juntos, invadem as masmorras de Midland para resgatar Griffith. O homem que encontram mal lembra o antigo
    líder, e um eclipse se aproxima, trazendo a hora anunciada pela profecia de Zodd.

- id: 12175
  title: Koi to Senkyo to Chocolate
  aliases: ["Love, Election and Chocolate", Koichoco]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2012
  studios: [AIC Build]
  source: visual-novel
  genres: [drama, romance, school]
  score: 7.0
  synopsis: >-
    O Clube de Pesquisa Alimentar gasta a verba da escola em salgadinhos, e a favorita à presidência do grêmio
    promete extingui-lo. A saída é lançar Yuki Ojima como candidato. Com a amiga Chisato à frente da campanha, ele
    descobre que a política estudantil tem financiadores, espiões e sujeira de gente grande.

- id: 12189
  title: Hyouka
  aliases: [Hyoka]
  format: tv
  episodes: 22
  duration: 25
  season: spring
  year: 2012
  studios: [Kyoto Animation]
  source: novel
  genres: [mystery, slice-of-life, school]
  score: 8.1
  synopsis: >-
    Houtarou Oreki vive para poupar energia e só entra no Clube de Literatura Clássica porque a irmã mandou. Lá
    conhece Eru Chitanda, incapaz de deixar uma dúvida sem resposta. Com Satoshi e Mayaka, ele passa a decifrar
    pequenos enigmas do colégio, a começar pelo que aconteceu com o tio dela 45 anos antes.
  cast:
    - { character: Houtarou Oreki, voice: Yuichi Nakamura }
    - { character: Eru Chitanda, voice: Satomi Sato }
    - { character: Satoshi Fukube, voice: Daisuke Sakaguchi }
    - { character: Mayaka Ibara, voice: Ai Kayano }
  soundtrack:
    - { type: opening, title: Yasashisa no Riyuu, artist: ChouCho }
    - { type: opening, title: Mikansei Stride, artist: Saori Kodama }
    - { type: ending, title: Madoromi no Yakusoku, artist: "Satomi Sato & Ai Kayano" }
    - { type: ending, title: Kimi ni Matsuwaru Mystery, artist: "Satomi Sato & Ai Kayano" }

- id: 12291
  title: Acchi Kocchi
  aliases: [Place to Place]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2012
  studios: [AIC]
  source: manga
  genres: [comedy, romance, slice-of-life, school]
  score: 7.5
  synopsis: >-
    A baixinha Tsumiki se derrete toda vez que Io lhe faz um cafuné, mas não admite gostar dele, e ele não percebe
    nada. Os amigos Mayoi, Sakaki e Hime se divertem cutucando o quase casal. Guerras de neve, aulas de culinária e
    turnos na confeitaria rendem esquetes em que alguém sempre sai voando.

- id: 12293
  title: Campione! Matsurowanu Kamigami to Kamigoroshi no Maou
  aliases: [Campione!]
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2012
  studios: [Diomedéa]
  source: light-novel
  genres: [action, fantasy, romance, ecchi]
  score: 6.9
  synopsis: >-
    Godou Kusanagi vai à Sardenha devolver uma tábua de pedra a pedido do avô e acaba matando um deus. O feito lhe
    dá os poderes do vencido e o título de Campione. De volta ao Japão com a cavaleira Erica Blandelli, ele tem de
    encarar outras divindades, que só pode derrotar se conhecer o mito de cada uma.

- id: 12355
  title: Ookami Kodomo no Ame to Yuki
  titlePt: Crianças Lobo
  aliases: [Wolf Children]
  format: movie
  episodes: 1
  duration: 117
  season: summer
  year: 2012
  studios: [Studio Chizu]
  source: original
  genres: [fantasy, slice-of-life, drama]
  score: 8.6
  synopsis: >-
    Hana se apaixona por um homem que é também lobo e tem com ele dois filhos, Yuki e Ame. Ao se ver sozinha com
    crianças que ganham orelhas e focinho a cada birra, troca a cidade por uma casa caindo aos pedaços nas
    montanhas. Ali aprende a plantar e dá aos dois espaço para escolher que tipo de vida querem levar.
  cast:
    - { character: Hana, voice: Aoi Miyazaki }
    - { character: Homem-lobo, voice: Takao Osawa }
    - { character: Yuki, voice: Haru Kuroki }
    - { character: Ame, voice: Yukito Nishii }
  soundtrack:
    - { type: ending, title: Okaasan no Uta, artist: Ann Sally }

- id: 12365
  title: Bakuman. 3rd Season
  titlePt: Bakuman. 3ª temporada
  aliases: [Bakuman 3]
  format: tv
  episodes: 25
  duration: 24
  season: fall
  year: 2012
  studios: [J.C.Staff]
  source: manga
  genres: [comedy, drama, romance, shounen]
  prequel: 10030
  score: 8.5
  synopsis: >-
    A dupla Muto Ashirogi enfim tem um mangá com a sua cara, mas ainda falta a obra que vire anime e supere Eiji
    Niizuma. Surge Nanamine, novato que produz histórias com dezenas de palpiteiros da internet. Com a carreira de
    Azuki em alta, a promessa feita no ginásio fica ao mesmo tempo mais perto e mais exposta.

- id: 12403
  title: "Yuru Yuri♪♪"
  titlePt: YuruYuri 2ª temporada
  aliases: [YuruYuri Season 2]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2012
  studios: [Doga Kobo]
  source: manga
  genres: [comedy, slice-of-life, girls-love, school]
  prequel: 10495
  sequel: 30279
  score: 7.8
  synopsis: >-
    Akari sonha que todos a adoram e acorda tão esquecida quanto antes. O Clube da Diversão vai às termas, acompanha
    Kyoko numa feira de fanzines e sobrevive aos trabalhos manuais de Chinatsu. No grêmio, Sakurako e Himawari
    brigam sem conseguir se desgrudar, e até uma máquina do tempo aparece no armário.

- id: 12413
  title: Jormungand
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2012
  studios: [White Fox]
  source: manga
  genres: [action, adventure, military, seinen]
  sequel: 13331
  score: 7.8
  synopsis: >-
    Jonah é um menino-soldado que odeia armas e acaba na escolta de quem vive de vendê-las. Koko Hekmatyar cruza o
    mundo fechando negócios com um sorriso no rosto e uma equipe de veteranos às costas. Entre assassinos, agentes
    da CIA e clientes caloteiros, ela garante ao garoto que faz tudo pela paz mundial.

- id: 12431
  title: Uchuu Kyoudai
  titlePt: Space Brothers
  aliases: [Uchuu Kyodai]
  format: tv
  episodes: 99
  duration: 24
  season: spring
  year: 2012
  studios: [A-1 Pictures]
  source: manga
  genres: [comedy, sci-fi, drama, seinen]
  score: 8.5
  synopsis: >-
    Quando meninos, Mutta e Hibito Nanba juraram ir juntos ao espaço. Em 2025, o caçula está escalado para a Lua, e
    o mais velho foi demitido por dar uma cabeçada no chefe. Inscrito pela família na seleção da agência espacial
    japonesa, Mutta encara provas e confinamentos para recuperar o atraso depois dos trinta.

- id: 12445
  title: Tasogare Otome x Amnesia
  titlePt: Dusk Maiden of Amnesia
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2012
  studios: [Silver Link.]
  source: manga
  genres: [horror, mystery, romance, supernatural, school]
  score: 7.8
  synopsis: >-
    Perdido no prédio velho da Academia Seikyou, Teiichi Niiya conhece Yuuko, fantasma brincalhona que não lembra
    como morreu. Os dois fundam um clube de investigação paranormal e percebem que quase toda lenda da escola leva a
    ela. Quanto mais se gostam, mais perto chegam do passado que ela esqueceu.

- id: 12467
  title: Nazo no Kanojo X
  titlePt: Mysterious Girlfriend X
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2012
  studios: [Hoods Entertainment]
  source: manga
  genres: [romance, comedy, school, seinen]
  score: 7.2
  synopsis: >-
    Akira Tsubaki prova por impulso a baba que a aluna nova deixou na carteira e cai de cama. O diagnóstico de
    Mikoto Urabe é simples: paixão. Os dois começam um namoro sem abraços nem passeios, em que os sentimentos passam
    de um para o outro pela saliva e qualquer avanço é barrado a golpes de tesoura.

- id: 12477
  title: Sakasama no Patema
  aliases: [Patema Inverted]
  format: movie
  episodes: 1
  duration: 99
  season: fall
  year: 2013
  studios: ["Purple Cow Studio Japan,Studio Rikka"]
  source: original
  genres: [adventure, sci-fi, romance]
  score: 8.0
  synopsis: >-
    Patema vive em túneis subterrâneos até despencar num poço e sair na superfície, onde a gravidade a puxa para o
    céu. Quem a segura é Age, estudante de um país autoritário que trata os invertidos como pecadores. Agarrados um
    ao outro para não cair, eles fogem do governo e procuram a origem dessa divisão.

- id: 12531
  title: Sakamichi no Apollon
  titlePt: Kids on the Slope
  format: tv
  episodes: 12
  duration: 22
  season: spring
  year: 2012
  studios: ["MAPPA,Tezuka Productions"]
  source: manga
  genres: [drama, romance, music, school, josei]
  score: 8.3
  synopsis: >-
    Em 1966, o retraído Kaoru Nishimi chega a Sasebo com anos de piano clássico e nenhum amigo. O brigão Sentaro,
    baterista, o desafia a tocar jazz no porão da loja de discos do pai de Ritsuko. As sessões unem os três, e é por
    meio da música que eles se entendem quando os amores desencontrados atrapalham.

- id: 12549
  title: "Dakara Boku wa, H ga Dekinai."
  aliases: ["So, I Can't Play H!", Boku H]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2012
  studios: [feel.]
  source: light-novel
  genres: [comedy, romance, supernatural, ecchi]
  score: 6.5
  synopsis: >-
    Ryosuke Kaga oferece abrigo a uma ruiva parada na chuva e acaba preso a um contrato. Lisara é uma ceifadora que
    precisa de energia para ficar no mundo humano, e a dele vem toda dos pensamentos indecentes. Enquanto serve de
    bateria nas lutas, ele a ajuda a procurar uma pessoa de alma excepcional.

- id: 12679
  title: Joshiraku
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2012
  studios: [J.C.Staff]
  source: manga
  genres: [comedy, slice-of-life, shounen]
  score: 7.5
  synopsis: >-
    Marii, Kigurumi, Tetora, Gankyou e Kukuru são artistas de rakugo, mas quase só aparecem no camarim, jogando
    conversa fora. Um assunto banal vai de trocadilho em trocadilho até virar sátira política ou deboche da própria
    indústria de anime. Nas folgas, as cinco passeiam por bairros de Tóquio com a mesma língua solta.

- id: 12729
  title: High School DxD OVA
  aliases: [DxD OVA]
  format: ova
  episodes: 2
  duration: 24
  season: summer
  year: 2012
  studios: [TNK]
  source: light-novel
  genres: [comedy, romance, supernatural, ecchi]
  prequel: 11617
  score: 7.2
  synopsis: >-
    Em dois casos extras, o Clube de Ocultismo investiga por que as alunas da Academia Kuoh andam desmaiando de
    fraqueza e topa com uma planta de apetite peculiar. Depois, um chamado envolvendo uma relíquia egípcia deixa
    Issei possuído por um espírito antigo. As condições para libertá-lo sobram para Rias e as outras.

- id: 12859
  title: "One Piece Film: Z"
  titlePt: "One Piece Filme: Z"
  aliases: [One Piece Z]
  format: movie
  episodes: 1
  duration: 108
  season: fall
  year: 2012
  studios: [Toei Animation]
  source: manga
  genres: [action, adventure, fantasy, shounen]
  score: 8.1
  synopsis: >-
    Os Chapéus de Palha resgatam um náufrago de braço mecânico e são atacados assim que ele descobre que são
    piratas. Trata-se de Z, ex-almirante que roubou da Marinha explosivos capazes de destruir o Novo Mundo. Com
    parte da tripulação rejuvenescida e o chapéu em jogo, Luffy vai atrás dele, observado por Aokiji.

- id: 12883
  title: Tsuritama
  format: tv
  episodes: 12
  duration: 22
  season: spring
  year: 2012
  studios: [A-1 Pictures]
  source: original
  genres: [comedy, sci-fi, slice-of-life]
  score: 7.7
  synopsis: >-
    Yuki fica tão nervoso com gente nova que sente estar se afogando. Mal chega a Enoshima, ganha como hóspede Haru,
    que se diz alienígena e exige que ele aprenda a pescar para salvar o mundo. O emburrado Natsuki vira o
    professor, e um agente chamado Akira vigia o grupo na companhia de seu pato.

- id: 12893
  title: Danshi Koukousei no Nichijou Specials
  aliases: [Daily Lives of High School Boys Specials]
  format: special
  episodes: 6
  duration: 3
  season: spring
  year: 2012
  studios: [Sunrise]
  source: manga
  genres: [comedy, slice-of-life, school, shounen]
  score: 7.8
  synopsis: >-
    Seis esquetes curtos, lançados com os discos da série, devolvem a palavra aos rapazes do colégio Sanada Norte.
    Tadakuni, Hidenori, Yoshitake e companhia seguem transformando dúvidas inúteis em debates solenes. Como sempre,
    a distância entre o que imaginam e o que de fato acontece é o que garante o vexame.

- id: 12929
  title: Saint Seiya Omega
  titlePt: "Os Cavaleiros do Zodíaco: Ômega"
  aliases: [CDZ Ômega, Saint Seiya Ω]
  format: tv
  episodes: 97
  duration: 24
  season: spring
  year: 2012
  studios: [Toei Animation]
  source: original
  genres: [action, adventure, fantasy, martial-arts, shounen]
  score: 6.2
  synopsis: >-
    Criado por Saori numa ilha e treinado por Shina, Kouga não vê motivo para virar cavaleiro, até o deus Marte
    raptar Atena diante dele. Com a armadura de Pégaso que foi de Seiya, ele chega à escola Palaestra e conhece
    Souma, Yuna e Ryuho, uma nova geração de bronze que une o cosmo à força dos elementos.
  cast:
    - { character: Kouga de Pégaso, voice: Hikaru Midorikawa }
    - { character: Yuna de Águia, voice: Satsuki Yukino }
    - { character: Souma de Leão Menor, voice: Katsuyuki Konishi }
    - { character: Ryuho de Dragão, voice: Tetsuya Kakihara }
    - { character: Seiya de Sagitário, voice: Toru Furuya, voicePt: Hermes Baroli }
    - { character: Marte, voice: Hidekatsu Shibata, villain: true }
  soundtrack:
    - { type: opening, title: Pegasus Fantasy ver. Ω, artist: MAKE-UP feat. Shoko Nakagawa }

- id: 12967
  title: Arcana Famiglia
  aliases: [La storia della Arcana Famiglia]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2012
  studios: [J.C.Staff]
  source: visual-novel
  genres: [action, romance, supernatural]
  score: 6.2
  synopsis: >-
    A ilha de Regalo é protegida por uma família cujos membros tiram poderes de pactos com cartas de tarô. Na festa
    de aniversário, o chefe anuncia um torneio: o vencedor herda o cargo e se casa com sua filha, Felicità. Ela
    decide competir para mandar na própria vida, com o apoio dos rivais Libertà e Nova.
