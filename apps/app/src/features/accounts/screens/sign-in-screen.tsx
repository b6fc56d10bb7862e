import { signInSchema } from '@anime/contract';
import type { ReactElement } from 'react';
import { api, goBack, navigate, replaceScreen, startSession } from '../../../api';
import { Button, FormField, Screen, SubmitButton, useApiForm } from '../../../ui';
import { EMAIL_FIELD, PASSWORD_FIELD } from '../components/fields';
import { GoogleSignIn } from '../components/google-sign-in';

export function SignInScreen(): ReactElement {
  const form = useApiForm(signInSchema, { email: '', password: '' }, async (body) => {
    await startSession(await api.signIn({ body }));
    goBack();
  });
  return (
    <Screen width="form">
      <FormField form={form} name="email" {...EMAIL_FIELD} />
      <FormField form={form} name="password" {...PASSWORD_FIELD} />
      <SubmitButton form={form} label="Entrar" />
      <GoogleSignIn />
      <Button kind="link" label="Esqueci minha senha" onPress={() => navigate('ForgotPassword')} />
      <Button kind="link" label="Ainda não tenho conta" onPress={() => replaceScreen('SignUp')} />
    </Screen>
  );
}
