import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { absoluteUrl } from '../api/client';
import { Text } from './text';

/** Each holds white text at a contrast of 4.5 or more. */
const GROUNDS = ['#6D28D9', '#C2410C', '#0369A1', '#0F766E', '#BE185D', '#4D7C0F', '#B91C1C', '#4338CA'];

const styles = StyleSheet.create({ circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } });

/** The initial, with the picture over it when there is one. */
export function Avatar({ name, url, size = 40 }: { name: string; url?: string | null; size?: number }): ReactElement {
  const letters = Array.from(name);
  const backgroundColor = GROUNDS[letters.reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % GROUNDS.length];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}>
      <Text bold allowFontScaling={false} style={{ color: '#FFFFFF', fontSize: size * 0.42, lineHeight: size * 0.6 }}>
        {letters[0]?.toUpperCase()}
      </Text>
      {url ? <Image source={{ uri: absoluteUrl(url) }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}
