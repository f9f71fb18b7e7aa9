import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { chatApi, type ConversationDetail, type Message } from '@td/core/api/chat';
import type { ServerFrame } from '@td/core/api/socket';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from 'react-native';
import { aConversation, aMessage, pageOf } from '../../../test/chat';
import { anAccount, VIP } from '../../../test/fixtures';
import { renderApp } from '../../../test/render';
import { server } from '../../../test/server';
import { FakeSocket } from '../../../test/socket';
import { useChatSync } from '../../hooks/useChatSync';
import { useLiveUpdates } from '../../hooks/useLiveUpdates';
import { useOutbox } from '../../store/outbox';
import { signOut } from '../../store/session';
import { ConversationScreen } from './ConversationScreen';

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('crypto').randomUUID() }));

const me = anAccount({ entitlement: VIP });

function LiveConversation({ id }: { id: string }) {
  useLiveUpdates();
  useChatSync();
  return <ConversationScreen route={{ params: { conversationId: id } }} />;
}

async function open(conversation: ConversationDetail) {
  const stored: Message[] = [aMessage(conversation, 1)];
  server.on(chatApi.get, () => conversation);
  server.on(chatApi.messages, () => pageOf(...stored));
  await renderApp(<LiveConversation id={conversation.id} />, {
    me,
  });
  await screen.findByText('Message 1');
  return stored;
}

const receive = (frame: ServerFrame) => act(async () => FakeSocket.latest.receive(frame));

async function write(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
}

afterEach(() => focusManager.setFocused(undefined));

it('fetches a message that it missed, instead of showing the next one after a hole', async () => {
  const conversation = aConversation();
  const stored = await open(conversation);
  stored.push(aMessage(conversation, 2), aMessage(conversation, 3));

  await receive({ type: 'message.new', message: stored[2] });

  await screen.findByText('Message 3', {}, { timeout: 5000 });
  expect(screen.getAllByText(/^Message \d/)).toHaveLength(3);
});

it('reports nothing as read while the app is in the background', async () => {
  const conversation = aConversation();
  await open(conversation);
  const reported = () => Math.max(...FakeSocket.sent('read').map(({ upTo }) => upTo));
  await waitFor(() => expect(reported()).toBe(1));

  act(() => focusManager.setFocused(false));
  await receive({ type: 'message.new', message: aMessage(conversation, 2) });
  await screen.findByText('Message 2');
  expect(reported()).toBe(1);

  await act(async () => focusManager.setFocused(true));
  expect(reported()).toBe(2);
});

it('says why a message was refused, and sends it again on request', async () => {
  const conversation = aConversation();
  const stored = await open(conversation);
  FakeSocket.answer = (frame) =>
    frame.type === 'message.send'
      ? { type: 'error', code: 'forbidden', message: '', clientId: frame.clientId }
      : undefined;
  await write('Hello');
  expect(await screen.findByText('Not sent. You can’t write here right now.')).toBeOnTheScreen();

  // The refusal makes the app reload the history, which may come after the ack.
  FakeSocket.answer = ({ type, clientId, body }) => {
    if (type !== 'message.send') return;
    stored.push(aMessage(conversation, 2, { senderId: me.id, clientId, body }));
  };
  fireEvent.press(screen.getByRole('button', { name: 'Send again' }));
  expect(await screen.findByLabelText(/^You: Hello.*Sent$/)).toBeOnTheScreen();
});

it('wipes unsent messages on sign-out', async () => {
  await open(aConversation());
  act(() => onlineManager.setOnline(false));
  await write('A secret');
  const onDisk = async () =>
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(await onDisk()).toContain('A secret');

  screen.unmount();
  await act(signOut);

  expect(await onDisk()).not.toContain('A secret');
  expect(useOutbox.getState().messages).toEqual([]);
  expect(FakeSocket.sent('message.send')).toEqual([]);
});

it('keeps a deleted member’s conversation readable, with no field', async () => {
  const { member } = aConversation();
  await open(aConversation({ chat: 'closed', member: { ...member, status: 'deleted' } }));
  expect(screen.getByText('Deleted member')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it('lifts the field and Send by the height of the keyboard', async () => {
  await open(aConversation());
  const page = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View' as never);
  const layout = { x: 0, y: 0, width: 390, height: 800 };

  await act(async () => {
    await page.props.onLayout({ persist: () => undefined, nativeEvent: { layout } });
    const event = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 500, height: 300 } });
  });

  expect(page).toHaveStyle({ paddingBottom: 300 });
  expect(within(page).getByLabelText('Message')).toBeOnTheScreen();
  expect(within(page).getByRole('button', { name: 'Send' })).toBeOnTheScreen();
});
