import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PrivateModeRow } from '../../components/billing/PrivateModeRow';
import { PrivateModeWarning } from '../../components/billing/PrivateModeWarning';
import { Screen } from '../../components/common/Screen';
import { SettingsGroup, SettingsRow } from '../../components/common/SettingsRows';
import { RejectedPhotoNotice } from '../../components/photos/RejectedPhotoNotice';
import { CompletenessCard } from '../../components/profile/CompletenessCard';
import { MembershipRow } from '../../components/profile/MembershipRow';
import { ProfileSummary } from '../../components/profile/ProfileSummary';
import { PolicyLinks } from '../../components/safety/PolicyLinks';
import { useMe } from '../../hooks/useMe';
import { t } from '../../i18n';

export function MeScreen(): ReactNode {
  const navigation = useNavigation();
  const { role } = useMe();
  const edit = (): void => navigation.navigate('EditProfile');

  return (
    <Screen title={t('common.tabs.Me')}>
      <PrivateModeWarning />
      <RejectedPhotoNotice onAddPhoto={edit} />
      <ProfileSummary onEdit={edit} />
      <CompletenessCard onEdit={edit} />
      <SettingsGroup>
        {role === 'moderator' && (
          <SettingsRow
            icon="shield-checkmark-outline"
            title={t('profile.me.moderation')}
            detail={t('profile.me.moderationDetail')}
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
        <MembershipRow />
        <PrivateModeRow />
        <SettingsRow
          icon="settings-outline"
          title={t('profile.settings.title')}
          detail={t('profile.me.settingsDetail')}
          onPress={() => navigation.navigate('Settings')}
        />
        <SettingsRow
          icon="mail-outline"
          title={t('profile.me.contact')}
          detail={t('profile.me.contactDetail')}
          onPress={() => navigation.navigate('ContactUs', {})}
        />
      </SettingsGroup>
      <PolicyLinks />
    </Screen>
  );
}
