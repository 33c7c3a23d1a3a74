// Usage: npx tsx test/interleavings/main.ts run_count seed
import { mock } from 'node:test';
import fc from 'fast-check';
import { checkInterleaving } from './checkInterleaving';
import { Scheduler } from './Scheduler';

async function checkInterleavings(numRuns: number, seed: number) {
  mock.timers.enable({ apis: ['setTimeout'] });
  await fc.assert(
    fc.asyncProperty(
      fc.noShrink(fc.infiniteStream(fc.noBias(fc.nat()), { noHistory: true })),
      numbers => checkInterleaving(new Scheduler(numbers[Symbol.iterator]())),
    ),
    { numRuns, seed },
  );
  console.log(`${numRuns} interleavings passed`);
}

void checkInterleavings(Number(process.argv[2]), Number(process.argv[3]));
