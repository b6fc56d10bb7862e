import { isApiError } from '@anime/contract';
import { useConnection } from '../../api';

const RETRY_DELAYS_MS = [1000, 3000];

export type MaybeStale<Data> = Data & { isStale?: true };

/** For queries that use `withFallback`: they run offline too, and do their own retries. */
export const FALLBACK_OPTIONS = { networkMode: 'always', retry: false, refetchOnReconnect: 'always' } as const;

/** Asks the server, again after 1 s and 3 s, and then the device. Known to be offline, it asks the device at once. */
export async function withFallback<Data extends object>(
  fromServer: () => Promise<Data>,
  fromDevice: () => Promise<Data>,
): Promise<MaybeStale<Data>> {
  for (const delay of [0, ...RETRY_DELAYS_MS]) {
    if (delay && useConnection.getState().isOnline) await new Promise<void>((resume) => setTimeout(resume, delay));
    if (!useConnection.getState().isOnline) break;
    try {
      return await fromServer();
    } catch (error) {
      if (!isApiError(error) || !error.isTransient) throw error;
    }
  }
  return { ...(await fromDevice()), isStale: true };
}
