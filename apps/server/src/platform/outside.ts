import axios, { type AxiosInstance } from 'axios';
import type { Settings } from './settings.ts';

const TIMEOUT_MS = 20_000;
const MAX_REPLY_BYTES = 32 * 1024 * 1024;

/** For every call to another service: it names this product honestly, and bounds the wait and the reply. */
export function outsideClient({ PUBLIC_URL }: Settings): AxiosInstance {
  return axios.create({
    timeout: TIMEOUT_MS,
    maxContentLength: MAX_REPLY_BYTES,
    headers: { 'User-Agent': `anime-catalog-community (+${PUBLIC_URL})`, Referer: PUBLIC_URL },
  });
}
