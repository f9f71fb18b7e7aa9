import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '../../hooks/useMe';
import { t } from '../../i18n';
import { SettingsRow } from '../common/SettingsRows';
import { confirmSignOut } from '../profile/confirmSignOut';

export function LeavingRows(): ReactNode {
  const navigation = useNavigation();
  const { email } = useMe();
  return (
    <>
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
    </>
  );
}
