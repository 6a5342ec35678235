import type { FilmRead } from '../services/api/generated';

export type MediaPaths = Record<'image' | 'audio' | 'video', string[]>;

const KIND_BY_FIELD_NAME: Record<string, keyof MediaPaths> = {
  audioRef: 'audio',
  videoRef: 'video',
};

/** The distinct values of all fields that end in `Ref`, at any depth of `content`. */
export function collectMediaPaths(content: object): MediaPaths {
  const paths = { image: new Set<string>(), audio: new Set<string>(), video: new Set<string>() };

  function visitFields(node: object): void {
    for (const [fieldName, value] of Object.entries(node) as [string, unknown][]) {
      if (typeof value === 'object' && value !== null) {
        visitFields(value);
      } else if (typeof value === 'string' && fieldName.endsWith('Ref')) {
        paths[KIND_BY_FIELD_NAME[fieldName] ?? 'image'].add(value);
      }
    }
  }

  visitFields(content);
  return { image: [...paths.image], audio: [...paths.audio], video: [...paths.video] };
}

/** The paths that the phone keeps for a course, in download order. */
export function listRequiredPaths(
  course: { films: FilmRead[] },
  selectedFilmIds: readonly string[],
): string[] {
  const { image, audio } = collectMediaPaths(course);
  const films = course.films.filter(({ id }) => selectedFilmIds.includes(id));
  return [...new Set([...films.map(({ videoRef }) => videoRef), ...image, ...audio])];
}

/** The last segment of a media path is unique, and the content at a path never changes. */
export function getMediaFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export interface FileProgress {
  storedCount: number;
  totalCount: number;
}

export function getFileProgress(
  paths: string[],
  storedFileNames: ReadonlySet<string>,
): FileProgress {
  return {
    storedCount: paths.filter((path) => storedFileNames.has(getMediaFileName(path))).length,
    totalCount: paths.length,
  };
}

export function getStoredFraction({ storedCount, totalCount }: FileProgress): number {
  return totalCount === 0 ? 1 : storedCount / totalCount;
}

export function sumFilmBytes(films: FilmRead[]): number {
  return films.reduce((sum, { byteSize }) => sum + byteSize, 0);
}
