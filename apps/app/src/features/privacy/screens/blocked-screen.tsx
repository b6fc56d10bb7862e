import { useQuery } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { api, queryClient } from '../../../api';
import { Avatar, Button, EmptyState, ListRow, Loaded, Screen, showError } from '../../../ui';

const unblock = (id: string): Promise<void> =>
  api.unblock({ params: { id } }).then(() => queryClient.invalidateQueries(), showError);

export function BlockedScreen(): ReactElement {
  return (
    <Screen width="form">
      <Loaded query={useQuery({ queryKey: ['blocked'], queryFn: () => api.listBlocked() })}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Ban}
              title="Você não bloqueou ninguém"
              message="O bloqueio fica no menu de qualquer mensagem ou perfil."
            />
          ) : (
            items.map(({ id, username, avatarUrl }) => (
              <ListRow
                key={id}
                label={username}
                leading={<Avatar name={username} url={avatarUrl} />}
                trailing={<Button kind="secondary" label="Desbloquear" onPress={() => unblock(id)} />}
              />
            ))
          )
        }
      </Loaded>
    </Screen>
  );
}
