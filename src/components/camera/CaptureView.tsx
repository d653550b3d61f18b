import { useTranslation } from 'react-i18next';

import { usePermission } from '../../hooks/usePermission';
import { StateView } from '../common/StateView';
import { Screen } from '../layout/Screen';
import { Viewfinder, type ViewfinderProps } from './Viewfinder';

export type { Capture } from './Viewfinder';

const PERMISSION_PROMPTS = {
  camera: {
    icon: 'camera',
    title: 'camera.cameraDeniedTitle',
    message: 'camera.cameraDeniedMessage',
    action: 'camera.allowCamera',
  },
  location: {
    icon: 'navigate',
    title: 'camera.locationDeniedTitle',
    message: 'camera.locationDeniedMessage',
    action: 'camera.allowLocation',
  },
} as const;

/** A whole screen that takes a photo with a good fix, after asking for the permissions it lacks. */
export function CaptureView(props: ViewfinderProps) {
  const { t } = useTranslation();
  const permissions = {
    camera: usePermission('camera'),
    location: usePermission('location'),
  };
  const missingName = (['camera', 'location'] as const).find(
    name => permissions[name].status !== 'granted',
  );

  if (!missingName) {
    return <Viewfinder {...props} />;
  }
  const { status, request } = permissions[missingName];
  const prompt = PERMISSION_PROMPTS[missingName];
  return (
    <Screen title={props.title} onBack={props.onClose}>
      {status && (
        <StateView
          icon={prompt.icon}
          title={t(prompt.title)}
          message={t(prompt.message)}
          action={{
            label: t(
              status === 'blocked' ? 'common.openSettings' : prompt.action,
            ),
            onPress: request,
          }}
        />
      )}
    </Screen>
  );
}
