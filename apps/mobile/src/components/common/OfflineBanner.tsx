import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n';
import { announce } from './announce';
import { Icon } from './Icon';
import { Text } from './Text';

/** Stays for as long as the server cannot be reached. */
export function OfflineBanner(): ReactNode {
  const online = useIsOnline();
  const shown = useIsFocused() && !online;
  useEffect(() => {
    if (shown) announce(t('common.offline.banner'));
  }, [shown]);

  if (!shown) return null;
  return (
    <View role="alert" style={styles.pill}>
      <Icon name="cloud-offline" size="sm" color="onAccent" />
      <Text preset="label" color="onAccent">
        {t('common.offline.banner')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.xl,
    backgroundColor: colors.danger,
  },
});
