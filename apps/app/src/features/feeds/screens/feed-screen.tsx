import type { CommunityItem } from '@anime/contract';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Vote from 'lucide-react-native/icons/vote';
import type { ReactElement } from 'react';
import { navigate } from '../../../api';
import { Byline, Card, ListRow, PagedList, Poster } from '../../../ui';
import { ScopeChips } from '../components/scope-chips';
import { useCommunityFeed } from '../queries';

const KINDS = {
  review: { screen: 'Review', detail: 'Publicou uma resenha', icon: undefined },
  tierlist: { screen: 'TierList', detail: 'Publicou uma tier list', icon: ListOrdered },
  poll: { screen: 'Poll', detail: 'Abriu uma votação', icon: Vote },
} as const;

function FeedCard({ item: { kind, id, author, at, title, animeId } }: { item: CommunityItem }): ReactElement {
  const { screen, detail, icon } = KINDS[kind];
  return (
    <Card gap={0} style={{ marginBottom: 12, paddingVertical: 4 }}>
      <Byline author={author} at={at} />
      <ListRow
        role="link"
        label={title}
        detail={detail}
        icon={icon}
        leading={animeId ? <Poster animeId={animeId} width={36} /> : null}
        onPress={() => navigate(screen, { id })}
      />
    </Card>
  );
}

export function FeedScreen(): ReactElement {
  return (
    <PagedList
      pages={useCommunityFeed()}
      rowHeight={112}
      ListHeaderComponent={<ScopeChips />}
      renderItem={({ item }) => <FeedCard item={item} />}
      empty={{
        icon: Newspaper,
        title: 'Nada publicado ainda',
        message: 'Resenhas, tier lists e votações aparecem aqui.',
        actions: [{ label: 'Ver tier lists', onPress: () => navigate('TierGallery') }],
      }}
    />
  );
}
