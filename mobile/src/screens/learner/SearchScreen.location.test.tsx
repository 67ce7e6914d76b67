import { fireEvent, screen } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import { buildTeacher } from '@test/fixtures/teachers';
import { getLastNavigation } from '@test/renderScreen';
import { pressControl, renderSearch } from '@test/search';

function denyPermission() {
  getAdapters().location.getPermission.mockResolvedValue('denied');
  getAdapters().location.requestPermission.mockResolvedValue('denied');
}

describe('permission', () => {
  it('prompts a user who has never answered', async () => {
    getAdapters().location.getPermission.mockResolvedValue('undetermined');

    await renderSearch();

    expect(getAdapters().location.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('does not prompt again after a refusal', async () => {
    denyPermission();

    await renderSearch();

    expect(getAdapters().location.requestPermission).not.toHaveBeenCalled();
  });

  it('offers the area picker after a refusal', async () => {
    denyPermission();
    await renderSearch();

    await pressControl('button', 'Pick on the map');

    expect(getLastNavigation().name).toBe('AreaPicker');
  });

  it('leads to Settings after a refusal', async () => {
    denyPermission();
    await renderSearch();
    await pressControl('button', 'Use my location');

    await pressControl('button', 'Open Settings');

    expect(getAdapters().location.openSettings).toHaveBeenCalled();
  });

  it('asks for an area when the phone gets no fix', async () => {
    getAdapters().location.getPosition.mockRejectedValue(new Error('location is unavailable'));

    await renderSearch();

    expect(screen.getByText('Where would you like lessons?')).toBeOnTheScreen();
  });
});

describe('map', () => {
  const location = { lat: 13.74, lng: 100.55 };
  const teachers = [
    buildTeacher(),
    buildTeacher({ id: 'teacher-2', name: 'Anan K.', location, pricePerHourSatang: 75_000 }),
    buildTeacher({ id: 'teacher-3', name: 'Mei L.', location, pricePerHourSatang: 50_000 }),
  ];

  it('starts with the card of the nearest teacher', async () => {
    await renderSearch(teachers);

    await pressControl('button', 'Map');

    expect(screen.getByTestId('teacher-row')).toHaveTextContent(/Ploy S\./);
  });

  it('shows a card for each teacher of a shared marker', async () => {
    await renderSearch(teachers);
    await pressControl('button', 'Map');

    await pressControl('button', '2 teachers, from ฿500 an hour');

    expect(screen.getByText('Anan K.')).toBeOnTheScreen();
    expect(screen.getByText('Mei L.')).toBeOnTheScreen();
  });

  it('merges markers that would overlap after zooming out', async () => {
    await renderSearch(teachers);
    await pressControl('button', 'Map');

    fireEvent(screen.getByTestId('map'), 'spanChange', 1);

    expect(screen.getByRole('button', { name: '3 teachers, from ฿500 an hour' })).toBeOnTheScreen();
  });

  it('shows a message in a build without a map', async () => {
    getAdapters().map.isAvailable.mockReturnValue(false);
    await renderSearch();

    await pressControl('button', 'Map');

    expect(screen.getByText('The map is not available')).toBeOnTheScreen();
  });
});
