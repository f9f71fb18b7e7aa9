import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ExportDataRow } from '../../components/account/ExportDataRow';
import { LeavingRows } from '../../components/account/LeavingRows';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { GlassCard } from '../../components/common/GlassCard';
import { Screen } from '../../components/common/Screen';
import { SettingsGroup } from '../../components/common/SettingsRows';
import { Text } from '../../components/common/Text';
import { PolicyLinks } from '../../components/safety/PolicyLinks';
import { space } from '../../constants/theme';
import { useMe } from '../../hooks/useMe';
import { t } from '../../i18n';

export function SuspendedScreen(): ReactNode {
  const navigation = useNavigation();
  const { suspensionReason } = useMe();

  return (
    <Screen>
      <EmptyState
        icon="pause-outline"
        title={t('account.suspended.title')}
        body={t('account.suspended.body')}
      />
      <GlassCard style={styles.reason}>
        <Text preset="label" color="cream">
          {t('account.suspended.reason')}
        </Text>
        <Text>{suspensionReason}</Text>
      </GlassCard>
      <Button
        label={t('account.suspended.appeal')}
        onPress={() => navigation.navigate('ContactUs', { topic: 'appeal' })}
      />
      <SettingsGroup>
        <ExportDataRow />
        <LeavingRows />
      </SettingsGroup>
      <PolicyLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({ reason: { gap: space.xs } });
