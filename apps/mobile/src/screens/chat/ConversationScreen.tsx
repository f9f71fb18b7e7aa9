import type { StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { ConversationFooter } from '../../components/chat/ConversationFooter';
import { ConversationMenu } from '../../components/chat/ConversationMenu';
import { ConversationTitle } from '../../components/chat/ConversationTitle';
import { Thread } from '../../components/chat/Thread';
import type { ThreadHandle } from '../../components/chat/ThreadList';
import { ThreadPlaceholder } from '../../components/chat/ThreadPlaceholder';
import { Divider } from '../../components/common/Gradient';
import { Screen } from '../../components/common/Screen';
import { useThread } from '../../hooks/useThread';
import { t } from '../../i18n';
import { partnerName } from '../../i18n/chat';

export function ConversationScreen({
  route,
}: StaticScreenProps<{ conversationId: string }>): ReactNode {
  const { conversationId } = route.params;
  // A notification can put another conversation in this screen's place.
  return <Conversation key={conversationId} id={conversationId} />;
}

function Conversation({ id }: { id: string }): ReactNode {
  const thread = useThread(id);
  const list = useRef<ThreadHandle>(null);
  const { status, conversation, bubbles, older } = thread;

  return (
    <Screen
      back
      layout="fill"
      title={
        conversation ? (
          <ConversationTitle conversationId={id} member={conversation.member} />
        ) : (
          t('chat.button.label')
        )
      }
      action={
        conversation && (
          <ConversationMenu member={conversation.member} matched={conversation.matched} />
        )
      }
      footer={
        status !== 'unavailable' && (
          <ConversationFooter
            conversationId={id}
            conversation={conversation}
            onSent={() => list.current?.showNewest()}
          />
        )
      }
    >
      <Divider />
      <ThreadPlaceholder thread={thread} />
      {bubbles.length > 0 && (
        <Thread
          ref={list}
          conversationId={id}
          partnerName={conversation ? partnerName(conversation.member) : ''}
          bubbles={bubbles}
          older={older}
        />
      )}
    </Screen>
  );
}
