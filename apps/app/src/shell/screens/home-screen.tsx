import { formatNumber } from '@anime/domain/text';
import { rankFor } from '@anime/domain/guild';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { navigate, queryClient, useMe } from '../../api';
import { Welcome } from '../../features/accounts';
import { useXp } from '../../features/list/state';
import { Bell } from '../../features/notifications/components/bell';
import { Button, Chip, Row, Screen } from '../../ui';
import { HOME_SECTIONS, Parts } from '../sections';

function RankChip(): ReactElement {
  const xp = useXp();
  return (
    <Chip icon={Shield} label={`${rankFor(xp).name} · ${formatNumber(xp)} XP`} onPress={() => navigate('Profile')} />
  );
}

export function HomeScreen(): ReactElement {
  const me = useMe();
  const actions = (
    <Row gap={0} style={{ paddingRight: me ? 0 : 8 }}>
      {me ? (
        <>
          <RankChip />
          <Bell />
        </>
      ) : (
        <Button kind="soft" label="Entrar" onPress={() => navigate('SignIn')} />
      )}
    </Row>
  );
  return (
    <Screen width="wide" actions={actions} onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      {!me && <Welcome />}
      <Parts of={HOME_SECTIONS} props={{}} />
    </Screen>
  );
}
