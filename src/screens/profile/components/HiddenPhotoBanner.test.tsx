import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../../test/render';
import { HiddenPhotoBanner } from './HiddenPhotoBanner';

function dismissBanner() {
  renderScreen(<HiddenPhotoBanner reason="Spam" />);
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  screen.unmount();
}

test('a dismissed banner stays hidden', () => {
  dismissBanner();

  renderScreen(<HiddenPhotoBanner reason="Spam" />);

  expect(screen.queryByText(/Spam/)).toBeNull();
});

test('the banner returns when the next photo is hidden too', () => {
  dismissBanner();
  renderScreen(<HiddenPhotoBanner reason={null} />);

  renderScreen(<HiddenPhotoBanner reason="Spam" />);

  expect(screen.getByText(/Spam/)).toBeOnTheScreen();
});
