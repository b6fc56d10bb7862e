import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Heading } from './text';
import { GUTTER, makeStyles, useIsWide } from './theme';
import { ToastHost } from './toast';

const useStyles = makeStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: '#000000A0' },
  centered: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxHeight: '86%',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.card,
  },
  dialog: { width: 520, borderRadius: 24 },
  header: { paddingLeft: GUTTER, paddingRight: 8, paddingVertical: 8 },
  content: { padding: GUTTER, paddingTop: 0, gap: 12 },
}));

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Rises from the bottom on a phone and is a dialog in a wide window. Render it only while it is open. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const [styles, isWide, insets] = [useStyles(), useIsWide(), useSafeAreaInsets()];
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, isWide && styles.centered]}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.sheet, isWide ? styles.dialog : { paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <Column fill>
              <Heading numberOfLines={2}>{title}</Heading>
            </Column>
            <IconButton icon={X} label="Fechar" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
        <ToastHost position={{ top: insets.top + 12 }} />
      </KeyboardAvoidingView>
    </Modal>
  );
}
