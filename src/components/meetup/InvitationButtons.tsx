import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useJoinMeetup, useLeaveMeetup } from '../../hooks/queries/meetups';
import { spacing } from '../../styles/tokens';
import { Button } from '../common/Button';

type Props = { meetup: { id: string; title: string }; isCompact?: boolean };

/** The two answers to a pending invitation. */
export function InvitationButtons({ meetup: { id, title }, isCompact }: Props) {
  const { t } = useTranslation();
  const joinMeetup = useJoinMeetup();
  const declineInvitation = useLeaveMeetup();
  const style = !isCompact && styles.wide;
  return (
    <View style={styles.row}>
      <Button
        requiresNetwork
        isCompact={isCompact}
        label={t('meetups.accept')}
        aria-label={t('meetups.acceptNamed', { title })}
        isLoading={joinMeetup.isPending}
        disabled={declineInvitation.isPending}
        onPress={() => joinMeetup.mutate(id)}
        style={style}
      />
      <Button
        requiresNetwork
        isCompact={isCompact}
        variant="secondary"
        label={t('meetups.declined')}
        aria-label={t('meetups.declineNamed', { title })}
        isLoading={declineInvitation.isPending}
        disabled={joinMeetup.isPending}
        onPress={() => declineInvitation.mutate(id)}
        style={style}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  wide: { flexGrow: 1 },
});
