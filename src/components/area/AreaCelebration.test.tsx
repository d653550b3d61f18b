import { act, screen, waitFor } from '@testing-library/react-native';

import { buildArea } from '../../../test/areaFactories';
import { buildPage } from '../../../test/factories';
import { renderScreen } from '../../../test/render';
import type { AreaSummary } from '../../api/generated';
import { invalidateResource } from '../../data/changes';
import { queryClient } from '../../data/queryClient';
import { AreaCelebration } from './AreaCelebration';

const OLD_AREA = buildArea({ ownedSince: '2027-01-01T00:00:00Z' });
const NEW_AREA = buildArea({ id: '2_2', ownedSince: '2027-01-02T00:00:00Z' });
const TITLE = 'The area is yours!';

async function renderCelebration(initialAreas: AreaSummary[]) {
  const responses = { 'GET /users/user-sam/areas': buildPage(initialAreas) };
  renderScreen(<AreaCelebration />, { responses });
  const waitForQueries = async () => {
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    // The query cache notifies React in a timer of its own.
    await act(() => new Promise<void>(resolve => setTimeout(resolve)));
  };
  await waitForQueries();

  return async function setOwnedAreas(areas: AreaSummary[]) {
    responses['GET /users/user-sam/areas'] = buildPage(areas);
    await act(() => invalidateResource({ type: 'area', id: '2_2' }));
    await waitForQueries();
  };
}

test('areas that were owned at launch are not celebrated', async () => {
  await renderCelebration([OLD_AREA]);

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('a newly taken area is celebrated', async () => {
  const setOwnedAreas = await renderCelebration([OLD_AREA]);

  await setOwnedAreas([NEW_AREA, OLD_AREA]);

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});
