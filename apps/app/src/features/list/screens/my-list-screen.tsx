import { keysOf } from '@anime/domain/catalog';
import { formatCount, formatNumber } from '@anime/domain/text';
import { useIsFocused } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { navigate } from '../../../api';
import {
  Column,
  EmptyState,
  GUTTER,
  IconButton,
  List,
  Notice,
  openChoice,
  optionsOf,
  Screen,
  SearchField,
  Skeleton,
  TabStrip,
  useIsWide,
} from '../../../ui';
import { EntryRow } from '../components/entry-row';
import { useImportAction } from '../import-action';
import {
  filterEntries,
  inSection,
  LIST_ORDERS,
  SECTIONS,
  sortEntries,
  type ListOrder,
  type ListSection,
} from '../sections';
import { syncNow, useEntries, useIsListLoading, useList, type ListedAnime } from '../state';
import { STORAGE_FAILED } from '../strings';

const renderRow = ({ item }: { item: ListedAnime }): ReactElement => <EntryRow animeId={item.animeId} />;

function EmptySection({ section, isListEmpty }: { section: ListSection; isListEmpty: boolean }): ReactElement {
  const [isLoading, isBroken] = [useIsListLoading(), useList((state) => state.isBroken)];
  const importAction = useImportAction();
  if (isBroken) return <Notice tone="danger" message={STORAGE_FAILED} />;
  if (isLoading) return <Skeleton height={88} count={5} />;
  return (
    <EmptyState
      icon={ListChecks}
      title={isListEmpty ? 'Sua lista está vazia' : `Nada em ${SECTIONS[section]}`}
      message="Encontre um anime e marque o que você já viu."
      actions={[{ label: 'Explorar catálogo', onPress: () => navigate('Catalog') }, importAction]}
    />
  );
}

export function MyListScreen(): ReactElement {
  const [section, setSection] = useState<ListSection>('watching');
  const [order, setOrder] = useState<ListOrder>('recent');
  const [text, setText] = useState<string | null>(null);
  const [isWide, typed, entries] = [
    useIsWide(),
    useDeferredValue(text ?? ''),
    useEntries(`${useIsFocused()} ${section} ${order}`),
  ];
  const sorted = useMemo(() => sortEntries(inSection(entries, section), order), [entries, section, order]);
  const shown = useMemo(() => filterEntries(sorted, typed), [sorted, typed]);
  const hidden = sorted.length - shown.length;

  const tabs = keysOf(SECTIONS).map((value) => {
    const { length } = inSection(entries, value);
    return { value, label: length > 0 ? `${SECTIONS[value]} ${formatNumber(length)}` : SECTIONS[value] };
  });
  const actions = (
    <>
      <IconButton icon={Search} label="Buscar na lista" onPress={() => setText(text === null ? '' : null)} />
      <IconButton
        icon={SlidersHorizontal}
        label="Ordenar"
        onPress={() =>
          openChoice({ label: 'Ordenar por', options: optionsOf(LIST_ORDERS), value: order, onChange: setOrder })
        }
      />
    </>
  );

  return (
    <Screen width="wide" scroll={false} actions={actions}>
      <TabStrip label="Seções da lista" options={tabs} value={section} onChange={setSection} />
      {text !== null && (
        <Column gap={8} style={{ paddingHorizontal: GUTTER, paddingTop: 12 }}>
          <SearchField autoFocus label="Nome do anime" value={text} onChangeText={setText} />
          {hidden > 0 && (
            <Notice
              tone="muted"
              message={`A busca esconde ${formatCount(hidden, 'anime')}.`}
              action={{ label: 'Mostrar tudo', onPress: () => setText(null) }}
            />
          )}
        </Column>
      )}
      <List
        key={section}
        data={shown}
        cellWidth={isWide ? 440 : undefined}
        keyExtractor={({ animeId }) => String(animeId)}
        renderItem={renderRow}
        refreshing={false}
        onRefresh={() => void syncNow()}
        ListEmptyComponent={hidden > 0 ? null : <EmptySection section={section} isListEmpty={entries.length === 0} />}
      />
    </Screen>
  );
}
