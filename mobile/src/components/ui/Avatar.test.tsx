import { render, screen } from '@testing-library/react-native';

import { Avatar } from './Avatar';

it.each([
  ['Kru Jib', 'J'],
  ['ครูจิ๊บ', 'จ'],
  ['ครูแนน', 'น'],
])('gives "%s" the initial "%s"', (name, expectedInitial) => {
  render(<Avatar user={{ name, avatarUrl: null }} size={44} />);

  expect(screen.getByText(expectedInitial, { includeHiddenElements: true })).toBeOnTheScreen();
});
