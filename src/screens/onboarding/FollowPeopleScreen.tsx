import { Screen } from '../../components/layout/Screen';

export function FollowPeopleScreen() {
  return <Screen>{null}</Screen>;
}
