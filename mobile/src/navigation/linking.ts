import {
  getStateFromPath,
  type LinkingOptions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { useLinkedTargetStore } from '@/store/linkedTarget';
import { hasSignedUp, useSessionStore } from '@/store/session';
import { parseTargetPath } from '@/utils/notifications';

import type { StackParamList } from './types';

let hasReadLaunchUrl = false;
/** The target of a link that was opened before sign-in or sign-up. */
let pendingRoute: { name: string; params?: object } | undefined;

export const LINKING_OPTIONS: LinkingOptions<StackParamList> = {
  // The phone hands over an HTTPS link only from the host that the build was given.
  prefixes: [createURL('/'), 'jangwa://', 'https://*'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      TeacherProfile: { path: 'teacher/:teacherId', alias: ['t/:teacherId'] },
      BookingDetail: 'booking/:bookingId',
      ChatThread: 'chat/:conversationId',
      NotificationSettings: 'settings/notifications',
    },
  },

  async getInitialURL() {
    // The navigation container remounts at each sign-in and sign-out, and asks again.
    if (hasReadLaunchUrl) return null;
    hasReadLaunchUrl = true;
    return Linking.getInitialURL();
  },

  getStateFromPath(path, config) {
    const target = parseTargetPath(path);
    if (target) {
      useLinkedTargetStore.setState({ target });
      return undefined;
    }
    const state = getStateFromPath(path, config);
    if (!state || hasSignedUp(useSessionStore.getState().session?.user)) return state;
    pendingRoute = state.routes.at(-1);
    return undefined;
  },
};

export function usePendingLink(): void {
  const navigation = useNavigation();

  useEffect(() => {
    if (!pendingRoute) return;
    navigation.dispatch(StackActions.push(pendingRoute.name, pendingRoute.params));
    pendingRoute = undefined;
  }, [navigation]);
}
