import { act, screen, userEvent } from '@testing-library/react-native';

import { findButton, pressButton } from '../../../test/buttons';
import { buildPlace } from '../../../test/factories';
import { NO_RESPONSE, ProblemResponse } from '../../../test/fakeApi';
import { buildPlan } from '../../../test/planFactories';
import { renderScreen } from '../../../test/render';
import type { PlanDetail, PlanStopDetail } from '../../api/generated';
import { enqueueWrite } from '../../outbox/actions';
import { PlanScreen } from './PlanScreen';

const MAP_URL =
  'https://www.google.com/maps/search/?api=1&query=43.76960%2C11.25580';

beforeEach(() => jest.useFakeTimers());

const listStopTitles = () =>
  screen.getAllByText(/^(Bridge|Tower|Garden)$/).map(node => node.children[0]);

function renderPlan(plan: unknown, responses = {}) {
  return renderScreen(<PlanScreen route={{ params: { planId: 'plan-1' } }} />, {
    responses: { 'GET /plans/plan-1': plan, ...responses },
  });
}

function updateStop(
  plan: PlanDetail,
  title: string,
  fields: Partial<PlanStopDetail>,
): PlanDetail {
  const days = plan.days.map(day => ({
    ...day,
    stops: day.stops.map(stop =>
      stop.place?.title === title ? { ...stop, ...fields } : stop,
    ),
  }));
  return { ...plan, days };
}

async function moveBridgeLater() {
  await pressButton('Options for Bridge');
  await pressButton('Move later');
}

test('a day chip selects the stops that are listed', async () => {
  renderPlan(buildPlan(['Bridge', 'Tower'], ['Garden']));

  await userEvent.press(await screen.findByRole('radio', { name: 'Day 2' }));

  expect(listStopTitles()).toEqual(['Garden']);
});

test('Share copies the available stops and opens the share sheet', async () => {
  const { native } = renderPlan(
    buildPlan(['Bridge', null, 'Tower'], ['Garden']),
  );
  const expectedText = `2 days in Florence

Day 1 (1 h 40 min)
1. Bridge (Viewpoint, 45 min)
   ${MAP_URL}
   About 10 min on foot
2. Tower (Viewpoint, 45 min)
   ${MAP_URL}

Day 2 (45 min)
1. Garden (Viewpoint, 45 min)
   ${MAP_URL}

Travel times are estimates from straight-line distances.`;

  await pressButton('Share');

  expect(native.sharing.copyText).toHaveBeenCalledWith(expectedText);
  expect(native.sharing.shareText).toHaveBeenCalledWith(expectedText);
});

test('a move shows before the server answers', async () => {
  renderPlan(buildPlan(['Bridge', 'Tower']), {
    'PUT /plans/plan-1/stop-order': NO_RESPONSE,
  });

  await moveBridgeLater();

  expect(listStopTitles().slice(0, 2)).toEqual(['Tower', 'Bridge']);
});

test('a refused move is rolled back with a message', async () => {
  renderPlan(buildPlan(['Bridge', 'Tower']), {
    'PUT /plans/plan-1/stop-order': new ProblemResponse(
      409,
      'stop_order_conflict',
    ),
  });

  await moveBridgeLater();

  expect(await screen.findByText(/changed just now/)).toBeOnTheScreen();
  expect(listStopTitles().slice(0, 2)).toEqual(['Bridge', 'Tower']);
});

test('the only stop cannot be removed', async () => {
  renderPlan(buildPlan([null]));

  await pressButton(/^No longer available/);

  expect(await findButton('Replace with another place')).toBeOnTheScreen();
  expect(screen.queryByText('Remove from plan')).toBeNull();
});

test('a deleted plan says so', async () => {
  renderPlan(new ProblemResponse(404, 'not_found'));

  expect(await screen.findByText('This plan is gone')).toBeOnTheScreen();
});

test('the shared text has no link to a private place', async () => {
  const place = buildPlace({ title: 'Hotel', visibility: 'private' });
  const { native } = renderPlan(
    updateStop(buildPlan(['Bridge']), 'Bridge', { place }),
  );

  await pressButton('Share');

  expect(native.sharing.shareText).toHaveBeenCalledWith(
    expect.not.stringContaining('https'),
  );
});

test('directions lead past a skipped and an unavailable stop', async () => {
  const plan = buildPlan(['Bridge', 'Tower', null, 'Garden']);
  const { native } = renderPlan(updateStop(plan, 'Tower', { isVisited: true }));

  await pressButton('Directions to next stop');

  expect(native.sharing.openDirections).toHaveBeenCalledWith(
    expect.anything(),
    'Garden',
  );
  expect(screen.getByText(/^1 of 3 visited/)).toBeOnTheScreen();
});

test('the plan opens on the first day that has a next stop', async () => {
  renderPlan(
    updateStop(buildPlan(['Bridge'], ['Garden']), 'Bridge', {
      isVisited: true,
    }),
  );

  expect(await screen.findByRole('radio', { name: 'Day 2' })).toBeChecked();
});

test('a check-in that waits in the outbox ticks its stop', async () => {
  renderPlan(buildPlan(['Bridge', 'Tower']));
  await findButton(/^Bridge, Next/);

  const place = buildPlace({ id: 'place-Bridge' });
  act(() => {
    enqueueWrite({
      type: 'checkin',
      checkinId: 'checkin-1',
      place,
      visit: null,
      photo: null,
    });
  });

  expect(await findButton(/^Bridge, Visited/)).toBeOnTheScreen();
});

test('a clock time after midnight wraps around', async () => {
  const plan = updateStop(buildPlan(['Bridge']), 'Bridge', {
    arrivalMin: 23 * 60 + 30,
  });
  renderPlan({ ...plan, days: [{ ...plan.days[0], startMin: 23 * 60 + 30 }] });

  expect(await screen.findByText(/ends about (00|12):15/)).toBeOnTheScreen();
});

test('a stop moves to a new day', async () => {
  const moveStop = jest.fn().mockReturnValue(buildPlan(['Tower'], ['Bridge']));
  renderPlan(buildPlan(['Bridge', 'Tower']), {
    'PATCH /plans/plan-1/stops/stop-Bridge': moveStop,
  });

  await pressButton('Options for Bridge');
  await pressButton('Move to another day');
  await pressButton('A new day');

  expect(moveStop.mock.lastCall[0].body).toEqual({ dayIndex: 1 });
});
