import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLeaveMeetup } from '../../hooks/queries/meetups';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

type Props = { meetupId: string; isOpen: boolean; onClose(): void };

export function LeaveMeetupSheet({ meetupId, ...sheetProps }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The meetup's chat may be the screen below, and is no longer readable.
  const leaveMeetup = useLeaveMeetup(() =>
    navigation.dispatch(StackActions.popToTop()),
  );
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('meetups.leaveTitle')}
      message={t('meetups.leaveMessage')}
      confirm={{
        label: t('meetups.leave'),
        requiresNetwork: true,
        isLoading: leaveMeetup.isPending,
        onPress: () => leaveMeetup.mutate(meetupId),
      }}
    />
  );
}
