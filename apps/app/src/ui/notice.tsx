import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './button';
import { Icon, type Glyph } from './icon';
import { Column, Row, type Action } from './layout';
import { Text } from './text';
import { GUTTER, useColors } from './theme';

const styles = StyleSheet.create({
  notice: { borderRadius: 12, paddingHorizontal: 12 },
  banner: { paddingHorizontal: GUTTER },
  message: { paddingVertical: 8 },
});

interface NoticeProps {
  message: string;
  tone?: 'warning' | 'danger' | 'muted';
  icon?: Glyph;
  action?: Action;
  /** Runs from edge to edge. */
  banner?: boolean;
}

export function Notice({ message, tone = 'warning', icon = CircleAlert, action, banner }: NoticeProps): ReactElement {
  const backgroundColor = useColors()[tone === 'muted' ? 'raised' : (`${tone}Soft` as const)];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[banner ? styles.banner : styles.notice, { backgroundColor }]}
    >
      <Icon of={icon} size={16} tone={tone} />
      <Column fill style={styles.message}>
        <Text variant="small" tone={tone}>
          {message}
        </Text>
      </Column>
      {action && <Button kind="link" {...action} />}
    </Row>
  );
}
