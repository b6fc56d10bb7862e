import { LIST_STATUSES } from '@anime/domain/list';
import { useQuery } from '@tanstack/react-query';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { api, navigate, useParams } from '../../../api';
import { EmptyState, List, ListRow, Loaded, optionsOf, Poster, Screen, TabStrip } from '../../../ui';
import { useProfile } from '../queries';

const SECTIONS = { ...LIST_STATUSES, favorites: 'Favoritos' };

export function MemberListScreen(): ReactElement {
  const { id } = useParams<'MemberList'>();
  const [[section, setSection], profile] = [useState<keyof typeof SECTIONS>('watching'), useProfile(id).data];
  const query = useQuery({ queryKey: ['profiles', id, 'list'], queryFn: () => api.getList({ query: { userId: id } }) });
  return (
    <Screen title={profile && `Lista de ${profile.username}`} scroll={false}>
      <TabStrip label="Seções da lista" options={optionsOf(SECTIONS)} value={section} onChange={setSection} />
      <List
        key={section}
        data={query.data?.items
          .filter((item) => (section === 'favorites' ? item.favorite : item.status === section))
          .sort((a, b) => b.updatedAt - a.updatedAt)}
        renderItem={({ item: { animeId, title, episodesWatched, episodes, score } }) => (
          <ListRow
            role="link"
            label={title}
            detail={`${episodesWatched}/${episodes ?? '?'}${score ? ` · ★ ${score}` : ''}`}
            leading={<Poster animeId={animeId} width={40} />}
            onPress={() => navigate('Anime', { animeId })}
          />
        )}
        ListEmptyComponent={
          <Loaded query={query}>{() => <EmptyState icon={ListChecks} title={`Nada em ${SECTIONS[section]}`} />}</Loaded>
        }
      />
    </Screen>
  );
}
