import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Visibility } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { createThemedStyles } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';
import { usePublishPreferences, type Audience } from '../placeDraft';

/** The card does not scroll, so larger text would leave no room for the form. */
const MAX_FONT_SCALE = 1.3;
/** In a narrower window, the segments need the width of their row's label. */
const MIN_LABELED_WIDTH = 360;

type Props = {
  audience: Audience;
  /** The formatted time at which a delayed place would appear. */
  publishTime: string;
  /** Why the place cannot be public. Replaces the sentence. */
  refusal: string | null;
  onVisibilityChange(visibility: Visibility): void;
};

/** The visibility and publication delay of a new place, with a sentence that explains them. */
export function AudienceCard({
  audience: { visibility, isDelayed },
  publishTime,
  refusal,
  onVisibilityChange,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const isPublic = visibility === 'public';
  const timing = isDelayed ? 'later' : 'now';
  const key = `createPlace.audience.${isPublic ? timing : 'private'}` as const;

  return (
    <View style={styles.card}>
      {!isKeyboardVisible && (
        <View style={styles.choices}>
          <ChoiceRow label={t('createPlace.who')}>
            <SegmentedControl
              label={t('createPlace.visibility')}
              options={[
                {
                  value: 'public',
                  icon: 'earth',
                  label: t('createPlace.public'),
                },
                {
                  value: 'private',
                  icon: 'lock-closed-outline',
                  label: t('createPlace.private'),
                },
              ]}
              value={visibility}
              onChange={onVisibilityChange}
            />
          </ChoiceRow>
          {isPublic && !refusal && (
            <ChoiceRow label={t('createPlace.when')}>
              <SegmentedControl
                label={t('createPlace.timing')}
                options={[
                  {
                    value: 'now',
                    icon: 'flash-outline',
                    label: t('createPlace.publishNow'),
                  },
                  {
                    value: 'later',
                    icon: 'time-outline',
                    label: t('createPlace.publishLater'),
                  },
                ]}
                value={timing}
                onChange={value =>
                  usePublishPreferences.setState({
                    isDelayed: value === 'later',
                  })
                }
              />
            </ChoiceRow>
          )}
        </View>
      )}
      <View
        role={refusal ? 'alert' : 'status'}
        style={[styles.summary, !isPublic && styles.privateSummary]}
      >
        {refusal ? (
          <Icon name="alert-circle-outline" size={20} tone="danger" />
        ) : (
          <Icon
            name={isPublic ? 'eye-outline' : 'lock-closed-outline'}
            size={20}
            tone={isPublic ? 'accent' : 'own'}
          />
        )}
        <AppText
          variant="small"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.fill}
        >
          {refusal ?? (
            <>
              <AppText
                variant="smallBold"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {t(`${key}.subject`, { time: publishTime })}
              </AppText>{' '}
              {t(`${key}.rest`)}
            </>
          )}
        </AppText>
      </View>
    </View>
  );
}

type ChoiceRowProps = { label: string; children: ReactNode };

function ChoiceRow({ label, children }: ChoiceRowProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {width >= MIN_LABELED_WIDTH * fontScale && (
        <AppText variant="bodyBold" style={styles.rowLabel}>
          {label}
        </AppText>
      )}
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  choices: { gap: spacing.xs, padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  rowLabel: { minWidth: 60, paddingHorizontal: 6 },
  fill: { flex: 1 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    backgroundColor: colors.accentTint,
  },
  privateSummary: { backgroundColor: colors.ownTint },
}));
