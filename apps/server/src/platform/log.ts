import { pino, type Logger } from 'pino';
import type { Settings } from './settings.ts';

export type { Logger };

/** Drivers hang the offending row or request on their errors, so only these fields are logged. */
function describeError(error: Error & { code?: unknown }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

/** Whatever is logged as an error also goes to `report`. */
export function createLogger(settings: Settings, report: (error: unknown) => void): Logger {
  const log = pino({ level: settings.LOG_LEVEL, serializers: { err: describeError } }, process.stdout);
  const logError = log.error.bind(log);
  log.error = (details: unknown, message?: string) => {
    report((details as { err?: unknown }).err);
    logError(details, message);
  };
  return log;
}
