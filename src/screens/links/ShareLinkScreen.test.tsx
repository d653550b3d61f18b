import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildAccount } from '../../../test/factories';
import { ProblemResponse } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/render';
import { ShareLinkScreen } from './ShareLinkScreen';

const PREVIEW_ROUTE = 'GET /share-links/0a';
const ACCEPTANCE_ROUTE = 'PUT /share-links/0a/acceptance';
const PREVIEW = {
  targetType: 'list',
  targetId: 'list-1',
  inviter: buildAccount({ id: 'user-ada', displayName: 'Ada' }),
  title: 'Weekend',
  places: [],
  placeCount: 0,
  schedule: null,
  isAccepted: false,
};
const OPEN_LIST = expect.objectContaining({
  type: 'REPLACE',
  payload: { name: 'List', params: { listId: 'list-1' } },
});

function renderLink(responses) {
  return renderScreen(<ShareLinkScreen route={{ params: { token: '0a' } }} />, {
    responses: { [PREVIEW_ROUTE]: PREVIEW, ...responses },
  });
}

const findJoinButton = () => screen.findByRole('button', { name: 'Join list' });

test('nothing is accepted before the confirmation', async () => {
  const { requests, onNavigate } = renderLink({ [ACCEPTANCE_ROUTE]: '' });
  const button = await findJoinButton();
  expect(requests.map(({ route }) => route)).not.toContain(ACCEPTANCE_ROUTE);

  await userEvent.press(button);

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith(OPEN_LIST));
});

test('a member goes straight to the list', async () => {
  const { onNavigate } = renderLink({
    [PREVIEW_ROUTE]: { ...PREVIEW, isAccepted: true },
  });

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith(OPEN_LIST));
});

test('a link that is revoked before the confirmation is not available', async () => {
  const notFound = new ProblemResponse(404, 'not_found');
  const getPreview = jest.fn(() => notFound).mockReturnValueOnce(PREVIEW);
  renderLink({ [PREVIEW_ROUTE]: getPreview, [ACCEPTANCE_ROUTE]: notFound });

  await userEvent.press(await findJoinButton());

  expect(
    await screen.findByText('This link is not available'),
  ).toBeOnTheScreen();
});

test('a cancelled meetup cannot be joined', async () => {
  const time = '2027-01-17T19:30:00+01:00';
  const schedule = { startsAt: time, endsAt: time, status: 'cancelled' };
  renderLink({
    [PREVIEW_ROUTE]: { ...PREVIEW, targetType: 'meetup', schedule },
  });

  await screen.findByText('This meetup was cancelled');

  expect(screen.queryByRole('button', { name: 'I’m going' })).toBeNull();
});
