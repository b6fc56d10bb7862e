import type { ReactElement } from 'react';
import { useParams } from '../../../api';
import { Loaded, Screen } from '../../../ui';
import { PollCard } from '../components/poll-card';
import { usePoll } from '../queries';

export function PollScreen(): ReactElement {
  const query = usePoll(useParams<'Poll'>().id);
  return (
    <Screen onRefresh={query.refetch}>
      <Loaded query={query}>{(poll) => <PollCard poll={poll} />}</Loaded>
    </Screen>
  );
}
