import { newMemberSchema } from '@anime/contract';
import type { ReactElement } from 'react';
import { api, goBack, startSession } from '../../../api';
import { FormField, Screen, SubmitButton, useApiForm } from '../../../ui';
import { USERNAME_FIELD } from '../components/fields';
import { useNewcomerToken } from '../components/google-sign-in';
import { NewMemberQuestions } from '../components/new-member-questions';
import { SignInPrompt } from '../components/prompts';

export function GoogleSignUpScreen(): ReactElement {
  const idToken = useNewcomerToken();
  const form = useApiForm(newMemberSchema, { username: '' }, async (newMember) => {
    const { session } = await api.signInWithGoogle({ body: { idToken, newMember } });
    if (session) await startSession(session).then(goBack);
  });
  if (!idToken)
    return (
      <Screen>
        <SignInPrompt />
      </Screen>
    );
  return (
    <Screen width="form">
      <FormField form={form} name="username" {...USERNAME_FIELD} />
      <NewMemberQuestions control={form.control} />
      <SubmitButton form={form} label="Criar conta" />
    </Screen>
  );
}
