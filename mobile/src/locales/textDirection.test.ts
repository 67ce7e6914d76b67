import { detectTextDirection } from './textDirection';

it.each([
  ['Hello مرحبا', 'ltr'],
  ['สวัสดี', 'ltr'],
  ['10:00 👍 مرحبا Ploy', 'rtl'],
  ['081 234 5678', null],
])('detects the direction of "%s" as %s', (text, expectedDirection) => {
  expect(detectTextDirection(text)).toBe(expectedDirection);
});
