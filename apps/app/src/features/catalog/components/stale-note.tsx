import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { Notice } from '../../../ui';

export function StaleNote(): ReactElement {
  return <Notice tone="muted" icon={History} message="Catálogo do aparelho: dados podem estar desatualizados" />;
}
