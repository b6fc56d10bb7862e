import { contains } from '@anime/domain/list';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { Column, Icon, makeStyles, Text, Touchable } from '../../../ui';
import { useEntry } from '../../list';

const useStyles = makeStyles((colors) => ({
  cover: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 12,
    padding: 12,
    borderRadius: 12,
    backgroundColor: colors.raised,
  },
}));

interface SpoilerCoverProps {
  /** What is covered, so that a recycled row does not stay open. */
  id: string;
  /** Without an episode it is covered until the anime is completed. Null covers nothing. */
  spoiler: { animeId: number; title: string; episode?: number } | null;
  children: ReactNode;
}

/** Covered text is not rendered at all, so it reaches no screen reader either. */
export function SpoilerCover({ id, spoiler, children }: SpoilerCoverProps): ReactNode {
  const [styles, entry, [openId, setOpenId]] = [
    useStyles(),
    useEntry(spoiler?.animeId ?? 0)?.entry,
    useState<string>(),
  ];
  if (!spoiler || openId === id) return children;
  if (spoiler.episode ? contains(entry?.watched ?? [], spoiler.episode) : entry?.status === 'completed')
    return children;
  const reached = entry?.watched.at(-1)?.[1];
  return (
    <Touchable onPress={() => setOpenId(id)} style={styles.cover}>
      <Icon of={EyeOff} />
      <Column style={{ flexShrink: 1 }}>
        <Text variant="small">{`Spoiler de ${spoiler.title}${spoiler.episode ? `, episódio ${spoiler.episode}` : ''}`}</Text>
        <Text variant="caption" tone="muted">{`${reached ? `Você está no ${reached}. ` : ''}Toque para ver.`}</Text>
      </Column>
    </Touchable>
  );
}
