import { commonErrors } from '@anime/contract';
import type { ReactElement } from 'react';
import { navigate, useMe } from '../../../api';
import { Notice, useNow } from '../../../ui';

export function SanctionBanner(): ReactElement | null {
  const [me, now] = [useMe(), useNow()];
  if (!me || (!me.banned && (me.mutedUntil ?? 0) <= now)) return null;
  return (
    <Notice
      banner
      tone="danger"
      message={commonErrors[me.banned ? 'banned' : 'muted'].message}
      action={{ label: 'Ver motivo', onPress: () => navigate('Notices') }}
    />
  );
}
