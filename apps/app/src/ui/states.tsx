import { commonErrors, isApiError } from '@anime/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { messageOf } from '../api/client';
import { Button } from './button';
import { Icon, type Glyph } from './icon';
import { Column, Row, type Action } from './layout';
import { Text } from './text';
import { makeStyles } from './theme';

const useStyles = makeStyles((colors) => ({
  empty: { paddingVertical: 32, paddingHorizontal: 16, maxWidth: 420, alignSelf: 'center' },
  halo: { padding: 16, borderRadius: 32, backgroundColor: colors.accentSoft },
  bone: { borderRadius: 12, backgroundColor: colors.raised },
}));

export interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  /** The first is the main one. */
  actions?: Action[];
}

export function EmptyState({ icon, title, message, actions = [] }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap={12} align="center" style={styles.empty}>
      <View style={styles.halo}>
        <Icon of={icon} size={28} tone="accent" />
      </View>
      <Text bold centered>
        {title}
      </Text>
      {message ? (
        <Text variant="small" tone="muted" centered>
          {message}
        </Text>
      ) : null}
      <Row wrap justify="center">
        {actions.map((action, n) => (
          <Button key={action.label} kind={n === 0 ? 'primary' : 'secondary'} {...action} />
        ))}
      </Row>
    </Column>
  );
}

/** Without an error, the device is offline. */
export function ErrorState({ error, onRetry }: { error?: unknown; onRetry(): unknown }): ReactElement {
  const isOffline = !error || isApiError(error, commonErrors.offline);
  const isFinal = isApiError(error) && !error.isTransient;
  return (
    <EmptyState
      icon={isOffline ? CloudOff : CircleAlert}
      title={isOffline ? commonErrors.offline.message : messageOf(error)}
      message={isOffline ? 'Isto aparece assim que a conexão voltar.' : undefined}
      actions={isFinal ? [] : [{ label: 'Tentar de novo', onPress: onRetry }]}
    />
  );
}

/** Give it the height of the rows that it stands for. */
export function Skeleton({ height = 72, count = 1 }: { height?: number; count?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap={12} role="progressbar" aria-label="Carregando">
      {Array.from({ length: count }, (_, n) => (
        <View key={n} style={[styles.bone, { height }]} />
      ))}
    </Column>
  );
}

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactElement;
  children(data: Data): ReactNode;
}

/** Draws the loading, offline and error states of a query, and its children once there is data. */
export function Loaded<Data>({ query, skeleton = <Skeleton count={3} />, children }: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.isError || query.isPaused ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
