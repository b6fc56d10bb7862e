const KEY = 'token';

export async function readToken(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function writeToken(token: string | null): Promise<void> {
  if (token) localStorage.setItem(KEY, token);
  else localStorage.removeItem(KEY);
}

/** Calls back when another tab signs in or out. */
export function watchToken(onChange: () => void): void {
  addEventListener('storage', ({ key }) => key === KEY && onChange());
}
