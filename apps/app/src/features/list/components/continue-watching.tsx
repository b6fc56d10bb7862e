import { nextEpisode } from '@anime/domain/list';
import { useIsFocused } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { navigate, useMe } from '../../../api';
import { Card, EmptyState, Row, Section, Skeleton, useIsWide } from '../../../ui';
import { useImportAction } from '../import-action';
import { useEntries, useEntry, useIsListLoading } from '../state';
import { EntryLine } from './entry-line';

const styles = StyleSheet.create({ full: { width: '100%' }, half: { width: '49.4%' } });

function WatchingCard({ animeId }: { animeId: number }): ReactElement | null {
  const [item, isWide] = [useEntry(animeId), useIsWide()];
  if (!item) return null;
  const next = nextEpisode(item.entry, item.anime.episodes);
  return (
    <Card style={isWide ? styles.half : styles.full}>
      <EntryLine item={item} detail={next ? `Próximo: episódio ${next}` : 'Todos os episódios vistos'} />
    </Card>
  );
}

export function ContinueWatching(): ReactElement | null {
  const [me, isLoading, isWide, entries] = [useMe(), useIsListLoading(), useIsWide(), useEntries(useIsFocused())];
  const recent = useMemo(
    () =>
      entries.filter(({ entry }) => entry.status === 'watching').sort((a, b) => b.entry.updatedAt - a.entry.updatedAt),
    [entries],
  );
  const [importAction, isNewcomer] = [useImportAction(), entries.length === 0];
  if (!me) return null;
  return (
    <Section title="Continuar assistindo" action={{ label: 'Ver tudo', onPress: () => navigate('MyList') }}>
      <Row wrap align="stretch" justify="space-between" style={{ rowGap: 12 }}>
        {recent.slice(0, isWide ? 4 : 3).map(({ animeId }) => (
          <WatchingCard key={animeId} animeId={animeId} />
        ))}
      </Row>
      {recent.length > 0 ? null : isLoading ? (
        <Skeleton height={110} />
      ) : (
        <Card>
          <EmptyState
            icon={ListChecks}
            title="Nada em andamento"
            message={
              isNewcomer
                ? 'Encontre um anime, ou traga a lista que você já tem em outro lugar.'
                : 'Marque um episódio e ele aparece aqui.'
            }
            actions={[
              { label: 'Explorar catálogo', onPress: () => navigate('Catalog') },
              ...(isNewcomer ? [importAction] : []),
            ]}
          />
        </Card>
      )}
    </Section>
  );
}
