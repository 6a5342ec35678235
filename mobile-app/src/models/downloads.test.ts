import { collectMediaPaths, listRequiredPaths } from './downloads';

const film = { id: 'film', videoRef: '/film.mp4', posterRef: '/poster.png' };

test('media paths are collected by kind from any depth', () => {
  const content = { films: [film], chapters: [{ blocks: [{ audioRef: '/intro.mp3' }] }] };

  expect(collectMediaPaths(content)).toEqual({
    image: ['/poster.png'],
    audio: ['/intro.mp3'],
    video: ['/film.mp4'],
  });
});

test('a path that several items use is listed once', () => {
  const items = [{ imageRef: '/stop.svg' }, { iconRef: '/stop.svg' }, { imageRef: null }];

  expect(collectMediaPaths(items).image).toEqual(['/stop.svg']);
});

test('only the poster of an unselected film is required', () => {
  expect(listRequiredPaths({ films: [film] }, [])).toEqual(['/poster.png']);
});

test('a selected film downloads before the images', () => {
  expect(listRequiredPaths({ films: [film] }, ['film'])).toEqual(['/film.mp4', '/poster.png']);
});
