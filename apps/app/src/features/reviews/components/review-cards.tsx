import type { Review } from '@anime/contract';
import type { Anime } from '@anime/domain/catalog';
import { excerpt, formatCount } from '@anime/domain/text';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement, ReactNode } from 'react';
import { navigate, useMe, withMember } from '../../../api';
import { Button, Byline, Card, Column, PagedStack, Row, Section, Text, Touchable } from '../../../ui';
import { useDraft } from '../../drafts';
import { SpoilerCover } from '../../posts';
import { draftKeyOf, useOwnReview, useReviews } from '../queries';

export function ReviewCover({
  review: { id, spoiler, author, animeId, animeTitle },
  children,
}: {
  review: Review;
  children: ReactNode;
}): ReactElement {
  const isOwn = useMe()?.id === author.id;
  return (
    <SpoilerCover id={id} spoiler={spoiler && !isOwn ? { animeId, title: animeTitle } : null}>
      {children}
    </SpoilerCover>
  );
}

function ReviewCard({ review, namesAnime }: { review: Review; namesAnime?: boolean }): ReactElement {
  return (
    <Card gap={4}>
      <Row justify="space-between">
        {namesAnime ? (
          <Text variant="small" tone="muted">
            {review.animeTitle}
          </Text>
        ) : (
          <Byline author={review.author} at={review.updatedAt} />
        )}
        <Text bold tone="accent" style={{ flexShrink: 0 }}>{`★ ${review.score}`}</Text>
      </Row>
      <ReviewCover review={review}>
        <Touchable role="link" onPress={() => navigate('Review', { id: review.id })}>
          <Text bold>{review.title}</Text>
          <Text variant="small" tone="muted">
            {excerpt(review.body, 180)}
          </Text>
        </Touchable>
      </ReviewCover>
      {review.likes > 0 && (
        <Text variant="caption" tone="muted">
          {formatCount(review.likes, 'pessoa achou útil', 'pessoas acharam útil')}
        </Text>
      )}
    </Card>
  );
}

export function AnimeReviews({ anime: { mal_id: animeId } }: { anime: Anime }): ReactElement {
  const [own, draft] = [useOwnReview(animeId).data?.review, useDraft(draftKeyOf(animeId))];
  const label =
    own && own.state !== 'draft' ? 'Editar sua resenha' : own || draft ? 'Continuar rascunho' : 'Escrever resenha';
  return (
    <Column gap={12}>
      <Button
        kind="soft"
        icon={PenLine}
        label={label}
        onPress={() => withMember(() => navigate('ReviewEditor', { animeId }))}
      />
      <PagedStack pages={useReviews({ animeId })} empty="Nenhuma resenha ainda. Publicar uma vale 30 XP.">
        {(review) => <ReviewCard key={review.id} review={review} />}
      </PagedStack>
    </Column>
  );
}

export function MemberReviews({ userId }: { userId: string }): ReactElement {
  return (
    <Section title="Resenhas">
      <PagedStack pages={useReviews({ userId })} empty="Nenhuma resenha publicada.">
        {(review) => <ReviewCard key={review.id} review={review} namesAnime />}
      </PagedStack>
    </Section>
  );
}
