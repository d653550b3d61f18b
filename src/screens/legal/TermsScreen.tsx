import { Screen } from '../../components/layout/Screen';

export function TermsScreen() {
  return <Screen>{null}</Screen>;
}
