import { View } from 'react-native';

import type { ChatSummary } from '../../api/generated';
import { Icon } from '../common/Icon';
import { Avatar } from '../user/Avatar';
import { createThemedStyles } from '../../styles/theme';
import { fixedColors, radii, sizes } from '../../styles/tokens';

type Props = { chat: Pick<ChatSummary, 'kind' | 'peer'>; size?: number };

export function ChatAvatar({ chat, size = sizes.touchTarget }: Props) {
  const styles = useStyles();
  const dimensions = { width: size, height: size };
  switch (chat.kind) {
    case 'direct':
      return <Avatar user={chat.peer} size={size} />;
    case 'list':
      return (
        <View style={[styles.frame, styles.list, dimensions]}>
          <Icon name="chatbubbles-outline" size={size / 2} />
        </View>
      );
    case 'meetup':
      return (
        <View style={[styles.frame, styles.meetup, dimensions]}>
          <Icon name="people" size={size / 2} color={fixedColors.white} />
        </View>
      );
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center' },
  list: {
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceSecondary,
  },
  meetup: { borderRadius: radii.full, backgroundColor: fixedColors.meetup },
}));
