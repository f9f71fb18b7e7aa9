import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Button } from '../common/Button';
import { InlineError } from '../common/InlineError';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';

interface Props {
  title: string;
  body: string;
  action: string;
  state: { submit: () => void; busy: boolean; error: string | undefined };
  /** A second way on, under the button. */
  link?: { label: string; onPress: () => void };
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of every screen on the way in. Its button scrolls with the fields, clear of the keyboard. */
export function AccountForm({
  title,
  body,
  action,
  state,
  link,
  onBack,
  children,
}: Props): ReactNode {
  return (
    <Screen back={onBack ?? true}>
      <View style={styles.introduction}>
        <Text role="heading" preset="title" color="cream">
          {title}
        </Text>
        <Text color="textSoft">{body}</Text>
      </View>
      {children}
      <InlineError message={state.error} />
      <Button label={action} busy={state.busy} onPress={state.submit} />
      {link && <Button compact look="link" {...link} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { gap: space.xs, marginBottom: space.xs } });
