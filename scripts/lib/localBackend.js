// Runs the machine's own `supabase` command on a copy of supabase/ with fakes from dev/server laid over it.
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import pRetry from 'p-retry';
import { parse, stringify } from 'smol-toml';
import { outputOf, ROOT } from './run.js';

// The Docker-based CLI keeps instances apart by project id and by the ports in config.toml.
function giveOwnPorts(configPath, port) {
  const config = parse(readFileSync(configPath, 'utf8'));
  config.project_id = `${config.project_id}-${port}`;
  config.api = { ...config.api, port };
  config.db = { ...config.db, port: port + 1, shadow_port: port - 1 };
  config.studio = { ...config.studio, port: port + 2 };
  config.inbucket = { ...config.inbucket, port: port + 3 };
  config.analytics = { enabled: false };
  writeFileSync(configPath, stringify(config));
}

async function waitForFunctions(url) {
  const ask = async () => {
    const reply = await fetch(`${url}/functions/v1/create-task`, { method: 'OPTIONS' });
    if (!reply.ok)
      throw new Error(`The functions answer ${reply.status}. See the log of \`supabase status\`.`);
  };
  await pRetry(ask, { retries: 240, factor: 1, minTimeout: 500 });
}

/** Each port has its own data. `fakes` names folders in dev/server. */
export function localBackend({ port, fakes }) {
  const workdir = join(ROOT, '.local', `backend-${port}`);
  const copy = join(workdir, 'supabase');
  // Only the Docker-free build of the command takes its port as a flag.
  const portFlag = outputOf('supabase', ['--help']).includes('--port') ? ['--port', String(port)] : [];
  const supabase = (...args) => outputOf('supabase', [...args, '--workdir', workdir, ...portFlag]);

  function layOut() {
    rmSync(copy, { recursive: true, force: true });
    cpSync(join(ROOT, 'supabase'), copy, { recursive: true });
    for (const fake of fakes) cpSync(join(ROOT, 'dev/server', fake), copy, { recursive: true });
    giveOwnPorts(join(copy, 'config.toml'), port);
  }

  function describe() {
    const status = JSON.parse(supabase('status', '-o', 'json'));
    return {
      url: status.API_URL,
      anonKey: status.ANON_KEY,
      serviceKey: status.SERVICE_ROLE_KEY,
      databaseUrl: status.DB_URL,
      mailboxUrl: status.MAILPIT_URL,
      mailLog: supabase('status').match(/^Log\b.*: (.+)$/m)?.[1],
    };
  }

  async function start({ empty = false } = {}) {
    layOut();
    if (!empty || portFlag.length === 0) supabase('start');
    if (empty) supabase('db', 'reset');
    const backend = describe();
    await waitForFunctions(backend.url);
    // The Docker-free build sets its data API up on the first request, and fails if two come at once.
    await fetch(`${backend.url}/rest/v1/profiles?limit=0`, { headers: { apikey: backend.serviceKey } });
    return backend;
  }

  return { start, describe, stop: () => supabase('stop') };
}

export const TEST_PORT = Number(process.env.PLINTH_TEST_PORT ?? 54421);

/** The backend of tests and benchmarks, apart from that of `npm run dev`. */
export const testBackend = () => localBackend({ port: TEST_PORT, fakes: ['billing', 'generator'] });
