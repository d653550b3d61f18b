import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../test/render';
import { CaptureView } from './CaptureView';

test('an approximate permission asks for precise location before any fix arrives', async () => {
  const permissions = {
    check: async name =>
      name === 'preciseLocation' ? 'requestable' : 'granted',
    request: jest.fn(async () => 'granted'),
  };
  renderScreen(<CaptureView title="Drop a place" />, {
    native: { permissions },
  });

  await screen.findByText('Turn on precise location');
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(permissions.request).toHaveBeenCalledWith('preciseLocation');
  expect(await screen.findByLabelText('Take photo')).toBeOnTheScreen();
});
