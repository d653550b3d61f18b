import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '../../components/layout/Screen';

type Props = StaticScreenProps<{ chatId: string }>;

export function ChatScreen(_props: Props) {
  return <Screen>{null}</Screen>;
}
