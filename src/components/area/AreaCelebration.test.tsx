import { act, screen, waitFor } from '@testing-library/react-native';

import { AREA_BOUNDS, buildArea } from '../../../test/areaFactories';
import { buildPage } from '../../../test/factories';
import { renderScreen } from '../../../test/render';
import type { AreaSummary } from '../../api/generated';
import { emitSocketEvent } from '../../stores/socket';
import { AreaCelebration } from './AreaCelebration';

const OLD_AREA = buildArea({ ownedSince: '2027-01-01T00:00:00Z' });
const NEW_AREA = buildArea({ id: '2_2', ownedSince: '2027-01-02T00:00:00Z' });
const TITLE = 'The area is yours!';

async function renderCelebration(initialAreas: AreaSummary[]) {
  const responses = { 'GET /users/user-sam/areas': buildPage(initialAreas) };
  const result = renderScreen(<AreaCelebration />, { responses });
  const waitForQueries = async () => {
    await waitFor(() => expect(result.queryClient.isFetching()).toBe(0));
    // The query cache notifies React in a timer of its own.
    await act(() => new Promise<void>(resolve => setTimeout(resolve)));
  };
  await waitForQueries();

  async function emitAreaTaken(isViewerOwner: boolean, areas: AreaSummary[]) {
    responses['GET /users/user-sam/areas'] = buildPage(areas);
    act(() =>
      emitSocketEvent({
        type: 'area:taken',
        areaId: '2_2',
        bounds: AREA_BOUNDS,
        isViewerOwner,
      }),
    );
    await waitForQueries();
  }
  return { requests: result.requests, emitAreaTaken };
}

test('areas that were owned at launch are not celebrated', async () => {
  await renderCelebration([OLD_AREA]);

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('a newly taken area is celebrated', async () => {
  const { emitAreaTaken } = await renderCelebration([OLD_AREA]);

  await emitAreaTaken(true, [NEW_AREA, OLD_AREA]);

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

test('an area that another user takes out of view causes no request', async () => {
  const { requests, emitAreaTaken } = await renderCelebration([]);

  await emitAreaTaken(false, []);

  expect(requests).toHaveLength(1);
});
