import { pino, type Logger } from 'pino';
import type { Settings } from './settings.ts';

export type { Logger };

/** Drivers hang the offending row or request on their errors, so only these fields are logged. */
function describeError(error: Error & { code?: unknown }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(settings: Settings): Logger {
  return pino({ level: settings.LOG_LEVEL, serializers: { err: describeError } }, process.stdout);
}
