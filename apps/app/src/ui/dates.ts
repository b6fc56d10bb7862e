import { formatCount } from '@anime/domain/text';
import { DAY, HOUR, MINUTE } from '@anime/domain/time';

// Written out because Hermes has no Intl.RelativeTimeFormat. All in the device's time zone.

const MONTHS = 'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro'.split(' ');
const pad = (value: number): string => String(value).padStart(2, '0');

/** "2027-01-06". */
export function localDate(instant: number): string {
  const date = new Date(instant);
  return `${date.getFullYear()}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;
}

/** "06/01/2027", or as much of it as a `YYYY-MM-DD` date has. */
export function formatDate(date: string): string {
  return date.split('-').reverse().join('/');
}

/** "20:14". */
export function formatTime(instant: number): string {
  const date = new Date(instant);
  return `${pad(date.getHours())}:${pad(date.getMinutes())}`;
}

/** "janeiro de 2027". */
export function formatMonth(instant: number): string {
  const date = new Date(instant);
  return `${MONTHS[date.getMonth()]} de ${date.getFullYear()}`;
}

/** "hoje", "ontem", "amanhã" or "6 de janeiro de 2027". */
export function formatDay(instant: number, now = Date.now()): string {
  const days = (Date.parse(localDate(instant)) - Date.parse(localDate(now))) / DAY;
  return ['ontem', 'hoje', 'amanhã'][days + 1] ?? `${new Date(instant).getDate()} de ${formatMonth(instant)}`;
}

/** "agora", "há 5 min", "há 3 h", "há 2 dias", then the date. */
export function formatAgo(instant: number, now = Date.now()): string {
  const age = now - instant;
  if (age < MINUTE) return 'agora';
  if (age < HOUR) return `há ${Math.floor(age / MINUTE)} min`;
  if (age < DAY) return `há ${Math.floor(age / HOUR)} h`;
  return age < 30 * DAY ? `há ${formatCount(Math.floor(age / DAY), 'dia')}` : formatDate(localDate(instant));
}

/** "em 40 min", "em 3 h", "em 2 dias". */
export function formatCountdown(instant: number, now: number): string {
  const wait = instant - now;
  if (wait < HOUR) return `em ${Math.max(1, Math.ceil(wait / MINUTE))} min`;
  return wait < DAY ? `em ${Math.floor(wait / HOUR)} h` : `em ${formatCount(Math.floor(wait / DAY), 'dia')}`;
}

/** "06/01/2027 20:14", as `parseDateTime` reads it. */
export function formatDateTime(instant: number): string {
  return `${formatDate(localDate(instant))} ${formatTime(instant)}`;
}

export const DATE_TIME_HINT = 'Dia/mês/ano e hora, como 25/01/2027 14:30, no seu fuso.';

/** Day first, as in Brazil, or ISO. Null for anything else, and for a date that does not exist. */
export function parseDateTime(text: string): number | null {
  const match = /^\s*(\d{1,4})[/.-](\d{1,2})[/.-](\d{1,4})[\s,T]+(?:[àa]s\s+)?(\d{1,2})(?:[:h](\d{2})?)\s*$/i.exec(
    text,
  );
  const [first = 0, month = 0, third = 0, hour = 0, minute = 0] =
    match?.slice(1).map((part) => Number(part ?? 0)) ?? [];
  const [day, year] = first > 31 ? [third, first] : [first, third < 100 ? 2000 + third : third];
  const date = new Date(year, month - 1, day, hour, minute);
  return match && date.getDate() === day && date.getMonth() === month - 1 && minute < 60 ? date.getTime() : null;
}
