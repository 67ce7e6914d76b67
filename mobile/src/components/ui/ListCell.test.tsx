import { render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 56 } } };

it('passes a late layout event to the handler of the recycled cell', () => {
  const currentHandler = jest.fn();
  render(<ListCell testID="cell" onLayout={jest.fn()} />);
  const { onLayout } = screen.getByTestId('cell').props;
  screen.rerender(<ListCell testID="cell" onLayout={currentHandler} />);

  onLayout(LAYOUT_EVENT);

  expect(currentHandler).toHaveBeenCalledWith(LAYOUT_EVENT);
});

it('drops a layout event that arrives after the cell has unmounted', () => {
  const handler = jest.fn();
  render(<ListCell testID="cell" onLayout={handler} />);
  const { onLayout } = screen.getByTestId('cell').props;
  screen.unmount();

  onLayout(LAYOUT_EVENT);

  expect(handler).not.toHaveBeenCalled();
});
