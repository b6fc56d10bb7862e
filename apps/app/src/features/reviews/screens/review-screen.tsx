import { pagePaths } from '@anime/contract';
import { useQuery } from '@tanstack/react-query';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactElement } from 'react';
import { api, navigate, refresh, useMe, useParams } from '../../../api';
import {
  Byline,
  Heading,
  IconButton,
  LikeButton,
  ListRow,
  Loaded,
  openMenu,
  Poster,
  Row,
  Screen,
  sharePage,
  Text,
} from '../../../ui';
import { contentActions } from '../../moderation';
import { ReviewCover } from '../components/review-cards';

export function ReviewScreen(): ReactElement {
  const [params, me] = [useParams<'Review'>(), useMe()];
  const query = useQuery({ queryKey: ['reviews', params.id], queryFn: () => api.getReview({ params }) });
  const { data } = query;
  const showMenu = (): unknown =>
    data &&
    openMenu('Resenha', [
      { label: 'Compartilhar', onPress: () => sharePage(`Resenha de ${data.animeTitle}`, pagePaths.review(data.id)) },
      me?.id === data.author.id && {
        label: 'Editar',
        onPress: () => navigate('ReviewEditor', { animeId: data.animeId }),
      },
      ...contentActions({ targetType: 'review', targetId: data.id }, data.author),
    ]);

  return (
    <Screen actions={data && <IconButton icon={EllipsisVertical} label="Opções da resenha" onPress={showMenu} />}>
      <Loaded query={query}>
        {(review) => (
          <>
            <ListRow
              role="link"
              label={review.animeTitle}
              detail={`Nota ${review.score}`}
              leading={<Poster animeId={review.animeId} width={44} />}
              onPress={() => navigate('Anime', { animeId: review.animeId })}
            />
            <Byline author={review.author} at={review.updatedAt} />
            <ReviewCover review={review}>
              <Heading variant="title">{review.title}</Heading>
              <Text selectable>{review.body}</Text>
            </ReviewCover>
            <Row>
              <LikeButton
                label="Útil"
                icon={ThumbsUp}
                value={review}
                send={(liked) => (liked ? api.likeReview : api.unlikeReview)({ params }).then(() => refresh('reviews'))}
              />
            </Row>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
