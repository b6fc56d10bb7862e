import type { ReactElement } from 'react';
import { navigate, useIsStaff } from '../api';
import { Column, ListRow, Section } from '../ui';

export function StaffTools(): ReactElement | null {
  if (!useIsStaff()) return null;
  return (
    <Section title="Equipe">
      <Column>
        <ListRow label="Moderação" onPress={() => navigate('Moderation')} />
        <ListRow label="Mesa editorial" onPress={() => navigate('Desk')} />
        <ListRow label="Criar enquete" onPress={() => navigate('PollEditor')} />
        <ListRow label="Adicionar anime ao catálogo" onPress={() => navigate('CatalogEditor')} />
        <ListRow label="Patrocinadores" onPress={() => navigate('Sponsors')} />
      </Column>
    </Section>
  );
}
