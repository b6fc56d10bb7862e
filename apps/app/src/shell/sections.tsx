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
  part(() => import('../features/list/components/list-service'), 'ListService'),
];

export const HOME_SECTIONS: Part[] = [
  part(() => import('../features/list/components/continue-watching'), 'ContinueWatching'),
  part(() => import('../features/schedule/components/today-shelf'), 'TodayShelf'),
  part(() => import('../features/catalog/components/top-shelf'), 'TopShelf'),
];

export const ANIME_ACTIONS: Part<{ anime: AnimeDetail }>[] = [
  part(() => import('../features/list/components/entry-actions'), 'EntryActions'),
];

export const ANIME_TABS: { label: string; Content: Part<{ anime: AnimeDetail }> }[] = [
  { label: 'Elenco', Content: part(() => import('../features/catalog/components/cast'), 'Cast') },
  { label: 'Trilha', Content: part(() => import('../features/catalog/components/soundtrack'), 'Soundtrack') },
  { label: 'Ficha', Content: part(() => import('../features/catalog/components/fact-sheet'), 'FactSheet') },
];

/** For signed-in members. */
export const SETTINGS_SECTIONS: Part[] = [
  part(() => import('../features/imports/components/list-transfer'), 'ListTransfer'),
  part(() => import('../features/accounts/components/activity-switch'), 'ActivitySwitch'),
];
