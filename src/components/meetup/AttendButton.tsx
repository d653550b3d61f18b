import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MeetupDetail } from '../../api/generated';
import { useJoinMeetup } from '../../hooks/queries/meetups';
import { Button } from '../common/Button';

type Props = { meetup: MeetupDetail; isCompact?: boolean };

/** Opens the meetup's chat, joining first if needed. */
export function AttendButton({ meetup, isCompact }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const joinMeetup = useJoinMeetup();
  const { id, title, chatId } = meetup;

  function openChat(joined: MeetupDetail) {
    if (joined.chatId) {
      // The meetup may have been opened from this chat.
      navigation.navigate('Chat', { chatId: joined.chatId }, { pop: true });
    }
  }

  return chatId ? (
    <Button
      isCompact={isCompact}
      variant={isCompact ? 'secondary' : 'primary'}
      icon="chatbubble-outline"
      label={t(isCompact ? 'meetups.chat' : 'meetups.openChat')}
      aria-label={t('meetups.chatNamed', { title })}
      onPress={() => openChat(meetup)}
    />
  ) : (
    <Button
      requiresNetwork
      isCompact={isCompact}
      label={t(isCompact ? 'meetups.join' : 'meetups.joinMeetup')}
      aria-label={t('meetups.joinNamed', { title })}
      isLoading={joinMeetup.isPending && joinMeetup.variables === id}
      onPress={() => joinMeetup.mutate(id, { onSuccess: openChat })}
    />
  );
}
