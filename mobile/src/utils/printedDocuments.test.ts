import { renderDocumentHtml } from './printedDocuments';

function buildDocument(value) {
  const sections = [{ lines: [{ label: 'Paid by', value }] }];
  return { title: 'Receipt', subtitle: 'R-000001', sections, footnote: '' };
}

it('keeps markup in a name as text', () => {
  const html = renderDocumentHtml(buildDocument('<b>Hana</b> & Leo'), 'en');

  expect(html).toContain('<td>&#60;b&#62;Hana&#60;/b&#62; &#38; Leo</td>');
});

it.each([
  ['ar', '<html lang="ar" dir="rtl">'],
  ['th', '<html lang="th" dir="ltr">'],
])('declares the language and direction of %s', (language, expectedTag) => {
  expect(renderDocumentHtml(buildDocument('Hana'), language)).toContain(expectedTag);
});
