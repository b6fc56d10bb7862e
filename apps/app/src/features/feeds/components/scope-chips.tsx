import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement } from 'react';
import { navigate, useMe, usePreferences } from '../../../api';
import { Chip, Row } from '../../../ui';

export function ScopeChips(): ReactElement | null {
  const isNarrowed = usePreferences((preferences) => preferences.showsFollowedOnly);
  if (!useMe()) return null;
  return (
    <Row wrap style={{ rowGap: 0 }}>
      <Chip
        label="Só quem eu sigo"
        selected={isNarrowed}
        onPress={() => usePreferences.setState({ showsFollowedOnly: !isNarrowed })}
      />
      <Chip icon={UserSearch} label="Encontrar membros" onPress={() => navigate('Members')} />
    </Row>
  );
}
