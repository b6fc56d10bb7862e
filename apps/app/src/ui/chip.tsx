import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { makeStyles, TOUCH_SIZE } from './theme';
import { Touchable } from './touchable';

const useStyles = makeStyles((colors) => ({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: 20,
    paddingHorizontal: 12,
    paddingVertical: 6,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.accentSoft },
  badge: { borderRadius: 6, paddingHorizontal: 6, paddingVertical: 1, backgroundColor: colors.accentSoft },
}));

interface ChipProps {
  label: string;
  onPress(): unknown;
  selected?: boolean;
  icon?: Glyph;
  'aria-label'?: string;
}

export function Chip({ label, selected, icon, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} {...(selected !== undefined && { 'aria-pressed': selected })} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon of={icon} size={14} tone="accent" />}
        <Text variant="small" tone={selected ? 'accent' : 'text'} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A small label that cannot be tapped, such as a rank. */
export function Badge({ label }: { label: string }): ReactElement {
  return (
    <View style={useStyles().badge}>
      <Text variant="caption" tone="accent" bold>
        {label}
      </Text>
    </View>
  );
}
