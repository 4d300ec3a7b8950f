// `npm run backend:test -- ACTION...`: the set-up of `npm test`, kept up while you run single test files.
import { testBackend } from './lib/localBackend.js';
import { buildTestApp } from './lib/testApp.js';

const ACTIONS = {
  start: async () => console.log(await testBackend().start({ empty: true })),
  build: () => buildTestApp(testBackend().describe()),
  stop: () => testBackend().stop(),
};

const names = process.argv.slice(2);
if (names.length === 0 || !names.every((name) => name in ACTIONS)) {
  console.error(`Usage: npm run backend:test -- ${Object.keys(ACTIONS).join('|')}...`);
  process.exit(2);
}
for (const name of names) await ACTIONS[name]();
