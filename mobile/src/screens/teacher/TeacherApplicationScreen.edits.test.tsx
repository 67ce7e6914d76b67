import { screen } from '@testing-library/react-native';

import { buildApplication } from '@test/fixtures/applications';
import { listRequests, mockApi } from '@test/mockApi';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { fillField, pressButton } from '@test/userActions';

import { TeacherApplicationScreen } from './TeacherApplicationScreen';

const ROUTE = '/me/teacher-application';

function renderApplication(application) {
  mockApi.onGet('/config').reply(200, { paymentMethods: ['qr', 'cash'] });
  mockApi.onGet(ROUTE).reply(200, { application });
  mockApi.onPut(ROUTE).reply(200, buildApplication());
  return renderScreen(TeacherApplicationScreen);
}

async function reopenApplication(application) {
  await screen.unmountAsync();
  await renderApplication(application);
}

describe('an edit of a sent application', () => {
  async function leaveUnsentBio(statusOnReturn = 'pending') {
    await renderApplication(buildApplication());
    await pressButton('Edit application');
    await fillField('About you', 'Jazz drummer.');
    await reopenApplication(buildApplication({ status: statusOnReturn }));
  }

  it('says that it needs sending', async () => {
    await renderApplication(buildApplication());

    await pressButton('Edit application');

    expect(
      screen.getByText('Our team sees your changes only after you send them.'),
    ).toBeOnTheScreen();
  });

  it('is marked as unsent on the status', async () => {
    await leaveUnsentBio();

    expect(await screen.findByText('You have unsent changes')).toBeOnTheScreen();
  });

  it('is not marked when no answer changed', async () => {
    await renderApplication(buildApplication());
    await pressButton('Edit application');
    await pressButton('Continue');
    await pressButton('Continue');

    await reopenApplication(buildApplication());

    await screen.findByText('We are reviewing your application');
    expect(screen.queryByText('You have unsent changes')).not.toBeOnTheScreen();
  });

  it('can be sent later', async () => {
    await leaveUnsentBio();

    await pressButton('Review changes');
    await pressButton('Continue');
    await pressButton('Continue');
    await pressButton('Continue');
    await pressButton('Send application');

    expect(listRequests('put', ROUTE)[0].body.bio).toBe('Jazz drummer.');
  });

  it('moves to the profile editor after an approval', async () => {
    await leaveUnsentBio('approved');
    await screen.findByText('You are approved!');

    await pressButton('Review changes');

    expect(getLastNavigation()).toEqual({
      name: 'TeacherProfileEditor',
      params: { appliesDraft: true },
    });
  });
});
