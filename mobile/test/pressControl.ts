import { screen, userEvent } from '@testing-library/react-native';

import { advanceTime } from './renderScreen';

/** Presses a control and lets the requests that it starts finish. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(10);
}
