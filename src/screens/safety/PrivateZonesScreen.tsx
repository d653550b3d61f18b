import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { StateView } from '../../components/common/StateView';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { formatDistanceLimit } from '../../i18n/format';
import { usePrivateZones } from '../../stores/privateZones';

export function PrivateZonesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const zones = usePrivateZones(state => state.zones);
  const addAction = {
    label: t('privateZones.add'),
    onPress: () => navigation.navigate('PrivateZone', {}),
  };

  if (zones.length === 0) {
    return (
      <Screen title={t('privateZones.title')}>
        <StateView
          icon="home"
          title={t('privateZones.emptyTitle')}
          message={t('privateZones.explanation')}
          action={addAction}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('privateZones.title')}
      footer={<Button icon="add" {...addAction} />}
    >
      <ScrollBody>
        <RowGroup>
          {zones.map(({ id, name, radiusM }) => (
            <ListRow
              key={id}
              hasChevron
              icon="lock-closed-outline"
              title={name}
              subtitle={t('privateZones.within', {
                radius: formatDistanceLimit(radiusM),
              })}
              onPress={() => navigation.navigate('PrivateZone', { zoneId: id })}
            />
          ))}
        </RowGroup>
        <AppText variant="small" tone="textSecondary">
          {t('privateZones.explanation')}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
