import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '../../components/layout/Screen';

type Props = StaticScreenProps<{ text?: string } | undefined>;

export function SearchScreen(_props: Props) {
  return <Screen>{null}</Screen>;
}
