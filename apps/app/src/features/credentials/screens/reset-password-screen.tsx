import { resetPasswordSchema } from '@anime/contract';
import type { ReactElement } from 'react';
import { api, navigate, replaceScreen, startSession, useParams } from '../../../api';
import { Button, FormField, Screen, showToast, SubmitButton, useApiForm } from '../../../ui';
import { NEW_PASSWORD_FIELD } from '../../accounts';

export function ResetPasswordScreen(): ReactElement {
  const form = useApiForm(
    resetPasswordSchema,
    { secret: useParams<'ResetPassword'>().secret, password: '' },
    async (body) => {
      await startSession(await api.resetPassword({ body }));
      showToast('Senha alterada. As outras sessões foram encerradas.');
      navigate('Home');
    },
  );
  return (
    <Screen width="form">
      <FormField form={form} name="password" {...NEW_PASSWORD_FIELD} label="Nova senha" />
      <SubmitButton form={form} label="Salvar e entrar" />
      <Button kind="link" label="Pedir outro link" onPress={() => replaceScreen('ForgotPassword')} />
    </Screen>
  );
}
