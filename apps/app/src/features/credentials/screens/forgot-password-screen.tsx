import { forgotPasswordSchema } from '@anime/contract';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { api, goBack } from '../../../api';
import { EmptyState, FormField, Screen, SubmitButton, useApiForm } from '../../../ui';
import { EMAIL_FIELD } from '../../accounts';

export function ForgotPasswordScreen(): ReactElement {
  const [sentTo, setSentTo] = useState<string>();
  const form = useApiForm(forgotPasswordSchema, { email: '' }, (body) =>
    api.forgotPassword({ body }).then(() => setSentTo(body.email)),
  );
  return (
    <Screen width="form">
      {sentTo ? (
        <EmptyState
          icon={MailCheck}
          title="Veja seu e-mail"
          message={`Se houver uma conta com ${sentTo}, o link chega em instantes e vale por 1 hora.`}
          actions={[{ label: 'Voltar para entrar', onPress: goBack }]}
        />
      ) : (
        <>
          <FormField form={form} name="email" {...EMAIL_FIELD} />
          <SubmitButton form={form} label="Enviar link" />
        </>
      )}
    </Screen>
  );
}
