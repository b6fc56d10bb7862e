import * as z from 'zod';

export interface ErrorKind {
  code: string;
  status: number;
  /** In Portuguese, ready to show. */
  message: string;
  /** The form field that the error belongs to. */
  field?: string;
}

export function defineErrors<Code extends string>(
  table: Record<Code, Omit<ErrorKind, 'code'>>,
): Record<Code, ErrorKind> {
  const kinds = Object.entries<Omit<ErrorKind, 'code'>>(table).map(([code, kind]) => [code, { ...kind, code }]);
  return Object.fromEntries(kinds);
}

export const commonErrors = defineErrors({
  /** Made by the client: no reply came, or none in time. */
  offline: { status: 0, message: 'Sem conexão' },
  invalidInput: { status: 400, message: 'Confira os dados enviados.' },
  signedOut: { status: 401, message: 'Entre na sua conta para continuar.' },
  forbidden: { status: 403, message: 'Você não tem permissão para fazer isso.' },
  banned: { status: 403, message: 'Sua conta foi banida da comunidade.' },
  muted: { status: 403, message: 'Sua conta está silenciada e não pode publicar por enquanto.' },
  notFound: { status: 404, message: 'Não encontramos o que você procura.' },
  tooLarge: { status: 413, message: 'O conteúdo enviado é grande demais.' },
  rateLimited: { status: 429, message: 'Muitas tentativas. Aguarde um pouco e tente de novo.' },
  internal: { status: 500, message: 'Algo deu errado do nosso lado. Tente de novo.' },
  unavailable: { status: 503, message: 'O servidor está indisponível no momento. Tente de novo em instantes.' },
  storageFull: { status: 507, message: 'O servidor está sem espaço e nada foi salvo. Tente de novo mais tarde.' },
});

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

export interface ErrorDetails {
  message?: string;
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** Thrown by handlers on the server, and by the client for the reply that they cause. */
export class ApiError extends Error {
  readonly code: string;
  readonly status: number;
  readonly fields: Record<string, string> | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(kind: ErrorKind, details: ErrorDetails = {}) {
    super(details.message ?? kind.message);
    this.code = kind.code;
    this.status = kind.status;
    this.fields = details.fields ?? (kind.field ? { [kind.field]: this.message } : undefined);
    this.retryAfterSeconds = details.retryAfterSeconds;
  }

  /** The same call may succeed later: the backend was unreachable, busy or failing. */
  get isTransient(): boolean {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export function isApiError(error: unknown, kind?: ErrorKind): error is ApiError {
  return error instanceof ApiError && (!kind || error.code === kind.code);
}

/** One message per field, by its dotted path. The first also serves as the error's own message. */
export function invalidInput(issues: readonly { path: readonly PropertyKey[]; message: string }[]): ApiError {
  const fields: Record<string, string> = {};
  for (const { path, message } of issues.slice(0, 20)) fields[path.join('.') || 'body'] ??= message;
  return new ApiError(commonErrors.invalidInput, { message: issues[0]?.message, fields });
}
