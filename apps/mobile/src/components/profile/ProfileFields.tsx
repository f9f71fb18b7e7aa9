import { IDENTITIES } from '@td/core/rules/identity';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { ProfileValues } from '../../hooks/useProfileForm';
import { t } from '../../i18n';
import { Chip, ChipGroup } from '../common/Chip';
import { FormField } from '../common/FormField';
import { InlineError } from '../common/InlineError';
import { Text } from '../common/Text';
import { IdentityChips } from '../members/IdentityChips';

interface Props {
  control: Control<ProfileValues>;
}

interface ChoiceProps {
  label: string;
  hint: string;
  error: string | undefined;
  children: ReactNode;
}

function ChoiceField({ label, hint, error, children }: ChoiceProps): ReactNode {
  return (
    <View style={styles.field}>
      <Text preset="label" color="textSoft">
        {label}
      </Text>
      {children}
      {error ? (
        <InlineError message={error} />
      ) : (
        <Text preset="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function NameField({ control }: Props): ReactNode {
  return (
    <FormField
      control={control}
      name="displayName"
      label={t('profile.fields.name')}
      hint={t('profile.fields.nameHint')}
      // The phone would suggest the name on its owner's contact card, which may be a former one.
      autoComplete="off"
      autoCorrect={false}
      autoCapitalize="words"
      returnKeyType="done"
    />
  );
}

export function IdentityField({ control }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name: 'genderIdentity' });
  const label = t('profile.fields.identity');
  return (
    <ChoiceField
      label={label}
      hint={t('profile.fields.identityHint')}
      error={fieldState.error?.message}
    >
      <ChipGroup role="radiogroup" aria-label={label}>
        {IDENTITIES.map((identity) => (
          <Chip
            key={identity}
            role="radio"
            label={t(`common.identity.${identity}`)}
            selected={field.value === identity}
            onPress={() => field.onChange(identity)}
          />
        ))}
      </ChipGroup>
    </ChoiceField>
  );
}

export function InterestsField({ control }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name: 'interestedIn' });
  const label = t('profile.fields.interests');
  return (
    <ChoiceField
      label={label}
      hint={t('profile.fields.interestsHint')}
      error={fieldState.error?.message}
    >
      <IdentityChips withEveryone label={label} value={field.value} onChange={field.onChange} />
    </ChoiceField>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
