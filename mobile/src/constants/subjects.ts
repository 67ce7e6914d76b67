import type { Subject } from '@/api/generated';

import type { ArtworkName } from './artwork';
import { createEnumTable } from './enumTable';

/** In display order. */
export const SUBJECTS: Subject[] = [
  'piano',
  'guitar',
  'singing',
  'violin',
  'drums',
  'bass',
  'ukulele',
  'cello',
  'saxophone',
  'flute',
  'trumpet',
  'music_theory',
  'thai_instruments',
];

export const SUBJECT_ARTWORK = createEnumTable<Subject, ArtworkName>({
  unknown: 'musicNotes',
  piano: 'piano',
  guitar: 'guitar',
  singing: 'microphone',
  violin: 'violin',
  drums: 'drum',
  bass: 'bass',
  ukulele: 'ukulele',
  cello: 'cello',
  saxophone: 'saxophone',
  flute: 'flute',
  trumpet: 'trumpet',
  music_theory: 'score',
  thai_instruments: 'longDrum',
});
