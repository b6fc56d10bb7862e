import { planReminders } from '@anime/domain/reminders';
import { MINUTE, SECOND } from '@anime/domain/time';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { navigate, onSignOut, usePreferences } from '../../../api';
import { canRemind, onReminderTap, scheduleReminders } from '../../../platform/reminders';
import { showError } from '../../../ui';
import { onListChange, readOpenList } from '../../list';

function replan(): void {
  const shows = readOpenList();
  if (!shows) return;
  const { remindsOfEpisodes: episodes, remindsOfPolls: polls } = usePreferences.getState();
  const offsetAt = (instant: number): number => -new Date(instant).getTimezoneOffset() * MINUTE;
  scheduleReminders(planReminders({ shows, now: Date.now(), episodes, polls, offsetAt })).catch(showError);
}

/** Replans after a change of the list, its schedule or the switches, and on return, when the time zone may be another. */
export function ReminderService(): null {
  useEffect(() => {
    if (!canRemind) return;
    let timer: ReturnType<typeof setTimeout>;
    const replanSoon = (): void => {
      clearTimeout(timer);
      timer = setTimeout(replan, SECOND);
    };
    const appState = AppState.addEventListener('change', replan);
    const stops = [
      onListChange(replanSoon),
      usePreferences.subscribe(replanSoon),
      onSignOut(() => scheduleReminders([])),
      onReminderTap((animeId) => (animeId ? navigate('Anime', { animeId }) : navigate('Polls'))),
      () => appState.remove(),
      () => clearTimeout(timer),
    ];
    replanSoon();
    return () => stops.forEach((stop) => stop());
  }, []);
  return null;
}
