import {
  ARTICLE_CATEGORIES,
  ARTICLE_LIMITS,
  articleInputSchema,
  invalidInput,
  type Article,
  type ArticleInput,
} from '@anime/contract';
import { displayTitle, type AnimeSummary } from '@anime/domain/catalog';
import { usePreventRemove, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { api, goBack, messageOf, refresh, useParams } from '../../../api';
import {
  Button,
  Chip,
  DATE_TIME_HINT,
  formatDateTime,
  FormField,
  Loaded,
  Notice,
  openConfirmation,
  openSheet,
  optionsOf,
  parseDateTime,
  Poster,
  RadioGroup,
  Row,
  Screen,
  Sheet,
  showError,
  showToast,
  SubmitButton,
  SwitchRow,
  TextField,
  useApiForm,
  useNow,
} from '../../../ui';
import { AnimePicker } from '../../catalog';
import { chooseImage, uploadImage } from '../../media';
import { Markdown } from '../components/markdown';
import { useArticle } from '../queries';

const TIMINGS = { draft: 'Rascunho (fora do ar)', published: 'Publicado', scheduled: 'Agendado' };

function ArticleForm({ article }: { article?: Article }): ReactElement {
  const [now, navigation, was] = [useNow(), useNavigation(), article?.publishedAt];
  const [timing, setTiming] = useState<keyof typeof TIMINGS>(
    !was ? 'draft' : was > now + 60_000 ? 'scheduled' : 'published',
  );
  const [when, setWhen] = useState(was ? formatDateTime(was) : '');
  const [anime, setAnime] = useState<AnimeSummary[]>(article?.anime ?? []);
  const [[previews, setPreviews], [isDone, setDone]] = [useState(false), useState(false)];

  function publishedAt(): ArticleInput['publishedAt'] {
    if (timing !== 'scheduled') return timing === 'draft' ? null : was && was <= Date.now() ? was : 'now';
    const instant = parseDateTime(when);
    if (!instant) throw invalidInput([{ path: ['when'], message: `Não entendi a data. ${DATE_TIME_HINT}` }]);
    return instant;
  }
  const finish = (message: string): Promise<void> =>
    refresh('articles').then(() => void [showToast(message), setDone(true)]);

  const { title = '', summary = '', body = '', category = 'article', coverUrl = null } = article ?? {};
  const form = useApiForm(articleInputSchema, { title, summary, body, category, coverUrl }, async (fields) => {
    const input = { body: { ...fields, animeIds: anime.map(({ mal_id }) => mal_id), publishedAt: publishedAt() } };
    await (article ? api.editArticle({ ...input, params: { id: article.id } }) : api.createArticle(input));
    await finish('Artigo salvo');
  });
  const [values, { isDirty }] = [useWatch({ control: form.control }), useFormState({ control: form.control })];
  const cover = useMutation({
    mutationFn: uploadImage,
    onSuccess: (url) => form.setValue('coverUrl', url, { shouldDirty: true }),
  });

  usePreventRemove(isDirty && !isDone, ({ data }) =>
    openConfirmation({
      title: 'Sair sem salvar?',
      message: 'O que você escreveu se perde.',
      action: { label: 'Descartar', onPress: () => navigation.dispatch(data.action) },
    }),
  );
  useEffect(() => void (isDone && goBack()), [isDone]);

  const link = (picked: AnimeSummary): void =>
    setAnime([...anime.filter(({ mal_id }) => mal_id !== picked.mal_id), picked]);
  const remove = (id: string): void =>
    openConfirmation({
      title: 'Apagar artigo?',
      message: 'Não dá para desfazer.',
      action: {
        label: 'Apagar',
        onPress: () => api.deleteArticle({ params: { id } }).then(() => finish('Artigo apagado'), showError),
      },
    });

  return (
    <>
      <FormField form={form} name="title" label="Título" limit={ARTICLE_LIMITS.title} />
      <FormField form={form} name="summary" label="Resumo" limit={ARTICLE_LIMITS.summary} />
      <Row wrap style={{ rowGap: 0 }}>
        {optionsOf(ARTICLE_CATEGORIES).map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={value === values.category}
            onPress={() => form.setValue('category', value)}
          />
        ))}
      </Row>
      <FormField
        form={form}
        name="body"
        multiline
        label="Texto"
        hint="Markdown: ## título, **negrito**, - lista, [link](https://…)"
        limit={ARTICLE_LIMITS.body}
        style={{ minHeight: 280 }}
      />
      <SwitchRow label="Mostrar prévia" value={previews} onChange={setPreviews} />
      {previews && <Markdown text={values.body ?? ''} />}
      {values.coverUrl ? <Poster animeId={0} url={values.coverUrl} width={240} aspectRatio={16 / 9} /> : null}
      {cover.isError && (
        <Notice
          tone="danger"
          message={messageOf(cover.error)}
          action={{ label: 'Tentar de novo', onPress: () => cover.mutate(cover.variables) }}
        />
      )}
      <Row wrap>
        <Button
          kind="secondary"
          label="Escolher capa"
          busy={cover.isPending}
          onPress={() => chooseImage().then((image) => image && cover.mutate(image))}
        />
        {values.coverUrl ? (
          <Button kind="secondary" label="Tirar capa" onPress={() => form.setValue('coverUrl', null)} />
        ) : null}
        <Button
          kind="secondary"
          label="Ligar anime"
          onPress={() =>
            openSheet((close) => (
              <Sheet title="Ligar anime" onClose={close}>
                <AnimePicker onPick={(picked) => [close(), link(picked)]} />
              </Sheet>
            ))
          }
        />
        {anime.map((linked) => (
          <Chip
            key={linked.mal_id}
            icon={X}
            label={displayTitle(linked)}
            aria-label={`Desligar ${displayTitle(linked)}`}
            onPress={() => setAnime(anime.filter((other) => other !== linked))}
          />
        ))}
      </Row>
      <RadioGroup label="Situação" options={optionsOf(TIMINGS)} value={timing} onChange={setTiming} />
      {timing === 'scheduled' && (
        <TextField label="Publicar em" hint={DATE_TIME_HINT} value={when} onChangeText={setWhen} />
      )}
      <SubmitButton form={form} label="Salvar" />
      {article && <Button kind="link" label="Apagar artigo" onPress={() => remove(article.id)} />}
    </>
  );
}

function ExistingArticle({ id }: { id: string }): ReactElement {
  return <Loaded query={useArticle(id)}>{(article) => <ArticleForm article={article} />}</Loaded>;
}

export function ArticleEditorScreen(): ReactElement {
  const { id } = useParams<'ArticleEditor'>();
  return <Screen title={id && 'Editar artigo'}>{id ? <ExistingArticle id={id} /> : <ArticleForm />}</Screen>;
}
