import { BackHandler } from 'react-native';

import { nativeBackButton } from './backButton';

const subscription = { remove: jest.fn() };

jest.spyOn(BackHandler, 'addEventListener').mockReturnValue(subscription);

it('calls the listener instead of navigating back', () => {
  const listener = jest.fn();
  nativeBackButton.subscribe(listener);
  const [, handlePress] = BackHandler.addEventListener.mock.lastCall;

  expect(handlePress()).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});

it('unsubscribes', () => {
  const unsubscribe = nativeBackButton.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
