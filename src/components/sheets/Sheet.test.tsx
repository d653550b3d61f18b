import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';

import { renderScreen } from '../../../test/render';
import { Button } from '../common/Button';
import { Sheet } from './Sheet';

function Subject() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      <Text>Behind</Text>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Button label="Done" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

test('the screen is hidden from screen readers only while the sheet is open', async () => {
  renderScreen(<Subject />);
  const doneButton = await screen.findByRole('button', { name: 'Done' });
  expect(screen.queryByText('Behind')).toBeNull();

  await userEvent.press(doneButton);

  expect(screen.getByText('Behind')).toBeOnTheScreen();
});
