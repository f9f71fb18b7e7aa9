import type { Person } from '@td/core/api/moderation';
import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { Tag } from '../common/Tag';

export function StatusTag({ person: { status } }: { person: Person }): ReactNode {
  return status !== 'active' && <Tag tone="danger" label={t(`moderation.status.${status}`)} />;
}
