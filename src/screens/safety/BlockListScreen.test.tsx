import { screen } from '@testing-library/react-native';

import { buildPage, buildUser } from '../../../test/factories';
import { renderScreen } from '../../../test/render';
import { BlockListScreen } from './BlockListScreen';

beforeEach(() => jest.useFakeTimers());

test('a user who had blocked first is listed by the date of the block', async () => {
  const user = buildUser({ username: '', displayName: '' });
  const blockedAt = '2020-03-04T12:00:00Z';

  renderScreen(<BlockListScreen />, {
    responses: { 'GET /me/blocks': buildPage([{ ...user, blockedAt }]) },
  });

  expect(await screen.findByText('Name not available')).toBeOnTheScreen();
  expect(screen.getByText(/^Blocked on .*March.* 2020$/)).toBeOnTheScreen();
});
