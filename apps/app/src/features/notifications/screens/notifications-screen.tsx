import type { Notification } from '@anime/contract';
import { ACHIEVEMENTS } from '@anime/domain/guild';
import { useLinkTo } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Shield from 'lucide-react-native/icons/shield';
import { useEffect, type ReactElement } from 'react';
import { api, refresh, usePages } from '../../../api';
import { Avatar, Badge, formatAgo, ListRow, PagedList, Screen, useNow } from '../../../ui';

function describe({ kind, actor, subject }: Notification): string {
  const name = actor?.username;
  return {
    reply: `${name} respondeu a você`,
    comment: `${name} comentou no que você publicou`,
    like: `${name} gostou do que você publicou`,
    follow: `${name} começou a seguir você`,
    achievement: `Conquista desbloqueada: ${ACHIEVEMENTS.find(({ code }) => code === subject)?.name ?? 'nova'}`,
    moderation: 'A moderação tomou uma decisão sobre você',
    approval: 'Sua votação foi aprovada',
  }[kind];
}

export function NotificationsScreen(): ReactElement {
  const pages = usePages(['notifications'], (cursor) => api.listNotifications({ query: { cursor } }), { staleTime: 0 });
  const [linkTo, now, upTo] = [useLinkTo(), useNow(), pages.items[0]?.id];
  useEffect(
    () =>
      void (
        upTo &&
        api.markRead({ body: { upTo } }).then(
          () => refresh('unread'),
          () => {},
        )
      ),
    [upTo],
  );
  return (
    <Screen scroll={false}>
      <PagedList
        pages={pages}
        rowHeight={56}
        renderItem={({ item }) => (
          <ListRow
            role="link"
            label={describe(item)}
            detail={formatAgo(item.createdAt, now)}
            icon={item.actor ? undefined : Shield}
            leading={item.actor && <Avatar name={item.actor.username} url={item.actor.avatarUrl} size={32} />}
            trailing={item.read ? undefined : <Badge label="Nova" />}
            onPress={() => linkTo(item.path)}
          />
        )}
        empty={{ icon: Bell, title: 'Nenhuma notificação', message: 'Respostas, curtidas e conquistas aparecem aqui.' }}
      />
    </Screen>
  );
}
