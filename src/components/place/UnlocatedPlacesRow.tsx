import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnlocatedCount } from '../../hooks/queries/imports';
import { spacing } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** Leads to the imported places that need a position. Renders nothing when there are none. */
export function UnlocatedPlacesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnlocatedCount();

  return (
    count > 0 && (
      <View style={styles.container}>
        <RowGroup>
          <ListRow
            leading={<Icon name="help-circle" size={24} tone="accent" />}
            title={t('imports.unlocated', { count })}
            subtitle={t('imports.waitingHint')}
            hasChevron
            onPress={() => navigation.navigate('UnlocatedPlaces')}
          />
        </RowGroup>
      </View>
    )
  );
}

const styles = StyleSheet.create({ container: { marginTop: spacing.sm } });
