import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { useEffect } from 'react';

import { getErrorCode, showError } from '@/api/errors';
import { requestCode, verifyCode } from '@/api/generated';
import { flushRevocations, queueRevocation } from '@/api/revocations';
import { useIsOffline } from '@/store/connectivity';
import { useLanguage } from '@/store/language';
import { endSession, getSessionToken, startSession, useSessionStore } from '@/store/session';
import { SECOND_MS } from '@/utils/dates';

interface CodeRequestResult {
  /** False when the rate limit refused the request. An earlier code may still be valid. */
  isSent: boolean;
  /** When the server accepts the next request, in milliseconds since the epoch. */
  resendAt: number;
}

/** Takes the result of `parseIdentifier`. */
export function useRequestCodeMutation(): UseMutationResult<CodeRequestResult, Error, string> {
  const language = useLanguage();
  return useMutation({
    meta: { hasInlineError: true },
    async mutationFn(identifier) {
      try {
        const { data } = await requestCode({ body: { identifier, language } });
        return { isSent: true, resendAt: Date.now() + data.resendAfterSeconds * SECOND_MS };
      } catch (error) {
        if (!isAxiosError(error) || getErrorCode(error) !== 'code_rate_limited') throw error;
        const retryAfterSeconds = Number(error.response?.headers['retry-after']);
        return { isSent: false, resendAt: Date.now() + retryAfterSeconds * SECOND_MS };
      }
    },
  });
}

/** Takes the code, and starts the session. */
export function useVerifyCodeMutation(identifier: string): UseMutationResult<void, Error, string> {
  const language = useLanguage();
  return useMutation({
    meta: { hasInlineError: true },
    async mutationFn(code) {
      const { data: session } = await verifyCode({ body: { identifier, code, language } });
      await startSession(session);
    },
  });
}

/** Needs no network: `useSessionRevocation` tells the server afterwards. */
export function useSignOutMutation(): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      const token = getSessionToken();
      if (token) await queueRevocation(token);
      await endSession();
    },
  });
}

/** Revokes ended sessions after a sign-out, at start-up and when the connection returns. */
export function useSessionRevocation(): void {
  const isOffline = useIsOffline();
  const isSignedIn = useSessionStore((state) => state.session !== null);
  useEffect(() => {
    if (!isOffline) flushRevocations().catch(showError);
  }, [isOffline, isSignedIn]);
}
