import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { useModerationList } from '../../hooks/useModeration';
import { t } from '../../i18n';
import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { Touchable } from '../common/Touchable';
import { MemberRowSkeleton } from '../members/MemberRow';
import { ReportCard } from './ReportCard';
import { ReportReview } from './ReportReview';

/** On a phone a report opens as a screen; on a wide one it opens beside the queue. */
export function ReportQueue(): ReactNode {
  const navigation = useNavigation();
  const wide = useIsWide();
  const list = useModerationList('reports');
  const [chosenId, choose] = useState<string>();
  const shownId = wide ? chosenId : undefined;
  const open = wide
    ? choose
    : (reportId: string) => navigation.navigate('ModerationReport', { reportId });

  return (
    <View style={styles.panes}>
      <View style={styles.queue}>
        <PagedList
          list={list}
          renderItem={(report) => (
            <Touchable onPress={() => open(report.id)}>
              <ReportCard brief report={report} selected={report.id === shownId} />
            </Touchable>
          )}
          skeleton={<MemberRowSkeleton />}
          empty={
            <EmptyState
              icon="shield-checkmark-outline"
              title={t('moderation.reports.emptyTitle')}
              body={t('moderation.reports.emptyBody')}
            />
          }
        />
      </View>
      {wide && (shownId !== undefined || list.items.length > 0) && (
        <View style={styles.review}>
          {shownId === undefined ? (
            <EmptyState
              icon="reader-outline"
              title={t('moderation.reports.choose')}
              body={t('moderation.reports.chooseBody')}
            />
          ) : (
            <ReportReview key={shownId} reportId={shownId} onClosed={() => choose(undefined)} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  queue: { flex: 2 },
  review: { flex: 3 },
});
