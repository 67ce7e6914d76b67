import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { advanceTime } from './renderScreen';

// Enough for a chain of mocked requests and cache notifications, each of which takes one timer.
const REQUEST_DURATION_MS = 10;

/** Waits for the control, presses it, and lets the requests that it starts finish. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(REQUEST_DURATION_MS);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
