import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/** Returns a function that gives equal bodies one key, so that a retry takes effect once. */
export function useIdempotencyKeys(): (body: object) => string {
  const keysByBodyRef = useRef(new Map<string, string>());

  return function getIdempotencyKey(body) {
    const serializedBody = JSON.stringify(body);
    const key = keysByBodyRef.current.get(serializedBody) ?? randomUUID();
    keysByBodyRef.current.set(serializedBody, key);
    return key;
  };
}
