import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Chip } from './Chip';

type Props = {
  label: string;
  values: number[];
  value: number;
  formatValue(value: number): string;
  onChange(value: number): void;
};

/** One choice among numbers, as chips that wrap. */
export function ChipGroup(props: Props) {
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.values.map(value => (
        <Chip
          key={value}
          role="radio"
          label={props.formatValue(value)}
          isSelected={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
});
