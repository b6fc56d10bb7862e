import { displayTitle } from '@anime/domain/catalog';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { navigate } from '../../../api';
import { Column, Poster, Row, Text, Touchable } from '../../../ui';
import type { ListedAnime } from '../state';
import { openEntryMenu } from './entry-menus';
import { PlusOne } from './plus-one';
import { Progress } from './progress';

const styles = StyleSheet.create({ main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 } });

interface EntryLineProps {
  item: ListedAnime;
  detail: ReactNode;
  trailing?: ReactNode;
}

/** Cover, title, progress and "+1", for Home and My List. */
export function EntryLine({ item, detail, trailing }: EntryLineProps): ReactElement {
  const { animeId, anime, entry, inCatalog } = item;
  return (
    <Row gap={0}>
      <Touchable
        role="link"
        onPress={() => (inCatalog ? navigate('Anime', { animeId }) : openEntryMenu(item))}
        style={[styles.main, { marginRight: 12 }]}
      >
        <Poster animeId={animeId} url={anime.coverUrl} width={56} />
        <Column fill gap={2}>
          <Text bold numberOfLines={2}>
            {displayTitle(anime)}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {detail}
          </Text>
          <Progress entry={entry} total={anime.episodes} />
        </Column>
      </Touchable>
      <PlusOne title={item} />
      {trailing}
    </Row>
  );
}
