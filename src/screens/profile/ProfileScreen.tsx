import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '../../components/layout/Screen';

type Props = StaticScreenProps<{ userId: string }>;

export function ProfileScreen(_props: Props) {
  return <Screen>{null}</Screen>;
}
