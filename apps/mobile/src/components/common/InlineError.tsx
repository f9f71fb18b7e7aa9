import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { problemText } from '../../i18n/problems';
import { announce } from './announce';
import { Icon } from './Icon';
import { Text } from './Text';

/** A field's or a form's error. Shows nothing without a message. */
export function InlineError({ message }: { message: string | undefined }): ReactNode {
  const text = message && problemText(message);
  useEffect(() => {
    if (text) announce(text);
  }, [text]);

  if (!text) return null;
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle" size="sm" color="danger" />
      <Text preset="small" color="danger" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs, flexShrink: 1 },
  text: { flexShrink: 1 },
});
