import path from 'node:path';

import { runCommand } from './run-command';
import { buildMedia, writeOutput } from '../content/build';
import { CONTENT_DIRECTORY } from '../content/course';

await runCommand(() => {
  const files = buildMedia(CONTENT_DIRECTORY);
  writeOutput(path.join(CONTENT_DIRECTORY, 'build'), files);
  console.log(`Built ${files.size} files in content/build in ${process.uptime().toFixed(1)} s.`);
});
