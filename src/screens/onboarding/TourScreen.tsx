import { Screen } from '../../components/layout/Screen';

export function TourScreen() {
  return <Screen>{null}</Screen>;
}
