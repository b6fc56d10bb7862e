import { useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import type { RadioGroupProps } from './choices';
import { Text } from './text';
import { GUTTER, makeStyles, TOUCH_SIZE } from './theme';
import { Touchable } from './touchable';

const REVEAL_MARGIN = 200;

const useStyles = makeStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: colors.raised },
  bleeding: { marginHorizontal: -GUTTER },
  tabs: { paddingHorizontal: GUTTER, gap: 20 },
  tab: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent },
}));

/** Set `bleeds` inside padded content, to reach the edges of the screen. */
export function TabStrip<Value>({
  label,
  options,
  value,
  onChange,
  bleeds,
}: RadioGroupProps<Value> & { bleeds?: boolean }): ReactElement {
  const styles = useStyles();
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);
  // A screen opened by its address can start on a tab that is out of sight.
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    strip.current?.scrollTo({ x: Math.max(0, layout.x - REVEAL_MARGIN), animated: false });
  return (
    <ScrollView
      ref={strip}
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, bleeds && styles.bleeding]}
      contentContainerStyle={styles.tabs}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            onLayout={(event) => isChosen && reveal(event)}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isChosen && styles.chosen]}
          >
            <Text variant="small" bold tone={isChosen ? 'text' : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
