import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { MaxFontScaleContext } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { useSetMapBottomInset } from '../../../components/map/bottomInset';
import { usePermission } from '../../../hooks/usePermission';
import { useLocationStore } from '../../../stores/location';
import { focusMap, setMapMode, useMapStore } from '../../../stores/map';
import { showToast } from '../../../stores/toasts';
import { createThemedStyles } from '../../../styles/theme';
import { MAX_MAP_FONT_SCALE, radii, spacing } from '../../../styles/tokens';
import { NEIGHBORHOOD_ZOOM } from '../hooks/useInitialCentering';
import { useIsMapCompact } from '../../../hooks/useIsMapCompact';

type Props = { children?: ReactNode };

/** The bottom of the map: the area and locate buttons, above a mode's cards. */
export function MapDock({ children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const setMapBottomInset = useSetMapBottomInset();
  const isCompact = useIsMapCompact();
  const permission = usePermission('location');
  const isAreaMode = useMapStore(state => state.mode.type === 'areas');

  function centerOnUser() {
    const { fix } = useLocationStore.getState();
    if (permission.status !== 'granted') {
      permission.request();
    } else if (fix) {
      focusMap({ positions: [fix], maxZoom: NEIGHBORHOOD_ZOOM });
    } else {
      showToast({ kind: 'info', message: t('map.locating') });
    }
  }

  return (
    <View style={styles.dock}>
      <View style={[styles.buttons, isCompact && styles.buttonRow]}>
        <IconButton
          role="switch"
          aria-checked={isAreaMode}
          variant={isAreaMode ? 'filled' : 'floating'}
          icon={isAreaMode ? 'flag' : 'flag-outline'}
          label={t('map.areaMode')}
          onPress={() => setMapMode({ type: isAreaMode ? 'explore' : 'areas' })}
        />
        <IconButton
          variant="floating"
          icon="navigate-outline"
          label={t('map.locate')}
          onPress={centerOnUser}
        />
      </View>
      <View
        style={styles.cards}
        onLayout={({ nativeEvent: { layout } }) =>
          setMapBottomInset(layout.height + spacing.md)
        }
      >
        <MaxFontScaleContext value={MAX_MAP_FONT_SCALE}>
          {children}
        </MaxFontScaleContext>
      </View>
    </View>
  );
}

type MapCardProps = { style?: StyleProp<ViewStyle>; children: ReactNode };

export function MapCard({ style, children }: MapCardProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]}>{children}</View>;
}

const useStyles = createThemedStyles(({ floatingSurface }) => ({
  dock: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  buttons: { alignSelf: 'flex-end', gap: spacing.sm, marginBottom: spacing.xs },
  cards: { gap: spacing.sm, pointerEvents: 'box-none' },
  buttonRow: { flexDirection: 'row' },
  card: {
    ...floatingSurface,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.card,
  },
}));
