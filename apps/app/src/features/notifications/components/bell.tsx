import { formatCount } from '@anime/domain/text';
import { useQuery } from '@tanstack/react-query';
import BellIcon from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { api, navigate, refresh, useSocketEvent } from '../../../api';
import { IconButton, makeStyles, Text } from '../../../ui';

const useStyles = makeStyles((colors) => ({
  count: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 18,
    paddingHorizontal: 4,
    borderRadius: 9,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));

export function Bell(): ReactElement {
  const styles = useStyles();
  const count = useQuery({ queryKey: ['unread'], queryFn: () => api.countUnread() }).data?.count ?? 0;
  useSocketEvent('ready', () => refresh('unread'));
  useSocketEvent('onNotification', () => refresh('unread', 'notifications'));
  return (
    <View>
      <IconButton
        icon={BellIcon}
        label={count > 0 ? `Notificações: ${formatCount(count, 'não lida')}` : 'Notificações'}
        onPress={() => navigate('Notifications')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="caption" tone="onAccent" bold centered allowFontScaling={false}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </View>
  );
}
