import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { PhotoPager } from './components/PhotoPager';

type Props = StaticScreenProps<{ photoKeys: string[]; initialIndex?: number }>;

export function PhotoViewerScreen({ route }: Props) {
  const { photoKeys, initialIndex = 0 } = route.params;
  const [index, setIndex] = useState(initialIndex);
  return (
    <PhotoPager photoKeys={photoKeys} index={index} onIndexChange={setIndex} />
  );
}
