import type { Post } from '@anime/contract';
import { displayTitle, type AnimeSummary } from '@anime/domain/catalog';
import { MAX_EPISODE } from '@anime/domain/list';
import { useState, type ReactElement } from 'react';
import { Button, Sheet, Text, TextField } from '../../../ui';
import { AnimePicker } from '../../catalog';
import { useEntry } from '../../list';

interface SpoilerSheetProps {
  /** Skips the search. */
  about?: AnimeSummary;
  onTag(spoiler: Post['spoiler']): void;
  close(): void;
}

export function SpoilerSheet({ about, onTag, close }: SpoilerSheetProps): ReactElement {
  const [anime, setAnime] = useState(about);
  const [typed, setTyped] = useState<string>();
  const reached = useEntry(anime?.mal_id ?? 0)?.entry.watched.at(-1)?.[1] ?? 1;
  if (!anime)
    return (
      <Sheet title="Spoiler de qual anime?" onClose={close}>
        <AnimePicker onPick={setAnime} />
      </Sheet>
    );

  const [text, last] = [typed ?? String(reached), anime.episodes ?? MAX_EPISODE];
  const episode = /^\s*\d+\s*$/.test(text) && Number(text) >= 1 && Number(text) <= last ? Number(text) : 0;
  return (
    <Sheet title={displayTitle(anime)} onClose={close}>
      <Text variant="small" tone="muted">
        Quem ainda não marcou este episódio vê o texto coberto.
      </Text>
      <TextField
        label="Episódio"
        inputMode="numeric"
        value={text}
        onChangeText={setTyped}
        error={episode ? undefined : `Digite um episódio de 1 a ${last}.`}
      />
      <Button
        label="Marcar como spoiler"
        disabled={!episode}
        onPress={() => [close(), onTag({ animeId: anime.mal_id, episode, title: displayTitle(anime) })]}
      />
    </Sheet>
  );
}
