import { fireEvent, render, screen } from '@testing-library/react-native';

import { recordTap } from '@/store/taps';

import { Touchable } from './Touchable';

jest.unmock('@/store/taps');

const onSend = jest.fn();
const onConfirm = jest.fn();
const onIncrease = jest.fn();

function tapControl(label, { pageX = 100, timeStamp = performance.now() } = {}) {
  fireEvent.press(screen.getByLabelText(label), { nativeEvent: { pageX, pageY: 700 }, timeStamp });
}

beforeEach(() => {
  // Replaces the previous test's tap with one far from the controls.
  recordTap({ nativeEvent: { pageX: 0, pageY: 0 }, timeStamp: 0 });
  render(
    <>
      <Touchable aria-label="Send" onPress={onSend} />
      <Touchable aria-label="Confirm" onPress={onConfirm} />
      <Touchable aria-label="Increase" isRepeatable onPress={onIncrease} />
    </>,
  );
});

it.each([
  [399, 1],
  [400, 2],
])('counts two taps that are %i ms apart as %i', (intervalMs, expectedPressCount) => {
  tapControl('Send');
  jest.advanceTimersByTime(intervalMs);

  tapControl('Send');

  expect(onSend).toHaveBeenCalledTimes(expectedPressCount);
});

it('ignores the second tap on a control that has appeared under the finger', () => {
  tapControl('Send');
  jest.advanceTimersByTime(150);

  tapControl('Confirm', { pageX: 110 });

  expect(onConfirm).not.toHaveBeenCalled();
});

it('accepts a quick tap on an adjacent control', () => {
  tapControl('Send');
  jest.advanceTimersByTime(150);

  tapControl('Confirm', { pageX: 144 });

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

it('ignores a second tap that a slow render has delayed', () => {
  const timeStamp = performance.now() + 150;
  tapControl('Send');
  jest.advanceTimersByTime(1000);

  tapControl('Send', { timeStamp });

  expect(onSend).toHaveBeenCalledTimes(1);
});

it('counts slow taps that a blocked thread receives together as one', () => {
  tapControl('Send', { timeStamp: 1000 });

  tapControl('Send', { timeStamp: 2000 });

  expect(onSend).toHaveBeenCalledTimes(1);
});

it('counts every tap on a repeatable control', () => {
  tapControl('Increase');
  jest.advanceTimersByTime(150);

  tapControl('Increase');

  expect(onIncrease).toHaveBeenCalledTimes(2);
});
