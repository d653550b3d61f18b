import { screen, userEvent } from '@testing-library/react-native';

export const findButton = (name: string | RegExp) =>
  screen.findByRole('button', { name });

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await findButton(name));
}
