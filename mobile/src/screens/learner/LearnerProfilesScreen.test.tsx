import { screen } from '@testing-library/react-native';

import { MINT } from '@test/fixtures/learnerProfiles';
import { buildPage, listRequests, mockApi, replyWithError } from '@test/mockApi';
import { advanceTime, renderScreen } from '@test/renderScreen';
import { fillField, pressButton, pressControl } from '@test/userActions';

import { LearnerProfilesScreen } from './LearnerProfilesScreen';

async function renderProfiles(profiles) {
  mockApi.onGet('/me/learner-profiles').reply(200, buildPage(profiles));
  await renderScreen(LearnerProfilesScreen);
}

describe('a new learner', () => {
  beforeEach(async () => {
    mockApi.onPost('/me/learner-profiles').reply(201, MINT);
    await renderProfiles([]);
    await pressButton('Add a learner');
    await fillField('Nickname', ' Mint ');
  });

  it.each(['2020', '2563', '๒๕๖๓'])('is saved with the birth year %s as 2020', async (input) => {
    await fillField('Year of birth', input);
    await pressControl('radio', 'Advanced');

    await pressButton('Save');

    const [{ body }] = listRequests('post', '/me/learner-profiles');
    expect(body).toEqual({ name: 'Mint', birthYear: 2020, level: 'advanced' });
  });

  it('is refused when an age is typed as the year', async () => {
    await fillField('Year of birth', '7');

    await pressButton('Save');

    expect(screen.getByText(/1920.*2027/)).toBeOnTheScreen();
  });

  it('keeps the nickname after a failed save', async () => {
    mockApi.onPost('/me/learner-profiles').reply(replyWithError(500, 'internal_error'));
    await fillField('Year of birth', '2020');

    await pressButton('Save');

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Mint');
  });
});

it('removes a learner after a confirmation', async () => {
  mockApi.onDelete('/me/learner-profiles/profile-1').reply(204);
  await renderProfiles([MINT]);
  await pressButton(/Mint, 7/);
  await pressButton('Remove');
  await advanceTime(1000);

  await pressButton('Yes, remove');

  expect(listRequests('delete', '/me/learner-profiles/profile-1')).toHaveLength(1);
});
