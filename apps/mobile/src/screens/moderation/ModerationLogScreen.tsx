import type { LogEntry } from '@td/core/api/moderation';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import type { IconName } from '../../components/common/Icon';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { MemberRowSkeleton } from '../../components/members/MemberRow';
import { RecordCard } from '../../components/safety/RecordCard';
import { useModerationList } from '../../hooks/useModeration';
import { t } from '../../i18n';
import { personName } from '../../i18n/people';
import { dateAndTimeText } from '../../i18n/time';

const ICONS: Record<LogEntry['action'], IconName> = {
  dismiss: 'archive-outline',
  suspend: 'lock-closed-outline',
  reinstate: 'lock-open-outline',
  approve_photo: 'image-outline',
  reject_photo: 'trash-outline',
  close_message: 'mail-open-outline',
  appoint: 'shield-outline',
};

export function ModerationLogScreen(): ReactNode {
  return (
    <Screen back wide layout="fill" title={t('moderation.log.title')}>
      <PagedList
        list={useModerationList('log')}
        renderItem={({ action, moderator, member, reason, createdAt }) => (
          <RecordCard
            icon={ICONS[action]}
            title={t(`moderation.log.${action}`, { name: personName(member) })}
            detail={t('moderation.log.by', {
              name: action === 'appoint' ? t('moderation.log.operator') : personName(moderator),
              when: dateAndTimeText(createdAt),
            })}
          >
            {reason !== null && <Text preset="small">{reason}</Text>}
          </RecordCard>
        )}
        skeleton={<MemberRowSkeleton />}
        empty={
          <EmptyState
            icon="time-outline"
            title={t('moderation.log.emptyTitle')}
            body={t('moderation.log.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
