// `npm run dev`: starts the app for the browser and for phones, and a local backend unless settings name one.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import which from 'which';
import { settingProblems } from '../src/utils/settingProblems.js';
import { readSettings, saveLocalSettings, SETTINGS_FILE } from './lib/devSettings.js';
import { appSettings } from './lib/expo.js';
import { localBackend } from './lib/localBackend.js';
import { ROOT } from './lib/run.js';

const NO_BACKEND = `Plinth needs a Supabase backend. Either
  - install the Supabase CLI (https://supabase.com/docs/guides/local-development) and run this again, or
  - set EXPO_PUBLIC_SUPABASE_URL and EXPO_PUBLIC_SUPABASE_ANON_KEY in ${SETTINGS_FILE} (see docs/deploying.md).`;

function quit(message) {
  console.error(message);
  process.exit(1);
}

async function runExpo(settings) {
  const cli = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  const expo = spawn(process.execPath, [cli, 'start', '--web', ...process.argv.slice(2)], {
    cwd: ROOT,
    stdio: 'inherit',
    // Each function's one-line index.ts would make Expo ask for TypeScript.
    env: { EXPO_NO_TYPESCRIPT_SETUP: '1', EXPO_OFFLINE: '1', ...process.env, ...settings },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
  [process.exitCode] = await once(expo, 'exit');
}

const settings = readSettings(ROOT);

if (settings.wantsLocalBackend) {
  if (!which.sync('supabase', { nothrow: true })) quit(NO_BACKEND);
  console.log('Starting the local Supabase…');
  const backend = localBackend({ port: 54321, fakes: ['billing'] });
  const running = await backend.start();
  if (!settings.supabaseUrl) saveLocalSettings(ROOT, running);
  console.log(`Backend: ${running.url}\nE-mail codes: ${running.mailLog ?? running.mailboxUrl}`);
  await runExpo({ ...appSettings(running), PLINTH_DEV: '1' });
  backend.stop();
} else {
  const problems = settingProblems(settings).map(({ name, problem }) => `${name} ${problem}.`);
  if (problems.length > 0) quit(`${problems.join('\n')}\nCheck the environment and ${SETTINGS_FILE}.`);
  console.log(`Backend: ${settings.supabaseUrl}`);
  await runExpo(appSettings({ url: settings.supabaseUrl, anonKey: settings.supabaseAnonKey }));
}
