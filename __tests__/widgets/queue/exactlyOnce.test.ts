import fc from 'fast-check';
import { saveCapture } from '../../../src/engine/captureMethods';
import { VaultError } from '../../../src/vault/VaultError';
import { handleTap } from '../../../src/widgets/handleTap';
import {
  CLAIM_TIMEOUT_MS,
  drainQueue,
} from '../../../src/widgets/queue/drainQueue';
import {
  createProcess,
  createTaskLines,
  createTestWidgets,
  getPayload,
  getRows,
  NOTE_PATH,
} from '../../../test/createTestWidgets';
import { TODAY } from '../../../test/FakeClock';

// Its next occurrence is the same line at the same index, so a second
// application would succeed.
const RECURRING_LINE = '- [ ] Stretch 🔁 every day when done 📅 2027-01-13';
const note = `${RECURRING_LINE}\n`;
const completedNote = `${note}${RECURRING_LINE.replace('[ ]', '[x]')} ✅ ${TODAY}\n`;
const inboxSettings = { capture: { mode: 'inbox', inboxPath: NOTE_PATH } };

async function createRecurringWidgets() {
  const widgets = await createTestWidgets({ note, settings: inboxSettings });
  await widgets.sendTap((await widgets.getPane()).header.titleTap);
  const { circleTap } = await widgets.getRow('Stretch');
  return { widgets, circleTap };
}

test('a double tap is one action', async () => {
  const { widgets, circleTap } = await createRecurringWidgets();
  await widgets.sendTap(circleTap);
  await widgets.sendTap(circleTap);
  expect(widgets.readNote()).toBe(completedNote);
});

test('a double tap on Undo undoes one action', async () => {
  const { widgets } = await createRecurringWidgets();
  await widgets.completeTask('Stretch');
  await widgets.completeTask('Stretch');
  const { button } = (await widgets.getPane()).header;
  await widgets.sendTap(button.tap);
  await widgets.sendTap(button.tap);
  expect(widgets.readNote()).toBe(completedNote);
});

test('the same tap after Undo is a new action, which can be undone', async () => {
  const { widgets, circleTap } = await createRecurringWidgets();
  for (let round = 0; round < 2; round++) {
    await widgets.sendTap(circleTap);
    expect(widgets.readNote()).toBe(completedNote);
    await widgets.tapHeaderButton();
    expect(widgets.readNote()).toBe(note);
  }
});

describe('a process that is killed', () => {
  /** Runs `operation` in a process that stops for good before its call `stepIndex`. */
  function runUntilStep(widgets, stepIndex, operation) {
    return new Promise(resolve => {
      const steps = [];
      const process = createProcess(widgets, (name, path) => {
        if (steps.length < stepIndex) return steps.push(`${name} ${path}`);
        resolve({ isKilled: true, steps });
        return new Promise(() => {});
      });
      operation(process).then(() => resolve({ isKilled: false, steps }));
    });
  }

  const SCENARIOS = {
    async completion(widgets, circleTap) {
      const operation = process => handleTap(process, getPayload(circleTap));
      return { operation, expectedNote: completedNote };
    },
    async undo(widgets, circleTap) {
      await widgets.sendTap(circleTap);
      const { tap } = (await widgets.getPane()).header.button;
      const operation = process => handleTap(process, getPayload(tap));
      return { operation, expectedNote: note };
    },
    async capture() {
      const operation = process =>
        saveCapture(process, { sharedItem: null, text: 'Buy milk' });
      return { operation, expectedNote: `${note}- [ ] Buy milk\n` };
    },
  };

  test.each(Object.keys(SCENARIOS))(
    'at any step of a stored %s leaves it to be applied once',
    async name => {
      for (let stepIndex = 0, isKilled = true; isKilled; stepIndex++) {
        const { widgets, circleTap } = await createRecurringWidgets();
        const { operation, expectedNote } = await SCENARIOS[name](
          widgets,
          circleTap,
        );
        const initialNote = widgets.readNote();
        const run = await runUntilStep(widgets, stepIndex, operation);
        const isStored = run.steps.some(step =>
          step.startsWith('replaceEntry widgets/actions'),
        );
        isKilled = run.isKilled;

        widgets.clock.advanceTime(CLAIM_TIMEOUT_MS);
        const { queuedCount } = await drainQueue(widgets.environment);
        expect(queuedCount).toBe(0);
        expect(widgets.readNote()).toBe(isStored ? expectedNote : initialNote);
        expect((await widgets.getPane()).header.button.icon).not.toBe(
          'refresh',
        );
      }
    },
  );

  async function killAtWrite(operationName) {
    const { widgets, circleTap } = await createRecurringWidgets();
    const { operation } = await SCENARIOS[operationName](widgets, circleTap);
    await new Promise(resolve => {
      let hasWritten = false;
      operation(
        createProcess(widgets, name => {
          if (hasWritten) return new Promise(() => resolve());
          hasWritten = name === 'replaceFile';
        }),
      );
    });
    const editedNote = `# Edited\n${widgets.readNote()}`;
    widgets.vaultFs.setContent(NOTE_PATH, editedNote);
    widgets.clock.advanceTime(CLAIM_TIMEOUT_MS);
    await drainQueue(widgets.environment);
    return { widgets, editedNote };
  }

  test('has its action refused if the note matches neither hash', async () => {
    const { widgets, editedNote } = await killAtWrite('completion');
    expect(widgets.readNote()).toBe(editedNote);
    expect((await widgets.getPane()).header.button.icon).toBe('refresh');
  });

  test('has its capture recognized in a note edited since', async () => {
    const { widgets, editedNote } = await killAtWrite('capture');
    expect(widgets.readNote()).toBe(editedNote);
  });
});

describe('a capture whose process is killed', () => {
  /** Kills the process before or after its write, edits the note, and recovers. */
  async function recoverCapture(initialNote, hasWritten, editNote) {
    const widgets = await createTestWidgets({
      note: initialNote,
      settings: inboxSettings,
    });
    await new Promise(resolve => {
      const process = createProcess(widgets, name => {
        const isKilled = hasWritten
          ? widgets.readNote() !== initialNote
          : name === 'replaceFile';
        if (isKilled) return new Promise(() => resolve());
      });
      saveCapture(process, { sharedItem: null, text: 'Buy milk' });
    });
    widgets.vaultFs.setContent(NOTE_PATH, editNote(widgets.readNote()));
    widgets.clock.advanceTime(CLAIM_TIMEOUT_MS);
    await drainQueue(widgets.environment);
    return widgets.readNote();
  }

  test.each(['- [ ] Buy milk\n', '- [ ] Buy milk and eggs\n'])(
    'is not mistaken for the older line %j',
    async line => {
      expect(
        await recoverCapture(line, false, content => `# Edited\n${content}`),
      ).toBe(`# Edited\n${line}- [ ] Buy milk\n`);
    },
  );

  test('is not added again after it was completed', async () => {
    expect(
      await recoverCapture('', true, content => content.replace('[ ]', '[x]')),
    ).toBe('- [x] Buy milk\n');
  });
});

test('a suspended write is not repeated after a failed takeover', async () => {
  const { widgets, circleTap } = await createRecurringWidgets();
  const failingProcess = createProcess(widgets, (name, path) => {
    if (name === 'replaceFile') throw new VaultError('disk_full', path);
  });
  const suspendedProcess = createProcess(widgets, async name => {
    if (name !== 'replaceFile') return;
    widgets.clock.advanceTime(CLAIM_TIMEOUT_MS);
    await drainQueue(failingProcess);
  });
  await handleTap(suspendedProcess, getPayload(circleTap));
  await drainQueue(widgets.environment);
  expect(widgets.readNote()).toBe(completedNote);
});

test('a failure at any step of a tap applies it once, or rejects the tap', async () => {
  for (let faultIndex = 0, hasFailed = true; hasFailed; faultIndex++) {
    const { widgets, circleTap } = await createRecurringWidgets();
    let callCount = 0;
    const process = createProcess(widgets, (_, path) => {
      if (callCount++ === faultIndex) throw new VaultError('io_error', path);
    });
    const allowedNotes = await handleTap(process, getPayload(circleTap)).then(
      () => [completedNote],
      () => [note, completedNote],
    );
    hasFailed = callCount > faultIndex;
    widgets.clock.advanceTime(CLAIM_TIMEOUT_MS);
    await drainQueue(widgets.environment);
    expect(allowedNotes).toContain(widgets.readNote());
  }
});

describe('concurrent processes', () => {
  async function runConcurrently(widgets, scheduler, operations) {
    await scheduler.waitFor(
      Promise.all(
        operations.map(operation =>
          operation(
            createProcess(widgets, () => scheduler.schedule(Promise.resolve())),
          ),
        ),
      ),
    );
  }

  function createTapOperation(tap) {
    return process => handleTap(process, getPayload(tap));
  }

  test('apply a double tap once', () =>
    fc.assert(
      fc.asyncProperty(fc.scheduler(), async scheduler => {
        const { widgets, circleTap } = await createRecurringWidgets();
        const tapCircle = createTapOperation(circleTap);
        await runConcurrently(widgets, scheduler, [
          tapCircle,
          tapCircle,
          drainQueue,
        ]);
        expect(widgets.readNote()).toBe(completedNote);
      }),
      { numRuns: 60 },
    ));

  test('apply every tap on one note', () =>
    fc.assert(
      fc.asyncProperty(fc.scheduler(), async scheduler => {
        const widgets = await createTestWidgets({
          note: createTaskLines(3, TODAY),
        });
        const taps = getRows(await widgets.getPane()).map(row => row.circleTap);
        await runConcurrently(widgets, scheduler, taps.map(createTapOperation));
        await drainQueue(widgets.environment);
        expect(widgets.readNote().match(/\[x\]/g)).toHaveLength(3);
        const { header, items } = await widgets.getPane();
        expect(header.button.label).toBe('Undo');
        expect(items.map(row => row.status)).toEqual(['done', 'done', 'done']);
      }),
      { numRuns: 60 },
    ));

  test('leave the note unchanged when Undo races with two drains', () =>
    fc.assert(
      fc.asyncProperty(fc.scheduler(), async scheduler => {
        const { widgets, circleTap } = await createRecurringWidgets();
        widgets.setAccess({ status: 'delegated' });
        await widgets.sendTap(circleTap);
        const tapUndo = createTapOperation(
          (await widgets.getPane()).header.button.tap,
        );
        widgets.clock.advanceTime(1);
        await runConcurrently(widgets, scheduler, [
          drainQueue,
          drainQueue,
          tapUndo,
        ]);
        expect(widgets.readNote()).toBe(note);
      }),
      { numRuns: 60 },
    ));
});
