/** The web addresses that the server links to. A test in the app proves that each opens a screen. */
export const pagePaths = {
  anime: (id: number | string): string => `/anime/${id}`,
  review: (id: string): string => `/resenha/${id}`,
  tierlist: (id: string): string => `/tier-list/${id}`,
  article: (id: string): string => `/artigo/${id}`,
  poll: (id: string): string => `/enquete/${id}`,
  profile: (id: string): string => `/membro/${id}`,
  chat: (): string => '/bate-papo',
  guild: (): string => '/guilda',
  notices: (): string => '/avisos',
  resetPassword: (secret: string): string => `/nova-senha/${secret}`,
  verifyEmail: (secret: string): string => `/confirmar-email/${secret}`,
};
