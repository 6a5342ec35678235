import { addLiveMessage, getMessagesOptions, loadOlderMessages } from './messageCache';
import { mockApi } from '../../../testing/fakeApi';
import { createQueryClient } from '../api/queryClient';

const PAGE_SIZE = 3;
const options = getMessagesOptions('conversation');
let queryClient;

const buildMessage = (sequence) => ({ conversationId: 'conversation', sequence });
const getSequences = () => queryClient.getQueryData(options.queryKey)?.map((item) => item.sequence);
const refetchMessages = () => queryClient.fetchQuery({ ...options, staleTime: 0 });

function mockStoredMessages(messageCount) {
  mockApi(({ url }) => {
    const { since, before = Infinity } = Object.fromEntries(new URL(url).searchParams);
    const matches = Array.from({ length: messageCount }, (_, index) => index + 1)
      .filter((sequence) => sequence > (since ?? 0) && sequence < before)
      .map(buildMessage);
    const items = since ? matches.slice(0, PAGE_SIZE) : matches.slice(-PAGE_SIZE);
    return { data: { items, nextCursor: matches.length > PAGE_SIZE ? 'cursor' : null } };
  });
}

beforeEach(() => {
  queryClient = createQueryClient();
});

test('having 1, missing 2 and 3, and receiving 4 live ends as 1, 2, 3, 4', async () => {
  mockStoredMessages(1);
  await refetchMessages();
  mockStoredMessages(4);

  await addLiveMessage(queryClient, buildMessage(4));

  expect(getSequences()).toEqual([1, 2, 3, 4]);
});

test('a gap of several pages is filled completely', async () => {
  mockStoredMessages(1);
  await refetchMessages();
  mockStoredMessages(9);

  await refetchMessages();

  expect(getSequences()).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
});

test('a gap whose request failed is filled by the next fetch', async () => {
  mockStoredMessages(1);
  await refetchMessages();
  mockApi(() => 'connectionError');
  await addLiveMessage(queryClient, buildMessage(3));
  mockStoredMessages(3);

  await refetchMessages();

  expect(getSequences()).toEqual([1, 2, 3]);
});

test('a message that arrives during the first fetch is kept', async () => {
  mockStoredMessages(2);
  const firstFetch = refetchMessages();

  await addLiveMessage(queryClient, buildMessage(3));
  await firstFetch;

  expect(getSequences()).toEqual([1, 2, 3]);
});

test('older messages are added in front', async () => {
  mockStoredMessages(7);
  const [oldestMessage] = await refetchMessages();

  await loadOlderMessages(queryClient, oldestMessage);

  expect(getSequences()).toEqual([2, 3, 4, 5, 6, 7]);
});
