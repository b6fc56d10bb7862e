import { progressOf, type Entry } from '@anime/domain/list';
import type { ReactElement } from 'react';
import { ProgressBar, Row, Text } from '../../../ui';
import { describeProgress } from '../strings';

/** With no total the bar only suggests how far along the member is, and never fills. */
const OPEN_ENDED_AHEAD = 24;

export function Progress({ entry, total }: { entry: Pick<Entry, 'watched'>; total: number | null }): ReactElement {
  const watched = progressOf(entry, total);
  return (
    <Row>
      <ProgressBar fraction={Math.min(watched / (total || watched + OPEN_ENDED_AHEAD), total ? 1 : 0.85)} />
      <Text variant="caption" tone="muted">
        {describeProgress(entry, total)}
      </Text>
    </Row>
  );
}
