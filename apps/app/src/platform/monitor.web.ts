import { scrubReport } from '@anime/domain/monitoring';
import { captureException, globalHandlersIntegration, init } from '@sentry/browser';

export function startMonitor(dsn: string): (error: unknown) => void {
  init({
    dsn,
    defaultIntegrations: false,
    integrations: [globalHandlersIntegration()],
    sendClientReports: false,
    beforeSend: scrubReport,
  });
  return captureException;
}
