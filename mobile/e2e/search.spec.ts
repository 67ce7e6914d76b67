import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import {
  findText,
  openTab,
  pressButton,
  restartApp,
  waitForStableFrame,
} from './support/pageActions';
import { findRadio } from './support/requestForm';
import { chooseFilters, denyLocationPermission, findTeacherRows } from './support/search';

const PRICE_TRACK_END_BAHT = 2000;

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragElement(page, locator, { offsetX = 0, offsetY = 0 }) {
  await waitForStableFrame(page);
  const { x, y } = await getCenter(locator);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offsetX, y + offsetY, { steps: 10 });
  await page.mouse.up();
}

async function dragPriceThumbs(page, minBaht, maxBaht) {
  const lowerThumb = page.getByRole('slider', { name: 'Lowest price' });
  const upperThumb = page.getByRole('slider', { name: 'Highest price' });
  await waitForStableFrame(page);
  const trackWidth = (await getCenter(upperThumb)).x - (await getCenter(lowerThumb)).x;
  const pixelsPerBaht = trackWidth / PRICE_TRACK_END_BAHT;
  await dragElement(page, lowerThumb, { offsetX: minBaht * pixelsPerBaht });
  await dragElement(page, upperThumb, {
    offsetX: (maxBaht - PRICE_TRACK_END_BAHT) * pixelsPerBaht,
  });
}

test('acceptance check 3: a price filter of ฿400 to ฿800 leaves only the ฿600 teacher', async ({
  server,
  openApp,
}) => {
  await server.createTeacher({ name: 'Anan K.', prices: { piano: 30_000 } });
  await server.createTeacher({ name: 'Ploy S.', prices: { piano: 60_000 } });
  await server.createTeacher({ name: 'Mei L.', prices: { piano: 90_000 } });
  const page = await openApp(await server.createUser());
  await expect(findTeacherRows(page)).toHaveCount(3);

  await pressButton(page, 'Filters');
  await dragPriceThumbs(page, 400, 800);
  await expect(page.getByRole('dialog')).toContainText(/฿400.*฿800/);
  await pressButton(page, 'Show teachers');

  await expect(findTeacherRows(page)).toHaveText([/Ploy S\..*฿600/]);
});

test('acceptance check 4: a hearted teacher is in Favourites, also after a restart', async ({
  server,
  openApp,
}) => {
  await server.createTeacher();
  const page = await openApp(await server.createUser());

  await findTeacherRows(page).click();
  await expect(page.getByRole('button', { name: 'Request lesson' })).toBeVisible();
  await pressButton(page, 'Add Ploy S. to favourites');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Remove Ploy S. from favourites' })).toBeVisible();
  await openTab(page, 'Favourites');
  await expect(findTeacherRows(page)).toHaveText([/Ploy S\./]);

  await restartApp(page);
  await openTab(page, 'Favourites');
  await expect(findTeacherRows(page)).toHaveText([/Ploy S\./]);
});

test('eight taps lead from Home to a request for a Saturday morning', async ({
  server,
  openApp,
}) => {
  const mondayMorning = { weekday: 0, startMin: 540, endMin: 720 };
  const saturdayMorning = { ...mondayMorning, weekday: 5 };
  const fridayEvening = { weekday: 4, startMin: 1080, endMin: 1260 };
  await server.createTeacher({ name: 'Anan K.', rules: [mondayMorning] });
  await server.createTeacher({ name: 'Mei L.', rules: [saturdayMorning], ageGroups: ['adults'] });
  await server.createTeacher({
    prices: { ukulele: 30_000, piano: 55_500 },
    rules: [fridayEvening, saturdayMorning],
  });
  const page = await openApp(await server.createUser());

  await page.getByRole('checkbox', { name: 'Piano' }).click();
  await chooseFilters(page, ['Saturday', 'Morning', 'Children']);
  await pressButton(page, 'Show teachers');
  await expect(findTeacherRows(page)).toHaveText([/Ploy S\..*Free Sat 09:00.*฿555/]);
  await findTeacherRows(page).click();
  await pressButton(page, 'Request lesson');

  await expect(page.getByRole('radio', { name: /^Saturday 27 February/ })).toBeChecked();
  await expect(findRadio(page, '09:00')).toBeChecked();
  await expect(page.getByRole('radio', { name: /Piano.*฿555/ })).toBeChecked();
});

test('a swipe removes a favourite, and Undo restores it', async ({ server, openApp }) => {
  const teacher = await server.createTeacher();
  const user = await server.createUser();
  await server.callApi('PUT', `/favourites/${teacher.id}`, { user });
  const page = await openApp(user);
  await openTab(page, 'Favourites');

  await dragElement(page, findTeacherRows(page), { offsetX: -160 });
  await expect(findText(page, 'No favourites yet')).toBeVisible();
  await pressButton(page, 'Undo');

  await expect(findTeacherRows(page)).toHaveText([/Ploy S\./]);
  await expect
    .poll(async () => (await server.callApi('GET', '/favourites', { user })).items)
    .toHaveLength(1);
});

test('without the location permission, results are sorted from a picked pin', async ({
  server,
  openApp,
}) => {
  await server.createTeacher({ name: 'South', lat: 13.735 });
  await server.createTeacher({ name: 'Centre', lat: 13.75 });
  await server.createTeacher({ name: 'North', lat: 13.8 });
  const page = await openApp(await server.createUser());
  await denyLocationPermission(page);

  await pressButton(page, 'Pick on the map');
  await dragElement(page, page.getByTestId('map'), { offsetY: 100 });
  await pressButton(page, 'Search this area');
  await expect(findTeacherRows(page)).toHaveText([/North/, /Centre/, /South/]);

  await restartApp(page);
  await expect(findText(page, 'Near your pin · within 10 km')).toBeVisible();
  await expect(findTeacherRows(page)).toHaveText([/North/, /Centre/, /South/]);
});
