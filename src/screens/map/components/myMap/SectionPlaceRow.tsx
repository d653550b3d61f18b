import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlaceSummary } from '../../../../api/generated';
import { IconButton } from '../../../../components/common/IconButton';
import { PlaceRow } from '../../../../components/place/PlaceRow';
import { useToggleSave } from '../../../../hooks/queries/saves';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useDistanceLabel } from '../../../../hooks/useLocation';
import { formatTime } from '../../../../i18n/format';
import { isPending, useOutbox } from '../../../../outbox/store';
import { sizes, spacing } from '../../../../styles/tokens';
import { getTags, trimTags } from '../../../../utils/tags';
import { joinDetails } from '../../../../utils/text';
import { PrivateNotePill } from './PrivateNotePill';

const MAX_TAG_COUNT = 3;

type Props = {
  section: 'saved' | 'private';
  place: PlaceSummary;
  isHidden?: boolean;
};

export const SectionPlaceRow = memo(function SectionPlaceRowView({
  section,
  place,
  isHidden,
}: Props) {
  const { t } = useTranslation();
  const toggleSave = useToggleSave();
  const isOnline = useIsOnline();
  const distance = useDistanceLabel(place);
  const isWaiting = useOutbox(({ entries }) =>
    entries.some(
      entry =>
        (entry.write.type === 'createPlace' ||
          entry.write.type === 'createPrivatePlace') &&
        entry.write.placeId === place.id &&
        isPending(entry),
    ),
  );
  const noteText = trimTags(place.privateNote ?? '');

  function describePlace(): string {
    if (isWaiting) {
      return t(isOnline ? 'outbox.sending' : 'outbox.waiting');
    }
    if (isHidden) {
      return t('saves.hidden');
    }
    return joinDetails(
      place.publishAt
        ? t('place.publicFrom', { time: formatTime(place.publishAt) })
        : t(`categories.${place.category}`),
      distance,
      getTags(place).slice(0, MAX_TAG_COUNT).join(' '),
    );
  }

  return (
    <View>
      <PlaceRow
        place={place}
        subtitle={describePlace()}
        trailing={
          section === 'saved' && (
            <IconButton
              icon="bookmark"
              label={t('saves.remove', { title: place.title })}
              onPress={() => toggleSave(place)}
              style={styles.removeButton}
            />
          )
        }
      />
      {noteText !== '' && (
        <View style={styles.note}>
          <PrivateNotePill text={noteText} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  removeButton: { marginRight: -spacing.sm },
  note: {
    flexDirection: 'row',
    marginTop: -spacing.sm,
    paddingBottom: spacing.xs,
    paddingLeft: sizes.thumbnail + spacing.md,
  },
});
