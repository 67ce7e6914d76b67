import { buildQuote, buildSavedAddress } from '@test/fixtures/request';
import { buildTeacher } from '@test/fixtures/teachers';

import { buildBookingInput, buildDefaultDraft, buildQuoteInput } from './requestDraft';

const PREFERENCES = {
  startAt: '2027-03-01T03:00:00Z',
  language: 'en',
  address: buildSavedAddress(),
};
const DRAFT = buildDefaultDraft(buildTeacher(), PREFERENCES);

it('expects the whole total and the rest when the wallet pays part of it', () => {
  const quote = buildQuote({ totalSatang: 60_000, walletAppliedSatang: 20_000, dueSatang: 40_000 });

  expect(buildBookingInput(DRAFT, quote)).toMatchObject({
    expectedTotalSatang: 60_000,
    expectedDueSatang: 40_000,
  });
});

it("defaults to the teacher's first language when they lack the learner's", () => {
  const teacher = buildTeacher({ languages: ['th', 'ja'] });

  expect(buildDefaultDraft(teacher, PREFERENCES).language).toBe('th');
});

it.each([
  ['another weekday', '2027-03-07T03:00:00Z', ['2027-03-14T03:00:00Z']],
  ['the skipped week itself', '2027-03-08T03:00:00Z', []],
])('applies a skipped week to a start on %s', (_description, startAt, expectedStartTimes) => {
  const draft = { ...DRAFT, startAt, weekCount: 4, skippedWeeks: ['2027-03-08'] };

  expect(buildQuoteInput(draft).skippedStartTimes).toEqual(expectedStartTimes);
});
