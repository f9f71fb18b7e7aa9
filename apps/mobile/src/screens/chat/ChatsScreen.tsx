import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ChatUpgradePrompt } from '../../components/chat/ChatUpgradePrompt';
import { ConversationRow } from '../../components/chat/ConversationRow';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { MemberRowSkeleton } from '../../components/members/MemberRow';
import { useChatsBadge } from '../../hooks/useChatsBadge';
import { useConversations } from '../../hooks/useConversations';
import { useEntitlement } from '../../hooks/useEntitlement';
import { t } from '../../i18n';

function NoChats(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('chat.empty.title')}
      body={t('chat.empty.body')}
    >
      <Button
        label={t('chat.empty.action')}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Likes', params: { segment: 'mutual' } })
        }
      />
    </EmptyState>
  );
}

/** A free member gets the upgrade prompt, and under it only what they have not read. */
export function ChatsScreen(): ReactNode {
  const { vip } = useEntitlement();
  const list = useConversations(vip ? 'all' : 'unread');
  const unread = useChatsBadge();

  return (
    <Screen
      layout="fill"
      title={t('chat.title')}
      subtitle={unread > 0 ? t('chat.unread', { count: unread }) : t('chat.allRead')}
    >
      <PagedList
        list={list}
        header={vip ? undefined : <ChatUpgradePrompt />}
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
        skeleton={vip && <MemberRowSkeleton />}
        empty={vip && <NoChats />}
      />
    </Screen>
  );
}
