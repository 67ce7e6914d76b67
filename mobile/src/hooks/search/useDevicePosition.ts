import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getAdapters } from '@/adapters/registry';
import type { GeoPoint } from '@/api/generated';
import { i18n } from '@/locales/i18n';
import { offerPhoneSettings } from '@/store/phoneSettings';
import { updateDevicePosition } from '@/store/searchArea';
import { showSnackbar } from '@/store/snackbar';

interface PositionRequest {
  requestPosition: () => void;
  isLocating: boolean;
}

/** Prompts only if the user has never answered, because it runs without a tap. */
async function readPosition(): Promise<GeoPoint | null> {
  const { location } = getAdapters();
  let permission = await location.getPermission();
  if (permission === 'undetermined') permission = await location.requestPermission();
  return permission === 'granted' ? location.getPosition() : null;
}

/** Tells the user what to switch on when it returns null. */
async function promptForPosition(): Promise<GeoPoint | null> {
  const { location } = getAdapters();
  if ((await location.requestPermission()) !== 'granted') {
    offerPhoneSettings(
      i18n.t('search.location.deniedTitle'),
      i18n.t('search.location.deniedMessage'),
    );
    return null;
  }
  const position = await location.getPosition();
  if (!position) showSnackbar(i18n.t('search.location.servicesOff'));
  return position;
}

/** Stores the phone's position on mount and whenever the app returns to the foreground. */
export function useDevicePositionSync(): { isLocating: boolean } {
  const { mutate: syncPosition, status } = useMutation({
    mutationFn: readPosition,
    onSuccess: updateDevicePosition,
    // Without a position, the search screen asks the user to choose an area.
    meta: { hasInlineError: true },
  });

  useEffect(() => {
    syncPosition();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) syncPosition();
    });
  }, [syncPosition]);

  return { isLocating: status === 'idle' || status === 'pending' };
}

/** The behaviour of a "Use my location" button. */
export function usePositionRequest(onPosition: (position: GeoPoint) => void): PositionRequest {
  const mutation = useMutation({ mutationFn: promptForPosition });

  function requestPosition(): void {
    mutation.mutate(undefined, { onSuccess: (position) => position && onPosition(position) });
  }

  return { requestPosition, isLocating: mutation.isPending };
}
