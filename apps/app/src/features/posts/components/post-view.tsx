import type { Post } from '@anime/contract';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Reply from 'lucide-react-native/icons/reply';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { navigate, useMe, withMember } from '../../../api';
import {
  Avatar,
  Badge,
  badgeOf,
  Column,
  IconButton,
  makeStyles,
  openMenu,
  Row,
  Text,
  type MenuItem,
} from '../../../ui';
import { contentActions } from '../../moderation';
import { SpoilerCover } from './spoiler-cover';

const useStyles = makeStyles((colors) => ({
  post: { paddingVertical: 8 },
  quote: { borderLeftWidth: 2, borderColor: colors.accent, paddingLeft: 8 },
  menu: { marginRight: -12, marginTop: -8 },
}));

interface PostViewProps {
  post: Post;
  targetType: 'chat' | 'comment';
  when: string;
  onReply(post: Post): void;
  ownActions?: MenuItem[];
}

function describeQuote({ username, excerpt }: NonNullable<Post['replyTo']>): string {
  return username || excerpt
    ? `${username ?? 'Conta excluída'}: ${excerpt ?? '(spoiler)'}`
    : 'Resposta a algo que não está mais disponível';
}

/** A chat message or a comment. */
export function PostView({ post, targetType, when, onReply, ownActions = [] }: PostViewProps): ReactElement {
  const [styles, me, { id, author }] = [useStyles(), useMe(), post];
  const [name, isOwn] = [author?.username ?? 'Conta excluída', !!me && me.id === author?.id];
  const showMenu = (): void =>
    openMenu(name, [
      { label: 'Responder', icon: Reply, onPress: () => withMember(() => onReply(post)) },
      author && { label: 'Ver perfil', icon: UserRound, onPress: () => navigate('Member', { id: author.id }) },
      ...(isOwn ? ownActions : contentActions({ targetType, targetId: id }, author)),
    ]);

  return (
    <Row gap={12} align="flex-start" style={styles.post}>
      <Avatar name={author ? name : '?'} url={author?.avatarUrl} size={36} />
      <Column fill gap={2}>
        <Row wrap style={{ rowGap: 0 }}>
          <Text variant="small" bold>
            {name}
          </Text>
          {author && <Badge label={badgeOf(author)} />}
          <Text variant="caption" tone="muted">
            {when}
          </Text>
        </Row>
        {post.replyTo && (
          <Text variant="small" tone="muted" numberOfLines={2} style={styles.quote}>
            {describeQuote(post.replyTo)}
          </Text>
        )}
        <SpoilerCover id={id} spoiler={isOwn ? null : post.spoiler}>
          <Text selectable>{post.body}</Text>
        </SpoilerCover>
        {isOwn && post.spoiler && (
          <Text variant="caption" tone="muted">{`Marcado como spoiler do episódio ${post.spoiler.episode}`}</Text>
        )}
      </Column>
      <IconButton
        icon={EllipsisVertical}
        tone="muted"
        label={`Opções do que ${name} escreveu`}
        onPress={showMenu}
        style={styles.menu}
      />
    </Row>
  );
}
