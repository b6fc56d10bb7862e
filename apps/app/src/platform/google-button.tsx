import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import type { ReactElement } from 'react';

declare const process: { env: { GOOGLE_IOS_CLIENT_ID?: string } };

export interface GoogleButtonProps {
  clientId: string;
  onToken(idToken: string): void;
  onError(error: unknown): void;
}

export function GoogleButton({ clientId, onToken, onError }: GoogleButtonProps): ReactElement {
  async function signIn(): Promise<void> {
    GoogleSignin.configure({ webClientId: clientId, iosClientId: process.env.GOOGLE_IOS_CLIENT_ID });
    await GoogleSignin.hasPlayServices();
    const { data } = await GoogleSignin.signIn();
    // Our own session takes over, and the next sign-in should ask which account again.
    await GoogleSignin.signOut();
    if (data?.idToken) onToken(data.idToken);
  }
  return <GoogleSigninButton size={GoogleSigninButton.Size.Wide} onPress={() => void signIn().catch(onError)} />;
}
