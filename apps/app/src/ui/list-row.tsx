import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column } from './layout';
import { Text } from './text';
import type { Tone } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: 6, flexDirection: 'row', alignItems: 'center', gap: 12 },
});

export interface ListRowProps extends Partial<Omit<TouchableProps, 'children'>> {
  label: string;
  detail?: string;
  icon?: Glyph;
  tone?: Tone;
  leading?: ReactNode;
  /** A row that opens something shows an arrow, unless this replaces it. */
  trailing?: ReactNode;
}

export function ListRow({
  label,
  detail,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  ...props
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <Icon of={icon} tone={tone ?? 'muted'} /> : leading}
      <Column fill>
        <Text tone={tone}>{label}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing === undefined && onPress ? <Icon of={ChevronRight} tone="muted" /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...props} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}
