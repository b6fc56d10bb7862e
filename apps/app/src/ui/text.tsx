import type { ReactElement } from 'react';
import { Platform, Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useColors, type Tone } from './theme';

export const FONT_FAMILY = Platform.select({ web: 'Inter, system-ui, sans-serif' });

const variants = StyleSheet.create({
  caption: { fontFamily: FONT_FAMILY, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: FONT_FAMILY, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILY, fontSize: 16, lineHeight: 24 },
  heading: { fontFamily: FONT_FAMILY, fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  title: { fontFamily: FONT_FAMILY, fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
});

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  bold: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  bold?: boolean;
  centered?: boolean;
}

export function Text({ variant = 'body', tone = 'text', bold, centered, style, ...props }: TextProps): ReactElement {
  const color = useColors()[tone];
  return (
    <NativeText
      {...props}
      style={[styles.text, variants[variant], bold && styles.bold, centered && styles.centered, { color }, style]}
    />
  );
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }): ReactElement {
  return <Text role="heading" variant={level === 1 ? 'title' : 'heading'} {...{ 'aria-level': level }} {...props} />;
}
