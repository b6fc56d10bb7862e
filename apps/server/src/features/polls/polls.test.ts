import { DAY } from '@anime/domain/time';
import { afterAll, expect, test } from 'vitest';
import { startTestServer, votingListOf } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(() => server.stop());
server.clock.freeze('2027-01-04T00:00-03:00');
const [ana, bia, caio, editor] = await Promise.all([{}, {}, {}, { role: 'editor' }].map(server.signUp));
const vote = ({ api }, poll, n) => api.vote({ params: poll, body: { optionId: poll.options[n].id } });

test('the weekly poll is made once, hides results until the vote, counts fifty votes once, and closes on the instant', async () => {
  const [poll, ...same] = await Promise.all([server, ana, bia].map(({ api }) => api.getWeeklyPoll()));
  expect([poll.options.length >= 4, poll.results, same.map(({ id }) => id)]).toEqual([true, null, [poll.id, poll.id]]);
  await Promise.all(Array.from({ length: 50 }, () => vote(ana, poll, 0)));
  const again = await vote(ana, poll, 1);
  expect([again.myVote, again.results.slice(0, 2).map(({ votes }) => votes)]).toEqual([poll.options[0].id, [1, 0]]);
  await expect(editor.api.putWeeklyPoll({ body: votingListOf() })).rejects.toMatchObject({ code: 'optionsFrozen' });
  const next = await editor.api.putWeeklyPoll({ body: { ...votingListOf('Da equipe'), nextWeek: true } });
  await expect(vote(ana, next, 0)).rejects.toMatchObject({ status: 404 });

  server.clock.freeze('2027-01-10T23:59:59.999-03:00');
  expect((await bia.api.getWeeklyPoll()).results).toBeNull();
  await vote(bia, poll, 1);
  server.clock.advance(1);
  await expect(vote(caio, poll, 0)).rejects.toThrow('Votação encerrada');
  expect((await server.api.getPoll({ params: poll })).results.slice(0, 2)).toMatchObject([{ votes: 1 }, { votes: 1 }]);
  expect((await server.api.getWeeklyPoll()).title).toBe('Da equipe');
});

test('from Aprendiz up, a member proposes a list, which opens for its whole term once staff approve', async () => {
  await expect(ana.api.createVotingList({ body: votingListOf() })).rejects.toMatchObject({ code: 'rankTooLow' });
  await ana.api.putEntry({ params: { animeId: 20 }, body: { status: 'completed' } });
  const proposal = await ana.api.createVotingList({ body: { ...votingListOf(), days: 3 } });
  await expect(bia.api.getPoll({ params: proposal })).rejects.toMatchObject({ status: 404 });
  server.clock.advance(5 * DAY);
  const poll = await editor.api.approvePoll({ params: (await editor.api.listProposals()).items[0] });
  expect([poll.state, poll.closesAt - server.context.now()]).toEqual(['open', 3 * DAY]);
  await expect(bia.api.vote({ params: poll, body: { optionId: poll.id } })).rejects.toMatchObject({
    code: 'unknownOption',
  });
  expect((await vote(bia, poll, 1)).myVote).toBe(poll.options[1].id);
});
