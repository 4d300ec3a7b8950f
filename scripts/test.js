// `npm test -- [STAGE...]`: every check, on an empty backend of its own.
import { join } from 'node:path';
import which from 'which';
import { appSettings } from './lib/expo.js';
import { filesUnder } from './lib/filesUnder.js';
import { testBackend } from './lib/localBackend.js';
import { ROOT, run } from './lib/run.js';
import { buildTestApp } from './lib/testApp.js';

const testFilesIn = (folder) => filesUnder(join(ROOT, folder)).filter((path) => path.endsWith('.test.js'));

let started;

function startBackend() {
  if (!which.sync('supabase', { nothrow: true }))
    throw new Error('Install the Supabase CLI to run this stage.');
  started ??= testBackend().start({ empty: true });
  return started;
}

const STAGES = {
  lint: () => run('npm', ['run', '--silent', 'lint']),
  tooling: () => run('node', ['--test', '--test-reporter=spec', ...testFilesIn('scripts/tests')]),
  imaging: () => run('npx', ['deno', 'test', '-A', '--no-check', '--parallel', 'supabase/tests/unit']),
  async backend() {
    await startBackend();
    run('node', [
      '--test',
      '--test-reporter=spec',
      '--test-concurrency=2',
      ...testFilesIn('supabase/tests/backend'),
    ]);
  },
  app: async () => run('npx', ['jest', '--maxWorkers=2'], { env: appSettings(await startBackend()) }),
  async browser() {
    buildTestApp(await startBackend());
    run('npx', ['playwright', 'test', '--project=e2e']);
  },
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STAGES);
const unknown = names.find((name) => !(name in STAGES));
if (unknown) {
  console.error(`There is no stage "${unknown}". Choose from: ${Object.keys(STAGES).join(', ')}.`);
  process.exit(2);
}

const outcomes = {};
for (const name of names) {
  console.log(`\n== ${name} ==`);
  const startedAt = Date.now();
  let outcome = 'passed';
  try {
    await STAGES[name]();
  } catch (error) {
    console.error(error.message);
    outcome = 'FAILED';
    process.exitCode = 1;
  }
  outcomes[name] = { outcome, seconds: Math.round((Date.now() - startedAt) / 1000) };
}
if (started) testBackend().stop();
console.table(outcomes);
