import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/common/IconButton';
import { PagedList } from '../../../components/common/PagedList';
import { TextButton } from '../../../components/common/TextButton';
import { Screen } from '../../../components/layout/Screen';
import { getId, type PagedQuery } from '../../../hooks/useResource';
import { CONTENT_KINDS, type ContentKind } from '../contentKinds';
import { useAddContentAction } from '../hooks/useAddContentAction';
import { PreviewSection } from './PreviewSection';

type Props<Item> = {
  kind: ContentKind;
  placeId: string;
  query: PagedQuery<Item>;
  renderRow(item: Item): ReactElement;
};

export function ContentSection<Item extends { id: string }>({
  kind,
  placeId,
  query,
  renderRow,
}: Props<Item>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { previewCount, listRoute } = CONTENT_KINDS[kind];

  return (
    <PreviewSection
      title={t(`place.${kind}.title`)}
      action={useAddContentAction(kind, placeId)}
      query={query}
      emptyHint={t('place.noneYet')}
    >
      {items => (
        <>
          {items.slice(0, previewCount).map(item => (
            <Fragment key={item.id}>{renderRow(item)}</Fragment>
          ))}
          {items.length > previewCount && (
            <TextButton
              label={t(`place.${kind}.seeAll`)}
              onPress={() => navigation.navigate(listRoute, { placeId })}
            />
          )}
        </>
      )}
    </PreviewSection>
  );
}

export function ContentListScreen<Item extends { id: string }>({
  kind,
  placeId,
  query,
  renderRow,
}: Props<Item>) {
  const { t } = useTranslation();
  const addAction = useAddContentAction(kind, placeId);

  return (
    <Screen
      title={t(`place.${kind}.title`)}
      actions={<IconButton icon="add" {...addAction} />}
    >
      <PagedList
        query={query}
        keyExtractor={getId}
        renderItem={({ item }) => renderRow(item)}
        empty={{
          icon: CONTENT_KINDS[kind].icon,
          title: t(`place.${kind}.empty`),
          message: t(`place.${kind}.emptyMessage`),
          action: addAction,
        }}
      />
    </Screen>
  );
}
