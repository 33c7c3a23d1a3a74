import { BillingError } from '../../../src/billing/Billing';
import { NO_ENTITLEMENT } from '../../../src/billing/entitlement';
import { formatErrorMessage } from '../../../src/i18n/errorMessages';
import { VaultError } from '../../../src/vault/VaultError';
import { writeWidgetEntitlement } from '../../../src/widgets/widgetEntitlement';
import {
  createAndroidLauncher,
  MEDIUM_WIDGET,
} from '../../../test/createAndroidLauncher';
import { TRIAL_ENTITLEMENT } from '../../../test/createTestServices';

const PATH = 'Home.md';
const RENT = '- [ ] Pay rent 📅 2026-05-01\n';
const TWO_WIDGETS = [MEDIUM_WIDGET, { ...MEDIUM_WIDGET, widgetId: 2 }];

describe('acceptance checks', () => {
  test('2: the circle completes the task in its note', async () => {
    const launcher = await createAndroidLauncher({ [PATH]: RENT });

    await launcher.tapArea('Complete Pay rent');

    expect(launcher.vaultFs.getContent(PATH)).toBe(
      '- [x] Pay rent 📅 2026-05-01 ✅ 2027-01-12\n',
    );
  });

  test('3: Undo within 60 seconds restores the line', async () => {
    const launcher = await createAndroidLauncher({ [PATH]: RENT });
    await launcher.tapArea('Complete Pay rent');
    launcher.clock.advanceTime(59_000);

    await launcher.tapArea('Undo');

    expect(launcher.vaultFs.getContent(PATH)).toBe(RENT);
  });

  test('4: a recurring task gets its next occurrence in the same format', async () => {
    const launcher = await createAndroidLauncher({
      [PATH]: '- [ ] Water plants [due:: 2026-05-01] 🔁 every week\n',
    });

    await launcher.tapArea('Complete Water plants');

    expect(launcher.vaultFs.getContent(PATH)?.split('\n')).toEqual([
      '- [ ] Water plants [due:: 2026-05-08] 🔁 every week',
      expect.stringMatching(
        /^- \[x\] Water plants .*\[completion:: 2027-01-12\]/,
      ),
      '',
    ]);
  });

  test('5: a move is refused after another editor changed the task', async () => {
    const launcher = await createAndroidLauncher({ [PATH]: RENT });
    const editedContent = RENT.replace('rent', 'rent and bills');
    launcher.vaultFs.setContent(PATH, editedContent);

    await launcher.tapArea('Pay rent');
    await launcher.tapArea('Move to tomorrow');

    expect(launcher.vaultFs.getContent(PATH)).toBe(editedContent);
    expect(launcher.getTexts()).toContain('Task changed — refresh');
  });

  test('10: the subscribe message gives way to tasks when the trial starts', async () => {
    const launcher = await createAndroidLauncher(
      { [PATH]: RENT },
      { entitlement: NO_ENTITLEMENT },
    );
    expect(launcher.getTexts()).toEqual([
      'Subscribe to use widgets',
      'Open Checkline',
    ]);

    await writeWidgetEntitlement(launcher.appGroupStore, TRIAL_ENTITLEMENT);
    await launcher.controller.reloadWidgets();

    expect(launcher.getTexts()).toContain('Pay rent');
  });
});

describe('scheduled updates', () => {
  test('an update is scheduled for the end of Undo, and removes it', async () => {
    const launcher = await createAndroidLauncher({ [PATH]: RENT });
    await launcher.tapArea('Complete Pay rent');
    expect(launcher.host.scheduleUpdate).toHaveBeenLastCalledWith(
      launcher.clock.getTime() + 60_000,
    );

    launcher.clock.advanceTime(60_000);
    await launcher.updateWidgets();

    expect(launcher.getTexts()).not.toContain('Undo');
  });

  test('an Undo that is still drawn after 60 seconds changes nothing', async () => {
    const launcher = await createAndroidLauncher({ [PATH]: RENT });
    await launcher.tapArea('Complete Pay rent');
    launcher.clock.advanceTime(61_000);

    await launcher.tapArea('Undo');

    expect(launcher.vaultFs.getContent(PATH)).toMatch(/^- \[x\]/);
  });

  test('an update is scheduled for midnight', async () => {
    const launcher = await createAndroidLauncher({ [PATH]: RENT });
    const midnight = new Date('2027-01-13T00:00:00').getTime();
    launcher.clock.advanceTime(midnight - launcher.clock.getTime() - 60_000);

    await launcher.updateWidgets();

    expect(launcher.host.scheduleUpdate).toHaveBeenLastCalledWith(midnight);
  });

  test('an update finds an edit in a vault that takes 10 seconds to list', async () => {
    const launcher = await createAndroidLauncher({ [PATH]: RENT });
    const { vaultFs, clock } = launcher;
    vaultFs.setContent(PATH, RENT.replace('rent', 'bills'));
    clock.advanceTime(60_000);
    const listDirectory = vaultFs.listDirectory.bind(vaultFs);
    jest.spyOn(vaultFs, 'listDirectory').mockImplementation(path => {
      if (path === '') clock.advanceTime(10_000);
      return listDirectory(path);
    });

    await launcher.updateWidgets();

    expect(launcher.getTexts()).toContain('Pay bills');
  });

  test('a tap is drawn while an update is still scanning', async () => {
    const launcher = await createAndroidLauncher({ [PATH]: RENT });
    launcher.clock.advanceTime(60_000);
    await new Promise<void>(resolveScanStart => {
      jest.spyOn(launcher.vaultFs, 'listDirectory').mockImplementation(() => {
        resolveScanStart();
        return new Promise(() => undefined);
      });
      void launcher.updateWidgets();
    });

    await launcher.tapArea('Pay rent');

    expect(launcher.getTexts()).toContain('Tomorrow');
  });

  test('an update finds a lapse while the app is closed', async () => {
    const launcher = await createAndroidLauncher({ [PATH]: RENT });
    launcher.billing.currentEntitlement.mockResolvedValue(NO_ENTITLEMENT);

    await launcher.updateWidgets();

    expect(launcher.getTexts()).toContain('Subscribe to use widgets');
  });

  test('an unreachable store leaves the cached entitlement', async () => {
    const launcher = await createAndroidLauncher({ [PATH]: RENT });
    launcher.billing.currentEntitlement.mockRejectedValue(
      new BillingError('unreachable'),
    );

    await launcher.updateWidgets();

    expect(launcher.getTexts()).toContain('Pay rent');
  });

  test('simultaneous tasks draw each widget once', async () => {
    const launcher = await createAndroidLauncher(
      { [PATH]: RENT },
      { widgets: TWO_WIDGETS },
    );
    launcher.host.drawWidget.mockClear();

    await Promise.all([launcher.updateWidgets(), launcher.updateWidgets()]);

    expect(launcher.host.drawWidget).toHaveBeenCalledTimes(2);
  });

  test('a failed update does not block the next one', async () => {
    const launcher = await createAndroidLauncher({ [PATH]: RENT });
    launcher.host.drawWidget.mockRejectedValueOnce(
      new Error('drawWidget failed'),
    );
    await expect(launcher.updateWidgets()).rejects.toThrow('drawWidget failed');

    await expect(launcher.updateWidgets()).resolves.toBeUndefined();
  });
});

describe('taps', () => {
  test('a completion updates the other widgets', async () => {
    const launcher = await createAndroidLauncher(
      { [PATH]: RENT },
      { widgets: TWO_WIDGETS },
    );

    await launcher.tapArea('Complete Pay rent');

    expect(launcher.getTexts(2)).toContain('All done');
  });

  test('the title steps only its own widget to the next view', async () => {
    const launcher = await createAndroidLauncher(
      { [PATH]: RENT },
      { widgets: TWO_WIDGETS },
    );

    await launcher.tapArea('Today. Show the next view');

    expect([launcher.getTexts(1)[0], launcher.getTexts(2)[0]]).toEqual([
      'This week',
      'Today',
    ]);
  });

  test('a completion notifies the running app', async () => {
    const launcher = await createAndroidLauncher({ [PATH]: RENT });
    const listener = jest.fn();
    launcher.controller.externalChanges.subscribe(listener);

    await launcher.tapArea('Complete Pay rent');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a tap that cannot be stored is reported', async () => {
    const launcher = await createAndroidLauncher({ [PATH]: RENT });
    const error = new VaultError('disk_full', 'widgets');
    jest.spyOn(launcher.appGroupStore, 'replaceEntry').mockRejectedValue(error);
    jest.spyOn(launcher.appGroupStore, 'writeEntry').mockRejectedValue(error);

    await launcher.tapArea('Complete Pay rent');

    expect(launcher.host.showMessage).toHaveBeenCalledWith(
      formatErrorMessage(error),
    );
  });

  test('"+" opens Capture without a headless task', async () => {
    const launcher = await createAndroidLauncher({ [PATH]: RENT });

    expect(launcher.getTapArea('New task')).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'checkline://capture' },
    });
  });
});

describe('sizes', () => {
  test.each([
    { width: 170, height: 170, expectedTitles: ['Today'] },
    { width: 364, height: 382, expectedTitles: ['Today'] },
    { width: 700, height: 170, expectedTitles: ['Today'] },
    { width: 700, height: 382, expectedTitles: ['Today', 'This week'] },
    { width: 364, height: 600, expectedTitles: ['Today', 'This week'] },
  ])(
    '$width × $height dp shows $expectedTitles',
    async ({ expectedTitles, ...size }) => {
      const launcher = await createAndroidLauncher(
        { [PATH]: RENT },
        { widgets: [{ widgetId: 1, ...size }] },
      );

      expect(
        launcher
          .getTexts()
          .filter(text => ['Today', 'This week'].includes(text)),
      ).toEqual(expectedTitles);
    },
  );
});
