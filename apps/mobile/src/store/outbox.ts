import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { serverNow } from '../services/api/clock';
import { Outbox, outgoing, type Outgoing } from '../services/chat/outbox';
import { link } from '../services/socket';
import { readStored, writeStored } from '../services/storage';
import { onSignOut } from './session';

export const useOutbox = create<{ messages: Outgoing[] }>(() => ({ messages: [] }));

let outbox: Outbox | undefined;

/** Picks up what the member left unsent, and goes on sending it. */
export function openOutbox(userId: string): void {
  const key = `outbox:${userId}`;
  outbox ??= new Outbox({
    link,
    load: async () => (await readStored(key, outgoing.array())) ?? [],
    save: (messages) => writeStored(key, messages),
    onChange: (messages) => useOutbox.setState({ messages }),
    now: serverNow,
  });
}

// Signing out empties the storage after this, when nothing can write to it any more.
onSignOut(() => {
  outbox?.close();
  outbox = undefined;
  useOutbox.setState({ messages: [] });
});

/** Pass the `clientId` of a message that failed to send it again. */
export function sendMessage(conversationId: string, body: string, clientId?: string): void {
  outbox?.add({ conversationId, body, clientId: clientId ?? randomUUID() });
}

export function dropFromOutbox(...clientIds: string[]): void {
  outbox?.remove(clientIds);
}
