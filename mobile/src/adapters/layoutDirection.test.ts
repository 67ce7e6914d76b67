import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { nativeLayoutDirection } from './layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.spyOn(I18nManager, 'allowRTL');
jest.spyOn(I18nManager, 'forceRTL');

it.each([
  ['rtl', true],
  ['ltr', false],
])('restarts the app to change the direction to %s', async (direction, isRightToLeft) => {
  jest.replaceProperty(I18nManager, 'isRTL', !isRightToLeft);

  await nativeLayoutDirection.setDirection(direction);

  expect(I18nManager.allowRTL).toHaveBeenCalledWith(isRightToLeft);
  expect(I18nManager.forceRTL).toHaveBeenCalledWith(isRightToLeft);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('does not restart for the current direction', async () => {
  jest.replaceProperty(I18nManager, 'isRTL', true);

  await nativeLayoutDirection.setDirection('rtl');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
