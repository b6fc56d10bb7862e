import axios, { isAxiosError, isCancel } from 'axios';
import { ApiError, commonErrors, errorBodySchema } from './errors.ts';
import { fillPath, type Route, type RouteInput, type RouteReply } from './route.ts';
import { routes, type Routes } from './routes.ts';

const TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 120_000;

interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

type Call<R extends Route> = (
  ...input: object extends RouteInput<R> ? [(RouteInput<R> & CallOptions)?] : [RouteInput<R> & CallOptions]
) => Promise<R extends { produces: string } ? string : RouteReply<R>>;

export type ApiClient = { [Name in keyof Routes]: Call<Routes[Name]> };

export interface ClientOptions {
  baseUrl: string;
  getToken?(): string | null;
  /** Called with the token that the server no longer accepts. */
  onSignedOut?(token: string): void;
}

function toApiError(error: unknown): unknown {
  if (isCancel(error) || !isAxiosError(error)) return error;
  if (!error.response) return new ApiError(commonErrors.offline);
  const { status, data, headers } = error.response;
  const body = errorBodySchema.safeParse(data).data;
  // A reply that is not ours came from a proxy or a captive portal, so it says nothing about the request.
  if (!body) return new ApiError(status === 413 ? commonErrors.tooLarge : commonErrors.unavailable);
  const retryAfterSeconds = Number(headers['retry-after']) || undefined;
  return new ApiError({ ...body, status }, { fields: body.fields, retryAfterSeconds });
}

/** One method per route. Every failure but a cancellation is an `ApiError`. */
export function createApiClient({ baseUrl, getToken, onSignedOut }: ClientOptions): ApiClient {
  const http = axios.create({ baseURL: baseUrl });

  async function call(
    route: Route,
    input: CallOptions & { params?: object; query?: object; body?: unknown } = {},
  ): Promise<unknown> {
    const token = getToken?.();
    try {
      const { data } = await http.request({
        method: route.method,
        url: fillPath(route, input.params),
        params: input.query,
        data: input.body,
        headers: {
          Authorization: token ? `Bearer ${token}` : undefined,
          'Content-Type': route.upload ? 'application/octet-stream' : input.body !== undefined && 'application/json',
        },

        timeout: input.timeoutMs ?? (route.upload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS),
        signal: input.signal,
      });
      if (route.response && typeof data === 'string') throw new ApiError(commonErrors.offline);
      return route.response || route.produces ? data : undefined;
    } catch (cause) {
      const error = toApiError(cause);
      if (token && error instanceof ApiError && error.code === commonErrors.signedOut.code) onSignedOut?.(token);
      throw error;
    }
  }

  const calls = Object.entries<Route>(routes).map(([name, route]) => [name, call.bind(null, route)]);
  return Object.fromEntries(calls);
}
