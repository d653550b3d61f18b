import { useTranslation } from 'react-i18next';

import {
  useEndActiveCheckin,
  useOwnActiveCheckin,
} from '../../hooks/queries/checkins';
import { useNow } from '../../hooks/useNow';
import { formatTime } from '../../i18n/format';
import { Banner } from '../common/Banner';
import { TextButton } from '../common/TextButton';

type Props = {
  /** Restricts the banner to a check-in at this place. Without it, the banner floats over a map. */
  placeId?: string;
};

/** Renders while the user has an active check-in that is shared with friends. */
export function ActiveCheckinBanner({ placeId }: Props) {
  const { t } = useTranslation();
  const nowMs = useNow(10_000);
  const checkin = useOwnActiveCheckin().data?.checkin;
  const ending = useEndActiveCheckin();

  if (
    !checkin ||
    Date.parse(checkin.endsAt) <= nowMs ||
    (placeId && placeId !== checkin.place.id)
  ) {
    return null;
  }
  return (
    <Banner
      icon="radio-outline"
      isFloating={!placeId}
      title={t(`place.activeCheckin.${placeId ? 'here' : 'atPlace'}`, {
        title: checkin.place.title,
      })}
      message={t('place.activeCheckin.until', {
        time: formatTime(checkin.endsAt),
      })}
    >
      <TextButton
        label={t('place.activeCheckin.stop')}
        requiresNetwork
        disabled={ending.isPending}
        onPress={() => ending.mutate()}
      />
    </Banner>
  );
}
