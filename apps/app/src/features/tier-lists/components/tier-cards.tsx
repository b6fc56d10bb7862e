import type { TierList } from '@anime/contract';
import { formatCount } from '@anime/domain/text';
import { allItems, TIER_SUBJECTS } from '@anime/domain/tier-lists';
import type { ReactElement } from 'react';
import { navigate } from '../../../api';
import { Card, PagedStack, Row, Section, Text, Touchable } from '../../../ui';
import { useTierLists } from '../queries';
import { CELL_GAP, TierCell } from './tier-parts';

export function TierCard({ list }: { list: TierList }): ReactElement {
  const { id, title, author, subject, likes } = list;
  return (
    <Touchable role="link" onPress={() => navigate('TierList', { id })}>
      <Card>
        <Text bold>{title}</Text>
        <Row aria-hidden gap={CELL_GAP} style={{ overflow: 'hidden' }}>
          {allItems({ ...list, tray: [] })
            .slice(0, 9)
            .map((item) => (
              <TierCell key={item.key} item={item} />
            ))}
        </Row>
        <Text
          variant="small"
          tone="muted"
        >{`${author.username} · ${TIER_SUBJECTS[subject]} · ${formatCount(likes, 'curtida')}`}</Text>
      </Card>
    </Touchable>
  );
}

export function MemberTierLists({ userId }: { userId: string }): ReactElement {
  return (
    <Section title="Tier lists">
      <PagedStack pages={useTierLists(userId)} empty="Nenhuma tier list publicada.">
        {(list) => <TierCard key={list.id} list={list} />}
      </PagedStack>
    </Section>
  );
}
