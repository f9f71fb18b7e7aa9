import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useBirthdateForm } from '../../hooks/useBirthdateForm';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { InlineError } from '../common/InlineError';
import { Step } from './Step';

// Typed and not picked: a picker has to start on some date, and works in moments, not days.
const PARTS = [
  { name: 'day', digits: 2, next: 'month' },
  { name: 'month', digits: 2, next: 'year' },
  { name: 'year', digits: 4, next: undefined },
] as const;

export function BirthdateStep(): ReactNode {
  const { form, submit } = useBirthdateForm();
  const { errors, isSubmitting } = form.formState;

  return (
    <Step
      name="birthdate"
      footer={<Button label={t('common.continue')} busy={isSubmitting} onPress={submit} />}
    >
      <View style={styles.parts}>
        {PARTS.map(({ name, digits, next }) => (
          <View key={name} style={styles.part}>
            <Controller
              control={form.control}
              name={name}
              rules={{ deps: 'day' }}
              render={({ field: { ref, value, onChange } }) => (
                <Field
                  ref={ref}
                  label={t(`profile.onboarding.birthdate.${name}`)}
                  placeholder={t(`profile.onboarding.birthdate.${name}Example`)}
                  inputMode="numeric"
                  autoComplete="off"
                  maxLength={digits}
                  value={value}
                  onChangeText={(text) => {
                    onChange(text);
                    if (next && text.length === digits) form.setFocus(next);
                  }}
                  onSubmitEditing={() => (next ? form.setFocus(next) : submit())}
                />
              )}
            />
          </View>
        ))}
      </View>
      <InlineError message={errors.day?.message ?? errors.root?.message} />
    </Step>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  part: { flex: 1 },
});
