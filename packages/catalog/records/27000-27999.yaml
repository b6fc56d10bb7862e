- id: 27525
  title: "Fate/kaleid liner Prisma☆Illya 2wei Herz!"
  aliases: [Prisma Illya 3]
  format: tv
  episodes: 10
  duration: 23
  season: summer
  year: 2015
  studios: [SILVER LINK.]
  source: manga
  genres: [action, comedy, fantasy, magical-girl]
  prequel: 20509
  sequel: 31706
  score: 7.3
  synopsis: >-
    Illya, Miyu e Kuro aproveitam as férias com praia, aniversário e festival de verão. Rin e Luvia, porém,
    localizaram uma oitava Carta de Classe sob Fuyuki, acumulando energia há meses. A captura exige uma trégua com
    Bazette e ameaça trazer à tona o que Miyu nunca contou sobre o lugar de onde veio.

- id: 27601
  title: "Chuunibyou demo Koi ga Shitai! Ren: The Rikka Wars"
  aliases: ["Love, Chunibyo & Other Delusions! Heart Throb: The Rikka Wars"]
  format: special
  episodes: 1
  duration: 24
  season: summer
  year: 2014
  studios: [Kyoto Animation]
  source: light-novel
  genres: [comedy, romance, school]
  prequel: 18671
  score: 7.5
  synopsis: >-
    Rikka descobre que Yuuta guarda com carinho fotos de uma idol que admirava no ginásio e trata o caso como alta
    traição. O ciúme vira birra, e a birra vira guerra entre o Olho Tirano e o Mestre das Chamas Negras. Neste
    episódio extra, o casal precisa aprender a pedir desculpas e fazer as pazes à sua maneira.

- id: 27631
  title: God Eater
  format: tv
  episodes: 13
  duration: 24
  season: summer
  year: 2015
  studios: [ufotable]
  source: game
  genres: [action, sci-fi, military]
  score: 7.2
  synopsis: >-
    Em 2071, criaturas chamadas Aragami já devoraram quase toda a civilização, e só armas vivas feitas de suas
    células conseguem feri-las. Lenka Utsugi se alista na filial do Extremo Oriente da Fenrir com pressa de lutar.
    Sob o comando do veterano Lindow, aprende que a primeira ordem é voltar vivo.
  cast:
    - { character: Lenka Utsugi, voice: Ryuichi Kijima }
    - { character: Lindow Amamiya, voice: Hiroaki Hirata }
    - { character: Alisa Ilinichina Amiella, voice: Maaya Sakamoto }
    - { character: Soma Schicksal, voice: Kazuya Nakai }
    - { character: Sakuya Tachibana, voice: Sayaka Ohara }
  soundtrack:
    - { type: opening, title: Feed A, artist: OLDCODEX }
    - { type: ending, title: Ruined Land, artist: Go Shiina feat. naomi }

- id: 27633
  title: Gekkan Shoujo Nozaki-kun Specials
  aliases: [Monthly Girls' Nozaki-kun Specials]
  format: special
  episodes: 6
  duration: 3
  season: summer
  year: 2014
  studios: [Doga Kobo]
  source: manga
  genres: [comedy, romance, school]
  score: 7.6
  synopsis: >-
    Uma ida à praia seria a chance ideal para Chiyo chamar a atenção de Nozaki, se ele não visse em tudo material
    para o próximo capítulo. Mikoshiba, Kashima, Hori, Seo e Wakamatsu completam a turma com os desencontros
    habituais. Os seis curtas saíram como bônus nos discos da série e duram poucos minutos cada.

- id: 27655
  title: Aldnoah.Zero Part 2
  titlePt: Aldnoah.Zero 2ª temporada
  aliases: [Aldnoah Zero 2]
  format: tv
  episodes: 12
  duration: 23
  season: winter
  year: 2015
  studios: [A-1 Pictures, TROYCA]
  source: original
  genres: [action, sci-fi, mecha, military]
  prequel: 22729
  score: 6.9
  synopsis: >-
    Dezenove meses depois, a guerra entre a Terra e o Império Vers se deslocou para a órbita. Slaine Troyard sobe na
    nobreza marciana, e discursos da princesa Asseylum agora pregam a conquista do planeta. Do lado terrestre, a
    nave Deucalion volta ao combate levando gente que não acredita naquelas palavras.

- id: 27775
  title: Plastic Memories
  aliases: [Plamemo]
  format: tv
  episodes: 13
  duration: 24
  season: spring
  year: 2015
  studios: [Doga Kobo]
  source: original
  genres: [drama, romance, sci-fi]
  score: 7.9
  synopsis: >-
    Os Giftias são androides quase iguais a gente, mas duram pouco mais de nove anos. Reprovado no vestibular,
    Tsukasa vai trabalhar no setor que os recolhe antes do fim e ajuda os donos a se despedir. Sua parceira é Isla,
    uma Giftia desastrada que serve chá e evita a todo custo criar novas lembranças.
  cast:
    - { character: Tsukasa Mizugaki, voice: Yasuaki Takumi }
    - { character: Isla, voice: Sora Amamiya }
    - { character: Michiru Kinushima, voice: Chinatsu Akasaki }
    - { character: Zack, voice: Sayuri Yahagi }
    - { character: Kazuki Kuwanomi, voice: Megumi Toyoguchi }
  soundtrack:
    - { type: opening, title: Ring of Fortune, artist: Eri Sasaki }
    - { type: ending, title: Asayake no Starmine, artist: Asami Imai }

- id: 27787
  title: "Nisekoi:"
  titlePt: Nisekoi 2ª temporada
  aliases: ["Nisekoi: False Love 2"]
  format: tv
  episodes: 12
  duration: 24
  season: spring
  year: 2015
  studios: [Shaft]
  source: manga
  genres: [comedy, romance, school, shounen]
  prequel: 18897
  score: 7.4
  synopsis: >-
    O namoro de fachada entre Raku e Chitoge continua segurando a paz entre as gangues das duas famílias, só que ela
    já admite para si mesma que gosta dele. Enquanto o mistério do pingente segue sem resposta, chegam a exigente
    mãe de Chitoge e Haru, irmã caçula de Onodera, decidida a afastá-la do rapaz.
  cast:
    - { character: Raku Ichijou, voice: Koki Uchiyama }
    - { character: Chitoge Kirisaki, voice: Nao Toyama }
    - { character: Kosaki Onodera, voice: Kana Hanazawa }
    - { character: Marika Tachibana, voice: Kana Asumi }
    - { character: Seishirou Tsugumi, voice: Mikako Komatsu }
  soundtrack:
    - { type: opening, title: Rally Go Round, artist: LiSA }
    - { type: ending, title: Aimai Hertz, artist: "Nao Toyama, Kana Hanazawa, Mikako Komatsu & Kana Asumi" }

- id: 27821
  title: "Fate/stay night: Unlimited Blade Works Prologue"
  aliases: [Fate UBW Episode 0]
  format: special
  episodes: 1
  duration: 51
  season: fall
  year: 2014
  studios: [ufotable]
  source: visual-novel
  genres: [action, fantasy, supernatural]
  sequel: 22297
  score: 8.0
  synopsis: >-
    Rin Tohsaka se preparou por dez anos para a Guerra do Santo Graal e contava invocar Saber. Por causa de um
    relógio adiantado, recebe um Archer sarcástico que diz não lembrar quem é. O prólogo mostra, pelos olhos dela,
    os primeiros dias da disputa e a noite em que um colega presencia o que não devia.

- id: 27829
  title: Heavy Object
  format: tv
  episodes: 24
  duration: 24
  season: fall
  year: 2015
  studios: [J.C.Staff]
  source: light-novel
  genres: [action, sci-fi, mecha, military]
  score: 7.2
  synopsis: >-
    As guerras agora se resumem a duelos entre Objects, esferas blindadas que resistem até a bombas nucleares. No
    Alasca, o estudante Qwenthur e o soldado Havia veem a piloto Milinda ser derrotada e resolvem enfrentar o
    colosso inimigo a pé. A ousadia lhes rende um prêmio ingrato: repetir a façanha pelo mundo todo.

- id: 27831
  title: Durarara!!x2 Ten
  aliases: [DRRR!! x2 Ten]
  format: tv
  episodes: 12
  duration: 24
  season: summer
  year: 2015
  studios: [Shuka]
  source: light-novel
  genres: [action, mystery, supernatural]
  prequel: 23199
  sequel: 27833
  score: 8.0
  synopsis: >-
    Com Izaya no hospital, não falta quem queira fazer uma visita e acertar contas. Nas ruas, Shizuo ganha a russa
    Vorona como colega de cobranças, e um perseguidor ronda a idol Ruri Hijiribe. Mikado decide limpar os Dollars à
    força, e a mudança no amigo faz Masaomi pensar em voltar a Ikebukuro.

- id: 27833
  title: Durarara!!x2 Ketsu
  aliases: [DRRR!! x2 Ketsu]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2016
  studios: [Shuka]
  source: light-novel
  genres: [action, mystery, supernatural]
  prequel: 27831
  score: 8.1
  synopsis: >-
    Dollars e Lenços Amarelos marcham para o confronto, os filhos da lâmina Saika se multiplicam e a cabeça de Celty
    reaparece. Todas as tramas de Ikebukuro convergem numa única noite. Masaomi e Anri correm para alcançar Mikado
    antes que ele vá longe demais, e Shizuo e Izaya decidem encerrar sua briga de vez.

- id: 27891
  title: "Sword Art Online II: Debriefing"
  aliases: [SAO II Episode 14.5]
  format: special
  episodes: 1
  duration: 23
  season: fall
  year: 2014
  studios: [A-1 Pictures]
  source: light-novel
  genres: [action, sci-fi]
  score: 6.8
  synopsis: >-
    A atiradora Sinon relembra os dias em que conheceu Kirito em Gun Gale Online e disputou com ele o torneio Bullet
    of Bullets. Pelo caminho, revê a caçada ao Death Gun e o trauma que a levou a um jogo de armas. O especial
    resume o arco Phantom Bullet e foi exibido no intervalo entre as metades da temporada.

- id: 27899
  title: "Tokyo Ghoul √A"
  aliases: [Tokyo Ghoul Root A, Tokyo Ghoul 2]
  format: tv
  episodes: 12
  duration: 24
  season: winter
  year: 2015
  studios: [Pierrot]
  source: manga
  genres: [action, horror, suspense, psychological, seinen]
  prequel: 22319
  sequel: 36511
  score: 7.0
  synopsis: >-
    Transformado pelo que passou no cativeiro, Kaneki vira as costas para o Anteiku e se junta à Aogiri, a
    organização mais violenta dos ghouls. Touka tenta seguir com os estudos sem entender a escolha. Do lado humano,
    Amon e sua nova parceira, Akira, fecham o cerco ao 20º distrito em busca da Coruja.
  cast:
    - { character: Ken Kaneki, voice: Natsuki Hanae }
    - { character: Touka Kirishima, voice: Sora Amamiya }
    - { character: Kotaro Amon, voice: Katsuyuki Konishi }
    - { character: Juuzou Suzuya, voice: Rie Kugimiya }
  soundtrack:
    - { type: opening, title: Munou, artist: österreich }
    - { type: ending, title: Kisetsu wa Tsugitsugi Shindeiku, artist: amazarashi }

- id: 27989
  title: Hibike! Euphonium
  titlePt: Sound! Euphonium
  aliases: [Eupho]
  format: tv
  episodes: 13
  duration: 23
  season: spring
  year: 2015
  studios: [Kyoto Animation]
  source: novel
  genres: [drama, music, school]
  sequel: 31988
  score: 8.0
  synopsis: >-
    Kumiko escolheu o colégio Kitauji para recomeçar, mas acaba de novo na banda, e de novo no eufônio. Lá está
    Reina, a trompetista que ela magoou com um comentário no ano anterior. Quando o professor Taki leva a sério a
    meta de chegar ao nacional, cada aluno tem de decidir quanto se importa com a música.

- id: 27991
  title: "K: Return of Kings"
  aliases: [K 2, K Project 2]
  format: tv
  episodes: 13
  duration: 24
  season: fall
  year: 2015
  studios: [GoHands]
  source: original
  genres: [action, mystery, supernatural]
  prequel: 16904
  score: 7.6
  synopsis: >-
    O clã verde, Jungle, transforma usuários de celular em soldados com missões que valem pontos. Seu rei, Nagare
    Hisui, quer a Placa de Dresden para dar poderes a toda a humanidade. Enquanto Kuro e Neko esperam pela volta de
    Shiro, os eternos rivais Homra e Scepter 4 são forçados a considerar uma aliança.
