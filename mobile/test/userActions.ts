import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { advanceTime } from './renderScreen';

/** Waits for the button, presses it, and lets the requests that it starts finish. */
export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
