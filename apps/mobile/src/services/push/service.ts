import type { Device, PushTarget } from '@td/core/api/push';

export interface PushMessage {
  /** `arrival`: it came while the app was open. `tap`: the member opened it. */
  kind: 'arrival' | 'tap' | 'reminder';
  target: PushTarget;
}

export const REMINDER: PushMessage = { kind: 'reminder', target: { screen: 'flirts' } };

export interface PushService {
  /** Asks for permission if need be. Undefined when it is denied. */
  register: () => Promise<Device | undefined>;
  onMessage: (handler: (message: PushMessage) => void) => () => void;
  /** Replaces the earlier reminder, if any. False when permission is denied. */
  remind: (inMs: number) => Promise<boolean>;
  /** The number on the app's icon. */
  setBadge: (count: number) => Promise<void>;
  /** Leaves nothing of a member's: no token, reminder, badge or notification. */
  clear: () => Promise<void>;
}
