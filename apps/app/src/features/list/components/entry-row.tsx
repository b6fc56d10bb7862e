import { displayTitle } from '@anime/domain/catalog';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui';
import { describeAnime } from '../../catalog';
import { removeEntry } from '../actions';
import { useEntry } from '../state';
import { Behind } from './behind';
import { EntryLine } from './entry-line';
import { openEntryMenu } from './entry-menus';
import { Swipeable } from './swipeable';

const styles = StyleSheet.create({ row: { paddingVertical: 8 }, menu: { marginRight: -12 } });

/** Listens to its own entry alone, so that a "+1" redraws one row however long the list is. */
export const EntryRow = memo(function EntryRow({ animeId }: { animeId: number }) {
  const item = useEntry(animeId);
  if (!item) return null;
  const { anime, entry, inCatalog } = item;
  const detail = [
    entry.score && `★ ${entry.score}`,
    inCatalog ? describeAnime(anime) : 'Fora do catálogo',
    entry.private && 'Privado',
  ];
  const menu = (
    <IconButton
      icon={EllipsisVertical}
      tone="muted"
      label={`Opções de ${displayTitle(anime)}`}
      onPress={() => openEntryMenu(item)}
      style={styles.menu}
    />
  );
  return (
    <Swipeable onMove={() => openEntryMenu(item)} onRemove={() => removeEntry(item)}>
      <View style={styles.row}>
        <EntryLine
          item={item}
          detail={
            <>
              <Behind item={item} />
              {detail.filter(Boolean).join(' · ')}
            </>
          }
          trailing={menu}
        />
      </View>
    </Swipeable>
  );
});
