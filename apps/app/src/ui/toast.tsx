import { useEffect, useId, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { create } from 'zustand';
import { messageOf } from '../api/client';
import { Button } from './button';
import { Column, Row, type Action } from './layout';
import { Text } from './text';
import { makeStyles } from './theme';

const VISIBLE_MS = 7000;

const useToast = create<{ toast: { message: string; actions: Action[] } | null; hosts: string[] }>(() => ({
  toast: null,
  hosts: [],
}));
let timer: ReturnType<typeof setTimeout> | undefined;

const hideToast = (): void => useToast.setState({ toast: null });

export function showToast(message: string, ...actions: Action[]): void {
  useToast.setState({ toast: { message, actions } });
  AccessibilityInfo.announceForAccessibility(message);
  clearTimeout(timer);
  timer = setTimeout(hideToast, VISIBLE_MS);
}

/** Fits a mutation's `onError`. */
export function showError(error: unknown): void {
  showToast(messageOf(error));
}

const useStyles = makeStyles((colors) => ({
  area: { position: 'absolute', left: 12, right: 12, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: 520,
    borderRadius: 12,
    paddingHorizontal: 16,
    backgroundColor: colors.raised,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: '0 4px 16px #00000040',
  },
  message: { paddingVertical: 12 },
}));

/** A sheet covers the app's own host, so each has another, and only the newest draws. */
export function ToastHost({ position }: { position: { top: number } | { bottom: number } }): ReactElement {
  const styles = useStyles();
  const identity = useId();
  const toast = useToast(({ toast, hosts }) => (hosts.at(-1) === identity ? toast : null));
  useEffect(() => {
    useToast.setState(({ hosts }) => ({ hosts: [...hosts, identity] }));
    return () => useToast.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== identity) }));
  }, [identity]);

  return (
    <View aria-live="polite" style={[styles.area, position]}>
      {toast && (
        <Row gap={16} style={styles.toast}>
          <Column fill style={styles.message}>
            <Text variant="small">{toast.message}</Text>
          </Column>
          {toast.actions.map(({ label, onPress }) => (
            <Button key={label} kind="link" label={label} onPress={() => [hideToast(), onPress()]} />
          ))}
        </Row>
      )}
    </View>
  );
}
