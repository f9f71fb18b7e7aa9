import { ConversationScreen } from '../../screens/chat/ConversationScreen';
import { useIsMember } from '../stages';

export const chatRoutes = {
  Conversation: {
    screen: ConversationScreen,
    if: useIsMember,
    linking: 'conversations/:conversationId',
  },
};
