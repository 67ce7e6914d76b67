import { screen } from '@testing-library/react-native';

import { buildTeacher } from '@test/fixtures/teachers';
import { renderScreen } from '@test/renderScreen';

import { ProfileNotice } from './ProfileNotice';

it('names the travel radius of a teacher who does not reach the learner', async () => {
  const teacher = buildTeacher({ isWithinTravelRadius: false, radiusKm: 10 });

  await renderScreen(() => <ProfileNotice teacher={teacher} isOwnProfile={false} />);

  expect(screen.getByText(/^Ploy travels up to 10\skm/)).toBeOnTheScreen();
});
