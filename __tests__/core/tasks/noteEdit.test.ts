import {
  createNoteEdit,
  revertNoteEdit,
} from '../../../src/core/tasks/noteEdit';
import { applyAction } from '../../../test/noteFixtures';

const REFUSAL = { ok: false, errorCode: 'task_changed' };
const DONE_LINE = '- [x] Mow ✅ 2027-03-10';
const DELETED_LINE = '- [ ] Mow 🏁 delete';

/** Completes the first task, lets `editOutside` change the note, then undoes. */
function undoAfter(content, editOutside) {
  const result = applyAction(content, { kind: 'complete' });
  return revertNoteEdit(editOutside(result.content), result.edit);
}

test('createNoteEdit records only the lines that differ', () => {
  expect(createNoteEdit('a\nb\nc', 'a\nx\ny\nc')).toMatchObject({
    lineIndex: 1,
    removedLines: ['b'],
    insertedLines: ['x', 'y'],
  });
});

describe('a replaced line', () => {
  test('is restored among unrelated edits', () => {
    expect(
      undoAfter(
        'a\n- [ ] Mow\nb',
        content => `new\n${content.replace('b', 'c')}`,
      ),
    ).toEqual({ ok: true, content: 'new\na\n- [ ] Mow\nc' });
  });

  test('follows converted line endings', () => {
    expect(
      undoAfter('- [ ] Mow\r\nb\r\n', content => content.replaceAll('\r', '')),
    ).toEqual({ ok: true, content: '- [ ] Mow\nb\n' });
  });

  test('is refused after it changed', () => {
    expect(undoAfter('- [ ] Mow', content => `${content} #home`)).toEqual(
      REFUSAL,
    );
  });

  test('is told from an older duplicate by its neighbours', () => {
    expect(
      undoAfter(`a\n- [ ] Mow\nb\n${DONE_LINE}`, content => `new\n${content}`),
    ).toEqual({ ok: true, content: `new\na\n- [ ] Mow\nb\n${DONE_LINE}` });
  });

  test('is not mistaken for an older duplicate after it changed', () => {
    expect(
      undoAfter(`\n- [ ] Mow\n\n${DONE_LINE}\n`, content =>
        content.replace('Mow', 'Rake'),
      ),
    ).toEqual(REFUSAL);
  });

  test('is refused if a copy makes it ambiguous', () => {
    expect(
      undoAfter('a\n- [ ] Mow\nb\n', content => content + content),
    ).toEqual(REFUSAL);
  });
});

describe('a next occurrence', () => {
  test('is removed', () => {
    expect(
      undoAfter('- [ ] Mow 🔁 every day\n', content => `new\n${content}`),
    ).toEqual({ ok: true, content: 'new\n- [ ] Mow 🔁 every day\n' });
  });

  test('that changed prevents the undo, even if it equalled the original line', () => {
    expect(
      undoAfter('- [ ] Mow 🔁 every day\n', content =>
        content.replace('Mow', 'Rake'),
      ),
    ).toEqual(REFUSAL);
  });
});

describe('a deleted line', () => {
  test('returns between its neighbours after they moved', () => {
    expect(
      undoAfter(`a\n${DELETED_LINE}\nb`, content => `1\n2\n${content}`),
    ).toEqual({ ok: true, content: `1\n2\na\n${DELETED_LINE}\nb` });
  });

  test('returns beside the neighbour that is left', () => {
    expect(undoAfter(`a\n${DELETED_LINE}\nb`, () => '1\n2\nb')).toEqual({
      ok: true,
      content: `1\n2\n${DELETED_LINE}\nb`,
    });
  });

  test('is refused without a neighbour', () => {
    expect(undoAfter(`a\n${DELETED_LINE}\nb`, () => '1\n2')).toEqual(REFUSAL);
  });

  test('does not return twice', () => {
    const original = `a\n${DELETED_LINE}\nb`;
    expect(undoAfter(original, () => original)).toEqual(REFUSAL);
  });
});
