import { NEUTRAL_NOTIFICATION, type PushTarget } from '@td/core/api/push';
import type { MemberEvent } from '../../platform/events/events';
import type { Parts } from '../../platform/platform';
import type { PushSender } from '../../platform/push-sender';
import { deleteToken, findDevices } from './queries';

/** Undefined for an event that is worth no notification. */
function targetOf(userId: string, event: MemberEvent): PushTarget | undefined {
  switch (event.type) {
    case 'like.new':
      return { screen: 'likes' };
    case 'match.new':
      return { screen: 'mutual' };
    case 'flirt.new':
      return { screen: 'flirts' };
    case 'message.stored':
      if (event.senderId === userId) return undefined;
      return { screen: 'conversation', conversationId: event.conversationId };
    default:
      return undefined;
  }
}

/** Nothing waits for the sender, so one that is slow or down delays and fails no action. */
export function notifyOfEvents(
  { db, events, log }: Parts<'db' | 'events' | 'log'>,
  sender: PushSender,
): void {
  async function notify(userId: string, data: PushTarget): Promise<void> {
    const devices = await findDevices(db, userId);
    await Promise.all(
      devices.map(async (device) => {
        const outcome = await sender.send(device, { ...NEUTRAL_NOTIFICATION, data });
        if (outcome === 'gone') await deleteToken(db, device.token);
      }),
    );
  }

  events.onPublish((userId, event) => {
    const target = targetOf(userId, event);
    if (!target) return;
    notify(userId, target).catch((error: unknown) => log.warn({ err: error }, 'push failed'));
  });
}
