import { scrubReport } from '@anime/domain/monitoring';
import { captureException, init } from '@sentry/react-native';

/** Native crash reports bypass `beforeSend`, so only JavaScript errors are sent. */
export function startMonitor(dsn: string): (error: unknown) => void {
  init({
    dsn,
    enableNative: false,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
    beforeSend: scrubReport,
  });
  return captureException;
}
