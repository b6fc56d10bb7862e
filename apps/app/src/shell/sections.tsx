// What the composed screens are made of: one line per part, each loaded when it is first shown.
import type { AnimeDetail } from '@anime/contract';
import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';

type Part<Props = object> = ComponentType<Props>;

function part<Module, Name extends keyof Module>(load: () => Promise<Module>, name: Name): Module[Name] {
  return lazy(async () => ({ default: (await load())[name] as Part })) as Module[Name];
}

export function Parts<Props extends object>({ of, props }: { of: Part<Props>[]; props: Props }): ReactElement {
  return (
    <>
      {of.map((Each, n) => (
        <Suspense key={n}>
          <Each {...props} />
        </Suspense>
      ))}
    </>
  );
}

/** They draw nothing, and run for as long as a member is signed in. */
export const MEMBER_SERVICES: Part<{ userId: string }>[] = [
  part(() => import('../api/store-service'), 'StoreService'),
  part(() => import('../features/list/components/list-service'), 'ListService'),
  part(() => import('../features/drafts/components/draft-service'), 'DraftService'),
  part(() => import('../features/guild/components/celebrations'), 'Celebrations'),
  part(() => import('../features/reminders/components/reminder-service'), 'ReminderService'),
];

export const HOME_SECTIONS: Part[] = [
  part(() => import('../features/list/components/continue-watching'), 'ContinueWatching'),
  part(() => import('../features/schedule/components/today-shelf'), 'TodayShelf'),
  part(() => import('../features/polls/components/weekly-poll'), 'WeeklyPoll'),
  part(() => import('../features/editorial/components/article-rows'), 'LatestArticles'),
  part(() => import('../features/feeds/components/watching-now'), 'WatchingNow'),
  part(() => import('../features/catalog/components/top-shelf'), 'TopShelf'),
  part(() => import('../features/reminders/components/reminder-offer'), 'ReminderOffer'),
];

export const ANIME_ACTIONS: Part<{ anime: AnimeDetail }>[] = [
  part(() => import('../features/list/components/entry-actions'), 'EntryActions'),
];

export const ANIME_TABS: { label: string; Content: Part<{ anime: AnimeDetail }> }[] = [
  { label: 'Elenco', Content: part(() => import('../features/catalog/components/cast'), 'Cast') },
  { label: 'Trilha', Content: part(() => import('../features/catalog/components/soundtrack'), 'Soundtrack') },
  { label: 'Ficha', Content: part(() => import('../features/catalog/components/fact-sheet'), 'FactSheet') },
  { label: 'Resenhas', Content: part(() => import('../features/reviews/components/review-cards'), 'AnimeReviews') },
  { label: 'Comentários', Content: part(() => import('../features/comments/components/comments'), 'AnimeComments') },
];

/** Below the figures, on one's own profile and on others'. */
export const PROFILE_SECTIONS: Part<{ userId: string }>[] = [
  part(() => import('../features/guild/components/achievements'), 'AchievementShelf'),
  part(() => import('../features/reviews/components/review-cards'), 'MemberReviews'),
  part(() => import('../features/tier-lists/components/tier-cards'), 'MemberTierLists'),
];

/** For signed-in members. */
export const SETTINGS_SECTIONS: Part[] = [
  part(() => import('../features/imports/components/list-transfer'), 'ListTransfer'),
  part(() => import('../features/privacy/components/privacy-settings'), 'PrivacySettings'),
  part(() => import('../features/reminders/components/reminder-settings'), 'ReminderSettings'),
];
