import type { ReactNode } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { MemberRowSkeleton } from '../../components/members/MemberRow';
import { ReinstateButton } from '../../components/moderation/ReinstateButton';
import { RecordCard } from '../../components/safety/RecordCard';
import { useModerationList } from '../../hooks/useModeration';
import { t } from '../../i18n';
import { personName } from '../../i18n/people';
import { dateText } from '../../i18n/time';

export function SuspendedMembersScreen(): ReactNode {
  return (
    <Screen back wide layout="fill" title={t('moderation.suspended.title')}>
      <PagedList
        list={useModerationList('suspended')}
        renderItem={({ member, reason, at }) => (
          <RecordCard
            icon="lock-closed-outline"
            title={personName(member)}
            detail={t('moderation.suspended.since', { date: dateText(at) })}
            trailing={<ReinstateButton key={member.id} member={member} />}
          >
            {reason !== null && <Text preset="small">{reason}</Text>}
          </RecordCard>
        )}
        skeleton={<MemberRowSkeleton />}
        empty={
          <EmptyState
            icon="lock-open-outline"
            title={t('moderation.suspended.emptyTitle')}
            body={t('moderation.suspended.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
