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
