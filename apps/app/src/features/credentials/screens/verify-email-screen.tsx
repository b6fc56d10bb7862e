import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { api, messageOf, navigate, refreshMe, useParams } from '../../../api';
import { Button, Notice, Screen, showToast } from '../../../ui';

/** It takes a tap, so that a mail scanner opening the link confirms nothing. */
export function VerifyEmailScreen(): ReactElement {
  const body = useParams<'VerifyEmail'>();
  const verify = useMutation({
    mutationFn: () => api.verifyEmail({ body }).then(refreshMe),
    onSuccess: () => [showToast('E-mail confirmado'), navigate('Home')],
  });
  return (
    <Screen width="form">
      {verify.isError && <Notice tone="danger" message={messageOf(verify.error)} />}
      <Button label="Este e-mail é meu" busy={verify.isPending} onPress={verify.mutate} />
    </Screen>
  );
}
