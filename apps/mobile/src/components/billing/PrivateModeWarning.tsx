import type { ReactNode } from 'react';
import { usePrivateModeEnd } from '../../hooks/useMembershipEnd';
import { t } from '../../i18n';
import { dateAndTimeText } from '../../i18n/time';
import { VipOffer } from './VipOffer';

export function PrivateModeWarning(): ReactNode {
  const end = usePrivateModeEnd();
  if (end === undefined) return null;
  return (
    <VipOffer
      perk="private"
      title={t('billing.private.warning.title')}
      body={t('billing.private.warning.body', { when: dateAndTimeText(end) })}
      action={t('billing.extend')}
    />
  );
}
