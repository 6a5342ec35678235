import { isConnectionError } from './errors';
import { uploadPickedPhoto } from './photoUpload';
import { mockApi } from '../../../testing/fakeApi';

const PATH = '/media/uploads/1.jpg';
const formPart = { uri: 'file:///junction.jpg', name: 'junction.jpg', type: 'image/jpeg' };
const photo = { uri: formPart.uri, byteSize: 1000, formPart };

jest.useFakeTimers();

test('the photo is sent as a file part and not as JSON', async () => {
  const appendField = jest.spyOn(FormData.prototype, 'append');
  const handleRequest = mockApi(() => ({ data: { path: PATH } }));

  await uploadPickedPhoto(photo, jest.fn());

  expect(appendField).toHaveBeenCalledWith('file', formPart);
  expect(handleRequest.mock.calls[0][0].data).toBe(appendField.mock.contexts[0]);
});

test('an upload that progresses for a minute completes', async () => {
  mockApi((request) => {
    for (let step = 1; step <= 6; step += 1) {
      jest.advanceTimersByTime(10_000);
      request.onUploadProgress({ progress: step / 6 });
    }
    return request.timeout ? 'connectionError' : { data: { path: PATH } };
  });

  expect(await uploadPickedPhoto(photo, jest.fn())).toBe(PATH);
});

test('an upload without progress for 15 seconds is a connection error', async () => {
  mockApi(() => {
    jest.advanceTimersByTime(15_000);
    return { data: { path: PATH } };
  });

  const error = await uploadPickedPhoto(photo, jest.fn()).catch((thrown) => thrown);

  expect(isConnectionError(error)).toBe(true);
});
