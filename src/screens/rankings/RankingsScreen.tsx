import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '../../components/layout/Screen';

type Props = StaticScreenProps<
  { kind?: 'week' | 'city' | 'places' | 'areas' } | undefined
>;

export function RankingsScreen(_props: Props) {
  return <Screen>{null}</Screen>;
}
