import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { UserListItem } from '../../api/generated';
import { useToggleFollow } from '../../hooks/queries/follows';
import { Button } from '../common/Button';

type Props = {
  user: UserListItem;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
};

function getLabelKey({ isFollowee, isFollower }: UserListItem) {
  if (isFollowee) {
    return isFollower ? 'people.friends' : 'people.following';
  }
  return isFollower ? 'people.followBack' : 'people.follow';
}

export function FollowButton({ user, isCompact, style }: Props) {
  const { t } = useTranslation();
  const toggle = useToggleFollow();
  const label = t(getLabelKey(user));
  const icon = user.isFollowee ? 'checkmark' : 'person-add-outline';

  return (
    <Button
      requiresNetwork
      variant={user.isFollowee ? 'secondary' : 'primary'}
      icon={isCompact ? undefined : icon}
      label={label}
      aria-label={t('people.followAction', {
        action: label,
        username: user.username,
      })}
      isCompact={isCompact}
      onPress={() => toggle.mutate(user)}
      style={style}
    />
  );
}
