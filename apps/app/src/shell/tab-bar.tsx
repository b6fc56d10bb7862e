import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigate, type ScreenName } from '../api';
import { Icon, makeStyles, Text, Touchable } from '../ui';
import { TABS } from './tabs';

export const TAB_BAR_HEIGHT = 60;

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.raised },
  barItem: { flex: 1, minHeight: TAB_BAR_HEIGHT, gap: 2, alignItems: 'center', justifyContent: 'center' },
  rail: {
    width: 216,
    padding: 12,
    gap: 4,
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderColor: colors.raised,
  },
  railItem: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: 12,
  },
  railChosen: { backgroundColor: colors.accentSoft },
  brand: { padding: 12, marginBottom: 8 },
}));

/** Along the bottom of a phone, or as a rail beside a wide window. */
export function TabBar({ screenName, isRail }: { screenName: string | undefined; isRail?: boolean }): ReactElement {
  const [styles, insets] = [useStyles(), useSafeAreaInsets()];
  return (
    <View
      role="navigation"
      aria-label="Seções"
      style={isRail ? [styles.rail, { paddingTop: insets.top + 8 }] : [styles.bar, { paddingBottom: insets.bottom }]}
    >
      {isRail && (
        <Text variant="heading" tone="accent" style={styles.brand}>
          Guilda Anime
        </Text>
      )}
      {TABS.map(({ name, label, icon, screens }) => {
        const isChosen = screens.some((screen) => screen.name === screenName);
        const tone = isChosen ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="link"
            {...(isChosen && { 'aria-current': 'page' })}
            onPress={() => navigate(screens[0]?.name as ScreenName)}
            style={isRail ? [styles.railItem, isChosen && styles.railChosen] : styles.barItem}
          >
            <Icon of={icon} size={22} tone={tone} />
            <Text
              variant={isRail ? 'body' : 'caption'}
              bold={isRail}
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
