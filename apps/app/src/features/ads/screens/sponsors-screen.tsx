import { newSponsorSchema, SPONSOR_LIMITS, type Sponsor } from '@anime/contract';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { api, refresh } from '../../../api';
import {
  FormField,
  IconButton,
  ListRow,
  Loaded,
  Notice,
  openConfirmation,
  Screen,
  Section,
  showError,
  SubmitButton,
  useApiForm,
} from '../../../ui';
import { useSponsors } from '../queries';

function SponsorRow({ id, title, url }: Sponsor): ReactElement {
  const remove = (): unknown => api.removeSponsor({ params: { id } }).then(() => refresh('sponsors'), showError);
  const confirm = (): void =>
    openConfirmation({ title: 'Remover o banner?', message: title, action: { label: 'Remover', onPress: remove } });
  return (
    <ListRow
      label={title}
      detail={url}
      trailing={<IconButton icon={Trash} tone="muted" label={`Remover ${title}`} onPress={confirm} />}
    />
  );
}

function SponsorForm({ onAdded }: { onAdded(id: string): void }): ReactElement {
  const form = useApiForm(newSponsorSchema, { title: '', text: '', url: '' }, async (body) => {
    onAdded((await api.addSponsor({ body })).id);
    await refresh('sponsors');
  });
  return (
    <Section title="Novo banner">
      <FormField form={form} name="title" label="Patrocinador" limit={SPONSOR_LIMITS.title} />
      <FormField form={form} name="text" label="Mensagem" limit={SPONSOR_LIMITS.text} />
      <FormField form={form} name="url" label="Endereço" inputMode="url" autoCapitalize="none" />
      <SubmitButton form={form} label="Publicar banner" />
    </Section>
  );
}

export function SponsorsScreen(): ReactElement {
  const [lastAdded, setLastAdded] = useState<string>();
  return (
    <Screen width="form">
      <Loaded query={useSponsors()}>
        {(sponsors) =>
          sponsors.length > 0 ? (
            sponsors.map((sponsor) => <SponsorRow key={sponsor.id} {...sponsor} />)
          ) : (
            <Notice message="Sem patrocinadores, o espaço divulga recursos do próprio aplicativo." />
          )
        }
      </Loaded>
      <SponsorForm key={lastAdded} onAdded={setLastAdded} />
    </Screen>
  );
}
