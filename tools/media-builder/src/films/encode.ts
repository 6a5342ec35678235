import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { Film } from '../content/course';
import type { Library } from '../content/library';
import { PICTURE_HEIGHT, PICTURE_WIDTH } from '../drawing/shapes';
import { listFrameTimes } from '../scenes/checks';
import { TICKS_PER_SECOND } from '../scenes/motion/timeline';
import { parseSvg } from '../svg/figure';

const FFMPEG_ARGUMENTS = [
  '-y -loglevel error',
  `-f rawvideo -pixel_format rgba -video_size ${PICTURE_WIDTH}x${PICTURE_HEIGHT}`,
  `-framerate ${TICKS_PER_SECOND} -i pipe:0`,
  '-vf scale=out_color_matrix=bt709:flags=area,format=yuv420p',
  '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1',
  '-c:v libx264 -preset faster -tune animation -crf 32 -g 600 -threads 1',
  '-movflags +faststart -f mp4',
].flatMap((group) => group.split(' '));

function hashStrings(parts: string[]): string {
  return createHash('sha256').update(parts.join('\n')).digest('hex').slice(0, 24);
}

export function getFilmPath(library: Library, film: Film): string {
  return path.join(library.course.directory, 'films', `${film.key}.mp4`);
}

function getSourceHash(library: Library, film: Film): string {
  return hashStrings([JSON.stringify(library.getSceneInput(film.scene)), String(film.durationSec)]);
}

/** A film's comment tag holds the hashes of its source and its frames, so no manifest is needed. */
function hasHash(file: string, hash: string): boolean {
  return existsSync(file) && readFileSync(file).includes(hash);
}

/** Returns whether the film's file was encoded from its present scene and duration. */
export function isFilmCurrent(library: Library, film: Film): boolean {
  return hasHash(getFilmPath(library, film), getSourceHash(library, film));
}

function* rasterizeFrames(frames: string[]): Generator<Buffer> {
  let pixels: Buffer = Buffer.alloc(0);
  for (const [index, frame] of frames.entries()) {
    if (frame !== frames[index - 1]) {
      pixels = parseSvg(frame).render().pixels;
    }
    yield pixels;
  }
}

async function runFfmpeg(frames: string[], comment: string, outputFile: string): Promise<void> {
  const ffmpeg = spawn(
    'ffmpeg',
    [...FFMPEG_ARGUMENTS, '-metadata', `comment=${comment}`, outputFile],
    { stdio: ['pipe', 'inherit', 'inherit'] },
  );
  await once(ffmpeg, 'spawn').catch((cause: unknown) => {
    throw new Error('Cannot start ffmpeg. Encoding films needs it on PATH.', { cause });
  });
  await Promise.all([
    once(ffmpeg, 'close'),
    pipeline(Readable.from(rasterizeFrames(frames)), ffmpeg.stdin),
  ]);
  if (ffmpeg.exitCode !== 0) {
    throw new Error(`ffmpeg exited with code ${ffmpeg.exitCode} for ${outputFile}`);
  }
}

/** Encodes the film unless its file already has the same frames. Returns whether it did. */
export async function encodeFilm(library: Library, film: Film): Promise<boolean> {
  const renderFrame = library.getRenderer(film.scene).createFrameRenderer(film.durationSec);
  const frames = listFrameTimes(film.durationSec).map(renderFrame);
  const file = getFilmPath(library, film);
  const comment = `${getSourceHash(library, film)} ${hashStrings([...FFMPEG_ARGUMENTS, ...frames])}`;
  if (hasHash(file, comment)) {
    return false;
  }

  const temporaryFile = `${file}.tmp`;
  mkdirSync(path.dirname(file), { recursive: true });
  try {
    await runFfmpeg(frames, comment, temporaryFile);
    renameSync(temporaryFile, file);
  } finally {
    rmSync(temporaryFile, { force: true });
  }
  return true;
}
