import { onlineManager } from '@tanstack/react-query';
import { isAxiosError } from 'axios';

import { createEmitter } from '../createEmitter';
import { getErrorReason, isConnectionError } from './errors';
import { client } from './generated/client.gen';

export const REQUEST_TIMEOUT_MS = 15_000;

let currentToken: string | null = null;
const tokenRejections = createEmitter();

/** Reports that the server answered 401 to the current token. */
export const subscribeToTokenRejections = tokenRejections.subscribe;

export function getApiUrl(): string {
  return client.getConfig().baseURL ?? '';
}

export function getApiToken(): string | null {
  return currentToken;
}

export function setApiToken(token: string | null): void {
  currentToken = token;
}

function handleRequestError(error: unknown): never {
  if (isConnectionError(error)) {
    onlineManager.setOnline(false);
  } else if (isAxiosError(error) && error.response) {
    onlineManager.setOnline(true);
    // A late response to an earlier token must not sign the current user out.
    const usedCurrentToken = error.config?.headers.Authorization === `Bearer ${currentToken}`;
    if (usedCurrentToken && getErrorReason(error) === 'unauthenticated') {
      tokenRejections.emit();
    }
  }
  throw error;
}

export function configureApiClient(apiUrl: string): void {
  client.setConfig({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    auth: () => currentToken ?? undefined,
  });
  client.instance.interceptors.response.use((response) => {
    onlineManager.setOnline(true);
    return response;
  }, handleRequestError);
}
