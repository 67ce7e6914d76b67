import { buildQuote, buildSavedAddress } from '@test/fixtures/request';
import { buildTeacher } from '@test/fixtures/teachers';

import { buildBookingInput, restrictToOffer } from './requestDraft';

it('sends the whole total as expectedTotalSatang when the wallet pays part of it', () => {
  const draft = { startAt: '2027-03-01T03:00:00Z', address: buildSavedAddress() };
  const quote = buildQuote({ totalSatang: 60_000, walletAppliedSatang: 20_000, dueSatang: 40_000 });

  expect(buildBookingInput(draft, quote).expectedTotalSatang).toBe(60_000);
});

it("replaces a language that the teacher does not offer with the teacher's first", () => {
  const teacher = buildTeacher({ languages: ['th', 'ja'] });

  expect(restrictToOffer({ language: 'en' }, teacher).language).toBe('th');
});
