import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../constants/theme';
import { IconDisc, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon?: IconName;
  title: string;
  body?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: Props): ReactNode {
  return (
    <View style={styles.state}>
      {icon && <IconDisc name={icon} size="lg" />}
      <View style={styles.block}>
        <Text role="heading" preset="heading" centered>
          {title}
        </Text>
        {body !== undefined && (
          <Text preset="small" color="textSoft" centered>
            {body}
          </Text>
        )}
      </View>
      {Boolean(children) && <View style={[styles.block, styles.actions]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingVertical: space.xl,
    paddingHorizontal: space.sm,
  },
  block: { width: '100%', maxWidth: sizes.dialog, gap: space.md },
  actions: { paddingTop: space.sm },
});
