import { useEffect, useEffectEvent } from 'react';

import { type EventOfType, type EventType, socket } from '@/api/socket';

export function useSocketEvent<Type extends EventType>(
  type: Type,
  listener: (event: EventOfType<Type>) => void,
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => socket.subscribe(type, (event) => handleEvent(event)), [type]);
}
