import { useIsFocused, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../api/navigation';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Heading } from './text';
import { GUTTER, makeStyles, WIDTHS } from './theme';

/** What the shell tells each screen: its default title, whether it is stacked, and the banner under its title bar. */
export const ScreenFrame = createContext<{ title: string; isStacked: boolean; banner?: ReactNode }>({
  title: '',
  isStacked: false,
});

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center' },
  bar: { minHeight: 64, paddingLeft: GUTTER, paddingRight: 8 },
  stackedBar: { minHeight: 56, paddingLeft: 4 },
  content: { padding: GUTTER, paddingTop: 4, gap: 20 },
}));

interface ScreenProps {
  /** Replaces the title of the screen's definition, in the bar and in the browser's tab. */
  title?: string;
  /** For a screen that shows its title in its content. */
  hidesTitle?: boolean;
  actions?: ReactNode;
  /** Drawn behind the title bar and the content. */
  backdrop?: ReactNode;
  width?: keyof typeof WIDTHS;
  /** False for a screen whose child is a `List`: it then gets the whole height and no padding. */
  scroll?: boolean;
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  title,
  hidesTitle,
  actions,
  backdrop,
  width = 'reading',
  scroll = true,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const [styles, insets, frame, navigation] = [useStyles(), useSafeAreaInsets(), use(ScreenFrame), useNavigation()];
  const [isFocused, [isRefreshing, setRefreshing]] = [useIsFocused(), useState(false)];
  const column = [styles.column, { maxWidth: WIDTHS[width] }];
  const paddingBottom = frame.isStacked ? insets.bottom : 0;
  useEffect(
    () => void (title && frame.isStacked && navigation.setOptions({ title })),
    [navigation, title, frame.isStacked],
  );

  function refresh(): void {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isFocused}
      style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {backdrop}
      <Row gap={4} style={[column, styles.bar, frame.isStacked && styles.stackedBar]}>
        {frame.isStacked && <IconButton icon={ArrowLeft} label="Voltar" onPress={goBack} />}
        <Column fill>
          {!hidesTitle && (
            <Heading level={1} variant={frame.isStacked ? 'heading' : 'title'} numberOfLines={2}>
              {title ?? frame.title}
            </Heading>
          )}
        </Column>
        {actions}
      </Row>
      {isFocused && frame.banner}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
          contentContainerStyle={[column, styles.content, { paddingBottom: paddingBottom + 88 }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, { flex: 1, paddingBottom }]}>{children}</View>
      )}
    </KeyboardAvoidingView>
  );
}
