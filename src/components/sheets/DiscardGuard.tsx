import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLatestCallback } from '../../hooks/useLatestCallback';
import { ConfirmSheet } from './ConfirmSheet';

type Props = {
  hasChanges: boolean;
  /** A request that has been sent cannot be discarded, so the sheet then has a different text. */
  isSaving?: boolean;
  isSaved?: boolean;
  /** Called when `isSaved` turns true, once leaving is allowed. Goes back by default. */
  onSaved?(): void;
};

/** Asks for confirmation before a form with changes is left, and leaves it after a save. */
export function DiscardGuard({
  hasChanges,
  isSaving,
  isSaved,
  onSaved,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const isGuarded = hasChanges && !isSaved;
  usePreventRemove(isGuarded, ({ data }) => {
    // The sheet is part of this screen, so the screens that cover it close first.
    const routes = navigation.getState()?.routes ?? [];
    const coveringCount =
      routes.length - 1 - routes.findIndex(({ key }) => key === route.key);
    if (coveringCount > 0) {
      navigation.dispatch(StackActions.pop(coveringCount));
    }
    setBlockedAction(data.action);
  });
  const leaveScreen = useLatestCallback(onSaved ?? (() => navigation.goBack()));
  useEffect(() => {
    if (isSaved) {
      leaveScreen();
    }
  }, [isSaved, leaveScreen]);
  const state = isSaving ? 'saving' : 'unsaved';

  return (
    <ConfirmSheet
      isOpen={isGuarded && blockedAction !== null}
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
