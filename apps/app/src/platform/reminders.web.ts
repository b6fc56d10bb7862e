// A closed tab can schedule nothing. On the web the calendar feed does the reminding.
import type { Reminder } from '@anime/domain/reminders';

export const canRemind: boolean = false;
export const askToRemind = async (): Promise<boolean> => false;
export const scheduleReminders = async (_reminders: Reminder[]): Promise<unknown> => undefined;
export const onReminderTap =
  (_open: (animeId: number | undefined) => void): (() => void) =>
  () =>
    undefined;
