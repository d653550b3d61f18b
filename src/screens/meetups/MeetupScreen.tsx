import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '../../components/layout/Screen';

type Props = StaticScreenProps<{ meetupId: string }>;

export function MeetupScreen(_props: Props) {
  return <Screen>{null}</Screen>;
}
