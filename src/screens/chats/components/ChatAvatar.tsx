import { StyleSheet, View } from 'react-native';

import type { ChatSummary } from '../../../api/generated';
import { Icon } from '../../../components/common/Icon';
import { Avatar } from '../../../components/user/Avatar';
import { fixedColors, radii, sizes } from '../../../styles/tokens';

type Props = { chat: ChatSummary; size?: number };

export function ChatAvatar({ chat, size = sizes.touchTarget }: Props) {
  if (chat.kind === 'direct') {
    return <Avatar user={chat.peer} size={size} />;
  }
  return (
    <View style={[styles.meetup, { width: size, height: size }]}>
      <Icon name="people" size={size / 2} color={fixedColors.white} />
    </View>
  );
}

const styles = StyleSheet.create({
  meetup: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: fixedColors.meetup,
  },
});
