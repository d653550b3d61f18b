import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/buttons';
import { ProblemResponse, type FakeRequest } from '../../../test/fakeApi';
import { buildMeetup } from '../../../test/meetupFactories';
import { renderScreen } from '../../../test/render';
import { useToastStore } from '../../stores/toasts';
import { EditMeetupScreen } from './EditMeetupScreen';

beforeEach(() => jest.useFakeTimers());

const PATCH_ROUTE = 'PATCH /meetups/meetup-walk';

function renderForm(response: unknown = buildMeetup()) {
  const route = { params: { meetupId: 'meetup-walk' } };
  const { requests } = renderScreen(<EditMeetupScreen route={route} />, {
    responses: {
      'GET /meetups/meetup-walk': buildMeetup(),
      [PATCH_ROUTE]: response,
    },
  });
  return () =>
    requests
      .filter(request => request.route === PATCH_ROUTE)
      .map(request => request.body);
}

test('extending an ongoing meetup leaves its start out', async () => {
  const listBodies = renderForm();

  await pressButton(/How long/);
  await userEvent.press(await screen.findByRole('radio', { name: '3 h' }));
  await pressButton('Save changes');

  expect(listBodies()).toEqual([
    {
      title: 'Photo walk',
      localStartsAt: null,
      durationMin: 180,
      audience: 'public',
    },
  ]);
});

test('a blank title is explained and not sent', async () => {
  const listBodies = renderForm();

  await userEvent.clear(await screen.findByLabelText('What’s the plan?'));
  await pressButton('Save changes');

  expect(screen.getByText('Give the meetup a title.')).toBeOnTheScreen();
  expect(listBodies()).toEqual([]);
});

test('a refused start is explained in the form, which keeps its text', async () => {
  renderForm(new ProblemResponse(422, 'meetup_start_past'));

  await pressButton('Save changes');

  expect(await screen.findByText(/That time has passed/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Photo walk')).toBeOnTheScreen();
});

test('an end in the past is sent again only after a confirmation', async () => {
  const listBodies = renderForm(({ body }: FakeRequest) =>
    'isEndConfirmed' in (body as object)
      ? buildMeetup()
      : new ProblemResponse(422, 'meetup_end_past'),
  );

  await pressButton('Save changes');
  await pressButton('End it now');

  expect(listBodies()).toHaveLength(2);
  expect(listBodies()[1]).toMatchObject({ isEndConfirmed: true });
});

test('a retry removes the toast of the failed attempt', async () => {
  const responses = [
    new ProblemResponse(503, 'service_unavailable'),
    buildMeetup(),
  ];
  renderForm(() => responses.shift());
  await pressButton('Save changes');
  await waitFor(() =>
    expect(useToastStore.getState().toast?.kind).toBe('error'),
  );

  await pressButton('Save changes');

  expect(useToastStore.getState().toast?.kind).not.toBe('error');
});
