import type { Card } from '@td/core/api/shapes';
import type { ReactNode } from 'react';
import { useOpenChat } from '../../hooks/useOpenChat';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

interface Props {
  member: Card;
  /** `bar` is the main button of a row; `lead`, of a column; `wide`, a lesser one of a column. */
  look: 'bar' | 'lead' | 'wide' | 'icon';
}

export function ChatButton({ member, look }: Props): ReactNode {
  const { openChat, isOpening } = useOpenChat();
  const name = t('chat.button.with', { name: member.displayName });
  const onPress = isOpening ? undefined : () => openChat(member);

  return look === 'icon' ? (
    <IconButton icon="chatbubble-outline" label={name} aria-busy={isOpening} onPress={onPress} />
  ) : (
    <Button
      look={look === 'wide' ? 'secondary' : 'primary'}
      compact={look === 'bar'}
      icon="chatbubble-outline"
      label={t('chat.button.label')}
      aria-label={name}
      busy={isOpening}
      onPress={onPress}
    />
  );
}
