import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/buttons';
import { buildAccount, buildPlace } from '../../../test/factories';
import {
  NETWORK_FAILURE,
  NO_RESPONSE,
  ProblemResponse,
} from '../../../test/fakeApi';
import { createFakeBilling, FAKE_RECEIPT } from '../../../test/fakeBilling';
import { renderScreen } from '../../../test/render';
import { usePurchaseWatch } from '../../hooks/queries/purchases';
import { useUnlockCompletion } from '../../hooks/useUnlockCompletion';
import type { Billing } from '../../native/billing';
import { PaywallScreen } from './PaywallScreen';

beforeEach(() => jest.useFakeTimers());

const PREMIUM_ACCOUNT = buildAccount({ isPremium: true });
const BUY_LABEL = 'Unlock for €4.99';
const UNLOCKED_MESSAGE = 'Unlocked, and added to your map';

function WatchedPaywall() {
  usePurchaseWatch();
  useUnlockCompletion();
  return <PaywallScreen route={{ params: { placeId: 'place-bridge' } }} />;
}

function renderPaywall(
  billing: Billing,
  verifyResponse: unknown = PREMIUM_ACCOUNT,
) {
  const { requests } = renderScreen(<WatchedPaywall />, {
    native: { billing },
    responses: {
      'POST /purchases/verify': verifyResponse,
      'GET /me/offline/places': NO_RESPONSE,
      'GET /place-summaries': NO_RESPONSE,
      'GET /places/place-bridge': buildPlace(),
      'PUT /places/place-bridge/save': { isFirstSave: false },
    },
  });
  return () => requests.filter(({ route }) => !route.startsWith('GET'));
}

test('a purchase is verified and acknowledged, and completes the save', async () => {
  const billing = createFakeBilling();
  const listWrites = renderPaywall(billing);

  await pressButton(BUY_LABEL);

  expect(await screen.findByText(UNLOCKED_MESSAGE)).toBeOnTheScreen();
  expect(listWrites()).toMatchObject([
    { route: 'POST /purchases/verify', body: FAKE_RECEIPT },
    { route: 'PUT /places/place-bridge/save' },
  ]);
  expect(billing.acknowledge).toHaveBeenCalledWith(FAKE_RECEIPT);
});

test('a cancelled purchase sends nothing and shows no error', async () => {
  const listWrites = renderPaywall(createFakeBilling('cancel'));

  await pressButton(BUY_LABEL);

  await waitFor(() => expect(screen.getByLabelText(BUY_LABEL)).toBeEnabled());
  expect(listWrites()).toEqual([]);
  expect(screen.queryByText(/didn’t go through/)).toBeNull();
});

test('a failure of the store is explained', async () => {
  renderPaywall(createFakeBilling('failure'));

  await pressButton(BUY_LABEL);

  expect(await screen.findByText(/didn’t go through/)).toBeOnTheScreen();
});

test('a pending purchase blocks a second one, and unlocks once paid', async () => {
  const billing = createFakeBilling('pending');
  renderPaywall(billing);
  await pressButton(BUY_LABEL);
  await screen.findByText(/waiting for approval/);
  expect(screen.getByLabelText(BUY_LABEL)).toBeDisabled();

  act(billing.completePendingPurchase);

  expect(await screen.findByText(UNLOCKED_MESSAGE)).toBeOnTheScreen();
});

test('a refused receipt is not acknowledged and saves nothing', async () => {
  const billing = createFakeBilling();
  const listWrites = renderPaywall(
    billing,
    new ProblemResponse(422, 'receipt_invalid'),
  );

  await pressButton(BUY_LABEL);

  expect(await screen.findByText(/couldn’t be confirmed/)).toBeOnTheScreen();
  expect(billing.acknowledge).not.toHaveBeenCalled();
  expect(listWrites()).toHaveLength(1);
});

test('a payment that missed the server is recovered by restoring', async () => {
  const verifyResponses = [NETWORK_FAILURE, PREMIUM_ACCOUNT];
  renderPaywall(createFakeBilling(), () => verifyResponses.shift());
  await pressButton(BUY_LABEL);
  await screen.findByText(/You won’t pay twice/);

  await pressButton('Restore purchase');

  expect(await screen.findByText(UNLOCKED_MESSAGE)).toBeOnTheScreen();
});

test('restoring without a purchase says so', async () => {
  renderPaywall(createFakeBilling());

  await pressButton('Restore purchase');

  expect(await screen.findByText('Nothing to restore.')).toBeOnTheScreen();
});

test('an unavailable store offers no purchase', async () => {
  renderPaywall({ ...createFakeBilling(), getProduct: async () => null });

  expect(await screen.findByText(/store isn’t available/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Unlock for/)).toBeNull();
});
