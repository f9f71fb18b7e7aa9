import { moderationApi, type ReportDetail } from '@td/core/api/moderation';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sizes, space } from '../../constants/theme';
import { useDecision, useReportDetail } from '../../hooks/useModeration';
import { t } from '../../i18n';
import { personName } from '../../i18n/people';
import { isFailure } from '../../services/api/failure';
import { confirm } from '../../store/dialog';
import { showFailure, showToast } from '../../store/toast';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { ListSkeleton } from '../common/PagedListStates';
import { Text } from '../common/Text';
import { MemberRowSkeleton } from '../members/MemberRow';
import { MemberFacts } from './MemberFacts';
import { ReportCard } from './ReportCard';
import { ReportEvidence } from './ReportEvidence';
import { Section } from './Section';
import { SuspendSheet } from './SuspendSheet';

interface Props {
  reportId: string;
  onClosed: () => void;
}

export function ReportReview({ reportId, onClosed }: Props): ReactNode {
  const { data: report, error, isPaused, refetch } = useReportDetail(reportId);
  if (isFailure(error, 'unavailable', 'invalid')) {
    return (
      <EmptyState
        icon="reader-outline"
        title={t('moderation.report.goneTitle')}
        body={t('moderation.report.goneBody')}
      />
    );
  }
  if (!report) {
    if (error ?? isPaused) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <View style={styles.content}>
        <ListSkeleton columns={1}>
          <MemberRowSkeleton />
        </ListSkeleton>
      </View>
    );
  }

  const name = personName(report.reported);
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <ReportCard report={report} />
        <ReportEvidence report={report} />
        <Section title={t('moderation.report.reported', { name })}>
          <MemberFacts record={report.reportedRecord} />
          <Text preset="small" color="textMuted">
            {t('moderation.report.caution')}
          </Text>
        </Section>
        <Section title={t('moderation.report.reporter', { name: personName(report.reporter) })}>
          <MemberFacts record={report.reporterRecord} />
        </Section>
        {report.otherReports.length > 0 && (
          <Section title={t('moderation.report.others', { name })}>
            {report.otherReports.map((other) => (
              <ReportCard key={other.id} report={other} />
            ))}
          </Section>
        )}
      </ScrollView>
      {report.state === 'open' && <Decisions report={report} onClosed={onClosed} />}
    </>
  );
}

function Decisions({
  report,
  onClosed,
}: {
  report: ReportDetail;
  onClosed: () => void;
}): ReactNode {
  const dismissal = useDecision(moderationApi.dismiss);
  const [suspending, setSuspending] = useState(false);

  async function dismiss(): Promise<void> {
    const confirmed = await confirm({
      icon: 'archive-outline',
      title: t('moderation.report.dismissTitle'),
      message: t('moderation.report.dismissMessage'),
      confirmLabel: t('moderation.report.dismiss'),
    });
    if (!confirmed) return;
    await dismissal.mutateAsync({ params: { id: report.id } });
    showToast({ message: t('moderation.report.dismissed'), tone: 'success' });
    onClosed();
  }

  return (
    <View style={styles.decisions}>
      <Button
        look="secondary"
        label={t('moderation.report.dismiss')}
        busy={dismissal.isPending}
        onPress={() => void dismiss().catch(showFailure)}
        style={styles.decision}
      />
      {report.reported.status !== 'deleted' && (
        <Button
          look="danger"
          label={t('moderation.report.suspend')}
          onPress={() => setSuspending(true)}
          style={styles.decision}
        />
      )}
      <SuspendSheet
        report={report}
        visible={suspending}
        onClose={() => setSuspending(false)}
        onSuspended={onClosed}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.xl, paddingHorizontal: sizes.gutter, paddingVertical: space.md / 2 },
  decisions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    paddingHorizontal: sizes.gutter,
    paddingVertical: space.md,
  },
  decision: { flexGrow: 1 },
});
