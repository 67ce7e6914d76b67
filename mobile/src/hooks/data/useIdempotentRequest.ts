import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

type SendOnce = <Response>(
  sendRequest: (headers: { 'Idempotency-Key': string }) => Promise<Response>,
) => Promise<Response>;

/**
 * For a form that creates something. Its attempts share one key until one succeeds, even if the
 * user edits the form, so that a retry after a lost response cannot create a second record.
 */
export function useIdempotentRequest(): SendOnce {
  const keyRef = useRef<string>(null);

  return async function sendOnce(sendRequest) {
    const key = keyRef.current ?? randomUUID();
    keyRef.current = key;
    const response = await sendRequest({ 'Idempotency-Key': key });
    keyRef.current = null;
    return response;
  };
}
