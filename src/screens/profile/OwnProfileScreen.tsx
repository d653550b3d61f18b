import { Screen } from '../../components/layout/Screen';

export function OwnProfileScreen() {
  return <Screen>{null}</Screen>;
}
