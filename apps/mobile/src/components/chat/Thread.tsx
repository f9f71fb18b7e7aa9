import type { ReactNode, Ref } from 'react';
import type { OlderMessages } from '../../hooks/useHistory';
import { t } from '../../i18n';
import type { Bubble } from '../../services/chat/thread';
import { NextPage } from '../common/PagedListStates';
import { MessageBubble } from './MessageBubble';
import { ThreadList, type ThreadHandle } from './ThreadList';

interface Props {
  ref: Ref<ThreadHandle>;
  conversationId: string;
  partnerName: string;
  bubbles: Bubble[];
  older: OlderMessages;
}

export function Thread({ ref, bubbles, older, ...conversation }: Props): ReactNode {
  return (
    <ThreadList
      ref={ref}
      label={t('chat.conversation.messages')}
      bubbles={bubbles}
      renderBubble={({ key, ...bubble }) => (
        <MessageBubble key={key} {...conversation} {...bubble} />
      )}
      top={older.state === 'none' ? null : <NextPage state={older.state} onLoad={older.load} />}
      onNearTop={() => {
        if (older.state === 'available') older.load();
      }}
    />
  );
}
