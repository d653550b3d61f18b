import { Screen } from '../../components/layout/Screen';

export function ChatsScreen() {
  return <Screen>{null}</Screen>;
}
