import { act } from '@testing-library/react-native';

import { buildFix } from '../../test/factories';
import { buildPermissions } from '../../test/notificationFactories';
import { renderScreen } from '../../test/render';
import type { PermissionStatus } from '../native/permissions';
import { useLocationStore } from '../stores/location';
import { useDeviceReport } from './useDeviceReport';

beforeEach(() => jest.useFakeTimers());

function Reporter() {
  useDeviceReport();
  return null;
}

const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(3_000));

async function renderReporter(status: PermissionStatus) {
  const { requests } = renderScreen(<Reporter />, {
    fix: buildFix({ lat: 43.7749, lng: 11.2558 }),
    native: { permissions: buildPermissions(status) },
    responses: { 'PATCH /me/device': null },
  });
  await flushUpdates();
  await flushUpdates();
  return requests;
}

async function movePhone(lat: number) {
  act(() => useLocationStore.setState({ fix: buildFix({ lat }) }));
  await flushUpdates();
}

test.each([
  ['granted', expect.any(String)],
  ['requestable', null],
] as const)(
  'with the permission %s, the report has a coarse position and a matching token',
  async (status, pushToken) => {
    const requests = await renderReporter(status);

    expect(requests.at(-1)?.body).toEqual({
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      position: { lat: 43.77, lng: 11.26 },
      pushToken,
    });
  },
);

test('only a move of a kilometer is reported', async () => {
  const requests = await renderReporter('requestable');

  await movePhone(43.777);
  expect(requests).toHaveLength(1);
  await movePhone(43.79);

  expect(requests[1]?.body).toMatchObject({ position: { lat: 43.79 } });
});
