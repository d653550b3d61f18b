import { ChatPlacePickerScreen } from '../../screens/chats/ChatPlacePickerScreen';
import { ChatRequestsScreen } from '../../screens/chats/ChatRequestsScreen';
import { ChatScreen } from '../../screens/chats/ChatScreen';
import { ClosedChatsScreen } from '../../screens/chats/ClosedChatsScreen';
import { NewChatScreen } from '../../screens/chats/NewChatScreen';
import { SendToChatScreen } from '../../screens/chats/SendToChatScreen';

export const chatScreens = {
  Chat: { screen: ChatScreen, linking: 'chats/:chatId' },
  ChatPlacePicker: ChatPlacePickerScreen,
  ChatRequests: ChatRequestsScreen,
  ClosedChats: ClosedChatsScreen,
  NewChat: NewChatScreen,
  SendToChat: SendToChatScreen,
};
