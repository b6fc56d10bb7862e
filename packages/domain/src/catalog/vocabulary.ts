export const GENRES = {
  action: 'Ação',
  adventure: 'Aventura',
  comedy: 'Comédia',
  drama: 'Drama',
  fantasy: 'Fantasia',
  romance: 'Romance',
  'sci-fi': 'Ficção científica',
  'slice-of-life': 'Cotidiano',
  mystery: 'Mistério',
  suspense: 'Suspense',
  horror: 'Terror',
  supernatural: 'Sobrenatural',
  psychological: 'Psicológico',
  sports: 'Esportes',
  isekai: 'Isekai',
  mecha: 'Mecha',
  music: 'Música',
  school: 'Escolar',
  historical: 'Histórico',
  military: 'Militar',
  'martial-arts': 'Artes marciais',
  'magical-girl': 'Garotas mágicas',
  gourmet: 'Culinária',
  'avant-garde': 'Experimental',
  'boys-love': 'Romance entre garotos',
  'girls-love': 'Romance entre garotas',
  ecchi: 'Ecchi',
  shounen: 'Shounen',
  shoujo: 'Shoujo',
  seinen: 'Seinen',
  josei: 'Josei',
  kids: 'Infantil',
} as const;

export const FORMATS = {
  tv: 'TV',
  movie: 'Filme',
  ova: 'OVA',
  ona: 'ONA',
  special: 'Especial',
  music: 'Clipe',
} as const;

export const AIRING_STATUSES = { airing: 'Em exibição', finished: 'Finalizado', upcoming: 'Em breve' } as const;

export const SOURCE_MATERIALS = {
  original: 'Original',
  manga: 'Mangá',
  'light-novel': 'Light novel',
  novel: 'Romance',
  'web-novel': 'Web novel',
  webtoon: 'Webtoon',
  'visual-novel': 'Visual novel',
  game: 'Jogo',
  'card-game': 'Jogo de cartas',
  book: 'Livro',
  other: 'Outra',
} as const;

export type Genre = keyof typeof GENRES;

/** The keys of a table of labels, typed. */
export function keysOf<Key extends string>(labels: Record<Key, unknown>): Key[] {
  return Object.keys(labels) as Key[];
}
