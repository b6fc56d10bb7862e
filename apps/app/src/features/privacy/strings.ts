// These describe what the code does. Change them with it.
export const DOCUMENTS: Record<string, Record<string, string>> = {
  'Termos de uso': {
    'O serviço':
      'A Guilda Anime é um catálogo de animes com lista pessoal e comunidade. Não hospedamos nem transmitimos episódios: os links de "Onde assistir" levam a serviços licenciados, e a disponibilidade pode variar.',
    'Sua conta':
      'Guarde bem a sua senha e use um nome que não se passe por outra pessoa. Quem tem menos de 18 anos deve usar o serviço com o conhecimento de um responsável. XP, patentes e conquistas não valem dinheiro.',
    'O que você publica':
      'O que você escreve e envia continua sendo seu. Ao publicar, você permite que o mostremos aqui e nas prévias de links, e declara ter o direito de usá-lo.',
    'O catálogo':
      'As sinopses e fichas em português foram escritas por um modelo de IA e podem ter erros. A nota do catálogo pode ser aproximada. As fontes de cada título aparecem no fim da página dele.',
  },
  Regras: {
    'O que não pode':
      'Ofensas, assédio e discriminação; conteúdo sexual; links de pirataria; propaganda e mensagens repetidas; dados pessoais de outras pessoas; spoilers sem a marcação de spoiler.',
    Denúncias:
      'Todo conteúdo tem "Denunciar" no menu. Uma mensagem do bate-papo denunciada por três membros fica oculta até a equipe avaliar. Você também pode bloquear alguém: vocês deixam de ver o que o outro publica.',
    Consequências:
      'A equipe pode ocultar conteúdo, advertir, silenciar, tirar do ranking e banir. Você sempre vê o motivo em "Avisos da moderação" e pode recorrer uma vez de cada decisão. Mesmo com a conta banida, dá para baixar os dados e excluí-la.',
  },
  Privacidade: {
    'O que guardamos':
      'E-mail, nome de usuário, um resumo irreversível da senha, o identificador da conta Google se você a usar, se você tem 18 anos ou mais, o tipo de aparelho de cada sessão, sua lista com a hora de cada marcação e o que você publica, curte, vota, segue, bloqueia e denuncia.',
    'Endereço de rede':
      'Serve só para limitar abusos, por no máximo algumas horas, e não fica ligado à sua conta. Quem opera o serviço pode manter, à parte, os registros de acesso que a lei exige.',
    'Quem vê':
      'Seu nome, foto, patente e o que você publica são públicos. Sua lista, o que você está assistindo, suas conquistas e sua posição no ranking só aparecem com "Mostrar minha atividade" ligado, o que começa desligado para menores de 18 anos. Um anime privado nunca aparece nem entra na média. O conteúdo de menores fica fora das prévias de links e do mapa do site.',
    'Outras empresas':
      'As capas vêm dos servidores do MyAnimeList, que veem o seu endereço de rede; "Economizar dados" desliga isso. Ao importar, enviamos ao AniList o nome de usuário que você digitou. Onde há entrada com o Google, o botão é carregado do Google. Relatos de erro, quando ligados, levam ao Sentry só o tipo do erro e o ponto do código. No celular, os banners podem vir do Google AdMob, sem personalização, e ele vê o seu endereço de rede. Quem tiver o endereço do seu calendário vê os títulos dele, até você revogá-lo. Não vendemos dados nem montamos perfis para anúncios.',
    'Seus direitos':
      '"Baixar meus dados" entrega tudo o que temos sobre você. "Excluir conta e dados" encerra as sessões e tira seu conteúdo do ar na hora, e apaga o resto em até 24 horas. Mensagens do bate-papo, votações aprovadas e artigos ficam, sem o seu nome. Cópias de segurança feitas antes duram o prazo que quem opera o serviço definir.',
  },
};
