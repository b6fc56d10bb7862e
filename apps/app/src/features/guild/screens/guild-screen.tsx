import type { XpAward } from '@anime/contract';
import { RANKS, XP_POINTS } from '@anime/domain/guild';
import { formatNumber } from '@anime/domain/text';
import { useState, type ReactElement } from 'react';
import { api, useMe, usePages } from '../../../api';
import {
  Column,
  formatAgo,
  ListRow,
  Loaded,
  optionsOf,
  PagedStack,
  ProgressBar,
  Row,
  Screen,
  TabStrip,
  Text,
  useNow,
} from '../../../ui';
import { useXp } from '../../list';
import { Medal, useAchievements } from '../components/achievements';
import { Emblem } from '../components/emblem';
import { RankCard } from '../components/rank-card';

const VIEWS = { achievements: 'Conquistas', history: 'Histórico de XP', ranks: 'Patentes' };

function describeAward({ kind, first, last }: XpAward): string {
  return {
    episode: first === last ? `Episódio ${first}` : `Episódios ${first} a ${last}`,
    completion: 'Anime completo',
    review: 'Resenha',
  }[kind];
}

function Achievements(): ReactElement {
  return (
    <Loaded query={useAchievements(useMe()?.id ?? '')}>
      {(all) =>
        all.map((achievement) => (
          <Row key={achievement.code} gap={12}>
            <Medal achievement={achievement} isLocked={!achievement.unlockedAt} />
            <Column fill gap={2}>
              <Text bold>{achievement.name}</Text>
              <Text variant="small" tone="muted">
                {achievement.unlockedAt
                  ? `${achievement.rule} · conquistada`
                  : `${achievement.rule} · ${formatNumber(achievement.progress ?? 0)}/${formatNumber(achievement.goal)}`}
              </Text>
              {!achievement.unlockedAt && <ProgressBar fraction={(achievement.progress ?? 0) / achievement.goal} />}
            </Column>
          </Row>
        ))
      }
    </Loaded>
  );
}

function History(): ReactElement {
  const now = useNow();
  return (
    <PagedStack
      pages={usePages(['xp'], (cursor) => api.getXpHistory({ query: { cursor } }), { staleTime: 0 })}
      gap={0}
      empty="Marque um episódio para ganhar seu primeiro XP."
    >
      {(award) => (
        <ListRow
          key={award.id}
          label={award.title}
          detail={`${describeAward(award)} · ${formatAgo(award.createdAt, now)}`}
          trailing={<Text bold tone="accent">{`+${formatNumber(award.points)}`}</Text>}
        />
      )}
    </PagedStack>
  );
}

function Ranks(): ReactElement {
  return (
    <Column>
      {RANKS.map(({ name, xp }) => (
        <ListRow
          key={name}
          leading={<Emblem rank={name} />}
          label={name}
          detail={`A partir de ${formatNumber(xp)} XP`}
        />
      ))}
      <Text
        variant="small"
        tone="muted"
      >{`Um episódio vale ${XP_POINTS.episode} XP; completar um anime, ${XP_POINTS.completion}; publicar uma resenha, ${XP_POINTS.review}.`}</Text>
    </Column>
  );
}

export function GuildScreen(): ReactElement {
  const [view, setView] = useState<keyof typeof VIEWS>('achievements');
  return (
    <Screen>
      <RankCard xp={useXp()} />
      <TabStrip bleeds label="Guilda" options={optionsOf(VIEWS)} value={view} onChange={setView} />
      {{ achievements: <Achievements />, history: <History />, ranks: <Ranks /> }[view]}
    </Screen>
  );
}
