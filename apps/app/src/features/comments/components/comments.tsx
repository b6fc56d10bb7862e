import { commonErrors, MAX_COMMENT_LENGTH, type Comment, type CommentTarget, type Post } from '@anime/contract';
import type { AnimeSummary } from '@anime/domain/catalog';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { api, refresh, useOnline, usePages } from '../../../api';
import {
  Column,
  formatAgo,
  openConfirmation,
  openPrompt,
  PagedStack,
  showError,
  useNow,
  type MenuItem,
} from '../../../ui';
import { Composer, PostView } from '../../posts';

const reload = (): Promise<unknown> => refresh('comments');

function ownActions({ id, body: initial, spoiler }: Comment): MenuItem[] {
  const edit = (body: string): Promise<unknown> =>
    api.editComment({ params: { id }, body: { body, spoiler } }).then(reload);
  const remove = { label: 'Apagar', onPress: () => api.deleteComment({ params: { id } }).then(reload, showError) };
  return [
    {
      label: 'Editar',
      icon: Pencil,
      onPress: () =>
        openPrompt({
          title: 'Editar comentário',
          label: 'Comentário',
          limit: MAX_COMMENT_LENGTH,
          initial,
          submit: 'Salvar',
          onSubmit: edit,
        }),
    },
    {
      label: 'Apagar',
      icon: Trash,
      danger: true,
      onPress: () =>
        openConfirmation({ title: 'Apagar comentário?', message: 'As respostas a ele continuam.', action: remove }),
    },
  ];
}

export function Comments({ about, ...target }: CommentTarget & { about?: AnimeSummary }): ReactElement {
  const [replyTo, setReplyTo] = useState<Post | null>(null);
  const pages = usePages(['comments', target], (cursor) => api.listComments({ query: { ...target, cursor } }));
  const [now, isOnline] = [useNow(), useOnline()];
  return (
    <Column gap={12}>
      <Composer
        label="Escreva um comentário"
        limit={MAX_COMMENT_LENGTH}
        blocker={isOnline ? null : commonErrors.offline.message}
        about={about}
        replyTo={replyTo}
        onReplyDone={() => setReplyTo(null)}
        send={(post) => api.addComment({ body: { ...target, ...post } }).then(reload)}
      />
      <PagedStack pages={pages} gap={0} empty="Nenhum comentário ainda.">
        {(comment) => (
          <PostView
            key={comment.id}
            post={comment}
            targetType="comment"
            when={formatAgo(comment.createdAt, now) + (comment.editedAt ? ' · editado' : '')}
            onReply={setReplyTo}
            ownActions={ownActions(comment)}
          />
        )}
      </PagedStack>
    </Column>
  );
}

export function AnimeComments({ anime }: { anime: AnimeSummary }): ReactElement {
  return <Comments targetType="anime" targetId={String(anime.mal_id)} about={anime} />;
}
