import { ChatOutbox } from './ChatOutbox';
import { mockApi } from '../../../testing/fakeApi';
import { createInMemoryKeyValueStorage } from '../../../testing/fakeDeviceServices';
import { createEmitter } from '../createEmitter';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'client-id' }));

const textMessage = { conversationId: 'conversation', text: 'Hej', photo: null };
const photoMessage = { ...textMessage, photo: { formPart: new Blob(['pixels']) } };

async function startOutbox(storage = createInMemoryKeyValueStorage()) {
  const client = {
    isConnected: true,
    frames: createEmitter(),
    connectionChanges: createEmitter(),
    sendFrame: jest.fn(),
  };
  const outbox = new ChatOutbox(client, storage, 'user');
  const stopOutbox = outbox.start();
  await new Promise((resolve) => setTimeout(resolve));
  const listSentFrames = () => client.sendFrame.mock.calls.flat();
  return { outbox, client, storage, stopOutbox, listSentFrames };
}

test('a message without an ack is sent again with the same clientId', async () => {
  const { outbox, client, listSentFrames } = await startOutbox();
  await outbox.sendMessage(textMessage);

  client.connectionChanges.emit(true);

  expect(listSentFrames()).toMatchObject([{ clientId: 'client-id' }, { clientId: 'client-id' }]);
});

test('an ack removes the message', async () => {
  const { outbox, client } = await startOutbox();
  await outbox.sendMessage(textMessage);

  client.frames.emit({ type: 'ack', clientId: 'client-id' });

  expect(outbox.messages.values).toEqual({});
});

test('a message without an ack is sent after a restart of the app', async () => {
  const { outbox, storage } = await startOutbox();
  await outbox.sendMessage(textMessage);

  const { listSentFrames } = await startOutbox(storage);

  expect(listSentFrames()).toMatchObject([{ clientId: 'client-id', text: 'Hej' }]);
});

test.each([
  ['conversation_read_only', 1],
  ['service_unavailable', 2],
])('after the error %s and a reconnection, %i frames are sent', async (reason, expectedCount) => {
  const { outbox, client, listSentFrames } = await startOutbox();
  await outbox.sendMessage(textMessage);

  client.frames.emit({ type: 'error', clientId: 'client-id', reason });
  client.connectionChanges.emit(true);

  expect(listSentFrames()).toHaveLength(expectedCount);
});

test('a photo is uploaded once however often the socket reconnects', async () => {
  const handleRequest = mockApi(() => ({ data: { path: '/media/uploads/1.jpg' } }));
  const { outbox, client } = await startOutbox();

  const sending = outbox.sendMessage(photoMessage);
  client.connectionChanges.emit(true);
  await sending;
  await outbox.deliverMessage(outbox.messages.values['client-id']);

  expect(handleRequest).toHaveBeenCalledTimes(1);
});

test('a refused upload keeps the message with its reason', async () => {
  mockApi(() => ({ status: 422, data: { reason: 'unsupported_photo' } }));
  const { outbox } = await startOutbox();

  await outbox.sendMessage(photoMessage);

  expect(outbox.messages.values['client-id']).toMatchObject({
    text: 'Hej',
    failureReason: 'unsupported_photo',
  });
});

test('an upload that ends after sign-out stores nothing', async () => {
  mockApi(() => ({ data: { path: '/media/uploads/1.jpg' } }));
  const { outbox, storage, stopOutbox } = await startOutbox();
  const sending = outbox.sendMessage(photoMessage);

  stopOutbox();
  await storage.multiRemove(await storage.getAllKeys());
  await sending;

  expect(await storage.getAllKeys()).toEqual([]);
});
