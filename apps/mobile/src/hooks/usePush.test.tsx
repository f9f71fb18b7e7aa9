import { chatApi } from '@td/core/api/chat';
import { pushApi } from '@td/core/api/push';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { anId } from '../../test/fixtures';
import { notifications } from '../../test/notifications';
import { renderApp } from '../../test/render';
import { server } from '../../test/server';
import { NotificationsRow } from '../components/chat/NotificationsRow';
import { noteServerTime } from '../services/api/clock';
import { scheduleReminder } from '../services/push';
import { signOut } from '../store/session';
import { useChatsBadge } from './useChatsBadge';
import { usePush } from './usePush';

function Phone() {
  usePush();
  return (
    <>
      <NotificationsRow />
      <Text>{useChatsBadge()} unread</Text>
    </>
  );
}

async function start() {
  server.on(chatApi.unread, () => ({ count: 2 }));
  const app = await renderApp(<Phone />);
  await screen.findByText('2 unread');
  return app;
}

const tapOn = (data: object) => ({ notification: { request: { content: { data } } } });

beforeEach(() => jest.clearAllMocks());

it('registers only when asked to, and leaves nothing on the phone after sign-out', async () => {
  const register = server.on(pushApi.register, () => undefined);
  await start();
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('switch'));
  await screen.findByRole('switch', { checked: true, busy: false });
  expect(register.mock.calls[0][0].body).toEqual({ token: 'device-token', platform: Platform.OS });
  expect(notifications.setBadgeCountAsync).toHaveBeenLastCalledWith(2);

  screen.unmount();
  await signOut();
  expect(notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
  expect(notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(notifications.setBadgeCountAsync).toHaveBeenLastCalledWith(0);
});

it('stays off when permission is denied, while the badge in the app works', async () => {
  notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await start();
  fireEvent.press(screen.getByRole('switch'));
  await screen.findByText(/Notifications are turned off/);
  await screen.findByRole('switch', { checked: false, busy: false });
  expect(screen.getByText('2 unread')).toBeOnTheScreen();
});

it('opens the screen that a tap is about, the tap that started the app too', async () => {
  const conversationId = anId();
  notifications.getLastNotificationResponse.mockReturnValueOnce(
    tapOn({ screen: 'conversation', conversationId }),
  );
  const { navigated } = await start();
  await waitFor(() => expect(navigated).toHaveBeenCalled());

  const [tap] = notifications.addNotificationResponseReceivedListener.mock.lastCall;
  for (const target of ['likes', 'mutual', 'flirts', 'unknown'])
    act(() => tap(tapOn({ screen: target })));

  expect(navigated.mock.calls.flat()).toMatchObject([
    { name: 'Conversation', params: { conversationId } },
    { name: 'Tabs', params: { screen: 'Likes', params: { segment: 'liked_me' } } },
    { name: 'Tabs', params: { screen: 'Likes', params: { segment: 'mutual' } } },
    { name: 'Flirts' },
  ]);
});

it('schedules a neutral reminder by the server’s clock, however wrong the phone’s is', async () => {
  noteServerTime(Date.parse('2031-01-01T12:00:00Z'));
  const scheduled = scheduleReminder(new Date('2031-01-01T13:00:00Z'));
  noteServerTime(Date.now());

  expect(await scheduled).toBe(true);
  expect(notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { content: { title: 'TD', body: 'You have a new notification' }, trigger: { seconds: 3600 } },
  ]);
});
