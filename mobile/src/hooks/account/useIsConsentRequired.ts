import { TERMS_VERSION } from '@/constants/terms';
import { useIsOffline } from '@/store/connectivity';

import { useCurrentUser } from './useCurrentUser';

/** False while offline, when consent cannot be recorded and the stored data must stay readable. */
export function useIsConsentRequired(): boolean {
  const { acceptedTermsVersion } = useCurrentUser();
  const isOffline = useIsOffline();
  return !isOffline && (!acceptedTermsVersion || acceptedTermsVersion < TERMS_VERSION);
}
