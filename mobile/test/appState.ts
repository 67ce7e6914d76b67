import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

afterEach(() => {
  AppState.currentState = 'active';
});

export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(appState);
  });
}
