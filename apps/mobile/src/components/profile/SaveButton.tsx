import type { ReactNode } from 'react';
import { useFormState, type Control } from 'react-hook-form';
import type { ProfileValues } from '../../hooks/useProfileForm';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { InlineError } from '../common/InlineError';

interface Props {
  control: Control<ProfileValues>;
  label: string;
  onPress: () => void;
}

/** The field at fault may have scrolled away, so a refusal is also said beside the button. */
export function SaveButton({ control, label, onPress }: Props): ReactNode {
  const { errors, isSubmitting } = useFormState({ control });
  const general = Object.keys(errors).length > 0 ? t('profile.edit.checkFields') : undefined;
  return (
    <>
      <InlineError message={errors.root?.message ?? general} />
      <Button label={label} busy={isSubmitting} onPress={onPress} />
    </>
  );
}
