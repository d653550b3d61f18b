import { Screen } from '../../components/layout/Screen';

export function PrivacyScreen() {
  return <Screen>{null}</Screen>;
}
