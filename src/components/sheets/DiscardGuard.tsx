import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

type Props = { hasChanges: boolean };

/** Asks before a form is left. To leave after saving, navigate once `hasChanges` has rendered false. */
export function DiscardGuard({ hasChanges }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirm={{
        label: t('common.discard'),
        onPress: () => blockedAction && navigation.dispatch(blockedAction),
      }}
      cancelLabel={t('common.keepEditing')}
    />
  );
}
