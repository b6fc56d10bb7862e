import { mediaIdOf, type Profile } from '@anime/contract';
import { formatNumber } from '@anime/domain/text';
import { useMutation } from '@tanstack/react-query';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { api, navigate, refresh, useMe, useParams, withMember } from '../../api';
import { AnimeCard } from '../../features/catalog';
import { RankCard } from '../../features/guild';
import { SummaryStats } from '../../features/list';
import { contentActions, sanctionActions } from '../../features/moderation';
import { Charts, Identity, useProfile } from '../../features/profiles';
import { Avatar, Button, IconButton, Loaded, Notice, openMenu, Row, Screen, Section, Shelf, showError } from '../../ui';
import { Parts, PROFILE_SECTIONS } from '../sections';

function showMenu(profile: Profile): void {
  const imageId = mediaIdOf(profile.avatarUrl);
  openMenu(profile.username, [
    ...contentActions({ targetType: 'profile', targetId: profile.id }, profile),
    ...(imageId ? contentActions({ targetType: 'image', targetId: imageId }, profile, 'a foto') : []),
    ...sanctionActions(profile),
  ]);
}

function MemberProfile({ profile, isOwn }: { profile: Profile; isOwn: boolean }): ReactElement {
  const { id, activity, isFollowed } = profile;
  const follow = useMutation({
    mutationFn: () =>
      (isFollowed ? api.unfollow : api.follow)({ params: { id } }).then(() => refresh('profiles', 'feed')),
    onError: showError,
  });
  return (
    <>
      <Identity
        member={profile}
        followers={profile.followers}
        picture={<Avatar name={profile.username} url={profile.avatarUrl} size={68} />}
      />
      <Row wrap>
        {!isOwn && (
          <Button
            kind={isFollowed ? 'secondary' : 'primary'}
            label={isFollowed ? 'Deixar de seguir' : 'Seguir'}
            busy={follow.isPending}
            onPress={() => withMember(() => follow.mutate())}
          />
        )}
        {activity && <Button kind="secondary" label="Ver lista" onPress={() => navigate('MemberList', { id })} />}
      </Row>
      {activity ? (
        <>
          <RankCard xp={activity.xp} />
          <SummaryStats summary={activity} />
        </>
      ) : (
        <Notice tone="muted" icon={Lock} message="Este membro não mostra a atividade." />
      )}
      {activity && activity.inCommon.count > 0 && (
        <Section title={`Em comum com você: ${formatNumber(activity.inCommon.count)}`}>
          <Shelf>
            {activity.inCommon.titles.map((anime) => (
              <AnimeCard key={anime.mal_id} anime={anime} width={104} />
            ))}
          </Shelf>
        </Section>
      )}
      <Parts of={PROFILE_SECTIONS} props={{ userId: id }} />
      {activity && <Charts activity={activity} />}
    </>
  );
}

export function MemberScreen(): ReactElement {
  const { id } = useParams<'Member'>();
  const [query, isOwn] = [useProfile(id), useMe()?.id === id];
  const { data } = query;
  return (
    <Screen
      actions={
        data && !isOwn && <IconButton icon={EllipsisVertical} label="Opções do perfil" onPress={() => showMenu(data)} />
      }
      onRefresh={query.refetch}
    >
      <Loaded query={query}>{(profile) => <MemberProfile profile={profile} isOwn={isOwn} />}</Loaded>
    </Screen>
  );
}
