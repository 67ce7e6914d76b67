import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, Share } from 'react-native';

import { useFavouritesQuery } from '@/hooks/search/useFavourites';
import { buildReview, buildTeacher } from '@test/fixtures/teachers';
import { LEARNER, TEACHER } from '@test/fixtures/users';
import { buildPage, mockApi, replyNever, replyWithError } from '@test/mockApi';
import {
  advanceTime,
  disconnectNetwork,
  getLastNavigation,
  renderScreen,
} from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { TeacherProfileScreen } from './TeacherProfileScreen';

const PROFILE_PATH = '/teachers/teacher-1';
const REVIEWS_PATH = '/teachers/teacher-1/reviews';
const params = { teacherId: 'teacher-1' };

beforeEach(() => {
  mockApi.onGet(PROFILE_PATH).reply(200, buildTeacher());
  mockApi.onGet(REVIEWS_PATH).reply(200, buildPage([buildReview()]));
});

function ListedProfileScreen(screenProps) {
  const favouritesQuery = useFavouritesQuery();
  return favouritesQuery.data && <TeacherProfileScreen {...screenProps} />;
}

async function renderProfile(user = LEARNER) {
  await renderScreen(TeacherProfileScreen, { params, user });
  await screen.findByText('Ploy S.');
}

describe('states', () => {
  it('has no ID badge while a changed name waits for staff', async () => {
    mockApi.onGet(PROFILE_PATH).reply(200, buildTeacher({ isIdChecked: false }));

    await renderProfile();

    expect(screen.queryByText(/ID checked/)).not.toBeOnTheScreen();
  });

  it('says that a removed teacher is not available', async () => {
    mockApi.onGet(PROFILE_PATH).reply(replyWithError(404, 'not_found'));

    await renderScreen(TeacherProfileScreen, { params });

    expect(await screen.findByText('This teacher is not available')).toBeOnTheScreen();
  });

  it('disables the request while offline', async () => {
    await renderProfile();

    disconnectNetwork();

    expect(screen.getByRole('button', { name: 'Request lesson' })).toBeDisabled();
  });

  it('disables the request for a blocked teacher', async () => {
    mockApi.onGet(PROFILE_PATH).reply(200, buildTeacher({ isBlocked: true }));

    await renderProfile();

    expect(screen.getByRole('button', { name: 'Request lesson' })).toBeDisabled();
  });
});

describe('opened from a list, before the profile has loaded', () => {
  beforeEach(async () => {
    mockApi.onGet('/favourites').reply(200, buildPage([buildTeacher()]));
    mockApi.onGet(PROFILE_PATH).reply(replyNever);
    await renderScreen(ListedProfileScreen, { params });
  });

  it('shows the name', async () => {
    expect(await screen.findByRole('heading', { name: 'Ploy S.' })).toBeOnTheScreen();
  });

  it('opens the booking request', async () => {
    await pressButton('Request lesson');

    expect(getLastNavigation()).toMatchObject({ name: 'BookingRequest', params });
  });

  it('withholds the reviews', async () => {
    await advanceTime(1000);

    expect(screen.queryByText('Clear explanations.')).not.toBeOnTheScreen();
  });
});

it('shows the price of the searched subject', async () => {
  const violin = { id: 'subject-2', subject: 'violin', pricePerHourSatang: 90_000 };
  const subjects = [...buildTeacher().subjects, violin];
  mockApi.onGet(PROFILE_PATH).reply(200, buildTeacher({ subjects }));

  await renderScreen(TeacherProfileScreen, { params: { ...params, subject: 'violin' } });

  expect(await screen.findByText('Violin · Today 16:00')).toBeOnTheScreen();
  expect(screen.getAllByText('฿900')).toHaveLength(2);
});

it('passes the subject and time of the search result to the request', async () => {
  const resultParams = { ...params, subject: 'piano', startAt: '2027-02-27T09:00:00+07:00' };
  await renderScreen(TeacherProfileScreen, { params: resultParams });

  await pressButton('Request lesson');

  expect(getLastNavigation()).toEqual({ name: 'BookingRequest', params: resultParams });
});

describe('actions', () => {
  it('opens the booking request', async () => {
    await renderProfile();

    await pressButton('Request lesson');

    expect(getLastNavigation()).toMatchObject({ name: 'BookingRequest', params });
  });

  it('shares a link to the profile', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderProfile();

    await pressButton('Share profile');

    expect(Share.share).toHaveBeenCalledWith({
      message: 'Music lessons with Ploy S. on Jangwa\njangwa://teacher/teacher-1',
    });
  });

  it('expands a truncated bio', async () => {
    await renderProfile();
    const bio = screen.getByText(/^Classical and pop piano/);
    const measuredCopy = screen.getByTestId('full-text', { includeHiddenElements: true });
    fireEvent(bio, 'layout', { nativeEvent: { layout: { height: 69 } } });
    fireEvent(measuredCopy, 'layout', { nativeEvent: { layout: { height: 115 } } });

    await pressButton('More');

    expect(bio.props.numberOfLines).toBeUndefined();
  });

  it('offers a teacher only Back on their own profile', async () => {
    mockApi.onGet(PROFILE_PATH).reply(200, buildTeacher({ ratingCount: 0 }));
    mockApi.onGet(REVIEWS_PATH).reply(200, buildPage([]));

    await renderProfile(TEACHER);

    expect(screen.getByRole('button')).toHaveAccessibleName('Back');
  });
});

describe('reviews', () => {
  it('shows the profile before the reviews have loaded', async () => {
    mockApi.onGet(REVIEWS_PATH).reply(replyNever);

    await renderProfile();

    expect(screen.getByText('ID checked · Teaches in Thai, English')).toBeOnTheScreen();
  });

  it('scrolls to them from the rating', async () => {
    await renderProfile();
    fireEvent(screen.getByText('About'), 'layout', { nativeEvent: { layout: { height: 900 } } });

    await pressButton(/128 reviews/);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
      x: 0,
      y: 900,
      animated: true,
    });
  });

  it('says that there are none yet', async () => {
    mockApi.onGet(REVIEWS_PATH).reply(200, buildPage([]));

    await renderProfile();

    expect(await screen.findByText(/^No reviews yet/)).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const firstPage = buildPage([buildReview()], 'cursor-1');
    const secondPage = buildPage([buildReview({ id: 'review-2', text: 'Very patient.' })]);
    mockApi
      .onGet(REVIEWS_PATH)
      .reply((request) => [200, request.params.cursor ? secondPage : firstPage]);

    await renderProfile();

    expect(await screen.findByText('Very patient.')).toBeOnTheScreen();
  });

  it('opens the report form for a review', async () => {
    await renderProfile();

    await pressButton('Report the review by Leo');

    expect(screen.getByRole('heading', { name: /^Report.* review/ })).toBeOnTheScreen();
  });
});
