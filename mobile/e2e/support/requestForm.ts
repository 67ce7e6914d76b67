import { openScreen, pressButton } from './pageActions';

export function findRadio(page, name) {
  return page.getByRole('radio', { name, exact: true });
}

export function findStartTimes(page) {
  return page.getByRole('radio', { name: /^\d\d:\d\d$/ });
}

export function openRequestForm(page, teacher) {
  return openScreen(page, 'BookingRequest', { teacherId: teacher.id });
}

/** For a learner without saved addresses. */
export async function enterLessonAddress(page, note = 'Tower B, floor 12') {
  await page.getByRole('button', { name: /^Lesson address/ }).click();
  await pressButton(page, 'Use my location');
  await page.getByRole('textbox', { name: 'Address details' }).fill(note);
  await pressButton(page, 'Use this address');
}

export function saveAddress(server, user, overrides) {
  const body = {
    name: 'Home',
    address: 'Tower B, floor 12, room 1204',
    lat: 13.7563,
    lng: 100.535,
  };
  return server.callApi('POST', '/me/addresses', { user, body: { ...body, ...overrides } });
}
