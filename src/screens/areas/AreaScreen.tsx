import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '../../components/layout/Screen';

type Props = StaticScreenProps<{ areaId: string }>;

export function AreaScreen(_props: Props) {
  return <Screen>{null}</Screen>;
}
