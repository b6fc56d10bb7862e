import type { ImportJob } from '@anime/contract';
import { SOURCE_STATUSES } from '@anime/domain/imports';
import { formatCount, formatNumber } from '@anime/domain/text';
import { useState, type ReactElement } from 'react';
import { messageOf } from '../../../api';
import { Button, Card, CheckboxRow, Heading, ListRow, Notice, optionsOf, Text } from '../../../ui';
import { useConfirmImport } from '../queries';

export function Preview({ job: { id, total, preview } }: { job: ImportJob }): ReactElement {
  const [includeAll, setIncludeAll] = useState(false);
  const confirm = useConfirmImport(id);
  const extras = preview.paused + preview.dropped + preview.repeating;
  return (
    <>
      <Heading>{total > 0 ? `Encontramos ${formatCount(total, 'anime')}` : 'Essa lista está vazia'}</Heading>
      {total > 0 && (
        <Card gap={0}>
          {optionsOf(SOURCE_STATUSES).map(
            ({ value, label }) =>
              preview[value] > 0 && (
                <ListRow key={value} label={label} trailing={<Text bold>{formatNumber(preview[value])}</Text>} />
              ),
          )}
        </Card>
      )}
      {extras > 0 && (
        <CheckboxRow
          label={`Trazer também pausados, abandonados e reassistindo (${formatNumber(extras)})`}
          detail="Os que você está reassistindo entram como completos."
          value={includeAll}
          onChange={setIncludeAll}
        />
      )}
      <Text variant="small" tone="muted">
        Importar não dá XP, e dá para desfazer depois.
      </Text>
      {confirm.isError && <Notice tone="danger" message={messageOf(confirm.error)} />}
      <Button label="Confirmar importação" busy={confirm.isPending} onPress={() => confirm.mutate(includeAll)} />
    </>
  );
}
