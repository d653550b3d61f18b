import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { createThemedStyles } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';
import type { Review } from '../review';

const GROUPS = [
  { name: 'ready', icon: 'checkmark-circle', tone: 'success' },
  { name: 'unlocated', icon: 'help-circle', tone: 'accent' },
  { name: 'duplicates', icon: 'bookmark', tone: 'textTertiary' },
] as const;

type Props = { review: Review };

export function ReviewCard({ review }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const groups = GROUPS.filter(({ name }) => review[name].length > 0);
  const cityNames = useMemo(
    () => [...new Set(review.ready.flatMap(place => place.cityName ?? []))],
    [review],
  );
  const subtitles = {
    ready:
      cityNames[0] &&
      t('imports.inCities', { count: cityNames.length, city: cityNames[0] }),
    unlocated: t('imports.unlocatedHint'),
    duplicates: t('imports.duplicatesHint'),
  };

  return (
    <View style={styles.card}>
      <View style={styles.bar}>
        {groups.map(({ name }) => (
          <View
            key={name}
            style={[
              styles.segment,
              styles[name],
              { flexGrow: review[name].length },
            ]}
          />
        ))}
      </View>
      {groups.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          leading={<Icon name={icon} size={24} tone={tone} />}
          title={t(`imports.${name}`, { count: review[name].length })}
          subtitle={subtitles[name]}
          hasChevron={name !== 'unlocated'}
          trailing={
            name === 'unlocated' && (
              <Button
                isCompact
                variant="secondary"
                label={t('imports.placeNow')}
                onPress={() =>
                  navigation.navigate('ImportPlacement', {
                    source: 'draft',
                    startIndex: 0,
                  })
                }
              />
            )
          }
          onPress={() => navigation.navigate('ImportGroup', { group: name })}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    paddingHorizontal: 14,
    paddingTop: 14,
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  bar: { flexDirection: 'row', gap: 3, marginBottom: spacing.sm },
  segment: { height: 8, flexBasis: 8, borderRadius: radii.full },
  ready: { backgroundColor: colors.success },
  unlocated: { backgroundColor: colors.brand },
  duplicates: { backgroundColor: colors.border },
}));
