// `npm run check:release`: fails if what would ship holds dev tooling, a secret or an unused permission.
import { ROOT } from './lib/run.js';
import { backendProblems } from './release/backend.js';
import { bundleProblems } from './release/bundles.js';
import { permissionProblems } from './release/permissions.js';

const CHECKS = {
  Permissions: permissionProblems,
  'Functions and migrations': () => backendProblems(ROOT),
  'iOS, Android and web bundles': bundleProblems,
};

for (const [name, findProblems] of Object.entries(CHECKS)) {
  const problems = findProblems();
  console.log(`${name}: ${problems.length === 0 ? 'fit to release' : 'NOT fit to release'}`);
  for (const problem of problems) console.log(`  ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}
