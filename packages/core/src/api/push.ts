import { z } from 'zod';
import { defineRoute } from './route';
import { id } from './shapes';

/** Anyone may see a lock screen, so every notification says only this. */
export const NEUTRAL_NOTIFICATION = { title: 'TD', body: 'You have a new notification' } as const;

/** What a tap on a notification opens. It names no member. */
export const pushTarget = z.union([
  z.object({ screen: z.enum(['likes', 'mutual', 'flirts']) }),
  z.object({ screen: z.literal('conversation'), conversationId: id }),
]);
export type PushTarget = z.output<typeof pushTarget>;

const device = z.object({
  token: z.string().regex(/^[\x21-\x7e]{1,2048}$/, 'Use 1 to 2,048 printable ASCII characters.'),
  platform: z.enum(['ios', 'android', 'web']),
});
export type Device = z.output<typeof device>;

export const pushApi = {
  register: defineRoute({
    method: 'POST',
    path: '/devices',
    summary: "Send this sign-in's notifications to a device, until it ends",
    access: 'active',
    body: device,
  }),
  unregister: defineRoute({
    method: 'DELETE',
    path: '/devices',
    summary: "Stop this sign-in's notifications",
    access: 'signedIn',
  }),
};
