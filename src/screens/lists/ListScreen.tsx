import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '../../components/layout/Screen';

type Props = StaticScreenProps<{ listId: string }>;

export function ListScreen(_props: Props) {
  return <Screen>{null}</Screen>;
}
