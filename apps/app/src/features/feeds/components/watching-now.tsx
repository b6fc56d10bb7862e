import type { ReactElement } from 'react';
import { navigate } from '../../../api';
import { Avatar, formatAgo, ListRow, PagedStack, Poster, Section, useNow } from '../../../ui';
import { useWatchingFeed } from '../queries';
import { ScopeChips } from './scope-chips';

export function WatchingNow(): ReactElement {
  const now = useNow();
  return (
    <Section title="Assistindo agora">
      <ScopeChips />
      <PagedStack pages={useWatchingFeed()} gap={0} empty="Ninguém marcou episódios nas últimas 24 horas.">
        {({ author, animeId, title, episode, coverUrl, at }) => (
          <ListRow
            key={`${author.id} ${animeId}`}
            role="link"
            label={title}
            detail={`${author.username} viu o episódio ${episode} · ${formatAgo(at, now)}`}
            leading={<Avatar name={author.username} url={author.avatarUrl} />}
            trailing={<Poster animeId={animeId} url={coverUrl} width={36} />}
            onPress={() => navigate('Anime', { animeId })}
          />
        )}
      </PagedStack>
    </Section>
  );
}
