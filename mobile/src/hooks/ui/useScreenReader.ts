import { useEffect, useState } from 'react';

import { getAdapters } from '@/adapters/registry';

export function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => getAdapters().screenReader.subscribe(setIsEnabled), []);
  return isEnabled;
}
