import { useEffect, type ReactNode } from 'react';
import { t } from '../../i18n';
import { announce } from '../common/announce';
import { EmptyState } from '../common/EmptyState';

export function PurchaseStatus({ active, body }: { active: boolean; body: string }): ReactNode {
  const title = t(active ? 'billing.status.active' : 'billing.status.failed');
  useEffect(() => announce(title), [title]);
  return (
    <EmptyState icon={active ? 'diamond' : 'alert-circle-outline'} title={title} body={body} />
  );
}
