import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { NETWORK_FAILURE, ProblemResponse } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/render';
import { recordSentCode } from './signInLimits';
import { SignInScreen } from './SignInScreen';
import { VerifyCodeScreen } from './VerifyCodeScreen';

const EMAIL = 'ada@example.com';
const CODE_SCREEN_ACTION = expect.objectContaining({
  payload: expect.objectContaining({
    name: 'VerifyCode',
    params: { email: EMAIL },
  }),
});

const buildLimit = (delayS: number) =>
  new ProblemResponse(429, 'rate_limited', { 'retry-after': String(delayS) });
const buildWrongCode = (attemptCount: number) =>
  new ProblemResponse(401, 'code_invalid', {
    'x-attempts-remaining': String(attemptCount),
  });
const getButton = (name: string | RegExp) =>
  screen.getByRole('button', { name });
const getCodeField = () => screen.getByLabelText('6-digit code');
const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => jest.useFakeTimers());

function renderSignIn(response?: unknown) {
  return renderScreen(<SignInScreen />, {
    account: null,
    responses: { 'POST /auth/code': response },
  });
}

function requestCode() {
  fireEvent.changeText(screen.getByLabelText('Your email'), EMAIL);
  fireEvent.press(getButton('Send me a code'));
}

function renderCodeScreen(responses: Record<string, unknown>) {
  recordSentCode(EMAIL);
  renderScreen(<VerifyCodeScreen route={{ params: { email: EMAIL } }} />, {
    account: null,
    responses,
  });
}

test('a restart with a pending code reopens the code screen', () => {
  recordSentCode(EMAIL);

  expect(renderSignIn().onNavigate).toHaveBeenCalledWith(CODE_SCREEN_ACTION);
});

test('a restart after the code has expired keeps only the address', () => {
  recordSentCode(EMAIL);
  jest.advanceTimersByTime(10 * 60_000);

  expect(renderSignIn().onNavigate).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Your email')).toHaveDisplayValue(EMAIL);
});

test('a limit states its wait, and ends with it', async () => {
  renderSignIn(buildLimit(90));

  requestCode();

  expect(await screen.findByText(/Try again in 2 min\./)).toBeVisible();
  expect(getButton('Try again')).toBeDisabled();
  advanceTime(91_000);
  expect(screen.queryByText(/Try again in/)).toBeNull();
  expect(getButton('Try again')).toBeEnabled();
});

test('a limit leads to the code that still works', async () => {
  recordSentCode(EMAIL);
  const { onNavigate } = renderSignIn(buildLimit(600));
  onNavigate.mockClear();
  advanceTime(60_000);

  requestCode();

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith(CODE_SCREEN_ACTION),
  );
});

test('a refused mailbox asks to check the address', async () => {
  renderSignIn(new ProblemResponse(422, 'email_undeliverable'));

  requestCode();

  expect(await screen.findByText(/Check the address/)).toBeVisible();
});

test('a wrong code is cleared, and the attempts are counted', async () => {
  renderCodeScreen({ 'POST /auth/verify': buildWrongCode(1) });

  fireEvent.changeText(getCodeField(), '000000');

  expect(await screen.findByText(/1 attempt left/)).toBeVisible();
  expect(getCodeField()).toHaveDisplayValue('');
});

test('a code that was not checked stays in the field', async () => {
  renderCodeScreen({ 'POST /auth/verify': NETWORK_FAILURE });

  fireEvent.changeText(getCodeField(), '123456');

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeEnabled();
  expect(getCodeField()).toHaveDisplayValue('123456');
});

test('the last wrong attempt asks for a new code, until one is sent', async () => {
  renderCodeScreen({
    'POST /auth/verify': buildWrongCode(0),
    'POST /auth/code': '',
  });
  advanceTime(30_000);

  fireEvent.changeText(getCodeField(), '000000');

  expect(await screen.findByText(/No attempts are left/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
  fireEvent.press(getButton('Send a new code'));
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(screen.queryByText(/No attempts are left/)).toBeNull();
});

test('the daily limit of attempts states its wait', async () => {
  renderCodeScreen({ 'POST /auth/verify': buildLimit(5 * 3_600 + 600) });

  fireEvent.changeText(getCodeField(), '000000');

  expect(await screen.findByText(/Try again in 5 h 10 min\./)).toBeVisible();
});

test('a refused resend counts down the real wait', async () => {
  renderCodeScreen({ 'POST /auth/code': buildLimit(40 * 60) });
  advanceTime(30_000);

  fireEvent.press(getButton('Send a new code'));

  expect(
    await screen.findByRole('button', { name: 'Send a new code in 40 min' }),
  ).toBeDisabled();
});

test('a suspended account is given the contact address', async () => {
  renderCodeScreen({
    'POST /auth/verify': new ProblemResponse(403, 'account_suspended'),
  });

  fireEvent.changeText(getCodeField(), '123456');

  expect(
    await screen.findByRole('button', { name: /^Contact us, .*@/ }),
  ).toBeVisible();
});
