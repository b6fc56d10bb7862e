import { REPORT_REASONS, type AuditEntry, type ReportCase } from '@anime/contract';
import { formatCount } from '@anime/domain/text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { api, useMe, usePages } from '../../../api';
import { Button, Byline, Card, optionsOf, PagedList, Row, Screen, TabStrip, Text } from '../../../ui';
import { askReason, askVerdict, sanctionActions } from '../actions';
import { NoticeCard, Quoted } from '../components/cards';

const VIEWS = { reports: 'Denúncias', appeals: 'Recursos', log: 'Registro' };
const EMPTY = { icon: ShieldCheck, title: 'Nada por aqui' };

function CaseCard({ item }: { item: ReportCase }): ReactElement {
  const { author, content, reasons } = item;
  return (
    <Card style={{ marginTop: 12 }}>
      {author && <Byline author={author} at={item.createdAt} />}
      <Text
        variant="small"
        tone="warning"
      >{`${formatCount(reasons.length, 'denúncia')}: ${[...new Set(reasons)].map((reason) => REPORT_REASONS[reason]).join(', ')}`}</Text>
      <Quoted type={item.targetType} content={content} />
      <Row wrap>
        {content && (
          <Button
            kind="danger"
            label={content.hidden ? 'Manter oculto' : 'Ocultar'}
            onPress={() => askVerdict('Ocultar', item, 'hide')}
          />
        )}
        {content?.hidden ? (
          <Button kind="secondary" label="Restaurar" onPress={() => askVerdict('Restaurar', item, 'restore')} />
        ) : (
          <Button kind="secondary" label="Arquivar" onPress={() => askVerdict('Arquivar', item, 'dismiss')} />
        )}
        {author && sanctionActions(author).map((action) => <Button key={action.label} kind="secondary" {...action} />)}
      </Row>
    </Card>
  );
}

function EntryCard({ entry }: { entry: AuditEntry }): ReactElement {
  const { id, member, staff, targetType, targetId, content } = entry;
  const canAnswer = useMe()?.role === 'moderator' && entry.appealState === 'open';
  const answer = (label: string, granted: boolean): ReactElement => (
    <Button
      kind="secondary"
      label={label}
      onPress={() => askReason(label, (reason) => api.answerAppeal({ params: { id }, body: { granted, reason } }))}
    />
  );
  return (
    <NoticeCard notice={entry}>
      {member && <Byline author={member} />}
      <Text variant="caption" tone="muted">
        {staff ? `Decidido por ${staff.username}` : 'Decisão automática, do operador ou de uma conta excluída'}
      </Text>
      <Row wrap>
        {canAnswer && answer('Aceitar recurso', true)}
        {canAnswer && answer('Negar recurso', false)}
        {!canAnswer && targetType && targetId && content?.hidden && (
          <Button
            kind="secondary"
            label="Restaurar"
            onPress={() => askVerdict('Restaurar', { targetType, targetId }, 'restore')}
          />
        )}
      </Row>
    </NoticeCard>
  );
}

export function ModerationScreen(): ReactElement {
  const [view, setView] = useState<keyof typeof VIEWS>('reports');
  const reports = usePages(['moderation', 'reports'], (cursor) => api.listReports({ query: { cursor } }), {
    staleTime: 0,
  });
  const log = usePages(
    ['moderation', 'log', view],
    (cursor) => api.listAudit({ query: { cursor, appealed: view === 'appeals' } }),
    { enabled: view !== 'reports', staleTime: 0 },
  );
  return (
    <Screen scroll={false}>
      <TabStrip label="Moderação" options={optionsOf(VIEWS)} value={view} onChange={setView} />
      {view === 'reports' ? (
        <PagedList key={view} pages={reports} empty={EMPTY} renderItem={({ item }) => <CaseCard item={item} />} />
      ) : (
        <PagedList key={view} pages={log} empty={EMPTY} renderItem={({ item }) => <EntryCard entry={item} />} />
      )}
    </Screen>
  );
}
