import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { sizes, type ColorName } from '../../styles/tokens';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & { tone?: ColorName };

/** A short accent-colored action, such as "See all". */
export function TextButton({ tone = 'accent', style, ...props }: Props) {
  const isOffline = !useIsOnline() && props.requiresNetwork;
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <AppText variant="smallBold" tone={isOffline ? 'textTertiary' : tone}>
        {props.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
