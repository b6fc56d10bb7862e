import { credentialErrors } from '@anime/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { create } from 'zustand';
import { api, goBack, messageOf, replaceScreen, startSession, useConfig } from '../../../api';
import { GoogleButton } from '../../../platform/google-button';
import { Column, Notice, showToast } from '../../../ui';

/** Carried to the username step in memory, since a screen's parameters show in the address. */
export const useNewcomerToken = create(() => '');

async function signIn(idToken: string): Promise<void> {
  const { session } = await api.signInWithGoogle({ body: { idToken } });
  if (session) return startSession(session).then(goBack);
  useNewcomerToken.setState(idToken, true);
  replaceScreen('GoogleSignUp');
}

export function GoogleSignIn(): ReactElement | null {
  const [clientId, signing] = [useConfig()?.googleClientId, useMutation({ mutationFn: signIn })];
  if (!clientId) return null;
  return (
    <Column gap={8}>
      <Column align="center">
        <GoogleButton
          clientId={clientId}
          onToken={signing.mutate}
          onError={() => showToast(credentialErrors.googleRefused.message)}
        />
      </Column>
      {signing.isError && <Notice tone="danger" message={messageOf(signing.error)} />}
    </Column>
  );
}
