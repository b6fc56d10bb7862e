import { blankAnime } from '@anime/domain/catalog';
import type { ReactElement } from 'react';
import { useParams } from '../../../api';
import { Loaded, Screen } from '../../../ui';
import { useAnime } from '../../catalog';
import { TitleForm } from '../components/title-form';

function ExistingTitle({ animeId }: { animeId: number }): ReactElement {
  return <Loaded query={useAnime(animeId)}>{(anime) => <TitleForm anime={anime} />}</Loaded>;
}

export function CatalogEditorScreen(): ReactElement {
  const { animeId } = useParams<'CatalogEditor'>();
  return (
    <Screen title={animeId ? 'Corrigir anime' : 'Adicionar anime'}>
      {animeId ? <ExistingTitle animeId={animeId} /> : <TitleForm isNew anime={blankAnime(0)} />}
    </Screen>
  );
}
