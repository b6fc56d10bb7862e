import { signUpSchema, type NewMember } from '@anime/contract';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { api, goBack, navigate, replaceScreen, startSession } from '../../../api';
import { Button, FormField, Screen, showToast, SubmitButton, useApiForm } from '../../../ui';
import { EMAIL_FIELD, NEW_PASSWORD_FIELD, USERNAME_FIELD } from '../components/fields';
import { GoogleSignIn } from '../components/google-sign-in';
import { NewMemberQuestions } from '../components/new-member-questions';

export function SignUpScreen(): ReactElement {
  const form = useApiForm(signUpSchema, { username: '', email: '', password: '' }, async (body) => {
    await startSession(await api.signUp({ body }));
    goBack();
    showToast('Conta criada. Já tem uma lista?', { label: 'Importar', onPress: () => navigate('Import') });
  });
  return (
    <Screen width="form">
      <FormField form={form} name="username" {...USERNAME_FIELD} />
      <FormField form={form} name="email" {...EMAIL_FIELD} />
      <FormField form={form} name="password" {...NEW_PASSWORD_FIELD} />
      <NewMemberQuestions control={form.control as unknown as Control<NewMember>} />
      <SubmitButton form={form} label="Criar conta" />
      <GoogleSignIn />
      <Button kind="link" label="Já tenho conta" onPress={() => replaceScreen('SignIn')} />
    </Screen>
  );
}
