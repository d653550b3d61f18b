import { View } from 'react-native';

import type { UserSummary } from '../../api/generated';
import { createThemedStyles } from '../../styles/theme';
import { fixedColors, radii, sizes } from '../../styles/tokens';
import { getInitial } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Photo } from '../common/Photo';

type AvatarProps = {
  /** Null draws an anonymous avatar. */
  user: Pick<UserSummary, 'displayName' | 'photoKey' | 'color'> | null;
  size?: number;
  onLoadEnd?(): void;
};

export function Avatar({
  user,
  size = sizes.touchTarget,
  onLoadEnd,
}: AvatarProps) {
  const styles = useStyles();
  const shape = [styles.circle, { width: size, height: size }];

  if (user?.photoKey) {
    return (
      <Photo
        photoKey={user.photoKey}
        size={size > 64 ? 'medium' : 'small'}
        style={shape}
        onLoadEnd={onLoadEnd}
      />
    );
  }
  return (
    <View aria-hidden style={[shape, user && { backgroundColor: user.color }]}>
      {user ? (
        <AppText
          variant="subhead"
          color={fixedColors.white}
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
        >
          {getInitial(user.displayName)}
        </AppText>
      ) : (
        <Icon name="person" size={size * 0.5} tone="textTertiary" />
      )}
    </View>
  );
}

type AvatarStackProps = { users: UserSummary[]; size?: number };

/** The first three users, overlapping. */
export function AvatarStack({ users, size = 24 }: AvatarStackProps) {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {users.slice(0, 3).map((user, index) => (
        <View
          key={user.id}
          style={[styles.stackItem, index > 0 && { marginLeft: -size / 3 }]}
        >
          <Avatar user={user} size={size} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.skeleton,
  },
  stack: { flexDirection: 'row' },
  stackItem: {
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.full,
  },
}));
