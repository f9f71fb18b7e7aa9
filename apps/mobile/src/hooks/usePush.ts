import { useNavigation } from '@react-navigation/native';
import type { PushTarget } from '@td/core/api/push';
import { useEffect } from 'react';
import { t } from '../i18n';
import { push } from '../services/push/platform';
import { link } from '../services/socket';
import { restoreNotifications, useNotifications } from '../store/notifications';
import { showToast } from '../store/toast';
import { useChatsBadge } from './useChatsBadge';
import { useFlirtsBadge } from './useFlirtsBadge';
import { useLikesBadge } from './useLikesBadge';

function useIconBadge(): void {
  const { enabled } = useNotifications();
  const count = useChatsBadge() + useLikesBadge() + useFlirtsBadge();
  useEffect(() => {
    // Some Android launchers have no badges.
    push.setBadge(enabled ? count : 0).catch(() => undefined);
  }, [enabled, count]);
}

/** Keeps this phone registered, and opens the screen that a notification is about. */
export function usePush(): void {
  const navigation = useNavigation();
  useIconBadge();
  useEffect(() => void restoreNotifications(), []);

  useEffect(() => {
    const open = (target: PushTarget): void => {
      if (target.screen === 'conversation') {
        navigation.navigate('Conversation', { conversationId: target.conversationId });
      } else if (target.screen === 'flirts') {
        navigation.navigate('Flirts');
      } else {
        const segment = target.screen === 'mutual' ? 'mutual' : 'liked_me';
        navigation.navigate('Tabs', { screen: 'Likes', params: { segment } }, { pop: true });
      }
    };
    return push.onMessage(({ kind, target }) => {
      if (kind === 'tap') open(target);
      // The socket brings the same news, if it is still alive.
      if (kind === 'arrival') link.check();
      if (kind === 'reminder') showToast({ message: t('chat.notifications.reminder') });
    });
  }, [navigation]);
}
