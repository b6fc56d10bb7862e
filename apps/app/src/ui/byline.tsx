import type { Author } from '@anime/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { navigate } from '../api/navigation';
import { Avatar } from './avatar';
import { Badge } from './chip';
import { useNow } from './clock';
import { formatAgo } from './dates';
import { Text } from './text';
import { TOUCH_SIZE } from './theme';
import { Touchable } from './touchable';

const styles = StyleSheet.create({
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
    minHeight: TOUCH_SIZE,
  },
});

export function badgeOf({ role, rank }: Author): string {
  return role === 'member' ? rank : 'Equipe';
}

/** Who, of what rank, and how long ago. It opens their profile. */
export function Byline({ author, at }: { author: Author; at?: number | null }): ReactElement {
  const now = useNow();
  return (
    <Touchable role="link" onPress={() => navigate('Member', { id: author.id })} style={styles.byline}>
      <Avatar name={author.username} url={author.avatarUrl} size={28} />
      <Text variant="small" bold>
        {author.username}
      </Text>
      <Badge label={badgeOf(author)} />
      {at ? (
        <Text variant="caption" tone="muted">
          {formatAgo(at, now)}
        </Text>
      ) : null}
    </Touchable>
  );
}
