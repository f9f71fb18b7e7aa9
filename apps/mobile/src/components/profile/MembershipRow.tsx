import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEntitlement } from '../../hooks/useEntitlement';
import { t } from '../../i18n';
import { dateText } from '../../i18n/time';
import { SettingsRow } from '../common/SettingsRows';

export function MembershipRow(): ReactNode {
  const navigation = useNavigation();
  const { vip, currentPeriodEnd } = useEntitlement();
  return (
    <SettingsRow
      icon="diamond-outline"
      title={t('profile.me.membership')}
      detail={
        vip && currentPeriodEnd
          ? t('profile.me.vip', { date: dateText(currentPeriodEnd) })
          : t('profile.me.free')
      }
      onPress={() => navigation.navigate('Membership')}
    />
  );
}
