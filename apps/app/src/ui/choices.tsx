import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { makeStyles } from './theme';

const useStyles = makeStyles((colors) => ({
  track: { width: 48, padding: 4, borderRadius: 14, backgroundColor: colors.border },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.onAccent },
}));

interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): unknown;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, ...props }: ToggleProps): ReactElement {
  const styles = useStyles();
  const toggle = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return <ListRow {...props} role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={toggle} />;
}

export function CheckboxRow({ value, onChange, ...props }: ToggleProps): ReactElement {
  const box = <Icon of={value ? SquareCheck : Square} size={24} tone={value ? 'accent' : 'muted'} />;
  return (
    <ListRow
      {...props}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      leading={box}
      trailing={null}
    />
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
}

/** Options from a table of labels. */
export function optionsOf<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return Object.entries<string>(labels).map(([value, label]) => ({ value: value as Value, label }));
}

export interface RadioGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): unknown;
}

export function RadioGroup<Value>({ label, options, value, onChange }: RadioGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const dot = <Icon of={isChosen ? CircleDot : Circle} size={24} tone={isChosen ? 'accent' : 'muted'} />;
        return (
          <ListRow
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            leading={dot}
            trailing={null}
          />
        );
      })}
    </View>
  );
}
