import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { buildReview, buildTeacher } from '@test/fixtures/teachers';
import { LEARNER, TEACHER } from '@test/fixtures/users';
import { buildPage, mockApi, replyNever, replyWithError } from '@test/mockApi';
import { disconnectNetwork, getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { TeacherProfileScreen } from './TeacherProfileScreen';

const PROFILE_PATH = '/teachers/teacher-1';
const REVIEWS_PATH = '/teachers/teacher-1/reviews';
const params = { teacherId: 'teacher-1' };

beforeEach(() => {
  mockApi.onGet(PROFILE_PATH).reply(200, buildTeacher());
  mockApi.onGet(REVIEWS_PATH).reply(200, buildPage([buildReview()]));
});

async function renderProfile(user = LEARNER) {
  await renderScreen(TeacherProfileScreen, { params, user });
  await screen.findByText('Ploy S.');
}

describe('states', () => {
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

describe('actions', () => {
  it('opens the booking request', async () => {
    await renderProfile();

    await pressButton('Request lesson');

    expect(getLastNavigation()).toEqual({ name: 'BookingRequest', params });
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
