import { COVER_HEIGHT, COVER_WIDTH, coverFor } from '@anime/domain/covers';
import { memo, useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { absoluteUrl } from '../api/client';
import { usePreferences } from '../api/preferences';
import { Text } from './text';
import { gradient } from './theme';

const styles = StyleSheet.create({
  poster: { borderRadius: 12, overflow: 'hidden', justifyContent: 'flex-end' },
  caption: { padding: 8, paddingTop: 28, ...gradient(['#00000000', '#000000CC']) },
  title: { color: '#FFFFFF', fontWeight: '700' },
});

function Artwork({ url }: { url: string }): ReactElement {
  const [opacity] = useState(() => new Animated.Value(0));
  const fadeIn = (): void =>
    Animated.timing(opacity, { toValue: 1, duration: 200, useNativeDriver: Platform.OS !== 'web' }).start();
  return (
    <Animated.Image source={{ uri: absoluteUrl(url) }} onLoad={fadeIn} style={[StyleSheet.absoluteFill, { opacity }]} />
  );
}

interface PosterProps {
  animeId: number;
  /** Drawn on the generated cover. Leave it out on thumbnails. */
  title?: string;
  url?: string | null;
  width?: DimensionValue;
  aspectRatio?: number;
}

/** A missing cover is the normal case, so one is always drawn; real art fades in over it once it has loaded. */
export const Poster = memo(function Poster({ animeId, title, url, width = '100%', aspectRatio = 2 / 3 }: PosterProps) {
  const savesData = usePreferences((preferences) => preferences.savesData);
  const { top, bottom, shapes } = coverFor(animeId);
  return (
    <View aria-hidden style={[styles.poster, gradient([top, bottom]), { width, aspectRatio, backgroundColor: bottom }]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${COVER_WIDTH} ${COVER_HEIGHT}`}
          preserveAspectRatio="xMidYMin slice"
        >
          {shapes.map(({ path, color, opacity, stroke }, n) => (
            <Path
              key={n}
              d={path}
              opacity={opacity}
              fill={stroke ? 'none' : color}
              stroke={stroke ? color : undefined}
              strokeWidth={stroke}
            />
          ))}
        </Svg>
      </View>
      {title ? (
        <View style={styles.caption}>
          <Text variant="caption" numberOfLines={3} allowFontScaling={false} style={styles.title}>
            {title}
          </Text>
        </View>
      ) : null}
      {url && !savesData ? <Artwork key={url} url={url} /> : null}
    </View>
  );
});
