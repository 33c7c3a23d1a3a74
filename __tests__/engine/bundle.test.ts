import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import {
  ACCEPTANCE_CHECKS,
  runAcceptanceCheck,
} from '../../scripts/engine/acceptanceChecks.mjs';
import { native } from '../../src/i18n/en/native';
import { MEDIUM } from '../../test/createTestWidgets';

let script;

beforeAll(() => {
  const directory = mkdtempSync(join(tmpdir(), 'checkline-bundle-'));
  const scriptPath = join(directory, 'engine.js');
  execFileSync(process.execPath, ['scripts/build-engine.mjs', scriptPath]);
  script = readFileSync(scriptPath, 'utf8');
  rmSync(directory, { recursive: true });
});

/** The context has only the language's globals and drains microtasks per evaluation. */
function startEngine(checklineHost) {
  const context = createContext(
    { checklineHost },
    { microtaskMode: 'afterEvaluate' },
  );
  runInContext(script, context);
  return {
    async call(method, parameters = {}) {
      context.callArguments = [method, JSON.stringify(parameters)];
      const { resultJson, errorMessage } = runInContext(
        'ChecklineEngine.call(...callArguments)',
        context,
      );
      if (resultJson === undefined) throw new Error(errorMessage);
      return JSON.parse(resultJson);
    },
    stop() {},
  };
}

test.each(ACCEPTANCE_CHECKS)('$name', check =>
  runAcceptanceCheck(check, startEngine),
);

test('the placeholder and the strings need no host call', async () => {
  const engine = startEngine({});
  expect(await engine.call('getPlaceholder', MEDIUM)).toMatchObject({
    panes: [{ kind: 'list' }],
  });
  expect(await engine.call('getStrings')).toEqual(native);
});

test('an unknown method is an error that names it', async () => {
  await expect(startEngine({}).call('toString')).rejects.toThrow(
    'Unknown engine method "toString"',
  );
});

test("a host error keeps the host's code", async () => {
  const engine = startEngine({
    readEntry() {
      throw Object.assign(new Error('locked'), { code: 'permission_denied' });
    },
  });
  await expect(engine.call('listViews')).rejects.toThrow('permission_denied');
});
