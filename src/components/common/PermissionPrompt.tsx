import { useTranslation } from 'react-i18next';

import type { Permission } from '../../hooks/usePermission';
import type { IconName } from './Icon';
import { StateView } from './StateView';

type Props = {
  permission: Permission;
  icon: IconName;
  title: string;
  message: string;
};

/**
 * Explains a permission that is not granted. App Review guideline 5.1.1 refuses a button that
 * anticipates the system's prompt ("Allow") and one that skips it ("Not now").
 */
export function PermissionPrompt({ permission, ...content }: Props) {
  const { t } = useTranslation();
  const label = t(
    permission.status === 'blocked' ? 'common.openSettings' : 'common.continue',
  );
  return (
    <StateView {...content} action={{ label, onPress: permission.request }} />
  );
}
