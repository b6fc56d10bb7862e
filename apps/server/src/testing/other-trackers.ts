import { startFakeService, type FakeService } from './fake-service.ts';

export function anilistEntry(idMal: number | null, status: string, changes: object = {}): object {
  return {
    mediaId: idMal ?? 7,
    status,
    progress: 1,
    score: 0,
    media: { idMal, episodes: null, title: { romaji: `Título ${idMal}` } },
    ...changes,
  };
}

/** Each user's groups of entries. Anybody else is unknown, and "privado" is private. */
export function startFakeAnilist(users: Record<string, object[][]>): Promise<FakeService> {
  return startFakeService(({ body }) => {
    const { userName } = JSON.parse(body).variables;
    const lists = users[userName]?.map((entries) => ({ entries }));
    if (lists) return { body: { data: { MediaListCollection: { lists } } } };
    const message = userName === 'privado' ? 'Private User' : 'User not found';
    return { status: 404, body: { errors: [{ message, status: 404 }], data: { MediaListCollection: null } } };
  });
}

/** Rows are the children of `<anime>`, by name. */
export function malFile(rows: Record<string, unknown>[]): string {
  const element = (row) =>
    `<anime>${Object.entries(row)
      .map(([name, value]) => `<${name}>${value}</${name}>`)
      .join('\n')}</anime>`;
  return `<?xml version="1.0" encoding="UTF-8" ?>\n<myanimelist><myinfo><user_export_type>1</user_export_type></myinfo>\n${rows.map(element).join('\n')}\n</myanimelist>`;
}

export function malRow(id: unknown, status = 'Watching', changes: object = {}): Record<string, unknown> {
  return { series_animedb_id: id, my_watched_episodes: 1, my_status: status, ...changes };
}
