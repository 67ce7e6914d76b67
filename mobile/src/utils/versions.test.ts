import { isOlderVersion } from './versions';

it.each([
  ['1.1.0', '1.1.1', true],
  ['1.9.5', '1.10.0', true],
  ['1.1.0', '1.1.0', false],
  ['2.0.0', '1.10.3', false],
])('reports whether %s is older than %s as %s', (version, otherVersion, expectedResult) => {
  expect(isOlderVersion(version, otherVersion)).toBe(expectedResult);
});
