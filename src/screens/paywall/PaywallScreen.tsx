import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useAccount } from '../../auth/useSession';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { MAX_FREE_SAVE_COUNT } from '../../config/limits';
import { useMyMapPlaces } from '../../hooks/queries/saves';
import { usePlaces } from '../../hooks/queries/summaries';
import { awaitUnlock } from '../../hooks/useUnlockCompletion';
import { spacing } from '../../styles/tokens';
import { PaywallActions } from './components/PaywallActions';
import { PhotoFan } from './components/PhotoFan';

/** `placeId` is the place whose save failed with `save_limit_reached`. */
type Props = StaticScreenProps<{ placeId?: string } | undefined>;

export function PaywallScreen({ route }: Props) {
  const placeId = route.params?.placeId;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPremium } = useAccount();
  const savedPlaces = useMyMapPlaces('saved').data ?? [];
  const places = [...usePlaces(placeId ? [placeId] : []), ...savedPlaces];

  useEffect(() => awaitUnlock(placeId ?? null), [placeId]);
  useEffect(() => {
    if (isPremium) {
      navigation.goBack();
    }
  }, [isPremium, navigation]);

  return (
    <Screen
      variant="tab"
      actions={
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      }
      footer={<PaywallActions />}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <PhotoFan photoKeys={places.flatMap(place => place.photoKey ?? [])} />
        <AppText
          role="heading"
          variant="display"
          isCentered
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {t('purchases.title')}
        </AppText>
        <AppText tone="textSecondary" isCentered>
          {t(placeId ? 'purchases.limitReached' : 'purchases.limitExplained', {
            limit: MAX_FREE_SAVE_COUNT,
          })}
        </AppText>
        <RowGroup>
          <ListRow
            leading={<Icon name="infinite" size={22} tone="accent" />}
            title={t('purchases.unlimitedTitle')}
            subtitle={t('purchases.unlimitedMessage')}
          />
          <ListRow
            leading={<Icon name="card-outline" size={22} tone="accent" />}
            title={t('purchases.payOnceTitle')}
            subtitle={t('purchases.payOnceMessage')}
          />
        </RowGroup>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { maxWidth: 260, alignSelf: 'center' },
});
