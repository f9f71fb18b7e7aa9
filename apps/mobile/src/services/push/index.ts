import { serverNow } from '../api/clock';
import { push } from './platform';

/** A neutral notification at a time on the server's clock. False when none can be shown. */
export function scheduleReminder(at: Date): Promise<boolean> {
  return push.remind(at.getTime() - serverNow().getTime()).catch(() => false);
}
