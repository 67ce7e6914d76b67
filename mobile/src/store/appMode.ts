import { createAccountStore } from './accountStorage';

/** Teachers and staff can switch to the learner's tabs. */
export const useAppModeStore = createAccountStore('appMode', { prefersLearning: false });

export function setPrefersLearning(prefersLearning: boolean): void {
  useAppModeStore.setState({ prefersLearning });
}
