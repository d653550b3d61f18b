import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ListSummary } from '../../api/generated';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { Touchable } from '../../components/common/Touchable';
import { Screen } from '../../components/layout/Screen';
import { describeList } from '../../components/list/describeList';
import { ListBrowser } from '../../components/list/ListBrowser';
import { ListThumbnail } from '../../components/list/ListThumbnail';
import { useSetListPlace } from '../../hooks/queries/lists';
import { showToast } from '../../stores/toasts';

type Props = StaticScreenProps<{ placeId: string }>;

export function AddToListScreen({ route }: Props) {
  const { placeId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setListPlace = useSetListPlace();

  function renderList(list: ListSummary) {
    const { id: listId, name, hasPlace } = list;
    return (
      <Touchable
        requiresNetwork
        role="checkbox"
        aria-checked={hasPlace}
        label={name}
        onPress={() =>
          setListPlace.mutate({ listId, placeId, hasPlace: !hasPlace })
        }
      >
        <ListRow
          title={name}
          subtitle={describeList(list)}
          leading={<ListThumbnail photoKey={list.coverPhotoKeys[0]} />}
          trailing={
            <Icon
              name={hasPlace ? 'checkmark-circle' : 'ellipse-outline'}
              size={28}
              tone={hasPlace ? 'text' : 'textTertiary'}
            />
          }
        />
      </Touchable>
    );
  }

  return (
    <Screen
      title={t('lists.addToList')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <ListBrowser
        placeId={placeId}
        renderList={renderList}
        onCreated={({ name }) =>
          showToast({ message: t('lists.added', { name }) })
        }
      />
    </Screen>
  );
}
