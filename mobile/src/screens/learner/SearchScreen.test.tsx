import { screen, userEvent } from '@testing-library/react-native';

import { useNextSlotText } from '@/hooks/search/useNextSlotText';
import { buildTeacher } from '@test/fixtures/teachers';
import { buildPage, listRequests, mockApi, replyNever, replyWithError } from '@test/mockApi';
import { disconnectNetwork, getLastNavigation } from '@test/renderScreen';
import { getLastSearchQuery, renderSearch, waitForSearch } from '@test/search';
import { pressButton, pressControl } from '@test/userActions';

// Each render of a row calls this hook, so its call count is the number of row renders.
jest.mock('@/hooks/search/useNextSlotText', () => ({
  useNextSlotText: jest.fn(jest.requireActual('@/hooks/search/useNextSlotText').useNextSlotText),
}));

async function typeSearchText(text) {
  await userEvent.type(screen.getByLabelText('Instrument or teacher'), text);
  await waitForSearch();
}

describe('states', () => {
  it('widens an empty search to 25 km', async () => {
    await renderSearch([]);

    await pressButton('Search within 25 km');

    expect(getLastSearchQuery().radiusKm).toBe('25');
  });

  it('does not present the previous results as those of an offline search', async () => {
    await renderSearch();
    disconnectNetwork();

    await pressControl('checkbox', 'Drums');

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });
});

describe('rows', () => {
  it.each([
    ['2027-02-26T16:00:00+07:00', 'Free today 16:00'],
    ['2027-02-28T10:00:00+07:00', 'Free Sun 10:00'],
    ['2027-03-05T10:00:00+07:00', 'Free 5 Mar 10:00'],
    [null, 'No free times'],
  ])('shows nextSlotAt=%s as "%s"', async (nextSlotAt, expectedText) => {
    await renderSearch([buildTeacher({ nextSlotAt })]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('labels a teacher whose travel radius does not reach the learner', async () => {
    await renderSearch([buildTeacher({ isWithinTravelRadius: false })]);

    expect(screen.getByText('Does not travel to you')).toBeOnTheScreen();
  });

  it('opens the profile with the subject and time of the result', async () => {
    await renderSearch();
    await pressControl('checkbox', 'Piano');

    await pressButton('Ploy S.');

    expect(getLastNavigation()).toEqual({
      name: 'TeacherProfile',
      params: { teacherId: 'teacher-1', subject: 'piano', startAt: '2027-02-26T16:00:00+07:00' },
    });
  });

  it('opens the profile with the subject whose price the result shows', async () => {
    const violin = { id: 'subject-2', subject: 'violin', pricePerHourSatang: 90_000 };
    const subjects = [...buildTeacher().subjects, violin];
    await renderSearch([buildTeacher({ subjects, pricePerHourSatang: 90_000 })]);

    await pressButton('Ploy S.');

    expect(getLastNavigation().params.subject).toBe('violin');
  });

  it('shows the age groups in a search by subject', async () => {
    await renderSearch([buildTeacher({ ageGroups: ['children', 'adults'] })]);

    await pressControl('checkbox', 'Piano');

    expect(screen.getByText(/Children, Adults · Thai, English/)).toBeOnTheScreen();
  });

  it('fills the heart before the server answers', async () => {
    mockApi.onPut('/favourites/teacher-1').reply(replyNever);
    await renderSearch();

    await pressButton('Add Ploy S. to favourites');

    expect(
      screen.getByRole('button', { name: 'Remove Ploy S. from favourites' }),
    ).toBeOnTheScreen();
  });

  it('empties the heart again when saving fails', async () => {
    mockApi.onPut('/favourites/teacher-1').reply(replyWithError(500, 'internal_error'));
    await renderSearch();
    mockApi.onGet('/teachers').reply(replyNever);

    await pressButton('Add Ploy S. to favourites');

    expect(screen.getByRole('button', { name: 'Add Ploy S. to favourites' })).toBeOnTheScreen();
  });
});

describe('typing', () => {
  it('sends one request for a typed name', async () => {
    await renderSearch();

    await typeSearchText('Anan');

    expect(listRequests('get', '/teachers').map(({ query }) => query.query)).toEqual([
      undefined,
      'Anan',
    ]);
  });

  it('searches a typed instrument as a subject', async () => {
    await renderSearch();

    await typeSearchText('violin');

    expect(getLastSearchQuery()).toEqual({
      lat: '13.7563',
      lng: '100.535',
      radiusKm: '10',
      subject: 'violin',
    });
  });

  it('searches a typed age group', async () => {
    await renderSearch();

    await typeSearchText('piano for kids');

    expect(getLastSearchQuery()).toMatchObject({ subject: 'piano', ageGroup: 'children' });
  });

  it('lists the teachers of a subject when no name matches the other word', async () => {
    await renderSearch();
    mockApi
      .onGet('/teachers')
      .reply(({ params }) => [
        200,
        buildPage(params.query ? [] : [buildTeacher({ name: 'Mei L.' })]),
      ]);

    await typeSearchText('jazz piano');

    expect(await screen.findByText('Mei L.')).toBeOnTheScreen();
    expect(screen.getByText('Subject: Piano · No name matches “jazz”')).toBeOnTheScreen();
  });

  it('finds a teacher whose name is the beginning of a subject', async () => {
    await renderSearch([buildTeacher({ name: 'Theo B.' })]);

    await typeSearchText('Theo');

    expect(getLastSearchQuery().query).toBe('Theo');
  });

  it('searches the beginning of a subject as that subject when no name matches', async () => {
    await renderSearch([]);

    await typeSearchText('gui');

    expect(getLastSearchQuery().subject).toBe('guitar');
  });

  it('searches a typed instrument as a name on request', async () => {
    await renderSearch();
    await typeSearchText('Bass');

    await pressButton('Search names instead');

    expect(getLastSearchQuery()).toEqual({
      lat: '13.7563',
      lng: '100.535',
      radiusKm: '10',
      query: 'Bass',
    });
  });

  it('replaces a typed instrument with a pressed chip', async () => {
    await renderSearch();
    await typeSearchText('violin');

    await pressControl('checkbox', 'Drums');

    expect(getLastSearchQuery().subject).toBe('drums');
  });

  it('keeps the previous results while new ones load', async () => {
    await renderSearch();
    mockApi.onGet('/teachers').reply(replyNever);

    await typeSearchText('Anan');

    expect(screen.getByText('Ploy S.')).toBeOnTheScreen();
  });

  it('re-renders no row', async () => {
    await renderSearch();
    mockApi.onGet('/teachers').reply(replyNever);
    useNextSlotText.mockClear();

    await typeSearchText('Anan');

    expect(useNextSlotText).not.toHaveBeenCalled();
  });
});
