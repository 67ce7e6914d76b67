import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackParamList } from './types';

/** Navigates from outside the component tree. Components call `useNavigation` instead. */
export const navigationRef = createNavigationContainerRef<StackParamList>();
