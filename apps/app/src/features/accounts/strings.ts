export const ACTIVITY_SWITCH = {
  label: 'Mostrar minha atividade',
  detail: 'Outros membros veem sua lista, o que você está assistindo e sua posição no ranking.',
};

export const TERMS = [
  {
    title: 'O serviço',
    text: 'A Guilda Anime é um catálogo de animes com lista pessoal e comunidade. Não hospedamos nem transmitimos episódios: os links de "Onde assistir" levam a serviços licenciados, e a disponibilidade pode variar.',
  },
  {
    title: 'Sua conta',
    text: 'Guarde bem a sua senha e use um nome que não se passe por outra pessoa. Quem tem menos de 18 anos deve usar o serviço com o conhecimento de um responsável, e começa com a atividade oculta.',
  },
  {
    title: 'O que guardamos',
    text: 'Seu e-mail, seu nome de usuário, um resumo irreversível da senha, se você tem 18 anos ou mais, o tipo de aparelho de cada sessão e o que você registra por aqui. Você escolhe nas configurações se a sua atividade aparece, e pode tornar privado qualquer anime da lista.',
  },
  {
    title: 'O catálogo',
    text: 'As sinopses e fichas em português foram escritas por um modelo de IA e podem ter erros. A nota do catálogo é aproximada. As fontes de cada título aparecem no fim da página dele.',
  },
];
