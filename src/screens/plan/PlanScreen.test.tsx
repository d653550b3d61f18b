import { screen, userEvent } from '@testing-library/react-native';

import { ProblemResponse } from '../../../test/fakeApi';
import { buildPlan } from '../../../test/planFactories';
import { renderScreen } from '../../../test/render';
import { PlanScreen } from './PlanScreen';

beforeEach(() => jest.useFakeTimers());

const findButton = (name: string | RegExp) =>
  screen.findByRole('button', { name });
const listStopTitles = () =>
  screen.getAllByText(/^(Bridge|Tower|Garden)$/).map(node => node.children[0]);

function renderPlan(plan: unknown, responses = {}) {
  return renderScreen(<PlanScreen route={{ params: { planId: 'plan-1' } }} />, {
    responses: { 'GET /plans/plan-1': plan, ...responses },
  });
}

async function moveBridgeLater() {
  await userEvent.press(await findButton('Move, replace or remove Bridge'));
  await userEvent.press(await findButton('Move later'));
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
   About 10 min on foot
2. Tower (Viewpoint, 45 min)

Day 2 (45 min)
1. Garden (Viewpoint, 45 min)

Travel times are estimates from straight-line distances.`;

  await userEvent.press(await findButton('Share'));

  expect(native.sharing.copyText).toHaveBeenCalledWith(expectedText);
  expect(native.sharing.shareText).toHaveBeenCalledWith(expectedText);
});

test('a move shows before the server answers', async () => {
  renderPlan(buildPlan(['Bridge', 'Tower']));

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

  expect(
    await screen.findByText(/changed on another device/),
  ).toBeOnTheScreen();
  expect(listStopTitles().slice(0, 2)).toEqual(['Bridge', 'Tower']);
});

test('the only stop cannot be removed', async () => {
  renderPlan(buildPlan([null]));

  await userEvent.press(await findButton(/^No longer available/));

  expect(await findButton('Replace with another place')).toBeOnTheScreen();
  expect(screen.queryByText('Remove from plan')).toBeNull();
});

test('a deleted plan says so', async () => {
  renderPlan(new ProblemResponse(404, 'not_found'));

  expect(await screen.findByText('This plan is gone')).toBeOnTheScreen();
});
