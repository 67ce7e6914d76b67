/** Compares two versions of the form MAJOR.MINOR.PATCH. */
export function isOlderVersion(version: string, otherVersion: string): boolean {
  const otherParts = otherVersion.split('.');
  const firstDifference = version
    .split('.')
    .map((part, index) => Number(part) - Number(otherParts[index]))
    .find((difference) => difference !== 0);
  return firstDifference !== undefined && firstDifference < 0;
}
