import { focusManager } from '@tanstack/react-query';

import type { Permissions } from '../../src/native/permissions';
import { recordOutput, useDevice, type DeviceState } from '../device';

const serializePermissions = (state: DeviceState) =>
  JSON.stringify([state.permissions, state.isApproximate]);

// On a phone, changing a permission means leaving the app and returning to it.
useDevice.subscribe((state, previous) => {
  if (serializePermissions(state) !== serializePermissions(previous)) {
    focusManager.onFocus();
  }
});

export const fakePermissions: Permissions = {
  async check(name) {
    const { permissions, isApproximate } = useDevice.getState();
    if (name === 'preciseLocation') {
      return isApproximate ? 'requestable' : permissions.location;
    }
    return permissions[name];
  },
  async request(name) {
    const { permissions, promptAnswer } = useDevice.getState();
    if (name === 'preciseLocation') {
      useDevice.setState({ isApproximate: promptAnswer !== 'granted' });
      return promptAnswer;
    }
    const status =
      permissions[name] === 'requestable' ? promptAnswer : permissions[name];
    useDevice.setState({ permissions: { ...permissions, [name]: status } });
    return status;
  },
  openSettings: () => recordOutput('settings', ''),
};
