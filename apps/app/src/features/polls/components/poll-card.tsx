import { pagePaths, type Poll } from '@anime/contract';
import { formatCount } from '@anime/domain/text';
import { useMutation } from '@tanstack/react-query';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { api, messageOf, navigate, refresh, useIsStaff, useOnline, withMember } from '../../../api';
import {
  Button,
  Card,
  Column,
  formatDay,
  IconButton,
  makeStyles,
  Notice,
  openMenu,
  RadioGroup,
  Row,
  sharePage,
  showError,
  Text,
  useNow,
} from '../../../ui';
import { contentActions } from '../../moderation';

const useStyles = makeStyles((colors) => ({
  result: {
    minHeight: 40,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.muted, opacity: 0.2 },
  own: { backgroundColor: colors.accent, opacity: 0.35 },
}));

const totalOf = ({ results }: Poll): number => results?.reduce((sum, { votes }) => sum + votes, 0) ?? 0;

function Results({ poll }: { poll: Poll }): ReactElement {
  const styles = useStyles();
  const rows = poll.options.map((option) => ({
    ...option,
    share: Math.round(
      (100 * (poll.results?.find(({ optionId }) => optionId === option.id)?.votes ?? 0)) / (totalOf(poll) || 1),
    ),
  }));
  return (
    <Column gap={6}>
      {rows
        .sort((a, b) => b.share - a.share)
        .map(({ id, label, share }) => (
          <Row key={id} accessible style={styles.result}>
            <View style={[styles.bar, id === poll.myVote && styles.own, { width: `${share}%` }]} />
            <Column fill>
              <Text variant="small">{id === poll.myVote ? `${label} · seu voto` : label}</Text>
            </Column>
            <Text variant="small" bold>{`${share}%`}</Text>
          </Row>
        ))}
    </Column>
  );
}

/** A vote is final, so it takes a choice and then a tap. */
function Ballot({ poll: { id, title, options } }: { poll: Poll }): ReactElement {
  const [[chosen, setChosen], isOnline] = [useState<string>(), useOnline()];
  const vote = useMutation({
    mutationFn: (optionId: string) => api.vote({ params: { id }, body: { optionId } }).then(() => refresh('polls')),
  });
  return (
    <>
      <RadioGroup
        label={title}
        options={options.map(({ id: value, label }) => ({ value, label }))}
        value={chosen}
        onChange={setChosen}
      />
      {vote.isError && <Notice tone="danger" message={messageOf(vote.error)} />}
      <Button
        label="Votar"
        disabled={!chosen || !isOnline}
        busy={vote.isPending}
        onPress={() => withMember(() => chosen && vote.mutate(chosen))}
      />
    </>
  );
}

export function PollCard({ poll }: { poll: Poll }): ReactElement {
  const { id, kind, title, state, author, closesAt, options, results } = poll;
  const [isStaff, now] = [useIsStaff(), useNow()];
  const status = {
    proposed: 'Aguardando aprovação',
    open: `Fecha ${formatDay(closesAt - 1, now).replace(/^\d/, 'em $&')}`,
    closed: 'Votação encerrada',
  }[state];
  const showMenu = (): void =>
    openMenu(title, [
      state !== 'proposed' && { label: 'Compartilhar', onPress: () => sharePage(title, pagePaths.poll(id)) },
      isStaff && { label: 'Editar', onPress: () => navigate('PollEditor', { id }) },
      ...(kind === 'community' ? contentActions({ targetType: 'poll', targetId: id }, author) : []),
    ]);

  return (
    <Card>
      <Row align="flex-start">
        <Column fill>
          <Text bold>{title}</Text>
          <Text variant="caption" tone="muted">
            {[author && `Por ${author.username}`, status, results && formatCount(totalOf(poll), 'voto')]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Column>
        <IconButton icon={EllipsisVertical} tone="muted" label={`Opções de ${title}`} onPress={showMenu} />
      </Row>
      {state === 'proposed' ? (
        <Text variant="small">{options.map(({ label }) => `• ${label}`).join('\n')}</Text>
      ) : results ? (
        <Results poll={poll} />
      ) : (
        <Ballot key={options[0]?.id} poll={poll} />
      )}
      {state === 'proposed' && isStaff && (
        <Button
          label="Aprovar"
          onPress={() => api.approvePoll({ params: { id } }).then(() => refresh('polls', 'feed'), showError)}
        />
      )}
    </Card>
  );
}
