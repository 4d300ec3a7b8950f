// `npm run backend:test -- start|stop`: keeps an empty test backend up while you run single test files.
import { testBackend } from './lib/localBackend.js';

const [action] = process.argv.slice(2);
if (action === 'start') console.log(await testBackend().start({ empty: true }));
else if (action === 'stop') testBackend().stop();
else {
  console.error('Usage: npm run backend:test -- start|stop');
  process.exitCode = 2;
}
