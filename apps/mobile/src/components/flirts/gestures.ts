import type { FlirtKind } from '@td/core/rules/flirts';
import type { IconName } from '../common/Icon';

export const GESTURE_ICONS = {
  wink: 'happy',
  wave: 'hand-left',
  rose: 'rose',
  coffee: 'cafe',
} as const satisfies Record<FlirtKind, IconName>;
