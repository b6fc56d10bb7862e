import { animeIdOfRef, TIER_COLORS, type TierItem } from '@anime/domain/tier-lists';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { makeStyles, Poster, Text, Touchable } from '../../../ui';

export const CELL_SIZE = 68;
export const CELL_GAP = 4;

const captions = StyleSheet.create({
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: 4,
    color: '#FFFFFF',
    fontWeight: '700',
    lineHeight: 13,
    fontSize: 11,
    backgroundColor: '#00000099',
  },
  cell: { borderRadius: 12, overflow: 'hidden' },
});

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', borderRadius: 12, overflow: 'hidden', backgroundColor: colors.raised },
  label: { width: 56, padding: 4, alignItems: 'center', justifyContent: 'center' },
  items: { flex: 1, minHeight: CELL_SIZE + 2 * CELL_GAP },
}));

/** Different characters of one anime get different covers. */
function seedOf({ ref, label }: TierItem): number {
  return ref?.startsWith('anime:')
    ? (animeIdOfRef(ref) ?? 0)
    : Array.from(label).reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
}

export const TierCell = memo(function TierCell({ item }: { item: TierItem }) {
  return (
    <View style={captions.cell}>
      <Poster animeId={seedOf(item)} url={item.imageUrl} width={CELL_SIZE} aspectRatio={1} />
      <Text variant="caption" numberOfLines={3} allowFontScaling={false} style={captions.caption}>
        {item.label}
      </Text>
    </View>
  );
});

interface TierRowProps {
  position: number;
  label: string;
  onPressLabel?(): void;
  children: ReactNode;
}

export function TierRow({ position, label, onPressLabel, children }: TierRowProps): ReactElement {
  const styles = useStyles();
  const style = [styles.label, { backgroundColor: TIER_COLORS[position] }];
  const name = (
    <Text
      variant={label.length > 2 ? 'caption' : 'heading'}
      bold
      centered
      style={{ color: '#1A0D07', maxWidth: '100%' }}
    >
      {label}
    </Text>
  );
  return (
    <View role="group" aria-label={`Faixa ${label}`} style={styles.row}>
      {onPressLabel ? (
        <Touchable aria-label={`Faixa ${label}`} onPress={onPressLabel} style={style}>
          {name}
        </Touchable>
      ) : (
        <View style={style}>{name}</View>
      )}
      <View style={styles.items}>{children}</View>
    </View>
  );
}
