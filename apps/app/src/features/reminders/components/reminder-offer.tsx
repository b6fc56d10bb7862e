import { awaitedEpisodes } from '@anime/domain/reminders';
import { WEEK } from '@anime/domain/time';
import { useState, type ReactElement } from 'react';
import { usePreferences } from '../../../api';
import { canRemind } from '../../../platform/reminders';
import { Button, Card, Row, Text } from '../../../ui';
import { useEntries } from '../../list';
import { switchReminders } from '../switches';

function answer(isOn: boolean): void {
  usePreferences.setState({ wasOfferedReminders: true });
  void switchReminders('remindsOfEpisodes', isOn);
}

/** Shown once, when there is first something to be reminded of. */
export function ReminderOffer(): ReactElement | null {
  const [[now], shows] = [useState(Date.now), useEntries()];
  const isSettled = usePreferences((chosen) => chosen.wasOfferedReminders || chosen.remindsOfEpisodes);
  const next = canRemind && !isSettled && awaitedEpisodes(shows, now, now + WEEK)[0];
  if (!next) return null;
  return (
    <Card>
      <Text>{next.title} tem episódio nesta semana. Quer um lembrete quando sair?</Text>
      <Row wrap>
        <Button label="Quero lembretes" onPress={() => answer(true)} />
        <Button kind="secondary" label="Agora não" onPress={() => answer(false)} />
      </Row>
    </Card>
  );
}
