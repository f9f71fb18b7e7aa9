import { createLocalPush } from './local';
import type { PushService } from './service';

export const push: PushService = createLocalPush();
