import type { Reminder } from '@anime/domain/reminders';
import notifee, { AlarmType, AuthorizationStatus, EventType, TriggerType, type Event } from 'react-native-notify-kit';

export const canRemind: boolean = true;

export async function askToRemind(): Promise<boolean> {
  return (await notifee.requestPermission()).authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function replaceAll(reminders: Reminder[]): Promise<void> {
  await notifee.cancelTriggerNotifications();
  const channelId = await notifee.createChannel({ id: 'reminders', name: 'Lembretes' });
  for (const { id, at, title, body, animeId } of reminders) {
    await notifee.createTriggerNotification(
      { id, title, body, data: animeId ? { animeId } : {}, android: { channelId, pressAction: { id: 'default' } } },
      // An inexact alarm needs no permission of its own, and airing times are estimates anyway.
      { type: TriggerType.TIMESTAMP, timestamp: at, alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
    );
  }
}

let scheduling: Promise<unknown> = Promise.resolve();

/** Replaces what is scheduled. Plans are applied one at a time, so the last one stands whole. */
export function scheduleReminders(reminders: Reminder[]): Promise<unknown> {
  const apply = (): Promise<void> => replaceAll(reminders);
  return (scheduling = scheduling.then(apply, apply));
}

/** Also reports the tap that started the app. */
export function onReminderTap(open: (animeId: number | undefined) => void): () => void {
  const report = ({ notification }: Event['detail']): void => open(Number(notification?.data?.animeId) || undefined);
  const listen = async ({ type, detail }: Event): Promise<void> => void (type === EventType.PRESS && report(detail));
  void notifee.getInitialNotification().then((initial) => initial && report(initial));
  notifee.onBackgroundEvent(listen);
  return notifee.onForegroundEvent(listen);
}
