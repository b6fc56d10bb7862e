import type { Me } from '@anime/contract';
import { useFocusEffect } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { navigate, refresh, refreshMe, useMe } from '../../api';
import { SignInPrompt } from '../../features/accounts';
import { RankCard } from '../../features/guild';
import { ListStats, useXp } from '../../features/list';
import { OwnAvatar } from '../../features/media';
import { Charts, Identity, useProfile } from '../../features/profiles';
import { IconButton, Screen, Touchable } from '../../ui';
import { Parts, PROFILE_SECTIONS } from '../sections';

const refreshFigures = (): void => void refresh('profiles', 'achievements');

function OwnProfile({ me }: { me: Me }): ReactElement {
  const profile = useProfile(me.id).data;
  useFocusEffect(refreshFigures);
  return (
    <>
      <Identity member={me} followers={profile?.followers} picture={<OwnAvatar me={me} />} />
      <Touchable role="link" onPress={() => navigate('Guild')}>
        <RankCard xp={useXp()} />
      </Touchable>
      <ListStats />
      <Parts of={PROFILE_SECTIONS} props={{ userId: me.id }} />
      {profile?.activity && <Charts activity={profile.activity} />}
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const me = useMe();
  return (
    <Screen
      actions={<IconButton icon={Settings} label="Configurações" onPress={() => navigate('Settings')} />}
      onRefresh={() => refreshMe().then(refreshFigures)}
    >
      {me ? <OwnProfile me={me} /> : <SignInPrompt />}
    </Screen>
  );
}
