import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../constants/theme';
import { useSystemBack } from '../../hooks/useSystemBack';
import { t } from '../../i18n';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_TITLE_SCALE = 1.5;

export interface HeaderProps {
  /** Text, or a view of the screen's own. */
  title?: ReactNode;
  subtitle?: ReactNode;
  /** Shows a back button and a smaller title. A function replaces going back a screen. */
  back?: boolean | (() => void);
  /** Buttons at the far end. */
  action?: ReactNode;
}

export function Header({ title, subtitle, back, action }: HeaderProps): ReactNode {
  const navigation = useNavigation();
  useSystemBack(typeof back === 'function' ? back : undefined);
  return (
    <View style={styles.header}>
      {back && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={back === true ? () => navigation.goBack() : back}
        />
      )}
      <View style={styles.titles}>
        {typeof title === 'string' ? (
          <Text
            role="heading"
            preset={back ? 'heading' : 'title'}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </Text>
        ) : (
          title
        )}
        {typeof subtitle === 'string' ? (
          <Text preset="small" color="cream" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: sizes.gutter,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  titles: { flex: 1 },
});
