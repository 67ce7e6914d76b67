import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { setOpensApplication, useOnboardingStore } from '@/store/onboarding';

/** Opens the application over the tabs for a user who chose teaching at sign-up. */
export function useTeacherOnboarding(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { opensApplication } = useOnboardingStore();
  const hasOpenedRef = useRef(false);

  useEffect(() => {
    if (!opensApplication || !isFocused) return;
    if (hasOpenedRef.current) {
      // Cleared only on return to the tabs: a restart before that must reopen the application.
      setOpensApplication(false);
      return;
    }
    hasOpenedRef.current = true;
    navigation.navigate('TeacherApplication');
  }, [opensApplication, isFocused, navigation]);
}
