import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';

export function ConversationScreen(
  _props: StaticScreenProps<{ conversationId: string }>,
): ReactNode {
  return <Screen title="Conversation" back />;
}
