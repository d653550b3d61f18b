import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';

import { useTheme } from '../../styles/theme';
import type { ColorName } from '../../styles/tokens';

export type IconName = IoniconsIconName;

type Props = {
  name: IconName;
  size?: number;
  tone?: ColorName;
  /** Overrides `tone`. */
  color?: string;
};

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, tone = 'text', color }: Props) {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]}
    />
  );
}
