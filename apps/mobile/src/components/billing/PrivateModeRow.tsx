import type { ReactNode } from 'react';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useOwnProfile, useUpdateProfile } from '../../hooks/useMe';
import { t } from '../../i18n';
import { dateAndTimeText, dateText } from '../../i18n/time';
import { showFailure } from '../../store/toast';
import { openUpgrade } from '../../store/upgrade';
import { SwitchRow } from '../common/SettingsRows';

/** It moves only once the server has agreed: nobody should believe they are hidden and not be. */
export function PrivateModeRow(): ReactNode {
  const { vip, currentPeriodEnd } = useEntitlement();
  const { isPrivate } = useOwnProfile();
  const update = useUpdateProfile();
  const save = (value: boolean): void =>
    update.mutate({ isPrivate: value }, { onError: showFailure });

  return (
    <SwitchRow
      icon="eye-off-outline"
      title={t('billing.private.title')}
      detail={
        vip && currentPeriodEnd
          ? t(isPrivate ? 'billing.private.on' : 'billing.private.off', {
              date: dateText(currentPeriodEnd),
              when: dateAndTimeText(currentPeriodEnd),
            })
          : t('billing.private.free')
      }
      value={isPrivate}
      busy={update.isPending}
      onChange={vip ? save : () => openUpgrade('private', () => save(true))}
    />
  );
}
