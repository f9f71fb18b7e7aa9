import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ExportDataRow } from '../../components/account/ExportDataRow';
import { PrivateModeRow } from '../../components/billing/PrivateModeRow';
import { NotificationsRow } from '../../components/chat/NotificationsRow';
import { Screen } from '../../components/common/Screen';
import { SettingsGroup, SettingsRow } from '../../components/common/SettingsRows';
import { confirmSignOut } from '../../components/profile/confirmSignOut';
import { DiscoverySettings } from '../../components/profile/DiscoverySettings';
import { MembershipRow } from '../../components/profile/MembershipRow';
import { useMe } from '../../hooks/useMe';
import { t } from '../../i18n';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { email } = useMe();

  return (
    <Screen back title={t('profile.settings.title')}>
      <DiscoverySettings />
      <SettingsGroup title={t('profile.settings.privacy')}>
        <PrivateModeRow />
        <NotificationsRow />
        <SettingsRow
          icon="ban-outline"
          title={t('profile.settings.blocked')}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('profile.settings.account')}>
        <MembershipRow />
        <ExportDataRow />
        <SettingsRow
          icon="log-out-outline"
          title={t('profile.signOut.action')}
          detail={email ?? undefined}
          onPress={() => void confirmSignOut()}
        />
        <SettingsRow
          danger
          icon="trash-outline"
          title={t('profile.settings.delete')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
    </Screen>
  );
}
