import type { ReactNode } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { MemberRowSkeleton } from '../../components/members/MemberRow';
import { BlockedRow } from '../../components/safety/BlockedRow';
import { useBlockedMembers } from '../../hooks/useBlocks';
import { t } from '../../i18n';

export function BlockedMembersScreen(): ReactNode {
  const list = useBlockedMembers();
  return (
    <Screen back title={t('safety.blocked.title')} layout="fill">
      <PagedList
        list={list}
        renderItem={(blocked) => <BlockedRow key={blocked.userId} blocked={blocked} />}
        skeleton={<MemberRowSkeleton />}
        end={
          <Text preset="small" color="textMuted" centered>
            {t('safety.blocked.intro')}
          </Text>
        }
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('safety.blocked.emptyTitle')}
            body={t('safety.blocked.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
