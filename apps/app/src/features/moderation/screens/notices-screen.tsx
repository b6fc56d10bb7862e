import { MAX_APPEAL_LENGTH, REVERSALS } from '@anime/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { api, refresh, usePages } from '../../../api';
import { Button, openPrompt, PagedList, Screen } from '../../../ui';
import { NoticeCard } from '../components/cards';

function askAppeal(id: string): void {
  const onSubmit = (text: string): Promise<unknown> =>
    api.appeal({ params: { id }, body: { text } }).then(() => refresh('notices'));
  openPrompt({
    title: 'Recorrer',
    label: 'Por que a decisão deve mudar?',
    limit: MAX_APPEAL_LENGTH,
    submit: 'Enviar recurso',
    onSubmit,
  });
}

export function NoticesScreen(): ReactElement {
  return (
    <Screen scroll={false}>
      <PagedList
        pages={usePages(['notices'], (cursor) => api.listNotices({ query: { cursor } }), { staleTime: 0 })}
        renderItem={({ item }) => (
          <NoticeCard notice={item}>
            {item.action in REVERSALS && !item.appealState && (
              <Button kind="secondary" label="Recorrer" onPress={() => askAppeal(item.id)} />
            )}
          </NoticeCard>
        )}
        empty={{
          icon: ShieldCheck,
          title: 'Nenhum aviso',
          message: 'Se a equipe tomar alguma decisão sobre você, o motivo aparece aqui.',
        }}
      />
    </Screen>
  );
}
