import { useNavigation, useRoute } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionStore } from '../../auth/sessionStore';
import { useIsOnline } from '../../hooks/useIsOnline';
import { hasProblem, isPending, useOutbox } from '../../outbox/store';
import type { OutboxWrite } from '../../outbox/writes';
import { Banner } from '../common/Banner';
import { TextButton } from '../common/TextButton';

type Props = Pick<ComponentProps<typeof Banner>, 'isFloating' | 'style'> & {
  /** For a screen that shows the entries of this type itself. */
  ignoredType?: OutboxWrite['type'];
};

/** Shows the offline state or the unsent entries, and opens the outbox. */
export function SyncBanner({ ignoredType, ...props }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isOnboarded = useSessionStore(
    ({ session }) => session?.account.onboardingStep === 'done',
  );
  const isOutboxOpen = useRoute().name === 'Outbox';
  const count = useOutbox(
    ({ entries }) =>
      entries.filter(
        entry =>
          entry.write.type !== ignoredType &&
          (hasProblem(entry) || (isPending(entry) && !isOnline)),
      ).length,
  );
  const hasLink = count > 0 && isOnboarded && !isOutboxOpen;
  const openOutbox = () => navigation.navigate('Outbox');

  if (!isOnline) {
    return (
      <Banner
        icon="cloud-offline-outline"
        title={t('common.offlineBannerTitle')}
        message={t('common.offlineBannerMessage')}
        {...props}
      >
        {hasLink && (
          <TextButton
            label={t('outbox.waitingCount', { count })}
            onPress={openOutbox}
          />
        )}
      </Banner>
    );
  }
  return (
    hasLink && (
      <Banner
        icon="alert-circle-outline"
        title={t('outbox.notSentCount', { count })}
        {...props}
      >
        <TextButton label={t('outbox.review')} onPress={openOutbox} />
      </Banner>
    )
  );
}
