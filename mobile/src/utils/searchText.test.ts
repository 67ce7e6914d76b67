import { LANGUAGES } from '@/constants/languages';
import { SUBJECTS } from '@/constants/subjects';
import { i18n } from '@/locales/i18n';

import { parseSearchText } from './searchText';

it.each([
  [' PIANO ', 'piano'],
  ['sax', 'saxophone'],
  ['voice lessons', 'singing'],
  ['classical guitar teacher', 'guitar'],
  ['bass guitar', 'bass'],
  ['music theory tutor', 'music_theory'],
  ['กีต้าร์', 'guitar'],
  ['ครูสอนเปียโน', 'piano'],
])('reads %j as the subject %s', (text, subject) => {
  expect(parseSearchText(text, 'th')).toEqual({ subject, name: '' });
});

it.each(['Ploy S.', 'Pi', 'Singha', 'Sebastian', 'ครูพี่ปุ๊กกี้'])('reads %j as a name', (name) => {
  expect(parseSearchText(name, 'th')).toEqual({ name });
});

it.each([
  ['gui', 'en', 'guitar'],
  ['Theo', 'en', 'music_theory'],
  ['Chan', 'fr', 'singing'],
])('reads %j in %s as a name that is also a prefix of %s', (name, language, prefixSubject) => {
  expect(parseSearchText(name, language)).toEqual({ name, prefixSubject });
});

it('separates a name from a subject', () => {
  expect(parseSearchText('piano teacher Ploy S.', 'en')).toEqual({
    subject: 'piano',
    name: 'Ploy S.',
  });
});

it.each(LANGUAGES)('recognises the name of every subject in %s', (language) => {
  const names = SUBJECTS.map((subject) => i18n.t(`common.subjects.${subject}`, { lng: language }));

  expect(names.map((name) => parseSearchText(name, language).subject)).toEqual(SUBJECTS);
});
