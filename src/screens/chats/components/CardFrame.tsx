import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Photo } from '../../../components/common/Photo';
import { Touchable } from '../../../components/common/Touchable';
import { createThemedStyles } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';

const CARD_WIDTH = 250;
const MAX_PHOTO_COUNT = 3;

type Props = {
  photoKeys: (string | null | undefined)[];
  title: string;
  details: string;
  actionLabel: string;
  onPress(): void;
  onLongPress?(): void;
};

export function CardFrame({
  photoKeys,
  title,
  details,
  actionLabel,
  ...pressProps
}: Props) {
  const styles = useStyles();
  const keys = photoKeys.flatMap(key => key ?? []).slice(0, MAX_PHOTO_COUNT);

  return (
    <Touchable
      label={`${title}. ${actionLabel}`}
      accessibilityHint={details}
      style={[styles.frame, styles.card]}
      {...pressProps}
    >
      {keys.length > 0 && (
        <View style={[styles.photos, keys.length > 1 && styles.photoStrip]}>
          {keys.map(key => (
            <Photo key={key} photoKey={key} size="medium" style={styles.fill} />
          ))}
        </View>
      )}
      <View style={styles.caption}>
        <AppText variant="bodyBold" numberOfLines={2}>
          {title}
        </AppText>
        <View style={styles.details}>
          <AppText variant="small" tone="textSecondary" style={styles.text}>
            {details}
          </AppText>
          <AppText variant="smallBold" tone="accent">
            {actionLabel}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

type PlaceholderProps = { icon: IconName; text: string; onLongPress?(): void };

/** With `onLongPress`, a tap calls it too, since the card has no other action. */
export function CardPlaceholder({ icon, text, onLongPress }: PlaceholderProps) {
  const styles = useStyles();
  const content = (
    <View style={[styles.frame, styles.caption, styles.placeholder]}>
      <Icon name={icon} tone="textTertiary" />
      <AppText tone="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
  return onLongPress ? (
    <Touchable
      label={text}
      onPress={onLongPress}
      onLongPress={onLongPress}
      style={styles.bounded}
    >
      {content}
    </Touchable>
  ) : (
    content
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bounded: { maxWidth: '100%' },
  frame: {
    maxWidth: '100%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  card: { width: CARD_WIDTH },
  photos: { aspectRatio: 3 / 2, flexDirection: 'row', gap: 2 },
  photoStrip: { aspectRatio: 2 },
  fill: { flex: 1 },
  caption: { padding: spacing.md },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  placeholder: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
}));
