import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { api, usePages } from '../../../api';
import { Byline, Loaded, PagedStack, Screen, SearchField, Section, Text } from '../../../ui';

export function MembersScreen(): ReactElement {
  const [text, setText] = useState('');
  const q = useDeferredValue(text.trim());
  const found = useQuery({
    queryKey: ['profiles', 'search', q],
    queryFn: () => api.findMembers({ query: { q } }),
    enabled: q.length >= 2,
  });
  const followed = usePages(['profiles', 'followed'], (cursor) => api.listFollowed({ query: { cursor } }));
  return (
    <Screen width="form">
      <SearchField autoFocus label="Nome de usuário" maxLength={40} value={text} onChangeText={setText} />
      {q.length >= 2 ? (
        <Loaded query={found}>
          {({ items }) =>
            items.length === 0 ? (
              <Text tone="muted">Nenhum nome começa assim.</Text>
            ) : (
              items.map((member) => <Byline key={member.id} author={member} />)
            )
          }
        </Loaded>
      ) : (
        <Section title="Quem você segue">
          <PagedStack pages={followed} gap={0} empty="Você ainda não segue ninguém.">
            {(member) => <Byline key={member.id} author={member} />}
          </PagedStack>
        </Section>
      )}
    </Screen>
  );
}
