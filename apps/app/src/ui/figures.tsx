import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { makeStyles } from './theme';

const useStyles = makeStyles((colors) => ({
  track: { flexGrow: 1, height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.border },
  done: { height: 6, borderRadius: 3, backgroundColor: colors.accent },
  stat: { flexGrow: 1, minWidth: 64 },
}));

/** Decorative: put the figure in words beside it. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.done, { width: `${Math.min(1, fraction) * 100}%` }]} />
    </View>
  );
}

export function Stats({ stats }: { stats: { label: string; value: string }[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap align="flex-start">
      {stats.map(({ label, value }) => (
        <Column key={label} accessible align="center" style={styles.stat}>
          <Text variant="heading">{value}</Text>
          <Text variant="caption" tone="muted" centered>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
