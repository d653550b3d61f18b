import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../common/ListRow';
import { describeList } from './describeList';
import { ListBrowser } from './ListBrowser';
import { ListThumbnail } from './ListThumbnail';

export function ListOverview() {
  const navigation = useNavigation();
  const openList = ({ id }: { id: string }) =>
    navigation.navigate('List', { listId: id });

  return (
    <ListBrowser
      onCreated={openList}
      renderList={list => (
        <ListRow
          hasChevron
          title={list.name}
          subtitle={describeList(list)}
          leading={<ListThumbnail photoKey={list.coverPhotoKeys[0]} />}
          onPress={() => openList(list)}
        />
      )}
    />
  );
}
