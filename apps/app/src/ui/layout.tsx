import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { Button } from './button';
import { Heading } from './text';
import { GUTTER, makeStyles, TOUCH_SIZE } from './theme';

interface BoxProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
  wrap?: boolean;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  sectionHeader: { minHeight: TOUCH_SIZE },
  shelf: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
});

export function Column({ gap, align, justify, fill, wrap, style, ...props }: BoxProps): ReactElement {
  return (
    <View
      {...props}
      style={[{ gap, alignItems: align, justifyContent: justify }, fill && styles.fill, wrap && styles.wrap, style]}
    />
  );
}

export function Row({ gap = 8, align = 'center', style, ...props }: BoxProps): ReactElement {
  return <Column {...props} gap={gap} align={align} style={[styles.row, style]} />;
}

const useCardStyles = makeStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: 16, padding: 12, borderWidth: 1, borderColor: colors.raised },
}));

export function Card({ gap = 8, style, ...props }: BoxProps): ReactElement {
  return <Column {...props} gap={gap} style={[useCardStyles().card, style]} />;
}

/** A row that scrolls sideways, out to the edges of the screen. */
export function Shelf({ gap = 12, children }: { gap?: number; children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.shelf}
      contentContainerStyle={{ gap, paddingHorizontal: GUTTER }}
    >
      {children}
    </ScrollView>
  );
}

export interface Action {
  label: string;
  onPress(): unknown;
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: Action;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap={8}>
      <Row justify="space-between" style={action && styles.sectionHeader}>
        <Heading>{title}</Heading>
        {action && <Button kind="link" {...action} />}
      </Row>
      {children}
    </Column>
  );
}
