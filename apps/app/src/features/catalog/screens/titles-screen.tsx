import { GENRES } from '@anime/domain/catalog';
import type { ReactElement } from 'react';
import { useParams } from '../../../api';
import { Screen } from '../../../ui';
import { AdSlot } from '../../ads';
import { TitleList } from '../components/title-list';
import { useSearch } from '../queries';

export function TitlesScreen(): ReactElement {
  const { studio, voice, genre } = useParams<'Titles'>();
  return (
    <Screen title={studio ?? voice ?? (genre && GENRES[genre])} width="wide" scroll={false}>
      <TitleList pages={useSearch({ studio, voice, genre })} />
      <AdSlot />
    </Screen>
  );
}
