import { DAY } from '@anime/domain/time';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { device } from '../testing/device';
import { startBackend } from '../testing/server';
import { PATIENCE, press, sees, signUp } from '../testing/user';

const FRIEREN = 52991;

let backend;
beforeAll(async () => (backend = await startBackend()), 60_000);
afterAll(() => backend.stop());

test('on a phone: reminders are offered, planned and opened; ads are not personalised; every screen renders', async () => {
  const { App } = require('./app');
  const { SCREENS } = require('./screens');
  const { api, goBack, navigate, queryClient, refreshMe } = require('../api');
  const { navigationRef } = require('../api/navigation');
  await render(<App />);
  await signUp();
  backend.command('grant-role', 'ana', 'moderator');
  await act(refreshMe);

  await api.correctAnime({
    params: { animeId: FRIEREN },
    body: { anchors: [{ episode: 2, airsAt: Date.now() + DAY }] },
  });
  await act(() => navigate('Anime', { animeId: FRIEREN }));
  await press('button', /^\+1/);
  await press('button', 'Voltar');
  await press('button', 'Quero lembretes');
  await waitFor(() => expect([...device.reminders.values()][0]?.body).toBe('Episódio 2'), PATIENCE);
  await act(() => device.tapReminder([...device.reminders.values()][0]));
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Anime', params: { animeId: FRIEREN } });
  await sees(/Assistindo/);
  await act(goBack);

  const review = { title: 'Título', body: 'Muito bom. '.repeat(30), score: 9, spoiler: false, state: 'published' };
  const me = await api.getMe();
  const ids = {
    Poll: (await api.getWeeklyPoll()).id,
    Article: (await api.listArticles({})).items[0].id,
    Review: (await api.putReview({ params: { animeId: FRIEREN }, body: review })).id,
  };
  for (const { name, path, tab, load } of SCREENS) {
    const Content = await load();
    const params = { id: ids[name] ?? me.id, animeId: FRIEREN, secret: 'x' };
    await act(() =>
      navigate(
        name,
        Object.fromEntries(Object.entries(params).filter(([key]) => new RegExp(`:${key}(/|$)`).test(path))),
      ),
    );
    await waitFor(() => expect(queryClient.isFetching()).toBe(0), PATIENCE);
    await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
    expect([name, typeof Content, screen.queryByText('Não foi possível mostrar esta tela')]).toEqual([
      name,
      'function',
      null,
    ]);
    if (!tab) await act(goBack);
  }
  expect(device.adRequests.length).toBeGreaterThan(0);
  expect(device.adRequests.every((options) => options.requestNonPersonalizedAdsOnly)).toBe(true);

  await act(() => navigate('Settings'));
  await press('button', 'Sair da conta');
  await waitFor(() => expect(device.reminders.size).toBe(0), PATIENCE);
  await screen.unmount();
  queryClient.clear();
}, 300_000);
