import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAreaAt } from '../../hooks/queries/areas';
import { spacing } from '../../styles/tokens';
import type { Position } from '../../utils/geo';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

type Props = { position: Position };

/** Shows only when a fresh answer says that one more place at `position` takes its area. */
export function TakeoverHint({ position }: Props) {
  const { t } = useTranslation();
  const { data: area, isFetchedAfterMount, isSuccess } = useAreaAt(position);

  if (!isSuccess || !isFetchedAfterMount || area.requiredPlaceCount !== 1) {
    return null;
  }
  return (
    <View role="status" style={styles.hint}>
      <Icon name="flag" size={14} tone="accent" />
      <AppText variant="smallBold" tone="accent" style={styles.text}>
        {t('areas.takeoverHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
