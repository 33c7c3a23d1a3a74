import assert from 'node:assert/strict';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createFileHost } from './fileHost.mjs';

const NOTE_NAME = 'Tasks.md';
const START_TIME = new Date('2027-01-12T09:00:00').getTime();
const SETTINGS = { version: 1, views: [{ id: 'open', name: 'Open tasks' }] };
const REQUEST = {
  widgetKey: 'medium',
  family: 'medium',
  viewIds: [],
  height: 170,
};
const TRIAL = {
  active: true,
  expiresAt: '2027-01-19T00:00:00Z',
  inTrial: true,
  willAutoRenew: true,
};
const RENT_NOTE = '- [ ] Pay rent 📅 2026-05-01\n';

/**
 * Runs `check` with a medium widget over a new vault on disk. `startEngine`
 * takes a host and resolves to `{ call, stop }` with the script loaded.
 */
export async function runAcceptanceCheck(check, startEngine) {
  const directory = fs.mkdtempSync(join(tmpdir(), 'checkline-engine-'));
  const vaultDirectory = join(directory, 'vault');
  const notePath = join(vaultDirectory, NOTE_NAME);
  fs.mkdirSync(join(vaultDirectory, '.taskwidgets'), { recursive: true });
  fs.writeFileSync(
    join(vaultDirectory, '.taskwidgets/settings.json'),
    JSON.stringify(SETTINGS),
  );
  fs.writeFileSync(notePath, check.note);

  let time = START_TIME;
  const engine = await startEngine(
    createFileHost({
      vaultDirectory,
      appGroupDirectory: join(directory, 'app-group'),
      getTime: () => time,
    }),
  );
  const widget = {
    readNote: () => fs.readFileSync(notePath, 'utf8'),
    writeNote: content => fs.writeFileSync(notePath, content),
    advanceTime: durationMs => (time += durationMs),
    startTrial: () => engine.call('updateEntitlement', TRIAL),
    sendTap: ({ payload }) => engine.call('handleTap', { payload }),
    async getPane() {
      const timeline = await engine.call('getTimeline', REQUEST);
      return timeline.entries[0].model.panes[0];
    },
  };
  try {
    await check.run(widget);
  } finally {
    engine.stop();
    fs.rmSync(directory, { recursive: true });
  }
}

async function completeFirstTask(widget) {
  await widget.startTrial();
  await widget.sendTap((await widget.getPane()).items[0].circleTap);
}

export const ACCEPTANCE_CHECKS = [
  {
    name: 'the circle completes the task in its note',
    note: RENT_NOTE,
    async run(widget) {
      await completeFirstTask(widget);
      assert.equal(
        widget.readNote(),
        '- [x] Pay rent 📅 2026-05-01 ✅ 2027-01-12\n',
      );
    },
  },
  {
    name: 'Undo within 60 s restores the line',
    note: RENT_NOTE,
    async run(widget) {
      await completeFirstTask(widget);
      widget.advanceTime(59_000);
      const { button } = (await widget.getPane()).header;
      assert.equal(button.label, 'Undo');
      await widget.sendTap(button.tap);
      assert.equal(widget.readNote(), RENT_NOTE);
    },
  },
  {
    name: 'a recurring task gets its next occurrence in the same format',
    note: '- [ ] Water plants [due:: 2026-05-01] 🔁 every week\n',
    async run(widget) {
      await completeFirstTask(widget);
      const [nextLine, doneLine, ...otherLines] = widget.readNote().split('\n');
      assert.equal(
        nextLine,
        '- [ ] Water plants [due:: 2026-05-08] 🔁 every week',
      );
      assert.match(doneLine, /^- \[x\] Water plants \[due:: 2026-05-01\]/);
      assert.match(doneLine, /\[completion:: 2027-01-12\]/);
      assert.deepEqual(otherLines, ['']);
    },
  },
  {
    name: 'a task edited elsewhere is refused until the user refreshes',
    note: RENT_NOTE,
    async run(widget) {
      const editedNote = '- [ ] Pay the rent 📅 2026-05-01\n';
      await widget.startTrial();
      const [row] = (await widget.getPane()).items;
      widget.writeNote(editedNote);
      await widget.sendTap(row.rowTap);
      const [{ buttons }] = (await widget.getPane()).buttonRows;
      await widget.sendTap(
        buttons.find(({ label }) => label === 'Tomorrow').tap,
      );
      assert.equal(widget.readNote(), editedNote);

      widget.advanceTime(2 * 60 * 60_000);
      const { button } = (await widget.getPane()).header;
      assert.equal(button.label, 'Task changed — refresh');
      await widget.sendTap(button.tap);
      const { header, items } = await widget.getPane();
      assert.equal(header.button.icon, 'add');
      assert.equal(items[0].text, 'Pay the rent');
    },
  },
  {
    name: 'the subscribe message gives way to tasks when a trial starts',
    note: RENT_NOTE,
    async run(widget) {
      assert.equal((await widget.getPane()).title, 'Subscribe to use widgets');
      await widget.startTrial();
      assert.equal((await widget.getPane()).items[0].text, 'Pay rent');
    },
  },
];
