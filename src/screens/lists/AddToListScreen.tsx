import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '../../components/layout/Screen';

type Props = StaticScreenProps<{ placeId: string }>;

export function AddToListScreen(_props: Props) {
  return <Screen>{null}</Screen>;
}
