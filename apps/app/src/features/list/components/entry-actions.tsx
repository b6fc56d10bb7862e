import { toBrief, type Anime } from '@anime/domain/catalog';
import { NO_ENTRY } from '@anime/domain/list';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Heart from 'lucide-react-native/icons/heart';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, IconButton, Row } from '../../../ui';
import { editEntry } from '../actions';
import { useEntry } from '../state';
import { describeProgress, STATUS_OF_ONE } from '../strings';
import { openEntryMenu, openScore } from './entry-menus';
import { openTracker } from './episode-tracker';
import { PlusOne } from './plus-one';

const styles = StyleSheet.create({ grow: { flexGrow: 1, flexShrink: 1 }, square: { minWidth: 48 } });

/** The list's controls on an anime's page. */
export function EntryActions({ anime }: { anime: Anime }): ReactElement {
  const title = { animeId: anime.mal_id, anime: toBrief(anime) };
  const listed = useEntry(anime.mal_id)?.entry;
  const { favorite, score, status } = listed ?? NO_ENTRY;
  return (
    <Column gap={8}>
      <Row align="stretch">
        <Button
          label={
            listed ? `${STATUS_OF_ONE[status]} · ${describeProgress(listed, anime.episodes)}` : 'Adicionar à lista'
          }
          onPress={() => openEntryMenu(title)}
          style={styles.grow}
        />
        <PlusOne title={title} />
        <IconButton
          kind="secondary"
          icon={Heart}
          tone={favorite ? 'accent' : 'text'}
          filled={favorite}
          label={favorite ? 'Tirar dos favoritos' : 'Favoritar'}
          onPress={() =>
            editEntry(
              title,
              { type: 'set', favorite: !favorite },
              favorite ? 'Saiu dos favoritos' : 'Agora nos favoritos',
            )
          }
          style={styles.square}
        />
      </Row>
      <Row wrap>
        <Button
          kind="secondary"
          icon={Grid3x3}
          label="Episódios"
          onPress={() => openTracker(title)}
          style={styles.grow}
        />
        <Button
          kind="secondary"
          icon={Star}
          label={score ? `Sua nota: ${score}` : 'Dar nota'}
          onPress={() => openScore(title)}
          style={styles.grow}
        />
      </Row>
    </Column>
  );
}
