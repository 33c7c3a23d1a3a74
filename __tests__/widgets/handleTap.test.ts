import { NO_ENTITLEMENT } from '../../src/billing/entitlement';
import { VaultError } from '../../src/vault/VaultError';
import { handleTap } from '../../src/widgets/handleTap';
import { writeWidgetEntitlement } from '../../src/widgets/widgetEntitlement';
import { getTimeline } from '../../src/widgets/getTimeline';
import {
  createTestWidgets,
  getRowTexts,
  LARGE,
  MEDIUM,
  NOTE_PATH,
  SMALL,
  TODAY_VIEW,
} from '../../test/createTestWidgets';

const note = '- [ ] Pay rent 📅 2027-01-11\n';

describe('the action panel', () => {
  test.each([
    ['Today', '- [ ] Pay rent 📅 2027-01-12\n'],
    ['Tomorrow', '- [ ] Pay rent 📅 2027-01-13\n'],
    ['Next week', '- [ ] Pay rent 📅 2027-01-18\n'],
    ['Cancel task', '- [-] Pay rent 📅 2027-01-11 ❌ 2027-01-12\n'],
  ])('%s edits the line and closes the panel', async (label, expectedNote) => {
    const widgets = await createTestWidgets({ note });
    await widgets.tapPanelButton('Pay rent', label, SMALL);
    expect(widgets.readNote()).toBe(expectedNote);
    expect((await widgets.getPane(SMALL)).kind).toBe('list');
  });

  test('Open note links to the note and heading', async () => {
    const files = { 'Home/A&B.md': `# Bills?\n${note}` };
    const widgets = await createTestWidgets({ files });
    await widgets.sendTap((await widgets.getRow('Pay rent')).rowTap);
    expect((await widgets.getPane()).buttonRows[1].buttons[1].tap.url).toBe(
      'checkline://open-note?path=Home%2FA%26B.md&heading=Bills%3F',
    );
  });

  test('Close shows the list again', async () => {
    const widgets = await createTestWidgets({ note });
    await widgets.sendTap((await widgets.getRow('Pay rent')).rowTap);
    await widgets.sendTap((await widgets.getPane()).closeButton.tap);
    expect((await widgets.getPane()).kind).toBe('list');
  });

  test('an unused panel closes after a minute', async () => {
    const widgets = await createTestWidgets({ note });
    await widgets.sendTap((await widgets.getRow('Pay rent')).rowTap);
    const [, entry] = (await getTimeline(widgets.environment, MEDIUM)).entries;
    expect(entry.time).toBe(widgets.clock.getTime() + 60_000);
    expect(entry.model.panes[0].kind).toBe('list');
  });
});

describe('the view name', () => {
  async function stepView(widgets, request = MEDIUM) {
    await widgets.sendTap((await widgets.getPane(request)).header.titleTap);
    return (await widgets.getPane(request)).header.title;
  }

  test('steps through the views and wraps around', async () => {
    const widgets = await createTestWidgets({ note });
    expect(await stepView(widgets)).toBe('This week');
    expect(await stepView(widgets)).toBe('Today');
  });

  test('steps only its own widget', async () => {
    const widgets = await createTestWidgets({ note });
    await stepView(widgets);
    expect((await widgets.getPane(LARGE)).header.title).toBe('Today');
  });

  test('steps only its own pane', async () => {
    const widgets = await createTestWidgets({ note });
    const request = { ...LARGE, family: 'extraLarge' };
    await stepView(widgets, request);
    const [{ model }] = (await getTimeline(widgets.environment, request))
      .entries;
    expect(model.panes.map(pane => pane.header.title)).toEqual([
      'This week',
      'This week',
    ]);
  });

  test('yields to a newly configured view', async () => {
    const widgets = await createTestWidgets({ note });
    await stepView(widgets);
    const pane = await widgets.getPane({ ...MEDIUM, viewIds: ['today'] });
    expect(pane.header.title).toBe('Today');
  });

  test('has no tap when it is the only view', async () => {
    const widgets = await createTestWidgets({ note, views: [TODAY_VIEW] });
    expect((await widgets.getPane()).header.titleTap).toBeNull();
  });
});

describe('a refusal', () => {
  const editedNote = '- [ ] Pay the rent 📅 2027-01-11\n';

  async function refuseTap(request = MEDIUM) {
    const widgets = await createTestWidgets({ note });
    const { circleTap } = await widgets.getRow('Pay rent', request);
    widgets.vaultFs.setContent(NOTE_PATH, editedNote);
    await widgets.sendTap(circleTap);
    return widgets;
  }

  test('stays for days, until it is tapped', async () => {
    const widgets = await refuseTap();
    widgets.clock.advanceTime(3 * 24 * 60 * 60_000);
    const { button } = (await widgets.getPane()).header;
    expect(button.label).toBe('Task changed — refresh');
    await widgets.sendTap(button.tap);
    expect((await widgets.getPane()).header.button.icon).toBe('add');
  });

  test('reads the edited task when it is tapped', async () => {
    const widgets = await refuseTap();
    await widgets.tapHeaderButton();
    expect(getRowTexts(await widgets.getPane())).toEqual(['Pay the rent']);
  });

  test('fills a small widget', async () => {
    const widgets = await refuseTap(SMALL);
    expect(await widgets.getPane(SMALL)).toMatchObject({
      kind: 'message',
      title: 'Task changed — refresh',
    });
  });

  test('shows only in the widget that was tapped', async () => {
    const widgets = await refuseTap();
    expect((await widgets.getPane(LARGE)).header.button.icon).toBe('add');
  });

  test('follows a tap on a row that the index no longer has', async () => {
    const widgets = await createTestWidgets({ note });
    const { circleTap } = await widgets.getRow('Pay rent');
    await widgets.tapPanelButton('Pay rent', 'Today', LARGE);
    await widgets.sendTap(circleTap);
    expect(widgets.readNote()).toBe('- [ ] Pay rent 📅 2027-01-12\n');
    expect((await widgets.getPane()).header.button.icon).toBe('refresh');
  });

  test('follows a tap on a task of a deleted note', async () => {
    const widgets = await createTestWidgets({ note });
    widgets.vaultFs.removeFile(NOTE_PATH);
    await widgets.completeTask('Pay rent');
    expect(widgets.readNote()).toBeUndefined();
    expect((await widgets.getPane()).header.button.icon).toBe('refresh');
  });

  test('names any other cause', async () => {
    const widgets = await createTestWidgets({ note });
    jest
      .spyOn(widgets.vaultFs, 'replaceFile')
      .mockRejectedValue(new VaultError('invalid_encoding', NOTE_PATH));
    await widgets.completeTask('Pay rent');
    expect(await widgets.getPane()).toMatchObject({
      title: 'Change not saved',
      detail: expect.stringContaining('UTF-8'),
    });
  });
});

test('a task that moved within its note is still completed', async () => {
  const widgets = await createTestWidgets({ note });
  const { circleTap } = await widgets.getRow('Pay rent');
  widgets.vaultFs.setContent(NOTE_PATH, `# Bills\n${note}`);
  widgets.clock.advanceTime(60_000);
  await widgets.getPane();
  await widgets.sendTap(circleTap);
  expect(widgets.readNote()).toContain('- [x] Pay rent');
});

test('a task late in a note with 500 tasks is completed', async () => {
  const laterTasks = '- [ ] Later 📅 2028-01-01\n'.repeat(500);
  const widgets = await createTestWidgets({ note: laterTasks + note });
  await widgets.completeTask('Pay rent');
  expect(widgets.readNote()).toContain('- [x] Pay rent');
});

test('a tap after the entitlement lapsed changes nothing', async () => {
  const widgets = await createTestWidgets({ note });
  const { circleTap } = await widgets.getRow('Pay rent');
  await writeWidgetEntitlement(widgets.appGroupStore, NO_ENTITLEMENT);
  await widgets.sendTap(circleTap);
  expect(widgets.readNote()).toBe(note);
});

test.each(['', '{"intent":', '{"vaultId":"vault-1"}'])(
  'the malformed payload %j is ignored',
  async payload => {
    const { environment } = await createTestWidgets({ note });
    expect(await handleTap(environment, payload)).toEqual({ queuedCount: 0 });
  },
);
