// The sample community of `npm run demo`, made through the API as members would make it.
import { createApiClient, SOCKET_PATH, type ApiClient } from '@anime/contract';
import { DAY, HOUR } from '@anime/domain/time';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

export const SAMPLE_PASSWORD = 'senha-de-exemplo';
export const [MODERATOR, MEMBER] = ['exemplo_a', 'exemplo_b'];
export const emailOf = (username: string): string => `${username}@exemplo.test`;

const HANDLES = [MODERATOR, MEMBER, 'exemplo_c', 'exemplo_d', 'exemplo_e'];
const CLASSICS = [52991, 5114, 1535, 1, 30276, 11061, 37521];
const FICTIONAL = [
  'A Espada de Domingo',
  'Café na Lua',
  'O Último Trem Azul',
  'Clube do Eclipse',
  'Dragões de Papel',
  'Vento Norte',
  'Gatos do Metrô',
];
const FIRST_FICTIONAL_ID = 990_001;
const TALK = [
  'Boas-vindas! Tudo aqui é de exemplo.',
  'Alguém acompanhando Café na Lua?',
  'Estou dois episódios atrás, sem spoiler!',
  'Acabei de rever Cowboy Bebop.',
  'Já votaram na enquete?',
];
const REVIEW =
  'Esta resenha é um exemplo, escrito por um modelo para mostrar como o aplicativo fica em uso. Aqui um membro contaria do que gostou na história, nos personagens e na trilha, e para quem indicaria a obra.';

interface SampleMember {
  id: string;
  token: string;
  api: ApiClient;
}

async function signUp(baseUrl: string, username: string): Promise<SampleMember> {
  const body = {
    username,
    email: emailOf(username),
    password: SAMPLE_PASSWORD,
    adult: true,
    acceptTerms: true,
  } as const;
  const { token, user } = await createApiClient({ baseUrl }).signUp({ body });
  return { id: user.id, token, api: createApiClient({ baseUrl, getToken: () => token }) };
}

/** One show for each day of the week, at its fourth episode. */
async function inventSeason({ api }: SampleMember): Promise<void> {
  for (const [n, name] of FICTIONAL.entries()) {
    const anchors = [{ episode: 4, airsAt: Date.now() + n * DAY + HOUR }];
    const body = {
      title: `${name} (exemplo)`,
      synopsis: 'Anime fictício, criado para a demonstração.',
      episodes: 12,
      anchors,
    };
    await api.correctAnime({ params: { animeId: FIRST_FICTIONAL_ID + n }, body });
  }
}

async function watchAndWrite({ api }: SampleMember, n: number): Promise<void> {
  const watched = CLASSICS.filter((_, position) => (position + n) % 3 > 0);
  for (const [position, animeId] of watched.entries()) {
    await api.putEntry({ params: { animeId }, body: { status: 'completed', score: 10 - ((position + n) % 4) } });
  }
  for (const animeId of [FIRST_FICTIONAL_ID, FIRST_FICTIONAL_ID + n + 1]) {
    for (let episode = 1; episode <= 1 + (n % 3); episode++) await api.markEpisode({ params: { animeId, episode } });
  }
  const review = { state: 'published', title: 'Resenha de exemplo', body: REVIEW, score: 9, spoiler: false } as const;
  await api.putReview({ params: { animeId: watched[0] ?? 1 }, body: review });
  const tiers = ['S', 'A', 'B'].map((label, row) => ({
    label,
    items: FICTIONAL.filter((_, position) => (position + n) % 3 === row).map((name) => ({ label: name })),
  }));
  await api.createTierList({
    body: { title: `Tier list de exemplo ${n + 1}`, subject: 'other', state: 'published', tiers },
  });
  const { id, options } = await api.getWeeklyPoll();
  // The member whose sign-in is printed still has a vote to cast.
  if (HANDLES[n] !== MEMBER) await api.vote({ params: { id }, body: { optionId: options[n % 3]?.id ?? '' } });
}

async function say(baseUrl: string, { token }: SampleMember, body: string): Promise<void> {
  const socket = new WebSocket(baseUrl.replace('http', 'ws') + SOCKET_PATH);
  const frames: string[] = [];
  socket.addEventListener('message', ({ data }) => frames.push(data));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token }));
  socket.send(JSON.stringify({ type: 'sendMessage', clientId: randomUUID(), body }));
  const signal = AbortSignal.timeout(10_000);
  while (!frames.join().includes('onMessageStored')) await once(socket, 'message', { signal });
  socket.close();
}

export async function fillCommunity(baseUrl: string, makeModerator: () => Promise<unknown>): Promise<void> {
  const members = await Promise.all(HANDLES.map((username) => signUp(baseUrl, username)));
  await makeModerator();
  for (const [n, member] of members.entries()) {
    if (n === 0) await inventSeason(member);
    await watchAndWrite(member, n);
    await say(baseUrl, member, TALK[n] ?? '');
    for (const { id } of members.slice(0, n)) await member.api.follow({ params: { id } });
  }
}
