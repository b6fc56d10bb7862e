import type { AnimeDetail } from '@anime/contract';
import { displayTitle } from '@anime/domain/catalog';
import { coverFor } from '@anime/domain/covers';
import { formatCount, formatNumber } from '@anime/domain/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, gradient, Heading, Poster, Row, Stats, Text, useIsDark, useIsWide } from '../../../ui';
import { describeAnime } from '../strings';

const styles = StyleSheet.create({ backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: 260 } });

export function Backdrop({ animeId }: { animeId: number }): ReactElement {
  const { top } = coverFor(animeId);
  return <View style={[styles.backdrop, gradient([top + (useIsDark() ? '99' : '44'), `${top}00`])]} />;
}

function statsOf({ score, rank, members, episodes, duration }: AnimeDetail): { label: string; value: string }[] {
  return [
    { label: 'Nota', value: score ? formatNumber(score, 1) : '?' },
    rank ? { label: 'Top 100', value: `#${rank}` } : null,
    members?.average ? { label: formatCount(members.count, 'membro'), value: formatNumber(members.average, 1) } : null,
    { label: episodes === 1 ? 'Episódio' : 'Episódios', value: episodes ? formatNumber(episodes) : '?' },
    { label: 'Minutos', value: String(duration ?? '?') },
  ].filter((stat) => stat !== null);
}

export function Hero({ anime }: { anime: AnimeDetail }): ReactElement {
  const [isWide, title] = [useIsWide(), displayTitle(anime)];
  const otherName = anime.titlePt ? anime.title : anime.titleNative;
  return (
    <Column gap={16}>
      <Row gap={16} align="flex-end">
        <Poster animeId={anime.mal_id} title={title} url={anime.coverUrl} width={isWide ? 160 : 108} />
        <Column fill gap={4}>
          <Heading level={1} variant={isWide ? 'title' : 'heading'}>
            {title}
          </Heading>
          {otherName && otherName !== title ? (
            <Text variant="small" tone="muted">
              {otherName}
            </Text>
          ) : null}
          <Text variant="small" tone="muted">
            {[describeAnime(anime), anime.studios[0]].filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
      <Stats stats={statsOf(anime)} />
    </Column>
  );
}
