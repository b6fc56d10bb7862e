import { navigate, useConfig } from '../../api';
import type { Action } from '../../ui';

export function useImportAction(): Action {
  return {
    label: useConfig()?.anilist === false ? 'Importar lista' : 'Importar do AniList',
    onPress: () => navigate('Import'),
  };
}
