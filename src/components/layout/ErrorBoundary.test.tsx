import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderScreen } from '../../../test/render';

test('a crashed screen explains itself and can be tried again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Subject() {
    if (isBroken) {
      throw new Error('render failed');
    }
    return <Text>Recovered</Text>;
  }
  renderScreen(<Subject />);
  expect(screen.getByText('Something broke on this screen')).toBeOnTheScreen();

  isBroken = false;
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
