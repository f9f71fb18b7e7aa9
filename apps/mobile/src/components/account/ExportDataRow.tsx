import type { ReactNode } from 'react';
import { useExportData } from '../../hooks/useOwnData';
import { t } from '../../i18n';
import { confirm } from '../../store/dialog';
import { SettingsRow } from '../common/SettingsRows';

export function ExportDataRow(): ReactNode {
  const { mutate, isPending } = useExportData();

  async function askFirst(): Promise<void> {
    const confirmed = await confirm({
      icon: 'download-outline',
      title: t('account.export.title'),
      message: t('account.export.warning'),
      confirmLabel: t('account.export.action'),
    });
    if (confirmed) mutate();
  }

  return (
    <SettingsRow
      icon="download-outline"
      title={t('account.export.title')}
      detail={t('account.export.detail')}
      busy={isPending}
      onPress={() => void askFirst()}
    />
  );
}
