import { onlineManager } from '@tanstack/react-query';

import { setApiToken, subscribeToTokenRejections } from './client';
import { getAccount } from './generated';
import { mockApi } from '../../../testing/fakeApi';

const unauthenticatedResponse = { status: 401, data: { reason: 'unauthenticated' } };
const handleTokenRejection = jest.fn();
subscribeToTokenRejections(handleTokenRejection);

beforeEach(() => setApiToken('current-token'));

test('a request times out after 15 seconds', async () => {
  const handleRequest = mockApi(() => ({}));

  await getAccount();

  expect(handleRequest.mock.calls[0][0].timeout).toBe(15_000);
});

test('a 401 for the current token is reported', async () => {
  mockApi(() => unauthenticatedResponse);

  await expect(getAccount()).rejects.toThrow();

  expect(handleTokenRejection).toHaveBeenCalledTimes(1);
});

test('a 401 for an earlier token is not reported', async () => {
  mockApi(() => unauthenticatedResponse);

  await expect(getAccount({ auth: 'earlier-token' })).rejects.toThrow();

  expect(handleTokenRejection).not.toHaveBeenCalled();
});

test('a request without a response marks the app as offline', async () => {
  onlineManager.setOnline(true);
  mockApi(() => 'connectionError');

  await expect(getAccount()).rejects.toThrow();

  expect(onlineManager.isOnline()).toBe(false);
});

test('a response marks the app as online', async () => {
  onlineManager.setOnline(false);
  mockApi(() => ({}));

  await getAccount();

  expect(onlineManager.isOnline()).toBe(true);
});
