import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useNow } from './useNow';

it('updates on return to the foreground, before its timer fires', () => {
  focusManager.setFocused(false);
  const { result } = renderHook(() => useNow());
  const resumedAt = Date.parse('2027-02-27T18:00:00+07:00');
  jest.setSystemTime(resumedAt);

  act(() => focusManager.setFocused(true));

  expect(result.current).toBe(resumedAt);
});
