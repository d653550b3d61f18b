import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { SceneIllustration } from '../../../components/illustrations/SceneIllustration';
import { MarkerFrame } from '../../../components/map/MarkerFrame';
import { AvatarStack } from '../../../components/user/Avatar';
import { createThemedStyles, useTheme } from '../../../styles/theme';
import { radii, spacing, userColors } from '../../../styles/tokens';

const [PINK, TEAL, VIOLET] = userColors;

type Scene = ComponentProps<typeof SceneIllustration>['scene'];

/** An invented map on a 300 × 300 canvas. `children` are SVG shapes drawn over it. */
function MapBackdrop({ children }: { children?: ReactNode }) {
  const { colors } = useTheme();
  return (
    <Svg viewBox="0 0 300 300" style={StyleSheet.absoluteFill}>
      <Rect width={300} height={300} fill={colors.mapLand} />
      <Path d="M214 6l92 12v76l-102-14z" fill={colors.mapPark} />
      <Path
        d="M0 52l300 42M0 128l300 42M0 204l300 42M62 0L22 300M138 0L98 300M214 0l-40 300M290 0l-40 300"
        stroke={colors.mapRoad}
        strokeWidth={7}
      />
      <Path
        d="M-10 236q70 8 120 44t90 40"
        stroke={colors.mapWater}
        strokeWidth={34}
        fill="none"
      />
      {children}
    </Svg>
  );
}

function Snapshot({ scene, style }: { scene: Scene; style: ViewStyle }) {
  const styles = useStyles();
  return (
    <View style={[styles.snapshot, style]}>
      <SceneIllustration scene={scene} />
    </View>
  );
}

type CalloutProps = { text: string; style: ViewStyle; children: ReactNode };

function Callout({ text, style, children }: CalloutProps) {
  const styles = useStyles();
  return (
    <View style={[styles.callout, style]}>
      {children}
      <AppText variant="captionBold" allowFontScaling={false}>
        {text}
      </AppText>
    </View>
  );
}

function CreatePlaceIllustration() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <MapBackdrop>
        <Rect
          x={150}
          y={96}
          width={126}
          height={126}
          rx={6}
          fill={PINK}
          fillOpacity={0.35}
          stroke={PINK}
          strokeWidth={3}
        />
      </MapBackdrop>
      <Snapshot scene="street" style={styles.leftSnapshot} />
      <View style={styles.areaMarker}>
        <MarkerFrame badgeIcon="flame">
          <SceneIllustration scene="street" />
        </MarkerFrame>
      </View>
      <Callout text={t('onboarding.samples.proof')} style={styles.lowCallout}>
        <Icon name="camera" size={16} tone="accent" />
      </Callout>
    </>
  );
}

function ExploreIllustration() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <MapBackdrop />
      <Snapshot scene="cafe" style={styles.leftSnapshot} />
      <Snapshot scene="sunset" style={styles.rightSnapshot} />
      <Callout text={t('onboarding.samples.song')} style={styles.highCallout}>
        <Icon name="musical-notes" size={16} tone="violet" />
      </Callout>
      <Callout text={t('onboarding.samples.note')} style={styles.lowCallout}>
        <Icon name="heart" size={16} tone="love" />
      </Callout>
    </>
  );
}

function ActiveCheckinsIllustration() {
  const { t } = useTranslation();
  const styles = useStyles();
  const friends = [
    { displayName: t('onboarding.samples.name'), color: TEAL },
    { displayName: t('onboarding.samples.otherName'), color: VIOLET },
  ].map(user => ({ ...user, id: user.color, username: '', photoKey: null }));

  return (
    <>
      <MapBackdrop>
        <Circle cx={150} cy={135} r={118} fill={TEAL} fillOpacity={0.14} />
        <Circle cx={150} cy={135} r={88} fill={TEAL} fillOpacity={0.22} />
      </MapBackdrop>
      <Snapshot scene="park" style={styles.roundSnapshot} />
      <Callout text={t('onboarding.samples.hereNow')} style={styles.lowCallout}>
        <AvatarStack users={friends} />
      </Callout>
    </>
  );
}

const ILLUSTRATIONS = {
  createPlace: CreatePlaceIllustration,
  explore: ExploreIllustration,
  activeCheckins: ActiveCheckinsIllustration,
};

export type TourTopic = keyof typeof ILLUSTRATIONS;

type Props = { topic: TourTopic; size: number };

export function TourIllustration({ topic, size }: Props) {
  const styles = useStyles();
  const Illustration = ILLUSTRATIONS[topic];
  return (
    <View aria-hidden style={[styles.canvas, { width: size, height: size }]}>
      <Illustration />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingSurface }) => ({
  canvas: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
  },
  snapshot: {
    ...floatingSurface,
    position: 'absolute',
    width: '42%',
    height: '56%',
    overflow: 'hidden',
    borderWidth: 4,
    borderColor: colors.floating,
    borderRadius: radii.card,
  },
  leftSnapshot: { left: '9%', top: '14%', transform: [{ rotate: '-7deg' }] },
  rightSnapshot: { left: '48%', top: '21%', transform: [{ rotate: '6deg' }] },
  roundSnapshot: {
    left: '29%',
    top: '24%',
    height: '42%',
    borderRadius: radii.full,
  },
  areaMarker: {
    position: 'absolute',
    left: '50%',
    top: '32%',
    width: '42%',
    height: '42%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  callout: {
    ...floatingSurface,
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  lowCallout: { alignSelf: 'center', bottom: '7%' },
  highCallout: { right: '6%', top: '7%' },
}));
