import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { TOUCH_SIZE, useColors, type Colors, type Tone } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const KINDS = {
  primary: { ground: 'accent', tone: 'onAccent' },
  secondary: { ground: 'raised', tone: 'text' },
  soft: { ground: 'accentSoft', tone: 'accent' },
  danger: { ground: 'dangerSoft', tone: 'danger' },
  link: { ground: null, tone: 'accent' },
  plain: { ground: null, tone: 'text' },
} satisfies Record<string, { ground: keyof Colors | null; tone: Tone }>;

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    borderRadius: 12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  padded: { paddingHorizontal: 16, paddingVertical: 8 },
});

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  busy?: boolean;
}

export function Button({ label, kind = 'primary', icon, busy, disabled, style, ...props }: ButtonProps): ReactElement {
  const colors = useColors();
  const { ground, tone } = KINDS[kind];
  return (
    <Touchable
      {...props}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, ground && [styles.padded, { backgroundColor: colors[ground] }], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={colors[tone]} />
      ) : (
        icon && <Icon of={icon} size={18} tone={tone} />
      )}
      <Text variant={ground ? 'body' : 'small'} tone={tone} bold centered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'busy'> {
  icon: Glyph;
  tone?: Tone;
  filled?: boolean;
}

/** `label` is for screen readers. */
export function IconButton({
  label,
  icon,
  kind = 'plain',
  tone,
  filled,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { ground } = KINDS[kind];
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, ground && { backgroundColor: colors[ground] }, style]}
    >
      <Icon of={icon} size={22} tone={tone ?? KINDS[kind].tone} filled={filled} />
    </Touchable>
  );
}
