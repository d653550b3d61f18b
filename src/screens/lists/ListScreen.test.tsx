import { act, screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '../../../test/buttons';
import { buildChat } from '../../../test/chatFactories';
import { buildAccount, buildPage } from '../../../test/factories';
import { NO_RESPONSE, ProblemResponse } from '../../../test/fakeApi';
import { buildEntry, buildList } from '../../../test/meetupFactories';
import { buildPlan } from '../../../test/planFactories';
import { renderScreen } from '../../../test/render';
import { invalidateResource } from '../../data/changes';
import { useMapStore } from '../../stores/map';
import { ListScreen } from './ListScreen';

beforeEach(() => jest.useFakeTimers());

const PIZZA = buildEntry('Pizza', 1);
const GELATO = buildEntry('Gelato', 1);

function renderList(overrides = {}) {
  const responses: Record<string, unknown> = {
    'GET /lists/list-dinner': buildList(),
    'GET /lists/list-dinner/places': buildPage([PIZZA, GELATO]),
    'GET /lists/list-dinner/meetups': buildPage([]),
    'GET /chats/chat-dinner': buildChat({
      id: 'chat-dinner',
      kind: 'list',
      peer: null,
      unreadCount: 2,
    }),
    ...overrides,
  };
  const route = { params: { listId: 'list-dinner' } };
  return {
    responses,
    ...renderScreen(<ListScreen route={route} />, { responses }),
  };
}

const findVote = (name: string) => screen.findByRole('checkbox', { name });

test('a vote decides the top pick before the server answers', async () => {
  const { onNavigate } = renderList({
    'PUT /lists/list-dinner/places/Gelato/vote': NO_RESPONSE,
  });

  await userEvent.press(await findVote('Vote for Gelato, 1 vote'));
  expect(await findVote('Vote for Gelato, 2 votes')).toBeChecked();
  await pressButton('Meet at the top pick');

  expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
    name: 'CreateMeetup',
    params: { placeId: 'Gelato' },
  });
});

test('a refused vote rolls back', async () => {
  const { responses } = renderList();
  const vote = await findVote('Vote for Gelato, 1 vote');
  let refuseVote = () => {};
  responses['GET /lists/list-dinner/places'] = NO_RESPONSE;
  responses['PUT /lists/list-dinner/places/Gelato/vote'] = () =>
    new Promise(resolve => {
      refuseVote = () => resolve(new ProblemResponse(403, 'forbidden'));
    });
  await userEvent.press(vote);
  await findVote('Vote for Gelato, 2 votes');

  await act(async () => refuseVote());

  expect(await findVote('Vote for Gelato, 1 vote')).not.toBeChecked();
});

test('Map shows the list on the map', async () => {
  renderList();

  await pressButton('Map');

  expect(useMapStore.getState().mode).toEqual({
    type: 'list',
    listId: 'list-dinner',
  });
});

test('a member is not offered the owner’s actions', async () => {
  renderList();

  await pressButton('More options');

  expect(await screen.findByText('Leave list')).toBeOnTheScreen();
  expect(screen.queryByText(/Invite|Rename list|Delete list/)).toBeNull();
});

test('a cached list disappears once the user is removed from it', async () => {
  const { responses } = renderList();
  await screen.findByText('Pizza');
  responses['GET /lists/list-dinner'] = new ProblemResponse(404, 'not_found');

  await act(() => invalidateResource({ type: 'list' }));

  expect(
    await screen.findByText('This list isn’t available'),
  ).toBeOnTheScreen();
});

test('the chat row shows the last message and the unread count', async () => {
  renderList();

  expect(
    await screen.findByLabelText(/^List chat, 2 unread, Giulia: Text 1/),
  ).toBeOnTheScreen();
});

test('a plan of the chosen length is made and opened', async () => {
  const createPlan = jest
    .fn()
    .mockReturnValue(buildPlan(['Pizza'], ['Gelato']));
  const { onNavigate } = renderList({
    'POST /lists/list-dinner/plan': createPlan,
  });

  await pressButton('Plan from this list');
  await userEvent.press(await screen.findByRole('radio', { name: '2 days' }));
  await pressButton('Make the plan');

  expect(createPlan.mock.lastCall[0].body).toEqual({ dayCount: 2 });
  expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
    name: 'Plan',
    params: { planId: 'plan-1' },
  });
});

test('a list that has a plan opens it', async () => {
  const { onNavigate } = renderList({
    'GET /lists/list-dinner': buildList({ planId: 'plan-1' }),
  });

  await pressButton('Open plan');

  expect(onNavigate.mock.lastCall[0].payload.params).toEqual({
    planId: 'plan-1',
  });
});

test('an entry that the viewer added says so', async () => {
  const entry = { ...PIZZA, addedBy: buildAccount() };

  renderList({ 'GET /lists/list-dinner/places': buildPage([entry]) });

  expect(await screen.findByText('Added by you')).toBeOnTheScreen();
});
