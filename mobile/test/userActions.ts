import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime } from './renderScreen';

// Enough for a chain of mocked requests and cache notifications, each of which takes one timer.
const REQUEST_DURATION_MS = 10;

/** Waits until the control is enabled, presses it, and lets the requests that it starts finish. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await userEvent.press(control);
  await advanceTime(REQUEST_DURATION_MS);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

// Testing Library knows the role and the state of the iOS switch only, so these use the label.
export function setSwitch(label, isOn) {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
}

export function isSwitchOn(label) {
  const { props } = screen.getByLabelText(label);
  return Platform.OS === 'android' ? props.on : props.value;
}

/** Opens the picker of a form's map, moves the pin and confirms it. */
export async function pickMapPoint(point) {
  await pressButton(/(Set|Move) the pin/);
  fireEvent(await screen.findByTestId('map'), 'centerChange', point);
  await pressButton('Confirm location');
}
