import { contains, MAX_EPISODE, nextEpisode, NO_ENTRY, type Range } from '@anime/domain/list';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { withMember } from '../../../api';
import {
  Button,
  Column,
  IconButton,
  makeStyles,
  openSheet,
  Row,
  Sheet,
  SwitchRow,
  Text,
  TextField,
  Touchable,
} from '../../../ui';
import { markEpisodes } from '../actions';
import { useEntry, type Titled } from '../state';
import { PlusOne } from './plus-one';
import { Progress } from './progress';

const BLOCK_SIZE = 30;

const useStyles = makeStyles((colors) => ({
  cell: {
    width: '14.9%',
    minHeight: 44,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
  },
  watched: { backgroundColor: colors.accent },
  next: { borderWidth: 2, borderColor: colors.accent },
}));

const blockOf = (episode: number, last: number): Range => {
  const first = episode - ((episode - 1) % BLOCK_SIZE);
  return [first, Math.min(first + BLOCK_SIZE - 1, last)];
};

/** Jumping straight to an episode is what makes a thousand of them easy. */
function MarkUpTo({ last, onMark }: { last: number; onMark(episode: number): void }): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  function submit(): void {
    const episode = Number(/^(\d+|\d\.\d{3})$/.test(text.trim()) ? text.replace('.', '') : NaN);
    const isValid = episode >= 1 && episode <= last;
    setError(isValid ? undefined : `Digite um episódio de 1 a ${last}.`);
    if (isValid) onMark(episode);
  }
  return (
    <TextField
      label="Assisti até o episódio"
      inputMode="numeric"
      value={text}
      error={error}
      onChangeText={setText}
      onSubmitEditing={submit}
      trailing={<Button kind="soft" label="Marcar" onPress={submit} />}
    />
  );
}

function EpisodeTracker({ title, close }: { title: Titled; close(): void }): ReactElement {
  const styles = useStyles();
  const entry = useEntry(title.animeId)?.entry ?? NO_ENTRY;
  const total = title.anime.episodes;
  const [last, next] = [total || MAX_EPISODE, nextEpisode(entry, total)];
  const [shown, setShown] = useState<number | null>(null);
  const [marksUpTo, setMarksUpTo] = useState(false);
  const [from, to] = blockOf(shown ?? next ?? last, last);

  function press(episode: number): void {
    setShown(episode);
    if (marksUpTo) markEpisodes(title, [1, episode]);
    else markEpisodes(title, [episode, episode], !contains(entry.watched, episode));
  }

  return (
    <Sheet title="Episódios" onClose={close}>
      <Row gap={12}>
        <Column fill>
          <Progress entry={entry} total={total} />
        </Column>
        <PlusOne title={title} />
      </Row>
      <SwitchRow
        label="Marcar até aqui"
        detail="Um toque marca também todos os anteriores."
        value={marksUpTo}
        onChange={setMarksUpTo}
      />
      {last > BLOCK_SIZE && (
        <Row justify="space-between">
          <IconButton
            kind="secondary"
            icon={ChevronLeft}
            label="Episódios anteriores"
            disabled={from === 1}
            onPress={() => setShown(from - 1)}
          />
          <Text bold>{`${from} a ${to}`}</Text>
          <IconButton
            kind="secondary"
            icon={ChevronRight}
            label="Próximos episódios"
            disabled={to === last}
            onPress={() => setShown(to + 1)}
          />
        </Row>
      )}
      <Row wrap gap={6}>
        {Array.from({ length: to - from + 1 }, (_, n) => from + n).map((episode) => {
          const isWatched = contains(entry.watched, episode);
          return (
            <Touchable
              key={episode}
              role="checkbox"
              aria-checked={isWatched}
              aria-label={`Episódio ${episode}`}
              onPress={() => press(episode)}
              style={[styles.cell, isWatched && styles.watched, episode === next && styles.next]}
            >
              <Text variant="small" bold tone={isWatched ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.3}>
                {episode}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {last > BLOCK_SIZE && (
        <MarkUpTo last={last} onMark={(episode) => [setShown(null), markEpisodes(title, [1, episode])]} />
      )}
    </Sheet>
  );
}

export function openTracker(title: Titled): void {
  withMember(() => openSheet((close) => <EpisodeTracker title={title} close={close} />));
}
