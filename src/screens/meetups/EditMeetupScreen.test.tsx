import { screen, userEvent } from '@testing-library/react-native';

import { buildPlace } from '../../../test/factories';
import { ProblemResponse } from '../../../test/fakeApi';
import { buildMeetup } from '../../../test/meetupFactories';
import { renderScreen } from '../../../test/render';
import { EditMeetupScreen } from './EditMeetupScreen';

beforeEach(() => jest.useFakeTimers());

const PATCH_ROUTE = 'PATCH /meetups/meetup-walk';

function renderForm(responses = {}) {
  const route = { params: { meetupId: 'meetup-walk' } };
  return renderScreen(<EditMeetupScreen route={route} />, {
    responses: {
      'GET /meetups/meetup-walk': buildMeetup({ place: buildPlace() }),
      'GET /places/place-bridge/time': {
        time: '2027-01-13T18:30:00+01:00',
        timeZone: 'Europe/Rome',
      },
      ...responses,
    },
  });
}

const saveChanges = async () =>
  userEvent.press(await screen.findByRole('button', { name: 'Save changes' }));

test('extending an ongoing meetup leaves its start out', async () => {
  const { requests } = renderForm();

  await userEvent.press(await screen.findByRole('radio', { name: '3 h' }));
  await saveChanges();

  expect(requests.find(({ route }) => route === PATCH_ROUTE)?.body).toEqual({
    title: 'Photo walk',
    localStartsAt: null,
    durationMin: 180,
  });
});

test('a blank title is explained and not sent', async () => {
  const { requests } = renderForm();

  await userEvent.clear(await screen.findByLabelText('What’s the plan?'));
  await saveChanges();

  expect(screen.getByText('Give the meetup a title.')).toBeOnTheScreen();
  expect(requests.map(({ route }) => route)).not.toContain(PATCH_ROUTE);
});

test('a refused start is explained in the form, which keeps its text', async () => {
  renderForm({ [PATCH_ROUTE]: new ProblemResponse(422, 'meetup_start_past') });

  await saveChanges();

  expect(await screen.findByText(/That time has passed/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Photo walk')).toBeOnTheScreen();
});
