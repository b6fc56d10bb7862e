import { formatCount } from '../text/index.ts';

/** What is counted, and how a goal on it is worded. Imported entries count for none. */
const RULES = {
  episodes: (goal: number) => `Marque ${formatCount(goal, 'episódio')}`,
  completions: (goal: number) => `Complete ${formatCount(goal, 'anime')}`,
  ratings: (goal: number) => `Dê nota a ${formatCount(goal, 'anime')}`,
  favorites: (goal: number) => `Escolha ${formatCount(goal, 'favorito')}`,
  reviews: (goal: number) => `Publique ${formatCount(goal, 'resenha')}`,
  comments: (goal: number) => `Escreva ${formatCount(goal, 'comentário')}`,
  messages: (goal: number) => `Mande ${formatCount(goal, 'mensagem', 'mensagens')} no bate-papo`,
  follows: (goal: number) => `Siga ${formatCount(goal, 'membro')}`,
  tierLists: (goal: number) => `Publique ${formatCount(goal, 'tier list')}`,
  votes: (goal: number) => `Vote em ${formatCount(goal, 'enquete')}`,
};

export type Metric = keyof typeof RULES;

export interface Achievement {
  code: string;
  name: string;
  rule: string;
  metric: Metric;
  goal: number;
}

const NAMES_BY_GOAL: Record<Metric, Record<number, string>> = {
  episodes: {
    1: 'Primeiro passo',
    50: 'Só mais um',
    250: 'Maratonista',
    1000: 'Mil episódios',
    5000: 'Enciclopédia viva',
  },
  completions: { 1: 'Até os créditos', 10: 'Estante cheia', 50: 'Colecionador', 200: 'Viu de tudo' },
  ratings: { 1: 'Primeira nota', 25: 'Jurado', 100: 'Régua calibrada' },
  favorites: { 1: 'Do coração', 10: 'Panteão' },
  reviews: { 1: 'Crítico', 5: 'Colunista', 25: 'Pena de ouro' },
  comments: { 1: 'Deu pitaco', 50: 'Bom de papo' },
  messages: { 1: 'Chegou na taverna', 100: 'Freguês da casa' },
  follows: { 1: 'Boa companhia', 10: 'Grupo formado' },
  tierLists: { 1: 'Ordem na casa', 5: 'Mestre das faixas' },
  votes: { 1: 'Voz ativa', 10: 'Eleitor fiel' },
};

export const ACHIEVEMENTS: Achievement[] = (Object.keys(RULES) as Metric[]).flatMap((metric) =>
  Object.entries(NAMES_BY_GOAL[metric]).map(([goal, name]) => ({
    code: `${metric}-${goal}`,
    name,
    rule: RULES[metric](Number(goal)),
    metric,
    goal: Number(goal),
  })),
);
