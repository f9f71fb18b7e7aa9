import type { Notice } from '@td/core/api/socket';

/** For a member in whose lists someone has vanished or come back. */
export const LISTS_CHANGED: Notice = {
  type: 'stale',
  topics: ['members', 'likes', 'flirts', 'conversations'],
};
