import { ACHIEVEMENTS, rankFor } from '@anime/domain/guild';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { refresh, useMe, useSocketEvent } from '../../../api';
import { Column, makeStyles, Text } from '../../../ui';
import { Medal } from './achievements';
import { Emblem } from './emblem';

const VISIBLE_MS = 3500;

const useStyles = makeStyles((colors) => ({
  banner: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    paddingRight: 20,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.card,
    boxShadow: '0 8px 24px #00000050',
  },
}));

interface Celebration {
  picture: ReactElement;
  heading: string;
  name: string;
}

function Banner({ picture, heading, name, onDone }: Celebration & { onDone(): void }): ReactElement {
  const [styles, { top }, [scale]] = [useStyles(), useSafeAreaInsets(), useState(() => new Animated.Value(0.6))];
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${heading}: ${name}`);
    Animated.spring(scale, { toValue: 1, friction: 4, useNativeDriver: Platform.OS !== 'web' }).start();
    const timer = setTimeout(onDone, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [heading, name, onDone, scale]);
  return (
    <Animated.View
      role="status"
      style={[styles.banner, { top: top + 12, transform: [{ scale }], pointerEvents: 'none' }]}
    >
      {picture}
      <Column>
        <Text variant="caption" tone="accent" bold>
          {heading}
        </Text>
        <Text variant="heading">{name}</Text>
      </Column>
    </Animated.View>
  );
}

/** A new rank or achievement passes over the screen without getting in the way of the next tap. */
export function Celebrations(): ReactElement | null {
  const [queue, setQueue] = useState<Celebration[]>([]);
  const [showNext] = useState(() => () => setQueue((waiting) => waiting.slice(1)));
  const rank = rankFor(useMe()?.xp ?? 0);
  const [highest, setHighest] = useState(rank);
  if (rank.xp > highest.xp) {
    setHighest(rank);
    setQueue([
      ...queue,
      { picture: <Emblem rank={rank.name} size={56} />, heading: 'Você subiu na guilda', name: rank.name },
    ]);
  }

  useSocketEvent('onNotification', ({ kind, subject }) => {
    const achievement = kind === 'achievement' && ACHIEVEMENTS.find(({ code }) => code === subject);
    if (!achievement) return;
    void refresh('achievements');
    setQueue((waiting) => [
      ...waiting,
      { picture: <Medal achievement={achievement} />, heading: 'Conquista desbloqueada', name: achievement.name },
    ]);
  });
  return queue[0] ? <Banner key={queue[0].name} {...queue[0]} onDone={showNext} /> : null;
}
