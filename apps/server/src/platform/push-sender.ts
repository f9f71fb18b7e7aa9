import type { Device, PushTarget } from '@td/core/api/push';

interface Push {
  title: string;
  body: string;
  /** To be delivered as the notification's data. */
  data: PushTarget;
}

/** Reaches a closed app, through APNs, FCM or a relay. The operator supplies one. */
export interface PushSender {
  /** `gone` means that the token is no longer valid, and the server forgets it. */
  send: (device: Device, push: Push) => Promise<'sent' | 'gone'>;
}
