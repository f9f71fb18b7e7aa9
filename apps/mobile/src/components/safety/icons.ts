import type { ContactTopic, ReportReason } from '@td/core/api/safety';
import type { IconName } from '../common/Icon';

export const REASON_ICONS: Record<ReportReason, IconName> = {
  harassment: 'hand-left-outline',
  transphobia: 'transgender-outline',
  fetishising: 'eye-outline',
  outing: 'megaphone-outline',
  underage: 'school-outline',
  fake: 'finger-print-outline',
  explicit: 'eye-off-outline',
  other: 'ellipsis-horizontal-circle-outline',
};

export const TOPIC_ICONS: Record<ContactTopic, IconName> = {
  help: 'help-circle-outline',
  safety: 'shield-outline',
  billing: 'card-outline',
  bug: 'bug-outline',
  idea: 'bulb-outline',
  appeal: 'return-up-back-outline',
};
