import { type AxiosError, type AxiosResponse, HttpStatusCode } from 'axios';

import { setOffline } from '@/store/connectivity';
import { endSession, getSessionToken } from '@/store/session';

import { isNetworkError } from './errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 20_000;

function handleResponse(response: AxiosResponse): AxiosResponse {
  setOffline(false);
  return response;
}

async function handleRequestFailure(error: AxiosError): Promise<never> {
  if (isNetworkError(error)) setOffline(true);
  // A late 401 for an earlier session must not end the current one.
  const usedCurrentToken = error.config?.headers.Authorization === `Bearer ${getSessionToken()}`;
  if (error.response?.status === HttpStatusCode.Unauthorized && usedCurrentToken) {
    await endSession();
  }
  throw error;
}

client.instance.interceptors.response.use(handleResponse, handleRequestFailure);

export function configureApiClient(apiUrl: string): void {
  client.setConfig({
    baseURL: apiUrl.replace(/\/$/, ''),
    timeout: REQUEST_TIMEOUT_MS,
    auth: getSessionToken,
  });
}

/** The server returns media URLs relative to its root. A local file's URI is returned as it is. */
export function resolveApiUrl(url: string): string {
  return url.startsWith('/') ? `${client.getConfig().baseURL}${url}` : url;
}
