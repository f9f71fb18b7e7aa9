import { useNavigation } from '@react-navigation/native';
import type { ConversationDetail } from '@td/core/api/chat';
import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { partnerName } from '../../i18n/chat';
import { MemberMenu } from '../safety/MemberMenu';

/** Block and Report stay when the member is gone; only their profile does not. */
export function ConversationMenu({
  member,
  matched,
}: Pick<ConversationDetail, 'member' | 'matched'>): ReactNode {
  const navigation = useNavigation();
  const viewProfile = {
    icon: 'person-outline',
    label: t('chat.conversation.viewProfile'),
    onPress: () => navigation.navigate('Profile', { memberId: member.id }),
  } as const;

  return (
    <MemberMenu
      member={{ id: member.id, displayName: partnerName(member) }}
      matched={matched}
      extraActions={member.status === 'visible' ? [viewProfile] : []}
      onGone={() => navigation.navigate('Tabs', { screen: 'Chats' }, { pop: true })}
    />
  );
}
