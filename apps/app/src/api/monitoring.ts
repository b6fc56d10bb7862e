import { useEffect } from 'react';
import { useConfig } from './config';

let report: ((error: unknown) => void) | undefined;

/** Loads Sentry only where the operator has given a DSN. */
export function useMonitoring(): void {
  const dsn = useConfig()?.sentryDsn;
  useEffect(() => {
    if (dsn) import('../platform/monitor').then(({ startMonitor }) => (report ??= startMonitor(dsn))).catch(() => {});
  }, [dsn]);
}

export function reportError(error: unknown): void {
  report?.(error);
}
