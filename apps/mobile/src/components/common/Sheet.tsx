import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, sizes, space } from '../../constants/theme';
import { t } from '../../i18n';
import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Beside the title, such as a Reset link. */
  action?: ReactNode;
  /** Stays in view below the content, which scrolls. */
  footer?: ReactNode;
  /** Mounted only while the sheet is open, so their state starts afresh each time. */
  children: ReactNode;
}

export function Sheet({ visible, onClose, title, action, footer, children }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const navigation = useNavigation();
  // A notification or a toast can open another screen, which the sheet would go on covering.
  useEffect(
    () => (visible ? navigation.addListener('blur', onClose) : undefined),
    [navigation, visible, onClose],
  );

  return (
    <Overlay visible={visible} onClose={onClose} label={title} placement="bottom">
      <View style={[styles.sheet, { paddingBottom: Math.max(bottom, space.lg) }]}>
        <View style={styles.header}>
          <Text role="heading" preset="heading" style={styles.title}>
            {title}
          </Text>
          {action}
          <IconButton look="plain" icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <FormScroll contentContainerStyle={styles.content}>{children}</FormScroll>
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const GUTTER = sizes.gutter + space.xs;

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    borderTopLeftRadius: radius.xxl,
    borderTopRightRadius: radius.xxl,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    paddingLeft: GUTTER,
    paddingRight: space.sm,
  },
  title: { flex: 1 },
  content: { gap: space.lg, paddingHorizontal: GUTTER, paddingVertical: space.sm },
  footer: { gap: space.sm, paddingHorizontal: GUTTER, paddingTop: space.sm },
});
