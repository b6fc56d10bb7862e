import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '@anime/contract';
import type { SearchQuery } from '@anime/domain/search';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { Column, GUTTER, SearchField } from '../../../ui';
import { Filters } from '../components/filters';
import { TitleList } from '../components/title-list';
import { useSearch } from '../queries';

export function CatalogScreen(): ReactElement {
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<SearchQuery>({});
  const typed = useDeferredValue(text.trim());
  const query = { ...filters, q: typed.length >= MIN_QUERY_LENGTH ? typed : undefined };
  const pages = useSearch(query);
  const hasFilters = Object.values(filters).some(Boolean);

  return (
    <>
      <Column gap={4} style={{ paddingHorizontal: GUTTER, paddingTop: 12 }}>
        <SearchField
          label="Buscar anime"
          value={text}
          onChangeText={setText}
          maxLength={MAX_QUERY_LENGTH}
          hint={typed.length === 1 ? `Digite pelo menos ${MIN_QUERY_LENGTH} caracteres.` : undefined}
        />
        <Filters query={filters} onChange={setFilters} />
      </Column>
      <TitleList
        pages={pages}
        emptyActions={hasFilters ? [{ label: 'Limpar filtros', onPress: () => setFilters({}) }] : []}
      />
    </>
  );
}
