import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanDetail } from '../../../api/generated';
import { IconButton } from '../../../components/common/IconButton';
import { formatPlanTitle } from '../../../components/plan/planTitle';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { RenameSheet } from '../../../components/sheets/RenameSheet';
import { useDeletePlan, useRenamePlan } from '../../../hooks/queries/plans';
import { showToast } from '../../../stores/toasts';
import { listPublicPlaces } from '../planStops';

type SheetName = 'menu' | 'rename';

export function PlanMenu({ plan }: { plan: PlanDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const planId = plan.id;
  const renamePlan = useRenamePlan(planId);
  const deletePlan = useDeletePlan(planId);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const title = formatPlanTitle(plan);
  const hasPublicStop = listPublicPlaces(plan.days).length > 0;
  const closeSheet = () => setOpenSheet(null);

  function handleDeleted() {
    navigation.goBack();
    showToast({ message: t('plans.deleted') });
  }

  return (
    <>
      <IconButton
        variant="floating"
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={title}
        items={[
          {
            label: t('plans.rename'),
            icon: 'pencil-outline',
            requiresNetwork: true,
            onPress: () => setOpenSheet('rename'),
          },
          hasPublicStop && {
            label: t('chats.sendToChat'),
            icon: 'chatbubble-outline',
            requiresNetwork: true,
            onPress: () => navigation.navigate('SendToChat', { planId }),
          },
          hasPublicStop && {
            label: t('plans.addToList'),
            icon: 'albums-outline',
            requiresNetwork: true,
            onPress: () => navigation.navigate('AddStopsToList', { planId }),
          },
          {
            label: t('plans.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            requiresNetwork: true,
            confirmation: {
              title: t('plans.deleteTitle'),
              message: t(
                plan.listId
                  ? 'plans.deleteSharedMessage'
                  : 'plans.deleteMessage',
              ),
              label: t('common.delete'),
              isLoading: deletePlan.isPending,
              onConfirm: () =>
                deletePlan.mutate(undefined, { onSuccess: handleDeleted }),
            },
          },
        ]}
      />
      <RenameSheet
        isOpen={openSheet === 'rename'}
        onClose={closeSheet}
        subject="plans"
        initialName={title}
        mutation={renamePlan}
      />
    </>
  );
}
