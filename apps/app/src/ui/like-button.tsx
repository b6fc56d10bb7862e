import type { Likes } from '@anime/contract';
import { formatNumber } from '@anime/domain/text';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { withMember } from '../api/session';
import { Button } from './button';
import type { Glyph } from './icon';
import { showError } from './toast';

interface LikeButtonProps {
  label: string;
  icon: Glyph;
  value: Likes;
  /** Resolves once `value` is up to date. */
  send(liked: boolean): Promise<unknown>;
}

export function LikeButton({ label, icon, value: { liked, likes }, send }: LikeButtonProps): ReactElement {
  const change = useMutation({ mutationFn: send, onError: showError });
  return (
    <Button
      kind={liked ? 'soft' : 'secondary'}
      icon={icon}
      label={`${label} · ${formatNumber(likes)}`}
      {...{ 'aria-pressed': liked }}
      disabled={change.isPending}
      onPress={() => withMember(() => change.mutate(!liked))}
    />
  );
}
