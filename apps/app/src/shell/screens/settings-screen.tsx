import { formatCount } from '@anime/domain/text';
import FileText from 'lucide-react-native/icons/file-text';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { api, endSession, navigate, useMe, usePreferences } from '../../api';
import { useUnsentDrafts } from '../../features/drafts';
import { useUnsentCount } from '../../features/list';
import { Button, ListRow, openConfirmation, optionsOf, RadioGroup, Screen, Section, SwitchRow } from '../../ui';
import { Parts, SETTINGS_SECTIONS } from '../sections';
import { StaffTools } from '../staff-tools';

const THEMES = optionsOf({ system: 'Igual ao do aparelho', dark: 'Escuro', light: 'Claro' });

async function signOut(): Promise<void> {
  // Offline, the device still forgets the token, and the server drops the session when it has been idle.
  api.signOut().catch(() => {});
  navigate('Home');
  await endSession();
}

function askToSignOut(unsent: number): void {
  if (unsent === 0) return void signOut();
  openConfirmation({
    title: 'Sair sem enviar?',
    message: `Este aparelho tem ${formatCount(unsent, 'alteração ainda não enviada', 'alterações ainda não enviadas')}. Se você sair agora, o que não foi enviado se perde.`,
    action: { label: 'Sair e descartar', onPress: signOut },
  });
}

export function SettingsScreen(): ReactElement {
  const [me, { theme, savesData }, unsent] = [useMe(), usePreferences(), useUnsentCount() + useUnsentDrafts()];
  return (
    <Screen width="form">
      <Section title="Aparência">
        <RadioGroup
          label="Tema"
          options={THEMES}
          value={theme}
          onChange={(value) => usePreferences.setState({ theme: value })}
        />
        <SwitchRow
          label="Economizar dados"
          detail="Não baixa as capas dos animes."
          value={savesData}
          onChange={(value) => usePreferences.setState({ savesData: value })}
        />
      </Section>
      {me && <Parts of={SETTINGS_SECTIONS} props={{}} />}
      <StaffTools />
      <Section title="Sobre">
        <ListRow icon={FileText} label="Termos, regras e privacidade" onPress={() => navigate('Terms')} />
      </Section>
      {me && <Button kind="secondary" icon={LogOut} label="Sair da conta" onPress={() => askToSignOut(unsent)} />}
    </Screen>
  );
}
