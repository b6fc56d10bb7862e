import { useQuery } from '@tanstack/react-query';
import FilePen from 'lucide-react-native/icons/file-pen';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { api, navigate, useMe } from '../../../api';
import { Button, Column, ListRow, PagedList } from '../../../ui';
import { useDrafts } from '../../drafts';
import { TierCard } from '../components/tier-cards';
import { startTierList, useTierLists } from '../queries';

/** The server's drafts, and this device's over them. */
function useDraftTitles(): [id: string, title: string][] {
  const stored = useQuery({
    queryKey: ['drafts', 'tier-lists'],
    queryFn: () => api.listTierDrafts(),
    enabled: !!useMe(),
  }).data?.items;
  const local = Object.values(useDrafts((state) => state.drafts)).flatMap(({ draft, status }) =>
    draft?.route === 'putTierList' && (status !== 'sent' || !stored)
      ? [[draft.params.id, draft.body.title] as const]
      : [],
  );
  return [...new Map([...(stored ?? []).map(({ id, title }) => [id, title] as const), ...local])];
}

export function TierGalleryScreen(): ReactElement {
  const header = (
    <Column gap={4} style={{ paddingVertical: 12 }}>
      <Button icon={Plus} label="Criar tier list" onPress={() => startTierList()} />
      {useDraftTitles().map(([id, title]) => (
        <ListRow
          key={id}
          icon={FilePen}
          label={title || 'Sem título'}
          detail="Rascunho"
          onPress={() => navigate('TierEditor', { id })}
        />
      ))}
    </Column>
  );
  return (
    <PagedList
      pages={useTierLists()}
      rowHeight={150}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <View style={{ paddingBottom: 12 }}>
          <TierCard list={item} />
        </View>
      )}
      empty={{
        icon: ListOrdered,
        title: 'Nenhuma tier list publicada',
        message: 'Ordene personagens, vilões, aberturas ou o que você quiser.',
      }}
    />
  );
}
