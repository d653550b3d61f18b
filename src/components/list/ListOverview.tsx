import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import { ListRow } from '../common/ListRow';
import { describeList } from './describeList';
import { ListBrowser } from './ListBrowser';
import { ListThumbnail } from './ListThumbnail';

type Props = Pick<ComponentProps<typeof ListBrowser>, 'header' | 'filtered'>;

export function ListOverview(props: Props) {
  const navigation = useNavigation();
  const openList = ({ id }: { id: string }) =>
    navigation.navigate('List', { listId: id });

  return (
    <ListBrowser
      {...props}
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
