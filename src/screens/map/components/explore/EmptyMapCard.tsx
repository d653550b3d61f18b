import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../../auth/useSession';
import { Button } from '../../../../components/common/Button';
import { StateView } from '../../../../components/common/StateView';
import { useShareProfile } from '../../../../hooks/useShareLink';
import { radii, spacing } from '../../../../styles/tokens';
import { useIsMapCompact } from '../../../../hooks/useIsMapCompact';
import { MapCard } from '../MapDock';
import { MapNotice } from './MapNotice';

export function EmptyMapCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsMapCompact();
  const shareProfile = useShareProfile(useAccount());
  const title = t('map.emptyTitle');
  const dropAction = {
    label: t('map.emptyAction'),
    onPress: () => navigation.navigate('CreatePlace'),
  };
  const actions = (
    <View style={styles.actions}>
      {isCompact && (
        <Button
          isCompact
          label={t('map.emptyDrop')}
          aria-label={dropAction.label}
          style={styles.action}
          onPress={dropAction.onPress}
        />
      )}
      <Button
        requiresNetwork
        isCompact={isCompact}
        variant="secondary"
        icon={isCompact ? undefined : 'person-add-outline'}
        label={t('map.emptyInvite')}
        style={styles.action}
        onPress={shareProfile}
      />
      <Button
        isCompact={isCompact}
        variant="secondary"
        icon={isCompact ? undefined : 'download-outline'}
        label={t('map.emptyImport')}
        style={styles.action}
        onPress={() => navigation.navigate('Import')}
      />
    </View>
  );

  if (isCompact) {
    return <MapNotice title={title}>{actions}</MapNotice>;
  }
  return (
    <MapCard style={styles.largeCard}>
      <View style={styles.content}>
        <StateView
          icon="camera"
          title={title}
          message={t('map.emptyMessage')}
          action={dropAction}
          style={styles.state}
        />
        {actions}
      </View>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  largeCard: { borderRadius: radii.sheet },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  state: { paddingHorizontal: 0, paddingVertical: 0 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  action: { flexGrow: 1 },
});
