import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a command in the project's root and throws if it fails. */
export function run(command, args, { env, ...options } = {}) {
  const { status, error, stdout } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    encoding: 'utf8',
    env: { ...process.env, ...env },
    ...options,
  });
  if (error) throw error;
  if (status !== 0) throw new Error(`"${[command, ...args].join(' ')}" failed.`);
  return stdout;
}

export const outputOf = (command, args, options) =>
  run(command, args, { stdio: ['ignore', 'pipe', 'inherit'], ...options });
