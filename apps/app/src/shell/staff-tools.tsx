import type { ReactElement } from 'react';
import { navigate, useIsStaff } from '../api';
import { Column, ListRow, Section } from '../ui';

export function StaffTools(): ReactElement | null {
  if (!useIsStaff()) return null;
  return (
    <Section title="Equipe">
      <Column>
        <ListRow label="Adicionar anime ao catálogo" onPress={() => navigate('CatalogEditor')} />
      </Column>
    </Section>
  );
}
