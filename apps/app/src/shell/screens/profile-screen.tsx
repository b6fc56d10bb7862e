import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { navigate, refreshMe, useMe } from '../../api';
import { SignInPrompt } from '../../features/accounts';
import { RankCard } from '../../features/guild';
import { ListStats, useXp } from '../../features/list';
import { Avatar, Column, formatMonth, IconButton, Row, Screen, Text } from '../../ui';

export function ProfileScreen(): ReactElement {
  const [me, xp] = [useMe(), useXp()];
  return (
    <Screen
      actions={<IconButton icon={Settings} label="Configurações" onPress={() => navigate('Settings')} />}
      onRefresh={refreshMe}
    >
      {me ? (
        <>
          <Row gap={16}>
            <Avatar name={me.username} url={me.avatarUrl} size={68} />
            <Column fill>
              <Text variant="heading">{me.username}</Text>
              <Text variant="small" tone="muted">{`Na guilda desde ${formatMonth(me.createdAt)}`}</Text>
            </Column>
          </Row>
          <RankCard xp={xp} />
          <ListStats />
        </>
      ) : (
        <SignInPrompt />
      )}
    </Screen>
  );
}
