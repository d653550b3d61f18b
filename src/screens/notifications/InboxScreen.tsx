import { Screen } from '../../components/layout/Screen';

export function InboxScreen() {
  return <Screen>{null}</Screen>;
}
