import { MODERATION_ACTIONS, type ContentType, type Notice } from '@anime/contract';
import { useLinkTo } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Badge, Button, Card, Column, formatDateTime, Poster, Row, Text, useColors } from '../../../ui';
import { APPEAL_STATES, CONTENT_NAMES, describeDetail } from '../strings';

export function Quoted({ type, content }: { type: ContentType; content: Notice['content'] }): ReactElement {
  const [linkTo, borderColor] = [useLinkTo(), useColors().border];
  return (
    <Column gap={4} align="flex-start" style={{ borderLeftWidth: 3, borderColor, paddingLeft: 12 }}>
      <Badge label={CONTENT_NAMES[type] + (content?.hidden ? ' · fora do ar' : '')} />
      <Text variant="small" tone={content ? 'text' : 'muted'} numberOfLines={12}>
        {content ? content.text : 'O conteúdo foi apagado.'}
      </Text>
      {content?.imageUrl ? <Poster animeId={0} url={content.imageUrl} width={160} aspectRatio={1} /> : null}
      {content && !content.hidden && (
        <Button kind="link" role="link" label="Ver no contexto" onPress={() => linkTo(content.path)} />
      )}
    </Column>
  );
}

export function NoticeCard({ notice, children }: { notice: Notice; children?: ReactNode }): ReactElement {
  return (
    <Card style={{ marginTop: 12 }}>
      <Row wrap justify="space-between">
        <Text bold>{MODERATION_ACTIONS[notice.action] + describeDetail(notice)}</Text>
        <Text variant="caption" tone="muted">
          {formatDateTime(notice.createdAt)}
        </Text>
      </Row>
      <Text>{notice.reason}</Text>
      {notice.targetType && <Quoted type={notice.targetType} content={notice.content} />}
      {notice.appealState && (
        <Text variant="small" tone="muted">{`${APPEAL_STATES[notice.appealState]}: ${notice.appeal}`}</Text>
      )}
      {children}
    </Card>
  );
}
