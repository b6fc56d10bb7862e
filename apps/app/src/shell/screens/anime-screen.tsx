import { displayTitle } from '@anime/domain/catalog';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import { Suspense, useState, type ReactElement } from 'react';
import { navigate, useIsStaff, useParams } from '../../api';
import { About, Backdrop, Franchise, Hero, Sources, WatchLinks } from '../../features/catalog/components/detail';
import { StaleNote, useAnime } from '../../features/catalog';
import { Column, IconButton, Loaded, Screen, sharePage, Skeleton, TabStrip } from '../../ui';
import { ANIME_ACTIONS, ANIME_TABS, Parts } from '../sections';

const TAB_OPTIONS = ANIME_TABS.map(({ label }, value) => ({ value, label }));

export function AnimeScreen(): ReactElement {
  const { animeId } = useParams<'Anime'>();
  const [query, isStaff] = [useAnime(animeId), useIsStaff()];
  const [tab, setTab] = useState(0);
  const Content = ANIME_TABS[tab]?.Content;
  const title = query.data && displayTitle(query.data);

  return (
    <Screen
      title={title}
      hidesTitle
      backdrop={query.data && <Backdrop animeId={animeId} />}
      actions={
        title && (
          <>
            {isStaff && (
              <IconButton icon={Pencil} label="Corrigir anime" onPress={() => navigate('CatalogEditor', { animeId })} />
            )}
            <IconButton icon={Share2} label="Compartilhar" onPress={() => sharePage(title, `/anime/${animeId}`)} />
          </>
        )
      }
      onRefresh={query.refetch}
    >
      <Loaded query={query} skeleton={<Skeleton height={160} count={3} />}>
        {(anime) => (
          <>
            <Hero anime={anime} />
            {anime.isStale && <StaleNote />}
            <Parts of={ANIME_ACTIONS} props={{ anime }} />
            <About anime={anime} />
            <WatchLinks anime={anime} />
            <Franchise anime={anime} />
            <Column gap={12}>
              <TabStrip bleeds label="Detalhes" options={TAB_OPTIONS} value={tab} onChange={setTab} />
              <Suspense fallback={<Skeleton />}>{Content && <Content anime={anime} />}</Suspense>
            </Column>
            <Sources anime={anime} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
