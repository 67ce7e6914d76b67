// This metadata accepts only mobile numbers: a landline cannot receive a code.
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

import type { IdentifierKind } from '@/api/generated';

import { normalizeDigits } from './digits';

/** What a field accepts. */
export type IdentifierFieldKind = IdentifierKind | 'phoneOrEmail';
type IdentifierError = 'empty' | 'invalidEmail' | 'invalidPhone';
type ParsedIdentifier = { identifier: string } | { error: IdentifierError };

const EMAIL_ADDRESS = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const EMAIL_CHARACTER = /[@\p{Letter}]/u;
const INTERNATIONAL_PREFIX = /^\(?(00|\+)/;

function parseEmailAddress(text: string): ParsedIdentifier {
  if (!EMAIL_ADDRESS.test(text)) return { error: 'invalidEmail' };
  return { identifier: text.toLowerCase() };
}

function parsePhoneNumber(text: string): ParsedIdentifier {
  // Thailand's exit codes have three digits, so the library would read 0066 as 006 and then 6.
  const phoneNumber = parsePhoneNumberFromString(text.replace(INTERNATIONAL_PREFIX, '+'), {
    defaultCountry: 'TH',
    extract: false,
  });
  return phoneNumber?.isValid() ? { identifier: phoneNumber.number } : { error: 'invalidPhone' };
}

/** Converts typed text to a lower-case e-mail address or an E.164 phone number. */
export function parseIdentifier(
  typedText: string,
  fieldKind: IdentifierFieldKind,
): ParsedIdentifier {
  // NFKC converts the full-width letters and symbols of Chinese and Japanese keyboards.
  const text = normalizeDigits(typedText.normalize('NFKC')).trim();
  if (text === '') return { error: 'empty' };
  const isEmail = fieldKind === 'phoneOrEmail' ? EMAIL_CHARACTER.test(text) : fieldKind === 'email';
  return isEmail ? parseEmailAddress(text) : parsePhoneNumber(text);
}

export function getIdentifierKind(identifier: string): IdentifierKind {
  return identifier.includes('@') ? 'email' : 'phone';
}

/** Returns "+66 81 234 5678", with no-break spaces. An e-mail address is returned as it is. */
export function formatIdentifier(identifier: string): string {
  const phoneNumber = parsePhoneNumberFromString(identifier, { extract: false });
  return phoneNumber?.formatInternational().replaceAll(' ', '\u00A0') ?? identifier;
}
