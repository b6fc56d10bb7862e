import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

const service = 'session';

export async function readToken(): Promise<string | null> {
  const stored = await getGenericPassword({ service });
  return stored ? stored.password : null;
}

export async function writeToken(token: string | null): Promise<void> {
  if (token)
    await setGenericPassword('member', token, { service, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
  else await resetGenericPassword({ service });
}

/** Only a browser has other tabs that can sign in or out. */
export function watchToken(_onChange: () => void): void {}
