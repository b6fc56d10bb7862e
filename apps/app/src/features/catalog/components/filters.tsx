import { AIRING_STATUSES, describeSeason, FORMATS, GENRES, keysOf, SEASONS } from '@anime/domain/catalog';
import { SORT_ORDERS, type SearchQuery } from '@anime/domain/search';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import type { ReactElement } from 'react';
import { Chip, openChoice, optionsOf, Shelf, type Option } from '../../../ui';

const FIRST_YEAR = 1940;
const lastYear = new Date().getFullYear() + 1;

const FILTERS: { field: keyof SearchQuery; label: string; options: Option<unknown>[] }[] = [
  { field: 'genre', label: 'Gênero', options: optionsOf(GENRES) },
  {
    field: 'year',
    label: 'Ano',
    options: Array.from({ length: lastYear - FIRST_YEAR + 1 }, (_, n) => ({
      value: lastYear - n,
      label: String(lastYear - n),
    })),
  },
  {
    field: 'season',
    label: 'Temporada',
    options: keysOf(SEASONS).map((value) => ({ value, label: describeSeason(value) })),
  },
  { field: 'format', label: 'Formato', options: optionsOf(FORMATS) },
  { field: 'status', label: 'Situação', options: optionsOf(AIRING_STATUSES) },
];

export function Filters({ query, onChange }: { query: SearchQuery; onChange(query: SearchQuery): void }): ReactElement {
  const sort = query.sort ?? 'relevance';
  return (
    <Shelf gap={8}>
      {FILTERS.map(({ field, label, options }) => {
        const chosen = options.find(({ value }) => value === query[field]);
        const choose = (): void =>
          openChoice({
            label,
            options: [{ value: undefined, label: 'Qualquer' }, ...options],
            value: query[field],
            onChange: (value) => onChange({ ...query, [field]: value }),
          });
        return (
          <Chip
            key={field}
            label={chosen?.label ?? label}
            aria-label={chosen && `${label}: ${chosen.label}`}
            selected={!!chosen}
            onPress={choose}
          />
        );
      })}
      <Chip
        label="Dublado"
        selected={!!query.dubbed}
        onPress={() => onChange({ ...query, dubbed: query.dubbed ? undefined : true })}
      />
      <Chip
        icon={ArrowDownUp}
        label={SORT_ORDERS[sort]}
        aria-label={`Ordenar por: ${SORT_ORDERS[sort]}`}
        onPress={() =>
          openChoice({
            label: 'Ordenar por',
            options: optionsOf(SORT_ORDERS),
            value: sort,
            onChange: (value) => onChange({ ...query, sort: value }),
          })
        }
      />
    </Shelf>
  );
}
