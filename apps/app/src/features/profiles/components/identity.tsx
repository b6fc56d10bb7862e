import type { Author } from '@anime/contract';
import { formatCount } from '@anime/domain/text';
import type { ReactElement, ReactNode } from 'react';
import { Column, formatMonth, Row, Text } from '../../../ui';

export function Identity({
  member,
  followers,
  picture,
}: {
  member: Author & { createdAt: number };
  followers?: number;
  picture: ReactNode;
}): ReactElement {
  return (
    <Row gap={16}>
      {picture}
      <Column fill>
        <Text variant="heading">{member.username}</Text>
        <Text variant="small" tone="muted">{`Na guilda desde ${formatMonth(member.createdAt)}`}</Text>
        {followers ? (
          <Text variant="small" tone="muted">
            {formatCount(followers, 'seguidor', 'seguidores')}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}
