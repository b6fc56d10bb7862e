import { randomUUID } from 'node:crypto';
import { malFile, malRow } from './other-trackers.ts';
import { pictureOf, reviewOf, say, tierListOf, votingListOf } from './samples.ts';
import type { TestMember } from './test-server.ts';
import { TITLES } from './titles.ts';

/** Has a staff member publish one of every kind of content, each holding `text`. Gives their ids by kind. */
export async function publishEverything(
  { api, id, connect }: TestMember,
  text: string,
): Promise<Record<string, string>> {
  const { url } = await api.uploadImage({ body: await pictureOf().png().toBuffer() });
  const socket = await connect();
  await api.setAvatar({ body: { url } });
  const ids = {
    profile: id,
    image: url.split('/').at(-1)!,
    chat: (await say(socket, text)).id,
    comment: (await api.addComment({ body: { targetType: 'anime', targetId: String(TITLES.frieren), body: text } })).id,
    review: (await api.putReview({ params: { animeId: TITLES.frieren }, body: reviewOf({ title: text }) })).id,
    tierlist: (await api.createTierList({ body: tierListOf({ title: text }, [{ label: text, imageUrl: url }]) })).id,
    poll: (await api.createVotingList({ body: votingListOf(text) })).id,
    article: (await api.createArticle({ body: { title: text, body: text, category: 'news', publishedAt: 'now' } })).id,
  };
  socket.socket.close();
  return ids;
}

export function markByDevice({ api }: TestMember, animeId: number): Promise<unknown> {
  const edit = {
    seq: 1,
    animeId,
    at: Date.now(),
    date: '2027-01-06',
    baseRev: 0,
    change: { type: 'episodes', ranges: [[1, 3]], watched: true },
  };
  return api.syncList({ body: { deviceId: randomUUID(), sentAt: Date.now(), edits: [edit] } });
}

/** Has a member react to everything that another published, and bring a list. */
export async function reactTo(member: TestMember, theirs: Record<string, string>): Promise<void> {
  const { api } = member;
  await markByDevice(member, TITLES.hunter);
  await api.confirmImport({
    params: await api.importFromFile({ body: Buffer.from(malFile([malRow(1), malRow(19, 'Dropped')])) }),
  });
  await api.createCalendar();
  await api.follow({ params: { id: theirs.profile } });
  await api.likeReview({ params: { id: theirs.review } });
  await api.likeTierList({ params: { id: theirs.tierlist } });
  await api.addComment({
    body: { targetType: 'anime', targetId: String(TITLES.frieren), body: 'Concordo', replyTo: theirs.comment },
  });
  await api.vote({
    params: { id: theirs.poll },
    body: { optionId: (await api.getPoll({ params: { id: theirs.poll } })).options[0].id },
  });
  await api.report({ body: { targetType: 'review', targetId: theirs.review, reason: 'spoiler' } });
}
