import type { ImportJob } from '@anime/contract';
import { formatNumber } from '@anime/domain/text';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { navigate } from '../../../api';
import {
  Badge,
  Button,
  Card,
  Column,
  ListRow,
  openConfirmation,
  PagedList,
  Screen,
  showError,
  Stats,
} from '../../../ui';
import { syncNow } from '../../list';
import { useReceipt, useUndoImport } from '../queries';

const OUTCOMES = { skipped: 'Ignorado', unmatched: 'Não encontrado', imported: 'Ajustado' };

export function Receipt({ job }: { job: ImportJob }): ReactElement {
  const undo = useUndoImport(job.id);
  useEffect(() => void syncNow(), [job.state]);
  const counts = { Importados: job.imported, Ignorados: job.skipped, 'Não encontrados': job.unmatched };
  const askToUndo = (): void =>
    openConfirmation({
      title: 'Desfazer importação?',
      message: 'Os animes que ela trouxe saem da lista. Os que você editou depois ficam.',
      action: { label: 'Desfazer', onPress: () => undo.mutate(undefined, { onError: showError }) },
    });

  const header = (
    <Column gap={12} style={{ paddingBottom: 12 }}>
      <Card>
        <Stats stats={Object.entries(counts).map(([label, count]) => ({ label, value: formatNumber(count) }))} />
      </Card>
      <Button label="Ver minha lista" onPress={() => navigate('MyList')} />
      {job.state === 'done' && job.imported > 0 && (
        <Button kind="secondary" label="Desfazer importação" busy={undo.isPending} onPress={askToUndo} />
      )}
    </Column>
  );
  return (
    <Screen title={job.state === 'done' ? 'Importação concluída' : 'Importação desfeita'} width="form" scroll={false}>
      <PagedList
        pages={useReceipt(job.id)}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <ListRow label={item.title} detail={item.reason} trailing={<Badge label={OUTCOMES[item.outcome]} />} />
        )}
        empty={{ icon: CircleCheck, title: 'Nada ficou de fora nem precisou de ajuste' }}
      />
    </Screen>
  );
}
