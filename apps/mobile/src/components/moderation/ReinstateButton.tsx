import { moderationApi, type Person } from '@td/core/api/moderation';
import type { ReactNode } from 'react';
import { useDecision } from '../../hooks/useModeration';
import { t } from '../../i18n';
import { personName } from '../../i18n/people';
import { confirm } from '../../store/dialog';
import { showFailure, showToast } from '../../store/toast';
import { Button } from '../common/Button';

export function ReinstateButton({ member }: { member: Person }): ReactNode {
  const reinstatement = useDecision(moderationApi.reinstate);
  const name = personName(member);

  async function reinstate(): Promise<void> {
    const confirmed = await confirm({
      icon: 'lock-open-outline',
      title: t('moderation.suspended.confirmTitle', { name }),
      message: t('moderation.suspended.confirmMessage'),
      confirmLabel: t('moderation.suspended.reinstate'),
    });
    if (!confirmed) return;
    await reinstatement.mutateAsync({ params: { userId: member.id } });
    showToast({ message: t('moderation.suspended.done', { name }), tone: 'success' });
  }

  return (
    <Button
      compact
      look="secondary"
      label={t('moderation.suspended.reinstate')}
      aria-label={t('moderation.suspended.reinstateName', { name })}
      busy={reinstatement.isPending}
      onPress={() => void reinstate().catch(showFailure)}
    />
  );
}
