import { NEUTRAL_NOTIFICATION, pushTarget } from '@td/core/api/push';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../../i18n';
import { REMINDER, type PushMessage, type PushService } from './service';

const CHANNEL_ID = 'default';
const REMINDER_ID = 'reminder';

// While the app is open, its own badges and notices say more than a neutral banner would.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

async function isAllowed(): Promise<boolean> {
  // Android asks for permission only once there is a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t('chat.notifications.title'),
      importance: Notifications.AndroidImportance.HIGH,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
    });
  }
  return (await Notifications.requestPermissionsAsync()).granted;
}

export const push: PushService = {
  async register() {
    if (!(await isAllowed())) return undefined;
    const token = String((await Notifications.getDevicePushTokenAsync()).data);
    return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  onMessage(handler) {
    const pass = (kind: PushMessage['kind'], { request }: Notifications.Notification): void => {
      const target = pushTarget.safeParse(request.content.data).data;
      if (target) handler({ kind, target });
    };
    const passTap = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      pass('tap', response.notification);
    };
    const taps = Notifications.addNotificationResponseReceivedListener(passTap);
    const arrivals = Notifications.addNotificationReceivedListener((notification) =>
      pass(notification.request.identifier === REMINDER_ID ? 'reminder' : 'arrival', notification),
    );
    // The tap that started the app, a moment later, when there are screens to open.
    const start = setTimeout(() => passTap(Notifications.getLastNotificationResponse()));
    return () => {
      taps.remove();
      arrivals.remove();
      clearTimeout(start);
    };
  },

  async remind(inMs) {
    if (!(await isAllowed())) return false;
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { ...NEUTRAL_NOTIFICATION, data: REMINDER.target },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: Math.max(1, Math.ceil(inMs / 1000)),
        channelId: CHANNEL_ID,
      },
    });
    return true;
  },

  async setBadge(count) {
    await Notifications.setBadgeCountAsync(count);
  },

  async clear() {
    // Giving up the token stops notifications even when the server never hears of the sign-out.
    // It can wait long for a network, so nothing waits for it.
    Notifications.unregisterForNotificationsAsync().catch(() => undefined);
    await Promise.allSettled([
      Notifications.cancelAllScheduledNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
      Notifications.setBadgeCountAsync(0),
    ]);
  },
};
