import Plus from 'lucide-react-native/icons/plus';
import Vote from 'lucide-react-native/icons/vote';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { api, navigate, useMe, usePages } from '../../../api';
import { Chip, optionsOf, PagedList, Row } from '../../../ui';
import { PollCard } from '../components/poll-card';
import { useWeeklyPoll } from '../queries';

const VIEWS = { weekly: 'Da semana', community: 'Da comunidade', proposals: 'Propostas' };

export function PollsScreen(): ReactElement {
  const [[view, setView], me] = [useState<keyof typeof VIEWS>('weekly'), useMe()];
  // Reading this week's poll is what creates it, so the list waits for that.
  const weekly = useWeeklyPoll();
  const pages = usePages(['polls', 'list', view, weekly.data?.id], (cursor) =>
    view === 'proposals'
      ? api.listProposals({ query: { cursor } })
      : api.listPolls({ query: { kind: view, cursor, limit: 10 } }),
  );
  const header = (
    <Row wrap style={{ rowGap: 0, paddingBottom: 8 }}>
      {optionsOf(VIEWS).map(
        ({ value, label }) =>
          (me || value !== 'proposals') && (
            <Chip key={value} label={label} selected={value === view} onPress={() => setView(value)} />
          ),
      )}
      <Chip icon={Plus} label="Propor votação" onPress={() => navigate('PollEditor')} />
    </Row>
  );
  return (
    <PagedList
      pages={pages}
      rowHeight={280}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <View style={{ paddingBottom: 12 }}>
          <PollCard poll={item} />
        </View>
      )}
      empty={{ icon: Vote, title: 'Nenhuma votação aqui', message: 'A partir de Aprendiz, você pode propor a sua.' }}
    />
  );
}
