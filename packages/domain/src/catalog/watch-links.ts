/** Licensed services that operate in Brazil: the only ones that a watch link may point to. */
const SERVICES = [
  { name: 'Crunchyroll', host: 'crunchyroll.com', search: 'https://www.crunchyroll.com/pt-br/search?q=' },
  { name: 'Netflix', host: 'netflix.com', search: 'https://www.netflix.com/search?q=' },
  { name: 'Prime Video', host: 'primevideo.com', search: 'https://www.primevideo.com/search?phrase=' },
  { name: 'Disney+', host: 'disneyplus.com' },
  { name: 'HBO Max', host: 'hbomax.com' },
  { name: 'Globoplay', host: 'globoplay.globo.com' },
  { name: 'Pluto TV', host: 'pluto.tv' },
];

export const WATCH_SERVICE_NAMES = SERVICES.map(({ name }) => name);

export interface WatchLink {
  name: string;
  url: string;
}

/** Null for any address outside the allow-list. */
export function toWatchLink(url: string): WatchLink | null {
  const host = /^https:\/\/(?:www\.)?([a-z0-9.-]+)\/\S*$/i.exec(url)?.[1]?.toLowerCase();
  const service = SERVICES.find((candidate) => candidate.host === host);
  return service ? { name: service.name, url } : null;
}

/** For a title without links. These are searches, and must be labelled as such. */
export function watchSearches(title: string): WatchLink[] {
  return SERVICES.flatMap(({ name, search }) => (search ? [{ name, url: search + encodeURIComponent(title) }] : []));
}
