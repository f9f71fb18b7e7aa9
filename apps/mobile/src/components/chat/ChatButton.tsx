import type { Card } from '@td/core/api/shapes';
import type { ReactNode } from 'react';
import { useOpenChat } from '../../hooks/useOpenChat';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

interface Props {
  member: Card;
  /** `bar` is the main button of a row; `wide`, one of a column. */
  look: 'bar' | 'wide' | 'icon';
  /** It is the main action. */
  leads?: boolean;
}

export function ChatButton({ member, look, leads = look === 'bar' }: Props): ReactNode {
  const { openChat, isOpening } = useOpenChat();
  const name = t('chat.button.with', { name: member.displayName });
  const onPress = isOpening ? undefined : () => openChat(member);

  return look === 'icon' ? (
    <IconButton icon="chatbubble-outline" label={name} aria-busy={isOpening} onPress={onPress} />
  ) : (
    <Button
      look={leads ? 'primary' : 'secondary'}
      compact={look === 'bar'}
      icon="chatbubble-outline"
      label={t('chat.button.label')}
      aria-label={name}
      busy={isOpening}
      onPress={onPress}
    />
  );
}
