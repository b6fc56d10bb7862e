import { useMutation } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { api, navigate, refresh, updateMe, useMe } from '../../../api';
import { saveTextFile } from '../../../platform/files';
import { Column, ListRow, Section, showError, SwitchRow } from '../../../ui';
import { ACTIVITY_SWITCH } from '../../accounts';

async function downloadData(): Promise<void> {
  await saveTextFile(
    'meus-dados.json',
    'application/json',
    JSON.stringify(await api.exportMyData({ timeoutMs: 60_000 }), null, 2),
  );
}

export function PrivacySettings(): ReactElement {
  const download = useMutation({ mutationFn: downloadData, onError: showError });
  const showActivity = useMutation({
    mutationFn: (publicActivity: boolean) => api.updateMe({ body: { publicActivity } }).then(updateMe),
    onSuccess: () => void refresh('feed', 'ranking'),
    onError: showError,
  });
  return (
    <Section title="Conta e privacidade">
      <Column>
        <SwitchRow
          {...ACTIVITY_SWITCH}
          value={!!useMe()?.publicActivity}
          disabled={showActivity.isPending}
          onChange={showActivity.mutate}
        />
        <ListRow icon={KeyRound} label="Conta e segurança" onPress={() => navigate('Account')} />
        <ListRow icon={Ban} label="Membros bloqueados" onPress={() => navigate('Blocked')} />
        <ListRow icon={ShieldAlert} label="Avisos da moderação" onPress={() => navigate('Notices')} />
        <ListRow
          icon={Download}
          label="Baixar meus dados"
          disabled={download.isPending}
          onPress={download.mutate}
          trailing={null}
        />
        <ListRow icon={Trash} tone="danger" label="Excluir conta e dados" onPress={() => navigate('DeleteAccount')} />
      </Column>
    </Section>
  );
}
