import { useNavigation } from '@react-navigation/native';
import { FULL_ABOUT_LENGTH } from '@td/core/rules/completeness';
import { characterCount, TEXT_LIMITS } from '@td/core/rules/text';
import { useEffect, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormField } from '../../components/common/FormField';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { PhotoEditor } from '../../components/photos/PhotoEditor';
import { IdentityField, InterestsField, NameField } from '../../components/profile/ProfileFields';
import { SaveButton } from '../../components/profile/SaveButton';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useOwnProfile } from '../../hooks/useMe';
import { useProfileForm } from '../../hooks/useProfileForm';
import { t } from '../../i18n';
import { birthdateText } from '../../i18n/profile';
import { showToast } from '../../store/toast';

export function EditProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const { birthdate, completeness } = useOwnProfile();
  const [saved, setSaved] = useState(false);
  const { form, submit } = useProfileForm(() => setSaved(true));
  const { control } = form;
  const aboutShortBy = FULL_ABOUT_LENGTH - characterCount(useWatch({ control, name: 'about' }));

  useLeaveGuard(form.formState.isDirty && !saved);
  // In an effect, so that the guard has been lifted by then.
  useEffect(() => {
    if (!saved) return;
    showToast({ message: t('profile.edit.saved'), tone: 'success' });
    navigation.goBack();
  }, [saved, navigation]);

  return (
    <Screen
      back
      title={t('profile.me.edit')}
      subtitle={t('profile.edit.completeness', { percent: completeness })}
      footer={<SaveButton control={control} label={t('common.save')} onPress={submit} />}
    >
      <PhotoEditor />
      <FormField
        multiline
        control={control}
        name="about"
        label={t('profile.fields.about')}
        placeholder={t('profile.fields.aboutPrompt')}
        hint={aboutShortBy > 0 ? t('profile.edit.aboutGoal', { count: aboutShortBy }) : undefined}
        limit={TEXT_LIMITS.about.max}
      />
      <NameField control={control} />
      <FormField
        control={control}
        name="pronouns"
        label={t('profile.fields.pronouns')}
        hint={t('profile.fields.pronounsHint')}
        limit={TEXT_LIMITS.pronouns.max}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <IdentityField control={control} />
      <FormField
        control={control}
        name="identityLabel"
        label={t('profile.fields.identityLabel')}
        hint={t('profile.fields.identityLabelHint')}
        limit={TEXT_LIMITS.identityLabel.max}
      />
      <InterestsField control={control} />
      <View>
        <Text preset="label" color="textSoft">
          {t('profile.fields.birthdate')}
        </Text>
        <Text>{birthdateText(birthdate)}</Text>
        <Text preset="caption" color="textMuted">
          {t('profile.fields.birthdateHint')}
        </Text>
      </View>
    </Screen>
  );
}
