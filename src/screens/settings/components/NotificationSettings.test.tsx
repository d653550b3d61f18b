import { screen, userEvent } from '@testing-library/react-native';

import { NO_RESPONSE, ProblemResponse } from '../../../../test/fakeApi';
import { buildPermissions } from '../../../../test/notificationFactories';
import { renderScreen } from '../../../../test/render';
import { NotificationSettings } from './NotificationSettings';

const PREFERENCES = {
  'GET /me/notification-preferences': [{ type: 'weekend', isEnabled: true }],
};

beforeEach(() => jest.useFakeTimers());

const findSwitch = (checked: boolean) =>
  screen.findByRole('switch', { name: 'Weekend ideas', checked });

test('a switch changes before the server answers', async () => {
  const { requests } = renderScreen(<NotificationSettings />, {
    responses: {
      ...PREFERENCES,
      'PUT /me/notification-preferences/weekend': NO_RESPONSE,
    },
  });

  await userEvent.press(await findSwitch(true));

  expect(await findSwitch(false)).toBeOnTheScreen();
  expect(requests.at(-1)?.body).toEqual({ isEnabled: false });
});

test('a refused change rolls back with a message', async () => {
  renderScreen(<NotificationSettings />, {
    responses: {
      ...PREFERENCES,
      'PUT /me/notification-preferences/weekend': new ProblemResponse(
        403,
        'forbidden',
      ),
    },
  });

  await userEvent.press(await findSwitch(true));

  expect(
    await screen.findByText('Only the owner can do that.'),
  ).toBeOnTheScreen();
  expect(await findSwitch(true)).toBeOnTheScreen();
});

test('a blocked permission leads to the phone’s settings', async () => {
  const permissions = buildPermissions('blocked');
  renderScreen(<NotificationSettings />, {
    native: { permissions },
    responses: PREFERENCES,
  });

  await userEvent.press(
    await screen.findByRole('button', { name: 'Open Settings' }),
  );

  expect(permissions.openSettings).toHaveBeenCalled();
});
