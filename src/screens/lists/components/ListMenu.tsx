import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListDetail } from '../../../api/generated';
import { useAccount } from '../../../auth/useSession';
import { IconButton } from '../../../components/common/IconButton';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { RenameSheet } from '../../../components/sheets/RenameSheet';
import {
  useDeleteList,
  useRemoveListMember,
  useRenameList,
} from '../../../hooks/queries/lists';

type SheetName = 'menu' | 'rename';

type Props = { list: ListDetail; onEdit(): void };

export function ListMenu({ list, onEdit }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accountId = useAccount().id;
  const renameList = useRenameList(list.id);
  const deleteList = useDeleteList(list.id);
  const removeMember = useRemoveListMember(list.id);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const isOwner = accountId === list.ownerId;
  const closeSheet = () => setOpenSheet(null);
  const leaveOnSuccess = { onSuccess: () => navigation.goBack() };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={list.name}
        items={[
          {
            label: t('chats.sendToChat'),
            icon: 'chatbubble-outline',
            requiresNetwork: true,
            onPress: () =>
              navigation.navigate('SendToChat', { listId: list.id }),
          },
          isOwner && {
            label: t('lists.rename'),
            icon: 'pencil-outline',
            requiresNetwork: true,
            onPress: () => setOpenSheet('rename'),
          },
          list.placeCount > 0 && {
            label: t('lists.removePlaces'),
            icon: 'remove-circle-outline',
            requiresNetwork: true,
            onPress: onEdit,
          },
          list.memberCount > 1 && {
            label: t('lists.leave'),
            icon: 'exit-outline',
            isDestructive: true,
            requiresNetwork: true,
            confirmation: {
              title: t('lists.leaveTitle'),
              message: t(
                isOwner ? 'lists.leaveOwnerMessage' : 'lists.leaveMessage',
              ),
              isLoading: removeMember.isPending,
              onConfirm: () => removeMember.mutate(accountId, leaveOnSuccess),
            },
          },
          isOwner && {
            label: t('lists.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            requiresNetwork: true,
            confirmation: {
              title: t('lists.deleteTitle'),
              message: t('lists.deleteMessage'),
              isLoading: deleteList.isPending,
              onConfirm: () => deleteList.mutate(undefined, leaveOnSuccess),
            },
          },
        ]}
      />
      <RenameSheet
        isOpen={openSheet === 'rename'}
        onClose={closeSheet}
        subject="lists"
        initialName={list.name}
        mutation={renameList}
      />
    </>
  );
}
