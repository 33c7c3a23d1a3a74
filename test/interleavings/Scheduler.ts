import { mock } from 'node:test';
import { setImmediate } from 'node:timers/promises';

const MAX_DELAYS = [3, 30, 300];
/** A scan yields to a timer after the clock has advanced. */
const MAX_IDLE_COUNT = 5;

/** Orders the steps of concurrent actors in virtual time, from seeded numbers. */
export class Scheduler {
  private time = 0;
  private readonly steps: { time: number; resume: () => void }[] = [];

  constructor(private readonly randomNumbers: Iterator<number, number>) {}

  chooseItem<Item>(items: readonly Item[]): Item {
    return items[this.chooseInteger(items.length)];
  }

  /** From 0 to `count` - 1. */
  chooseInteger(count: number): number {
    return this.randomNumbers.next().value % count;
  }

  chooseBoolean(probability: number): boolean {
    return this.chooseInteger(1000) < probability * 1000;
  }

  /** Delays of different scales let one actor run many steps within another's. */
  delayStep(maxDelay = this.chooseItem(MAX_DELAYS)): Promise<void> {
    const time = this.time + this.chooseInteger(maxDelay);
    return new Promise(resume => {
      this.steps.push({ time, resume });
      this.steps.sort((left, right) => left.time - right.time);
    });
  }

  /** Runs until no step is pending. It needs mocked timers, to be repeatable. */
  async runSteps(): Promise<void> {
    for (let idleCount = 0; idleCount < MAX_IDLE_COUNT; idleCount++) {
      mock.timers.tick(1);
      await setImmediate();
      const step = this.steps.shift();
      if (!step) continue;
      idleCount = 0;
      this.time = step.time;
      step.resume();
    }
  }
}
