import { ApiError, commonErrors } from '@anime/contract';
import { AwsClient } from 'aws4fetch';
import type { Storage } from './storage.ts';

const TIMEOUT_MS = 15_000;

export function createS3Storage(
  bucketUrl: string,
  access: { accessKeyId: string; secretAccessKey: string; region: string },
): Storage {
  const client = new AwsClient({ ...access, service: 's3', retries: 2 });

  async function send(method: string, key: string, bytes?: Uint8Array): Promise<Buffer | null> {
    const request = { method, body: bytes && new Uint8Array(bytes), signal: AbortSignal.timeout(TIMEOUT_MS) };
    const response = await client
      .fetch(`${bucketUrl.replace(/\/$/, '')}/${key}`, request)
      .catch(() => Promise.reject(new ApiError(commonErrors.unavailable)));
    const body = Buffer.from(await response.arrayBuffer());
    if (response.status === 404 && method !== 'PUT') return null;
    if (!response.ok) throw new Error(`The media store answered ${response.status} to ${method}.`);
    return body;
  }

  return {
    put: async (key, bytes) => void (await send('PUT', key, bytes)),
    get: (key) => send('GET', key),
    remove: async (key) => void (await send('DELETE', key)),
  };
}
