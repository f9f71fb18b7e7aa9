import { characterCount, memberText, TEXT_LIMITS } from '@td/core/rules/text';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space, typography } from '../../constants/theme';
import { useTypingSignal } from '../../hooks/useTyping';
import { t } from '../../i18n';
import { setDraft, useDrafts } from '../../store/drafts';
import { sendMessage } from '../../store/outbox';
import { IconButton } from '../common/IconButton';
import { InlineError } from '../common/InlineError';
import { Text } from '../common/Text';
import { MessageInput } from './MessageInput';

const LIMIT = TEXT_LIMITS.message.max;
const COUNTER_FROM = 0.8 * LIMIT;
const MAX_TEXT_SCALE = 2;
const messageBody = memberText(TEXT_LIMITS.message);

interface Props {
  conversationId: string;
  onSent: () => void;
}

export function Composer({ conversationId, onSent }: Props): ReactNode {
  const draft = useDrafts((drafts) => drafts[conversationId] ?? '');
  const signalTyping = useTypingSignal(conversationId);
  const [focused, setFocused] = useState(false);
  const used = characterCount(draft);
  const { data: body, error } = messageBody.safeParse(draft);
  const problem = used > 0 ? error?.issues[0]?.message : undefined;

  const change = (text: string): void => {
    setDraft(conversationId, text);
    signalTyping(text);
  };
  const send = (): void => {
    // Read afresh, so that a double tap before the next render sends once.
    if (body === undefined || useDrafts.getState()[conversationId] === '') return;
    sendMessage(conversationId, body);
    change('');
    onSent();
  };

  return (
    <>
      {(problem !== undefined || used > COUNTER_FROM) && (
        <View style={styles.notes}>
          <InlineError message={problem} />
          <Text preset="caption" color={problem ? 'danger' : 'textMuted'} style={styles.counter}>
            {t('common.counter', { used, limit: LIMIT })}
          </Text>
        </View>
      )}
      <View style={[styles.pill, focused && styles.focused, Boolean(problem) && styles.invalid]}>
        <MessageInput
          aria-label={t('chat.composer.label')}
          aria-invalid={Boolean(problem)}
          placeholder={t('chat.composer.label')}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.teal}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          value={draft}
          onChangeText={change}
          onSubmitEditing={send}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
        <IconButton
          look="primary"
          icon="arrow-up"
          label={t('chat.composer.send')}
          disabled={body === undefined}
          onPress={send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notes: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.sm },
  counter: { marginLeft: 'auto' },
  pill: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    padding: space.xs,
    paddingLeft: space.lg,
    borderRadius: sizes.target / 2 + space.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.cream },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    maxHeight: sizes.textArea,
    paddingVertical: space.md,
    fontSize: typography.body.fontSize,
    lineHeight: typography.small.lineHeight,
    color: colors.text,
    // The pill shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
