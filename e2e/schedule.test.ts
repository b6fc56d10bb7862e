import { button, expect, field, link, test, text } from './testing/fixtures.ts';

test('an editor adds and schedules a title, and a member finds it today and behind', async ({ server, open }) => {
  const [editor, ana] = [await server.signUp({ role: 'editor' }), await server.signUp()];
  const desk = await open('/configuracoes', editor);
  await button(desk, 'Adicionar anime ao catálogo').click();
  await field(desk, 'Código no MyAnimeList').fill('90001');
  await field(desk, 'Título em romaji').fill('Exemplo Kaze');
  await field(desk, 'Nota do catálogo').fill('8,1');
  await field(desk, 'Adiar ou renumerar episódios').fill('5 | 31/02/2027 22:30');
  await button(desk, 'Salvar').click();
  await expect(text(desk, 'Linha 1: Informe uma data e hora válidas.')).toBeVisible();
  await field(desk, 'Adiar ou renumerar episódios').fill('5 | 6/1/2027 22h30');
  await button(desk, 'Salvar').click();
  await expect(desk).toHaveURL('/anime/90001');
  await expect(text(desk, '8,1')).toBeVisible();
  expect((await server.api.getAnime({ params: { animeId: 90001 } })).score).toBe(8.1);

  const evening = '2027-01-06T20:00-03:00';
  server.clock.set(evening);
  await ana.api.markEpisode({ params: { animeId: 90001, episode: 1 } });
  const page = await open('/termos', ana);
  await page.clock.setFixedTime(evening);
  await page.goto('/');
  await expect(link(page, /Exemplo Kaze, Ep. 5 · hoje às 22:30/)).toBeVisible();
  await button(page, 'Calendário').click();
  await button(page, 'Só os meus').click();
  await expect(link(page, /hoje às 22:30 em 2 h/)).toBeVisible();
  await expect(link(page, /previsto/)).toHaveCount(0);
  await link(page, 'Minha lista').click();
  await expect(text(page, '3 atrasados')).toBeVisible();
});
