import { anilistImportSchema, type ImportJob } from '@anime/contract';
import { formatCount } from '@anime/domain/text';
import { useMutation } from '@tanstack/react-query';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { messageOf, navigate, useConfig } from '../../../api';
import {
  Button,
  Card,
  formatDateTime,
  FormField,
  Heading,
  ListRow,
  Notice,
  Screen,
  Section,
  SubmitButton,
  Text,
  useApiForm,
} from '../../../ui';
import { previewAnilist, previewFile, usePastImports } from '../queries';

const openJob = (job: ImportJob | null): unknown => job && navigate('ImportJob', { id: job.id });

export function ImportScreen(): ReactElement {
  const form = useApiForm(anilistImportSchema, { userName: '' }, (body) => previewAnilist(body).then(openJob));
  const file = useMutation({ mutationFn: previewFile, onSuccess: openJob });
  const [config, past] = [useConfig(), usePastImports().items];
  return (
    <Screen width="form">
      <Text tone="muted">Você vê uma prévia antes de confirmar. O que já está na sua lista não muda.</Text>
      {config?.anilist !== false && (
        <Card gap={12}>
          <Heading>Do AniList</Heading>
          <FormField
            form={form}
            name="userName"
            label="Usuário do AniList"
            hint="Ou o endereço do seu perfil. A lista precisa ser pública."
            autoCapitalize="none"
            autoCorrect={false}
          />
          <SubmitButton form={form} label="Buscar lista" />
        </Card>
      )}
      <Card gap={12}>
        <Heading>De um arquivo</Heading>
        <Text variant="small" tone="muted">
          O .xml ou .xml.gz que o MyAnimeList, o Kitsu e o Shikimori exportam, com até 30 MB.
        </Text>
        {file.isError && <Notice tone="danger" message={messageOf(file.error)} />}
        <Button kind="secondary" icon={FileUp} label="Escolher arquivo" busy={file.isPending} onPress={file.mutate} />
      </Card>
      {past.length > 0 && (
        <Section title="Importações anteriores">
          {past.map((job) => (
            <ListRow
              key={job.id}
              label={formatDateTime(job.createdAt)}
              detail={
                job.state === 'undone' ? 'Desfeita' : formatCount(job.imported, 'anime importado', 'animes importados')
              }
              onPress={() => openJob(job)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
