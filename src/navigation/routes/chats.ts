import { ChatScreen } from '../../screens/chats/ChatScreen';
import { SendPlaceScreen } from '../../screens/chats/SendPlaceScreen';

export const chatScreens = {
  Chat: { screen: ChatScreen, linking: 'chats/:chatId' },
  SendPlace: SendPlaceScreen,
};
