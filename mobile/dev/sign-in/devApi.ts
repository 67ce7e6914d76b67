// These routes exist only on the development server, so the generated client lacks them.
import axios from 'axios';

import { resolveApiUrl } from '@/api/client';
import type { UserAccount } from '@/api/generated';
import type { Session } from '@/store/session';

export interface TestLogin extends Pick<UserAccount, 'name' | 'role' | 'avatarUrl'> {
  identifier: string;
  /** True on any device but the computer that runs the server. */
  requiresCode: boolean;
}

interface SentCode {
  destination: string;
  code: string;
}

export async function listTestLogins(): Promise<TestLogin[]> {
  return (await axios.get<TestLogin[]>(resolveApiUrl('/dev/logins'))).data;
}

export async function createTestSession(identifier: string): Promise<Session> {
  return (await axios.post<Session>(resolveApiUrl('/dev/logins'), { identifier })).data;
}

export async function getLastCode(): Promise<SentCode | null> {
  return (await axios.get<SentCode | null>(resolveApiUrl('/dev/last-code'))).data;
}
