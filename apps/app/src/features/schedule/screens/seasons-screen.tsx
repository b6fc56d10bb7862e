import { describeSeason, seasonAt, shiftSeason } from '@anime/domain/catalog';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { GUTTER, IconButton, Row, Screen, Text } from '../../../ui';
import { AdSlot } from '../../ads';
import { TitleList, useSearch } from '../../catalog';

export function SeasonsScreen(): ReactElement {
  const [shown, setShown] = useState(() => seasonAt(Date.now()));
  const goEarlier = (): void => setShown(shiftSeason(shown, -1));
  return (
    <Screen width="wide" scroll={false}>
      <Row justify="space-between" style={{ paddingHorizontal: GUTTER, paddingBottom: 8 }}>
        <IconButton kind="secondary" icon={ChevronLeft} label="Temporada anterior" onPress={goEarlier} />
        <Text bold centered aria-live="polite">
          {describeSeason(shown.season, shown.year)}
        </Text>
        <IconButton
          kind="secondary"
          icon={ChevronRight}
          label="Próxima temporada"
          onPress={() => setShown(shiftSeason(shown, 1))}
        />
      </Row>
      <TitleList pages={useSearch(shown)} emptyActions={[{ label: 'Ver a anterior', onPress: goEarlier }]} />
      <AdSlot />
    </Screen>
  );
}
