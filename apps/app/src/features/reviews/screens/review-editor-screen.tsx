import { invalidInput, isApiError, publishedReviewSchema, REVIEW_LIMITS, type Review } from '@anime/contract';
import { displayTitle } from '@anime/domain/catalog';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { api, goBack, messageOf, refresh, refreshMe, useOnline, useParams } from '../../../api';
import {
  Button,
  Column,
  Notice,
  openConfirmation,
  ScorePicker,
  Screen,
  showError,
  showToast,
  Skeleton,
  SwitchRow,
  Text,
  TextField,
} from '../../../ui';
import { useAnime } from '../../catalog';
import { dropDraft, useAutosave, useDraft, useDrafts } from '../../drafts';
import { syncNow, useEntry } from '../../list';
import { draftKeyOf, useOwnReview } from '../queries';

type Writing = Pick<Review, 'title' | 'body' | 'score' | 'spoiler'>;

function Editor({
  animeId,
  initial,
  state,
}: {
  animeId: number;
  initial: Writing;
  state: Review['state'] | undefined;
}): ReactElement {
  const [params, key, isPublished] = [{ animeId }, draftKeyOf(animeId), state === 'published'];
  const [[writing, setWriting], autosave, isOnline] = [useState(initial), useAutosave(key, isPublished), useOnline()];

  function change(changes: Partial<Writing>): void {
    const { title, body, score, spoiler } = { ...writing, ...changes };
    setWriting({ title, body, score, spoiler });
    autosave.schedule({
      route: 'putReview',
      params,
      body: { title, body, score, spoiler, state: 'draft', autosave: true },
    });
  }

  function leave(message: string): void {
    void Promise.all([refresh('reviews', 'drafts', 'feed'), refreshMe(), syncNow()]);
    showToast(message);
    goBack();
  }

  const publish = useMutation({
    async mutationFn() {
      const { data: body, error } = publishedReviewSchema.safeParse({ ...writing, state: 'published' });
      if (error) throw invalidInput(error.issues);
      await autosave.flush();
      await api.putReview({ params, body });
      await dropDraft(key);
    },
    onSuccess: () => leave(isPublished ? 'Resenha atualizada' : 'Resenha publicada'),
  });

  async function remove(): Promise<void> {
    autosave.cancel();
    await dropDraft(key)
      .then(() => api.deleteReview({ params }))
      .then(() => leave('Resenha apagada'), showError);
  }

  const errors = (isApiError(publish.error) && publish.error.fields) || {};
  return (
    <>
      {state === 'hidden' && (
        <Notice message="A moderação ocultou esta resenha. Editá-la não a traz de volta: recorra em Avisos da moderação." />
      )}
      <TextField
        label="Título"
        limit={REVIEW_LIMITS.title}
        value={writing.title}
        onChangeText={(title) => change({ title })}
        error={errors.title}
      />
      <TextField
        multiline
        label="Resenha"
        hint={`No mínimo ${REVIEW_LIMITS.minBody} caracteres.`}
        limit={REVIEW_LIMITS.maxBody}
        value={writing.body}
        onChangeText={(body) => change({ body })}
        error={errors.body}
        style={{ minHeight: 220 }}
      />
      <Column gap={8}>
        <Text variant="small" bold>
          Nota (a mesma da sua lista)
        </Text>
        <ScorePicker value={writing.score} onChange={(score) => change({ score })} />
        <SwitchRow
          label="Contém spoilers"
          detail="Fica coberta para quem não completou o anime."
          value={writing.spoiler}
          onChange={(spoiler) => change({ spoiler })}
        />
      </Column>
      {publish.isError && !errors.title && !errors.body && (
        <Notice tone="danger" message={errors.score ? 'Escolha uma nota de 1 a 10.' : messageOf(publish.error)} />
      )}
      <Column gap={8}>
        <Text variant="caption" tone="muted" centered>
          {autosave.status}
        </Text>
        <Button label="Publicar" disabled={!isOnline} busy={publish.isPending} onPress={publish.mutate} />
        {!isPublished && (
          <Button kind="secondary" label="Salvar rascunho" onPress={() => autosave.flush().then(goBack)} />
        )}
        {state && (
          <Button
            kind="link"
            label="Apagar resenha"
            disabled={!isOnline}
            onPress={() =>
              openConfirmation({
                title: 'Apagar resenha?',
                message: 'O texto e o XP dela se perdem. A nota continua na sua lista.',
                action: { label: 'Apagar', onPress: remove },
              })
            }
          />
        )}
      </Column>
    </>
  );
}

export function ReviewEditorScreen(): ReactElement {
  const { animeId } = useParams<'ReviewEditor'>();
  const [anime, own, local, entry] = [
    useAnime(animeId).data,
    useOwnReview(animeId),
    useDraft(draftKeyOf(animeId)),
    useEntry(animeId)?.entry,
  ];
  const isKnown = useDrafts(({ table }) => !!table) && (own.isFetchedAfterMount || own.isPaused);
  const review = own.data?.review;
  // The device's copy stands while the server has not got it, or cannot be asked.
  const typed =
    local?.draft?.route === 'putReview' && (local.status !== 'sent' || !own.isFetchedAfterMount || own.isError)
      ? local.draft.body
      : review;
  const initial = {
    title: typed?.title ?? '',
    body: typed?.body ?? '',
    score: typed?.score ?? entry?.score ?? null,
    spoiler: !!typed?.spoiler,
  };
  const [wasKnown, setKnown] = useState(false);
  if (isKnown && !wasKnown) setKnown(true);
  return (
    <Screen title={anime && `Resenha de ${displayTitle(anime)}`}>
      {wasKnown ? <Editor animeId={animeId} initial={initial} state={review?.state} /> : <Skeleton count={3} />}
    </Screen>
  );
}
