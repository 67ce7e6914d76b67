import { screen } from '@testing-library/react-native';

import { MINT } from '@test/fixtures/learnerProfiles';
import { buildPage, mockApi, replyWithError } from '@test/mockApi';
import {
  mockRequestApi,
  mockSeriesQuotes,
  renderRequestForm,
  sendRequest,
} from '@test/requestForm';
import { fillField, pressButton, pressControl } from '@test/userActions';

beforeEach(async () => {
  mockRequestApi();
  mockSeriesQuotes();
  mockApi.onGet('/me/learner-profiles').reply(200, buildPage([MINT]));
  await renderRequestForm();
  await pressControl('radio', '10:00');
});

describe('who is learning', () => {
  it('sends the chosen child as the only learner', async () => {
    await pressControl('checkbox', 'Mint, 7');

    expect(await sendRequest()).toMatchObject({
      learnerProfileIds: ['profile-1'],
      learnerCount: 1,
    });
  });

  it('sets the least learner count', async () => {
    await pressControl('checkbox', 'Mint, 7');

    await pressControl('checkbox', 'Me');

    expect(screen.getByRole('button', { name: 'Decrease: Learners' })).toBeDisabled();
    expect(await sendRequest()).toMatchObject({ learnerCount: 2 });
  });

  it('selects a learner who is added in the form', async () => {
    const tae = { ...MINT, id: 'profile-2', name: 'Tae', birthYear: 2015 };
    mockApi.onPost('/me/learner-profiles').reply(201, tae);
    mockApi.onGet('/me/learner-profiles').reply(200, buildPage([MINT, tae]));
    await pressButton('Add a learner');
    await fillField('Nickname', 'Tae');
    await fillField('Year of birth', '2015');

    await pressButton('Save');

    expect(await screen.findByRole('checkbox', { name: 'Tae, 12' })).toBeChecked();
  });
});

describe('the message', () => {
  it('is sent trimmed', async () => {
    await fillField('Message to Ploy (optional)', 'Mint has never played.\n');

    expect(await sendRequest()).toMatchObject({ message: 'Mint has never played.' });
  });

  it('is refused beside the field when it is too long', async () => {
    await fillField('Message to Ploy (optional)', 'a'.repeat(501));

    expect(await sendRequest()).toBeUndefined();
    expect(screen.getByText(/character limit is 500/)).toBeOnTheScreen();
  });
});

describe('a weekly series', () => {
  it('keeps a week skipped when another time is chosen', async () => {
    await pressControl('radio', '4 weeks');
    await pressControl('checkbox', '15 Mar');

    await pressControl('radio', '10:30');

    expect(await sendRequest()).toMatchObject({ skippedStartTimes: ['2027-03-15T03:30:00Z'] });
  });

  it('leaves a taken date out', async () => {
    mockSeriesQuotes([null, 'slot_taken']);

    await pressControl('radio', '4 weeks');

    expect(screen.getByRole('checkbox', { name: '8 Mar · time taken' })).toBeDisabled();
    expect(await sendRequest()).toMatchObject({ skippedStartTimes: ['2027-03-08T03:00:00Z'] });
  });

  it('says that a date is too far ahead', async () => {
    mockSeriesQuotes([null, null, 'slot_too_far', 'slot_too_far']);

    await pressControl('radio', '4 weeks');

    expect(
      screen.getByText('Left out: 15 Mar, 22 Mar (more than four months ahead)'),
    ).toBeOnTheScreen();
  });

  it('names a date that was lost before sending', async () => {
    await pressControl('radio', '4 weeks');
    mockApi.onPost('/bookings').reply(replyWithError(409, 'price_changed'));
    mockSeriesQuotes([null, null, 'slot_taken']);

    await sendRequest();

    expect(screen.getByText(/^No longer free: 15 Mar\./)).toBeOnTheScreen();
  });
});
