import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { api, navigate } from '../../../api';
import { saveTextFile } from '../../../platform/files';
import { Column, ListRow, Section, showError } from '../../../ui';
import { syncNow } from '../../list';

async function exportList(): Promise<void> {
  await syncNow();
  await saveTextFile('minha-lista.xml', 'application/xml', await api.exportList({ timeoutMs: 60_000 }));
}

export function ListTransfer(): ReactElement {
  const exporting = useMutation({ mutationFn: exportList, onError: showError });
  return (
    <Section title="Minha lista">
      <Column>
        <ListRow icon={FileUp} label="Importar lista" onPress={() => navigate('Import')} />
        <ListRow
          icon={Download}
          label="Exportar lista"
          detail="Em XML, no formato do MyAnimeList."
          disabled={exporting.isPending}
          onPress={exporting.mutate}
          trailing={null}
        />
      </Column>
    </Section>
  );
}
