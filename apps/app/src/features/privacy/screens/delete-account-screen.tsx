import { deletionSchema } from '@anime/contract';
import type { ReactElement } from 'react';
import { api, endSession, navigate } from '../../../api';
import { FormField, Screen, showToast, SubmitButton, Text, useApiForm } from '../../../ui';

export function DeleteAccountScreen(): ReactElement {
  const form = useApiForm(deletionSchema, { confirmation: '' }, async (body) => {
    await endSession(() => api.deleteMe({ body }));
    navigate('Home');
    showToast('Sua conta foi excluída.');
  });
  return (
    <Screen width="form">
      <Text>
        Sua lista, resenhas, comentários, votos, imagens e tier lists saem do ar agora e são apagados em até 24 horas.
        Suas mensagens no bate-papo ficam, sem o seu nome.
      </Text>
      <Text bold>Não dá para desfazer. Se quiser guardar algo, baixe seus dados antes, nas configurações.</Text>
      <FormField
        form={form}
        name="confirmation"
        label="Digite EXCLUIR para confirmar"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SubmitButton form={form} kind="danger" label="Excluir conta e dados" />
    </Screen>
  );
}
