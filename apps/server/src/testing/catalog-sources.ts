/** Settings that point every catalog source at a fake, each under its own path. */
export function sourcesAt(url: string): Record<string, string> {
  return {
    CATALOG_SYNC: 'on',
    OFFLINE_DATABASE_URL: `${url}/offline`,
    BANGUMI_DATA_URL: `${url}/bangumi`,
    MYDUBLIST_URL: `${url}/dubs`,
    ANN_URL: `${url}/ann`,
    TMDB_URL: `${url}/tmdb`,
    TMDB_KEY: 'chave',
  };
}

export function offlineEntry(id: number, changes: object = {}): object {
  return {
    sources: [`https://myanimelist.net/anime/${id}`, `https://animenewsnetwork.com/encyclopedia/anime.php?id=${id}`],
    title: `Exemplo Kaze ${id}`,
    type: 'TV',
    episodes: 12,
    status: 'ONGOING',
    animeSeason: { season: 'WINTER', year: 2027 },
    picture: `https://cdn.myanimelist.net/images/anime/1/${id}.jpg`,
    duration: { value: 1440, unit: 'SECONDS' },
    score: { median: 7.123 },
    synonyms: [],
    studios: ['estudio exemplo'],
    tags: ['slice of life'],
    ...changes,
  };
}

export function offlineFile(entries: object[]): string {
  return [{ lastUpdate: '2027-01-04' }, ...entries].map((line) => JSON.stringify(line)).join('\n');
}
