import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { StackParamList } from './types';

export const LINKING_OPTIONS: LinkingOptions<StackParamList> = {
  prefixes: [createURL('/'), 'jangwa://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      TeacherProfile: 'teacher/:teacherId',
      BookingDetail: 'booking/:bookingId',
      ChatThread: 'chat/:conversationId',
    },
  },
};
