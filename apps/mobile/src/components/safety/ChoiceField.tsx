import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { ChoiceCard } from '../common/ChoiceCard';
import type { IconName } from '../common/Icon';
import { Text } from '../common/Text';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  choices: { value: string; icon: IconName; title: string; detail?: string }[];
}

/** One choice of several, for a form. The list is long, so its error belongs by the pinned button. */
export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  choices,
}: Props<Values>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <View style={styles.stack}>
      <Text role="heading" preset="strong" color="cream">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.stack}>
        {choices.map(({ value, ...choice }) => (
          <ChoiceCard
            key={value}
            {...choice}
            selected={field.value === value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.sm } });
