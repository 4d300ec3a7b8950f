import { readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { expo } from '../lib/expo.js';
import { filesUnder } from '../lib/filesUnder.js';
import { ROOT } from '../lib/run.js';
import { contentProblems, sourceProblems } from './contentRules.js';

const OUTPUT = join(ROOT, '.local/release');
const PLATFORMS = ['ios', 'android', 'web'];

/** Exports the app with the settings at hand, as a release build would, and reads what came out. */
export function bundleProblems() {
  expo(['export', '--platform', 'all', '--no-bytecode', '--source-maps', '--output-dir', OUTPUT]);

  return PLATFORMS.flatMap((platform) => {
    const bundles = filesUnder(join(OUTPUT, '_expo/static/js', platform)).filter((path) =>
      path.endsWith('.js'),
    );
    if (bundles.length === 0) return [`No ${platform} bundle was exported.`];
    return bundles.flatMap((path) => {
      const name = relative(OUTPUT, path);
      const { sources } = JSON.parse(readFileSync(`${path}.map`, 'utf8'));
      return [...sourceProblems(name, sources), ...contentProblems(name, readFileSync(path, 'utf8'))];
    });
  });
}
