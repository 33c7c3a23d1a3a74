import type { Entitlement } from '../src/billing/Billing';
import type { View } from '../src/core/views/types';
import { createTemplateView } from '../src/i18n/viewLabels';
import { SETTINGS_PATH } from '../src/vault/settings/settingsSchema';
import { getTimeline } from '../src/widgets/getTimeline';
import { handleTap } from '../src/widgets/handleTap';
import { refreshChangedPaths } from '../src/widgets/refreshChangedPaths';
import { writeWidgetEntitlement } from '../src/widgets/widgetEntitlement';
import type {
  WidgetEnvironment,
  WidgetVaultAccess,
} from '../src/widgets/WidgetEnvironment';
import type {
  ActionPane,
  HomeScreenModel,
  ListPane,
  WidgetModel,
  WidgetPane,
  WidgetRequest,
  WidgetRow,
  WidgetTap,
} from '../src/widgets/WidgetModel';
import { TRIAL_ENTITLEMENT } from './createTestServices';
import { FakeClock } from './FakeClock';
import { MemoryAppGroupStore } from './MemoryAppGroupStore';
import { MemoryVaultFs } from './MemoryVaultFs';

export const NOTE_PATH = 'Tasks.md';
export const TODAY_VIEW = { ...createTemplateView('today'), id: 'today' };
export const WEEK_VIEW = { ...createTemplateView('thisWeek'), id: 'week' };

export const MEDIUM: WidgetRequest = {
  widgetKey: 'medium',
  family: 'medium',
  viewIds: [],
  height: 170,
};
export const SMALL: WidgetRequest = {
  ...MEDIUM,
  widgetKey: 'small',
  family: 'small',
};
export const LARGE: WidgetRequest = {
  widgetKey: 'large',
  family: 'large',
  viewIds: [],
  height: 382,
};

export function getFirstPane<Pane extends WidgetPane = ListPane>(
  model: WidgetModel,
): Pane {
  return (model as HomeScreenModel).panes[0] as Pane;
}

export function getRows(pane: ListPane): WidgetRow[] {
  return pane.items.filter(item => item.kind === 'task');
}

export function getRowTexts(pane: ListPane): string[] {
  return getRows(pane).map(row => row.text);
}

export function getPayload(tap: WidgetTap | null | undefined): string {
  if (tap?.kind !== 'intent') throw new Error('Expected an intent tap');
  return tap.payload;
}

export function createTaskLines(count: number, due: string): string {
  return Array.from(
    { length: count },
    (_, index) => `- [ ] Task ${index + 1} 📅 ${due}\n`,
  ).join('');
}

interface TestWidgetOptions {
  /** The content of `NOTE_PATH`. */
  note?: string;
  files?: Record<string, string>;
  views?: View[];
  settings?: object;
  entitlement?: Entitlement;
  localDateTime?: string;
}

/** A device whose vault is set up and indexed, seen through its widgets. */
export async function createTestWidgets({
  note = '',
  files = { [NOTE_PATH]: note },
  views = [TODAY_VIEW, WEEK_VIEW],
  settings = {},
  entitlement = TRIAL_ENTITLEMENT,
  localDateTime,
}: TestWidgetOptions = {}) {
  const vaultFs = new MemoryVaultFs({
    ...files,
    [SETTINGS_PATH]: JSON.stringify({ version: 1, views, ...settings }),
  });
  const vault = { id: 'vault-1', name: 'My Vault', fs: vaultFs };
  const appGroupStore = new MemoryAppGroupStore();
  const clock = new FakeClock(localDateTime);
  let access: WidgetVaultAccess = { status: 'ready', vault };
  const environment: WidgetEnvironment = {
    appGroupStore,
    clock,
    getVaultAccess: async () => access,
  };
  await writeWidgetEntitlement(appGroupStore, entitlement);
  await refreshChangedPaths(environment, null);

  async function getPane<Pane extends WidgetPane = ListPane>(request = MEDIUM) {
    const { entries } = await getTimeline(environment, request);
    return getFirstPane<Pane>(entries[0].model);
  }

  async function getRow(text: string, request = MEDIUM) {
    const row = getRows(await getPane(request)).find(
      candidate => candidate.text === text && candidate.rowTap !== null,
    );
    if (!row) throw new Error(`No open row has the text "${text}"`);
    return row;
  }

  /** Two taps never share a timestamp on a device. */
  function sendTap(tap: WidgetTap | null | undefined) {
    clock.advanceTime(1);
    return handleTap(environment, getPayload(tap));
  }

  return {
    environment,
    appGroupStore,
    clock,
    vault,
    vaultFs,
    getPane,
    getRow,
    sendTap,
    readNote: () => vaultFs.getContent(NOTE_PATH),
    setAccess(newAccess: WidgetVaultAccess) {
      access = newAccess;
    },
    async completeTask(text: string, request = MEDIUM) {
      return sendTap((await getRow(text, request)).circleTap);
    },
    async tapPanelButton(text: string, label: string, request = MEDIUM) {
      await sendTap((await getRow(text, request)).rowTap);
      const { buttonRows } = await getPane<ActionPane>(request);
      const buttons = buttonRows.flatMap(row => row.buttons);
      return sendTap(buttons.find(button => button.label === label)?.tap);
    },
    async tapHeaderButton(request = MEDIUM) {
      return sendTap((await getPane(request)).header.button?.tap);
    },
  };
}

export type TestWidgets = Awaited<ReturnType<typeof createTestWidgets>>;

/** Another process on the device. `beforeCall` precedes each of its I/O calls. */
export function createProcess(
  { appGroupStore, clock, vault }: TestWidgets,
  beforeCall: (methodName: string, path: string) => unknown,
): WidgetEnvironment {
  function interceptCalls<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get:
        (_, name: string) =>
        async (...parameters: [string]) => {
          await beforeCall(name, parameters[0]);
          return Reflect.apply(Reflect.get(target, name), target, parameters);
        },
    });
  }
  const processVault = { ...vault, fs: interceptCalls(vault.fs) };
  return {
    appGroupStore: interceptCalls(appGroupStore),
    clock,
    getVaultAccess: async () => ({ status: 'ready', vault: processVault }),
  };
}
