import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { api, navigate, usePages } from '../../../api';
import { Button, formatDateTime, ListRow, PagedStack, Screen, Section } from '../../../ui';

export function DeskScreen(): ReactElement {
  const pages = usePages(['articles', 'unpublished'], (cursor) => api.listUnpublishedArticles({ query: { cursor } }));
  return (
    <Screen>
      <Button icon={PenLine} label="Escrever artigo" onPress={() => navigate('ArticleEditor')} />
      <Section title="Rascunhos e agendados" action={{ label: 'Ver publicados', onPress: () => navigate('Editorial') }}>
        <PagedStack pages={pages} gap={0} empty="Nada esperando publicação.">
          {({ id, title, publishedAt }) => (
            <ListRow
              key={id}
              label={title}
              detail={publishedAt ? `Agendado para ${formatDateTime(publishedAt)}` : 'Rascunho'}
              onPress={() => navigate('ArticleEditor', { id })}
            />
          )}
        </PagedStack>
      </Section>
    </Screen>
  );
}
