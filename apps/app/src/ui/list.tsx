import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Activity, useState, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GUTTER } from './theme';

const CELL_GAP = 12;

const styles = StyleSheet.create({
  frame: { flex: 1 },
  cell: { padding: CELL_GAP / 2 },
  rows: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 88 },
  grid: { paddingHorizontal: GUTTER - CELL_GAP / 2 },
});

export interface ListProps<Item> extends Omit<FlashListProps<Item>, 'numColumns'> {
  /** Makes a grid, with as many columns of at least this width as fit. */
  cellWidth?: number;
  ref?: Ref<FlashListRef<Item>>;
}

/** A FlashList with the screen's gutters. It fills its parent, so use it in a `Screen` with `scroll={false}`. */
export function List<Item>({ cellWidth, renderItem, contentContainerStyle, ...props }: ListProps<Item>): ReactElement {
  const [width, setWidth] = useState(0);
  const columns = cellWidth ? Math.max(1, Math.floor((width - 2 * GUTTER) / cellWidth)) : 1;
  // A hidden page measures as empty, and FlashList would then draw every row to fill it.
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={styles.frame} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      <Activity mode={isHidden ? 'hidden' : 'visible'}>
        {(!cellWidth || width > 0) && (
          <FlashList
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
            maintainVisibleContentPosition={{ disabled: true }}
            {...props}
            numColumns={columns}
            contentContainerStyle={StyleSheet.flatten([styles.rows, !!cellWidth && styles.grid, contentContainerStyle])}
            renderItem={cellWidth ? (info) => <View style={styles.cell}>{renderItem?.(info)}</View> : renderItem}
          />
        )}
      </Activity>
    </View>
  );
}
