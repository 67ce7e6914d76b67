import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { buildTeacher } from '@test/fixtures/teachers';
import { getLastNavigation } from '@test/renderScreen';
import { renderSearch } from '@test/search';
import { pressButton } from '@test/userActions';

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

    await pressButton('Pick on the map');

    expect(getLastNavigation().name).toBe('AreaPicker');
  });

  it('leads to Settings after a refusal', async () => {
    Linking.openSettings.mockResolvedValue();
    denyPermission();
    await renderSearch();
    await pressButton('Use my location');

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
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

    await pressButton('Map');

    expect(screen.getByTestId('teacher-row')).toHaveTextContent(/Ploy S\./);
  });

  it('shows a card for each teacher of a shared marker', async () => {
    await renderSearch(teachers);
    await pressButton('Map');

    await pressButton('2 teachers, from ฿500 an hour');

    expect(screen.getByText('Anan K.')).toBeOnTheScreen();
    expect(screen.getByText('Mei L.')).toBeOnTheScreen();
  });

  it('merges markers that would overlap after zooming out', async () => {
    await renderSearch(teachers);
    await pressButton('Map');

    fireEvent(screen.getByTestId('map'), 'spanChange', 1);

    expect(screen.getByRole('button', { name: '3 teachers, from ฿500 an hour' })).toBeOnTheScreen();
  });

  it('shows a message in a build without a map', async () => {
    getAdapters().map.isAvailable.mockReturnValue(false);
    await renderSearch();

    await pressButton('Map');

    expect(screen.getByText('The map is not available')).toBeOnTheScreen();
  });
});
