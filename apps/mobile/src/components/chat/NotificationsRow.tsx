import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { t } from '../../i18n';
import { Failure } from '../../services/api/failure';
import {
  disableNotifications,
  enableNotifications,
  useNotifications,
} from '../../store/notifications';
import { showFailure, showToast } from '../../store/toast';
import { SwitchRow } from '../common/SettingsRows';

async function switchTo(enabled: boolean): Promise<void> {
  if (!enabled) return disableNotifications();
  if (await enableNotifications()) return;
  showToast({
    message: t('chat.notifications.denied'),
    action: {
      label: t('chat.notifications.openSettings'),
      onPress: () => void Linking.openSettings(),
    },
  });
}

function explain(error: Error): void {
  if (error instanceof Failure) showFailure(error);
  else showToast({ message: t('chat.notifications.unsupported'), tone: 'error' });
}

export function NotificationsRow(): ReactNode {
  const { enabled } = useNotifications();
  const { mutate, isPending } = useMutation({ mutationFn: switchTo, onError: explain });
  return (
    <SwitchRow
      icon="notifications-outline"
      title={t('chat.notifications.title')}
      detail={t('chat.notifications.detail')}
      value={enabled}
      busy={isPending}
      onChange={mutate}
    />
  );
}
