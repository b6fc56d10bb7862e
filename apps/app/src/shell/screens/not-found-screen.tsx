import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { navigate } from '../../api';
import { EmptyState, Screen } from '../../ui';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title="Este endereço não leva a lugar nenhum"
        actions={[{ label: 'Ir para o início', onPress: () => navigate('Home') }]}
      />
    </Screen>
  );
}
