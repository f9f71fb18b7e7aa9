import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { chatApi } from '@td/core/api/chat';
import { discoveryApi, type MemberProfile } from '@td/core/api/discovery';
import type { Card } from '@td/core/api/shapes';
import { t } from '../i18n';
import { call } from '../services/api/client';
import { queryClient } from '../services/queryClient';
import { showFailure, showToast } from '../store/toast';
import { openUpgrade } from '../store/upgrade';
import { memberKey } from './useMember';

/** The conversation to show, or what stands in its way. */
async function findOrStart(memberId: string): Promise<{ id: string } | 'closed' | 'vip_required'> {
  const known = queryClient.getQueryData<MemberProfile>(memberKey(memberId))?.relation;
  // Only a conversation lasts: the right to start one may have come a moment ago.
  const { chat, conversationId } = known?.conversationId
    ? known
    : (await call(discoveryApi.member, { params: { id: memberId } })).relation;
  if (conversationId) return { id: conversationId };
  return chat === 'open' ? call(chatApi.open, { body: { memberId } }) : chat;
}

/** VIP is offered only when it would open the chat, and a purchase goes straight on to it. */
export function useOpenChat(): { openChat: (member: Card) => void; isOpening: boolean } {
  const navigation = useNavigation();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ id }: Card) => findOrStart(id),
    onError: showFailure,
    onSuccess(found, member): void {
      if (found === 'closed') {
        showToast({ message: t('chat.button.closed', { name: member.displayName }) });
      } else if (found === 'vip_required') {
        openUpgrade('chat', () => mutate(member));
      } else {
        navigation.navigate('Conversation', { conversationId: found.id }, { pop: true });
      }
    },
  });
  return { openChat: mutate, isOpening: isPending };
}
