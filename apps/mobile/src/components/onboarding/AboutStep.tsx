import type { ReactNode } from 'react';
import { useProfileForm } from '../../hooks/useProfileForm';
import { t } from '../../i18n';
import { IdentityField, InterestsField, NameField } from '../profile/ProfileFields';
import { SaveButton } from '../profile/SaveButton';
import { Step } from './Step';

export function AboutStep({ onDone }: { onDone: () => void }): ReactNode {
  const { form, submit } = useProfileForm(onDone);
  return (
    <Step
      name="about"
      footer={<SaveButton control={form.control} label={t('common.continue')} onPress={submit} />}
    >
      <NameField control={form.control} />
      <IdentityField control={form.control} />
      <InterestsField control={form.control} />
    </Step>
  );
}
