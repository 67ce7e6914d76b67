import { formatIdentifier, parseIdentifier } from './identifiers';

describe('parseIdentifier', () => {
  it.each([
    '081-234-5678',
    '+66812345678',
    '+66 081 234 5678',
    '+66 (0)81 234 5678',
    '(+66) 81 234 5678',
    '0066 81 234 5678',
    '66812345678',
    ' 081.234.5678 ',
    '๐๘๑๒๓๔๕๖๗๘',
    '٠٨١٢٣٤٥٦٧٨',
    '＋６６８１２３４５６７８',
    '\u202A+66\u00A081\u2011234\u20115678\u202C',
  ])('converts %j to E.164', (typedText) => {
    expect(parseIdentifier(typedText, 'phoneOrEmail')).toEqual({
      identifier: '+66812345678',
    });
  });

  it.each(['+49 1512 3456789', '0049 1512 3456789'])('keeps the country of %j', (typedText) => {
    expect(parseIdentifier(typedText, 'phoneOrEmail')).toEqual({
      identifier: '+4915123456789',
    });
  });

  it.each([' Hana@Example.COM ', 'ｈａｎａ＠example.com'])(
    'converts %j to a lower-case e-mail address',
    (typedText) => {
      expect(parseIdentifier(typedText, 'phoneOrEmail')).toEqual({
        identifier: 'hana@example.com',
      });
    },
  );

  it.each([
    ['  ', 'empty'],
    ['hana', 'invalidEmail'],
    ['hana@example', 'invalidEmail'],
    ['ha na@example.com', 'invalidEmail'],
    ['081 234 567', 'invalidPhone'],
    ['02 123 4567', 'invalidPhone'],
  ])('refuses %j as %s', (typedText, error) => {
    expect(parseIdentifier(typedText, 'phoneOrEmail')).toEqual({ error });
  });

  it('expects an e-mail address when phones are not allowed', () => {
    expect(parseIdentifier('0812345678', 'email')).toEqual({
      error: 'invalidEmail',
    });
  });
});

describe('formatIdentifier', () => {
  it('groups the digits of a phone number', () => {
    expect(formatIdentifier('+66812345678')).toBe('+66\u00A081\u00A0234\u00A05678');
  });

  it('keeps an e-mail address that contains a phone number', () => {
    expect(formatIdentifier('a+66812345678@example.com')).toBe('a+66812345678@example.com');
  });
});
