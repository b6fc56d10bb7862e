import { fillPath, mediaIdOf, pagePaths, routes, type TierList } from '@anime/contract';
import { allItems, borrowItem } from '@anime/domain/tier-lists';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Heart from 'lucide-react-native/icons/heart';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { absoluteUrl, api, currentMember, navigate, refresh, useParams } from '../../../api';
import {
  Button,
  Byline,
  Column,
  IconButton,
  LikeButton,
  Loaded,
  Notice,
  openLink,
  openMenu,
  Row,
  Screen,
  Section,
  sharePage,
} from '../../../ui';
import { Comments } from '../../comments';
import { contentActions } from '../../moderation';
import { CELL_GAP, TierCell, TierRow } from '../components/tier-parts';
import { startTierList, useTierList } from '../queries';

function showMenu(list: TierList): void {
  const { id, author, state } = list;
  const images = allItems(list).flatMap(({ label, imageUrl }) => {
    const targetId = mediaIdOf(imageUrl);
    return targetId ? contentActions({ targetType: 'image', targetId }, author, `a imagem de ${label}`) : [];
  });
  openMenu(list.title, [
    state === 'published' && {
      label: 'Abrir como imagem',
      onPress: () => openLink(absoluteUrl(fillPath(routes.getTierListImage, { id }))),
    },
    currentMember()?.id === author.id && { label: 'Editar', onPress: () => navigate('TierEditor', { id }) },
    ...contentActions({ targetType: 'tierlist', targetId: id }, author),
    images.length > 0 && { label: 'Problema em uma imagem', onPress: () => openMenu('Imagens', images) },
  ]);
}

export function TierListScreen(): ReactElement {
  const params = useParams<'TierList'>();
  const query = useTierList(params.id);
  const { data } = query;
  const actions = data && (
    <>
      {data.state === 'published' && (
        <IconButton
          icon={Share2}
          label="Compartilhar"
          onPress={() => sharePage(data.title, pagePaths.tierlist(data.id))}
        />
      )}
      <IconButton icon={EllipsisVertical} label="Opções da tier list" onPress={() => showMenu(data)} />
    </>
  );
  return (
    <Screen title={data?.title} actions={actions} onRefresh={query.refetch}>
      <Loaded query={query}>
        {(list) => (
          <>
            <Column gap={CELL_GAP}>
              <Byline author={list.author} at={list.updatedAt} />
              {list.tiers.map(({ label, items }, position) => (
                <TierRow key={position} position={position} label={label}>
                  <Row wrap gap={CELL_GAP} style={{ padding: CELL_GAP }}>
                    {items.map((item) => (
                      <TierCell key={item.key} item={item} />
                    ))}
                  </Row>
                </TierRow>
              ))}
            </Column>
            {list.state === 'published' ? (
              <>
                <Row wrap>
                  <LikeButton
                    label="Curtir"
                    icon={Heart}
                    value={list}
                    send={(liked) =>
                      (liked ? api.likeTierList : api.unlikeTierList)({ params }).then(() => refresh('tier-lists'))
                    }
                  />
                  <Button
                    label="Fazer a minha"
                    onPress={() =>
                      startTierList(
                        list.subject,
                        allItems({ ...list, tray: [] }).map((item) => borrowItem(list.id, item)),
                      )
                    }
                  />
                </Row>
                <Section title="Comentários">
                  <Comments targetType="tierlist" targetId={list.id} />
                </Section>
              </>
            ) : (
              <Notice
                message={
                  list.state === 'draft' ? 'Rascunho: só você vê.' : 'A moderação ocultou esta tier list: só você a vê.'
                }
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
