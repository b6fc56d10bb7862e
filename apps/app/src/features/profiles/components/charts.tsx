import type { ProfileActivity } from '@anime/contract';
import { GENRES } from '@anime/domain/catalog';
import { formatCount, formatNumber } from '@anime/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, ProgressBar, Row, Section, Text, useColors } from '../../../ui';

const BAR_HEIGHT = 80;

export function Charts({ activity: { scores, genres } }: { activity: ProfileActivity }): ReactElement {
  const [backgroundColor, commonest] = [useColors().accent, Math.max(...scores)];
  return (
    <>
      {commonest > 0 && (
        <Section title="Notas">
          <Row gap={4} align="flex-end">
            {scores.map((count, n) => (
              <Column
                key={n}
                fill
                gap={4}
                accessible
                role="img"
                aria-label={`Nota ${n + 1}: ${formatCount(count, 'anime')}`}
              >
                <View
                  style={{
                    height: 2 + (BAR_HEIGHT * count) / commonest,
                    borderTopLeftRadius: 6,
                    borderTopRightRadius: 6,
                    backgroundColor,
                  }}
                />
                <Text variant="caption" tone="muted" centered>
                  {n + 1}
                </Text>
              </Column>
            ))}
          </Row>
        </Section>
      )}
      {genres.length > 0 && (
        <Section title="Tempo por gênero">
          {genres.map(({ genre, titles, minutes }) => (
            <Column key={genre} gap={4}>
              <Row justify="space-between">
                <Text variant="small">{GENRES[genre]}</Text>
                <Text
                  variant="caption"
                  tone="muted"
                >{`${formatNumber(minutes / 60)} h · ${formatCount(titles, 'anime')}`}</Text>
              </Row>
              <ProgressBar fraction={minutes / (genres[0]?.minutes || 1)} />
            </Column>
          ))}
        </Section>
      )}
    </>
  );
}
