import { useTranslation } from 'react-i18next';

import type { ListEntry } from '../../../api/generated';
import { isOwnId } from '../../../auth/sessionStore';
import { Chip } from '../../../components/common/Chip';
import { PlaceRow } from '../../../components/place/PlaceRow';
import { RemoveButton } from '../../../components/sheets/RemoveButton';
import { toggleVote, useSetListPlace } from '../../../hooks/queries/lists';

type Props = { listId: string; entry: ListEntry; isEditing: boolean };

export function EntryRow({ listId, entry, isEditing }: Props) {
  const { t } = useTranslation();
  const setListPlace = useSetListPlace();
  const { place, addedBy, voteCount, hasVoted } = entry;
  const subtitleKey = addedBy && isOwnId(addedBy.id) ? 'addedByYou' : 'addedBy';
  const subtitle = addedBy
    ? t(`lists.${subtitleKey}`, { username: addedBy.username })
    : undefined;

  const control = isEditing ? (
    <RemoveButton
      key={place.id}
      name={place.title}
      message={t('lists.removePlaceMessage')}
      onConfirm={() =>
        setListPlace.mutate({ listId, placeId: place.id, hasPlace: false })
      }
    />
  ) : (
    <Chip
      icon="arrow-up"
      label={String(voteCount)}
      aria-label={t('lists.vote', { title: place.title, count: voteCount })}
      isSelected={hasVoted}
      onPress={() => toggleVote(entry)}
    />
  );

  return <PlaceRow place={place} subtitle={subtitle} trailing={control} />;
}
