import { SupportScreen } from './SupportScreen';
import { ConversationScreen, SupportChatScreen } from './chatScreens';

export const supportScreens = {
  Conversation: ConversationScreen,
  Support: SupportScreen,
  SupportChat: SupportChatScreen,
};
