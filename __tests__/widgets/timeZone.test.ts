import { runInThisContext } from 'node:vm';
import { getTimeline } from '../../src/widgets/getTimeline';
import { drainQueue } from '../../src/widgets/queue/drainQueue';
import {
  createTestWidgets,
  getRowTexts,
  MEDIUM,
} from '../../test/createTestWidgets';
import { TODAY } from '../../test/FakeClock';

// Jest gives a test a copy of `process.env`, which `Date` does not read.
const { env } = runInThisContext('process');
const initialTimeZone = env.TZ;

const note = ['2027-01-11', TODAY, '2027-01-13']
  .map(due => `- [ ] Due ${due.slice(-2)} 📅 ${due}\n`)
  .join('');

afterEach(() => {
  env.TZ = initialTimeZone;
});

test('east of the date change, the widget shows the next day', async () => {
  const widgets = await createTestWidgets({ note });
  env.TZ = 'Pacific/Auckland';
  expect(getRowTexts(await widgets.getPane())).toHaveLength(3);
  const { entries } = await getTimeline(widgets.environment, MEDIUM);
  expect(entries[1].time).toBe(Date.parse('2027-01-14T00:00+13:00'));
});

test('west of the date change, the widget shows the previous day', async () => {
  const localDateTime = `${TODAY}T01:00`;
  const widgets = await createTestWidgets({ note, localDateTime });
  env.TZ = 'Pacific/Honolulu';
  expect(getRowTexts(await widgets.getPane())).toEqual(['Due 11']);
});

test('a queued action keeps the date of its tap', async () => {
  const widgets = await createTestWidgets({ note });
  widgets.setAccess({ status: 'unreachable' });
  await widgets.completeTask('Due 11');
  env.TZ = 'Pacific/Auckland';
  widgets.setAccess({ status: 'ready', vault: widgets.vault });
  await drainQueue(widgets.environment);
  expect(widgets.readNote()).toContain(`✅ ${TODAY}`);
});
