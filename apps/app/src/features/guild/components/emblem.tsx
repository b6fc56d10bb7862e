import { RANKS, type RankName } from '@anime/domain/guild';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const SHIELD = 'M24 3c6 4 12 6 18 6v15c0 11-8 17-18 21C14 41 6 35 6 24V9c6 0 12-2 18-6z';

/** In the order of the ranks: a sprout, a book, a sword, chevrons, a star and a crown. */
const EMBLEMS = [
  { color: '#5F6B85', mark: 'M24 34V23m0 3c0-6 4-9 9-9 0 6-4 9-9 9zm0-3c0-4-3-7-8-7 0 5 3 7 8 7z' },
  { color: '#2E8B57', mark: 'M24 18c-3-2-6-3-10-3v15c4 0 7 1 10 3 3-2 6-3 10-3V15c-4 0-7 1-10 3zm0 0v15' },
  { color: '#D4561E', mark: 'M24 11l3 4v13h-6V15zm-7 17h14m-7 0v8' },
  { color: '#2563C9', mark: 'M15 20l9-6 9 6m-18 7l9-6 9 6m-18 7l9-6 9 6' },
  {
    color: '#7C3AED',
    mark: 'M24 13l3.200 7 7.500.800-5.600 5.100 1.600 7.400L24 29.500l-6.700 3.800 1.600-7.400-5.600-5.100 7.500-.800z',
  },
  { color: '#B7791F', mark: 'M15 31l-2-14 7 5 4-8 4 8 7-5-2 14z' },
];

export function Emblem({ rank, size = 48 }: { rank: RankName; size?: number }): ReactElement {
  const emblem = EMBLEMS[RANKS.findIndex(({ name }) => name === rank)];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path d={SHIELD} fill={emblem?.color} />
        <Path
          d={emblem?.mark}
          fill="none"
          stroke="#FFFFFF"
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
