import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { findButton } from '../../../test/buttons';
import { renderScreen } from '../../../test/render';
import { MenuSheet } from './MenuSheet';

beforeEach(() => jest.useFakeTimers());

/** A confirmation changes the item's `message`, or with `isItemRemoved` removes the item. */
function DeletionMenu({ onConfirm = jest.fn(), isItemRemoved = false }) {
  const [isOpen, setIsOpen] = useState(true);
  const [isConfirmed, setIsConfirmed] = useState(false);
  return (
    <MenuSheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      title="Bridge"
      items={[
        !(isItemRemoved && isConfirmed) && {
          label: 'Delete place',
          icon: 'trash-outline',
          confirmation: {
            title: 'Delete this place?',
            message: isConfirmed ? 'Deleting' : 'This is permanent',
            label: 'Delete',
            onConfirm: () => {
              setIsConfirmed(true);
              onConfirm();
            },
          },
        },
      ]}
    />
  );
}

async function pressButton(name: string) {
  await userEvent.press(await findButton(name));
  await act(() => jest.advanceTimersByTimeAsync(1_000));
}

test('an item with a confirmation acts only once it is confirmed', async () => {
  const onConfirm = jest.fn();
  renderScreen(<DeletionMenu onConfirm={onConfirm} />);

  await pressButton('Delete place');
  expect(onConfirm).not.toHaveBeenCalled();
  await pressButton('Delete');

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('an open confirmation shows the latest props of its item', async () => {
  renderScreen(<DeletionMenu />);

  await pressButton('Delete place');
  await pressButton('Delete');

  expect(screen.getByText('Deleting')).toBeOnTheScreen();
});

test('an open confirmation keeps its text after its item is removed', async () => {
  renderScreen(<DeletionMenu isItemRemoved />);

  await pressButton('Delete place');
  await pressButton('Delete');

  expect(screen.getByText('Delete this place?')).toBeOnTheScreen();
});
