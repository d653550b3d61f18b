import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '../../components/layout/Screen';

type Props = StaticScreenProps<{ photoKeys: string[]; initialIndex?: number }>;

export function PhotoViewerScreen(_props: Props) {
  return <Screen>{null}</Screen>;
}
