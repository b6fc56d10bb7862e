import { DAILY_RANKING_CAP, RANKING_PERIODS, type RankingPeriod } from '@anime/domain/guild';
import { formatNumber } from '@anime/domain/text';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';
import { api, useMe, usePages } from '../../../api';
import { Byline, Chip, Column, Notice, optionsOf, PagedList, Row, Text } from '../../../ui';

export function RankingScreen(): ReactElement {
  const [[period, setPeriod], me] = [useState<RankingPeriod>('month'), useMe()];
  const pages = usePages(['ranking', period], (cursor) => api.getRanking({ query: { period, cursor } }));
  const own = pages.query.data?.pages[0]?.me;
  const absence = me?.publicActivity
    ? 'Você ainda não aparece neste período.'
    : 'Sua atividade está oculta, então você não aparece.';

  const header = (
    <Column gap={8} style={{ paddingBottom: 8 }}>
      <Row wrap>
        {optionsOf(RANKING_PERIODS).map(({ value, label }) => (
          <Chip key={value} label={label} selected={value === period} onPress={() => setPeriod(value)} />
        ))}
      </Row>
      {period !== 'all' && (
        <Text
          variant="caption"
          tone="muted"
        >{`Contam no máximo ${DAILY_RANKING_CAP} XP por dia, no horário de Brasília.`}</Text>
      )}
      {me && pages.query.isSuccess && (
        <Notice
          tone="muted"
          icon={Trophy}
          message={own ? `Você está em ${formatNumber(own.position)}º, com ${formatNumber(own.points)} XP.` : absence}
        />
      )}
    </Column>
  );
  return (
    <PagedList
      pages={pages}
      rowHeight={48}
      ListHeaderComponent={header}
      renderItem={({ item: { position, author, points } }) => (
        <Row style={{ paddingVertical: 4 }}>
          <Text
            variant="heading"
            tone={position <= 3 ? 'accent' : 'muted'}
            centered
            style={{ minWidth: 36, flexShrink: 0 }}
          >
            {position}
          </Text>
          <Column fill>
            <Byline author={author} />
          </Column>
          <Text bold style={{ flexShrink: 0 }}>{`${formatNumber(points)} XP`}</Text>
        </Row>
      )}
      empty={{
        icon: Trophy,
        title: 'Ninguém pontuou neste período',
        message: 'Marque um episódio para abrir o placar.',
      }}
    />
  );
}
