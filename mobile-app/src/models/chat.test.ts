import fc from 'fast-check';

import { getGaplessSequence, listChatPartners, mergeMessages } from './chat';

const buildMessages = (sequences) => sequences.map((sequence) => ({ sequence }));

test.each([
  [[], 0],
  [[1, 2, 3], 3],
  [[1, 4], 1],
  [[51, 52, 54, 56], 52],
])('%j has no gap up to %i', (sequences, expected) => {
  expect(getGaplessSequence(buildMessages(sequences))).toBe(expected);
});

test('after any loss, repeat or reordering, one fetch restores the whole conversation', () => {
  const allMessages = buildMessages([1, 2, 3, 4, 5, 6, 7, 8]);

  fc.assert(
    fc.property(fc.array(fc.constantFrom(...allMessages)), (received) => {
      const known = mergeMessages(allMessages.slice(0, 1), received);
      const fetched = allMessages.filter(({ sequence }) => sequence > getGaplessSequence(known));

      expect(mergeMessages(known, fetched)).toEqual(allMessages);
    }),
  );
});

test('partners with messages come first and are not repeated among the contacts', () => {
  const conversations = [
    { partnerId: 'lena', lastSenderId: null },
    { partnerId: 'jonas', lastSenderId: 'jonas' },
  ];

  const partners = listChatPartners(conversations, [
    { id: 'erik' },
    { id: 'jonas' },
    { id: 'lena' },
  ]);

  expect(partners.map(({ id }) => id)).toEqual(['jonas', 'erik', 'lena']);
});
