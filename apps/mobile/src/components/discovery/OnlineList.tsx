import { useNavigation } from '@react-navigation/native';
import type { Card } from '@td/core/api/shapes';
import type { ReactNode } from 'react';
import { useOnlineMembers } from '../../hooks/useNearbyMembers';
import { t } from '../../i18n';
import { bandPhrase, identityText, joinFacts } from '../../i18n/members';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { FlirtButton } from '../flirts/FlirtButton';
import { MemberRow, MemberRowSkeleton } from '../members/MemberRow';

function renderMember(member: Card): ReactNode {
  return (
    <MemberRow
      member={member}
      highlight={bandPhrase(member.distanceBand)}
      detail={joinFacts(identityText(member), member.pronouns)}
      trailing={<FlirtButton member={member} look="icon" />}
    />
  );
}

export function OnlineList(): ReactNode {
  const navigation = useNavigation();
  const members = useOnlineMembers();
  return (
    <PagedList
      list={members}
      renderItem={renderMember}
      skeleton={<MemberRowSkeleton />}
      empty={
        <EmptyState
          icon="moon-outline"
          title={t('discovery.online.emptyTitle')}
          body={t('discovery.online.emptyBody')}
        >
          <Button
            label={t('discovery.online.browse')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Matches' })}
          />
        </EmptyState>
      }
    />
  );
}
