import { render, screen } from '@testing-library/react-native';

import { advanceTime } from '@test/renderScreen';

import { DoubleTapOverlay } from './DoubleTapOverlay';

it('still covers the screen after 249 ms', async () => {
  render(<DoubleTapOverlay />);

  await advanceTime(249);

  expect(screen.getByTestId('double-tap-overlay')).toBeOnTheScreen();
});

it('uncovers the screen after 250 ms', async () => {
  render(<DoubleTapOverlay />);

  await advanceTime(250);

  expect(screen.queryByTestId('double-tap-overlay')).not.toBeOnTheScreen();
});
