import { mergeNotes } from './noteMerge';

function buildValues(coveredText, fileKeys = []) {
  return { coveredText, practiceText: '', attachments: fileKeys.map((fileKey) => ({ fileKey })) };
}

it.each([
  ['Scales', 'Chords', 'Chords'],
  ['Rhythm', 'Scales', 'Rhythm'],
  ['Rhythm', 'Chords', 'Chords\n\nRhythm'],
  ['Chords in G', 'Chords', 'Chords in G'],
])('merges the local "%s" and the remote "%s"', (local, remote, expectedText) => {
  const mergedValues = mergeNotes(buildValues('Scales'), buildValues(local), buildValues(remote));

  expect(mergedValues.coveredText).toBe(expectedText);
});

it('applies the added and the removed files of both sides', () => {
  const mergedValues = mergeNotes(
    buildValues('', ['kept', 'removed-locally', 'removed-remotely']),
    buildValues('', ['kept', 'removed-remotely', 'local']),
    buildValues('', ['kept', 'removed-locally', 'remote']),
  );

  expect(mergedValues).toEqual(buildValues('', ['kept', 'remote', 'local']));
});
