import { Screen } from '../../components/layout/Screen';

export function DiscoverScreen() {
  return <Screen>{null}</Screen>;
}
