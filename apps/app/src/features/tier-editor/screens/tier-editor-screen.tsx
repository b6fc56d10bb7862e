import { commonErrors, isApiError } from '@anime/contract';
import { useMutation } from '@tanstack/react-query';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { api, navigate, refresh, replaceScreen, useOnline, useParams } from '../../../api';
import { Button, ErrorState, IconButton, openConfirmation, Screen, showError, showToast, Skeleton } from '../../../ui';
import { dropDraft, useDraft, useDrafts } from '../../drafts';
import { draftKeyOf, useTierList, type Sketch } from '../../tier-lists';
import { BoardEditor } from '../components/board-editor';
import { useSketch } from '../use-sketch';

function Editor({ id, initial, isPublished }: { id: string; initial: Sketch; isPublished: boolean }): ReactElement {
  const [sketching, isOnline, params] = [useSketch(id, initial, isPublished), useOnline(), { id }];
  const { sketch, autosave, undo } = sketching;

  const publish = useMutation({
    async mutationFn() {
      await autosave.flush();
      await api.putTierList({ params, body: { ...sketch, state: 'published' } });
      await dropDraft(draftKeyOf(id));
      await refresh('tier-lists', 'drafts', 'feed');
    },
    onSuccess: () => [showToast('Tier list publicada'), replaceScreen('TierList', params)],
    onError: showError,
  });

  async function remove(): Promise<void> {
    autosave.cancel();
    await dropDraft(draftKeyOf(id));
    await api.deleteTierList({ params }).catch((error) => isApiError(error, commonErrors.notFound) || showError(error));
    navigate('TierGallery');
    await refresh('tier-lists', 'drafts', 'feed');
  }

  const actions = (
    <>
      <IconButton icon={Undo2} label="Desfazer" disabled={!undo} onPress={() => undo?.()} />
      <Button
        label="Publicar"
        disabled={!isOnline}
        busy={publish.isPending}
        onPress={publish.mutate}
        style={{ marginRight: 8 }}
      />
    </>
  );
  const askToRemove = (): void =>
    openConfirmation({
      title: 'Apagar tier list?',
      message: 'Não dá para desfazer.',
      action: { label: 'Apagar', onPress: remove },
    });
  return (
    <Screen title="Tier list" scroll={false} actions={actions}>
      <BoardEditor
        sketching={sketching}
        footer={<Button kind="link" label="Apagar tier list" disabled={!isOnline} onPress={askToRemove} />}
      />
    </Screen>
  );
}

export function TierEditorScreen(): ReactElement {
  const { id } = useParams<'TierEditor'>();
  const [query, local, hasDrafts] = [useTierList(id), useDraft(draftKeyOf(id)), useDrafts(({ table }) => !!table)];
  const [initial, setInitial] = useState<Sketch>();
  const isAnswered = query.isFetchedAfterMount || query.isPaused;
  // The device's copy stands while the server has not got it, or cannot be asked.
  const onDevice =
    local?.draft?.route === 'putTierList' && (local.status !== 'sent' || query.isPaused || query.isError)
      ? (local.draft.body as Sketch)
      : undefined;
  const source = onDevice ?? (isAnswered && hasDrafts ? query.data : undefined);
  if (source && !initial)
    setInitial({ title: source.title, subject: source.subject, tiers: source.tiers, tray: source.tray });

  if (initial) return <Editor id={id} initial={initial} isPublished={!!query.data && query.data.state !== 'draft'} />;
  return (
    <Screen>
      {isAnswered && hasDrafts ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton count={5} />}
    </Screen>
  );
}
