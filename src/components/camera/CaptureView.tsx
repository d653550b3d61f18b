import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../hooks/usePermission';
import { Button } from '../common/Button';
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
  const { t } = useTranslation();
  const [isPrecisionDeclined, setIsPrecisionDeclined] = useState(false);
  const declineButton = props.allowsInaccurateFix && (
    <Button
      variant="secondary"
      icon="lock-closed-outline"
      label={t('camera.continuePrivately')}
      onPress={() => setIsPrecisionDeclined(true)}
    />
  );

  return (
    <PermissionGate name="camera" {...props}>
      <PermissionGate name="location" {...props}>
        <PermissionGate
          name="preciseLocation"
          isSkipped={isPrecisionDeclined}
          footer={declineButton}
          {...props}
        >
          <Viewfinder {...props} />
        </PermissionGate>
      </PermissionGate>
    </PermissionGate>
  );
}

type PermissionGateProps = ViewfinderProps & {
  name: keyof typeof PERMISSION_ICONS;
  isSkipped?: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

function PermissionGate({
  name,
  title,
  isSkipped,
  footer,
  onClose,
  children,
}: PermissionGateProps) {
  const { t } = useTranslation();
  const permission = usePermission(name);

  if (permission.status === 'granted' || isSkipped) {
    return children;
  }
  return (
    <Screen title={title} onBack={onClose} footer={permission.status && footer}>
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
