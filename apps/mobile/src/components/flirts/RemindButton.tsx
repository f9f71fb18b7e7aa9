import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { t } from '../../i18n';
import { scheduleReminder } from '../../services/push';
import { noteReminder, useFlirtStore } from '../../store/flirts';
import { showFailure, showToast } from '../../store/toast';
import { Button } from '../common/Button';

async function remind(at: string): Promise<void> {
  if (await scheduleReminder(new Date(at))) {
    noteReminder(at);
    showToast({ message: t('flirts.reminder.done'), tone: 'success' });
  } else showToast({ message: t('flirts.reminder.refused') });
}

export function RemindButton({ at }: { at: string }): ReactNode {
  const isSet = useFlirtStore(({ reminderAt }) => reminderAt === at);
  return (
    <Button
      look="link"
      compact
      icon={isSet ? 'checkmark' : 'notifications-outline'}
      label={t(isSet ? 'flirts.reminder.set' : 'flirts.reminder.ask')}
      onPress={() => void remind(at).catch(showFailure)}
      style={styles.flush}
    />
  );
}

const styles = StyleSheet.create({ flush: { paddingHorizontal: space.xxs } });
