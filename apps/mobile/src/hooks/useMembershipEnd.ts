import { isPrivateModeEnding, vipEnd } from '@td/core/rules/plans';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { t } from '../i18n';
import { dateAndTimeText } from '../i18n/time';
import { showToast } from '../store/toast';
import { openUpgrade } from '../store/upgrade';
import { applyEntitlement } from './useBilling';
import { useEntitlement } from './useEntitlement';
import { useOwnProfile } from './useMe';
import { useServerNow } from './useServerNow';

/** When private mode ends, if that is soon enough to warn of. */
export function usePrivateModeEnd(): string | undefined {
  const entitlement = useEntitlement();
  const { isPrivate } = useOwnProfile();
  const now = useServerNow(isPrivate ? millisecondsInMinute : undefined);
  const end = vipEnd(entitlement);
  return isPrivate && end && isPrivateModeEnding(end, now) ? end.toISOString() : undefined;
}

function useExpiry(): void {
  const entitlement = useEntitlement();
  // Checked each minute, since a timer set days ahead stops while the phone sleeps.
  const now = useServerNow(entitlement.vip ? millisecondsInMinute : undefined);
  const msLeft = (vipEnd(entitlement)?.getTime() ?? Infinity) - now.getTime();

  useEffect(() => {
    if (msLeft > millisecondsInMinute) return;
    const expire = (): void => applyEntitlement({ ...entitlement, vip: false, state: 'expired' });
    const timer = setTimeout(expire, Math.max(0, msLeft));
    return () => clearTimeout(timer);
  }, [entitlement, msLeft]);
}

/** The server sends no word when VIP runs out, so the app watches the time itself. Mounted once. */
export function useMembershipEnd(): void {
  useExpiry();
  const privateEnd = usePrivateModeEnd();
  useEffect(() => {
    if (privateEnd === undefined) return;
    showToast({
      message: t('billing.private.warning.notice', { when: dateAndTimeText(privateEnd) }),
      action: { label: t('billing.extend'), onPress: () => openUpgrade('private') },
    });
  }, [privateEnd]);
}
