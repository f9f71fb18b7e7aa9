import type { ConversationDetail } from '@td/core/api/chat';
import type { ReactNode } from 'react';
import { useEntitlement } from '../../hooks/useEntitlement';
import { t } from '../../i18n';
import { openUpgrade } from '../../store/upgrade';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { Composer } from './Composer';

interface Props {
  conversationId: string;
  /** Undefined until it has loaded. A VIP can write meanwhile, and offline. */
  conversation: ConversationDetail | undefined;
  onSent: () => void;
}

function Note({ children }: { children: string }): ReactNode {
  return (
    <Text preset="small" color="textSoft" centered>
      {children}
    </Text>
  );
}

/** The send field, or why there is none. */
export function ConversationFooter({ conversationId, conversation, onSent }: Props): ReactNode {
  const { vip } = useEntitlement();

  if (conversation?.chat === 'closed') {
    const { status, displayName } = conversation.member;
    return (
      <Note>
        {status === 'visible'
          ? t('chat.button.closed', { name: displayName })
          : t(`chat.composer.${status}`)}
      </Note>
    );
  }
  if (vip) return <Composer conversationId={conversationId} onSent={onSent} />;
  if (!conversation) return null;
  return (
    <>
      <Note>{t('chat.composer.upgrade')}</Note>
      <Button label={t('chat.composer.upgradeAction')} onPress={() => openUpgrade('chat')} />
    </>
  );
}
