import {
  createNavigationContainerRef,
  type NavigationContainerRef,
  NavigationContainerRefContext,
  type ParamListBase,
} from '@react-navigation/native';
import { use, useImperativeHandle } from 'react';

/** Lets the sign-in shortcuts and the tests read and change the open screen. */
export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** Points `navigationRef` at the app's navigation container. Render it as a child of `App`. */
export function NavigationRefBinding(): null {
  const navigation = use(NavigationContainerRefContext) as NavigationContainerRef<ParamListBase>;
  useImperativeHandle(navigationRef, () => navigation, [navigation]);
  return null;
}
