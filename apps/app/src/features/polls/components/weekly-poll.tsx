import type { ReactElement } from 'react';
import { navigate } from '../../../api';
import { Loaded, Section, Skeleton } from '../../../ui';
import { useWeeklyPoll } from '../queries';
import { PollCard } from './poll-card';

export function WeeklyPoll(): ReactElement {
  return (
    <Section title="Enquete da semana" action={{ label: 'Mais enquetes', onPress: () => navigate('Polls') }}>
      <Loaded query={useWeeklyPoll()} skeleton={<Skeleton height={420} />}>
        {(poll) => <PollCard poll={poll} />}
      </Loaded>
    </Section>
  );
}
