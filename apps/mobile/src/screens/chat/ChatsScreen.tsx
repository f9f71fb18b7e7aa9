import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';

export function ChatsScreen(): ReactNode {
  return <Screen title="Chats" />;
}
