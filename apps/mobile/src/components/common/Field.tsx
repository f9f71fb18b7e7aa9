import { characterCount } from '@td/core/rules/text';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radius, sizes, space, typography } from '../../constants/theme';
import { t } from '../../i18n';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { InlineError } from './InlineError';
import { Text } from './Text';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** Shows a counter. Typing past it is allowed, so that pasted text is never cut. */
  limit?: number;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hint,
  error,
  icon,
  limit,
  secureTextEntry,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const used = limit === undefined ? 0 : characterCount(input.value ?? '');

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text preset="label" color="textSoft" style={styles.label}>
          {label}
        </Text>
        {limit !== undefined && (
          <Text preset="caption" color={used > limit ? 'danger' : 'textMuted'}>
            {t('common.counter', { used, limit })}
          </Text>
        )}
      </View>
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="teal" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={hint}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.teal}
          keyboardAppearance="dark"
          secureTextEntry={secureTextEntry && !revealed}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {secureTextEntry && (
          <IconButton
            look="plain"
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      <InlineError message={error} />
      {!error && hint !== undefined && (
        <Text preset="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.cream },
  invalid: { borderColor: colors.danger, backgroundColor: colors.dangerWash },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingRight: space.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: sizes.textArea, paddingVertical: space.md, textAlignVertical: 'top' },
});
