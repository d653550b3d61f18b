import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InboxMeetup, UserSummary } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { InvitationButtons } from '../../../components/meetup/InvitationButtons';
import { useFollowBack } from '../../../hooks/queries/notifications';
import { spacing } from '../../../styles/tokens';

type FollowBackProps = { entryId: string; user: UserSummary };

export function FollowBackButton({ entryId, user }: FollowBackProps) {
  const { t } = useTranslation();
  const followBack = useFollowBack(entryId);
  const label = t('people.followBack');
  return (
    <View style={styles.row}>
      <Button
        isCompact
        requiresNetwork
        label={label}
        aria-label={t('people.followAction', {
          action: label,
          username: user.username,
        })}
        onPress={() => followBack.mutate(user.id)}
      />
    </View>
  );
}

export function InvitationAnswer({ meetup }: { meetup: InboxMeetup }) {
  const { t } = useTranslation();
  const { isAttending, isDeclined } = meetup;
  return (
    <View style={styles.row}>
      {isAttending || isDeclined ? (
        <AppText
          variant="smallBold"
          tone={isAttending ? 'success' : 'textSecondary'}
        >
          {t(isAttending ? 'meetups.youAreGoing' : 'meetups.youDeclined')}
        </AppText>
      ) : (
        <InvitationButtons isCompact meetup={meetup} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: spacing.sm },
});
