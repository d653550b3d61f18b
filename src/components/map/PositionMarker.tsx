import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useNative } from '../../native/NativeCapabilities';
import { useLocationStore } from '../../stores/location';
import { fixedColors, radii } from '../../styles/tokens';
import { roundPosition } from '../../utils/geo';

const SIZE = { width: 44, height: 44 };
const ANCHOR = { x: 0.5, y: 0.5 };

export function PositionMarker() {
  const { t } = useTranslation();
  const { map } = useNative();
  const position = useLocationStore(
    useShallow(({ fix }) => fix && roundPosition(fix, 5)),
  );

  if (!position) {
    return null;
  }
  return (
    <map.Marker
      position={position}
      size={SIZE}
      anchor={ANCHOR}
      label={t('map.yourPosition')}
      contentKey="position"
      zIndex={1}
    >
      <View style={styles.halo}>
        <View style={styles.dot} />
      </View>
    </map.Marker>
  );
}

const styles = StyleSheet.create({
  halo: {
    ...SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: fixedColors.positionHalo,
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: fixedColors.white,
    backgroundColor: fixedColors.position,
  },
});
