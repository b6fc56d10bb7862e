import { displayTitle } from '@anime/domain/catalog';
import { LIST_STATUSES } from '@anime/domain/list';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { withMember } from '../../../api';
import {
  Button,
  Column,
  formatDate,
  ListRow,
  openSheet,
  optionsOf,
  RadioGroup,
  ScorePicker,
  Sheet,
  SwitchRow,
  Text,
} from '../../../ui';
import { editEntry, moveEntry, removeEntry } from '../actions';
import { useEntry, type Titled } from '../state';
import { openTracker } from './episode-tracker';

interface SheetProps {
  title: Titled;
  close(): void;
}

function ScoreSheet({ title, close }: SheetProps): ReactElement {
  const current = useEntry(title.animeId)?.entry.score ?? null;
  function rate(score: number | null): void {
    close();
    editEntry(title, { type: 'set', score }, score ? `Nota ${score} salva` : 'Nota removida');
  }
  return (
    <Sheet title="Sua nota" onClose={close}>
      <ScorePicker value={current} onChange={rate} />
      {current !== null && <Button kind="link" label="Remover nota" onPress={() => rate(null)} />}
    </Sheet>
  );
}

export function openScore(title: Titled): void {
  withMember(() => openSheet((close) => <ScoreSheet title={title} close={close} />));
}

function EntrySheet({ title, close }: SheetProps): ReactElement {
  const entry = useEntry(title.animeId)?.entry;
  const dates = [
    entry?.startedAt && `Começou em ${formatDate(entry.startedAt)}`,
    entry?.finishedAt && `Terminou em ${formatDate(entry.finishedAt)}`,
  ].filter(Boolean);
  return (
    <Sheet title={displayTitle(title.anime)} onClose={close}>
      {dates.length > 0 && (
        <Text variant="small" tone="muted">
          {dates.join(' · ')}
        </Text>
      )}
      <RadioGroup
        label="Seção"
        options={optionsOf(LIST_STATUSES)}
        value={entry?.status}
        onChange={(status) => [close(), moveEntry(title, status)]}
      />
      <Column>
        <SwitchRow
          label="Favorito"
          value={!!entry?.favorite}
          onChange={(favorite) => editEntry(title, { type: 'set', favorite })}
        />
        <SwitchRow
          label="Privado"
          detail="Só você vê este anime na sua lista."
          value={!!entry?.private}
          onChange={(value) => editEntry(title, { type: 'set', private: value })}
        />
        <ListRow icon={Grid3x3} label="Episódios" onPress={() => openTracker(title)} />
        <ListRow
          icon={Star}
          label={entry?.score ? `Sua nota: ${entry.score}` : 'Dar nota'}
          onPress={() => openScore(title)}
        />
        {entry && (
          <ListRow
            icon={Trash}
            tone="danger"
            label="Remover da lista"
            trailing={null}
            onPress={() => [close(), removeEntry(title)]}
          />
        )}
      </Column>
    </Sheet>
  );
}

/** Everything that can be done to an entry, swipes included. */
export function openEntryMenu(title: Titled): void {
  withMember(() => openSheet((close) => <EntrySheet title={title} close={close} />));
}
