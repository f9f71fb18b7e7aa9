import { PURGE_AFTER_DAYS } from '@td/core/api/privacy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExportDataRow } from '../../components/account/ExportDataRow';
import { Button } from '../../components/common/Button';
import { GlassCard } from '../../components/common/GlassCard';
import { Icon } from '../../components/common/Icon';
import { InlineError } from '../../components/common/InlineError';
import { Screen } from '../../components/common/Screen';
import { SettingsGroup } from '../../components/common/SettingsRows';
import { Text } from '../../components/common/Text';
import { colors, space } from '../../constants/theme';
import { useDeleteAccount } from '../../hooks/useOwnData';
import { t } from '../../i18n';
import { failureText } from '../../services/api/failure';
import { confirm } from '../../store/dialog';

const CONSEQUENCES = [
  ['hidden', 'eye-off-outline'],
  ['chats', 'chatbubbles-outline'],
  ['erased', 'trash-outline'],
  ['vip', 'diamond-outline'],
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { mutate, isPending, error } = useDeleteAccount();

  async function askFirst(): Promise<void> {
    const confirmed = await confirm({
      destructive: true,
      icon: 'trash-outline',
      title: t('account.delete.confirmTitle'),
      message: t('account.delete.confirmBody'),
      confirmLabel: t('account.delete.confirm'),
    });
    if (confirmed) mutate();
  }

  return (
    <Screen
      back
      title={t('account.delete.title')}
      footer={
        <>
          <InlineError message={error ? failureText(error) : undefined} />
          <Button
            look="danger"
            label={t('account.delete.action')}
            busy={isPending}
            onPress={() => void askFirst()}
          />
        </>
      }
    >
      <GlassCard style={styles.consequences}>
        <Text role="heading" preset="strong">
          {t('account.delete.heading')}
        </Text>
        {CONSEQUENCES.map(([name, icon]) => (
          <View key={name} style={styles.consequence}>
            <Icon name={icon} color="danger" />
            <Text preset="small" color="textSoft" style={styles.words}>
              {t(`account.delete.${name}`, { days: PURGE_AFTER_DAYS })}
            </Text>
          </View>
        ))}
      </GlassCard>
      <SettingsGroup>
        <ExportDataRow />
      </SettingsGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  consequences: { gap: space.lg, borderColor: colors.danger },
  consequence: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
