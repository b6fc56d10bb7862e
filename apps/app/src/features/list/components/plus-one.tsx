import { displayTitle } from '@anime/domain/catalog';
import { nextEpisode, NO_ENTRY } from '@anime/domain/list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui';
import { markNext } from '../actions';
import { useEntry, type Titled } from '../state';

const styles = StyleSheet.create({ button: { paddingHorizontal: 12, minWidth: 48, minHeight: 48 } });

export function PlusOne({ title }: { title: Titled }): ReactElement | null {
  const episode = nextEpisode(useEntry(title.animeId)?.entry ?? NO_ENTRY, title.anime.episodes);
  if (!episode) return null;
  return (
    <Button
      kind="soft"
      label="+1"
      aria-label={`+1: marcar o episódio ${episode} de ${displayTitle(title.anime)}`}
      onPress={() => markNext(title)}
      style={styles.button}
    />
  );
}
