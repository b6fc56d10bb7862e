import type { ReactElement } from 'react';
import { GUTTER, Text } from '../../../ui';
import { AdSlot } from '../../ads';
import { TitleList } from '../components/title-list';
import { useTop } from '../queries';

export function TopScreen(): ReactElement {
  return (
    <>
      <Text variant="small" tone="muted" style={{ paddingHorizontal: GUTTER, paddingVertical: 8, flexShrink: 0 }}>
        Nota do catálogo combinada com a dos membros, recalculada todo dia.
      </Text>
      <TitleList pages={useTop()} showsPlaces />
      <AdSlot />
    </>
  );
}
