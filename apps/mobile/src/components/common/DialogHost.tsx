import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../constants/theme';
import { t } from '../../i18n';
import { answerDialog, useDialog } from '../../store/dialog';
import { Button } from './Button';
import { IconDisc } from './Icon';
import { Overlay } from './Overlay';
import { Text } from './Text';

const cancel = (): void => answerDialog(false);

/** Shows what `confirm()` asks. Mounted once. */
export function DialogHost(): ReactNode {
  const { question, resolve } = useDialog();
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), destructive } = question;
  const accent = destructive ? 'danger' : 'teal';
  const icon = question.icon ?? (destructive ? 'warning-outline' : 'help-outline');
  return (
    <Overlay visible={Boolean(resolve)} onClose={cancel} label={title} placement="centre">
      <View style={styles.dialog}>
        <View style={[styles.edge, { backgroundColor: colors[accent] }]} />
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.words}>
            <IconDisc name={icon} size="md" color={accent} />
            <Text role="heading" preset="heading" centered>
              {title}
            </Text>
            {message !== undefined && (
              <Text color="textSoft" centered>
                {message}
              </Text>
            )}
          </View>
          {/* Reversed, so that the focus starts on the harmless answer. */}
          <View style={styles.answers}>
            {cancelLabel !== null && (
              <Button look="secondary" label={cancelLabel} onPress={cancel} />
            )}
            <Button
              look={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => answerDialog(true)}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  edge: { height: sizes.bar },
  content: { gap: space.xl, padding: space.xl },
  words: { alignItems: 'center', gap: space.md },
  answers: { flexDirection: 'column-reverse', gap: space.md },
});
