import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';
import { ReportReview } from '../../components/moderation/ReportReview';
import { t } from '../../i18n';

export function ModerationReportScreen({
  route,
}: StaticScreenProps<{ reportId: string }>): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen back layout="fill" title={t('moderation.report.title')}>
      <ReportReview reportId={route.params.reportId} onClosed={() => navigation.goBack()} />
    </Screen>
  );
}
