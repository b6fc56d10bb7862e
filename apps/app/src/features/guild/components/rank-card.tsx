import { nextRankFor, rankFor } from '@anime/domain/guild';
import { formatNumber } from '@anime/domain/text';
import type { ReactElement } from 'react';
import { Card, Column, gradient, ProgressBar, Row, Text, useColors } from '../../../ui';
import { Emblem } from './emblem';

export function RankCard({ xp }: { xp: number }): ReactElement {
  const [rank, next, colors] = [rankFor(xp), nextRankFor(xp), useColors()];
  const missing =
    next && `${next.xp - xp === 1 ? 'Falta' : 'Faltam'} ${formatNumber(next.xp - xp)} XP para ${next.name}`;
  return (
    <Card gap={12} style={gradient([colors.accentSoft, colors.card], 100)}>
      <Row gap={12}>
        <Emblem rank={rank.name} />
        <Column fill>
          <Text variant="heading">{rank.name}</Text>
          <Text variant="small" tone="muted">
            {missing ?? 'Você chegou ao topo da guilda'}
          </Text>
        </Column>
        <Text bold>{`${formatNumber(xp)} XP`}</Text>
      </Row>
      <ProgressBar fraction={next ? (xp - rank.xp) / (next.xp - rank.xp) : 1} />
    </Card>
  );
}
