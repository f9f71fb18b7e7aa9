import { zodResolver } from '@hookform/resolvers/zod';
import { profileFields } from '@td/core/api/profiles';
import { IDENTITIES } from '@td/core/rules/identity';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { t } from '../i18n';
import { showFormFailure } from './formFailure';
import { useOwnProfile, useUpdateProfile } from './useMe';

const schema = profileFields
  .pick({ displayName: true, interestedIn: true, about: true, pronouns: true, identityLabel: true })
  .extend({ genderIdentity: z.enum(IDENTITIES, t('profile.fields.identityMissing')) });

export type ProfileValues = z.output<typeof schema>;

interface ProfileForm {
  form: UseFormReturn<ProfileValues>;
  submit: () => void;
}

/** What a member says about themselves, in onboarding and later. A failure keeps what was typed. */
export function useProfileForm(onSaved: () => void): ProfileForm {
  const { displayName, genderIdentity, interestedIn, about, pronouns, identityLabel } =
    useOwnProfile();
  const update = useUpdateProfile();
  const form = useForm<ProfileValues>({
    resolver: zodResolver(schema),
    // Follows the server, since the phone's copy may be old, but never over what is being typed.
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    values: {
      displayName: displayName ?? '',
      // Nothing is chosen for a newcomer; the schema refuses to let it stay so.
      genderIdentity: genderIdentity as ProfileValues['genderIdentity'],
      interestedIn,
      about,
      pronouns: pronouns ?? '',
      identityLabel: identityLabel ?? '',
    },
  });

  const save = form.handleSubmit(async (values) => {
    try {
      await update.mutateAsync(values);
      onSaved();
    } catch (error) {
      showFormFailure(form, error);
    }
  });
  return { form, submit: () => void save() };
}
