import { correctionSchema, invalidInput, isApiError, type Correction } from '@anime/contract';
import {
  AIRING_STATUSES,
  animeIdSchema,
  describeSeason,
  FORMATS,
  GENRES,
  keysOf,
  SEASONS,
  SOURCE_MATERIALS,
  type Anime,
} from '@anime/domain/catalog';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { api, goBack, messageOf, queryClient, replaceScreen } from '../../../api';
import {
  Button,
  Chip,
  Column,
  ListRow,
  Notice,
  openChoice,
  optionsOf,
  Row,
  showToast,
  SwitchRow,
  Text,
  TextField,
  type Option,
} from '../../../ui';
import { TEXTUAL_FIELDS } from '../fields';

const CHOICES: { name: 'format' | 'status' | 'season' | 'source'; label: string; options: Option<string | null>[] }[] =
  [
    { name: 'format', label: 'Formato', options: optionsOf(FORMATS) },
    { name: 'status', label: 'Situação', options: optionsOf(AIRING_STATUSES) },
    {
      name: 'season',
      label: 'Temporada',
      options: keysOf(SEASONS).map((value) => ({ value, label: describeSeason(value) })),
    },
    { name: 'source', label: 'Obra de origem', options: optionsOf(SOURCE_MATERIALS) },
  ];
const UNKNOWN = { value: null, label: 'Não informado' };

function errorOf(error: unknown, name: string): string | undefined {
  const [path, message] =
    Object.entries((isApiError(error) && error.fields) || {}).find(([key]) => key.split('.')[0] === name) ?? [];
  const line = path?.split('.')[1];
  return line ? `Linha ${Number(line) + 1}: ${message}` : message;
}

/** Sends only what was touched, so that the other fields keep following their sources. */
export function TitleForm({ anime, isNew }: { anime: Anime; isNew?: boolean }): ReactElement {
  const [id, setId] = useState('');
  const [typed, setTyped] = useState<Record<string, string>>({});
  const [chosen, setChosen] = useState<Correction>({});
  const shown = { ...anime, ...chosen };
  const genres = chosen.genres ?? anime.genres;

  const save = useMutation({
    async mutationFn() {
      const read = TEXTUAL_FIELDS.flatMap(({ name, read }) =>
        typed[name] === undefined ? [] : [[name, read(typed[name])]],
      );
      const form = correctionSchema
        .extend({ animeId: animeIdSchema })
        .safeParse({ ...chosen, ...Object.fromEntries(read), animeId: isNew ? Number(id) : anime.mal_id });
      if (form.error) throw invalidInput(form.error.issues);
      const { animeId, ...body } = form.data;
      const isTaken = isNew && (await api.getAnime({ params: { animeId } }).catch(() => null));
      if (isTaken) throw invalidInput([{ path: ['animeId'], message: `Este código já é de ${isTaken.title}.` }]);
      return api.correctAnime({ params: { animeId }, body });
    },
    onSuccess({ mal_id: animeId }) {
      void queryClient.invalidateQueries({ queryKey: ['catalog'] });
      showToast('Catálogo atualizado');
      if (isNew) replaceScreen('Anime', { animeId });
      else goBack();
    },
  });

  return (
    <>
      {isNew && (
        <TextField
          label="Código no MyAnimeList"
          inputMode="numeric"
          value={id}
          onChangeText={setId}
          error={errorOf(save.error, 'animeId')}
        />
      )}
      {TEXTUAL_FIELDS.map(({ name, label, hint, multiline, write }) => (
        <TextField
          key={name}
          label={label}
          hint={hint}
          multiline={multiline}
          style={multiline && { minHeight: 120 }}
          value={typed[name] ?? write(anime)}
          onChangeText={(text) => setTyped({ ...typed, [name]: text })}
          error={errorOf(save.error, name)}
        />
      ))}
      <Column>
        {CHOICES.map(({ name, label, options }) => (
          <ListRow
            key={name}
            label={label}
            detail={(options.find(({ value }) => value === shown[name]) ?? UNKNOWN).label}
            onPress={() =>
              openChoice({
                label,
                options: [UNKNOWN, ...options],
                value: shown[name],
                onChange: (value) => setChosen({ ...chosen, [name]: value }),
              })
            }
          />
        ))}
        <SwitchRow label="Dublado" value={!!shown.dubbed} onChange={(dubbed) => setChosen({ ...chosen, dubbed })} />
        <Text variant="small" bold>
          Gêneros
        </Text>
        <Row wrap style={{ rowGap: 0 }}>
          {optionsOf(GENRES).map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              selected={genres.includes(value)}
              onPress={() =>
                setChosen({
                  ...chosen,
                  genres: genres.includes(value) ? genres.filter((genre) => genre !== value) : [...genres, value],
                })
              }
            />
          ))}
        </Row>
      </Column>
      {save.isError && <Notice tone="danger" message={messageOf(save.error)} />}
      <Button label="Salvar" busy={save.isPending} onPress={save.mutate} />
    </>
  );
}
