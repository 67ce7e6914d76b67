import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getAdapters } from '@/adapters/registry';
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
