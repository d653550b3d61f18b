import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { RowGroup } from '../../../components/common/RowGroup';
import { PlaceRow } from '../../../components/place/PlaceRow';
import { useDuplicateCandidates } from '../../../hooks/queries/places';
import { spacing } from '../../../styles/tokens';
import type { Position } from '../../../utils/geo';

type Props = { position: Position };

export function DuplicatePrompt({ position }: Props) {
  const { t } = useTranslation();
  const { data: places = [] } = useDuplicateCandidates(position);

  if (places.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      <AppText role="heading" variant="subhead" style={styles.title}>
        {t('createPlace.duplicatesTitle')}
      </AppText>
      <AppText variant="small" tone="textSecondary">
        {t('createPlace.duplicatesMessage')}
      </AppText>
      {places.slice(0, 3).map(place => (
        <PlaceRow key={place.id} place={place} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ title: { paddingTop: spacing.sm } });
