import { readFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { filesUnder } from '../lib/filesUnder.js';
import { contentProblems, sourceProblems } from './contentRules.js';

const RELATIVE_PATHS = /['"`](\.\.?\/[^'"`]+)['"`]/g;

const textFilesUnder = (folder) =>
  filesUnder(folder)
    .filter((path) => /\.(js|ts|json|sql)$/.test(path))
    .map((path) => ({ path, text: readFileSync(path, 'utf8') }));

/** Reads the functions and migrations that would be deployed from `root`. */
export function backendProblems(root) {
  const fakes = textFilesUnder(join(root, 'dev/server'));
  const deployed = ['functions', 'migrations'].flatMap((folder) =>
    textFilesUnder(join(root, 'supabase', folder)),
  );

  return deployed.flatMap(({ path, text }) => {
    const name = relative(root, path);
    const sources = [
      ...[...text.matchAll(RELATIVE_PATHS)].map(([, target]) => join(dirname(path), target)),
      ...fakes.filter((fake) => fake.text === text).map((fake) => fake.path),
    ];
    return [
      ...sourceProblems(
        name,
        sources.map((source) => relative(root, source)),
      ),
      ...contentProblems(name, text),
    ];
  });
}
