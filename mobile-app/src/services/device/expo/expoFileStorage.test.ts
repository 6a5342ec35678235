import { File } from 'expo-file-system';

import { expoFileStorage } from './expoFileStorage';

const DIRECTORY = 'users/alva/';
const PATH = `${DIRECTORY}stop.svg`;
const source = { uri: 'http://localhost/media/stop.svg', headers: { Authorization: 'Bearer 1' } };
const { signal } = new AbortController();

afterEach(async () => {
  jest.restoreAllMocks();
  await expoFileStorage.removeDirectory('users/');
});

test('a missing file reads as null', async () => {
  expect(await expoFileStorage.readText(PATH)).toBeNull();
});

test('a missing directory has no files', async () => {
  expect(await expoFileStorage.listFileNames(DIRECTORY)).toEqual([]);
});

test('a write replaces the previous text', async () => {
  await expoFileStorage.writeText(PATH, 'An earlier and longer text');

  await expoFileStorage.writeText(PATH, 'Väjningsplikt');

  expect(await expoFileStorage.readText(PATH)).toBe('Väjningsplikt');
});

test('a failed write keeps the previous text', async () => {
  await expoFileStorage.writeText(PATH, 'old');
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left');
  });

  await expect(expoFileStorage.writeText(PATH, 'new')).rejects.toThrow('No space left');

  expect(await expoFileStorage.readText(PATH)).toBe('old');
});

test('a downloaded file exists at its URI', async () => {
  await expoFileStorage.downloadFile(source, PATH, signal);

  expect(new File(expoFileStorage.getFileUri(PATH)).exists).toBe(true);
});

test('a download gets the headers and the abort signal', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync');

  await expoFileStorage.downloadFile(source, PATH, signal);

  expect(download.mock.lastCall[2]).toMatchObject({ headers: source.headers, signal });
});

test('an interrupted download leaves no file', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_uri, file) => {
    file.write('<svg');
    throw new Error('Connection reset');
  });

  await expect(expoFileStorage.downloadFile(source, PATH, signal)).rejects.toThrow('reset');

  expect(await expoFileStorage.listFileNames(DIRECTORY)).toEqual([]);
});

test('removing a file keeps the others', async () => {
  await expoFileStorage.writeText(PATH, '<svg/>');
  await expoFileStorage.writeText(`${DIRECTORY}yield.svg`, '<svg/>');

  await expoFileStorage.removeFile(PATH);

  expect(await expoFileStorage.listFileNames(DIRECTORY)).toEqual(['yield.svg']);
});

test("a directory's size includes its subdirectories", async () => {
  await expoFileStorage.writeText(`${DIRECTORY}bundle.json`, '{}');
  await expoFileStorage.writeText(`${DIRECTORY}media/stop.svg`, '<svg/>');

  expect(await expoFileStorage.getDirectoryBytes(DIRECTORY)).toBe(8);
});
