import { saveCapture } from '../../src/engine/captureMethods';
import { selectConfirmedCapture } from '../../src/store/captureSelectors';
import { undoCapture } from '../../src/store/captureThunks';
import { selectLastChange } from '../../src/store/feedbackSlice';
import { refreshVault } from '../../src/store/refreshVault';
import { selectAllTasks } from '../../src/store/taskSelectors';
import { performTaskAction, undoLastChange } from '../../src/store/taskThunks';
import { getTimeline } from '../../src/widgets/getTimeline';
import { handleTap } from '../../src/widgets/handleTap';
import { drainQueue } from '../../src/widgets/queue/drainQueue';
import type {
  WidgetPane,
  WidgetRequest,
  WidgetTap,
} from '../../src/widgets/WidgetModel';
import { captureTask } from '../createTestStore';
import { getFirstPane, getPayload, getRows } from '../createTestWidgets';
import type { Device } from './createDevice';
import { getAllowedActions, getName, INITIAL_FILES } from './noteModel';

const PANEL_LABELS = { cancel: 'Cancel task', reschedule: 'Tomorrow' };

export async function changeTaskInApp(device: Device) {
  const { store, scheduler, editLog } = device;
  const task = scheduler.chooseItem(
    selectAllTasks(store.getState()).filter(({ status }) => status === 'todo'),
  );
  const name = getName(task.text);
  const action = scheduler.chooseItem(getAllowedActions(name));
  const edit = { name, kind: action.kind };
  device.requests.push(edit);
  const previousChange = selectLastChange(store.getState());
  const { payload: change } = await store.dispatch(
    performTaskAction({ task, action }),
  );
  if (!change?.edit || change.id === previousChange?.id) return;
  editLog.addOutcome(edit);

  if (scheduler.chooseBoolean(0.5)) return;
  await scheduler.delayStep();
  const result = await store.dispatch(undoLastChange());
  if (undoLastChange.fulfilled.match(result)) editLog.addOutcome(edit, -1);
}

export async function captureInApp(device: Device) {
  const { store, scheduler, editLog } = device;
  const edit = { name: device.createName('Added'), kind: 'add' } as const;
  await captureTask(store, edit.name);
  if (selectConfirmedCapture(store.getState()) === null) return;
  editLog.addOutcome(edit);

  if (scheduler.chooseBoolean(0.5)) return;
  await scheduler.delayStep();
  const result = await store.dispatch(undoCapture());
  if (undoCapture.fulfilled.match(result)) {
    editLog.addOutcome(edit, -1);
    device.requests.push(edit);
  }
}

export async function refreshApp({ store }: Device) {
  await store.dispatch(refreshVault()).unwrap();
}

async function drawPane(device: Device, request: WidgetRequest) {
  const timeline = await device.runProcess(environment =>
    getTimeline(environment, request),
  );
  return timeline && getFirstPane<WidgetPane>(timeline.entries[0].model);
}

/** Sometimes taps twice, or from a Mac widget. Resolves to whether a tap ended. */
async function sendTap(device: Device, tap: WidgetTap | null | undefined) {
  const { scheduler, clock } = device;
  const isDelegated = scheduler.chooseBoolean(0.2);
  const tapCount = scheduler.chooseBoolean(0.25) ? 2 : 1;
  clock.advanceTime(1);
  const results = await Promise.all(
    Array.from({ length: tapCount }, () =>
      device.runProcess(environment =>
        handleTap(
          isDelegated
            ? {
                ...environment,
                getVaultAccess: async () => ({ status: 'delegated' }),
              }
            : environment,
          getPayload(tap),
        ),
      ),
    ),
  );
  return results.some(result => result !== null);
}

async function undoInWidget(device: Device, request: WidgetRequest) {
  const pane = await drawPane(device, request);
  const button = pane?.kind === 'list' ? pane.header.button : null;
  if (button?.icon !== 'undo') return;
  const { actionId } = JSON.parse(getPayload(button.tap)).intent;
  const time = device.clock.getTime();
  if (await sendTap(device, button.tap))
    device.undoTaps.push({ actionId, time });
}

export async function changeTaskInWidget(
  device: Device,
  request: WidgetRequest,
) {
  const { scheduler } = device;
  const pane = await drawPane(device, request);
  if (pane?.kind !== 'list') return;
  const row = scheduler.chooseItem(getRows(pane).filter(row => row.circleTap));
  if (!row) return;
  const name = getName(row.text);
  const { kind } = scheduler.chooseItem(getAllowedActions(name));
  let tap = row.circleTap;
  if (kind !== 'complete') {
    await sendTap(device, row.rowTap);
    const panel = await drawPane(device, request);
    if (panel?.kind !== 'actions') return;
    [{ tap }] = panel.buttonRows
      .flatMap(({ buttons }) => buttons)
      .filter(({ label }) => label === PANEL_LABELS[kind]);
  }
  device.requests.push({ name, kind });
  if (await sendTap(device, tap)) device.storedRequests.push({ name, kind });
  if (scheduler.chooseBoolean(0.5)) await undoInWidget(device, request);
}

export async function shareItem(device: Device) {
  const name = device.createName('Added');
  const result = await device.runProcess(environment =>
    saveCapture(environment, { sharedItem: null, text: name }),
  );
  if (result) device.storedRequests.push({ name, kind: 'add' });
}

export async function drainInMenuBar(device: Device) {
  await device.runProcess(drainQueue);
}

export async function editOutside(device: Device) {
  const { scheduler, vaultFs, editLog } = device;
  const path = scheduler.chooseItem(Object.keys(INITIAL_FILES));
  const content = vaultFs.getContent(path) ?? '';
  const [taskName] = /Plain\d+/.exec(content) ?? [''];
  if (scheduler.chooseBoolean(0.3)) {
    const edit = { name: taskName, kind: 'rename' } as const;
    vaultFs.setContent(path, content.replace(taskName, '$& edited'));
    device.requests.push(edit);
    editLog.addOutcome(edit);
    return;
  }
  const name = device.createName(scheduler.chooseItem(['Added', 'Prose']));
  const line = name.startsWith('Added') ? `- [ ] ${name}` : name;
  const lineEnding = content.includes('\r') ? '\r\n' : '\n';
  const lines = content.split(lineEnding);
  lines.splice(scheduler.chooseInteger(lines.length + 1), 0, line);
  vaultFs.setContent(path, lines.join(lineEnding));
  editLog.addOutcome({ name, kind: 'add' });
}
