import { changeEmailSchema, changePasswordSchema, credentialErrors } from '@anime/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { api, refresh, updateMe, useConfig, useMe } from '../../../api';
import { GoogleButton } from '../../../platform/google-button';
import {
  Button,
  formatDay,
  FormField,
  ListRow,
  Loaded,
  openSheet,
  Screen,
  Section,
  Sheet,
  showError,
  showToast,
  SubmitButton,
  Text,
  useApiForm,
} from '../../../ui';
import { EMAIL_FIELD, NEW_PASSWORD_FIELD, PASSWORD_FIELD } from '../../accounts';

function EmailSheet({ close }: { close(): void }): ReactElement {
  const form = useApiForm(changeEmailSchema, { email: '', currentPassword: '' }, async (body) => {
    updateMe(await api.changeEmail({ body }));
    close();
    showToast('E-mail alterado. Enviamos um link de confirmação.');
  });
  return (
    <Sheet title="Trocar e-mail" onClose={close}>
      <FormField form={form} name="email" {...EMAIL_FIELD} label="Novo e-mail" />
      <FormField form={form} name="currentPassword" {...PASSWORD_FIELD} label="Senha atual" />
      <SubmitButton form={form} label="Salvar" />
    </Sheet>
  );
}

function PasswordSheet({ close }: { close(): void }): ReactElement {
  const form = useApiForm(changePasswordSchema, { currentPassword: '', password: '' }, async (body) => {
    await api.changePassword({ body }).then(() => refresh('sessions'));
    close();
    showToast('Senha alterada. As outras sessões foram encerradas.');
  });
  return (
    <Sheet title="Trocar senha" onClose={close}>
      <FormField form={form} name="currentPassword" {...PASSWORD_FIELD} label="Senha atual" />
      <FormField form={form} name="password" {...NEW_PASSWORD_FIELD} label="Nova senha" />
      <SubmitButton form={form} label="Salvar" />
    </Sheet>
  );
}

export function AccountScreen(): ReactElement {
  const [me, clientId] = [useMe(), useConfig()?.googleClientId];
  const sessions = useQuery({ queryKey: ['sessions'], queryFn: () => api.listSessions(), staleTime: 0 });
  const end = (id: string): Promise<unknown> =>
    api.endSession({ params: { id } }).then(() => refresh('sessions'), showError);
  return (
    <Screen width="form">
      <Section title="Acesso">
        <ListRow
          label="Trocar e-mail"
          detail={`${me?.email} · ${me?.emailVerified ? 'confirmado' : 'não confirmado'}`}
          onPress={() => openSheet((close) => <EmailSheet close={close} />)}
        />
        {!me?.emailVerified && (
          <Button
            kind="secondary"
            label="Reenviar confirmação"
            onPress={() => api.requestVerification().then(() => showToast('Link enviado'), showError)}
          />
        )}
        <ListRow label="Trocar senha" onPress={() => openSheet((close) => <PasswordSheet close={close} />)} />
      </Section>
      {clientId && (
        <Section title="Google">
          {me?.hasGoogle ? (
            <Text tone="muted">Sua conta Google está vinculada.</Text>
          ) : (
            <GoogleButton
              clientId={clientId}
              onToken={(idToken) => void api.linkGoogle({ body: { idToken } }).then(updateMe, showError)}
              onError={() => showToast(credentialErrors.googleRefused.message)}
            />
          )}
        </Section>
      )}
      <Section title="Sessões">
        <Loaded query={sessions}>
          {({ items }) =>
            items.map(({ id, device, current, lastSeenAt }) => (
              <ListRow
                key={id}
                label={device}
                detail={current ? 'Esta sessão' : `Último uso: ${formatDay(lastSeenAt)}`}
                trailing={!current && <Button kind="danger" label="Encerrar" onPress={() => end(id)} />}
              />
            ))
          }
        </Loaded>
      </Section>
    </Screen>
  );
}
