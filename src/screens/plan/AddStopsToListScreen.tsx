import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PlanDetail } from '../../api/generated';
import { Banner } from '../../components/common/Banner';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/layout/Screen';
import { describeList } from '../../components/list/describeList';
import { ListBrowser } from '../../components/list/ListBrowser';
import { ListThumbnail } from '../../components/list/ListThumbnail';
import { useAddListPlaces } from '../../hooks/queries/lists';
import { showToast } from '../../stores/toasts';
import { spacing } from '../../styles/tokens';
import { PlanLoader } from './components/PlanLoader';
import { listPlaces, listPublicPlaces } from './planStops';

type Props = StaticScreenProps<{ planId: string }>;

export function AddStopsToListScreen({ route }: Props) {
  return (
    <PlanLoader planId={route.params.planId}>
      {plan => <ListChoice plan={plan} />}
    </PlanLoader>
  );
}

function ListChoice({ plan }: { plan: PlanDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addPlaces = useAddListPlaces();
  const placeIds = listPublicPlaces(plan.days).map(place => place.id);

  function addStops({ id: listId, name }: { id: string; name: string }) {
    function openList() {
      navigation.dispatch(StackActions.replace('List', { listId }));
      showToast({ message: t('lists.added', { name }) });
    }
    if (!addPlaces.isPending) {
      addPlaces.mutate({ listId, placeIds }, { onSuccess: openList });
    }
  }

  return (
    <Screen title={t('plans.addToListTitle', { count: placeIds.length })}>
      {placeIds.length < listPlaces(plan.days).length && (
        <Banner
          icon="lock-closed-outline"
          title={t('plans.privateStopsLeftOut')}
          style={styles.banner}
        />
      )}
      <ListBrowser
        onCreated={addStops}
        renderList={list => (
          <ListRow
            requiresNetwork
            title={list.name}
            subtitle={describeList(list)}
            leading={<ListThumbnail photoKey={list.coverPhotoKeys[0]} />}
            onPress={() => addStops(list)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
