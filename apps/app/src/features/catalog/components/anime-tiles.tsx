import { displayTitle, type AnimeSummary } from '@anime/domain/catalog';
import { formatCount, formatNumber } from '@anime/domain/text';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { navigate } from '../../../api';
import { Column, Poster, Text, Touchable } from '../../../ui';
import { describeAnime } from '../strings';

const styles = StyleSheet.create({
  card: { gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 6 },
  place: { minWidth: 36 },
});

interface TileProps {
  anime: AnimeSummary;
  /** Replaces opening the title's page. */
  onPress?(anime: AnimeSummary): void;
}

const openAnime = (anime: AnimeSummary): void => navigate('Anime', { animeId: anime.mal_id });
const scoreOf = ({ score }: AnimeSummary): string | null => (score ? `★ ${formatNumber(score, 1)}` : null);

export const AnimeCard = memo(function AnimeCard({
  anime,
  onPress = openAnime,
  width,
  place,
  caption,
}: TileProps & { width?: number; place?: number | null; caption?: string }) {
  const title = displayTitle(anime);
  const details =
    caption ??
    [place && `${place}º`, scoreOf(anime), place ? anime.year : describeAnime(anime)].filter(Boolean).join(' · ');
  return (
    <Touchable
      role="link"
      aria-label={`${title}, ${details}`}
      onPress={() => onPress(anime)}
      style={[styles.card, { width }]}
    >
      <Poster animeId={anime.mal_id} title={title} url={anime.coverUrl} />
      <Text variant="caption" tone="muted" numberOfLines={2}>
        {details}
      </Text>
    </Touchable>
  );
});

export const AnimeRow = memo(function AnimeRow({
  anime,
  onPress = openAnime,
  showsPlace,
}: TileProps & { showsPlace?: boolean }) {
  const episodes = anime.format !== 'movie' && anime.episodes && formatCount(anime.episodes, 'episódio');
  return (
    <Touchable role="link" onPress={() => onPress(anime)} style={styles.row}>
      {showsPlace && (
        <Text variant="heading" tone="accent" centered style={styles.place}>
          {anime.rank}
        </Text>
      )}
      <Poster animeId={anime.mal_id} url={anime.coverUrl} width={56} />
      <Column fill gap={2}>
        <Text bold numberOfLines={2}>
          {displayTitle(anime)}
        </Text>
        {anime.titlePt ? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {anime.title}
          </Text>
        ) : null}
        <Text variant="small" tone="muted">
          {[scoreOf(anime), describeAnime(anime), episodes].filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Touchable>
  );
});
