import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const SEEDS = ['1', '2'];
const RUNS_PER_SEED = '500';

// Jest's sandbox and Redux's development checks make a run three times slower.
async function runInterleavings(seed: string) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'test/interleavings/main.ts', RUNS_PER_SEED, seed],
    { env: { ...process.env, NODE_ENV: 'production' } },
  );
  return stdout;
}

test('no interleaving loses an edit, applies one twice or leaves a stale cache', async () => {
  for (const output of await Promise.all(SEEDS.map(runInterleavings))) {
    expect(output).toBe(`${RUNS_PER_SEED} interleavings passed\n`);
  }
}, 180_000);
