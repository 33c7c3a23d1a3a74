// Runs the acceptance checks against build/engine.js in the `jsc` shell.
import { join } from 'node:path';
import { test } from 'node:test';
import {
  ACCEPTANCE_CHECKS,
  runAcceptanceCheck,
} from './engine/acceptanceChecks.mjs';
import { startJscEngine } from './engine/jscEngine.mjs';

async function startEngine(host) {
  const engine = await startJscEngine(host);
  await engine.loadScript(join(import.meta.dirname, '../build/engine.js'));
  return engine;
}

for (const check of ACCEPTANCE_CHECKS) {
  test(check.name, () => runAcceptanceCheck(check, startEngine));
}
