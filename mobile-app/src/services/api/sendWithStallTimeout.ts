import { AxiosError, isCancel } from 'axios';

import { REQUEST_TIMEOUT_MS } from './client';

type SendRequest<Response> = (
  options: { timeout: number; signal: AbortSignal },
  reportProgress: () => void,
) => Promise<Response>;

/** Counts the timeout from the latest progress, so a slow transfer completes and a stalled one fails. */
export async function sendWithStallTimeout<Response>(
  sendRequest: SendRequest<Response>,
  signal?: AbortSignal,
): Promise<Response> {
  const abortController = new AbortController();
  const abortRequest = () => abortController.abort();
  signal?.addEventListener('abort', abortRequest);
  let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);

  try {
    return await sendRequest({ timeout: 0, signal: abortController.signal }, () => {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    });
  } catch (error) {
    if (isCancel(error) && !signal?.aborted) {
      const message = `The transfer made no progress for ${REQUEST_TIMEOUT_MS} ms`;
      throw new AxiosError(message, AxiosError.ETIMEDOUT);
    }
    throw error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
