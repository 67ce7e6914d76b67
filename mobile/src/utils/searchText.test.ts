import { LANGUAGES } from '@/constants/languages';
import { SUBJECTS } from '@/constants/subjects';
import { AGE_GROUPS } from '@/constants/teacherProfile';
import { i18n } from '@/locales/i18n';

import { interpretSearchText } from './searchText';

it.each([
  ['PIANO', 'piano'],
  ['sax', 'saxophone'],
  ['voice lessons', 'singing'],
  ['classical guitar teacher', 'guitar'],
  ['guitar teacher near me', 'guitar'],
  ['bass guitar', 'bass'],
  ['music theory tutor', 'music_theory'],
  ['เปียโน', 'piano'],
  ['กีต้าร์', 'guitar'],
  ['ครูสอนเปียโนใกล้ฉัน', 'piano'],
  ['Klavierlehrer', 'piano'],
  ['معلم البيانو', 'piano'],
])('reads %j as the subject %s', (text, subject) => {
  expect(interpretSearchText(text, 'en')).toEqual([{ subject }]);
});

it.each([
  ['piano for kids', 'children'],
  ['children’s piano', 'children'],
  ['เปียโนเด็ก', 'children'],
  ['大人のピアノ教室', 'adults'],
  ['Klavier für Jugendliche', 'teenagers'],
])('reads %j as piano for %s', (text, ageGroup) => {
  expect(interpretSearchText(text, 'en')).toEqual([{ subject: 'piano', ageGroup }]);
});

it.each(['Ploy S.', 'Pi', 'Me', 'Dede', 'Singha', 'Sebastian', 'ครูพี่ปุ๊กกี้', '张学友'])(
  'reads %j as a name',
  (name) => {
    expect(interpretSearchText(name, 'th')).toEqual([{ name }]);
  },
);

it.each(['Lehrerin Ploy', 'professeur Ploy', 'Ploy near me'])(
  'reads %j as a name, and otherwise without its stop words',
  (text) => {
    expect(interpretSearchText(text, 'en')).toEqual([{ name: text }, { name: 'Ploy' }]);
  },
);

it('does not restrict a search for any teacher', () => {
  expect(interpretSearchText('music teacher near me', 'en')).toEqual([{}]);
});

it.each([
  ['gui', 'en', 'guitar'],
  ['Theo', 'en', 'music_theory'],
  ['Chan', 'fr', 'singing'],
])('reads %j in %s as a name, and otherwise as the beginning of %s', (name, language, subject) => {
  expect(interpretSearchText(name, language)).toEqual([{ name }, { subject }]);
});

it('reads other words beside a subject as a name, and otherwise leaves them out', () => {
  expect(interpretSearchText('piano teacher Ploy S.', 'en')).toEqual([
    { subject: 'piano', name: 'Ploy S.' },
    { subject: 'piano', unmatchedName: 'Ploy S.' },
  ]);
});

it('reads a Thai word that contains a subject as a whole name first', () => {
  expect(interpretSearchText('เปียโนแจ๊ส', 'th')).toEqual([
    { name: 'เปียโนแจ๊ส' },
    { subject: 'piano', name: 'แจ๊ส' },
    { subject: 'piano', unmatchedName: 'แจ๊ส' },
  ]);
});

it.each(LANGUAGES)('recognises the name of every subject in %s', (language) => {
  const names = SUBJECTS.map((subject) => i18n.t(`common.subjects.${subject}`, { lng: language }));

  expect(names.map((name) => interpretSearchText(name, 'en'))).toEqual(
    SUBJECTS.map((subject) => [{ subject }]),
  );
});

it.each(LANGUAGES)('recognises the name of every age group in %s', (language) => {
  const names = AGE_GROUPS.map((group) => i18n.t(`common.ageGroups.${group}`, { lng: language }));

  expect(names.map((name) => interpretSearchText(name, 'en')[0].ageGroup)).toEqual(AGE_GROUPS);
});
