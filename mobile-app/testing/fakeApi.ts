import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { configureApiClient } from '../src/services/api/client';
import { client } from '../src/services/api/generated/client.gen';

type FakeResponse = { status?: number; data?: unknown; headers?: object } | 'connectionError';

configureApiClient('http://localhost:8000');

/** Answers every API request with `respond`, and returns it as a mock function. */
export function mockApi(
  respond: (request: InternalAxiosRequestConfig) => FakeResponse | Promise<FakeResponse>,
) {
  const handleRequest = jest.fn(respond);

  client.setConfig({
    adapter: async (config) => {
      const fakeResponse = await handleRequest(config);
      if (fakeResponse === 'connectionError') {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      const response = {
        status: 200,
        statusText: '',
        data: {},
        headers: {},
        config,
        ...fakeResponse,
      };
      if (!config.validateStatus?.(response.status)) {
        throw new AxiosError(`Status ${response.status}`, undefined, config, undefined, response);
      }
      return response;
    },
  });
  return handleRequest;
}
