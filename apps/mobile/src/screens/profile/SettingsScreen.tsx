import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ExportDataRow } from '../../components/account/ExportDataRow';
import { LeavingRows } from '../../components/account/LeavingRows';
import { PrivateModeRow } from '../../components/billing/PrivateModeRow';
import { NotificationsRow } from '../../components/chat/NotificationsRow';
import { Screen } from '../../components/common/Screen';
import { SettingsGroup, SettingsRow } from '../../components/common/SettingsRows';
import { DiscoverySettings } from '../../components/profile/DiscoverySettings';
import { MembershipRow } from '../../components/profile/MembershipRow';
import { t } from '../../i18n';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();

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
        <LeavingRows />
      </SettingsGroup>
    </Screen>
  );
}
