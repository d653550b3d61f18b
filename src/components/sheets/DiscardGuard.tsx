import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

type Props = {
  hasChanges: boolean;
  /** A request that has been sent cannot be discarded, so the question then says so. */
  isSaving?: boolean;
};

/** Asks before a form is left. To leave after saving, navigate once `hasChanges` has rendered false. */
export function DiscardGuard({ hasChanges, isSaving }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasChanges, ({ data }) => {
    // The question is part of this screen, so the screens that cover it close first.
    const routes = navigation.getState()?.routes ?? [];
    const coveringCount =
      routes.length - 1 - routes.findIndex(({ key }) => key === route.key);
    if (coveringCount > 0) {
      navigation.dispatch(StackActions.pop(coveringCount));
    }
    setBlockedAction(data.action);
  });
  const state = isSaving ? 'saving' : 'unsaved';

  return (
    <ConfirmSheet
      isOpen={hasChanges && blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t(`common.leaveForm.${state}.title`)}
      message={t(`common.leaveForm.${state}.message`)}
      confirm={{
        variant: isSaving ? 'primary' : 'danger',
        label: t(`common.leaveForm.${state}.leave`),
        onPress: () => blockedAction && navigation.dispatch(blockedAction),
      }}
      cancelLabel={t(`common.leaveForm.${state}.stay`)}
    />
  );
}
