import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '../../components/layout/Screen';

type Props = StaticScreenProps<{ planId: string }>;

export function PlanScreen(_props: Props) {
  return <Screen>{null}</Screen>;
}
