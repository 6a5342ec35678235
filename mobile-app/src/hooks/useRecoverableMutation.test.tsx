import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useRecoverableMutation } from './useRecoverableMutation';
import { mockApi } from '../../testing/fakeApi';
import { getErrorReason } from '../services/api/errors';
import { redeemAccessCodeMutation } from '../services/api/generated/@tanstack/react-query.gen';
import { createQueryClient } from '../services/api/queryClient';

const refusal = { status: 422, data: { reason: 'used' } };

beforeEach(() => jest.useFakeTimers());

/** Returns a function that submits a code, gets `response`, and returns the result or the reason. */
function renderMutation(recoverResult = jest.fn().mockResolvedValue('recovered')) {
  const queryClient = createQueryClient();
  const { result } = renderHook(
    () =>
      useRecoverableMutation({
        ...redeemAccessCodeMutation(),
        recovery: { reason: 'used', recoverResult },
      }),
    { wrapper: (props) => <QueryClientProvider client={queryClient} {...props} /> },
  );

  return (code: string, response: ReturnType<Parameters<typeof mockApi>[0]>) => {
    mockApi(() => response);
    return act(() => result.current.mutateAsync({ body: { code } }).catch(getErrorReason));
  };
}

test.each(['connectionError' as const, { status: 504 }])(
  'a refused retry after %j recovers the result',
  async (failure) => {
    const submitCode = renderMutation();
    await submitCode('A', failure);

    expect(await submitCode('A', refusal)).toBe('recovered');
  },
);

test('a refused retry after a refusal fails', async () => {
  const submitCode = renderMutation();
  await submitCode('A', refusal);

  expect(await submitCode('A', refusal)).toBe('used');
});

test('a request with other values is not a retry', async () => {
  const submitCode = renderMutation();
  await submitCode('A', 'connectionError');

  expect(await submitCode('B', refusal)).toBe('used');
});

test('the refusal stands when there is no result to recover', async () => {
  const submitCode = renderMutation(jest.fn().mockRejectedValue(new Error('No new grant')));
  await submitCode('A', 'connectionError');

  expect(await submitCode('A', refusal)).toBe('used');
});
