import type { AchievementState } from '@anime/contract';
import { coverFor } from '@anime/domain/covers';
import { ACHIEVEMENTS, type Achievement, type Metric } from '@anime/domain/guild';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Heart from 'lucide-react-native/icons/heart';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PenLine from 'lucide-react-native/icons/pen-line';
import Play from 'lucide-react-native/icons/play';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import Vote from 'lucide-react-native/icons/vote';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { api, navigate, useMe } from '../../../api';
import { Column, gradient, Row, Section, Text, useColors, type Glyph } from '../../../ui';

const GLYPHS: Record<Metric, Glyph> = {
  episodes: Play,
  completions: CircleCheck,
  ratings: Star,
  favorites: Heart,
  reviews: PenLine,
  comments: MessageCircle,
  messages: MessagesSquare,
  follows: Users,
  tierLists: ListOrdered,
  votes: Vote,
};

const styles = StyleSheet.create({
  medal: { width: 56, height: 56, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
});

export type KnownAchievement = Achievement & AchievementState;

export function useAchievements(id: string): UseQueryResult<KnownAchievement[]> {
  return useQuery({
    queryKey: ['achievements', id],
    queryFn: () => api.getAchievements({ params: { id } }),
    select: ({ items }) =>
      ACHIEVEMENTS.flatMap((achievement) =>
        items.filter(({ code }) => code === achievement.code).map((state) => ({ ...achievement, ...state })),
      ),
  });
}

export function Medal({ achievement, isLocked }: { achievement: Achievement; isLocked?: boolean }): ReactElement {
  const { top, bottom } = coverFor(ACHIEVEMENTS.findIndex(({ code }) => code === achievement.code) + 6);
  const [colors, Shape] = [useColors(), isLocked ? Lock : GLYPHS[achievement.metric]];
  return (
    <View aria-hidden style={[styles.medal, isLocked ? { backgroundColor: colors.raised } : gradient([top, bottom])]}>
      <Shape size={24} color={isLocked ? colors.muted : '#FDE68A'} />
    </View>
  );
}

/** The newest ones, and on one's own profile the next to come. */
export function AchievementShelf({ userId }: { userId: string }): ReactElement | null {
  const [all = [], isOwn] = [useAchievements(userId).data, useMe()?.id === userId];
  const unlocked = all
    .filter(({ unlockedAt }) => unlockedAt)
    .sort((a, b) => Number(b.unlockedAt) - Number(a.unlockedAt));
  const shown = isOwn
    ? [...unlocked.slice(0, 3), ...all.filter(({ unlockedAt }) => !unlockedAt)].slice(0, 4)
    : unlocked;
  if (shown.length === 0) return null;
  return (
    <Section
      title="Conquistas"
      action={isOwn ? { label: `${unlocked.length} de ${all.length}`, onPress: () => navigate('Guild') } : undefined}
    >
      <Row wrap gap={0} align="flex-start" style={{ rowGap: 12 }}>
        {shown.map((achievement) => (
          <Column key={achievement.code} gap={4} align="center" style={{ width: '25%' }}>
            <Medal achievement={achievement} isLocked={!achievement.unlockedAt} />
            <Text variant="caption" tone="muted" centered>
              {achievement.name}
            </Text>
          </Column>
        ))}
      </Row>
    </Section>
  );
}
