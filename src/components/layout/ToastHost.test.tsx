import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { showToast } from '../../stores/toasts';
import { ToastHost } from './ToastHost';

test('a toast expires on time although another screen has taken it over', () => {
  jest.useFakeTimers();
  showToast({ message: 'Saved' });
  render(<ToastHost key="first" />, { wrapper: View });
  act(() => jest.advanceTimersByTime(4_000));
  screen.rerender(<ToastHost key="second" />);
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(500));

  expect(screen.queryByText('Saved')).toBeNull();
});
