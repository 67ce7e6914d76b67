import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

/** Calls `onChange` when another screen opens, for example from a notification. */
export function useRouteChange(onChange: () => void): void {
  const navigation = use(NavigationContainerRefContext);
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const initialRouteKey = navigation?.getCurrentRoute()?.key;
    return navigation?.addListener('state', () => {
      if (navigation.getCurrentRoute()?.key !== initialRouteKey) handleChange();
    });
  }, [navigation]);
}
