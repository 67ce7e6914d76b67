import { setLanguage } from '@/store/language';

import { i18n } from './i18n';

it('isolates an interpolated value in Arabic', async () => {
  await setLanguage('ar');

  expect(i18n.t('dashboard.greeting', { name: 'Ploy S.' })).toContain('\u2068Ploy S.\u2069');
});

it.each([
  ['common.subjects.harp', 'Music'],
  ['booking.headlines.learner.disputed', 'Update Jangwa to see this status'],
  ['booking.cancellation.rules.holiday', 'Check the refund before you cancel.'],
  ['call.ended.transferred', 'Call ended'],
  ['series.obstacles.holiday', 'not available'],
  ['safety.categories.fraud', 'Other'],
])('translates the unknown enum value in %s as "%s"', (key, expectedText) => {
  expect(i18n.t(key)).toBe(expectedText);
});

it('selects plurals on an engine without Intl.PluralRules, as Hermes is', () => {
  delete Intl.PluralRules;

  jest.isolateModules(() => {
    const { t } = jest.requireActual('./i18n').i18n;

    expect(t('common.units.days', { count: 5, lng: 'ru' })).toBe('5 дней');
  });
});
