import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { api, refresh } from '../../../api';
import { Button, Card, Loaded, Screen, sharePage, showError, Text } from '../../../ui';

export function CalendarScreen(): ReactElement {
  const state = useQuery({ queryKey: ['calendar'], queryFn: () => api.getCalendarState() });
  const settled = { onSuccess: () => refresh('calendar'), onError: showError };
  const creation = useMutation({ ...settled, mutationFn: () => api.createCalendar() });
  const revocation = useMutation({ ...settled, mutationFn: () => api.revokeCalendar().then(creation.reset) });
  const url = creation.data?.url;
  return (
    <Screen width="form">
      <Text>
        Assine um endereço secreto no Google Agenda, no Calendário da Apple ou no Outlook para ver os próximos episódios
        do que você assiste e as estreias do que planeja. Entradas privadas ficam de fora.
      </Text>
      {url ? (
        <Card>
          <Text selectable>{url}</Text>
          <Text variant="small" tone="muted">
            Ele só aparece agora. Quem tiver o endereço vê esses títulos.
          </Text>
          <Button label="Copiar ou enviar" onPress={() => sharePage('Meus animes', url)} />
        </Card>
      ) : null}
      <Loaded query={state}>
        {({ active }) => (
          <>
            <Button
              kind={active ? 'secondary' : 'primary'}
              label={active ? 'Trocar o endereço' : 'Gerar endereço'}
              busy={creation.isPending}
              onPress={() => creation.mutate()}
            />
            {active && (
              <Button
                kind="secondary"
                label="Revogar o endereço"
                busy={revocation.isPending}
                onPress={() => revocation.mutate()}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
