import { fireEvent, render, screen } from '@testing-library/react-native';

import { setOffline } from '@/store/connectivity';

import { Button } from './Button';

const onPress = jest.fn();

function renderButton(props) {
  render(<Button label="Send" onPress={onPress} {...props} />);
  return screen.getByRole('button', { name: 'Send' });
}

it('ignores a press while it is loading', () => {
  const button = renderButton({ isLoading: true });

  fireEvent.press(button);

  expect(onPress).not.toHaveBeenCalled();
});

it('is disabled offline when it requires the network', () => {
  setOffline(true);

  expect(renderButton({ requiresNetwork: true })).toBeDisabled();
});
