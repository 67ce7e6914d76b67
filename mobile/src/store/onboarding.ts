import { createAccountStore } from './accountStorage';

/** Persisted, because choosing Arabic at sign-up restarts the app. */
export const useOnboardingStore = createAccountStore('onboarding', { opensApplication: false });

export function setOpensApplication(opensApplication: boolean): void {
  useOnboardingStore.setState({ opensApplication });
}
