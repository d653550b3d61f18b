import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../hooks/usePermission';
import { PermissionPrompt } from '../common/PermissionPrompt';
import { Screen } from '../layout/Screen';
import { Viewfinder, type ViewfinderProps } from './Viewfinder';

export type { Capture } from './Viewfinder';

const PERMISSION_ICONS = {
  camera: 'camera',
  location: 'navigate',
  preciseLocation: 'locate',
} as const;

/** A whole screen that takes a photo with a good fix, after asking for the permissions it lacks. */
export function CaptureView(props: ViewfinderProps) {
  return (
    <PermissionGate name="camera" {...props}>
      <PermissionGate name="location" {...props}>
        <PermissionGate name="preciseLocation" {...props}>
          <Viewfinder {...props} />
        </PermissionGate>
      </PermissionGate>
    </PermissionGate>
  );
}

type PermissionGateProps = ViewfinderProps & {
  name: keyof typeof PERMISSION_ICONS;
  children: ReactNode;
};

function PermissionGate({
  name,
  title,
  onClose,
  children,
}: PermissionGateProps) {
  const { t } = useTranslation();
  const permission = usePermission(name);

  if (permission.status === 'granted') {
    return children;
  }
  return (
    <Screen title={title} onBack={onClose}>
      {permission.status && (
        <PermissionPrompt
          permission={permission}
          icon={PERMISSION_ICONS[name]}
          title={t(`camera.${name}DeniedTitle`)}
          message={t(`camera.${name}DeniedMessage`)}
        />
      )}
    </Screen>
  );
}
