import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import {
  fixedColors,
  radii,
  sizes,
  spacing,
  userColors,
} from '../../../styles/tokens';

export type UserColor = (typeof userColors)[number];

type Props = { value: string; onChange(color: UserColor): void };

export function ColorPicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('people.color')} style={styles.grid}>
      {userColors.map(color => (
        <View key={color} style={styles.cell}>
          <Touchable
            role="radio"
            label={t(`people.colorNames.${color}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.swatch, { backgroundColor: color }]}
          >
            {color === value && (
              <Icon name="checkmark" size={26} color={fixedColors.white} />
            )}
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  swatch: {
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
