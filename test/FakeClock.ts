import type { Clock } from '../src/vault/Clock';

/** The date of a new `FakeClock`: a Tuesday. */
export const TODAY = '2027-01-12';

export class FakeClock implements Clock {
  private time: number;

  constructor(localDateTime = `${TODAY}T09:00:00`) {
    this.time = new Date(localDateTime).getTime();
  }

  getTime(): number {
    return this.time;
  }

  advanceTime(durationMs: number): void {
    this.time += durationMs;
  }
}
