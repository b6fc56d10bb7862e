import type { TierItem, Zone } from '@anime/domain/tier-lists';
import { memo } from 'react';
import { View } from 'react-native';
import { touchAction } from '../../../platform/touch-action';
import { makeStyles, Touchable } from '../../../ui';
import { CELL_GAP, CELL_SIZE, TierCell } from '../../tier-lists';
import type { Drag } from '../use-drag';

const useStyles = makeStyles((colors) => ({
  zone: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: CELL_GAP,
    padding: CELL_GAP,
    minHeight: CELL_SIZE + 2 * CELL_GAP,
  },
  selected: { borderRadius: 12, outlineWidth: 3, outlineStyle: 'solid', outlineColor: colors.accent },
  dragged: { opacity: 0.3 },
}));

interface CellProps {
  item: TierItem;
  look: 'selected' | 'dragged' | null;
  drag: Drag;
  onSelect(key: string): void;
}

const Cell = memo(function Cell({ item, look, drag, onSelect }: CellProps) {
  const styles = useStyles();
  return (
    <View {...touchAction('pan-y')} onStartShouldSetResponderCapture={(event) => drag.notePress(item, event)}>
      <Touchable
        aria-label={item.label}
        {...{ 'aria-pressed': look === 'selected' }}
        onPress={() => onSelect(item.key)}
        style={look && styles[look]}
      >
        <TierCell item={item} />
      </Touchable>
    </View>
  );
});

interface ZoneItemsProps extends Pick<CellProps, 'drag' | 'onSelect'> {
  zone: Zone;
  items: TierItem[];
  selected: string | null;
  dragged: string | undefined;
}

export const ZoneItems = memo(function ZoneItems({ zone, items, selected, dragged, drag, onSelect }: ZoneItemsProps) {
  return (
    <View ref={(box) => drag.noteZone(zone, box)} collapsable={false} style={useStyles().zone}>
      {items.map((item) => (
        <Cell
          key={item.key}
          item={item}
          look={item.key === dragged ? 'dragged' : item.key === selected ? 'selected' : null}
          drag={drag}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
});
