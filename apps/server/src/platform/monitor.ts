import { scrubReport } from '@anime/domain/monitoring';
import type { Settings } from './settings.ts';

const FLUSH_MS = 2000;

export interface Monitor {
  report(error: unknown): void;
  close(): Promise<unknown>;
}

/** Sentry, or nothing without a DSN. Its default integrations stay off: they collect requests, bodies and variables. */
export async function openMonitor({ SENTRY_DSN: dsn }: Settings): Promise<Monitor> {
  if (!dsn) return { report() {}, async close() {} };
  const { defaultStackParser, makeNodeTransport, NodeClient } = await import('@sentry/node');
  const client = new NodeClient({
    dsn,
    integrations: [],
    transport: makeNodeTransport,
    stackParser: defaultStackParser,
    beforeSend: scrubReport,
    sendClientReports: false,
  });
  const report = (error: unknown): void => void client.captureException(error);
  process.on('uncaughtExceptionMonitor', report);
  return { report, close: async () => process.off('uncaughtExceptionMonitor', report) && client.close(FLUSH_MS) };
}
