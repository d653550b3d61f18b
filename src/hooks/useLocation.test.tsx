import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { renderScreen } from '../../test/render';
import { useLocationWatch } from './useLocation';

function LocationWatch() {
  useLocationWatch();
  return null;
}

test('the location watch runs in the foreground only', async () => {
  const stopWatch = jest.fn();
  const location = { watchPosition: jest.fn(() => stopWatch) };
  renderScreen(<LocationWatch />, { native: { location } });
  await waitFor(() => expect(location.watchPosition).toHaveBeenCalled());

  AppState.currentState = 'background';
  act(() => {
    for (const [, notify] of AppState.addEventListener.mock.calls) {
      notify('background');
    }
  });

  expect(stopWatch).toHaveBeenCalledTimes(1);
  expect(location.watchPosition).toHaveBeenCalledTimes(1);
});
