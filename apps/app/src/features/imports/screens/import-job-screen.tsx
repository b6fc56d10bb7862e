import { formatNumber } from '@anime/domain/text';
import type { ReactElement } from 'react';
import { useParams } from '../../../api';
import { Card, Loaded, ProgressBar, Screen, Text } from '../../../ui';
import { Preview } from '../components/preview';
import { Receipt } from '../components/receipt';
import { useImportJob } from '../queries';

export function ImportJobScreen(): ReactElement {
  const query = useImportJob(useParams<'ImportJob'>().id);
  if (query.data?.state === 'done' || query.data?.state === 'undone') return <Receipt job={query.data} />;
  return (
    <Screen width="form">
      <Loaded query={query}>
        {(job) => {
          const merged = job.imported + job.skipped + job.unmatched;
          return job.state === 'pending' ? (
            <Preview job={job} />
          ) : (
            <Card gap={12}>
              <Text bold aria-live="polite">{`Importando: ${formatNumber(merged)} de ${formatNumber(job.total)}`}</Text>
              <ProgressBar fraction={merged / (job.total || 1)} />
              <Text variant="small" tone="muted">
                Pode sair desta tela: a importação continua.
              </Text>
            </Card>
          );
        }}
      </Loaded>
    </Screen>
  );
}
