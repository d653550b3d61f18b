import { Screen } from '../../components/layout/Screen';

export function FriendsScreen() {
  return <Screen>{null}</Screen>;
}
