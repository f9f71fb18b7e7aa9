import type { BlockedMember } from '@td/core/api/safety';
import type { ReactNode } from 'react';
import { useUnblock } from '../../hooks/useBlocks';
import { t } from '../../i18n';
import { timeAgo } from '../../i18n/time';
import { serverNow } from '../../services/api/clock';
import { confirm } from '../../store/dialog';
import { showFailure, showToast } from '../../store/toast';
import { Button } from '../common/Button';
import { RecordCard } from './RecordCard';

export function BlockedRow({ blocked }: { blocked: BlockedMember }): ReactNode {
  const unblock = useUnblock();
  const name = blocked.displayName ?? t('safety.blocked.unavailable');

  async function lift(): Promise<void> {
    const confirmed = await confirm({
      icon: 'lock-open-outline',
      title: t('safety.blocked.confirmTitle'),
      message: t('safety.blocked.confirmMessage'),
      confirmLabel: t('safety.blocked.unblock'),
    });
    if (!confirmed) return;
    await unblock.mutateAsync(blocked.userId);
    showToast({ message: t('safety.blocked.done'), tone: 'success' });
  }

  return (
    <RecordCard
      icon="ban-outline"
      title={name}
      detail={t('safety.blocked.when', { when: timeAgo(blocked.at, serverNow()) })}
      trailing={
        <Button
          compact
          look="secondary"
          label={t('safety.blocked.unblock')}
          aria-label={t('safety.blocked.unblockName', { name })}
          busy={unblock.isPending}
          onPress={() => void lift().catch(showFailure)}
        />
      }
    />
  );
}
