import { listLinkUrls } from './textLinks';

it.each([
  ['Watch https://youtu.be/a-b_c?t=10.', ['https://youtu.be/a-b_c?t=10']],
  ['ดูที่https://example.com/aนะคะ', ['https://example.com/a']],
  ['(see www.example.com), then', ['https://www.example.com']],
  ['https://example.com/Canon_(music)!', ['https://example.com/Canon_(music)']],
  ['Https://example.com/@13.7,100.5,17z', ['https://example.com/@13.7,100.5,17z']],
  ['javascript:alert(1) tel:191 https:// awww.nice', []],
])('finds the links of "%s"', (text, expectedUrls) => {
  expect(listLinkUrls(text)).toEqual(expectedUrls);
});
